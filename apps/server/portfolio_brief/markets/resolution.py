"""From the symbols and names that people type to instruments: the catalog, then the gateway."""

from collections import defaultdict
from collections.abc import Iterable
from typing import NamedTuple

from django.utils import timezone

from portfolio_brief.core.choices import Market
from portfolio_brief.core.http import ExternalServiceError
from portfolio_brief.markets.choices import KOREAN_MARKETS, InstrumentKind
from portfolio_brief.markets.gateways.base import (
    InstrumentProfile,
    MarketDataError,
    create_market_data_gateway,
)
from portfolio_brief.markets.models import ASSET_CLASS_BY_MARKET, Instrument
from portfolio_brief.markets.prices import RECENT_PERIOD
from portfolio_brief.markets.selectors import get_instruments_by_key
from portfolio_brief.markets.symbols import is_valid_symbol, normalize_name, normalize_symbol
from portfolio_brief.markets.types import InstrumentKey

MAX_GATEWAY_LOOKUPS = 50
MAX_INTERACTIVE_LOOKUP_KEYS = 4


class SymbolQuery(NamedTuple):
    symbol: str
    markets: tuple[str, ...]


def resolve_instrument(symbol: str, market: str) -> Instrument | None:
    """Return the instrument. A Korean code resolves to whichever market lists it."""
    query = SymbolQuery(symbol, (market,))
    return next(iter(resolve_symbols([query])[query]), None)


def resolve_symbols(
    queries: Iterable[SymbolQuery], *, max_lookup_count: int = MAX_GATEWAY_LOOKUPS
) -> dict[SymbolQuery, list[Instrument]]:
    """Return each query's instruments: none when it is unknown, several when it is ambiguous.

    The first `max_lookup_count` queries outside the catalog go to the gateway, and what it knows
    is added to the catalog. The result omits the queries past that limit, which may well exist.
    Raises `MarketDataError` when the lookup fails.
    """
    keys_by_query = {query: _build_candidate_keys(query) for query in queries}
    instruments = get_instruments_by_key({key for keys in keys_by_query.values() for key in keys})
    unknown_queries = [
        query
        for query, keys in keys_by_query.items()
        if keys and instruments.keys().isdisjoint(keys)
    ]
    for query in unknown_queries[max_lookup_count:]:
        del keys_by_query[query]
    try:
        instruments |= _look_up(
            [key for query in unknown_queries[:max_lookup_count] for key in keys_by_query[query]]
        )
    except ExternalServiceError as error:
        raise MarketDataError from error
    return {
        query: [instruments[key] for key in keys if key in instruments]
        for query, keys in keys_by_query.items()
    }


def find_instruments_by_name(names: Iterable[str]) -> dict[str, list[Instrument]]:
    """Return the catalog's instruments with each name, ignoring case and spaces."""
    normalized_names = {name: normalize_name(name) for name in names}
    if not normalized_names:
        return {}
    requested_names = set(normalized_names.values()) - {""}
    ids_by_name = defaultdict(list)
    rows = Instrument.objects.exclude(kind=InstrumentKind.INDEX).values_list("pk", "search_text")
    for instrument_id, search_text in rows.order_by("pk"):
        for name in requested_names.intersection(search_text.split("|")):
            ids_by_name[name].append(instrument_id)
    instruments = Instrument.objects.in_bulk([pk for ids in ids_by_name.values() for pk in ids])
    return {
        name: [instruments[pk] for pk in ids_by_name[normalized_name]]
        for name, normalized_name in normalized_names.items()
    }


def _build_candidate_keys(query: SymbolQuery) -> list[InstrumentKey]:
    is_korean = any(market in KOREAN_MARKETS for market in query.markets)
    markets = dict.fromkeys(query.markets + (KOREAN_MARKETS if is_korean else ()))
    keys = (InstrumentKey(normalize_symbol(query.symbol, market), market) for market in markets)
    return [key for key in keys if is_valid_symbol(*key)]


def _look_up(keys: list[InstrumentKey]) -> dict[InstrumentKey, Instrument]:
    """Add the keys that have a recent price to the catalog."""
    if not keys:
        return {}
    gateway = create_market_data_gateway(is_interactive=len(keys) <= MAX_INTERACTIVE_LOOKUP_KEYS)
    histories = gateway.fetch_daily_history(keys, timezone.now().date() - RECENT_PERIOD)

    # After a transfer between the Korean markets, the provider knows the code on both.
    latest_keys: dict[tuple[str, str], InstrumentKey] = {}
    for key in sorted(histories, key=lambda key: histories[key].bars[-1].date, reverse=True):
        latest_keys.setdefault((key.symbol, ASSET_CLASS_BY_MARKET[key.market]), key)
    listed_keys = list(latest_keys.values())

    profiles = gateway.fetch_profiles(listed_keys) if listed_keys else {}
    Instrument.objects.bulk_create(
        [_build_instrument(key, profiles.get(key)) for key in listed_keys], ignore_conflicts=True
    )
    return get_instruments_by_key(listed_keys)


def _build_instrument(key: InstrumentKey, profile: InstrumentProfile | None) -> Instrument:
    profile = profile or InstrumentProfile(name="", sector="", is_fund=False)
    if key.market == Market.CRYPTO:
        kind = InstrumentKind.CRYPTO
    else:
        kind = InstrumentKind.ETF if profile.is_fund else InstrumentKind.STOCK
    return Instrument(
        symbol=key.symbol,
        market=key.market,
        name=profile.name.removesuffix(" USD") or key.symbol,
        kind=kind,
        sector=profile.sector,
    )
