"""State and protocol rules of the fake brokerage: an OAuth 2.0 server and an FDX 6 API."""

import base64
import hashlib
import secrets
import threading
from dataclasses import dataclass, field

from dev.brokerage.accounts import Payload, build_sample_accounts

ACCESS_TOKEN_LIFETIME_SECONDS = 3600
DESCRIPTOR_FIELDS = ("accountCategory", "accountId", "productName", "status", "currency")

Reply = tuple[int, Payload]

INVALID_GRANT: Reply = (400, {"error": "invalid_grant"})
UNAUTHORIZED: Reply = (401, {"code": "602", "message": "Customer not authorized"})


@dataclass
class Grant:
    account_ids: list[str]
    code_challenge: str
    redirect_uri: str
    code: str | None = field(default_factory=secrets.token_urlsafe)
    access_token: str | None = None
    refresh_token: str | None = None
    id: str = field(default_factory=secrets.token_hex)


@dataclass(frozen=True)
class Fault:
    """Replaces the reply to each request whose path starts with `path_prefix`."""

    path_prefix: str
    status: int = 500
    body: str = '{"code": "500", "message": "Internal server error"}'


class FakeBrokerage:
    def __init__(self) -> None:
        self.grants: list[Grant] = []
        self.request_log: list[tuple[str, str]] = []
        # Cleared to make the FDX API hang until it is set again.
        self.is_responsive = threading.Event()
        self._token_lock = threading.Lock()
        self.reset_behavior()

    def reset_behavior(self) -> None:
        self.accounts = build_sample_accounts()
        self.page_size = 100
        self.fault: Fault | None = None
        self.is_responsive.set()

    def expire_access_tokens(self) -> None:
        for grant in self.grants:
            grant.access_token = None

    def expire_grants(self) -> None:
        self.grants.clear()

    def create_grant(
        self, *, account_ids: list[str], code_challenge: str, redirect_uri: str
    ) -> Grant:
        grant = Grant(account_ids, code_challenge, redirect_uri)
        self.grants.append(grant)
        return grant

    def issue_tokens(self, form: dict[str, str]) -> Reply:
        """Redeem a code or a refresh token. Each is single-use, so refresh tokens rotate."""
        with self._token_lock:
            grant = next((grant for grant in self.grants if _is_redeemed_by(grant, form)), None)
            if grant is None:
                return INVALID_GRANT
            grant.code = None
            grant.access_token = secrets.token_urlsafe()
            grant.refresh_token = secrets.token_urlsafe()
            return 200, {
                "token_type": "Bearer",
                "access_token": grant.access_token,
                "refresh_token": grant.refresh_token,
                "expires_in": ACCESS_TOKEN_LIFETIME_SECONDS,
                "grant_id": grant.id,
            }

    def revoke_token(self, token: str) -> Reply:
        with self._token_lock:
            self.grants = [
                grant
                for grant in self.grants
                if token not in (grant.refresh_token, grant.access_token)
            ]
        return 200, {}

    def list_accounts(self, access_token: str, page_key: str) -> Reply:
        accounts = self._get_shared_accounts(access_token)
        if accounts is None:
            return UNAUTHORIZED
        start = int(page_key or 0)
        end = start + self.page_size
        return 200, {
            "accounts": [
                {name: account[name] for name in DESCRIPTOR_FIELDS}
                for account in accounts[start:end]
            ],
            "page": {"nextPageKey": str(end)} if end < len(accounts) else {},
        }

    def get_account(self, access_token: str, account_id: str) -> Reply:
        accounts = self._get_shared_accounts(access_token)
        if accounts is None:
            return UNAUTHORIZED
        for account in accounts:
            if account["accountId"] == account_id:
                return 200, account
        return 404, {"code": "701", "message": "Account not found"}

    def _get_shared_accounts(self, access_token: str) -> list[Payload] | None:
        for grant in self.grants:
            if grant.access_token == access_token:
                return [item for item in self.accounts if item["accountId"] in grant.account_ids]
        return None


def _is_redeemed_by(grant: Grant, form: dict[str, str]) -> bool:
    if form.get("grant_type") == "refresh_token":
        return grant.refresh_token == form.get("refresh_token", "")
    digest = hashlib.sha256(form.get("code_verifier", "").encode()).digest()
    return (
        form.get("grant_type") == "authorization_code"
        and grant.code == form.get("code", "")
        and grant.redirect_uri == form.get("redirect_uri")
        and grant.code_challenge == base64.urlsafe_b64encode(digest).rstrip(b"=").decode()
    )
