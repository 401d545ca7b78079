"""The read-only interface to a brokerage aggregator."""

from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal
from enum import Enum, auto
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from portfolio_brief.core.http import ExternalServiceError


class AuthorizationError(ExternalServiceError):
    """The aggregator rejected the authorization code, access token or refresh token."""


@dataclass(frozen=True)
class Tokens:
    access_token: str = field(repr=False)
    refresh_token: str | None = field(repr=False)
    expires_at: datetime | None
    authorization_id: str = ""


class PositionKind(Enum):
    SECURITY = auto()
    CRYPTO = auto()
    CASH = auto()
    OPTION = auto()
    OTHER = auto()


@dataclass(frozen=True)
class ReportedPosition:
    """A position in one account. `quantity` is negative for a short position or a debit."""

    kind: PositionKind
    symbol: str
    name: str
    quantity: Decimal | None
    currency: str
    cost_per_unit: Decimal | None = None


@dataclass(frozen=True)
class Snapshot:
    """Every position of every shared account. A gateway never returns a partial snapshot."""

    account_ids: list[str]
    positions: list[ReportedPosition]


class BrokerageGateway(Protocol):
    """A failed call raises `ExternalServiceError`."""

    def build_portal_url(self, *, state: str, code_verifier: str) -> str: ...

    def exchange_code(self, *, code: str, code_verifier: str) -> Tokens: ...

    def refresh_tokens(self, refresh_token: str) -> Tokens: ...

    def fetch_snapshot(self, access_token: str) -> Snapshot: ...

    def revoke_tokens(self, tokens: Tokens) -> None: ...


def is_brokerage_configured() -> bool:
    return bool(settings.BROKERAGE_API_URL)


def get_brokerage_gateway() -> BrokerageGateway:
    if not is_brokerage_configured():
        raise ExternalServiceError("BROKERAGE_API_URL is not set.")
    gateway: BrokerageGateway = import_string(settings.BROKERAGE_GATEWAY)()
    return gateway
