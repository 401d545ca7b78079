from datetime import UTC, date, datetime
from decimal import Decimal
from pathlib import Path

from portfolio_brief.generation.context import GenerationContext, Observation
from portfolio_brief.markets.types import HeadlineData, QuoteData

FRIDAY = date(2027, 1, 8)
FRIDAY_CLOSE = datetime(2027, 1, 8, 21, tzinfo=UTC)
SATURDAY_MORNING = datetime(2027, 1, 9, 15, tzinfo=UTC)
FRIDAY_OBSERVATION = Observation(FRIDAY, FRIDAY_CLOSE, "US")


def build_context(**overrides):
    defaults = {
        "language": "en",
        "currency": "USD",
        "now": SATURDAY_MORNING,
        "prompt_path": Path(__file__).parent / "cases" / "prompt.md",
    }
    return GenerationContext(**{**defaults, **overrides})


def build_quote(price, previous_close="100", trading_date=FRIDAY):
    previous_close = previous_close and Decimal(previous_close)
    return QuoteData(
        "NVDA", "US", Decimal(price), previous_close, "USD", FRIDAY_CLOSE, trading_date, "test"
    )


def build_headline(title, published_at=FRIDAY_CLOSE):
    return HeadlineData(title, "Sample Wire", published_at, "https://news.example.com/1", "en")
