from datetime import timedelta
from functools import partial
from http import HTTPStatus
from pathlib import Path
from typing import Any

from celery import current_app
from django.utils import timezone

from portfolio_brief.core.errors import ProblemError
from portfolio_brief.core.queues import enqueue_on_commit
from portfolio_brief.generation.context import GenerationContext
from portfolio_brief.generation.generated_text import dump_source
from portfolio_brief.generation.moves import get_index_quotes
from portfolio_brief.generation.news import get_citable_headlines
from portfolio_brief.generation.services import generate_text, is_model_configured
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.news.services import refresh_headlines
from portfolio_brief.markets.snapshots import get_bars, get_snapshot
from portfolio_brief.markets.types import HeadlineData, MarketSnapshot, QuoteData
from portfolio_brief.notes.models import Note
from portfolio_brief.notes.slots import PROVISIONAL_CLOSE_SLOT, get_slot
from portfolio_brief.notes.writer import NoteData, write_note

PROMPT_PATH = Path(__file__).parent / "prompts" / "note.md"
MAX_HEADLINE_COUNT = 3
MAX_WORDS = 70
WEEK = timedelta(days=7)
RETENTION = timedelta(days=14)


class NoteUnavailableError(ProblemError):
    status_code = HTTPStatus.NOT_FOUND.value
    default_code = "note_unavailable"
    default_detail = "The holding has no note, because it is cash or has no price."


def get_or_create_note(instrument: Instrument, language: str) -> Note:
    """Return the current slot's note. Its first reader gets the template's text at once.

    A model, if configured, rewrites it in the background. A note without headlines is written
    again when some arrive.
    """
    snapshot = get_snapshot()
    quote = snapshot.quotes.get(instrument.pk)
    if quote is None:
        raise NoteUnavailableError
    note = Note.objects.filter(**_build_lookup(instrument, language, quote)).first()
    if note is None:
        refresh_headlines([instrument])
    elif note.sources or not _get_headlines(instrument, language, snapshot):
        return note

    note = _store_note(instrument, language, snapshot, use_model=False)
    if is_model_configured():
        task = current_app.signature("portfolio_brief.notes.tasks.rewrite_note")
        enqueue_on_commit(task, instrument.pk, language)
    return note


def rewrite_current_note(instrument_id: int, language: str) -> None:
    instrument = Instrument.objects.get(pk=instrument_id)
    _store_note(instrument, language, get_snapshot(), use_model=True)


def delete_old_notes() -> None:
    Note.objects.filter(quoted_at__lt=timezone.now() - RETENTION).delete()


def _store_note(
    instrument: Instrument, language: str, snapshot: MarketSnapshot, *, use_model: bool
) -> Note:
    quote = snapshot.quotes[instrument.pk]
    week_ago = quote.trading_date - WEEK
    earlier_bars = get_bars(instrument.pk, week_ago - WEEK, week_ago)
    data = NoteData(
        instrument=instrument,
        quote=quote,
        index_quote=get_index_quotes(snapshot).get(instrument.market),
        week_ago_bar=earlier_bars[-1] if earlier_bars else None,
        headlines=_get_headlines(instrument, language, snapshot),
        is_in_progress=get_slot(quote, timezone.now()) < PROVISIONAL_CLOSE_SLOT,
    )
    context = GenerationContext(
        language=language,
        currency=instrument.currency,
        now=timezone.now(),
        prompt_path=PROMPT_PATH,
        seed=f"{instrument.symbol}:{quote.trading_date}",
        max_words=MAX_WORDS,
    )
    text = generate_text(context, partial(write_note, data), use_model=use_model)
    note, _ = Note.objects.update_or_create(
        **_build_lookup(instrument, language, quote),
        defaults={
            **text.to_model_fields(),
            "sources": [dump_source(source) for source in context.sources.values()],
            "quoted_at": quote.as_of,
        },
    )
    return note


def _build_lookup(instrument: Instrument, language: str, quote: QuoteData) -> dict[str, Any]:
    return {
        "instrument": instrument,
        "language": language,
        "trading_date": quote.trading_date,
        "slot": get_slot(quote, timezone.now()),
    }


def _get_headlines(
    instrument: Instrument, language: str, snapshot: MarketSnapshot
) -> list[HeadlineData]:
    headlines_by_id = get_citable_headlines(
        [instrument.pk], snapshot, now=timezone.now(), language=language
    )
    return headlines_by_id.get(instrument.pk, [])[:MAX_HEADLINE_COUNT]
