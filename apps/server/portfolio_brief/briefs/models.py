import uuid

from django.conf import settings
from django.db import models
from django.db.models import Q
from django.utils import timezone

from portfolio_brief.core.choices import BriefType, Language
from portfolio_brief.generation.models import GeneratedTextModel


class BriefStatus(models.TextChoices):
    QUEUED = "queued"
    GENERATING = "generating"
    READY = "ready"
    FAILED = "failed"


class AudioStatus(models.TextChoices):
    PENDING = "pending"
    READY = "ready"
    UNAVAILABLE = "unavailable"


class JobStep(models.TextChoices):
    TEXT = "text"
    AUDIO = "audio"


class Brief(GeneratedTextModel):
    """One brief, its audio, and the state of its background job. The sample's `user` is null."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, null=True, blank=True, db_index=False
    )
    type = models.CharField(max_length=8, choices=BriefType)
    language = models.CharField(max_length=2, choices=Language)
    slot_date = models.DateField()
    scheduled_at = models.DateTimeField()
    status = models.CharField(max_length=10, choices=BriefStatus, default=BriefStatus.QUEUED)
    created_at = models.DateTimeField(default=timezone.now)

    data_as_of = models.DateField()
    headline = models.TextField(blank=True, default="")
    contributions = models.JSONField(blank=True, default=list)
    contributions_start_date = models.DateField(null=True, blank=True)
    contributions_date = models.DateField(null=True, blank=True)
    generated_at = models.DateTimeField(null=True, blank=True)
    rewrite_at = models.DateTimeField(null=True, blank=True)

    audio_status = models.CharField(max_length=11, choices=AudioStatus, default=AudioStatus.PENDING)
    audio_key = models.CharField(max_length=200, blank=True, default="")
    audio_duration = models.FloatField(null=True, blank=True)
    paragraph_timings = models.JSONField(blank=True, default=list)
    audio_updated_at = models.DateTimeField(null=True, blank=True)

    # See `jobs.py`. Without a pending job, `job_step` is empty and `job_due_at` is null.
    job_step = models.CharField(max_length=5, choices=JobStep, blank=True, default="")
    job_queue = models.CharField(max_length=16, blank=True, default="")
    job_due_at = models.DateTimeField(null=True, blank=True)
    job_lease_id = models.UUIDField(null=True, blank=True)
    job_attempt_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "type", "slot_date"], name="brief_unique_slot"),
            models.UniqueConstraint(
                fields=["language", "type", "slot_date"],
                condition=Q(user=None),
                name="brief_unique_sample_slot",
            ),
            models.UniqueConstraint(
                fields=["user"], condition=Q(type=BriefType.FIRST), name="brief_unique_first"
            ),
        ]
        indexes = [
            models.Index(fields=["user", "-scheduled_at"], name="brief_user_newest"),
            models.Index(
                fields=["job_due_at"], condition=Q(job_due_at__isnull=False), name="brief_due_job"
            ),
            models.Index(
                fields=["rewrite_at"], condition=Q(rewrite_at__isnull=False), name="brief_rewrite"
            ),
            models.Index(
                fields=["audio_updated_at"],
                condition=Q(audio_status=AudioStatus.READY),
                name="brief_stored_audio",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.type} brief of {self.slot_date}"


class SlotRun(models.Model):
    """A due slot that the dispatcher has seen. It is open while it waits for prices."""

    type = models.CharField(max_length=8, choices=BriefType)
    slot_date = models.DateField()
    time_zone = models.CharField(max_length=64, blank=True, help_text="Weekend Reads only.")
    opened_at = models.DateTimeField()
    is_complete = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["slot_date", "type", "time_zone"], name="slot_run_unique_slot"
            )
        ]

    def __str__(self) -> str:
        return f"{self.type} run of {self.slot_date}"
