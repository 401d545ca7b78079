import uuid
from datetime import date
from decimal import Decimal

import factory

from portfolio_brief.accounts.tests.factories import UserFactory
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.tests.factories import get_instrument
from portfolio_brief.portfolio.models import Holding, HoldingSource


class HoldingFactory(factory.django.DjangoModelFactory):
    """A manual holding of AAPL. `is_synced=True` makes it a brokerage's."""

    class Meta:
        model = Holding

    class Params:
        is_synced = factory.Trait(
            source=HoldingSource.BROKERAGE, connection_id=factory.LazyFunction(uuid.uuid4)
        )

    user = factory.SubFactory(UserFactory)
    instrument = factory.LazyFunction(lambda: get_instrument("AAPL"))
    quantity = Decimal(10)
    cost_per_unit = None
    cost_currency = factory.SelfAttribute("instrument.currency")
    split_adjusted_through = date(2026, 1, 2)


def add_holding(user, symbol, quantity, cost_per_unit=None, *, market="US", **fields):
    return HoldingFactory(
        user=user,
        instrument=get_instrument(symbol, market),
        quantity=Decimal(quantity),
        cost_per_unit=None if cost_per_unit is None else Decimal(cost_per_unit),
        **fields,
    )


def add_many_holdings(user, count):
    """Add holdings of `count` new instruments."""
    instruments = Instrument.objects.bulk_create(
        Instrument(symbol=f"TEST{index}", market="CRYPTO", name=f"Coin {index}")
        for index in range(count)
    )
    Holding.objects.bulk_create(
        HoldingFactory.build(user=user, instrument=instrument) for instrument in instruments
    )
