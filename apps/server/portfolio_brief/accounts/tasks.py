from celery import shared_task

from portfolio_brief.accounts.services import delete_expired_sign_in_data
from portfolio_brief.core.queues import Queue


@shared_task(queue=Queue.SCHEDULED)
def prune_sign_in_data() -> None:
    delete_expired_sign_in_data()
