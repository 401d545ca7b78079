"""Pure functions over positions and a MarketSnapshot. A `_pct` figure is in percent.

The snapshot defines the period: with a past or weekly one, "day change" is that period's change.
"""

from portfolio_brief.portfolio.money import Money
from portfolio_brief.portfolio.valuation.breakdown import (
    DayChangeBreakdown,
    GroupValuation,
    break_down_day_change,
    group_by_asset_class,
)
from portfolio_brief.portfolio.valuation.history import HistoryPoint, build_value_history
from portfolio_brief.portfolio.valuation.rows import PositionValuation, value_position
from portfolio_brief.portfolio.valuation.totals import PortfolioValuation, value_portfolio
from portfolio_brief.portfolio.valuation.weights import (
    Concentration,
    InstrumentValuation,
    combine_by_instrument,
    measure_concentration,
)

__all__ = [
    "Concentration",
    "DayChangeBreakdown",
    "GroupValuation",
    "HistoryPoint",
    "InstrumentValuation",
    "Money",
    "PortfolioValuation",
    "PositionValuation",
    "break_down_day_change",
    "build_value_history",
    "combine_by_instrument",
    "group_by_asset_class",
    "measure_concentration",
    "value_portfolio",
    "value_position",
]
