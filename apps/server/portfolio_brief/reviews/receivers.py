from typing import Any
from uuid import UUID

from django.dispatch import receiver

from portfolio_brief.accounts.models import User
from portfolio_brief.accounts.signals import profile_changed
from portfolio_brief.core.queues import enqueue_on_commit
from portfolio_brief.portfolio.models import HoldingSource
from portfolio_brief.portfolio.signals import holdings_changed
from portfolio_brief.reviews.models import ReviewTrigger
from portfolio_brief.reviews.services import request_review
from portfolio_brief.reviews.tasks import write_review


@receiver(holdings_changed)
def request_review_after_holdings_change(user_id: UUID, source: str, **kwargs: Any) -> None:
    is_synced = source == HoldingSource.BROKERAGE
    _request_and_publish(user_id, ReviewTrigger.CONNECT if is_synced else ReviewTrigger.CHANGE)


@receiver(profile_changed)
def request_review_after_language_change(
    user: User, changed_fields: set[str], **kwargs: Any
) -> None:
    if "language" in changed_fields:
        _request_and_publish(user.pk, ReviewTrigger.CHANGE)


def _request_and_publish(user_id: UUID, trigger: ReviewTrigger) -> None:
    if request_review(user_id, trigger):
        enqueue_on_commit(write_review, str(user_id))
