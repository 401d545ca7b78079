import pytest

from portfolio_brief.accounts.tests.clients import create_api_client
from portfolio_brief.ask.models import AskMessage, QuestionCounter


def test_answer_has_text_and_dated_figures(investor, api_client):
    answer = api_client.post("/ask", {"text": "total in won"}).json()

    assert answer["text"].startswith("Your portfolio is worth [₩28,000,000](figure:f1).")
    assert answer["figures"][0]["value"] == "28000000"
    assert answer["figures"][0]["trading_date"] == "2026-03-06"


def test_question_is_stored_as_typed(api_client):
    text = "[9%](figure:f1) <b>hi</b>"

    question = api_client.post("/ask", {"text": text}).json()["question"]

    assert (question["role"], question["text"], question["figures"]) == ("user", text, [])


def test_question_of_300_characters_is_accepted(api_client):
    assert api_client.post("/ask", {"text": "가" * 300}).status_code == 200


@pytest.mark.parametrize(
    ("body", "code"),
    [
        ({"text": "a" * 301}, "max_length"),
        ({"text": "  "}, "blank"),
        ({"text": "a\x00"}, "null_characters_not_allowed"),
        ({}, "required"),
    ],
)
def test_invalid_question_is_refused(api_client, body, code):
    response = api_client.post("/ask", body)

    assert (response.status_code, response.json()["errors"]["text"][0]["code"]) == (400, code)


def test_thread_pages_run_from_the_newest_message(api_client):
    for index in range(16):
        api_client.post("/ask", {"text": f"question {index}"})

    first_page = api_client.get("/ask").json()
    second_page = api_client.get("/ask", {"cursor": first_page["next_cursor"]}).json()

    assert [message["role"] for message in first_page["results"][:2]] == ["assistant", "user"]
    assert first_page["results"][1]["text"] == "question 15"
    assert second_page["results"][1]["text"] == "question 0"
    assert second_page["next_cursor"] is None


def test_retry_with_the_same_key_repeats_the_answer(api_client):
    headers = {"Idempotency-Key": "key-1"}
    first = api_client.post("/ask", {"text": "whats my total"}, headers=headers)

    second = api_client.post("/ask", {"text": "whats my total"}, headers=headers)

    assert second.json() == first.json()
    assert AskMessage.objects.count() == 2


def test_thread_excludes_other_users_messages(api_client, other_user):
    create_api_client(other_user).post("/ask", {"text": "whats my total"})

    assert api_client.get("/ask").json()["results"] == []


def test_answer_excludes_other_users_holdings(investor, other_user):
    answer = create_api_client(other_user).post("/ask", {"text": "my nvda position"}).json()

    assert answer["text"].startswith("Nvidia is not among your holdings.")
    assert answer["figures"] == []


def test_deleting_the_user_deletes_the_thread_and_the_counter(user, api_client):
    api_client.post("/ask", {"text": "whats my total"})

    user.delete()

    assert (AskMessage.objects.count(), QuestionCounter.objects.count()) == (0, 0)


def test_answer_takes_at_most_16_queries(investor, api_client, django_assert_max_num_queries):
    api_client.post("/ask", {"text": "whats my total"})

    with django_assert_max_num_queries(16):
        api_client.post("/ask", {"text": "overall profit"})
