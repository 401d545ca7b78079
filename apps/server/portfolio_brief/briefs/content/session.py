"""The briefs of one exchange's session: so far (midday, Seoul open) or finished (the closes)."""

from portfolio_brief.briefs.content import backdrop, outlook, totals
from portfolio_brief.briefs.content.headlines import write_headline
from portfolio_brief.briefs.content.layout import compose_body
from portfolio_brief.briefs.content.movers import describe_breadth, describe_mover, describe_movers
from portfolio_brief.briefs.content.perspective import describe_cash
from portfolio_brief.briefs.content.phrases import format_phrase
from portfolio_brief.briefs.content.story import Mover, Story
from portfolio_brief.briefs.slots import INTRADAY_TYPES
from portfolio_brief.core.choices import BriefType, Market
from portfolio_brief.generation.context import Draft
from portfolio_brief.generation.markup import join_sentences
from portfolio_brief.generation.wording import format_date
from portfolio_brief.markets.choices import KOREAN_MARKETS


def write_us_session(story: Story) -> Draft:
    us_movers = story.get_movers(Market.US)
    if story.slot.type == BriefType.US_CLOSE:
        # A market that was closed on this date has nothing new to lead with.
        slot_date = story.slot.slot_date
        movers = [mover for mover in story.movers if mover.quote.trading_date >= slot_date]
        movers = movers or us_movers
    else:
        movers = us_movers or story.get_movers(Market.CRYPTO)
    subtotal = totals.describe_subtotal(story, us_movers) if movers == us_movers else None
    index = None if us_movers else backdrop.describe_index(story, Market.US)
    return _write_session(story, movers, subtotal, index)


def write_seoul_session(story: Story) -> Draft:
    movers = story.get_movers(*KOREAN_MARKETS)
    indexes = None if movers else backdrop.describe_seoul_indexes(story)
    return _write_session(story, movers, totals.describe_subtotal(story, movers), indexes)


def _write_session(
    story: Story, movers: list[Mover], subtotal: str | None, indexes: str | None
) -> Draft:
    is_in_progress = story.slot.type in INTRADAY_TYPES
    opening = join_sentences(
        _describe_late_prices(story) or _introduce_session(story),
        totals.describe_total(story, is_in_progress=is_in_progress),
        describe_cash(story),
        subtotal,
    )
    paragraphs = [
        indexes,
        *describe_movers(story, movers, is_dated=story.change_observation.start_date is None),
        backdrop.describe_exchange_rate(story) if story.currency_effect else None,
        _describe_other_markets(story, movers),
        describe_breadth(story, movers),
    ]
    write_closing = (
        outlook.describe_session_hours if is_in_progress else outlook.describe_next_session
    )
    body = compose_body(story, opening, paragraphs, write_closing(story))
    return Draft(headline=write_headline(story, movers), body=body)


def _introduce_session(story: Story) -> str | None:
    if story.slot.type == BriefType.US_MID:
        return format_phrase(
            story.context,
            en=("It is lunchtime in New York.", "Wall Street’s morning is in the books."),
            ko=("뉴욕은 점심시간이에요.", "미국 증시가 오전 거래를 마쳤어요."),
        )
    if story.slot.type == BriefType.KR_OPEN:
        return format_phrase(
            story.context,
            en=("Trading is under way in Seoul.", "Seoul has just opened."),
            ko=("국내 증시가 막 문을 열었어요.", "국내 증시의 첫 거래가 시작됐어요."),
        )
    if story.slot.type == BriefType.KR_CLOSE:
        return story.context.translate(en="Seoul has closed.", ko="국내 증시가 마감했어요.")
    return None


def _describe_late_prices(story: Story) -> str | None:
    index_quote = story.market_data.index_quotes.get(story.slot.market)
    if index_quote is None or index_quote.as_of >= story.slot.required_price_time:
        return None
    return format_phrase(
        story.context,
        en="The {is_open:|closing} prices for {day} had not reached us in time, so these are the "
        "latest we have.",
        ko="{day} {is_open:시세가|종가가} 제때 들어오지 않아 마지막으로 받은 가격으로 정리했어요.",
        is_open=story.slot.type in INTRADAY_TYPES,
        day=format_date(story.slot.slot_date, story.context.language),
    )


def _describe_other_markets(story: Story, movers: list[Mover]) -> str | None:
    """The largest move outside the session, if it outweighs every move inside it."""
    if not story.movers or story.movers[0] in movers or story.movers[0].is_flat:
        return None
    introduction = story.context.translate(
        en="The biggest move in your total came from elsewhere.",
        ko="총자산에 가장 큰 영향을 준 종목은 다른 시장에 있어요.",
    )
    return join_sentences(introduction if movers else None, describe_mover(story, story.movers[0]))
