"""Events for open sockets. An event names what changed, and the app refetches it."""

from collections.abc import Iterable
from enum import StrEnum
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

PUBLIC_GROUP = "public"

Event = dict[str, Any]


class EventType(StrEnum):
    QUOTES_UPDATED = "quotes.updated"
    HOLDINGS_CHANGED = "holdings.changed"
    BRIEF_READY = "brief.ready"
    AUDIO_READY = "audio.ready"
    REVIEW_READY = "review.ready"
    CONNECTION_CHANGED = "connection.changed"
    # Not forwarded to the app: it makes each socket of the user check its token again.
    TOKENS_REVOKED = "tokens.revoked"


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def build_event(event_type: EventType, **fields: object) -> Event:
    return {"type": event_type.value, **{name: str(value) for name, value in fields.items()}}


def publish_public_event(event_type: EventType) -> None:
    _publish_on_commit([(PUBLIC_GROUP, build_event(event_type))])


def publish_user_event(user_id: UUID, event_type: EventType, **fields: object) -> None:
    publish_user_events([(user_id, build_event(event_type, **fields))])


def publish_user_events(user_events: Iterable[tuple[UUID, Event]]) -> None:
    """Publish many events over one Redis connection."""
    _publish_on_commit([(get_user_group(user_id), event) for user_id, event in user_events])


def _publish_on_commit(group_events: list[tuple[str, Event]]) -> None:
    # A lost event only delays the app until its next refetch, so a failure is logged, not raised.
    transaction.on_commit(lambda: send_to_groups(group_events), robust=True)


@async_to_sync
async def send_to_groups(group_events: list[tuple[str, Event]]) -> None:
    channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    for group, event in group_events:
        await channel_layer.group_send(group, {"type": "forward_event", "event": event})
