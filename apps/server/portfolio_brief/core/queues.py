from enum import StrEnum
from typing import Any

from celery import Task
from celery.canvas import Signature
from django.db import transaction


class Queue(StrEnum):
    """Celery queues. `INTERACTIVE` has its own workers, so a bulk run never delays a user."""

    INTERACTIVE = "interactive"
    SCHEDULED = "scheduled"
    AUDIO = "audio"
    QUOTES = "quotes"


def enqueue_on_commit(
    task: "Task[Any, Any] | Signature[Any]", *arguments: object, **options: Any
) -> None:
    """Publish `task` after the commit. A failed publish is logged and does not fail the caller."""
    transaction.on_commit(lambda: task.apply_async(arguments, **options), robust=True)
