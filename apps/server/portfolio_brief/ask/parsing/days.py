"""Reads the single days that a normalized question names."""

import re
from datetime import date, timedelta

from portfolio_brief.generation.wording import KOREAN_WEEKDAY_NAMES, MONTH_NAMES, WEEKDAY_NAMES
from portfolio_brief.markets.calendar import ONE_DAY

DAYS_PER_WEEK = 7

MONTH_BY_WORD = {
    word: month
    for month, name in enumerate(MONTH_NAMES, start=1)
    for word in (name.lower(), name[:3].lower())
} | {"sept": 9}
WEEKDAY_BY_WORD = {
    name.lower(): weekday
    for names in (WEEKDAY_NAMES, KOREAN_WEEKDAY_NAMES)
    for weekday, name in enumerate(names)
}

_MONTH = rf"(?P<month>{'|'.join(MONTH_BY_WORD)})\b"
_DAY = r"(?P<day>[0-3]?\d)(?:st|nd|rd|th)?\b(?! ?%)"
_YEAR = r"(?: (?P<year>20\d\d)\b)?"
_DATE_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        rf"\b{_MONTH} (?:the )?{_DAY}{_YEAR}",
        rf"\b{_DAY} (?:of )?{_MONTH}(?! \d\d?\b){_YEAR}",
        r"(?:(?P<year>20\d\d) 년 )?\b(?P<month>[01]?\d) 월 (?P<day>[0-3]?\d) 일",
        r"\b(?P<year>20\d\d)[ ./](?P<month>[01]?\d)[ ./](?P<day>[0-3]?\d)\b",
        r"(?:on|since|from|to) (?P<month>[01]?\d)/(?P<day>[0-3]?\d)(?:/(?P<year>20\d\d))?\b",
    )
]
_WEEKDAY = re.compile(rf"(?P<is_past>last |지난 ?)?(?P<name>{'|'.join(WEEKDAY_BY_WORD)})")
_TWO_DAYS_AGO = re.compile(r"day before yesterday|그저께|그제")
_YESTERDAY = re.compile(
    r"(?<!since )(?<!vs )(?<!from )(?<!to )yesterday|어제(?! ?(?:보다|대비|랑))"
)


def parse_day(text: str, today: date) -> date | None:
    """Return the day that `text` is about. A weekday is the latest one."""
    if dates := find_dates(text, today):
        return dates[0]
    if match := _WEEKDAY.search(text):
        day_count = (today.weekday() - WEEKDAY_BY_WORD[match["name"]]) % DAYS_PER_WEEK
        return today - timedelta(days=day_count or (DAYS_PER_WEEK if match["is_past"] else 0))
    if _TWO_DAYS_AGO.search(text):
        return today - 2 * ONE_DAY
    return today - ONE_DAY if _YESTERDAY.search(text) else None


def find_dates(text: str, today: date) -> list[date]:
    """Return the calendar dates in `text`, oldest first. Without a year, each is the latest one."""
    matches = (match for pattern in _DATE_PATTERNS for match in pattern.finditer(text))
    return sorted({day for match in matches if (day := _build_date(match, today))})


def _build_date(match: re.Match[str], today: date) -> date | None:
    month, day = MONTH_BY_WORD.get(match["month"]) or int(match["month"]), int(match["day"])
    # A market east of the user can already be on the next date.
    latest = today + ONE_DAY
    default_year = latest.year if (month, day) <= (latest.month, latest.day) else latest.year - 1
    try:
        return date(int(match["year"] or default_year), month, day)
    except ValueError:
        return None
