"""The text step of a scheduled brief, with the faults that it must survive."""

from datetime import timedelta

import httpx
import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone
from kombu.exceptions import OperationalError

from portfolio_brief.accounts.services import delete_account
from portfolio_brief.briefs import writing
from portfolio_brief.briefs.dispatcher import insert_slot_briefs
from portfolio_brief.briefs.jobs import claim_jobs, finish_job, publish_due_jobs
from portfolio_brief.briefs.models import Brief
from portfolio_brief.briefs.slots import Slot
from portfolio_brief.briefs.tests.factories import FRIDAY, FRIDAY_US_CLOSE, create_investor
from portfolio_brief.generation.tests.scripted_model import (
    build_reply,
    get_request_body,
    script_model,
)
from portfolio_brief.portfolio.models import Holding

pytestmark = pytest.mark.usefixtures("market_closes", "broker")


def queue_close_briefs():
    insert_slot_briefs(Slot("us_close", FRIDAY, FRIDAY_US_CLOSE), timezone.now())
    Brief.objects.filter(user=None).delete()


def run_jobs(broker):
    publish_due_jobs(timezone.now())
    broker.deliver_all()


def intercept_generation(monkeypatch, callback):
    generate_brief_fields = writing.generate_brief_fields

    def generate_after_callback(story, **options):
        callback(story)
        return generate_brief_fields(story, **options)

    monkeypatch.setattr(writing, "generate_brief_fields", generate_after_callback)


@pytest.fixture
def brief(market_closes):
    create_investor()
    queue_close_briefs()
    return Brief.objects.get()


def test_written_brief_is_announced_to_its_user(brief, broker, published_events):
    run_jobs(broker)

    event = {"brief_id": str(brief.id), "brief_type": "us_close", "slot_date": "2026-03-06"}
    assert published_events == [(f"user.{brief.user_id}", {"type": "brief.ready", **event})]


def test_brief_uses_the_users_language_and_currency(broker):
    create_investor(language="ko", display_currency="KRW")
    queue_close_briefs()

    run_jobs(broker)

    assert "[2,884,560원]" in Brief.objects.get().body


def test_friday_close_that_runs_after_midnight_is_dated_friday(brief, broker, clock):
    clock.shift(timedelta(hours=9))

    run_jobs(broker)

    brief.refresh_from_db()
    assert brief.data_as_of == FRIDAY
    assert brief.contributions == [{"label": "AAPL", "amount": "40.00", "currency": "USD"}]


def test_message_delivered_twice_writes_once(brief, broker, published_events):
    publish_due_jobs(timezone.now())
    broker.messages *= 2

    broker.deliver_all()

    assert len(published_events) == 1


def test_second_worker_cannot_claim_a_leased_brief(brief):
    claim_jobs([brief.id], "text", timezone.now())

    assert claim_jobs([brief.id], "text", timezone.now()) == []


def test_brief_of_a_killed_worker_is_written_after_its_lease(brief, broker, clock):
    claim_jobs([brief.id], "text", timezone.now())
    clock.shift(timedelta(minutes=5))

    run_jobs(broker)

    assert Brief.objects.get().status == "ready"


def test_worker_that_lost_its_lease_stores_nothing(brief, broker, clock):
    [stale_brief] = claim_jobs([brief.id], "text", timezone.now())
    clock.shift(timedelta(minutes=5))
    run_jobs(broker)

    is_stored = finish_job(stale_brief, body="Stale")

    assert not is_stored
    assert Brief.objects.get().body != "Stale"


def test_job_stays_due_when_the_broker_is_down(brief, broker):
    broker.is_down = True
    with pytest.raises(OperationalError):
        publish_due_jobs(timezone.now())
    broker.is_down = False

    run_jobs(broker)

    assert Brief.objects.get().status == "ready"


def test_lost_message_is_published_again(brief, broker, clock):
    publish_due_jobs(timezone.now())
    broker.messages.clear()
    clock.shift(timedelta(minutes=5))

    run_jobs(broker)

    assert Brief.objects.get().status == "ready"


def test_waiting_message_is_not_published_again_each_minute(brief, broker, clock):
    publish_due_jobs(timezone.now())
    clock.shift(timedelta(minutes=1))

    publish_due_jobs(timezone.now())

    assert len(broker.messages) == 1


def test_error_in_one_brief_spares_the_rest_of_its_batch(broker, monkeypatch):
    create_investor(language="ko")
    create_investor(language="en")
    queue_close_briefs()

    def fail_in_korean(story):
        if story.context.is_korean:
            raise ValueError("Injected failure.")

    intercept_generation(monkeypatch, fail_in_korean)

    run_jobs(broker)

    statuses = dict(Brief.objects.values_list("language", "status"))
    assert statuses == {"en": "ready", "ko": "generating"}


def test_brief_fails_after_five_attempts(brief, broker, clock):
    for _ in range(5):
        claim_jobs([brief.id], "text", timezone.now())
        clock.shift(timedelta(minutes=5))

    run_jobs(broker)

    assert Brief.objects.values_list("status", "job_due_at").get() == ("failed", None)


def test_brief_of_a_user_deleted_while_writing_leaves_no_row(
    brief, broker, monkeypatch, list_audio_files
):
    intercept_generation(monkeypatch, lambda story: delete_account(brief.user))

    run_jobs(broker)

    assert not Brief.objects.exists()
    assert list_audio_files() == []


def test_brief_is_dropped_when_its_user_holds_nothing_any_more(brief, broker):
    Holding.objects.all().delete()

    run_jobs(broker)

    assert not Brief.objects.exists()


def test_model_text_is_stored_when_it_passes_the_guards(brief, broker, settings, respx_mock):
    paragraphs = ["Your portfolio stands at {f1}.", "The session was calm and orderly. " * 17]
    script_model(settings, respx_mock, build_reply(*paragraphs, headline="A calm session"))

    run_jobs(broker)

    assert Brief.objects.get().body.startswith("Your portfolio stands at [$2,040](figure:f1).")


def test_prompt_holds_the_briefs_job_and_no_identity(brief, broker, settings, respx_mock):
    route = script_model(settings, respx_mock, httpx.Response(400))

    run_jobs(broker)

    prompt = str(get_request_body(route))
    assert "after the US close" in prompt
    assert brief.user.email not in prompt
    assert str(brief.user_id) not in prompt


@pytest.mark.parametrize(
    "reply",
    [httpx.Response(500), httpx.ReadTimeout("No reply."), build_reply("Buy more Apple today.")],
)
def test_template_text_arrives_when_the_model_fails(brief, broker, settings, respx_mock, reply):
    script_model(settings, respx_mock, *[reply] * 10)

    run_jobs(broker)

    assert Brief.objects.get().headline == "Apple and the market both rise"


@pytest.mark.respx(assert_all_called=False)
def test_brief_that_waited_15_minutes_skips_the_model(brief, broker, clock, settings, respx_mock):
    route = script_model(settings, respx_mock)
    clock.shift(timedelta(minutes=15))

    run_jobs(broker)

    assert Brief.objects.get().status == "ready"
    assert not route.called


def test_batch_reads_do_not_grow_with_its_size(broker):
    def count_reads(user_count):
        Brief.objects.all().delete()
        for _ in range(user_count):
            create_investor()
        queue_close_briefs()
        publish_due_jobs(timezone.now())
        with CaptureQueriesContext(connection) as queries:
            broker.deliver_all()
        return sum(query["sql"].startswith("SELECT") for query in queries)

    assert count_reads(3) >= count_reads(20)


@pytest.mark.parametrize(("idle_days", "expected_status"), [(1, "ready"), (4, "pending")])
def test_audio_is_recorded_at_once_only_for_a_recently_active_user(
    broker, idle_days, expected_status
):
    create_investor(last_active_at=FRIDAY_US_CLOSE - timedelta(days=idle_days))
    queue_close_briefs()

    run_jobs(broker)

    assert Brief.objects.get().audio_status == expected_status
