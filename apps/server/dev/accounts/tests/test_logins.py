from portfolio_brief.accounts.tests.sign_in_flow import open_sign_in_page, read_redirect_query


def test_session_token_reads_the_profile(visitor_client):
    token = visitor_client.post("/dev/sessions", {"email": "new@example.com"}).json()["token"]

    response = visitor_client.get("/profile", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == "new@example.com"


def test_session_refuses_other_domains(visitor_client):
    response = visitor_client.post("/dev/sessions", {"email": "someone@example.org"})

    assert response.status_code == 400


def test_one_tap_login_returns_to_the_app_with_a_code(client, db):
    open_sign_in_page(client)

    response = client.post("/dev/sign-in", {"email": "investor@example.com"})

    assert set(read_redirect_query(response)) == {"code", "state"}


def test_one_tap_login_refuses_other_domains(client, db):
    open_sign_in_page(client)

    response = client.post("/dev/sign-in", {"email": "someone@example.org"})

    assert response.status_code == 400
