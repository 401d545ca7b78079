"""Answers about what the holdings are worth."""

from portfolio_brief.ask.answers.context import MAX_NAMED_HOLDING_COUNT, AnswerContext
from portfolio_brief.ask.answers.phrases import (
    add_total,
    add_value,
    add_weight,
    describe_missing_prices,
    describe_missing_values,
    describe_named_entries,
    format_subject,
    format_units,
    join_items,
)
from portfolio_brief.core.choices import Market
from portfolio_brief.generation.korean import attach_particle
from portfolio_brief.generation.markup import join_sentences
from portfolio_brief.generation.moves import observe_quote
from portfolio_brief.generation.wording import choose_verb, is_flat
from portfolio_brief.portfolio.valuation import InstrumentValuation


def answer_total_value(context: AnswerContext) -> str:
    total = add_total(context)
    if total is None:
        return describe_missing_prices(context)
    subject = format_subject(context)
    sentence = context.translate(
        en=f"{subject} is worth {total}.",
        ko=f"{subject} {attach_particle(total, '이에요/예요')}.",
    )
    return join_sentences(sentence, _describe_cash(context), describe_missing_values(context))


def answer_holding_position(context: AnswerContext) -> str:
    if context.named_entries:
        return describe_named_entries(context, _describe_position_and_price)
    items = [
        f"{context.generation.add_name(entry.instrument)} ({value})"
        if (value := add_value(context, entry))
        else context.generation.add_name(entry.instrument)
        for entry in context.entries[:MAX_NAMED_HOLDING_COUNT]
    ]
    holdings = join_items(context, items, len(context.entries))
    return context.translate(
        en=f"Your holdings, largest first: {holdings}.",
        ko=f"보유 자산은 큰 순서대로 {attach_particle(holdings, '이에요/예요')}.",
    )


def describe_position(context: AnswerContext, entry: InstrumentValuation) -> str:
    """State the quantity, the value and the weight."""
    units = format_units(context, entry, entry.quantity)
    value = add_value(context, entry)
    if value is None:
        return context.translate(
            en=f"You have {units}, with no price yet.",
            ko=f"{attach_particle(units, '을/를')} 보유 중이고, 아직 시세는 받지 못했어요.",
        )
    is_singular = entry.quantity == 1 or entry.instrument.market == Market.CRYPTO
    clause = context.translate(
        en=f"Your {units} {'is' if is_singular else 'are'} worth {value}",
        ko=f"{units}의 평가금액은 {value}",
    )
    if weight := add_weight(context, entry):
        return context.translate(
            en=f"{clause}, which is {weight} of your portfolio.",
            ko=f"{attach_particle(clause, '으로/로')}, 전체 자산의 {weight}예요.",
        )
    return context.translate(en=f"{clause}.", ko=f"{attach_particle(clause, '이에요/예요')}.")


def _describe_position_and_price(context: AnswerContext, entry: InstrumentValuation) -> str:
    position = describe_position(context, entry)
    if entry.quote is None:
        return position
    generation = context.generation
    name = generation.add_name(entry.instrument)
    observation = observe_quote(entry.quote)
    label = context.translate(en=f"{name} price", ko=f"{name} 가격")
    price = generation.add_price(
        entry.quote.price, label, observation, currency=entry.quote.currency
    )
    if entry.day_change_pct is None or is_flat(entry.day_change_pct):
        sentence = context.translate(
            en=f"The last price was {price}.",
            ko=f"마지막 가격은 {attach_particle(price, '이에요/예요')}.",
        )
    else:
        label = context.translate(en=f"{name} price change", ko=f"{name} 등락률")
        change = generation.add_percent(entry.day_change_pct, label, observation, is_signed=True)
        verb = choose_verb(generation, entry.day_change_pct)
        sentence = context.translate(
            en=f"The price {verb.past} {change} to {price}.",
            ko=f"가격은 {change} {verb.participle} {attach_particle(price, '이에요/예요')}.",
        )
    return join_sentences(position, sentence)


def _describe_cash(context: AnswerContext) -> str | None:
    cash = context.select_instruments(lambda instrument: instrument.market == Market.CASH)
    amount = context.get_amount(cash.valuation.total_value)
    if not amount or len(cash.positions) == len(context.positions):
        return None
    label = context.translate(en="Cash", ko="현금")
    figure = context.generation.add_amount(amount, label, context.observation)
    return context.translate(
        en=f"That includes {figure} in cash.",
        ko=f"현금 {attach_particle(figure, '을/를')} 포함한 금액이에요.",
    )
