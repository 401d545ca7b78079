import io
from datetime import timedelta

import pytest
from django.core.management import CommandError, call_command
from django.db import OperationalError
from django.utils import timezone

from portfolio_brief.core.models import IdempotencyRecord
from portfolio_brief.core.tasks import prune_idempotency_records


def fail_check():
    raise OperationalError("connection refused")


@pytest.mark.parametrize("path", ["/health", "/ready"])
def test_probe_reports_ok(visitor_client, path):
    assert visitor_client.get(path).json() == {"status": "ok"}


def test_readiness_fails_without_postgresql(visitor_client, monkeypatch):
    monkeypatch.setattr("portfolio_brief.core.views.check_database", fail_check)

    assert visitor_client.get("/ready").status_code == 503


def test_check_services_reports_every_service_and_then_fails(settings):
    settings.SERVICE_CHECKS = {
        "First": f"{__name__}.fail_check",
        "Second": "portfolio_brief.core.service_checks.check_storage",
    }
    output = io.StringIO()

    with pytest.raises(CommandError, match="Failed services: First"):
        call_command("check_services", stdout=output)

    assert output.getvalue().splitlines() == [
        "FAILED  First: OperationalError: connection refused",
        "ok      Second: wrote and deleted a file",
    ]


def test_idempotency_records_are_pruned_after_two_days(user):
    now = timezone.now()
    IdempotencyRecord.objects.create(user=user, key="old", created_at=now - timedelta(days=3))
    IdempotencyRecord.objects.create(user=user, key="new", created_at=now - timedelta(days=1))

    prune_idempotency_records()

    assert IdempotencyRecord.objects.get().key == "new"
