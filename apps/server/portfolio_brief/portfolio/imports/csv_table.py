"""From a file's bytes to the rows under its position headers."""

import csv
import io
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass
from http import HTTPStatus

from charset_normalizer import from_bytes

from portfolio_brief.core.errors import ProblemError
from portfolio_brief.portfolio.imports.csv_columns import Column, Header, parse_header
from portfolio_brief.portfolio.imports.csv_numbers import find_decimal_separators

MAX_ROW_COUNT = 5000
# Latin-1 stands for Windows-1252, which the detector prefers to valid UTF-8 that contains "₩".
_ENCODINGS = ["utf_8", "utf_16", "cp949", "latin_1"]
_DELIMITERS = (",", ";", "\t")
_NUMBER_COLUMNS = (Column.QUANTITY, Column.UNIT_COST, Column.TOTAL_COST, Column.VALUE)
_INVISIBLE_CHARACTERS = str.maketrans("", "", "\ufeff\u200b\u200e\u200f\x1a")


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
    rows = list(_read_position_rows(lines, delimiter))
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


def _read_position_rows(lines: list[str], delimiter: str) -> Iterator[Row]:
    """A file can have several sections, each with a header. Those of transactions are left out."""
    header = None
    has_position_header = False
    for number, cells in _read_records(lines, delimiter, is_strict=True):
        if new_header := parse_header(cells):
            header = None if Column.TRANSACTION_TYPE in new_header.indexes else new_header
            if header:
                _validate_header(header, number)
                has_position_header = True
        elif header:
            yield Row(number, cells, header)
    if not has_position_header:
        detail = "The file lists transactions, not positions."
        raise CsvFileError(detail, "csv_transaction_history")


def _validate_header(header: Header, row_number: int) -> None:
    if header.duplicate_heading:
        detail = f"Row {row_number} has the heading {header.duplicate_heading!r} twice."
        raise CsvFileError(detail, "csv_duplicate_column", row_number=row_number)
    columns = header.indexes.keys()
    if Column.AMBIGUOUS_COST in columns and not columns & {Column.UNIT_COST, Column.TOTAL_COST}:
        detail = f"The heading 'Cost' in row {row_number} can be a unit cost or a total cost."
        raise CsvFileError(detail, "csv_ambiguous_cost_column", row_number=row_number)
