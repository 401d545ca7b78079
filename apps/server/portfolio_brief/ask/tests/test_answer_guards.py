"""Templates are not guarded at run time, so every labelled question is checked here."""

import pytest

from portfolio_brief.ask.answers import write_answer
from portfolio_brief.ask.services import build_answer_context
from portfolio_brief.ask.tests.helpers import read_labelled_questions
from portfolio_brief.generation.context import Draft
from portfolio_brief.generation.validation import find_violations
from portfolio_brief.markets.tests.factories import get_instrument, set_fx_rate, set_quote
from portfolio_brief.portfolio.tests.factories import add_holding

OTHER_QUESTIONS = [
    "what if i buy 5 more nvda",
    "what if i sell everything",
    "what if the fed cuts rates 1%",
    "what if nvda crashes",
    "엔비디아 5주 더 사면 평단 얼마야",
    "엔비디아 폭락하면 어떻게 돼",
    "금리 1% 오르면",
]


def find_answer_violations(user):
    contexts_by_body = {}
    for question in [case["question"] for case in read_labelled_questions()] + OTHER_QUESTIONS:
        context = build_answer_context(user, question)
        contexts_by_body[write_answer(context)] = context.generation
    return {
        body: violations
        for body, context in contexts_by_body.items()
        if (violations := find_violations(context, Draft(body)))
    }


def test_answers_pass_the_guards_for_a_priced_portfolio(investor):
    add_holding(investor, "VOO", "2", "0")
    set_quote(get_instrument("VOO"), "600", "610")
    set_fx_rate("1400", "1386")

    assert find_answer_violations(investor) == {}


@pytest.mark.parametrize(
    "holdings",
    [
        [],
        [("KRW", "CASH")],
        [("NVDA", "US"), ("BTC", "CRYPTO"), ("005930", "KOSPI")],
    ],
    ids=["empty", "cash without a rate", "no prices"],
)
def test_answers_pass_the_guards_without_market_data(user, holdings):
    for symbol, market in holdings:
        add_holding(user, symbol, "10", market=market)

    assert find_answer_violations(user) == {}
