from datetime import UTC, date, datetime

import factory

from portfolio_brief.accounts.tests.factories import UserFactory
from portfolio_brief.briefs.models import Brief, BriefStatus
from portfolio_brief.core.choices import BriefType
from portfolio_brief.markets.tests.factories import get_instrument, set_closes, set_fx_closes
from portfolio_brief.portfolio.tests.factories import add_holding

FRIDAY = date(2026, 3, 6)
FRIDAY_US_CLOSE = datetime(2026, 3, 6, 21, 30, tzinfo=UTC)
SATURDAY_MORNING = datetime(2026, 3, 7, 15, tzinfo=UTC)

CLOSE_DATES = (date(2026, 2, 6), date(2026, 2, 27), date(2026, 3, 4), date(2026, 3, 5), FRIDAY)
CLOSES = {
    ("^GSPC", "US"): (6000, 6100, 6150, 6000, 6030),
    ("^KS11", "KOSPI"): (4000, 4100, 4150, 4000, 3980),
    ("^KQ11", "KOSDAQ"): (900, 910, 905, 900, 909),
    ("AAPL", "US"): (190, 192, 195, 200, 204),
    ("NVDA", "US"): (170, 180, 175, 150, 144),
    ("VOO", "US"): (600, 610, 615, 600, 603),
    ("005930", "KOSPI"): (68000, 69000, 71000, 70000, 69300),
    ("247540", "KOSDAQ"): (150000, 155000, 158000, 160000, 168000),
    ("BTC", "CRYPTO"): (90000, 85000, 81000, 80000, 82000),
}
FX_CLOSES = (1380, 1390, 1395, 1400, 1414)


class BriefFactory(factory.django.DjangoModelFactory):
    """A written US close brief whose audio has not been requested."""

    class Meta:
        model = Brief

    user = factory.SubFactory(UserFactory)
    type = BriefType.US_CLOSE
    language = "en"
    slot_date = FRIDAY
    scheduled_at = FRIDAY_US_CLOSE
    data_as_of = factory.SelfAttribute("slot_date")
    status = BriefStatus.READY
    headline = "Apple rises"
    body = "Apple rose.\n\nWall Street is back on Monday."
    generated_at = FRIDAY_US_CLOSE


def set_market_closes():
    """Store `CLOSES` and `FX_CLOSES`. Friday's closes become the latest quotes."""
    for (symbol, market), closes in CLOSES.items():
        set_closes(get_instrument(symbol, market), dict(zip(CLOSE_DATES, closes, strict=True)))
    set_fx_closes(dict(zip(CLOSE_DATES, FX_CLOSES, strict=True)))


def create_investor(symbol="AAPL", market="US", **profile):
    """A user since January with 10 units of one instrument."""
    user = UserFactory(**{"created_at": datetime(2026, 1, 2, tzinfo=UTC), **profile})
    add_holding(user, symbol, 10, market=market)
    return user
