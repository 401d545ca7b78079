from datetime import UTC, date, datetime, timedelta

import pytest

from portfolio_brief.briefs.models import Brief
from portfolio_brief.briefs.sample import create_sample_briefs
from portfolio_brief.briefs.tests.factories import FRIDAY, FRIDAY_US_CLOSE, BriefFactory
from portfolio_brief.portfolio.tests.factories import add_holding

pytestmark = pytest.mark.usefixtures("broker")


def create_past_briefs(user, count):
    return [
        BriefFactory(
            user=user,
            slot_date=FRIDAY - timedelta(days=age),
            scheduled_at=FRIDAY_US_CLOSE - timedelta(days=age),
        )
        for age in range(count)
    ]


def get_ids(response):
    return [item["id"] for item in response.json()["results"]]


def test_list_pages_from_the_newest_slot(user, api_client):
    briefs = create_past_briefs(user, 31)

    first_page = api_client.get("/briefs")
    second_page = api_client.get("/briefs", {"cursor": first_page.json()["next_cursor"]})

    assert get_ids(first_page) + get_ids(second_page) == [str(brief.id) for brief in briefs]


def test_list_holds_neither_another_users_briefs_nor_the_samples(api_client, other_user):
    BriefFactory(user=other_user)
    BriefFactory(user=None)

    assert get_ids(api_client.get("/briefs")) == []


def test_list_finds_a_brief_by_type_and_slot_date(user, api_client):
    _, thursday_brief = create_past_briefs(user, 2)
    BriefFactory(user=user, type="us_pre", slot_date=date(2026, 3, 5))

    response = api_client.get("/briefs", {"type": "us_close", "slot_date": "2026-03-05"})

    assert get_ids(response) == [str(thursday_brief.id)]


@pytest.mark.parametrize("query", [{"type": "hourly"}, {"slot_date": "Friday"}])
def test_list_rejects_an_invalid_filter(api_client, query):
    response = api_client.get("/briefs", query)

    assert (response.status_code, list(response.json()["errors"])) == (400, list(query))


def test_list_takes_a_fixed_number_of_queries(user, api_client, django_assert_num_queries):
    create_past_briefs(user, 10)

    with django_assert_num_queries(2):
        api_client.get("/briefs")


@pytest.mark.parametrize("path", ["/briefs", "/briefs/schedule"])
def test_route_requires_a_token(visitor_client, path):
    assert visitor_client.get(path).status_code == 401


@pytest.mark.parametrize("client_name", ["api_client", "visitor_client"])
def test_another_users_brief_is_not_found(request, other_user, client_name):
    brief = BriefFactory(user=other_user)

    response = request.getfixturevalue(client_name).get(f"/briefs/{brief.id}")

    assert response.status_code == 404


def test_visitor_reads_a_sample_brief(visitor_client):
    brief = BriefFactory(user=None)

    assert visitor_client.get(f"/briefs/{brief.id}").json()["headline"] == "Apple rises"


def test_schedule_lists_the_next_seven_days(user, api_client, clock):
    add_holding(user, "AAPL", 1)
    clock.move_to(datetime(2026, 3, 7, 3, tzinfo=UTC), tick=False)

    slots = api_client.get("/briefs/schedule").json()["results"]

    assert [slot["type"] for slot in slots] == ["weekend", *["us_pre", "us_mid", "us_close"] * 5]
    assert slots[1] == {
        "type": "us_pre",
        "slot_date": "2026-03-09",
        "scheduled_at": "2026-03-09T13:00:00Z",
        "notify_at": "2026-03-09T13:03:00Z",
    }


def test_schedule_keeps_a_recently_delivered_slot(user, api_client, clock):
    add_holding(user, "AAPL", 1)
    BriefFactory(user=user)
    clock.shift(timedelta(hours=2))

    slots = api_client.get("/briefs/schedule").json()["results"]

    assert [slot["type"] for slot in slots[:2]] == ["us_close", "weekend"]


def test_schedule_is_empty_without_holdings(api_client):
    assert api_client.get("/briefs/schedule").json() == {"results": []}


@pytest.mark.usefixtures("market_closes")
@pytest.mark.parametrize(("language", "currency"), [("en", "USD"), ("ko", "KRW")])
def test_sample_has_prices_and_a_spoken_brief(visitor_client, language, currency):
    create_sample_briefs()

    sample = visitor_client.get("/sample", {"language": language}).json()

    brief = sample["brief"]
    assert sample["portfolio"]["is_complete"]
    assert (brief["type"], brief["language"], brief["audio_status"]) == (
        "us_close",
        language,
        "ready",
    )
    assert brief["contributions"][0]["currency"] == currency


@pytest.mark.usefixtures("market_closes")
def test_seeding_twice_keeps_one_sample_brief_per_language():
    create_sample_briefs()
    create_sample_briefs()

    assert sorted(Brief.objects.values_list("language", flat=True)) == ["en", "ko"]


def test_sample_skips_a_brief_that_is_still_queued(visitor_client):
    ready_brief = BriefFactory(user=None)
    later = FRIDAY_US_CLOSE + timedelta(days=1)
    BriefFactory(user=None, type="weekend", scheduled_at=later, status="queued")

    assert visitor_client.get("/sample").json()["brief"]["id"] == str(ready_brief.id)
