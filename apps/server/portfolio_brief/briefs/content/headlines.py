"""A brief's headline: plain text without figures, and without a tense in Korean."""

from collections.abc import Sequence
from decimal import Decimal

from portfolio_brief.briefs.content.movers import select_lead, select_second
from portfolio_brief.briefs.content.phrases import Variants, format_phrase
from portfolio_brief.briefs.content.story import Mover, Story
from portfolio_brief.core.choices import BriefType, Currency, Market
from portfolio_brief.generation.moves import format_index_name
from portfolio_brief.generation.wording import is_flat
from portfolio_brief.markets.choices import KOREAN_MARKETS
from portfolio_brief.markets.models import Instrument

MAX_SHORT_NAME_LENGTH = 20
# Opposite moves cancel out when the net is below this share of the lead's contribution.
OFFSET_RATIO = Decimal("0.15")
# A move is broad when the lead's contribution is below this share of the net.
BROAD_MOVE_RATIO = Decimal("0.3")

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


def write_headline(story: Story, movers: Sequence[Mover], *, can_rate_lead: bool = True) -> str:
    """Summarize `movers`, the holdings that the brief is about."""
    frames = _FRAMES.get(story.slot.type, ("{}", "{}"))
    is_rate_leading = can_rate_lead and story.is_rate_leading
    summary = _summarize_rate(story) if is_rate_leading else _summarize_prices(story, movers)
    return frames[story.context.is_korean].format(summary)


def _summarize_rate(story: Story) -> str:
    return format_phrase(
        story.context,
        en=(
            "A {has_risen:stronger|weaker} dollar {effect:works for|works against} you",
            "The exchange rate {effect:does the lifting|does the damage}",
        ),
        ko=(
            "환율 {has_risen:상승|하락}이 내 자산에는 {effect:순풍|역풍}",
            "달러 {has_risen:강세|약세}가 {effect:끌어올린|깎아내린} 평가금액",
        ),
        # Dollar holdings gain in won when the dollar rises, and won holdings lose in dollars.
        has_risen=(story.currency_effect > 0) == (story.context.currency == Currency.KRW),
        effect=story.currency_effect,
    )


def _summarize_prices(story: Story, movers: Sequence[Mover]) -> str:
    lead = select_lead(movers)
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
    second = select_second(movers, lead)
    counterweight = second if second and (second.amount > 0) != (lead.amount > 0) else None
    en: Variants
    ko: Variants
    if len(movers) == 1:
        en, ko = _get_single_mover_phrases(story, lead)
    elif net_amount / lead.amount > 1 / BROAD_MOVE_RATIO:
        en = "A broad {change:advance|retreat}, led by {lead}"
        ko = "{lead} 등 보유 종목 전반이 {change:강세|약세}"
    elif counterweight is None and (net_amount > 0) != (lead.amount > 0):
        en = "The rest of your holdings outweigh {change:a rise|a drop} in {lead}"
        ko = "{lead} {change:상승|하락}에도 나머지 종목은 {change:약세|강세}"
    elif counterweight is None:
        en = (
            "{lead} leads the way {change:up|down}",
            "{lead} {change:sets the pace|is the main drag}",
        )
        ko = ("{lead} 중심으로 {change:상승|하락}", "{lead:이/가} {change:상승|하락} 주도")
    elif abs(net_amount) < OFFSET_RATIO * abs(lead.amount):
        en = "{lead} {change:up|down}, {other} {change:down|up}, and little between them"
        ko = "{lead} {change:오르고|내리고} {other} {change:내려|올라} 팽팽"
    elif (net_amount > 0) == (lead.amount > 0):
        en = (
            "{lead} leads the {change:gainers|decliners} while {other} {change:slips|rises}",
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
    index_pct = story.get_index_change_pct(mover)
    if index_pct is None or is_flat(index_pct):
        return (
            ("{lead} {change:gains ground|gives up ground}", "{lead} heads {change:higher|lower}"),
            "{lead} {change:오름세|내림세}",
        )
    if (index_pct > 0) == (mover.amount > 0):
        # These name the direction only: the body can say that one outpaced the other.
        return (
            "{lead} and the market both {change:rise|fall}",
            "{lead}, 시장과 동반 {change:상승|하락}",
        )
    return (
        "{lead} {change:rises in a falling|falls in a rising} market",
        "시장은 {change:약세|강세}, {lead:은/는} {change:상승|하락}",
    )


def _summarize_market(story: Story) -> str:
    """The headline of a brief in which no holding moved."""
    index_quote = story.market_data.index_quotes.get(story.slot.market)
    index_pct = index_quote.change_pct if index_quote else None
    is_pre_open = story.slot.type == BriefType.US_PRE
    if is_pre_open and (lead := select_lead(story.get_movers(Market.US))):
        return format_phrase(
            story.context,
            en="{lead} is coming off a {change:gain|loss}",
            ko="{lead:은/는} 직전 거래일 {change:상승|하락}",
            lead=get_short_name(story, lead.instrument),
            change=lead.amount,
        )
    if is_pre_open or index_pct is None or is_flat(index_pct):
        return story.context.translate(en="Where you stand", ko="내 자산 현황")
    return format_phrase(
        story.context,
        en="The {index} {change:rises|falls}{is_cash: while your cash sits still|}",
        ko="{index} {change:상승|하락}{is_cash:, 내 현금은 그대로|}",
        index=format_index_name(story.context, story.slot.market),
        change=index_pct,
        is_cash=story.is_cash_only,
    )
