"""Positions, and the two operations that change their quantity and cost: merge and split."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from fractions import Fraction
from uuid import UUID

from portfolio_brief.markets.models import Instrument
from portfolio_brief.portfolio.decimals import (
    PRICE_DECIMAL_PLACES,
    QUANTITY_DECIMAL_PLACES,
    get_quantum,
    round_half_up,
)
from portfolio_brief.portfolio.money import convert_amount


@dataclass(frozen=True, slots=True)
class Position:
    """A quantity of one instrument. `cost_per_unit` is None when unknown, and for cash."""

    instrument: Instrument
    quantity: Decimal
    cost_per_unit: Decimal | None
    cost_currency: str


@dataclass(frozen=True, slots=True)
class SplitNotice:
    date: date
    numerator: int
    denominator: int
    previous_quantity: Decimal


@dataclass(frozen=True, slots=True)
class HeldPosition(Position):
    """A holding with every known split applied."""

    id: UUID
    source: str
    connection_id: UUID | None
    updated_at: datetime
    split_adjusted_through: date
    split_notice: SplitNotice | None = None


def merge_positions(held: Position, added: Position, rate: Decimal | None) -> Position:
    """Add the quantities, at the weighted average cost in `held.cost_currency`.

    The cost is None if either cost is, or if it requires a conversion and `rate` is missing.
    """
    quantity = held.quantity + added.quantity
    cost_per_unit = None
    if held.cost_per_unit is not None and added.cost_per_unit is not None:
        added_total_cost = convert_amount(
            added.cost_per_unit * added.quantity, added.cost_currency, held.cost_currency, rate
        )
        if added_total_cost is not None:
            total_cost = held.cost_per_unit * held.quantity + added_total_cost
            cost_per_unit = round_half_up(total_cost / quantity, PRICE_DECIMAL_PLACES)
    return Position(held.instrument, quantity, cost_per_unit, held.cost_currency)


def combine_positions(positions: Iterable[Position], rate: Decimal | None = None) -> list[Position]:
    """Merge into one position per instrument, in order of first appearance."""
    combined: dict[int, Position] = {}
    for position in positions:
        previous = combined.get(position.instrument.id)
        combined[position.instrument.id] = (
            merge_positions(previous, position, rate) if previous else position
        )
    return list(combined.values())


def apply_split(
    quantity: Decimal, cost_per_unit: Decimal | None, ratio: Fraction
) -> tuple[Decimal, Decimal | None]:
    """The quantity and cost after `ratio` new shares per old one. The total cost is unchanged."""
    new_quantity = max(
        round_half_up(quantity * ratio.numerator / ratio.denominator, QUANTITY_DECIMAL_PLACES),
        get_quantum(QUANTITY_DECIMAL_PLACES),
    )
    if cost_per_unit is None:
        return new_quantity, None
    new_cost_per_unit = cost_per_unit * quantity / new_quantity
    return new_quantity, round_half_up(new_cost_per_unit, PRICE_DECIMAL_PLACES)
