"""The two steps of a file import: the preview, and the positions that the user confirms."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from rest_framework.exceptions import ValidationError

from portfolio_brief.markets.choices import InstrumentKind
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.services import ensure_market_data
from portfolio_brief.portfolio.errors import HoldingLimitError
from portfolio_brief.portfolio.imports.csv_columns import Column, normalize_label
from portfolio_brief.portfolio.imports.csv_instruments import InstrumentIndex
from portfolio_brief.portfolio.imports.csv_positions import read_position
from portfolio_brief.portfolio.imports.csv_table import CsvFileError, Row, Table, read_table
from portfolio_brief.portfolio.imports.preview import PositionPreview, compare_positions
from portfolio_brief.portfolio.imports.skipped_rows import SkippedRow, SkippedRowError, SkipReason
from portfolio_brief.portfolio.models import HoldingSource
from portfolio_brief.portfolio.positions import Position
from portfolio_brief.portfolio.selectors import get_positions
from portfolio_brief.portfolio.validation import MAX_HOLDING_COUNT

MAX_LABEL_LENGTH = 80
_TOTAL_LABEL_PATTERN = re.compile(r"(account|grand|sub|portfolio)?totals?|총?합계|총계|소계|계")


@dataclass(frozen=True, slots=True)
class ImportPreview:
    positions: list[PositionPreview]
    skipped_rows: list[SkippedRow]
    missing_holdings: list[PositionPreview]


def preview_csv(user_id: UUID, content: bytes) -> ImportPreview:
    held_positions = get_positions(user_id)
    synced_ids = {held.instrument.id for held in held_positions if held.connection_id}
    positions, skipped_rows = _read_positions(read_table(content), synced_ids)
    if not positions and not skipped_rows:
        raise CsvFileError("The file has no rows below its header.", "csv_no_positions")
    instruments = {position.instrument for position in positions}
    if len(instruments) > MAX_HOLDING_COUNT:
        raise HoldingLimitError(MAX_HOLDING_COUNT)

    ensure_market_data(list(instruments))
    missing_holdings = [
        held
        for held in held_positions
        if held.source == HoldingSource.MANUAL and held.instrument not in instruments
    ]
    return ImportPreview(
        positions=compare_positions(positions, held_positions),
        skipped_rows=skipped_rows,
        missing_holdings=compare_positions(missing_holdings, held_positions),
    )


def _read_positions(table: Table, synced_ids: set[int]) -> tuple[list[Position], list[SkippedRow]]:
    rows = [row for row in table.rows if not _is_annotation(row)]
    instrument_index = InstrumentIndex(rows)
    positions, skipped_rows = [], []
    for row in rows:
        try:
            if any(row.cells[row.header.cell_count :]):
                raise SkippedRowError(SkipReason.MISALIGNED_ROW)
            instrument = instrument_index.get_instrument(row)
            is_synced_row = row.get_cell(Column.SOURCE).lower() == HoldingSource.BROKERAGE
            if is_synced_row and instrument.id in synced_ids:
                raise SkippedRowError(SkipReason.STILL_SYNCED)
            positions.append(read_position(row, table, instrument))
        except SkippedRowError as error:
            label = _get_label(row)[:MAX_LABEL_LENGTH]
            value = error.value and error.value[:MAX_LABEL_LENGTH]
            skipped_rows.append(SkippedRow(label, error.reason, row.number, value))
    return positions, skipped_rows


def _get_label(row: Row) -> str:
    return row.get_cell(Column.SYMBOL) or row.get_cell(Column.NAME) or next(filter(None, row.cells))


def _is_annotation(row: Row) -> bool:
    """A total row, or a sentence or punctuation alone in its row, such as a disclaimer."""
    label = _get_label(row)
    normalized_label = normalize_label(label)
    if sum(map(bool, row.cells)) == 1 and (" " in label or not normalized_label):
        return True
    return bool(_TOTAL_LABEL_PATTERN.fullmatch(normalized_label))


def resolve_confirmed_positions(items: Sequence[Mapping[str, Any]]) -> list[Position]:
    """The preview stored every instrument that it returned, so the gateway is not asked again."""
    candidates = Instrument.objects.filter(symbol__in=[item["symbol"] for item in items])
    instruments: dict[tuple[str, str], Instrument] = {
        instrument.key: instrument for instrument in candidates.exclude(kind=InstrumentKind.INDEX)
    }
    positions = []
    for index, item in enumerate(items):
        instrument = instruments.get((item["symbol"], item["market"]))
        if instrument is None:
            errors = {f"positions.{index}.symbol": "symbol is unknown in this market."}
            raise ValidationError(errors, "unknown_symbol")
        positions.append(
            Position(instrument, item["quantity"], item["cost_per_unit"], item["cost_currency"])
        )
    return positions
