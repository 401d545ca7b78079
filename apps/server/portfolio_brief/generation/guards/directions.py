"""The direction that the words around a figure give to it."""

import re
from itertools import pairwise

from portfolio_brief.generation.guards.patterns import join_alternatives

_ENGLISH_RISE = join_alternatives(r"""
    ris(?:e|es|en|ing), rose, gain\w*, climb\w*, jump\w*, surg\w+, soar\w*, rall(?:y|ie)\w*, up,
    advanc\w+, add(?:s|ed|ing)?, grew, grow\w*, increas\w+, higher, above, rebound\w*, lift\w*,
    boost\w*, profit, richer, strengthen\w*, leap\w*, spik\w+
""")
_ENGLISH_FALL = join_alternatives(r"""
    fall\w*, fell, drop\w*, los(?:e|es|t|s|ses|ing), slip\w*, slid\w*, dip\w*, eas(?:e|ed|es|ing),
    down, declin\w+, decreas\w+, lower, below, shed\w*, s[aiu]nk\w*, tumbl\w+, plung\w+, slump\w*,
    retreat\w*, shr[aiu]nk\w*, drag\w*, off, cost(?:ing)? you, gave back, subtract\w*, poorer,
    weaken\w*, eras\w+, pull(?:ed)? ?back, crash\w*
""")
_KOREAN_RISE = (
    "올랐|올라|오른|오르|오름|올려|올렸|상승|급등|뛰|늘|증가|반등|이익|수익|높|보탰|더했|강세"
)
_KOREAN_FALL = (
    "내렸|내려|내린|내리|내림|하락|급락|떨어|줄|감소|밀[렸려린]|빠[졌져진]|손실|낮|깎|잃|약세|낙폭"
)

_ENGLISH_PATTERN = re.compile(
    rf"\b(?:(?P<rise>{_ENGLISH_RISE})|(?P<fall>{_ENGLISH_FALL}))\b", re.IGNORECASE
)
_KOREAN_PATTERN = re.compile(rf"(?<!오)(?:(?P<rise>{_KOREAN_RISE})|(?P<fall>{_KOREAN_FALL}))(?!률)")
_SIGN_PATTERN = re.compile(r"(?:(?P<rise>\+)|(?P<fall>[-−–]))$")
_CONTINUATION_PATTERN = re.compile(r",? ?(?:or |\()$")


def find_stated_signs(segments: list[str], *, is_korean: bool) -> list[int | None]:
    """Return 1, -1 or None for each figure of a sentence.

    `segments` is the text around the figures: figure `i` is between segments `i` and `i + 1`.
    """
    signs: list[int | None] = []
    for index, (before, after) in enumerate(pairwise(segments)):
        if match := _SIGN_PATTERN.search(before):
            signs.append(_get_sign(match))
        elif is_korean:
            # The verb follows its figure, so only the first figure can have one before it.
            fallback = _find_last(_KOREAN_PATTERN, before) if index == 0 else None
            signs.append(_get_sign(_KOREAN_PATTERN.search(after) or fallback))
        elif signs and _CONTINUATION_PATTERN.match(before):
            signs.append(signs[-1])
        else:
            own_words = _skip_previous_noun(before) if index else before
            match = _ENGLISH_PATTERN.match(after, 1) or _find_last(_ENGLISH_PATTERN, own_words)
            signs.append(_get_sign(match))
    return signs


def _skip_previous_noun(segment: str) -> str:
    """Remove the word that belongs to the previous figure, such as "gain" in "a 2% gain"."""
    match = _ENGLISH_PATTERN.match(segment, 1)
    return segment[match.end() :] if match else segment


def _find_last(pattern: re.Pattern[str], text: str) -> re.Match[str] | None:
    matches = list(pattern.finditer(text))
    return matches[-1] if matches else None


def _get_sign(match: re.Match[str] | None) -> int | None:
    if match is None:
        return None
    return 1 if match["rise"] else -1
