"""Paragraphs on the holdings that moved the total."""

from collections.abc import Sequence
from decimal import Decimal

from portfolio_brief.briefs.content.perspective import format_units
from portfolio_brief.briefs.content.phrases import format_phrase
from portfolio_brief.briefs.content.story import Mover, Story
from portfolio_brief.briefs.content.totals import format_period
from portfolio_brief.core.choices import BriefType
from portfolio_brief.generation.markup import join_sentences
from portfolio_brief.generation.moves import describe_move
from portfolio_brief.generation.news import describe_news

# A move is mostly a stock's own when its index explains less than this share of it.
OWN_MOVE_RATIO = Decimal("0.5")
NOTABLE_CHANGE_PCT = Decimal(2)
# A second mover is worth a paragraph from this share of the lead's contribution.
SECOND_MOVER_RATIO = Decimal("0.15")


def select_lead(movers: Sequence[Mover]) -> Mover | None:
    """Return the largest contribution in money that is not flat."""
    return next((mover for mover in movers if not mover.is_flat), None)


def select_second(movers: Sequence[Mover], lead: Mover) -> Mover | None:
    """Return the largest notable move against `lead`, or else the largest one with it."""
    min_amount = SECOND_MOVER_RATIO * abs(lead.amount)
    notable = [mover for mover in movers if mover is not lead and abs(mover.amount) >= min_amount]
    opposite = [mover for mover in notable if (mover.amount > 0) != (lead.amount > 0)]
    return select_lead(opposite) or select_lead(notable)


def describe_movers(story: Story, movers: Sequence[Mover], *, is_dated: bool = False) -> list[str]:
    """The lead, then the largest opposite move or else the runner-up.

    `is_dated` says that the text has already named the lead's date.
    """
    lead = select_lead(movers)
    if lead is None:
        return [describe_mover(story, movers[0], is_dated=is_dated)] if movers else []
    paragraphs = [
        join_sentences(
            _introduce_lead(story, lead) if len(movers) > 1 else None,
            describe_mover(story, lead, is_dated=is_dated),
            describe_mover_news(story, lead, is_required=True),
        )
    ]
    if second := select_second(movers, lead):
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
        when="" if is_dated else format_period(story, story.observe_mover(mover)),
        start_date=story.market_data.period_start,
        is_in_progress=is_in_progress,
        show_index_change=market not in story.stated_index_markets,
    )
    story.stated_index_markets.add(market)
    story.stated_instrument_ids.add(mover.instrument.id)
    return join_sentences(
        move, _describe_contribution(story, mover), _describe_own_move(story, mover)
    )


def describe_mover_news(story: Story, mover: Mover, *, is_required: bool = False) -> str | None:
    """Cite a headline. Its absence is stated only if `is_required`."""
    headlines = story.market_data.get_headlines(mover.instrument.id, story.context.language)
    if not headlines and not is_required:
        return None
    return describe_news(story.context, mover.instrument, headlines)


def _introduce_lead(story: Story, lead: Mover) -> str | None:
    """Rank `lead` against the whole portfolio, since the reader takes the claim that way."""
    other_sizes = [abs(mover.amount) for mover in story.movers if mover is not lead]
    other_sizes.append(abs(story.currency_effect))
    if abs(lead.amount) < max(other_sizes):
        return None
    if abs(lead.amount) > sum(other_sizes):
        return format_phrase(
            story.context,
            en=("One holding outweighed the rest.", "The story is mostly one name.", ""),
            ko=("한 종목의 영향이 유독 컸어요.", "흐름을 좌우한 건 한 종목이에요.", ""),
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
            en=("It had company.", "It was not alone."),
            ko="{change:힘을 보탠|함께 내린} 종목도 있어요.",
            change=second.amount,
        )
    return format_phrase(
        story.context,
        en=(
            "{change:There was a cushion.|Not everything joined in.}",
            "{change:Not everything fell.|There was a drag, too.}",
        ),
        ko=(
            "{change:버팀목도 있었어요.|발목을 잡은 종목도 있어요.}",
            "반대로 움직인 종목도 있어요.",
        ),
        change=second.amount,
    )


def _describe_contribution(story: Story, mover: Mover) -> str | None:
    is_first = story.slot.type == BriefType.FIRST
    is_whole_change = len(story.movers) == 1 and not story.currency_effect and not is_first
    if mover.is_flat or is_whole_change or not story.is_visible_amount(mover.amount):
        return None
    en = (
        "On {units}, that comes to a {change:gain|loss} of {amount}.",
        "That {change:added|took} {amount} {change:to|from} your total.",
        "{change:Your stake gained|That cost you} {amount}.",
    )
    ko = (
        "보유 수량으로 따지면 {amount:이/가} {change:늘어난|줄어든} 셈이에요.",
        "{change:덕분에|그만큼} 이 종목 평가금액도 {amount} {change:늘었어요|줄었어요}.",
        "이 종목에서만 {amount:이/가} {change:늘었어요|줄었어요}.",
    )
    name = mover.instrument.get_name(story.context.language)
    labels = {"en": f"{name} contribution", "ko": f"{name} 기여액"}
    return format_phrase(
        story.context,
        # A new user may not have held it during the move, which only the first variant allows for.
        en=en[0] if is_first else en,
        ko=ko[0] if is_first else ko,
        change=mover.amount,
        units=format_units(story, mover.instrument, mover.quantity, story.observe_mover(mover)),
        amount=story.add_change(mover.amount, story.observe_mover(mover), **labels),
    )


def _describe_own_move(story: Story, mover: Mover) -> str | None:
    """Separate the market's move from the holding's own, where the market explains little."""
    index_pct = story.get_index_change_pct(mover)
    if index_pct is None or abs(mover.change_pct) < NOTABLE_CHANGE_PCT:
        return None
    if index_pct / mover.change_pct >= OWN_MOVE_RATIO:
        return None
    return format_phrase(
        story.context,
        en=("The wider market explains little of that move.", "The move was largely its own."),
        ko=(
            "시장 전체보다는 종목 자체의 움직임이 컸어요.",
            "시장 흐름만으로는 설명되지 않는 폭이에요.",
        ),
    )
