from uuid import UUID

from celery import shared_task

from portfolio_brief.brokerage.schedule import claim_due_connection_ids
from portfolio_brief.brokerage.services import delete_abandoned_connections
from portfolio_brief.brokerage.sync import sync_connection


@shared_task
def run_sync(connection_id: str) -> None:
    sync_connection(UUID(connection_id))


@shared_task
def dispatch_due_syncs() -> None:
    for connection_id in claim_due_connection_ids():
        run_sync.delay(str(connection_id))


@shared_task
def prune_abandoned_connections() -> None:
    delete_abandoned_connections()
