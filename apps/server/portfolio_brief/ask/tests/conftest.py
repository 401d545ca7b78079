from datetime import UTC, date, datetime

import pytest

from portfolio_brief.markets.tests.factories import (
    get_instrument,
    set_closes,
    set_fx_closes,
    set_fx_rate,
    set_quote,
)
from portfolio_brief.portfolio.tests.factories import add_holding

# Friday, after the US close. It is Saturday morning in Seoul.
NOW = datetime(2026, 3, 6, 22, tzinfo=UTC)


@pytest.fixture(autouse=True)
def _freeze_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def investor(user):
    """$20,000: Nvidia $10,000, Bitcoin $4,000, Apple $2,000, Samsung $2,000 and $2,000 in cash."""
    nvidia, apple = get_instrument("NVDA"), get_instrument("AAPL")
    samsung, bitcoin = get_instrument("005930", "KOSPI"), get_instrument("BTC", "CRYPTO")
    add_holding(user, "NVDA", "50", "150")
    add_holding(user, "AAPL", "8", "312.5")
    add_holding(user, "005930", "40", "56000", market="KOSPI")
    add_holding(user, "BTC", "0.05", "50000", market="CRYPTO")
    add_holding(user, "USD", "2000", market="CASH")

    last_friday = date(2026, 2, 27)
    for instrument, price, previous_close, last_friday_close in [
        (nvidia, "200", "196", "160"),
        (apple, "250", "256", "250"),
        (samsung, "70000", "70000", "70000"),
        (bitcoin, "80000", "79200", "80000"),
    ]:
        set_quote(instrument, price, previous_close)
        set_closes(instrument, {last_friday: last_friday_close})
    set_fx_rate("1400", "1400")
    set_fx_closes({last_friday: "1400"})
    return user
