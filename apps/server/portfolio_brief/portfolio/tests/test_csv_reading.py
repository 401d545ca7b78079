from pathlib import Path

import pytest

from portfolio_brief.markets.tests.factories import InstrumentFactory
from portfolio_brief.portfolio.tests.clients import post_csv, summarize_positions

SAMPLES_DIRECTORY = Path(__file__).parent / "samples"
US_SAMPLE = (SAMPLES_DIRECTORY / "us_positions.csv").read_text(encoding="utf-8")
KOREAN_SAMPLE = (SAMPLES_DIRECTORY / "korean_positions.csv").read_text(encoding="utf-8")
HEADER = "Symbol,Quantity,Average Cost\n"


def read_positions(client, content):
    preview = post_csv(client, content).json()
    assert preview["skipped_rows"] == []
    return summarize_positions(preview["positions"])


def test_us_brokerage_file_is_read(api_client):
    assert read_positions(api_client, US_SAMPLE) == [
        ("AAPL", "40", "189.2", "USD"),
        ("BRK.B", "2.125", "400.4", "USD"),
        ("T", "1200", "12.345", "USD"),
        ("VOO", "22", None, "USD"),
        ("USD", "1234.5", None, "USD"),
    ]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "cp949", "utf-16"])
def test_korean_brokerage_file_is_read_in_each_encoding(api_client, encoding):
    assert read_positions(api_client, KOREAN_SAMPLE.encode(encoding)) == [
        ("005930", "10", "71000", "KRW"),
        ("000660", "1200", "185500", "KRW"),
        ("247540", "15", "162400", "KRW"),
    ]


@pytest.mark.parametrize(
    "content",
    [
        "Ticker;Shares;Avg Cost\r\nAAPL;2,5;1.234,50\r\n",
        "Symbol\tQty (Quantity)\tPrice\tCost/Share\rAAPL\t2.5\t$9.00\t$1,234.50",
        '"Positions as of 03/06/2026"\n\n' + HEADER + ',,\naapl,2.5,"$1,234.50"\nTotal,2.5,\n',
        HEADER + "NASDAQ:AAPL,2.5 shares,USD 1234.5,\n\nPrices may be delayed.\n",
        "Name,Quantity,Cost Basis\nApple,2.5,3086.25\n",
        "Symbol,Quantity,Cost Basis (per unit)\nAAPL,2.5,1234.5\n",
        "Symbol,Quantity,Cost (avg)\nAAPL,2.5,1234.5\n",
        "Symbol,Quantity,Purchase Price (total)\nAAPL,2.5,3086.25\n",
        "Symbol,Type,Quantity,Unit,Average Cost\nAAPL,Stock,2.5,Shares,1234.5\n",
        (HEADER + "AAPL,2.5,1234.5\n").encode("utf-16-le"),
        "Symbol,Quantity,Cost Basis (per share)\nAAPL,2.5,1.2345E+03\n",
        HEADER + "AAPL,1.5,1234\n" + HEADER + "AAPL,1,1235.25\n",
        HEADER + "AAPL,2.5,1234.5\n\nTrade Date,Transaction Type,Symbol,Shares\n1/2,Buy,AAPL,9\n",
    ],
)
def test_layout_variations_give_same_position(api_client, content):
    assert read_positions(api_client, content) == [("AAPL", "2.5", "1234.5", "USD")]


@pytest.mark.parametrize(
    "content",
    [
        '종목코드,보유수량,매입단가\nA005930,10주,"71,000원"\n',
        "종목코드\t보유 수량\t매입단가(원)\n5930\t10\t71,000\n합계\t10\t\n",
        '종목명,보유수량,매입금액\n삼성전자,10,"710,000"\n',
        '종목코드,종목명,수량,평단가\n="005930",삼성전자,10,"\\71,000"\n',
        "종목코드,종목명,수량,평단가\n5930.0,삼성전자,10.0,71000.0\n",
        "종목코드,수량,매입금액(주당)\n005930,10,71000\n",
        "구분,종목코드,수량,매입단가\n현금,005930,10,71000\n",
        HEADER + "005930.KS,10,₩71000\n",
    ],
)
def test_korean_variations_give_same_position(api_client, content):
    assert read_positions(api_client, content) == [("005930", "10", "71000", "KRW")]


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (HEADER + "BTC-USD,4.2E-04,\n", ("BTC", "0.00042", None, "USD")),
        (HEADER + "BTC,0.30000000000000004,0\n", ("BTC", "0.3", "0", "USD")),
        (
            '코인명,보유수량,매수평균가\nBTC,0.5 BTC,"90,000,000 KRW"\n',
            ("BTC", "0.5", "90000000", "KRW"),
        ),
        (
            "Symbol,Quantity,Average Cost,Total Cost\nBTC,1000000,$0.00,$12.50\n",
            ("BTC", "1000000", "0.0000125", "USD"),
        ),
        ("Symbol,Quantity,Value\nCash,1,$500\n", ("USD", "500", None, "USD")),
        ("종목명,수량,평가금액\n예수금,0,500000\n", ("KRW", "500000", None, "KRW")),
        ("종목명,수량,평가금액(원)\n달러예수금,50,70000\n", ("USD", "50", None, "USD")),
        ("종목코드,수량,매입단가,통화\nAAPL,1,140000,KRW\n", ("AAPL", "1", "140000", "KRW")),
        ("종목코드,수량,매입단가\nAAPL,1,150\n", ("AAPL", "1", "150", "USD")),
        ('종목명,수량,평가금액\n예수금,,"700,000"\n', ("KRW", "700000", None, "KRW")),
        (
            "Symbol,Qty,Market Value\nCash & Cash Investments,--,$12.50\n",
            ("USD", "12.5", None, "USD"),
        ),
    ],
)
def test_crypto_cash_and_cost_currencies_are_read(api_client, content, expected):
    assert read_positions(api_client, content) == [expected]


@pytest.mark.parametrize(
    ("content", "reason", "value"),
    [
        ("Symbol;Quantity\nAAPL;1.234\n", "ambiguous_number", "1.234"),
        (HEADER + "005930,10,71.000\n", "ambiguous_number", "71.000"),
        ("종목코드,수량,매입단가\nBTC,1,90000000\n", "ambiguous_currency", "90000000"),
        ("종목코드,수량,매입단가\nAAPL,1,140000\n", "ambiguous_currency", "140000"),
        ("종목명,수량,평가금액(원)\n달러예수금,,70000\n", "ambiguous_currency", "70000"),
        ("종목명,수량,평가금액(원)\n외화예수금,50,70000\n", "ambiguous_currency", None),
        (HEADER + "Cash,5000,\n", "ambiguous_currency", None),
        ("Symbol,Name,Quantity\n660,Wai Chun Bio-Technology,100\n", "ambiguous_symbol", None),
        (HEADER + "ZZZZZ,1,1\n", "unknown_symbol", None),
        (HEADER + "AAPL,1,200,150.00\n", "misaligned_row", None),
        (HEADER + "AAPL,,150\n", "missing_quantity", None),
        (HEADER + "AAPL,0,150\n", "invalid_quantity", "0"),
        (HEADER + "AAPL,1.2K,150\n", "invalid_quantity", "1.2K"),
        (HEADER + "AAPL,$500,150\n", "invalid_quantity", "$500"),
        (HEADER + "005930,1.5,70000\n", "invalid_quantity", "1.5"),
        (HEADER + "005930,1,7만원\n", "invalid_cost", "7만원"),
        (HEADER + "AAPL,1,-150\n", "invalid_cost", "-150"),
        (HEADER + "AAPL,(20),150\n", "short_position", None),
        (HEADER + "-AAPL260320C250,1,3.10\n", "option", None),
        (HEADER + "AAPL,1,€150\n", "unsupported_currency", "EUR"),
        ("종목코드,수량,매입금액(천원)\n005930,10,710\n", "unsupported_currency", "천원"),
        ("Symbol,Quantity,Asset Type\nAAPL,1000,Fixed Income\n", "unsupported_asset", None),
        ("Symbol,Quantity,Exchange\nT,10,TSX\n", "unsupported_market", "TSX"),
    ],
)
def test_unreadable_row_is_skipped_with_its_number_and_cause(api_client, content, reason, value):
    preview = post_csv(api_client, content).json()

    [row] = preview["skipped_rows"]
    assert (row["row_number"], row["reason"], row["value"]) == (2, reason, value)
    assert preview["positions"] == []


def test_symbol_of_both_stock_and_coin_needs_market_or_name(api_client):
    InstrumentFactory(symbol="ETH", market="US", name="Grayscale Ethereum Mini Trust")
    content = "Symbol,Name,Market,Quantity\nETH,,,1\nETH,,NYSE,2\nETH,Ethereum,,3\n"

    preview = post_csv(api_client, content).json()

    assert [(row["market"], row["quantity"]) for row in preview["positions"]] == [
        ("US", "2"),
        ("CRYPTO", "3"),
    ]
    assert [row["reason"] for row in preview["skipped_rows"]] == ["ambiguous_symbol"]


@pytest.mark.parametrize(
    ("content", "code"),
    [
        pytest.param(b"\x89PNG\r\n\x1a\n" + bytes(range(256)), "csv_not_text", id="image"),
        ("", "csv_header_not_found"),
        ("AAPL,10,150\n", "csv_header_not_found"),
        (HEADER, "csv_no_positions"),
        (HEADER + 'AAPL,1,"150\nMSFT,2,300\n', "csv_malformed"),
        ("Symbol,Quantity,Cost\nAAPL,10,1500\n", "csv_ambiguous_cost_column"),
        ("Symbol,Quantity,Quantity\nAAPL,10,20\n", "csv_duplicate_column"),
        ("Date,Action,Symbol,Quantity\n1/2,Sell,AAPL,10\n", "csv_transaction_history"),
        ("Type,Symbol,Quantity\nBuy,AAPL,10\nSell,AAPL,4\n", "csv_transaction_history"),
        ("Symbol,Side,Quantity\nAAPL,BUY,10\nAAPL,SELL,4\n", "csv_transaction_history"),
        ("구분,종목명,수량\n매수,삼성전자,10\n현금매도,삼성전자,4\n", "csv_transaction_history"),
        ("Symbol,Quantity (thousands)\nAAPL,1\n", "csv_header_not_found"),
        pytest.param(HEADER + "AAPL,1,1\n" * 5000, "csv_too_many_rows", id="5001 rows"),
        pytest.param("x" * (2**20 + 1), "body_too_large", id="over 1 MB"),
    ],
)
def test_unreadable_file_is_refused_with_its_cause(api_client, content, code):
    assert post_csv(api_client, content).json()["code"] == code


def test_symbol_past_the_lookup_limit_is_not_reported_as_unknown(api_client):
    rows = [f"ZZ{first}{second},1,1\n" for first in "ABC" for second in "ABCDEFGHIJKLMNOPQ"]

    preview = post_csv(api_client, HEADER + "".join(rows) + "AAPL,1,1\n").json()

    reasons = [row["reason"] for row in preview["skipped_rows"]]
    assert reasons == ["unknown_symbol"] * 50 + ["lookup_limit_reached"]
