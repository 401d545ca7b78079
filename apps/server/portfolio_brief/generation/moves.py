"""The sentence that says how an instrument moved against its market's index."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import Enum, auto

from portfolio_brief.core.choices import Market
from portfolio_brief.generation.context import GenerationContext, Observation
from portfolio_brief.generation.korean import attach_particle
from portfolio_brief.generation.markup import join_sentences
from portfolio_brief.generation.wording import Verb, choose_verb, is_flat
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.selectors import get_market_indexes
from portfolio_brief.markets.types import MarketSnapshot, QuoteData

# A move is in step with its index when they differ by less than this share of the larger one,
# or by less than this many percentage points.
IN_STEP_RATIO = Decimal("0.3")
IN_STEP_POINTS = Decimal("0.2")

_INDEX_NAMES: dict[str, tuple[str, str]] = {
    Market.US: ("S&P 500", "S&P 500"),
    Market.KOSPI: ("KOSPI", "코스피"),
    Market.KOSDAQ: ("KOSDAQ", "코스닥"),
}


class Comparison(Enum):
    """How a move compares with an index's move in the same direction."""

    IN_STEP = auto()
    LARGER_RISE = auto()
    SMALLER_RISE = auto()
    LARGER_FALL = auto()
    SMALLER_FALL = auto()


_ENGLISH_COMPARISONS = {
    Comparison.IN_STEP: ("in step with", "roughly matching", "much like"),
    Comparison.LARGER_RISE: ("ahead of", "outpacing", "beating"),
    Comparison.SMALLER_RISE: ("trailing", "lagging"),
    Comparison.LARGER_FALL: ("faring worse than", "a rougher ride than"),
    Comparison.SMALLER_FALL: ("holding up better than", "faring better than"),
}
# `{index}` is the index, `{index_and}` has 와/과 attached, and `{index_object}` 을/를.
_KOREAN_COMPARISONS = {
    Comparison.IN_STEP: ("{index_and} 비슷하게 움직였어요", "{index_and} 흐름을 같이했어요"),
    Comparison.LARGER_RISE: ("{index_object} 앞섰어요", "{index}보다 오름폭이 컸어요"),
    Comparison.SMALLER_RISE: ("{index}에는 못 미쳤어요", "{index}보다 오름폭이 작았어요"),
    Comparison.LARGER_FALL: ("{index}보다 낙폭이 컸어요", "{index}보다 약했어요"),
    Comparison.SMALLER_FALL: ("{index}보다 선방했어요", "{index}보다 낙폭이 작았어요"),
}


@dataclass(frozen=True, slots=True)
class _Clause:
    """One subject's move. `figure` is None when the move is flat or its size is left out."""

    name: str
    change_pct: Decimal
    verb: Verb
    figure: str | None


def observe_quote(quote: QuoteData, start_date: date | None = None) -> Observation:
    return Observation(quote.trading_date, quote.as_of, quote.market, start_date)


def get_index_quotes(snapshot: MarketSnapshot) -> dict[str, QuoteData]:
    """Return the quote of each market's index that `snapshot` holds."""
    return {
        market: snapshot.quotes[index.id]
        for market, index in get_market_indexes().items()
        if index.id in snapshot.quotes
    }


def format_index_name(context: GenerationContext, market: str) -> str:
    """Return the name of `market`'s index, without an article."""
    english_name, korean_name = _INDEX_NAMES[market]
    return context.add_literal(context.translate(en=english_name, ko=korean_name))


def describe_move(
    context: GenerationContext,
    instrument: Instrument,
    quote: QuoteData | None,
    index_quote: QuoteData | None = None,
    *,
    when: str = "",
    start_date: date | None = None,
    is_in_progress: bool = False,
    show_index_change: bool = True,
) -> str:
    """Return one sentence. `when` is a phrase such as "on January 8" or "1월 8일"."""
    name = context.add_name(instrument)
    if quote is None or quote.change_pct is None:
        return _describe_unknown_move(context, name, quote)

    def build_clause(name: str, source: QuoteData, change_pct: Decimal, show: bool) -> _Clause:
        figure = None
        if show and not is_flat(change_pct):
            label = context.translate(en=f"{name} price change", ko=f"{name} 등락률")
            observation = observe_quote(source, start_date)
            figure = context.add_percent(change_pct, label, observation, is_signed=True)
        verb = choose_verb(context, change_pct, is_in_progress=is_in_progress)
        return _Clause(name, change_pct, verb, figure)

    own = build_clause(name, quote, quote.change_pct, True)
    index = None
    if (
        index_quote is not None
        and index_quote.change_pct is not None
        and index_quote.trading_date == quote.trading_date
    ):
        index_name = format_index_name(context, instrument.market)
        index = build_clause(index_name, index_quote, index_quote.change_pct, show_index_change)
    write_sentence = _write_korean if context.is_korean else _write_english
    return f"{write_sentence(context, own, index, when)}."


def _describe_unknown_move(context: GenerationContext, name: str, quote: QuoteData | None) -> str:
    topic = attach_particle(name, "은/는")
    if quote is None:
        return context.translate(
            en=f"We have no price for {name} yet.", ko=f"{topic} 아직 시세를 받지 못했어요."
        )
    label = context.translate(en=f"{name} price", ko=f"{name} 가격")
    price = context.add_price(quote.price, label, observe_quote(quote), currency=quote.currency)
    return context.translate(
        en=f"{name} last traded at {price}, with no earlier close to compare it with.",
        ko=f"{topic} {price}에 거래됐고, 비교할 이전 종가는 없어요.",
    )


def _compare(own: _Clause, index: _Clause) -> Comparison | None:
    """Return None unless both moved in the same direction."""
    if is_flat(own.change_pct) or is_flat(index.change_pct):
        return None
    is_rise = own.change_pct > 0
    if is_rise != (index.change_pct > 0):
        return None
    own_size, index_size = abs(own.change_pct), abs(index.change_pct)
    if abs(own_size - index_size) < max(IN_STEP_RATIO * max(own_size, index_size), IN_STEP_POINTS):
        return Comparison.IN_STEP
    if own_size > index_size:
        return Comparison.LARGER_RISE if is_rise else Comparison.LARGER_FALL
    return Comparison.SMALLER_RISE if is_rise else Comparison.SMALLER_FALL


def _write_english(
    context: GenerationContext, own: _Clause, index: _Clause | None, when: str
) -> str:
    subject = join_sentences(own.name, own.verb.past, own.figure, when)
    if index is None:
        return subject
    if is_flat(own.change_pct) and is_flat(index.change_pct):
        return f"{subject}, much like the {index.name}"
    comparison = _compare(own, index)
    if comparison is None:
        conjunction = context.choose("while", "even as", "though")
        return join_sentences(
            subject, conjunction, "the", index.name, index.verb.past, index.figure
        )
    phrase = context.choose(*_ENGLISH_COMPARISONS[comparison])
    sentence = f"{subject}, {phrase} the {index.name}"
    return f"{sentence}, which {index.verb.past} {index.figure}" if index.figure else sentence


def _write_korean(
    context: GenerationContext, own: _Clause, index: _Clause | None, when: str
) -> str:
    topic = attach_particle(own.name, "은/는")
    if index is None:
        return join_sentences(topic, when, own.figure, own.verb.past)
    if is_flat(own.change_pct) and is_flat(index.change_pct):
        companion = attach_particle(index.name, "와/과")
        return join_sentences(topic, when, companion, "마찬가지로", own.verb.past)
    comparison = _compare(own, index)
    if comparison is None:
        index_topic = attach_particle(index.name, "은/는")
        concession = index.verb.past.removesuffix("어요") + "지만"
        return join_sentences(
            when, index_topic, index.figure, concession, topic, own.figure, own.verb.past
        )
    modifier = index.figure and f"{index.figure} {'오른' if index.change_pct > 0 else '내린'}"
    index_phrase = join_sentences(modifier, index.name)
    ending = context.choose(*_KOREAN_COMPARISONS[comparison]).format(
        index=index_phrase,
        index_and=attach_particle(index_phrase, "와/과"),
        index_object=attach_particle(index_phrase, "을/를"),
    )
    return join_sentences(topic, when, own.figure, f"{own.verb.participle},", ending)
