from datetime import UTC, date, datetime

import pytest

from portfolio_brief.briefs.slots import Slot
from portfolio_brief.briefs.tests.factories import FRIDAY
from portfolio_brief.briefs.tests.stories import (
    APPLE,
    BITCOIN,
    DOLLARS,
    NVIDIA,
    SAMSUNG,
    SLOTS,
    UNPRICED,
    WON,
    write_brief,
)
from portfolio_brief.markets.models import FxRate
from portfolio_brief.markets.tests.factories import (
    add_headline,
    get_instrument,
    set_fx_rate,
    set_quote,
)

pytestmark = pytest.mark.usefixtures("market_closes")

US_CLOSE = SLOTS["us_close"]


def get_bars(brief):
    return [(bar["label"], bar["amount"]) for bar in brief["contributions"]]


def find_figure(brief, label):
    figure = next(figure for figure in brief["figures"] if figure["label"] == label)
    return figure["value"], figure["start_date"], figure["trading_date"]


def test_fridays_change_read_on_saturday_is_dated_friday():
    brief = write_brief(SLOTS["first"], APPLE)

    assert find_figure(brief, "Apple contribution") == ("40", None, "2026-03-06")
    assert find_figure(brief, "Apple price change") == ("2", None, "2026-03-06")
    assert brief["data_as_of"] == FRIDAY


def test_lead_is_the_largest_contribution_in_money_not_in_percent():
    brief = write_brief(US_CLOSE, ("AAPL", "US", 100), ("NVDA", "US", 20))

    assert brief["text"].index("Apple") < brief["text"].index("Nvidia")
    assert brief["headline"].startswith("Apple")


def test_bars_separate_the_exchange_rate_from_prices():
    brief = write_brief(US_CLOSE, APPLE, SAMSUNG, currency="KRW")

    assert get_bars(brief) == [
        ("AAPL", "56560"),
        ("USD/KRW", "28000"),
        ("Samsung Electronics", "-70000"),
    ]


def test_smallest_contributions_share_one_bar():
    holdings = [APPLE, NVIDIA, BITCOIN, SAMSUNG, ("VOO", "US", 1), ("247540", "KOSDAQ", 1)]

    brief = write_brief(US_CLOSE, *holdings)

    assert ("Other", "8.66") in get_bars(brief)


def test_dollar_cash_gains_in_won_from_the_rate_alone():
    brief = write_brief(US_CLOSE, DOLLARS, currency="KRW")

    assert get_bars(brief) == [("USD/KRW", "14000")]
    assert "That is the whole of the change in your total." in brief["text"]


def test_steady_rate_is_not_said_to_cost_anything():
    set_fx_rate("1400.1", 1400, trading_date=FRIDAY)

    brief = write_brief(US_CLOSE, APPLE, WON)

    assert "The dollar was steady against the won on March 6, at ₩1,400.\n\n" in brief["text"]


def test_rate_does_not_make_the_headline_when_prices_did_more():
    brief = write_brief(SLOTS["us_mid"], ("247540", "KOSDAQ", 10))

    assert brief["headline"] == "At midday: The S&P 500 rises"


def test_manual_and_synced_rows_of_one_instrument_are_one_holding():
    brief = write_brief(US_CLOSE, APPLE, APPLE)

    assert get_bars(brief) == [("AAPL", "80.00")]


def test_missing_price_is_named_and_left_out_of_the_total():
    brief = write_brief(US_CLOSE, APPLE, UNPRICED)

    assert "The total leaves out Coca-Cola, because we have no price yet." in brief["text"]
    assert find_figure(brief, "Portfolio value")[0] == "2040"


def test_without_a_rate_won_holdings_are_described_in_won():
    FxRate.objects.all().delete()
    set_quote(get_instrument("005930", "KOSPI"), 69300, 70000, trading_date=FRIDAY)

    brief = write_brief(SLOTS["kr_close"], SAMSUNG, WON, currency="USD")

    assert "₩7,630,000" in brief["text"]


def test_halted_stocks_last_move_is_not_reported_again():
    set_quote(get_instrument("KO"), 60, 80, trading_date=date(2026, 2, 20))

    brief = write_brief(US_CLOSE, APPLE, UNPRICED)

    assert get_bars(brief) == [("AAPL", "40.00")]
    assert "For Coca-Cola we have a last price but no fresh move to report." in brief["text"]


def test_fresh_headline_is_cited_with_its_source():
    add_headline(
        get_instrument("AAPL"), "Apple opens a plant", datetime(2026, 3, 6, 15, tzinfo=UTC)
    )

    brief = write_brief(US_CLOSE, APPLE)

    assert "[Apple opens a plant](source:s1)" in brief["body"]
    assert brief["sources"][0]["source"] == "Sample Wire"


@pytest.mark.parametrize(
    "published_at", [datetime(2025, 3, 6, tzinfo=UTC), datetime(2026, 3, 7, tzinfo=UTC)]
)
def test_old_or_future_headline_is_not_cited(published_at):
    add_headline(get_instrument("AAPL"), "Apple opens a plant", published_at)

    brief = write_brief(US_CLOSE, APPLE)

    assert brief["sources"] == []
    assert "We found no" in brief["text"]


def test_pre_open_pairs_seouls_session_with_the_previous_us_session():
    brief = write_brief(SLOTS["us_pre"], APPLE, SAMSUNG)

    assert find_figure(brief, "Samsung Electronics price change") == ("-1", None, "2026-03-06")
    assert find_figure(brief, "Apple contribution") == ("50", None, "2026-03-05")
    assert brief["data_as_of"] == date(2026, 3, 5)


def test_midday_describes_an_unfinished_session():
    midday = SLOTS["us_mid"].scheduled_at
    set_quote(get_instrument("AAPL"), 202, 200, as_of=midday)

    brief = write_brief(SLOTS["us_mid"], APPLE)

    assert find_figure(brief, "Apple price change") == ("1", None, "2026-03-06")
    assert brief["text"].endswith("New York time, so none of this is final.")


def test_seoul_close_leads_with_a_korean_stock_even_if_another_moved_more():
    brief = write_brief(SLOTS["kr_close"], NVIDIA, SAMSUNG)

    assert brief["headline"] == "Samsung Electronics and the market both fall"


def test_lead_is_not_called_the_story_when_another_market_moved_more():
    brief = write_brief(SLOTS["kr_close"], NVIDIA, ("005930", "KOSPI", 1), ("247540", "KOSDAQ", 5))

    assert brief["text"].split("\n\n")[1].startswith("EcoPro BM")


def test_lead_is_not_called_the_story_when_the_rate_moved_more():
    brief = write_brief(US_CLOSE, APPLE, ("NVDA", "US", 3), ("KRW", "CASH", 70_000_000))

    assert brief["text"].split("\n\n")[2].startswith("Apple")


def test_holding_is_not_compared_with_an_index_of_another_session():
    set_quote(get_instrument("005930", "KOSPI"), 72000, 69300, trading_date=date(2026, 3, 9))
    monday_close = Slot("kr_close", date(2026, 3, 9), datetime(2026, 3, 9, 6, 45, tzinfo=UTC))

    brief = write_brief(monday_close, SAMSUNG, currency="KRW")

    assert "market" not in brief["headline"]


def test_first_brief_prices_a_move_on_the_quantity_held():
    brief = write_brief(SLOTS["first"], APPLE)

    assert "On 10 shares, that comes to a gain of $40." in brief["text"]


def test_share_count_is_a_quantity_figure():
    figures = write_brief(SLOTS["first"], APPLE)["figures"]

    assert {figure["value"] for figure in figures if figure["unit"] == "quantity"} == {"10"}


def test_first_brief_reports_no_loss_from_before_the_user_joined():
    brief = write_brief(SLOTS["first"], WON)

    assert brief["text"].startswith("Welcome to your first brief. You are starting with $495.")


def test_first_brief_on_a_saturday_dates_its_trend_from_a_friday():
    brief = write_brief(SLOTS["first"], APPLE)

    expected_figure = ("120", "2026-02-27", "2026-03-06")
    assert find_figure(brief, "Current holdings at past closes") == expected_figure


def test_weekend_read_compares_friday_with_the_friday_before():
    brief = write_brief(SLOTS["weekend"], APPLE)

    assert find_figure(brief, "Portfolio value") == ("2040", None, "2026-03-06")
    assert find_figure(brief, "Apple price change") == ("6.25", "2026-02-27", "2026-03-06")
    assert get_bars(brief) == [("AAPL", "120.00")]


@pytest.mark.parametrize(
    ("saturday", "language", "expected"),
    [
        ("2026-11-21", "en", "Wall Street is closed on November 26 for Thanksgiving Day."),
        ("2026-11-21", "en", "Wall Street closes early on November 27."),
        ("2026-11-21", "ko", "미국 증시는 11월 26일에 추수감사절로 휴장해요."),
        ("2026-11-14", "en", "Seoul opens late on November 19."),
        ("2026-09-19", "en", "Seoul is closed on September 24 and September 25 for Chuseok."),
    ],
)
def test_weekend_read_announces_next_weeks_closures(saturday, language, expected):
    slot = Slot("weekend", date.fromisoformat(saturday), datetime.fromisoformat(f"{saturday}T15Z"))

    assert expected in write_brief(slot, APPLE, language=language)["text"]


def test_first_brief_mentions_seoul_briefs_only_to_holders_of_korean_stocks():
    assert "Seoul’s open and close" in write_brief(SLOTS["first"], SAMSUNG)["text"]
    assert "Seoul’s open and close" not in write_brief(SLOTS["first"], APPLE)["text"]
