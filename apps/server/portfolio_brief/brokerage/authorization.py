"""The visit to the aggregator's portal, for a new connection or a reconnection."""

import logging
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from portfolio_brief.accounts.tokens import hash_secret
from portfolio_brief.brokerage.encryption import decrypt_text, encrypt_text, encrypt_tokens
from portfolio_brief.brokerage.errors import (
    AlreadyConnectedError,
    BrokerageNotConfiguredError,
    BrokerageUnavailableError,
    ConnectionLimitError,
    InvalidStateError,
)
from portfolio_brief.brokerage.gateway import (
    Tokens,
    get_brokerage_gateway,
    is_brokerage_configured,
)
from portfolio_brief.brokerage.models import BrokerageConnection, ConnectionStatus, PortalSession
from portfolio_brief.brokerage.resolution import ResolvedSnapshot, resolve_snapshot
from portfolio_brief.brokerage.revocation import schedule_revocation
from portfolio_brief.brokerage.selectors import get_confirmed_connections
from portfolio_brief.brokerage.writes import (
    delete_connection,
    lock_connection,
    save_snapshot,
    set_tokens,
)
from portfolio_brief.core.http import ExternalServiceError
from portfolio_brief.portfolio.writes import lock_holdings

logger = logging.getLogger(__name__)

MAX_CONNECTION_COUNT = 10
PORTAL_SESSION_LIFETIME = timedelta(minutes=30)


@dataclass(frozen=True)
class Portal:
    connection_id: UUID
    portal_url: str
    return_url: str


@transaction.atomic
def start_connection(user_id: UUID) -> Portal:
    """Create a pending connection, in place of any that the user left unconfirmed."""
    lock_holdings(user_id)
    if get_confirmed_connections(user_id).count() >= MAX_CONNECTION_COUNT:
        detail = f"A user can have at most {MAX_CONNECTION_COUNT} connections."
        raise ConnectionLimitError(detail, limit=MAX_CONNECTION_COUNT)
    pending = BrokerageConnection.objects.filter(user_id=user_id, status=ConnectionStatus.PENDING)
    for abandoned_connection in pending.select_for_update():
        delete_connection(abandoned_connection)
    connection = BrokerageConnection.objects.create(
        user_id=user_id, institution=settings.BROKERAGE_INSTITUTION
    )
    return _create_portal_session(connection)


@transaction.atomic
def start_reconnection(user_id: UUID, connection_id: UUID) -> Portal:
    return _create_portal_session(lock_connection(user_id, connection_id))


def complete_authorization(
    user_id: UUID, connection_id: UUID, *, code: str, state: str
) -> BrokerageConnection:
    """Redeem `code` and read the positions. A failure revokes a newly issued grant."""
    code_verifier = _consume_portal_session(user_id, connection_id, state)
    try:
        tokens = get_brokerage_gateway().exchange_code(code=code, code_verifier=code_verifier)
        return _import_with_tokens(user_id, connection_id, tokens)
    except ExternalServiceError as error:
        logger.exception("Brokerage authorization failed", extra={"connection_id": connection_id})
        raise BrokerageUnavailableError from error


def _create_portal_session(connection: BrokerageConnection) -> Portal:
    if not is_brokerage_configured():
        raise BrokerageNotConfiguredError
    state, code_verifier = secrets.token_urlsafe(32), secrets.token_urlsafe(64)
    PortalSession(
        connection=connection,
        state_hash=hash_secret(state),
        encrypted_code_verifier=encrypt_text(code_verifier),
        expires_at=timezone.now() + PORTAL_SESSION_LIFETIME,
    ).save()
    portal_url = get_brokerage_gateway().build_portal_url(state=state, code_verifier=code_verifier)
    return Portal(connection.id, portal_url, settings.BROKERAGE_REDIRECT_URI)


@transaction.atomic
def _consume_portal_session(user_id: UUID, connection_id: UUID, state: str) -> str:
    session = PortalSession.objects.filter(
        connection=lock_connection(user_id, connection_id),
        state_hash=hash_secret(state),
        expires_at__gt=timezone.now(),
    ).first()
    if session is None:
        raise InvalidStateError
    session.delete()
    return decrypt_text(session.encrypted_code_verifier)


def _import_with_tokens(user_id: UUID, connection_id: UUID, tokens: Tokens) -> BrokerageConnection:
    fetched_at = timezone.now()
    try:
        snapshot = resolve_snapshot(get_brokerage_gateway().fetch_snapshot(tokens.access_token))
        return _save_authorization(user_id, connection_id, tokens, snapshot, fetched_at)
    except Exception:
        if not _is_grant_in_use(user_id, tokens):
            schedule_revocation(encrypt_tokens(tokens))
        raise


def _is_grant_in_use(user_id: UUID, tokens: Tokens) -> bool:
    """Return whether revoking `tokens` could end the grant of a confirmed connection."""
    connections = get_confirmed_connections(user_id).exclude(provider_authorization_id="")
    return connections.filter(provider_authorization_id=tokens.authorization_id).exists()


@transaction.atomic
def _save_authorization(
    user_id: UUID,
    connection_id: UUID,
    tokens: Tokens,
    snapshot: ResolvedSnapshot,
    fetched_at: datetime,
) -> BrokerageConnection:
    connection = lock_connection(user_id, connection_id)
    other_connections = get_confirmed_connections(user_id).exclude(id=connection_id)
    if other_connections.filter(account_ids__overlap=snapshot.account_ids).exists():
        raise AlreadyConnectedError
    # Revoking a token can end its whole grant (RFC 7009), which the new tokens may share.
    if tokens.authorization_id not in ("", connection.provider_authorization_id):
        schedule_revocation(connection.encrypted_tokens)
    set_tokens(connection, tokens)
    save_snapshot(connection, snapshot, fetched_at)
    return connection
