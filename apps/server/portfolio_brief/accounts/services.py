from datetime import timedelta
from typing import Any

from django.contrib.sessions.backends.db import SessionStore
from django.db import transaction
from django.utils import timezone

from portfolio_brief.accounts.models import AuthorizationCode, User
from portfolio_brief.accounts.signals import account_deleting, profile_changed
from portfolio_brief.accounts.tokens import delete_idle_tokens
from portfolio_brief.core.events import EventType, publish_user_event

UNVERIFIED_USER_RETENTION = timedelta(days=1)


@transaction.atomic
def update_profile(user: User, values: dict[str, Any]) -> None:
    # Unlike `save()`, an UPDATE cannot reinsert an account that was deleted concurrently.
    if not values or not User.objects.filter(pk=user.pk).update(**values):
        return
    changed_fields = {name for name, value in values.items() if getattr(user, name) != value}
    user.refresh_from_db(fields=list(values))
    if changed_fields:
        profile_changed.send(sender=User, user=user, changed_fields=changed_fields)


def apply_device_preferences(user: User, preferences: dict[str, Any]) -> None:
    """Adopt the device's zone and language. An existing account keeps its display currency."""
    if user.last_active_at is not None:
        preferences = {**preferences, "display_currency": user.display_currency}
    update_profile(user, preferences)


@transaction.atomic
def delete_account(user: User) -> None:
    # The lock waits for the user's running writes, so the receivers see all of their rows.
    locked_user = User.objects.select_for_update().filter(pk=user.pk).first()
    if locked_user is None:
        return
    account_deleting.send(sender=User, user=locked_user)
    publish_user_event(locked_user.pk, EventType.TOKENS_REVOKED)
    locked_user.delete()


def delete_expired_sign_in_data() -> None:
    now = timezone.now()
    User.objects.filter(
        last_active_at=None, created_at__lt=now - UNVERIFIED_USER_RETENTION
    ).delete()
    AuthorizationCode.objects.filter(expires_at__lt=now).delete()
    delete_idle_tokens()
    SessionStore.clear_expired()
