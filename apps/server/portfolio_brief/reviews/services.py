"""At most one review per user in 10 minutes, and always one after the last change."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import F
from django.utils import timezone

from portfolio_brief.accounts.locks import lock_user
from portfolio_brief.core.events import EventType, publish_user_event
from portfolio_brief.portfolio.models import Holding
from portfolio_brief.reviews.content import build_review_fields
from portfolio_brief.reviews.models import Review, ReviewRequest, ReviewTrigger

# Also the lease of a run: it exceeds the task time limit.
REVIEW_INTERVAL = timedelta(minutes=10)
# The prices of a large import arrive in the background.
PRICE_WAIT = timedelta(minutes=1)


def request_review(user_id: UUID, trigger: ReviewTrigger) -> bool:
    """Record a change, with the user's row locked. Return whether a review is due now."""
    requests = ReviewRequest.objects.filter(user_id=user_id)
    reviews = Review.objects.filter(user_id=user_id)
    if not Holding.objects.filter(user_id=user_id).exists():
        requests.delete()
        reviews.delete()
        return False
    if requests.update(trigger=trigger, change_count=F("change_count") + 1):
        return False

    now = timezone.now()
    last_written_at = reviews.values_list("created_at", flat=True).first()
    due_at = max(now, last_written_at + REVIEW_INTERVAL) if last_written_at else now
    ReviewRequest.objects.create(user_id=user_id, trigger=trigger, due_at=due_at)
    return due_at == now


def write_due_review(user_id: UUID) -> None:
    """Write the review if it is due. A run that fails is repeated when its lease expires."""
    now = timezone.now()
    requests = ReviewRequest.objects.filter(user_id=user_id)
    if not requests.filter(due_at__lte=now).update(due_at=now + REVIEW_INTERVAL):
        return
    request = requests.select_related("user").first()
    if request is None:
        return
    fields = build_review_fields(
        request.user, requires_all_prices=not request.has_waited_for_prices
    )
    if fields is None:
        requests.update(due_at=now + PRICE_WAIT, has_waited_for_prices=True)
    else:
        _store_review(request, fields)


@transaction.atomic
def _store_review(request: ReviewRequest, fields: dict[str, Any]) -> None:
    lock_user(request.user_id)
    now = timezone.now()
    same_request = ReviewRequest.objects.filter(pk=request.pk)
    # The request is gone if the last holding or the account was deleted during the run.
    if not same_request.update(due_at=now + REVIEW_INTERVAL):
        return
    same_request.filter(change_count=request.change_count).delete()
    Review.objects.filter(user_id=request.user_id).delete()
    Review.objects.create(
        user_id=request.user_id, trigger=request.trigger, created_at=now, **fields
    )
    publish_user_event(request.user_id, EventType.REVIEW_READY)
