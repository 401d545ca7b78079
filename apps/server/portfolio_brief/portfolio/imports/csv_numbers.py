"""Numbers as brokerages and spreadsheets write them: $1,234.50, 70,000원, 1.234,5, (20)."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal

from babel.numbers import list_currencies

from portfolio_brief.core.choices import Currency

_CURRENCY_BY_MARK: dict[str, str] = {
    **{code: code for code in list_currencies()},
    **dict.fromkeys(("$", "US$", "달러", "미국달러"), Currency.USD),
    # Korean Windows shows the backslash as the won sign, and saves the won sign as a backslash.
    **dict.fromkeys(("₩", "\\", "원", "원화", "WON"), Currency.KRW),
    **{"€": "EUR", "£": "GBP", "¥": "JPY", "엔": "JPY", "C$": "CAD", "CA$": "CAD"},
    **{"A$": "AUD", "HK$": "HKD"},
}
_SHARE_UNITS = ("주", "개", "SH", "SHARE", "SHARES")
_EMPTY_VALUES = ("", "-", "--", "–", "—", "N/A", "NA", "#N/A", "NAN", "NULL", "NONE")
_CELL_PATTERN = re.compile(
    r"(?P<prefix>[^\d.,]*)(?P<digits>[\d.,' ’]*\d\.?)(?P<exponent>E[+-]?\d{1,2})?(?P<suffix>\D*)",
    re.ASCII,
)
_SIGN_CHARACTERS = str.maketrans("", "", "()+-− '")
_DIGITS_PATTERNS = {
    ".": re.compile(r"(?:\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.\d*)?"),
    ",": re.compile(r"(?:\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,\d*)?"),
}
_MAX_CELL_LENGTH = 60


@dataclass(frozen=True, slots=True)
class NumberCell:
    """A cell's value under each decimal separator with which it is well formed."""

    readings: dict[str, Decimal]
    currency: str | None

    def get_value(self, decimal_separator: str | None) -> Decimal | None:
        """None if the value, such as 1.234, depends on `decimal_separator` and that is None."""
        values = set(self.readings.values())
        if len(values) == 1:
            return values.pop()
        return self.readings[decimal_separator] if decimal_separator else None


def find_currency(mark: str) -> str | None:
    return _CURRENCY_BY_MARK.get(mark.upper())


def is_empty_cell(text: str) -> bool:
    return text.upper() in _EMPTY_VALUES


def parse_number(text: str, unit: str = "") -> NumberCell | None:
    """None if `text` is not a number. `unit` may follow the digits, as in "0.5 BTC"."""
    match = _CELL_PATTERN.fullmatch(text.upper()) if len(text) <= _MAX_CELL_LENGTH else None
    if match is None:
        return None
    affixes = match["prefix"], match["suffix"]
    marks = {affix.translate(_SIGN_CHARACTERS) for affix in affixes} - {"", *_SHARE_UNITS}
    currencies = {find_currency(mark) for mark in marks if mark != unit or find_currency(mark)}
    if None in currencies or len(currencies) > 1:
        return None

    sign = "-" if set("".join(affixes)) & set("(-−") else ""
    digits = match["digits"].strip()
    readings = {
        separator: Decimal(
            sign
            + re.sub(rf"[^\d{separator}]", "", digits).replace(",", ".")
            + (match["exponent"] or "")
        )
        for separator, pattern in _DIGITS_PATTERNS.items()
        if pattern.fullmatch(digits)
    }
    return NumberCell(readings, next(iter(currencies), None)) if readings else None


def find_decimal_separators(cells: Iterable[str]) -> set[str]:
    """The decimal separators that some cell requires: "12.5" requires a point, "1,234" none."""
    numbers = (parse_number(cell) for cell in set(cells))
    return {
        next(iter(number.readings)) for number in numbers if number and len(number.readings) == 1
    }
