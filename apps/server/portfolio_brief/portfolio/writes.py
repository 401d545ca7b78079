"""The steps that the services share. Each runs inside a service's transaction."""

from collections.abc import Collection, Sequence
from uuid import UUID

from rest_framework.exceptions import AuthenticationFailed

from portfolio_brief.accounts.locks import lock_user
from portfolio_brief.core.choices import Market
from portfolio_brief.core.events import EventType, publish_user_event
from portfolio_brief.portfolio.decimals import (
    PRICE_DECIMAL_PLACES,
    QUANTITY_DECIMAL_PLACES,
    round_half_up,
)
from portfolio_brief.portfolio.errors import HoldingLimitError, SyncedHoldingError
from portfolio_brief.portfolio.models import Holding, HoldingSource
from portfolio_brief.portfolio.positions import HeldPosition, Position
from portfolio_brief.portfolio.selectors import get_holding
from portfolio_brief.portfolio.signals import holdings_changed
from portfolio_brief.portfolio.splits import get_current_split_date
from portfolio_brief.portfolio.validation import MAX_HOLDING_COUNT

_MUTABLE_FIELDS = [
    "quantity",
    "cost_per_unit",
    "cost_currency",
    "split_adjusted_through",
    "updated_at",
]


def lock_holdings(user_id: UUID) -> None:
    if lock_user(user_id) is None:
        raise AuthenticationFailed("The account was deleted.")


def lock_manual_holding(user_id: UUID, holding_id: UUID) -> HeldPosition:
    lock_holdings(user_id)
    position = get_holding(user_id, holding_id)
    if position.source != HoldingSource.MANUAL:
        raise SyncedHoldingError
    return position


def build_holding(user_id: UUID, position: Position) -> Holding:
    """An unsaved manual holding whose values are current. Cash has no cost."""
    instrument = position.instrument
    is_cash = instrument.market == Market.CASH
    cost = None if is_cash else position.cost_per_unit
    return Holding(
        user_id=user_id,
        instrument=instrument,
        quantity=round_half_up(position.quantity, QUANTITY_DECIMAL_PLACES),
        cost_per_unit=None if cost is None else round_half_up(cost, PRICE_DECIMAL_PLACES),
        cost_currency=instrument.currency if is_cash else position.cost_currency,
        split_adjusted_through=get_current_split_date(instrument.market),
    )


def save_holdings(user_id: UUID, holdings: Sequence[Holding]) -> None:
    """Insert or update `holdings` by id. The error past the limit rolls the transaction back."""
    Holding.objects.bulk_create(
        holdings, update_conflicts=True, unique_fields=["id"], update_fields=_MUTABLE_FIELDS
    )
    if Holding.objects.filter(user_id=user_id).count() > MAX_HOLDING_COUNT:
        raise HoldingLimitError(MAX_HOLDING_COUNT)


def delete_manual_holdings(user_id: UUID, holding_ids: Collection[UUID]) -> int:
    holdings = Holding.objects.filter(user_id=user_id, source=HoldingSource.MANUAL)
    deleted_count, _ = holdings.filter(id__in=holding_ids).delete()
    return deleted_count


def announce_change(user_id: UUID, source: HoldingSource) -> None:
    holdings_changed.send(Holding, user_id=user_id, source=source)
    publish_user_event(user_id, EventType.HOLDINGS_CHANGED)
