"""Reads numbers with their units: 10%, 2x, $150k, 1억 5천만 원, 20 shares."""

import re
from dataclasses import dataclass
from decimal import Decimal
from enum import Enum, auto

from portfolio_brief.core.choices import Currency

_DIGITS = r"\d[\d,]*(?:\.\d+)?"
_MULTIPLIERS = {"k": 10**3, "thousand": 10**3, "m": 10**6, "mil": 10**6, "million": 10**6}
_KOREAN_DIGITS = {syllable: value for value, syllable in enumerate("일이삼사오육칠팔구", start=1)}
_KOREAN_SMALL_UNITS = {"십": 10, "백": 100, "천": 1000}
_KOREAN_LARGE_UNITS = {"만": 10**4, "억": 10**8}
_NUMBER_WORDS = {
    "five": 5, "ten": 10, "fifteen": 15, "twenty": 20, "thirty": 30, "forty": 40, "fifty": 50,
}  # fmt: skip

_AMOUNT = re.compile(
    rf"""
    (?<![\w.,])(?P<sign>[+-])?(?P<symbol>[$₩])?
    (?:
        (?P<korean>
            (?:{_DIGITS}\ ?[십백천만억]+\ ?)+(?:{_DIGITS}(?=\ ?원))?
          | [일이삼사오육칠팔구십백천]*[천만억](?=\ ?(?:원|달러|불))
        )
      | (?P<digits>{_DIGITS}|{"|".join(_NUMBER_WORDS)})
        (?:\ ?(?P<multiplier>{"|".join(_MULTIPLIERS)})\b)?
    )
    \ ?(?:
        (?P<percent>%|percent|퍼센트|퍼|프로)
      | (?P<multiple>x\b|times|배)
      | (?P<usd>dollars?|bucks|usd|달러|불|\$)
      | (?P<krw>won\b|krw|원)
      | (?P<duration>days?|weeks?|months?|years?|개월|달|년|일|월)
      | (?P<quantity>(?:more\ )?(?:shares?|coins?)|more|HELD|주|개)
    )?
    """,
    re.VERBOSE,
)


class AmountKind(Enum):
    PERCENT = auto()
    MULTIPLE = auto()
    QUANTITY = auto()
    MONEY = auto()


@dataclass(frozen=True)
class Amount:
    kind: AmountKind
    value: Decimal
    currency: Currency | None
    # "+", "-" or "", and the span of the amount in the text.
    sign: str
    start: int
    end: int


def find_amounts(text: str) -> list[Amount]:
    """Return the amounts in `text`, without durations. A number with no unit is money."""
    return [_build_amount(match) for match in _AMOUNT.finditer(text) if not match["duration"]]


def _build_amount(match: re.Match[str]) -> Amount:
    currency = None
    if match["symbol"] == "$" or match["usd"]:
        currency = Currency.USD
    elif match["symbol"] or match["krw"]:
        currency = Currency.KRW

    kind = AmountKind.MONEY
    if match["percent"]:
        kind = AmountKind.PERCENT
    elif match["multiple"]:
        kind = AmountKind.MULTIPLE
    elif match["quantity"] and currency is None:
        kind = AmountKind.QUANTITY

    if match["korean"]:
        value = _parse_korean_number(match["korean"])
    else:
        value = _parse_digits(match["digits"]) * _MULTIPLIERS.get(match["multiplier"], 1)
    return Amount(kind, value, currency, match["sign"] or "", *match.span())


def _parse_digits(text: str) -> Decimal:
    return Decimal(_NUMBER_WORDS.get(text) or text.replace(",", ""))


def _parse_korean_number(text: str) -> Decimal:
    """Parse a number that is grouped by myriads, such as "1 억 5 천만" or "십만"."""
    total = group = digits = Decimal(0)
    for token in re.findall(rf"{_DIGITS}|\S", text):
        if token in _KOREAN_LARGE_UNITS:
            total += (group + digits or 1) * _KOREAN_LARGE_UNITS[token]
            group = digits = Decimal(0)
        elif token in _KOREAN_SMALL_UNITS:
            group += (digits or 1) * _KOREAN_SMALL_UNITS[token]
            digits = Decimal(0)
        else:
            digits = Decimal(_KOREAN_DIGITS[token]) if token.isalpha() else _parse_digits(token)
    return total + group + digits
