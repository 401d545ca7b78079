import pytest

from portfolio_brief.markets.tests.factories import get_instrument, set_fx_rate, set_quote
from portfolio_brief.portfolio.models import Holding
from portfolio_brief.portfolio.tests.clients import get_quantities, post_holding
from portfolio_brief.portfolio.tests.factories import add_holding, add_many_holdings


def get_cost(response):
    return response.json()["cost_per_unit"], response.json()["cost_currency"]


def test_saved_holding_is_in_next_read(api_client):
    response = post_holding(api_client, "brk-b", quantity="2.5")

    assert response.status_code == 201
    assert get_quantities(api_client) == {"BRK.B": "2.5"}


@pytest.mark.parametrize(
    ("values", "expected_cost"),
    [
        ({}, ("189.2", "USD")),
        ({"cost_currency": "KRW"}, ("264880", "KRW")),
        ({"cost_per_unit": None}, (None, "USD")),
        ({"cost_per_unit": "0"}, ("0", "USD")),
    ],
)
def test_only_omitted_cost_defaults_to_latest_price(api_client, values, expected_cost):
    set_quote(get_instrument("AAPL"), "189.20")
    set_fx_rate("1400")

    assert get_cost(post_holding(api_client, quantity="1", **values)) == expected_cost


def test_cash_has_no_cost(api_client):
    response = post_holding(
        api_client, "KRW", "CASH", quantity="700000", cost_per_unit="5", cost_currency="USD"
    )

    assert get_cost(response) == (None, "KRW")


@pytest.mark.parametrize(
    ("values", "field", "code"),
    [
        ({"quantity": "0"}, "quantity", "min_value"),
        ({"quantity": "-1"}, "quantity", "min_value"),
        ({"quantity": "NaN"}, "quantity", "invalid"),
        ({"quantity": "1e15"}, "quantity", "max_value"),
        ({"quantity": "1e999999"}, "quantity", "max_digits"),
        ({"quantity": "0.000000001"}, "quantity", "max_decimal_places"),
        (
            {"symbol": "005930", "market": "KOSPI", "quantity": "1.5"},
            "quantity",
            "max_decimal_places",
        ),
        (
            {"symbol": "USD", "market": "CASH", "quantity": "1.005"},
            "quantity",
            "max_decimal_places",
        ),
        ({"cost_per_unit": "-0.01"}, "cost_per_unit", "min_value"),
        ({"cost_per_unit": "0.0000000000001"}, "cost_per_unit", "max_decimal_places"),
        ({"cost_currency": "EUR"}, "cost_currency", "invalid_choice"),
        ({"symbol": "ZZZZZ"}, "symbol", "unknown_symbol"),
        ({"symbol": "EUR", "market": "CASH"}, "symbol", "unknown_symbol"),
    ],
)
def test_invalid_value_is_refused_on_its_field(api_client, values, field, code):
    response = post_holding(api_client, **{"quantity": "1", **values})

    assert response.status_code == 400
    assert response.json()["errors"][field][0]["code"] == code
    assert not Holding.objects.exists()


def test_merge_uses_weighted_average_cost_without_residue(api_client, user):
    existing = add_holding(user, "BTC", "0.1", 60_000, market="CRYPTO")
    set_quote(existing.instrument, "80000")

    merged = post_holding(api_client, "BTC", "CRYPTO", quantity="0.2", cost_per_unit="90000").json()

    assert (merged["id"], merged["quantity"]) == (str(existing.id), "0.3")
    assert (merged["cost_per_unit"], merged["cost_gain"]) == ("80000", "0.00")


@pytest.mark.parametrize(("held_cost", "added_cost"), [(None, "100"), ("100", None)])
def test_merge_with_unknown_cost_is_unknown(api_client, user, held_cost, added_cost):
    add_holding(user, "AAPL", 1, held_cost)

    assert get_cost(post_holding(api_client, quantity="1", cost_per_unit=added_cost))[0] is None


def test_merge_converts_added_cost_into_holdings_currency(api_client, user):
    add_holding(user, "AAPL", 1, 100)
    set_fx_rate("1400")

    response = post_holding(api_client, quantity="1", cost_per_unit="280000", cost_currency="KRW")

    assert get_cost(response) == ("150", "USD")


def test_merge_that_needs_missing_rate_is_refused(api_client, user):
    add_holding(user, "AAPL", 1, 100)

    response = post_holding(api_client, quantity="1", cost_per_unit="280000", cost_currency="KRW")

    assert response.json()["code"] == "fx_rate_unavailable"
    assert get_quantities(api_client) == {"AAPL": "1"}


def test_merge_past_quantity_limit_is_refused(api_client, user):
    add_holding(user, "AAPL", 10**15 - 1)

    response = post_holding(api_client, quantity="1")

    assert response.json()["errors"]["quantity"][0]["code"] == "max_value"


def test_manual_holding_is_not_merged_into_synced_one(api_client, user):
    add_holding(user, "AAPL", 7, is_synced=True)

    assert post_holding(api_client, quantity="1").json()["quantity"] == "1"


def test_retry_with_same_idempotency_key_adds_once(api_client):
    first = post_holding(api_client, quantity="2", headers={"Idempotency-Key": "key"})
    retry = post_holding(api_client, quantity="2", headers={"Idempotency-Key": "key"})

    assert retry.json() == first.json()
    assert get_quantities(api_client) == {"AAPL": "2"}


def test_holding_past_limit_is_refused_with_limit(api_client, user):
    add_many_holdings(user, 1000)

    problem = post_holding(api_client, quantity="1").json()

    assert (problem["code"], problem["limit"]) == ("holding_limit_reached", 1000)
    assert Holding.objects.count() == 1000


def test_merge_is_allowed_at_holding_limit(api_client, user):
    add_many_holdings(user, 999)
    add_holding(user, "AAPL", 1)

    assert post_holding(api_client, quantity="1").json()["quantity"] == "2"


@pytest.mark.parametrize(
    ("values", "expected_cost"),
    [
        ({"quantity": "5"}, ("100", "USD")),
        ({"cost_per_unit": None}, (None, "USD")),
        ({"cost_currency": "KRW"}, ("140000", "KRW")),
        ({"cost_per_unit": "150000", "cost_currency": "KRW"}, ("150000", "KRW")),
    ],
)
def test_update_keeps_omitted_cost(api_client, user, values, expected_cost):
    holding = add_holding(user, "AAPL", 1, 100)
    set_fx_rate("1400")

    assert get_cost(api_client.patch(f"/holdings/{holding.id}", values)) == expected_cost


def test_update_overwrites_quantity(api_client, user):
    holding = add_holding(user, "AAPL", 1)

    api_client.patch(f"/holdings/{holding.id}", {"quantity": "5"})

    assert get_quantities(api_client) == {"AAPL": "5"}


def test_update_validates_quantity_for_holdings_market(api_client, user):
    holding = add_holding(user, "005930", 1, market="KOSPI")

    assert api_client.patch(f"/holdings/{holding.id}", {"quantity": "1.5"}).status_code == 400


def test_delete_removes_holding(api_client, user):
    response = api_client.delete(f"/holdings/{add_holding(user, 'AAPL', 1).id}")

    assert response.status_code == 204
    assert get_quantities(api_client) == {}


WRITES = [("patch", ""), ("delete", ""), ("post", "/split/undo")]
WRITE_BODY = {"quantity": "9", "date": "2026-03-06"}


@pytest.mark.parametrize(("method", "suffix"), WRITES)
def test_synced_holding_cannot_be_changed(api_client, user, method, suffix):
    holding = add_holding(user, "AAPL", 1, is_synced=True)

    response = getattr(api_client, method)(f"/holdings/{holding.id}{suffix}", WRITE_BODY)

    assert (response.status_code, response.json()["code"]) == (409, "synced_holding_read_only")
    assert Holding.objects.get().quantity == 1


@pytest.mark.parametrize(("method", "suffix"), WRITES)
def test_other_users_holding_is_not_found(api_client, other_user, method, suffix):
    holding = add_holding(other_user, "AAPL", 1)

    response = getattr(api_client, method)(f"/holdings/{holding.id}{suffix}", WRITE_BODY)

    assert response.status_code == 404
    assert Holding.objects.get().quantity == 1


def test_save_publishes_event_to_its_user(
    api_client, user, published_events, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        post_holding(api_client, "USD", "CASH", quantity="1")

    assert (f"user.{user.id}", {"type": "holdings.changed"}) in published_events
