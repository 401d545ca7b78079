from datetime import date

import httpx
import pytest

from portfolio_brief.core.throttling import ScopeThrottle
from portfolio_brief.markets.tests.factories import (
    InstrumentFactory,
    get_instrument,
    set_closes,
    set_fx_rate,
    set_quote,
)


@pytest.fixture(autouse=True)
def _fix_clock(time_machine):
    time_machine.move_to("2026-03-07T15:00Z", tick=False)


def search_keys(client, query, **parameters):
    results = client.get("/instruments", {"query": query, **parameters}).json()["results"]
    return [f"{result['symbol']} {result['market']}" for result in results]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("brk-b", "BRK.B US"),
        ("삼성", "005930 KOSPI"),
        ("samsung", "005930 KOSPI"),
        ("005930", "005930 KOSPI"),
        ("sam", "SAM US"),
        ("google", "GOOGL US"),
        ("에코프로", "086520 KOSDAQ"),
        ("sk 하이닉스", "000660 KOSPI"),
        ("bitcoin", "BTC CRYPTO"),
    ],
)
def test_search_puts_the_best_match_first(api_client, query, expected):
    assert search_keys(api_client, query)[0] == expected


def test_two_letters_match_only_the_start_of_a_name(api_client):
    assert search_keys(api_client, "vi") == ["V US", "VIG US"]


def test_search_finds_a_korean_code_with_a_letter(api_client):
    InstrumentFactory(symbol="0123A0", market="KOSPI")

    assert search_keys(api_client, "0123a0") == ["0123A0 KOSPI"]


@pytest.mark.parametrize("query", ["^GSPC", "korean won", "%", "_", "|"])
def test_search_returns_no_index_cash_or_wildcard_match(api_client, query):
    assert search_keys(api_client, query) == []


def test_search_without_a_match_looks_the_symbol_up(api_client, openbb):
    openbb.set_daily_bars("123450.KQ", {"2026-03-06": 9100})

    assert search_keys(api_client, "123450") == ["123450 KOSDAQ"]


def test_forced_lookup_finds_a_symbol_that_names_also_match(api_client, openbb):
    openbb.set_daily_bars("APP", {"2026-03-06": 500.0})

    assert search_keys(api_client, "app", lookup="true")[:2] == ["APP US", "AAPL US"]


def test_lookup_during_an_outage_is_503(api_client, openbb_route):
    openbb_route.side_effect = httpx.ReadTimeout

    response = api_client.get("/instruments", {"query": "zzzz"})

    assert (response.status_code, response.json()["code"]) == (503, "market_data_unavailable")


@pytest.mark.parametrize("query", ["", "a" * 101, "a\0"])
def test_search_refuses_an_invalid_query(api_client, query):
    assert api_client.get("/instruments", {"query": query}).status_code == 400


def test_search_is_rate_limited(api_client, monkeypatch):
    monkeypatch.setitem(ScopeThrottle.THROTTLE_RATES, "search", "2/min")

    responses = [api_client.get("/instruments", {"query": "aapl"}) for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]


def test_popular_list_starts_with_apple(api_client):
    assert api_client.get("/instruments/popular").json()["results"][0] == {
        "symbol": "AAPL",
        "market": "US",
        "name": "Apple",
        "name_ko": "애플",
        "asset_class": "us_equity",
        "currency": "USD",
    }


def test_detail_fetches_the_current_quote(api_client, openbb):
    openbb.set_daily_bars("KO", {"2026-03-05": 70.0, "2026-03-06": 71.5})

    assert api_client.get("/instruments/US/ko").json()["quote"] == {
        "symbol": "KO",
        "market": "US",
        "price": "71.5",
        "previous_close": "70",
        "currency": "USD",
        "as_of": "2026-03-06T21:00:00Z",
        "trading_date": "2026-03-06",
        "source": "provider",
    }


def test_detail_returns_the_last_quote_during_an_outage(api_client, openbb_route):
    set_quote(get_instrument("KO"), 70, trading_date=date(2026, 3, 5))
    set_fx_rate(1400)
    openbb_route.side_effect = httpx.ReadTimeout

    detail = api_client.get("/instruments/US/KO").json()

    assert (detail["quote"]["price"], detail["fx_rate"]["rate"]) == ("70", "1400")


@pytest.mark.parametrize("path", ["US/GONE", "LSE/AAPL", "US/GONE/history"])
def test_unknown_instrument_is_404(api_client, path):
    response = api_client.get(f"/instruments/{path}")

    assert (response.status_code, response.json()["code"]) == (404, "unknown_symbol")


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        ({"range": "1W"}, ["4"]),
        ({}, ["3", "4"]),
        ({"range": "3M"}, ["2", "3", "4"]),
        ({"range": "1Y"}, ["1", "2", "3", "4"]),
    ],
)
def test_history_covers_the_range(api_client, parameters, expected):
    days = [date(2025, 6, 2), date(2026, 1, 5), date(2026, 2, 10), date(2026, 3, 6)]
    set_closes(get_instrument("AAPL"), {day: index + 1 for index, day in enumerate(days)})

    bars = api_client.get("/instruments/US/AAPL/history", parameters).json()["bars"]

    assert [bar["close"] for bar in bars] == expected
