"""Answers about the effect of an actual or a hypothetical move of the exchange rate."""

from dataclasses import replace
from decimal import Decimal

from portfolio_brief.ask.answers.changes import select_named_dates
from portfolio_brief.ask.answers.context import AnswerContext
from portfolio_brief.ask.answers.phrases import describe_missing_values, format_observation
from portfolio_brief.ask.answers.replies import describe_unclear_scenario
from portfolio_brief.ask.parsing.scenarios import Move, MoveKind
from portfolio_brief.core.choices import Currency, Market
from portfolio_brief.generation.context import Observation
from portfolio_brief.generation.figures import format_price
from portfolio_brief.generation.korean import attach_particle
from portfolio_brief.generation.markup import join_sentences
from portfolio_brief.markets.types import FxData
from portfolio_brief.portfolio.valuation import value_portfolio


def answer_fx_effect(context: AnswerContext) -> str:
    context = select_named_dates(context).select_named_instruments()
    fx = context.snapshot.fx
    if fx is None:
        return _describe_missing_rate(context)
    observation = Observation(fx.trading_date, fx.as_of, Market.CASH, context.start_date)
    rate = _add_rate(context, fx)
    if not fx.previous_close or fx.rate == fx.previous_close:
        reason = (
            context.translate(en="It did not move", ko="변동이 없어서")
            if fx.previous_close
            else context.translate(en="I have no earlier rate", ko="비교할 이전 환율이 없어서")
        )
        return context.translate(
            en=f"The dollar stood at {rate}. {reason}, so there is no effect to show.",
            ko=f"환율은 달러당 {rate}이에요. {reason} 알려 드릴 영향이 없어요.",
        )

    change_pct = (fx.rate / fx.previous_close - 1) * 100
    label = context.translate(en="USD/KRW change", ko="원/달러 환율 등락률")
    change = context.generation.add_percent(change_pct, label, observation, is_signed=True)
    when = format_observation(context, observation)
    move = context.translate(
        en=f"The dollar {'rose' if change_pct > 0 else 'fell'} {change} to {rate} {when}.",
        ko=f"환율은 {when} {change} {'올라' if change_pct > 0 else '내려'} 달러당 {rate}이에요.",
    )
    effect = context.valuation.currency_effect
    # The effect has opposite signs in the two currencies, so both are stated.
    currencies = sorted(Currency, key=lambda currency: currency != context.generation.currency)
    effects = [
        _describe_rate_effect(context, effect.get_amount(currency), currency, observation)
        for currency in currencies
    ]
    return join_sentences(move, *effects)


def answer_rate_move(context: AnswerContext, move: Move, moving_currency: Currency) -> str:
    fx = context.snapshot.fx
    if fx is None:
        return _describe_missing_rate(context)
    is_won = moving_currency == Currency.KRW
    if move.kind is MoveKind.PERCENT:
        factor = 1 + move.value / 100
        rate = fx.rate / factor if is_won and factor else fx.rate * factor
    elif move.kind is MoveKind.STEP:
        rate = fx.rate - move.value if is_won else fx.rate + move.value
    else:
        rate = move.value
    if rate < 1:
        return describe_unclear_scenario(context)

    old_rate = _add_rate(context, fx)
    new_rate = context.generation.add_literal(
        format_price(rate, Currency.KRW, context.generation.language)
    )
    condition = context.translate(
        en=f"The dollar stood at {old_rate}. Suppose it went to {new_rate}.",
        ko=f"환율은 달러당 {old_rate}이에요. {new_rate}이 된다고 가정해 볼게요.",
    )
    snapshot = replace(context.snapshot, fx=replace(fx, rate=rate, previous_close=fx.rate))
    # Equal to the price, the previous close makes `currency_effect` apply to the current value.
    quotes = {
        id_: replace(quote, previous_close=quote.price) for id_, quote in snapshot.quotes.items()
    }
    effect = value_portfolio(context.positions, replace(snapshot, quotes=quotes)).currency_effect
    effects = [
        _describe_rate_effect(
            context,
            effect.get_amount(currency),
            currency,
            context.observation,
            is_hypothetical=True,
        )
        for currency in Currency
    ]
    return join_sentences(condition, *effects, describe_missing_values(context))


def _add_rate(context: AnswerContext, fx: FxData) -> str:
    label = context.translate(en="USD/KRW rate", ko="원/달러 환율")
    observation = Observation(fx.trading_date, fx.as_of, Market.CASH)
    return context.generation.add_price(fx.rate, label, observation, currency=Currency.KRW)


def _describe_missing_rate(context: AnswerContext) -> str:
    return context.translate(
        en="I have no exchange rate to work that out with yet.",
        ko="계산에 필요한 환율을 아직 받지 못했어요.",
    )


def _describe_rate_effect(
    context: AnswerContext,
    effect: Decimal | None,
    currency: Currency,
    observation: Observation,
    *,
    is_hypothetical: bool = False,
) -> str:
    """State what a move of the rate does to the holdings, measured in `currency`."""
    is_usd = currency == Currency.USD
    measure = context.translate(
        en=f"Measured in {'dollars' if is_usd else 'won'}",
        ko=f"{'달러' if is_usd else '원화'} 기준으로는",
    )
    if not effect:
        return context.translate(
            en=f"{measure}, that makes no difference to you.", ko=f"{measure} 영향이 없어요."
        )
    label = context.translate(en="Currency effect", ko="환율 효과")
    amount = context.generation.add_amount(
        effect, label, observation, is_signed=True, currency=currency
    )
    if is_hypothetical:
        verb = context.generation.translate(
            en=("would gain", "would lose"), ko=("늘어요", "줄어요")
        )
    else:
        verb = context.generation.translate(en=("gained", "lost"), ko=("늘었어요", "줄었어요"))
    assets = context.translate(
        en=f"your {'won' if is_usd else 'dollar'} holdings",
        ko=attach_particle(f"{'원화' if is_usd else '달러'} 자산", "이/가"),
    )
    return context.translate(
        en=f"{measure}, {assets} {verb[effect < 0]} {amount} from the rate alone.",
        ko=f"{measure} 환율 때문에 {assets} {amount} {verb[effect < 0]}.",
    )
