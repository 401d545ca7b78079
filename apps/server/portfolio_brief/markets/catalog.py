"""Writes to the instrument catalog, from the bundled starter file and from exchange listings."""

import csv
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path

from django.db import transaction

from portfolio_brief.markets.choices import KOREAN_MARKETS
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.storage import renew_snapshot_version

STARTER_CATALOG_PATH = Path(__file__).parent / "data" / "starter_catalog.csv"
STARTER_FIELDS = ("name", "name_ko", "aliases", "kind", "rank")
LISTING_FIELDS = ("market", "name", "name_ko", "kind")
BATCH_SIZE = 1000


@dataclass(frozen=True, slots=True)
class ImportCounts:
    created: int
    updated: int


def read_starter_catalog() -> list[Instrument]:
    with STARTER_CATALOG_PATH.open(encoding="utf-8", newline="") as file:
        return [Instrument(rank=rank, **row) for rank, row in enumerate(csv.DictReader(file))]


def load_starter_catalog() -> None:
    """Insert or update the starter instruments. A market that a listing changed is kept."""
    instruments = read_starter_catalog()
    korean_markets = dict(
        Instrument.objects.filter(market__in=KOREAN_MARKETS).values_list("symbol", "market")
    )
    for instrument in instruments:
        if instrument.market in KOREAN_MARKETS:
            instrument.market = korean_markets.get(instrument.symbol, instrument.market)
    Instrument.objects.bulk_create(
        instruments,
        update_conflicts=True,
        unique_fields=("symbol", "market"),
        update_fields=STARTER_FIELDS,
    )


@transaction.atomic
def import_listings(listings: Iterable[Instrument]) -> ImportCounts:
    """Add `listings` to the catalog without deleting anything or renaming a starter instrument.

    A Korean stock that transferred between KOSDAQ and KOSPI keeps its row, and so its holdings.
    """
    renew_snapshot_version()  # A snapshot includes each instrument's market.
    stored = {_get_identity(instrument): instrument for instrument in Instrument.objects.all()}
    created, updated = [], []
    for identity, listing in {_get_identity(listing): listing for listing in listings}.items():
        instrument = stored.get(identity)
        if instrument is None:
            created.append(listing)
        elif _apply_listing(instrument, listing):
            updated.append(instrument)
    Instrument.objects.bulk_create(created, batch_size=BATCH_SIZE)
    Instrument.objects.bulk_update(updated, LISTING_FIELDS, batch_size=BATCH_SIZE)
    return ImportCounts(len(created), len(updated))


def _get_identity(instrument: Instrument) -> tuple[str, str]:
    return instrument.symbol, instrument.asset_class


def _apply_listing(instrument: Instrument, listing: Instrument) -> bool:
    """Copy the listing's values to `instrument`, and return whether any differed."""
    fields = LISTING_FIELDS if instrument.rank is None else ("market",)
    changed_fields = [
        name for name in fields if getattr(instrument, name) != getattr(listing, name)
    ]
    for name in changed_fields:
        setattr(instrument, name, getattr(listing, name))
    return bool(changed_fields)
