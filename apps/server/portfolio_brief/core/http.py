"""The one way to call an external service: a deadline, a size limit and retries with backoff."""

import ssl
from functools import cache
from math import inf
from time import monotonic, sleep
from typing import Any

import httpx
import tenacity

RETRYABLE_STATUS_CODES = {429, 502, 503, 504}
MAX_RETRY_DELAY_SECONDS = 10
DEFAULT_MAX_RESPONSE_BYTES = 32 * 1024 * 1024

_get_backoff_delay = tenacity.wait_random_exponential(multiplier=0.5, max=MAX_RETRY_DELAY_SECONDS)


class ExternalServiceError(Exception):
    """An external service is unreachable, too slow, or returned an unusable response."""


def send_request(
    method: str,
    url: str,
    *,
    timeout_seconds: float,
    total_timeout_seconds: float = inf,
    max_attempts: int = 3,
    max_response_bytes: int = DEFAULT_MAX_RESPONSE_BYTES,
    **request_options: Any,
) -> httpx.Response:
    """Return the last response, whatever its status. `timeout_seconds` applies to each attempt.

    No retry starts after `total_timeout_seconds`.
    Raises `ExternalServiceError` when there is no complete response within the limits.
    """
    retrying = tenacity.Retrying(
        stop=tenacity.stop_after_attempt(max_attempts)
        | tenacity.stop_before_delay(total_timeout_seconds),
        wait=_get_retry_delay,
        sleep=sleep,
        retry=tenacity.retry_if_exception_type(httpx.TransportError)
        | tenacity.retry_if_result(lambda result: result.status_code in RETRYABLE_STATUS_CODES),
        retry_error_callback=lambda state: state.outcome and state.outcome.result(),
    )
    try:
        return retrying(
            _send_once, method, url, timeout_seconds, max_response_bytes, request_options
        )
    except httpx.HTTPError as error:
        host = httpx.URL(url).host
        raise ExternalServiceError(f"{method} to {host} failed: {type(error).__name__}") from error


def _send_once(
    method: str,
    url: str,
    timeout_seconds: float,
    max_response_bytes: int,
    request_options: dict[str, Any],
) -> httpx.Response:
    deadline = monotonic() + timeout_seconds
    body = bytearray()
    with httpx.stream(
        method, url, timeout=timeout_seconds, verify=_get_ssl_context(), **request_options
    ) as response:
        for chunk in response.iter_bytes():
            body += chunk
            if len(body) > max_response_bytes:
                raise ExternalServiceError(f"The response exceeds {max_response_bytes} bytes.")
            if monotonic() > deadline:
                raise httpx.ReadTimeout(f"The response took over {timeout_seconds} seconds.")
    headers = response.headers.copy()
    headers.pop("content-encoding", None)  # `body` is already decoded.
    return httpx.Response(
        response.status_code, headers=headers, content=bytes(body), request=response.request
    )


def _get_retry_delay(state: tenacity.RetryCallState) -> float:
    if state.outcome is not None and not state.outcome.failed:
        retry_after = state.outcome.result().headers.get("retry-after", "")
        if retry_after.isdecimal():
            return min(int(retry_after), MAX_RETRY_DELAY_SECONDS)
    return _get_backoff_delay(state)


@cache
def _get_ssl_context() -> ssl.SSLContext:
    return httpx.create_ssl_context()
