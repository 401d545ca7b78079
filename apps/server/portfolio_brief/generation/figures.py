"""Dated numbers and cited headlines, and how a number is written in prose."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import ROUND_HALF_UP, Decimal

from django.db.models import TextChoices

from portfolio_brief.core.choices import Currency, Language

WHOLE_DOLLAR_MINIMUM = 100
MAX_DECIMAL_PLACES = 12


class FigureUnit(TextChoices):
    USD = "USD"
    KRW = "KRW"
    PERCENT = "percent"
    NUMBER = "number"
    QUANTITY = "quantity"


@dataclass(frozen=True, slots=True)
class Figure:
    """A number and the day it was measured. `start_date` is set when it covers several days."""

    id: str
    value: Decimal
    unit: str
    label: str
    market: str | None
    trading_date: date
    start_date: date | None
    as_of: datetime
    is_signed: bool


@dataclass(frozen=True, slots=True)
class Source:
    """A cited headline. `published_date` is local to the instrument's market."""

    id: str
    title: str
    source: str
    published_at: datetime
    published_date: date
    url: str


def format_amount(value: Decimal, currency: str, language: str) -> str:
    """Format the magnitude of a total or a change: whole dollars from $100, whole won from ₩1."""
    if currency == Currency.USD and abs(value) < WHOLE_DOLLAR_MINIMUM:
        digits = _format_digits(value, decimal_places=2, significant_digits=1).removesuffix(".00")
    else:
        digits = _format_digits(value, decimal_places=0, significant_digits=1)
    return _add_currency(digits, currency, language)


def format_price(value: Decimal, currency: str, language: str) -> str:
    """Format a unit price: cents for dollars, and three significant digits below one unit."""
    decimal_places = 2 if currency == Currency.USD else 0
    digits = _format_digits(value, decimal_places=decimal_places, significant_digits=3)
    return _add_currency(digits, currency, language)


def format_percent(value: Decimal) -> str:
    """Format the magnitude of `value`, which is in percent: 3.42 is "3.4%", 0.04 is "0.04%"."""
    return f"{_format_digits(value, decimal_places=1, significant_digits=1).removesuffix('.0')}%"


def format_number(value: Decimal, decimal_places: int) -> str:
    return _format_digits(value, decimal_places=decimal_places, significant_digits=1)


def format_quantity(value: Decimal) -> str:
    """Format every digit of `value`, without trailing zeros or an exponent."""
    digits = f"{value:,f}"
    return digits.rstrip("0").rstrip(".") if "." in digits else digits


def _format_digits(value: Decimal, *, decimal_places: int, significant_digits: int) -> str:
    """Round the magnitude half up, adding decimals until `significant_digits` remain."""
    magnitude = abs(value)
    places = decimal_places
    if 0 < magnitude < 1:
        places = max(places, min(significant_digits - 1 - magnitude.adjusted(), MAX_DECIMAL_PLACES))
    # Unlike quantize, to_integral_value does not fail past the context's precision.
    rounded = magnitude.scaleb(places).to_integral_value(ROUND_HALF_UP).scaleb(-places)
    shown_places = max(decimal_places, len(format_quantity(rounded).partition(".")[2]))
    return f"{rounded:,.{shown_places}f}"


def _add_currency(digits: str, currency: str, language: str) -> str:
    if language == Language.KOREAN:
        return f"{digits}달러" if currency == Currency.USD else f"{digits}원"
    return f"${digits}" if currency == Currency.USD else f"₩{digits}"
