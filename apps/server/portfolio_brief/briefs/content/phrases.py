"""Sentence templates, written side by side in English and Korean."""

from collections.abc import Sequence
from string import Formatter
from typing import Any, cast

from portfolio_brief.generation.context import GenerationContext
from portfolio_brief.generation.korean import Particle, attach_particle

Variants = str | Sequence[str]


class _PhraseFormatter(Formatter):
    """Adds two format specifications to `str.format`.

    `{change:rose|fell}` selects a word by the sign of a number, or by the truth of a boolean.
    `{name:은/는}` attaches the form of a Korean particle that follows the value.
    """

    def format_field(self, value: Any, format_spec: str) -> str:
        if "|" in format_spec:
            positive_word, negative_word = format_spec.split("|")
            return positive_word if value > 0 else negative_word
        if "/" in format_spec:
            return attach_particle(value, cast(Particle, format_spec))
        return str(value)


_FORMATTER = _PhraseFormatter()


def format_phrase(context: GenerationContext, *, en: Variants, ko: Variants, **values: Any) -> str:
    """Fill in one variant in the context's language. An empty value leaves no double space."""
    variants = context.translate(en=en, ko=ko)
    template = variants if isinstance(variants, str) else context.choose(*variants)
    return " ".join(_FORMATTER.format(template, **values).split()).replace(" ,", ",")
