from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from portfolio_brief.accounts.models import User
from portfolio_brief.accounts.tests.sign_in_flow import (
    open_sign_in_page,
    read_redirect_query,
    request_mailed_code,
)

pytestmark = pytest.mark.django_db


def test_correct_code_redirects_to_the_app_with_its_state(client):
    response = client.post("/auth/code", {"code": request_mailed_code(client)})

    assert response["Location"].startswith("portfoliobrief://auth?code=")
    assert read_redirect_query(response)["state"] == "app-state"


def test_code_is_accepted_with_spaces(client):
    code = request_mailed_code(client)

    response = client.post("/auth/code", {"code": f" {code[:4]} {code[4:]} "})

    assert "code" in read_redirect_query(response)


def test_browser_is_signed_out_afterwards(client):
    client.post("/auth/code", {"code": request_mailed_code(client)})

    assert dict(client.session) == {}


def test_address_in_another_case_is_the_same_account(client, user):
    request_mailed_code(client, f" {user.email.upper()} ")

    assert User.objects.count() == 1


def test_page_uses_the_language_of_the_app(client):
    response = open_sign_in_page(client, language="ko")

    assert "이메일을 알려 주세요" in response.text


def test_mail_uses_the_language_of_the_app(client, mailoutbox):
    code = request_mailed_code(client, language="ko")

    assert mailoutbox[0].subject == f"Portfolio Brief 인증 코드: {code}"


def test_invalid_address_keeps_the_input_as_text(client):
    open_sign_in_page(client)

    response = client.post("/auth/email", {"email": "<b>name"})

    assert "Enter an email address" in response.text
    assert 'value="&lt;b&gt;name"' in response.text


def test_wrong_code_shows_an_error(client):
    request_mailed_code(client)

    response = client.post("/auth/code", {"code": "wrong"})

    assert "That code isn’t right." in response.text


def test_three_wrong_codes_invalidate_the_code(client):
    code = request_mailed_code(client)
    for _ in range(3):
        client.post("/auth/code", {"code": "wrong"})

    response = client.post("/auth/code", {"code": code}, follow=True)

    assert "That code no longer works." in response.text


def test_mailed_code_expires_after_ten_minutes(client):
    code = request_mailed_code(client)

    with time_machine.travel(timezone.now() + timedelta(minutes=11)):
        response = client.post("/auth/code", {"code": code}, follow=True)

    assert "That code no longer works." in response.text


def test_another_address_can_be_entered_while_a_code_is_pending(client, mailoutbox):
    request_mailed_code(client, "typo@example.com")

    client.post("/auth/email", {"email": "correct@example.com"})

    assert mailoutbox[-1].to == ["correct@example.com"]


def test_sixth_code_for_one_address_is_refused(client, mailoutbox):
    open_sign_in_page(client)

    responses = [client.post("/auth/email", {"email": "new@example.com"}) for _ in range(6)]

    assert len(mailoutbox) == 5
    assert "Too many codes" in responses[-1].text


def test_account_deleted_before_the_code_is_entered_gets_no_code(client):
    code = request_mailed_code(client)
    User.objects.all().delete()

    response = client.post("/auth/code", {"code": code})

    assert "code" not in read_redirect_query(response)


@pytest.mark.parametrize("path", ["/auth/email", "/auth/code", "/auth/authorize?request=altered"])
def test_page_without_a_started_sign_in_says_it_expired(client, path):
    response = client.get(path)

    assert response.status_code == 400
    assert "This sign-in has expired" in response.text


def test_mail_failure_shows_the_unavailable_page(client, monkeypatch):
    def refuse_connection(*args, **kwargs):
        raise ConnectionRefusedError

    open_sign_in_page(client)
    monkeypatch.setattr("django.core.mail.EmailMessage.send", refuse_connection)

    response = client.post("/auth/email", {"email": "new@example.com"})

    assert response.status_code == 503
