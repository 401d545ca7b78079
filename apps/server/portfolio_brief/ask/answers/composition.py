"""Answers about allocation, concentration and gaps, in the sentences that the review uses."""

import re
from dataclasses import replace

from portfolio_brief.ask.answers.context import AnswerContext
from portfolio_brief.ask.answers.holdings import describe_position
from portfolio_brief.ask.answers.phrases import (
    add_total,
    describe_missing_prices,
    describe_missing_values,
    describe_named_entries,
)
from portfolio_brief.ask.answers.replies import describe_empty_group
from portfolio_brief.ask.parsing.scopes import Group, find_groups
from portfolio_brief.generation import composition_text
from portfolio_brief.generation.gap_text import describe_gaps
from portfolio_brief.generation.korean import attach_particle
from portfolio_brief.generation.markup import join_paragraphs, join_sentences
from portfolio_brief.portfolio.composition import analyze_composition
from portfolio_brief.portfolio.valuation import measure_concentration

_ASKS_FOR_SECTORS = re.compile(r"sector|industr|\btech|semi|chip|섹터|업종|산업|기술주|반도체")
_ASKS_FOR_CURRENCIES = re.compile(r"currenc|(?<!in )\b(?:dollars?|usd|won|krw)\b|통화|달러|원화")
_ASKS_FOR_OTHER_ASSETS = re.compile(
    r"\b(?:bonds?|fixed income|gold|commodit\w+)\b|채권|원자재|\b금[은이도]?\b"
)


def answer_allocation(context: AnswerContext) -> str:
    if context.named_entries:
        return describe_named_entries(context, describe_position)
    if measure_concentration(context.entries) is None:
        return describe_missing_prices(context)
    arguments = (context.generation, analyze_composition(context.entries), context.observation)
    if _ASKS_FOR_SECTORS.search(context.text):
        shares = composition_text.describe_sectors(*arguments)
    elif _ASKS_FOR_CURRENCIES.search(context.text):
        shares = composition_text.describe_currencies(*arguments)
    else:
        shares = join_sentences(
            *(_describe_group_value(context, group) for group in find_groups(context.text)),
            composition_text.describe_asset_classes(*arguments),
        )
    return join_sentences(
        shares or composition_text.describe_asset_classes(*arguments),
        describe_missing_values(context),
    )


def answer_concentration(context: AnswerContext) -> str:
    concentration = measure_concentration(context.entries)
    if concentration is None:
        return describe_missing_prices(context)
    summary = composition_text.describe_concentration(
        context.generation, concentration, context.observation
    )
    sectors = None
    if _ASKS_FOR_SECTORS.search(context.text):
        composition = analyze_composition(context.entries)
        sectors = composition_text.describe_sectors(
            context.generation, composition, context.observation
        )
    return join_paragraphs(
        describe_named_entries(context, describe_position),
        join_sentences(sectors, summary, describe_missing_values(context)),
    )


def answer_coverage_gaps(context: AnswerContext) -> str:
    gaps = describe_gaps(context.generation, analyze_composition(context.entries))
    if not _ASKS_FOR_OTHER_ASSETS.search(context.text):
        return gaps
    limitation = context.translate(
        en="Bonds and commodities aren’t tracked here, and a fund of them counts as a stock.",
        ko="채권과 원자재는 따로 집계하지 않고, 이를 담은 ETF는 주식으로 분류해요.",
    )
    return join_sentences(limitation, gaps)


def _describe_group_value(context: AnswerContext, group: Group) -> str | None:
    subset = context.select_instruments(group.contains)
    if not subset.positions:
        return describe_empty_group(context, group)
    value = add_total(replace(subset, group=group))
    return value and context.translate(
        en=f"You have {value} in {group.name_en}.",
        ko=f"{attach_particle(group.name_ko, '은/는')} {attach_particle(value, '이에요/예요')}.",
    )
