"""A sync reads every account without holding a lock, then applies the result in one transaction."""

import logging
from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.shortcuts import get_object_or_404
from django.utils import timezone

from portfolio_brief.brokerage.encryption import decrypt_tokens
from portfolio_brief.brokerage.gateway import (
    AuthorizationError,
    Snapshot,
    Tokens,
    get_brokerage_gateway,
)
from portfolio_brief.brokerage.models import BrokerageConnection, ConnectionStatus
from portfolio_brief.brokerage.resolution import ResolvedSnapshot, resolve_snapshot
from portfolio_brief.brokerage.schedule import RETRY_INTERVAL
from portfolio_brief.brokerage.writes import lock_connection, save_snapshot, set_tokens
from portfolio_brief.core.errors import ProblemError
from portfolio_brief.core.events import EventType, publish_user_event
from portfolio_brief.core.http import ExternalServiceError

logger = logging.getLogger(__name__)

TOKEN_EXPIRY_MARGIN = timedelta(minutes=1)


def sync_connection(connection_id: UUID) -> None:
    """Update the holdings, or keep them and mark the connection as broken."""
    started_at = timezone.now()
    with suppress(Http404):  # The connection can be deleted at any point.
        connection = get_object_or_404(
            BrokerageConnection.objects.exclude(status=ConnectionStatus.PENDING), id=connection_id
        )
        try:
            _apply_snapshot(connection, resolve_snapshot(_fetch_snapshot(connection)), started_at)
        except AuthorizationError:
            _mark_broken(connection, started_at, next_sync_at=None)
        except (ExternalServiceError, ProblemError):
            logger.exception("Brokerage sync failed", extra={"connection_id": connection_id})
            _mark_broken(connection, started_at, next_sync_at=started_at + RETRY_INTERVAL)


def _fetch_snapshot(connection: BrokerageConnection) -> Snapshot:
    gateway = get_brokerage_gateway()
    tokens = decrypt_tokens(connection.encrypted_tokens)
    if tokens.expires_at is None or timezone.now() < tokens.expires_at - TOKEN_EXPIRY_MARGIN:
        with suppress(AuthorizationError):  # An access token can be rejected before it expires.
            return gateway.fetch_snapshot(tokens.access_token)
    return gateway.fetch_snapshot(_refresh_tokens(connection.id, tokens).access_token)


@transaction.atomic
def _refresh_tokens(connection_id: UUID, expired_tokens: Tokens) -> Tokens:
    """Hold the connection's lock, because a rotating refresh token is valid only once."""
    connection = get_object_or_404(
        BrokerageConnection.objects.select_for_update(), id=connection_id
    )
    tokens = decrypt_tokens(connection.encrypted_tokens)
    if tokens != expired_tokens:
        return tokens
    if tokens.refresh_token is None:
        raise AuthorizationError("The access token expired, and there is no refresh token.")
    new_tokens = get_brokerage_gateway().refresh_tokens(tokens.refresh_token)
    set_tokens(connection, new_tokens)
    connection.save()
    return new_tokens


@transaction.atomic
def _apply_snapshot(
    connection: BrokerageConnection, snapshot: ResolvedSnapshot, fetched_at: datetime
) -> None:
    connection = lock_connection(connection.user_id, connection.id)
    has_newer_snapshot = connection.last_synced_at and connection.last_synced_at > fetched_at
    if not has_newer_snapshot:
        save_snapshot(connection, snapshot, fetched_at)


def _mark_broken(
    connection: BrokerageConnection, started_at: datetime, *, next_sync_at: datetime | None
) -> None:
    """Skip the update if a later sync or a reconnection has succeeded since `started_at`."""
    connections = BrokerageConnection.objects.filter(
        id=connection.id, last_synced_at__lte=started_at
    )
    if connections.update(status=ConnectionStatus.BROKEN, next_sync_at=next_sync_at):
        publish_user_event(connection.user_id, EventType.CONNECTION_CHANGED)
