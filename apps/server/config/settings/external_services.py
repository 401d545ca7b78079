"""Addresses of the external services, and the adapter class for each."""

import environ

env = environ.Env()

# Each function makes one real call for `manage.py check_services`.
SERVICE_CHECKS = {
    "PostgreSQL": "portfolio_brief.core.service_checks.check_database",
    "Redis": "portfolio_brief.core.service_checks.check_redis",
    "Storage": "portfolio_brief.core.service_checks.check_storage",
    "Mail": "portfolio_brief.core.service_checks.check_mail",
    "Market data": "portfolio_brief.markets.service_checks.check_market_data",
    "News": "portfolio_brief.markets.service_checks.check_news",
    "Language model": "portfolio_brief.generation.service_checks.check_language_model",
    "Speech": "portfolio_brief.generation.service_checks.check_speech",
    "Brokerage": "portfolio_brief.brokerage.service_checks.check_brokerage",
}

# Market data and news
MARKET_DATA_GATEWAY = "portfolio_brief.markets.gateways.openbb.OpenBbGateway"
OPENBB_URL: str = env.str("OPENBB_URL", default="").rstrip("/")
OPENBB_FUNDS_URL: str = env.str("OPENBB_FUNDS_URL", default="").rstrip("/")
OPENBB_PROVIDER: str = env.str("OPENBB_PROVIDER", default="")
OPENBB_USERNAME: str = env.str("OPENBB_USERNAME", default="")
OPENBB_PASSWORD: str = env.str("OPENBB_PASSWORD", default="")
OPENBB_TIMEOUT_SECONDS: float = env.float("OPENBB_TIMEOUT_SECONDS", default=25)
MARKET_DATA_US_DELAY_MINUTES: int = env.int("MARKET_DATA_US_DELAY_MINUTES", default=0)
MARKET_DATA_KR_DELAY_MINUTES: int = env.int("MARKET_DATA_KR_DELAY_MINUTES", default=20)
MARKET_CALENDAR_OVERRIDES_FILE: str = env.str("MARKET_CALENDAR_OVERRIDES_FILE", default="")
NEWS_GATEWAY = "portfolio_brief.markets.gateways.feeds.FeedNewsGateway"
NEWS_FEED_URLS: dict[str, list[str]] = {
    "US": env.str("NEWS_FEED_URLS_US", default="").split(),
    "KOSPI": env.str("NEWS_FEED_URLS_KR", default="").split(),
    "KOSDAQ": env.str("NEWS_FEED_URLS_KR", default="").split(),
    "CRYPTO": env.str("NEWS_FEED_URLS_CRYPTO", default="").split(),
}

# Language model and speech
LLM_BASE_URL: str = env.str("LLM_BASE_URL", default="")
LLM_MODEL: str = env.str("LLM_MODEL", default="")
LLM_API_KEY: str = env.str("LLM_API_KEY", default="")
SPEECH_BASE_URL: str = env.str("SPEECH_BASE_URL", default="")
SPEECH_MODEL: str = env.str("SPEECH_MODEL", default="")
SPEECH_VOICE: str = env.str("SPEECH_VOICE", default="")
SPEECH_VOICE_KO: str = env.str("SPEECH_VOICE_KO", default="") or SPEECH_VOICE
SPEECH_API_KEY: str = env.str("SPEECH_API_KEY", default="")
SPEECH_SYNTHESIZER = (
    "portfolio_brief.generation.speech.synthesizers.HttpSynthesizer"
    if SPEECH_BASE_URL
    else "portfolio_brief.generation.speech.synthesizers.EspeakSynthesizer"
)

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
