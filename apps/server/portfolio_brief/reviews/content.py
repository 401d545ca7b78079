"""The figures and the text of a review."""

from functools import partial
from pathlib import Path
from typing import Any

from django.utils import timezone

from portfolio_brief.accounts.models import User
from portfolio_brief.generation.composition_text import (
    describe_asset_classes,
    describe_concentration,
    describe_currencies,
    describe_overlaps,
    describe_sectors,
)
from portfolio_brief.generation.context import Draft, GenerationContext, Observation
from portfolio_brief.generation.gap_text import describe_gaps
from portfolio_brief.generation.korean import attach_particle
from portfolio_brief.generation.markup import HEADING_PREFIX, join_paragraphs, join_sentences
from portfolio_brief.generation.observations import observe_portfolio
from portfolio_brief.generation.services import generate_text
from portfolio_brief.generation.wording import join_list
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.profiles import refresh_profiles
from portfolio_brief.portfolio.composition import Composition, Share, analyze_composition
from portfolio_brief.portfolio.decimals import round_half_up
from portfolio_brief.portfolio.selectors import get_portfolio_valuation
from portfolio_brief.portfolio.valuation import (
    Concentration,
    combine_by_instrument,
    measure_concentration,
)

PROMPT_PATH = Path(__file__).parent / "prompts" / "review.md"
MAX_NAMED_UNPRICED_COUNT = 3
# The largest holdings get their sectors before the review; the rest may follow in the background.
MAX_INLINE_PROFILE_COUNT = 10


def build_review_fields(user: User, *, requires_all_prices: bool) -> dict[str, Any] | None:
    """The content fields of a `Review`; None while the prices that it needs are missing."""
    valuation = get_portfolio_valuation(user.pk)
    entries = combine_by_instrument(valuation)
    concentration = measure_concentration(entries)
    if concentration is None or (requires_all_prices and not valuation.is_complete):
        return None

    refresh_profiles(entry.instrument for entry in entries[:MAX_INLINE_PROFILE_COUNT])
    now = timezone.now()
    composition = analyze_composition(entries)
    observation = observe_portfolio(valuation, now)
    unpriced = [entry.instrument for entry in entries if entry.weight_pct is None]
    context = GenerationContext(
        language=user.language,
        currency=user.display_currency,
        now=now,
        prompt_path=PROMPT_PATH,
        min_words=40,
        max_words=250,
    )
    writer = partial(write_review_text, composition, concentration, unpriced, observation)
    return {
        **generate_text(context, writer).to_model_fields(),
        "data_as_of": observation.trading_date,
        "top_instrument": concentration.top.instrument,
        "concentration_top1_pct": round_half_up(concentration.top_weight_pct, 2),
        "is_concentrated": concentration.is_concentrated,
        "hhi": round_half_up(concentration.hhi, 4),
        "allocations": {
            "asset_class": _dump_shares(composition.asset_classes),
            "sector": _dump_shares(composition.sectors),
            "currency": _dump_shares(composition.currencies),
        },
    }


def write_review_text(
    composition: Composition,
    concentration: Concentration,
    unpriced: list[Instrument],
    observation: Observation,
    context: GenerationContext,
) -> Draft:
    return Draft(
        join_paragraphs(
            HEADING_PREFIX + context.translate(en="What you own", ko="무엇을 가지고 있나요"),
            join_sentences(
                describe_asset_classes(context, composition, observation),
                _describe_unpriced(context, unpriced),
            ),
            describe_sectors(context, composition, observation),
            describe_currencies(context, composition, observation),
            HEADING_PREFIX
            + context.translate(en="How concentrated it is", ko="얼마나 쏠려 있나요"),
            describe_concentration(context, concentration, observation),
            describe_overlaps(context, composition, observation),
            HEADING_PREFIX + context.translate(en="What it leaves out", ko="무엇이 빠져 있나요"),
            describe_gaps(context, composition),
        )
    )


def _describe_unpriced(context: GenerationContext, instruments: list[Instrument]) -> str | None:
    if not instruments:
        return None
    names = [context.add_name(instrument) for instrument in instruments[:MAX_NAMED_UNPRICED_COUNT]]
    if len(instruments) > MAX_NAMED_UNPRICED_COUNT:
        names.append(context.translate(en="several others", ko="그 밖의 몇 종목"))
    listed_names = join_list(names, context.language)
    return context.translate(
        en=f"These shares leave out {listed_names}, for which we have no price.",
        ko=f"{attach_particle(listed_names, '은/는')} 시세가 없어서 비중에서 빠졌어요.",
    )


def _dump_shares(shares: list[Share]) -> list[dict[str, str | int]]:
    return [{"key": share.key, "percent": share.rounded_pct} for share in shares]
