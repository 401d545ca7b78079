"""The brief before the US open: where the user stands, and what moved while New York slept."""

from portfolio_brief.briefs.content import backdrop, outlook, totals
from portfolio_brief.briefs.content.headlines import write_headline
from portfolio_brief.briefs.content.layout import compose_body
from portfolio_brief.briefs.content.movers import describe_mover, describe_mover_news
from portfolio_brief.briefs.content.perspective import describe_cash
from portfolio_brief.briefs.content.phrases import format_phrase
from portfolio_brief.briefs.content.story import Mover, Story
from portfolio_brief.core.choices import Market
from portfolio_brief.generation.context import Draft
from portfolio_brief.generation.markup import join_sentences
from portfolio_brief.generation.wording import format_date
from portfolio_brief.markets.calendar import get_session
from portfolio_brief.markets.choices import KOREAN_MARKETS


def write_pre_open(story: Story) -> Draft:
    context, slot_date = story.context, story.slot.slot_date
    day = format_date(slot_date, context.language, with_weekday=True)
    observation = story.change_observation
    is_day_named_next = (
        story.has_change and not observation.start_date and observation.trading_date == slot_date
    )
    greeting = format_phrase(
        context,
        en=("Wall Street is about to open{when}.", "New York is getting ready to trade{when}."),
        ko=("{when} 미국 증시가 곧 열려요.", "{when} 미국 증시 개장을 앞두고 있어요."),
        when="" if is_day_named_next else context.translate(en=f" on {day}", ko=day),
    )
    opening = join_sentences(greeting, totals.describe_total(story), describe_cash(story))

    is_seoul_open = get_session(Market.KOSPI, slot_date) is not None
    seoul_movers = story.get_movers(*KOREAN_MARKETS) if is_seoul_open else []
    crypto_movers = story.get_movers(Market.CRYPTO)
    us_movers = story.get_movers(Market.US)
    paragraphs = [
        _describe_lead(
            story, seoul_movers, en="Seoul went first.", ko="먼저 마감한 국내 증시부터 볼게요."
        )
        or (backdrop.describe_index(story, Market.KOSPI) if is_seoul_open else None)
        or outlook.describe_closures(story, Market.KOSPI, slot_date, slot_date),
        _describe_lead(
            story, crypto_movers, en="Crypto never closed.", ko="가상자산은 쉬지 않고 거래됐어요."
        ),
        backdrop.describe_exchange_rate(story),
        _describe_lead(
            story,
            us_movers,
            en="Here is where New York left off.",
            ko="미국 증시의 직전 거래일도 짚어 볼게요.",
        ),
    ]
    overnight_movers = [mover for mover in story.movers if mover in seoul_movers + crypto_movers]
    return Draft(
        headline=write_headline(story, overnight_movers),
        body=compose_body(story, opening, paragraphs, outlook.describe_session_hours(story)),
    )


def _describe_lead(story: Story, movers: list[Mover], *, en: str, ko: str) -> str | None:
    """The largest of `movers`, after the introduction `en` or `ko`."""
    if not movers:
        return None
    return join_sentences(
        story.context.translate(en=en, ko=ko),
        describe_mover(story, movers[0]),
        describe_mover_news(story, movers[0]),
    )
