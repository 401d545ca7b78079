"""One JSON object per line on standard error."""

import environ

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "filters": {"request_id": {"()": "portfolio_brief.core.logs.RequestIdFilter"}},
    "formatters": {"json": {"()": "portfolio_brief.core.logs.RedactingJsonFormatter"}},
    "handlers": {
        "stderr": {"class": "logging.StreamHandler", "filters": ["request_id"], "formatter": "json"}
    },
    "root": {"handlers": ["stderr"], "level": environ.Env().str("LOG_LEVEL", default="INFO")},
    "loggers": {
        "django": {"handlers": [], "level": "WARNING"},
        # These log URLs or task arguments, which can name a holding, a code or a signature.
        "django.request": {"level": "ERROR"},
        "httpx": {"level": "WARNING"},
        "httpcore": {"level": "WARNING"},
        "botocore": {"level": "WARNING"},
        "celery": {"level": "WARNING"},
    },
}
