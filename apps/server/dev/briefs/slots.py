from datetime import datetime

from django.db import transaction
from django.db.models import Q

from portfolio_brief.accounts.models import User
from portfolio_brief.briefs.dispatcher import build_queued_brief
from portfolio_brief.briefs.models import Brief
from portfolio_brief.briefs.selectors import filter_user_slots
from portfolio_brief.briefs.slots import get_due_slots
from portfolio_brief.briefs.writing import write_pending_briefs


@transaction.atomic
def write_due_briefs(user: User, at: datetime) -> list[Brief]:
    """Write the briefs that are due for `user` at `at`, and return them newest first."""
    slots = filter_user_slots(user, get_due_slots(at, [user.time_zone]))
    briefs = [build_queued_brief(slot, user.id, user.language, at) for slot in slots]
    Brief.objects.bulk_create(briefs, ignore_conflicts=True)
    write_pending_briefs([brief.id for brief in briefs], at)

    is_due = Q(pk=None)
    for slot in slots:
        is_due |= Q(type=slot.type, slot_date=slot.slot_date)
    return list(Brief.objects.filter(is_due, user=user).order_by("-scheduled_at"))
