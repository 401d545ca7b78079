"""What-if answers. The portfolio is valued again with the hypothetical prices or rate."""

from dataclasses import replace
from decimal import Decimal

from portfolio_brief.ask.answers.context import MAX_NAMED_HOLDING_COUNT, AnswerContext
from portfolio_brief.ask.answers.currency import answer_rate_move
from portfolio_brief.ask.answers.holdings import answer_total_value
from portfolio_brief.ask.answers.phrases import (
    add_value,
    describe_missing_prices,
    describe_missing_values,
    format_units,
)
from portfolio_brief.ask.answers.replies import describe_empty_group, describe_unclear_scenario
from portfolio_brief.ask.answers.trades import answer_trade
from portfolio_brief.ask.parsing.scenarios import (
    Move,
    MoveKind,
    find_moving_currency,
    is_trade,
    parse_moves,
)
from portfolio_brief.ask.parsing.scopes import names_whole_portfolio
from portfolio_brief.core.choices import Currency
from portfolio_brief.generation.figures import format_percent, format_price
from portfolio_brief.generation.korean import attach_particle
from portfolio_brief.generation.markup import join_paragraphs, join_sentences
from portfolio_brief.generation.wording import join_list
from portfolio_brief.markets.types import QuoteData
from portfolio_brief.portfolio.decimals import calculate_percentage
from portfolio_brief.portfolio.money import convert_amount
from portfolio_brief.portfolio.valuation import InstrumentValuation, value_portfolio
from portfolio_brief.portfolio.valuation.rows import get_rate


def answer_what_if(context: AnswerContext) -> str:
    if is_trade(context.text):
        return answer_trade(context)
    moves = parse_moves(context.text)
    if len(moves) == 1 and (moving_currency := find_moving_currency(context.text)):
        return answer_rate_move(context.select_named_instruments(), moves[0], moving_currency)
    named_count = len(context.named_entries)
    if 0 < named_count <= MAX_NAMED_HOLDING_COUNT and len(moves) in (1, named_count):
        return _answer_holding_moves(context, moves * (named_count // len(moves)))
    if named_count or len(moves) != 1:
        return describe_unclear_scenario(context)
    return _answer_group_move(context, moves[0])


def _answer_holding_moves(context: AnswerContext, moves: list[Move]) -> str:
    quotes, conditions, values = {}, [], []
    for entry, move in zip(context.named_entries, moves, strict=True):
        value = context.get_amount(entry.value)
        if entry.quote is None or value is None:
            return describe_missing_prices(context)
        move = _resolve_currency(context, move, entry.quote)
        price = _calculate_price(context, move, entry.quote)
        if price is None or price < 0:
            return describe_unclear_scenario(context)
        quotes[entry.instrument.id] = replace(entry.quote, price=price)
        name = context.generation.add_name(entry.instrument)
        conditions.append(_format_condition(context, name, move))
        values.append(_describe_new_value(context, entry, value * price / entry.quote.price))
    return join_paragraphs(_describe_outcome(context, conditions, quotes), *values)


def _describe_new_value(context: AnswerContext, entry: InstrumentValuation, value: Decimal) -> str:
    units = format_units(context, entry, entry.quantity)
    old_value = add_value(context, entry)
    label = context.translate(en="Hypothetical position value", ko="가정한 종목 평가금액")
    new_value = context.generation.add_amount(value, label, context.observe_entry(entry))
    return context.translate(
        en=f"Your {units} would go from {old_value} to {new_value}.",
        ko=f"{units}의 평가금액은 {old_value}에서 {attach_particle(new_value, '이/가')} 돼요.",
    )


def _answer_group_move(context: AnswerContext, move: Move) -> str:
    subset = context.select_named_group()
    has_subject = subset.group or names_whole_portfolio(context.text)
    if not has_subject or move.kind is not MoveKind.PERCENT or move.value < -100:
        return describe_unclear_scenario(context)
    if subset.group and not subset.positions:
        return describe_empty_group(context, subset.group)
    quotes = {
        entry.instrument.id: replace(entry.quote, price=entry.quote.price * (1 + move.value / 100))
        for entry in subset.entries
        if entry.quote
    }
    if subset.group and not quotes and subset.valuation.is_complete:  # Cash has no price to move.
        return describe_unclear_scenario(context)
    subject = context.translate(en="everything but cash", ko="현금을 뺀 모든 자산")
    if subset.group:
        subject = context.translate(en=f"your {subset.group.name_en}", ko=subset.group.name_ko)
    outcome = _describe_outcome(context, [_format_condition(context, subject, move)], quotes)
    return outcome if not subset.group else join_sentences(answer_total_value(subset), outcome)


def _resolve_currency(context: AnswerContext, move: Move, quote: QuoteData) -> Move:
    """Give an amount without a unit the currency in which it is nearer to the current price."""
    if move.currency or move.kind is MoveKind.PERCENT:
        return move
    candidates = [replace(move, currency=Currency(quote.currency))]
    if move.kind is MoveKind.TARGET and move.value > 0:
        candidates += [replace(move, currency=currency) for currency in Currency]

    def get_distance(candidate: Move) -> Decimal:
        price = _calculate_price(context, candidate, quote)
        return max(price / quote.price, quote.price / price) if price else Decimal("Infinity")

    return min(candidates, key=get_distance)


def _calculate_price(context: AnswerContext, move: Move, quote: QuoteData) -> Decimal | None:
    if move.currency is None:
        return quote.price * (1 + move.value / 100)
    amount = convert_amount(move.value, move.currency, quote.currency, get_rate(context.snapshot))
    return quote.price + amount if amount is not None and move.kind is MoveKind.STEP else amount


def _format_condition(context: AnswerContext, subject: str, move: Move) -> str:
    """Return "Nvidia fell 10%", or a Korean stem that takes 고 or 면: "애플이 10% 내리"."""
    generation = context.generation
    size = generation.add_literal(
        format_price(move.value, move.currency, generation.language)
        if move.currency
        else format_percent(move.value)
    )
    if move.is_example:
        size = context.translate(en=f"by, say, {size}", ko=f"예를 들어 {size}")
    korean_subject = attach_particle(subject, "이/가")
    if move.kind is MoveKind.TARGET:
        return context.translate(
            en=f"{subject} went to {size}",
            ko=f"{korean_subject} {attach_particle(size, '이/가')} 되",
        )
    return context.translate(
        en=f"{subject} {'fell' if move.value < 0 else 'rose'} {size}",
        ko=f"{korean_subject} {size} {'내리' if move.value < 0 else '오르'}",
    )


def _describe_outcome(
    context: AnswerContext, conditions: list[str], quotes: dict[int, QuoteData]
) -> str:
    generation = context.generation
    snapshot = replace(context.snapshot, quotes={**context.snapshot.quotes, **quotes})
    total = context.get_amount(context.valuation.total_value)
    new_total = context.get_amount(value_portfolio(context.positions, snapshot).total_value)
    if not total or new_total is None:
        return describe_missing_prices(context)
    condition = context.translate(
        en=f"If {join_list(conditions, generation.language)}", ko=f"{'고 '.join(conditions)}면"
    )
    change = new_total - total
    if change == 0:
        return context.translate(
            en=f"{condition}, your total would stay the same.",
            ko=f"{condition} 전체 자산은 그대로예요.",
        )

    observation = context.select_instruments(lambda item: item.id in quotes).observation
    label = context.translate(en="Hypothetical change in total value", ko="가정한 총 평가금액 변동")
    amount = generation.add_amount(change, label, observation, is_signed=True)
    change_pct = calculate_percentage(change, total) or Decimal(0)
    percent = generation.add_percent(change_pct, label, observation, is_signed=True)
    label = context.translate(en="Hypothetical total value", ko="가정한 총 평가금액")
    result = generation.add_amount(new_total, label, context.observation)
    outcome = context.translate(
        en=f"{condition}, your total would {'rise' if change > 0 else 'fall'} by {amount}, "
        f"or {percent}, to {result}.",
        ko=f"{condition} 전체 자산은 {amount}({percent}) {'늘어' if change > 0 else '줄어'} "
        f"{attach_particle(result, '이/가')} 돼요.",
    )
    return join_sentences(outcome, describe_missing_values(context))
