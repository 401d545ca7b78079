import httpx
import pytest

from portfolio_brief.markets.gateways.base import MarketDataError
from portfolio_brief.markets.resolution import (
    SymbolQuery,
    find_instruments_by_name,
    resolve_instrument,
    resolve_symbols,
)
from portfolio_brief.markets.tests.factories import InstrumentFactory, get_instrument

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def _fix_clock(time_machine):
    time_machine.move_to("2026-03-06T15:20Z", tick=False)


@pytest.mark.parametrize(
    ("symbol", "market", "expected"),
    [
        ("brk-b", "US", ("BRK.B", "US")),
        ("A247540", "KOSPI", ("247540", "KOSDAQ")),
        ("krw", "CASH", ("KRW", "CASH")),
    ],
)
def test_catalog_symbol_needs_no_request(openbb, symbol, market, expected):
    assert resolve_instrument(symbol, market).key == expected
    assert openbb.requests == []


@pytest.mark.parametrize(
    ("symbol", "market"),
    [("^GSPC", "US"), ("EUR", "CASH"), ("A,B", "US"), ("5930", "KOSPI"), ("A\0", "US"), ("", "US")],
)
def test_invalid_symbol_is_unknown_without_a_request(openbb, symbol, market):
    assert resolve_instrument(symbol, market) is None
    assert openbb.requests == []


def test_symbol_outside_the_catalog_is_added_from_the_gateway(openbb):
    openbb.set_daily_bars("XBI", {"2026-03-05": 90.0})
    openbb.set_rows("profile", "XBI", [{"name": "SPDR Biotech ETF", "issue_type": "ETF"}])

    instrument = resolve_instrument("xbi", "US")

    assert (instrument, instrument.name, instrument.kind) == (
        get_instrument("XBI"),
        "SPDR Biotech ETF",
        "etf",
    )


def test_korean_code_resolves_to_the_market_with_the_latest_price(openbb):
    openbb.set_daily_bars("123450.KS", {"2026-02-24": 9000})
    openbb.set_daily_bars("123450.KQ", {"2026-03-06": 9100})

    assert resolve_instrument("123450", "KOSPI").market == "KOSDAQ"


def test_symbol_without_a_price_is_unknown(openbb):
    assert resolve_instrument("GONE", "US") is None


def test_outage_is_not_reported_as_an_unknown_symbol(openbb_route):
    openbb_route.side_effect = httpx.ReadTimeout

    with pytest.raises(MarketDataError):
        resolve_instrument("XBI", "US")


def test_symbol_of_a_stock_and_a_coin_is_ambiguous():
    stock = InstrumentFactory(symbol="ETH")
    query = SymbolQuery("eth", ("US", "CRYPTO"))

    assert resolve_symbols([query]) == {query: [stock, get_instrument("ETH", "CRYPTO")]}


def test_names_match_whole_and_ignore_case_and_spaces():
    matches = find_instruments_by_name(["삼성 전자", "ecopro", "Samsung", ""])

    assert {name: [item.symbol for item in items] for name, items in matches.items()} == {
        "삼성 전자": ["005930"],
        "ecopro": ["086520"],
        "Samsung": [],
        "": [],
    }


def test_query_past_the_lookup_limit_is_omitted(openbb):
    first, second, listed = (SymbolQuery(symbol, ("US",)) for symbol in ("AAA", "BBB", "AAPL"))

    matches = resolve_symbols([first, second, listed], max_lookup_count=1)

    assert matches == {first: [], listed: [get_instrument("AAPL")]}
