"""Prices set through the dev routes. The simulator reports them until they expire."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from django.core.cache import caches

from portfolio_brief.markets.types import InstrumentKey

OVERRIDE_SECONDS = 10 * 60


@dataclass(frozen=True, slots=True)
class PriceOverride:
    price: Decimal | None
    previous_close: Decimal | None


def set_override(key: InstrumentKey, override: PriceOverride) -> None:
    caches["optional"].set(_build_cache_key(key), override, OVERRIDE_SECONDS)


def get_overrides(keys: Sequence[InstrumentKey]) -> dict[InstrumentKey, PriceOverride]:
    keys_by_cache_key = {_build_cache_key(key): key for key in keys}
    overrides = caches["optional"].get_many(keys_by_cache_key)
    return {keys_by_cache_key[cache_key]: override for cache_key, override in overrides.items()}


def _build_cache_key(key: InstrumentKey) -> str:
    return f"dev:price-override:{key.market}:{key.symbol}"
