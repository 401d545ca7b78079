import uuid

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.utils import timezone


class ConnectionStatus(models.TextChoices):
    PENDING = "pending"
    ACTIVE = "active"
    BROKEN = "broken"


class BrokerageConnection(models.Model):
    """One authorization at the aggregator. It is `pending` until the user confirms the import."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE)
    institution = models.TextField()
    status = models.CharField(
        max_length=8, choices=ConnectionStatus.choices, default=ConnectionStatus.PENDING
    )
    provider_authorization_id = models.TextField(blank=True)
    encrypted_tokens = models.TextField(blank=True)
    account_ids = ArrayField(models.TextField(), default=list)
    # What the confirm screen shows and imports. Null before the authorization and after the import.
    pending_positions = models.JSONField(null=True, encoder=DjangoJSONEncoder)
    skipped_rows = models.JSONField(default=list)
    last_synced_at = models.DateTimeField(null=True)
    # Null while only the user can resume syncing, by confirming or reconnecting.
    next_sync_at = models.DateTimeField(null=True, db_index=True)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return str(self.id)


class PortalSession(models.Model):
    """The OAuth `state` and PKCE verifier of a portal visit. The return from it deletes the row."""

    connection = models.OneToOneField(
        BrokerageConnection, primary_key=True, on_delete=models.CASCADE
    )
    state_hash = models.CharField(max_length=64)
    encrypted_code_verifier = models.TextField()
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return str(self.pk)
