import pytest


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("display_currency", "KRW"),
        ("language", "ko"),
        ("time_zone", "Asia/Seoul"),
        ("notify_types", ["us_close"]),
        ("push_token", "device-1"),
    ],
)
def test_patch_saves_the_field(api_client, field, value):
    api_client.patch("/profile", {field: value})

    assert api_client.get("/profile").json()[field] == value


@pytest.mark.parametrize(
    ("field", "value", "error_path"),
    [
        ("display_currency", "EUR", "display_currency"),
        ("time_zone", "Seoul", "time_zone"),
        ("notify_types", ["us_close", "hourly"], "notify_types.1"),
    ],
)
def test_patch_names_the_invalid_field(api_client, field, value, error_path):
    response = api_client.patch("/profile", {field: value})

    assert list(response.json()["errors"]) == [error_path]


def test_patch_cannot_change_the_address(api_client, user):
    response = api_client.patch("/profile", {"email": "other@example.com"})

    assert response.json()["email"] == user.email
