"""Hides data from the guards: figures, cited headlines and literals such as "Best Buy"."""

import re

from portfolio_brief.generation.context import GenerationContext
from portfolio_brief.generation.figures import Figure
from portfolio_brief.generation.markup import REFERENCE_PATTERN

# A mask is a capitalized word, which the guards read as a name. Its letters encode an index.
_MASK_PATTERN = re.compile(r"Qx[a-j]+xq")
_DIGITS_TO_LETTERS = str.maketrans("0123456789", "abcdefghij")


class Masker:
    """Replaces each reference and literal of `context` with a word, and restores it."""

    def __init__(self, context: GenerationContext) -> None:
        self._context = context
        self._originals: dict[str, str] = {}
        data = [*context.references.values(), *filter(None, context.literals), "S&P 500"]
        alternatives = (_build_pattern(text) for text in sorted(data, key=len, reverse=True))
        self._data_pattern = re.compile("|".join(alternatives))

    def mask(self, text: str) -> str:
        return self._data_pattern.sub(self._create_mask, text)

    def unmask(self, text: str) -> str:
        return _MASK_PATTERN.sub(lambda match: self._originals.get(match[0], match[0]), text)

    def find_figures(self, masked_text: str) -> list[tuple[re.Match[str], Figure]]:
        """Return each mask in `masked_text` that hides a figure, with that figure."""
        return [
            (match, self._context.figures[reference["id"]])
            for match in _MASK_PATTERN.finditer(masked_text)
            if (reference := REFERENCE_PATTERN.fullmatch(self._originals.get(match[0], "")))
            and reference["scheme"] == "figure"
        ]

    def _create_mask(self, match: re.Match[str]) -> str:
        mask = f"Qx{str(len(self._originals)).translate(_DIGITS_TO_LETTERS)}xq"
        self._originals[mask] = match[0]
        return mask


def _build_pattern(text: str) -> str:
    if REFERENCE_PATTERN.fullmatch(text):
        return re.escape(text)
    # The literal "5%" must not hide the end of a typed "25%" or "2.5%".
    return rf"(?<![A-Za-z\d$₩])(?<!\d[.,]){re.escape(text)}(?![A-Za-z\d%]|[.,]\d)"
