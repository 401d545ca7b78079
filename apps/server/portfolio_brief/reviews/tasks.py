from uuid import UUID

from celery import shared_task

from portfolio_brief.reviews.selectors import get_due_user_ids
from portfolio_brief.reviews.services import write_due_review


@shared_task
def write_review(user_id: str) -> None:
    write_due_review(UUID(user_id))


@shared_task
def dispatch_reviews() -> None:
    """Publishes trailing runs, and runs whose message or worker was lost."""
    for user_id in get_due_user_ids():
        write_review.delay(str(user_id))
