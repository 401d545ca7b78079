"""Answers about how the holdings moved in a session or over a period."""

from collections.abc import Callable
from dataclasses import replace
from decimal import Decimal

from portfolio_brief.ask.answers.context import AnswerContext
from portfolio_brief.ask.answers.phrases import (
    describe_exclusion,
    describe_missing_values,
    describe_named_entries,
    format_dates,
    format_subject,
)
from portfolio_brief.ask.parsing.days import parse_day
from portfolio_brief.ask.parsing.periods import Period, get_trailing_period, parse_period
from portfolio_brief.core.choices import Market
from portfolio_brief.generation.korean import attach_particle
from portfolio_brief.generation.markup import join_sentences
from portfolio_brief.generation.moves import describe_move, observe_quote
from portfolio_brief.generation.wording import format_date
from portfolio_brief.markets.calendar import ONE_DAY
from portfolio_brief.markets.snapshots import get_daily_snapshot, get_period_snapshot
from portfolio_brief.portfolio.valuation import InstrumentValuation


def answer_day_change(context: AnswerContext) -> str:
    context = select_named_dates(context)
    if context.start_date:
        return _describe_period_change(context)
    if parse_day(context.text, context.today) and _lacks_prices(context):
        return _describe_missing_period(context)
    return _describe_change(context)


def answer_period_return(context: AnswerContext) -> str:
    if parse_period(context.text, context.today) or parse_day(context.text, context.today):
        return answer_day_change(context)
    default_period = get_trailing_period(context.today, 1, "month")
    return _describe_period_change(_select_period(context, default_period))


def answer_on_named_day(
    write_answer: Callable[[AnswerContext], str], context: AnswerContext
) -> str:
    """Run `write_answer`, which states values, with the closes of the day in the question."""
    day = parse_day(context.text, context.today)
    if day is None or day >= context.today:
        return write_answer(context)
    context = _select_day(context)
    if _lacks_prices(context):
        return _describe_missing_period(context)
    when = format_date(day, context.generation.language)
    method = context.translate(
        en=f"This values your current holdings as of {when}.",
        ko=f"현재 보유 수량을 {when} 기준 종가로 계산했어요.",
    )
    return join_sentences(method, write_answer(context))


def select_named_dates(context: AnswerContext) -> AnswerContext:
    """Value the positions over the period or on the day that the question names."""
    period = parse_period(context.text, context.today)
    return _select_period(context, period) if period else _select_day(context)


def describe_price_move(context: AnswerContext, entry: InstrumentValuation) -> str:
    holding = context.select_instruments(lambda instrument: instrument == entry.instrument)
    return describe_move(
        context.generation,
        entry.instrument,
        entry.quote,
        when=format_dates(holding),
        start_date=context.start_date,
    )


def describe_missing_history(context: AnswerContext) -> str:
    if context.start_date:
        return _describe_missing_period(context)
    return context.translate(
        en="I have no earlier close to compare your holdings with.",
        ko="비교할 이전 종가가 없어서 등락을 계산할 수 없어요.",
    )


def add_price_effect(context: AnswerContext, entry: InstrumentValuation) -> str | None:
    """Register how much the entry's price move changed the total."""
    amount = context.get_amount(entry.price_effect)
    if not amount or entry.quote is None:
        return None
    name = context.generation.add_name(entry.instrument)
    label = context.translate(en=f"{name} change in value", ko=f"{name} 평가금액 변동")
    observation = observe_quote(entry.quote, context.start_date)
    return context.generation.add_amount(amount, label, observation, is_signed=True)


def _select_day(context: AnswerContext) -> AnswerContext:
    day = parse_day(context.text, context.today)
    if day is None:
        return context
    return replace(context, snapshot=get_daily_snapshot(context.instrument_ids, day))


def _select_period(context: AnswerContext, period: Period) -> AnswerContext:
    # A market east of the user can already be on the next date.
    end = period.end + ONE_DAY if period.end == context.today else period.end
    snapshot = get_period_snapshot(context.instrument_ids, period.start, end)
    return replace(context, snapshot=snapshot, start_date=period.start)


def _lacks_prices(context: AnswerContext) -> bool:
    """Return whether the question is about priced instruments, and none of them has a quote."""
    entries = context.named_entries or context.entries
    quotes = [entry.quote for entry in entries if entry.instrument.market != Market.CASH]
    return bool(quotes) and not any(quotes)


def _describe_missing_period(context: AnswerContext) -> str:
    return context.translate(
        en="I have no prices for that period. Price history goes back about a year.",
        ko="그 기간의 시세가 없어요. 과거 시세는 약 1년 치까지 볼 수 있어요.",
    )


def _describe_period_change(context: AnswerContext) -> str:
    entries = context.named_entries or context.entries
    has_history = any(entry.day_change_pct is not None for entry in entries)
    if _lacks_prices(context) or (not has_history and any(entry.quote for entry in entries)):
        return _describe_missing_period(context)
    method = context.translate(
        en="This values your current holdings at past closes.",
        ko="현재 보유 수량을 과거 종가로 계산한 결과예요.",
    )
    return join_sentences(_describe_change(context), method if has_history else None)


def _describe_change(context: AnswerContext) -> str:
    if context.start_date and context.observation.trading_date <= context.start_date:
        return context.translate(
            en="There has been no trading in that period yet.",
            ko="그 기간에는 아직 거래가 없었어요.",
        )
    if context.named_entries:
        return describe_named_entries(context, _describe_holding_change)
    change = context.get_amount(context.valuation.day_change)
    change_pct = context.get_amount(context.valuation.day_change_pct)
    if change is None or change_pct is None:
        return describe_missing_history(context)
    uncompared = [
        entry for entry in context.entries if entry.quote and entry.day_change_pct is None
    ]
    return join_sentences(
        _describe_total_change(context, change, change_pct),
        _describe_largest_contribution(context),
        describe_missing_values(context),
        describe_exclusion(context, uncompared, en="no earlier close", ko="이전 종가가 없어"),
    )


def _describe_total_change(context: AnswerContext, change: Decimal, change_pct: Decimal) -> str:
    subject, when = format_subject(context), format_dates(context)
    if change == 0:
        return context.translate(
            en=f"{subject} did not change {when}.", ko=f"{subject} {when} 변동이 없었어요."
        )
    generation, observation = context.generation, context.change_observation
    label = context.translate(en="Change in total value", ko="총 평가금액 변동")
    amount = generation.add_amount(change, label, observation, is_signed=True)
    percent = generation.add_percent(change_pct, label, observation, is_signed=True)
    return context.translate(
        en=f"{subject} {'gained' if change > 0 else 'lost'} {amount}, or {percent}, {when}.",
        ko=f"{subject} {when} {amount}({percent}) {'늘었어요' if change > 0 else '줄었어요'}.",
    )


def _describe_largest_contribution(context: AnswerContext) -> str | None:
    def get_effect(entry: InstrumentValuation) -> Decimal:
        return context.get_amount(entry.price_effect) or Decimal(0)

    entry = max(context.entries, key=lambda entry: abs(get_effect(entry)))
    if len(context.entries) == 1 or (amount := add_price_effect(context, entry)) is None:
        return None
    name = context.generation.add_name(entry.instrument)
    is_gain = get_effect(entry) > 0
    return context.translate(
        en=f"{name} mattered most: it {'gained' if is_gain else 'lost'} {amount}.",
        ko=f"영향이 가장 컸던 {attach_particle(name, '은/는')} {amount} "
        f"{'늘었어요' if is_gain else '줄었어요'}.",
    )


def _describe_holding_change(context: AnswerContext, entry: InstrumentValuation) -> str:
    move = describe_price_move(context, entry)
    amount = add_price_effect(context, entry)
    if amount is None or entry.day_change_pct is None:
        return move
    is_gain = entry.day_change_pct > 0
    effect = context.translate(
        en=f"Your position {'gained' if is_gain else 'lost'} {amount}.",
        ko=f"평가금액은 {amount} {'늘었어요' if is_gain else '줄었어요'}.",
    )
    return join_sentences(move, effect)
