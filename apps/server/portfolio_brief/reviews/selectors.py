from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from django.utils import timezone

from portfolio_brief.reviews.models import Review, ReviewRequest


def get_latest_review(user_id: UUID) -> Review | None:
    return Review.objects.select_related("top_instrument").filter(user_id=user_id).first()


def get_update_due_time(user_id: UUID) -> datetime | None:
    return ReviewRequest.objects.filter(user_id=user_id).values_list("due_at", flat=True).first()


def get_due_user_ids() -> Iterable[UUID]:
    due_requests = ReviewRequest.objects.filter(due_at__lte=timezone.now())
    return due_requests.values_list("user_id", flat=True)
