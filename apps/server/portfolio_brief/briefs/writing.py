"""The text step of a brief's job."""

import logging
from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Case, Value, When

from portfolio_brief.briefs.audio.services import NO_AUDIO
from portfolio_brief.briefs.audio.storage import DELETE_FILES_HANDLER
from portfolio_brief.briefs.content.generation import build_story, generate_brief_fields
from portfolio_brief.briefs.first_brief import schedule_rewrite
from portfolio_brief.briefs.jobs import (
    MAX_ATTEMPT_COUNT,
    build_enqueued_job,
    claim_jobs,
    enqueue_job,
    finish_job,
    select_leased,
)
from portfolio_brief.briefs.market_data import SlotMarketData, load_market_data
from portfolio_brief.briefs.models import Brief, BriefStatus, JobStep
from portfolio_brief.briefs.sample_profiles import SAMPLE_PROFILES
from portfolio_brief.briefs.slots import Slot, is_superseded
from portfolio_brief.core.choices import BriefType
from portfolio_brief.core.cleanup import schedule_cleanup
from portfolio_brief.core.events import Event, EventType, build_event, publish_user_events
from portfolio_brief.core.queues import Queue
from portfolio_brief.markets.choices import InstrumentKind
from portfolio_brief.markets.news.services import refresh_headlines
from portfolio_brief.markets.snapshots import get_snapshot
from portfolio_brief.portfolio.positions import Position
from portfolio_brief.portfolio.sample import get_sample_positions
from portfolio_brief.portfolio.selectors import get_positions_by_user
from portfolio_brief.portfolio.valuation import combine_by_instrument, value_portfolio

logger = logging.getLogger(__name__)

MAX_MODEL_WAIT = timedelta(minutes=15)
RECENT_ACTIVITY = timedelta(days=3)

# A brief that is being rewritten stays readable.
_CLAIMED_STATUS = Case(
    When(status=BriefStatus.READY, then=Value(BriefStatus.READY)),
    default=Value(BriefStatus.GENERATING),
)


def write_pending_briefs(brief_ids: Collection[UUID], now: datetime) -> None:
    briefs_by_slot = defaultdict(list)
    for brief in claim_jobs(brief_ids, JobStep.TEXT, now, status=_CLAIMED_STATUS):
        if brief.job_attempt_count > MAX_ATTEMPT_COUNT:
            finish_job(brief, status=BriefStatus.READY if brief.body else BriefStatus.FAILED)
        else:
            briefs_by_slot[Slot(brief.type, brief.slot_date, brief.scheduled_at)].append(brief)
    for slot, briefs in briefs_by_slot.items():
        _write_slot_briefs(slot, briefs, now)


def _write_slot_briefs(slot: Slot, briefs: list[Brief], now: datetime) -> None:
    positions_by_user = _load_positions(briefs)
    if slot.type == BriefType.FIRST:
        for positions in positions_by_user.values():
            _refresh_lead_headlines(positions)
    instrument_ids = {
        position.instrument.id for positions in positions_by_user.values() for position in positions
    }
    market_data = load_market_data(slot, instrument_ids, now)
    is_slot_superseded = is_superseded(slot, now)

    user_events: list[tuple[UUID, Event]] = []
    for brief in briefs:
        positions = positions_by_user[brief.user_id]
        if is_slot_superseded or not positions:
            _cancel_brief(brief)
        elif _write_brief(brief, positions, market_data, now) and brief.user_id:
            fields = {"brief_id": brief.id, "brief_type": slot.type, "slot_date": slot.slot_date}
            user_events.append((brief.user_id, build_event(EventType.BRIEF_READY, **fields)))
    publish_user_events(user_events)


def _load_positions(briefs: list[Brief]) -> dict[UUID | None, Sequence[Position]]:
    user_ids = [brief.user_id for brief in briefs if brief.user_id]
    positions_by_user: dict[UUID | None, Sequence[Position]] = {}
    positions_by_user.update(get_positions_by_user(user_ids).items())
    if len(user_ids) < len(briefs):
        positions_by_user[None] = get_sample_positions()
    return positions_by_user


def _refresh_lead_headlines(positions: Sequence[Position]) -> None:
    """Fetch the news of the one holding whose move a first brief describes."""
    holdings = combine_by_instrument(value_portfolio(positions, get_snapshot()))
    instruments = [holding.instrument for holding in holdings]
    refresh_headlines([item for item in instruments if item.kind != InstrumentKind.CASH][:1])


def _cancel_brief(brief: Brief) -> None:
    if brief.status == BriefStatus.READY:
        finish_job(brief)
    else:
        select_leased(brief).delete()


def _write_brief(
    brief: Brief, positions: Sequence[Position], market_data: SlotMarketData, now: datetime
) -> bool:
    """Return whether the text was stored. After an error, the lease expires and it is retried."""
    profile = brief.user or SAMPLE_PROFILES[brief.language]
    is_in_time = brief.type == BriefType.FIRST or now - brief.created_at < MAX_MODEL_WAIT
    try:
        story = build_story(
            positions,
            market_data,
            language=profile.language,
            currency=profile.display_currency,
            seed=str(brief.id),
            now=now,
        )
        fields = generate_brief_fields(story, use_model=is_in_time and brief.job_attempt_count == 1)
    except Exception:
        logger.exception("Writing a brief failed", extra={"brief_id": brief.id})
        return False
    if not _store_text(brief, fields, now):
        return False
    is_first_version = brief.type == BriefType.FIRST and not brief.body
    if is_first_version and brief.user_id and not story.valuation.is_complete:
        # The prices of a large import, or after a gateway failure, arrive in the background.
        schedule_rewrite(brief.user_id, now)
    return True


@transaction.atomic
def _store_text(brief: Brief, fields: dict[str, Any], now: datetime) -> bool:
    audio_queue = _get_audio_queue(brief, now)
    audio_job = build_enqueued_job(JobStep.AUDIO, audio_queue, now) if audio_queue else {}
    values = {**fields, **NO_AUDIO, **audio_job}
    if not finish_job(brief, status=BriefStatus.READY, generated_at=now, **values):
        return False
    if brief.audio_key:
        schedule_cleanup(DELETE_FILES_HANDLER, [brief.audio_key])
    if audio_queue:
        enqueue_job(brief.id, JobStep.AUDIO, audio_queue)
    return True


def _get_audio_queue(brief: Brief, now: datetime) -> Queue | None:
    """Return None if the audio is recorded only when the brief is opened."""
    if brief.type == BriefType.FIRST:
        return Queue.INTERACTIVE
    last_active_at = brief.user.last_active_at if brief.user else now
    return Queue.AUDIO if last_active_at and now - last_active_at < RECENT_ACTIVITY else None
