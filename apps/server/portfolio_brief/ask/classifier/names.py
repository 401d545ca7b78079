"""The names under which a question can refer to an instrument."""

import csv
import re
from collections import defaultdict
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from functools import cache

from portfolio_brief.ask.classifier.data_files import DATA_DIRECTORY
from portfolio_brief.core.choices import Language, Market
from portfolio_brief.markets.catalog import read_starter_catalog
from portfolio_brief.markets.choices import InstrumentKind
from portfolio_brief.markets.models import Instrument

_LEGAL_SUFFIX = re.compile(
    r"(?:[ ,]+(?:inc|corp|corporation|co|company|ltd|limited|plc|holdings|group|class [a-c])"
    r"\b\.?)+$",
    re.IGNORECASE,
)
_FUND_NAMES = ("my etf", "my index fund", "my fund")


@dataclass(frozen=True)
class KnownInstrument:
    symbol: str
    name: str
    name_ko: str

    def get_name(self, language: str) -> str:
        return (self.name_ko if language == Language.KOREAN else "") or self.name


@dataclass(frozen=True)
class NameEntry:
    """What a name refers to. With neither `held` nor `other` it is an unidentified instrument."""

    held: tuple[Instrument, ...] = ()
    other: KnownInstrument | None = None
    is_ticker: bool = False


def to_name_key(name: str) -> str:
    return re.sub(r"[^\w&]", "", name.lower())


def build_name_index(instruments: Iterable[Instrument]) -> dict[str, NameEntry]:
    """Map each name key to its entry. A later operand of the union has precedence."""
    rows = [instrument for instrument in instruments if instrument.market != Market.CASH]
    return (
        _index_held(rows, _get_descriptive_names)
        | _index_known_instruments()
        | _index_held(rows, _get_nicknames)
        | _index_held(rows, _get_official_names)
    )


def _index_held(
    instruments: list[Instrument], get_names: Callable[[Instrument], list[str]]
) -> dict[str, NameEntry]:
    rows_by_key = defaultdict(list)
    for instrument in instruments:
        for key in {to_name_key(name) for name in get_names(instrument)} - {""}:
            rows_by_key[key].append(instrument)
    return {
        key: NameEntry(held=tuple(rows), is_ticker=key == to_name_key(rows[0].symbol))
        for key, rows in rows_by_key.items()
    }


@cache
def _index_known_instruments() -> dict[str, NameEntry]:
    entries: dict[str, NameEntry] = {}
    for instrument in _load_known_instruments().values():
        known = KnownInstrument(instrument.symbol, instrument.name, instrument.name_ko)
        for name in _get_official_names(instrument) + _get_nicknames(instrument):
            entry = NameEntry(other=known, is_ticker=name == instrument.symbol)
            entries.setdefault(to_name_key(name), entry)
    entries.pop("", None)
    return entries


def _get_official_names(instrument: Instrument) -> list[str]:
    short_name = _LEGAL_SUFFIX.sub("", instrument.name)
    return [instrument.symbol, instrument.name, short_name, instrument.name_ko or ""]


def _get_nicknames(instrument: Instrument) -> list[str]:
    nicknames = instrument.aliases.split(",")
    if known := _load_known_instruments().get(instrument.key):
        nicknames += [*_get_official_names(known), *known.aliases.split(",")]
    return nicknames


def _get_descriptive_names(instrument: Instrument) -> list[str]:
    """Return the first word of the name, and "my etf" and the like for a fund."""
    is_fund = instrument.kind == InstrumentKind.ETF or "ETF" in instrument.name
    return [*instrument.name.split()[:1], *(_FUND_NAMES if is_fund else ())]


@cache
def _load_known_instruments() -> dict[tuple[str, str], Instrument]:
    """Return unsaved rows for the starter catalog and `nicknames.csv`, with merged aliases."""
    instruments: dict[tuple[str, str], Instrument] = {
        instrument.key: instrument
        for instrument in read_starter_catalog()
        if instrument.kind not in (InstrumentKind.CASH, InstrumentKind.INDEX)
    }
    with (DATA_DIRECTORY / "nicknames.csv").open(encoding="utf-8", newline="") as file:
        for row in csv.DictReader(file):
            nicknames = row["nicknames"].split("|")
            new_row = Instrument(symbol=row["symbol"], market=row["market"], name=nicknames[0])
            instrument = instruments.setdefault(new_row.key, new_row)
            instrument.aliases = ",".join([instrument.aliases, *nicknames])
    return instruments
