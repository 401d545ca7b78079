"""The rules that derive a quote from daily bars, and that say when one is outdated."""

from collections.abc import Mapping
from datetime import date, datetime, timedelta
from decimal import Decimal

from portfolio_brief.core.choices import Market
from portfolio_brief.markets import calendar
from portfolio_brief.markets.gateways.base import DailyHistory
from portfolio_brief.markets.models import get_quote_currency
from portfolio_brief.markets.types import Bar, FxData, InstrumentKey, QuoteData

MAX_CURRENT_QUOTE_AGE = timedelta(minutes=2)
# Providers correct the close for some minutes after the closing auction.
SETTLEMENT_PERIOD = timedelta(minutes=15)


def is_feed_active(market: str, now: datetime) -> bool:
    """Return whether the provider's prices for `market` can be changing at `now`."""
    feed_time = now - calendar.get_feed_delay(market)
    return feed_time < calendar.get_latest_session(market, feed_time).closes_at + SETTLEMENT_PERIOD


def is_quote_current(quote: QuoteData | FxData | None, market: str, now: datetime) -> bool:
    feed_time = now - calendar.get_feed_delay(market)
    session = calendar.get_latest_session(market, feed_time)
    return (
        quote is not None
        and quote.trading_date >= session.date
        and quote.as_of >= min(session.closes_at, feed_time - MAX_CURRENT_QUOTE_AGE)
    )


def remove_invalid_dates(history: DailyHistory, market: str, now: datetime) -> DailyHistory:
    """Drop the bars of days without a session, and everything dated in the future."""
    last_date = calendar.get_latest_session(market, now).date
    return DailyHistory(
        [b for b in history.bars if b.date <= last_date and calendar.get_session(market, b.date)],
        [split for split in history.splits if split.date <= last_date],
    )


def has_final_close(key: InstrumentKey, history: DailyHistory, now: datetime) -> bool:
    feed_time = now - calendar.get_feed_delay(key.market)
    return history.bars[-1].date <= calendar.get_last_closed_session(key.market, feed_time).date


def get_previous_close(market: str, day: date, previous_bar: Bar | None) -> Decimal | None:
    """Return None across a gap in the bars, which would show several days' change as one day's.

    USD/KRW has no holiday calendar, so its gaps, such as December 25, are days without trading.
    """
    if previous_bar is None:
        return None
    is_adjacent = previous_bar.date == calendar.get_previous_session(market, day).date
    return previous_bar.close if is_adjacent or market == Market.CASH else None


def build_quote(
    key: InstrumentKey,
    history: DailyHistory,
    last_trade_times: Mapping[InstrumentKey, datetime],
    *,
    source: str,
    now: datetime,
) -> QuoteData:
    """Build the quote of the last bar. `as_of` is when the price traded, never the fetch time."""
    trading_date, price = history.bars[-1]
    session = calendar.get_previous_session(key.market, trading_date + calendar.ONE_DAY)
    if has_final_close(key, history, now):
        as_of = session.closes_at
    else:
        last_trade_time = max(last_trade_times.get(key, session.opens_at), session.opens_at)
        as_of = min(last_trade_time, session.closes_at, now)
    previous_bar = history.bars[-2] if len(history.bars) > 1 else None
    return QuoteData(
        symbol=key.symbol,
        market=key.market,
        price=price,
        previous_close=get_previous_close(key.market, trading_date, previous_bar),
        currency=get_quote_currency(key.market),
        as_of=as_of,
        trading_date=trading_date,
        source=source,
    )
