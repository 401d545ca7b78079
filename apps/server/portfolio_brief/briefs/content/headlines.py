"""A brief's headline: plain text without figures, and without a tense in Korean."""

from collections.abc import Sequence
from decimal import Decimal

from portfolio_brief.briefs.content.movers import select_counterweight, select_lead
from portfolio_brief.briefs.content.phrases import Variants, format_phrase
from portfolio_brief.briefs.content.story import Mover, Story
from portfolio_brief.core.choices import BriefType
from portfolio_brief.generation.moves import format_index_name
from portfolio_brief.generation.wording import is_flat
from portfolio_brief.markets.choices import KOREAN_MARKETS
from portfolio_brief.markets.models import Instrument

MAX_SHORT_NAME_LENGTH = 20
# Opposite moves cancel out when the net is below this share of the lead's contribution.
OFFSET_RATIO = Decimal("0.15")

# Each type's English and Korean form of a headline.
_FRAMES: dict[str, tuple[str, str]] = {
    BriefType.US_PRE: ("Before the bell: {}", "미국 개장 전, {}"),
    BriefType.US_MID: ("At midday: {}", "미국 장중, {}"),
    BriefType.KR_OPEN: ("Early in Seoul: {}", "장 초반, {}"),
    BriefType.WEEKEND: ("The week: {}", "한 주 돌아보기: {}"),
}


def get_short_name(story: Story, instrument: Instrument) -> str:
    """Return the name, or the ticker where the name is long. A Korean code says nothing."""
    name = instrument.get_name(story.context.language)
    is_name_usable = len(name) <= MAX_SHORT_NAME_LENGTH or instrument.market in KOREAN_MARKETS
    return story.context.add_literal(name if is_name_usable else instrument.symbol)


def write_headline(story: Story, movers: Sequence[Mover]) -> str:
    """Summarize `movers`, the holdings that the brief is about."""
    frames = _FRAMES.get(story.slot.type, ("{}", "{}"))
    return frames[story.context.is_korean].format(_summarize(story, movers))


def _summarize(story: Story, movers: Sequence[Mover]) -> str:
    lead = select_lead(movers)
    lead_size = abs(lead.amount) if lead else 0
    is_rate_leading = abs(story.currency_effect) > lead_size and not is_flat(story.change_pct)
    if is_rate_leading and story.fx and story.fx.previous_close:
        return format_phrase(
            story.context,
            en="A {rate_change:stronger|weaker} dollar {effect:works for|works against} you",
            ko="환율 {rate_change:상승|하락}이 내 자산에는 {effect:플러스|마이너스}",
            rate_change=story.fx.rate - story.fx.previous_close,
            effect=story.currency_effect,
        )
    if lead:
        return _summarize_movers(story, movers, lead)
    if movers:
        return format_phrase(
            story.context,
            en=("A quiet stretch for your holdings", "Your holdings hardly stir"),
            ko=("큰 움직임 없이 잠잠", "내 종목은 제자리걸음"),
        )
    return _summarize_market(story)


def _summarize_movers(story: Story, movers: Sequence[Mover], lead: Mover) -> str:
    net_amount = sum((mover.amount for mover in movers), Decimal(0))
    counterweight = select_counterweight(movers, lead)
    en: Variants
    ko: Variants
    if len(movers) == 1:
        en, ko = _get_single_mover_phrases(story, lead)
    elif counterweight is None:
        en = ("{lead} leads the way {change:up|down}", "{lead} {change:sets the pace|weighs most}")
        ko = ("{lead} 중심으로 {change:상승|하락}", "{lead:이/가} {change:상승|하락} 주도")
    elif abs(net_amount) < OFFSET_RATIO * abs(lead.amount):
        en = "{lead} {change:up|down}, {other} {change:down|up}, and little between them"
        ko = "{lead} {change:오르고|내리고} {other} {change:내려|올라} 팽팽"
    elif (net_amount > 0) == (lead.amount > 0):
        en = (
            "{lead} leads your {change:gain|decline} while {other} {change:slips|rises}",
            "{lead} {change:climbs|falls}, and {other} goes the other way",
        )
        ko = (
            "{lead:이/가} {change:상승|하락} 주도, {other:은/는} {change:약세|강세}",
            "{lead} {change:웃고|울고} {other} {change:울고|웃고}",
        )
    else:
        en = "{other} and others outweigh {change:a rise|a drop} in {lead}"
        ko = "{lead} {change:상승|하락}에도 {other} 등은 {change:약세|강세}"
    return format_phrase(
        story.context,
        en=en,
        ko=ko,
        change=lead.amount,
        lead=get_short_name(story, lead.instrument),
        other=counterweight and get_short_name(story, counterweight.instrument),
    )


def _get_single_mover_phrases(story: Story, mover: Mover) -> tuple[Variants, Variants]:
    index_quote = story.market_data.index_quotes.get(mover.instrument.market)
    index_pct = index_quote.change_pct if index_quote else None
    if index_pct is None or is_flat(index_pct):
        return (
            ("{lead} {change:gains ground|gives up ground}", "{lead} heads {change:higher|lower}"),
            "{lead} {change:오름세|내림세}",
        )
    if (index_pct > 0) == (mover.amount > 0):
        return (
            "{lead} {change:rises|falls} with the market",
            "{lead}, 시장과 함께 {change:상승|하락}",
        )
    return (
        "{lead} {change:rises in a falling|falls in a rising} market",
        "시장은 {change:약세|강세}, {lead:은/는} {change:상승|하락}",
    )


def _summarize_market(story: Story) -> str:
    """The headline of a brief in which no holding moved."""
    index_quote = story.market_data.index_quotes.get(story.slot.market)
    index_pct = index_quote.change_pct if index_quote else None
    if story.slot.type == BriefType.US_PRE or index_pct is None or is_flat(index_pct):
        return story.context.translate(en="Where you stand", ko="내 자산 현황")
    return format_phrase(
        story.context,
        en="The {index} {change:rises|falls}{is_cash: while your cash sits still|}",
        ko="{index} {change:상승|하락}{is_cash:, 내 현금은 그대로|}",
        index=format_index_name(story.context, story.slot.market),
        change=index_pct,
        is_cash=story.is_cash_only,
    )
