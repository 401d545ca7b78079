"""The template of a note: the move against the index, the week behind it, and the news."""

from dataclasses import dataclass, replace

from portfolio_brief.generation.context import Draft, GenerationContext
from portfolio_brief.generation.markup import join_sentences
from portfolio_brief.generation.moves import describe_move, observe_quote
from portfolio_brief.generation.news import describe_news
from portfolio_brief.generation.wording import is_flat
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.types import Bar, HeadlineData, QuoteData


@dataclass(frozen=True, slots=True)
class NoteData:
    instrument: Instrument
    quote: QuoteData
    index_quote: QuoteData | None
    week_ago_bar: Bar | None
    headlines: list[HeadlineData]
    is_in_progress: bool


def write_note(data: NoteData, context: GenerationContext) -> Draft:
    move = describe_move(
        context, data.instrument, data.quote, data.index_quote, is_in_progress=data.is_in_progress
    )
    return Draft(join_sentences(move, _describe_week(data, context), _describe_news(data, context)))


def _describe_week(data: NoteData, context: GenerationContext) -> str | None:
    if data.week_ago_bar is None:
        return None
    change_pct = replace(data.quote, previous_close=data.week_ago_bar.close).change_pct
    if change_pct is None or is_flat(change_pct):
        return None
    name = context.add_name(data.instrument)
    change = context.add_percent(
        change_pct,
        context.translate(en=f"{name} change over a week", ko=f"{name} 일주일 등락률"),
        observe_quote(data.quote, data.week_ago_bar.date),
        is_signed=True,
    )
    if change_pct > 0:
        return context.translate(
            en=f"That left {name} {change} higher than a week earlier.",
            ko=f"일주일 전보다는 {change} 높은 가격이에요.",
        )
    return context.translate(
        en=f"That left {name} {change} lower than a week earlier.",
        ko=f"일주일 전보다는 {change} 낮은 가격이에요.",
    )


def _describe_news(data: NoteData, context: GenerationContext) -> str:
    """The app lists the headlines under the text, so the text does not repeat them."""
    if not data.headlines:
        return describe_news(context, data.instrument, [])
    for headline in data.headlines:
        context.add_source(headline, data.instrument.market)
    return context.translate(
        en="These headlines ran around that time.", ko="이 무렵 나온 소식은 아래와 같아요."
    )
