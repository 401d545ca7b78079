from celery import shared_task

from portfolio_brief.accounts.services import delete_expired_sign_in_data


@shared_task
def prune_sign_in_data() -> None:
    delete_expired_sign_in_data()
