"""Phrases that several answers use."""

from collections.abc import Callable, Sequence
from decimal import Decimal

from portfolio_brief.ask.answers.context import MAX_NAMED_HOLDING_COUNT, AnswerContext
from portfolio_brief.core.choices import Market
from portfolio_brief.generation.context import Observation
from portfolio_brief.generation.korean import attach_particle
from portfolio_brief.generation.markup import join_paragraphs, join_sentences
from portfolio_brief.generation.wording import format_date, join_list
from portfolio_brief.portfolio.valuation import InstrumentValuation


def format_subject(context: AnswerContext) -> str:
    """Return a singular subject, such as "Your portfolio"; in Korean, with the topic particle."""
    if context.group is None:
        return context.translate(en="Your portfolio", ko="전체 자산은")
    return context.translate(
        en=f"Your position in {context.group.name_en}",
        ko=attach_particle(context.group.name_ko, "은/는"),
    )


def format_dates(context: AnswerContext) -> str:
    """Return the adverbial phrase for the dates that the holdings' change covers."""
    observation = context.change_observation
    if observation.start_date and not context.start_date:
        return context.translate(en="over each market’s last session", ko="시장별 마지막 거래일에")
    return format_observation(context, observation)


def format_observation(context: AnswerContext, observation: Observation) -> str:
    """Return "on March 6" or "from February 27 to March 6"."""
    language = context.generation.language
    end = format_date(observation.trading_date, language)
    if observation.start_date is None:
        return context.translate(en=f"on {end}", ko=end)
    start = format_date(observation.start_date, language)
    if (year := observation.start_date.year) != observation.trading_date.year:
        start = context.translate(en=f"{start}, {year},", ko=f"{year}년 {start}")
    return context.translate(en=f"from {start} to {end}", ko=f"{start}부터 {end}까지")


def format_units(context: AnswerContext, entry: InstrumentValuation, quantity: Decimal) -> str:
    """Return "85 Nvidia shares" or "0.085 BTC"; in Korean "엔비디아 85주" or "비트코인 0.085개"."""
    generation, instrument = context.generation, entry.instrument
    name = generation.add_name(instrument)
    count = generation.add_quantity(quantity, instrument, context.observe_entry(entry))
    if instrument.market == Market.CRYPTO:
        symbol = generation.add_literal(instrument.symbol)
        return context.translate(en=f"{count} {symbol}", ko=f"{name} {count}개")
    noun = "share" if quantity == 1 else "shares"
    return context.translate(en=f"{count} {name} {noun}", ko=f"{name} {count}주")


def format_names(context: AnswerContext, entries: Sequence[InstrumentValuation]) -> str:
    shown_entries = entries[:MAX_NAMED_HOLDING_COUNT]
    names = [context.generation.add_name(entry.instrument) for entry in shown_entries]
    return join_items(context, names, len(entries))


def join_items(context: AnswerContext, items: Sequence[str], total_count: int) -> str:
    """Join `items`, and count the rest of `total_count` as "3 more"."""
    if total_count == len(items):
        return join_list(items, context.generation.language)
    rest = total_count - len(items)
    suffix = context.translate(en=f"and {rest:,} more", ko=f"외 {rest:,}개")
    return f"{', '.join(items)} {context.generation.add_literal(suffix)}"


def add_value(context: AnswerContext, entry: InstrumentValuation) -> str | None:
    """Register the entry's value, in its own currency when the exchange rate is missing."""
    name = context.generation.add_name(entry.instrument)
    label = context.translate(en=f"{name} value", ko=f"{name} 평가금액")
    for currency in (context.generation.currency, entry.instrument.currency):
        if (value := entry.value.get_amount(currency)) is not None:
            observation = context.observe_entry(entry)
            return context.generation.add_amount(value, label, observation, currency=currency)
    return None


def add_weight(context: AnswerContext, entry: InstrumentValuation) -> str | None:
    if entry.weight_pct is None:
        return None
    name = context.generation.add_name(entry.instrument)
    label = context.translate(en=f"{name} share of your portfolio", ko=f"{name} 비중")
    return context.generation.add_percent(entry.weight_pct, label, context.observe_entry(entry))


def add_total(context: AnswerContext) -> str | None:
    total = context.get_amount(context.valuation.total_value)
    label = context.translate(en="Total value", ko="총 평가금액")
    if group := context.group:
        label = context.translate(en=f"Value of {group.name_en}", ko=f"{group.name_ko} 평가금액")
    return (
        None if total is None else context.generation.add_amount(total, label, context.observation)
    )


def describe_named_entries(
    context: AnswerContext, describe: Callable[[AnswerContext, InstrumentValuation], str]
) -> str:
    """Write one paragraph for each holding that the question names."""
    entries = context.named_entries
    paragraphs = [describe(context, entry) for entry in entries[:MAX_NAMED_HOLDING_COUNT]]
    if omitted_entries := entries[MAX_NAMED_HOLDING_COUNT:]:
        names = format_names(context, omitted_entries)
        paragraphs.append(
            context.translate(
                en=f"This answer leaves out {names}.",
                ko=f"{attach_particle(names, '은/는')} 이번 답변에 담지 못했어요.",
            )
        )
    return join_paragraphs(*paragraphs)


def describe_missing_values(context: AnswerContext) -> str:
    """Name the holdings that a total leaves out; empty when it is complete."""
    missing = [entry for entry in context.entries if context.get_amount(entry.value) is None]
    unpriced = [entry for entry in missing if entry.value.usd is entry.value.krw is None]
    unconverted = [entry for entry in missing if entry.value.usd or entry.value.krw]
    return join_sentences(
        describe_exclusion(context, unpriced, en="no price yet", ko="아직 시세가 없어"),
        describe_exclusion(context, unconverted, en="no exchange rate yet", ko="환율 정보가 없어"),
    )


def describe_exclusion(
    context: AnswerContext, entries: Sequence[InstrumentValuation], *, en: str, ko: str
) -> str | None:
    """`en` and `ko` give the reason that `entries` are not counted."""
    if not entries:
        return None
    names = format_names(context, entries)
    return context.translate(
        en=f"Not counted: {names}, with {en}.",
        ko=f"{attach_particle(names, '은/는')} {ko} 계산에서 빠졌어요.",
    )


def describe_missing_prices(context: AnswerContext) -> str:
    return context.translate(
        en="I don’t have the prices to work that out yet. Try again in a few minutes.",
        ko="계산에 필요한 시세를 아직 받지 못했어요. 시세가 들어오면 알려 드릴 수 있어요.",
    )
