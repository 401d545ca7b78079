"""Market data on demand, for instruments that a user is waiting for."""

import logging
from collections.abc import Iterable

from django.utils import timezone

from portfolio_brief.core.http import ExternalServiceError
from portfolio_brief.markets import tasks
from portfolio_brief.markets.choices import InstrumentKind
from portfolio_brief.markets.gateways.base import create_market_data_gateway
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.news.services import refresh_headlines
from portfolio_brief.markets.prices import refresh_fx_rate, refresh_prices
from portfolio_brief.markets.profiles import refresh_profiles
from portfolio_brief.markets.scheduling import select_outdated_instruments
from portfolio_brief.markets.snapshots import get_snapshot
from portfolio_brief.markets.tracking import get_tracked_instruments

logger = logging.getLogger(__name__)

MAX_INLINE_INSTRUMENTS = 10


def ensure_market_data(instruments: Iterable[Instrument]) -> None:
    """Fetch outdated prices now, and queue profiles and headlines. Never raises for an outage."""
    instruments = list(instruments)
    ensure_prices(instruments)
    tasks.enqueue_detail_refreshes(instruments)


def ensure_prices(instruments: Iterable[Instrument]) -> None:
    """Fetch the outdated prices of the first instruments now, and queue the rest or a retry."""
    priced_instruments = [item for item in instruments if item.kind != InstrumentKind.CASH]
    snapshot = get_snapshot()
    outdated = select_outdated_instruments(priced_instruments, snapshot, timezone.now())
    gateway = create_market_data_gateway(is_interactive=True)
    try:
        if outdated:
            refresh_prices(outdated[:MAX_INLINE_INSTRUMENTS], gateway)
            outdated = outdated[MAX_INLINE_INSTRUMENTS:]
        if snapshot.fx is None:
            refresh_fx_rate(gateway)
    except ExternalServiceError:
        logger.warning("Inline price refresh failed", exc_info=True)
    tasks.enqueue_price_refreshes(outdated)


def refresh_all_market_data() -> None:
    """Fetch everything about the tracked instruments now, whatever their markets' hours."""
    instruments = get_tracked_instruments()
    gateway = create_market_data_gateway()
    refresh_fx_rate(gateway)
    refresh_prices(instruments, gateway)
    refresh_profiles(instruments, is_interactive=False)
    refresh_headlines(instruments, is_interactive=False)
