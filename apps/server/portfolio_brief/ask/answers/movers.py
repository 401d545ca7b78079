"""Answers about which holdings moved, and the news about them."""

import re
from datetime import datetime, time
from decimal import Decimal

from portfolio_brief.ask.answers.changes import (
    describe_missing_history,
    describe_price_move,
    select_named_dates,
)
from portfolio_brief.ask.answers.context import MAX_NAMED_HOLDING_COUNT, AnswerContext
from portfolio_brief.ask.answers.phrases import describe_named_entries
from portfolio_brief.ask.parsing.days import parse_day
from portfolio_brief.ask.parsing.periods import parse_period
from portfolio_brief.core.choices import Market
from portfolio_brief.generation.markup import join_paragraphs, join_sentences
from portfolio_brief.generation.news import describe_news, get_citable_headlines
from portfolio_brief.markets.calendar import get_time_zone
from portfolio_brief.portfolio.valuation import InstrumentValuation

MOVER_COUNT = 3

_ASKS_FOR_RISES = re.compile(
    r"\b(?:winners?|gain\w*|best|up|rose|green|jump\w*|lead\w+|carr\w+|help\w*)\b|오른|올랐|올라|상승|급등|효자"
)
_ASKS_FOR_FALLS = re.compile(
    r"\b(?:los\w+|worst|down|fell|drop\w*|red|drag\w*|hurt\w*|tank\w*|laggards?|declin\w+)\b"
    r"|떨어|빠진|빠졌|내린|내렸|하락|급락|꼴[찌등]|부진"
)


def answer_top_movers(context: AnswerContext) -> str:
    context = select_named_dates(context)
    if all(entry.day_change_pct is None for entry in context.entries):
        return describe_missing_history(context)
    movers = _rank_movers(context)
    asks_for_rises = bool(_ASKS_FOR_RISES.search(context.text))
    asks_for_falls = bool(_ASKS_FOR_FALLS.search(context.text))
    if movers and not asks_for_rises and not asks_for_falls:
        return _describe_ranking(context, movers, en="moved", ko="움직인")

    rises = [entry for entry in movers if _get_change(entry) > 0]
    falls = [entry for entry in movers if _get_change(entry) < 0]
    return join_paragraphs(
        _describe_ranking(context, rises, en="rose", ko="오른") if asks_for_rises else None,
        _describe_ranking(context, falls, en="fell", ko="내린") if asks_for_falls else None,
    ) or _describe_ranking(context, [], en="moved", ko="움직인")


def answer_holding_news(context: AnswerContext) -> str:
    context = select_named_dates(context)
    entries = context.named_entries[:MAX_NAMED_HOLDING_COUNT] or _rank_movers(context)[:MOVER_COUNT]
    headlines_by_id = get_citable_headlines(
        [entry.instrument.id for entry in entries],
        context.snapshot,
        now=_get_news_cutoff(context),
        language=context.generation.language,
        period_start=context.start_date,
    )

    def describe_entry(context: AnswerContext, entry: InstrumentValuation) -> str:
        headlines = headlines_by_id.get(entry.instrument.id, [])
        # A headline in the other language often repeats the first one.
        others = [item for item in headlines[1:] if item.language == headlines[0].language]
        return join_sentences(
            describe_price_move(context, entry),
            describe_news(context.generation, entry.instrument, headlines),
            describe_news(context.generation, entry.instrument, others)
            if context.named_entries and others
            else None,
        )

    if context.named_entries:
        return describe_named_entries(context, describe_entry)
    return join_paragraphs(*(describe_entry(context, entry) for entry in entries)) or (
        context.translate(
            en="None of your holdings has a price move to look into.",
            ko="가격이 움직인 종목이 없어서 살펴볼 소식이 없어요.",
        )
    )


def _get_news_cutoff(context: AnswerContext) -> datetime:
    """A move on a past day is not shown with later news. The day ends last in New York."""
    period = parse_period(context.text, context.today)
    last_day = period.end if period else parse_day(context.text, context.today)
    now = context.generation.now
    if last_day is None or last_day >= context.today:
        return now
    return min(now, datetime.combine(last_day, time.max, get_time_zone(Market.US)))


def _get_change(entry: InstrumentValuation) -> Decimal:
    return entry.day_change_pct or Decimal(0)


def _rank_movers(context: AnswerContext) -> list[InstrumentValuation]:
    """Return the holdings whose price changed, the largest percentage first."""
    movers = [entry for entry in context.entries if entry.day_change_pct]
    return sorted(movers, key=lambda entry: -abs(_get_change(entry)))


def _describe_ranking(
    context: AnswerContext, entries: list[InstrumentValuation], *, en: str, ko: str
) -> str:
    """`en` and `ko` are the verb that `entries` have in common."""
    if not entries:
        return context.translate(en=f"None of your holdings {en}.", ko=f"{ko} 종목은 없어요.")
    introduction = context.translate(
        en=f"Here is what {en} most.", ko=f"많이 {ko} 순서대로 알려 드릴게요."
    )
    moves = [describe_price_move(context, entry) for entry in entries[:MOVER_COUNT]]
    return join_sentences(introduction, *moves)
