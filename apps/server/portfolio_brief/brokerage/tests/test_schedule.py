from datetime import datetime, timedelta

import pytest
import time_machine

from dev.brokerage.provider import Fault
from portfolio_brief.brokerage.schedule import claim_due_connection_ids, get_next_sync_time
from portfolio_brief.brokerage.tasks import dispatch_due_syncs
from portfolio_brief.brokerage.tests.flows import (
    authorize_connection,
    connect_brokerage,
    get_only_connection,
    run_sync,
)

SATURDAY_NOON = "2026-03-07T12:00:00Z"


@pytest.fixture
def clock():
    with time_machine.travel(SATURDAY_NOON, tick=False) as traveller:
        yield traveller


@pytest.mark.parametrize(
    ("synced_at", "expected_time"),
    [
        pytest.param(SATURDAY_NOON, "2026-03-07T18:00Z", id="weekend"),
        pytest.param("2026-03-04T18:00Z", "2026-03-04T21:00Z", id="US close"),
        pytest.param("2026-03-04T21:00Z", "2026-03-05T03:00Z", id="at the US close"),
        pytest.param("2026-03-05T03:00Z", "2026-03-05T06:30Z", id="Seoul close"),
        pytest.param("2026-11-27T16:00Z", "2026-11-27T18:00Z", id="early US close"),
        pytest.param("2026-11-26T18:00Z", "2026-11-27T00:00Z", id="US holiday"),
    ],
)
def test_next_sync_is_in_6_hours_or_at_the_next_close(synced_at, expected_time):
    next_time = get_next_sync_time(datetime.fromisoformat(synced_at))

    assert next_time == datetime.fromisoformat(expected_time)


@pytest.mark.parametrize(
    ("minutes", "expected_time"), [(359, SATURDAY_NOON), (360, "2026-03-07T18:00:00Z")]
)
def test_dispatcher_syncs_due_connections(clock, api_client, brokerage, minutes, expected_time):
    connect_brokerage(api_client, brokerage)
    clock.shift(timedelta(minutes=minutes))

    dispatch_due_syncs()

    assert get_only_connection(api_client)["last_synced_at"] == expected_time


@pytest.mark.parametrize(("minutes", "expected_count"), [(29, 0), (30, 1)])
def test_lost_task_is_claimed_again_after_30_minutes(
    clock, api_client, brokerage, minutes, expected_count
):
    connect_brokerage(api_client, brokerage)
    clock.shift(timedelta(hours=6))
    claim_due_connection_ids()

    clock.shift(timedelta(minutes=minutes))

    assert len(claim_due_connection_ids()) == expected_count


def test_failed_sync_is_retried_after_30_minutes(clock, api_client, brokerage):
    connection_id = connect_brokerage(api_client, brokerage)
    brokerage.fault = Fault("/fdx")
    run_sync(connection_id)

    clock.shift(timedelta(minutes=30))

    assert len(claim_due_connection_ids()) == 1


def test_expired_grant_waits_for_a_reconnect(clock, api_client, brokerage):
    connection_id = connect_brokerage(api_client, brokerage)
    brokerage.expire_grants()
    run_sync(connection_id)

    clock.shift(timedelta(days=1))

    assert get_only_connection(api_client)["status"] == "broken"
    assert claim_due_connection_ids() == []


def test_unconfirmed_connection_is_never_due(clock, api_client, brokerage):
    authorize_connection(api_client, brokerage)

    clock.shift(timedelta(days=1))

    assert claim_due_connection_ids() == []
