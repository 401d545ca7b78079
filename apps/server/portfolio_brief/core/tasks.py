from celery import shared_task

from portfolio_brief.core.cleanup import process_due_cleanups
from portfolio_brief.core.idempotency import delete_expired_records


@shared_task
def run_due_cleanups() -> None:
    process_due_cleanups()


@shared_task
def prune_idempotency_records() -> None:
    delete_expired_records()
