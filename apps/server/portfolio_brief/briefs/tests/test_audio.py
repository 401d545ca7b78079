from datetime import timedelta
from urllib.parse import parse_qs, urlsplit

import pytest
from django.core.files.storage import FileSystemStorage, default_storage

from portfolio_brief.briefs.audio import services
from portfolio_brief.briefs.audio.storage import build_audio_url, save_audio
from portfolio_brief.briefs.jobs import build_job
from portfolio_brief.briefs.models import Brief
from portfolio_brief.briefs.tasks import prune_briefs
from portfolio_brief.briefs.tests.factories import FRIDAY_US_CLOSE, BriefFactory
from portfolio_brief.briefs.tests.fakes import SilentSynthesizer, run_commit_hooks
from portfolio_brief.core.models import CleanupRecord
from portfolio_brief.core.tasks import run_due_cleanups
from portfolio_brief.generation.speech.synthesizers import SpeechError

pytestmark = pytest.mark.usefixtures("db", "broker")


def raise_error(error):
    def fail(*args, **kwargs):
        raise error

    return fail


def create_recorded_brief(**fields):
    brief = BriefFactory(audio_status="ready", audio_updated_at=FRIDAY_US_CLOSE, **fields)
    brief.audio_key = save_audio(brief, b"0123456789")
    brief.save()
    return brief


@pytest.fixture
def open_brief(api_client):
    def get_brief(brief):
        with run_commit_hooks():
            return api_client.get(f"/briefs/{brief.id}").json()

    return get_brief


def test_opening_a_brief_records_its_audio(user, open_brief, broker):
    brief = BriefFactory(user=user)
    open_brief(brief)

    broker.deliver_all()

    body = open_brief(brief)
    assert body["audio_status"] == "ready"
    assert urlsplit(body["audio_url"]).path == f"/briefs/{brief.id}/audio.m4a"
    assert body["paragraph_timings"][1]["end"] == body["audio_duration"]


def test_opening_a_brief_twice_requests_one_recording(user, open_brief, broker):
    brief = BriefFactory(user=user)

    open_brief(brief)
    open_brief(brief)

    assert len(broker.messages) == 1


def test_opening_moves_waiting_audio_to_the_interactive_queue(user, open_brief, broker):
    brief = BriefFactory(user=user, **build_job("audio", "audio", FRIDAY_US_CLOSE))

    open_brief(brief)

    assert [message.options["queue"] for message in broker.messages] == ["interactive"]


@pytest.mark.parametrize(
    ("service", "method", "error"),
    [
        (SilentSynthesizer, "synthesize", SpeechError("Down.")),
        (FileSystemStorage, "save", OSError()),
    ],
)
def test_failing_service_leaves_the_text_without_audio(
    user, open_brief, broker, monkeypatch, service, method, error
):
    monkeypatch.setattr(service, method, raise_error(error))
    brief = BriefFactory(user=user)
    open_brief(brief)

    broker.deliver_all()

    body = open_brief(brief)
    assert (body["status"], body["audio_status"], body["audio_url"]) == (
        "ready",
        "unavailable",
        None,
    )
    assert broker.messages == []


def test_failed_audio_is_retried_on_opening_after_five_minutes(user, open_brief, broker, clock):
    brief = BriefFactory(user=user, audio_status="unavailable", audio_updated_at=FRIDAY_US_CLOSE)
    clock.shift(timedelta(minutes=5))

    open_brief(brief)
    broker.deliver_all()

    assert open_brief(brief)["audio_status"] == "ready"


@pytest.mark.parametrize(
    ("range_header", "status", "content", "content_range"),
    [
        ("", 200, b"0123456789", None),
        ("bytes=0-1", 206, b"01", "bytes 0-1/10"),
        ("bytes=7-", 206, b"789", "bytes 7-9/10"),
        ("bytes=8-99", 206, b"89", "bytes 8-9/10"),
        ("bytes=-3", 206, b"789", "bytes 7-9/10"),
        ("bytes=10-", 416, b"", "bytes */10"),
        ("bytes=-0", 416, b"", "bytes */10"),
        ("bytes=0-1,4-5", 200, b"0123456789", None),
        ("seconds=1-2", 200, b"0123456789", None),
    ],
)
def test_audio_url_serves_byte_ranges(client, range_header, status, content, content_range):
    url = build_audio_url(create_recorded_brief())

    response = client.get(url, headers={"Range": range_header})

    assert (response.status_code, response.content) == (status, content)
    assert response.get("Content-Range") == content_range
    assert response["Content-Length"] == str(len(content))
    assert response["Content-Type"] == "audio/mp4"


def test_audio_url_expires_after_a_day(client, clock):
    url = build_audio_url(create_recorded_brief())
    clock.shift(timedelta(days=1, seconds=1))

    assert client.get(url).status_code == 404


def test_signature_of_one_brief_does_not_open_another(client):
    query = urlsplit(build_audio_url(create_recorded_brief())).query

    response = client.get(f"/briefs/{create_recorded_brief().id}/audio.m4a?{query}")

    assert response.status_code == 404


def test_bucket_signs_its_own_url(settings):
    options = {"bucket_name": "audio", "access_key": "key", "secret_key": "secret"}
    options |= {"region_name": "us-east-1", "signature_version": "s3v4"}
    settings.AUDIO_BUCKET = "audio"
    settings.STORAGES = {
        "default": {"BACKEND": "storages.backends.s3.S3Storage", "OPTIONS": options}
    }

    url = urlsplit(build_audio_url(BriefFactory.build(audio_key="briefs/sample/brief.m4a")))

    assert url.path.endswith("/briefs/sample/brief.m4a")
    assert parse_qs(url.query)["X-Amz-Expires"] == ["86400"]


def test_pruning_deletes_old_audio_and_keeps_the_text(clock, list_audio_files):
    old_brief = create_recorded_brief()
    clock.shift(timedelta(days=15))
    recent_brief = create_recorded_brief()
    Brief.objects.filter(id=recent_brief.id).update(audio_updated_at=FRIDAY_US_CLOSE + timedelta(2))

    with run_commit_hooks():
        prune_briefs()

    old_brief.refresh_from_db()
    assert (old_brief.status, old_brief.audio_status) == ("ready", "pending")
    assert list_audio_files() == [recent_brief.audio_key]


def test_account_deletion_removes_only_that_users_files(user, api_client, list_audio_files):
    create_recorded_brief(user=user)
    save_audio(BriefFactory.build(user=user), b"left by a killed worker")
    other_brief = create_recorded_brief()

    with run_commit_hooks():
        api_client.delete("/account")

    assert list_audio_files() == [other_brief.audio_key]
    assert not default_storage.exists(f"briefs/{user.id}")


def test_account_deletion_removes_audio_once_storage_is_back(
    user, api_client, monkeypatch, clock, list_audio_files
):
    create_recorded_brief(user=user)
    with monkeypatch.context() as outage, run_commit_hooks():
        outage.setattr(FileSystemStorage, "delete", raise_error(OSError()))
        response = api_client.delete("/account")
    files_during_outage = list_audio_files()
    clock.shift(timedelta(minutes=1))

    run_due_cleanups()

    assert (response.status_code, len(files_during_outage)) == (204, 1)
    assert list_audio_files() == []
    assert not CleanupRecord.objects.exists()


def test_audio_that_finishes_after_account_deletion_leaves_no_file(
    user, api_client, open_brief, broker, monkeypatch, list_audio_files
):
    def save_after_deletion(brief, audio):
        with run_commit_hooks():
            api_client.delete("/account")
        return save_audio(brief, audio)

    monkeypatch.setattr(services, "save_audio", save_after_deletion)
    open_brief(BriefFactory(user=user))

    broker.deliver_all()

    assert not Brief.objects.exists()
    assert list_audio_files() == []
