"""Turns stored text into the script that a voice reads."""

import re
from collections.abc import Mapping, Sequence
from datetime import date
from typing import Any

from portfolio_brief.core.choices import Language
from portfolio_brief.generation.figures import FigureUnit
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
    announcer = _DateAnnouncer(figures, language)
    script = []
    for paragraph in split_paragraphs(body):
        sentences = split_sentences(paragraph.removeprefix(HEADING_PREFIX))
        text = " ".join(announcer.add_dates(sentence) for sentence in sentences)
        script.append(spell_out(strip_references(text), language))
    return script


class _DateAnnouncer:
    """Adds the dates of figures, except the date that the listener heard last."""

    def __init__(self, figures: Sequence[StoredFigure], language: str) -> None:
        self._dates_by_id = {
            figure["id"]: date.fromisoformat(figure["trading_date"])
            for figure in figures
            if figure["unit"] != FigureUnit.QUANTITY
        }
        self._language = language
        self._last_dated_text = ""

    def add_dates(self, sentence: str) -> str:
        dates_by_reference = {
            match[0]: self._dates_by_id[match["id"]]
            for match in REFERENCE_PATTERN.finditer(sentence)
            if match["id"] in self._dates_by_id
        }
        if not dates_by_reference and find_day_mentions(sentence):
            self._last_dated_text = sentence

        has_one_date = len(set(dates_by_reference.values())) == 1
        dated_sentence = sentence
        for reference, day in dates_by_reference.items():
            day_text = format_date(day, self._language)
            if not _names_day(f"{self._last_dated_text} {sentence}", day):
                target = sentence.rstrip(".") if has_one_date else reference
                dated_sentence = dated_sentence.replace(target, self._attach_date(target, day_text))
            self._last_dated_text = day_text
        return dated_sentence

    def _attach_date(self, text: str, day_text: str) -> str:
        if self._language == Language.KOREAN:
            return f"{day_text} 기준 {text}"
        return f"{text}, as of {day_text}"


def _names_day(text: str, day: date) -> bool:
    return any(
        mention.weekday == day.weekday() or (mention.month, mention.day) == (day.month, day.day)
        for mention in find_day_mentions(text)
    )
