from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from portfolio_brief.markets.models import DailyBar, FxClose, Headline, Instrument, Quote
from portfolio_brief.markets.news.services import HEADLINE_RETENTION
from portfolio_brief.markets.storage import renew_snapshot_version
from portfolio_brief.markets.tracking import get_tracked_instruments

BAR_RETENTION = timedelta(days=400)
UNTRACKED_QUOTE_RETENTION = timedelta(days=30)


def delete_expired_market_data() -> None:
    """Delete old bars and headlines, and the prices of instruments that are no longer tracked."""
    now = timezone.now()
    Headline.objects.filter(published_at__lt=now - HEADLINE_RETENTION).delete()
    DailyBar.objects.filter(date__lt=now.date() - BAR_RETENTION).delete()
    FxClose.objects.filter(date__lt=now.date() - BAR_RETENTION).delete()

    with transaction.atomic():
        renew_snapshot_version()
        expired_quotes = Quote.objects.filter(as_of__lt=now - UNTRACKED_QUOTE_RETENTION).exclude(
            instrument__in=get_tracked_instruments()
        )
        instrument_ids = list(expired_quotes.values_list("instrument_id", flat=True))
        Quote.objects.filter(instrument__in=instrument_ids).delete()
        DailyBar.objects.filter(instrument__in=instrument_ids).delete()
        Instrument.objects.filter(pk__in=instrument_ids).update(history_fetched_at=None)
