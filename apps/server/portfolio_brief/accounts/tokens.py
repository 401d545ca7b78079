"""Per-device session tokens."""

import hashlib
import secrets
from datetime import timedelta

from django.utils import timezone

from portfolio_brief.accounts.models import DeviceToken, User
from portfolio_brief.core.events import EventType, publish_user_event

IDLE_TIMEOUT = timedelta(days=90)
ACTIVITY_RESOLUTION = timedelta(hours=1)


def hash_secret(secret: str) -> str:
    return hashlib.sha256(secret.encode()).hexdigest()


def issue_token(user: User) -> str:
    key = secrets.token_urlsafe(32)
    token = DeviceToken.objects.create(key_hash=hash_secret(key), user=user)
    User.objects.filter(pk=user.pk).update(last_active_at=token.last_used_at)
    return key


def authenticate_token(key: str) -> DeviceToken | None:
    """Return the token with its user and record the use; None if it is unknown or idle."""
    try:
        token = DeviceToken.objects.select_related("user").get(pk=hash_secret(key))
    except DeviceToken.DoesNotExist:
        return None
    now = timezone.now()
    idle_duration = now - token.last_used_at
    if idle_duration > IDLE_TIMEOUT:
        return None
    if idle_duration > ACTIVITY_RESOLUTION:
        DeviceToken.objects.filter(pk=token.pk).update(last_used_at=now)
        User.objects.filter(pk=token.user_id).update(last_active_at=now)
    return token


def revoke_token(token: DeviceToken) -> None:
    token.delete()
    publish_user_event(token.user_id, EventType.TOKENS_REVOKED)


def delete_idle_tokens() -> None:
    DeviceToken.objects.filter(last_used_at__lt=timezone.now() - IDLE_TIMEOUT).delete()
