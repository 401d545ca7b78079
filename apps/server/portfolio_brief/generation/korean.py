"""Korean particles, whose form depends on the last sound of the preceding word."""

import re
from typing import Literal

from portfolio_brief.generation.markup import strip_references

Particle = Literal[
    "은/는", "이/가", "을/를", "와/과", "으로/로", "이에요/예요", "이었어요/였어요", "이고/고"
]
FinalSound = Literal["vowel", "rieul", "consonant"]

_FORMS_AFTER_CONSONANT_AND_VOWEL: dict[Particle, tuple[str, str]] = {
    "은/는": ("은", "는"),
    "이/가": ("이", "가"),
    "을/를": ("을", "를"),
    "와/과": ("과", "와"),
    "으로/로": ("으로", "로"),
    "이에요/예요": ("이에요", "예요"),
    "이었어요/였어요": ("이었어요", "였어요"),
    "이고/고": ("이고", "고"),
}
_FINAL_CONSONANT_COUNT = 28
_RIEUL_INDEX = 8

# A particle agrees with the word before a parenthesis, and ignores quotes and periods.
_SILENT_SUFFIX_PATTERN = re.compile(r"(?:\s*\([^()]*\)|[^\w%+])+$")
# A digit, a letter of an acronym (VOO, 3M, Class A), or the ending of a word (Apple, Amazon).
_RIEUL_PATTERN = re.compile(r"(?:[178]|[LR]|l|[^aeiou]le)$")
_CONSONANT_PATTERN = re.compile(
    r"(?:[036]|[MN]|[mn]|ng|[aeiou][mn]e|(?<![aeiou])[aeiou](?:ck|c|p|b)|ook|(?<![aeiou])et)$"
)


def attach_particle(text: str, particle: Particle) -> str:
    """Append the form of `particle` that follows `text`, which may end with a figure's link."""
    after_consonant, after_vowel = _FORMS_AFTER_CONSONANT_AND_VOWEL[particle]
    sound = _get_final_sound(_SILENT_SUFFIX_PATTERN.sub("", strip_references(text)))
    takes_vowel_form = sound == "vowel" or (sound == "rieul" and particle == "으로/로")
    return text + (after_vowel if takes_vowel_form else after_consonant)


def _get_final_sound(word: str) -> FinalSound:
    last_character = word[-1:]
    if "가" <= last_character <= "힣":
        index = (ord(last_character) - ord("가")) % _FINAL_CONSONANT_COUNT
        if index == 0:
            return "vowel"
        return "rieul" if index == _RIEUL_INDEX else "consonant"
    if _RIEUL_PATTERN.search(word):
        return "rieul"
    return "consonant" if _CONSONANT_PATTERN.search(word) else "vowel"
