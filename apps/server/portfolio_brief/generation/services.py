"""The one path from a context to a finished text."""

import logging

from django.conf import settings

from portfolio_brief.core.http import ExternalServiceError
from portfolio_brief.generation.context import Draft, GenerationContext
from portfolio_brief.generation.generated_text import GeneratedText
from portfolio_brief.generation.generators import (
    LlmGenerator,
    MalformedReplyError,
    TemplateGenerator,
    TemplateWriter,
    TextGenerator,
)
from portfolio_brief.generation.markup import REFERENCE_PATTERN
from portfolio_brief.generation.rewriting import add_missing_signs, name_relative_days
from portfolio_brief.generation.validation import Violation, find_violations

logger = logging.getLogger(__name__)

MAX_MODEL_ATTEMPTS = 2


def is_model_configured() -> bool:
    return bool(settings.LLM_BASE_URL)


def generate_text(
    context: GenerationContext, write_template: TemplateWriter, *, use_model: bool = True
) -> GeneratedText:
    """Return the model's text if one is configured and passes the guards, else the template's."""
    draft = TemplateGenerator(write_template).generate(context)
    if use_model and is_model_configured():
        try:
            draft = _generate_guarded_draft(LlmGenerator(draft), context, draft) or draft
        except ExternalServiceError:
            logger.warning("The language model is unavailable", exc_info=True)

    used_ids = dict.fromkeys(match["id"] for match in REFERENCE_PATTERN.finditer(draft.body))
    return GeneratedText(
        headline=draft.headline,
        body=draft.body,
        figures=[context.figures[id_] for id_ in used_ids if id_ in context.figures],
        sources=[context.sources[id_] for id_ in used_ids if id_ in context.sources],
    )


def _generate_guarded_draft(
    generator: TextGenerator, context: GenerationContext, reference: Draft
) -> Draft | None:
    """Regenerate a rejected draft once. A second wrong relative day is replaced with its date."""
    violations: list[Violation] = []
    for attempt in range(1, MAX_MODEL_ATTEMPTS + 1):
        try:
            draft = generator.generate(context, violations)
        except MalformedReplyError:
            violations = [Violation.MALFORMED]
        else:
            violations = find_violations(context, draft, reference)
            is_repairable = attempt == MAX_MODEL_ATTEMPTS and violations == [Violation.WRONG_DATE]
            if not violations or is_repairable:
                draft = name_relative_days(context, draft)
                violations = find_violations(context, draft, reference)
            if not violations:
                return add_missing_signs(context, draft)
        names = [violation.name for violation in violations]
        logger.info("Rejected a model draft", extra={"attempt": attempt, "violations": names})
    return None
