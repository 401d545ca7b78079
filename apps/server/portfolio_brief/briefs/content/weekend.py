"""The Weekend Read: the week from Friday to Friday, and the next week's market closures."""

from portfolio_brief.briefs.content import backdrop, movers, outlook, perspective, totals
from portfolio_brief.briefs.content.headlines import write_headline
from portfolio_brief.briefs.content.layout import compose_body
from portfolio_brief.briefs.content.phrases import format_phrase
from portfolio_brief.briefs.content.roundup import describe_remaining_movers
from portfolio_brief.briefs.content.story import Story
from portfolio_brief.core.choices import Market
from portfolio_brief.generation.context import Draft
from portfolio_brief.generation.markup import HEADING_PREFIX, join_paragraphs, join_sentences
from portfolio_brief.generation.wording import format_date
from portfolio_brief.markets.calendar import ONE_DAY


def write_weekend(story: Story) -> Draft:
    context = story.context
    introduction = format_phrase(
        context,
        en=("Here is the week that ended on {day}.", "The books are closed on the week to {day}."),
        ko=("{day}까지의 한 주를 돌아볼게요.", "{day}까지 한 주의 흐름을 정리했어요."),
        day=format_date(story.slot.slot_date - ONE_DAY, context.language, with_weekday=True),
    )
    method = context.translate(
        en="The comparison prices what you hold now at the previous week’s closes.",
        ko="지금 보유한 자산을 한 주 전 종가와 비교한 결과예요.",
    )
    opening = join_sentences(
        introduction,
        totals.describe_total(story),
        method if story.movers else perspective.describe_cash(story),
    )
    moves = movers.describe_movers(story, story.movers, is_dated=True)
    roundup = describe_remaining_movers(story, story.movers)
    indexes = join_sentences(
        backdrop.describe_index(story, Market.US), backdrop.describe_seoul_indexes(story)
    )
    sections = [
        _write_section(story, *moves, roundup, en="What moved", ko="무엇이 움직였나"),
        _write_section(
            story,
            indexes,
            backdrop.describe_exchange_rate(story),
            perspective.describe_trend(story),
            en="The bigger picture",
            ko="더 넓게 보면",
        ),
    ]
    week_ahead = outlook.describe_week_ahead(story, story.slot.slot_date + 2 * ONE_DAY)
    closing = _write_section(story, week_ahead, en="The week ahead", ko="다가오는 한 주")
    body = compose_body(story, opening, sections, closing)
    return Draft(headline=write_headline(story, story.movers), body=body)


def _write_section(story: Story, *paragraphs: str | None, en: str, ko: str) -> str:
    """Put `paragraphs` under the heading `en` or `ko`, unless they are all empty."""
    heading = HEADING_PREFIX + story.context.translate(en=en, ko=ko)
    return join_paragraphs(heading, *paragraphs) if any(paragraphs) else ""
