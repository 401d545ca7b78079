"""Identifies the instrument of each row, from its symbol, name, market and asset type."""

import re
from collections.abc import Sequence

from rapidfuzz import fuzz

from portfolio_brief.core.choices import Currency, Market
from portfolio_brief.markets.choices import KOREAN_MARKETS
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.resolution import (
    SymbolQuery,
    find_instruments_by_name,
    resolve_symbols,
)
from portfolio_brief.markets.symbols import normalize_symbol
from portfolio_brief.portfolio.imports.csv_columns import Column, normalize_label
from portfolio_brief.portfolio.imports.csv_numbers import find_currency, is_empty_cell, parse_number
from portfolio_brief.portfolio.imports.csv_table import Row
from portfolio_brief.portfolio.imports.skipped_rows import SkippedRowError, SkipReason

_KOREAN = tuple(KOREAN_MARKETS)
_STOCK_MARKETS = (Market.US, *_KOREAN)
_LABELS_BY_MARKETS: dict[tuple[str, ...], str] = {
    (Market.US,): """us usa nyse nasdaq nasdaqgs nasdaqgm nasdaqcm nysearca nyseamerican arca amex
        bats cboe xnys xnas nasd nas nys 미국 나스닥 뉴욕 아멕스""",
    _KOREAN: """kospi kosdaq kosdaqglobal krx kse xkrx nxt kr korea 코스피 코스닥 유가증권 거래소
        한국 국내""",
    (Market.CRYPTO,): """crypto cryptocurrency coin coinbase binance kraken upbit bithumb 가상자산
        암호화폐 코인 업비트 빗썸""",
    (Market.CASH,): "cash 현금",
}
_MARKETS_BY_LABEL = {
    label: markets for markets, labels in _LABELS_BY_MARKETS.items() for label in labels.split()
}
_CASH_LABEL_PATTERN = re.compile(
    r"cash(balance|cashinvestments|andcashequivalents|cashequivalents)?(usd|krw)?"
    r"|(usd|krw)cash|(d2)?(원화|외화|달러)?(예수금|현금)"
)
_OPTION_SYMBOL_PATTERN = re.compile(r"-?[A-Z]{1,6} *(\d{6}[CP][\d.]+|\d\d/\d\d/\d{4} [\d.]+ [CP])")
_OPTION_TYPE_PATTERN = re.compile(r"opt$|option|옵션")
_UNSUPPORTED_TYPE_PATTERN = re.compile(r"bond|fixedincome|mutualfund|future|채권|선물")
_STOCK_TYPE_PATTERN = re.compile(r"stock|stk|equit|etf|주식")
# What remains of 005930 after a spreadsheet has read it as a number.
_NUMERIC_CODE_PATTERN = re.compile(r"(\d{1,6})(?:[.,]0+)?", re.ASCII)
_MIN_NAME_SIMILARITY = 70


class InstrumentIndex:
    """Resolves the symbols and names of all `rows` in one batch."""

    def __init__(self, rows: Sequence[Row]) -> None:
        self._queries: dict[int, SymbolQuery | SkippedRowError] = {}
        for row in rows:
            try:
                self._queries[row.number] = _build_query(row)
            except SkippedRowError as error:
                self._queries[row.number] = error
        queries = [query for query in self._queries.values() if isinstance(query, SymbolQuery)]
        self._by_query = resolve_symbols(queries)
        self._by_name = find_instruments_by_name({_get_name(row) for row in rows})

    def get_instrument(self, row: Row) -> Instrument:
        query = self._queries[row.number]
        if isinstance(query, SkippedRowError):
            raise query
        candidates = self._by_query.get(query, [])
        symbol, name = _get_symbol(row), row.get_cell(Column.NAME)
        if not candidates and not (symbol and name):
            named = self._by_name.get(_get_name(row), [])
            candidates = [candidate for candidate in named if candidate.market in query.markets]
        if not candidates and query not in self._by_query:
            raise SkippedRowError(SkipReason.LOOKUP_LIMIT_REACHED)
        if not candidates:
            raise SkippedRowError(SkipReason.UNKNOWN_SYMBOL)

        if len(candidates) > 1:
            named = self._by_name.get(name, [])
            candidates = [candidate for candidate in candidates if candidate in named]
        elif name and symbol.isdecimal() and len(symbol) < len(query.symbol):
            # A short number can also be a Hong Kong or Tokyo code, which the name reveals.
            candidates = [candidate for candidate in candidates if _has_name(candidate, name)]
        if len(candidates) != 1:
            raise SkippedRowError(SkipReason.AMBIGUOUS_SYMBOL)
        return candidates[0]


def _get_symbol(row: Row) -> str:
    # ="005930" and '005930 are how a file tells a spreadsheet to keep the zeros.
    symbol = row.get_cell(Column.SYMBOL).strip("=\"'")
    return symbol if any(map(str.isalnum, symbol)) else ""


def _get_name(row: Row) -> str:
    return row.get_cell(Column.NAME) or _get_symbol(row)


def _build_query(row: Row) -> SymbolQuery:
    # A file without a symbol column can have symbols in its name column.
    has_symbol_column = Column.SYMBOL in row.header.indexes
    symbol = (_get_symbol(row) if has_symbol_column else _get_name(row)).upper()
    asset_type = normalize_label(row.get_cell(Column.ASSET_TYPE))
    if _OPTION_TYPE_PATTERN.search(asset_type) or _OPTION_SYMBOL_PATTERN.fullmatch(symbol):
        raise SkippedRowError(SkipReason.OPTION)
    if _UNSUPPORTED_TYPE_PATTERN.search(asset_type):
        raise SkippedRowError(SkipReason.UNSUPPORTED_ASSET)

    exchange, _, symbol = symbol.rpartition(":")
    markets = _find_markets(exchange or row.get_cell(Column.MARKET), asset_type, symbol)
    if Market.CASH in markets and _is_cash_row(row, symbol):
        return SymbolQuery(_find_cash_currency(row), (Market.CASH,))
    if match := _NUMERIC_CODE_PATTERN.fullmatch(symbol):
        symbol = match[1].zfill(6)
    return SymbolQuery(normalize_symbol(symbol), markets)


def _find_markets(market_text: str, asset_type: str, symbol: str) -> tuple[str, ...]:
    if not is_empty_cell(market_text):
        if markets := _MARKETS_BY_LABEL.get(normalize_label(market_text)):
            return markets
        raise SkippedRowError(SkipReason.UNSUPPORTED_MARKET, market_text)
    if _STOCK_TYPE_PATTERN.search(asset_type):
        return _STOCK_MARKETS
    if _MARKETS_BY_LABEL.get(asset_type) == (Market.CRYPTO,) or symbol.endswith(("-USD", "/USD")):
        return (Market.CRYPTO,)
    return tuple(Market.values)


def _is_cash_row(row: Row, symbol: str) -> bool:
    # Fidelity marks the money market fund that holds an account's cash with two asterisks.
    if symbol.endswith("**"):
        return True
    label = normalize_label(symbol or row.get_cell(Column.NAME))
    if not _CASH_LABEL_PATTERN.fullmatch(label) and label.upper() not in Currency.values:
        return False
    # CASH and USD are also US tickers, whose rows have a cost other than 1.
    cost = parse_number(row.get_cell(Column.UNIT_COST))
    return cost is None or bool({0, 1} & set(cost.readings.values()))


def _find_cash_currency(row: Row) -> str:
    label = normalize_label(_get_symbol(row) or _get_name(row))
    stated_currencies = [mark for mark in ("usd", "krw", "달러", "원화") if mark in label]
    stated_currencies.append(row.get_cell(Column.CURRENCY))
    # The value of foreign cash is often converted into won, so it does not show the currency.
    is_foreign = "외화" in label
    for column in [Column.QUANTITY] if is_foreign else [Column.QUANTITY, Column.VALUE]:
        number = parse_number(row.get_cell(column))
        stated_currencies.append(
            (number and number.currency) or row.header.currencies.get(column) or ""
        )
    if label.endswith(("예수금", "현금")) and not is_foreign:
        stated_currencies.append(Currency.KRW)

    text = next(filter(None, stated_currencies), None)
    if text is None:
        raise SkippedRowError(SkipReason.AMBIGUOUS_CURRENCY)
    currency = find_currency(text)
    if currency is None or currency not in Currency.values:
        raise SkippedRowError(SkipReason.UNSUPPORTED_CURRENCY, text)
    return currency


def _has_name(instrument: Instrument, name: str) -> bool:
    return any(
        fuzz.partial_ratio(name, known_name, processor=normalize_label) >= _MIN_NAME_SIMILARITY
        for known_name in instrument.get_all_names()
    )
