import pytest
from cryptography.fernet import Fernet

from dev.brokerage.provider import Fault
from portfolio_brief.accounts.tests.clients import create_api_client
from portfolio_brief.brokerage.models import BrokerageConnection
from portfolio_brief.brokerage.tests.flows import (
    authorize_connection,
    connect_brokerage,
    get_holdings,
    get_only_connection,
    return_from_portal,
    run_sync,
)
from portfolio_brief.core.models import CleanupRecord


def assert_holds_no_token(text, grant):
    assert grant.access_token not in text
    assert grant.refresh_token not in text


@pytest.mark.parametrize(
    ("method", "path_suffix"),
    [
        ("delete", ""),
        ("get", "/positions"),
        ("post", "/authorize"),
        ("post", "/confirm"),
        ("post", "/reconnect"),
    ],
)
def test_other_users_connection_is_hidden(api_client, other_user, brokerage, method, path_suffix):
    connection_id = authorize_connection(create_api_client(other_user), brokerage)

    response = getattr(api_client, method)(
        f"/connections/{connection_id}{path_suffix}", {"code": "code", "state": "state"}
    )

    assert response.status_code == 404


def test_list_omits_other_users_connections(api_client, other_user, brokerage):
    connect_brokerage(create_api_client(other_user), brokerage)

    assert api_client.get("/connections").json()["results"] == []


def test_list_takes_one_query_after_authentication(
    api_client, brokerage, django_assert_num_queries
):
    connect_brokerage(api_client, brokerage)

    with django_assert_num_queries(2):
        api_client.get("/connections")


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_synced_holding_cannot_be_changed(api_client, brokerage, method):
    connect_brokerage(api_client, brokerage)
    holding_id = get_holdings(api_client)[0]["id"]

    response = getattr(api_client, method)(f"/holdings/{holding_id}", {"quantity": "1"})

    assert response.json()["code"] == "synced_holding_read_only"


def test_account_api_receives_only_get_requests(api_client, brokerage):
    run_sync(connect_brokerage(api_client, brokerage))

    assert {method for method, path in brokerage.request_log if path.startswith("/fdx")} == {"GET"}


def test_stored_tokens_are_encrypted(api_client, brokerage):
    connect_brokerage(api_client, brokerage)

    assert_holds_no_token(str(BrokerageConnection.objects.values().get()), brokerage.grants[0])


def test_tokens_awaiting_revocation_are_encrypted(api_client, brokerage):
    api_client.delete(f"/connections/{connect_brokerage(api_client, brokerage)}")

    assert_holds_no_token(str(CleanupRecord.objects.values().get()), brokerage.grants[0])


def test_authorization_response_holds_only_public_fields(api_client, brokerage):
    response = return_from_portal(api_client, brokerage, api_client.post("/connections").json())

    assert set(response.json()) == {"id", "institution", "status", "last_synced_at", "skipped_rows"}


def test_failure_log_holds_no_token_that_the_aggregator_echoes(api_client, brokerage, caplog):
    connection_id = connect_brokerage(api_client, brokerage)
    [grant] = brokerage.grants
    brokerage.fault = Fault("/fdx", 400, f'{{"debugMessage": "{grant.access_token}"}}')

    run_sync(connection_id)

    assert "The aggregator returned HTTP 400." in caplog.text
    assert_holds_no_token(caplog.text, grant)


def test_tokens_remain_usable_after_a_key_is_added(api_client, brokerage, settings):
    connection_id = connect_brokerage(api_client, brokerage)
    settings.BROKERAGE_TOKEN_KEYS = [Fernet.generate_key(), *settings.BROKERAGE_TOKEN_KEYS]

    run_sync(connection_id)

    assert get_only_connection(api_client)["status"] == "active"


def test_lost_key_requires_a_reconnect(api_client, brokerage, settings):
    connection_id = connect_brokerage(api_client, brokerage)
    settings.BROKERAGE_TOKEN_KEYS = [Fernet.generate_key()]

    run_sync(connection_id)

    assert get_only_connection(api_client)["status"] == "broken"
