from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from portfolio_brief.brokerage.models import BrokerageConnection
from portfolio_brief.core.choices import Market
from portfolio_brief.markets.calendar import get_current_or_next_session

SYNC_INTERVAL = timedelta(hours=6)
RETRY_INTERVAL = timedelta(minutes=30)
CLAIM_BATCH_SIZE = 2000


def get_next_sync_time(synced_at: datetime) -> datetime:
    """Return the next exchange close, which precedes its brief, if it is within the interval."""
    closes = [
        get_current_or_next_session(market, synced_at).closes_at
        for market in (Market.US, Market.KOSPI)
    ]
    return min(synced_at + SYNC_INTERVAL, *closes)


@transaction.atomic
def claim_due_connection_ids() -> list[UUID]:
    """Postpone the due connections before they sync, so that a lost task leads to a retry."""
    now = timezone.now()
    due_connections = BrokerageConnection.objects.filter(next_sync_at__lte=now)
    connection_ids = list(
        due_connections.order_by("next_sync_at")
        .select_for_update(skip_locked=True)
        .values_list("id", flat=True)[:CLAIM_BATCH_SIZE]
    )
    due_connections.filter(id__in=connection_ids).update(next_sync_at=now + RETRY_INTERVAL)
    return connection_ids
