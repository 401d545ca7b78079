"""Invented compositions of the large index funds."""

from decimal import Decimal

from portfolio_brief.core.choices import Market
from portfolio_brief.markets.choices import Sector
from portfolio_brief.markets.gateways.base import FundComposition, FundConstituent
from portfolio_brief.markets.types import InstrumentKey


def _build_composition(
    market: str, sector_percentages: list[int], holding_percentages: dict[str, int]
) -> FundComposition:
    """`sector_percentages` follows the order of `Sector`."""
    return FundComposition(
        {
            sector: Decimal(percentage) / 100
            for sector, percentage in zip(Sector.values, sector_percentages, strict=True)
            if percentage
        },
        [
            FundConstituent(InstrumentKey(symbol, market), symbol, Decimal(percentage) / 100)
            for symbol, percentage in holding_percentages.items()
        ],
    )


US_BROAD_MARKET = _build_composition(
    Market.US,
    [34, 10, 11, 5, 3, 13, 10, 8, 2, 2, 2],
    {"NVDA": 8, "AAPL": 7, "MSFT": 6, "AMZN": 4, "GOOGL": 3, "AVGO": 3, "META": 2, "TSLA": 2},
)
NASDAQ_100 = _build_composition(
    Market.US,
    [54, 16, 13, 5, 1, 0, 5, 4, 1, 0, 1],
    {"NVDA": 9, "AAPL": 8, "MSFT": 8, "AMZN": 5, "AVGO": 5, "GOOGL": 4, "META": 3, "TSLA": 3},
)
KOSPI_200 = _build_composition(
    Market.KOSPI,
    [46, 5, 8, 2, 1, 11, 5, 17, 4, 0, 1],
    {"005930": 26, "000660": 17, "005380": 2, "105560": 2, "035420": 2},
)

FUND_COMPOSITIONS = {
    **dict.fromkeys(("VOO", "SPY", "IVV", "VTI", "360750", "379800"), US_BROAD_MARKET),
    **dict.fromkeys(("QQQ", "QQQM", "133690", "379810"), NASDAQ_100),
    **dict.fromkeys(("069500", "102110", "EWY"), KOSPI_200),
}
