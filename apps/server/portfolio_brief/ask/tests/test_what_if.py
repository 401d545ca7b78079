import pytest
from hypothesis import HealthCheck, given, settings, strategies

from portfolio_brief.ask.services import generate_answer
from portfolio_brief.ask.tests.helpers import get_answer_text


@pytest.mark.parametrize(
    ("question", "expected_text"),
    [
        ("what if nvda drops 10%", "fall by $1,000, or 5%, to $19,000."),
        ("what if nvda drops 10%", "50 Nvidia shares would go from $10,000 to $9,000."),
        ("how much do i lose if nvda rises 10%", "rise by $1,000, or 5%, to $21,000."),
        ("what if nvda drops ten percent, in won", "fall by ₩1,400,000"),
        ("how many won do i lose if nvda drops 10%", "If Nvidia fell 10%"),
        ("suppose samsung doubles", "rise by $2,000, or 10%, to $22,000."),
        ("what if btc does a 3x", "rise by $8,000, or 40%, to $28,000."),
        ("what if apple goes to zero", "fall by $2,000, or 10%, to $18,000."),
        ("if bitcoin goes to 150k", "rise by $3,500, or 17.5%, to $23,500."),
        ("what if nvda drops to $150", "fall by $2,500, or 12.5%, to $17,500."),
        ("what if nvda drops $20", "fall by $1,000, or 5%, to $19,000."),
        ("what if my 50 shares of nvda fall 2% in 3 months", "fall by $200, or 1%, to $19,800."),
        ("what if nvda falls 10% and apple rises 25%", "fall by $500, or 2.5%, to $19,500."),
        ("what if nvda and apple drop 50%", "fall by $6,000, or 30%, to $14,000."),
        ("what if nvda crashes", "If Nvidia fell by, say, 10%"),
        ("what would a 20% drop in all my stocks do", "fall by $2,800, or 14%, to $17,200."),
        ("what if everything halves", "fall by $9,000, or 45%, to $11,000."),
        ("비트코인 반토막 나면", "2,000달러(10%) 줄어 18,000달러가 돼요."),
        ("삼전 10만원 가면 원화로 얼마", "1,200,000원(4.3%) 늘어 29,200,000원이 돼요."),
        ("삼전 7천원 오르면", "200달러(1%) 늘어 20,200달러가 돼요."),
        ("비트 1억 4천만원 되면", "1,000달러(5%) 늘어 21,000달러가 돼요."),
        ("비트 2억 가면", "비트코인이 200,000,000원이 되면"),
        ("비트 10만 가면", "1,000달러(5%) 늘어 21,000달러가 돼요."),
    ],
)
def test_price_move_changes_the_total(investor, question, expected_text):
    assert expected_text in get_answer_text(investor, question)


@pytest.mark.parametrize(
    ("question", "expected_text"),
    [
        ("what if the won hits 1500", "your dollar holdings would gain ₩1,800,000"),
        ("what if the won weakens 20%", "Suppose it went to ₩1,750."),
        ("what if the dollar drops 10%", "your dollar holdings would lose ₩2,520,000"),
        ("what happens to my apple if the dollar drops 10%", "would lose ₩280,000"),
        ("환율 100원 오르면", "달러 자산이 1,800,000원 늘어요."),
    ],
)
def test_exchange_rate_move_changes_the_value_in_the_other_currency(
    investor, question, expected_text
):
    assert expected_text in get_answer_text(investor, question)


@pytest.mark.parametrize(
    ("question", "expected_text"),
    [
        ("if i sold all my apple", "8 Apple shares would come to $2,000. That is $500 below"),
        ("what if i sell half my nvda", "25 Nvidia shares would come to $5,000. That is $1,250"),
        ("what if i buy 50 more nvda", "100 Nvidia shares at an average cost of $175.00."),
        ("what if i put $1000 into apple", "12 Apple shares at an average cost of $291.67."),
        ("삼전 10주 팔면 얼마야", "삼성전자 10주는 500달러예요. 매입금액보다 140,000원 높아요."),
    ],
)
def test_trade_is_calculated_at_the_last_price(investor, question, expected_text):
    assert expected_text in get_answer_text(investor, question)


@pytest.mark.parametrize(
    "question",
    [
        "what if the fed cuts rates 1%",
        "what if nvda drops 150%",
        "what if nvda drops $500",
        "what if nvda goes to 99999999999999999999999999999999",
        "what if nvda drops 10% then rises 20%",
        "what if i sold 900 shares of nvda",
        "what if i had bought 10 nvda last year",
        "what if the exchange rate goes to 0",
    ],
)
def test_unsupported_scenario_gets_no_arithmetic(investor, question):
    assert "I couldn’t work out that scenario." in get_answer_text(investor, question)


@settings(max_examples=300, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    subject=strategies.sampled_from(["nvda", "삼전", "the won", "환율", "everything", "i buy btc"]),
    verb=strategies.sampled_from(["drops", "rises", "goes to", "falls by"]),
    number=strategies.from_regex(r"[+-]?\$?[0-9]{1,15}(\.[0-9]{1,40})?", fullmatch=True),
    unit=strategies.sampled_from(["", "%", "x", "k", "억", " shares", "원"]),
)
def test_any_amount_gets_an_answer_that_can_be_stored(investor, subject, verb, number, unit):
    answer = generate_answer(investor, f"what if {subject} {verb} {number}{unit}")

    assert answer.to_model_fields()["body"]
