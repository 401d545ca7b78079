from datetime import date
from fractions import Fraction

import pytest

from portfolio_brief.markets.tests.factories import add_split, set_closes, set_quote
from portfolio_brief.portfolio.tests.clients import get_holdings, get_quantities, post_holding
from portfolio_brief.portfolio.tests.factories import add_holding

SPLIT_DATE = date(2026, 3, 6)


@pytest.fixture
def split_holding(user):
    """3 shares at $300 that closed at $400, then split 4-for-1."""
    holding = add_holding(user, "AAPL", 3, 300)
    add_split(holding.instrument, SPLIT_DATE, Fraction(4))
    set_quote(holding.instrument, "102", "100", trading_date=SPLIT_DATE)
    return holding


def get_figures(holding):
    fields = ("quantity", "cost_per_unit", "cost_gain", "day_change_pct")
    return holding["value"]["usd"], *(holding[field] for field in fields)


def undo_split(client, holding, split_date=SPLIT_DATE):
    return client.post(f"/holdings/{holding.id}/split/undo", {"date": split_date})


def test_split_adjusts_quantity_and_cost(api_client, split_holding):
    [holding] = get_holdings(api_client)

    assert get_figures(holding) == ("1224.00", "12", "75", "324.00", "2.00")
    assert holding["split_notice"] == {
        "date": "2026-03-06",
        "numerator": 4,
        "denominator": 1,
        "previous_quantity": "3",
    }


def test_reverse_split_adjusts_quantity_and_cost(api_client, user):
    instrument = add_holding(user, "AAPL", 30, 2).instrument
    add_split(instrument, SPLIT_DATE, Fraction(1, 15))
    set_quote(instrument, "33", "30", trading_date=SPLIT_DATE)

    assert get_figures(get_holdings(api_client)[0]) == ("66.00", "2", "30", "6.00", "10.00")


def test_history_does_not_show_split_as_move(api_client, split_holding):
    set_closes(split_holding.instrument, {date(2026, 3, 5): "100"})

    history = api_client.get("/portfolio/history").json()

    assert [point["value"]["usd"] for point in history] == ["1200.00", "1224.00"]


def test_holding_added_after_split_is_not_adjusted(api_client, user, split_holding):
    split_holding.delete()

    assert post_holding(api_client, quantity="5").json()["quantity"] == "5"


def test_merge_applies_split_once(api_client, split_holding):
    merged = post_holding(api_client, quantity="4", cost_per_unit="95").json()

    assert (merged["quantity"], merged["cost_per_unit"], merged["split_notice"]) == (
        "16",
        "80",
        None,
    )


def test_split_reported_after_merge_still_applies(api_client, user):
    instrument = add_holding(user, "AAPL", 3).instrument
    post_holding(api_client, quantity="1")

    add_split(instrument, SPLIT_DATE, Fraction(4))

    assert get_quantities(api_client) == {"AAPL": "16"}


@pytest.mark.parametrize(
    ("values", "expected"),
    [({"quantity": "10"}, ("10", "75")), ({"cost_per_unit": "80"}, ("12", "80"))],
)
def test_edit_applies_split_first(api_client, split_holding, values, expected):
    holding = api_client.patch(f"/holdings/{split_holding.id}", values).json()

    assert (holding["quantity"], holding["cost_per_unit"]) == expected


def test_undo_restores_quantity_and_cost(api_client, split_holding):
    undo_split(api_client, split_holding)

    [holding] = get_holdings(api_client)
    assert (holding["quantity"], holding["cost_per_unit"], holding["split_notice"]) == (
        "3",
        "300",
        None,
    )


def test_undo_keeps_earlier_split(api_client, split_holding):
    add_split(split_holding.instrument, date(2026, 2, 2), Fraction(2))

    holding = undo_split(api_client, split_holding).json()

    assert (holding["quantity"], holding["cost_per_unit"]) == ("6", "150")


def test_repeated_undo_changes_nothing(api_client, split_holding):
    undo_split(api_client, split_holding)

    response = undo_split(api_client, split_holding)

    assert response.json()["code"] == "no_split_to_undo"
    assert get_quantities(api_client) == {"AAPL": "3"}


def test_notice_ends_after_30_days(api_client, user):
    add_split(add_holding(user, "AAPL", 3).instrument, date(2026, 2, 4), Fraction(4))

    [holding] = get_holdings(api_client)

    assert (holding["quantity"], holding["split_notice"]) == ("12", None)


def test_synced_holding_is_valued_with_splits_since_its_sync(api_client, user):
    add_split(add_holding(user, "AAPL", 3, is_synced=True).instrument, SPLIT_DATE, Fraction(4))

    [holding] = get_holdings(api_client)

    assert (holding["quantity"], holding["split_notice"]) == ("12", None)
