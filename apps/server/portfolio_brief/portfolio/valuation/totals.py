from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date

from portfolio_brief.markets.types import MarketSnapshot
from portfolio_brief.portfolio.decimals import calculate_percentage
from portfolio_brief.portfolio.money import ZERO_MONEY, Money, sum_money
from portfolio_brief.portfolio.positions import Position
from portfolio_brief.portfolio.valuation.rows import PositionValuation, value_position


@dataclass(frozen=True, slots=True)
class PortfolioValuation:
    """Unrounded totals. `day_change` is `price_effect` plus `currency_effect`."""

    rows: list[PositionValuation]
    snapshot: MarketSnapshot
    total_value: Money
    day_change: Money
    day_change_pct: Money
    price_effect: Money
    currency_effect: Money
    # False if a missing price or rate leaves a holding out of `total_value`.
    is_complete: bool
    # The quotes' distinct dates, oldest first. For cash alone, the rate's date.
    trading_dates: list[date]


def value_portfolio(positions: Iterable[Position], snapshot: MarketSnapshot) -> PortfolioValuation:
    rows = [value_position(position, snapshot) for position in positions]
    previous_value = sum_money(row.previous_value for row in rows)
    price_effect = sum_money(row.price_effect for row in rows)
    currency_effect = sum_money(row.currency_effect for row in rows)
    day_change = sum_money((price_effect, currency_effect))
    fx_dates = [snapshot.fx.trading_date] if rows and snapshot.fx else []
    return PortfolioValuation(
        rows=rows,
        snapshot=snapshot,
        total_value=sum_money(row.value for row in rows) if rows else ZERO_MONEY,
        day_change=day_change,
        day_change_pct=Money(*map(calculate_percentage, day_change, previous_value)),
        price_effect=price_effect,
        currency_effect=currency_effect,
        is_complete=all(row.value.usd is not None for row in rows)
        or all(row.value.krw is not None for row in rows),
        trading_dates=get_trading_dates(rows) or fx_dates,
    )


def get_trading_dates(rows: Iterable[PositionValuation]) -> list[date]:
    return sorted({row.quote.trading_date for row in rows if row.quote})
