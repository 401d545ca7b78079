import gzip

import httpx
import pytest

from portfolio_brief.core import http
from portfolio_brief.core.http import ExternalServiceError, send_request

URL = "http://127.0.0.1:1/resource"


def get_resource(**options):
    return send_request("GET", URL, timeout_seconds=1, **options)


@pytest.mark.parametrize("failure", [httpx.Response(429), httpx.Response(503), httpx.ReadTimeout])
def test_transient_failure_is_retried(respx_mock, failure):
    respx_mock.get(URL).side_effect = [failure, httpx.Response(200, text="body")]

    assert get_resource().text == "body"


def test_client_error_is_returned_without_a_retry(respx_mock):
    route = respx_mock.get(URL).respond(400)

    response = get_resource()

    assert (response.status_code, route.call_count) == (400, 1)


def test_last_response_is_returned_after_three_attempts(respx_mock):
    route = respx_mock.get(URL).respond(503)

    response = get_resource()

    assert (response.status_code, route.call_count) == (503, 3)


@pytest.mark.parametrize(("header", "expected_delay"), [("3", 3), ("3600", 10)])
def test_retry_after_sets_the_delay_up_to_a_limit(respx_mock, monkeypatch, header, expected_delay):
    delays = []
    monkeypatch.setattr(http, "sleep", delays.append)
    respx_mock.get(URL).respond(429, headers={"Retry-After": header})

    get_resource(max_attempts=2)

    assert delays == [expected_delay]


def test_unreachable_service_raises_without_the_path(respx_mock):
    respx_mock.get(URL).side_effect = httpx.ConnectError

    with pytest.raises(ExternalServiceError, match=r"^GET to 127\.0\.0\.1 failed: ConnectError$"):
        get_resource()


def test_oversized_response_raises(respx_mock):
    respx_mock.get(URL).respond(content=b"x" * 11)

    with pytest.raises(ExternalServiceError, match="exceeds 10 bytes"):
        get_resource(max_response_bytes=10)


def test_response_that_streams_past_the_deadline_raises(respx_mock, monkeypatch):
    monkeypatch.setattr(http, "monotonic", iter([0, 2]).__next__)
    respx_mock.get(URL).respond(content=b"late")

    with pytest.raises(ExternalServiceError, match="ReadTimeout"):
        get_resource(max_attempts=1)


def test_compressed_response_is_decoded_once(respx_mock):
    respx_mock.get(URL).respond(
        content=gzip.compress(b"body"), headers={"Content-Encoding": "gzip"}
    )

    assert get_resource().text == "body"
