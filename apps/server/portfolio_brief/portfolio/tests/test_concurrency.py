from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from django.db import connection

from portfolio_brief.accounts.tests.clients import create_api_client
from portfolio_brief.portfolio.models import Holding
from portfolio_brief.portfolio.tests.clients import post_holding

THREAD_COUNT = 5


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(
    ("headers", "expected_quantity"), [(None, 10), ({"Idempotency-Key": "key"}, 2)]
)
def test_concurrent_saves_count_once_per_request(user, headers, expected_quantity):
    barrier = Barrier(THREAD_COUNT)

    def save_holding(client):
        barrier.wait()
        try:
            return post_holding(client, quantity="2", headers=headers).status_code
        finally:
            connection.close()

    clients = [create_api_client(user) for _ in range(THREAD_COUNT)]
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        status_codes = set(executor.map(save_holding, clients))

    assert status_codes == {201}
    assert Holding.objects.get().quantity == expected_quantity
