from datetime import timedelta

import pytest

from portfolio_brief.markets.tests.factories import get_instrument, set_quote
from portfolio_brief.reviews import services
from portfolio_brief.reviews.models import Review
from portfolio_brief.reviews.tasks import dispatch_reviews, write_review


@pytest.fixture(autouse=True)
def _set_prices(db, clock):
    for symbol in ["AAPL", "NVDA", "JPM"]:
        set_quote(get_instrument(symbol), "100", "100")


@pytest.fixture
def save_holding(api_client, django_capture_on_commit_callbacks):
    def save(symbol, quantity):
        with django_capture_on_commit_callbacks(execute=True):
            body = {"symbol": symbol, "market": "US", "quantity": quantity}
            return api_client.post("/holdings", body).json()

    return save


@pytest.fixture
def dispatch_after(clock):
    def dispatch(minutes):
        clock.shift(timedelta(minutes=minutes))
        dispatch_reviews()

    return dispatch


def get_top_symbol():
    return Review.objects.get().top_instrument.symbol


def test_first_holding_gets_a_review_at_once(save_holding, api_client):
    save_holding("AAPL", "1")

    body = api_client.get("/review").json()

    assert (body["review"]["concentration_top1_pct"], body["update_due_at"]) == ("100.00", None)


def test_finished_review_is_announced(save_holding, user, published_events):
    save_holding("AAPL", "1")

    assert (f"user.{user.pk}", {"type": "review.ready"}) in published_events


def test_change_within_ten_minutes_is_reported_as_pending(save_holding, api_client):
    save_holding("AAPL", "1")

    save_holding("NVDA", "5")

    assert api_client.get("/review").json()["update_due_at"] == "2027-01-08T22:10:00Z"


def test_review_is_not_rewritten_before_ten_minutes(save_holding, dispatch_after):
    save_holding("AAPL", "1")
    save_holding("NVDA", "5")

    dispatch_after(minutes=9)

    assert get_top_symbol() == "AAPL"


def test_trailing_run_covers_the_last_change(save_holding, dispatch_after):
    save_holding("AAPL", "1")
    save_holding("NVDA", "5")
    save_holding("JPM", "9")

    dispatch_after(minutes=10)

    assert get_top_symbol() == "JPM"


def test_change_during_a_run_is_not_lost(save_holding, dispatch_after, monkeypatch):
    build_review_fields = services.build_review_fields

    def build_then_change(*args, **kwargs):
        fields = build_review_fields(*args, **kwargs)
        monkeypatch.setattr(services, "build_review_fields", build_review_fields)
        save_holding("NVDA", "5")
        return fields

    monkeypatch.setattr(services, "build_review_fields", build_then_change)
    save_holding("AAPL", "1")

    dispatch_after(minutes=10)

    assert get_top_symbol() == "NVDA"


def test_message_delivered_twice_writes_one_review(save_holding, user):
    save_holding("AAPL", "1")
    review_id = Review.objects.get().id

    write_review(str(user.pk))

    assert Review.objects.get().id == review_id


def test_lost_message_is_republished(api_client, dispatch_after):
    api_client.post("/holdings", {"symbol": "AAPL", "market": "US", "quantity": "1"})

    dispatch_after(minutes=1)

    assert get_top_symbol() == "AAPL"


def test_review_waits_one_minute_for_a_missing_price(api_client, dispatch_after):
    for symbol, quantity in [("AAPL", "1"), ("KO", "50")]:
        api_client.post("/holdings", {"symbol": symbol, "market": "US", "quantity": quantity})
    dispatch_after(minutes=0)
    set_quote(get_instrument("KO"), "70", "70")

    dispatch_after(minutes=1)

    assert get_top_symbol() == "KO"


def test_deleting_the_last_holding_removes_the_review(save_holding, api_client):
    holding = save_holding("AAPL", "1")

    api_client.delete(f"/holdings/{holding['id']}")

    assert api_client.get("/review").json() == {"review": None, "update_due_at": None}


def test_language_change_rewrites_the_review(save_holding, api_client, dispatch_after):
    save_holding("AAPL", "1")
    api_client.patch("/profile", {"language": "ko"})

    dispatch_after(minutes=10)

    assert "애플" in Review.objects.get().body
