"""The briefs of one exchange's session: so far (midday, Seoul open) or finished (the closes)."""

from decimal import Decimal

from portfolio_brief.briefs.content import backdrop, outlook, totals
from portfolio_brief.briefs.content.headlines import write_headline
from portfolio_brief.briefs.content.layout import compose_body
from portfolio_brief.briefs.content.movers import describe_mover, describe_movers
from portfolio_brief.briefs.content.perspective import describe_cash
from portfolio_brief.briefs.content.phrases import format_phrase
from portfolio_brief.briefs.content.roundup import describe_remaining_movers
from portfolio_brief.briefs.content.story import Mover, Story
from portfolio_brief.briefs.slots import INTRADAY_TYPES
from portfolio_brief.core.choices import BriefType, Market
from portfolio_brief.generation.context import Draft
from portfolio_brief.generation.markup import join_sentences
from portfolio_brief.generation.moves import observe_quote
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
    subtotal = _describe_subtotal(story, us_movers) if movers == us_movers else None
    index = None if us_movers else backdrop.describe_index(story, Market.US)
    return _write_session(story, movers, subtotal, index)


def write_seoul_session(story: Story) -> Draft:
    movers = story.get_movers(*KOREAN_MARKETS)
    indexes = None if movers else backdrop.describe_seoul_indexes(story)
    return _write_session(story, movers, _describe_subtotal(story, movers), indexes)


def _write_session(
    story: Story, movers: list[Mover], subtotal: str | None, indexes: str | None
) -> Draft:
    is_in_progress = story.slot.type in INTRADAY_TYPES
    opening = join_sentences(
        _describe_late_prices(story) or _introduce_session(story),
        subtotal,
        totals.describe_total(story, is_in_progress=is_in_progress),
        describe_cash(story),
    )
    moves = describe_movers(story, movers, is_dated=story.change_observation.start_date is None)
    rate = backdrop.describe_exchange_rate(story) if story.currency_effect else None
    # A brief on one exchange leads with that exchange's movers, whatever the rate did.
    can_rate_lead = story.slot.type == BriefType.US_CLOSE or not movers
    is_rate_first = can_rate_lead and story.is_rate_leading
    paragraphs = [
        *([rate, *moves] if is_rate_first else [*moves, rate]),
        describe_remaining_movers(story, movers),
        indexes,
        _describe_other_markets(story, movers),
    ]
    write_closing = (
        outlook.describe_session_hours if is_in_progress else outlook.describe_next_session
    )
    body = compose_body(story, opening, paragraphs, write_closing(story))
    return Draft(headline=write_headline(story, movers, can_rate_lead=can_rate_lead), body=body)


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


def _describe_subtotal(story: Story, movers: list[Mover]) -> str | None:
    """The combined move of one exchange's stocks, unless they are the whole story anyway."""
    amount = sum((mover.amount for mover in movers), Decimal(0))
    if len(movers) in (0, 1, len(story.movers)) or not story.is_visible_amount(amount):
        return None
    is_us = movers[0].instrument.market == Market.US
    group = story.context.translate(
        en="US stocks" if is_us else "Korean stocks", ko="미국 주식" if is_us else "국내 주식"
    )
    return format_phrase(
        story.context,
        en="Your {group} together {is_open:were|finished} {change:up|down} {amount}.",
        ko="보유한 {group:은/는} 합쳐서 {amount} {change:올랐어요|내렸어요}.",
        group=group,
        is_open=story.is_in_progress(movers[0].quote),
        change=amount,
        amount=story.add_change(
            amount, observe_quote(movers[0].quote), en=f"Change in {group}", ko=f"{group} 변동액"
        ),
    )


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
        en="The holding that moved your total most is in another market.",
        ko="총자산에 가장 큰 영향을 준 종목은 다른 시장에 있어요.",
    )
    return join_sentences(introduction if movers else None, describe_mover(story, story.movers[0]))
