"""The brief that introduces a new portfolio."""

from datetime import datetime, timedelta
from uuid import UUID

from celery import current_app

from portfolio_brief.accounts.locks import lock_user
from portfolio_brief.briefs.jobs import build_enqueued_job, build_job, enqueue_job, update_in_order
from portfolio_brief.briefs.models import Brief, JobStep
from portfolio_brief.core.choices import BriefType
from portfolio_brief.core.queues import Queue, enqueue_on_commit
from portfolio_brief.portfolio.models import Holding

REWRITE_DELAY = timedelta(minutes=1)


def request_first_brief(user_id: UUID, now: datetime) -> None:
    """Queue the user's first brief, or its rewrite. Call it in the transaction of the change."""
    user = lock_user(user_id)
    if user is None or not Holding.objects.filter(user=user).exists():
        return
    if Brief.objects.filter(user=user, type=BriefType.FIRST).exists():
        schedule_rewrite(user_id, now)
        return
    local_date = now.astimezone(user.zone_info).date()
    brief = Brief.objects.create(
        user=user,
        type=BriefType.FIRST,
        language=user.language,
        slot_date=local_date,
        scheduled_at=now,
        data_as_of=local_date,
        **build_enqueued_job(JobStep.TEXT, Queue.INTERACTIVE, now),
    )
    enqueue_job(brief.id, JobStep.TEXT, Queue.INTERACTIVE)


def schedule_rewrite(user_id: UUID, now: datetime) -> None:
    """Rewrite the first brief a minute after this change, if it is the user's only brief."""
    briefs = Brief.objects.filter(user=user_id)
    if briefs.exclude(type=BriefType.FIRST).exists():
        return
    if briefs.filter(type=BriefType.FIRST).update(rewrite_at=now + REWRITE_DELAY):
        task = current_app.signature("portfolio_brief.briefs.tasks.rewrite_first_briefs")
        enqueue_on_commit(task, countdown=REWRITE_DELAY.total_seconds())


def start_due_rewrites(now: datetime) -> list[UUID]:
    """Turn each due rewrite into a due job, and return the ids of their briefs."""
    due_briefs = Brief.objects.filter(rewrite_at__lte=now)
    job = build_job(JobStep.TEXT, Queue.INTERACTIVE, due_at=now)
    return update_in_order(due_briefs, rewrite_at=None, **job)
