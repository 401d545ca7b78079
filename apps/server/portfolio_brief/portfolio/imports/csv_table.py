"""From a file's bytes to the rows under its position headers."""

import csv
import io
import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass
from http import HTTPStatus

from charset_normalizer import from_bytes

from portfolio_brief.core.errors import ProblemError
from portfolio_brief.portfolio.imports.csv_columns import Column, Header, parse_header
from portfolio_brief.portfolio.imports.csv_numbers import find_decimal_separators, parse_number

MAX_ROW_COUNT = 5000
# Latin-1 stands for Windows-1252, which the detector prefers to valid UTF-8 that contains "₩".
_ENCODINGS = ["utf_8", "utf_16", "cp949", "latin_1"]
_SALE_PATTERN = re.compile(r"\b(?:sell|sold|sale)\b|매도", re.IGNORECASE)
_DELIMITERS = (",", ";", "\t")
_NUMBER_COLUMNS = (Column.QUANTITY, Column.UNIT_COST, Column.TOTAL_COST, Column.VALUE)
_INVISIBLE_CHARACTERS = str.maketrans("", "", "\ufeff\u200b\u200e\u200f\x1a\x00")


class CsvFileError(ProblemError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY.value


@dataclass(frozen=True, slots=True)
class Row:
    # As a spreadsheet numbers it, from 1.
    number: int
    cells: list[str]
    header: Header

    def get_cell(self, column: Column) -> str:
        index = self.header.indexes.get(column)
        return self.cells[index] if index is not None and index < len(self.cells) else ""


@dataclass(frozen=True, slots=True)
class _Section:
    header_row_number: int
    header: Header
    rows: list[Row]


@dataclass(frozen=True, slots=True)
class Table:
    rows: list[Row]
    delimiter: str
    # The decimal separators that the file's unambiguous numbers use.
    decimal_separators: set[str]


def read_table(content: bytes) -> Table:
    match = from_bytes(content, cp_isolation=_ENCODINGS, threshold=1).best()
    if match is None:
        detail = "The file is not text in UTF-8, UTF-16, CP949 or Latin-1."
        raise CsvFileError(detail, "csv_not_text")
    text = unicodedata.normalize("NFKC", str(match)).translate(_INVISIBLE_CHARACTERS)
    lines = io.StringIO(text, newline=None).readlines()
    if sum(1 for line in lines if line.strip(',;\t\n "')) > MAX_ROW_COUNT:
        detail = f"The file has more than {MAX_ROW_COUNT} rows."
        raise CsvFileError(detail, "csv_too_many_rows", limit=MAX_ROW_COUNT)

    delimiter = _find_delimiter(lines)
    rows = _read_position_rows(lines, delimiter)
    number_cells = (row.get_cell(column) for row in rows for column in _NUMBER_COLUMNS)
    return Table(rows, delimiter, find_decimal_separators(number_cells))


def _find_delimiter(lines: list[str]) -> str:
    """The delimiter that splits some row into a header."""
    for delimiter in _DELIMITERS:
        records = _read_records(lines, delimiter, is_strict=False)
        if any(parse_header(cells) for _, cells in records):
            return delimiter
    detail = "No row has both a symbol or name heading and a quantity heading."
    raise CsvFileError(detail, "csv_header_not_found")


def _read_records(
    lines: list[str], delimiter: str, *, is_strict: bool
) -> Iterator[tuple[int, list[str]]]:
    """Yield each non-empty record with its number. `is_strict` refuses an unclosed quote."""
    stripped_lines = (line.strip(" \n") + "\n" for line in lines)
    reader = csv.reader(
        stripped_lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict
    )
    number = 0
    try:
        for number, record in enumerate(reader, start=1):
            cells = [" ".join(cell.split()) for cell in record]
            if any(cells):
                yield number, cells
    except csv.Error as error:
        detail = f"Row {number + 1} is not valid CSV: {error}."
        raise CsvFileError(detail, "csv_malformed", row_number=number + 1) from error


def _read_position_rows(lines: list[str], delimiter: str) -> list[Row]:
    """A file can have several sections, each with a header. Those of transactions are left out."""
    sections: list[_Section] = []
    for number, cells in _read_records(lines, delimiter, is_strict=True):
        row = Row(number, cells, sections[-1].header) if sections else None
        # Cells such as "Stock" and "Shares" are also headings, but a header has no quantity.
        has_quantity = row is not None and parse_number(row.get_cell(Column.QUANTITY)) is not None
        if not has_quantity and (header := parse_header(cells)):
            sections.append(_Section(number, header, []))
        elif row:
            sections[-1].rows.append(row)

    position_sections = [section for section in sections if not _lists_transactions(section)]
    if not position_sections:
        detail = "The file lists transactions, not positions."
        raise CsvFileError(detail, "csv_transaction_history")
    for section in position_sections:
        _validate_header(section.header, section.header_row_number)
    return [row for section in position_sections for row in section.rows]


def _lists_transactions(section: _Section) -> bool:
    """A heading such as "Type" or "Side" marks transactions only if some row is a sale."""
    return Column.TRANSACTION_TYPE in section.header.indexes or any(
        _SALE_PATTERN.search(row.get_cell(column))
        for row in section.rows
        for column in (Column.ASSET_TYPE, Column.SIDE)
    )


def _validate_header(header: Header, row_number: int) -> None:
    if header.duplicate_heading:
        detail = f"Row {row_number} has the heading {header.duplicate_heading!r} twice."
        raise CsvFileError(detail, "csv_duplicate_column", row_number=row_number)
    columns = header.indexes.keys()
    if Column.AMBIGUOUS_COST in columns and not columns & {Column.UNIT_COST, Column.TOTAL_COST}:
        detail = f"The heading 'Cost' in row {row_number} can be a unit cost or a total cost."
        raise CsvFileError(detail, "csv_ambiguous_cost_column", row_number=row_number)
