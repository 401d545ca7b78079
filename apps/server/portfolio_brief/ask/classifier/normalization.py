"""Rewrites a question into the spelling that the cue patterns expect."""

import re
import unicodedata

from rapidfuzz import process
from rapidfuzz.distance import OSA

from portfolio_brief.ask.classifier.cues import CUE_WORDS
from portfolio_brief.ask.classifier.data_files import read_toml

MIN_CORRECTED_LENGTH = 4
MIN_LENGTH_FOR_TWO_EDITS = 9

_SPELLINGS = read_toml("spellings.toml")
_KEYWORDS: list[str] = _SPELLINGS["keywords"].split()
_REPLACEMENTS: dict[str, str] = _SPELLINGS["replacements"]
COMMON_WORDS = frozenset(_SPELLINGS["common_words"].split()) | frozenset(_KEYWORDS)

_APOSTROPHES = re.compile(r"['’`]")
_PUNCTUATION = re.compile(r"[^\w\s%&$₩/.,+-]|_|[.,](?!\d)|(?<=\w)-|[ᄏ-휴ᅮ]{2,}")
_SCRIPT_BOUNDARY = re.compile(r"(?<=[A-Za-z0-9%])(?=[가-힣])|(?<=[가-힣])(?=[A-Za-z0-9])")
_LOWER_CASE_WORD = re.compile(r"(?<![\w&/])[a-z0-9]+(?![\w&/])")


def clean_text(question: str) -> str:
    """Remove punctuation and separate Hangul from Latin letters and digits. Case is kept."""
    text = _APOSTROPHES.sub("", unicodedata.normalize("NFKC", question).replace("−", "-"))
    text = _SCRIPT_BOUNDARY.sub(" ", _PUNCTUATION.sub(" ", text))
    return " ".join(text.split())


def correct_spelling(text: str) -> str:
    """Expand abbreviations and correct misspelled keywords in lower-case `text`."""
    return _LOWER_CASE_WORD.sub(lambda match: _correct_word(match[0]), text)


def find_similar_word(word: str, candidates: list[str]) -> str | None:
    """Return the candidate with the initial of `word` that is within its edit distance limit."""
    match = process.extractOne(
        word,
        [candidate for candidate in candidates if candidate[0] == word[0]],
        scorer=OSA.distance,
        score_cutoff=2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS and word.isascii() else 1,
    )
    return match[0] if match else None


def is_known_word(word: str) -> bool:
    return word in COMMON_WORDS or word in CUE_WORDS or word in _REPLACEMENTS


def _correct_word(word: str) -> str:
    if word in _REPLACEMENTS:
        return _REPLACEMENTS[word]
    if len(word) < MIN_CORRECTED_LENGTH or not word.isalpha() or is_known_word(word):
        return word
    return find_similar_word(word, _KEYWORDS) or word
