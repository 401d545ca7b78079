import pytest
from hypothesis import given, strategies

from portfolio_brief.ask.classifier import Intent, classify_question
from portfolio_brief.ask.tests.helpers import read_labelled_questions
from portfolio_brief.markets.models import Instrument

HELD_INSTRUMENTS = [
    Instrument(symbol="AAPL", market="US", name="Apple Inc."),
    Instrument(symbol="NVDA", market="US", name="NVIDIA Corporation"),
    Instrument(symbol="VOO", market="US", name="Vanguard S&P 500 ETF"),
    Instrument(symbol="005930", market="KOSPI", name="Samsung Electronics"),
    Instrument(symbol="247540", market="KOSDAQ", name="EcoPro BM"),
    Instrument(symbol="BTC", market="CRYPTO", name="Bitcoin"),
    Instrument(symbol="USD", market="CASH", name="US dollar"),
]


@pytest.mark.parametrize("case", read_labelled_questions(), ids=lambda case: case["question"])
def test_question_gets_its_labelled_intent_and_symbols(case):
    classification = classify_question(case["question"], HELD_INSTRUMENTS)

    assert (classification.intent, classification.symbols) == (case["intent"], case["symbols"])


@pytest.mark.parametrize(
    ("question", "symbols"),
    [
        ("how many zenith shares do i have", ["ZNTH"]),
        ("znth price", ["ZNTH"]),
        ("why is zenth down", ["ZNTH"]),
        ("제니스로보틱스 몇 주야", ["ZNTH"]),
    ],
)
def test_instrument_outside_the_catalog_is_found_by_its_own_names(question, symbols):
    instrument = Instrument(
        symbol="ZNTH", market="US", name="Zenith Robotics Inc.", name_ko="제니스로보틱스"
    )

    assert classify_question(question, [instrument]).symbols == symbols


@pytest.mark.parametrize(
    ("question", "symbols"),
    [("what is my total now", []), ("what is my NOW worth", ["NOW"]), ("$now price", ["NOW"])],
)
def test_ticker_that_is_a_common_word_needs_capitals_or_a_dollar_sign(question, symbols):
    instrument = Instrument(symbol="NOW", market="US", name="ServiceNow")

    assert classify_question(question, [instrument]).symbols == symbols


def test_common_first_word_of_a_name_is_not_a_mention():
    instrument = Instrument(symbol="XLF", market="US", name="Financial Select Sector SPDR Fund")

    assert classify_question("my financial total", [instrument]).symbols == []


def test_official_name_has_precedence_over_a_nickname_of_another_holding():
    instruments = [
        Instrument(symbol="247540", market="KOSDAQ", name="EcoPro BM"),
        Instrument(symbol="086520", market="KOSDAQ", name="EcoPro"),
    ]

    assert classify_question("ecopro price", instruments).symbols == ["086520"]


def test_nickname_of_an_instrument_that_is_not_held_is_not_held():
    assert classify_question("삼전 몇 주 있어", []).intent is Intent.NOT_HELD


def test_unmatched_question_about_a_holding_is_treated_as_a_recommendation():
    classification = classify_question("nvda vibes fam", HELD_INSTRUMENTS)

    assert (classification.intent, classification.is_unmatched) == (Intent.RECOMMENDATION, True)


@given(strategies.text(max_size=300))
def test_any_text_gets_only_held_symbols(text):
    classification = classify_question(text, HELD_INSTRUMENTS)

    assert set(classification.symbols) <= {"AAPL", "NVDA", "VOO", "005930", "247540", "BTC"}
