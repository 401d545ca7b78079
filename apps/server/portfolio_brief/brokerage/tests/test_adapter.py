"""Variants of the protocols that the fake brokerage does not speak by default."""

import json

import pytest

from dev.brokerage.accounts import build_account, build_holding
from dev.brokerage.provider import Fault
from portfolio_brief.brokerage.fdx.adapter import FdxGateway
from portfolio_brief.brokerage.service_checks import check_brokerage
from portfolio_brief.core.http import ExternalServiceError


def test_fdx_5_wrapped_accounts_and_offset_pages_are_read(settings, respx_mock):
    accounts_url = f"{settings.BROKERAGE_API_URL}/accounts"
    account = build_account(build_holding("AAPL", 3, 200), account_id="A1")
    del account["accountCategory"]
    respx_mock.get(accounts_url, params={"offset": "1"}).respond(
        json={"accounts": [{"investmentAccount": {"accountId": "A1"}}]}
    )
    respx_mock.get(accounts_url).respond(
        json={"accounts": [{"depositAccount": {"accountId": "D1"}}], "page": {"nextOffset": 1}}
    )
    respx_mock.get(f"{accounts_url}/A1").respond(json={"investmentAccount": account})

    snapshot = FdxGateway().fetch_snapshot("token")

    assert snapshot.account_ids == ["A1"]
    assert (snapshot.positions[0].symbol, snapshot.positions[0].quantity) == ("AAPL", 3)


def test_refresh_token_is_kept_when_the_server_does_not_rotate_it(brokerage):
    brokerage.fault = Fault("/oauth/token", 200, json.dumps({"access_token": "new"}))

    assert FdxGateway().refresh_tokens("current").refresh_token == "current"


@pytest.mark.parametrize(
    "body", ["", "[]", '{"access_token": "두 단어"}', '{"access_token": "a", "expires_in": 1e99}']
)
def test_invalid_token_response_is_an_error(brokerage, body):
    brokerage.fault = Fault("/oauth/token", 200, body)

    with pytest.raises(ExternalServiceError):
        FdxGateway().refresh_tokens("current")


def test_token_request_is_never_repeated(brokerage):
    brokerage.fault = Fault("/oauth/token", 503)

    with pytest.raises(ExternalServiceError, match="HTTP 503"):
        FdxGateway().refresh_tokens("current")

    assert brokerage.request_log == [("POST", "/oauth/token")]


def test_service_check_passes_with_valid_credentials(brokerage):
    assert check_brokerage() == "the aggregator accepted the client credentials"


def test_service_check_fails_with_a_wrong_secret(brokerage, settings):
    settings.BROKERAGE_CLIENT_SECRET = "wrong"

    with pytest.raises(ExternalServiceError, match="HTTP 401"):
        check_brokerage()


def test_service_check_reports_a_missing_aggregator(settings):
    settings.BROKERAGE_API_URL = ""

    assert check_brokerage() == "not configured"
