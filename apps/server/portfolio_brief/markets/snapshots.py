"""Prices now, on a past date and over a period, all as a MarketSnapshot."""

from bisect import bisect_right
from collections import defaultdict
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from functools import lru_cache
from operator import attrgetter
from uuid import UUID

from django.core.cache import caches

from portfolio_brief.core.choices import Market
from portfolio_brief.markets import calendar
from portfolio_brief.markets.models import (
    DailyBar,
    FxClose,
    FxRate,
    Quote,
    SnapshotVersion,
    get_quote_currency,
)
from portfolio_brief.markets.quotes import get_previous_close
from portfolio_brief.markets.types import USD_KRW_PAIR, Bar, FxData, MarketSnapshot, QuoteData

SNAPSHOT_CACHE_SECONDS = 300
# Longer than any run of exchange holidays, so the two closes before a date are within it.
CLOSE_LOOKBACK = timedelta(days=14)

DateByMarket = Callable[[str], date]

# Built once, as most requests run it. It is never evaluated: `all` returns a copy.
_VERSION_VALUES = SnapshotVersion.objects.values_list("value", flat=True)


def get_snapshot() -> MarketSnapshot:
    """Return the latest quote of every priced instrument, and the latest USD/KRW rate."""
    version = next(iter(_VERSION_VALUES.all()), None)
    return _load_snapshot(version) if version else _query_snapshot()


def get_daily_snapshot(instrument_ids: Iterable[int], day: date) -> MarketSnapshot:
    """Return each instrument's last close on or before `day`, against the close before it."""
    return _load_history(instrument_ids, day, day).build_snapshot(lambda _market: day)


def get_daily_snapshots(
    instrument_ids: Iterable[int], start: date, end: date
) -> dict[date, MarketSnapshot]:
    """Return the daily snapshot of each calendar day from `start` through `end`."""
    return _load_history(instrument_ids, start, end).build_daily_snapshots(start, end)


def get_past_snapshot(instrument_ids: Iterable[int], at: datetime) -> MarketSnapshot:
    """Return the closes known at `at`. Crypto and USD/KRW use the day that contains `at`."""

    def get_end_date(market: str) -> date:
        if market in calendar.EXCHANGES:
            return calendar.get_last_closed_session(market, at).date
        return calendar.get_local_date(market, at)

    end_dates = {market: get_end_date(market) for market in Market.values}
    history = _load_history(instrument_ids, min(end_dates.values()), max(end_dates.values()))
    return history.build_snapshot(end_dates.__getitem__)


def get_period_snapshot(instrument_ids: Iterable[int], start: date, end: date) -> MarketSnapshot:
    """Return the close at `end` as the price and the close at `start` as the previous close."""
    return _load_history(instrument_ids, start, end).build_snapshot(lambda _market: end, start)


def get_bars(instrument_id: int, start: date, end: date) -> list[Bar]:
    """Return the closes from `start` through `end`. An open session's close is the latest price."""
    bars = _load_history([instrument_id], start, end).bars.get(instrument_id, [])
    return [bar for bar in bars if start <= bar.date <= end]


@lru_cache(maxsize=1)
def _load_snapshot(version: UUID) -> MarketSnapshot:
    cache_key = f"markets:snapshot:{version}"
    snapshot: MarketSnapshot | None = caches["optional"].get(cache_key)
    if snapshot is None:
        snapshot = _query_snapshot()
        caches["optional"].set(cache_key, snapshot, SNAPSHOT_CACHE_SECONDS)
    return snapshot


def _query_snapshot() -> MarketSnapshot:
    rows = Quote.objects.values_list(
        "instrument_id",
        "instrument__symbol",
        "instrument__market",
        "price",
        "previous_close",
        "as_of",
        "trading_date",
        "source",
    )
    quotes = {
        instrument_id: QuoteData(
            symbol, market, price, previous_close, get_quote_currency(market), as_of, day, source
        )
        for instrument_id, symbol, market, price, previous_close, as_of, day, source in rows
    }
    fx_row = FxRate.objects.filter(pair=USD_KRW_PAIR).values().first()
    return MarketSnapshot(quotes, FxData(**fx_row) if fx_row else None)


@dataclass(frozen=True, slots=True)
class _History:
    latest: MarketSnapshot
    bars: dict[int, list[Bar]]
    fx_bars: list[Bar]

    def build_snapshot(
        self, get_end_date: DateByMarket, start: date | None = None
    ) -> MarketSnapshot:
        quotes = {}
        for instrument_id, bars in self.bars.items():
            latest = self.latest.quotes[instrument_id]
            if closes := _select_closes(latest, bars, get_end_date(latest.market), start):
                quotes[instrument_id] = _build_quote(latest, *closes)
        return MarketSnapshot(quotes, self._build_fx(get_end_date(Market.CASH), start))

    def build_daily_snapshots(self, start: date, end: date) -> dict[date, MarketSnapshot]:
        """Build each bar's quote once. A day without a bar keeps the previous day's quote."""
        new_quotes_by_day: dict[date, dict[int, QuoteData]] = defaultdict(dict)
        for instrument_id, bars in self.bars.items():
            latest = self.latest.quotes[instrument_id]
            for index in range(_count_bars_through(bars, start), _count_bars_through(bars, end)):
                bar = bars[index]
                quote = _build_quote(latest, bar, _get_previous_close(latest, bars, index))
                new_quotes_by_day[bar.date][instrument_id] = quote

        quotes = self.build_snapshot(lambda _market: start).quotes
        snapshots = {}
        for day in calendar.iterate_days(start, end):
            quotes = {**quotes, **new_quotes_by_day[day]}
            snapshots[day] = MarketSnapshot(quotes, self._build_fx(day, None))
        return snapshots

    def _build_fx(self, end: date, start: date | None) -> FxData | None:
        latest = self.latest.fx
        if latest is None or not (closes := _select_closes(latest, self.fx_bars, end, start)):
            return None
        bar, previous_close = closes
        as_of = _get_close_time(latest, Market.CASH, bar.date)
        return FxData(latest.pair, bar.close, previous_close, as_of, bar.date, latest.source)


def _load_history(instrument_ids: Iterable[int], start: date, end: date) -> _History:
    latest = get_snapshot()
    quotes = {pk: latest.quotes[pk] for pk in instrument_ids if pk in latest.quotes}
    date_range = (start - CLOSE_LOOKBACK, end)

    closes: dict[int, dict[date, Decimal]] = defaultdict(dict)
    rows = DailyBar.objects.filter(instrument__in=list(quotes), date__range=date_range)
    for instrument_id, day, close in rows.values_list("instrument_id", "date", "close"):
        closes[instrument_id][day] = close
    fx_closes = dict(FxClose.objects.filter(date__range=date_range).values_list("date", "rate"))

    # The latest quote is its date's close, which also prices a stock halted before `date_range`.
    for instrument_id, quote in quotes.items():
        closes[instrument_id][quote.trading_date] = quote.price
    if latest.fx:
        fx_closes[latest.fx.trading_date] = latest.fx.rate
    return _History(latest, {pk: _sort_bars(closes[pk]) for pk in quotes}, _sort_bars(fx_closes))


def _sort_bars(closes: dict[date, Decimal]) -> list[Bar]:
    return [Bar(day, close) for day, close in sorted(closes.items())]


def _select_closes(
    latest: QuoteData | FxData, bars: list[Bar], end: date, start: date | None
) -> tuple[Bar, Decimal | None] | None:
    """Return the bar at `end` and the close that it is compared with."""
    index = _count_bars_through(bars, end) - 1
    if index < 0:
        return None
    if start is None:
        return bars[index], _get_previous_close(latest, bars, index)
    start_index = _count_bars_through(bars, start) - 1
    return bars[index], bars[start_index].close if start_index >= 0 else None


def _count_bars_through(bars: list[Bar], day: date) -> int:
    return bisect_right(bars, day, key=attrgetter("date"))


def _get_previous_close(latest: QuoteData | FxData, bars: list[Bar], index: int) -> Decimal | None:
    day = bars[index].date
    if day == latest.trading_date:
        return latest.previous_close
    market = latest.market if isinstance(latest, QuoteData) else Market.CASH
    return get_previous_close(market, day, bars[index - 1] if index else None)


def _build_quote(latest: QuoteData, bar: Bar, previous_close: Decimal | None) -> QuoteData:
    return QuoteData(
        latest.symbol,
        latest.market,
        bar.close,
        previous_close,
        latest.currency,
        _get_close_time(latest, latest.market, bar.date),
        bar.date,
        latest.source,
    )


def _get_close_time(latest: QuoteData | FxData, market: str, day: date) -> datetime:
    if day == latest.trading_date:
        return latest.as_of
    return calendar.get_previous_session(market, day + calendar.ONE_DAY).closes_at
