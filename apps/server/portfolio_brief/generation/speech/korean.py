"""Writes numbers, dates and acronyms in Korean text as the words that a person would say."""

import re
from string import ascii_uppercase

from portfolio_brief.generation.speech.numbers import spell_integer

_DIGIT_NAMES = "영일이삼사오육칠팔구"
_LETTER_NAMES = (
    "에이", "비", "씨", "디", "이", "에프", "지", "에이치", "아이", "제이", "케이", "엘", "엠",
    "엔", "오", "피", "큐", "알", "에스", "티", "유", "브이", "더블유", "엑스", "와이", "지",
)  # fmt: skip
_LETTER_READINGS = str.maketrans(dict(zip(ascii_uppercase, _LETTER_NAMES, strict=True)))
_NATIVE_ONES = ("", "한", "두", "세", "네", "다섯", "여섯", "일곱", "여덟", "아홉")
_WORD_READINGS = {
    "S&P": "에스앤피",
    "KODEX": "코덱스",
    "TIGER": "타이거",
    "NAVER": "네이버",
    "POSCO": "포스코",
    "KOSPI": "코스피",
    "KOSDAQ": "코스닥",
    "원/달러": "원 달러",
    "&": "앤",
    "%": " 퍼센트",
    "+": " 플러스 ",
    "−": " 마이너스 ",
}
_IRREGULAR_MONTHS = {"6월": "유월", "10월": "시월"}
_IRREGULAR_MONTH_PATTERN = re.compile(r"(?<!\d)(?:6|10)월")
_NUMBER = r"\d+(?:,\d{3})*(?:\.\d+)?"
_SYMBOL_MONEY_PATTERN = re.compile(rf"(?P<symbol>[$₩])(?P<number>{_NUMBER})")
# These counters take native Korean numerals, which speakers use below twenty.
_COUNTED_PATTERN = re.compile(r"(?<![\d.,])(?P<count>1\d|[1-9])(?=개(?!월)|종목|곳|가지|시(?!장))")
_NUMBER_PATTERN = re.compile(rf"(?P<number>{_NUMBER})(?P<unit>달러|원)?")
_ACRONYM_PATTERN = re.compile(r"(?<![A-Za-z])[A-Z]{1,4}(?![A-Za-z])")


def spell_out_korean(text: str) -> str:
    for written, spoken in _WORD_READINGS.items():
        text = text.replace(written, spoken)
    text = _SYMBOL_MONEY_PATTERN.sub(
        lambda match: match["number"] + ("달러" if match["symbol"] == "$" else "원"), text
    )
    text = _IRREGULAR_MONTH_PATTERN.sub(lambda match: _IRREGULAR_MONTHS[match[0]], text)
    text = _COUNTED_PATTERN.sub(_spell_native_count, text)
    text = _NUMBER_PATTERN.sub(_spell_number, text)
    text = _ACRONYM_PATTERN.sub(lambda match: match[0].translate(_LETTER_READINGS), text)
    return " ".join(text.split())


def _spell_native_count(match: re.Match[str]) -> str:
    tens, ones = divmod(int(match["count"]), 10)
    return f"{'열' * tens}{_NATIVE_ONES[ones]} "


def _spell_number(match: re.Match[str]) -> str:
    whole, _, fraction = match["number"].replace(",", "").partition(".")
    is_code = len(whole) > 1 and whole.startswith("0")
    words = _spell_digits(whole) if is_code else spell_integer(whole, "ko")
    if fraction := fraction.rstrip("0"):
        words = f"{words} 점 {_spell_digits(fraction)}"
    return f"{words} {match['unit']}" if match["unit"] else words


def _spell_digits(digits: str) -> str:
    return "".join(_DIGIT_NAMES[int(digit)] for digit in digits)
