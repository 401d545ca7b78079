from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portfolio_brief.accounts.authentication import get_request_user
from portfolio_brief.briefs.audio.services import request_audio
from portfolio_brief.briefs.models import Brief
from portfolio_brief.briefs.selectors import (
    get_latest_sample_brief,
    get_readable_brief,
    get_schedule,
)
from portfolio_brief.briefs.serializers import (
    BriefFilterSerializer,
    BriefScheduleSerializer,
    BriefSerializer,
    SampleQuerySerializer,
    SampleSerializer,
)
from portfolio_brief.core.pagination import NewestFirstPagination
from portfolio_brief.core.views import PublicView
from portfolio_brief.portfolio.sample import get_sample_positions
from portfolio_brief.portfolio.selectors import build_portfolio_overview, get_value_history


class BriefPagination(NewestFirstPagination):
    ordering = ("-scheduled_at", "id")


@extend_schema_view(
    get=extend_schema(
        operation_id="listBriefs", tags=["briefs"], parameters=[BriefFilterSerializer]
    )
)
class BriefListView(ListAPIView[Brief]):
    """The user's briefs, newest first, including those that are still being written."""

    serializer_class = BriefSerializer
    pagination_class = BriefPagination

    def get_queryset(self) -> QuerySet[Brief]:
        filters = BriefFilterSerializer(data=self.request.query_params)
        filters.is_valid(raise_exception=True)
        return Brief.objects.filter(user=get_request_user(self.request), **filters.validated_data)


class BriefView(APIView):
    permission_classes = [AllowAny]
    throttle_scope = "public"

    @extend_schema(operation_id="getBrief", tags=["briefs"], responses=BriefSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        """A brief of the user, or without a token of the sample. Requests missing audio."""
        brief = get_readable_brief(id, request.user.pk)
        request_audio(brief, timezone.now())
        return Response(BriefSerializer(brief).data)


class BriefScheduleView(APIView):
    @extend_schema(
        operation_id="getBriefSchedule", tags=["briefs"], responses=BriefScheduleSerializer
    )
    def get(self, request: Request) -> Response:
        """The user's slots of the next 7 days, after those delivered in the last 10 hours."""
        slots = get_schedule(get_request_user(request), timezone.now())
        return Response(BriefScheduleSerializer({"results": slots}).data)


class SampleView(PublicView):
    @extend_schema(
        operation_id="getSample",
        tags=["briefs"],
        parameters=[SampleQuerySerializer],
        responses=SampleSerializer,
    )
    def get(self, request: Request) -> Response:
        """The sample portfolio at current prices, and its latest brief."""
        query = SampleQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        positions = get_sample_positions()
        sample = {
            "portfolio": build_portfolio_overview(positions),
            "history": get_value_history(positions),
            "brief": get_latest_sample_brief(query.validated_data["language"]),
        }
        return Response(SampleSerializer(sample).data)
