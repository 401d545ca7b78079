"""Dates, lists and verbs for template writers, in English and Korean."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import TYPE_CHECKING

from portfolio_brief.core.choices import Language
from portfolio_brief.generation.korean import attach_particle

# The guards import this module, and must load without Django's models.
if TYPE_CHECKING:
    from portfolio_brief.generation.context import GenerationContext

FLAT_CHANGE_PCT = Decimal("0.05")
SMALL_CHANGE_PCT = Decimal("0.5")
LARGE_CHANGE_PCT = Decimal(4)

MONTH_NAMES = (
    "January", "February", "March", "April", "May", "June",
    "July", "August", "September", "October", "November", "December",
)  # fmt: skip
WEEKDAY_NAMES = ("Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday")
KOREAN_WEEKDAY_NAMES = ("월요일", "화요일", "수요일", "목요일", "금요일", "토요일", "일요일")


@dataclass(frozen=True, slots=True)
class Verb:
    """A verb of movement: "rose" and "rising"; "올랐어요", "올라" and the connective "올랐고"."""

    past: str
    participle: str
    connective: str


def _build_english_verbs(*forms: tuple[str, str]) -> tuple[Verb, ...]:
    return tuple(Verb(past, participle, past) for past, participle in forms)


def _build_korean_verbs(*forms: tuple[str, str]) -> tuple[Verb, ...]:
    return tuple(Verb(f"{stem}어요", participle, f"{stem}고") for stem, participle in forms)


_ENGLISH_VERBS = {
    "flat": _build_english_verbs(
        ("barely moved", "barely moving"), ("was little changed", "little changed")
    ),
    "rise_in_progress": _build_english_verbs(("was up", "up"), ("had gained", "gaining")),
    "fall_in_progress": _build_english_verbs(("was down", "down"), ("had lost", "losing")),
    "small_rise": _build_english_verbs(("edged up", "edging up"), ("inched up", "inching up")),
    "rise": _build_english_verbs(
        ("rose", "rising"), ("gained", "gaining"), ("climbed", "climbing")
    ),
    "large_rise": _build_english_verbs(("jumped", "jumping"), ("surged", "surging")),
    "small_fall": _build_english_verbs(
        ("eased", "easing"), ("dipped", "dipping"), ("slipped", "slipping")
    ),
    "fall": _build_english_verbs(
        ("fell", "falling"), ("declined", "declining"), ("lost", "losing")
    ),
    "large_fall": _build_english_verbs(("dropped", "dropping"), ("tumbled", "tumbling")),
}
_KOREAN_RISE_VERBS = _build_korean_verbs(("올랐", "올라"), ("상승했", "상승해"))
_KOREAN_FALL_VERBS = _build_korean_verbs(("내렸", "내려"), ("하락했", "하락해"))
_KOREAN_VERBS = {
    "flat": _build_korean_verbs(
        ("거의 움직이지 않았", "거의 움직이지 않아"), ("보합이었", "보합으로")
    ),
    "rise_in_progress": _build_korean_verbs(("오르고 있", "올라")),
    "fall_in_progress": _build_korean_verbs(("내리고 있", "내려")),
    "small_rise": _KOREAN_RISE_VERBS,
    "rise": _KOREAN_RISE_VERBS,
    "large_rise": _build_korean_verbs(("뛰었", "뛰어"), ("급등했", "급등해")),
    "small_fall": _KOREAN_FALL_VERBS,
    "fall": _KOREAN_FALL_VERBS + _build_korean_verbs(("밀렸", "밀려")),
    "large_fall": _build_korean_verbs(("떨어졌", "떨어져"), ("급락했", "급락해")),
}


def is_flat(change_pct: Decimal) -> bool:
    return abs(change_pct) < FLAT_CHANGE_PCT


def choose_verb(
    context: "GenerationContext", change_pct: Decimal, *, is_in_progress: bool = False
) -> Verb:
    """Return a verb for the direction and size of `change_pct`. A flat verb takes no figure."""
    key = "rise" if change_pct > 0 else "fall"
    if is_flat(change_pct):
        key = "flat"
    elif is_in_progress:
        key = f"{key}_in_progress"
    elif abs(change_pct) < SMALL_CHANGE_PCT:
        key = f"small_{key}"
    elif abs(change_pct) >= LARGE_CHANGE_PCT:
        key = f"large_{key}"
    return context.choose(*context.translate(en=_ENGLISH_VERBS, ko=_KOREAN_VERBS)[key], key=key)


def format_weekday(day: date, language: str) -> str:
    return (KOREAN_WEEKDAY_NAMES if language == Language.KOREAN else WEEKDAY_NAMES)[day.weekday()]


def format_date(day: date, language: str, *, with_weekday: bool = False) -> str:
    """Return "January 8" or "1월 8일"; with the weekday, "Friday, January 8"."""
    weekday = format_weekday(day, language)
    if language == Language.KOREAN:
        text = f"{day.month}월 {day.day}일"
        return f"{text} {weekday}" if with_weekday else text
    text = f"{MONTH_NAMES[day.month - 1]} {day.day}"
    return f"{weekday}, {text}" if with_weekday else text


def join_list(items: Sequence[str], language: str) -> str:
    """Return "A, B and C"; in Korean "A와 B" for two items and "A, B, C" for more."""
    if len(items) <= 1:
        return "".join(items)
    *leading, last = items
    if language != Language.KOREAN:
        return f"{', '.join(leading)} and {last}"
    if len(leading) == 1:
        return f"{attach_particle(leading[0], '와/과')} {last}"
    return ", ".join(items)


def capitalize_first(text: str) -> str:
    """Capitalize the first letter and, unlike `str.capitalize`, keep the case of the rest."""
    return text[:1].upper() + text[1:]
