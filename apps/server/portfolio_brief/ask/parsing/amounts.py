"""Reads numbers with their units: 10%, 2x, $150k, 1억 5천만 원, 20 shares."""

import re
from dataclasses import dataclass
from decimal import Decimal
from enum import Enum, auto

from portfolio_brief.core.choices import Currency

_DIGITS = r"\d[\d,]*(?:\.\d+)?"
_DECIMAL_COMMA = re.compile(r",(?=\d{1,2}$)")
_MULTIPLIERS = {
    "hundred": 100, "k": 10**3, "grand": 10**3, "thousand": 10**3,
    "m": 10**6, "mil": 10**6, "million": 10**6,
    "b": 10**9, "bn": 10**9, "billion": 10**9, "trillion": 10**12,
}  # fmt: skip
_KOREAN_DIGITS = {syllable: value for value, syllable in enumerate("일이삼사오육칠팔구", start=1)}
_KOREAN_SMALL_UNITS = {"십": 10, "백": 100, "천": 1000}
_KOREAN_LARGE_UNITS = {"만": 10**4, "억": 10**8}
_NUMBER_WORDS = {
    "two": 2, "three": 3, "four": 4, "five": 5, "six": 6, "seven": 7, "eight": 8, "nine": 9,
    "ten": 10, "eleven": 11, "twelve": 12, "fifteen": 15, "twenty": 20, "thirty": 30, "forty": 40,
    "fifty": 50, "sixty": 60, "seventy": 70, "eighty": 80, "ninety": 90,
}  # fmt: skip
_NUMBER_WORD = rf"(?:{'|'.join(_NUMBER_WORDS)})\b"

_AMOUNT = re.compile(
    rf"""
    (?<![\w.,])(?P<sign>[+-])?(?P<symbol>[$₩])?
    (?:
        (?P<korean>
            (?:{_DIGITS}\ ?[십백천만억]+\ ?)+(?:{_DIGITS}(?=\ ?원))?
          | [일이삼사오육칠팔구십백천]*[천만억](?=\ ?(?:원|달러|불))
        )
      | (?P<digits>{_DIGITS}|{_NUMBER_WORD}(?:\ {_NUMBER_WORD})?)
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
    """Parse "1,200.5", "2,5" with a decimal comma, or "twenty five"."""
    if text[0].isalpha():
        return Decimal(sum(_NUMBER_WORDS[word] for word in text.split()))
    return Decimal(_DECIMAL_COMMA.sub(".", text).replace(",", ""))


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
    # In speech, "1억 5천" omits the 만 of "1억 5천만".
    omits_myriad = "억" in text and "만" not in text and not digits
    return total + (group + digits) * (_KOREAN_LARGE_UNITS["만"] if omits_myriad else 1)
