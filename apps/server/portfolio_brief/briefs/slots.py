"""When each scheduled brief is due. Pure functions of the exchange calendar."""

from collections.abc import Collection, Iterator
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from portfolio_brief.core.choices import BriefType, Market
from portfolio_brief.markets import calendar

US_SLOT_TIMES = {
    BriefType.US_PRE: time(9),
    BriefType.US_MID: time(12, 30),
    BriefType.US_CLOSE: time(16, 30),
}
SEOUL_SLOT_OFFSET = timedelta(minutes=15)
WEEKEND_SLOT_TIME = time(10)

SEOUL_TYPES = (BriefType.KR_OPEN, BriefType.KR_CLOSE)
INTRADAY_TYPES = (BriefType.US_MID, BriefType.KR_OPEN)
SUPERSEDING_TYPES: dict[str, BriefType] = {
    BriefType.US_PRE: BriefType.US_MID,
    BriefType.US_MID: BriefType.US_CLOSE,
    BriefType.KR_OPEN: BriefType.KR_CLOSE,
}

CATCH_UP_WINDOW = timedelta(days=3)
MAX_PRICE_WAIT = timedelta(minutes=25)
# One quote refresh, one dispatcher run and the writing itself.
DELIVERY_DURATION = timedelta(minutes=3)


@dataclass(frozen=True, slots=True)
class Slot:
    """`slot_date` is local to the exchange or, for a Weekend Read, to `time_zone`."""

    type: str
    slot_date: date
    scheduled_at: datetime
    time_zone: str = ""

    @property
    def market(self) -> Market:
        """The market whose prices the slot waits for."""
        return Market.KOSPI if self.type in SEOUL_TYPES else Market.US

    @property
    def session(self) -> calendar.Session:
        """The session of `market` that the slot reports on."""
        if self.type in INTRADAY_TYPES:
            return calendar.get_latest_session(self.market, self.scheduled_at)
        return calendar.get_last_closed_session(self.market, self.scheduled_at)

    @property
    def required_price_time(self) -> datetime:
        """The earliest `as_of` of a quote that is recent enough for the slot."""
        return self.session.opens_at if self.type in INTRADAY_TYPES else self.session.closes_at

    @property
    def notify_at(self) -> datetime:
        prices_arrive_at = self.required_price_time + calendar.get_feed_delay(self.market)
        wait = min(max(prices_arrive_at - self.scheduled_at, timedelta()), MAX_PRICE_WAIT)
        return self.scheduled_at + wait + DELIVERY_DURATION


def get_slots(start: datetime, end: datetime, time_zones: Collection[str]) -> list[Slot]:
    """Return the slots from `start` through `end` in order, with a Weekend Read per time zone."""
    days = calendar.iterate_days(start.date() - calendar.ONE_DAY, end.date() + calendar.ONE_DAY)
    slots = [
        slot
        for day in days
        for slot in (*_iterate_exchange_slots(day), *_iterate_weekend_slots(day, time_zones))
        if start <= slot.scheduled_at <= end
    ]
    return sorted(slots, key=lambda slot: slot.scheduled_at)


def get_due_slots(now: datetime, time_zones: Collection[str]) -> list[Slot]:
    """Return the past slots that are still worth writing at `now`, oldest first."""
    slots = get_slots(now - CATCH_UP_WINDOW, now, time_zones)
    return [slot for slot in slots if not is_superseded(slot, now)]


def is_superseded(slot: Slot, now: datetime) -> bool:
    """Return whether the next slot of the same session is due. A close is never superseded."""
    return any(
        later.type == SUPERSEDING_TYPES.get(slot.type) and later.scheduled_at <= now
        for later in _iterate_exchange_slots(slot.slot_date)
    )


def _iterate_exchange_slots(day: date) -> Iterator[Slot]:
    if session := calendar.get_session(Market.KOSPI, day):
        yield Slot(BriefType.KR_OPEN, day, session.opens_at + SEOUL_SLOT_OFFSET)
        yield Slot(BriefType.KR_CLOSE, day, session.closes_at + SEOUL_SLOT_OFFSET)
    if calendar.get_session(Market.US, day):
        for brief_type, local_time in US_SLOT_TIMES.items():
            local_datetime = datetime.combine(day, local_time, calendar.get_time_zone(Market.US))
            yield Slot(brief_type, day, local_datetime.astimezone(UTC))


def _iterate_weekend_slots(day: date, time_zones: Collection[str]) -> Iterator[Slot]:
    if day.weekday() == calendar.SATURDAY:
        for time_zone in time_zones:
            local_datetime = datetime.combine(day, WEEKEND_SLOT_TIME, ZoneInfo(time_zone))
            yield Slot(BriefType.WEEKEND, day, local_datetime.astimezone(UTC), time_zone)
