from datetime import date, datetime
from decimal import Decimal
from fractions import Fraction

import httpx
import pytest

from portfolio_brief.core.http import ExternalServiceError
from portfolio_brief.markets.gateways.base import create_market_data_gateway
from portfolio_brief.markets.prices import refresh_fx_rate, refresh_prices
from portfolio_brief.markets.selectors import get_splits
from portfolio_brief.markets.snapshots import get_bars, get_snapshot
from portfolio_brief.markets.tests.factories import InstrumentFactory, get_instrument, set_quote
from portfolio_brief.markets.types import QuoteData, SplitData

pytestmark = pytest.mark.django_db

THURSDAY, FRIDAY = date(2026, 3, 5), date(2026, 3, 6)


@pytest.fixture(autouse=True)
def _fix_clock(time_machine):
    time_machine.move_to("2026-03-06T15:20Z", tick=False)


def refresh_quote(symbol="AAPL", market="US"):
    instrument = get_instrument(symbol, market)
    refresh_prices([instrument], create_market_data_gateway())
    return get_snapshot().quotes.get(instrument.pk)


def test_open_session_quote_is_as_of_the_last_trade(openbb):
    openbb.set_daily_bars("AAPL", {"2026-03-05": 200.0, "2026-03-06": 204.0})
    openbb.set_last_trade_time("AAPL", "2026-03-06T10:05:00")

    assert refresh_quote() == QuoteData(
        symbol="AAPL",
        market="US",
        price=Decimal(204),
        previous_close=Decimal(200),
        currency="USD",
        as_of=datetime.fromisoformat("2026-03-06T15:05Z"),
        trading_date=FRIDAY,
        source="provider",
    )


def test_saturday_quote_is_as_of_the_friday_close(openbb, time_machine):
    time_machine.move_to("2026-03-07T15:00Z")
    openbb.set_daily_bars("AAPL", {"2026-03-05": 200.0, "2026-03-06": 204.0})

    quote = refresh_quote()

    assert (quote.trading_date, quote.as_of.isoformat()) == (FRIDAY, "2026-03-06T21:00:00+00:00")


@pytest.mark.parametrize(("now", "expected"), [("06:45", "05:59"), ("06:50", "06:30")])
def test_delayed_feed_reaches_the_close_after_its_delay(
    openbb, settings, time_machine, now, expected
):
    settings.MARKET_DATA_KR_DELAY_MINUTES = 20
    time_machine.move_to(f"2026-03-06T{now}Z")
    openbb.set_daily_bars("005930.KS", {"2026-03-06": 70000})
    openbb.set_last_trade_time("005930.KS", "2026-03-06T14:59:00")

    assert f"{refresh_quote('005930', 'KOSPI').as_of:%H:%M}" == expected


def test_quote_without_a_trade_time_is_as_of_the_open(openbb):
    openbb.set_daily_bars("AAPL", {"2026-03-06": 204.0})

    assert f"{refresh_quote().as_of:%H:%M}" == "14:30"


@pytest.mark.parametrize("thursday_close", [None, 0])
def test_previous_close_is_unknown_without_the_previous_session(openbb, thursday_close):
    openbb.set_daily_bars(
        "AAPL", {"2026-03-04": 190.0, "2026-03-05": thursday_close, "2026-03-06": 204.0}
    )

    assert refresh_quote().previous_close is None


def test_halted_stock_keeps_its_last_price_and_date(openbb):
    set_quote(get_instrument("005930", "KOSPI"), 8000, 8100, trading_date=THURSDAY)
    openbb.set_daily_bars("005930.KS", {"2026-03-04": 8100, "2026-03-05": 0, "2026-03-06": 0})

    quote = refresh_quote("005930", "KOSPI")

    assert (quote.price, quote.trading_date) == (8000, THURSDAY)


def test_future_bar_is_ignored(openbb):
    openbb.set_daily_bars("AAPL", {"2026-03-05": 200.0, "2026-03-09": 1.0})

    assert refresh_quote().trading_date == THURSDAY


def test_unknown_symbol_does_not_fail_the_batch(openbb):
    apple, delisted = get_instrument("AAPL"), InstrumentFactory()
    openbb.set_daily_bars("AAPL", {"2026-03-06": 204.0})

    refresh_prices([delisted, apple], create_market_data_gateway())

    assert list(get_snapshot().quotes) == [apple.pk]


def test_timeout_keeps_the_stored_quote(openbb_route):
    apple = get_instrument("AAPL")
    stored_quote = set_quote(apple, 200, 198, as_of=datetime.fromisoformat("2026-03-06T14:55Z"))
    openbb_route.side_effect = httpx.ReadTimeout

    with pytest.raises(ExternalServiceError):
        refresh_quote()

    assert get_snapshot().quotes[apple.pk] == stored_quote


def test_unchanged_quote_is_not_reported_as_a_change(openbb):
    openbb.set_daily_bars("AAPL", {"2026-03-06": 204.0})
    refresh_quote()

    assert refresh_prices([get_instrument("AAPL")], create_market_data_gateway()) is False


def test_only_the_first_refresh_requests_a_year(openbb):
    openbb.set_daily_bars("AAPL", {"2026-03-05": 200.0})

    refresh_quote()
    refresh_quote()

    start_dates = [request.url.params["start_date"] for request in openbb.requests]
    assert start_dates == ["2025-02-19", "2026-02-20"]


@pytest.mark.parametrize(
    ("ratio", "adjusted_close", "expected_ratio"),
    [(4.0, 100, Fraction(4)), (0.06666666666666667, 6000, Fraction(1, 15))],
)
def test_split_replaces_every_earlier_close(openbb, ratio, adjusted_close, expected_ratio):
    apple = get_instrument("AAPL")
    openbb.set_daily_bars("AAPL", dict.fromkeys(["2026-01-02", "2026-01-05", "2026-03-05"], 400))
    refresh_quote()
    adjusted_closes = dict.fromkeys(["2026-01-05", "2026-03-05", "2026-03-06"], adjusted_close)
    openbb.set_daily_bars("AAPL", adjusted_closes, splits={"2026-03-06": ratio})

    quote = refresh_quote()

    assert get_splits([apple.pk]) == {apple.pk: [SplitData(FRIDAY, expected_ratio)]}
    assert {bar.close for bar in get_bars(apple.pk, date(2026, 1, 1), FRIDAY)} == {adjusted_close}
    assert quote.change_pct == 0


def test_fx_rate_has_its_previous_close_and_date(openbb):
    openbb.set_daily_bars("USDKRW=X", {"2026-03-05": 1400.0, "2026-03-06": 1414.0})

    refresh_fx_rate(create_market_data_gateway())

    fx = get_snapshot().fx
    assert (fx.rate, fx.previous_close, fx.trading_date) == (1414, 1400, FRIDAY)


def test_fx_rate_is_compared_across_a_weekday_without_trading(openbb):
    openbb.set_daily_bars("USDKRW=X", {"2026-03-04": 1400.0, "2026-03-06": 1414.0})

    refresh_fx_rate(create_market_data_gateway())

    assert get_snapshot().fx.previous_close == 1400
