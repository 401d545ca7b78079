"""Which headlines a text may cite, and the sentence that cites one."""

from collections.abc import Collection, Sequence
from datetime import date, datetime

from portfolio_brief.generation.context import GenerationContext
from portfolio_brief.generation.guards.recommendations import is_recommendation
from portfolio_brief.generation.korean import attach_particle
from portfolio_brief.generation.wording import format_date
from portfolio_brief.markets.calendar import get_local_date
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.selectors import get_qualifying_headlines
from portfolio_brief.markets.types import HeadlineData, MarketSnapshot


def get_citable_headlines(
    instrument_ids: Collection[int],
    snapshot: MarketSnapshot,
    *,
    now: datetime,
    language: str,
    period_start: date | None = None,
) -> dict[int, list[HeadlineData]]:
    """Return each instrument's qualifying headlines, without those that recommend a trade."""
    return get_qualifying_headlines(
        instrument_ids,
        snapshot,
        now=now,
        language=language,
        period_start=period_start,
        is_excluded=is_recommendation,
    )


def describe_news(
    context: GenerationContext, instrument: Instrument, headlines: Sequence[HeadlineData]
) -> str:
    """Cite the first headline with its outlet and date. The sentence claims no cause."""
    if not headlines:
        return _describe_missing_news(context)

    headline = headlines[0]
    title = f"“{context.add_source(headline, instrument.market)}”"
    outlet = context.add_literal(headline.source)
    day = format_date(get_local_date(instrument.market, headline.published_at), context.language)
    if context.is_korean:
        return context.choose(
            f"{day} {outlet}에는 {title} 기사가 실렸어요.",
            f"관련 소식으로는 {outlet}의 {day} 기사 {attach_particle(title, '이/가')} 있어요.",
            f"{attach_particle(outlet, '은/는')} {day} {title} 소식을 전했어요.",
            key="news",
        )
    return context.choose(
        f"{outlet} ran the headline {title} on {day}.",
        f"In the news: {title}, from {outlet} on {day}.",
        f"On {day}, {outlet} reported {title}.",
        key="news",
    )


def _describe_missing_news(context: GenerationContext) -> str:
    if context.is_korean:
        return context.choose(
            "관련 뉴스는 찾지 못했어요.", "이 종목을 다룬 새 기사는 찾지 못했어요."
        )
    return context.choose("We found no news about it.", "We found no fresh headline about it.")
