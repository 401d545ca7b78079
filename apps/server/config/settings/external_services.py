"""Addresses of the external services, and the adapter class for each."""

import environ

env = environ.Env()

# Each function makes one real call for `manage.py check_services`.
SERVICE_CHECKS = {
    "PostgreSQL": "portfolio_brief.core.service_checks.check_database",
    "Redis": "portfolio_brief.core.service_checks.check_redis",
    "Storage": "portfolio_brief.core.service_checks.check_storage",
    "Mail": "portfolio_brief.core.service_checks.check_mail",
}

# Market data and news

# Language model and speech

# Brokerage
BROKERAGE_TOKEN_KEYS: list[str] = env.list("BROKERAGE_TOKEN_KEYS", default=[])
