from datetime import datetime

from portfolio_brief.generation.context import Observation
from portfolio_brief.portfolio.valuation import PortfolioValuation


def observe_portfolio(valuation: PortfolioValuation, now: datetime) -> Observation:
    """Date a figure of the whole portfolio, such as a total or a weight, by its newest price."""
    price_times = [row.quote.as_of for row in valuation.rows if row.quote]
    fx = valuation.snapshot.fx
    return Observation(
        trading_date=max(valuation.trading_dates, default=now.date()),
        as_of=max(price_times, default=fx.as_of if fx else now),
    )
