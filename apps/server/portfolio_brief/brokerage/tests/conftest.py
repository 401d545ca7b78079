import threading

import pytest

from dev.brokerage.client_settings import build_fake_brokerage_settings
from dev.brokerage.server import FakeBrokerageServer


@pytest.fixture
def brokerage(settings):
    """The state of a fake brokerage that the real adapter reaches over HTTP."""
    with FakeBrokerageServer(port=0) as server:
        for name, value in build_fake_brokerage_settings(server.url).items():
            setattr(settings, name, value)
        thread = threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01})
        thread.start()
        yield server.brokerage
        server.brokerage.is_responsive.set()
        server.shutdown()
        thread.join()


@pytest.fixture
def run_on_commit(django_capture_on_commit_callbacks):
    return lambda: django_capture_on_commit_callbacks(execute=True)
