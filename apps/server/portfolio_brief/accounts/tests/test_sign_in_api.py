from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from portfolio_brief.accounts.models import DeviceToken, User
from portfolio_brief.accounts.tests.factories import UserFactory
from portfolio_brief.accounts.tests.sign_in_flow import (
    exchange_code,
    obtain_authorization_code,
    start_sign_in,
)

pytestmark = pytest.mark.django_db


def test_new_address_signs_up_and_gets_a_working_token(client):
    token = exchange_code(client, obtain_authorization_code(client)).json()["token"]

    response = client.get("/profile", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == "new@example.com"


def test_token_is_stored_hashed(client):
    token = exchange_code(client, obtain_authorization_code(client)).json()["token"]

    assert token not in str(DeviceToken.objects.values().get())


def test_start_refuses_an_unlisted_redirect_uri(client):
    response = start_sign_in(client, redirect_uri="https://example.org/auth")

    assert response.json()["errors"]["redirect_uri"][0]["code"] == "not_allowed"


def test_code_works_once(client):
    code = obtain_authorization_code(client)
    exchange_code(client, code)

    response = exchange_code(client, code)

    assert response.json()["code"] == "invalid_authorization_code"


def test_code_requires_its_verifier(client):
    response = exchange_code(client, obtain_authorization_code(client), code_verifier="x" * 43)

    assert response.json()["code"] == "invalid_authorization_code"


def test_code_expires_after_two_minutes(client):
    code = obtain_authorization_code(client)

    with time_machine.travel(timezone.now() + timedelta(minutes=3)):
        response = exchange_code(client, code)

    assert response.json()["code"] == "invalid_authorization_code"


def test_new_account_adopts_the_preferences_of_the_device(client):
    preferences = {"time_zone": "Asia/Seoul", "language": "ko", "display_currency": "KRW"}

    exchange_code(client, obtain_authorization_code(client), **preferences)

    assert User.objects.values(*preferences).get() == preferences


def test_unknown_device_time_zone_does_not_prevent_sign_in(client):
    response = exchange_code(client, obtain_authorization_code(client), time_zone="GMT+09:00")

    assert (response.status_code, User.objects.get().time_zone) == (200, "America/New_York")


def test_existing_account_keeps_its_display_currency(client):
    user = UserFactory(display_currency="USD", last_active_at=timezone.now())

    exchange_code(client, obtain_authorization_code(client, user.email), display_currency="KRW")

    assert User.objects.get().display_currency == "USD"


def test_twenty_first_start_in_a_minute_is_throttled(client):
    status_codes = [start_sign_in(client).status_code for _ in range(21)]

    assert status_codes == [200] * 20 + [429]
