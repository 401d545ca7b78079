"""Sentences on the whole portfolio: its value, its change, and what the total leaves out."""

from collections.abc import Sequence
from decimal import Decimal

from portfolio_brief.briefs.content.phrases import format_phrase
from portfolio_brief.briefs.content.story import Story
from portfolio_brief.core.choices import Market
from portfolio_brief.generation.context import Observation
from portfolio_brief.generation.markup import join_sentences
from portfolio_brief.generation.wording import capitalize_first, format_date, is_flat, join_list
from portfolio_brief.portfolio.valuation import InstrumentValuation

MAX_LISTED_NAME_COUNT = 3


def add_total(story: Story, total: Decimal) -> str:
    label = story.context.translate(en="Portfolio value", ko="총자산")
    return story.context.add_amount(total, label, story.value_observation)


def format_period(story: Story, observation: Observation, *, with_weekday: bool = False) -> str:
    """Return the phrase that dates a change, such as "on January 8" or "over the week"."""
    context = story.context
    if story.market_data.period_start:
        return context.translate(en="over the week", ko="한 주 동안")
    if observation.start_date:
        return context.translate(
            en="across each market’s latest session", ko="시장별 최근 거래일 기준으로"
        )
    day = format_date(observation.trading_date, context.language, with_weekday=with_weekday)
    return context.translate(en=f"on {day}", ko=day)


def describe_total(story: Story, *, is_in_progress: bool = False) -> str:
    context = story.context
    if story.total is None:
        return format_phrase(
            context,
            en="We have no price yet for {names}, so there is no total to report. It will appear "
            "as soon as a price does. Until then, here are the markets.",
            ko="{names}의 시세를 아직 받지 못해서 총자산은 계산하지 못했어요. 시세가 들어오는 대로 "
            "바로 반영할게요. 그동안 시장이 어떻게 움직였는지 먼저 살펴볼게요.",
            names=list_names(story, story.holdings),
        )
    total = add_total(story, story.total)
    observation = story.change_observation
    when = format_period(story, observation, with_weekday=True)
    if story.change is None or not story.has_change:
        return format_phrase(
            context,
            en="Your portfolio stands at {total}.",
            ko="내 총자산은 {total:이에요/예요}.",
            total=total,
        )
    if is_flat(story.change_pct):
        return format_phrase(
            context,
            en=(
                "Your portfolio barely moved {when}. It stands at {total}.",
                "Your total was close to unchanged {when}. It stands at {total}.",
            ),
            ko="{when} 내 자산은 거의 움직이지 않았어요. 총자산은 {total:이에요/예요}.",
            when=when,
            total=total,
        )
    values = {
        "change": story.change,
        "amount": story.add_change(
            story.change, observation, en="Change in portfolio value", ko="총자산 변동액"
        ),
        "pct": story.add_change_pct(
            story.change_pct, observation, en="Change in portfolio value", ko="총자산 변동률"
        ),
        "when": when,
        "opening_when": capitalize_first(when),
        "total": total,
    }
    if is_in_progress:
        return format_phrase(
            context,
            en=(
                "{opening_when}, your portfolio was {change:up|down} {amount}, or {pct}. That put "
                "it at {total}.",
                "Your portfolio was {change:up|down} {amount}, or {pct}, {when}. It stood at "
                "{total}.",
            ),
            ko="{when} 내 자산은 {amount}({pct}) {change:늘어난|줄어든} 상태예요. 총자산은 "
            "{total:이에요/예요}.",
            **values,
        )
    return format_phrase(
        context,
        en=(
            "Your portfolio {change:gained|lost} {amount}, or {pct}, {when}. It stands at {total}.",
            "{opening_when}, your portfolio {change:rose|fell} {pct}, or {amount}. That "
            "{change:brings it to|leaves it at} {total}.",
            "Your total is {total}. It {change:grew|shrank} by {amount}, or {pct}, {when}.",
        ),
        ko=(
            "{when} 내 자산은 {amount}({pct}) {change:늘었어요|줄었어요}. 총자산은 "
            "{total:이에요/예요}.",
            "{when} 포트폴리오는 {pct} {change:올랐어요|내렸어요}. 총자산은 {amount} "
            "{change:늘어난|줄어든} {total:이에요/예요}.",
        ),
        **values,
    )


def describe_omissions(story: Story) -> str:
    """Say which holdings the total, or its change, does not include."""
    context = story.context
    unpriced = [
        holding for holding in story.holdings if holding.value.get_amount(context.currency) is None
    ]
    unchanged = [holding for holding in story.investments if holding.day_change_pct is None]
    sentences = []
    if unpriced and story.total is not None:
        sentences.append(
            format_phrase(
                context,
                en="The total leaves out {names}, because {has_rate:we have no price|we have no "
                "exchange rate} yet.",
                ko="{names:은/는} {has_rate:시세를|환율을} 아직 받지 못해 총자산에서 제외했어요.",
                names=list_names(story, unpriced),
                has_rate=all(
                    holding.quote is None and holding.instrument.market != Market.CASH
                    for holding in unpriced
                ),
            )
        )
    if unchanged:
        sentences.append(
            format_phrase(
                context,
                en="For {names} we have a last price but no fresh move to report.",
                ko="{names:은/는} 등락을 확인할 수 없어 마지막 가격만 반영했어요.",
                names=list_names(story, unchanged),
            )
        )
    return join_sentences(*sentences)


def list_names(story: Story, holdings: Sequence[InstrumentValuation]) -> str:
    """Return "A, B and C", or "A, B and 7 others"."""
    context = story.context
    names = [context.add_name(holding.instrument) for holding in holdings[:MAX_LISTED_NAME_COUNT]]
    if len(holdings) <= MAX_LISTED_NAME_COUNT:
        return join_list(names, context.language)
    return format_phrase(
        context,
        en="{names} and {count} others",
        ko="{names} 외 {count}개 종목",
        names=", ".join(names[:-1]),
        count=story.add_count(len(holdings) - len(names) + 1),
    )
