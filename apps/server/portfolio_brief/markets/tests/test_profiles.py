from decimal import Decimal

import httpx
import pytest

from portfolio_brief.markets.profiles import refresh_profiles
from portfolio_brief.markets.selectors import get_fund_data
from portfolio_brief.markets.tests.factories import InstrumentFactory, get_instrument, set_fund_data
from portfolio_brief.markets.types import FundData, FundPosition

pytestmark = pytest.mark.django_db


def test_unclassified_stock_gets_its_sector(openbb):
    stock = InstrumentFactory()
    openbb.set_rows("profile", stock.symbol, [{"sector": "Consumer Cyclical"}])

    refresh_profiles([stock])

    assert get_instrument(stock.symbol).sector == "consumer_discretionary"


def test_classified_stock_and_coin_need_no_request(openbb):
    refresh_profiles([get_instrument("AAPL"), get_instrument("BTC", "CRYPTO")])

    assert openbb.requests == []


def test_fund_gets_its_sector_weights_and_top_holdings(openbb):
    fund = get_instrument("VOO")
    sector_rows = [
        {"category": "Realestate", "weight": 0.02},
        {"category": "Technology", "weight": 0.34},
        {"category": "Other", "weight": 0.01},
        {"category": "Energy", "weight": 300},
    ]
    openbb.set_rows("allocation", "VOO", sector_rows)
    holding_rows = [
        {"symbol": "7203.T", "name": "Toyota Motor Corp", "weight": 0.01},
        {"symbol": "BRK-B", "name": "Berkshire Hathaway Inc", "weight": 0.016},
    ]
    openbb.set_rows("holdings", "VOO", holding_rows)

    refresh_profiles([fund])

    assert get_fund_data([fund.pk])[fund.pk] == FundData(
        {"real_estate": Decimal("0.02"), "technology": Decimal("0.34")},
        (
            FundPosition(
                get_instrument("BRK.B").pk, "BRK.B", "Berkshire Hathaway", Decimal("0.016")
            ),
            FundPosition(None, "7203.T", "Toyota Motor", Decimal("0.01")),
        ),
    )


@pytest.mark.parametrize("status", [204, 400, 502])
def test_failed_or_empty_response_keeps_the_composition(openbb_route, status):
    fund = get_instrument("VOO")
    set_fund_data(fund, sectors={"technology": "0.34"})
    openbb_route.return_value = httpx.Response(status)

    refresh_profiles([fund])

    assert get_fund_data([fund.pk])[fund.pk].sector_weights == {"technology": Decimal("0.34")}
