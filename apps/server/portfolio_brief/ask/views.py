from django.db import transaction
from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portfolio_brief.accounts.authentication import get_request_user
from portfolio_brief.ask.models import AskMessage
from portfolio_brief.ask.quota import DailyQuestionThrottle, QuestionLimitError, get_quota
from portfolio_brief.ask.selectors import get_thread
from portfolio_brief.ask.serializers import (
    AnswerSerializer,
    AskMessageSerializer,
    AskQuotaSerializer,
    QuestionSerializer,
)
from portfolio_brief.ask.services import generate_answer, store_turn
from portfolio_brief.core.idempotency import idempotent
from portfolio_brief.core.pagination import NewestFirstPagination


class ThreadPagination(NewestFirstPagination):
    ordering = "-sequence_number"


@extend_schema(tags=["ask"])
@extend_schema_view(get=extend_schema(operation_id="listAskMessages"))
class AskView(ListAPIView[AskMessage]):
    serializer_class = AskMessageSerializer
    pagination_class = ThreadPagination

    def get_queryset(self) -> QuerySet[AskMessage]:
        return get_thread(get_request_user(self.request))

    @extend_schema(
        operation_id="askQuestion", request=QuestionSerializer, responses=AnswerSerializer
    )
    @idempotent
    def post(self, request: Request) -> Response:
        user = get_request_user(request)
        serializer = QuestionSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        text = serializer.validated_data["text"]
        if (quota := get_quota(user)).remaining == 0:
            raise QuestionLimitError(quota)

        generated_text = generate_answer(user, text)
        # The throttle runs here, not in `throttle_classes`, so that it commits with the answer:
        # an invalid, failed or replayed request is never counted.
        with transaction.atomic():
            if not DailyQuestionThrottle().allow_request(request, self):
                raise QuestionLimitError(get_quota(user))
            question, answer = store_turn(user, text, generated_text)
            members = {**vars(answer), "question": question, "quota": get_quota(user)}
        return Response(AnswerSerializer(members).data)


class AskQuotaView(APIView):
    @extend_schema(operation_id="getAskQuota", tags=["ask"], responses=AskQuotaSerializer)
    def get(self, request: Request) -> Response:
        return Response(AskQuotaSerializer(get_quota(get_request_user(request))).data)
