import pytest
import time_machine


@pytest.fixture(autouse=True)
def clock():
    """Saturday, 2026-03-07."""
    with time_machine.travel("2026-03-07T15:00:00+00:00", tick=False) as traveller:
        yield traveller
