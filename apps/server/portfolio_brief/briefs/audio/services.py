"""Requesting, recording and pruning the audio of briefs."""

import logging
from collections.abc import Collection
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q

from portfolio_brief.briefs.audio.storage import DELETE_FILES_HANDLER, save_audio
from portfolio_brief.briefs.jobs import (
    MAX_ATTEMPT_COUNT,
    build_enqueued_job,
    claim_jobs,
    enqueue_job,
    finish_job,
)
from portfolio_brief.briefs.models import AudioStatus, Brief, BriefStatus, JobStep
from portfolio_brief.core.cleanup import schedule_cleanup
from portfolio_brief.core.events import EventType, publish_user_event
from portfolio_brief.core.queues import Queue
from portfolio_brief.generation.speech.services import narrate_text

logger = logging.getLogger(__name__)

# The app refetches a brief on `audio.ready`, so an immediate retry after a failure would loop.
RETRY_DELAY = timedelta(minutes=5)
AUDIO_RETENTION = timedelta(days=14)
PRUNE_BATCH_SIZE = 500

NO_AUDIO: dict[str, Any] = {
    "audio_status": AudioStatus.PENDING,
    "audio_key": "",
    "audio_duration": None,
    "paragraph_timings": [],
    "audio_updated_at": None,
}


def request_audio(brief: Brief, now: datetime) -> None:
    """Record missing audio on the interactive queue, also if it is waiting in the bulk queue."""
    if brief.status != BriefStatus.READY or brief.audio_status == AudioStatus.READY:
        return
    is_missing = Q(audio_status=AudioStatus.PENDING) | Q(
        audio_status=AudioStatus.UNAVAILABLE, audio_updated_at__lte=now - RETRY_DELAY
    )
    is_not_started = Q(job_step="") | Q(job_queue=Queue.AUDIO, job_lease_id=None)
    job = build_enqueued_job(JobStep.AUDIO, Queue.INTERACTIVE, now)
    if Brief.objects.filter(is_missing, is_not_started, id=brief.id).update(**NO_AUDIO, **job):
        brief.audio_status = AudioStatus.PENDING
        enqueue_job(brief.id, JobStep.AUDIO, Queue.INTERACTIVE)


def record_pending_audio(brief_ids: Collection[UUID], now: datetime) -> None:
    for brief in claim_jobs(brief_ids, JobStep.AUDIO, now):
        values = _record_audio(brief) if brief.job_attempt_count <= MAX_ATTEMPT_COUNT else {}
        status = AudioStatus.READY if values else AudioStatus.UNAVAILABLE
        if finish_job(brief, audio_status=status, audio_updated_at=now, **values):
            if brief.user_id:
                publish_user_event(brief.user_id, EventType.AUDIO_READY, brief_id=brief.id)
        elif values:
            # The account was deleted, or the brief rewritten, during the recording.
            schedule_cleanup(DELETE_FILES_HANDLER, [values["audio_key"]])


def delete_expired_audio(now: datetime) -> None:
    """Delete old files. Opening such a brief records its audio again."""
    expired_briefs = Brief.objects.filter(
        audio_status=AudioStatus.READY, audio_updated_at__lt=now - AUDIO_RETENTION
    )
    batch = expired_briefs.select_for_update(skip_locked=True).values_list("id", "audio_key")
    while True:
        with transaction.atomic():
            keys_by_id = dict(batch[:PRUNE_BATCH_SIZE])
            if not keys_by_id:
                return
            Brief.objects.filter(id__in=keys_by_id).update(**NO_AUDIO)
            schedule_cleanup(DELETE_FILES_HANDLER, list(keys_by_id.values()))


def _record_audio(brief: Brief) -> dict[str, Any]:
    """Return the audio's field values, or none if speech or storage failed."""
    try:
        narration = narrate_text(
            headline=brief.headline, body=brief.body, figures=brief.figures, language=brief.language
        )
        key = save_audio(brief, narration.audio)
    except Exception:
        # Storage backends share no exception class.
        logger.exception("Recording a brief failed", extra={"brief_id": brief.id})
        return {}
    return {
        "audio_key": key,
        "audio_duration": narration.duration_seconds,
        "paragraph_timings": [
            {"start": timing.start_seconds, "end": timing.end_seconds}
            for timing in narration.paragraph_timings
        ],
    }
