"""Reads the period that a normalized question refers to."""

import calendar
import re
from dataclasses import dataclass
from datetime import date, timedelta

from portfolio_brief.ask.parsing.days import MONTH_BY_WORD, WEEKDAY_BY_WORD, find_dates, parse_day
from portfolio_brief.markets.calendar import ONE_DAY

_COUNT_BY_WORD = {
    "a": 1, "one": 1, "two": 2, "three": 3, "few": 3, "four": 4, "five": 5, "six": 6,
    "한": 1, "일": 1, "두": 2, "세": 3,
}  # fmt: skip
_UNIT_PATTERNS = {
    "week": r"(?:weeks?|wks?|(?<=\d)w)\b|주(?![식가])",
    "month": r"(?:months?|mo|(?<=\d)m)\b|달(?![러라])|개월",
    "quarter": r"quarters?\b|분기",
    "year": r"(?:years?|yrs?|(?<=\d)y)\b|년",
    "day": r"(?:days|(?<=\d )day|(?<=\d)d)\b|(?<=\d )일",
}
_UNIT = "|".join(f"(?P<{unit}>{pattern})" for unit, pattern in _UNIT_PATTERNS.items())
_MONTH_COUNT_BY_UNIT = {"month": 1, "quarter": 3, "year": 12}

_SYNONYMS = {
    r"\bytd\b|year to date|(?:start|beginning) of the year|new year|올해|금년|연초": "this year",
    r"\bmtd\b|month to date|(?:start|beginning) of the month|이달": "this month",
    r"\bwtd\b|week to date|금주": "this week",
    r"작년": "last year",
    r"weekly|주간": "1 week",
    r"monthly|월간": "1 month",
    r"quarterly": "1 quarter",
    r"yearly|annual|연간": "1 year",
    r"보름": "15 days",
    r"반년": "6 months",
}
_CURRENT_UNIT = re.compile(rf"(?:this|이번|요번) ?(?:{_UNIT})")
_PREVIOUS_UNIT = re.compile(
    rf"(?<!the )(?<!since )(?<!vs )(?:last|previous|지난|저번) ?(?:{_UNIT})(?! ?(?:대비|보다|부터))"
)
_TRAILING_UNITS = re.compile(
    rf"(?:\b(?P<count>\d{{1,3}}|{'|'.join(_COUNT_BY_WORD)})|last|past|the|지난|저번) ?(?:{_UNIT})"
)
_NAMED_MONTH = re.compile(
    rf"(?:since|in|during) (?P<name>{'|'.join(MONTH_BY_WORD)})\b|\b(?P<number>1[0-2]|[1-9]) 월"
)
_SINCE = re.compile(r"since|부터|이후")
_YEAR = re.compile(r"(?<![$₩\d,.])\b20\d\d\b(?![,.%]| ?(?:dollars|won|달러|원|주))")
_WEEKDAY = re.compile("|".join(WEEKDAY_BY_WORD))


@dataclass(frozen=True)
class Period:
    """A change is measured from the close of `start` to the close of `end`."""

    start: date
    end: date


def parse_period(text: str, today: date) -> Period | None:
    for pattern, synonym in _SYNONYMS.items():
        text = re.sub(pattern, f" {synonym} ", text)
    text = " ".join(text.split())

    is_open_ended = bool(_SINCE.search(text))
    if dates := find_dates(text, today):
        if len(dates) > 1:
            return Period(dates[0], dates[-1])
        return Period(dates[0], today) if is_open_ended else None
    if is_open_ended and _WEEKDAY.search(text) and (day := parse_day(text, today)):
        return Period(day - ONE_DAY, today)
    if match := _CURRENT_UNIT.search(text):
        return Period(_get_previous_unit_end(today, _get_unit(match)), today)
    if match := _PREVIOUS_UNIT.search(text):
        end = _get_previous_unit_end(today, _get_unit(match))
        return Period(_get_previous_unit_end(end, _get_unit(match)), end)
    if period := _parse_month_or_year(text, today):
        return Period(period.start, today if is_open_ended else min(period.end, today))
    if match := _TRAILING_UNITS.search(text):
        word = match["count"] or "1"
        count = int(word) if word.isdigit() else _COUNT_BY_WORD[word]
        return get_trailing_period(today, max(count, 1), _get_unit(match))
    return None


def get_trailing_period(today: date, count: int, unit: str) -> Period:
    if unit in _MONTH_COUNT_BY_UNIT:
        return Period(_subtract_months(today, count * _MONTH_COUNT_BY_UNIT[unit]), today)
    return Period(today - timedelta(days=count * (7 if unit == "week" else 1)), today)


def _get_unit(match: re.Match[str]) -> str:
    return next(unit for unit in _UNIT_PATTERNS if match[unit])


def _get_previous_unit_end(day: date, unit: str) -> date:
    """Return the last date before the calendar week, month, quarter or year that contains `day`."""
    if unit in _MONTH_COUNT_BY_UNIT:
        month = day.month - (day.month - 1) % _MONTH_COUNT_BY_UNIT[unit]
        return date(day.year, month, 1) - ONE_DAY
    return day - timedelta(days=day.weekday() if unit == "week" else 0) - ONE_DAY


def _parse_month_or_year(text: str, today: date) -> Period | None:
    """A month without a year is the latest one."""
    year = int(match[0]) if (match := _YEAR.search(text)) else None
    if match := _NAMED_MONTH.search(text):
        month = int(match["number"] or MONTH_BY_WORD[match["name"]])
        year = year or (today.year if month <= today.month else today.year - 1)
        last_day = date(year, month, calendar.monthrange(year, month)[1])
        return Period(date(year, month, 1) - ONE_DAY, last_day)
    return Period(date(year - 1, 12, 31), date(year, 12, 31)) if year else None


def _subtract_months(day: date, month_count: int) -> date:
    year, month_index = divmod(day.year * 12 + day.month - 1 - month_count, 12)
    month = month_index + 1
    return date(year, month, min(day.day, calendar.monthrange(year, month)[1]))
