"""The canonical spelling of symbols: upper case, with a dot before a share class."""

import re
import unicodedata

from portfolio_brief.core.choices import Currency, Market
from portfolio_brief.markets.choices import KOREAN_MARKETS

KOREAN_CODE_PATTERN = re.compile(r"[0-9A-Z]{6}")
# Brokerages prefix a Korean code with "A", and data providers append the market.
DECORATED_KOREAN_CODE_PATTERN = re.compile(r"A?([0-9][0-9A-Z]{5})(?:\.K[SQ])?")
SHARE_CLASS_SEPARATOR_PATTERN = re.compile(r"[-/. ]+")

SYMBOL_PATTERNS: dict[str, re.Pattern[str]] = {
    # "$" marks a preferred share, as in BAC$B.
    Market.US: re.compile(r"[A-Z]{1,6}(\.[A-Z]{1,2}|\$[A-Z]?)?"),
    Market.KOSPI: KOREAN_CODE_PATTERN,
    Market.KOSDAQ: KOREAN_CODE_PATTERN,
    Market.CRYPTO: re.compile(r"[0-9A-Z]{1,12}"),
    Market.CASH: re.compile("|".join(Currency.values)),
}


def normalize_symbol(text: str, market: str | None = None) -> str:
    """Return `text` in canonical spelling. `market` is None when the caller does not know it."""
    symbol = unicodedata.normalize("NFKC", text).strip().upper()
    can_be_korean = market is None or market in KOREAN_MARKETS
    if can_be_korean and (match := DECORATED_KOREAN_CODE_PATTERN.fullmatch(symbol)):
        return match[1]
    symbol = SHARE_CLASS_SEPARATOR_PATTERN.sub(".", symbol)
    return symbol.removesuffix(".USD") if market in (None, Market.CRYPTO) else symbol


def is_valid_symbol(symbol: str, market: str) -> bool:
    return SYMBOL_PATTERNS[market].fullmatch(symbol) is not None


def normalize_name(text: str) -> str:
    """Return `text` as it would appear in `Instrument.search_text`."""
    return "".join(unicodedata.normalize("NFKC", text).lower().replace("|", "").split())
