import uuid

from django.conf import settings
from django.db import models

from portfolio_brief.generation.models import GeneratedTextModel


class ReviewTrigger(models.TextChoices):
    CONNECT = "connect"
    CHANGE = "change"


class Review(GeneratedTextModel):
    """A user's latest review; a new one replaces it."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.OneToOneField(settings.AUTH_USER_MODEL, on_delete=models.CASCADE)
    trigger = models.CharField(max_length=7, choices=ReviewTrigger)
    data_as_of = models.DateField()
    top_instrument = models.ForeignKey("markets.Instrument", on_delete=models.PROTECT)
    concentration_top1_pct = models.DecimalField(max_digits=5, decimal_places=2)
    is_concentrated = models.BooleanField()
    hhi = models.DecimalField(max_digits=5, decimal_places=4)
    # In the shape of `AllocationsSerializer`.
    allocations = models.JSONField()
    created_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Review of user {self.user_id}"


class ReviewRequest(models.Model):
    """Exists while a user's holdings have changed since their review."""

    user = models.OneToOneField(settings.AUTH_USER_MODEL, on_delete=models.CASCADE)
    trigger = models.CharField(max_length=7, choices=ReviewTrigger)
    due_at = models.DateTimeField(db_index=True)
    # Tells a finishing run whether the holdings changed again while it ran.
    change_count = models.PositiveIntegerField(default=0)
    has_waited_for_prices = models.BooleanField(default=False)

    def __str__(self) -> str:
        return f"Review request of user {self.user_id}"
