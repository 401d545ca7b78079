from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine
from django.utils import timezone

from portfolio_brief.core.cleanup import (
    process_due_cleanups,
    register_cleanup_handler,
    schedule_cleanup,
)
from portfolio_brief.core.models import CleanupRecord

pytestmark = pytest.mark.django_db


@pytest.fixture
def handler():
    handler = Mock()
    register_cleanup_handler("test", handler)
    return handler


def test_cleanup_runs_after_the_commit(handler, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        schedule_cleanup("test", {"key": "a"})

    handler.assert_called_once_with({"key": "a"})


def test_failed_cleanup_is_not_retried_at_once(handler):
    handler.side_effect = OSError
    schedule_cleanup("test", {})

    process_due_cleanups()
    process_due_cleanups()

    assert handler.call_count == 1


def test_record_deletes_itself_after_a_successful_retry(handler):
    handler.side_effect = [OSError, None]
    schedule_cleanup("test", {})
    process_due_cleanups()

    with time_machine.travel(timezone.now() + timedelta(minutes=2)):
        process_due_cleanups()

    assert not CleanupRecord.objects.exists()
