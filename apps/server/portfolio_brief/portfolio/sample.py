"""The fixed portfolio that visitors see. It is never stored."""

import uuid
from datetime import UTC, datetime
from decimal import Decimal

from portfolio_brief.core.choices import Market
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.selectors import get_splits
from portfolio_brief.portfolio.models import HoldingSource
from portfolio_brief.portfolio.positions import HeldPosition
from portfolio_brief.portfolio.splits import apply_pending_splits

_STATED_AT = datetime(2026, 1, 2, tzinfo=UTC)
# (symbol, market): (quantity, cost per unit in the instrument's currency)
_POSITIONS: dict[tuple[str, str], tuple[Decimal, Decimal | None]] = {
    ("NVDA", Market.US): (Decimal(85), Decimal("121.41")),
    ("VOO", Market.US): (Decimal(22), Decimal("512.30")),
    ("AAPL", Market.US): (Decimal(40), Decimal("189.20")),
    ("005930", Market.KOSPI): (Decimal(120), Decimal(71000)),
    ("BTC", Market.CRYPTO): (Decimal("0.085"), Decimal(64200)),
    ("USD", Market.CASH): (Decimal(4500), None),
}


def get_sample_instrument_ids() -> list[int]:
    return [instrument.id for instrument in _get_instruments()]


def get_sample_positions() -> list[HeldPosition]:
    instruments = _get_instruments()
    splits = get_splits([instrument.id for instrument in instruments])
    return [
        apply_pending_splits(_build_position(instrument), splits.get(instrument.id, ()))
        for instrument in instruments
    ]


def _get_instruments() -> list[Instrument]:
    candidates = Instrument.objects.filter(symbol__in=[symbol for symbol, _ in _POSITIONS])
    return [instrument for instrument in candidates if instrument.key in _POSITIONS]


def _build_position(instrument: Instrument) -> HeldPosition:
    quantity, cost_per_unit = _POSITIONS[instrument.key]
    return HeldPosition(
        instrument=instrument,
        quantity=quantity,
        cost_per_unit=cost_per_unit,
        cost_currency=instrument.currency,
        id=uuid.uuid5(uuid.NAMESPACE_OID, f"sample:{instrument.market}:{instrument.symbol}"),
        source=HoldingSource.MANUAL,
        connection_id=None,
        updated_at=_STATED_AT,
        split_adjusted_through=_STATED_AT.date(),
    )
