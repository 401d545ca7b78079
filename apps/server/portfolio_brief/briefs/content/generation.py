"""From positions and a slot's market data to the stored fields of a brief."""

from collections.abc import Callable, Sequence
from datetime import date, datetime
from pathlib import Path
from typing import Any

from portfolio_brief.briefs.content.contributions import build_contributions
from portfolio_brief.briefs.content.first import write_first
from portfolio_brief.briefs.content.pre_open import write_pre_open
from portfolio_brief.briefs.content.session import write_seoul_session, write_us_session
from portfolio_brief.briefs.content.story import Story
from portfolio_brief.briefs.content.weekend import write_weekend
from portfolio_brief.briefs.jobs import MODEL_TIMEOUT_SECONDS
from portfolio_brief.briefs.market_data import SlotMarketData
from portfolio_brief.core.choices import BriefType, Currency
from portfolio_brief.generation.context import Draft, GenerationContext
from portfolio_brief.generation.services import generate_text
from portfolio_brief.portfolio.positions import Position
from portfolio_brief.portfolio.valuation import value_portfolio

PROMPT_DIRECTORY = Path(__file__).parent / "prompts"
MIN_WORD_COUNT = 100
MAX_WORD_COUNT = 200
MAX_WEEKEND_WORD_COUNT = 350

TEMPLATE_WRITERS: dict[str, Callable[[Story], Draft]] = {
    BriefType.US_PRE: write_pre_open,
    BriefType.US_MID: write_us_session,
    BriefType.US_CLOSE: write_us_session,
    BriefType.KR_OPEN: write_seoul_session,
    BriefType.KR_CLOSE: write_seoul_session,
    BriefType.WEEKEND: write_weekend,
    BriefType.FIRST: write_first,
}


def build_story(
    positions: Sequence[Position],
    market_data: SlotMarketData,
    *,
    language: str,
    currency: str,
    seed: str,
    now: datetime,
) -> Story:
    valuation = value_portfolio(positions, market_data.snapshot)
    # Without an exchange rate, holdings have a total only in their own currency.
    known_currencies = [
        candidate
        for candidate in (currency, *Currency.values)
        if valuation.total_value.get_amount(candidate) is not None
    ]
    brief_type = market_data.slot.type
    context = GenerationContext(
        language=language,
        currency=known_currencies[0] if known_currencies else currency,
        now=now,
        prompt_path=PROMPT_DIRECTORY / f"{brief_type}.md",
        seed=seed,
        min_words=MIN_WORD_COUNT,
        max_words=MAX_WEEKEND_WORD_COUNT if brief_type == BriefType.WEEKEND else MAX_WORD_COUNT,
        model_timeout_seconds=MODEL_TIMEOUT_SECONDS,
    )
    return Story(context, market_data, valuation)


def generate_brief_fields(story: Story, *, use_model: bool) -> dict[str, Any]:
    write_template = TEMPLATE_WRITERS[story.slot.type]
    text = generate_text(story.context, lambda _: write_template(story), use_model=use_model)
    return {
        **text.to_model_fields(),
        "headline": text.headline,
        "language": story.context.language,
        "data_as_of": _get_data_date(story),
        "contributions": build_contributions(story),
        "contributions_start_date": story.change_observation.start_date,
        "contributions_date": story.change_observation.trading_date,
    }


def _get_data_date(story: Story) -> date:
    """The date of the session that a brief reports on, or of older prices if its own are late."""
    if story.slot.type in (BriefType.FIRST, BriefType.WEEKEND):
        if story.valuation.trading_dates:
            return story.valuation.trading_dates[-1]
    elif index_quote := story.market_data.index_quotes.get(story.slot.market):
        return index_quote.trading_date
    return story.slot.session.date
