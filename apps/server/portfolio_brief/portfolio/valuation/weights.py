"""The portfolio per instrument, for generated text: weights and concentration."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from portfolio_brief.core.choices import Currency
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.types import QuoteData
from portfolio_brief.portfolio.decimals import calculate_percentage, round_half_up
from portfolio_brief.portfolio.money import Money
from portfolio_brief.portfolio.positions import combine_positions
from portfolio_brief.portfolio.valuation.breakdown import get_size_sort_key
from portfolio_brief.portfolio.valuation.rows import get_rate, value_position
from portfolio_brief.portfolio.valuation.totals import PortfolioValuation

CONCENTRATION_THRESHOLD_PCT = 25
# Removes the residue of a division by the rate, which would put exactly 25% over the threshold.
_WEIGHT_DECIMAL_PLACES = 12


@dataclass(slots=True)
class InstrumentValuation:
    """One instrument's manual and synced rows together. See PositionValuation for the fields."""

    instrument: Instrument
    quantity: Decimal
    cost_per_unit: Decimal | None
    cost_currency: str
    quote: QuoteData | None
    value: Money
    weight_pct: Decimal | None
    price_effect: Money
    currency_effect: Money
    day_change_pct: Decimal | None
    cost_gain: Decimal | None
    cost_gain_pct: Decimal | None


@dataclass(frozen=True, slots=True)
class Concentration:
    top: InstrumentValuation
    top_weight_pct: Decimal
    # The sum of squared weights, from 0 to 1.
    hhi: Decimal
    is_concentrated: bool


def combine_by_instrument(valuation: PortfolioValuation) -> list[InstrumentValuation]:
    """One entry per instrument, largest first."""
    rows, snapshot = valuation.rows, valuation.snapshot
    positions = combine_positions((row.position for row in rows), get_rate(snapshot))
    if len(positions) < len(rows):
        rows = [value_position(position, snapshot) for position in positions]

    currency = _get_weight_currency(valuation)
    total_value = valuation.total_value.get_amount(currency) if currency else None
    return [
        InstrumentValuation(
            instrument=row.position.instrument,
            quantity=row.position.quantity,
            cost_per_unit=row.position.cost_per_unit,
            cost_currency=row.position.cost_currency,
            quote=row.quote,
            value=row.value,
            weight_pct=_calculate_weight(row.value, total_value, currency),
            price_effect=row.price_effect,
            currency_effect=row.currency_effect,
            day_change_pct=row.day_change_pct,
            cost_gain=row.cost_gain,
            cost_gain_pct=row.cost_gain_pct,
        )
        for row in sorted(rows, key=get_size_sort_key)
    ]


def _get_weight_currency(valuation: PortfolioValuation) -> str | None:
    """A currency in which every priced row has a value. Two currencies need a rate for that."""
    if valuation.snapshot.fx or valuation.total_value.krw is None:
        return Currency.USD
    return Currency.KRW if valuation.total_value.usd is None else None


def _calculate_weight(value: Money, total: Decimal | None, currency: str | None) -> Decimal | None:
    weight = calculate_percentage(value.get_amount(currency), total) if currency else None
    return None if weight is None else round_half_up(weight, _WEIGHT_DECIMAL_PLACES)


def measure_concentration(entries: Sequence[InstrumentValuation]) -> Concentration | None:
    """None if no entry has a weight."""
    weighted = [(entry.weight_pct, entry) for entry in entries if entry.weight_pct is not None]
    if not weighted:
        return None
    top_weight_pct, top = max(weighted, key=lambda pair: pair[0])
    hhi = sum(((weight_pct / 100) ** 2 for weight_pct, _ in weighted), Decimal(0))
    return Concentration(top, top_weight_pct, hhi, top_weight_pct > CONCENTRATION_THRESHOLD_PCT)
