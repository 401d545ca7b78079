"""Edits that prepare a model's draft for being read later: named days and explicit signs."""

import re
from datetime import date, timedelta

from portfolio_brief.core.choices import Market
from portfolio_brief.generation.context import Draft, GenerationContext
from portfolio_brief.generation.figures import Figure
from portfolio_brief.generation.guards.day_mentions import DayMention, find_day_mentions
from portfolio_brief.generation.guards.patterns import split_sentences
from portfolio_brief.generation.markup import join_paragraphs, join_sentences, split_paragraphs
from portfolio_brief.generation.masking import Masker
from portfolio_brief.generation.validation import (
    find_figure_signs,
    get_figure_market,
    is_misdated,
    split_clauses,
)
from portfolio_brief.generation.wording import format_date
from portfolio_brief.markets.calendar import get_local_date

# "Today" is a noun after a preposition, in the possessive, or as the subject. Otherwise it is an
# adverb, and its date needs "on".
_NOUN_BEFORE_PATTERN = re.compile(
    r"\b(?:of|for|since|from|until|through|by|with|to|as|versus|before|after)\s$", re.IGNORECASE
)
_NOUN_AFTER_PATTERN = re.compile(r"['’]s\b|:| (?:was|is|brought|marked|saw|will)\b")
# A Korean date ends in 일, so the particle that followed 어제 or 간밤 changes.
_PARTICLES_AFTER_DATE = {"는": "은", "가": "이", "를": "을", "와": "과", "으로": "로", "였": "이었"}
_PARTICLE_PATTERN = re.compile("|".join(_PARTICLES_AFTER_DATE))


def name_relative_days(context: GenerationContext, draft: Draft) -> Draft:
    """Replace each relative day with a date: its figure's, when it dates a figure."""
    masker = Masker(context)
    body = masker.mask(draft.body)
    lead_figure = next((figure for _, figure in masker.find_figures(body)), None)

    def rewrite(sentence: str) -> str:
        figure = next((figure for _, figure in masker.find_figures(sentence)), lead_figure)
        clauses = []
        for clause in split_clauses(sentence):
            figure = next((figure for _, figure in masker.find_figures(clause)), figure)
            clauses.append(_replace_relative_days(context, clause, figure))
        return "".join(clauses)

    def is_ambiguous(sentence: str) -> bool:
        """On a Saturday, "markets are closed today" would become false with Friday's date."""
        return (
            lead_figure is not None
            and not masker.find_figures(sentence)
            and any(mention.days_ago for mention in find_day_mentions(sentence))
            and is_misdated(context, sentence, lead_figure)
        )

    paragraphs = [
        join_sentences(*(rewrite(text) for text in split_sentences(part) if not is_ambiguous(text)))
        for part in split_paragraphs(body)
    ]
    return Draft(
        headline=masker.unmask(rewrite(masker.mask(draft.headline))),
        body=masker.unmask(join_paragraphs(*paragraphs)),
    )


def add_missing_signs(context: GenerationContext, draft: Draft) -> Draft:
    """Write + or − on each gain or loss whose direction no word states."""
    masker = Masker(context)
    body = masker.mask(draft.body)
    for mask, figure, stated_sign in list(find_figure_signs(context, masker, body)):
        if figure.is_signed and figure.value and stated_sign is None:
            sign = "+" if figure.value > 0 else "−"
            body = body.replace(mask, masker.unmask(mask).replace("[", f"[{sign}"))
    return Draft(headline=draft.headline, body=masker.unmask(body))


def _replace_relative_days(context: GenerationContext, clause: str, figure: Figure | None) -> str:
    for mention in reversed(find_day_mentions(clause)):
        if mention.days_ago:
            day = format_date(_resolve_day(context, mention, figure), context.language)
            join_date = _join_korean_date if context.is_korean else _join_english_date
            clause = join_date(clause, mention, day)
    return clause


def _resolve_day(context: GenerationContext, mention: DayMention, figure: Figure | None) -> date:
    if figure is not None and mention.dates_figure:
        return figure.trading_date
    market = get_figure_market(figure) if figure else Market.US
    return get_local_date(market, context.now) - timedelta(days=mention.days_ago[0])


def _join_english_date(clause: str, mention: DayMention, day: str) -> str:
    before, after = clause[: mention.start], clause[mention.end :]
    if _NOUN_BEFORE_PATTERN.search(before) or _NOUN_AFTER_PATTERN.match(after):
        return f"{before}{day}{after}"
    preposition = "On" if clause[mention.start].isupper() else "on"
    return f"{before}{preposition} {day}{after}"


def _join_korean_date(clause: str, mention: DayMention, day: str) -> str:
    before, after = clause[: mention.start], clause[mention.end :]
    if match := _PARTICLE_PATTERN.match(after):
        after = _PARTICLES_AFTER_DATE[match[0]] + after[match.end() :]
    return f"{before}{day}{after}"
