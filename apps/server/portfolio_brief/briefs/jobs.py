"""The lease protocol of a brief's job, whose state is in its row.

A brief has at most one pending step: its text, then its audio. `job_due_at` is when the dispatcher
publishes the step (again). A worker claims it by writing `job_lease_id`, and may store its result
only while that lease is still the row's. So a lost, late or repeated message is harmless.
"""

import uuid
from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from celery import current_app
from celery.canvas import Signature
from django.db import transaction
from django.db.models import F, Q, QuerySet

from portfolio_brief.briefs.models import Brief, JobStep
from portfolio_brief.core.queues import Queue, enqueue_on_commit
from portfolio_brief.generation.services import is_model_configured

# Longer than the task time limit, and shorter than the broker's visibility timeout.
LEASE_DURATION = timedelta(minutes=5)
MAX_ATTEMPT_COUNT = 5
# How long a message may wait in each queue before it is presumed lost.
REPUBLISH_DELAYS: dict[str, timedelta] = {
    Queue.INTERACTIVE: timedelta(seconds=30),
    Queue.SCHEDULED: timedelta(minutes=5),
    Queue.AUDIO: timedelta(minutes=30),
}
TEMPLATE_BATCH_SIZE = 200
MODEL_TIMEOUT_SECONDS = 60
# This many model timeouts fit in the task's soft time limit of 270 seconds.
MODEL_BATCH_SIZE = 4
PUBLISH_PAGE_SIZE = 1000

TASK_NAMES: dict[str, str] = {
    JobStep.TEXT: "portfolio_brief.briefs.tasks.write_briefs",
    JobStep.AUDIO: "portfolio_brief.briefs.tasks.record_briefs",
}
NO_JOB: dict[str, Any] = {
    "job_step": "",
    "job_queue": "",
    "job_due_at": None,
    "job_lease_id": None,
    "job_attempt_count": 0,
}


def build_job(step: JobStep, queue: Queue, due_at: datetime) -> dict[str, Any]:
    """Return the field values of an unclaimed job. Storing them revokes the current lease."""
    return {**NO_JOB, "job_step": step, "job_queue": queue, "job_due_at": due_at}


def build_enqueued_job(step: JobStep, queue: Queue, now: datetime) -> dict[str, Any]:
    """Return the field values of a job that the caller passes to `enqueue_job`."""
    return build_job(step, queue, now + REPUBLISH_DELAYS[queue])


def enqueue_job(brief_id: UUID, step: JobStep, queue: Queue) -> None:
    enqueue_on_commit(_build_message([brief_id], step, queue))


def publish_due_jobs(now: datetime) -> None:
    """Publish new, lost and expired jobs. If the broker fails, the rest stay due."""
    due_briefs = Brief.objects.filter(job_due_at__lte=now)
    ordered_jobs = due_briefs.order_by("scheduled_at").values_list("job_step", "job_queue", "id")
    while jobs := list(ordered_jobs[:PUBLISH_PAGE_SIZE]):
        ids_by_destination = defaultdict(list)
        for step, queue, brief_id in jobs:
            ids_by_destination[step, queue].append(brief_id)
        for (step, queue), brief_ids in ids_by_destination.items():
            batch_size = _get_batch_size(step, queue)
            for start in range(0, len(brief_ids), batch_size):
                _build_message(brief_ids[start : start + batch_size], step, queue).apply_async()
            update_in_order(
                due_briefs.filter(id__in=brief_ids),
                job_due_at=now + REPUBLISH_DELAYS[queue],
                job_lease_id=None,
            )


def claim_jobs(
    brief_ids: Collection[UUID], step: JobStep, now: datetime, **values: Any
) -> list[Brief]:
    """Lease the briefs whose pending step is `step` and that no live worker holds."""
    lease_id = uuid.uuid4()
    is_available = Q(job_lease_id=None) | Q(job_due_at__lte=now)
    claimed_ids = update_in_order(
        Brief.objects.filter(is_available, id__in=brief_ids, job_step=step),
        job_lease_id=lease_id,
        job_due_at=now + LEASE_DURATION,
        job_attempt_count=F("job_attempt_count") + 1,
        **values,
    )
    claimed_briefs = Brief.objects.filter(id__in=claimed_ids, job_lease_id=lease_id)
    return list(claimed_briefs.select_related("user"))


def select_leased(brief: Brief) -> QuerySet[Brief]:
    """Return `brief`'s row, or no row if it was deleted or its lease was revoked."""
    return Brief.objects.filter(id=brief.id, job_lease_id=brief.job_lease_id)


def finish_job(brief: Brief, **values: Any) -> bool:
    """Store `values` and end the job. Unlike `save()`, this cannot reinsert a deleted row."""
    return select_leased(brief).update(**{**NO_JOB, **values}) > 0


@transaction.atomic
def update_in_order(briefs: QuerySet[Brief], **values: Any) -> list[UUID]:
    """Update `briefs` and return their ids. Locking in id order prevents deadlocks."""
    locked_ids = list(briefs.select_for_update().order_by("id").values_list("id", flat=True))
    Brief.objects.filter(id__in=locked_ids).update(**values)
    return locked_ids


def _get_batch_size(step: str, queue: str) -> int:
    if step == JobStep.AUDIO or queue == Queue.INTERACTIVE:
        return 1
    return MODEL_BATCH_SIZE if is_model_configured() else TEMPLATE_BATCH_SIZE


def _build_message(brief_ids: Sequence[UUID], step: str, queue: str) -> "Signature[Any]":
    return current_app.signature(TASK_NAMES[step], args=(brief_ids,), queue=str(queue))
