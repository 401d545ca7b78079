from datetime import UTC, date, datetime
from itertools import product

import pytest

from portfolio_brief.generation.context import Draft, GenerationContext
from portfolio_brief.generation.markup import join_sentences, strip_references
from portfolio_brief.generation.moves import describe_move
from portfolio_brief.generation.news import describe_news
from portfolio_brief.generation.tests.factories import build_context, build_headline, build_quote
from portfolio_brief.generation.validation import find_violations
from portfolio_brief.markets.models import Instrument

NVIDIA = Instrument(symbol="NVDA", market="US", name="Nvidia", name_ko="엔비디아")


@pytest.fixture
def _choose_first_option(monkeypatch):
    monkeypatch.setattr(GenerationContext, "choose", lambda self, *options, key="": options[0])


@pytest.mark.usefixtures("_choose_first_option")
@pytest.mark.parametrize(
    ("language", "price", "index_price", "expected"),
    [
        ("en", "103.4", "100.5", "Nvidia rose 3.4%, ahead of the S&P 500, which rose 0.5%."),
        ("en", "99", "98", "Nvidia fell 1%, holding up better than the S&P 500, which fell 2%."),
        ("en", "101", "101.1", "Nvidia rose 1%, in step with the S&P 500, which rose 1.1%."),
        ("en", "99.7", "99.8", "Nvidia eased 0.3%, in step with the S&P 500, which eased 0.2%."),
        ("en", "95", "100.2", "Nvidia dropped 5% while the S&P 500 edged up 0.2%."),
        ("en", "100.01", "100", "Nvidia barely moved, much like the S&P 500."),
        ("ko", "103.4", "100.5", "엔비디아는 3.4% 올라, 0.5% 오른 S&P 500을 앞섰어요."),
        ("ko", "99", "101", "S&P 500은 1% 올랐지만 엔비디아는 1% 내렸어요."),
    ],
)
def test_move_is_compared_with_the_index(language, price, index_price, expected):
    context = build_context(language=language)

    sentence = describe_move(context, NVIDIA, build_quote(price), build_quote(index_price))

    assert strip_references(sentence) == expected


def test_index_of_another_day_is_left_out():
    index_quote = build_quote("101", trading_date=date(2027, 1, 7))

    assert "S&P" not in describe_move(build_context(), NVIDIA, build_quote("102"), index_quote)


@pytest.mark.parametrize(
    ("quote", "expected"),
    [
        (None, "We have no price for Nvidia yet."),
        (
            build_quote("50", previous_close=None),
            "Nvidia last traded at $50.00, with no earlier close to compare it with.",
        ),
    ],
)
def test_unknown_move_is_stated_as_unknown(quote, expected):
    assert strip_references(describe_move(build_context(), NVIDIA, quote)) == expected


def test_headline_is_dated_in_the_markets_time_zone():
    headline = build_headline("Chips climb", datetime(2027, 1, 9, 1, tzinfo=UTC))

    assert "January 8" in describe_news(build_context(), NVIDIA, [headline])


@pytest.mark.parametrize("language", ["en", "ko"])
@pytest.mark.parametrize("name", ["Best Buy", "3M", "KODEX 200", "Monday.com", "Buy Today [5%]"])
def test_every_wording_passes_the_guards_whatever_the_name(language, name):
    instrument = Instrument(symbol="X", market="US", name=name)
    prices = ["95", "99", "99.8", "100", "100.2", "101", "105"]
    for price, index_price, is_in_progress in product(prices, prices, [False, True]):
        context = build_context(language=language, seed=price + index_price)
        quotes = build_quote(price), build_quote(index_price)
        body = join_sentences(
            describe_move(context, instrument, *quotes, is_in_progress=is_in_progress),
            describe_news(context, instrument, [build_headline("Sales hit $5 billion today")]),
        )

        assert find_violations(context, Draft(body)) == [], body
