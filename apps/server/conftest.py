"""Fixtures for every server test. Tests run on real PostgreSQL and Redis."""

import copy
import logging
import uuid
from datetime import UTC, datetime

import pytest
import time_machine
from django.conf import settings as django_settings
from django.core.cache import cache
from django.test import override_settings
from hypothesis import settings as hypothesis_settings
from kombu.exceptions import OperationalError
from redis import RedisError
from rest_framework.test import APIClient

from config import celery_app
from portfolio_brief.accounts.tests.clients import create_api_client
from portfolio_brief.accounts.tests.factories import UserFactory
from portfolio_brief.core import events

pytest_plugins = ["portfolio_brief.markets.tests.fixtures"]

hypothesis_settings.register_profile("seeded", derandomize=True, database=None, deadline=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session", autouse=True)
def _isolate_redis_keys():
    key_prefix = f"test-{uuid.uuid4().hex}"
    caches = copy.deepcopy(django_settings.CACHES)
    for cache_settings in caches.values():
        cache_settings["KEY_PREFIX"] = key_prefix
    channel_layers = copy.deepcopy(django_settings.CHANNEL_LAYERS)
    channel_layers["default"]["CONFIG"]["prefix"] = key_prefix
    celery_app.conf.broker_transport_options["global_keyprefix"] = f"{key_prefix}:"
    with override_settings(CACHES=caches, CHANNEL_LAYERS=channel_layers):
        yield


@pytest.fixture(autouse=True)
def _start_clock_at_fixed_time():
    """Saturday, 2026-03-07. The clock ticks, since timeouts and retry deadlines depend on it."""
    with time_machine.travel(datetime(2026, 3, 7, 15, tzinfo=UTC)):
        yield


@pytest.fixture(autouse=True)
def _fail_on_commit_hook_error(caplog):
    """Robust commit hooks log their errors. Only a Redis or broker outage is an expected one."""
    yield
    for record in [*caplog.get_records("setup"), *caplog.get_records("call")]:
        if record.levelno >= logging.ERROR and "on_commit()" in str(record.msg):
            error = record.exc_info[1]
            if not isinstance(error, OperationalError | RedisError):
                raise error


@pytest.fixture(autouse=True)
def _clear_cache():
    yield
    cache.delete_pattern("*", itersize=10_000)


@pytest.fixture(autouse=True)
def _store_files_in_temporary_directory(settings, tmp_path):
    settings.STORAGES = {
        "default": {
            "BACKEND": "django.core.files.storage.FileSystemStorage",
            "OPTIONS": {"location": tmp_path / "storage"},
        }
    }


@pytest.fixture(scope="session", autouse=True)
def _run_tasks_in_process():
    celery_app.loader.import_default_modules()
    celery_app.conf.update(task_always_eager=True, task_eager_propagates=True)


@pytest.fixture(autouse=True)
def _skip_retry_delays(monkeypatch):
    monkeypatch.setattr("portfolio_brief.core.http.sleep", lambda seconds: None)


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def other_user(db):
    return UserFactory()


@pytest.fixture
def api_client(user):
    """A client that sends `user`'s bearer token."""
    return create_api_client(user)


@pytest.fixture
def visitor_client(db):
    return APIClient()


@pytest.fixture
def published_events(monkeypatch):
    """The `(group, event)` pairs published so far. They do not reach Redis."""
    recorded_events = []
    monkeypatch.setattr(events, "send_to_groups", recorded_events.extend)
    return recorded_events
