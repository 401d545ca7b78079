"""Turns stored text into the script that a voice reads."""

import re
from collections.abc import Mapping, Sequence
from datetime import date
from typing import Any

from portfolio_brief.core.choices import Language
from portfolio_brief.generation.guards.day_mentions import find_day_mentions
from portfolio_brief.generation.guards.patterns import split_sentences
from portfolio_brief.generation.markup import (
    HEADING_PREFIX,
    REFERENCE_PATTERN,
    split_paragraphs,
    strip_references,
)
from portfolio_brief.generation.speech.english import spell_out_english
from portfolio_brief.generation.speech.korean import spell_out_korean
from portfolio_brief.generation.wording import format_date

StoredFigure = Mapping[str, Any]

_SILENT_PATTERN = re.compile(r"[“”\"<>]")
# No amount has this many digits, and num2words refuses much longer ones.
_LONG_NUMBER_PATTERN = re.compile(r"\d[\d,]{45,}")


def spell_out(text: str, language: str) -> str:
    text = _LONG_NUMBER_PATTERN.sub(" ", _SILENT_PATTERN.sub("", text))
    return spell_out_korean(text) if language == Language.KOREAN else spell_out_english(text)


def build_script(body: str, figures: Sequence[StoredFigure], language: str) -> list[str]:
    """Return the words of each paragraph. A figure's date is said whenever the day changes."""
    announcer = _DateAnnouncer({figure["id"]: figure for figure in figures}, language)
    script = []
    for paragraph in split_paragraphs(body):
        sentences = split_sentences(paragraph.removeprefix(HEADING_PREFIX))
        text = " ".join(announcer.add_dates(sentence) for sentence in sentences)
        script.append(spell_out(strip_references(text), language))
    return script


class _DateAnnouncer:
    """Tracks the date that the listener last heard."""

    def __init__(self, figures_by_id: Mapping[str, StoredFigure], language: str) -> None:
        self._figures_by_id = figures_by_id
        self._language = language
        self._heard_date: date | None = None

    def add_dates(self, sentence: str) -> str:
        references = [
            match for match in REFERENCE_PATTERN.finditer(sentence) if match["scheme"] == "figure"
        ]
        if not references:
            if self._heard_date and _names_another_day(sentence, self._heard_date):
                self._heard_date = None
            return sentence

        dated_sentence = sentence
        for index, reference in enumerate(references):
            figure = self._figures_by_id[reference["id"]]
            day = date.fromisoformat(figure["trading_date"])
            if day != self._heard_date and not _names_day(sentence, day):
                if index == 0:
                    dated_sentence = f"{self._introduce_date(day, figure)}, {dated_sentence}"
                else:
                    dated_figure = self._attach_date(reference[0], day)
                    dated_sentence = dated_sentence.replace(reference[0], dated_figure)
            self._heard_date = day
        return dated_sentence

    def _introduce_date(self, day: date, figure: StoredFigure) -> str:
        text = format_date(day, self._language)
        if self._language == Language.KOREAN:
            return f"{text} 기준"
        return f"On {text}" if figure["is_signed"] and not figure["start_date"] else f"As of {text}"

    def _attach_date(self, reference: str, day: date) -> str:
        text = format_date(day, self._language)
        if self._language == Language.KOREAN:
            return f"{text} 기준 {reference}"
        return f"{reference} as of {text}"


def _names_day(sentence: str, day: date) -> bool:
    return any(
        mention.weekday == day.weekday() or (mention.month, mention.day) == (day.month, day.day)
        for mention in find_day_mentions(sentence)
    )


def _names_another_day(sentence: str, day: date) -> bool:
    return bool(find_day_mentions(sentence)) and not _names_day(sentence, day)
