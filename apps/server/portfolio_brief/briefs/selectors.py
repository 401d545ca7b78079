from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.shortcuts import get_object_or_404

from portfolio_brief.accounts.models import User
from portfolio_brief.briefs.models import Brief, BriefStatus
from portfolio_brief.briefs.slots import SEOUL_TYPES, Slot, get_slots
from portfolio_brief.markets.choices import KOREAN_MARKETS
from portfolio_brief.portfolio.models import Holding

SCHEDULE_DURATION = timedelta(days=7)
# The app announces a night's slot at 07:00, so the schedule keeps it from 22:00 until then.
SCHEDULE_LOOKBACK = timedelta(hours=10)
# These brief types require a holding in one of the markets. For the others, any holding suffices.
REQUIRED_MARKETS: dict[str, tuple[str, ...]] = dict.fromkeys(SEOUL_TYPES, KOREAN_MARKETS)


def get_readable_brief(brief_id: UUID, user_id: UUID | None) -> Brief:
    """Return a brief of the user or of the sample. Raise Http404 for any other."""
    return get_object_or_404(Brief.objects.filter(Q(user=None) | Q(user=user_id)), id=brief_id)


def get_latest_sample_brief(language: str) -> Brief | None:
    briefs = Brief.objects.filter(user=None, language=language, status=BriefStatus.READY)
    return briefs.order_by("-scheduled_at").first()


def get_recipients(slot: Slot) -> QuerySet[User]:
    """Return the users whose holdings and time zone entitle them to `slot`'s brief."""
    holdings = Holding.objects.filter(user=OuterRef("pk"))
    if markets := REQUIRED_MARKETS.get(slot.type):
        holdings = holdings.filter(instrument__market__in=markets)
    users = User.objects.filter(Exists(holdings))
    return users.filter(time_zone=slot.time_zone) if slot.time_zone else users


def filter_user_slots(user: User, slots: list[Slot]) -> list[Slot]:
    """Return the `slots`, all built for `user.time_zone`, that `user` receives."""
    holdings = Holding.objects.filter(user=user)
    held_markets = set(holdings.values_list("instrument__market", flat=True).distinct())
    return [
        slot
        for slot in slots
        if held_markets.intersection(REQUIRED_MARKETS.get(slot.type, held_markets))
    ]


def get_schedule(user: User, now: datetime) -> list[Slot]:
    """Return the user's coming slots, and the recent ones that produced a brief."""
    slots = get_slots(now - SCHEDULE_LOOKBACK, now + SCHEDULE_DURATION, [user.time_zone])
    recent_briefs = Brief.objects.filter(user=user, scheduled_at__gte=now - SCHEDULE_LOOKBACK)
    written_slots = set(recent_briefs.values_list("type", "slot_date"))
    return [
        slot
        for slot in filter_user_slots(user, slots)
        if slot.notify_at > now or (slot.type, slot.slot_date) in written_slots
    ]
