"""Addresses of the external services, and the adapter class for each."""

import environ

env = environ.Env()

# Each function makes one real call for `manage.py check_services`.
SERVICE_CHECKS = {
    "PostgreSQL": "portfolio_brief.core.service_checks.check_database",
    "Redis": "portfolio_brief.core.service_checks.check_redis",
    "Storage": "portfolio_brief.core.service_checks.check_storage",
    "Mail": "portfolio_brief.core.service_checks.check_mail",
    "Brokerage": "portfolio_brief.brokerage.service_checks.check_brokerage",
}

# Market data and news

# Language model and speech

# Brokerage
BROKERAGE_GATEWAY = "portfolio_brief.brokerage.fdx.adapter.FdxGateway"
BROKERAGE_API_URL: str = env.str("BROKERAGE_API_URL", default="").rstrip("/")
BROKERAGE_AUTHORIZATION_URL: str = env.str("BROKERAGE_AUTHORIZATION_URL", default="")
BROKERAGE_TOKEN_URL: str = env.str("BROKERAGE_TOKEN_URL", default="")
BROKERAGE_REVOCATION_URL: str = env.str("BROKERAGE_REVOCATION_URL", default="")
BROKERAGE_REDIRECT_URI: str = env.str("BROKERAGE_REDIRECT_URI", default="")
BROKERAGE_CLIENT_ID: str = env.str("BROKERAGE_CLIENT_ID", default="")
BROKERAGE_CLIENT_SECRET: str = env.str("BROKERAGE_CLIENT_SECRET", default="")
BROKERAGE_INSTITUTION: str = env.str("BROKERAGE_INSTITUTION", default="")
BROKERAGE_SCOPES: str = env.str(
    "BROKERAGE_SCOPES",
    default="offline_access fdx:accountbasic:read fdx:accountdetailed:read fdx:investments:read",
)
BROKERAGE_TIMEOUT_SECONDS: float = env.float("BROKERAGE_TIMEOUT_SECONDS", default=10)
BROKERAGE_TOKEN_KEYS: list[str] = env.list("BROKERAGE_TOKEN_KEYS", default=[])
