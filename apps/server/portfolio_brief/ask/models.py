import uuid

from django.conf import settings
from django.db import models
from django.utils import timezone

from portfolio_brief.generation.models import GeneratedTextModel

MAX_QUESTION_LENGTH = 300


class MessageRole(models.TextChoices):
    USER = "user"
    ASSISTANT = "assistant"


class AskMessage(GeneratedTextModel):
    """A question, whose `body` is plain text, or an answer, whose `body` refers to figures."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, db_index=False)
    role = models.CharField(max_length=9, choices=MessageRole)
    # Orders a user's thread. A question and its answer can have the same `created_at`.
    sequence_number = models.PositiveIntegerField()
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=("user", "sequence_number"), name="ask_message_unique_sequence_number"
            ),
        )

    def __str__(self) -> str:
        return f"Message {self.sequence_number} of user {self.user_id}"


class QuestionCounter(models.Model):
    """The number of questions answered on `date`, the latest local date on which the user asked."""

    user = models.OneToOneField(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, primary_key=True
    )
    date = models.DateField()
    question_count = models.PositiveSmallIntegerField(default=0)

    def __str__(self) -> str:
        return f"Question counter of user {self.user_id}"
