"""Startup validation of the production environment. It reports every problem at once."""

import re
from collections.abc import Iterator, Mapping
from urllib.parse import urlsplit

from django.core.exceptions import ImproperlyConfigured

Environment = Mapping[str, str]

MIN_SECRET_KEY_LENGTH = 50
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 5
FERNET_KEY_PATTERN = re.compile(r"[A-Za-z0-9_-]{43}=")

REQUIRED_VARIABLES = [
    "SECRET_KEY",
    "PUBLIC_URL",
    "DATABASE_URL",
    "REDIS_URL",
    "TRUSTED_PROXY_COUNT",
    "DEFAULT_FROM_EMAIL",
    "OPENBB_URL",
    "OPENBB_PROVIDER",
]
ALTERNATIVE_VARIABLES = [("EMAIL_URL", "EMAIL_BACKEND"), ("AUDIO_DIRECTORY", "AUDIO_BUCKET")]
DEPENDENT_VARIABLES = {
    "LLM_BASE_URL": ["LLM_MODEL"],
    "SPEECH_BASE_URL": ["SPEECH_MODEL", "SPEECH_VOICE"],
    "BROKERAGE_API_URL": [
        "BROKERAGE_AUTHORIZATION_URL",
        "BROKERAGE_TOKEN_URL",
        "BROKERAGE_REVOCATION_URL",
        "BROKERAGE_REDIRECT_URI",
        "BROKERAGE_CLIENT_ID",
        "BROKERAGE_CLIENT_SECRET",
        "BROKERAGE_INSTITUTION",
        "BROKERAGE_TOKEN_KEYS",
    ],
}
URL_SCHEMES = {
    "PUBLIC_URL": ["https"],
    "DATABASE_URL": ["postgres", "postgresql"],
    "REDIS_URL": ["redis", "rediss"],
    "EMAIL_URL": ["smtp", "smtp+tls", "smtp+ssl"],
    "OPENBB_URL": ["http", "https"],
    "OPENBB_FUNDS_URL": ["http", "https"],
    "NEWS_FEED_URLS_US": ["http", "https"],
    "NEWS_FEED_URLS_KR": ["http", "https"],
    "NEWS_FEED_URLS_CRYPTO": ["http", "https"],
    "LLM_BASE_URL": ["http", "https"],
    "SPEECH_BASE_URL": ["http", "https"],
    "BROKERAGE_API_URL": ["https"],
    "BROKERAGE_AUTHORIZATION_URL": ["https"],
    "BROKERAGE_TOKEN_URL": ["https"],
    "BROKERAGE_REVOCATION_URL": ["https"],
}
INTEGER_VARIABLES = [
    "TRUSTED_PROXY_COUNT",
    "DATABASE_POOL_SIZE",
    "MARKET_DATA_US_DELAY_MINUTES",
    "MARKET_DATA_KR_DELAY_MINUTES",
]


def validate_environment(environment: Environment) -> None:
    problems = [
        *_find_missing_variables(environment),
        *_find_malformed_values(environment),
        *_find_unsafe_values(environment),
    ]
    if problems:
        lines = "".join(f"\n- {problem}" for problem in problems)
        raise ImproperlyConfigured(f"The environment is not valid (see .env.example):{lines}")


def _find_missing_variables(environment: Environment) -> Iterator[str]:
    for name in REQUIRED_VARIABLES:
        if not environment.get(name):
            yield f"{name} is required."
    for names in ALTERNATIVE_VARIABLES:
        if not any(environment.get(name) for name in names):
            yield f"{' or '.join(names)} is required."
    for address_name, dependent_names in DEPENDENT_VARIABLES.items():
        for name in dependent_names:
            if environment.get(address_name) and not environment.get(name):
                yield f"{name} is required when {address_name} is set."


def _find_malformed_values(environment: Environment) -> Iterator[str]:
    for name, schemes in URL_SCHEMES.items():
        if any(urlsplit(url).scheme not in schemes for url in environment.get(name, "").split()):
            yield f"{name} must have the scheme {' or '.join(schemes)}."
    for name in INTEGER_VARIABLES:
        if environment.get(name) and not environment[name].isdecimal():
            yield f"{name} must be a non-negative integer."
    token_keys = environment.get("BROKERAGE_TOKEN_KEYS")
    if token_keys and not all(map(FERNET_KEY_PATTERN.fullmatch, token_keys.split(","))):
        yield "BROKERAGE_TOKEN_KEYS must be comma-separated Fernet keys."


def _find_unsafe_values(environment: Environment) -> Iterator[str]:
    secret_key = environment.get("SECRET_KEY")
    if secret_key and (
        len(secret_key) < MIN_SECRET_KEY_LENGTH
        or len(set(secret_key)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
    ):
        yield f"SECRET_KEY must be at least {MIN_SECRET_KEY_LENGTH} random characters."
    # Django's console and file backends would write sign-in codes to the logs.
    email_backend = environment.get("EMAIL_BACKEND")
    if email_backend and not email_backend.startswith("anymail.backends."):
        yield "EMAIL_BACKEND must be a django-anymail backend; use EMAIL_URL for SMTP."
