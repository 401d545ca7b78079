from datetime import UTC, datetime

import pytest

FRIDAY_EVENING = datetime(2027, 1, 8, 22, tzinfo=UTC)


@pytest.fixture(autouse=True)
def clock(time_machine):
    time_machine.move_to(FRIDAY_EVENING, tick=False)
    return time_machine
