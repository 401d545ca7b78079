"""Trading sessions of every market.

US follows the NYSE, and KOSPI and KOSDAQ follow the KRX. A CRYPTO session is one UTC day. CASH
stands for USD/KRW, whose session is one weekday in London.
"""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from functools import cache, lru_cache
from zoneinfo import ZoneInfo

import holidays
from django.conf import settings

from portfolio_brief.core.choices import Language, Market
from portfolio_brief.markets.calendar_overrides import load_overrides
from portfolio_brief.markets.choices import KOREAN_MARKETS

ONE_DAY = timedelta(days=1)
SATURDAY = 5

TIME_ZONES: dict[str, ZoneInfo] = {
    Market.US: ZoneInfo("America/New_York"),
    Market.KOSPI: ZoneInfo("Asia/Seoul"),
    Market.KOSDAQ: ZoneInfo("Asia/Seoul"),
    Market.CRYPTO: ZoneInfo("UTC"),
    Market.CASH: ZoneInfo("Europe/London"),
}
EXCHANGES: dict[str, str] = {Market.US: "NYSE", Market.KOSPI: "KRX", Market.KOSDAQ: "KRX"}

NYSE_HOURS = (time(9, 30), time(16))
NYSE_EARLY_CLOSE_HOURS = (time(9, 30), time(13))
KRX_HOURS = (time(9), time(15, 30))
KRX_FIRST_SESSION_HOURS = (time(10), time(15, 30))

# The `holidays` package has no Korean names for the NYSE.
NYSE_HOLIDAY_NAMES_KO = {
    "New Year's Day": "새해 첫날",
    "Martin Luther King Jr. Day": "마틴 루서 킹 데이",
    "Washington's Birthday": "대통령의 날",
    "Good Friday": "성금요일",
    "Memorial Day": "메모리얼 데이",
    "Juneteenth National Independence Day": "준틴스",
    "Independence Day": "독립기념일",
    "Labor Day": "노동절",
    "Thanksgiving Day": "추수감사절",
    "Christmas Day": "성탄절",
}


@dataclass(frozen=True, slots=True)
class Session:
    """`date` is local to the market; `opens_at` and `closes_at` are in UTC."""

    market: str
    date: date
    opens_at: datetime
    closes_at: datetime


@dataclass(frozen=True, slots=True)
class Closure:
    date: date
    name: str


def get_time_zone(market: str) -> ZoneInfo:
    return TIME_ZONES[market]


def get_local_date(market: str, at: datetime) -> date:
    return at.astimezone(TIME_ZONES[market]).date()


def get_feed_delay(market: str) -> timedelta:
    """Return how far the configured provider's prices lag behind the market."""
    if market in KOREAN_MARKETS:
        return timedelta(minutes=settings.MARKET_DATA_KR_DELAY_MINUTES)
    if market == Market.US:
        return timedelta(minutes=settings.MARKET_DATA_US_DELAY_MINUTES)
    return timedelta()


@lru_cache(maxsize=8192)
def get_session(market: str, day: date) -> Session | None:
    if market in EXCHANGES:
        hours = _get_exchange_hours(EXCHANGES[market], day)
        if hours is None:
            return None
        opens_at, closes_at = (_convert_to_utc(market, day, local_time) for local_time in hours)
        return Session(market, day, opens_at, closes_at)
    if market == Market.CASH and day.weekday() >= SATURDAY:
        return None
    return Session(
        market,
        day,
        opens_at=_convert_to_utc(market, day, time.min),
        closes_at=_convert_to_utc(market, day + ONE_DAY, time.min),
    )


def get_previous_session(market: str, day: date) -> Session:
    """Return the last session strictly before `day`."""
    return _find_session(market, day, step=-ONE_DAY)


def get_next_session(market: str, day: date) -> Session:
    """Return the first session strictly after `day`."""
    return _find_session(market, day, step=ONE_DAY)


def get_latest_session(market: str, at: datetime) -> Session:
    """Return the last session that opened by `at`. It may still be open."""
    session = get_previous_session(market, get_local_date(market, at) + ONE_DAY)
    return session if session.opens_at <= at else get_previous_session(market, session.date)


def get_last_closed_session(market: str, at: datetime) -> Session:
    session = get_latest_session(market, at)
    return session if session.closes_at <= at else get_previous_session(market, session.date)


def get_current_or_next_session(market: str, at: datetime) -> Session:
    return get_next_session(market, get_last_closed_session(market, at).date)


def get_closures(market: str, start: date, end: date, language: str) -> list[Closure]:
    """Return the weekdays from `start` through `end` on which the exchange is closed."""
    if market not in EXCHANGES:
        return []
    return [
        Closure(day, _get_closure_name(EXCHANGES[market], day, language))
        for day in iterate_days(start, end)
        if day.weekday() < SATURDAY and get_session(market, day) is None
    ]


def iterate_days(start: date, end: date) -> Iterator[date]:
    """Yield each calendar day from `start` through `end`."""
    return (start + timedelta(days=offset) for offset in range((end - start).days + 1))


def _find_session(market: str, day: date, *, step: timedelta) -> Session:
    day += step
    while (session := get_session(market, day)) is None:
        day += step
    return session


def _convert_to_utc(market: str, day: date, local_time: time) -> datetime:
    return datetime.combine(day, local_time, TIME_ZONES[market]).astimezone(UTC)


def _get_exchange_hours(exchange: str, day: date) -> tuple[time, time] | None:
    if override := load_overrides().get((exchange, day)):
        return override.hours
    if not _is_business_day(exchange, day):
        return None
    if exchange == "NYSE":
        is_early_close = day in _get_holidays(exchange, day.year, category="half_day")
        return NYSE_EARLY_CLOSE_HOURS if is_early_close else NYSE_HOURS
    earlier_days = iterate_days(date(day.year, 1, 1), day - ONE_DAY)
    has_earlier_session = any(_is_business_day(exchange, earlier) for earlier in earlier_days)
    return KRX_HOURS if has_earlier_session else KRX_FIRST_SESSION_HOURS


def _is_business_day(exchange: str, day: date) -> bool:
    return day.weekday() < SATURDAY and day not in _get_holidays(exchange, day.year)


def _get_closure_name(exchange: str, day: date, language: str) -> str:
    is_korean = language == Language.KOREAN
    if override := load_overrides().get((exchange, day)):
        return override.name_ko if is_korean else override.name
    if exchange == "KRX" and is_korean:
        return _get_holidays(exchange, day.year, locale="ko")[day]
    name = _get_holidays(exchange, day.year)[day].removesuffix(" (observed)")
    return NYSE_HOLIDAY_NAMES_KO.get(name, name) if is_korean else name


@cache
def _get_holidays(
    exchange: str, year: int, *, category: str = "public", locale: str = "en_US"
) -> dict[date, str]:
    return dict(
        holidays.financial_holidays(exchange, years=year, categories=category, language=locale)
    )
