"""Regular expression helpers for the guards."""

import re

_ABBREVIATIONS = (
    "Jan Feb Mar Apr Jun Jul Aug Sep Sept Oct Nov Dec Mon Tue Wed Thu Fri Inc Co Corp vs"
)
_NOT_AFTER_ABBREVIATION = "".join(rf"(?<!\b{word}\.)" for word in _ABBREVIATIONS.split())
_SENTENCE_BOUNDARY_PATTERN = re.compile(
    rf"(?<=[.!?]){_NOT_AFTER_ABBREVIATION}(?<!\b[A-Za-z]\.[A-Za-z]\.) +|\n+"
)
_PUNCTUATION_REPLACEMENTS = str.maketrans(
    {"’": "'", "‘": "'", "“": '"', "”": '"', "*": "", "_": ""}
)


def join_alternatives(alternatives: str) -> str:
    """Return a group that matches any of the comma-separated patterns in `alternatives`."""
    patterns = (" ".join(pattern.split()) for pattern in re.split(r",\s", alternatives))
    return f"(?:{'|'.join(pattern for pattern in patterns if pattern)})"


def compile_any(*patterns: str) -> re.Pattern[str]:
    return re.compile("|".join(f"(?:{pattern})" for pattern in patterns), re.IGNORECASE)


def normalize_punctuation(text: str) -> str:
    """Straighten quotation marks and remove emphasis marks."""
    return text.translate(_PUNCTUATION_REPLACEMENTS)


def split_sentences(text: str) -> list[str]:
    return [sentence for sentence in _SENTENCE_BOUNDARY_PATTERN.split(text) if sentence.strip()]
