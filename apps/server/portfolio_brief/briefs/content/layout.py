"""Fits a brief's paragraphs between its word limits."""

from collections.abc import Callable, Sequence

from portfolio_brief.briefs.content import backdrop, outlook, perspective
from portfolio_brief.briefs.content.story import Story
from portfolio_brief.briefs.content.totals import describe_omissions
from portfolio_brief.core.choices import Market
from portfolio_brief.generation.markup import count_words, join_paragraphs, join_sentences

# The supplements of a group share a paragraph. The most useful group comes first.
_SUPPLEMENTS: Sequence[Sequence[Callable[[Story], str | None]]] = (
    (perspective.describe_largest_position, perspective.describe_trend),
    (lambda story: backdrop.describe_index(story, Market.US), backdrop.describe_seoul_indexes),
    (backdrop.describe_exchange_rate, perspective.describe_other_currency_total),
    (perspective.describe_sensitivity,),
    (backdrop.describe_index_trends,),
    (outlook.describe_coming_days, outlook.describe_next_brief),
)


def compose_body(story: Story, opening: str, paragraphs: Sequence[str | None], closing: str) -> str:
    """Keep each of `paragraphs` that fits, and add supplements while the text is too short."""
    context = story.context
    opening = join_sentences(opening, describe_omissions(story))
    word_count = count_words(opening) + count_words(closing)

    def reserve_words(text: str | None) -> str | None:
        nonlocal word_count
        if not text or word_count + count_words(text) > context.max_words:
            return None
        word_count += count_words(text)
        return text

    kept_paragraphs = [reserve_words(paragraph) for paragraph in paragraphs]
    for group in _SUPPLEMENTS:
        texts = [reserve_words(write(story)) for write in group if word_count < context.min_words]
        kept_paragraphs.append(join_sentences(*texts))
    return join_paragraphs(opening, *kept_paragraphs, closing)
