"""Unsaved values for the tests of pure functions."""

from datetime import UTC, date, datetime
from decimal import Decimal

from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.types import FxData, MarketSnapshot, QuoteData
from portfolio_brief.portfolio.positions import Position

FRIDAY = date(2026, 3, 6)
AS_OF = datetime(2026, 3, 6, 21, tzinfo=UTC)

AAPL = Instrument(id=1, symbol="AAPL", market="US")
MSFT = Instrument(id=2, symbol="MSFT", market="US")
SAMSUNG = Instrument(id=3, symbol="005930", market="KOSPI")
BTC = Instrument(id=4, symbol="BTC", market="CRYPTO")
USD_CASH = Instrument(id=5, symbol="USD", market="CASH")
KRW_CASH = Instrument(id=6, symbol="KRW", market="CASH")


def parse_optional_decimal(value):
    return None if value is None else Decimal(value)


def build_position(instrument, quantity, cost=None, cost_currency=None):
    currency = cost_currency or instrument.currency
    return Position(instrument, Decimal(quantity), parse_optional_decimal(cost), currency)


def build_snapshot(prices=None, rates=None, day=FRIDAY):
    """`prices` maps an instrument to (price, previous close); `rates` is the same pair."""
    quotes = {
        instrument.id: QuoteData(
            instrument.symbol,
            instrument.market,
            *map(parse_optional_decimal, pair),
            instrument.currency,
            AS_OF,
            day,
            "test",
        )
        for instrument, pair in (prices or {}).items()
    }
    fx = rates and FxData("USD/KRW", *map(parse_optional_decimal, rates), AS_OF, day, "test")
    return MarketSnapshot(quotes, fx)
