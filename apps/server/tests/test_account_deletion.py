from datetime import timedelta
from pathlib import Path
from unittest.mock import patch

import pytest
from allauth.account.models import EmailAddress
from django.apps import apps
from django.core.files.storage import FileSystemStorage, default_storage
from django.utils import timezone

from portfolio_brief.accounts.models import User
from portfolio_brief.accounts.tests.clients import create_api_client
from portfolio_brief.accounts.tests.sign_in_flow import obtain_authorization_code
from portfolio_brief.core.cleanup import process_due_cleanups
from portfolio_brief.core.models import CleanupRecord

USER_MODELS = {
    model
    for model in apps.get_models()
    for field in model._meta.concrete_fields
    if field.related_model is User or field.attname == "user_id"
}


@pytest.fixture
def delete_account(api_client, run_on_commit):
    def delete():
        with run_on_commit():
            assert api_client.delete("/account").status_code == 204

    return delete


@pytest.fixture
def _use_every_table(client, user, owned_ids):
    obtain_authorization_code(client, user.email)


def get_populated_models():
    return {model for model in {User, *USER_MODELS} if model.objects.exists()}


def list_audio_files():
    return list(Path(default_storage.location).rglob("*.m4a"))


@pytest.mark.usefixtures("_use_every_table")
def test_fixture_populates_every_model_that_refers_to_a_user():
    """A new table fails this test until the fixture uses it, so the next test covers it."""
    assert get_populated_models() == {User, EmailAddress, *USER_MODELS}


@pytest.mark.usefixtures("_use_every_table")
def test_deletion_leaves_no_row_of_the_user(delete_account):
    delete_account()

    assert get_populated_models() == set()


def test_deletion_removes_the_audio_files(owned_ids, delete_account):
    file_count_before = len(list_audio_files())

    delete_account()

    assert (file_count_before, len(list_audio_files())) == (1, 0)


def test_audio_is_removed_once_storage_recovers(owned_ids, delete_account, time_machine):
    with patch.object(FileSystemStorage, "delete", side_effect=OSError):
        delete_account()
    time_machine.move_to(timezone.now() + timedelta(minutes=2))

    process_due_cleanups()

    assert (list_audio_files(), CleanupRecord.objects.count()) == ([], 0)


def test_deletion_keeps_other_accounts(other_user, delete_account):
    other_client = create_api_client(other_user)
    other_client.post("/holdings", {"symbol": "USD", "market": "CASH", "quantity": "5"})

    delete_account()

    assert other_client.get("/portfolio").json()["total_value"]["usd"] == "5.00"
