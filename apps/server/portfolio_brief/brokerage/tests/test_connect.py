from datetime import timedelta

import httpx
import pytest
import time_machine
from django.utils import timezone

from dev.brokerage.accounts import build_account, build_holding
from dev.brokerage.provider import Fault
from portfolio_brief.accounts.tests.clients import create_api_client
from portfolio_brief.brokerage.models import BrokerageConnection
from portfolio_brief.brokerage.tasks import prune_abandoned_connections
from portfolio_brief.brokerage.tests.flows import (
    allow_in_portal,
    authorize_connection,
    connect_brokerage,
    get_holdings,
    get_only_connection,
    get_quantities,
    return_from_portal,
)
from portfolio_brief.core.cleanup import process_due_cleanups
from portfolio_brief.portfolio.tests.factories import add_holding


def test_portal_url_requests_read_scopes_with_pkce(api_client, brokerage):
    parameters = httpx.URL(api_client.post("/connections").json()["portal_url"]).params

    assert parameters["code_challenge_method"] == "S256"
    assert parameters["scope"] == (
        "offline_access fdx:accountbasic:read fdx:accountdetailed:read fdx:investments:read"
    )


def test_connect_is_unavailable_without_an_aggregator(api_client, settings):
    settings.BROKERAGE_API_URL = ""

    response = api_client.post("/connections")

    assert (response.status_code, response.json()["code"]) == (503, "brokerage_not_configured")
    assert api_client.get("/connections").json() == {"is_available": False, "results": []}


def test_positions_list_what_is_imported_and_what_is_left_out(api_client, brokerage):
    connection_id = authorize_connection(api_client, brokerage)

    preview = api_client.get(f"/connections/{connection_id}/positions").json()

    assert {item["symbol"]: item["quantity"] for item in preview["positions"]} == {
        "VOO": "22",
        "MSFT": "10",
        "USD": "1250",
    }
    assert preview["skipped_rows"] == [
        {"label": "AAPL Mar 19 250 Call", "reason": "option", "row_number": None, "value": None}
    ]


def test_nothing_counts_before_confirmation(api_client, brokerage):
    authorize_connection(api_client, brokerage)

    assert get_holdings(api_client) == []
    assert api_client.get("/connections").json()["results"] == []


def test_confirmation_imports_synced_holdings(api_client, brokerage):
    connection_id = connect_brokerage(api_client, brokerage)

    assert get_quantities(api_client) == {"VOO": 22, "MSFT": 10, "USD": 1250}
    assert {(item["source"], item["connection_id"]) for item in get_holdings(api_client)} == {
        ("brokerage", connection_id)
    }


def test_connection_names_its_institution_and_last_sync(api_client, brokerage):
    with time_machine.travel("2026-03-04T15:00:00Z", tick=False):
        connect_brokerage(api_client, brokerage)

    connection = get_only_connection(api_client)

    assert connection["institution"] == "Sample Securities"
    assert connection["status"] == "active"
    assert connection["last_synced_at"] == "2026-03-04T15:00:00Z"


def test_repeated_confirmation_imports_once(api_client, brokerage):
    connection_id = connect_brokerage(api_client, brokerage)

    response = api_client.post(f"/connections/{connection_id}/confirm")

    assert response.status_code == 200
    assert len(get_holdings(api_client)) == 3


def test_confirmation_requires_an_authorization(api_client, brokerage):
    connection_id = api_client.post("/connections").json()["connection_id"]

    response = api_client.post(f"/connections/{connection_id}/confirm")

    assert (response.status_code, response.json()["code"]) == (409, "no_pending_positions")


def test_confirmation_replaces_only_manual_holdings_that_it_duplicates(api_client, user, brokerage):
    holdings = [add_holding(user, "MSFT", "4"), add_holding(user, "NVDA", "5")]
    connection_id = authorize_connection(api_client, brokerage)

    api_client.post(
        f"/connections/{connection_id}/confirm",
        {"replaced_holding_ids": [holding.id for holding in holdings]},
    )

    manual_holdings = [item for item in get_holdings(api_client) if item["source"] == "manual"]
    assert [item["symbol"] for item in manual_holdings] == ["NVDA"]


def test_confirmation_keeps_a_duplicated_manual_holding_by_default(api_client, user, brokerage):
    add_holding(user, "MSFT", "4")

    connect_brokerage(api_client, brokerage)

    assert [item["symbol"] for item in get_holdings(api_client)].count("MSFT") == 2


def test_state_is_single_use(api_client, brokerage):
    portal = api_client.post("/connections").json()
    return_from_portal(api_client, brokerage, portal)

    response = return_from_portal(api_client, brokerage, portal)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_state")


def test_state_expires_after_30_minutes(api_client, brokerage):
    portal = api_client.post("/connections").json()

    with time_machine.travel(timezone.now() + timedelta(minutes=30)):
        response = return_from_portal(api_client, brokerage, portal)

    assert response.json()["code"] == "invalid_state"


def test_state_of_another_user_is_refused(api_client, other_user, brokerage):
    other_portal = create_api_client(other_user).post("/connections").json()
    connection_id = api_client.post("/connections").json()["connection_id"]

    response = api_client.post(
        f"/connections/{connection_id}/authorize",
        allow_in_portal(brokerage, other_portal["portal_url"]),
    )

    assert response.json()["code"] == "invalid_state"


@pytest.mark.parametrize("path_prefix", ["/oauth/token", "/fdx"])
def test_aggregator_failure_on_return_is_reported(api_client, brokerage, path_prefix):
    brokerage.fault = Fault(path_prefix)

    response = return_from_portal(api_client, brokerage, api_client.post("/connections").json())

    assert (response.status_code, response.json()["code"]) == (503, "brokerage_unavailable")


def test_failed_first_read_revokes_the_authorization(api_client, brokerage):
    brokerage.fault = Fault("/fdx")

    return_from_portal(api_client, brokerage, api_client.post("/connections").json())
    process_due_cleanups()

    assert brokerage.grants == []


def test_account_cannot_be_connected_twice(api_client, brokerage):
    connect_brokerage(api_client, brokerage)

    response = return_from_portal(api_client, brokerage, api_client.post("/connections").json())

    assert (response.status_code, response.json()["code"]) == (409, "already_connected")
    assert len(get_holdings(api_client)) == 3


def test_refused_duplicate_does_not_revoke_a_shared_grant(api_client, brokerage):
    connect_brokerage(api_client, brokerage)
    portal = api_client.post("/connections").json()
    result = allow_in_portal(brokerage, portal["portal_url"])
    brokerage.grants[1].id = brokerage.grants[0].id

    api_client.post(f"/connections/{portal['connection_id']}/authorize", result)

    assert ("POST", "/oauth/revoke") not in brokerage.request_log


def test_connections_with_different_accounts_keep_separate_holdings(api_client, brokerage):
    brokerage.accounts = [build_account(build_holding("AAPL", 1, 100), account_id="first")]
    connect_brokerage(api_client, brokerage)
    brokerage.accounts = [build_account(build_holding("AAPL", 2, 100), account_id="second")]

    connect_brokerage(api_client, brokerage)

    assert sorted(item["quantity"] for item in get_holdings(api_client)) == ["1", "2"]


def test_eleventh_connection_is_refused(api_client, user, brokerage):
    for _ in range(10):
        BrokerageConnection.objects.create(user=user, status="active")

    problem = api_client.post("/connections").json()

    assert (problem["code"], problem["limit"]) == ("connection_limit_reached", 10)


def test_new_connection_revokes_the_unconfirmed_one(api_client, brokerage):
    authorize_connection(api_client, brokerage)

    api_client.post("/connections")
    process_due_cleanups()

    assert brokerage.grants == []
    assert BrokerageConnection.objects.count() == 1


@pytest.mark.parametrize(("minutes", "expected_count"), [(59, 1), (60, 0)])
def test_unconfirmed_connection_is_pruned_after_an_hour(
    api_client, brokerage, minutes, expected_count
):
    authorize_connection(api_client, brokerage)

    with time_machine.travel(timezone.now() + timedelta(minutes=minutes)):
        prune_abandoned_connections()
        process_due_cleanups()

    assert BrokerageConnection.objects.count() == expected_count
    assert len(brokerage.grants) == expected_count


def test_pruning_keeps_confirmed_connections(api_client, brokerage):
    connect_brokerage(api_client, brokerage)

    with time_machine.travel(timezone.now() + timedelta(days=1)):
        prune_abandoned_connections()

    assert BrokerageConnection.objects.count() == 1
