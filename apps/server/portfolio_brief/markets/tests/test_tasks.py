from datetime import date, datetime

import httpx
import pytest

from portfolio_brief.markets import tasks, tracking
from portfolio_brief.markets.models import DailyBar, Headline, Instrument
from portfolio_brief.markets.services import ensure_market_data, refresh_all_market_data
from portfolio_brief.markets.snapshots import get_snapshot
from portfolio_brief.markets.tests.factories import (
    add_headline,
    get_instrument,
    set_closes,
    set_quote,
)

pytestmark = pytest.mark.django_db

US_SYMBOLS = {"AAPL", "NVDA", "TSLA", "VOO", "QQQ", "^GSPC"}
KOREAN_SYMBOLS = {"005930.KS", "000660.KS", "^KS11", "^KQ11"}


@pytest.fixture(autouse=True)
def _fix_clock(time_machine):
    time_machine.move_to("2026-03-06T15:20Z", tick=False)


@pytest.fixture(autouse=True)
def _remove_instrument_sources(monkeypatch):
    monkeypatch.setattr(tracking, "_instrument_sources", set())


@pytest.fixture
def dispatch_prices(django_capture_on_commit_callbacks, published_events):
    def dispatch():
        with django_capture_on_commit_callbacks(execute=True):
            tasks.dispatch_price_refreshes()

    return dispatch


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        pytest.param("2026-03-06T15:20Z", {*US_SYMBOLS, "BTC-USD", "USDKRW=X"}, id="New York"),
        pytest.param("2026-03-06T02:00Z", {*KOREAN_SYMBOLS, "BTC-USD", "USDKRW=X"}, id="Seoul"),
        pytest.param("2026-03-07T15:20Z", {"BTC-USD"}, id="Saturday"),
    ],
)
def test_refresh_follows_market_hours(
    simulator, request, time_machine, dispatch_prices, now, expected
):
    time_machine.move_to(now, tick=False)
    refresh_all_market_data()
    openbb = request.getfixturevalue("openbb")

    dispatch_prices()

    assert openbb.get_requested_symbols() == expected


def test_refresh_includes_registered_instruments(openbb, dispatch_prices):
    instrument_ids = [get_instrument("KO").pk, get_instrument("USD", "CASH").pk]
    tracking.register_instrument_source(lambda: instrument_ids)

    dispatch_prices()

    expected = {*US_SYMBOLS, *KOREAN_SYMBOLS, "BTC-USD", "USDKRW=X", "KO"}
    assert openbb.get_requested_symbols() == expected


def test_closed_market_without_data_is_not_retried_every_minute(openbb, dispatch_prices):
    dispatch_prices()
    openbb.requests.clear()

    dispatch_prices()

    assert openbb.get_requested_symbols().isdisjoint(KOREAN_SYMBOLS)


def test_changed_quote_publishes_an_event(openbb, dispatch_prices, published_events):
    openbb.set_daily_bars("AAPL", {"2026-03-06": 204.0})

    dispatch_prices()

    assert published_events == [("public", {"type": "quotes.updated"})]


def test_outage_publishes_nothing(openbb_route, dispatch_prices, published_events):
    openbb_route.side_effect = httpx.ConnectError

    dispatch_prices()

    assert published_events == []


def test_ensure_fetches_ten_instruments_inline_and_queues_the_rest(
    simulator, django_capture_on_commit_callbacks, published_events
):
    instruments = Instrument.objects.filter(kind="stock").order_by("rank")[:12]

    with django_capture_on_commit_callbacks(execute=True):
        ensure_market_data(instruments)
        inline_count = len(get_snapshot().quotes)

    assert (inline_count, len(get_snapshot().quotes)) == (10, 12)


def test_ensure_queues_a_retry_after_a_timeout(
    openbb_route, request, django_capture_on_commit_callbacks, published_events
):
    apple = get_instrument("AAPL")
    openbb_route.side_effect = httpx.ReadTimeout

    with django_capture_on_commit_callbacks(execute=True):
        ensure_market_data([apple])
        request.getfixturevalue("openbb").set_daily_bars("AAPL", {"2026-03-06": 204.0})

    assert get_snapshot().quotes[apple.pk].price == 204


def test_prune_deletes_old_quotes_only_of_untracked_instruments():
    tracked, untracked = get_instrument("AAPL"), get_instrument("KO")
    for instrument in (tracked, untracked):
        set_quote(instrument, 70, trading_date=date(2026, 1, 15))

    tasks.prune_market_data()

    assert list(get_snapshot().quotes) == [tracked.pk]


def test_prune_deletes_old_bars_and_headlines():
    apple = get_instrument("AAPL")
    set_closes(apple, {date(2025, 1, 15): 180, date(2026, 3, 5): 200})
    add_headline(apple, "Old", datetime.fromisoformat("2026-02-01T00:00Z"))
    add_headline(apple, "Recent", datetime.fromisoformat("2026-03-01T00:00Z"))

    tasks.prune_market_data()

    assert [bar.close for bar in DailyBar.objects.all()] == [200]
    assert [headline.title for headline in Headline.objects.all()] == ["Recent"]
