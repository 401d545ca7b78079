"""Parsers of OpenBB result rows. A row with an unusable value is dropped, never guessed."""

from collections.abc import Iterable
from datetime import datetime
from decimal import Context, Decimal
from fractions import Fraction
from typing import Any

from portfolio_brief.markets import calendar
from portfolio_brief.markets.choices import Sector
from portfolio_brief.markets.gateways.base import DailyHistory, FundConstituent, InstrumentProfile
from portfolio_brief.markets.gateways.provider_symbols import parse_stock_symbol
from portfolio_brief.markets.models import MAX_SYMBOL_LENGTH
from portfolio_brief.markets.names import shorten_company_name
from portfolio_brief.markets.types import Bar, SplitData

Row = dict[str, Any]

# Prices arrive as 32-bit floats, which hold 7 significant digits.
PRICE_CONTEXT = Context(prec=7)
MIN_PRICE = Decimal("1e-12")
MAX_PRICE = Decimal("1e15")
MAX_SPLIT_SHARES = 10_000

SECTORS_BY_PROVIDER_NAME = {
    "basicmaterials": Sector.MATERIALS,
    "communicationservices": Sector.COMMUNICATION,
    "consumercyclical": Sector.CONSUMER_DISCRETIONARY,
    "consumerdefensive": Sector.CONSUMER_STAPLES,
    "energy": Sector.ENERGY,
    "financialservices": Sector.FINANCIALS,
    "healthcare": Sector.HEALTH_CARE,
    "industrials": Sector.INDUSTRIALS,
    "realestate": Sector.REAL_ESTATE,
    "technology": Sector.TECHNOLOGY,
    "utilities": Sector.UTILITIES,
}


def parse_daily_history(rows: Iterable[Row]) -> DailyHistory:
    closes, ratios = {}, {}
    for row in rows:
        if (timestamp := _parse_timestamp(row)) is None:
            continue
        if close := _parse_number(row.get("close"), MIN_PRICE, MAX_PRICE):
            closes[timestamp.date()] = PRICE_CONTEXT.plus(close)
        if ratio := _parse_split_ratio(row.get("split_ratio")):
            ratios[timestamp.date()] = ratio
    return DailyHistory(
        bars=[Bar(day, close) for day, close in sorted(closes.items())],
        splits=[SplitData(day, ratio) for day, ratio in sorted(ratios.items())],
    )


def parse_last_trade_time(rows: Iterable[Row], market: str) -> datetime | None:
    """Return the time of the last priced intraday bar. A naive time is local to `market`."""
    time_zone = calendar.get_time_zone(market)
    priced_rows = (row for row in rows if _parse_number(row.get("close"), MIN_PRICE, MAX_PRICE))
    timestamps = filter(None, map(_parse_timestamp, priced_rows))
    return max((time.replace(tzinfo=time.tzinfo or time_zone) for time in timestamps), default=None)


def parse_profile(row: Row) -> InstrumentProfile:
    return InstrumentProfile(
        name=shorten_company_name(_get_text(row, "name")),
        sector=_parse_sector(_get_text(row, "sector")),
        is_fund=_get_text(row, "issue_type").upper() == "ETF",
    )


def parse_sector_weights(rows: Iterable[Row]) -> dict[str, Decimal]:
    return {
        sector: weight
        for row in rows
        if (sector := _parse_sector(_get_text(row, "category"))) and (weight := _parse_weight(row))
    }


def parse_constituents(rows: Iterable[Row]) -> list[FundConstituent]:
    return [
        FundConstituent(
            parse_stock_symbol(symbol),
            shorten_company_name(_get_text(row, "name") or symbol),
            weight,
        )
        for row in rows
        if 0 < len(symbol := _get_text(row, "symbol")) <= MAX_SYMBOL_LENGTH
        and (weight := _parse_weight(row))
    ]


def _get_text(row: Row, field: str) -> str:
    value = row.get(field)
    return value if isinstance(value, str) and value.isprintable() else ""


def _parse_timestamp(row: Row) -> datetime | None:
    try:
        return datetime.fromisoformat(_get_text(row, "date"))
    except ValueError:
        return None


def _parse_number(value: Any, minimum: Decimal, maximum: Decimal) -> Decimal | None:
    """Return `value` if it is within the bounds. JSON numbers are parsed as Decimal, NaN is not."""
    return value if isinstance(value, Decimal) and minimum <= value <= maximum else None


def _parse_weight(row: Row) -> Decimal | None:
    return _parse_number(row.get("weight"), Decimal("1e-6"), Decimal(1))


def _parse_split_ratio(value: Any) -> Fraction | None:
    """Recover the exact ratio: 0.06666666666666667 is 1/15."""
    number = _parse_number(value, 1 / Decimal(MAX_SPLIT_SHARES), Decimal(MAX_SPLIT_SHARES))
    ratio = Fraction(number or 1).limit_denominator(MAX_SPLIT_SHARES)
    return None if ratio == 1 else ratio


def _parse_sector(name: str) -> str:
    return SECTORS_BY_PROVIDER_NAME.get("".join(filter(str.isalpha, name.lower())), "")
