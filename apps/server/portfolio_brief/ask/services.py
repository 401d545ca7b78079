from pathlib import Path

from django.db import transaction
from django.db.models import Max
from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed

from portfolio_brief.accounts.locks import lock_user
from portfolio_brief.accounts.models import User
from portfolio_brief.ask.answers import AnswerContext, write_answer
from portfolio_brief.ask.answers.facts import add_portfolio_facts
from portfolio_brief.ask.classifier import Intent, classify_question
from portfolio_brief.ask.models import AskMessage, MessageRole
from portfolio_brief.ask.parsing.scopes import detect_language, find_currency
from portfolio_brief.ask.selectors import get_recent_turns
from portfolio_brief.generation.context import Draft, GenerationContext
from portfolio_brief.generation.generated_text import GeneratedText
from portfolio_brief.generation.services import generate_text, is_model_configured
from portfolio_brief.markets.snapshots import get_snapshot
from portfolio_brief.portfolio.selectors import get_positions

PROMPT_PATH = Path(__file__).parent / "prompts" / "answer.md"
MODEL_TIMEOUT_SECONDS = 20
MAX_ANSWER_WORDS = 120
REFUSED_INTENTS = (Intent.RECOMMENDATION, Intent.PREDICTION)


def generate_answer(user: User, question: str) -> GeneratedText:
    """Answer from `user`'s holdings. A refusal is always the template's, never the model's."""
    context = build_answer_context(user, question)
    classification = context.classification
    is_refused = classification.intent in REFUSED_INTENTS and not classification.is_unmatched
    use_model = is_model_configured() and not is_refused
    if use_model:
        context.generation.turns = get_recent_turns(user)
        add_portfolio_facts(context)
    return generate_text(
        context.generation, lambda _: Draft(write_answer(context)), use_model=use_model
    )


def build_answer_context(user: User, question: str) -> AnswerContext:
    positions = get_positions(user.id)
    instruments = {position.instrument.id: position.instrument for position in positions}
    classification = classify_question(question, instruments.values())
    now = timezone.now()
    generation = GenerationContext(
        language=detect_language(question, default=user.language),
        currency=find_currency(classification.normalized_text) or user.display_currency,
        now=now,
        prompt_path=PROMPT_PATH,
        seed=question,
        max_words=MAX_ANSWER_WORDS,
        model_timeout_seconds=MODEL_TIMEOUT_SECONDS,
        question=question,
    )
    today = now.astimezone(user.zone_info).date()
    return AnswerContext(generation, classification, list(positions), get_snapshot(), today)


@transaction.atomic
def store_turn(user: User, question: str, answer: GeneratedText) -> list[AskMessage]:
    """Append the question and its answer to the thread, and return both messages."""
    if lock_user(user.id) is None:
        raise AuthenticationFailed
    thread = AskMessage.objects.filter(user=user)
    last_number = thread.aggregate(number=Max("sequence_number", default=0))["number"]
    return AskMessage.objects.bulk_create(
        [
            AskMessage(
                user=user, role=MessageRole.USER, sequence_number=last_number + 1, body=question
            ),
            AskMessage(
                user=user,
                role=MessageRole.ASSISTANT,
                sequence_number=last_number + 2,
                **answer.to_model_fields(),
            ),
        ]
    )
