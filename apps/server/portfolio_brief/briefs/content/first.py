"""The first brief: an introduction to what the user holds."""

from portfolio_brief.briefs.content import backdrop, perspective, totals
from portfolio_brief.briefs.content.headlines import get_short_name
from portfolio_brief.briefs.content.layout import compose_body
from portfolio_brief.briefs.content.movers import describe_mover, describe_mover_news
from portfolio_brief.briefs.content.phrases import format_phrase
from portfolio_brief.briefs.content.story import Story
from portfolio_brief.generation.composition_text import describe_asset_classes
from portfolio_brief.generation.context import Draft
from portfolio_brief.generation.markup import join_sentences
from portfolio_brief.markets.choices import KOREAN_MARKETS
from portfolio_brief.portfolio.composition import analyze_composition


def write_first(story: Story) -> Draft:
    context = story.context
    welcome = context.translate(
        en="Welcome to your first brief.", ko="반가워요, 첫 브리핑을 시작할게요."
    )
    opening = join_sentences(welcome, _describe_holdings(story), perspective.describe_cash(story))
    paragraphs = [
        _describe_allocation(story),
        perspective.describe_largest_position(story),
        _describe_latest_move(story),
        backdrop.describe_exchange_rate(story) if story.currency_effect else None,
    ]
    body = compose_body(story, opening, paragraphs, _describe_schedule(story))
    return Draft(headline=_write_headline(story), body=body)


def _write_headline(story: Story) -> str:
    if not story.investments:
        return story.context.translate(en="Your portfolio starts here", ko="내 포트폴리오의 첫걸음")
    return format_phrase(
        story.context,
        en="Your portfolio{is_single: starts with|, led by} {name}",
        ko="{name}{is_single:부터 시작하는| 중심의} 내 포트폴리오",
        is_single=len(story.holdings) == 1 or story.holdings[0] is not story.investments[0],
        name=get_short_name(story, story.investments[0].instrument),
    )


def _describe_holdings(story: Story) -> str:
    if story.total is None:
        return totals.describe_total(story)
    if story.is_cash_only:
        en = "You are starting with {total}."
        ko = "시작하는 자산은 {total:이에요/예요}."
    elif len(story.holdings) == 1:
        en = "You are starting with one holding, {names}, worth {total}."
        ko = "첫 종목은 {names:이고/고}, 평가금액은 {total:이에요/예요}."
    else:
        en = "You have {count} holdings, worth {total} in all: {names}."
        ko = "보유 자산은 {names:으로/로}, 모두 합쳐 {total:이에요/예요}."
    return format_phrase(
        story.context,
        en=en,
        ko=ko,
        count=story.add_count(len(story.holdings)),
        names=totals.list_names(story, story.holdings),
        total=totals.add_total(story, story.total),
    )


def _describe_allocation(story: Story) -> str | None:
    asset_classes = {
        holding.instrument.asset_class for holding in story.holdings if holding.weight_pct
    }
    if len(asset_classes) <= 1:
        return None
    composition = analyze_composition(story.holdings)
    return describe_asset_classes(story.context, composition, story.value_observation)


def _describe_latest_move(story: Story) -> str | None:
    """The largest investment's move. `writing` fetches this instrument's headlines beforehand."""
    largest_instruments = [holding.instrument for holding in story.investments[:1]]
    mover = next((mover for mover in story.movers if mover.instrument in largest_instruments), None)
    if mover is None:
        return None
    return join_sentences(
        describe_mover(story, mover), describe_mover_news(story, mover, is_required=True)
    )


def _describe_schedule(story: Story) -> str:
    return format_phrase(
        story.context,
        en="From here, you will get a short brief before the US open, at midday and after the "
        "close{has_seoul:, two more for Seoul’s open and close,|,} and a longer read each weekend.",
        ko="앞으로 미국 증시 개장 전과 장중, 마감 후"
        "{has_seoul:, 그리고 국내 증시 개장과 마감 때|에} 짧은 브리핑을 보내 드려요. "
        "주말에는 한 주를 돌아보는 글도 찾아가요.",
        has_seoul=not story.markets.isdisjoint(KOREAN_MARKETS),
    )
