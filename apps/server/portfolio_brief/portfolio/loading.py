"""Reads holdings with their instruments and splits in one query, without Holding instances."""

from collections.abc import Iterable
from fractions import Fraction
from uuid import UUID

from django.db.models import QuerySet

from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.types import SplitData
from portfolio_brief.portfolio.models import Holding
from portfolio_brief.portfolio.positions import HeldPosition
from portfolio_brief.portfolio.splits import apply_pending_splits

# In the order of HeldPosition's fields, after `instrument`.
_POSITION_FIELDS = (
    "quantity",
    "cost_per_unit",
    "cost_currency",
    "id",
    "source",
    "connection_id",
    "updated_at",
    "split_adjusted_through",
)
# In the order of Instrument's fields, as `from_db` requires. Its other fields are deferred.
_INSTRUMENT_FIELDS = ("id", "symbol", "market", "name", "name_ko", "aliases", "kind", "sector")
_COLUMNS = (
    "user_id",
    *(f"instrument__splits__{name}" for name in ("date", "new_shares", "old_shares")),
    *(f"instrument__{name}" for name in _INSTRUMENT_FIELDS),
    *_POSITION_FIELDS,
)


def load_positions(holdings: QuerySet[Holding]) -> Iterable[tuple[UUID, HeldPosition]]:
    """Each holding's user id and position. The join returns one row per holding and split."""
    rows = holdings.values_list(*_COLUMNS).order_by("instrument__splits__date")
    instruments: dict[int, Instrument] = {}
    positions: dict[UUID, tuple[UUID, HeldPosition]] = {}
    for user_id, split_date, new_shares, old_shares, *values in rows:
        instrument_values = values[: len(_INSTRUMENT_FIELDS)]
        instrument_id = instrument_values[0]
        if instrument_id not in instruments:
            instruments[instrument_id] = Instrument.from_db(
                rows.db, _INSTRUMENT_FIELDS, instrument_values
            )
        position = HeldPosition(instruments[instrument_id], *values[len(_INSTRUMENT_FIELDS) :])
        _, position = positions.setdefault(position.id, (user_id, position))
        if split_date is not None:
            split = SplitData(split_date, Fraction(new_shares, old_shares))
            positions[position.id] = user_id, apply_pending_splits(position, [split])
    return positions.values()
