"""Rules that hold for every type of brief, language, currency and shape of portfolio."""

import re
from decimal import ROUND_HALF_UP, Decimal
from itertools import product

import pytest

from portfolio_brief.briefs.content.contributions import build_contributions
from portfolio_brief.briefs.content.generation import TEMPLATE_WRITERS, build_story
from portfolio_brief.briefs.tests import stories
from portfolio_brief.briefs.tests.factories import CLOSES, FRIDAY, FRIDAY_US_CLOSE
from portfolio_brief.briefs.tests.stories import APPLE, BITCOIN, DOLLARS, SAMSUNG, UNPRICED, WON
from portfolio_brief.generation.markup import count_words
from portfolio_brief.generation.validation import find_violations
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.tests.factories import (
    add_headline,
    get_instrument,
    set_fx_rate,
    set_quote,
)

pytestmark = pytest.mark.usefixtures("market_closes")

VARIED = [APPLE, stories.NVIDIA, ("VOO", "US", 3), SAMSUNG, ("247540", "KOSDAQ", 5), BITCOIN, WON]
RELATIVE_DAY_PATTERN = re.compile(r"today|yesterday|tomorrow|tonight|오늘|어제|내일", re.IGNORECASE)


def arrange_flat_day():
    for (symbol, market), closes in CLOSES.items():
        set_quote(get_instrument(symbol, market), closes[-2], closes[-2], trading_date=FRIDAY)
    set_fx_rate(1400, 1400)
    return VARIED


def arrange_200_holdings():
    instruments = Instrument.objects.filter(kind="stock").order_by("symbol")[:200]
    for index, instrument in enumerate(instruments):
        set_quote(instrument, 92 + index % 17, 100, trading_date=FRIDAY)
    return [(item.symbol, item.market, 1 + index % 7) for index, item in enumerate(instruments)]


def arrange_long_headlines():
    for symbol, market, _ in VARIED[:-1]:
        add_headline(get_instrument(symbol, market), "Word " * 59, FRIDAY_US_CLOSE.replace(day=5))
    return VARIED


PORTFOLIOS = {
    "one holding": lambda: [APPLE],
    "one Korean stock": lambda: [SAMSUNG],
    "only dollars": lambda: [DOLLARS],
    "only won": lambda: [WON],
    "two currencies of cash": lambda: [DOLLARS, WON],
    "only crypto": lambda: [BITCOIN],
    "a missing price": lambda: [APPLE, UNPRICED],
    "no price": lambda: [UNPRICED],
    "varied": lambda: VARIED,
    "a flat day": arrange_flat_day,
    "200 holdings": arrange_200_holdings,
    "long headlines": arrange_long_headlines,
}


@pytest.fixture(params=PORTFOLIOS)
def written_stories(request):
    positions = stories.build_positions(PORTFOLIOS[request.param]())
    results = []
    for slot in stories.SLOTS.values():
        market_data = stories.load_slot_data(slot, positions)
        for language, currency, seed in product(("en", "ko"), ("USD", "KRW"), "ab"):
            options = {"language": language, "currency": currency, "seed": seed}
            story = build_story(positions, market_data, now=slot.scheduled_at, **options)
            results.append((story, TEMPLATE_WRITERS[slot.type](story)))
    return results


def test_text_passes_every_guard_and_names_no_relative_day(written_stories):
    for story, draft in written_stories:
        assert find_violations(story.context, draft) == [], draft
        assert not RELATIVE_DAY_PATTERN.search(draft.headline + draft.body), draft


def test_text_is_within_its_word_limits(written_stories):
    for story, draft in written_stories:
        max_word_count = 350 if story.slot.type == "weekend" else 200
        assert 100 <= count_words(draft.body) <= max_word_count, draft


def test_at_most_six_bars_add_up_to_the_change(written_stories):
    for story, _ in written_stories:
        bars = build_contributions(story)
        step = Decimal("0.01") if story.context.currency == "USD" else Decimal(1)
        change = (story.change or Decimal(0)).quantize(step, ROUND_HALF_UP)
        assert sum(Decimal(bar["amount"]) for bar in bars) == change
        assert len(bars) <= 6


def test_every_type_has_a_prompt():
    positions = stories.build_positions([APPLE])
    for slot in stories.SLOTS.values():
        market_data = stories.load_slot_data(slot, positions)
        options = {"language": "en", "currency": "USD", "seed": "", "now": slot.scheduled_at}

        assert build_story(positions, market_data, **options).context.prompt_path.is_file()
