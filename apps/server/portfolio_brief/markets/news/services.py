import logging
from collections.abc import Iterable
from datetime import datetime, timedelta

from django.db.models import Q
from django.utils import timezone

from portfolio_brief.core.http import ExternalServiceError
from portfolio_brief.markets import calendar
from portfolio_brief.markets.choices import InstrumentKind
from portfolio_brief.markets.gateways.base import create_news_gateway
from portfolio_brief.markets.models import Headline, Instrument
from portfolio_brief.markets.news.relevance import is_headline_about
from portfolio_brief.markets.symbols import normalize_name
from portfolio_brief.markets.types import HeadlineData

logger = logging.getLogger(__name__)

HEADLINE_RETENTION = timedelta(days=30)
SESSION_MARGIN = timedelta(hours=1)
MAX_AGE_NEAR_SESSION = timedelta(minutes=10)
MAX_AGE_BETWEEN_SESSIONS = timedelta(hours=3)


def are_headlines_due(instrument: Instrument, now: datetime) -> bool:
    if instrument.kind in (InstrumentKind.CASH, InstrumentKind.INDEX):
        return False
    if instrument.headlines_fetched_at is None:
        return True
    session = calendar.get_latest_session(instrument.market, now + SESSION_MARGIN)
    is_near_session = now < session.closes_at + SESSION_MARGIN
    max_age = MAX_AGE_NEAR_SESSION if is_near_session else MAX_AGE_BETWEEN_SESSIONS
    return now - instrument.headlines_fetched_at >= max_age


def refresh_headlines(instruments: Iterable[Instrument], *, is_interactive: bool = True) -> None:
    """Fetch the headlines that are due. A failure is logged, and ends an interactive call."""
    gateway = create_news_gateway(is_interactive=is_interactive)
    now = timezone.now()
    for instrument in instruments:
        if not are_headlines_due(instrument, now):
            continue
        try:
            headlines = gateway.fetch_headlines(instrument)
        except ExternalServiceError:
            logger.warning("Headline refresh failed", exc_info=True)
            if is_interactive:
                return
        else:
            _store_headlines(instrument, headlines, timezone.now())


def _store_headlines(instrument: Instrument, headlines: list[HeadlineData], now: datetime) -> None:
    other_names = _get_other_names(instrument) if headlines else []
    rows = [
        Headline(
            instrument=instrument,
            title=headline.title,
            source=headline.source,
            published_at=headline.published_at,
            url=headline.url,
            language=headline.language,
        )
        for headline in headlines
        if now - HEADLINE_RETENTION <= headline.published_at <= now
        and is_headline_about(headline.title, instrument, other_names)
    ]
    Headline.objects.bulk_create(rows, ignore_conflicts=True)
    Instrument.objects.filter(pk=instrument.pk).update(headlines_fetched_at=now)


def _get_other_names(instrument: Instrument) -> list[str]:
    """Return the longer names of other instruments that contain one of this instrument's names."""
    own_names = instrument.get_all_names()
    contains_own_name = Q()
    for name in own_names:
        contains_own_name |= Q(search_text__contains=normalize_name(name))
    return [
        name
        for other in Instrument.objects.filter(contains_own_name)
        for name in other.get_all_names()
        if name not in own_names and any(own_name in name for own_name in own_names)
    ]
