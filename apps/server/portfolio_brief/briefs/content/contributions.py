"""The bars of a brief: what each holding did to the total."""

from decimal import Decimal
from typing import Any

from portfolio_brief.briefs.content.story import Story
from portfolio_brief.markets.choices import KOREAN_MARKETS
from portfolio_brief.markets.models import Instrument
from portfolio_brief.portfolio.decimals import CURRENCY_DECIMAL_PLACES, round_to_total

MAX_BAR_COUNT = 6


def build_contributions(story: Story) -> list[dict[str, Any]]:
    """Return rounded bars, largest gain first, that add up to the total's rounded change."""
    context = story.context
    if story.change is None:
        return []
    bars = [(_get_label(story, mover.instrument), mover.amount) for mover in story.movers]
    holding_bar_count = MAX_BAR_COUNT - bool(story.currency_effect)
    if len(bars) > holding_bar_count:
        other_amount = sum((amount for _, amount in bars[holding_bar_count - 1 :]), Decimal(0))
        bars[holding_bar_count - 1 :] = [(context.translate(en="Other", ko="기타"), other_amount)]
    if story.currency_effect:
        bars.append((context.translate(en="USD/KRW", ko="환율"), story.currency_effect))

    bars.sort(key=lambda bar: -bar[1])
    amounts = round_to_total(
        [amount for _, amount in bars], story.change, CURRENCY_DECIMAL_PLACES[context.currency]
    )
    return [
        {"label": label, "amount": f"{amount:f}", "currency": context.currency}
        for (label, _), amount in zip(bars, amounts, strict=True)
        if amount
    ]


def _get_label(story: Story, instrument: Instrument) -> str:
    if instrument.market in KOREAN_MARKETS:
        return instrument.get_name(story.context.language)
    return instrument.symbol
