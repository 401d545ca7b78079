import json
from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from dev.brokerage.accounts import build_account, build_holding
from dev.brokerage.provider import Fault
from portfolio_brief.brokerage.tests.flows import (
    connect_brokerage,
    get_holdings,
    get_only_connection,
    get_quantities,
    get_total_usd,
    reconnect_brokerage,
    run_sync,
)
from portfolio_brief.core.cleanup import process_due_cleanups
from portfolio_brief.markets.tests.factories import get_instrument, set_quote

LIST_PATH = "/fdx/v6/accounts"
DETAIL_PATH = "/fdx/v6/accounts/"


@pytest.fixture
def connection_id(api_client, brokerage):
    """A connection that holds 6 shares of AAPL at $50."""
    set_quote(get_instrument("AAPL"), "50")
    brokerage.accounts = [build_account(build_holding("AAPL", 6, 50))]
    return connect_brokerage(api_client, brokerage)


def build_account_fault(**fields):
    return Fault(DETAIL_PATH, 200, json.dumps(build_account(**fields)))


def test_pull_to_refresh_updates_holdings(api_client, brokerage, connection_id, run_on_commit):
    brokerage.accounts = [build_account(build_holding("AAPL", 2, 50), build_holding("MSFT", 3, 9))]

    with run_on_commit():
        response = api_client.post("/connections/sync")

    assert response.status_code == 202
    assert get_quantities(api_client) == {"AAPL": 2, "MSFT": 3}


def test_seventh_pull_to_refresh_in_a_minute_is_throttled(api_client):
    status_codes = [api_client.post("/connections/sync").status_code for _ in range(7)]

    assert status_codes == [202, 202, 202, 202, 202, 202, 429]


def test_unchanged_sync_announces_no_holdings_change(
    connection_id, published_events, run_on_commit
):
    with run_on_commit():
        run_sync(connection_id)

    assert [event["type"] for _, event in published_events] == ["connection.changed"]


def test_sync_updates_the_positions_left_out(api_client, brokerage, connection_id):
    brokerage.accounts = [build_account(build_holding("TSLA", -1, 400))]

    run_sync(connection_id)

    assert [row["label"] for row in get_only_connection(api_client)["skipped_rows"]] == ["TSLA"]


def test_sync_reads_every_page(api_client, brokerage):
    connection_id = connect_brokerage(api_client, brokerage)
    brokerage.page_size = 1
    brokerage.request_log.clear()

    run_sync(connection_id)

    assert brokerage.request_log.count(("GET", LIST_PATH)) == 2
    assert get_quantities(api_client)["VOO"] == 22


def test_successful_empty_reply_removes_the_holdings(api_client, brokerage, connection_id):
    brokerage.accounts = []

    run_sync(connection_id)

    assert get_holdings(api_client) == []
    assert get_only_connection(api_client)["status"] == "active"


@pytest.mark.parametrize(
    "fault",
    [
        Fault(LIST_PATH, 410),
        Fault(LIST_PATH, 429),
        Fault(LIST_PATH, 503),
        Fault(LIST_PATH, 206, '{"accounts": []}'),
        Fault(LIST_PATH, 200, "<html>Maintenance</html>"),
        Fault(LIST_PATH, 200, "{}"),
        Fault(LIST_PATH, 200, "null"),
        Fault(LIST_PATH, 200, "1e99999999999999999999"),
        Fault(LIST_PATH, 200, "[" * 100_000),
        build_account_fault(availableCashBalance=1e300),
        Fault(LIST_PATH, 200, '{"accounts": [{}]}'),
        Fault(LIST_PATH, 200, '{"accounts": [], "page": {"nextPageKey": "endless"}}'),
        Fault(DETAIL_PATH, 403, '{"code": 706, "message": "Account is locked"}'),
        build_account_fault(error={"code": "706"}),
        build_account_fault(holdings=None, currentValue=300),
        build_account_fault(holdings=[{"symbol": "AAPL", "units": "NaN", "marketValue": 1}]),
        build_account_fault(currency=None),
    ],
)
def test_failed_sync_keeps_the_holdings_as_stale(api_client, brokerage, connection_id, fault):
    brokerage.fault = fault

    run_sync(connection_id)

    assert get_total_usd(api_client) == "300.00"
    assert get_only_connection(api_client)["status"] == "broken"


def test_slow_aggregator_times_out(api_client, brokerage, connection_id, settings):
    settings.BROKERAGE_TIMEOUT_SECONDS = 0.05
    brokerage.is_responsive.clear()

    run_sync(connection_id)

    assert get_total_usd(api_client) == "300.00"
    assert get_only_connection(api_client)["status"] == "broken"


def test_failure_of_one_account_applies_nothing(api_client, brokerage):
    connection_id = connect_brokerage(api_client, brokerage)
    brokerage.accounts[0] = build_account(build_holding("NVDA", 1, 180))
    brokerage.fault = Fault(f"{DETAIL_PATH}retirement")

    run_sync(connection_id)

    assert get_quantities(api_client) == {"VOO": 22, "MSFT": 10, "USD": 1250}


def test_sync_past_the_holding_limit_applies_nothing(
    api_client, brokerage, connection_id, monkeypatch
):
    monkeypatch.setattr("portfolio_brief.portfolio.writes.MAX_HOLDING_COUNT", 1)
    brokerage.accounts = [build_account(build_holding("NVDA", 1, 180), cash=5)]

    run_sync(connection_id)

    assert get_quantities(api_client) == {"AAPL": 6}
    assert get_only_connection(api_client)["status"] == "broken"


def test_broken_connection_recovers_with_the_aggregator(api_client, brokerage, connection_id):
    brokerage.fault = Fault(LIST_PATH)
    run_sync(connection_id)
    brokerage.fault = None

    run_sync(connection_id)

    assert get_only_connection(api_client)["status"] == "active"


def test_expired_access_token_is_refreshed_first(brokerage, connection_id):
    brokerage.request_log.clear()

    with time_machine.travel(timezone.now() + timedelta(hours=1)):
        run_sync(connection_id)

    assert brokerage.request_log[:2] == [("POST", "/oauth/token"), ("GET", LIST_PATH)]


def test_rotated_refresh_token_survives_a_failed_sync(api_client, brokerage, connection_id):
    brokerage.expire_access_tokens()
    brokerage.fault = Fault(DETAIL_PATH)
    run_sync(connection_id)
    brokerage.expire_access_tokens()
    brokerage.fault = None

    run_sync(connection_id)

    assert get_only_connection(api_client)["status"] == "active"


def test_reconnect_reuses_the_connection_and_its_holdings(api_client, brokerage, connection_id):
    [holding] = get_holdings(api_client)
    brokerage.expire_grants()
    run_sync(connection_id)

    connection = reconnect_brokerage(api_client, brokerage, connection_id).json()

    assert (connection["id"], connection["status"]) == (connection_id, "active")
    assert [item["id"] for item in get_holdings(api_client)] == [holding["id"]]


def test_reconnect_revokes_the_previous_grant(api_client, brokerage, connection_id):
    [previous_grant] = brokerage.grants

    reconnect_brokerage(api_client, brokerage, connection_id)
    process_due_cleanups()

    assert len(brokerage.grants) == 1
    assert previous_grant not in brokerage.grants
