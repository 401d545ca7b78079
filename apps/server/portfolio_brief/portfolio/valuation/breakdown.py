"""Subtotals: value by asset class, and the day change by market."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from portfolio_brief.core.choices import AssetClass, Currency, Market
from portfolio_brief.portfolio.decimals import CURRENCY_DECIMAL_PLACES, round_to_total
from portfolio_brief.portfolio.money import Money, sum_money
from portfolio_brief.portfolio.valuation.rows import PositionValuation
from portfolio_brief.portfolio.valuation.totals import PortfolioValuation, get_trading_dates


@dataclass(frozen=True, slots=True)
class GroupValuation:
    asset_class: str
    value: Money
    rows: list[PositionValuation]


@dataclass(frozen=True, slots=True)
class MarketChange:
    market: str
    trading_dates: list[date]
    amount: Money


@dataclass(frozen=True, slots=True)
class DayChangeBreakdown:
    """Rounded lines that add up to the rounded day change in each currency."""

    markets: list[MarketChange]
    currency_effect: Money


def group_by_asset_class(valuation: PortfolioValuation) -> list[GroupValuation]:
    """The groups in the order of AssetClass, each with its largest row first."""
    rows_by_class: dict[str, list[PositionValuation]] = defaultdict(list)
    for row in sorted(valuation.rows, key=get_size_sort_key):
        rows_by_class[row.position.instrument.asset_class].append(row)
    return [
        GroupValuation(asset_class, sum_money(row.value for row in rows), rows)
        for asset_class in AssetClass.values
        if (rows := rows_by_class.get(asset_class))
    ]


def get_size_sort_key(row: PositionValuation) -> tuple[Decimal, Decimal, str]:
    usd, krw = row.value
    return -(usd or Decimal(0)), -(krw or Decimal(0)), row.position.instrument.symbol


def break_down_day_change(valuation: PortfolioValuation) -> DayChangeBreakdown:
    rows_by_market = defaultdict(list)
    for row in valuation.rows:
        if row.day_change_pct is not None:
            rows_by_market[row.position.instrument.market].append(row)
    markets = [market for market in Market.values if market in rows_by_market]

    lines = [sum_money(row.price_effect for row in rows_by_market[market]) for market in markets]
    lines.append(valuation.currency_effect)
    *market_amounts, currency_effect = map(
        Money,
        _round_lines(lines, valuation.day_change, Currency.USD),
        _round_lines(lines, valuation.day_change, Currency.KRW),
    )
    market_changes = [
        MarketChange(market, get_trading_dates(rows_by_market[market]), amount)
        for market, amount in zip(markets, market_amounts, strict=True)
    ]
    return DayChangeBreakdown(market_changes, currency_effect)


def _round_lines(lines: list[Money], total: Money, currency: str) -> list[Decimal | None]:
    amounts = [line.get_amount(currency) for line in lines]
    rounded_amounts = round_to_total(
        [amount or Decimal(0) for amount in amounts],
        total.get_amount(currency) or Decimal(0),
        CURRENCY_DECIMAL_PLACES[currency],
    )
    return [
        None if amount is None else rounded_amount
        for amount, rounded_amount in zip(amounts, rounded_amounts, strict=True)
    ]
