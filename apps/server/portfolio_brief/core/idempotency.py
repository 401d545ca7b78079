"""`Idempotency-Key` support: a retried request repeats its response, not its effect."""

import hashlib
from collections.abc import Callable
from datetime import timedelta
from functools import wraps
from http import HTTPStatus
from typing import Any

from django.db import transaction
from django.utils import timezone
from rest_framework.request import Request
from rest_framework.response import Response

from portfolio_brief.core.errors import ProblemError
from portfolio_brief.core.models import IdempotencyRecord

HEADER_NAME = "Idempotency-Key"
MAX_KEY_LENGTH = 128
RETENTION = timedelta(days=2)

ViewMethod = Callable[..., Response]


class IdempotencyKeyReusedError(ProblemError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY.value
    default_code = "idempotency_key_reused"
    default_detail = "The Idempotency-Key was already used with a different request."


def idempotent(view_method: ViewMethod) -> ViewMethod:
    """Run a view method once per user and key, in one transaction with its stored response.

    A concurrent duplicate waits on the unique index. A raised error stores nothing.
    """

    @wraps(view_method)
    def run_once(view: Any, request: Request, *args: Any, **kwargs: Any) -> Response:
        key = request.headers.get(HEADER_NAME)
        if not key:
            return view_method(view, request, *args, **kwargs)
        if len(key) > MAX_KEY_LENGTH or not key.isprintable():
            detail = f"{HEADER_NAME} must be at most {MAX_KEY_LENGTH} printable characters."
            raise ProblemError(detail, "invalid_idempotency_key", limit=MAX_KEY_LENGTH)

        request_hash = hashlib.sha256(ascii((request.path, request.data)).encode()).hexdigest()
        with transaction.atomic():
            record, is_new = IdempotencyRecord.objects.get_or_create(
                user_id=str(request.user.pk), key=key, defaults={"request_hash": request_hash}
            )
            if record.request_hash != request_hash:
                raise IdempotencyKeyReusedError
            if not is_new:
                return Response(record.response_body, status=record.response_status)
            response = view_method(view, request, *args, **kwargs)
            record.response_status = response.status_code
            record.response_body = response.data
            record.save(update_fields=["response_status", "response_body"])
            return response

    return run_once


def delete_expired_records() -> None:
    IdempotencyRecord.objects.filter(created_at__lt=timezone.now() - RETENTION).delete()
