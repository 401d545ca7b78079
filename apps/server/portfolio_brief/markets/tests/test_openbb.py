from datetime import date, datetime
from decimal import Decimal
from fractions import Fraction

import httpx
import pytest

from portfolio_brief.core.http import ExternalServiceError
from portfolio_brief.markets.gateways.base import create_market_data_gateway
from portfolio_brief.markets.types import USD_KRW_KEY, Bar, InstrumentKey, SplitData

APPLE = InstrumentKey("AAPL", "US")
SAMSUNG = InstrumentKey("005930", "KOSPI")
DELISTED = InstrumentKey("GONE", "US")
START = date(2026, 3, 1)


@pytest.fixture(autouse=True)
def _fix_clock(time_machine):
    time_machine.move_to("2026-03-06T15:00Z", tick=False)


def fetch_history(*keys, is_interactive=False):
    return create_market_data_gateway(is_interactive=is_interactive).fetch_daily_history(
        keys, START
    )


def test_request_names_the_provider_and_ends_two_days_ahead(openbb):
    fetch_history(APPLE, SAMSUNG, APPLE)

    assert [dict(request.url.params) for request in openbb.requests] == [
        {
            "provider": "provider",
            "symbol": "AAPL,005930.KS",
            "start_date": "2026-03-01",
            "end_date": "2026-03-08",
            "interval": "1d",
        }
    ]


def test_request_sends_configured_credentials(openbb, settings):
    settings.OPENBB_USERNAME, settings.OPENBB_PASSWORD = "user", "secret"

    fetch_history(APPLE)

    assert openbb.requests[0].headers["authorization"] == "Basic dXNlcjpzZWNyZXQ="


def test_symbols_are_sent_in_batches_of_25(openbb):
    fetch_history(*(InstrumentKey(f"{code:06}", "KOSPI") for code in range(60)))

    assert [request.url.params["symbol"].count(".KS") for request in openbb.requests] == [
        25,
        25,
        10,
    ]


@pytest.mark.parametrize(
    ("close", "expected"),
    [(189.1999969482422, "189.2"), (70000, "70000"), (8.999999636e-06, "0.000009")],
)
def test_float_noise_is_rounded_away(openbb, close, expected):
    openbb.set_daily_bars("AAPL", {"2026-03-05": close})

    assert fetch_history(APPLE)[APPLE].bars == [Bar(date(2026, 3, 5), Decimal(expected))]


@pytest.mark.parametrize("close", [None, 0, -1.5, "189.2", True, 1e300, [1]])
def test_unusable_close_is_dropped(openbb, close):
    openbb.set_daily_bars("AAPL", {"2026-03-05": 200.0, "2026-03-06": close})

    assert fetch_history(APPLE)[APPLE].bars == [Bar(date(2026, 3, 5), Decimal(200))]


@pytest.mark.parametrize(
    ("ratio", "expected"),
    [(10.0, Fraction(10)), (0.06666666666666667, Fraction(1, 15)), (1.5, Fraction(3, 2))],
)
def test_split_ratio_is_an_exact_fraction(openbb, ratio, expected):
    openbb.set_daily_bars("AAPL", {"2026-03-05": 1.0, "2026-03-06": 1.0}, {"2026-03-06": ratio})

    assert fetch_history(APPLE)[APPLE].splits == [SplitData(date(2026, 3, 6), expected)]


@pytest.mark.parametrize(
    ("key", "symbol", "expected"),
    [
        (APPLE, "AAPL", "2026-03-06T14:59Z"),
        (SAMSUNG, "005930.KS", "2026-03-06T00:59Z"),
        (USD_KRW_KEY, "USDKRW=X", "2026-03-06T09:59Z"),
    ],
)
def test_naive_trade_time_is_local_to_the_market(openbb, key, symbol, expected):
    openbb.set_last_trade_time(symbol, "2026-03-06T09:59:00")

    trade_times = create_market_data_gateway().fetch_last_trade_times([key])

    assert trade_times == {key: datetime.fromisoformat(expected)}


@pytest.mark.parametrize("status", [400, 422, 500])
def test_symbol_that_fails_its_batch_is_isolated(openbb, status):
    openbb.set_daily_bars("AAPL", {"2026-03-05": 200.0})
    openbb.error_statuses["GONE"] = status

    assert list(fetch_history(DELISTED, APPLE)) == [APPLE]


@pytest.mark.parametrize(
    "response",
    [
        httpx.Response(401, json={"detail": "Incorrect credentials"}),
        httpx.Response(422, json={"detail": [{"msg": "Invalid provider"}]}),
        httpx.Response(500, json={"detail": {"error": "Unexpected"}}),
        httpx.Response(502, json={"detail": "Upstream credentials rejected"}),
        httpx.Response(200, text="<html>Maintenance</html>"),
        httpx.Response(200, json=[]),
        httpx.Response(200, json={"results": None}),
        httpx.Response(200, json={"results": [1, 2]}),
        httpx.ReadTimeout("Timed out"),
    ],
)
def test_outage_raises(openbb_route, response):
    openbb_route.side_effect = [response] * 3

    with pytest.raises(ExternalServiceError):
        fetch_history(APPLE, SAMSUNG)


def test_background_request_retries_a_rate_limit(openbb_route):
    results = [{"date": "2026-03-05", "close": 200.0}]
    openbb_route.side_effect = [httpx.Response(429), httpx.Response(200, json={"results": results})]

    assert list(fetch_history(APPLE)) == [APPLE]


def test_interactive_request_is_not_retried(openbb_route):
    openbb_route.respond(503)

    with pytest.raises(ExternalServiceError):
        fetch_history(APPLE, is_interactive=True)

    assert openbb_route.call_count == 1
