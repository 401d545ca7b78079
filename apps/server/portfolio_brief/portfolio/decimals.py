"""Precision and rounding. Every rounding is half up."""

from decimal import ROUND_HALF_UP, Context, Decimal
from functools import cache

from portfolio_brief.core.choices import Currency

QUANTITY_DECIMAL_PLACES = 8
PRICE_DECIMAL_PLACES = 12
PERCENT_DECIMAL_PLACES = 2
CURRENCY_DECIMAL_PLACES: dict[str, int] = {Currency.USD: 2, Currency.KRW: 0}

# The default 28 digits cannot hold the largest quantity times the largest price.
_WIDE_CONTEXT = Context(prec=80, rounding=ROUND_HALF_UP)


@cache
def get_quantum(decimal_places: int) -> Decimal:
    return Decimal(1).scaleb(-decimal_places)


def round_half_up(value: Decimal, decimal_places: int) -> Decimal:
    """Round to exactly `decimal_places`. A result of zero has no sign."""
    rounded = _WIDE_CONTEXT.quantize(value, get_quantum(decimal_places))
    return rounded or abs(rounded)


def strip_trailing_zeros(value: Decimal) -> Decimal:
    return _WIDE_CONTEXT.normalize(value)


def calculate_percentage(part: Decimal | None, whole: Decimal | None) -> Decimal | None:
    """`part` in percent of `whole`; None if either is unknown or `whole` is 0."""
    return part * 100 / whole if part is not None and whole else None


def round_to_total(parts: list[Decimal], total: Decimal, decimal_places: int) -> list[Decimal]:
    """Round `parts` so that they add up to the rounded `total` (largest remainder method)."""
    rounded_parts = [round_half_up(part, decimal_places) for part in parts]
    remainder = round_half_up(total, decimal_places) - sum(rounded_parts)
    step = get_quantum(decimal_places).copy_sign(remainder)
    indexes = sorted(
        range(len(parts)), key=lambda index: (rounded_parts[index] - parts[index]) / step
    )
    for index in indexes[: int(remainder / step)]:
        rounded_parts[index] += step
    return rounded_parts
