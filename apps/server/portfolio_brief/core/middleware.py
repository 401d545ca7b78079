import logging
import secrets
from collections.abc import Callable
from time import perf_counter

from django.conf import settings
from django.http import HttpRequest, HttpResponse

from portfolio_brief.core.errors import render_problem
from portfolio_brief.core.logs import current_request_id

logger = logging.getLogger("portfolio_brief.requests")

GetResponse = Callable[[HttpRequest], HttpResponse]


class RequestLogMiddleware:
    """Gives each request an id, and logs its route pattern: a path can name a holding."""

    def __init__(self, get_response: GetResponse) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        request_id = secrets.token_hex(8)
        reset_token = current_request_id.set(request_id)
        start_time = perf_counter()
        response = self.get_response(request)
        response["X-Request-Id"] = request_id
        logger.info(
            "Request handled",
            extra={
                "method": request.method,
                "route": request.resolver_match.route if request.resolver_match else None,
                "status": response.status_code,
                "duration_ms": round((perf_counter() - start_time) * 1000, 1),
            },
        )
        current_request_id.reset(reset_token)
        return response


class NoStoreMiddleware:
    """Keeps responses out of the phone's HTTP cache, which outlives sign-out and deletion."""

    def __init__(self, get_response: GetResponse) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        response = self.get_response(request)
        response.setdefault("Cache-Control", "no-store")
        return response


class BodySizeLimitMiddleware:
    """Refuses an oversized body from its Content-Length, before it is parsed."""

    def __init__(self, get_response: GetResponse) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        limit = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        content_length = str(request.META.get("CONTENT_LENGTH", ""))
        if content_length.isdecimal() and int(content_length) > limit:
            detail = f"The request body exceeds the limit of 1 MB ({limit} bytes)."
            return render_problem(413, "body_too_large", detail, limit=limit)
        return self.get_response(request)
