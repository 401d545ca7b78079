"""Splits are applied when a holding is read, and stored by the holding's next write.

Nothing is written when a split is reported, so none can be applied twice or be missed.
"""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date, timedelta

from django.utils import timezone

from portfolio_brief.markets.calendar import get_latest_session
from portfolio_brief.markets.types import SplitData
from portfolio_brief.portfolio.models import HoldingSource
from portfolio_brief.portfolio.positions import HeldPosition, SplitNotice, apply_split

NOTICE_DURATION = timedelta(days=30)


def apply_pending_splits(position: HeldPosition, splits: Sequence[SplitData]) -> HeldPosition:
    """Apply the `splits`, oldest first, that are later than `position.split_adjusted_through`."""
    for split in splits:
        if split.date > position.split_adjusted_through:
            quantity, cost_per_unit = apply_split(
                position.quantity, position.cost_per_unit, split.ratio
            )
            position = replace(
                position,
                quantity=quantity,
                cost_per_unit=cost_per_unit,
                split_adjusted_through=split.date,
                split_notice=_build_notice(position, split),
            )
    return position


def _build_notice(position: HeldPosition, split: SplitData) -> SplitNotice | None:
    is_recent = timezone.now().date() - split.date <= NOTICE_DURATION
    if position.source != HoldingSource.MANUAL or not is_recent:
        return None
    ratio = split.ratio
    return SplitNotice(split.date, ratio.numerator, ratio.denominator, position.quantity)


def get_current_split_date(market: str) -> date:
    """`split_adjusted_through` for a quantity stated now. A split takes effect at the open."""
    return get_latest_session(market, timezone.now()).date
