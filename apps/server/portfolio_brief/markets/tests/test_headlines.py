from datetime import date, datetime

import pytest

from portfolio_brief.core.http import ExternalServiceError
from portfolio_brief.markets.models import Headline
from portfolio_brief.markets.news.services import refresh_headlines
from portfolio_brief.markets.selectors import get_qualifying_headlines
from portfolio_brief.markets.snapshots import get_snapshot
from portfolio_brief.markets.tests.factories import (
    InstrumentFactory,
    add_headline,
    get_instrument,
    set_quote,
)
from portfolio_brief.markets.tests.fixtures import EmptyGateway
from portfolio_brief.markets.types import HeadlineData

pytestmark = pytest.mark.django_db

NOW = datetime.fromisoformat("2026-03-06T21:30Z")


@pytest.fixture(autouse=True)
def _fix_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def set_feed_title(monkeypatch):
    def set_title(title):
        headline = HeadlineData(title, "Wire", NOW, "https://example.com/1", "en")
        monkeypatch.setattr(EmptyGateway, "fetch_headlines", lambda self, instrument: [headline])

    return set_title


@pytest.fixture
def apple():
    instrument = get_instrument("AAPL")
    set_quote(instrument, 204, 200)
    return instrument


def get_titles(instrument, language="en", **options):
    headlines = get_qualifying_headlines(
        [instrument.pk], get_snapshot(), now=NOW, language=language, **options
    )
    return [headline.title for headline in headlines.get(instrument.pk, [])]


@pytest.mark.parametrize(
    ("symbol", "market", "title", "is_stored"),
    [
        ("AAPL", "US", "Apple's new phone ships early", True),
        ("NVDA", "US", "NVIDIA unveils a chip", True),
        ("GOOGL", "US", "Google settles a lawsuit", True),
        ("AAPL", "US", "Chip supplier wins order (NASDAQ: AAPL)", True),
        ("AAPL", "US", "AAPL stock extends its run", True),
        ("005930", "KOSPI", "삼성전자가 신규 공장 착공", True),
        ("ETH", "CRYPTO", "Ethereum upgrade goes live", True),
        ("ETH", "CRYPTO", "ETH staking hits a record", True),
        ("TGT", "US", "Target shares slide on weak sales", True),
        ("000660", "KOSPI", "SK hynix starts mass production", True),
        ("BTC", "CRYPTO", "Miners rally as bitcoin tops a record", True),
        ("034730", "KOSPI", "SK hynix starts mass production", False),
        ("BTC", "CRYPTO", "Miners agree on a bitcoin cash fork", False),
        ("AAPL", "US", "Frost hits the apple harvest", False),
        ("XLM", "CRYPTO", "Crypto ends a stellar year", False),
        ("UPS", "US", "A Week Of Ups And Downs", False),
        ("ETH", "CRYPTO", "Ethan Allen (NYSE: ETH) raises its dividend", False),
        ("ETH", "CRYPTO", "Ethan Allen (ETH) opens a showroom", False),
        ("BTC", "CRYPTO", "Bitcoin Cash miners agree on a fork", False),
        ("086520", "KOSDAQ", "에코프로비엠, 양극재 수주", False),
        ("035720", "KOSPI", "카카오뱅크 대출 늘어", False),
        ("AAPL", "US", "Pineapple growers expect a record harvest", False),
        ("TGT", "US", "Fed Keeps Inflation Target Unchanged", False),
        ("TGT", "US", "Nvidia Stock Gets A Higher Price Target", False),
        ("QQQ", "US", "Nasdaq closes higher", False),
        ("NOW", "US", "Stocks To Watch NOW", False),
        ("T", "US", "T-Mobile shares rise", False),
    ],
)
def test_only_a_headline_about_the_instrument_is_stored(
    set_feed_title, symbol, market, title, is_stored
):
    set_feed_title(title)

    refresh_headlines([get_instrument(symbol, market)])

    assert Headline.objects.exists() is is_stored


def test_coin_headline_is_not_stored_for_a_stock_with_its_symbol(set_feed_title):
    set_feed_title("Ethereum (ETH) leads a rebound")

    refresh_headlines([InstrumentFactory(symbol="ETH", name="Ethan Allen")])

    assert not Headline.objects.exists()


def test_recently_fetched_feed_is_not_requested_again(set_feed_title):
    refresh_headlines([get_instrument("AAPL")])
    set_feed_title("Apple opens a store")

    refresh_headlines([get_instrument("AAPL")])

    assert not Headline.objects.exists()


def test_outage_keeps_the_stored_headlines(apple, monkeypatch):
    def raise_outage(self, instrument):
        raise ExternalServiceError

    add_headline(apple, "Apple opens a store", NOW)
    monkeypatch.setattr(EmptyGateway, "fetch_headlines", raise_outage)

    refresh_headlines([apple])

    assert get_titles(apple) == ["Apple opens a store"]


@pytest.mark.parametrize(
    ("published_at", "is_cited"),
    [
        ("2025-03-06T12:00Z", False),
        ("2026-03-03T20:59Z", False),
        ("2026-03-03T21:00Z", True),
        ("2026-03-06T21:30Z", True),
        ("2026-03-07T12:00Z", False),
    ],
)
def test_headline_qualifies_from_48_hours_before_the_previous_close(apple, published_at, is_cited):
    add_headline(apple, "Apple opens a store", datetime.fromisoformat(published_at))

    assert bool(get_titles(apple)) is is_cited


def test_period_extends_the_window_to_its_start(apple):
    add_headline(apple, "Apple opens a store", datetime.fromisoformat("2026-02-26T12:00Z"))

    assert get_titles(apple, period_start=date(2026, 2, 27)) == ["Apple opens a store"]


def test_headline_in_the_language_excludes_other_languages(apple):
    add_headline(
        apple, "애플, 매장 열어", datetime.fromisoformat("2026-03-05T12:00Z"), language="ko"
    )
    add_headline(apple, "Apple opens a store", NOW)

    assert get_titles(apple, "ko") == ["애플, 매장 열어"]


def test_other_language_is_used_when_the_language_has_no_headline(apple):
    add_headline(apple, "Apple opens a store", NOW)

    assert get_titles(apple, "ko") == ["Apple opens a store"]
