from datetime import date
from itertools import pairwise
from statistics import correlation

import pytest

from portfolio_brief.markets.gateways.base import create_market_data_gateway
from portfolio_brief.markets.models import Headline, Instrument
from portfolio_brief.markets.news.services import refresh_headlines
from portfolio_brief.markets.services import refresh_all_market_data
from portfolio_brief.markets.snapshots import get_snapshot
from portfolio_brief.markets.tests.factories import get_instrument
from portfolio_brief.markets.types import InstrumentKey

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("simulator", "published_events")]

APPLE = InstrumentKey("AAPL", "US")


@pytest.fixture(autouse=True)
def _fix_clock(time_machine):
    time_machine.move_to("2027-01-19T15:20Z", tick=False)


def fetch_bars(key, start):
    return create_market_data_gateway().fetch_daily_history([key], start)[key].bars


def fetch_returns(key):
    bars = fetch_bars(key, date(2026, 1, 1))
    return [float(later.close / earlier.close) for earlier, later in pairwise(bars)]


def put_apple_quote(client, price, previous_close):
    body = {"symbol": "aapl", "market": "US", "price": price, "previous_close": previous_close}
    client.put("/dev/quotes", body)


def get_apple_prices():
    quote = get_snapshot().quotes[get_instrument("AAPL").pk]
    return quote.price, quote.previous_close


def test_bars_follow_the_calendar():
    assert [bar.date.day for bar in fetch_bars(APPLE, date(2027, 1, 14))] == [14, 15, 19]


def test_past_closes_do_not_change(time_machine):
    closed_bars = fetch_bars(APPLE, date(2027, 1, 14))[:2]

    time_machine.move_to("2027-01-25T15:20Z")

    assert fetch_bars(APPLE, date(2027, 1, 14))[:2] == closed_bars


def test_index_fund_follows_its_index():
    fund, index = InstrumentKey("VOO", "US"), InstrumentKey("^GSPC", "US")

    assert correlation(fetch_returns(fund), fetch_returns(index)) > 0.95


def test_symbol_outside_the_catalog_is_unknown():
    key = InstrumentKey("GONE", "US")

    assert create_market_data_gateway().fetch_daily_history([key], date(2027, 1, 1)) == {}


@pytest.mark.parametrize("kind", ["stock", "etf", "crypto"])
def test_invented_headlines_come_in_both_languages(kind):
    refresh_headlines(Instrument.objects.filter(kind=kind).order_by("rank")[:1])

    sources = set(Headline.objects.values_list("language", "source"))
    assert sources == {("en", "Sample Wire"), ("ko", "샘플 와이어")}


def test_set_quote_shows_in_the_next_read(visitor_client):
    refresh_all_market_data()

    put_apple_quote(visitor_client, "204", "200")

    assert get_apple_prices() == (204, 200)


def test_set_quote_survives_a_refresh(visitor_client, time_machine):
    put_apple_quote(visitor_client, "50", "0")
    time_machine.shift(60)

    refresh_all_market_data()

    assert get_apple_prices() == (50, None)


def test_zero_price_keeps_the_last_quote(visitor_client, time_machine):
    put_apple_quote(visitor_client, "204", "200")
    put_apple_quote(visitor_client, "0", "0")
    time_machine.shift(60)

    refresh_all_market_data()

    assert get_apple_prices() == (204, 200)


def test_set_fx_rate_survives_a_refresh(visitor_client, time_machine):
    visitor_client.put("/dev/fx-rate", {"rate": "1414", "previous_close": "1400"})
    time_machine.shift(60)

    refresh_all_market_data()

    assert (get_snapshot().fx.rate, get_snapshot().fx.previous_close) == (1414, 1400)
