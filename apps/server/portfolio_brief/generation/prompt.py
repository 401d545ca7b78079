"""The chat messages for one text. Their size is bounded, because some servers truncate silently."""

import json
import re
from collections.abc import Sequence
from functools import cache
from pathlib import Path
from string import Template
from typing import Any

from portfolio_brief.generation.context import Draft, GenerationContext
from portfolio_brief.generation.markup import REFERENCE_PATTERN, strip_references
from portfolio_brief.generation.validation import Violation
from portfolio_brief.generation.wording import format_date

RULES_PATH = Path(__file__).parent / "prompts" / "rules.md"
MAX_DATA_LENGTH = 8000
MAX_TURN_COUNT = 3
MAX_TURN_LENGTH = 400

_EMAIL_PATTERN = re.compile(r"[\w.+-]+@[\w-]+(?:\.[\w-]+)+")


def build_messages(
    context: GenerationContext, reference: Draft, violations: Sequence[Violation]
) -> list[dict[str, str]]:
    instructions = Template(_read_prompt(RULES_PATH)).substitute(
        language=context.translate(en="English", ko="natural Korean (해요체)"),
        min_words=context.min_words,
        max_words=context.max_words,
        task=_read_prompt(context.prompt_path),
    )
    if violations:
        instructions += "\nYour previous reply was rejected. " + " ".join(violations)
    return [
        {"role": "system", "content": instructions},
        {"role": "user", "content": _build_bounded_data(context, reference)},
    ]


@cache
def _read_prompt(path: Path) -> str:
    return path.read_text(encoding="utf-8")


def _build_bounded_data(context: GenerationContext, reference: Draft) -> str:
    """Add the facts, then the unused figures and headlines, until `MAX_DATA_LENGTH` is reached."""
    facts: list[str] = []
    references: list[str] = []
    content = _serialize_data(context, reference, facts, references)
    candidates = [(facts, fact) for fact in context.facts]
    candidates += [(references, text) for text in context.references.values()]
    for target, candidate in candidates:
        target.append(candidate)
        extended_content = _serialize_data(context, reference, facts, references)
        if len(extended_content) > MAX_DATA_LENGTH:
            break
        content = extended_content
    return content


def _serialize_data(
    context: GenerationContext, reference: Draft, facts: list[str], references: list[str]
) -> str:
    all_text = " ".join([reference.body, *facts, *references])
    ids = dict.fromkeys(match["id"] for match in REFERENCE_PATTERN.finditer(all_text))
    data: dict[str, Any] = {
        "draft": {"headline": reference.headline, "body": _replace_references(reference.body)},
        "facts": [_replace_references(fact) for fact in facts],
        "figures": [_describe_figure(context, id_) for id_ in ids if id_ in context.figures],
        "headlines": [_describe_source(context, id_) for id_ in ids if id_ in context.sources],
    }
    if context.question is not None:
        data["question"] = _redact(context.question)
        data["earlier_turns"] = [
            {"question": _redact(turn.question), "answer": _redact(strip_references(turn.answer))}
            for turn in context.turns[-MAX_TURN_COUNT:]
        ]
    return json.dumps(data, ensure_ascii=False, separators=(",", ":"))


def _replace_references(text: str) -> str:
    return REFERENCE_PATTERN.sub(r"{\g<id>}", text)


def _redact(text: str) -> str:
    return _EMAIL_PATTERN.sub("(address)", text)[:MAX_TURN_LENGTH]


def _describe_figure(context: GenerationContext, figure_id: str) -> dict[str, str]:
    figure = context.figures[figure_id]
    description = {
        "id": figure_id,
        "label": figure.label,
        "shows": strip_references(context.references[figure_id]),
        "date": format_date(figure.trading_date, context.language, with_weekday=True),
    }
    if figure.start_date:
        description["since"] = format_date(figure.start_date, context.language)
    if figure.is_signed and figure.value:
        description["direction"] = "up" if figure.value > 0 else "down"
    return description


def _describe_source(context: GenerationContext, source_id: str) -> dict[str, str]:
    source = context.sources[source_id]
    return {
        "id": source_id,
        "title": source.title,
        "outlet": source.source,
        "date": format_date(source.published_date, context.language),
    }
