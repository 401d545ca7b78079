"""Portfolio facts for the language model, which may be asked what no template covers."""

from portfolio_brief.ask.answers.changes import add_price_effect, describe_price_move
from portfolio_brief.ask.answers.context import MAX_NAMED_HOLDING_COUNT, AnswerContext
from portfolio_brief.ask.answers.costs import describe_cost_gain
from portfolio_brief.ask.answers.holdings import answer_total_value, describe_position
from portfolio_brief.ask.answers.phrases import add_value, add_weight
from portfolio_brief.core.choices import Market
from portfolio_brief.generation.markup import join_sentences

MAX_HOLDING_COUNT = 15


def add_portfolio_facts(context: AnswerContext) -> None:
    """Describe the total, the holdings that the question names, and the largest holdings."""
    if not context.entries:
        return
    generation = context.generation
    generation.add_fact(answer_total_value(context))
    candidates = context.named_entries[:MAX_NAMED_HOLDING_COUNT] + context.entries
    entries = list({entry.instrument.id: entry for entry in candidates}.values())
    for entry in entries[:MAX_HOLDING_COUNT]:
        if entry.instrument.market == Market.CASH:
            weight = add_weight(context, entry) or "an unknown share"
            name = generation.add_name(entry.instrument)
            generation.add_fact(
                f"Cash in {name}: {add_value(context, entry)}, {weight} of the total."
            )
            continue
        effect = add_price_effect(context, entry)
        generation.add_fact(
            join_sentences(
                describe_position(context, entry),
                describe_cost_gain(context, entry),
                describe_price_move(context, entry),
                effect and f"That move changed the total by {effect}.",
            )
        )
    if omitted_count := len(entries[MAX_HOLDING_COUNT:]):
        generation.add_fact(f"{omitted_count} smaller holdings are not listed.")
