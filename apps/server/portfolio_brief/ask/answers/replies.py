"""Refusals, and the replies to questions that the holdings cannot answer."""

from collections.abc import Callable

from portfolio_brief.ask.answers.changes import describe_price_move
from portfolio_brief.ask.answers.context import AnswerContext
from portfolio_brief.ask.answers.costs import describe_cost_gain
from portfolio_brief.ask.answers.holdings import answer_total_value, describe_position
from portfolio_brief.ask.answers.phrases import add_weight, describe_named_entries, format_names
from portfolio_brief.ask.parsing.scopes import Group
from portfolio_brief.generation.korean import attach_particle
from portfolio_brief.generation.markup import join_paragraphs, join_sentences
from portfolio_brief.generation.wording import join_list
from portfolio_brief.portfolio.valuation import InstrumentValuation


def answer_recommendation(context: AnswerContext) -> str:
    if context.classification.is_unmatched:
        return answer_out_of_scope(context)
    refusal = context.translate(
        en="That decision is yours, and I don’t make recommendations.",
        ko="투자 결정은 본인의 몫이라 추천은 드리지 않아요.",
    )

    def describe_entry(context: AnswerContext, entry: InstrumentValuation) -> str:
        return join_sentences(describe_position(context, entry), describe_cost_gain(context, entry))

    return join_sentences(refusal, _describe_subject(context, describe_entry))


def answer_prediction(context: AnswerContext) -> str:
    refusal = context.translate(
        en="I don’t make predictions, only explain what has happened.",
        ko="앞으로의 가격은 예측하지 않고, 이미 일어난 일만 설명해요.",
    )

    def describe_entry(context: AnswerContext, entry: InstrumentValuation) -> str:
        move = describe_price_move(context, entry) if entry.quote else None
        return join_sentences(move, describe_position(context, entry))

    return join_sentences(refusal, _describe_subject(context, describe_entry))


def answer_not_held(context: AnswerContext) -> str:
    absence = describe_other_instruments(context) or context.translate(
        en="I couldn’t find that name among your holdings.",
        ko="말씀하신 이름은 보유 종목에서 찾지 못했어요.",
    )
    if not context.entries:
        return join_sentences(absence, describe_empty_portfolio(context))
    names = format_names(context, context.entries)
    scope = context.translate(
        en=f"I can explain what you own: {names}.",
        ko=f"보유 중인 {names}에 대해서는 설명해 드릴 수 있어요.",
    )
    return join_sentences(absence, scope)


def answer_out_of_scope(context: AnswerContext) -> str:
    scope = context.translate(
        en="I’m not able to answer that one. I explain your holdings, and don’t make "
        "recommendations.",
        ko="그 질문에는 답하기 어려워요. 추천은 드리지 않고, 보유 자산만 설명해요.",
    )
    what_if = _format_what_if_example(context)
    examples = context.translate(
        en=f"Try “What moved most?”, “How concentrated am I?” or {what_if}",
        ko=f"예를 들면 “뭐가 제일 많이 움직였어?”, “얼마나 쏠려 있어?”, {what_if} 같은 질문이에요.",
    )
    positions = describe_named_entries(context, describe_position)
    return join_paragraphs(join_sentences(scope, examples), positions)


def describe_unclear_scenario(context: AnswerContext) -> str:
    example = _format_what_if_example(context)
    return context.translate(
        en=f"I couldn’t work out that scenario. Try one holding and one change, as in {example}",
        ko=f"그 가정은 계산하지 못했어요. {example} 같은 질문에 답할 수 있어요.",
    )


def describe_other_instruments(context: AnswerContext) -> str | None:
    generation = context.generation
    names = [
        generation.add_literal(instrument.get_name(generation.language))
        for instrument in context.classification.other_instruments
    ]
    if not names:
        return None
    subject = join_list(names, generation.language)
    return context.translate(
        en=f"{subject} {'is' if len(names) == 1 else 'are'} not among your holdings.",
        ko=f"{attach_particle(subject, '은/는')} 보유 종목에 없어요.",
    )


def describe_empty_portfolio(context: AnswerContext) -> str:
    return context.translate(
        en="You have no holdings yet. Once there is one on Home, I can explain it.",
        ko="아직 보유 자산이 없어요. 홈에 자산이 등록되면 설명해 드릴게요.",
    )


def describe_empty_group(context: AnswerContext, group: Group) -> str:
    return context.translate(
        en=f"You have no {group.name_en}.",
        ko=f"보유 중인 {attach_particle(group.name_ko, '이/가')} 없어요.",
    )


def _describe_subject(
    context: AnswerContext, describe_entry: Callable[[AnswerContext, InstrumentValuation], str]
) -> str:
    """Explain the instruments that a refused question names, or else the whole portfolio."""
    return join_paragraphs(
        describe_named_entries(context, describe_entry), describe_other_instruments(context)
    ) or _describe_portfolio(context)


def _describe_portfolio(context: AnswerContext) -> str:
    if not context.entries:
        return describe_empty_portfolio(context)
    largest = context.entries[0]
    name = context.generation.add_name(largest.instrument)
    weight = add_weight(context, largest)
    largest_share = weight and context.translate(
        en=f"The largest holding is {name}, at {weight}.",
        ko=f"비중이 가장 큰 자산은 {attach_particle(name, '으로/로')} {weight}예요.",
    )
    return join_sentences(answer_total_value(context), largest_share)


def _format_what_if_example(context: AnswerContext) -> str:
    subject = next(
        (context.generation.add_name(entry.instrument) for entry in context.entries if entry.quote),
        context.translate(en="everything", ko="전체 자산"),
    )
    return context.generation.add_literal(
        context.translate(
            en=f"“What if {subject} drops 10%?”",
            ko=f"“{attach_particle(subject, '이/가')} 10% 내리면?”",
        )
    )
