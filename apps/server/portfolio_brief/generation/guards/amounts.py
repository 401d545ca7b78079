"""Numbers that a model typed instead of referring to a figure."""

import re

from portfolio_brief.generation.guards.day_mentions import find_day_mentions
from portfolio_brief.generation.guards.patterns import compile_any, join_alternatives

_NUMBER_WORD = join_alternatives(r"""
    one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, \w+teen, twenty,
    thirty, forty, fifty, sixty, seventy, eighty, ninety, hundreds?, thousands?, \w+illions?, half
""")
_AMOUNT_PATTERN = compile_any(
    r"[$₩€£¥%％]|\bper ?cent\b|\b(?:percentage|basis) points?\b|퍼센트",
    rf"(?:\d|\b{_NUMBER_WORD})(?: of)?[ -]?(?:dollars?|cents?|won|bucks|points?|usd|krw|[kmb]n?)\b",
    r"\b(?:usd|krw) ?\d|\b(?:m|b|tr)illion\b",
    r"(?:\d|[십백천만억조]) ?(?:원|달러|센트|포인트|프로)(?![인유자래하칙료])|\d ?[천만억조]",
)
_NUMBER_PATTERN = re.compile(r"\d+(?:[.,]\d+)*")


def contains_amount(text: str) -> bool:
    """Return whether `text` has a money amount or a percentage, in digits or in words."""
    return bool(_AMOUNT_PATTERN.search(text))


def find_numbers(text: str) -> set[str]:
    """Return the numbers in `text` that are not part of a date."""
    for mention in reversed(find_day_mentions(text)):
        text = f"{text[: mention.start]} {text[mention.end :]}"
    return set(_NUMBER_PATTERN.findall(text))
