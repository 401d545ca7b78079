from django.db.models import Case, F, Q, When
from django.db.models.functions import Length

from portfolio_brief.core.choices import Market
from portfolio_brief.markets.choices import InstrumentKind
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.resolution import SymbolQuery, resolve_symbols
from portfolio_brief.markets.symbols import normalize_name, normalize_symbol

MAX_RESULTS = 20
# One or two Latin letters occur in nearly every name, so they match only at its start.
MIN_LATIN_SUBSTRING_LENGTH = 3


def search_instruments(query: str, *, force_lookup: bool = False) -> list[Instrument]:
    """Search the catalog. Without a match, or with `force_lookup`, ask the gateway too."""
    results = search_catalog(query)
    if results and not force_lookup:
        return results
    is_korean_code = normalize_symbol(query)[:1].isdigit()
    markets = (Market.KOSPI,) if is_korean_code else (Market.US, Market.CRYPTO)
    # One query per market, so that a coin in the catalog does not hide a stock with its symbol.
    resolved = resolve_symbols(SymbolQuery(query, (market,)) for market in markets)
    exact_matches = [instrument for instruments in resolved.values() for instrument in instruments]
    return list(dict.fromkeys(exact_matches + results))[:MAX_RESULTS]


def search_catalog(query: str) -> list[Instrument]:
    """Match symbols by prefix and names by substring.

    The order is the exact symbol, exact names, prefixes, then substrings; within each, the starter
    catalog's rank.
    """
    symbol, name = normalize_symbol(query), normalize_name(query)
    if not symbol or not name:
        return []
    has_prefix = Q(symbol__startswith=symbol) | Q(search_text__contains=f"|{name}")
    is_short = name.isascii() and len(name) < MIN_LATIN_SUBSTRING_LENGTH
    is_match = (
        has_prefix if is_short else Q(symbol__startswith=symbol) | Q(search_text__contains=name)
    )
    match_quality = Case(
        When(symbol=symbol, then=0),
        When(search_text__contains=f"|{name}|", then=1),
        When(has_prefix, then=2),
        default=3,
    )
    matches = (
        Instrument.objects.filter(is_match)
        .exclude(kind__in=(InstrumentKind.CASH, InstrumentKind.INDEX))
        .order_by(match_quality, F("rank").asc(nulls_last=True), Length("symbol"), "pk")
    )
    return list(matches[:MAX_RESULTS])
