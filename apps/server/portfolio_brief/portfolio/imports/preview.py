from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from portfolio_brief.markets.snapshots import get_snapshot
from portfolio_brief.portfolio.models import HoldingSource
from portfolio_brief.portfolio.money import Money
from portfolio_brief.portfolio.positions import HeldPosition, Position, combine_positions
from portfolio_brief.portfolio.selectors import get_positions
from portfolio_brief.portfolio.valuation import value_position
from portfolio_brief.portfolio.valuation.rows import get_rate


@dataclass(frozen=True, slots=True)
class PositionPreview:
    """A position to import, beside what the user already holds of its instrument."""

    position: Position
    value: Money
    manual_holding: HeldPosition | None
    synced_quantity: Decimal | None


def preview_positions(user_id: UUID, positions: Sequence[Position]) -> list[PositionPreview]:
    """One preview per instrument, in the order of `positions`."""
    return compare_positions(positions, get_positions(user_id))


def compare_positions(
    positions: Sequence[Position], held_positions: Sequence[HeldPosition]
) -> list[PositionPreview]:
    snapshot = get_snapshot()
    manual_holdings = {
        held.instrument.id: held for held in held_positions if held.source == HoldingSource.MANUAL
    }
    synced_positions = (held for held in held_positions if held.source != HoldingSource.MANUAL)
    synced_quantities = {
        synced.instrument.id: synced.quantity for synced in combine_positions(synced_positions)
    }
    return [
        PositionPreview(
            position=position,
            value=value_position(position, snapshot).value,
            manual_holding=manual_holdings.get(position.instrument.id),
            synced_quantity=synced_quantities.get(position.instrument.id),
        )
        for position in combine_positions(positions, get_rate(snapshot))
    ]
