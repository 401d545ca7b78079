"""Fixtures that select the gateways. By default they have no data, so prices stay as set."""

import pytest

from portfolio_brief.markets.gateways.base import FundComposition


class EmptyGateway:
    source = "test"

    def __init__(self, *, is_interactive):
        pass

    def fetch_daily_history(self, keys, start):
        return {}

    def fetch_last_trade_times(self, keys):
        return {}

    def fetch_profiles(self, keys):
        return {}

    def fetch_fund_composition(self, key):
        return FundComposition({}, [])

    def fetch_headlines(self, instrument):
        return []


@pytest.fixture(autouse=True)
def _use_empty_market_gateways(settings):
    settings.MARKET_DATA_GATEWAY = settings.NEWS_GATEWAY = f"{__name__}.EmptyGateway"


@pytest.fixture
def simulator(settings, _use_empty_market_gateways):
    """Use the simulated prices and invented headlines of the dev settings."""
    settings.MARKET_DATA_GATEWAY = "dev.markets.simulator.SimulatedMarketDataGateway"
    settings.NEWS_GATEWAY = "dev.markets.news.InventedNewsGateway"
