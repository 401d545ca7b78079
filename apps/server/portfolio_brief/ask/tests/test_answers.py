from datetime import UTC, date, datetime

import pytest

from portfolio_brief.ask.services import generate_answer
from portfolio_brief.ask.tests.helpers import get_answer_text
from portfolio_brief.markets.tests.factories import (
    add_headline,
    get_instrument,
    set_closes,
    set_fx_rate,
    set_quote,
)
from portfolio_brief.portfolio.tests.factories import add_holding


@pytest.mark.parametrize(
    ("question", "expected_text"),
    [
        ("whats my total", "Your portfolio is worth $20,000. That includes $2,000 in cash."),
        ("total balance in won", "Your portfolio is worth ₩28,000,000."),
        ("what are my us stocks worth", "Your position in US stocks is worth $12,000."),
        ("내 총자산 얼마야", "전체 자산은 20,000달러예요."),
        ("am i up today", "Your portfolio gained $192, or 1%, on March 6."),
        ("how much did apple move today", "2.3% on March 6. Your position lost $48."),
        ("오늘 얼마 벌었어", "전체 자산은 3월 6일 192달러(1%) 늘었어요."),
        ("past 7 days return", "gained $2,000, or 11.1%, from February 27 to March 6."),
        ("nvda this week", "25% from March 1 to March 6. Your position gained $2,000."),
        ("ytd return", "I have no prices for that period."),
        ("what moved most", "Here is what moved most. Apple"),
        ("biggest gainer", "Here is what rose most. Nvidia"),
        ("how many nvda shares", "Your 50 Nvidia shares are worth $10,000, which is 50% of your"),
        ("비트 몇개 있어", "비트코인 0.05개의 평가금액은 4,000달러로, 전체 자산의 20%예요."),
        ("what do i own", "Your holdings, largest first: Nvidia ($10,000), Bitcoin ($4,000)"),
        ("nvda cost basis", "is $150.00, and its last price was $200.00. The position is $2,500,"),
        ("total unrealized gain", "is $3,900, or 27.7%, above your cost of $14,100."),
        ("which ones are below my cost", "Below cost: Apple by 20%."),
        ("삼전 평단", "매입금액보다 560,000원(25%) 높아요."),
        ("asset allocation", "60% in US stocks, 20% in crypto, 10% in cash"),
        ("how much cash do i have", "You have $2,000 in cash."),
        ("currency exposure", "90% in dollars and 10% in won"),
        ("am i too concentrated", "Nvidia, at 50% of the total"),
        ("what am i missing", "cover only technology"),
        ("hows tesla doing", "Tesla is not among your holdings."),
        ("news on zorblax", "I couldn’t find that name among your holdings."),
        ("apple and tesla today", "Tesla is not among your holdings."),
        ("how are my etfs doing today", "You have no funds."),
        ("tell me a joke", "I’m not able to answer that one."),
        ("nvda vibes fam", "I’m not able to answer that one."),
        ("will nvda go up", "I don’t make predictions"),
    ],
)
def test_answer_states_the_computed_figures(investor, question, expected_text):
    assert expected_text in get_answer_text(investor, question)


def test_recommendation_gets_a_refusal_and_the_position(investor):
    assert get_answer_text(investor, "Should I sell my Bitcoin?") == (
        "That decision is yours, and I don’t make recommendations. Your 0.05 BTC is worth $4,000, "
        "which is 20% of your portfolio. The position is $1,500, or 60%, above your cost."
    )


def test_manual_and_synced_rows_are_one_position(investor):
    add_holding(investor, "NVDA", "50", "150", is_synced=True)

    assert "Your 100 Nvidia shares are worth $20,000" in get_answer_text(investor, "nvda position")


def test_share_count_is_a_quantity_figure(investor):
    figure = generate_answer(investor, "nvda position").figures[0]

    assert (figure.unit, figure.value) == ("quantity", 50)


def test_question_without_words_is_answered_in_the_profile_language(investor):
    investor.language = "ko"

    assert get_answer_text(investor, "NVDA?").startswith("엔비디아 50주의 평가금액은")


def test_fridays_move_keeps_its_date_on_sunday(investor, time_machine):
    time_machine.move_to(datetime(2026, 3, 8, 18, tzinfo=UTC))

    answer = generate_answer(investor, "nvda change today")

    assert {figure.trading_date for figure in answer.figures} == {date(2026, 3, 6)}


def test_yesterday_selects_the_previous_session(investor):
    set_closes(get_instrument("NVDA"), {date(2026, 3, 4): "245", date(2026, 3, 5): "196"})

    text = get_answer_text(investor, "how did nvda do yesterday")

    assert "20% on March 5. Your position lost $2,450." in text


def test_news_answer_cites_the_headline(investor):
    published_at = datetime(2026, 3, 6, 15, tzinfo=UTC)
    add_headline(get_instrument("NVDA"), "Nvidia wins a data center order", published_at)

    answer = generate_answer(investor, "why is nvda up")

    assert [source.title for source in answer.sources] == ["Nvidia wins a data center order"]


def test_currency_effect_is_stated_in_both_currencies(user):
    add_holding(user, "USD", "1000", market="CASH")
    set_fx_rate("1414", "1400")

    assert get_answer_text(user, "fx impact") == (
        "The dollar rose 1% to ₩1,414 on March 6. Measured in dollars, that makes no difference to "
        "you. Measured in won, your dollar holdings gained ₩14,000 from the rate alone."
    )


def test_total_names_a_holding_without_a_price(investor):
    add_holding(investor, "TSLA", "3")

    assert "Not counted: Tesla, with no price yet." in get_answer_text(investor, "whats my total")


def test_total_leaves_out_won_without_an_exchange_rate(user):
    add_holding(user, "USD", "100", market="CASH")
    add_holding(user, "KRW", "700000", market="CASH")

    assert get_answer_text(user, "whats my total") == (
        "Your portfolio is worth $100. Not counted: Korean won, with no exchange rate yet."
    )


def test_gain_names_a_holding_without_a_cost(investor):
    add_holding(investor, "TSLA", "3")
    set_quote(get_instrument("TSLA"), "400", "400")

    text = get_answer_text(investor, "overall profit")

    assert "above your cost of $14,100. Not counted: Tesla, with no cost on record." in text


def test_empty_portfolio_is_reported(user):
    assert get_answer_text(user, "whats my total").startswith("You have no holdings yet.")
