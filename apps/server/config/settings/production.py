"""The default settings. They refuse to load while the environment is incomplete or unsafe."""

import os
from urllib.parse import urlsplit

from config.settings.validation import validate_environment

validate_environment(os.environ)

from config.settings import base  # noqa: E402
from config.settings.base import *  # noqa: E402, F403

ALLOWED_HOSTS = [urlsplit(base.PUBLIC_URL).hostname]
CSRF_TRUSTED_ORIGINS = [base.PUBLIC_URL]
CSRF_COOKIE_SECURE = True
SESSION_COOKIE_SECURE = True
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = ["^health$", "^ready$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
if base.TRUSTED_PROXY_COUNT:
    SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
