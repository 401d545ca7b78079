"""Finds the instruments that a question names, and replaces each name with a placeholder."""

import re
import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cached_property

from portfolio_brief.ask.classifier.names import (
    KnownInstrument,
    NameEntry,
    build_name_index,
    to_name_key,
)
from portfolio_brief.ask.classifier.normalization import find_similar_word, is_known_word
from portfolio_brief.markets.models import Instrument

HELD_PLACEHOLDER = "HELD"
OTHER_PLACEHOLDER = "OTHER"

MAX_NAME_LENGTH = 48
MAX_SHORT_NAME_LENGTH = 2
MIN_MISSPELLED_LENGTH = 4
MIN_MISSPELLED_SYLLABLE_COUNT = 4

_NAME_START = re.compile(r"(?<![A-Za-z0-9&])[A-Za-z0-9]|[가-힣]")
_LATIN_WORD = re.compile(r"[A-Za-z]+(?![A-Za-z0-9&])")
_HANGUL_WORD = re.compile(r"[가-힣]+")
_LATIN_NAME_END = re.compile(r"(?![A-Za-z0-9&])")
# A short Korean name counts only before these, so 애플 is not found in 애플리케이션.
_SHORT_KOREAN_NAME_END = re.compile(
    r"(?![가-힣])|(?:[은는이가을를도만의에랑로]|이랑|으로|하고|보다|에서|까지)(?![가-힣])"
    r"|주가|주식|몇|얼마|팔|살|사[야도면]|왜|뉴스|오늘|지금|수익|평단|비중|어때|어떻|손절|매[수도]"
)
# After a group's name these denote another company of the group, such as 삼성 증권.
_AFFILIATE_SUFFIX = re.compile(
    r" ?(?:증권|화재|카드|제약|화학|건설|에스디에스|(?:sds|fire|securities|card|engineering)\b)",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class Mentions:
    held: list[Instrument]
    others: list[KnownInstrument]
    # The question in lower case, with a placeholder for each name.
    masked_text: str


@dataclass(frozen=True)
class _Match:
    end: int
    entry: NameEntry


def find_mentions(text: str, instruments: Iterable[Instrument]) -> Mentions:
    """Scan `text` from the left, taking the longest name at each index."""
    matcher = _NameMatcher(text, build_name_index(instruments))
    held: dict[tuple[str, str], Instrument] = {}
    others: dict[KnownInstrument, None] = {}
    parts = []
    index = 0
    for start in (candidate.start() for candidate in _NAME_START.finditer(text)):
        if start < index or (match := matcher.find_match(start)) is None:
            continue
        held |= {(row.symbol, row.market): row for row in match.entry.held}
        if match.entry.other:
            others[match.entry.other] = None
        placeholder = HELD_PLACEHOLDER if match.entry.held else OTHER_PLACEHOLDER
        parts += [text[index:start].lower(), placeholder]
        index = match.end
    masked_text = " ".join(" ".join([*parts, text[index:].lower()]).split())
    return Mentions(list(held.values()), list(others), masked_text)


@dataclass
class _NameMatcher:
    text: str
    entries: dict[str, NameEntry]

    def find_match(self, start: int) -> _Match | None:
        match = (
            self._find_exact_match(start)
            or self._find_misspelled_latin_match(start)
            or self._find_misspelled_korean_match(start)
        )
        if match and (suffix := _AFFILIATE_SUFFIX.match(self.text, match.end)):
            return _Match(suffix.end(), NameEntry())
        return match

    def _find_exact_match(self, start: int) -> _Match | None:
        for end in range(min(len(self.text), start + MAX_NAME_LENGTH), start, -1):
            if not self.text[end - 1].isalnum():
                continue
            entry = self.entries.get(to_name_key(self.text[start:end]))
            if entry and self._is_name(start, end):
                return _Match(end, entry)
        return None

    def _is_name(self, start: int, end: int) -> bool:
        """Tell whether the span is a whole name, and not a common word or a part of a word."""
        span = self.text[start:end]
        if not span[-1].isascii():
            is_inside_word = self.text[start - 1 : start].isalpha()
            if len(span.replace(" ", "")) > MAX_SHORT_NAME_LENGTH and " " not in span:
                return True
            return not is_inside_word and bool(_SHORT_KOREAN_NAME_END.match(self.text, end))
        if not _LATIN_NAME_END.match(self.text, end):
            return False
        words = span.lower().split()
        if len(span) > MAX_SHORT_NAME_LENGTH and not all(map(is_known_word, words)):
            return True
        is_marked = self.text[start - 1 : start] == "$" or (span.isupper() and not self._is_shouted)
        is_title = span.istitle() and start > 0 and len(span) > MAX_SHORT_NAME_LENGTH
        return (is_marked and span != "I") or is_title or words[0] == "my"

    def _find_misspelled_latin_match(self, start: int) -> _Match | None:
        match = _LATIN_WORD.match(self.text, start)
        if match is None or is_known_word(word := match[0].lower()):
            return None
        key = word.removesuffix("s")
        if key in self.entries and len(key) > MAX_SHORT_NAME_LENGTH and not is_known_word(key):
            return _Match(match.end(), self.entries[key])
        if len(word) < MIN_MISSPELLED_LENGTH:
            return None
        # One changed letter makes another ticker (VOOG, NVDL), so a ticker may only be transposed.
        candidates = [
            key
            for key, entry in self.entries.items()
            if key[0] == word[0]
            and not is_known_word(key)
            and (
                sorted(key) == sorted(word)
                or (len(key) > MIN_MISSPELLED_LENGTH and not entry.is_ticker)
            )
        ]
        similar_key = find_similar_word(word, candidates)
        return _Match(match.end(), self.entries[similar_key]) if similar_key else None

    def _find_misspelled_korean_match(self, start: int) -> _Match | None:
        """Compare letters, not syllables, so that 앤비디아 is one edit away from 엔비디아."""
        match = _HANGUL_WORD.match(self.text, start)
        if match is None or self.text[start - 1 : start].isalpha():
            return None
        for length in range(len(match[0]), MIN_MISSPELLED_SYLLABLE_COUNT - 1, -1):
            letters = unicodedata.normalize("NFD", match[0][:length])
            if similar_key := find_similar_word(letters, self._decomposed_korean_keys):
                entry = self.entries[unicodedata.normalize("NFC", similar_key)]
                return _Match(start + length, entry)
        return None

    @cached_property
    def _is_shouted(self) -> bool:
        return self.text.isupper() and self.text.isascii() and " " in self.text

    @cached_property
    def _decomposed_korean_keys(self) -> list[str]:
        return [unicodedata.normalize("NFD", key) for key in self.entries if not key.isascii()]
