import uuid
from datetime import date
from fractions import Fraction

import pytest

from portfolio_brief.markets.tests.factories import add_split, get_instrument
from portfolio_brief.portfolio.models import Holding
from portfolio_brief.portfolio.services import replace_synced_holdings
from portfolio_brief.portfolio.signals import holdings_changed
from portfolio_brief.portfolio.tests.builders import build_position
from portfolio_brief.portfolio.tests.clients import get_holdings, get_quantities
from portfolio_brief.portfolio.tests.factories import add_holding

CONNECTION_ID = uuid.UUID(int=1)


def sync_quantities(user, quantities, **options):
    positions = [
        build_position(get_instrument(symbol), quantity, "33.3333333333333333")
        for symbol, quantity in quantities.items()
    ]
    return replace_synced_holdings(
        user_id=user.id, connection_id=CONNECTION_ID, positions=positions, **options
    )


@pytest.fixture
def signalled_sources():
    sources = []

    def record_source(source, **kwargs):
        sources.append(source)

    holdings_changed.connect(record_source)
    yield sources
    holdings_changed.disconnect(record_source)


def test_sync_adds_updates_and_removes_holdings(api_client, user):
    sync_quantities(user, {"AAPL": 1, "MSFT": 2})

    sync_quantities(user, {"AAPL": 5, "NVDA": 3})

    assert get_quantities(api_client) == {"AAPL": "5", "NVDA": "3"}


def test_holding_keeps_its_id_across_syncs(user):
    sync_quantities(user, {"AAPL": 1})
    holding_id = Holding.objects.get().id

    sync_quantities(user, {"AAPL": 5})

    assert Holding.objects.get().id == holding_id


def test_unchanged_sync_sends_no_signal(user, signalled_sources):
    results = [sync_quantities(user, {"AAPL": 1}), sync_quantities(user, {"AAPL": 1})]

    assert results == [True, False]
    assert signalled_sources == ["brokerage"]


def test_empty_sync_keeps_manual_holdings_and_other_connections(api_client, user):
    add_holding(user, "MSFT", 2)
    add_holding(user, "NVDA", 3, is_synced=True)
    sync_quantities(user, {"AAPL": 1})

    sync_quantities(user, {})

    assert get_quantities(api_client) == {"MSFT": "2", "NVDA": "3"}


def test_sync_deletes_only_own_replaced_holdings(api_client, user, other_user):
    holding_ids = [add_holding(user, "AAPL", 2).id, add_holding(other_user, "AAPL", 2).id]

    sync_quantities(user, {"AAPL": 1}, replaced_holding_ids=holding_ids)

    assert [holding["source"] for holding in get_holdings(api_client)] == ["brokerage"]
    assert other_user.holdings.count() == 1


def test_sync_after_split_is_not_adjusted_again(api_client, user):
    holding = add_holding(user, "AAPL", 3, is_synced=True, connection_id=CONNECTION_ID)
    add_split(holding.instrument, date(2026, 3, 6), Fraction(4))

    sync_quantities(user, {"AAPL": 12})

    assert get_quantities(api_client) == {"AAPL": "12"}
