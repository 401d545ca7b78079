import pytest

from portfolio_brief.core.throttling import ScopeThrottle


@pytest.mark.parametrize(
    ("scope", "method", "path"),
    [
        ("public", "get", "/sample"),
        ("search", "get", "/instruments?query=apple"),
        ("search", "get", "/instruments/US/AAPL"),
        ("import", "post", "/holdings/import"),
        ("import", "post", "/holdings/import/confirm"),
    ],
)
def test_request_past_the_rate_is_throttled(api_client, monkeypatch, scope, method, path):
    monkeypatch.setitem(ScopeThrottle.THROTTLE_RATES, scope, "1/min")
    getattr(api_client, method)(path)

    response = getattr(api_client, method)(path)

    assert (response.status_code, response.json()["code"]) == (429, "throttled")
