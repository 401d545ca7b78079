"""Development settings: local defaults, stand-ins for unconfigured services, and `/dev` routes."""

import os
from pathlib import Path

import environ

from dev.brokerage.client_settings import build_fake_brokerage_settings

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
environ.Env.read_env(SERVER_DIRECTORY.parents[1] / ".env")

API_PORT = os.environ.get("API_PORT", "8000")
PREVIEW_ORIGIN = f"http://localhost:{os.environ.get('PREVIEW_PORT', '8081')}"
FAKE_BROKERAGE_PORT = os.environ.get("FAKE_BROKERAGE_PORT", "8001")

ENVIRONMENT_DEFAULTS = {
    "SECRET_KEY": "development-only",
    "PUBLIC_URL": f"http://localhost:{API_PORT}",
    "DATABASE_URL": "postgres://localhost:5432/portfolio_brief",
    "REDIS_URL": "redis://localhost:6379/0",
    "AUDIO_DIRECTORY": str(SERVER_DIRECTORY / "var" / "audio"),
    "EMAIL_BACKEND": "dev.accounts.mail.RecordingConsoleBackend",
    "DEFAULT_FROM_EMAIL": "Portfolio Brief <sign-in@example.com>",
    "BROKERAGE_TOKEN_KEYS": "ZGV2ZWxvcG1lbnQtb25seS1mZXJuZXQta2V5LTAwMDA=",
    "LOG_LEVEL": "WARNING",
}
for name, value in ENVIRONMENT_DEFAULTS.items():
    os.environ.setdefault(name, value)

from config.settings import base  # noqa: E402
from config.settings.base import *  # noqa: E402, F403

ALLOWED_HOSTS = ["localhost", "127.0.0.1", environ.Env().url("PUBLIC_URL").hostname]
ROOT_URLCONF = "dev.urls"
INSTALLED_APPS = ["dev", *base.INSTALLED_APPS, "corsheaders"]

# The browser preview is another origin, and signs in through a popup.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *base.MIDDLEWARE]
CORS_ALLOWED_ORIGINS = [PREVIEW_ORIGIN]
CORS_ALLOW_HEADERS = ["accept-language", "authorization", "content-type", "idempotency-key"]
SECURE_CROSS_ORIGIN_OPENER_POLICY = None
SIGN_IN_REDIRECT_URIS = [*base.SIGN_IN_REDIRECT_URIS, f"{PREVIEW_ORIGIN}/auth"]

# Stand-ins for the services that have no address in the environment.
if not base.OPENBB_URL:
    MARKET_DATA_GATEWAY = "dev.markets.simulator.SimulatedMarketDataGateway"
    MARKET_DATA_US_DELAY_MINUTES = MARKET_DATA_KR_DELAY_MINUTES = 0
if not any(base.NEWS_FEED_URLS.values()):
    NEWS_GATEWAY = "dev.markets.news.InventedNewsGateway"
if not base.BROKERAGE_API_URL:
    vars().update(build_fake_brokerage_settings(f"http://127.0.0.1:{FAKE_BROKERAGE_PORT}"))
