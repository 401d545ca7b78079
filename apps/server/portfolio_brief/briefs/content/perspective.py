"""Paragraphs that put a move in perspective. They complete a brief that has few movers."""

from dataclasses import replace
from decimal import Decimal

from portfolio_brief.briefs.content.phrases import format_phrase
from portfolio_brief.briefs.content.story import Story
from portfolio_brief.core.choices import Currency, Market
from portfolio_brief.generation.context import Observation
from portfolio_brief.generation.markup import join_sentences
from portfolio_brief.generation.moves import observe_quote
from portfolio_brief.generation.wording import format_date, is_flat
from portfolio_brief.markets.models import Instrument
from portfolio_brief.portfolio.valuation import InstrumentValuation, value_portfolio


def format_units(
    story: Story, instrument: Instrument, quantity: Decimal, observation: Observation
) -> str:
    """Return "85 shares" or "0.085 BTC"; in Korean "85주" or "0.085개"."""
    context = story.context
    count = context.add_quantity(quantity, instrument, observation)
    if instrument.market == Market.CRYPTO:
        symbol = context.add_literal(instrument.symbol)
        return context.translate(en=f"{count} {symbol}", ko=f"{count}개")
    noun = "share" if quantity == 1 else "shares"
    return context.translate(en=f"{count} {noun}", ko=f"{count}주")


def format_position(story: Story, holding: InstrumentValuation, observation: Observation) -> str:
    """Return "85 shares of Nvidia" or "0.085 BTC"."""
    name = story.context.add_name(holding.instrument)
    units = format_units(story, holding.instrument, holding.quantity, observation)
    is_crypto = holding.instrument.market == Market.CRYPTO
    english = units if is_crypto else f"{units} of {name}"
    return story.context.translate(en=english, ko=f"{name} {units}")


def describe_largest_position(story: Story) -> str | None:
    """The largest investment's size, price, and gain against its cost."""
    if not story.investments or story.is_position_stated:
        return None
    story.is_position_stated = True
    context, holding = story.context, story.investments[0]
    value = holding.value.get_amount(context.currency)
    if holding.quote is None or value is None:
        return None
    name = context.add_name(holding.instrument)
    observation = observe_quote(holding.quote)
    price_label = context.translate(en=f"{name} price", ko=f"{name} 가격")
    value_label = context.translate(en=f"Value of your {name}", ko=f"{name} 평가금액")
    if len(story.holdings) == 1:
        en = "You hold {position}, last priced at {price}."
        ko = "{position:을/를} 보유하고 있고, 최근 가격은 {price:이에요/예요}."
    else:
        en = (
            "Your {is_alone:only|largest} investment is {position}, worth {value} at a price of "
            "{price}."
        )
        ko = (
            "{is_alone:투자 중인|비중이 가장 큰} 종목은 {position:이에요/예요}. 최근 가격은 "
            "{price:이고/고}, 평가금액은 {value:이에요/예요}."
        )
    position = format_phrase(
        context,
        en=en,
        ko=ko,
        is_alone=sum(item.instrument.market != Market.CASH for item in story.holdings) == 1,
        position=format_position(story, holding, observation),
        price=context.add_price(
            holding.quote.price, price_label, observation, currency=holding.quote.currency
        ),
        value=context.add_amount(value, value_label, observation),
    )
    if holding.cost_gain is None or holding.cost_gain_pct is None or is_flat(holding.cost_gain_pct):
        return position
    label = context.translate(en=f"{name} gain against cost", ko=f"{name} 평가손익")
    cost_gain = format_phrase(
        context,
        en="Against what you paid, you are {change:up|down} {amount}, or {pct}.",
        ko="매입가와 비교하면 {amount}({pct}) {change:수익|손실}이 난 상태예요.",
        change=holding.cost_gain,
        amount=context.add_amount(
            holding.cost_gain, label, observation, is_signed=True, currency=holding.cost_currency
        ),
        pct=context.add_percent(holding.cost_gain_pct, label, observation, is_signed=True),
    )
    return join_sentences(position, cost_gain)


def describe_trend(story: Story) -> str | None:
    """The current holdings at earlier closes, so that adding a holding is never a gain."""
    if story.is_trend_stated:
        return None
    story.is_trend_stated = True
    context, market_data = story.context, story.market_data
    positions = [row.position for row in story.valuation.rows]
    trend = value_portfolio(positions, market_data.trend_snapshot)
    amount = trend.day_change.get_amount(context.currency)
    pct = trend.day_change_pct.get_amount(context.currency)
    has_all_closes = all(row.day_change_pct is not None for row in trend.rows if row.quote)
    if not amount or pct is None or is_flat(pct) or not has_all_closes:
        return None
    observation = replace(story.value_observation, start_date=market_data.trend_start)
    label = {"en": "Current holdings at past closes", "ko": "현재 보유 자산의 기간 변동"}
    return format_phrase(
        context,
        en=(
            "For a longer view, what you hold now is {change:up|down} {amount}, or {pct}, since "
            "{day}.",
            "Step back to {day} for perspective. Since then, the same holdings have "
            "{change:gained|lost} {pct}, or {amount}.",
        ),
        ko=(
            "조금 길게 볼까요? 지금 보유한 자산을 그대로 들고 있었다면 {day} 이후 {amount}({pct}) "
            "{change:늘어난|줄어든} 셈이에요.",
            "기간을 넓혀 보면, 지금 보유한 자산의 가치는 {day} 이후 {amount}({pct}) "
            "{change:늘었어요|줄었어요}.",
        ),
        change=amount,
        day=format_date(market_data.trend_start, context.language),
        amount=story.add_change(amount, observation, **label),
        pct=story.add_change_pct(pct, observation, **label),
    )


def describe_sensitivity(story: Story) -> str | None:
    """What 1% of the largest investment, or for cash of the exchange rate, is worth."""
    context = story.context
    if story.investments:
        exposed_holdings = story.investments[:1]
        subject = context.add_name(story.investments[0].instrument)
    else:
        exposed_holdings = [h for h in story.holdings if h.instrument.currency != context.currency]
        subject = context.translate(en="the exchange rate", ko="환율")
    values = [holding.value.get_amount(context.currency) for holding in exposed_holdings]
    amount = sum((value for value in values if value), Decimal(0)) / 100
    if not story.is_visible_amount(amount):
        return None
    label = context.translate(en=f"A 1% move in {subject}", ko=f"{subject} 1% 변동 시 금액")
    return format_phrase(
        context,
        en="For scale, each {one_percent} move in {subject} changes your total by about {amount}.",
        ko="참고로 {subject:이/가} {one_percent} 움직일 때마다 내 총자산은 {amount} 정도 달라져요.",
        subject=subject,
        one_percent=context.add_literal("1%"),
        amount=context.add_amount(amount, label, story.value_observation),
    )


def describe_other_currency_total(story: Story) -> str | None:
    context = story.context
    currency = Currency.KRW if context.currency == Currency.USD else Currency.USD
    total = story.valuation.total_value.get_amount(currency)
    if total is None or story.fx is None:
        return None
    label = context.translate(en=f"Portfolio value in {currency}", ko=f"총자산({currency})")
    return format_phrase(
        context,
        en="Counted in {is_won:won|dollars} at the latest rate, your holdings come to {total}.",
        ko="보유 자산 전체를 최근 환율에 따라 {is_won:원화|달러}로 계산하면 {total:이에요/예요}.",
        is_won=currency == Currency.KRW,
        total=context.add_amount(total, label, story.value_observation, currency=currency),
    )


def describe_cash(story: Story) -> str | None:
    """Why a portfolio of cash alone has no movers."""
    if not story.is_cash_only:
        return None
    context = story.context
    if any(holding.instrument.currency != context.currency for holding in story.holdings):
        return context.translate(
            en="It is all cash, so only the exchange rate can move it.",
            ko="자산이 모두 현금이라 주가와는 상관없이 환율에 따라서만 금액이 달라져요.",
        )
    return format_phrase(
        context,
        en=(
            "It is all cash in {is_usd:dollars|won}, so you are watching the markets from the "
            "stands.",
            "With everything in {is_usd:dollar|won} cash, no market move reaches it.",
        ),
        ko="자산이 모두 {is_usd:달러|원화} 현금이라 주가나 환율이 움직여도 이 금액은 그대로예요. "
        "대신 시장이 어떻게 움직였는지 짚어 볼게요.",
        is_usd=context.currency == Currency.USD,
    )
