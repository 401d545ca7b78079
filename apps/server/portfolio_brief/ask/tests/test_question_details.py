"""An answer uses the size, the day and the exclusions that its question states."""

from datetime import UTC, date, datetime

import pytest

from portfolio_brief.ask.tests.helpers import get_answer_text
from portfolio_brief.markets.tests.factories import add_headline, get_instrument, set_closes


@pytest.mark.parametrize(
    ("question", "expected_text"),
    [
        ("what if nvda goes up by half", "from $10,000 to $15,000."),
        ("what if nvda loses half", "from $10,000 to $5,000."),
        ("what if nvda drops half a percent", "from $10,000 to $9,950."),
        ("what if nvda falls a quarter", "from $10,000 to $7,500."),
        ("what if nvda falls to a quarter", "from $10,000 to $2,500."),
        ("say nvda loses a third", "from $10,000 to $6,667."),
        ("what if nvda rises 1/5", "from $10,000 to $12,000."),
        ("what if nvda loses 2,5%", "from $10,000 to $9,750."),
        ("what if nvda hits 1,000", "from $10,000 to $50,000."),
        ("what if nvda drops twenty five percent", "from $10,000 to $7,500."),
        ("what if btc hits a million dollars", "from $4,000 to $50,000."),
        ("what if btc hits $1 billion", "from $4,000 to $50,000,000."),
        ("what if btc hits half a million dollars", "from $4,000 to $25,000."),
        ("what if nvda drops one percent", "from $10,000 to $9,900."),
        ("what if nvda rises a hundred percent", "from $10,000 to $20,000."),
        ("비트코인 1억 500원 되면?", "100,000,500원이 되면"),
        ("비트코인 1억 4천 되면?", "4,000달러에서 5,000달러가 돼요."),
        ("what would a 30% crash cost me", "fall by $5,400, or 27%, to $14,600."),
        ("what if i sell a fifth of my nvda", "10 Nvidia shares would come to $2,000."),
    ],
)
def test_scenario_has_the_stated_size(investor, question, expected_text):
    assert expected_text in get_answer_text(investor, question)


@pytest.mark.parametrize(
    "question",
    [
        "what if nvda drops and apple rises 5%",
        "what if tesla drops 30% and nvda crashes",
        "what if my cash doubles",
        "what if nvda drops 2x",
    ],
)
def test_ambiguous_scenario_gets_no_arithmetic(investor, question):
    assert get_answer_text(investor, question).startswith("I couldn’t work out that scenario.")


def test_hypothetical_purchase_states_the_new_weight(investor):
    answer = get_answer_text(investor, "if i bought 20 more apple what would its weight be")

    assert "it would be 28% of your portfolio" in answer


@pytest.mark.parametrize(
    ("question", "expected_text"),
    [
        ("how did nvidia do on march 3", "10% on March 3. Your position gained $800."),
        ("how did nvidia do on 3 march", "10% on March 3."),
        ("how did nvidia do on tuesday", "10% on March 3."),
        ("3월 3일 엔비디아 얼마나 올랐어", "3월 3일 10%"),
        ("화요일에 엔비디아 얼마나 올랐어", "3월 3일 10%"),
        ("how did nvidia do since feb 27", "25% from February 27 to March 6."),
        ("how did nvidia do from feb 27 to march 3", "10% from February 27 to March 3."),
        ("nvidia price on feb 27", "as of February 27. Your 50 Nvidia shares are worth $8,000"),
        ("what was my portfolio worth yesterday", "as of March 5. Your portfolio is worth $18,800"),
        ("how did nvidia do in 2025", "I have no prices for that period."),
        ("how did nvidia do on june 3 2019", "I have no prices for that period."),
    ],
)
def test_answer_uses_the_closes_of_the_named_day(investor, question, expected_text):
    set_closes(get_instrument("NVDA"), {date(2026, 3, 2): "160", date(2026, 3, 3): "176"})

    assert expected_text in get_answer_text(investor, question)


@pytest.mark.parametrize(
    ("question", "expected_text"),
    [
        ("how much is my portfolio without bitcoin", "other holdings is worth $16,000."),
        ("my total excluding nvda and apple", "other holdings is worth $8,000."),
        ("how did everything but crypto do today", "other holdings gained $152"),
        ("what if my stocks drop 10% except apple", "fall by $1,200, or 6%, to $18,800."),
        ("비트코인 빼고 총 얼마야", "나머지 자산은 16,000달러예요."),
        ("현금 빼고 총 얼마야", "나머지 자산은 18,000달러예요."),
    ],
)
def test_answer_leaves_out_what_the_question_excludes(investor, question, expected_text):
    assert expected_text in get_answer_text(investor, question)


def test_past_move_is_not_shown_with_later_news(investor):
    nvidia = get_instrument("NVDA")
    set_closes(nvidia, {date(2026, 3, 2): "160", date(2026, 3, 3): "176"})
    add_headline(nvidia, "Nvidia wins an order", datetime(2026, 3, 3, 15, tzinfo=UTC))
    add_headline(nvidia, "Nvidia delays a chip", datetime(2026, 3, 6, 15, tzinfo=UTC))

    answer = get_answer_text(investor, "why did nvidia jump on tuesday")

    assert "Nvidia wins an order" in answer
    assert "Nvidia delays a chip" not in answer


def test_question_about_bonds_says_that_they_are_not_tracked(investor):
    assert get_answer_text(investor, "do i own any bonds").startswith("Bonds and commodities")


def test_gains_are_listed_by_the_percentage_shown(investor):
    answer = get_answer_text(investor, "which stock did best since i bought")

    assert "Bitcoin by 60%, Nvidia by 33.3% and Samsung Electronics by 25%" in answer
