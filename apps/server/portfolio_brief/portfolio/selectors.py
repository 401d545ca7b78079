from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.http import Http404
from django.utils import timezone

from portfolio_brief.core.choices import Market
from portfolio_brief.markets.calendar import Session, get_current_or_next_session
from portfolio_brief.markets.snapshots import get_daily_snapshots, get_snapshot
from portfolio_brief.portfolio.loading import load_positions
from portfolio_brief.portfolio.models import Holding
from portfolio_brief.portfolio.positions import HeldPosition, Position
from portfolio_brief.portfolio.valuation import (
    DayChangeBreakdown,
    GroupValuation,
    HistoryPoint,
    PortfolioValuation,
    PositionValuation,
    break_down_day_change,
    build_value_history,
    group_by_asset_class,
    value_portfolio,
)

HISTORY_DURATION = timedelta(days=31)
_TRADED_MARKETS = (Market.US, Market.KOSPI, Market.KOSDAQ, Market.CRYPTO)


@dataclass(frozen=True, slots=True)
class PortfolioOverview:
    valuation: PortfolioValuation
    holdings: list[PositionValuation]
    groups: list[GroupValuation]
    day_change_breakdown: DayChangeBreakdown
    sessions: list[Session]


def get_positions(user_id: UUID) -> list[HeldPosition]:
    return [position for _, position in load_positions(user_id=user_id)]


def get_positions_by_user(user_ids: Sequence[UUID]) -> dict[UUID, list[HeldPosition]]:
    """Every user's positions in one query. A user without holdings has an empty list."""
    positions_by_user: dict[UUID, list[HeldPosition]] = {user_id: [] for user_id in user_ids}
    for user_id, position in load_positions(user_id__in=user_ids):
        positions_by_user[user_id].append(position)
    return positions_by_user


def get_holding(user_id: UUID, holding_id: UUID) -> HeldPosition:
    """Raise Http404 if the holding does not exist or belongs to another user."""
    for _, position in load_positions(user_id=user_id, id=holding_id):
        return position
    raise Http404


def get_held_instrument_ids() -> Iterable[int]:
    return Holding.objects.values_list("instrument_id", flat=True).distinct()


def get_portfolio_valuation(user_id: UUID) -> PortfolioValuation:
    return value_portfolio(get_positions(user_id), get_snapshot())


def build_portfolio_overview(positions: Sequence[HeldPosition]) -> PortfolioOverview:
    valuation = value_portfolio(positions, get_snapshot())
    groups = group_by_asset_class(valuation)
    now = timezone.now()
    return PortfolioOverview(
        valuation=valuation,
        holdings=[row for group in groups for row in group.rows],
        groups=groups,
        day_change_breakdown=break_down_day_change(valuation),
        sessions=[get_current_or_next_session(market, now) for market in _TRADED_MARKETS],
    )


def get_value_history(positions: Sequence[Position]) -> list[HistoryPoint]:
    """One month of `positions` at past closes. The last point is their current value."""
    valuation = value_portfolio(positions, get_snapshot())
    if not valuation.trading_dates:
        return []
    end_date = valuation.trading_dates[-1]
    instrument_ids = [position.instrument.id for position in positions]
    snapshots = get_daily_snapshots(instrument_ids, end_date - HISTORY_DURATION, end_date)
    return build_value_history(positions, {**snapshots, end_date: valuation.snapshot})
