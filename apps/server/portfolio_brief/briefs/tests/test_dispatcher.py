from datetime import UTC, date, datetime, timedelta

import pytest

from portfolio_brief.accounts.services import update_profile
from portfolio_brief.accounts.tests.factories import UserFactory
from portfolio_brief.briefs import jobs
from portfolio_brief.briefs.models import Brief, SlotRun
from portfolio_brief.briefs.tasks import dispatch_briefs, prune_briefs
from portfolio_brief.briefs.tests.factories import (
    FRIDAY,
    FRIDAY_US_CLOSE,
    SATURDAY_MORNING,
    BriefFactory,
    create_investor,
)
from portfolio_brief.markets.tests.factories import get_instrument, set_quote
from portfolio_brief.portfolio.tests.factories import add_holding

pytestmark = pytest.mark.usefixtures("market_closes", "broker")

MONDAY_SEOUL_OPEN = datetime(2026, 3, 9, 0, 15, tzinfo=UTC)


def list_slots(user, **filters):
    briefs = Brief.objects.filter(user=user, **filters).order_by("scheduled_at")
    return [f"{brief.type} {brief.slot_date:%m-%d}" for brief in briefs]


def test_holder_of_us_stocks_gets_no_seoul_brief():
    user = create_investor("AAPL")

    dispatch_briefs()

    assert list_slots(user, slot_date=FRIDAY) == ["us_close 03-06"]


@pytest.mark.parametrize(("symbol", "market"), [("005930", "KOSPI"), ("247540", "KOSDAQ")])
def test_holder_of_a_korean_stock_gets_seoul_and_us_briefs(symbol, market):
    user = create_investor(symbol, market)

    dispatch_briefs()

    assert list_slots(user, slot_date=FRIDAY) == ["kr_close 03-06", "us_close 03-06"]


def test_user_without_holdings_gets_no_brief():
    user = UserFactory(created_at=datetime(2026, 1, 2, tzinfo=UTC))

    dispatch_briefs()

    assert list_slots(user) == []


def test_sample_gets_each_slot_in_both_languages():
    dispatch_briefs()

    briefs = Brief.objects.filter(user=None, slot_date=FRIDAY)
    assert sorted(briefs.values_list("type", "language")) == [
        ("kr_close", "en"),
        ("kr_close", "ko"),
        ("us_close", "en"),
        ("us_close", "ko"),
    ]


def test_repeating_a_slot_adds_no_brief():
    create_investor()
    dispatch_briefs()
    brief_ids = set(Brief.objects.values_list("id", flat=True))
    SlotRun.objects.all().delete()

    dispatch_briefs()

    assert set(Brief.objects.values_list("id", flat=True)) == brief_ids


def test_outage_is_followed_by_three_days_of_closes_and_the_weekend_read(clock):
    user = create_investor()
    clock.move_to(SATURDAY_MORNING + timedelta(hours=12), tick=False)

    dispatch_briefs()

    assert list_slots(user) == ["us_close 03-05", "us_close 03-06", "weekend 03-07"]


def test_missed_close_is_written_from_its_own_bars(broker):
    user = create_investor()

    dispatch_briefs()
    broker.deliver_all()

    brief = Brief.objects.get(user=user, slot_date=date(2026, 3, 5))
    assert brief.data_as_of == date(2026, 3, 5)
    assert brief.contributions == [{"label": "AAPL", "amount": "50.00", "currency": "USD"}]


def test_late_pre_open_is_written_until_midday_supersedes_it(clock):
    user = create_investor()
    clock.move_to(datetime(2026, 3, 6, 17, 29, tzinfo=UTC), tick=False)

    dispatch_briefs()

    assert list_slots(user, slot_date=FRIDAY) == ["us_pre 03-06"]


def test_queued_brief_is_dropped_once_superseded(clock, broker):
    user = create_investor()
    clock.move_to(datetime(2026, 3, 6, 17, 29, tzinfo=UTC), tick=False)
    dispatch_briefs()
    clock.shift(timedelta(minutes=1))

    broker.deliver_all()

    assert list_slots(user, slot_date=FRIDAY) == []


def test_user_gets_no_brief_of_a_slot_before_their_first_holding(clock):
    user = create_investor()
    clock.shift(timedelta(minutes=10))
    BriefFactory(user=user, type="first")

    dispatch_briefs()

    assert list_slots(user) == ["first 03-06"]


def test_buying_a_korean_stock_after_the_close_adds_no_past_brief():
    user = create_investor()
    dispatch_briefs()
    add_holding(user, "005930", 1, market="KOSPI")

    dispatch_briefs()

    assert list_slots(user, type="kr_close") == []


def test_slot_waits_for_its_sessions_prices(clock):
    user = create_investor("005930", "KOSPI")
    clock.move_to(MONDAY_SEOUL_OPEN, tick=False)

    dispatch_briefs()

    assert list_slots(user, type="kr_open") == []


def test_waiting_slot_runs_when_its_prices_arrive(clock):
    user = create_investor("005930", "KOSPI")
    clock.move_to(MONDAY_SEOUL_OPEN, tick=False)
    dispatch_briefs()
    clock.shift(timedelta(minutes=6))
    set_quote(get_instrument("^KS11", "KOSPI"), 4000, 3980)

    dispatch_briefs()

    assert list_slots(user, type="kr_open") == ["kr_open 03-09"]


def test_slot_runs_on_older_prices_after_25_minutes_and_says_so(clock, broker):
    user = create_investor("005930", "KOSPI")
    clock.move_to(MONDAY_SEOUL_OPEN, tick=False)
    dispatch_briefs()
    clock.shift(timedelta(minutes=25))

    dispatch_briefs()
    broker.deliver_all()

    brief = Brief.objects.get(user=user, type="kr_open")
    assert brief.data_as_of == FRIDAY
    assert brief.body.startswith("The prices for March 9 had not reached us in time")


def test_weekend_read_follows_each_users_time_zone(clock):
    seoul_user, new_york_user = create_investor(time_zone="Asia/Seoul"), create_investor()
    clock.move_to(datetime(2026, 3, 7, 1, tzinfo=UTC), tick=False)

    dispatch_briefs()

    assert list_slots(seoul_user, type="weekend") == ["weekend 03-07"]
    assert list_slots(new_york_user, type="weekend") == []


def test_user_who_moves_into_an_earlier_time_zone_gets_one_weekend_read(clock):
    user = create_investor()
    clock.move_to(datetime(2026, 3, 7, 2, tzinfo=UTC), tick=False)
    dispatch_briefs()

    update_profile(user, {"time_zone": "Asia/Seoul"})
    dispatch_briefs()

    assert list_slots(user, type="weekend") == ["weekend 03-07"]


def test_bulk_jobs_stay_off_the_interactive_queue(broker):
    create_investor()

    dispatch_briefs()

    assert {message.options["queue"] for message in broker.messages} == {"scheduled"}


def test_batch_of_model_calls_fits_in_the_task_time_limit(settings, broker):
    settings.LLM_BASE_URL = "https://model.example.com/v1"

    dispatch_briefs()

    largest_batch_size = max(len(message.args[0]) for message in broker.messages)
    assert largest_batch_size * jobs.MODEL_TIMEOUT_SECONDS < settings.CELERY_TASK_SOFT_TIME_LIMIT


def test_lease_is_between_the_task_time_limit_and_the_visibility_timeout(settings):
    visibility_timeout = settings.CELERY_BROKER_TRANSPORT_OPTIONS["visibility_timeout"]

    lease_seconds = jobs.LEASE_DURATION.total_seconds()

    assert settings.CELERY_TASK_TIME_LIMIT < lease_seconds < visibility_timeout


def test_pruning_keeps_the_runs_that_catch_up_still_reads(clock):
    dispatch_briefs()
    clock.move_to(FRIDAY_US_CLOSE + timedelta(days=3), tick=False)

    prune_briefs()

    assert SlotRun.objects.filter(type="us_close", slot_date=FRIDAY).exists()
