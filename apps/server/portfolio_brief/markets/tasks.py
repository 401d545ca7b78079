import logging
from collections.abc import Callable, Iterator, Sequence

from celery import shared_task
from django.core.cache import cache
from django.utils import timezone

from portfolio_brief.core.events import EventType, publish_public_event
from portfolio_brief.core.http import ExternalServiceError
from portfolio_brief.core.queues import enqueue_on_commit
from portfolio_brief.markets.gateways.base import MarketDataGateway, create_market_data_gateway
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.news.services import are_headlines_due, refresh_headlines
from portfolio_brief.markets.prices import refresh_fx_rate, refresh_prices
from portfolio_brief.markets.profiles import is_profile_due, refresh_profiles
from portfolio_brief.markets.pruning import delete_expired_market_data
from portfolio_brief.markets.scheduling import claim_due_instruments, claim_fx_refresh
from portfolio_brief.markets.snapshots import get_snapshot
from portfolio_brief.markets.tracking import get_tracked_instruments

logger = logging.getLogger(__name__)

PRICE_BATCH_SIZE = 25
DETAIL_BATCH_SIZE = 5
# A periodic batch expires when its successor is published, so an outage builds no backlog.
PRICE_EXPIRY_SECONDS = 60
DETAIL_EXPIRY_SECONDS = 15 * 60
EVENT_DEBOUNCE_SECONDS = 2


@shared_task(expires=PRICE_EXPIRY_SECONDS)
def dispatch_price_refreshes() -> None:
    now = timezone.now()
    snapshot = get_snapshot()
    if claim_fx_refresh(snapshot, now):
        enqueue_on_commit(run_fx_refresh, expires=PRICE_EXPIRY_SECONDS)
    instruments = claim_due_instruments(get_tracked_instruments(), snapshot, now)
    # Oldest quote first: when batches expire, the same instruments are not skipped every time.
    instruments.sort(
        key=lambda item: quote.as_of.timestamp() if (quote := snapshot.quotes.get(item.pk)) else 0
    )
    enqueue_price_refreshes(instruments, expiry_seconds=PRICE_EXPIRY_SECONDS)


@shared_task(expires=DETAIL_EXPIRY_SECONDS)
def dispatch_detail_refreshes() -> None:
    enqueue_detail_refreshes(get_tracked_instruments())


@shared_task
def run_price_refresh(instrument_ids: list[int]) -> None:
    instruments = list(Instrument.objects.filter(pk__in=instrument_ids))
    _run_and_publish(lambda gateway: refresh_prices(instruments, gateway))


@shared_task
def run_fx_refresh() -> None:
    _run_and_publish(refresh_fx_rate)


@shared_task
def run_detail_refresh(instrument_ids: list[int]) -> None:
    instruments = list(Instrument.objects.filter(pk__in=instrument_ids))
    refresh_headlines(instruments, is_interactive=False)
    refresh_profiles(instruments, is_interactive=False)


@shared_task
def publish_quotes_updated() -> None:
    publish_public_event(EventType.QUOTES_UPDATED)


@shared_task
def prune_market_data() -> None:
    delete_expired_market_data()


def enqueue_price_refreshes(
    instruments: Sequence[Instrument], *, expiry_seconds: int | None = None
) -> None:
    for instrument_ids in _batch_ids(instruments, PRICE_BATCH_SIZE):
        enqueue_on_commit(run_price_refresh, instrument_ids, expires=expiry_seconds)


def enqueue_detail_refreshes(instruments: Sequence[Instrument]) -> None:
    """Queue the headlines and profiles that are due."""
    now = timezone.now()
    due = [
        item for item in instruments if are_headlines_due(item, now) or is_profile_due(item, now)
    ]
    for instrument_ids in _batch_ids(due, DETAIL_BATCH_SIZE):
        enqueue_on_commit(run_detail_refresh, instrument_ids, expires=DETAIL_EXPIRY_SECONDS)


def _batch_ids(instruments: Sequence[Instrument], batch_size: int) -> Iterator[list[int]]:
    for index in range(0, len(instruments), batch_size):
        yield [instrument.pk for instrument in instruments[index : index + batch_size]]


def _run_and_publish(refresh: Callable[[MarketDataGateway], bool]) -> None:
    """Run `refresh`. Batches that finish together share one event, since every app refetches."""
    try:
        has_changed = refresh(create_market_data_gateway())
    except ExternalServiceError:
        logger.warning("Price refresh failed", exc_info=True)
        return
    if has_changed and cache.add("markets:event-pending", True, EVENT_DEBOUNCE_SECONDS):
        enqueue_on_commit(publish_quotes_updated, countdown=EVENT_DEBOUNCE_SECONDS)
