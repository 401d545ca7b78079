from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from dev.brokerage.provider import Fault
from portfolio_brief.brokerage.models import BrokerageConnection
from portfolio_brief.brokerage.tests.flows import connect_brokerage, get_quantities
from portfolio_brief.core.cleanup import process_due_cleanups
from portfolio_brief.core.models import CleanupRecord
from portfolio_brief.portfolio.tests.factories import add_holding

REMOVAL_PATHS = ["/connections/{connection_id}", "/account"]


def test_disconnect_deletes_only_its_holdings(api_client, user, brokerage):
    add_holding(user, "MSFT", "4")
    connection_id = connect_brokerage(api_client, brokerage)

    response = api_client.delete(f"/connections/{connection_id}")

    assert response.status_code == 204
    assert get_quantities(api_client) == {"MSFT": 4}


@pytest.mark.parametrize("path", REMOVAL_PATHS)
def test_removal_revokes_the_authorization(api_client, brokerage, path):
    connection_id = connect_brokerage(api_client, brokerage)

    api_client.delete(path.format(connection_id=connection_id))
    process_due_cleanups()

    assert brokerage.grants == []


@pytest.mark.parametrize("path", REMOVAL_PATHS)
def test_removal_succeeds_while_the_aggregator_is_down(api_client, brokerage, path):
    connection_id = connect_brokerage(api_client, brokerage)
    brokerage.fault = Fault("/", 503)

    response = api_client.delete(path.format(connection_id=connection_id))
    process_due_cleanups()

    assert response.status_code == 204
    assert not BrokerageConnection.objects.exists()


@pytest.mark.parametrize("path", REMOVAL_PATHS)
def test_failed_revocation_is_retried(api_client, brokerage, path):
    connection_id = connect_brokerage(api_client, brokerage)
    brokerage.fault = Fault("/", 503)
    api_client.delete(path.format(connection_id=connection_id))
    process_due_cleanups()
    brokerage.fault = None

    with time_machine.travel(timezone.now() + timedelta(minutes=1)):
        process_due_cleanups()

    assert brokerage.grants == []
    assert not CleanupRecord.objects.exists()
