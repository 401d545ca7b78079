"""The interfaces of the market data and news services."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from portfolio_brief.core.errors import ServiceUnavailableError
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.types import Bar, HeadlineData, InstrumentKey, SplitData


class MarketDataError(ServiceUnavailableError):
    """A request needs the market data service, which raised `ExternalServiceError`."""

    default_code = "market_data_unavailable"
    default_detail = "The market data service is unavailable. Retry later."


@dataclass(frozen=True, slots=True)
class DailyHistory:
    """Positive, split-adjusted closes, oldest first. An open session's close is its last price."""

    bars: Sequence[Bar]
    splits: Sequence[SplitData] = ()


@dataclass(frozen=True, slots=True)
class InstrumentProfile:
    """`name` and `sector` are empty when unknown."""

    name: str
    sector: str
    is_fund: bool


@dataclass(frozen=True, slots=True)
class FundConstituent:
    key: InstrumentKey
    name: str
    weight: Decimal


@dataclass(frozen=True, slots=True)
class FundComposition:
    sector_weights: Mapping[str, Decimal]
    constituents: Sequence[FundConstituent]


class MarketDataGateway(Protocol):
    """Results omit keys without data. Each method raises `ExternalServiceError` on an outage."""

    source: str

    def __init__(self, *, is_interactive: bool) -> None:
        """`is_interactive` means that a user is waiting: use a short timeout and no retries."""

    def fetch_daily_history(
        self, keys: Sequence[InstrumentKey], start: date
    ) -> dict[InstrumentKey, DailyHistory]: ...

    def fetch_last_trade_times(
        self, keys: Sequence[InstrumentKey]
    ) -> dict[InstrumentKey, datetime]: ...

    def fetch_profiles(
        self, keys: Sequence[InstrumentKey]
    ) -> dict[InstrumentKey, InstrumentProfile]: ...

    def fetch_fund_composition(self, key: InstrumentKey) -> FundComposition: ...


class NewsGateway(Protocol):
    """`fetch_headlines` raises `ExternalServiceError` on an outage."""

    def __init__(self, *, is_interactive: bool) -> None: ...

    def fetch_headlines(self, instrument: Instrument) -> list[HeadlineData]:
        """Return dated headlines with HTTP(S) links. They may be about other instruments."""


def create_market_data_gateway(*, is_interactive: bool = False) -> MarketDataGateway:
    gateway_class: type[MarketDataGateway] = import_string(settings.MARKET_DATA_GATEWAY)
    return gateway_class(is_interactive=is_interactive)


def create_news_gateway(*, is_interactive: bool = False) -> NewsGateway:
    gateway_class: type[NewsGateway] = import_string(settings.NEWS_GATEWAY)
    return gateway_class(is_interactive=is_interactive)
