"""Parsers of the Nasdaq Trader and KRX listing files."""

import csv
from collections.abc import Iterable, Iterator

from portfolio_brief.core.choices import Market
from portfolio_brief.markets.choices import InstrumentKind
from portfolio_brief.markets.models import MAX_NAME_LENGTH, Instrument
from portfolio_brief.markets.names import shorten_company_name
from portfolio_brief.markets.symbols import is_valid_symbol, normalize_symbol

NASDAQ_HEADER_PREFIXES = (b"Symbol|", b"ACT Symbol|")
NASDAQ_TRAILER_PREFIX = "File Creation Time:"
KRX_MARKETS = {"KOSPI": Market.KOSPI, "KOSDAQ": Market.KOSDAQ, "KOSDAQ GLOBAL": Market.KOSDAQ}


class ListingFileError(Exception):
    """A listing file is truncated or in an unknown format."""


def parse_listing_file(content: bytes) -> list[Instrument]:
    """Return the file's instruments, unsaved. The header row determines the format."""
    try:
        if content.startswith(NASDAQ_HEADER_PREFIXES):
            listings = list(_parse_nasdaq_lines(content.decode("latin-1").strip().splitlines()))
        else:
            listings = list(_parse_krx_lines(content.decode("cp949").splitlines()))
    except UnicodeDecodeError as error:
        raise ListingFileError("Expected a Nasdaq Trader file or a CP949 KRX file.") from error
    except (KeyError, csv.Error) as error:
        raise ListingFileError(f"Missing or unreadable column: {error}.") from error
    if not listings:
        raise ListingFileError("The file lists no instruments.")
    return [listing for listing in listings if is_valid_symbol(listing.symbol, listing.market)]


def _parse_nasdaq_lines(lines: list[str]) -> Iterator[Instrument]:
    if not lines[-1].startswith(NASDAQ_TRAILER_PREFIX):
        raise ListingFileError(f"The file is truncated: no {NASDAQ_TRAILER_PREFIX!r} trailer.")
    for row in csv.DictReader(lines[:-1], delimiter="|", quoting=csv.QUOTE_NONE, restval=""):
        if row["Test Issue"] != "Y":
            yield Instrument(
                symbol=normalize_symbol(row.get("ACT Symbol") or row["Symbol"], Market.US),
                market=Market.US,
                name=shorten_company_name(row["Security Name"]),
                kind=InstrumentKind.ETF if row["ETF"] == "Y" else InstrumentKind.STOCK,
            )


def _parse_krx_lines(lines: Iterable[str]) -> Iterator[Instrument]:
    reader = csv.DictReader(lines, restval="")
    # The ETF file spells its headers without spaces, and has no market column.
    reader.fieldnames = [header.replace(" ", "") for header in reader.fieldnames or []]
    is_etf_file = "시장구분" not in reader.fieldnames
    for row in reader:
        market = Market.KOSPI if is_etf_file else KRX_MARKETS.get(row["시장구분"])
        if market is not None:
            name_ko = row["한글종목약명"].strip()[:MAX_NAME_LENGTH]
            yield Instrument(
                symbol=normalize_symbol(row["단축코드"], market),
                market=market,
                name=shorten_company_name(row["영문종목명"]) or name_ko,
                name_ko=name_ko,
                kind=InstrumentKind.ETF if is_etf_file else InstrumentKind.STOCK,
            )
