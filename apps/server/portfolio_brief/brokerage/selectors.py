from decimal import Decimal
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from portfolio_brief.brokerage.errors import NoPendingPositionsError
from portfolio_brief.brokerage.models import BrokerageConnection, ConnectionStatus
from portfolio_brief.markets.models import Instrument
from portfolio_brief.portfolio.positions import Position


def get_confirmed_connections(user_id: UUID) -> QuerySet[BrokerageConnection]:
    connections = BrokerageConnection.objects.filter(user_id=user_id)
    return connections.exclude(status=ConnectionStatus.PENDING).order_by("created_at")


def get_connection(user_id: UUID, connection_id: UUID) -> BrokerageConnection:
    return get_object_or_404(BrokerageConnection, user_id=user_id, id=connection_id)


def get_pending_positions(connection: BrokerageConnection) -> list[Position]:
    rows = connection.pending_positions
    if rows is None:
        raise NoPendingPositionsError
    instruments = Instrument.objects.in_bulk([row["instrument_id"] for row in rows])
    return [
        Position(
            instruments[row["instrument_id"]],
            Decimal(row["quantity"]),
            None if row["cost_per_unit"] is None else Decimal(row["cost_per_unit"]),
            row["cost_currency"],
        )
        for row in rows
    ]
