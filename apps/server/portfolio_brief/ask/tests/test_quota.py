from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, date, datetime

import pytest
from django.db import connection

from portfolio_brief.accounts.tests.clients import create_api_client
from portfolio_brief.ask.models import AskMessage, QuestionCounter

QUESTION = {"text": "whats my total"}


def set_question_count(user, question_count, day=date(2026, 3, 6)):
    QuestionCounter.objects.create(user=user, date=day, question_count=question_count)


def set_time_zone(user, time_zone):
    user.time_zone = time_zone
    user.save()


def test_quota_resets_at_midnight_in_the_profile_time_zone(user, api_client):
    set_time_zone(user, "Asia/Seoul")

    quota = api_client.get("/ask/quota").json()

    assert quota == {"limit": 30, "remaining": 30, "reset_at": "2026-03-07T15:00:00Z"}


def test_answer_reports_the_remaining_questions(api_client):
    assert api_client.post("/ask", QUESTION).json()["quota"]["remaining"] == 29


def test_31st_question_gets_429_with_the_reset_time(user, api_client):
    set_question_count(user, 30)

    response = api_client.post("/ask", QUESTION)

    assert (response.status_code, response.json()["code"]) == (429, "question_limit_reached")
    assert response.json()["reset_at"] == "2026-03-07T00:00:00-05:00"
    assert response.headers["Retry-After"] == "25200"


def test_next_local_day_starts_a_new_count(user, api_client, time_machine):
    set_question_count(user, 30)
    time_machine.move_to(datetime(2026, 3, 7, 5, tzinfo=UTC))

    assert api_client.post("/ask", QUESTION).json()["quota"]["remaining"] == 29


def test_time_zone_with_an_earlier_date_does_not_reset_the_count(user, api_client):
    set_question_count(user, 30, day=date(2026, 3, 7))

    assert api_client.post("/ask", QUESTION).status_code == 429


def test_quota_is_per_user(other_user, api_client):
    set_question_count(other_user, 30)

    assert api_client.post("/ask", QUESTION).status_code == 200


def test_invalid_question_is_not_counted(api_client):
    api_client.post("/ask", {"text": ""})

    assert api_client.get("/ask/quota").json()["remaining"] == 30


@pytest.mark.parametrize("failing_function", ["generate_answer", "store_turn"])
def test_failed_question_is_not_counted(api_client, monkeypatch, failing_function):
    def raise_error(*arguments):
        raise RuntimeError

    monkeypatch.setattr(f"portfolio_brief.ask.views.{failing_function}", raise_error)

    with pytest.raises(RuntimeError):
        api_client.post("/ask", QUESTION)

    assert api_client.get("/ask/quota").json()["remaining"] == 30


def test_retry_of_the_last_allowed_question_repeats_its_answer(user, api_client):
    set_question_count(user, 29)
    headers = {"Idempotency-Key": "key-1"}
    api_client.post("/ask", QUESTION, headers=headers)

    assert api_client.post("/ask", QUESTION, headers=headers).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_100_concurrent_questions_admit_exactly_30(user):
    clients = [create_api_client(user) for _ in range(100)]

    def post_question(client):
        try:
            return client.post("/ask", QUESTION).status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(max_workers=100) as executor:
        statuses = Counter(executor.map(post_question, clients))

    assert statuses == {200: 30, 429: 70}
    assert AskMessage.objects.count() == 60
