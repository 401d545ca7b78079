"""The template answer of each intent."""

from collections.abc import Callable
from functools import partial

from portfolio_brief.ask.answers import (
    changes,
    composition,
    costs,
    currency,
    holdings,
    movers,
    replies,
    what_if,
)
from portfolio_brief.ask.answers.context import AnswerContext
from portfolio_brief.ask.classifier import Intent
from portfolio_brief.generation.markup import join_paragraphs

__all__ = ["AnswerContext", "write_answer"]

Writer = Callable[[AnswerContext], str]

# These also answer for an empty portfolio.
_REPLY_WRITERS: dict[Intent, Writer] = {
    Intent.RECOMMENDATION: replies.answer_recommendation,
    Intent.PREDICTION: replies.answer_prediction,
    Intent.NOT_HELD: replies.answer_not_held,
    Intent.OUT_OF_SCOPE: replies.answer_out_of_scope,
}
# These cover only the group that the question names, such as "my Korean stocks".
_GROUP_WRITERS: dict[Intent, Writer] = {
    Intent.TOTAL_VALUE: partial(changes.answer_on_named_day, holdings.answer_total_value),
    Intent.HOLDING_POSITION: partial(changes.answer_on_named_day, holdings.answer_holding_position),
    Intent.DAY_CHANGE: changes.answer_day_change,
    Intent.PERIOD_RETURN: changes.answer_period_return,
    Intent.TOP_MOVERS: movers.answer_top_movers,
    Intent.HOLDING_NEWS: movers.answer_holding_news,
    Intent.COST_GAIN: costs.answer_cost_gain,
    Intent.FX_EFFECT: currency.answer_fx_effect,
}
_PORTFOLIO_WRITERS: dict[Intent, Writer] = {
    Intent.WHAT_IF: what_if.answer_what_if,
    Intent.ALLOCATION: composition.answer_allocation,
    Intent.CONCENTRATION: composition.answer_concentration,
    Intent.COVERAGE_GAPS: composition.answer_coverage_gaps,
}


def write_answer(context: AnswerContext) -> str:
    intent = context.classification.intent
    if intent in _REPLY_WRITERS:
        return _REPLY_WRITERS[intent](context)
    return join_paragraphs(_write_body(context), replies.describe_other_instruments(context))


def _write_body(context: AnswerContext) -> str:
    intent = context.classification.intent
    if not context.positions:
        return replies.describe_empty_portfolio(context)
    if intent in _PORTFOLIO_WRITERS:
        return _PORTFOLIO_WRITERS[intent](context)
    subset = context.select_named_group()
    if subset.group and not subset.positions:
        return replies.describe_empty_group(context, subset.group)
    return _GROUP_WRITERS[intent](subset)
