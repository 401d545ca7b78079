"""The arithmetic of a hypothetical change in a position's size, at the last price."""

from decimal import Decimal

from portfolio_brief.ask.answers.context import AnswerContext
from portfolio_brief.ask.answers.holdings import answer_total_value, describe_position
from portfolio_brief.ask.answers.phrases import describe_missing_prices, format_units
from portfolio_brief.ask.answers.replies import describe_unclear_scenario
from portfolio_brief.ask.parsing.amounts import AmountKind
from portfolio_brief.ask.parsing.scenarios import Trade, parse_trade
from portfolio_brief.ask.parsing.scopes import names_whole_portfolio
from portfolio_brief.generation.korean import attach_particle
from portfolio_brief.generation.markup import join_sentences
from portfolio_brief.markets.types import QuoteData
from portfolio_brief.portfolio.decimals import QUANTITY_DECIMAL_PLACES, round_half_up
from portfolio_brief.portfolio.money import convert_amount
from portfolio_brief.portfolio.positions import Position, merge_positions
from portfolio_brief.portfolio.valuation import InstrumentValuation
from portfolio_brief.portfolio.valuation.rows import get_rate


def answer_trade(context: AnswerContext) -> str:
    trade = parse_trade(context.text)
    if trade == Trade(is_sale=True, amount=None) and not context.named_entries:
        subset = context.select_named_group()
        if subset.positions and names_whole_portfolio(context.text):
            return join_sentences(answer_total_value(subset), _describe_exclusions(context))
    if trade is None or len(context.named_entries) != 1:
        return describe_unclear_scenario(context)

    entry = context.named_entries[0]
    value = context.get_amount(entry.value)
    if entry.quote is None or value is None:
        return describe_missing_prices(context)
    quantity = _calculate_quantity(context, trade, entry, entry.quote)
    if not quantity or (trade.is_sale and quantity > entry.quantity):
        return join_sentences(describe_position(context, entry), describe_unclear_scenario(context))

    generation = context.generation
    units = format_units(context, entry, quantity)
    label = context.translate(en="Value at the last price", ko="마지막 가격 기준 금액")
    amount = generation.add_amount(
        value * quantity / entry.quantity, label, context.observe_entry(entry)
    )
    size = context.translate(
        en=f"At the last price, {units} would come to {amount}.",
        ko=f"마지막 가격으로 {attach_particle(units, '은/는')} "
        f"{attach_particle(amount, '이에요/예요')}.",
    )
    effect = (
        _describe_realized_gain(context, entry, quantity)
        if trade.is_sale
        else _describe_new_cost(context, entry, entry.quote, quantity)
    )
    weight = None if trade.is_sale else _describe_new_weight(context, entry, quantity)
    return join_sentences(size, effect, weight, _describe_exclusions(context))


def _calculate_quantity(
    context: AnswerContext, trade: Trade, entry: InstrumentValuation, quote: QuoteData
) -> Decimal | None:
    amount = trade.amount
    if amount is None:
        return entry.quantity if trade.is_sale else None
    if amount.currency:
        rate = get_rate(context.snapshot)
        money = convert_amount(amount.value, amount.currency, quote.currency, rate)
        return round_half_up(money / quote.price, QUANTITY_DECIMAL_PLACES) if money else None
    if amount.kind is AmountKind.QUANTITY:
        return amount.value
    if amount.kind is AmountKind.MONEY:
        return None
    fraction = amount.value / 100 if amount.kind is AmountKind.PERCENT else amount.value
    if fraction > 1:
        return None
    return round_half_up(entry.quantity * fraction, QUANTITY_DECIMAL_PLACES)


def _describe_realized_gain(
    context: AnswerContext, entry: InstrumentValuation, quantity: Decimal
) -> str | None:
    if not entry.cost_gain:
        return None
    gain = context.generation.add_amount(
        entry.cost_gain * quantity / entry.quantity,
        context.translate(en="Gain against cost", ko="매입가 대비 손익"),
        context.observe_entry(entry),
        is_signed=True,
        currency=entry.cost_currency,
    )
    return context.translate(
        en=f"That is {gain} {'above' if entry.cost_gain > 0 else 'below'} your cost.",
        ko=f"매입금액보다 {gain} {'높아요' if entry.cost_gain > 0 else '낮아요'}.",
    )


def _describe_new_cost(
    context: AnswerContext, entry: InstrumentValuation, quote: QuoteData, quantity: Decimal
) -> str | None:
    merged = merge_positions(
        Position(entry.instrument, entry.quantity, entry.cost_per_unit, entry.cost_currency),
        Position(entry.instrument, quantity, quote.price, quote.currency),
        get_rate(context.snapshot),
    )
    if merged.cost_per_unit is None:
        return None
    units = format_units(context, entry, merged.quantity)
    label = context.translate(en="Hypothetical average cost", ko="가정한 평균 매입가")
    cost = context.generation.add_price(
        merged.cost_per_unit, label, context.observe_entry(entry), currency=merged.cost_currency
    )
    return context.translate(
        en=f"The position would then be {units} at an average cost of {cost}.",
        ko=f"그러면 {units}에 평균 매입가는 {attach_particle(cost, '이/가')} 돼요.",
    )


def _describe_new_weight(
    context: AnswerContext, entry: InstrumentValuation, quantity: Decimal
) -> str | None:
    if entry.weight_pct is None:
        return None
    added_pct = entry.weight_pct * quantity / entry.quantity
    weight = context.generation.add_percent(
        100 * (entry.weight_pct + added_pct) / (100 + added_pct),
        context.translate(en="Hypothetical share of your portfolio", ko="가정한 비중"),
        context.observe_entry(entry),
    )
    return context.translate(
        en=f"With new money, it would be {weight} of your portfolio.",
        ko=f"새 자금이라면 전체 자산에서 차지하는 비중은 {weight}예요.",
    )


def _describe_exclusions(context: AnswerContext) -> str:
    return context.translate(
        en="Fees and tax are not included.", ko="수수료와 세금은 반영하지 않았어요."
    )
