import pytest

from portfolio_brief.markets.tests.fake_openbb import BASE_URL, FakeOpenBb


@pytest.fixture
def openbb_route(settings, respx_mock, _use_empty_market_gateways):
    """Selects the real adapter, and returns the route that receives its requests."""
    settings.MARKET_DATA_GATEWAY = "portfolio_brief.markets.gateways.openbb.OpenBbGateway"
    settings.OPENBB_URL = BASE_URL
    settings.OPENBB_PROVIDER = "provider"
    return respx_mock.get(url__startswith=BASE_URL)


@pytest.fixture
def openbb(openbb_route):
    fake = FakeOpenBb()
    openbb_route.side_effect = fake.respond
    return fake
