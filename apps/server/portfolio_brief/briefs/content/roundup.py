"""One short paragraph on the holdings that did not get their own."""

from collections.abc import Sequence

from portfolio_brief.briefs.content.phrases import format_phrase
from portfolio_brief.briefs.content.story import Mover, Story
from portfolio_brief.generation.markup import join_sentences
from portfolio_brief.generation.wording import choose_verb, join_list

MAX_LISTED_MOVER_COUNT = 3
MIN_BREADTH_COUNT = 8


def describe_remaining_movers(story: Story, movers: Sequence[Mover]) -> str:
    remaining = [
        mover
        for mover in movers
        if not mover.is_flat and mover.instrument.id not in story.stated_instrument_ids
    ]
    return join_sentences(
        _list_moves(story, remaining[:MAX_LISTED_MOVER_COUNT]), _describe_breadth(story, movers)
    )


def _list_moves(story: Story, movers: Sequence[Mover]) -> str | None:
    if not movers:
        return None
    context = story.context
    clauses = []
    for mover in movers:
        name = context.add_name(mover.instrument)
        verb = choose_verb(
            context, mover.change_pct, is_in_progress=story.is_in_progress(mover.quote)
        )
        labels = {"en": f"{name} price change", "ko": f"{name} 등락률"}
        clauses.append(
            format_phrase(
                context,
                en="{name} {verb} {pct}",
                ko="{name:은/는} {pct} {verb}",
                name=name,
                verb=verb.past if mover is movers[-1] else verb.connective,
                pct=story.add_change_pct(mover.change_pct, story.observe_mover(mover), **labels),
            )
        )
    return format_phrase(
        context,
        en=("Among your other holdings, {clauses}.", "Of the rest, {clauses}."),
        ko=("다른 보유 종목 중에서는 {clauses}.", "나머지 종목 가운데 {clauses}."),
        clauses=", ".join(clauses) if context.is_korean else join_list(clauses, context.language),
    )


def _describe_breadth(story: Story, movers: Sequence[Mover]) -> str | None:
    rise_count = sum(not mover.is_flat and mover.amount > 0 for mover in movers)
    fall_count = sum(not mover.is_flat and mover.amount < 0 for mover in movers)
    if len(movers) < MIN_BREADTH_COUNT or rise_count == fall_count:
        return None
    if rise_count and fall_count:
        en = "{lead:Gainers outnumbered decliners|Decliners outnumbered gainers} {more} to {fewer}."
        ko = "{lead:오른|내린} 종목이 {more}개로, {lead:내린|오른} 종목 {fewer}개보다 많았어요."
    else:
        en = "Not one of them went {lead:down|up}."
        ko = "{lead:내린|오른} 종목은 하나도 없었어요."
    return format_phrase(
        story.context,
        en=en,
        ko=ko,
        lead=rise_count - fall_count,
        more=story.add_count(max(rise_count, fall_count)),
        fewer=story.add_count(min(rise_count, fall_count)),
    )
