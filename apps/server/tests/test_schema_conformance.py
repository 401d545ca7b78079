"""Schemathesis sends valid and invalid requests to every operation of the OpenAPI file."""

import pytest
import schemathesis
from django.conf import settings as django_settings
from django.core.signals import request_finished, request_started
from django.db import close_old_connections
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from config.wsgi import application
from portfolio_brief.accounts.tokens import issue_token
from portfolio_brief.core.throttling import ScopeThrottle

schema = schemathesis.openapi.from_path(django_settings.BASE_DIR / "openapi.json")
schema.app = application


@pytest.fixture(autouse=True)
def _keep_the_test_transaction_open(owned_ids):
    """Stop requests from closing the connection. The client in `owned_ids` would undo this."""
    request_started.disconnect(close_old_connections)
    request_finished.disconnect(close_old_connections)
    yield
    request_started.connect(close_old_connections)
    request_finished.connect(close_old_connections)


@pytest.fixture(autouse=True)
def _disable_rate_limits(monkeypatch):
    for scope in ScopeThrottle.THROTTLE_RATES:
        monkeypatch.setitem(ScopeThrottle.THROTTLE_RATES, scope, None)


@pytest.fixture
def token(user):
    return issue_token(user)


@schema.parametrize()
@settings(max_examples=20, suppress_health_check=list(HealthCheck))
def test_response_is_within_the_schema_and_no_server_error(case, token, owned_ids):
    for name in case.path_parameters:
        if name.endswith("id"):
            case.path_parameters[name] = getattr(owned_ids, case.path.split("/")[1])

    case.call_and_validate(
        headers={"Authorization": f"Bearer {token}"},
        checks=[not_a_server_error, content_type_conformance, response_schema_conformance],
    )
