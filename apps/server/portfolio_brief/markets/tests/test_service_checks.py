import pytest

from portfolio_brief.core.http import ExternalServiceError
from portfolio_brief.markets.service_checks import check_market_data, check_news

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def _fix_clock(time_machine):
    time_machine.move_to("2026-03-06T15:20Z", tick=False)


def test_market_data_check_reports_a_close_per_market(openbb):
    for symbol in ("QQQ", "000660.KS", "BTC-USD", "USDKRW=X"):
        openbb.set_daily_bars(symbol, {"2026-03-05": 5})

    assert check_market_data() == "provider: QQQ 5, 000660 5, BTC 5, USDKRW 5"


def test_market_data_check_names_the_symbols_without_data(openbb):
    openbb.set_daily_bars("QQQ", {"2026-03-05": 5})

    with pytest.raises(ExternalServiceError, match="no bars for 000660, BTC, USDKRW"):
        check_market_data()


def test_news_check_reports_a_missing_configuration():
    assert check_news() == "not configured"
