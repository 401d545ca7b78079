from django.db.models import QuerySet

from portfolio_brief.accounts.models import User
from portfolio_brief.ask.models import AskMessage
from portfolio_brief.generation.context import Turn
from portfolio_brief.generation.markup import strip_references

RECENT_TURN_COUNT = 3


def get_thread(user: User) -> QuerySet[AskMessage]:
    """Return the user's messages, newest first."""
    return AskMessage.objects.filter(user=user).order_by("-sequence_number")


def get_recent_turns(user: User) -> list[Turn]:
    """Return the last questions with their answers as plain text, oldest first."""
    bodies = list(get_thread(user).values_list("body", flat=True)[: 2 * RECENT_TURN_COUNT])[::-1]
    return [
        Turn(question, strip_references(answer))
        for question, answer in zip(bodies[::2], bodies[1::2], strict=True)
    ]
