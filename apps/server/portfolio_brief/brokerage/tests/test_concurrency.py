"""Each test runs another action while a sync is between its read and its write."""

import threading
from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection as database_connection

from dev.brokerage.accounts import build_account, build_holding
from portfolio_brief.brokerage.fdx.adapter import FdxGateway
from portfolio_brief.brokerage.models import BrokerageConnection
from portfolio_brief.brokerage.tests.flows import (
    connect_brokerage,
    get_holdings,
    get_only_connection,
    get_quantities,
    get_total_usd,
    return_from_portal,
    run_sync,
)
from portfolio_brief.core.cleanup import process_due_cleanups
from portfolio_brief.core.http import ExternalServiceError
from portfolio_brief.markets.tests.factories import get_instrument, set_quote
from portfolio_brief.portfolio.models import Holding

BARRIER_TIMEOUT_SECONDS = 30


@pytest.fixture
def run_after_next_fetch(monkeypatch):
    fetch_snapshot = FdxGateway.fetch_snapshot

    def install(action):
        def fetch_then_run_action(gateway, access_token):
            monkeypatch.setattr(FdxGateway, "fetch_snapshot", fetch_snapshot)
            snapshot = fetch_snapshot(gateway, access_token)
            action()
            return snapshot

        monkeypatch.setattr(FdxGateway, "fetch_snapshot", fetch_then_run_action)

    return install


def run_two_syncs(connection_id, monkeypatch):
    """Run two syncs in threads that both hold the same tokens at each read of the accounts."""
    barrier = threading.Barrier(2, timeout=BARRIER_TIMEOUT_SECONDS)
    fetch_snapshot = FdxGateway.fetch_snapshot

    def fetch_together(gateway, access_token):
        barrier.wait()
        return fetch_snapshot(gateway, access_token)

    def sync_in_thread(_index):
        try:
            run_sync(connection_id)
        finally:
            database_connection.close()

    monkeypatch.setattr(FdxGateway, "fetch_snapshot", fetch_together)
    with ThreadPoolExecutor() as executor:
        list(executor.map(sync_in_thread, range(2)))


@pytest.mark.django_db(transaction=True)
def test_concurrent_syncs_leave_one_row(api_client, brokerage, monkeypatch):
    set_quote(get_instrument("AAPL"), "100")
    brokerage.accounts = [build_account()]
    connection_id = connect_brokerage(api_client, brokerage)
    brokerage.accounts = [build_account(build_holding("AAPL", 7, 100))]

    run_two_syncs(connection_id, monkeypatch)

    assert len(get_holdings(api_client)) == 1
    assert get_total_usd(api_client) == "700.00"


@pytest.mark.django_db(transaction=True)
def test_concurrent_syncs_refresh_the_token_once(api_client, brokerage, monkeypatch):
    connection_id = connect_brokerage(api_client, brokerage)
    brokerage.expire_access_tokens()
    brokerage.request_log.clear()

    run_two_syncs(connection_id, monkeypatch)

    assert brokerage.request_log.count(("POST", "/oauth/token")) == 1
    assert get_only_connection(api_client)["status"] == "active"


def test_total_is_unchanged_during_a_sync(api_client, brokerage, run_after_next_fetch):
    set_quote(get_instrument("AAPL"), "100")
    brokerage.accounts = [build_account(build_holding("AAPL", 7, 100))]
    connection_id = connect_brokerage(api_client, brokerage)
    totals = []
    run_after_next_fetch(lambda: totals.append(get_total_usd(api_client)))

    run_sync(connection_id)

    assert totals == ["700.00"]


def test_slow_sync_does_not_overwrite_a_later_one(api_client, brokerage, run_after_next_fetch):
    connection_id = connect_brokerage(api_client, brokerage)

    def sync_new_positions():
        brokerage.accounts = [build_account(build_holding("AAPL", 9, 100))]
        run_sync(connection_id)

    run_after_next_fetch(sync_new_positions)

    run_sync(connection_id)

    assert get_quantities(api_client) == {"AAPL": 9}


def test_slow_failure_does_not_break_a_later_sync(api_client, brokerage, run_after_next_fetch):
    connection_id = connect_brokerage(api_client, brokerage)

    def sync_then_fail():
        run_sync(connection_id)
        raise ExternalServiceError

    run_after_next_fetch(sync_then_fail)

    run_sync(connection_id)

    assert get_only_connection(api_client)["status"] == "active"


def test_disconnect_during_a_sync_leaves_no_rows(api_client, brokerage, run_after_next_fetch):
    connection_id = connect_brokerage(api_client, brokerage)
    run_after_next_fetch(lambda: api_client.delete(f"/connections/{connection_id}"))

    run_sync(connection_id)

    assert (Holding.objects.count(), BrokerageConnection.objects.count()) == (0, 0)


def test_account_deletion_during_authorization_revokes_it(
    api_client, brokerage, run_after_next_fetch
):
    portal = api_client.post("/connections").json()
    run_after_next_fetch(lambda: api_client.delete("/account"))

    return_from_portal(api_client, brokerage, portal)
    process_due_cleanups()

    assert brokerage.grants == []
