"""`BrokerageGateway` for OAuth 2.0 with PKCE and FDX. Every FDX request is a GET."""

import base64
import hashlib
from datetime import timedelta
from decimal import Decimal
from http import HTTPStatus
from typing import Any
from urllib.parse import quote, quote_plus

import httpx
from django.conf import settings
from django.utils import timezone

from portfolio_brief.brokerage.fdx.payloads import (
    AccountPage,
    InvestmentAccount,
    Payload,
    TokenResponse,
    validate_payload,
)
from portfolio_brief.brokerage.fdx.positions import extract_positions
from portfolio_brief.brokerage.gateway import AuthorizationError, Snapshot, Tokens
from portfolio_brief.core.http import ExternalServiceError, send_request

PAGE_SIZE = 100
MAX_PAGE_COUNT = 50


class FdxGateway:
    def build_portal_url(self, *, state: str, code_verifier: str) -> str:
        digest = hashlib.sha256(code_verifier.encode()).digest()
        parameters = {
            "response_type": "code",
            "client_id": settings.BROKERAGE_CLIENT_ID,
            "redirect_uri": settings.BROKERAGE_REDIRECT_URI,
            "scope": settings.BROKERAGE_SCOPES,
            "state": state,
            "code_challenge": base64.urlsafe_b64encode(digest).rstrip(b"=").decode(),
            "code_challenge_method": "S256",
        }
        return str(httpx.URL(settings.BROKERAGE_AUTHORIZATION_URL).copy_merge_params(parameters))

    def exchange_code(self, *, code: str, code_verifier: str) -> Tokens:
        return _request_tokens(
            grant_type="authorization_code",
            code=code,
            code_verifier=code_verifier,
            redirect_uri=settings.BROKERAGE_REDIRECT_URI,
        )

    def refresh_tokens(self, refresh_token: str) -> Tokens:
        return _request_tokens(grant_type="refresh_token", refresh_token=refresh_token)

    def fetch_snapshot(self, access_token: str) -> Snapshot:
        account_ids = _fetch_investment_account_ids(access_token)
        positions = []
        for account_id in account_ids:
            data = _fetch_resource(f"/accounts/{quote(account_id, safe='')}", access_token)
            positions += extract_positions(validate_payload(InvestmentAccount, data))
        return Snapshot(account_ids, positions)

    def revoke_tokens(self, tokens: Tokens) -> None:
        response = _post_as_client(
            settings.BROKERAGE_REVOCATION_URL,
            token=tokens.refresh_token or tokens.access_token,
            token_type_hint="refresh_token" if tokens.refresh_token else "access_token",
        )
        if not response.is_success and not _is_invalid_grant(response):
            raise ExternalServiceError(f"Token revocation returned HTTP {response.status_code}.")


def _request_tokens(**form: str) -> Tokens:
    response = _post_as_client(settings.BROKERAGE_TOKEN_URL, **form)
    if _is_invalid_grant(response):
        raise AuthorizationError(f"The aggregator rejected grant_type={form['grant_type']}.")
    payload = validate_payload(TokenResponse, _parse_json(response))
    lifetime = payload["expires_in"]
    return Tokens(
        access_token=payload["access_token"],
        # A server that does not rotate refresh tokens omits the field.
        refresh_token=payload["refresh_token"] or form.get("refresh_token"),
        expires_at=None if lifetime is None else timezone.now() + timedelta(seconds=lifetime),
        authorization_id=payload["grant_id"] or "",
    )


def _post_as_client(url: str, **form: str) -> httpx.Response:
    """Send one attempt only: reusing a code or a rotated refresh token can revoke the grant."""
    return send_request(
        "POST",
        url,
        data=form,
        auth=(
            quote_plus(settings.BROKERAGE_CLIENT_ID),
            quote_plus(settings.BROKERAGE_CLIENT_SECRET),
        ),
        timeout_seconds=settings.BROKERAGE_TIMEOUT_SECONDS,
        max_attempts=1,
    )


def _is_invalid_grant(response: httpx.Response) -> bool:
    return response.is_client_error and '"invalid_grant"' in response.text


def _fetch_investment_account_ids(access_token: str) -> list[str]:
    accounts: dict[str, Payload] = {}
    cursor: dict[str, str] = {}
    for _ in range(MAX_PAGE_COUNT):
        data = _fetch_resource("/accounts", access_token, limit=str(PAGE_SIZE), **cursor)
        page = validate_payload(AccountPage, data)
        accounts |= {account["accountId"]: account for account in page["accounts"]}
        cursor = _get_next_cursor(page["page"])
        if not cursor:
            return [
                account_id
                for account_id, account in accounts.items()
                if account["accountCategory"] == "INVESTMENT_ACCOUNT"
                and account["status"] != "CLOSED"
            ]
    raise ExternalServiceError(f"GET /accounts has more than {MAX_PAGE_COUNT} pages.")


def _get_next_cursor(metadata: Payload | None) -> dict[str, str]:
    if metadata and metadata["nextPageKey"]:
        return {"pageKey": metadata["nextPageKey"]}
    if metadata and metadata["nextOffset"]:
        return {"offset": metadata["nextOffset"]}
    return {}


def _fetch_resource(path: str, access_token: str, **parameters: str) -> Any:
    response = send_request(
        "GET",
        settings.BROKERAGE_API_URL + path,
        params=parameters,
        headers={"Authorization": f"Bearer {access_token}", "Accept": "application/json"},
        timeout_seconds=settings.BROKERAGE_TIMEOUT_SECONDS,
    )
    if response.status_code == HTTPStatus.UNAUTHORIZED:
        raise AuthorizationError("The aggregator rejected the access token.")
    return _parse_json(response)


def _parse_json(response: httpx.Response) -> Any:
    """Accept HTTP 200 only: FDX answers 206 when a response lacks some accounts."""
    if response.status_code != HTTPStatus.OK:
        raise ExternalServiceError(f"The aggregator returned HTTP {response.status_code}.")
    try:
        return response.json(parse_float=Decimal)
    except (ValueError, ArithmeticError, RecursionError) as error:
        raise ExternalServiceError("The aggregator's response is not JSON.") from error
