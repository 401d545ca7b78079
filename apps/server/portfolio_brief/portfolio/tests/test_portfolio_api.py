from datetime import date

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from portfolio_brief.markets.tests.factories import (
    set_closes,
    set_fx_closes,
    set_fx_rate,
    set_quote,
)
from portfolio_brief.portfolio.models import Holding
from portfolio_brief.portfolio.sample import get_sample_positions
from portfolio_brief.portfolio.selectors import get_positions_by_user
from portfolio_brief.portfolio.tests.clients import get_holdings
from portfolio_brief.portfolio.tests.factories import add_holding, add_many_holdings

FRIDAY = date(2026, 3, 6)


def get_portfolio(client):
    return client.get("/portfolio").json()


def count_queries(client, path):
    client.get(path)
    with CaptureQueriesContext(connection) as queries:
        client.get(path)
    return len(queries)


def test_empty_portfolio_is_worth_zero(api_client):
    portfolio = get_portfolio(api_client)

    assert portfolio["total_value"] == {"usd": "0.00", "krw": "0"}
    assert portfolio["day_change"] == {"usd": None, "krw": None}
    assert (portfolio["holdings"], portfolio["is_complete"]) == ([], True)


def test_friday_change_is_dated_friday_on_saturday(api_client, user):
    set_quote(add_holding(user, "AAPL", 10).instrument, "204", "200", trading_date=FRIDAY)

    portfolio = get_portfolio(api_client)

    assert (portfolio["day_change"]["usd"], portfolio["day_change_pct"]["usd"]) == ("40.00", "2.00")
    assert portfolio["trading_dates"] == ["2026-03-06"]


@pytest.mark.parametrize("time_zone", ["America/Los_Angeles", "Asia/Seoul"])
def test_each_market_keeps_its_date_in_any_time_zone(api_client, user, clock, time_zone):
    clock.move_to("2026-03-05T01:30:00+00:00")
    api_client.patch("/profile", {"time_zone": time_zone})
    set_quote(add_holding(user, "AAPL", 1).instrument, "204", "200")
    set_quote(add_holding(user, "005930", 1, market="KOSPI").instrument, "71000", "70000")

    portfolio = get_portfolio(api_client)

    lines = portfolio["day_change_breakdown"]["markets"]
    assert portfolio["trading_dates"] == ["2026-03-04", "2026-03-05"]
    assert [(line["market"], line["trading_dates"]) for line in lines] == [
        ("US", ["2026-03-04"]),
        ("KOSPI", ["2026-03-05"]),
    ]


def test_value_is_converted_into_each_display_currency(api_client, user):
    set_quote(add_holding(user, "AAPL", 2).instrument, "150")
    set_fx_rate("1400")

    assert get_portfolio(api_client)["total_value"] == {"usd": "300.00", "krw": "420000"}


@pytest.mark.parametrize(
    ("rate", "total", "is_complete"), [(None, "100.00", False), ("1400", "600.00", True)]
)
def test_missing_rate_leaves_other_currency_out(api_client, user, rate, total, is_complete):
    add_holding(user, "USD", 100, market="CASH")
    add_holding(user, "KRW", 700_000, market="CASH")
    if rate:
        set_fx_rate(rate)

    portfolio = get_portfolio(api_client)

    assert (portfolio["total_value"]["usd"], portfolio["is_complete"]) == (total, is_complete)


def test_gain_on_cost_in_won_includes_currency_loss(api_client, user):
    set_quote(add_holding(user, "AAPL", 10, 140_000, cost_currency="KRW").instrument, "110")
    set_fx_rate("1200")

    [holding] = get_holdings(api_client)

    assert (holding["value"]["krw"], holding["cost_gain"]) == ("1320000", "-80000")
    assert holding["cost_gain_pct"] == "-5.71"


def test_day_change_of_cash_is_its_currency_effect(api_client, user):
    add_holding(user, "USD", 1000, market="CASH")
    set_fx_rate("1414", "1400", trading_date=FRIDAY)

    portfolio = get_portfolio(api_client)

    assert portfolio["day_change"] == {"usd": "0.00", "krw": "14000"}
    assert portfolio["day_change_pct"] == {"usd": "0.00", "krw": "1.00"}
    assert portfolio["day_change_breakdown"]["currency_effect"] == {"usd": "0.00", "krw": "14000"}
    assert portfolio["trading_dates"] == ["2026-03-06"]


def test_small_quantity_keeps_its_digits(api_client, user):
    set_quote(add_holding(user, "BTC", "0.00042", market="CRYPTO").instrument, "80000")

    [holding] = get_holdings(api_client)

    assert (holding["quantity"], holding["value"]["usd"]) == ("0.00042", "33.60")


def test_halted_stock_keeps_its_last_price_and_date(api_client, user):
    holding = add_holding(user, "005930", 20, market="KOSPI")
    set_quote(holding.instrument, "8000", "8000", trading_date=date(2026, 2, 2))

    [row] = get_holdings(api_client)

    assert (row["value"]["krw"], row["quote"]["trading_date"]) == ("160000", "2026-02-02")


def test_holding_without_previous_close_counts_only_in_total(api_client, user):
    set_quote(add_holding(user, "AAPL", 2).instrument, "50", None)
    set_quote(add_holding(user, "MSFT", 1).instrument, "110", "100")

    portfolio = get_portfolio(api_client)

    assert (portfolio["total_value"]["usd"], portfolio["day_change"]["usd"]) == ("210.00", "10.00")
    assert [row["day_change_pct"] for row in portfolio["holdings"]] == ["10.00", None]


def test_holding_without_price_makes_total_incomplete(api_client, user):
    add_holding(user, "AAPL", 2, 100)
    add_holding(user, "USD", 50, market="CASH")

    portfolio = get_portfolio(api_client)

    assert (portfolio["total_value"]["usd"], portfolio["is_complete"]) == ("50.00", False)
    assert portfolio["holdings"][0]["value"] == {"usd": None, "krw": None}


def test_zero_cost_has_gain_without_percentage(api_client, user):
    set_quote(add_holding(user, "AAPL", 2, 0).instrument, "50")

    [holding] = get_holdings(api_client)

    assert (holding["cost_gain"], holding["cost_gain_pct"]) == ("100.00", None)


def test_loss_that_rounds_to_zero_has_no_sign(api_client, user):
    set_quote(add_holding(user, "AAPL", 1).instrument, "199.999", "200")

    portfolio = get_portfolio(api_client)

    assert (portfolio["day_change"]["usd"], portfolio["day_change_pct"]["usd"]) == ("0.00", "0.00")


def test_half_cent_rounds_up(api_client, user):
    set_quote(add_holding(user, "AAPL", 1).instrument, "10.125")

    assert get_portfolio(api_client)["total_value"]["usd"] == "10.13"


def test_largest_quantity_and_price_are_valued(api_client, user):
    set_quote(add_holding(user, "AAPL", 9 * 10**14).instrument, str(10**14))
    set_fx_rate("1000")

    assert get_portfolio(api_client)["total_value"]["krw"] == "9" + "0" * 31


def test_holdings_are_grouped_with_subtotals_and_sorted_by_value(api_client, user):
    add_holding(user, "USD", 5000, market="CASH")
    set_quote(add_holding(user, "AAPL", 1).instrument, "100")
    set_quote(add_holding(user, "MSFT", 1).instrument, "400")

    portfolio = get_portfolio(api_client)

    assert [holding["symbol"] for holding in portfolio["holdings"]] == ["MSFT", "AAPL", "USD"]
    assert [(group["asset_class"], group["value"]["usd"]) for group in portfolio["groups"]] == [
        ("us_equity", "500.00"),
        ("cash", "5000.00"),
    ]


def test_portfolio_omits_other_users_holdings(api_client, other_user):
    add_holding(other_user, "AAPL", 1)

    assert get_holdings(api_client) == []


@pytest.mark.parametrize("path", ["/portfolio", "/portfolio/history", "/holdings/export"])
def test_query_count_is_same_for_1_and_1000_holdings(api_client, user, path):
    set_quote(add_holding(user, "AAPL", 1).instrument, "100")
    query_count = count_queries(api_client, path)

    add_many_holdings(user, 999)

    assert count_queries(api_client, path) == query_count


def test_history_prices_current_holdings_at_past_closes_and_rates(api_client, user):
    apple = add_holding(user, "AAPL", 2).instrument
    set_closes(apple, {date(2026, 1, 5): "1", date(2026, 2, 27): "100", date(2026, 3, 2): "105"})
    set_quote(apple, "110", trading_date=FRIDAY)
    set_fx_closes({date(2026, 2, 27): "1400", date(2026, 3, 2): "1300"})
    set_fx_rate("1500", trading_date=FRIDAY)

    assert api_client.get("/portfolio/history").json() == [
        {"date": "2026-02-27", "value": {"usd": "200.00", "krw": "280000"}},
        {"date": "2026-03-02", "value": {"usd": "210.00", "krw": "273000"}},
        {"date": "2026-03-06", "value": {"usd": "220.00", "krw": "330000"}},
    ]


def test_history_of_cash_follows_rate(api_client, user):
    add_holding(user, "USD", 10, market="CASH")
    set_fx_closes({date(2026, 3, 5): "1400"})
    set_fx_rate("1500", trading_date=FRIDAY)

    history = api_client.get("/portfolio/history").json()

    assert [point["value"]["krw"] for point in history] == ["14000", "15000"]


def test_positions_of_many_users_load_in_one_query(user, other_user, django_assert_num_queries):
    add_holding(user, "AAPL", 3)

    with django_assert_num_queries(1):
        positions_by_user = get_positions_by_user([user.id, other_user.id])

    assert [position.quantity for position in positions_by_user[user.id]] == [3]
    assert positions_by_user[other_user.id] == []


def test_sample_covers_every_asset_class_without_stored_holdings(db):
    asset_classes = {position.instrument.asset_class for position in get_sample_positions()}

    assert asset_classes == {"us_equity", "kr_equity", "crypto", "cash"}
    assert not Holding.objects.exists()
