from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portfolio_brief.accounts.authentication import get_request_user
from portfolio_brief.brokerage import authorization, selectors, services, tasks
from portfolio_brief.brokerage.gateway import is_brokerage_configured
from portfolio_brief.brokerage.serializers import (
    ConnectionConfirmationSerializer,
    ConnectionOverviewSerializer,
    ConnectionSerializer,
    PendingPositionsSerializer,
    PortalResultSerializer,
    PortalSerializer,
)
from portfolio_brief.core.queues import Queue, enqueue_on_commit
from portfolio_brief.portfolio.imports import preview_positions


@extend_schema(tags=["brokerage"])
class ConnectionsView(APIView):
    @extend_schema(operation_id="getConnections", responses=ConnectionOverviewSerializer)
    def get(self, request: Request) -> Response:
        overview = {
            "is_available": is_brokerage_configured(),
            "results": selectors.get_confirmed_connections(get_request_user(request).id),
        }
        return Response(ConnectionOverviewSerializer(overview).data)

    @extend_schema(operation_id="createConnection", request=None, responses={201: PortalSerializer})
    def post(self, request: Request) -> Response:
        portal = authorization.start_connection(get_request_user(request).id)
        return Response(PortalSerializer(portal).data, HTTPStatus.CREATED)


@extend_schema(tags=["brokerage"])
class ConnectionView(APIView):
    @extend_schema(operation_id="deleteConnection", responses={204: None})
    def delete(self, request: Request, connection_id: UUID) -> Response:
        services.disconnect_connection(get_request_user(request).id, connection_id)
        return Response(status=HTTPStatus.NO_CONTENT)


@extend_schema(tags=["brokerage"])
class ReconnectView(APIView):
    @extend_schema(operation_id="reconnectConnection", request=None, responses=PortalSerializer)
    def post(self, request: Request, connection_id: UUID) -> Response:
        portal = authorization.start_reconnection(get_request_user(request).id, connection_id)
        return Response(PortalSerializer(portal).data)


@extend_schema(tags=["brokerage"])
class AuthorizeView(APIView):
    throttle_scope = "import"

    @extend_schema(
        operation_id="authorizeConnection",
        request=PortalResultSerializer,
        responses=ConnectionSerializer,
    )
    def post(self, request: Request, connection_id: UUID) -> Response:
        serializer = PortalResultSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        connection = authorization.complete_authorization(
            get_request_user(request).id, connection_id, **serializer.validated_data
        )
        return Response(ConnectionSerializer(connection).data)


@extend_schema(tags=["brokerage"])
class PendingPositionsView(APIView):
    @extend_schema(operation_id="getConnectionPositions", responses=PendingPositionsSerializer)
    def get(self, request: Request, connection_id: UUID) -> Response:
        user_id = get_request_user(request).id
        connection = selectors.get_connection(user_id, connection_id)
        pending_positions = {
            "institution": connection.institution,
            "positions": preview_positions(user_id, selectors.get_pending_positions(connection)),
            "skipped_rows": connection.skipped_rows,
        }
        return Response(PendingPositionsSerializer(pending_positions).data)


@extend_schema(tags=["brokerage"])
class ConfirmView(APIView):
    @extend_schema(
        operation_id="confirmConnection",
        request=ConnectionConfirmationSerializer,
        responses=ConnectionSerializer,
    )
    def post(self, request: Request, connection_id: UUID) -> Response:
        serializer = ConnectionConfirmationSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        connection = services.confirm_connection(
            get_request_user(request).id, connection_id, **serializer.validated_data
        )
        return Response(ConnectionSerializer(connection).data)


@extend_schema(tags=["brokerage"])
class SyncView(APIView):
    throttle_scope = "brokerage_sync"

    @extend_schema(operation_id="syncConnections", request=None, responses={202: None})
    def post(self, request: Request) -> Response:
        """Queue a sync of each connection. A `connection.changed` event follows each one."""
        for connection in selectors.get_confirmed_connections(get_request_user(request).id):
            enqueue_on_commit(tasks.run_sync, str(connection.id), queue=Queue.INTERACTIVE)
        return Response(status=HTTPStatus.ACCEPTED)
