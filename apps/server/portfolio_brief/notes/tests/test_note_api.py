from datetime import UTC, date, datetime

import pytest

from portfolio_brief.accounts.tests.clients import create_api_client
from portfolio_brief.accounts.tests.factories import UserFactory
from portfolio_brief.generation.markup import strip_references
from portfolio_brief.generation.tests.scripted_model import build_reply, script_model
from portfolio_brief.markets.selectors import get_market_indexes
from portfolio_brief.markets.tests.factories import (
    add_headline,
    get_instrument,
    set_closes,
    set_quote,
)
from portfolio_brief.notes.models import Note
from portfolio_brief.notes.tasks import prune_notes
from portfolio_brief.portfolio.tests.factories import HoldingFactory

FRIDAY_NOON = datetime(2027, 1, 8, 17, tzinfo=UTC)
SATURDAY = datetime(2027, 1, 9, 15, tzinfo=UTC)


@pytest.fixture(autouse=True)
def _set_clock(time_machine):
    time_machine.move_to(SATURDAY, tick=False)


@pytest.fixture
def nvidia(db):
    instrument = get_instrument("NVDA")
    set_quote(instrument, "103.4", "100")
    return instrument


@pytest.fixture
def holding(user, nvidia):
    return HoldingFactory(user=user, instrument=nvidia)


def get_note(client, holding):
    return client.get(f"/holdings/{holding.id}/note")


def get_titles(response):
    return [headline["title"] for headline in response.json()["headlines"]]


def test_figures_carry_the_trading_date_of_the_move_and_the_index(api_client, holding):
    set_quote(get_market_indexes()["US"], "1005", "1000")

    note = get_note(api_client, holding).json()

    assert note["as_of"] == "2027-01-08"
    assert [(figure["value"], figure["trading_date"]) for figure in note["figures"]] == [
        ("3.4", "2027-01-08"),
        ("0.5", "2027-01-08"),
    ]


def test_note_compares_the_price_with_a_week_earlier(api_client, holding, nvidia):
    set_closes(nvidia, {date(2026, 12, 31): "110", date(2027, 1, 7): "100"})

    body = strip_references(get_note(api_client, holding).json()["body"])

    assert "That left Nvidia 6% lower than a week earlier." in body


def test_headline_has_its_source_date_and_url(api_client, holding, nvidia):
    add_headline(nvidia, "Nvidia wins an order", FRIDAY_NOON)

    assert get_note(api_client, holding).json()["headlines"] == [
        {
            "id": "s1",
            "title": "Nvidia wins an order",
            "source": "Sample Wire",
            "published_at": "2027-01-08T17:00:00Z",
            "published_date": "2027-01-08",
            "url": "https://news.example.com/story",
        }
    ]


@pytest.mark.parametrize(
    ("title", "published_at"),
    [
        ("Nvidia wins an order", datetime(2026, 1, 8, tzinfo=UTC)),
        ("Nvidia wins an order", datetime(2027, 1, 10, tzinfo=UTC)),
        ("3 reasons to buy Nvidia now", FRIDAY_NOON),
    ],
    ids=["last year", "tomorrow", "recommendation"],
)
def test_unqualified_headline_is_not_cited(api_client, holding, nvidia, title, published_at):
    add_headline(nvidia, title, published_at)

    response = get_note(api_client, holding)

    assert get_titles(response) == []
    assert "We found no" in response.json()["body"]


def test_note_without_news_gains_a_headline_that_arrives_later(api_client, holding, nvidia):
    get_note(api_client, holding)
    add_headline(nvidia, "Nvidia wins an order", FRIDAY_NOON)

    assert get_titles(get_note(api_client, holding)) == ["Nvidia wins an order"]


def test_headlines_in_the_readers_language_displace_the_others(api_client, holding, nvidia):
    add_headline(nvidia, "엔비디아, 공급 계약 체결", FRIDAY_NOON, language="ko")
    add_headline(nvidia, "Nvidia wins an order", FRIDAY_NOON)

    assert get_titles(get_note(api_client, holding)) == ["Nvidia wins an order"]


def test_holders_share_one_note(api_client, holding, other_user, nvidia):
    other_holding = HoldingFactory(user=other_user, instrument=nvidia)

    note = get_note(api_client, holding).json()
    other_note = get_note(create_api_client(other_user), other_holding).json()

    assert other_note == {**note, "holding_id": str(other_holding.id)}


def test_note_is_in_the_profile_language(api_client, holding, nvidia):
    get_note(api_client, holding)
    korean_user = UserFactory(language="ko")
    korean_holding = HoldingFactory(user=korean_user, instrument=nvidia)

    note = get_note(create_api_client(korean_user), korean_holding).json()

    assert note["body"].startswith("엔비디아는 [3.4%](figure:f1)")


@pytest.mark.parametrize(("hour", "expected_value"), [(17, "1"), (18, "2"), (21, "2")])
def test_note_changes_only_with_the_slot(api_client, holding, nvidia, hour, expected_value):
    set_quote(nvidia, "101", "100", as_of=datetime(2027, 1, 8, 15, tzinfo=UTC))
    get_note(api_client, holding)
    set_quote(nvidia, "102", "100", as_of=datetime(2027, 1, 8, hour, tzinfo=UTC))

    assert get_note(api_client, holding).json()["figures"][0]["value"] == expected_value


def test_model_rewrites_the_note_once_after_the_first_read(
    api_client, holding, settings, respx_mock, django_capture_on_commit_callbacks
):
    model = script_model(settings, respx_mock, build_reply("Nvidia advanced {f1} on January 8."))

    with django_capture_on_commit_callbacks(execute=True):
        get_note(api_client, holding)
    with django_capture_on_commit_callbacks(execute=True):
        note = get_note(api_client, holding).json()

    assert note["body"] == "Nvidia advanced [3.4%](figure:f1) on January 8."
    assert model.call_count == 1


@pytest.mark.parametrize(("symbol", "market"), [("USD", "CASH"), ("AAPL", "US")])
def test_cash_and_unpriced_holdings_have_no_note(api_client, user, symbol, market):
    holding = HoldingFactory(user=user, instrument=get_instrument(symbol, market))

    response = get_note(api_client, holding)

    assert (response.status_code, response.json()["code"]) == (404, "note_unavailable")


def test_another_users_holding_is_not_found(holding, other_user):
    assert get_note(create_api_client(other_user), holding).status_code == 404


@pytest.mark.parametrize(("day", "expected_count"), [(22, 1), (23, 0)])
def test_notes_are_pruned_after_14_days(api_client, holding, time_machine, day, expected_count):
    get_note(api_client, holding)
    time_machine.move_to(datetime(2027, 1, day, 8, tzinfo=UTC))

    prune_notes()

    assert Note.objects.count() == expected_count


def test_note_follows_a_correction_of_the_close(api_client, holding, nvidia, time_machine):
    time_machine.move_to("2027-01-08T21:01Z", tick=False)
    get_note(api_client, holding)
    set_quote(nvidia, "105", "100")
    time_machine.move_to(SATURDAY, tick=False)

    assert get_note(api_client, holding).json()["figures"][0]["value"] == "5"


def test_newer_recommendations_do_not_displace_the_news(api_client, holding, nvidia):
    add_headline(nvidia, "Nvidia wins an order", FRIDAY_NOON)
    for reason_count in range(2, 7):
        add_headline(nvidia, f"{reason_count} reasons to buy Nvidia now", SATURDAY)

    assert get_titles(get_note(api_client, holding)) == ["Nvidia wins an order"]
