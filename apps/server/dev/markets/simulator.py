"""MarketDataGateway with deterministic prices for the catalog's instruments."""

from collections.abc import Sequence
from datetime import date, datetime

from django.utils import timezone

from dev.markets.funds import FUND_COMPOSITIONS
from dev.markets.overrides import PriceOverride, get_overrides
from dev.markets.price_model import compute_price
from portfolio_brief.markets import calendar
from portfolio_brief.markets.choices import InstrumentKind
from portfolio_brief.markets.gateways.base import DailyHistory, FundComposition, InstrumentProfile
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.types import USD_KRW_KEY, Bar, InstrumentKey

SIMULATOR_SOURCE = "simulator"
DIVERSIFIED_KINDS = (InstrumentKind.ETF, InstrumentKind.INDEX, InstrumentKind.CASH)


class SimulatedMarketDataGateway:
    source = SIMULATOR_SOURCE

    def __init__(self, *, is_interactive: bool) -> None:
        self._now = timezone.now().replace(microsecond=0)

    def fetch_daily_history(
        self, keys: Sequence[InstrumentKey], start: date
    ) -> dict[InstrumentKey, DailyHistory]:
        kinds = {key: instrument.kind for key, instrument in _get_instruments(keys).items()}
        kinds[USD_KRW_KEY] = InstrumentKind.CASH
        bars = {key: self._compute_bars(key, kinds[key], start) for key in keys if key in kinds}
        for key, override in get_overrides(list(bars)).items():
            bars[key] = _apply_override(bars[key], override)
        return {key: DailyHistory(key_bars) for key, key_bars in bars.items() if key_bars}

    def fetch_last_trade_times(
        self, keys: Sequence[InstrumentKey]
    ) -> dict[InstrumentKey, datetime]:
        return dict.fromkeys(keys, self._now)

    def fetch_profiles(
        self, keys: Sequence[InstrumentKey]
    ) -> dict[InstrumentKey, InstrumentProfile]:
        return {
            key: InstrumentProfile(item.name, item.sector, item.kind == InstrumentKind.ETF)
            for key, item in _get_instruments(keys).items()
        }

    def fetch_fund_composition(self, key: InstrumentKey) -> FundComposition:
        return FUND_COMPOSITIONS.get(key.symbol, FundComposition({}, []))

    def _compute_bars(self, key: InstrumentKey, kind: str, start: date) -> list[Bar]:
        end = calendar.get_latest_session(key.market, self._now).date
        return [
            Bar(day, compute_price(key, day, self._now, is_diversified=kind in DIVERSIFIED_KINDS))
            for day in calendar.iterate_days(start, end)
            if calendar.get_session(key.market, day)
        ]


def _get_instruments(keys: Sequence[InstrumentKey]) -> dict[InstrumentKey, Instrument]:
    instruments = Instrument.objects.filter(symbol__in=[key.symbol for key in keys])
    return {instrument.key: instrument for instrument in instruments if instrument.key in keys}


def _apply_override(bars: list[Bar], override: PriceOverride) -> list[Bar]:
    """Replace the last two closes. Without a price the instrument is halted, and has no bars."""
    if override.price is None:
        return []
    *earlier_bars, previous_bar, last_bar = bars
    if override.previous_close:
        earlier_bars.append(Bar(previous_bar.date, override.previous_close))
    return [*earlier_bars, Bar(last_bar.date, override.price)]
