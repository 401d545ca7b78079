"""The limit of questions per calendar day in the profile's time zone."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta
from http import HTTPStatus
from math import ceil

from django.db.models import Case, F, Q, Value, When
from django.db.models.functions import Greatest
from django.utils import timezone
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from portfolio_brief.accounts.authentication import get_request_user
from portfolio_brief.accounts.models import User
from portfolio_brief.ask.models import QuestionCounter
from portfolio_brief.core.errors import ProblemError

DAILY_QUESTION_LIMIT = 30


@dataclass(frozen=True)
class Quota:
    limit: int
    remaining: int
    reset_at: datetime


class QuestionLimitError(ProblemError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS.value
    default_code = "question_limit_reached"

    def __init__(self, quota: Quota) -> None:
        reset_at = quota.reset_at.isoformat()
        detail = f"The limit of {quota.limit} questions per day is reached until {reset_at}."
        super().__init__(detail, limit=quota.limit, reset_at=reset_at)
        # DRF's exception handler sends `wait` as the Retry-After header.
        self.wait = ceil((quota.reset_at - timezone.now()).total_seconds())


def get_quota(user: User) -> Quota:
    today = timezone.localdate(timezone=user.zone_info)
    counter = QuestionCounter.objects.filter(user=user, date__gte=today).first()
    counter = counter or QuestionCounter(date=today)
    return Quota(
        limit=DAILY_QUESTION_LIMIT,
        remaining=DAILY_QUESTION_LIMIT - counter.question_count,
        reset_at=datetime.combine(counter.date + timedelta(days=1), time(), user.zone_info),
    )


class DailyQuestionThrottle(BaseThrottle):
    """Counts a question with one conditional UPDATE, which concurrent requests run in series.

    The counter's date never decreases, so changing the time zone back and forth resets nothing.
    """

    def allow_request(self, request: Request, view: APIView) -> bool:
        user = get_request_user(request)
        today = timezone.localdate(timezone=user.zone_info)
        QuestionCounter.objects.get_or_create(user=user, defaults={"date": today})
        is_new_day = Q(date__lt=today)
        row_count = QuestionCounter.objects.filter(
            is_new_day | Q(question_count__lt=DAILY_QUESTION_LIMIT), user=user
        ).update(
            question_count=Case(When(is_new_day, then=1), default=F("question_count") + 1),
            date=Greatest("date", Value(today)),
        )
        return row_count == 1
