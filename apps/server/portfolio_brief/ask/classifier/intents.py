"""Selects an intent from the cues of a question. Each function tests its intents in order."""

from enum import StrEnum, auto

from portfolio_brief.ask.classifier.cues import Cue


class Intent(StrEnum):
    TOTAL_VALUE = auto()
    DAY_CHANGE = auto()
    PERIOD_RETURN = auto()
    TOP_MOVERS = auto()
    HOLDING_POSITION = auto()
    HOLDING_NEWS = auto()
    COST_GAIN = auto()
    ALLOCATION = auto()
    CONCENTRATION = auto()
    COVERAGE_GAPS = auto()
    FX_EFFECT = auto()
    WHAT_IF = auto()
    RECOMMENDATION = auto()
    PREDICTION = auto()
    NOT_HELD = auto()
    OUT_OF_SCOPE = auto()


# With one of these, a word of judgement only colors a factual question.
_FACTUAL_CUES = {
    Cue.CONCENTRATION,
    Cue.COST,
    Cue.CURRENCY,
    Cue.DAY,
    Cue.GAPS,
    Cue.HOLDINGS_LIST,
    Cue.NEWS,
    Cue.QUANTITY,
    Cue.RANKING,
}


def select_intent(cues: set[Cue], *, names_held: bool, names_other: bool) -> Intent | None:
    """Return None for a question about investments that matches no intent.

    `names_held` and `names_other` tell which kinds of instrument the question names.
    """
    is_financial = names_held or names_other or bool(cues & {Cue.PORTFOLIO, Cue.CONCENTRATION})
    if Cue.OFF_TOPIC in cues and not is_financial:
        return Intent.OUT_OF_SCOPE
    if cues & {Cue.ADVICE, Cue.TRADE} or (is_financial and Cue.DELIBERATION in cues):
        return Intent.RECOMMENDATION
    is_what_if = {Cue.HYPOTHETICAL, Cue.SCENARIO} <= cues
    if Cue.PREDICTION in cues and not is_what_if:
        return Intent.PREDICTION
    if Cue.JUDGEMENT in cues and is_financial and not is_what_if and not cues & _FACTUAL_CUES:
        return Intent.RECOMMENDATION
    if not names_held and (names_other or Cue.UNKNOWN_INSTRUMENT in cues):
        return Intent.OUT_OF_SCOPE if Cue.OFF_TOPIC in cues else Intent.NOT_HELD
    if is_what_if:
        return Intent.WHAT_IF
    if Cue.UNSUPPORTED in cues and Cue.NEWS not in cues:
        return Intent.OUT_OF_SCOPE
    if Cue.CURRENCY in cues:
        return Intent.FX_EFFECT
    intent = _select_holding_intent(cues) if names_held else _select_portfolio_intent(cues)
    return intent or (None if is_financial else Intent.OUT_OF_SCOPE)


def _select_holding_intent(cues: set[Cue]) -> Intent | None:
    if Cue.NEWS in cues:
        return Intent.HOLDING_NEWS
    if Cue.OFF_TOPIC in cues:
        return Intent.OUT_OF_SCOPE
    if Cue.CONCENTRATION in cues:
        return Intent.CONCENTRATION
    if Cue.ALLOCATION in cues:
        return Intent.ALLOCATION
    if return_intent := _select_return_intent(cues):
        return return_intent
    if cues & {Cue.POSITION, Cue.TOTAL}:
        return Intent.HOLDING_POSITION
    return Intent.DAY_CHANGE if Cue.PERFORMANCE in cues else None


def _select_portfolio_intent(cues: set[Cue]) -> Intent | None:
    is_about_user = bool(cues & {Cue.PORTFOLIO, Cue.FIRST_PERSON})
    if Cue.GAPS in cues:
        return Intent.COVERAGE_GAPS
    if Cue.RANKING in cues and Cue.DAY in cues:
        return Intent.TOP_MOVERS
    if Cue.CONCENTRATION in cues:
        return Intent.CONCENTRATION
    if Cue.RANKING in cues:
        is_about_cost = bool(cues & {Cue.COST, Cue.PROFIT}) and Cue.PERIOD not in cues
        return Intent.COST_GAIN if is_about_cost else Intent.TOP_MOVERS
    if Cue.ALLOCATION in cues:
        return Intent.ALLOCATION
    if Cue.NEWS in cues and is_about_user:
        return Intent.DAY_CHANGE if Cue.PERFORMANCE in cues else Intent.HOLDING_NEWS
    if Cue.TOTAL in cues and not cues & {Cue.PERFORMANCE, Cue.COST, Cue.PROFIT, Cue.PERIOD}:
        return Intent.TOTAL_VALUE
    if (is_about_user or cues & {Cue.PERFORMANCE, Cue.PROFIT, Cue.COST}) and (
        return_intent := _select_return_intent(cues)
    ):
        return return_intent
    if Cue.HOLDINGS_LIST in cues:
        return Intent.HOLDING_POSITION
    return Intent.DAY_CHANGE if is_about_user and Cue.PERFORMANCE in cues else None


def _select_return_intent(cues: set[Cue]) -> Intent | None:
    """Select the baseline of a change: the cost, the start of a period, or the previous close."""
    if Cue.COST in cues and Cue.DAY not in cues:
        return Intent.COST_GAIN
    if Cue.PERIOD in cues:
        return Intent.PERIOD_RETURN
    asks_for_level = bool(cues & {Cue.POSITION, Cue.TOTAL}) and Cue.PERFORMANCE not in cues
    if Cue.DAY in cues and (Cue.PROFIT in cues or not asks_for_level):
        return Intent.DAY_CHANGE
    return Intent.COST_GAIN if cues & {Cue.PROFIT, Cue.COST} else None
