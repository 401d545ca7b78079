import copy
import socket
from contextlib import contextmanager
from datetime import timedelta
from unittest.mock import patch

import pytest
from celery import Task
from django.core.cache import cache
from django.test import override_settings
from django.utils import timezone
from kombu.exceptions import OperationalError

from portfolio_brief.accounts.tests.sign_in_flow import open_sign_in_page, start_sign_in
from portfolio_brief.briefs.tasks import dispatch_briefs
from portfolio_brief.markets.tests.factories import get_instrument, set_quote
from portfolio_brief.reviews.tasks import dispatch_reviews

HOLDING = {"symbol": "AAPL", "market": "US", "quantity": "5"}


@pytest.fixture
def redis_down(settings):
    """Points the cache and the channel layer at a port that refuses, and fails every publish."""

    @contextmanager
    def refuse_connections():
        with socket.socket() as closed_port:
            closed_port.bind(("127.0.0.1", 0))
            url = f"redis://127.0.0.1:{closed_port.getsockname()[1]}/0"
            caches = {name: {**value, "LOCATION": url} for name, value in settings.CACHES.items()}
            channel_layers = copy.deepcopy(settings.CHANNEL_LAYERS)
            channel_layers["default"]["CONFIG"]["hosts"] = [url]
            with (
                override_settings(CACHES=caches, CHANNEL_LAYERS=channel_layers),
                patch.object(Task, "apply_async", side_effect=OperationalError),
            ):
                yield

    return refuse_connections


@pytest.fixture(autouse=True)
def _set_price(db):
    set_quote(get_instrument("AAPL"), "200", "190")


def test_save_and_read_work_from_postgresql(api_client, redis_down, run_on_commit):
    with redis_down():
        with run_on_commit():
            api_client.post("/holdings", HOLDING)

        portfolio = api_client.get("/portfolio").json()

    assert portfolio["total_value"]["usd"] == "1000.00"


@pytest.mark.parametrize(
    "path", ["/sample", "/instruments?query=apple", "/briefs", "/review", "/ask", "/connections"]
)
def test_read_works(api_client, redis_down, path):
    with redis_down():
        assert api_client.get(path).status_code == 200


def test_sign_in_start_answers_503(client, redis_down):
    with redis_down():
        assert start_sign_in(client).status_code == 503


def test_sign_in_page_answers_503_and_sends_no_code(client, redis_down, mailoutbox):
    open_sign_in_page(client)

    with redis_down():
        response = client.post("/auth/email", {"email": "new@example.com"})

    assert (response.status_code, mailoutbox) == (503, [])


def test_readiness_reports_degraded(visitor_client, redis_down):
    with redis_down():
        assert visitor_client.get("/ready").json() == {"status": "degraded"}


def test_first_brief_and_review_arrive_once_after_redis_returns_empty(
    api_client, redis_down, run_on_commit, time_machine
):
    with redis_down(), run_on_commit():
        api_client.post("/holdings", HOLDING)
    cache.delete_pattern("*")
    time_machine.move_to(timezone.now() + timedelta(minutes=1))

    with run_on_commit():
        dispatch_briefs()
        dispatch_reviews()

    first_briefs = api_client.get("/briefs?type=first").json()["results"]
    assert [brief["status"] for brief in first_briefs] == ["ready"]
    assert api_client.get("/review").json()["review"]["top_instrument"]["symbol"] == "AAPL"
