"""Writes of prices. An older quote never replaces a newer one."""

from collections.abc import Iterable, Mapping
from dataclasses import asdict
from uuid import uuid4

from django.db import transaction

from portfolio_brief.markets.models import DailyBar, FxClose, FxRate, Quote, SnapshotVersion, Split
from portfolio_brief.markets.types import Bar, FxData, QuoteData, SplitData

QUOTE_FIELDS = ("price", "previous_close", "as_of", "trading_date", "source")
BATCH_SIZE = 2000


def renew_snapshot_version() -> None:
    """Invalidate the cached snapshot. The row lock also serializes the transactions that write."""
    SnapshotVersion.objects.bulk_create(
        [SnapshotVersion(pk=1, value=uuid4())],
        update_conflicts=True,
        unique_fields=("id",),
        update_fields=("value",),
    )


@transaction.atomic
def store_quotes(quotes: Mapping[int, QuoteData]) -> bool:
    """Store `quotes` by instrument id, and return whether any stored quote changed."""
    renew_snapshot_version()
    stored_quotes = Quote.objects.in_bulk(quotes)
    rows = [
        Quote(instrument_id=instrument_id, **{name: getattr(quote, name) for name in QUOTE_FIELDS})
        for instrument_id, quote in quotes.items()
        if _is_update(quote, stored_quotes.get(instrument_id))
    ]
    Quote.objects.bulk_create(
        rows, update_conflicts=True, unique_fields=("instrument",), update_fields=QUOTE_FIELDS
    )
    return bool(rows)


@transaction.atomic
def store_fx_rate(fx: FxData) -> bool:
    """Store `fx`, and return whether the stored rate changed."""
    renew_snapshot_version()
    is_update = _is_update(fx, FxRate.objects.filter(pair=fx.pair).first())
    if is_update:
        FxRate(**asdict(fx)).save()
    return is_update


def store_bars(bars_by_instrument_id: Mapping[int, Iterable[Bar]]) -> None:
    DailyBar.objects.bulk_create(
        [
            DailyBar(instrument_id=instrument_id, date=bar.date, close=bar.close)
            for instrument_id, bars in bars_by_instrument_id.items()
            for bar in bars
        ],
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=("instrument", "date"),
        update_fields=("close",),
    )


def store_fx_closes(bars: Iterable[Bar]) -> None:
    FxClose.objects.bulk_create(
        [FxClose(date=bar.date, rate=bar.close) for bar in bars],
        update_conflicts=True,
        unique_fields=("date",),
        update_fields=("rate",),
    )


def store_split(instrument_id: int, split: SplitData) -> None:
    Split.objects.get_or_create(
        instrument_id=instrument_id,
        date=split.date,
        defaults={"new_shares": split.ratio.numerator, "old_shares": split.ratio.denominator},
    )


def _is_update(fetched: QuoteData | FxData, stored: Quote | FxRate | None) -> bool:
    if stored is None:
        return True
    if (fetched.trading_date, fetched.as_of) < (stored.trading_date, stored.as_of):
        return False
    return any(getattr(stored, name, value) != value for name, value in asdict(fetched).items())
