from datetime import date, datetime

import pytest
from django.core.exceptions import ImproperlyConfigured

from portfolio_brief.markets import calendar
from portfolio_brief.markets.calendar_overrides import load_overrides, read_overrides

OVERRIDES_HEADER = "exchange,date,opens_at,closes_at,name,name_ko\n"


@pytest.fixture
def overrides_path(settings, tmp_path):
    settings.MARKET_CALENDAR_OVERRIDES_FILE = path = tmp_path / "overrides.csv"
    load_overrides.cache_clear()
    calendar.get_session.cache_clear()
    yield path
    load_overrides.cache_clear()
    calendar.get_session.cache_clear()


@pytest.mark.parametrize(
    ("market", "year", "expected"),
    [
        ("US", 2026, "0101 0119 0216 0403 0525 0619 0703 0907 1126 1225"),
        ("US", 2027, "0101 0118 0215 0326 0531 0618 0705 0906 1125 1224"),
        (
            "KOSPI",
            2026,
            "0101 0216 0217 0218 0302 0501 0505 0525 0603 0717 0817 0924 0925 1005 1009 1225 1231",
        ),
        (
            "KOSDAQ",
            2027,
            "0101 0208 0209 0301 0503 0505 0513 0719 0816 0914 0915 0916 1004 1011 1227 1231",
        ),
        ("CRYPTO", 2027, ""),
    ],
)
def test_closures_match_the_published_calendar(market, year, expected):
    closures = calendar.get_closures(market, date(year, 1, 1), date(year, 12, 31), "en")

    assert " ".join(f"{closure.date:%m%d}" for closure in closures) == expected


@pytest.mark.parametrize(
    ("market", "day", "opens_at", "closes_at"),
    [
        pytest.param("US", "2026-03-06", "06 14:30", "06 21:00", id="standard time"),
        pytest.param("US", "2026-03-09", "09 13:30", "09 20:00", id="daylight time"),
        pytest.param("US", "2026-11-27", "27 14:30", "27 18:00", id="early close"),
        pytest.param("KOSPI", "2027-01-05", "05 00:00", "05 06:30", id="Seoul"),
        pytest.param("KOSPI", "2027-01-04", "04 01:00", "04 06:30", id="first session"),
        pytest.param("KOSDAQ", "2027-11-18", "18 01:00", "18 07:30", id="entrance exam"),
        pytest.param("CRYPTO", "2026-03-07", "07 00:00", "08 00:00", id="crypto on Saturday"),
        pytest.param("CASH", "2026-07-03", "02 23:00", "03 23:00", id="London summer time"),
    ],
)
def test_session_has_the_expected_utc_hours(market, day, opens_at, closes_at):
    session = calendar.get_session(market, date.fromisoformat(day))

    assert (f"{session.opens_at:%d %H:%M}", f"{session.closes_at:%d %H:%M}") == (
        opens_at,
        closes_at,
    )


def test_previous_and_next_sessions_skip_weekends_and_holidays():
    assert calendar.get_previous_session("US", date(2027, 1, 19)).date == date(2027, 1, 15)
    assert calendar.get_next_session("US", date(2027, 1, 15)).date == date(2027, 1, 19)


@pytest.mark.parametrize(
    ("market", "expected"), [("US", date(2026, 3, 4)), ("KOSPI", date(2026, 3, 5))]
)
def test_latest_session_uses_the_market_time_zone(market, expected):
    at = datetime.fromisoformat("2026-03-05T01:30Z")

    assert calendar.get_latest_session(market, at).date == expected


@pytest.mark.parametrize(
    ("at", "latest_day", "last_closed_day", "current_or_next_day"),
    [
        ("2026-03-06T14:29Z", 5, 5, 6),
        ("2026-03-06T14:30Z", 6, 5, 6),
        ("2026-03-06T21:00Z", 6, 6, 9),
    ],
)
def test_session_includes_its_open_and_excludes_its_close(
    at, latest_day, last_closed_day, current_or_next_day
):
    at = datetime.fromisoformat(at)

    assert calendar.get_latest_session("US", at).date.day == latest_day
    assert calendar.get_last_closed_session("US", at).date.day == last_closed_day
    assert calendar.get_current_or_next_session("US", at).date.day == current_or_next_day


@pytest.mark.parametrize(
    ("market", "day", "language", "expected"),
    [
        ("US", date(2027, 7, 5), "en", "Independence Day"),
        ("US", date(2027, 7, 5), "ko", "독립기념일"),
        ("KOSPI", date(2027, 9, 15), "en", "Chuseok"),
        ("KOSPI", date(2027, 9, 15), "ko", "추석"),
    ],
)
def test_closure_is_named_in_the_language(market, day, language, expected):
    assert calendar.get_closures(market, day, day, language) == [calendar.Closure(day, expected)]


def test_operator_override_closes_a_session(overrides_path):
    overrides_path.write_text(OVERRIDES_HEADER + "NYSE,2027-03-03,,,Storm,\n")
    day = date(2027, 3, 3)

    assert calendar.get_closures("US", day, day, "ko") == [calendar.Closure(day, "Storm")]


@pytest.mark.parametrize(
    "row",
    [
        "LSE,2027-03-03,,,,",
        "KRX,March 3,,,,",
        "KRX,2027-03-03,10:00,,,",
        "KRX,2027-03-03,15:00,10:00",
    ],
)
def test_invalid_override_is_refused(overrides_path, row):
    overrides_path.write_text(OVERRIDES_HEADER + row)

    with pytest.raises(ImproperlyConfigured, match=r"overrides\.csv"):
        read_overrides(overrides_path)
