from datetime import timedelta

import pytest

from portfolio_brief.briefs.models import Brief
from portfolio_brief.briefs.tasks import dispatch_briefs
from portfolio_brief.briefs.tests.factories import BriefFactory
from portfolio_brief.briefs.tests.fakes import run_commit_hooks
from portfolio_brief.markets.tests.factories import get_instrument, set_quote

pytestmark = pytest.mark.usefixtures("market_closes", "broker")


@pytest.fixture
def save_holding(api_client):
    def post_holding(symbol):
        with run_commit_hooks():
            response = api_client.post(
                "/holdings", {"symbol": symbol, "market": "US", "quantity": "2"}
            )
        assert response.status_code == 201

    return post_holding


def get_first_brief():
    return Brief.objects.get(type="first")


def test_first_holding_gets_a_brief_with_audio(save_holding, broker, published_events):
    save_holding("AAPL")

    broker.deliver_all()

    brief = get_first_brief()
    assert (brief.status, brief.audio_status) == ("ready", "ready")
    assert brief.headline == "Your portfolio starts with Apple"
    assert [event["type"] for _, event in published_events][-2:] == ["brief.ready", "audio.ready"]


def test_text_and_audio_both_use_the_interactive_queue(save_holding, broker):
    save_holding("AAPL")
    text_queue = broker.messages[0].options["queue"]

    broker.deliver_next()

    assert (text_queue, broker.messages[0].options["queue"]) == ("interactive", "interactive")


def test_save_succeeds_and_the_brief_follows_when_the_broker_is_down(save_holding, broker, clock):
    broker.is_down = True
    save_holding("AAPL")
    broker.is_down = False
    clock.shift(timedelta(minutes=1))

    dispatch_briefs()
    broker.deliver_all()

    assert get_first_brief().status == "ready"


def test_only_brief_is_rewritten_a_minute_after_a_change(save_holding, broker, clock):
    save_holding("AAPL")
    broker.deliver_all()
    save_holding("VOO")
    clock.shift(timedelta(seconds=broker.messages[0].options["countdown"]))

    broker.deliver_all()

    assert "You have 2 holdings" in get_first_brief().body


def test_brief_without_a_price_is_rewritten_when_the_price_has_arrived(save_holding, broker, clock):
    save_holding("KO")
    broker.deliver_next()
    set_quote(get_instrument("KO"), 60, 59)
    clock.shift(timedelta(minutes=1))

    broker.deliver_all()

    assert "worth [$120]" in get_first_brief().body


def test_each_change_postpones_the_rewrite(save_holding, broker, clock):
    save_holding("AAPL")
    broker.deliver_all()
    save_holding("VOO")
    clock.shift(timedelta(seconds=40))
    save_holding("NVDA")
    clock.shift(timedelta(seconds=20))

    broker.deliver_next()

    assert [message.options for message in broker.messages] == [{"countdown": 60}]
    assert "one holding" in get_first_brief().body


def test_rewrite_replaces_the_audio_file(save_holding, broker, clock, list_audio_files):
    save_holding("AAPL")
    broker.deliver_all()
    previous_key = get_first_brief().audio_key
    save_holding("VOO")
    clock.shift(timedelta(minutes=1))

    broker.deliver_all()

    assert list_audio_files() == [get_first_brief().audio_key] != [previous_key]


def test_language_change_rewrites_the_only_brief(save_holding, api_client, broker, clock):
    save_holding("AAPL")
    broker.deliver_all()
    with run_commit_hooks():
        api_client.patch("/profile", {"language": "ko"})
    clock.shift(timedelta(minutes=1))

    broker.deliver_all()

    assert get_first_brief().headline == "애플부터 시작하는 내 포트폴리오"


def test_first_brief_is_final_once_another_brief_exists(save_holding, broker, user):
    save_holding("AAPL")
    broker.deliver_all()
    BriefFactory(user=user)

    save_holding("VOO")

    assert get_first_brief().rewrite_at is None
    assert broker.messages == []
