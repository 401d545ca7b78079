from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest

from portfolio_brief.briefs.selectors import filter_user_slots
from portfolio_brief.briefs.slots import get_due_slots, get_slots
from portfolio_brief.briefs.tests.factories import create_investor

NEW_YORK = ZoneInfo("America/New_York")
SEOUL = ZoneInfo("Asia/Seoul")
DAYS_OF_2027 = [date(2027, 1, 1) + timedelta(days=offset) for offset in range(365)]
NYSE_CLOSURES = "01-01 01-18 02-15 03-26 05-31 06-18 07-05 09-06 11-25 12-24"
KRX_CLOSURES = (
    "01-01 02-08 02-09 03-01 05-03 05-05 05-13 07-19 08-16 09-14 09-15 09-16 10-04 10-11 12-27 "
    "12-31"
)
KRX_SPECIAL_TIMES = {"01-04": ("10:15", "15:45"), "11-18": ("10:15", "16:45")}


def build_expected_slots(user_time_zone, *, has_korean_stock):
    expected = []
    for day in DAYS_OF_2027:
        key, local_slots = f"{day:%m-%d}", []
        if day.weekday() < 5 and key not in NYSE_CLOSURES:
            local_slots += [
                ("us_pre", "09:00", NEW_YORK),
                ("us_mid", "12:30", NEW_YORK),
                ("us_close", "16:30", NEW_YORK),
            ]
        if has_korean_stock and day.weekday() < 5 and key not in KRX_CLOSURES:
            open_time, close_time = KRX_SPECIAL_TIMES.get(key, ("09:15", "15:45"))
            local_slots += [("kr_open", open_time, SEOUL), ("kr_close", close_time, SEOUL)]
        if day.weekday() == 5:
            local_slots.append(("weekend", "10:00", user_time_zone))
        expected += [
            (datetime.combine(day, time.fromisoformat(text), zone), brief_type, day)
            for brief_type, text, zone in local_slots
        ]
    return sorted(expected)


def find_slot(brief_type, day, time_zone="America/New_York"):
    start = datetime.fromisoformat(f"{day}T00:00Z")
    slots = get_slots(start - timedelta(days=1), start + timedelta(days=2), [time_zone])
    return next(s for s in slots if (s.type, s.slot_date.isoformat()) == (brief_type, day))


@pytest.mark.django_db
@pytest.mark.parametrize(
    ("time_zone", "symbol", "market", "expected_count"),
    [(NEW_YORK, "AAPL", "US", 805), (SEOUL, "005930", "KOSPI", 1295)],
)
def test_2027_yields_exactly_the_expected_slots(time_zone, symbol, market, expected_count):
    user = create_investor(symbol, market, time_zone=time_zone.key)
    year_start = datetime(2027, 1, 1, tzinfo=UTC)
    run_times = [year_start + timedelta(hours=hours) for hours in range(0, 365 * 24 + 1, 3)]

    due_slots = {slot for now in run_times for slot in get_due_slots(now, [time_zone.key])}

    slots = filter_user_slots(user, [slot for slot in due_slots if slot.slot_date.year == 2027])
    actual = sorted((slot.scheduled_at, slot.type, slot.slot_date) for slot in slots)
    assert actual == build_expected_slots(time_zone, has_korean_stock=market == "KOSPI")
    assert len(actual) == expected_count


@pytest.mark.parametrize(
    ("day", "expected"),
    [
        ("2027-03-12", "2027-03-12T21:30Z"),
        ("2027-03-15", "2027-03-15T20:30Z"),
        ("2027-11-05", "2027-11-05T20:30Z"),
        ("2027-11-08", "2027-11-08T21:30Z"),
        ("2027-11-26", "2027-11-26T21:30Z"),
    ],
)
def test_us_close_keeps_its_local_time_across_daylight_saving_and_early_closes(day, expected):
    assert find_slot("us_close", day).scheduled_at == datetime.fromisoformat(expected)


def test_weekend_read_is_on_the_local_saturday_east_of_utc():
    slot = find_slot("weekend", "2027-01-09", "Pacific/Auckland")

    assert slot.scheduled_at == datetime(2027, 1, 8, 21, tzinfo=UTC)


@pytest.mark.parametrize(
    ("delay_minutes", "expected"), [(0, "06:48"), (20, "06:53"), (120, "07:13")]
)
def test_notify_time_allows_for_the_feed_delay(settings, delay_minutes, expected):
    settings.MARKET_DATA_KR_DELAY_MINUTES = delay_minutes

    assert f"{find_slot('kr_close', '2027-01-08').notify_at:%H:%M}" == expected
