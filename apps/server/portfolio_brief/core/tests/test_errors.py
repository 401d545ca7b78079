import pytest


def test_missing_token_is_a_problem_response(visitor_client):
    response = visitor_client.get("/profile")

    assert response["Content-Type"] == "application/problem+json"
    assert response.json() == {
        "title": "Unauthorized",
        "status": 401,
        "code": "not_authenticated",
        "detail": "Authentication credentials were not provided.",
    }


def test_unknown_route_is_a_problem_response(visitor_client):
    assert visitor_client.get("/unknown").json()["code"] == "not_found"


@pytest.mark.parametrize("body", ["{", "[" * 100_000], ids=["truncated", "deeply nested"])
def test_malformed_json_is_a_parse_error(api_client, body):
    response = api_client.patch("/profile", body, content_type="application/json")

    assert response.json()["code"] == "parse_error"


def test_body_over_one_megabyte_is_refused_with_the_limit(api_client):
    response = api_client.patch("/profile", {"push_token": "x" * 1_048_576})

    assert (response.status_code, response.json()["limit"]) == (413, 1_048_576)
