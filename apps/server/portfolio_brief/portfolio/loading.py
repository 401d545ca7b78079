"""Reads holdings with their instruments and splits in one query, without Holding instances."""

from collections import defaultdict
from fractions import Fraction
from operator import attrgetter
from typing import Any
from uuid import UUID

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
# Built once, because resolving the columns costs as much as running the query. It is never
# evaluated: `filter` returns a copy. The join returns one row per holding and split.
_HOLDING_ROWS = Holding.objects.values_list(
    "user_id",
    *(f"instrument__splits__{name}" for name in ("date", "new_shares", "old_shares")),
    *(f"instrument__{name}" for name in _INSTRUMENT_FIELDS),
    *_POSITION_FIELDS,
)


def load_positions(**lookups: Any) -> list[tuple[UUID, HeldPosition]]:
    """The user id and position of each holding that matches the field `lookups`."""
    rows = _HOLDING_ROWS.filter(**lookups)
    database = rows.db
    instruments: dict[int, Instrument] = {}
    positions: dict[UUID, tuple[UUID, HeldPosition]] = {}
    splits: dict[UUID, list[SplitData]] = defaultdict(list)
    for user_id, split_date, new_shares, old_shares, *values in rows:
        instrument_values = values[: len(_INSTRUMENT_FIELDS)]
        instrument_id = instrument_values[0]
        if instrument_id not in instruments:
            instruments[instrument_id] = Instrument.from_db(
                database, _INSTRUMENT_FIELDS, instrument_values
            )
        position = HeldPosition(instruments[instrument_id], *values[len(_INSTRUMENT_FIELDS) :])
        positions[position.id] = user_id, position
        if split_date is not None:
            splits[position.id].append(SplitData(split_date, Fraction(new_shares, old_shares)))

    for holding_id, holding_splits in splits.items():
        user_id, position = positions[holding_id]
        holding_splits.sort(key=attrgetter("date"))
        positions[holding_id] = user_id, apply_pending_splits(position, holding_splits)
    return list(positions.values())
