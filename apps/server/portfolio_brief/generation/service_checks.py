"""One real call to the language model and to the synthesizer, for `manage.py check_services`."""

from django.conf import settings

from portfolio_brief.core.choices import Language
from portfolio_brief.generation.generators import request_completion
from portfolio_brief.generation.services import is_model_configured
from portfolio_brief.generation.speech.services import narrate_text

CHECK_PROMPT = 'Reply with this JSON object: {"headline": "OK", "paragraphs": ["OK"]}'


def check_language_model() -> str:
    if not is_model_configured():
        return "not configured; templates write every text"
    request_completion(
        [{"role": "user", "content": CHECK_PROMPT}], max_tokens=200, timeout_seconds=60
    )
    return f"{settings.LLM_MODEL} returned structured output"


def check_speech() -> str:
    narration = narrate_text(
        headline="", body="Speech works.", figures=[], language=Language.ENGLISH
    )
    engine = settings.SPEECH_MODEL if settings.SPEECH_BASE_URL else "espeak-ng"
    return f"{engine} returned {narration.duration_seconds} seconds of audio"
