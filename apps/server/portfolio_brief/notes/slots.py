"""A session has one note for every three hours of trading, and one after its close."""

from datetime import timedelta

from portfolio_brief.markets.calendar import get_session
from portfolio_brief.markets.types import QuoteData

SLOT_DURATION = timedelta(hours=3)
# Greater than the index of any slot within a session, which lasts at most 24 hours.
CLOSE_SLOT = 99


def get_slot(quote: QuoteData) -> int:
    session = get_session(quote.market, quote.trading_date)
    if session is None or quote.as_of >= session.closes_at:
        return CLOSE_SLOT
    return max((quote.as_of - session.opens_at) // SLOT_DURATION, 0)
