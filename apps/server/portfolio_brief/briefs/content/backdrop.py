"""Sentences on the markets around the portfolio: the indexes and the exchange rate."""

from portfolio_brief.briefs.content.phrases import Variants, format_phrase
from portfolio_brief.briefs.content.story import Story
from portfolio_brief.briefs.content.totals import format_period
from portfolio_brief.core.choices import BriefType, Currency, Market
from portfolio_brief.generation.context import Observation
from portfolio_brief.generation.markup import join_sentences
from portfolio_brief.generation.moves import format_index_name, observe_quote
from portfolio_brief.generation.wording import choose_verb, format_date, is_flat, join_list
from portfolio_brief.markets.types import FxData
from portfolio_brief.portfolio.decimals import calculate_percentage


def describe_index(story: Story, market: str, *, is_dated: bool = False) -> str | None:
    """The move and level of `market`'s index, unless the text has already given its move."""
    context = story.context
    quote = story.market_data.index_quotes.get(market)
    if quote is None or quote.change_pct is None or market in story.stated_index_markets:
        return None
    story.stated_index_markets.add(market)
    name = format_index_name(context, market)
    observation = observe_quote(quote, story.market_data.period_start)
    is_in_progress = story.is_in_progress(quote)
    verb = choose_verb(context, quote.change_pct, is_in_progress=is_in_progress)
    pct = ""
    if not is_flat(quote.change_pct):
        pct = story.add_change_pct(
            quote.change_pct, observation, en=f"{name} change", ko=f"{name} 등락률"
        )
    return format_phrase(
        context,
        en="{subject} {name} {verb.past} {pct} {when}, {is_in_progress:trading|finishing} at "
        "{level}.",
        ko="{subject} {name:은/는} {when} {pct} {verb.participle} {level}"
        "{is_in_progress:에서 움직이고 있어요|에 마감했어요}.",
        subject=_introduce_index(story, market),
        name=name,
        verb=verb,
        pct=pct,
        when="" if is_dated else format_period(story, observation),
        is_in_progress=is_in_progress,
        level=context.add_number(quote.price, name, observe_quote(quote), decimal_places=0),
    )


def describe_seoul_indexes(story: Story) -> str:
    kospi = describe_index(story, Market.KOSPI)
    if kospi is None:
        return ""
    return join_sentences(kospi, describe_index(story, Market.KOSDAQ, is_dated=True))


def describe_exchange_rate(story: Story) -> str | None:
    """The move of USD/KRW, and its effect on the total apart from prices."""
    fx = story.fx
    if fx is None or not fx.previous_close or story.is_rate_stated:
        return None
    story.is_rate_stated = True
    context = story.context
    observation = story.observe_change([fx.trading_date], _observe_rate(fx))
    label = context.translate(en="Won per dollar", ko="원·달러 환율")
    rate = context.add_price(fx.rate, label, _observe_rate(fx), currency=Currency.KRW)
    when = format_period(story, observation)
    change_pct = calculate_percentage(fx.rate - fx.previous_close, fx.previous_close)
    if change_pct is None or is_flat(change_pct):
        return format_phrase(
            context,
            en="The dollar was steady against the won {when}, at {rate}.",
            ko="원·달러 환율은 {when} {rate:으로/로} 큰 변화가 없었어요.",
            when=when,
            rate=rate,
        )
    move = format_phrase(
        context,
        en=(
            "The dollar {change:rose|fell} {pct} against the won {when}, to {rate}.",
            "In currencies, the dollar {change:strengthened|weakened} {pct} {when}, to {rate}.",
        ),
        ko="원·달러 환율은 {when} {pct} {change:올라|내려} {rate:이에요/예요}.",
        change=change_pct,
        pct=story.add_change_pct(
            change_pct, observation, en="Dollar against the won", ko="원·달러 환율 변동률"
        ),
        when=when,
        rate=rate,
    )
    return join_sentences(move, _describe_currency_effect(story, observation))


def describe_index_trends(story: Story) -> str | None:
    """The indexes against a week earlier or, in a Weekend Read, four weeks earlier."""
    context, market_data = story.context, story.market_data
    clauses = []
    for market, quote in market_data.trend_index_quotes.items():
        if quote.change_pct is None:
            continue
        name = format_index_name(context, market)
        observation = observe_quote(quote, market_data.trend_start)
        labels = {"en": f"{name} change", "ko": f"{name} 등락률"}
        is_unchanged = is_flat(quote.change_pct)
        clauses.append(
            format_phrase(
                context,
                en="the {name} is flat" if is_unchanged else "the {name} is {change:up|down} {pct}",
                ko="{name:은/는} "
                + ("거의 같은" if is_unchanged else "{pct} {change:오른|내린}")
                + " 수준",
                name=name,
                change=quote.change_pct,
                pct=story.add_change_pct(quote.change_pct, observation, **labels),
            )
        )
    if not clauses:
        return None
    return format_phrase(
        context,
        en="A longer view puts those moves in proportion. Since {day}, {clauses}.",
        ko="시장도 기간을 조금 더 넓혀서 살펴볼게요. {day} 당시와 비교하면 {clauses}이에요.",
        day=format_date(market_data.trend_start, context.language),
        clauses=join_list(clauses, context.language),
    )


def _observe_rate(fx: FxData) -> Observation:
    return Observation(fx.trading_date, fx.as_of, Market.CASH)


def _introduce_index(story: Story, market: str) -> str:
    if market == Market.US:
        return story.context.translate(en="On Wall Street, the", ko="미국 증시에서")
    if market == Market.KOSPI:
        return story.context.translate(en="In Seoul, the", ko="국내 증시에서")
    return story.context.translate(en="The smaller", ko="")


def _describe_currency_effect(story: Story, observation: Observation) -> str | None:
    if not story.currency_effect:
        return None
    en: Variants
    ko: Variants
    if story.slot.type == BriefType.FIRST:
        # A new user may not have held anything during the move.
        en = "On what you hold in {is_usd:won|dollars}, that is a {change:gain|loss} of {amount}."
        ko = "{is_usd:원화|달러} 자산은 환율로 {amount:이/가} {change:늘어난|줄어든} 셈이에요."
    elif not story.movers and not is_flat(story.change_pct):
        en = "That is the whole of the change in your total."
        ko = "총자산이 달라진 건 모두 이 환율 때문이에요."
    else:
        en = (
            "Apart from any price move, that {change:added|took} {amount} {change:to|from} the "
            "{is_usd:dollar|won} value of your {is_usd:won|dollar} holdings.",
            "The rate alone {change:gained|cost} you {amount} on what you hold in "
            "{is_usd:won|dollars}.",
        )
        ko = (
            "가격 변동과 별개로, 환율만으로 {is_usd:원화|달러} 자산의 {is_usd:달러|원화} 가치가 "
            "{amount} {change:늘었어요|줄었어요}.",
            "환율 효과만 따로 보면 내 자산이 {amount} {change:늘었어요|줄었어요}.",
        )
    return format_phrase(
        story.context,
        en=en,
        ko=ko,
        change=story.currency_effect,
        is_usd=story.context.currency == Currency.USD,
        amount=story.add_change(
            story.currency_effect, observation, en="Currency effect", ko="환율 효과"
        ),
    )
