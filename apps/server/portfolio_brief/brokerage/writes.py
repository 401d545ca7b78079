"""The steps that the services share. Each runs inside a service's transaction."""

from collections.abc import Collection, Sequence
from dataclasses import asdict
from datetime import datetime
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone

from portfolio_brief.accounts.locks import lock_user
from portfolio_brief.brokerage.encryption import encrypt_tokens
from portfolio_brief.brokerage.gateway import Tokens
from portfolio_brief.brokerage.models import BrokerageConnection, ConnectionStatus
from portfolio_brief.brokerage.resolution import ResolvedSnapshot
from portfolio_brief.brokerage.revocation import schedule_revocation
from portfolio_brief.brokerage.schedule import get_next_sync_time
from portfolio_brief.core.events import EventType, publish_user_event
from portfolio_brief.portfolio.positions import Position
from portfolio_brief.portfolio.services import replace_synced_holdings


def lock_connection(user_id: UUID, connection_id: UUID) -> BrokerageConnection:
    """Lock the user, then the connection: every writer uses this order, which avoids deadlocks."""
    lock_user(user_id)
    connections = BrokerageConnection.objects.select_for_update()
    return get_object_or_404(connections, user_id=user_id, id=connection_id)


def set_tokens(connection: BrokerageConnection, tokens: Tokens) -> None:
    connection.encrypted_tokens = encrypt_tokens(tokens)
    if tokens.authorization_id:
        connection.provider_authorization_id = tokens.authorization_id


def save_snapshot(
    connection: BrokerageConnection, snapshot: ResolvedSnapshot, fetched_at: datetime
) -> None:
    """Replace the holdings, or, for a pending connection, store the positions for confirmation."""
    connection.account_ids = snapshot.account_ids
    connection.skipped_rows = [asdict(row) for row in snapshot.skipped_rows]
    connection.last_synced_at = fetched_at
    if connection.status != ConnectionStatus.PENDING:
        activate_connection(connection, snapshot.positions)
        return
    connection.pending_positions = [
        {
            "instrument_id": position.instrument.id,
            "quantity": position.quantity,
            "cost_per_unit": position.cost_per_unit,
            "cost_currency": position.cost_currency,
        }
        for position in snapshot.positions
    ]
    connection.save()


def activate_connection(
    connection: BrokerageConnection,
    positions: Sequence[Position],
    replaced_holding_ids: Collection[UUID] = (),
) -> None:
    replace_synced_holdings(
        user_id=connection.user_id,
        connection_id=connection.id,
        positions=positions,
        replaced_holding_ids=replaced_holding_ids,
    )
    connection.status = ConnectionStatus.ACTIVE
    connection.pending_positions = None
    connection.next_sync_at = get_next_sync_time(connection.last_synced_at or timezone.now())
    connection.save()
    publish_user_event(connection.user_id, EventType.CONNECTION_CHANGED)


def delete_connection(connection: BrokerageConnection) -> None:
    if connection.status != ConnectionStatus.PENDING:
        replace_synced_holdings(
            user_id=connection.user_id, connection_id=connection.id, positions=[]
        )
        publish_user_event(connection.user_id, EventType.CONNECTION_CHANGED)
    schedule_revocation(connection.encrypted_tokens)
    connection.delete()
