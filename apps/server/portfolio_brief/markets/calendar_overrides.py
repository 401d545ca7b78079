"""Closures and special hours that the `holidays` package lacks."""

import csv
from dataclasses import dataclass
from datetime import date, time
from functools import cache
from pathlib import Path

from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

BUNDLED_OVERRIDES_PATH = Path(__file__).parent / "data" / "session_overrides.csv"
EXCHANGE_CODES = ("NYSE", "KRX")


@dataclass(frozen=True, slots=True)
class SessionOverride:
    """`hours` is the local open and close, or None for a closure."""

    hours: tuple[time, time] | None
    name: str
    name_ko: str


@cache
def load_overrides() -> dict[tuple[str, date], SessionOverride]:
    """Return the overrides by exchange code and date. The operator's rows take precedence."""
    overrides = read_overrides(BUNDLED_OVERRIDES_PATH)
    if settings.MARKET_CALENDAR_OVERRIDES_FILE:
        overrides |= read_overrides(Path(settings.MARKET_CALENDAR_OVERRIDES_FILE))
    return overrides


def read_overrides(path: Path) -> dict[tuple[str, date], SessionOverride]:
    try:
        with path.open(encoding="utf-8-sig", newline="") as file:
            return dict(_parse_row(row) for row in csv.DictReader(file, restval=""))
    except (OSError, KeyError, ValueError) as error:
        raise ImproperlyConfigured(f"Invalid calendar overrides in {path}: {error!r}") from error


def _parse_row(row: dict[str, str]) -> tuple[tuple[str, date], SessionOverride]:
    if row["exchange"] not in EXCHANGE_CODES:
        raise ValueError(f"exchange must be one of {EXCHANGE_CODES}, got {row['exchange']!r}")
    hours = None
    if row["opens_at"] or row["closes_at"]:
        hours = (time.fromisoformat(row["opens_at"]), time.fromisoformat(row["closes_at"]))
        if hours[0] >= hours[1]:
            raise ValueError(f"opens_at must precede closes_at on {row['date']}")
    override = SessionOverride(hours, row["name"], row["name_ko"] or row["name"])
    return (row["exchange"], date.fromisoformat(row["date"])), override
