"""Finds the words in a sentence that name a day, in English and Korean."""

import re
from dataclasses import dataclass

from portfolio_brief.generation.guards.patterns import compile_any
from portfolio_brief.generation.wording import KOREAN_WEEKDAY_NAMES, MONTH_NAMES, WEEKDAY_NAMES

_PART_OF_DAY = "(?:morning|afternoon|evening)"
_KOREAN_START = "(?<![가-힣])"
_MONTH = "(?-i:" + "|".join(f"{name}|{name.upper()}|{name[:3]}" for name in MONTH_NAMES) + "|Sept)"
_DAY = r"(?P<day>[0-3]?\d)(?:st|nd|rd|th)?\b(?![.,]\d|%|:)"
_YEAR = r"(?:,? (?P<year>20\d\d)\b)?"

# Each pattern, and the number of days before the current date that it can mean.
_RELATIVE_PATTERNS: list[tuple[re.Pattern[str], tuple[int, ...]]] = [
    (
        compile_any(r"\bthe day before yesterday\b|\btwo days ago\b|그저께|그제(?![서야])|이틀 전"),
        (2,),
    ),
    (compile_any(r"\bthree days ago\b|사흘 전"), (3,)),
    (
        compile_any(
            rf"\b(?:(?:earlier|later) )?(?:today|tonight|right now|this {_PART_OF_DAY})\b",
            rf"{_KOREAN_START}(?:오늘|금일)",
        ),
        (0,),
    ),
    (
        compile_any(
            rf"\byesterday(?: {_PART_OF_DAY})?\b|\blast night\b",
            rf"{_KOREAN_START}(?:어제|어저께|어젯밤|작일)|(?:^|(?<=[은는] ))전날",
        ),
        (1,),
    ),
    (compile_any(r"\bovernight\b(?! (?:rate|lending|repo))|간밤|지난 ?밤|밤사이|밤새"), (1, 0)),
    (compile_any(rf"\btomorrow(?: {_PART_OF_DAY})?\b|{_KOREAN_START}(?:내일|명일)"), (-1,)),
]
_DATE_PATTERNS = [
    re.compile(pattern, re.IGNORECASE)
    for pattern in (
        r"(?<!\d)(?P<year>20\d\d)[-./] ?(?P<month>[01]?\d)[-./] ?(?P<day>[0-3]?\d)(?!\d)",
        rf"\b(?P<month>{_MONTH})\.? (?:the )?{_DAY}{_YEAR}",
        rf"(?<![\d.,$])\b{_DAY} (?:of )?(?P<month>{_MONTH})\b(?!\.? \d\d?\b){_YEAR}",
        r"(?:(?P<year>20\d\d)년 ?)?(?P<month>[01]?\d)월 ?(?P<day>[0-3]?\d)일",
        r"(?<![\d/])(?P<month>1[0-2]|0?[1-9])/(?P<day>[0-3]?\d)(?:/(?P<year>20\d\d))?(?![\d/]| of)",
        r"(?<=on the )(?P<day>[0-3]?\d)(?:st|nd|rd|th)\b(?! (?:straight|consecutive|day|session))",
        r"(?<![\d.,])(?P<day>[0-3]?\d)일"
        r"(?![째간선치물]| ?(?:연속|동안|만에|[전후뒤새]\b|이동|평균))",
    )
]
_WEEKDAY_PATTERNS = [
    compile_any(rf"\b{name}\b|(?-i:\b{name[:3]}(?:s|rs)?\b(?=[.,)]))|{korean}|\({korean[0]}\)")
    for name, korean in zip(WEEKDAY_NAMES, KOREAN_WEEKDAY_NAMES, strict=True)
]
# Proper nouns and idioms that contain a day word.
_NAME_PATTERN = compile_any(
    r"\w+\.com\b|\b(?:USA|Business|India|Korea|Money|Investing|Barron's) Today\b",
    r"(?-i:(?:\b[a-z]+|'s) Today\b)|\btoday\W? show\b|\btoday's (?:dollars|money|terms)",
    r"\b(?:Black|Cyber|Good|Ruby|Super|Easter|TGI) (?:Monday|Tuesday|Friday|Sunday)s?\b",
    r"\bTuesday Morning Corp|\b(?:Saturday|Sunday|Monday|Thursday) Night (?:Live|Football)",
    r"\bSunday Times\b|오늘날|오늘의집|오늘이엔엠|어제오늘|내일신문|검은 \S요일",
)
# A day that is a point of comparison or another event's date, and not the date of the figure.
_REFERENCE_BEFORE_PATTERN = re.compile(
    r"(?:\b(?:since|from|than|versus|vs\.?|against|compared (?:with|to)|ahead of|before|after"
    r"|following|until|till|next|due|above|below|between|reversing|erasing|extending|recouping)"
    r"(?: (?:on|the|its|last|a))*|\b(?:will|reopens?|resumes?|reports|scheduled|due)\b[\w ]*"
    r"|\bafter (?:an?|\w+ing)\b[a-z ]* (?:session|day|drop|fall|gain|start|\w+ing)"
    r"|다음 ?[주달]|오는|(?:지급|발표|예정)일은) $",
    re.IGNORECASE,
)
_REFERENCE_AFTER_PATTERN = re.compile(
    r"(?: ?종가)?(?:에|과|와)? ?(?:대비|보다|이후|이래|부터|비해|비교|이어|달리)"
    r"|(?: \S+){0,3} (?:앞두고|앞둔|예정)"
)


@dataclass(frozen=True, slots=True)
class DayMention:
    """One of: a relative day (`days_ago`), a weekday, or a day with an optional month and year."""

    start: int
    end: int
    is_reference: bool
    days_ago: tuple[int, ...] = ()
    weekday: int | None = None
    day: int | None = None
    month: int | None = None
    year: int | None = None

    @property
    def dates_figure(self) -> bool:
        """False for "up from yesterday" and "tomorrow". "Today" always dates the figure."""
        if self.days_ago == (0,):
            return True
        return not self.is_reference and self.days_ago != (-1,)


def find_day_mentions(text: str) -> list[DayMention]:
    """Return the mentions in order of position. Where two overlap, the earlier pattern wins."""
    taken_spans = [match.span() for match in _NAME_PATTERN.finditer(text)]

    def claim_matches(pattern: re.Pattern[str]) -> list[re.Match[str]]:
        matches = [
            match
            for match in pattern.finditer(text)
            if not any(match.start() < end and start < match.end() for start, end in taken_spans)
        ]
        taken_spans.extend(match.span() for match in matches)
        return matches

    mentions = [
        DayMention(*match.span(), _is_reference(match), days_ago=days_ago)
        for pattern, days_ago in _RELATIVE_PATTERNS
        for match in claim_matches(pattern)
    ]
    mentions += [
        DayMention(*match.span(), _is_reference(match), weekday=weekday)
        for weekday, pattern in enumerate(_WEEKDAY_PATTERNS)
        for match in claim_matches(pattern)
    ]
    mentions += [
        _parse_date(match) for pattern in _DATE_PATTERNS for match in claim_matches(pattern)
    ]
    return sorted(mentions, key=lambda mention: mention.start)


def _is_reference(match: re.Match[str]) -> bool:
    return bool(
        _REFERENCE_BEFORE_PATTERN.search(match.string, 0, match.start())
        or _REFERENCE_AFTER_PATTERN.match(match.string, match.end())
    )


def _parse_date(match: re.Match[str]) -> DayMention:
    groups = match.groupdict()
    month, year = groups.get("month"), groups.get("year")
    return DayMention(
        *match.span(),
        _is_reference(match),
        day=int(groups["day"]),
        month=_parse_month(month) if month else None,
        year=int(year) if year else None,
    )


def _parse_month(text: str) -> int:
    if text.isdecimal():
        return int(text)
    return [name[:3] for name in MONTH_NAMES].index(text[:3].title()) + 1
