"""Deletions in external services (audio files, brokerage authorizations) that must not be lost."""

import logging
from collections.abc import Callable
from datetime import timedelta
from typing import Any

from celery import current_app
from django.db import transaction
from django.utils import timezone

from portfolio_brief.core.models import CleanupRecord
from portfolio_brief.core.queues import enqueue_on_commit

logger = logging.getLogger(__name__)

MAX_RETRY_DELAY_MINUTES = 6 * 60

CleanupHandler = Callable[[Any], None]

_handlers: dict[str, CleanupHandler] = {}


def register_cleanup_handler(handler_name: str, handler: CleanupHandler) -> None:
    """`handler` receives the payload, must be safe to repeat, and raises to be retried."""
    _handlers[handler_name] = handler


def schedule_cleanup(handler_name: str, payload: Any) -> None:
    """Record a cleanup in the caller's transaction, and attempt it after the commit."""
    CleanupRecord.objects.create(handler_name=handler_name, payload=payload)
    enqueue_on_commit(current_app.signature("portfolio_brief.core.tasks.run_due_cleanups"))


def process_due_cleanups() -> None:
    while record := _claim_due_record():
        try:
            _handlers[record.handler_name](record.payload)
        except Exception:
            logger.exception("Cleanup failed", extra={"handler_name": record.handler_name})
        else:
            record.delete()


@transaction.atomic
def _claim_due_record() -> CleanupRecord | None:
    """Postpone one due record before it runs, so that a failure or a crash leads to a retry."""
    now = timezone.now()
    due_records = CleanupRecord.objects.filter(next_attempt_at__lte=now)
    record = due_records.select_for_update(skip_locked=True).first()
    if record is not None:
        delay_minutes = min(2**record.attempt_count, MAX_RETRY_DELAY_MINUTES)
        record.attempt_count += 1
        record.next_attempt_at = now + timedelta(minutes=delay_minutes)
        record.save()
    return record
