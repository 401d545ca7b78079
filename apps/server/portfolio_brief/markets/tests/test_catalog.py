from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from portfolio_brief.markets.catalog import load_starter_catalog, read_starter_catalog
from portfolio_brief.markets.choices import Sector
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.symbols import is_valid_symbol
from portfolio_brief.markets.tests.factories import get_instrument

pytestmark = pytest.mark.django_db

NASDAQ_FILE = (
    b"Symbol|Security Name|Market Category|Test Issue|Financial Status|"
    b"Round Lot Size|ETF|NextShares\r\n"
    b"AAPL|Apple Computer Inc. - Common Stock|Q|N|N|100|N|N\r\n"
    b"NA|Nano Labs Ltd - Class A Ordinary Shares|S|N|N|100|N|N\r\n"
    b"ZVZZT|NASDAQ TEST STOCK|G|Y|N|100|N|N\r\n"
    b"File Creation Time: 0808202521:31|||||||\r\n"
)
OTHER_LISTED_FILE = (
    b"ACT Symbol|Security Name|Exchange|CQS Symbol|ETF|Round Lot Size|Test Issue|NASDAQ Symbol\r\n"
    b"BF.B|Brown Forman Inc Class B Common Stock|N|BF.B|N|100|N|BF.B\r\n"
    b'XBI|"Biotech" ETF|P|XBI|Y|100|N|XBI\r\n'
    b"File Creation Time: 0808202521:31||||||\r\n"
)
KRX_STOCK_FILE = (
    "표준코드,단축코드,한글 종목명,한글 종목약명,영문 종목명,상장일,시장구분\n"
    '"KR1","0126Z0","똠방각하보통주","똠방각하","Ttom Co., Ltd.","2025/11/24","KOSDAQ GLOBAL"\n'
    '"KR2","999990","코넥스보통주","코넥스","Konex","2020/01/02","KONEX"\n'
    '"KR3","196170","알테오젠","알테오젠","ALTEOGEN Inc.","2014/12/12","KOSPI"\n'
).encode("cp949")
KRX_ETF_FILE = (
    '표준코드,단축코드,한글종목명,한글종목약명,영문종목명\n"KR4","0123A0","예시","예시 200",""\n'
).encode("cp949")


@pytest.fixture
def import_files(tmp_path):
    def run_command(*contents):
        paths = [tmp_path / f"listing-{index}" for index in range(len(contents))]
        for path, content in zip(paths, contents, strict=True):
            path.write_bytes(content)
        call_command("import_listings", *paths, stdout=StringIO())

    return run_command


def get_imported_rows():
    imported = Instrument.objects.filter(rank=None).order_by("symbol")
    return list(imported.values_list("symbol", "market", "kind", "name", "name_ko"))


def test_starter_symbols_are_valid():
    holdable = [item for item in read_starter_catalog() if item.kind != "index"]

    assert [item.symbol for item in holdable if not is_valid_symbol(*item.key)] == []


def test_every_starter_stock_has_a_sector_and_a_korean_name():
    stocks = [item for item in read_starter_catalog() if item.kind == "stock"]

    assert [s.symbol for s in stocks if s.sector not in Sector.values or not s.name_ko] == []


def test_import_reads_both_nasdaq_trader_files(import_files):
    import_files(NASDAQ_FILE, OTHER_LISTED_FILE)

    assert get_imported_rows() == [
        ("BF.B", "US", "stock", "Brown Forman Class B", ""),
        ("NA", "US", "stock", "Nano Labs Class A", ""),
        ("XBI", "US", "etf", '"Biotech" ETF', ""),
    ]


def test_import_reads_both_krx_files(import_files):
    import_files(KRX_STOCK_FILE, KRX_ETF_FILE)

    assert get_imported_rows() == [
        ("0123A0", "KOSPI", "etf", "예시 200", "예시 200"),
        ("0126Z0", "KOSDAQ", "stock", "Ttom", "똠방각하"),
    ]


def test_import_keeps_starter_names(import_files):
    import_files(NASDAQ_FILE)

    assert get_instrument("AAPL").name == "Apple"


def test_repeated_import_adds_nothing(import_files):
    import_files(NASDAQ_FILE)
    import_files(NASDAQ_FILE)

    assert len(get_imported_rows()) == 1


def test_transferred_stock_keeps_its_row_across_a_migration(import_files):
    instrument_id = get_instrument("196170", "KOSDAQ").pk

    import_files(KRX_STOCK_FILE)
    load_starter_catalog()

    rows = Instrument.objects.filter(symbol="196170").values_list("pk", "market")
    assert list(rows) == [(instrument_id, "KOSPI")]


@pytest.mark.parametrize(
    ("content", "message"),
    [
        (NASDAQ_FILE[:200], "truncated"),
        (b"<html>\nNot found", "column"),
        (b"", "no instruments"),
        (b"\xff\xfe\x80", "CP949"),
    ],
)
def test_invalid_file_cancels_the_import(import_files, content, message):
    with pytest.raises(CommandError, match=message):
        import_files(KRX_ETF_FILE, content)

    assert get_imported_rows() == []
