"""What the user and the app do, through the API and the fake brokerage's portal."""

from decimal import Decimal
from uuid import UUID

import httpx

from portfolio_brief.brokerage.sync import sync_connection


def allow_in_portal(brokerage, portal_url):
    """Share every account, and return the `code` and `state` of the redirect."""
    account_ids = [account["accountId"] for account in brokerage.accounts]
    response = httpx.post(portal_url, data={"decision": "allow", "account": account_ids})
    return dict(httpx.URL(response.headers["location"]).params)


def return_from_portal(api_client, brokerage, portal):
    result = allow_in_portal(brokerage, portal["portal_url"])
    return api_client.post(f"/connections/{portal['connection_id']}/authorize", result)


def authorize_connection(api_client, brokerage):
    response = return_from_portal(api_client, brokerage, api_client.post("/connections").json())
    assert response.status_code == 200, response.json()
    return response.json()["id"]


def connect_brokerage(api_client, brokerage):
    connection_id = authorize_connection(api_client, brokerage)
    assert api_client.post(f"/connections/{connection_id}/confirm").status_code == 200
    return connection_id


def reconnect_brokerage(api_client, brokerage, connection_id):
    portal = api_client.post(f"/connections/{connection_id}/reconnect").json()
    return return_from_portal(api_client, brokerage, portal)


def run_sync(connection_id):
    sync_connection(UUID(connection_id))


def get_holdings(api_client):
    return api_client.get("/portfolio").json()["holdings"]


def get_quantities(api_client):
    return {item["symbol"]: Decimal(item["quantity"]) for item in get_holdings(api_client)}


def get_total_usd(api_client):
    return api_client.get("/portfolio").json()["total_value"]["usd"]


def get_only_connection(api_client):
    [connection] = api_client.get("/connections").json()["results"]
    return connection
