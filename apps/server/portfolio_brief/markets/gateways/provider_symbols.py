"""Conversion between instrument keys and the symbols that data providers and feeds use."""

from portfolio_brief.core.choices import Market
from portfolio_brief.markets.symbols import normalize_symbol
from portfolio_brief.markets.types import InstrumentKey

KOREAN_SUFFIXES: dict[str, str] = {Market.KOSPI: ".KS", Market.KOSDAQ: ".KQ"}
US_SUFFIXES = {"U": "UN", "W": "WT"}
# An older coin owns the plain symbol, so the provider appends the CoinMarketCap id.
COIN_SYMBOLS = {
    "HYPE": "HYPE32196",
    "PEPE": "PEPE24478",
    "SUI": "SUI20947",
    "TON": "TON11419",
    "UNI": "UNI7083",
}


def format_provider_symbol(key: InstrumentKey) -> str:
    symbol, market = key
    if symbol.startswith("^"):
        return symbol
    if market in KOREAN_SUFFIXES:
        return symbol + KOREAN_SUFFIXES[market]
    if market == Market.CRYPTO:
        return f"{COIN_SYMBOLS.get(symbol, symbol)}-USD"
    if market == Market.CASH:
        return f"{symbol}=X"
    root, _, suffix = symbol.replace("$", "-P").partition(".")
    return f"{root}-{US_SUFFIXES.get(suffix, suffix)}" if suffix else root


def parse_stock_symbol(provider_symbol: str) -> InstrumentKey:
    """Return the key of a stock. A stock of another country gets a US key that matches nothing."""
    for market, suffix in KOREAN_SUFFIXES.items():
        if provider_symbol.endswith(suffix):
            return InstrumentKey(provider_symbol.removesuffix(suffix), market)
    return InstrumentKey(normalize_symbol(provider_symbol, Market.US), Market.US)
