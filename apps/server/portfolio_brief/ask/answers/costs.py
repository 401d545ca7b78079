"""Answers about gains and losses against cost."""

from decimal import Decimal

from portfolio_brief.ask.answers.context import MAX_NAMED_HOLDING_COUNT, AnswerContext
from portfolio_brief.ask.answers.phrases import (
    describe_exclusion,
    describe_missing_prices,
    describe_missing_values,
    describe_named_entries,
    format_subject,
    join_items,
)
from portfolio_brief.core.choices import Market
from portfolio_brief.generation.context import Observation
from portfolio_brief.generation.korean import attach_particle
from portfolio_brief.generation.markup import join_paragraphs, join_sentences
from portfolio_brief.portfolio.decimals import calculate_percentage
from portfolio_brief.portfolio.money import convert_amount
from portfolio_brief.portfolio.valuation import InstrumentValuation
from portfolio_brief.portfolio.valuation.rows import get_rate


def answer_cost_gain(context: AnswerContext) -> str:
    if context.named_entries:
        return describe_named_entries(context, _describe_cost_and_gain)
    if all(entry.cost_per_unit is None for entry in context.entries):
        return context.translate(
            en="None of these holdings has a cost on record, so I can’t work out a gain.",
            ko="매입가가 기록된 종목이 없어서 손익을 계산할 수 없어요.",
        )
    gains = [
        (entry, gain)
        for entry in context.entries
        if (gain := _convert_gain(context, entry)) is not None
    ]
    if not gains:
        return describe_missing_prices(context)
    gains.sort(key=lambda pair: -abs(pair[0].cost_gain_pct or Decimal(0)))
    without_cost = [
        entry
        for entry in context.entries
        if entry.cost_per_unit is None and entry.instrument.market != Market.CASH
    ]
    return join_paragraphs(
        join_sentences(
            _describe_total_gain(context, gains),
            describe_exclusion(context, without_cost, en="no cost on record", ko="매입가가 없어"),
            describe_missing_values(context),
        ),
        join_sentences(
            _list_gains(context, [entry for entry, gain in gains if gain > 0], is_gain=True),
            _list_gains(context, [entry for entry, gain in gains if gain < 0], is_gain=False),
        ),
    )


def describe_cost_gain(context: AnswerContext, entry: InstrumentValuation) -> str | None:
    """State the gain in the currency of the cost; None when it is unknown."""
    if entry.cost_gain is None:
        return None
    if entry.cost_gain == 0:
        return context.translate(
            en="The position is level with your cost.", ko="평가금액은 매입금액과 같아요."
        )
    name = context.generation.add_name(entry.instrument)
    gain = _add_gain(
        context,
        context.translate(en=f"{name} gain against cost", ko=f"{name} 평가손익"),
        context.observe_entry(entry),
        entry.cost_gain,
        entry.cost_gain_pct,
        entry.cost_currency,
    )
    return context.translate(
        en=f"The position is {gain} {'above' if entry.cost_gain > 0 else 'below'} your cost.",
        ko=f"매입금액보다 {gain} {'높아요' if entry.cost_gain > 0 else '낮아요'}.",
    )


def _describe_cost_and_gain(context: AnswerContext, entry: InstrumentValuation) -> str:
    generation = context.generation
    name = generation.add_name(entry.instrument)
    if entry.cost_per_unit is None:
        return context.translate(
            en=f"{name} has no complete cost on record, so I can’t work out its gain.",
            ko=f"{attach_particle(name, '은/는')} 매입가 기록이 부족해 손익을 계산할 수 없어요.",
        )
    observation = context.observe_entry(entry)
    label = context.translate(en=f"{name} average cost", ko=f"{name} 평균 매입가")
    cost = generation.add_price(
        entry.cost_per_unit, label, observation, currency=entry.cost_currency
    )
    if entry.quote is None:
        return context.translate(
            en=f"Your average cost for {name} is {cost}. It has no price yet.",
            ko=f"{name} 평균 매입가는 {cost}이고, 아직 시세는 받지 못했어요.",
        )
    label = context.translate(en=f"{name} price", ko=f"{name} 가격")
    price = generation.add_price(
        entry.quote.price, label, observation, currency=entry.quote.currency
    )
    prices = context.translate(
        en=f"Your average cost for {name} is {cost}, and its last price was {price}.",
        ko=f"{name} 평균 매입가는 {cost}, 마지막 가격은 {attach_particle(price, '이에요/예요')}.",
    )
    return join_sentences(prices, describe_cost_gain(context, entry))


def _convert_gain(context: AnswerContext, entry: InstrumentValuation) -> Decimal | None:
    if entry.cost_gain is None:
        return None
    rate = get_rate(context.snapshot)
    return convert_amount(entry.cost_gain, entry.cost_currency, context.generation.currency, rate)


def _describe_total_gain(
    context: AnswerContext, gains: list[tuple[InstrumentValuation, Decimal]]
) -> str:
    total_gain = sum((gain for _, gain in gains), Decimal(0))
    total_value = sum((context.get_amount(entry.value) or 0 for entry, _ in gains), Decimal(0))
    total_cost = total_value - total_gain
    subject = context.translate(en="Your investments’ value", ko="투자한 자산은")
    if context.group:
        subject = format_subject(context)
    label = context.translate(en="Total cost", ko="총 매입금액")
    cost = context.generation.add_amount(total_cost, label, context.observation)
    if total_gain == 0:
        return context.translate(
            en=f"{subject} is level with your cost of {cost}.",
            ko=f"{subject} 매입금액 {attach_particle(cost, '와/과')} 같아요.",
        )
    gain = _add_gain(
        context,
        context.translate(en="Total gain against cost", ko="총 평가손익"),
        context.observation,
        total_gain,
        calculate_percentage(total_gain, total_cost),
        context.generation.currency,
    )
    return context.translate(
        en=f"{subject} is {gain} {'above' if total_gain > 0 else 'below'} your cost of {cost}.",
        ko=f"{subject} 매입금액 {cost}보다 {gain} {'높아요' if total_gain > 0 else '낮아요'}.",
    )


def _list_gains(
    context: AnswerContext, entries: list[InstrumentValuation], *, is_gain: bool
) -> str:
    side = "above" if is_gain else "below"
    state = "수익" if is_gain else "손실"
    if not entries:
        return context.translate(en=f"Nothing is {side} cost.", ko=f"{state} 중인 종목은 없어요.")
    items = [_format_gain_item(context, entry) for entry in entries[:MAX_NAMED_HOLDING_COUNT]]
    holdings = join_items(context, items, len(entries))
    return context.translate(
        en=f"{side.capitalize()} cost: {holdings}.",
        ko=f"{state} 중인 종목은 {attach_particle(holdings, '이에요/예요')}.",
    )


def _format_gain_item(context: AnswerContext, entry: InstrumentValuation) -> str:
    name = context.generation.add_name(entry.instrument)
    if entry.cost_gain_pct is None:
        return name
    label = context.translate(en=f"{name} gain against cost", ko=f"{name} 수익률")
    percent = context.generation.add_percent(
        entry.cost_gain_pct, label, context.observe_entry(entry), is_signed=True
    )
    return context.translate(en=f"{name} by {percent}", ko=f"{name}({percent})")


def _add_gain(
    context: AnswerContext,
    label: str,
    observation: Observation,
    gain: Decimal,
    gain_pct: Decimal | None,
    currency: str,
) -> str:
    generation = context.generation
    amount = generation.add_amount(gain, label, observation, is_signed=True, currency=currency)
    if gain_pct is None:
        return amount
    percent = generation.add_percent(gain_pct, label, observation, is_signed=True)
    return context.translate(en=f"{amount}, or {percent},", ko=f"{amount}({percent})")
