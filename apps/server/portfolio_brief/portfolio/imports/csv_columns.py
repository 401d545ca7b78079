"""The header names that identify each column, in English and Korean."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, auto

from portfolio_brief.portfolio.imports.csv_numbers import find_currency


class Column(Enum):
    SYMBOL = auto()
    NAME = auto()
    QUANTITY = auto()
    UNIT_COST = auto()
    TOTAL_COST = auto()
    # A name that means the unit cost in some files and the total in others.
    AMBIGUOUS_COST = auto()
    VALUE = auto()
    CURRENCY = auto()
    MARKET = auto()
    ASSET_TYPE = auto()
    SIDE = auto()
    SOURCE = auto()
    # Marks a list of transactions, whose rows are not positions.
    TRANSACTION_TYPE = auto()


# Normalized names. When a file has two for one column, the earlier one here wins.
_NAMES_BY_COLUMN = {
    Column.SYMBOL: """symbol ticker tickersymbol stocksymbol symbolcusip stockcode code instrument
        종목코드 단축코드 종목번호 티커 심볼 코드""",
    Column.NAME: """name securityname investmentname companyname stockname description
        securitydescription security company stock holding asset coin
        종목명 상품명 종목 보유자산 코인명 자산명""",
    Column.QUANTITY: """quantity qty shares units sharecount numberofshares noofshares sharesheld
        sharesowned position 보유수량 잔고수량 보유주수 보유량 수량 주식수 체결잔고 결제잔고""",
    Column.UNIT_COST: """costperunit costpershare costshare averagecost avgcost averagecostbasis
        avgcostbasis averagecostpershare avgcostpershare averageprice avgprice averageunitcost
        unitcost costbasispershare costprice purchaseprice averagepurchaseprice pricepaid buyprice
        averagebuyprice avgbuyprice 매입단가 평균매입단가 평균매입가 매입평균가 매입평균가격
        매입가 평균단가 평단가 평단 매수단가 평균매수가 매수평균가 매수가 취득단가 외화매입단가""",
    Column.TOTAL_COST: """costbasistotal totalcostbasis totalcost costbasis bookcost bookvalue
        amountinvested 매입금액 총매입금액 매수금액 총매수금액 매입원금 취득금액 투자원금
        외화매입금액""",
    Column.AMBIGUOUS_COST: "cost",
    Column.VALUE: "marketvalue currentvalue mktval totalvalue value amount 평가금액 평가액 금액",
    Column.CURRENCY: "costcurrency currency ccy 통화 통화코드 거래통화 통화구분",
    Column.MARKET: "market exchange listingexchange 시장 시장구분 거래소 거래시장",
    Column.ASSET_TYPE: "assetclass assettype securitytype type 자산구분 상품구분 상품유형 구분",
    Column.SIDE: "longshort positiontype side",
    Column.SOURCE: "source",
    Column.TRANSACTION_TYPE: """action transactiontype transcode transaction buysell activitytype
        거래구분 매매구분 거래유형 거래종류 매도매수구분""",
}
_COLUMN_AND_RANK_BY_NAME = {
    name: (column, rank)
    for column, names in _NAMES_BY_COLUMN.items()
    for rank, name in enumerate(names.split())
}
_QUALIFIER_PATTERN = re.compile(r"\([^()]*\)|\[[^][]*\]|\b(?:usd|krw)\b")
_COST_COLUMNS = (Column.UNIT_COST, Column.TOTAL_COST, Column.AMBIGUOUS_COST)
_UNIT_COST_QUALIFIER_PATTERN = re.compile(r"\b(?:per|each|avg|average|share|unit)\b|주당|평균|단가")
_TOTAL_COST_QUALIFIER_PATTERN = re.compile(r"total|총|합계")
_SCALE_QUALIFIER_PATTERN = re.compile(r"thousand|million|000|천주")
_HANGUL_PATTERN = re.compile("[가-힣]")
_MAX_HEADING_LENGTH = 60


@dataclass(frozen=True, slots=True)
class Header:
    indexes: dict[Column, int]
    # The currency that a heading states, as in "매입단가(원)".
    currencies: dict[Column, str | None]
    # A heading that names the same column as another one.
    duplicate_heading: str | None
    cell_count: int
    is_korean: bool


def normalize_label(text: str) -> str:
    """Lower-case letters and digits only."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", text).lower()))


def parse_header(cells: Sequence[str]) -> Header | None:
    """None unless `cells` name a quantity column, and a symbol or name column."""
    matches = sorted(
        (match[1], index, match[0])
        for index, cell in enumerate(cells)
        if (match := _find_column(cell))
    )
    indexes: dict[Column, int] = {}
    for _, index, column in matches:
        indexes.setdefault(column, index)
    if Column.QUANTITY not in indexes or not indexes.keys() & {Column.SYMBOL, Column.NAME}:
        return None

    headings = [cell.lower() for cell in cells]
    duplicates = (
        cells[indexes[column]]
        for column in (Column.SYMBOL, Column.QUANTITY, Column.UNIT_COST, Column.TOTAL_COST)
        if column in indexes and headings.count(headings[indexes[column]]) > 1
    )
    return Header(
        indexes=indexes,
        currencies={column: _find_heading_currency(cells[i]) for column, i in indexes.items()},
        duplicate_heading=next(duplicates, None),
        cell_count=len(cells),
        is_korean=bool(_HANGUL_PATTERN.search(cells[indexes[Column.QUANTITY]])),
    )


def _find_column(heading: str) -> tuple[Column, int] | None:
    if len(heading) > _MAX_HEADING_LENGTH or "%" in heading:
        return None
    if exact_match := _COLUMN_AND_RANK_BY_NAME.get(normalize_label(heading)):
        return exact_match

    name = normalize_label(_QUALIFIER_PATTERN.sub("", heading.lower()))
    qualifiers = " ".join(_QUALIFIER_PATTERN.findall(heading.lower()))
    if name not in _COLUMN_AND_RANK_BY_NAME or _SCALE_QUALIFIER_PATTERN.search(qualifiers):
        return None
    column, rank = _COLUMN_AND_RANK_BY_NAME[name]
    # The qualifier decides: "Cost Basis (per unit)" is not the total that "Cost Basis" is.
    if column in _COST_COLUMNS and _UNIT_COST_QUALIFIER_PATTERN.search(qualifiers):
        return Column.UNIT_COST, rank
    if column in _COST_COLUMNS and _TOTAL_COST_QUALIFIER_PATTERN.search(qualifiers):
        return Column.TOTAL_COST, rank
    return column, rank


def _find_heading_currency(heading: str) -> str | None:
    """A unit such as "(천원)" is returned as written, so that its rows are not imported."""
    for qualifier in _QUALIFIER_PATTERN.findall(heading.lower()):
        unit = qualifier.strip("()[] ").upper()
        if currency := find_currency(unit):
            return currency
        if unit.endswith(("원", "달러")):
            return str(unit)
    return find_currency(heading[-1])
