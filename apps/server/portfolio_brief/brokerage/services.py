from collections.abc import Collection
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.utils import timezone

from portfolio_brief.brokerage.models import BrokerageConnection, ConnectionStatus, PortalSession
from portfolio_brief.brokerage.selectors import get_pending_positions
from portfolio_brief.brokerage.writes import activate_connection, delete_connection, lock_connection
from portfolio_brief.portfolio.models import Holding

PENDING_CONNECTION_LIFETIME = timedelta(hours=1)


@transaction.atomic
def confirm_connection(
    user_id: UUID, connection_id: UUID, replaced_holding_ids: Collection[UUID]
) -> BrokerageConnection:
    """Import the positions that the user saw. A repeated call changes nothing."""
    connection = lock_connection(user_id, connection_id)
    if connection.status == ConnectionStatus.PENDING:
        positions = get_pending_positions(connection)
        duplicate_ids = Holding.objects.filter(
            id__in=replaced_holding_ids, instrument__in=[item.instrument for item in positions]
        ).values_list("id", flat=True)
        activate_connection(connection, positions, list(duplicate_ids))
    return connection


@transaction.atomic
def disconnect_connection(user_id: UUID, connection_id: UUID) -> None:
    delete_connection(lock_connection(user_id, connection_id))


def delete_abandoned_connections() -> None:
    now = timezone.now()
    PortalSession.objects.filter(expires_at__lte=now).delete()
    abandoned_connections = BrokerageConnection.objects.filter(
        status=ConnectionStatus.PENDING, created_at__lte=now - PENDING_CONNECTION_LIFETIME
    )
    for user_id, connection_id in abandoned_connections.values_list("user_id", "id"):
        with suppress(Http404), transaction.atomic():
            connection = lock_connection(user_id, connection_id)
            if connection.status == ConnectionStatus.PENDING:
                delete_connection(connection)
