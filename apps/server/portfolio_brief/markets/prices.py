"""Refresh of quotes, bars, splits and USD/KRW. A gateway outage raises and stores nothing."""

import logging
from collections.abc import Sequence
from datetime import datetime, timedelta

from django.db import transaction
from django.utils import timezone

from portfolio_brief.core.http import ExternalServiceError
from portfolio_brief.markets import storage
from portfolio_brief.markets.gateways.base import DailyHistory, MarketDataGateway
from portfolio_brief.markets.models import DailyBar, FxClose, Instrument
from portfolio_brief.markets.quotes import build_quote, has_final_close, remove_invalid_dates
from portfolio_brief.markets.selectors import get_splits
from portfolio_brief.markets.types import (
    USD_KRW_KEY,
    USD_KRW_PAIR,
    FxData,
    InstrumentKey,
    QuoteData,
    SplitData,
)

logger = logging.getLogger(__name__)

RECENT_PERIOD = timedelta(days=14)
FULL_PERIOD = timedelta(days=380)
# Shorter than RECENT_PERIOD, so that the stored bars never have a gap.
MAX_HISTORY_AGE = timedelta(days=7)

Histories = dict[InstrumentKey, DailyHistory]


def is_history_outdated(instrument: Instrument, now: datetime) -> bool:
    fetched_at = instrument.history_fetched_at
    return fetched_at is None or now - fetched_at > MAX_HISTORY_AGE


def refresh_prices(instruments: Sequence[Instrument], gateway: MarketDataGateway) -> bool:
    """Fetch and store each instrument's quote, bars and splits. Return whether a quote changed."""
    now = timezone.now()
    ids = {instrument.key: instrument.pk for instrument in instruments}
    stored_splits = get_splits(ids.values())

    def find_new_splits(key: InstrumentKey, history: DailyHistory) -> list[SplitData]:
        stored_dates = {split.date for split in stored_splits.get(ids[key], ())}
        return [split for split in history.splits if split.date not in stored_dates]

    outdated_keys = [item.key for item in instruments if is_history_outdated(item, now)]
    recent = _fetch_histories(gateway, list(ids.keys() - outdated_keys), RECENT_PERIOD, now)
    # A split changes every earlier close, so it is stored only together with the full history.
    split_keys = [key for key, history in recent.items() if find_new_splits(key, history)]
    full = _fetch_histories(gateway, outdated_keys + split_keys, FULL_PERIOD, now)
    histories = {key: recent[key] for key in recent.keys() - split_keys} | full
    if not histories:
        return False
    quotes = _build_quotes(gateway, histories, now)

    with transaction.atomic():
        has_changed = storage.store_quotes({ids[key]: quote for key, quote in quotes.items()})
        for key, history in full.items():
            for split in find_new_splits(key, history):
                DailyBar.objects.filter(instrument=ids[key]).delete()
                storage.store_split(ids[key], split)
        storage.store_bars({ids[key]: history.bars for key, history in histories.items()})
        Instrument.objects.filter(pk__in=[ids[key] for key in full]).update(history_fetched_at=now)
    return has_changed


def refresh_fx_rate(gateway: MarketDataGateway) -> bool:
    """Fetch and store USD/KRW and its daily closes. Return whether the rate changed."""
    now = timezone.now()
    has_recent_close = FxClose.objects.filter(date__gte=now.date() - MAX_HISTORY_AGE).exists()
    period = RECENT_PERIOD if has_recent_close else FULL_PERIOD
    histories = _fetch_histories(gateway, [USD_KRW_KEY], period, now)
    if not histories:
        return False
    quote = _build_quotes(gateway, histories, now)[USD_KRW_KEY]
    fx = FxData(
        USD_KRW_PAIR,
        quote.price,
        quote.previous_close,
        quote.as_of,
        quote.trading_date,
        quote.source,
    )
    with transaction.atomic():
        has_changed = storage.store_fx_rate(fx)
        storage.store_fx_closes(histories[USD_KRW_KEY].bars)
    return has_changed


def _fetch_histories(
    gateway: MarketDataGateway, keys: list[InstrumentKey], period: timedelta, now: datetime
) -> Histories:
    fetched = gateway.fetch_daily_history(sorted(keys), now.date() - period) if keys else {}
    histories = {key: remove_invalid_dates(item, key.market, now) for key, item in fetched.items()}
    return {key: history for key, history in histories.items() if history.bars}


def _build_quotes(
    gateway: MarketDataGateway, histories: Histories, now: datetime
) -> dict[InstrumentKey, QuoteData]:
    open_keys = [key for key, item in histories.items() if not has_final_close(key, item, now)]
    try:
        last_trade_times = gateway.fetch_last_trade_times(open_keys) if open_keys else {}
    except ExternalServiceError:
        logger.warning("Trade times are unavailable; quotes use the session open", exc_info=True)
        last_trade_times = {}
    return {
        key: build_quote(key, history, last_trade_times, source=gateway.source, now=now)
        for key, history in histories.items()
    }
