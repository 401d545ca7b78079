import pytest

from portfolio_brief.briefs.tests.factories import SATURDAY_MORNING, set_market_closes
from portfolio_brief.portfolio.tests.factories import add_holding


@pytest.fixture(autouse=True)
def _hold_apple(user, time_machine):
    time_machine.move_to(SATURDAY_MORNING.replace(day=20), tick=False)
    set_market_closes()
    add_holding(user, "AAPL", 10)


def test_route_writes_the_briefs_that_were_due_at_a_past_time(api_client):
    response = api_client.post("/dev/slots", {"at": "2026-03-06T14:00:00Z"})

    briefs = response.json()["results"]
    assert [(brief["type"], brief["slot_date"], brief["status"]) for brief in briefs] == [
        ("us_pre", "2026-03-06", "ready"),
        ("us_close", "2026-03-05", "ready"),
        ("us_close", "2026-03-04", "ready"),
        ("us_close", "2026-03-03", "ready"),
    ]


def test_repeating_a_time_returns_the_same_briefs(api_client):
    first_response = api_client.post("/dev/slots", {"at": SATURDAY_MORNING})

    second_response = api_client.post("/dev/slots", {"at": SATURDAY_MORNING})

    assert second_response.json() == first_response.json()
