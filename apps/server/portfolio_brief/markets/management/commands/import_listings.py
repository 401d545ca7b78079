from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from portfolio_brief.markets.catalog import import_listings
from portfolio_brief.markets.listings import ListingFileError, parse_listing_file


class Command(BaseCommand):
    help = "Import Nasdaq Trader and KRX listing files. If any file is invalid, nothing is saved."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("paths", nargs="+", type=Path, metavar="FILE")

    def handle(self, *args: Any, **options: Any) -> None:
        listings = []
        for path in options["paths"]:
            try:
                listings += parse_listing_file(path.read_bytes())
            except (OSError, ListingFileError) as error:
                raise CommandError(f"{path}: {error}") from error
        counts = import_listings(listings)
        self.stdout.write(
            f"Read {len(listings)} listings: {counts.created} created, {counts.updated} updated."
        )
