"""Reads the quantity and cost of one row whose instrument is known."""

from decimal import Decimal

from rest_framework.exceptions import ValidationError

from portfolio_brief.core.choices import Currency, Market
from portfolio_brief.markets.models import Instrument
from portfolio_brief.portfolio.decimals import (
    PRICE_DECIMAL_PLACES,
    QUANTITY_DECIMAL_PLACES,
    round_half_up,
)
from portfolio_brief.portfolio.imports.csv_columns import Column, normalize_label
from portfolio_brief.portfolio.imports.csv_numbers import (
    NumberCell,
    find_currency,
    is_empty_cell,
    parse_number,
)
from portfolio_brief.portfolio.imports.csv_table import Row, Table
from portfolio_brief.portfolio.imports.skipped_rows import SkippedRowError, SkipReason
from portfolio_brief.portfolio.models import HoldingSource
from portfolio_brief.portfolio.positions import Position
from portfolio_brief.portfolio.validation import (
    AMOUNT_LIMIT,
    get_quantity_decimal_places,
    validate_quantity,
)

# Below this, the cost of a US share is in dollars: in won it would be under one dollar.
_MIN_SHARE_COST_IN_WON = 1000
# Spreadsheets save 0.1 + 0.2 as 0.30000000000000004.
_FLOAT_TOLERANCE = Decimal("1e-14")


def read_position(row: Row, table: Table, instrument: Instrument) -> Position:
    currency_text = row.get_cell(Column.CURRENCY)
    if not is_empty_cell(currency_text) and find_currency(currency_text) not in Currency.values:
        raise SkippedRowError(SkipReason.UNSUPPORTED_CURRENCY, currency_text)

    quantity = _read_quantity(row, table, instrument)
    cost_column = None if instrument.market == Market.CASH else _select_cost_column(row)
    if cost_column is None:
        currency = find_currency(currency_text) or instrument.currency
        return Position(instrument, quantity, None, currency)
    divisor = quantity if cost_column == Column.TOTAL_COST else Decimal(1)
    return Position(instrument, quantity, *_read_cost(row, table, instrument, cost_column, divisor))


def _select_cost_column(row: Row) -> Column | None:
    """The unit cost, unless it is missing, or is a small price that the file rounded to 0."""
    unit_cost_text = row.get_cell(Column.UNIT_COST)
    unit_cost = parse_number(unit_cost_text)
    is_unit_cost_zero = unit_cost is not None and not any(unit_cost.readings.values())
    has_unit_cost = not is_empty_cell(unit_cost_text)
    has_total_cost = not is_empty_cell(row.get_cell(Column.TOTAL_COST))
    if has_total_cost and (is_unit_cost_zero or not has_unit_cost):
        return Column.TOTAL_COST
    return Column.UNIT_COST if has_unit_cost else None


def _get_cash_amount_text(row: Row, currency: str) -> str:
    """The quantity, or the value where the quantity is missing or a placeholder of 0 or 1."""
    quantity_text, value_text = row.get_cell(Column.QUANTITY), row.get_cell(Column.VALUE)
    is_placeholder = is_empty_cell(quantity_text) or quantity_text in ("0", "1")
    if not is_placeholder or is_empty_cell(value_text):
        return quantity_text
    value = parse_number(value_text)
    value_currency = (value and value.currency) or row.header.currencies[Column.VALUE]
    if value_currency not in (None, currency):
        raise SkippedRowError(SkipReason.AMBIGUOUS_CURRENCY, value_text)
    return value_text


def _read_quantity(row: Row, table: Table, instrument: Instrument) -> Decimal:
    is_cash = instrument.market == Market.CASH
    text = (
        _get_cash_amount_text(row, instrument.currency)
        if is_cash
        else row.get_cell(Column.QUANTITY)
    )
    if is_empty_cell(text):
        raise SkippedRowError(SkipReason.MISSING_QUANTITY)
    number = parse_number(text, unit=instrument.symbol)
    if number is None or (number.currency and not is_cash):
        raise SkippedRowError(SkipReason.INVALID_QUANTITY, text)

    quantity = _select_reading(number, text, table, instrument.currency)
    if quantity < 0 or normalize_label(row.get_cell(Column.SIDE)) == "short":
        raise SkippedRowError(SkipReason.NEGATIVE_CASH if is_cash else SkipReason.SHORT_POSITION)
    # An exported row can have the fraction that a split or a brokerage left in its holding.
    is_exported = row.get_cell(Column.SOURCE) in HoldingSource.values
    decimal_places = (
        QUANTITY_DECIMAL_PLACES if is_exported else get_quantity_decimal_places(instrument)
    )
    rounded_quantity = round_half_up(min(quantity, AMOUNT_LIMIT), decimal_places)
    if abs(quantity - rounded_quantity) <= quantity * _FLOAT_TOLERANCE:
        quantity = rounded_quantity
    try:
        validate_quantity(quantity, decimal_places)
    except ValidationError as error:
        raise SkippedRowError(SkipReason.INVALID_QUANTITY, text) from error
    return quantity


def _read_cost(
    row: Row, table: Table, instrument: Instrument, column: Column, divisor: Decimal
) -> tuple[Decimal, str]:
    text = row.get_cell(column)
    number = parse_number(text)
    if number is None:
        raise SkippedRowError(SkipReason.INVALID_COST, text)
    stated_currency = (
        number.currency
        or row.header.currencies[column]
        or find_currency(row.get_cell(Column.CURRENCY))
    )
    currency = stated_currency or instrument.currency
    if currency not in Currency.values:
        raise SkippedRowError(SkipReason.UNSUPPORTED_CURRENCY, currency)

    cost_per_unit = _select_reading(number, text, table, currency) / divisor
    if not 0 <= cost_per_unit < AMOUNT_LIMIT:
        raise SkippedRowError(SkipReason.INVALID_COST, text)
    # Korean brokerages and exchanges report foreign assets in either currency.
    could_be_won = instrument.market == Market.CRYPTO or cost_per_unit >= _MIN_SHARE_COST_IN_WON
    if not stated_currency and row.header.is_korean and currency == Currency.USD and could_be_won:
        raise SkippedRowError(SkipReason.AMBIGUOUS_CURRENCY, text)
    return round_half_up(cost_per_unit, PRICE_DECIMAL_PLACES), currency


def _select_reading(number: NumberCell, text: str, table: Table, currency: str) -> Decimal:
    value = number.get_value(_get_decimal_separator(text, table, currency))
    if value is None:
        raise SkippedRowError(SkipReason.AMBIGUOUS_NUMBER, text)
    return value


def _get_decimal_separator(text: str, table: Table, currency: str) -> str | None:
    """The separator by which to read a number such as 1,234 or 1.234, if the file settles it."""
    if table.decimal_separators:
        return next(iter(table.decimal_separators)) if len(table.decimal_separators) == 1 else None
    if currency == Currency.KRW:
        # Won amounts and Korean share counts are whole, so 70,000 is not 70 and 70.000 may not be.
        return "." if "," in text else None
    # A locale with a decimal comma does not also separate cells with one.
    return "." if table.delimiter == "," else None
