"""Immutable market data, as the selectors return it to other apps."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from fractions import Fraction
from typing import NamedTuple

from portfolio_brief.core.choices import Market

USD_KRW_PAIR = "USD/KRW"


class InstrumentKey(NamedTuple):
    symbol: str
    market: str


# Gateways and the calendar treat the exchange rate as an instrument of the CASH market.
USD_KRW_KEY = InstrumentKey("USDKRW", Market.CASH)


@dataclass(frozen=True, slots=True)
class QuoteData:
    symbol: str
    market: str
    price: Decimal
    previous_close: Decimal | None
    currency: str
    as_of: datetime
    trading_date: date
    source: str

    @property
    def change_pct(self) -> Decimal | None:
        """The change against `previous_close` in percent, unrounded."""
        if self.previous_close is None:
            return None
        return (self.price - self.previous_close) / self.previous_close * 100


@dataclass(frozen=True, slots=True)
class FxData:
    pair: str
    rate: Decimal
    previous_close: Decimal | None
    as_of: datetime
    trading_date: date
    source: str


@dataclass(frozen=True, slots=True)
class MarketSnapshot:
    """Prices at one time, by instrument id. Cash and never-priced instruments have no quote."""

    quotes: Mapping[int, QuoteData]
    fx: FxData | None


class Bar(NamedTuple):
    date: date
    close: Decimal


@dataclass(frozen=True, slots=True)
class SplitData:
    """`ratio` is new shares per old share; `date` is the first session at the new price."""

    date: date
    ratio: Fraction


@dataclass(frozen=True, slots=True)
class HeadlineData:
    title: str
    source: str
    published_at: datetime
    url: str
    language: str


@dataclass(frozen=True, slots=True)
class FundPosition:
    """`instrument_id` is None when the position is outside the catalog."""

    instrument_id: int | None
    symbol: str
    name: str
    weight: Decimal


@dataclass(frozen=True, slots=True)
class FundData:
    """Weights are fractions of the fund. Neither collection has to add up to 1."""

    sector_weights: Mapping[str, Decimal]
    holdings: tuple[FundPosition, ...]
