"""Whether a headline is about one instrument on one market. When in doubt, it is not."""

import re
from collections.abc import Iterable

from portfolio_brief.core.choices import Market
from portfolio_brief.markets.models import Instrument

CRYPTO_TERMS_PATTERN = re.compile(
    r"\b(crypto\w*|(alt|stable|meme|bit)?coins?|tokens?|blockchain|on-?chain|staking|defi|whales?)\b"
    r"|가상자산|가상화폐|암호화폐|코인|토큰|블록체인",
    re.IGNORECASE,
)
STOCK_TERMS_PATTERN = re.compile(
    r"\b(nyse|nasdaq|stocks?|shares|inc|corp|earnings|dividends?|quarterly|revenue)\b|주가|주식|실적",
    re.IGNORECASE,
)
# Names that are also ordinary words, and so need a term of their market in the same headline.
AMBIGUOUS_NAMES = frozenset(
    {"Avalanche", "Dai", "Pepe", "Ripple", "Shiba Inu", "Stellar", "Sui", "Tether", "Tron", "Visa"}
    | {"Target", "다이", "레오", "비자", "수이", "타깃"}
)
KOREAN_PARTICLES = "은|는|이|가|을|를|의|에|와|과|도|로|으로|만|에서|보다|까지|마저"
MIN_BARE_SYMBOL_LENGTH = 3
# Symbols and phrases that headlines use without meaning the instrument.
AMBIGUOUS_SYMBOLS = frozenset({"ALL", "CEO", "COST", "ETF", "IPO", "LOW", "NEAR", "NEW", "NOW"})
UNRELATED_PHRASE_PATTERN = re.compile(r"price target|target price", re.IGNORECASE)


def is_headline_about(title: str, instrument: Instrument, other_names: Iterable[str]) -> bool:
    """`other_names` contain one of the instrument's names, as "Bitcoin Cash" contains "Bitcoin"."""
    for other_name in other_names:
        title = re.sub(re.escape(other_name), " ", title, flags=re.IGNORECASE)
    title = UNRELATED_PHRASE_PATTERN.sub(" ", title)

    is_coin = instrument.market == Market.CRYPTO
    has_crypto_terms = CRYPTO_TERMS_PATTERN.search(title) is not None
    has_stock_terms = STOCK_TERMS_PATTERN.search(title) is not None
    has_own_terms = has_crypto_terms if is_coin else has_stock_terms
    has_other_terms = has_stock_terms if is_coin else has_crypto_terms

    for name in instrument.get_all_names():
        pattern = _build_name_pattern(name, is_coin=is_coin)
        if _contains_word(title, pattern) and (has_own_terms or name not in AMBIGUOUS_NAMES):
            return True
    # A stock and a coin can share a symbol, so the other words must show which one is meant.
    if has_other_terms:
        return False
    symbol = instrument.symbol
    is_distinctive = len(symbol) >= MIN_BARE_SYMBOL_LENGTH and symbol not in AMBIGUOUS_SYMBOLS
    return has_own_terms and (
        _contains_ticker_notation(title, symbol)
        or (is_distinctive and _contains_word(title, re.escape(symbol)))
    )


def _build_name_pattern(name: str, *, is_coin: bool) -> str:
    """Outlets write "SK hynix" and "bitcoin", but "apple" and "Ups" do not name a company."""
    if name.isupper():
        return re.escape(name)
    if is_coin and name not in AMBIGUOUS_NAMES:
        return f"(?i:{re.escape(name)})"
    return f"{re.escape(name[0])}(?i:{re.escape(name[1:])})"


def _contains_word(title: str, word_pattern: str) -> bool:
    """Match `word_pattern` as a whole word, with an optional Korean particle."""
    pattern = rf"(?<![\w&]){word_pattern}({KOREAN_PARTICLES})?(?![\w&])"
    return re.search(pattern, title) is not None


def _contains_ticker_notation(title: str, symbol: str) -> bool:
    """Match "(AAPL)" and "(NASDAQ: AAPL)"."""
    return re.search(rf"\((\w+: ?)?{re.escape(symbol)}\)", title) is not None
