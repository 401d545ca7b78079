"""The prices and headlines of one slot, loaded once and shared by a batch of briefs."""

from collections.abc import Collection
from dataclasses import dataclass, field, replace
from datetime import date, datetime, timedelta
from functools import cached_property

from portfolio_brief.briefs.slots import INTRADAY_TYPES, MAX_PRICE_WAIT, Slot
from portfolio_brief.core.choices import BriefType, Market
from portfolio_brief.generation.moves import get_index_quotes
from portfolio_brief.generation.news import get_citable_headlines
from portfolio_brief.markets import calendar
from portfolio_brief.markets.selectors import get_market_indexes
from portfolio_brief.markets.snapshots import (
    get_daily_snapshot,
    get_past_snapshot,
    get_period_snapshot,
    get_snapshot,
)
from portfolio_brief.markets.types import HeadlineData, MarketSnapshot, QuoteData

WEEK = timedelta(weeks=1)


@dataclass
class SlotMarketData:
    """`period_start` is the date of the closes that a Weekend Read's changes start from."""

    slot: Slot
    snapshot: MarketSnapshot
    headlines_until: datetime
    period_start: date | None = None
    _headlines_by_language: dict[str, dict[int, list[HeadlineData]]] = field(default_factory=dict)

    @cached_property
    def index_quotes(self) -> dict[str, QuoteData]:
        return get_index_quotes(self.snapshot)

    @property
    def trend_start(self) -> date:
        if self.period_start:
            return self.period_start - 3 * WEEK
        # A first brief can be written on a weekend, which has no closes of its own.
        day_after_start = self.slot.slot_date - WEEK + calendar.ONE_DAY
        return calendar.get_previous_session(Market.CASH, day_after_start).date

    @cached_property
    def trend_snapshot(self) -> MarketSnapshot:
        """The slot's prices, with the closes of `trend_start` as their previous closes."""
        start = get_daily_snapshot(self.snapshot.quotes, self.trend_start)
        start_prices = {pk: quote.price for pk, quote in start.quotes.items()}
        quotes = {
            pk: replace(quote, previous_close=start_prices.get(pk))
            for pk, quote in self.snapshot.quotes.items()
        }
        start_rate = start.fx.rate if start.fx else None
        fx = replace(self.snapshot.fx, previous_close=start_rate) if self.snapshot.fx else None
        return MarketSnapshot(quotes, fx)

    @cached_property
    def trend_index_quotes(self) -> dict[str, QuoteData]:
        return get_index_quotes(self.trend_snapshot)

    def get_headlines(self, instrument_id: int, language: str) -> list[HeadlineData]:
        if language not in self._headlines_by_language:
            self._headlines_by_language[language] = get_citable_headlines(
                self.snapshot.quotes,
                self.snapshot,
                now=self.headlines_until,
                language=language,
                period_start=self.period_start,
            )
        return self._headlines_by_language[language].get(instrument_id, [])


def load_market_data(slot: Slot, instrument_ids: Collection[int], now: datetime) -> SlotMarketData:
    """Prices come from the slot's date, however late it is written. A first brief's are current."""
    ids = {*instrument_ids, *(index.id for index in get_market_indexes().values())}
    period_start = None
    headlines_until = min(now, slot.scheduled_at + MAX_PRICE_WAIT)
    if slot.type == BriefType.FIRST:
        latest = get_snapshot()
        snapshot = replace(latest, quotes={pk: latest.quotes[pk] for pk in ids & {*latest.quotes}})
        headlines_until = now
    elif slot.type == BriefType.WEEKEND:
        friday = slot.slot_date - calendar.ONE_DAY
        period_start = friday - WEEK
        snapshot = get_period_snapshot(ids, period_start, friday)
    elif slot.type in INTRADAY_TYPES:
        snapshot = _load_intraday_snapshot(slot, ids)
    else:
        snapshot = get_past_snapshot(ids, slot.scheduled_at)
    if period_start is None:
        snapshot = _drop_outdated_changes(snapshot)
    return SlotMarketData(slot, snapshot, headlines_until, period_start)


def has_required_prices(slot: Slot) -> bool:
    """Return whether the feed has delivered the slot's session, judged by the market's index."""
    index_quote = get_index_quotes(get_snapshot()).get(slot.market)
    return index_quote is not None and index_quote.as_of >= slot.required_price_time


def _load_intraday_snapshot(slot: Slot, instrument_ids: Collection[int]) -> MarketSnapshot:
    """The open exchange's latest prices of the slot's date, and the other markets' last closes."""
    past = get_past_snapshot(instrument_ids, slot.scheduled_at)
    session_quotes = {
        pk: quote
        for pk, quote in get_daily_snapshot(instrument_ids, slot.slot_date).quotes.items()
        if calendar.EXCHANGES.get(quote.market) == calendar.EXCHANGES[slot.market]
    }
    return replace(past, quotes={**past.quotes, **session_quotes})


def _drop_outdated_changes(snapshot: MarketSnapshot) -> MarketSnapshot:
    """Keep the price of a halted instrument, but not its last change, which is not news."""
    newest_dates: dict[str, date] = {}
    for quote in snapshot.quotes.values():
        newest_dates[quote.market] = max(
            quote.trading_date, newest_dates.get(quote.market, date.min)
        )
    outdated_quotes = {
        pk: replace(quote, previous_close=None)
        for pk, quote in snapshot.quotes.items()
        if quote.trading_date < newest_dates[quote.market]
    }
    return replace(snapshot, quotes={**snapshot.quotes, **outdated_quotes})
