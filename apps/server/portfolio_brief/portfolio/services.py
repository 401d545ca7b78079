"""Writes. Each locks the user's row, so that concurrent writes apply one after the other."""

from collections.abc import Collection, Sequence
from datetime import date
from decimal import Decimal
from typing import TypedDict, Unpack
from uuid import UUID

from django.db import transaction

from portfolio_brief.accounts.locks import lock_user
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.selectors import get_splits
from portfolio_brief.markets.snapshots import get_snapshot
from portfolio_brief.portfolio.decimals import (
    PRICE_DECIMAL_PLACES,
    QUANTITY_DECIMAL_PLACES,
    round_half_up,
)
from portfolio_brief.portfolio.errors import (
    FxRateUnavailableError,
    NoSplitToUndoError,
)
from portfolio_brief.portfolio.models import Holding, HoldingSource
from portfolio_brief.portfolio.money import convert_amount
from portfolio_brief.portfolio.positions import (
    Position,
    apply_split,
    combine_positions,
    merge_positions,
)
from portfolio_brief.portfolio.selectors import get_positions
from portfolio_brief.portfolio.validation import (
    get_quantity_decimal_places,
    validate_amount_limit,
    validate_cost,
    validate_quantity,
)
from portfolio_brief.portfolio.valuation.rows import get_rate
from portfolio_brief.portfolio.writes import (
    announce_change,
    build_holding,
    delete_manual_holdings,
    lock_holdings,
    lock_manual_holding,
    save_holdings,
)


class HoldingValues(TypedDict, total=False):
    """An omitted `cost_per_unit` takes a default, and None means that the cost is unknown."""

    quantity: Decimal
    cost_per_unit: Decimal | None
    cost_currency: str


def create_holding(user_id: UUID, instrument: Instrument, **values: Unpack[HoldingValues]) -> UUID:
    """Add a manual holding, or merge into the existing one. The default cost is the last price."""
    validate_quantity(values["quantity"], get_quantity_decimal_places(instrument))
    cost_currency = values.get("cost_currency", instrument.currency)
    if "cost_per_unit" in values:
        cost_per_unit = values["cost_per_unit"]
    else:
        quote = get_snapshot().quotes.get(instrument.id)
        price = quote.price if quote else None
        cost_per_unit = _convert_cost(price, instrument.currency, cost_currency)
    position = Position(instrument, values["quantity"], cost_per_unit, cost_currency)
    return save_manual_positions(user_id, [position])[0]


@transaction.atomic
def save_manual_positions(
    user_id: UUID,
    positions: Sequence[Position],
    *,
    replaced_holding_ids: Collection[UUID] = (),
    removed_holding_ids: Collection[UUID] = (),
) -> list[UUID]:
    """Save all of `positions` or none, and return their holdings' ids.

    A position merges into the manual holding of its instrument, or overwrites it if that holding
    is in `replaced_holding_ids`. Ids of anything but the user's manual holdings are ignored.
    """
    for position in positions:
        validate_quantity(position.quantity, QUANTITY_DECIMAL_PLACES)
        validate_cost(position.cost_per_unit)
    lock_holdings(user_id)
    delete_manual_holdings(user_id, removed_holding_ids)

    held_positions = get_positions(user_id)
    manual_positions = {
        held.instrument.id: held for held in held_positions if held.source == HoldingSource.MANUAL
    }
    rate = get_rate(get_snapshot())
    replaced_ids = set(replaced_holding_ids)
    holdings = []
    for position in combine_positions(positions, rate):
        held = manual_positions.get(position.instrument.id)
        if held is None or held.id in replaced_ids:
            holding = build_holding(user_id, position)
        else:
            holding = build_holding(user_id, _merge_into_holding(held, position, rate))
            # A split that is not reported yet must still apply to the shares held before it.
            holding.split_adjusted_through = held.split_adjusted_through
        validate_amount_limit("quantity", holding.quantity)
        if held is not None:
            holding.id = held.id
        holdings.append(holding)

    save_holdings(user_id, holdings)
    announce_change(user_id, HoldingSource.MANUAL)
    return [holding.id for holding in holdings]


@transaction.atomic
def update_holding(user_id: UUID, holding_id: UUID, **values: Unpack[HoldingValues]) -> None:
    """Overwrite the given values. A new `cost_currency` alone converts the existing cost."""
    held = lock_manual_holding(user_id, holding_id)
    quantity = values.get("quantity", held.quantity)
    cost_currency = values.get("cost_currency", held.cost_currency)
    if "cost_per_unit" in values:
        cost_per_unit = values["cost_per_unit"]
        validate_cost(cost_per_unit)
    else:
        cost_per_unit = _convert_cost(held.cost_per_unit, held.cost_currency, cost_currency)

    position = Position(held.instrument, quantity, cost_per_unit, cost_currency)
    holding = build_holding(user_id, position)
    holding.id = held.id
    if quantity == held.quantity:
        holding.split_adjusted_through = held.split_adjusted_through
    else:
        validate_quantity(quantity, get_quantity_decimal_places(held.instrument))
    save_holdings(user_id, [holding])
    announce_change(user_id, HoldingSource.MANUAL)


@transaction.atomic
def delete_holding(user_id: UUID, holding_id: UUID) -> None:
    lock_manual_holding(user_id, holding_id)
    delete_manual_holdings(user_id, [holding_id])
    announce_change(user_id, HoldingSource.MANUAL)


@transaction.atomic
def undo_split(user_id: UUID, holding_id: UUID, split_date: date) -> None:
    """Restore the values from before the latest split, which is then never applied again."""
    notice = lock_manual_holding(user_id, holding_id).split_notice
    if notice is None or notice.date != split_date:
        raise NoSplitToUndoError
    holding = Holding.objects.get(id=holding_id)
    for split in get_splits([holding.instrument_id])[holding.instrument_id]:
        if holding.split_adjusted_through < split.date < split_date:
            holding.quantity, holding.cost_per_unit = apply_split(
                holding.quantity, holding.cost_per_unit, split.ratio
            )
    holding.split_adjusted_through = split_date
    holding.save()
    announce_change(user_id, HoldingSource.MANUAL)


@transaction.atomic
def replace_synced_holdings(
    *,
    user_id: UUID,
    connection_id: UUID,
    positions: Sequence[Position],
    replaced_holding_ids: Collection[UUID] = (),
) -> bool:
    """Make `positions` the connection's holdings, and delete the manual `replaced_holding_ids`.

    A holding keeps its id across syncs. Return whether anything changed.
    """
    if lock_user(user_id) is None:
        return False
    stored_holdings = Holding.objects.filter(user_id=user_id, connection_id=connection_id)
    stored_by_instrument = {holding.instrument_id: holding for holding in stored_holdings}
    previous_values = {_get_values(holding) for holding in stored_by_instrument.values()}

    holdings = []
    for position in combine_positions(positions, get_rate(get_snapshot())):
        holding = build_holding(user_id, position)
        holding.source, holding.connection_id = HoldingSource.BROKERAGE, connection_id
        if stored := stored_by_instrument.get(position.instrument.id):
            holding.id = stored.id
        holdings.append(holding)

    stored_holdings.exclude(id__in=[holding.id for holding in holdings]).delete()
    deleted_count = delete_manual_holdings(user_id, replaced_holding_ids)
    save_holdings(user_id, holdings)
    is_changed = deleted_count > 0 or previous_values != set(map(_get_values, holdings))
    if is_changed:
        announce_change(user_id, HoldingSource.BROKERAGE)
    return is_changed


def _get_values(holding: Holding) -> tuple[object, ...]:
    return holding.instrument_id, holding.quantity, holding.cost_per_unit, holding.cost_currency


def _merge_into_holding(held: Position, added: Position, rate: Decimal | None) -> Position:
    merged = merge_positions(held, added, rate)
    if merged.cost_per_unit is None and None not in (held.cost_per_unit, added.cost_per_unit):
        raise FxRateUnavailableError
    return merged


def _convert_cost(cost: Decimal | None, from_currency: str, to_currency: str) -> Decimal | None:
    if cost is None:
        return None
    converted_cost = convert_amount(cost, from_currency, to_currency, get_rate(get_snapshot()))
    if converted_cost is None:
        raise FxRateUnavailableError
    return round_half_up(converted_cost, PRICE_DECIMAL_PLACES)
