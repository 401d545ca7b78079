from base64 import b64encode

import pytest


@pytest.mark.parametrize(
    ("path", "position"),
    [("/briefs", b"abc"), ("/briefs", b"0001-01-01 00:00:00%2B23:00"), ("/ask", b"abc")],
)
def test_cursor_with_an_invalid_position_is_not_found(api_client, path, position):
    response = api_client.get(path, {"cursor": b64encode(b"p=" + position).decode()})

    assert response.json()["code"] == "not_found"
