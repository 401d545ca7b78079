"""The two writers of a text: a feature's template, and an OpenAI-compatible language model."""

import json
import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from time import monotonic
from typing import Any, Protocol

from django.conf import settings

from portfolio_brief.core.http import ExternalServiceError, send_request
from portfolio_brief.generation.context import Draft, GenerationContext
from portfolio_brief.generation.markup import join_paragraphs
from portfolio_brief.generation.prompt import build_messages
from portfolio_brief.generation.validation import Violation

TEMPERATURE = 0.6
# Korean needs up to four tokens a word. The rest is for the headline and the JSON syntax.
TOKENS_PER_WORD = 4
EXTRA_TOKENS = 200
MAX_RESPONSE_BYTES = 256 * 1024
# Longer content comes from a server that ignores max_tokens, and would slow down the guards.
MAX_CONTENT_LENGTH = 10_000

RESPONSE_FORMAT = {
    "type": "json_schema",
    "json_schema": {
        "name": "text",
        "strict": True,
        "schema": {
            "type": "object",
            "properties": {
                "headline": {"type": "string"},
                "paragraphs": {"type": "array", "items": {"type": "string"}},
            },
            "required": ["headline", "paragraphs"],
            "additionalProperties": False,
        },
    },
}

_PLACEHOLDER_PATTERN = re.compile(r"\{([fs]\d+)\}")
_BRACKET_REPLACEMENTS = str.maketrans("[]", "()")

TemplateWriter = Callable[[GenerationContext], Draft]


class MalformedReplyError(Exception):
    """The model replied, but its content is truncated or does not follow the schema."""


class TextGenerator(Protocol):
    def generate(self, context: GenerationContext, violations: Sequence[Violation] = ()) -> Draft:
        """`violations` are the reasons for which the previous draft was rejected."""


@dataclass(frozen=True)
class TemplateGenerator:
    write_template: TemplateWriter

    def generate(self, context: GenerationContext, violations: Sequence[Violation] = ()) -> Draft:
        return self.write_template(context)


@dataclass(frozen=True)
class LlmGenerator:
    """Rewrites `reference`. All calls on one instance share the context's timeout."""

    reference: Draft
    start_time: float = field(default_factory=lambda: monotonic())

    def generate(self, context: GenerationContext, violations: Sequence[Violation] = ()) -> Draft:
        timeout_seconds = context.model_timeout_seconds - (monotonic() - self.start_time)
        if timeout_seconds <= 0:
            raise ExternalServiceError("The language model used up model_timeout_seconds.")
        headline, paragraphs = request_completion(
            build_messages(context, self.reference, violations),
            max_tokens=context.max_words * TOKENS_PER_WORD + EXTRA_TOKENS,
            timeout_seconds=timeout_seconds,
        )
        return Draft(
            headline=_insert_references(context, headline) if self.reference.headline else "",
            body=join_paragraphs(*(_insert_references(context, text) for text in paragraphs)),
        )


def request_completion(
    messages: list[dict[str, str]], *, max_tokens: int, timeout_seconds: float
) -> tuple[str, list[str]]:
    """Return the reply's headline and paragraphs."""
    response = send_request(
        "POST",
        f"{settings.LLM_BASE_URL.rstrip('/')}/chat/completions",
        timeout_seconds=timeout_seconds,
        total_timeout_seconds=timeout_seconds,
        max_response_bytes=MAX_RESPONSE_BYTES,
        headers=build_authorization_headers(settings.LLM_API_KEY),
        json={
            "model": settings.LLM_MODEL,
            "messages": messages,
            "temperature": TEMPERATURE,
            "max_tokens": max_tokens,
            "stream": False,
            "response_format": RESPONSE_FORMAT,
        },
    )
    if not response.is_success:
        raise ExternalServiceError(f"The language model returned status {response.status_code}.")
    try:
        choice = response.json()["choices"][0]
        is_truncated = choice.get("finish_reason") == "length"
        content = json.loads(choice["message"]["content"][:MAX_CONTENT_LENGTH])
    except (ValueError, LookupError, TypeError, AttributeError, RecursionError) as error:
        raise MalformedReplyError(
            "The reply is not a chat completion with JSON content."
        ) from error
    if is_truncated or not _follows_schema(content):
        raise MalformedReplyError("The reply is truncated or does not follow the schema.")
    return content["headline"], content["paragraphs"]


def build_authorization_headers(api_key: str) -> dict[str, str]:
    return {"Authorization": f"Bearer {api_key}"} if api_key else {}


def _follows_schema(content: Any) -> bool:
    return (
        isinstance(content, dict)
        and isinstance(content.get("paragraphs"), list)
        and all(
            isinstance(text, str) and "".join(text.split()).isprintable()
            for text in [content.get("headline"), *content["paragraphs"]]
        )
    )


def _insert_references(context: GenerationContext, text: str) -> str:
    """Replace `{f1}` with its link. An unknown id stays, and a typed link loses its brackets."""
    line = " ".join(text.translate(_BRACKET_REPLACEMENTS).split())
    return _PLACEHOLDER_PATTERN.sub(lambda match: context.references.get(match[1], match[0]), line)
