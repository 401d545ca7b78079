"""Structured logs that hold no tokens, codes, holdings or questions."""

import logging
import traceback
from contextvars import ContextVar
from typing import Any

from pythonjsonlogger.core import RESERVED_ATTRS
from pythonjsonlogger.json import JsonFormatter

from portfolio_brief.core.http import ExternalServiceError

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)

# Django attaches the request to its records, and Celery the task's arguments.
PRIVATE_RECORD_ATTRIBUTES = ["request", "data"]


class RequestIdFilter(logging.Filter):
    def filter(self, record: logging.LogRecord) -> bool:
        record.request_id = current_request_id.get()
        return True


class RedactingJsonFormatter(JsonFormatter):
    """Logs an exception's type and stack without its message, which can quote a row's values."""

    def __init__(self) -> None:
        super().__init__(
            ["levelname", "name", "message"],
            timestamp=True,
            reserved_attrs=[*RESERVED_ATTRS, *PRIVATE_RECORD_ATTRIBUTES],
        )

    def format(self, record: logging.LogRecord) -> str:
        is_library_error = record.exc_info and not record.name.startswith("portfolio_brief.")
        if is_library_error or hasattr(record, "request"):
            # Libraries interpolate the exception or the request path into the message.
            record.args = None
        return super().format(record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        exception_type, exception, stack = exc_info
        summary = exception_type.__qualname__
        if isinstance(exception, ExternalServiceError):
            summary += f": {exception}"
        return "".join([*traceback.format_tb(stack), summary])
