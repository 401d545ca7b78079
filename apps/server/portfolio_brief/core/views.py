from django.db import DatabaseError
from drf_spectacular.utils import extend_schema
from redis import RedisError
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portfolio_brief.core.errors import ServiceUnavailableError
from portfolio_brief.core.serializers import HealthSerializer
from portfolio_brief.core.service_checks import check_database, check_redis


class PublicView(APIView):
    """A route that needs no token, limited per IP address."""

    authentication_classes = []
    permission_classes = [AllowAny]
    throttle_scope: str | None = "public"


@extend_schema(tags=["operations"], responses=HealthSerializer)
class HealthView(PublicView):
    throttle_scope = None

    @extend_schema(operation_id="getHealth")
    def get(self, request: Request) -> Response:
        """The process is running."""
        return Response(HealthSerializer({"status": "ok"}).data)


@extend_schema(tags=["operations"], responses=HealthSerializer)
class ReadinessView(PublicView):
    throttle_scope = None

    @extend_schema(operation_id="getReadiness")
    def get(self, request: Request) -> Response:
        """`ok`, or `degraded` without Redis, when reads and saves still work."""
        try:
            check_database()
            check_redis()
        except DatabaseError as error:
            raise ServiceUnavailableError("PostgreSQL is unreachable.") from error
        except RedisError:
            return Response(HealthSerializer({"status": "degraded"}).data)
        return Response(HealthSerializer({"status": "ok"}).data)
