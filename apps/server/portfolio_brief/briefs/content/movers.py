"""Paragraphs on the holdings that moved the total."""

from collections.abc import Sequence
from decimal import Decimal

from portfolio_brief.briefs.content.phrases import format_phrase
from portfolio_brief.briefs.content.story import Mover, Story
from portfolio_brief.briefs.content.totals import format_period
from portfolio_brief.generation.context import Observation
from portfolio_brief.generation.markup import join_sentences
from portfolio_brief.generation.moves import describe_move, observe_quote
from portfolio_brief.generation.news import describe_news
from portfolio_brief.generation.wording import choose_verb

# A move is mostly a stock's own when its index explains less than this share of it.
OWN_MOVE_RATIO = Decimal("0.5")
NOTABLE_CHANGE_PCT = Decimal(1)
MIN_BREADTH_COUNT = 4


def select_lead(movers: Sequence[Mover]) -> Mover | None:
    """Return the largest contribution in money that is not flat."""
    return next((mover for mover in movers if not mover.is_flat), None)


def select_counterweight(movers: Sequence[Mover], lead: Mover) -> Mover | None:
    return select_lead([mover for mover in movers if (mover.amount > 0) != (lead.amount > 0)])


def describe_movers(story: Story, movers: Sequence[Mover], *, is_dated: bool = False) -> list[str]:
    """The lead, then the largest opposite move or else the runner-up.

    `is_dated` says that the text has already named the lead's date.
    """
    lead = select_lead(movers)
    if lead is None:
        return [describe_mover(story, movers[0], is_dated=is_dated)] if movers else []
    others = [mover for mover in movers if mover is not lead]
    paragraphs = [
        join_sentences(
            _introduce_lead(story, lead, others),
            describe_mover(story, lead, is_dated=is_dated),
            _describe_own_share(story, lead),
            describe_mover_news(story, lead, is_required=True),
        )
    ]
    if second := select_counterweight(others, lead) or select_lead(others):
        is_same_date = second.quote.trading_date == lead.quote.trading_date
        paragraphs.append(
            join_sentences(
                _introduce_second(story, lead, second),
                describe_mover(story, second, is_dated=is_same_date),
                describe_mover_news(story, second),
            )
        )
    return paragraphs


def describe_mover(story: Story, mover: Mover, *, is_dated: bool = False) -> str:
    """The move against its index, and what it was worth to the user."""
    market = mover.instrument.market
    index_quote = story.market_data.index_quotes.get(market)
    is_in_progress = story.is_in_progress(mover.quote)
    move = describe_move(
        story.context,
        mover.instrument,
        mover.quote,
        index_quote,
        when="" if is_dated else format_period(story, _observe_mover(story, mover)),
        start_date=story.market_data.period_start,
        is_in_progress=is_in_progress,
        show_index_change=market not in story.stated_index_markets,
    )
    story.stated_index_markets.add(market)
    story.stated_instrument_ids.add(mover.instrument.id)
    is_whole_change = len(story.movers) == 1 and not story.currency_effect
    if mover.is_flat or is_whole_change or not story.is_visible_amount(mover.amount):
        return move
    name = mover.instrument.get_name(story.context.language)
    contribution = format_phrase(
        story.context,
        en=(
            "That {change:added|took} {amount} {change:to|from} your total.",
            "On your position, that is a {change:gain|loss} of {amount}.",
            "It {change:added|cost you} {amount}.",
        ),
        ko=(
            "내 평가금액은 {amount} {change:늘었어요|줄었어요}.",
            "보유 수량으로 따지면 {amount:이/가} {change:늘어난|줄어든} 셈이에요.",
            "이 종목에서 {amount:이/가} {change:늘었어요|줄었어요}.",
        ),
        change=mover.amount,
        amount=story.add_change(
            mover.amount,
            _observe_mover(story, mover),
            en=f"{name} contribution",
            ko=f"{name} 기여액",
        ),
    )
    return join_sentences(move, contribution)


def describe_mover_news(story: Story, mover: Mover, *, is_required: bool = False) -> str | None:
    """Cite a headline. Its absence is stated only if `is_required`."""
    headlines = story.market_data.get_headlines(mover.instrument.id, story.context.language)
    if not headlines and not is_required:
        return None
    return describe_news(story.context, mover.instrument, headlines)


def describe_breadth(story: Story, movers: Sequence[Mover]) -> str | None:
    """How many holdings rose and fell, and the sharpest move that the text has not covered."""
    if len(movers) < MIN_BREADTH_COUNT:
        return None
    rise_count = sum(not mover.is_flat and mover.amount > 0 for mover in movers)
    fall_count = sum(not mover.is_flat and mover.amount < 0 for mover in movers)
    if len(movers) in (rise_count, fall_count):
        en = "All {count} of these holdings went {has_risen:up|down}."
        ko = "{count}개 종목이 모두 {has_risen:올랐어요|내렸어요}."
    elif rise_count and fall_count:
        en = "In all, {rise_count} of these holdings went up and {fall_count} went down."
        ko = "오른 종목은 {rise_count}개, 내린 종목은 {fall_count}개예요."
    else:
        return None
    tally = format_phrase(
        story.context,
        en=en,
        ko=ko,
        has_risen=bool(rise_count),
        count=story.add_count(len(movers)),
        rise_count=story.add_count(rise_count),
        fall_count=story.add_count(fall_count),
    )
    return join_sentences(tally, _describe_sharpest_move(story, movers))


def _observe_mover(story: Story, mover: Mover) -> Observation:
    return observe_quote(mover.quote, story.market_data.period_start)


def _introduce_lead(story: Story, lead: Mover, others: Sequence[Mover]) -> str | None:
    if not others:
        return None
    if abs(lead.amount) > sum(abs(mover.amount) for mover in others):
        return format_phrase(
            story.context,
            en=("One holding outweighed the rest.", "The story is mostly one name."),
            ko=("한 종목의 영향이 유독 컸어요.", "흐름을 좌우한 건 한 종목이에요."),
        )
    return format_phrase(
        story.context,
        en=("Start with the biggest {change:lift|drag}.", ""),
        ko=("영향이 가장 컸던 종목부터 볼게요.", ""),
        change=lead.amount,
    )


def _introduce_second(story: Story, lead: Mover, second: Mover) -> str:
    if (second.amount > 0) == (lead.amount > 0):
        return format_phrase(
            story.context,
            en=("It had company.", "{change:There was more help.|It was not alone.}"),
            ko="{change:힘을 보탠|함께 밀린} 종목도 있어요.",
            change=second.amount,
        )
    return format_phrase(
        story.context,
        en=(
            "{change:There was a cushion.|Not everything joined in.}",
            "The traffic was not all one way.",
        ),
        ko=(
            "{change:버팀목도 있었어요.|발목을 잡은 종목도 있어요.}",
            "반대로 움직인 종목도 있어요.",
        ),
        change=second.amount,
    )


def _describe_own_share(story: Story, mover: Mover) -> str | None:
    """Separate the market's move from the holding's own, where the market explains little."""
    index_quote = story.market_data.index_quotes.get(mover.instrument.market)
    if index_quote is None or index_quote.change_pct is None:
        return None
    if abs(mover.change_pct) < NOTABLE_CHANGE_PCT:
        return None
    if index_quote.change_pct / mover.change_pct >= OWN_MOVE_RATIO:
        return None
    return format_phrase(
        story.context,
        en=("The wider market explains little of it.", "The move was largely its own."),
        ko=(
            "시장 전체보다는 종목 자체의 움직임이 컸어요.",
            "시장 흐름만으로는 설명되지 않는 폭이에요.",
        ),
    )


def _describe_sharpest_move(story: Story, movers: Sequence[Mover]) -> str | None:
    sharpest = max(movers, key=lambda mover: abs(mover.change_pct))
    is_stated = sharpest.instrument.id in story.stated_instrument_ids
    if is_stated or abs(sharpest.change_pct) < NOTABLE_CHANGE_PCT:
        return None
    context = story.context
    name = context.add_name(sharpest.instrument)
    return format_phrase(
        context,
        en="The sharpest mover was {name}, which {verb} {pct} but counts for less in your total.",
        ko="비중은 작지만 가장 크게 움직인 건 {name:으로/로}, {pct} {verb}.",
        name=name,
        verb=choose_verb(
            context, sharpest.change_pct, is_in_progress=story.is_in_progress(sharpest.quote)
        ).past,
        pct=story.add_change_pct(
            sharpest.change_pct,
            _observe_mover(story, sharpest),
            en=f"{name} price change",
            ko=f"{name} 등락률",
        ),
    )
