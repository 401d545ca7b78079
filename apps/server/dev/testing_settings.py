"""The dev settings without any external service that `.env` names, for pytest and Playwright."""

import os

EXTERNAL_SERVICE_VARIABLES = [
    "AUDIO_BUCKET",
    "BROKERAGE_API_URL",
    "EMAIL_URL",
    "MARKET_CALENDAR_OVERRIDES_FILE",
    "NEWS_FEED_URLS_CRYPTO",
    "NEWS_FEED_URLS_KR",
    "NEWS_FEED_URLS_US",
    "OPENBB_URL",
    "LLM_BASE_URL",
    "SPEECH_BASE_URL",
]
os.environ.update(dict.fromkeys(EXTERNAL_SERVICE_VARIABLES, ""))

from dev.settings import *  # noqa: E402, F403
