from portfolio_brief.core.choices import Language
from portfolio_brief.generation.guards.advice_english import is_english_advice
from portfolio_brief.generation.guards.advice_korean import is_korean_advice
from portfolio_brief.generation.guards.patterns import normalize_punctuation, split_sentences


def contains_advice(text: str, language: str) -> bool:
    """Return whether `text` tells or nudges the reader to trade, hold or reallocate.

    Korean text is also checked with the English rules, because it can contain English sentences.
    """
    return any(
        is_english_advice(sentence) or (language == Language.KOREAN and is_korean_advice(sentence))
        for sentence in split_sentences(normalize_punctuation(text))
    )
