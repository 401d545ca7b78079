import json

import httpx
import pytest

from portfolio_brief.accounts.tests.clients import create_api_client
from portfolio_brief.ask.tests.helpers import get_answer_text
from portfolio_brief.generation.tests.scripted_model import (
    build_reply,
    get_request_body,
    script_model,
)
from portfolio_brief.portfolio.tests.factories import add_holding

TEMPLATE_ANSWER = "Your portfolio is worth $20,000. That includes $2,000 in cash."
MODEL_REPLY = "Everything adds up to {f1}."


def get_prompt_data(route):
    return json.loads(get_request_body(route)["messages"][-1]["content"])


def test_model_writes_the_answer_with_the_computed_figure(investor, settings, respx_mock):
    script_model(settings, respx_mock, build_reply(MODEL_REPLY))

    assert get_answer_text(investor, "whats my total") == "Everything adds up to $20,000."


def test_unavailable_model_falls_back_to_the_template(investor, settings, respx_mock):
    script_model(settings, respx_mock, *[httpx.Response(503)] * 5)

    assert get_answer_text(investor, "whats my total") == TEMPLATE_ANSWER


def test_model_that_advises_twice_falls_back_to_the_template(investor, settings, respx_mock):
    advice = "You have {f1}, so you should sell Nvidia."
    script_model(settings, respx_mock, build_reply(advice), build_reply(advice))

    assert get_answer_text(investor, "whats my total") == TEMPLATE_ANSWER


@pytest.mark.parametrize("question", ["Should I sell my Bitcoin?", "will nvda go up"])
def test_refusal_does_not_call_the_model(investor, settings, respx_mock, question):
    route = script_model(settings, respx_mock, build_reply(MODEL_REPLY))

    text = get_answer_text(investor, question)

    assert "I don’t make" in text
    assert route.call_count == 0


def test_prompt_has_the_last_three_turns(investor, api_client, settings, respx_mock):
    for question in ["one", "two", "three", "whats my total"]:
        api_client.post("/ask", {"text": question})
    route = script_model(settings, respx_mock, build_reply(MODEL_REPLY))

    api_client.post("/ask", {"text": "and the rest?"})

    turns = get_prompt_data(route)["earlier_turns"]
    assert [turn["question"] for turn in turns] == ["two", "three", "whats my total"]
    assert turns[-1]["answer"] == TEMPLATE_ANSWER


def test_prompt_describes_the_holdings_for_an_unclassified_question(investor, settings, respx_mock):
    route = script_model(settings, respx_mock, build_reply(MODEL_REPLY))

    get_answer_text(investor, "and the rest?")

    assert any("} Apple shares are worth" in fact for fact in get_prompt_data(route)["facts"])


def test_prompt_has_no_identifier_and_nothing_of_another_user(
    investor, api_client, other_user, settings, respx_mock
):
    add_holding(other_user, "TSLA", "777")
    create_api_client(other_user).post("/ask", {"text": "my secret question"})
    route = script_model(settings, respx_mock, build_reply(MODEL_REPLY))

    api_client.post("/ask", {"text": "whats my total"})

    prompt = json.dumps(get_request_body(route))
    private_values = ["Tesla", "777", "secret", other_user.email, investor.email, str(investor.id)]
    assert [value for value in private_values if value in prompt] == []
