from functools import partial

import pytest

from portfolio_brief.briefs import tasks
from portfolio_brief.briefs.tests.factories import FRIDAY_US_CLOSE, set_market_closes
from portfolio_brief.briefs.tests.fakes import FakeBroker


@pytest.fixture(autouse=True)
def clock(time_machine):
    time_machine.move_to(FRIDAY_US_CLOSE, tick=False)
    return time_machine


@pytest.fixture(autouse=True)
def _synthesize_silence(settings):
    settings.SPEECH_SYNTHESIZER = "portfolio_brief.briefs.tests.fakes.SilentSynthesizer"


@pytest.fixture
def market_closes(db, clock):
    set_market_closes()


@pytest.fixture
def broker(monkeypatch):
    fake_broker = FakeBroker()
    for task in (tasks.write_briefs, tasks.record_briefs, tasks.rewrite_first_briefs):
        monkeypatch.setattr(task, "apply_async", partial(fake_broker.publish, task))
    return fake_broker


@pytest.fixture
def list_audio_files(settings):
    directory = settings.STORAGES["default"]["OPTIONS"]["location"]
    return lambda: sorted(str(path.relative_to(directory)) for path in directory.rglob("*.m4a"))
