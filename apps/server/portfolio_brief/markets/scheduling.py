"""Which prices to refresh, by their markets' hours."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import datetime

from django.core.cache import cache

from portfolio_brief.core.choices import Market
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.prices import is_history_outdated
from portfolio_brief.markets.quotes import is_feed_active, is_quote_current
from portfolio_brief.markets.types import MarketSnapshot

CLOSED_MARKET_RETRY_SECONDS = 15 * 60


def select_outdated_instruments(
    instruments: Iterable[Instrument], snapshot: MarketSnapshot, now: datetime
) -> list[Instrument]:
    return [
        instrument
        for instrument in instruments
        if not is_quote_current(snapshot.quotes.get(instrument.pk), instrument.market, now)
        or is_history_outdated(instrument, now)
    ]


def claim_due_instruments(
    instruments: Iterable[Instrument], snapshot: MarketSnapshot, now: datetime
) -> list[Instrument]:
    """Return all instruments of an active market, and the outdated ones of a closed market."""
    instruments_by_market = defaultdict(list)
    for instrument in instruments:
        instruments_by_market[instrument.market].append(instrument)
    due_instruments = []
    for market, market_instruments in instruments_by_market.items():
        if is_feed_active(market, now):
            due_instruments += market_instruments
        elif outdated := select_outdated_instruments(market_instruments, snapshot, now):
            due_instruments += outdated if _claim_retry(market) else []
    return due_instruments


def claim_fx_refresh(snapshot: MarketSnapshot, now: datetime) -> bool:
    if is_feed_active(Market.CASH, now):
        return True
    return not is_quote_current(snapshot.fx, Market.CASH, now) and _claim_retry(Market.CASH)


def _claim_retry(market: str) -> bool:
    """Limit the attempts on a closed market, where a delisted symbol stays outdated forever."""
    return bool(cache.add(f"markets:retry:{market}", True, CLOSED_MARKET_RETRY_SECONDS))
