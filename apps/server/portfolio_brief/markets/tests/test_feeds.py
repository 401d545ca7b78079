from datetime import datetime
from zoneinfo import ZoneInfo

import httpx
import pytest

from portfolio_brief.core.http import ExternalServiceError
from portfolio_brief.markets.gateways.feed_entries import parse_feed
from portfolio_brief.markets.gateways.feeds import FeedNewsGateway
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.types import HeadlineData

SEOUL = ZoneInfo("Asia/Seoul")
INSTRUMENT = Instrument(symbol="T", market="US", name="AT&T")


def build_feed(
    title="AT&amp;T opens a store",
    link="https://www.example.com/1",
    date_element="<pubDate>Fri, 08 Jan 2027 09:00:00 +0900</pubDate>",
):
    return (
        '<rss version="2.0" xmlns:dc="http://purl.org/dc/elements/1.1/"><channel>'
        f"<item><title>{title}</title><link>{link}</link>{date_element}</item></channel></rss>"
    )


def fetch_headlines():
    return FeedNewsGateway(is_interactive=False).fetch_headlines(INSTRUMENT)


@pytest.fixture
def feed_route(settings, respx_mock):
    settings.NEWS_FEED_URLS = {"US": ["http://feed.test/rss?query={name}"]}
    return respx_mock.get("http://feed.test/rss", params={"query": "AT&T"})


def test_atom_entry_is_parsed():
    feed = (
        b'<feed xmlns="http://www.w3.org/2005/Atom"><entry>'
        b"<title>Apple opens a store - Wire</title>"
        b'<link href="https://example.com/1"/><updated>2027-01-08T00:00:00Z</updated>'
        b"<source><title>Wire</title></source></entry></feed>"
    )
    published_at = datetime.fromisoformat("2027-01-08T00:00Z")

    assert parse_feed(feed, SEOUL) == [
        HeadlineData("Apple opens a store", "Wire", published_at, "https://example.com/1", "en")
    ]


@pytest.mark.parametrize(
    "date_element",
    [
        "<pubDate>Fri, 08 Jan 2027 09:00:00 KST</pubDate>",
        "<pubDate>Thu, 07 Jan 2027 19:00:00 EST</pubDate>",
        "<pubDate>Fri, 08 Jan 2027 00:00:00 -0000</pubDate>",
        "<pubDate>Fri, 08 Jan 2027 09:00:00</pubDate>",
        "<pubDate>2027-01-08 09:00:00</pubDate>",
        "<pubDate>2027.01.08 09:00</pubDate>",
        "<dc:date>2027-01-08T09:00:00+09:00</dc:date>",
    ],
)
def test_date_formats_give_the_same_time(date_element):
    [headline] = parse_feed(build_feed(date_element=date_element).encode(), SEOUL)

    assert headline.published_at == datetime.fromisoformat("2027-01-08T00:00Z")


@pytest.mark.parametrize(
    "fields",
    [
        {"date_element": ""},
        {"date_element": "<pubDate>어제 오후</pubDate>"},
        {"link": "javascript:void(0)"},
        {"link": "ftp://example.com/1"},
        {"title": ""},
        {"title": "a" * 301},
    ],
)
def test_unusable_entry_is_dropped(fields):
    assert parse_feed(build_feed(**fields).encode(), SEOUL) == []


def test_title_is_plain_text():
    feed = build_feed(title="<![CDATA[<b>AT&amp;T</b> says\n &quot;no&quot;]]>")

    assert parse_feed(feed.encode(), SEOUL)[0].title == 'AT&T says "no"'


@pytest.mark.parametrize("declaration", ["", '<?xml version="1.0" encoding="euc-kr"?>'])
def test_cp949_feed_is_decoded(declaration):
    feed = declaration + build_feed(title="삼성전자, 똠방각하와 공급 계약 체결")

    [headline] = parse_feed(feed.encode("cp949"), SEOUL)

    assert (headline.title, headline.language) == ("삼성전자, 똠방각하와 공급 계약 체결", "ko")


def test_unmodified_feed_returns_its_earlier_entries(feed_route):
    feed_route.side_effect = [
        httpx.Response(200, text=build_feed(), headers={"ETag": '"1"'}),
        httpx.Response(304),
    ]
    fetch_headlines()

    assert [headline.source for headline in fetch_headlines()] == ["example.com"]
    assert feed_route.calls.last.request.headers["if-none-match"] == '"1"'


@pytest.mark.parametrize(
    "response",
    [
        httpx.Response(500),
        httpx.Response(200, text="<html><body>Access denied</body></html>"),
        httpx.Response(200, content=bytes(range(256))),
        httpx.Response(200, text=build_feed() + " " * 3_000_000),
        httpx.ReadTimeout("Timed out"),
    ],
)
def test_outage_raises(feed_route, response):
    feed_route.side_effect = [response] * 2

    with pytest.raises(ExternalServiceError):
        fetch_headlines()


def test_failing_feed_does_not_hide_the_other(feed_route, respx_mock, settings):
    settings.NEWS_FEED_URLS["US"].insert(0, "http://failing.test/rss")
    respx_mock.get("http://failing.test/rss").respond(500)
    feed_route.respond(text=build_feed())

    assert [headline.title for headline in fetch_headlines()] == ["AT&T opens a store"]


def test_market_without_a_feed_has_no_headlines():
    assert fetch_headlines() == []
