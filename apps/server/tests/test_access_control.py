"""Every production route is listed here, or is derived from the URL configuration."""

import re

import pytest
from django.urls import get_resolver
from drf_spectacular.generators import EndpointEnumerator

from portfolio_brief.accounts.tests.clients import create_api_client

PUBLIC_OPERATIONS = {
    ("GET", "/health"),
    ("GET", "/ready"),
    ("GET", "/sample"),
    ("POST", "/auth/start"),
    ("POST", "/auth/callback"),
}
# These are outside DRF: the sign-in pages, and audio, which requires a signature.
PLAIN_ROUTES = {"auth/authorize", "auth/email", "auth/code", "briefs/<uuid:brief_id>/audio.m4a"}
REQUEST_BODY = {"quantity": "9", "date": "2027-01-08", "code": "code", "state": "state"}

ENDPOINTS = EndpointEnumerator(urlconf="config.urls").get_api_endpoints()
PRIVATE_OPERATIONS = sorted(
    {(method, path) for path, _, method, _ in ENDPOINTS} - PUBLIC_OPERATIONS
)
OBJECT_OPERATIONS = [(method, path) for method, path in PRIVATE_OPERATIONS if "id}" in path]
COLLECTION_PATHS = [
    path for method, path in PRIVATE_OPERATIONS if method == "GET" and "{" not in path
]


def fill_path(path, owned_ids):
    collection = path.split("/")[1]
    path = re.sub(r"\{\w*id\}", lambda _: getattr(owned_ids, collection), path)
    return path.format(market="US", symbol="AAPL")


def send_request(client, method, path):
    return getattr(client, method.lower())(path, None if method == "GET" else REQUEST_BODY)


def test_every_route_outside_drf_is_known():
    routes = [
        route
        for resolver in get_resolver("config.urls").url_patterns
        for route in resolver.url_patterns
    ]

    plain_routes = {str(route.pattern) for route in routes if not hasattr(route.callback, "cls")}

    assert plain_routes == PLAIN_ROUTES


def test_every_private_operation_requires_a_token(visitor_client, owned_ids):
    status_codes = {
        (method, path): send_request(visitor_client, method, fill_path(path, owned_ids)).status_code
        for method, path in PRIVATE_OPERATIONS
    }

    # A visitor may read the sample's briefs, so a user's brief is merely not found.
    assert status_codes == {**dict.fromkeys(PRIVATE_OPERATIONS, 401), ("GET", "/briefs/{id}"): 404}


def test_objects_of_another_user_are_not_found(other_user, owned_ids):
    other_client = create_api_client(other_user)

    status_codes = {
        (method, path): send_request(other_client, method, fill_path(path, owned_ids)).status_code
        for method, path in OBJECT_OPERATIONS
    }

    assert status_codes == dict.fromkeys(OBJECT_OPERATIONS, 404)


@pytest.mark.parametrize("path", COLLECTION_PATHS)
def test_collection_holds_nothing_of_another_user(user, other_user, owned_ids, path):
    private_values = [user.email, "COST", "Costco", *vars(owned_ids).values()]

    response_text = create_api_client(other_user).get(path).content.decode()

    assert [value for value in private_values if value in response_text] == []


def test_audio_requires_its_signature(visitor_client, owned_ids):
    response = visitor_client.get(f"/briefs/{owned_ids.briefs}/audio.m4a")

    assert response.status_code == 404
