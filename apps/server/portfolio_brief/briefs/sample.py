from django.db import transaction
from django.utils import timezone

from portfolio_brief.briefs.audio.services import record_pending_audio
from portfolio_brief.briefs.dispatcher import build_queued_brief
from portfolio_brief.briefs.market_data import WEEK
from portfolio_brief.briefs.models import Brief
from portfolio_brief.briefs.sample_profiles import SAMPLE_PROFILES
from portfolio_brief.briefs.slots import get_slots
from portfolio_brief.briefs.writing import write_pending_briefs


@transaction.atomic
def create_sample_briefs() -> None:
    """Write and record the latest sample brief of each language in this process, if missing."""
    now = timezone.now()
    briefs = [
        build_queued_brief(get_slots(now - WEEK, now, [profile.time_zone])[-1], None, language, now)
        for language, profile in SAMPLE_PROFILES.items()
    ]
    Brief.objects.bulk_create(briefs, ignore_conflicts=True)
    brief_ids = [brief.id for brief in briefs]
    write_pending_briefs(brief_ids, now)
    record_pending_audio(brief_ids, now)
