"""Runs every guard on a draft."""

import re
from collections.abc import Iterator
from datetime import timedelta
from enum import StrEnum

from portfolio_brief.core.choices import Market
from portfolio_brief.generation.context import Draft, GenerationContext
from portfolio_brief.generation.figures import Figure
from portfolio_brief.generation.guards import contains_advice, has_date_violation
from portfolio_brief.generation.guards.amounts import contains_amount, find_numbers
from portfolio_brief.generation.guards.day_mentions import find_day_mentions
from portfolio_brief.generation.guards.directions import find_stated_signs
from portfolio_brief.generation.guards.patterns import compile_any, split_sentences
from portfolio_brief.generation.markup import REFERENCE_PATTERN, count_words, split_paragraphs
from portfolio_brief.generation.masking import Masker

MAX_HEADLINE_LENGTH = 120

_UNKNOWN_REFERENCE_PATTERN = re.compile(r"[{}]|\((?:figure|source):")
_MARKUP_PATTERN = compile_any(
    r"[<>\[\]`*|]|&#?\w+;|\)\(|://|\bwww\.|\b(?:javascript|mailto|tel):|@",
    r"[a-z\d]\.(?-i:[a-z]{2,})\b",
    r"(?m:^(?:#(?!# )|- ))",
)
_HANGUL_PATTERN = re.compile(r"[가-힣]")
_CLAUSE_BOUNDARY_PATTERN = re.compile(r"(; |,? (?:while|whereas) |, (?:and|but) |지만,? |고, )")


class Violation(StrEnum):
    """Each value is the correction that the model receives with its second attempt."""

    UNKNOWN_FIGURE = "Use only the listed figure and headline ids, written like {f1}."
    MISSING_FIGURES = "Use the listed figures in the paragraphs, and none in the headline."
    TYPED_NUMBER = "Do not type amounts, percentages or other numbers. Use figure ids."
    WRONG_SUBJECT = "Use each figure only for the instrument that its label names."
    WRONG_DIRECTION = "Each direction word must agree with the direction of its figure."
    MARKUP = "Write plain text, without links, web addresses, HTML or markdown."
    WRONG_DATE = "Name each figure's own date. Never write today or yesterday."
    ADVICE = "Do not recommend or suggest buying, selling, holding or any other action."
    WRONG_LENGTH = "Keep within the word limits, and write a short headline if one is required."
    WRONG_LANGUAGE = "Write in the required language."
    MALFORMED = "Reply with one complete JSON object that follows the schema."


def find_violations(
    context: GenerationContext, draft: Draft, reference: Draft | None = None
) -> list[Violation]:
    """Check `draft`. It may repeat the undated counts of `reference`, the template's draft."""
    reference = reference or draft
    masker = Masker(context)
    headline, body = masker.mask(draft.headline), masker.mask(draft.body)
    text = f"{headline}\n{body}"
    known_text = masker.mask("\n".join([reference.headline, reference.body, *context.facts]))
    has_figures = bool(masker.find_figures(body))

    checks = {
        Violation.UNKNOWN_FIGURE: _UNKNOWN_REFERENCE_PATTERN.search(text),
        Violation.MISSING_FIGURES: REFERENCE_PATTERN.search(draft.headline)
        or (masker.find_figures(masker.mask(reference.body)) and not has_figures),
        Violation.TYPED_NUMBER: contains_amount(text)
        or find_numbers(text) - find_numbers(known_text),
        Violation.WRONG_SUBJECT: any(
            _has_misattributed_figure(context, text) for text in split_paragraphs(draft.body)
        ),
        Violation.WRONG_DIRECTION: any(
            sign is not None and figure.is_signed and sign * figure.value < 0
            for _, figure, sign in find_figure_signs(context, masker, body)
        ),
        Violation.MARKUP: _MARKUP_PATTERN.search(text),
        Violation.WRONG_DATE: _has_wrong_date(context, masker, text),
        Violation.ADVICE: contains_advice(text, context.language),
        Violation.WRONG_LENGTH: not _has_valid_length(context, draft, reference),
        Violation.WRONG_LANGUAGE: bool(_HANGUL_PATTERN.search(body)) != context.is_korean,
    }
    return [violation for violation, is_violated in checks.items() if is_violated]


def find_figure_signs(
    context: GenerationContext, masker: Masker, masked_text: str
) -> Iterator[tuple[str, Figure, int | None]]:
    """Yield each figure's mask, the figure, and the sign that the words around it state."""
    for sentence in split_sentences(masked_text):
        figures = masker.find_figures(sentence)
        starts = [0, *(match.end() for match, _ in figures)]
        ends = [*(match.start() for match, _ in figures), len(sentence)]
        segments = [sentence[start:end] for start, end in zip(starts, ends, strict=True)]
        signs = find_stated_signs(segments, is_korean=context.is_korean)
        for (match, figure), sign in zip(figures, signs, strict=True):
            yield match[0], figure, sign


def split_clauses(sentence: str) -> list[str]:
    """Split `sentence` where its subject can change. Joining the parts restores it."""
    return _CLAUSE_BOUNDARY_PATTERN.split(sentence)


def get_figure_market(figure: Figure) -> str:
    """A figure across markets follows New York, the last of them to reach a date."""
    return figure.market or Market.US


def is_misdated(context: GenerationContext, text: str, figure: Figure) -> bool:
    """A figure over a period may be given any day of that period."""
    day_count = (figure.trading_date - (figure.start_date or figure.trading_date)).days + 1
    return all(
        has_date_violation(
            text,
            context.language,
            market=get_figure_market(figure),
            trading_date=figure.trading_date - timedelta(days=offset),
            now=context.now,
        )
        for offset in range(day_count)
    )


def _has_misattributed_figure(context: GenerationContext, paragraph: str) -> bool:
    """Return whether `paragraph` names instruments, but not the one that a figure is about."""
    mentioned_names = {name for name in context.names if name in paragraph}
    for reference in REFERENCE_PATTERN.finditer(paragraph):
        if figure := context.figures.get(reference["id"]):
            subjects = {name for name in context.names if name in figure.label}
            if subjects and mentioned_names and subjects.isdisjoint(mentioned_names):
                return True
    return False


def _has_wrong_date(context: GenerationContext, masker: Masker, masked_text: str) -> bool:
    text_figures = [figure for _, figure in masker.find_figures(masked_text)]
    for sentence in split_sentences(masked_text):
        for clause in split_clauses(sentence):
            figures = [figure for _, figure in masker.find_figures(clause)]
            # A relative day in a clause without figures refers to the text's lead figure.
            if not figures and any(mention.days_ago for mention in find_day_mentions(clause)):
                figures = text_figures[:1]
            if any(is_misdated(context, clause, figure) for figure in figures):
                return True
    return False


def _has_valid_length(context: GenerationContext, draft: Draft, reference: Draft) -> bool:
    if reference.headline and not 0 < len(draft.headline) <= MAX_HEADLINE_LENGTH:
        return False
    min_words = min(context.min_words, count_words(reference.body))
    return min_words <= count_words(draft.body) <= context.max_words
