"""Builds and writes one brief for a list of `(symbol, market, quantity)`."""

from datetime import UTC, date, datetime
from decimal import Decimal

from portfolio_brief.briefs.content.generation import build_story, generate_brief_fields
from portfolio_brief.briefs.market_data import load_market_data
from portfolio_brief.briefs.slots import Slot
from portfolio_brief.briefs.tests.factories import FRIDAY, FRIDAY_US_CLOSE, SATURDAY_MORNING
from portfolio_brief.generation.markup import strip_references
from portfolio_brief.markets.tests.factories import get_instrument
from portfolio_brief.portfolio.positions import Position

SLOTS = {
    slot.type: slot
    for slot in (
        Slot("kr_open", FRIDAY, datetime(2026, 3, 6, 0, 15, tzinfo=UTC)),
        Slot("kr_close", FRIDAY, datetime(2026, 3, 6, 6, 45, tzinfo=UTC)),
        Slot("us_pre", FRIDAY, datetime(2026, 3, 6, 14, tzinfo=UTC)),
        Slot("us_mid", FRIDAY, datetime(2026, 3, 6, 17, 30, tzinfo=UTC)),
        Slot("us_close", FRIDAY, FRIDAY_US_CLOSE),
        Slot("weekend", date(2026, 3, 7), SATURDAY_MORNING),
        Slot("first", date(2026, 3, 7), SATURDAY_MORNING),
    )
}
APPLE = ("AAPL", "US", 10)
NVIDIA = ("NVDA", "US", 20)
SAMSUNG = ("005930", "KOSPI", 100)
BITCOIN = ("BTC", "CRYPTO", "0.05")
DOLLARS = ("USD", "CASH", 1000)
WON = ("KRW", "CASH", 700000)
UNPRICED = ("KO", "US", 3)


def build_positions(holdings):
    instruments = [get_instrument(symbol, market) for symbol, market, _ in holdings]
    return [
        Position(instrument, Decimal(quantity), None, instrument.currency)
        for instrument, (_, _, quantity) in zip(instruments, holdings, strict=True)
    ]


def load_slot_data(slot, positions):
    return load_market_data(slot, [item.instrument.id for item in positions], slot.scheduled_at)


def write_brief(slot, *holdings, language="en", currency="USD"):
    """Return the brief's fields, and its body without links as `text`."""
    positions = build_positions(holdings)
    market_data = load_slot_data(slot, positions)
    story = build_story(
        positions, market_data, language=language, currency=currency, seed="", now=slot.scheduled_at
    )
    fields = generate_brief_fields(story, use_model=False)
    return {**fields, "text": strip_references(fields["body"])}
