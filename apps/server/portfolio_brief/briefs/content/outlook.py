"""Closing sentences on what the exchange calendar holds next."""

from datetime import date, timedelta

from portfolio_brief.briefs.content.phrases import format_phrase
from portfolio_brief.briefs.content.story import Story
from portfolio_brief.core.choices import BriefType, Market
from portfolio_brief.generation.markup import join_sentences
from portfolio_brief.generation.wording import format_date, join_list
from portfolio_brief.markets import calendar

_REGULAR_HOURS = {Market.US: calendar.NYSE_HOURS, Market.KOSPI: calendar.KRX_HOURS}
_NEXT_BRIEFS: dict[str, tuple[str, str]] = {
    BriefType.US_PRE: ("at midday in New York", "미국 증시가 오전 거래를 마치면"),
    BriefType.US_MID: ("after the US close", "미국 증시가 마감한 뒤에"),
    BriefType.KR_OPEN: ("after Seoul’s close", "국내 증시가 마감한 뒤에"),
}


def describe_next_session(story: Story) -> str:
    market, slot_date = story.slot.market, story.slot.slot_date
    next_date = calendar.get_next_session(market, slot_date).date
    reopening = format_phrase(
        story.context,
        en=("{exchange} trades again on {day}.", "{exchange} is back on {day}."),
        ko=(
            "{exchange}의 다음 거래일은 {day:이에요/예요}.",
            "{exchange:은/는} {day}에 다시 열려요.",
        ),
        exchange=_get_exchange_name(story, market),
        day=format_date(next_date, story.context.language, with_weekday=True),
    )
    closures = calendar.get_closures(market, slot_date, next_date, story.context.language)
    if not closures:
        return reopening
    holiday = format_phrase(
        story.context,
        en="Before that, it is closed for {name}.",
        ko="그 전에는 {name:으로/로} 휴장해요.",
        name=story.context.add_literal(closures[0].name),
    )
    return join_sentences(reopening, holiday)


def describe_session_hours(story: Story) -> str:
    """When the slot's session opens or closes, in the exchange's own time."""
    market = story.slot.market
    session = calendar.get_current_or_next_session(market, story.slot.scheduled_at)
    is_open = session.opens_at <= story.slot.scheduled_at
    bell_at = session.closes_at if is_open else session.opens_at
    local_time = bell_at.astimezone(calendar.get_time_zone(market))
    hour, minute = local_time.hour % 12 or 12, local_time.minute
    is_morning = local_time.hour < 12
    english_time = f"{hour}:{minute:02}" if minute else str(hour)
    korean_time = f"{hour}시 {minute}분" if minute else f"{hour}시"
    return format_phrase(
        story.context,
        en="The {is_open:closing|opening} bell is at {time} {is_morning:in the morning|in the "
        "afternoon}, {is_us:New York|Seoul} time{is_open:, so none of this is final|}.",
        ko="정규장은 {is_us:뉴욕|한국} 시간 {is_morning:오전|오후} {time}에 "
        "{is_open:끝나니, 그때까지 숫자는 달라질 수 있어요|열려요}.",
        time=story.context.add_literal(story.context.translate(en=english_time, ko=korean_time)),
        is_open=is_open,
        is_morning=is_morning,
        is_us=market == Market.US,
    )


def describe_coming_days(story: Story) -> str | None:
    """The next seven days' closures, which a Weekend Read has in its own section."""
    if story.slot.type == BriefType.WEEKEND:
        return None
    # USD/KRW has a session on every weekday.
    next_weekday = calendar.get_next_session(Market.CASH, story.slot.slot_date).date
    return describe_week_ahead(story, next_weekday)


def describe_next_brief(story: Story) -> str | None:
    """When a later brief is due. The first brief describes the whole schedule instead."""
    if story.slot.type == BriefType.FIRST:
        return None
    en, ko = _NEXT_BRIEFS.get(
        story.slot.type, ("before the next US open", "다음 미국 증시 개장을 앞두고")
    )
    return story.context.translate(
        en=f"We will be back {en}.", ko=f"새 브리핑은 {ko} 다시 정리해서 보내 드릴게요."
    )


def describe_week_ahead(story: Story, start: date) -> str:
    """Both exchanges' closures and special hours in the seven days from `start`."""
    end = start + timedelta(days=6)
    sentences = [
        join_sentences(
            describe_closures(story, market, start, end),
            _describe_special_hours(story, market, start, end),
        )
        for market in _REGULAR_HOURS
    ]
    if not any(sentences):
        return format_phrase(
            story.context,
            en="No holidays are coming: New York and Seoul both trade a full week from {day}.",
            ko="{day}부터 한 주 동안은 미국과 국내 증시 모두 휴장일 없이 열려요.",
            day=format_date(start, story.context.language, with_weekday=True),
        )
    regular_weeks = [
        format_phrase(
            story.context,
            en="{exchange} trades a full week.",
            ko="{exchange:은/는} 휴장일 없이 열려요.",
            exchange=_get_exchange_name(story, market),
        )
        for market, sentence in zip(_REGULAR_HOURS, sentences, strict=True)
        if not sentence
    ]
    return join_sentences(*sentences, *regular_weeks)


def describe_closures(story: Story, market: str, start: date, end: date) -> str | None:
    context = story.context
    closures = calendar.get_closures(market, start, end, context.language)
    if not closures:
        return None
    days = [format_date(closure.date, context.language) for closure in closures]
    # The days around a holiday have longer names, such as "The day preceding Chuseok".
    name = min((closure.name for closure in closures), key=len)
    names = dict.fromkeys(name if name in closure.name else closure.name for closure in closures)
    return format_phrase(
        context,
        en="{exchange} is closed on {days} for {names}.",
        ko="{exchange:은/는} {days}에 {names:으로/로} 휴장해요.",
        exchange=_get_exchange_name(story, market),
        days=join_list(days, context.language),
        names=join_list([context.add_literal(name) for name in names], context.language),
    )


def _describe_special_hours(story: Story, market: Market, start: date, end: date) -> str:
    opens, closes = _REGULAR_HOURS[market]
    time_zone = calendar.get_time_zone(market)
    sentences = []
    for day in calendar.iterate_days(start, end):
        if session := calendar.get_session(market, day):
            is_late = session.opens_at.astimezone(time_zone).time() > opens
            if is_late or session.closes_at.astimezone(time_zone).time() < closes:
                sentences.append(
                    format_phrase(
                        story.context,
                        en="{exchange} {is_late:opens late|closes early} on {day}.",
                        ko="{exchange:은/는} {day}에 평소보다 {is_late:늦게 열려요|일찍 마감해요}.",
                        exchange=_get_exchange_name(story, market),
                        is_late=is_late,
                        day=format_date(day, story.context.language),
                    )
                )
    return join_sentences(*sentences)


def _get_exchange_name(story: Story, market: str) -> str:
    if market == Market.US:
        return story.context.translate(en="Wall Street", ko="미국 증시")
    return story.context.translate(en="Seoul", ko="국내 증시")
