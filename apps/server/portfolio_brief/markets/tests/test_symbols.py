import pytest

from portfolio_brief.markets.gateways.provider_symbols import format_provider_symbol
from portfolio_brief.markets.names import shorten_company_name
from portfolio_brief.markets.symbols import normalize_symbol
from portfolio_brief.markets.types import USD_KRW_KEY, InstrumentKey


@pytest.mark.parametrize(
    ("text", "market", "expected"),
    [
        (" aapl ", "US", "AAPL"),
        ("brk-b", "US", "BRK.B"),
        ("BRK/B", None, "BRK.B"),
        ("brk b", "US", "BRK.B"),
        ("A005930", "KOSPI", "005930"),
        ("247540.kq", None, "247540"),
        ("0123a0", "KOSPI", "0123A0"),
        ("００５９３０", None, "005930"),
        ("btc-usd", "CRYPTO", "BTC"),
    ],
)
def test_symbol_is_normalized(text, market, expected):
    assert normalize_symbol(text, market) == expected


@pytest.mark.parametrize(
    ("key", "expected"),
    [
        (InstrumentKey("BRK.B", "US"), "BRK-B"),
        (InstrumentKey("BAC$B", "US"), "BAC-PB"),
        (InstrumentKey("005930", "KOSPI"), "005930.KS"),
        (InstrumentKey("247540", "KOSDAQ"), "247540.KQ"),
        (InstrumentKey("^KQ11", "KOSDAQ"), "^KQ11"),
        (InstrumentKey("BTC", "CRYPTO"), "BTC-USD"),
        (InstrumentKey("UNI", "CRYPTO"), "UNI7083-USD"),
        (USD_KRW_KEY, "USDKRW=X"),
    ],
)
def test_provider_symbol_is_formatted(key, expected):
    assert format_provider_symbol(key) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Apple Inc. - Common Stock", "Apple"),
        ("Boston Beer Company, Inc. (The) Common Stock", "Boston Beer Company"),
        ("Zillow Group, Inc. - Class A Common Stock", "Zillow Group Class A"),
        ("Samsung Electronics Co., Ltd.", "Samsung Electronics"),
        ("Vanguard S&P 500 ETF", "Vanguard S&P 500 ETF"),
    ],
)
def test_company_name_loses_its_legal_suffixes(name, expected):
    assert shorten_company_name(name) == expected
