"""A price as a pure function of the instrument and the time: a level times smooth noise."""

import hashlib
import math
from datetime import UTC, date, datetime
from decimal import Context, Decimal
from functools import lru_cache

from dev.markets.price_levels import PRICE_LEVELS
from portfolio_brief.core.choices import Market
from portfolio_brief.markets import calendar
from portfolio_brief.markets.types import InstrumentKey

# Noise with these periods in days, each with an amplitude of the period's square root, resembles
# a random walk but needs no state and stays near its level.
NOISE_PERIODS = (0.003, 0.02, 0.2, 1, 3, 9, 27, 81, 243)
MARKET_FACTORS: dict[str, tuple[str, float]] = {
    Market.US: ("US", 0.007),
    Market.KOSPI: ("KR", 0.008),
    Market.KOSDAQ: ("KR", 0.010),
    Market.CRYPTO: ("CRYPTO", 0.016),
    Market.CASH: ("FX", 0.003),
}
STOCK_VOLATILITY = 0.010
FUND_VOLATILITY = 0.001
STABLECOINS = ("USDT", "USDC", "DAI")
KRX_TICK_SIZES = (
    (2_000, 1),
    (5_000, 5),
    (20_000, 10),
    (50_000, 50),
    (200_000, 100),
    (500_000, 500),
)
EPOCH = datetime(2020, 1, 1, tzinfo=UTC)


@lru_cache(maxsize=65536)
def compute_random_fraction(seed: str) -> float:
    """Return a number in [0, 1) that depends only on `seed`."""
    return int.from_bytes(hashlib.blake2b(seed.encode(), digest_size=4).digest()) / 2**32


def compute_price(key: InstrumentKey, day: date, now: datetime, *, is_diversified: bool) -> Decimal:
    """Return the close of `day`, or the price at `now` while that session is open."""
    if key.market == Market.CRYPTO and key.symbol in STABLECOINS:
        return Decimal(1)
    session = calendar.get_previous_session(key.market, day + calendar.ONE_DAY)
    time_in_days = (min(now, session.closes_at) - EPOCH).total_seconds() / 86_400
    factor_name, market_volatility = MARKET_FACTORS[key.market]
    beta = 1 if is_diversified else 0.8 + 0.6 * compute_random_fraction(f"beta:{key.symbol}")
    own_volatility = FUND_VOLATILITY if is_diversified else STOCK_VOLATILITY
    log_return = beta * market_volatility * _compute_noise(factor_name, time_in_days)
    log_return += own_volatility * _compute_noise(key.symbol, time_in_days)
    return _round_to_tick(key, _get_level(key) * math.exp(log_return))


def _compute_noise(seed: str, time_in_days: float) -> float:
    total = 0.0
    for period in NOISE_PERIODS:
        index, fraction = divmod(time_in_days / period, 1)
        start = compute_random_fraction(f"{seed}:{period}:{index}")
        end = compute_random_fraction(f"{seed}:{period}:{index + 1}")
        total += (2 * (start + (end - start) * fraction) - 1) * math.sqrt(period)
    return total


def _get_level(key: InstrumentKey) -> float:
    minimum = {Market.US: 40, Market.CRYPTO: 0.5}.get(Market(key.market), 25_000)
    default_level = minimum * 10 ** compute_random_fraction(f"level:{key.symbol}")
    return PRICE_LEVELS.get(key.symbol, default_level)


def _round_to_tick(key: InstrumentKey, price: float) -> Decimal:
    if key.market in (Market.KOSPI, Market.KOSDAQ) and not key.symbol.startswith("^"):
        tick = next((tick for limit, tick in KRX_TICK_SIZES if price < limit), 1_000)
        return Decimal(round(price / tick) * tick)
    if price < 10:
        return Context(prec=5).create_decimal_from_float(price)
    return Decimal(f"{price:.2f}")
