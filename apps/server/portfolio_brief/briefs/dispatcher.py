"""The per-minute run: inserts the briefs of due slots, and publishes every due job."""

from datetime import datetime
from itertools import islice
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef

from portfolio_brief.accounts.models import User
from portfolio_brief.briefs.first_brief import start_due_rewrites
from portfolio_brief.briefs.jobs import build_job, publish_due_jobs
from portfolio_brief.briefs.market_data import has_required_prices
from portfolio_brief.briefs.models import Brief, JobStep, SlotRun
from portfolio_brief.briefs.sample_profiles import SAMPLE_PROFILES
from portfolio_brief.briefs.selectors import get_recipients
from portfolio_brief.briefs.slots import CATCH_UP_WINDOW, MAX_PRICE_WAIT, Slot, get_due_slots
from portfolio_brief.core.choices import BriefType
from portfolio_brief.core.queues import Queue

INSERT_BATCH_SIZE = 1000


def dispatch_due_briefs(now: datetime) -> None:
    for slot in _get_incomplete_slots(now):
        _run_slot(slot, now)
    start_due_rewrites(now)
    publish_due_jobs(now)


def insert_slot_briefs(slot: Slot, now: datetime) -> None:
    """Insert the missing briefs of the sample, and of the users who held something by the slot."""
    sample_briefs = [
        build_queued_brief(slot, None, language, now)
        for language, profile in SAMPLE_PROFILES.items()
        if slot.time_zone in ("", profile.time_zone)
    ]
    Brief.objects.bulk_create(sample_briefs, ignore_conflicts=True)

    later_first_briefs = Brief.objects.filter(
        user=OuterRef("pk"), type=BriefType.FIRST, created_at__gt=slot.scheduled_at
    )
    users = get_recipients(slot).filter(
        ~Exists(later_first_briefs), created_at__lte=slot.scheduled_at
    )
    rows = users.values_list("id", "language").iterator(chunk_size=INSERT_BATCH_SIZE)
    briefs = (build_queued_brief(slot, user_id, language, now) for user_id, language in rows)
    while batch := list(islice(briefs, INSERT_BATCH_SIZE)):
        Brief.objects.bulk_create(batch, ignore_conflicts=True)


def build_queued_brief(slot: Slot, user_id: UUID | None, language: str, now: datetime) -> Brief:
    return Brief(
        user_id=user_id,
        type=slot.type,
        language=language,
        slot_date=slot.slot_date,
        scheduled_at=slot.scheduled_at,
        data_as_of=slot.session.date,
        created_at=now,
        **build_job(JobStep.TEXT, Queue.SCHEDULED, due_at=now),
    )


def reopen_weekend_runs(time_zone: str) -> None:
    """Make the next run look for users who moved into `time_zone` after its Weekend Read."""
    SlotRun.objects.filter(time_zone=time_zone).update(is_complete=False)


def delete_expired_slot_runs(now: datetime) -> None:
    SlotRun.objects.filter(opened_at__lt=now - 2 * CATCH_UP_WINDOW).delete()


def _get_incomplete_slots(now: datetime) -> list[Slot]:
    time_zones = set(User.objects.values_list("time_zone", flat=True).distinct())
    time_zones.update(profile.time_zone for profile in SAMPLE_PROFILES.values())
    complete_runs = SlotRun.objects.filter(is_complete=True)
    complete_keys = set(complete_runs.values_list("type", "slot_date", "time_zone"))
    return [
        slot
        for slot in get_due_slots(now, time_zones)
        if (slot.type, slot.slot_date, slot.time_zone) not in complete_keys
    ]


@transaction.atomic
def _run_slot(slot: Slot, now: datetime) -> None:
    # The wait starts when the slot is first seen: after an outage, the prices are late too.
    run, _ = SlotRun.objects.select_for_update().get_or_create(
        type=slot.type,
        slot_date=slot.slot_date,
        time_zone=slot.time_zone,
        defaults={"opened_at": now},
    )
    if not run.is_complete and (now - run.opened_at >= MAX_PRICE_WAIT or has_required_prices(slot)):
        insert_slot_briefs(slot, now)
        run.is_complete = True
        run.save(update_fields=["is_complete"])
