import uuid
from typing import ClassVar, Self
from zoneinfo import ZoneInfo

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from portfolio_brief.core.choices import BriefType, Currency, Language


def get_default_notify_types() -> list[str]:
    return list(BriefType.values)


class User(AbstractBaseUser):
    """The sign-in identity and the profile. Every row of a user cascades from this one."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(unique=True)
    display_currency = models.CharField(max_length=3, choices=Currency, default=Currency.USD)
    language = models.CharField(max_length=2, choices=Language, default=Language.ENGLISH)
    time_zone = models.CharField(max_length=64, default="America/New_York")
    notify_types = ArrayField(
        models.CharField(max_length=16, choices=BriefType),
        default=get_default_notify_types,
        blank=True,
    )
    push_token = models.CharField(max_length=512, null=True, blank=True)  # noqa: DJ001
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    # Updated at most once an hour. Null until the address is verified by a first sign-in.
    last_active_at = models.DateTimeField(null=True, editable=False)

    objects: ClassVar[BaseUserManager[Self]] = BaseUserManager()

    USERNAME_FIELD = "email"

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)


class DeviceToken(models.Model):
    """One device's session token. Only its SHA-256 hash is stored."""

    key_hash = models.CharField(max_length=64, primary_key=True)
    user = models.ForeignKey(User, on_delete=models.CASCADE)
    last_used_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Token of user {self.user_id}"


class AuthorizationCode(models.Model):
    """The single-use code that the browser returns to the app, bound to its PKCE challenge."""

    code_hash = models.CharField(max_length=64, primary_key=True)
    user = models.ForeignKey(User, on_delete=models.CASCADE)
    code_challenge = models.CharField(max_length=43)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Authorization code of user {self.user_id}"
