"""NewsGateway for RSS and Atom feeds, from URL templates that the operator sets per market."""

import hashlib
import logging
from dataclasses import dataclass
from datetime import tzinfo
from http import HTTPStatus
from urllib.parse import quote

from django.conf import settings
from django.core.cache import caches

from portfolio_brief.core.http import ExternalServiceError, send_request
from portfolio_brief.markets import calendar
from portfolio_brief.markets.gateways.feed_entries import parse_feed
from portfolio_brief.markets.gateways.provider_symbols import format_provider_symbol
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.types import HeadlineData

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 5
INTERACTIVE_TIMEOUT_SECONDS = 1
MAX_FEED_BYTES = 2 * 1024 * 1024
FEED_CACHE_SECONDS = 6 * 60 * 60
CONDITIONAL_HEADERS = {"etag": "If-None-Match", "last-modified": "If-Modified-Since"}


@dataclass(frozen=True, slots=True)
class CachedFeed:
    conditional_headers: dict[str, str]
    headlines: list[HeadlineData]


class FeedNewsGateway:
    def __init__(self, *, is_interactive: bool) -> None:
        self._timeout_seconds = INTERACTIVE_TIMEOUT_SECONDS if is_interactive else TIMEOUT_SECONDS
        self._max_attempts = 1 if is_interactive else 2

    def fetch_headlines(self, instrument: Instrument) -> list[HeadlineData]:
        """Return the entries of the market's feeds. Raises only when every feed fails."""
        templates = settings.NEWS_FEED_URLS.get(instrument.market, [])
        time_zone = calendar.get_time_zone(instrument.market)
        headlines, errors = [], []
        for template in templates:
            try:
                headlines += self._fetch_feed(_build_feed_url(template, instrument), time_zone)
            except ExternalServiceError as error:
                errors.append(error)
        if errors and len(errors) == len(templates):
            raise errors[0]
        if errors:
            logger.warning("A news feed failed", exc_info=errors[0])
        return headlines

    def _fetch_feed(self, url: str, time_zone: tzinfo) -> list[HeadlineData]:
        cache_key = f"markets:feed:{hashlib.sha256(url.encode()).hexdigest()}"
        cached_feed: CachedFeed | None = caches["optional"].get(cache_key)
        response = send_request(
            "GET",
            url,
            headers=cached_feed.conditional_headers if cached_feed else {},
            follow_redirects=True,
            timeout_seconds=self._timeout_seconds,
            max_attempts=self._max_attempts,
            max_response_bytes=MAX_FEED_BYTES,
        )
        if cached_feed and response.status_code == HTTPStatus.NOT_MODIFIED:
            return cached_feed.headlines
        if response.status_code != HTTPStatus.OK:
            raise ExternalServiceError(f"The news feed returned HTTP {response.status_code}.")
        headlines = parse_feed(response.content, time_zone)
        conditional_headers = {
            request_header: response.headers[response_header]
            for response_header, request_header in CONDITIONAL_HEADERS.items()
            if response_header in response.headers and response.headers[response_header].isascii()
        }
        caches["optional"].set(
            cache_key, CachedFeed(conditional_headers, headlines), FEED_CACHE_SECONDS
        )
        return headlines


def _build_feed_url(template: str, instrument: Instrument) -> str:
    values = {
        "{symbol}": instrument.symbol,
        "{provider_symbol}": format_provider_symbol(instrument.key),
        "{name}": instrument.name,
        "{name_ko}": instrument.name_ko or instrument.name,
    }
    for placeholder, value in values.items():
        template = template.replace(placeholder, quote(value, safe=""))
    return template
