"""Writes English amounts, dates and acronyms as the words that a person would say."""

import re
from fractions import Fraction

from portfolio_brief.generation.speech.numbers import spell_integer
from portfolio_brief.generation.wording import MONTH_NAMES

_NUMBER = r"(?P<number>\d+(?:,\d{3})*(?:\.\d+)?)"
_SCALE_NAMES = {"k": "thousand", "m": "million", "b": "billion", "t": "trillion"}
_MONEY_PATTERN = re.compile(
    rf"(?P<symbol>[$₩]){_NUMBER}"
    r"(?: (?P<scale>thousand|[mb]illion|trillion)|(?P<suffix>[KMBT])n?\b)?"
)
_PERCENT_PATTERN = re.compile(rf"{_NUMBER}%")
_DATE_PATTERN = re.compile(rf"\b(?P<month>{'|'.join(MONTH_NAMES)}) (?P<day>[0-3]?\d)\b")
_CAPITALS_PATTERN = re.compile(r"\b[A-Z]{2,}\b")
_SYMBOL_WORDS = {
    "S&P": "S and P",
    "USD/KRW": "dollar-won",
    "&": " and ",
    "+": " plus ",
    "−": " minus ",
}
# Longer words in capitals, such as KOSPI, are pronounced and not spelled.
MAX_SPELLED_LENGTH = 4


def spell_out_english(text: str) -> str:
    for symbol, words in _SYMBOL_WORDS.items():
        text = text.replace(symbol, words)
    text = _MONEY_PATTERN.sub(_spell_money, text)
    text = _PERCENT_PATTERN.sub(lambda match: f"{_spell_number(match['number'])} percent", text)
    text = _DATE_PATTERN.sub(
        lambda match: f"{match['month']} {spell_integer(match['day'], 'en', 'ordinal')}", text
    )
    return " ".join(_CAPITALS_PATTERN.sub(_spell_capitals, text).split())


def _spell_number(digits: str) -> str:
    whole, _, fraction = digits.replace(",", "").partition(".")
    words = spell_integer(whole, "en").replace(",", "").replace(" and ", " ")
    if not fraction:
        return words
    return f"{words} point {' '.join(spell_integer(digit, 'en') for digit in fraction)}"


def _spell_money(match: re.Match[str]) -> str:
    digits = match["number"].replace(",", "")
    unit = "dollars" if match["symbol"] == "$" else "Korean won"
    if scale := match["scale"] or _SCALE_NAMES.get((match["suffix"] or "").lower()):
        return f"{_spell_number(digits)} {scale} {unit}"
    cent_count = Fraction(digits) * 100
    if match["symbol"] == "₩" or cent_count % 1:
        return f"{_spell_number(digits)} {unit}"
    dollars, cents = divmod(int(cent_count), 100)
    parts = [_spell_count(dollars, "dollar")] if dollars or not cents else []
    if cents:
        parts.append(_spell_count(cents, "cent"))
    return " and ".join(parts)


def _spell_count(count: int, noun: str) -> str:
    return f"{_spell_number(str(count))} {noun}{'' if count == 1 else 's'}"


def _spell_capitals(match: re.Match[str]) -> str:
    word = match[0]
    return ".".join(word) if len(word) <= MAX_SPELLED_LENGTH else word.title()
