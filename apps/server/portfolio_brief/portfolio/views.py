from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework.viewsets import ViewSet

from portfolio_brief.accounts.authentication import get_request_user
from portfolio_brief.core.idempotency import idempotent
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.resolution import resolve_instrument
from portfolio_brief.markets.services import ensure_market_data
from portfolio_brief.markets.snapshots import get_snapshot
from portfolio_brief.portfolio import selectors, services
from portfolio_brief.portfolio.serializers import (
    HistoryPointSerializer,
    HoldingCreateSerializer,
    HoldingSerializer,
    HoldingUpdateSerializer,
    PortfolioSerializer,
    SplitUndoSerializer,
)
from portfolio_brief.portfolio.valuation import value_position


@extend_schema(tags=["portfolio"])
class PortfolioView(APIView):
    # Shared by all requests: building its nested fields costs more than serializing 20 holdings.
    serializer = PortfolioSerializer()

    @extend_schema(operation_id="getPortfolio", responses=PortfolioSerializer)
    def get(self, request: Request) -> Response:
        positions = selectors.get_positions(get_request_user(request).id)
        overview = selectors.build_portfolio_overview(positions)
        return Response(self.serializer.to_representation(overview))


@extend_schema(tags=["portfolio"])
class PortfolioHistoryView(APIView):
    @extend_schema(operation_id="getPortfolioHistory", responses=HistoryPointSerializer(many=True))
    def get(self, request: Request) -> Response:
        """One month of the current holdings at past closes."""
        positions = selectors.get_positions(get_request_user(request).id)
        history = selectors.get_value_history(positions)
        return Response(HistoryPointSerializer(history, many=True).data)


@extend_schema(tags=["portfolio"])
class HoldingViewSet(ViewSet):
    @extend_schema(
        operation_id="createHolding",
        request=HoldingCreateSerializer,
        responses={HTTPStatus.CREATED.value: HoldingSerializer},
    )
    def create(self, request: Request) -> Response:
        """Add a manual holding, or merge into the one with the same symbol and market."""
        serializer = HoldingCreateSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        values = serializer.validated_data
        instrument = resolve_instrument(values.pop("symbol"), values.pop("market"))
        if instrument is None:
            raise ValidationError({"symbol": "symbol is unknown in this market."}, "unknown_symbol")
        ensure_market_data([instrument])
        return self._save(request, instrument, values)

    # Separate from `create`, so that the gateway calls precede the transaction.
    @idempotent
    def _save(
        self, request: Request, instrument: Instrument, values: services.HoldingValues
    ) -> Response:
        user_id = get_request_user(request).id
        holding_id = services.create_holding(user_id, instrument, **values)
        return _render_holding(user_id, holding_id, HTTPStatus.CREATED)

    @extend_schema(
        operation_id="updateHolding", request=HoldingUpdateSerializer, responses=HoldingSerializer
    )
    def partial_update(self, request: Request, id: UUID) -> Response:
        serializer = HoldingUpdateSerializer(data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        user_id = get_request_user(request).id
        services.update_holding(user_id, id, **serializer.validated_data)
        return _render_holding(user_id, id)

    @extend_schema(operation_id="deleteHolding", responses={HTTPStatus.NO_CONTENT.value: None})
    def destroy(self, request: Request, id: UUID) -> Response:
        services.delete_holding(get_request_user(request).id, id)
        return Response(status=HTTPStatus.NO_CONTENT)

    @extend_schema(
        operation_id="undoHoldingSplit", request=SplitUndoSerializer, responses=HoldingSerializer
    )
    def undo_split(self, request: Request, id: UUID) -> Response:
        """Restore the quantity and cost from before the split in `split_notice`."""
        serializer = SplitUndoSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        user_id = get_request_user(request).id
        services.undo_split(user_id, id, serializer.validated_data["date"])
        return _render_holding(user_id, id)


def _render_holding(user_id: UUID, holding_id: UUID, status: int = HTTPStatus.OK) -> Response:
    row = value_position(selectors.get_holding(user_id, holding_id), get_snapshot())
    return Response(HoldingSerializer(row).data, status=status)
