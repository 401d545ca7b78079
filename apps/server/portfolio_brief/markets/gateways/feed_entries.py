"""Parser of RSS and Atom documents."""

import html
import re
from datetime import UTC, datetime, tzinfo
from email.utils import parsedate_to_datetime
from io import BytesIO
from typing import Any
from urllib.parse import urlsplit

import charset_normalizer
import feedparser.api
from django.core.exceptions import ValidationError
from django.core.validators import URLValidator
from django.utils.html import strip_tags

from portfolio_brief.core.choices import Language
from portfolio_brief.core.http import ExternalServiceError
from portfolio_brief.markets.models import MAX_NAME_LENGTH, MAX_TITLE_LENGTH, MAX_URL_LENGTH
from portfolio_brief.markets.types import HeadlineData

FEED_ENCODINGS = ["utf_8", "cp949", "cp1252", "utf_16"]
HANGUL_PATTERN = re.compile("[가-힣]")
DOTTED_DATE_PATTERN = re.compile(r"^(\d{4})[./](\d{2})[./](\d{2})\.?")
MAX_RAW_TEXT_LENGTH = 2000

validate_link = URLValidator(schemes=["http", "https"])


def parse_feed(content: bytes, time_zone: tzinfo) -> list[HeadlineData]:
    """Return the entries with a title, an HTTP(S) link and a date; `time_zone` is the default."""
    # feedparser decodes undeclared EUC-KR, and CP949-only characters, as windows-1252.
    text = charset_normalizer.from_bytes(content, cp_isolation=FEED_ENCODINGS).best()
    document = feedparser.api.parse(  # type: ignore[no-untyped-call]
        BytesIO(str(text or "").encode()),
        response_headers={"content-type": "application/xml; charset=utf-8"},
    )
    if not document.get("version"):
        raise ExternalServiceError("The news response is neither RSS nor Atom.")
    headlines = (_parse_entry(entry, time_zone) for entry in document.entries)
    return [headline for headline in headlines if headline]


def _parse_entry(entry: Any, time_zone: tzinfo) -> HeadlineData | None:
    title = _convert_to_text(entry.get("title", ""))
    url = entry.get("link", "")
    # dict.get bypasses feedparser's deprecated aliasing of "updated" to "published".
    date_text = entry.get("published") or dict.get(entry, "updated", "")
    published_at = _parse_date(date_text, time_zone)
    if not 0 < len(title) <= MAX_TITLE_LENGTH or not _is_http_url(url) or published_at is None:
        return None
    source = _convert_to_text(entry.get("source", {}).get("title", ""))
    source = source or str(urlsplit(url).hostname).removeprefix("www.")
    return HeadlineData(
        # Aggregators append the outlet to the title.
        title=title.removesuffix(f" - {source}"),
        source=source[:MAX_NAME_LENGTH],
        published_at=published_at,
        url=url,
        language=Language.KOREAN if HANGUL_PATTERN.search(title) else Language.ENGLISH,
    )


def _convert_to_text(markup: str) -> str:
    text = " ".join(html.unescape(strip_tags(markup[:MAX_RAW_TEXT_LENGTH])).split())
    return "".join(filter(str.isprintable, text))


def _is_http_url(url: str) -> bool:
    try:
        validate_link(url)
    except ValidationError:
        return False
    return len(url) <= MAX_URL_LENGTH and url.isprintable()


def _parse_date(text: str, time_zone: tzinfo) -> datetime | None:
    """Parse RFC 822 or ISO 8601. feedparser reads KST as UTC and 2027.01.08 as January 1."""
    text = DOTTED_DATE_PATTERN.sub(r"\1-\2-\3", text.strip()).replace("KST", "+0900")
    for parse in (datetime.fromisoformat, parsedate_to_datetime):
        try:
            timestamp = parse(text)
            default_zone = UTC if text.endswith("-0000") else time_zone
            return timestamp.replace(tzinfo=timestamp.tzinfo or default_zone).astimezone(UTC)
        except (OverflowError, ValueError):
            continue
    return None
