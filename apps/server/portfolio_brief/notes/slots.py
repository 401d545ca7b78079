"""A session has one note for every three hours of trading, and two after its close."""

from datetime import datetime, timedelta

from portfolio_brief.markets.calendar import get_feed_delay, get_session
from portfolio_brief.markets.quotes import SETTLEMENT_PERIOD
from portfolio_brief.markets.types import QuoteData

SLOT_DURATION = timedelta(hours=3)
# Greater than the index of any slot within a session, which lasts at most 24 hours.
PROVISIONAL_CLOSE_SLOT = 98
CLOSE_SLOT = 99


def get_slot(quote: QuoteData, now: datetime) -> int:
    """The provisional close has its own slot, because the provider can still correct it."""
    session = get_session(quote.market, quote.trading_date)
    if session is None:
        return CLOSE_SLOT
    if quote.as_of >= session.closes_at:
        settled_at = session.closes_at + get_feed_delay(quote.market) + SETTLEMENT_PERIOD
        return PROVISIONAL_CLOSE_SLOT if now < settled_at else CLOSE_SLOT
    return max((quote.as_of - session.opens_at) // SLOT_DURATION, 0)
