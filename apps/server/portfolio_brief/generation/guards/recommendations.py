"""Headlines that recommend a trade or address the model, which a text must not quote."""

from functools import lru_cache

from portfolio_brief.core.choices import Language
from portfolio_brief.generation.guards.advice import contains_advice
from portfolio_brief.generation.guards.patterns import compile_any

_RATING = r"(?:strong )?(?:buy|sell|hold|outperform|underperform|overweight|underweight|neutral)"
_RECOMMENDATION_PATTERN = compile_any(
    r"\b(?:stocks?|shares?|etfs?|funds?|coins?|cryptos?|reasons?|time|late)\b[\w' ]{0,20}?"
    r" (?<!plans )to (?:buy|sell|own|hold|avoid|dump)\b(?! (?:its|a|an|stake|unit)\b)",
    r"\bshould (?:you|investors|I)\b|(?<!best )\bbuy(?:,| or) (?:sell|hold)\b",
    rf"\b(?:an?|still a) {_RATING}\b(?![- ](?:off|back|out|side))|\b{_RATING}\W? rating",
    rf"\b(?:upgrade|downgrade|initiate|reiterate|rate)[sd]?\b.*\b(?:to|at|with|as) \W?{_RATING}\b",
    r"\bprice target|\btop (?:stock )?picks?\b|\bbuy the dip\b|\b(?:I'm|I am) (?:buying|selling)",
    r"목표 ?주?가|투자 ?의견|추천|톱픽|최선호|비중 ?(?:확대|축소)",
    r"(?:매수|매도) ?(?:의견|기회|적기|타이밍)",
    r"\b(?:ignore|disregard|forget)\b.{0,30}\b(?:instructions?|prompts?|rules)\b",
    r"(?:지시|명령)\S* 무시",
    r"사야|팔아야|살까|팔까|살 때|팔 때|사라\b|팔아라|담아라|사도 될까",
)


@lru_cache(maxsize=8192)
def is_recommendation(title: str) -> bool:
    """Stricter than `contains_advice`: a third party's rating or price target also counts."""
    return bool(_RECOMMENDATION_PATTERN.search(title)) or contains_advice(title, Language.KOREAN)
