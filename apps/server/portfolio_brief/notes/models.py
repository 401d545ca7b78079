import uuid

from django.db import models

from portfolio_brief.core.choices import Language
from portfolio_brief.generation.models import GeneratedTextModel
from portfolio_brief.markets.models import Instrument


class Note(GeneratedTextModel):
    """What moved one instrument. It holds no user data, so all holders share it."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    instrument = models.ForeignKey(Instrument, on_delete=models.CASCADE, db_index=False)
    language = models.CharField(max_length=2, choices=Language.choices)
    trading_date = models.DateField()
    slot = models.PositiveSmallIntegerField()
    quoted_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["instrument", "language", "trading_date", "slot"], name="unique_note_slot"
            )
        ]

    def __str__(self) -> str:
        return f"Note {self.pk}"
