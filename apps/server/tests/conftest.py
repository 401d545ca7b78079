"""Tests that span every app: access control, the schema, deletion, and a Redis outage."""

from dataclasses import dataclass

import pytest

from portfolio_brief.brokerage.tests.conftest import brokerage, run_on_commit
from portfolio_brief.brokerage.tests.flows import connect_brokerage

__all__ = ["brokerage", "run_on_commit"]


@dataclass
class OwnedIds:
    holdings: str
    briefs: str
    connections: str


@pytest.fixture
def owned_ids(api_client, simulator, brokerage, run_on_commit, settings):
    """Uses every feature as `user`, and returns one id per collection."""
    settings.SPEECH_SYNTHESIZER = "portfolio_brief.briefs.tests.fakes.SilentSynthesizer"
    with run_on_commit():
        holding = api_client.post(
            "/holdings",
            {"symbol": "COST", "market": "US", "quantity": "3"},
            headers={"Idempotency-Key": "first-save"},
        ).json()
    with run_on_commit():
        connection_id = connect_brokerage(api_client, brokerage)
    api_client.post("/ask", {"text": "How is Costco doing?"})
    brief = api_client.get("/briefs").json()["results"][0]
    return OwnedIds(holding["id"], brief["id"], connection_id)
