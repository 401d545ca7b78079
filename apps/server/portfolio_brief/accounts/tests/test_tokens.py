from datetime import timedelta

import time_machine
from django.utils import timezone

from portfolio_brief.accounts.models import DeviceToken, User
from portfolio_brief.accounts.tasks import prune_sign_in_data
from portfolio_brief.accounts.tests.clients import create_api_client


def travel_days(day_count):
    return time_machine.travel(timezone.now() + timedelta(days=day_count))


def test_sign_out_revokes_the_token(api_client):
    api_client.post("/auth/signout")

    assert api_client.get("/profile").status_code == 401


def test_sign_out_keeps_other_devices_signed_in(api_client, user):
    other_device = create_api_client(user)

    api_client.post("/auth/signout")

    assert other_device.get("/profile").status_code == 200


def test_token_expires_after_ninety_idle_days(api_client):
    with travel_days(91):
        assert api_client.get("/profile").status_code == 401


def test_use_extends_the_token(api_client):
    with travel_days(60):
        api_client.get("/profile")

    with travel_days(120):
        assert api_client.get("/profile").status_code == 200


def test_pruning_deletes_idle_tokens(api_client):
    with travel_days(91):
        prune_sign_in_data()

    assert not DeviceToken.objects.exists()


def test_pruning_deletes_only_users_who_never_signed_in(api_client, user, other_user):
    with travel_days(2):
        prune_sign_in_data()

    assert list(User.objects.all()) == [user]
