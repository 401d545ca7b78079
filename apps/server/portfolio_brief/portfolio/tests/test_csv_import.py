import csv
import io
from datetime import date
from fractions import Fraction

import pytest

from portfolio_brief.accounts.tests.clients import create_api_client
from portfolio_brief.markets.tests.factories import (
    InstrumentFactory,
    add_split,
    get_instrument,
    set_quote,
)
from portfolio_brief.portfolio.models import Holding
from portfolio_brief.portfolio.tests.clients import (
    confirm_import,
    get_holdings,
    get_quantities,
    post_csv,
    summarize_positions,
)
from portfolio_brief.portfolio.tests.factories import HoldingFactory, add_holding

FILE = "Symbol,Quantity,Average Cost\nAAPL,30,200\nMSFT,5,\n"


def preview_positions(client, content=FILE):
    return post_csv(client, content).json()["positions"]


def export_rows(client):
    text = client.get("/holdings/export").content.decode("utf-8-sig")
    return list(csv.reader(io.StringIO(text)))


def test_preview_saves_no_holding(api_client):
    assert len(preview_positions(api_client)) == 2
    assert not Holding.objects.exists()


def test_preview_reports_overlaps_and_missing_holdings(api_client, user):
    apple = add_holding(user, "AAPL", 10)
    add_holding(user, "MSFT", 7, is_synced=True)
    add_holding(user, "NVDA", 3)

    preview = post_csv(api_client, FILE).json()

    assert [(row["manual_holding"], row["synced_quantity"]) for row in preview["positions"]] == [
        ({"id": str(apple.id), "quantity": "10"}, None),
        (None, "7"),
    ]
    assert [holding["symbol"] for holding in preview["missing_holdings"]] == ["NVDA"]


def test_imported_korean_code_keeps_its_zeros(api_client):
    set_quote(get_instrument("005930", "KOSPI"), "71000")

    confirm_import(api_client, preview_positions(api_client, "종목코드,보유수량\n005930,10\n"))

    [holding] = get_holdings(api_client)
    assert (holding["symbol"], holding["value"]["krw"]) == ("005930", "710000")


def test_missing_cost_stays_unknown_despite_price(api_client):
    set_quote(get_instrument("MSFT"), "400")

    confirm_import(api_client, preview_positions(api_client))

    assert Holding.objects.get(instrument__symbol="MSFT").cost_per_unit is None


@pytest.mark.parametrize(
    ("is_replaced", "expected"), [(True, ("30", "200")), (False, ("40", "175"))]
)
def test_overlap_is_replaced_or_added_to(api_client, user, is_replaced, expected):
    apple = add_holding(user, "AAPL", 10, 100)

    positions = preview_positions(api_client)
    confirm_import(api_client, positions, replaced_ids=[apple.id] if is_replaced else [])

    assert ("AAPL", *expected, "USD") in summarize_positions(get_holdings(api_client))


def test_only_selected_missing_holdings_are_removed(api_client, user):
    add_holding(user, "NVDA", 3)
    removed = add_holding(user, "VOO", 4)

    confirm_import(api_client, preview_positions(api_client), removed_ids=[removed.id])

    assert get_quantities(api_client) == {"AAPL": "30", "MSFT": "5", "NVDA": "3"}


def test_import_cannot_remove_synced_or_other_users_holdings(api_client, user, other_user):
    holding_ids = [
        add_holding(user, "VOO", 1, is_synced=True).id,
        add_holding(other_user, "AAPL", 1).id,
    ]

    positions = preview_positions(api_client)
    confirm_import(api_client, positions, replaced_ids=holding_ids, removed_ids=holding_ids)

    assert Holding.objects.filter(id__in=holding_ids, quantity=1).count() == 2


def test_failed_import_changes_nothing(api_client, user):
    add_holding(user, "MSFT", 10**15 - 1)
    removed = add_holding(user, "VOO", 4)

    response = confirm_import(api_client, preview_positions(api_client), removed_ids=[removed.id])

    assert response.status_code == 400
    assert get_quantities(api_client) == {"MSFT": "999999999999999", "VOO": "4"}


def test_retried_confirmation_adds_once(api_client):
    positions = preview_positions(api_client)

    confirm_import(api_client, positions, headers={"Idempotency-Key": "key"})
    retry = confirm_import(api_client, positions, headers={"Idempotency-Key": "key"})

    assert retry.status_code == 204
    assert get_quantities(api_client) == {"AAPL": "30", "MSFT": "5"}


def test_export_then_import_reproduces_all_asset_classes(api_client, user, other_user):
    add_holding(user, "BRK.B", "1.234", "140000", cost_currency="KRW")
    add_holding(user, "VOO", 22, None, cost_currency="KRW")
    add_holding(user, "005930", 10, "71.125", market="KOSPI")
    add_holding(user, "247540", 15, 0, market="KOSDAQ")
    add_holding(user, "BTC", "0.00000042", "0.000000000001", market="CRYPTO")
    add_holding(user, "KRW", 700_000, market="CASH")
    add_holding(user, "USD", "1234.56", market="CASH")
    other_client = create_api_client(other_user)

    content = api_client.get("/holdings/export").content
    confirm_import(other_client, preview_positions(other_client, content))

    expected_positions = summarize_positions(get_holdings(api_client))
    assert summarize_positions(get_holdings(other_client)) == expected_positions


def test_korean_fraction_left_by_a_reverse_split_imports_back(api_client, user, other_user):
    instrument = add_holding(user, "005930", 25, 7000, market="KOSPI").instrument
    add_split(instrument, date(2026, 3, 6), Fraction(1, 10))
    other_client = create_api_client(other_user)

    content = api_client.get("/holdings/export").content
    confirm_import(other_client, preview_positions(other_client, content))

    assert summarize_positions(get_holdings(other_client)) == [("005930", "2.5", "70000", "KRW")]


def test_import_skips_exported_rows_only_while_they_are_synced(api_client, user):
    add_holding(user, "AAPL", 1, is_synced=True)
    disconnected = add_holding(user, "MSFT", 2, is_synced=True)
    content = api_client.get("/holdings/export").content
    disconnected.delete()

    preview = post_csv(api_client, content).json()

    assert [position["symbol"] for position in preview["positions"]] == ["MSFT"]
    assert [(row["label"], row["reason"]) for row in preview["skipped_rows"]] == [
        ("AAPL", "still_synced")
    ]


def test_export_has_own_holdings_with_korean_codes_as_text(api_client, user, other_user):
    add_holding(user, "005930", 10, 71_000, market="KOSPI")
    add_holding(other_user, "AAPL", 1)

    assert export_rows(api_client) == [
        ["symbol", "market", "name", "quantity", "cost_per_unit", "cost_currency", "source"],
        ["A005930", "KOSPI", "Samsung Electronics", "10", "71000", "KRW", "manual"],
    ]


@pytest.mark.parametrize(
    ("name", "expected_cell"),
    [("=1+1", "'=1+1"), ("\t@SUM(A1)", "'@SUM(A1)"), ("-2", "'-2"), ("Fund;=1+1", "Fund =1+1")],
)
def test_exported_name_cannot_run_as_formula(api_client, user, name, expected_cell):
    HoldingFactory(user=user, instrument=InstrumentFactory(name=name))

    assert export_rows(api_client)[1][2] == expected_cell
