from decimal import Decimal
from typing import Any

from django.core.management.base import BaseCommand
from django.utils import timezone

from portfolio_brief.accounts.models import User
from portfolio_brief.briefs.sample import create_sample_briefs
from portfolio_brief.core.choices import Market
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.services import refresh_all_market_data
from portfolio_brief.portfolio.positions import Position
from portfolio_brief.portfolio.services import save_manual_positions

INVESTOR_EMAIL = "investor@example.com"
# Symbol, market, quantity and cost per unit.
INVESTOR_HOLDINGS = [
    ("NVDA", Market.US, "85", "121.41"),
    ("VOO", Market.US, "22", "480"),
    ("AAPL", Market.US, "40", "189.20"),
    ("JPM", Market.US, "7.5", None),
    ("005930", Market.KOSPI, "120", "71200"),
    ("035420", Market.KOSPI, "9", "231000"),
    ("247540", Market.KOSDAQ, "15", "168000"),
    ("BTC", Market.CRYPTO, "0.085", "69000"),
    ("ETH", Market.CRYPTO, "0.6", "3650"),
    ("USD", Market.CASH, "4200", None),
    ("KRW", Market.CASH, "2500000", None),
]


class Command(BaseCommand):
    help = "Fetches market data, writes the sample briefs, and creates the test investor once."

    def handle(self, *args: Any, **options: Any) -> None:
        investor, is_new = User.objects.get_or_create(
            email=INVESTOR_EMAIL, defaults={"last_active_at": timezone.now()}
        )
        if is_new:
            save_manual_positions(investor.pk, [build_position(*row) for row in INVESTOR_HOLDINGS])
        refresh_all_market_data()
        create_sample_briefs()


def build_position(symbol: str, market: Market, quantity: str, cost: str | None) -> Position:
    instrument = Instrument.objects.get(symbol=symbol, market=market)
    cost_per_unit = None if cost is None else Decimal(cost)
    return Position(instrument, Decimal(quantity), cost_per_unit, instrument.currency)
