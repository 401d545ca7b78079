"""Settings shared by production and development. `.env.example` documents each variable."""

from pathlib import Path

import environ

from config.settings.api import *  # noqa: F403
from config.settings.external_services import *  # noqa: F403
from config.settings.logs import *  # noqa: F403
from config.settings.sign_in import *  # noqa: F403

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]
SECRET_KEY = env.str("SECRET_KEY")
PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
DATA_UPLOAD_MAX_MEMORY_SIZE = 1024 * 1024

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "portfolio_brief.core",
    "portfolio_brief.accounts",
    "portfolio_brief.markets",
    "portfolio_brief.portfolio",
    "portfolio_brief.generation",
    "portfolio_brief.briefs",
    "portfolio_brief.notes",
    "portfolio_brief.reviews",
    "portfolio_brief.ask",
    "portfolio_brief.brokerage",
    "allauth",
    "allauth.account",
    "anymail",
    "drf_spectacular",
    "rest_framework",
]

MIDDLEWARE = [
    "portfolio_brief.core.middleware.RequestLogMiddleware",
    "portfolio_brief.core.middleware.NoStoreMiddleware",
    "portfolio_brief.core.middleware.BodySizeLimitMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "allauth.account.middleware.AccountMiddleware",
]

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {"context_processors": ["django.template.context_processors.request"]},
    }
]

TIME_ZONE = "UTC"
LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("ko", "한국어")]

DATABASES = {"default": env.db("DATABASE_URL")}
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=8),
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

REDIS_URL: str = env.str("REDIS_URL")
# Installations that share a Redis server use different databases, and so different keys.
REDIS_KEY_PREFIX: str = env.str("REDIS_KEY_PREFIX", default=DATABASES["default"]["NAME"])

_REDIS_CACHE = {
    "BACKEND": "django_redis.cache.RedisCache",
    "LOCATION": REDIS_URL,
    "KEY_PREFIX": REDIS_KEY_PREFIX,
}
_REDIS_TIMEOUTS = {"SOCKET_CONNECT_TIMEOUT": 0.5, "SOCKET_TIMEOUT": 0.5}
CACHES = {
    # Raises when Redis is down, so that sign-in never runs without its rate limits.
    "default": {**_REDIS_CACHE, "OPTIONS": _REDIS_TIMEOUTS},
    # Reports a miss when Redis is down, so that reads continue from PostgreSQL.
    "optional": {**_REDIS_CACHE, "OPTIONS": {**_REDIS_TIMEOUTS, "IGNORE_EXCEPTIONS": True}},
}

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {
            "hosts": [{"address": REDIS_URL, "socket_connect_timeout": 0.5}],
            "prefix": REDIS_KEY_PREFIX,
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:",
    "visibility_timeout": 3600,
    "socket_connect_timeout": 0.5,
    "max_retries": 0,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# Job state is in PostgreSQL, and the periodic dispatchers republish what a failed publish lost.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_DEFAULT_QUEUE = "scheduled"
# Leases must be longer than the time limit, and shorter than the visibility timeout.
CELERY_TASK_SOFT_TIME_LIMIT = 270
CELERY_TASK_TIME_LIMIT = 285
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

AUDIO_BUCKET: str = env.str("AUDIO_BUCKET", default="")
_S3_STORAGE = {
    "BACKEND": "storages.backends.s3.S3Storage",
    "OPTIONS": {
        "bucket_name": AUDIO_BUCKET,
        "endpoint_url": env.str("AUDIO_BUCKET_ENDPOINT_URL", default="") or None,
        "signature_version": "s3v4",
    },
}
_DIRECTORY_STORAGE = {
    "BACKEND": "django.core.files.storage.FileSystemStorage",
    "OPTIONS": {"location": env.str("AUDIO_DIRECTORY", default="")},
}
STORAGES = {"default": _S3_STORAGE if AUDIO_BUCKET else _DIRECTORY_STORAGE}

EMAIL_BACKEND = env.str("EMAIL_BACKEND", default="django.core.mail.backends.smtp.EmailBackend")
if env.str("EMAIL_URL", default=""):
    vars().update(env.email("EMAIL_URL"))
EMAIL_TIMEOUT = 10
ANYMAIL = env.json("ANYMAIL", default={})
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")
