"""Detects the cues of `data/cues_*.toml`: phrases that signal what a question is about."""

import re
from enum import StrEnum, auto

from portfolio_brief.ask.classifier.data_files import read_toml


class Cue(StrEnum):
    ADVICE = auto()
    DELIBERATION = auto()
    JUDGEMENT = auto()
    TRADE = auto()
    FACTUAL_TRADE = auto()
    PREDICTION = auto()
    HYPOTHETICAL = auto()
    SCENARIO = auto()
    CURRENCY = auto()
    GAPS = auto()
    CONCENTRATION = auto()
    ALLOCATION = auto()
    RANKING = auto()
    NEWS = auto()
    COST = auto()
    PROFIT = auto()
    PERIOD = auto()
    DAY = auto()
    PERFORMANCE = auto()
    POSITION = auto()
    QUANTITY = auto()
    HOLDINGS_LIST = auto()
    TOTAL = auto()
    PORTFOLIO = auto()
    FIRST_PERSON = auto()
    OFF_TOPIC = auto()
    UNSUPPORTED = auto()
    UNKNOWN_INSTRUMENT = auto()
    EXCLUSION = auto()
    FILLER = auto()


def _load_patterns(file_name: str) -> dict[str, str]:
    """Return one alternation per cue, with its `@term` references expanded."""
    document = read_toml(file_name)

    def expand_terms(pattern: str) -> str:
        return re.sub(
            r"@(\w+)", lambda match: f"(?:{expand_terms(document['terms'][match[1]])})", pattern
        ).replace("\n", "")

    return {cue: expand_terms("|".join(patterns)) for cue, patterns in document["cues"].items()}


_ENGLISH = _load_patterns("cues_en.toml")
_KOREAN = {
    cue: pattern.replace(" ", r"\s*") for cue, pattern in _load_patterns("cues_ko.toml").items()
}
_PATTERNS = {cue: re.compile(rf"(?<!\w)(?:{_ENGLISH[cue]})(?!\w)|{_KOREAN[cue]}") for cue in Cue}

CUE_WORDS = frozenset(re.findall(r"(?<!\\)[a-z]{2,}", " ".join(_ENGLISH.values())))


def find_cues(text: str) -> set[Cue]:
    """Return the cues in normalized `text`. Both languages apply, since questions mix them."""
    cues = {cue for cue, pattern in _PATTERNS.items() if pattern.search(text)}
    if not _PATTERNS[Cue.TRADE].search(remove_cue(text, Cue.FACTUAL_TRADE)):
        cues.discard(Cue.TRADE)
    return cues


def extract_cue(text: str, cue: Cue) -> str:
    return " ".join(match[0] for match in _PATTERNS[cue].finditer(text))


def remove_cue(text: str, cue: Cue) -> str:
    return _PATTERNS[cue].sub(" ", text)
