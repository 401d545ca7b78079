from uuid import UUID

from celery import shared_task
from django.utils import timezone

from portfolio_brief.briefs.audio.services import delete_expired_audio, record_pending_audio
from portfolio_brief.briefs.dispatcher import delete_expired_slot_runs, dispatch_due_briefs
from portfolio_brief.briefs.first_brief import start_due_rewrites
from portfolio_brief.briefs.jobs import enqueue_job
from portfolio_brief.briefs.models import JobStep
from portfolio_brief.briefs.writing import write_pending_briefs
from portfolio_brief.core.queues import Queue


@shared_task
def dispatch_briefs() -> None:
    dispatch_due_briefs(timezone.now())


@shared_task
def write_briefs(brief_ids: list[UUID]) -> None:
    write_pending_briefs(brief_ids, timezone.now())


@shared_task
def record_briefs(brief_ids: list[UUID]) -> None:
    record_pending_audio(brief_ids, timezone.now())


@shared_task
def rewrite_first_briefs() -> None:
    for brief_id in start_due_rewrites(timezone.now()):
        enqueue_job(brief_id, JobStep.TEXT, Queue.INTERACTIVE)


@shared_task
def prune_briefs() -> None:
    now = timezone.now()
    delete_expired_audio(now)
    delete_expired_slot_runs(now)
