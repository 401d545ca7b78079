import io
import json
import logging

import pytest

from portfolio_brief.core.errors import ServiceUnavailableError
from portfolio_brief.core.logs import RedactingJsonFormatter, RequestIdFilter


@pytest.fixture
def log_output(caplog):
    """What the production handler would write."""
    caplog.set_level(logging.INFO)
    output = io.StringIO()
    handler = logging.StreamHandler(output)
    handler.setFormatter(RedactingJsonFormatter())
    handler.addFilter(RequestIdFilter())
    logging.root.addHandler(handler)
    yield output
    logging.root.removeHandler(handler)


def test_request_log_has_the_id_of_the_response(api_client, log_output):
    response = api_client.get("/profile")

    assert json.loads(log_output.getvalue())["request_id"] == response["X-Request-Id"]


def test_request_log_has_the_route_and_not_the_symbol(api_client, log_output):
    api_client.get("/instruments/US/NVDA/history?range=1W")

    assert "history" in log_output.getvalue()
    assert "NVDA" not in log_output.getvalue()


def test_unavailable_service_is_logged_without_the_symbol(api_client, log_output, monkeypatch):
    def raise_error(*args):
        raise ServiceUnavailableError

    monkeypatch.setattr("rest_framework.views.APIView.check_throttles", raise_error)

    api_client.get("/instruments/US/NVDA")

    assert "503" in log_output.getvalue()
    assert "NVDA" not in log_output.getvalue()


def test_server_error_logs_its_type_without_values(api_client, log_output, monkeypatch):
    def raise_error(user, values):
        raise ValueError(values)

    monkeypatch.setattr("portfolio_brief.accounts.views.update_profile", raise_error)
    api_client.raise_request_exception = False

    api_client.patch("/profile", {"push_token": "private-value"})

    assert "ValueError" in log_output.getvalue()
    assert "private-value" not in log_output.getvalue()
