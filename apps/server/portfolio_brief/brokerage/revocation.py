"""Revocation runs from a cleanup record, so it outlives the connection and retries until done."""

from typing import Any

from portfolio_brief.accounts.models import User
from portfolio_brief.brokerage.encryption import decrypt_tokens
from portfolio_brief.brokerage.gateway import get_brokerage_gateway
from portfolio_brief.brokerage.models import BrokerageConnection
from portfolio_brief.core.cleanup import schedule_cleanup

CLEANUP_HANDLER_NAME = "revoke_brokerage_tokens"


def schedule_revocation(encrypted_tokens: str) -> None:
    if encrypted_tokens:
        schedule_cleanup(CLEANUP_HANDLER_NAME, encrypted_tokens)


def schedule_user_revocations(user: User, **kwargs: Any) -> None:
    """Receive `account_deleting`. The lock waits for a refresh that is rotating the tokens."""
    for connection in BrokerageConnection.objects.filter(user=user).select_for_update():
        schedule_revocation(connection.encrypted_tokens)


def revoke_encrypted_tokens(encrypted_tokens: str) -> None:
    get_brokerage_gateway().revoke_tokens(decrypt_tokens(encrypted_tokens))
