from decimal import Decimal
from unittest.mock import Mock

import pytest

from dev.brokerage.accounts import build_account, build_holding, build_money_market_fund
from portfolio_brief.brokerage.tests.flows import (
    connect_brokerage,
    get_holdings,
    get_only_connection,
    get_quantities,
    get_total_usd,
)
from portfolio_brief.core.http import ExternalServiceError
from portfolio_brief.markets.tests.factories import get_instrument, set_quote
from portfolio_brief.markets.tests.fixtures import EmptyGateway

EUR = {"currencyCode": "EUR"}
KRW = {"currencyCode": "KRW"}


def get_skip_reasons(api_client):
    return [row["reason"] for row in get_only_connection(api_client)["skipped_rows"]]


def test_sweep_fund_is_counted_once(api_client, brokerage):
    set_quote(get_instrument("AAPL"), "200")
    sweep_fund = build_money_market_fund("SWEEP", 800)
    brokerage.accounts = [build_account(build_holding("AAPL", 10, 200), sweep_fund, cash=1000)]

    connect_brokerage(api_client, brokerage)

    assert get_total_usd(api_client) == "3000.00"
    assert get_skip_reasons(api_client) == []


def test_fund_outside_the_cash_balance_counts_when_the_value_reconciles(api_client, brokerage):
    funds = build_money_market_fund("SWEEP", 800), build_money_market_fund("VMFXX", 500)
    brokerage.accounts = [build_account(*funds, cash=1000, currentValue=1500)]

    connect_brokerage(api_client, brokerage)

    assert get_quantities(api_client) == {"USD": 1500}


def test_unreconciled_fund_larger_than_the_balance_is_reported(api_client, brokerage):
    fund = build_money_market_fund("VMFXX", 5000)
    brokerage.accounts = [build_account(fund, cash=1000, currentValue=None)]

    connect_brokerage(api_client, brokerage)

    assert get_quantities(api_client) == {"USD": 1000}
    assert get_skip_reasons(api_client) == ["unsupported_asset"]


def test_cash_holdings_count_when_the_account_has_no_balance(api_client, brokerage):
    fund = build_money_market_fund("SWEEP", 800)
    brokerage.accounts = [build_account(fund, availableCashBalance=None)]

    connect_brokerage(api_client, brokerage)

    assert get_quantities(api_client) == {"USD": 800}


def test_cash_only_account_may_omit_holdings(api_client, brokerage):
    brokerage.accounts = [build_account(cash=250.75, holdings=None)]

    connect_brokerage(api_client, brokerage)

    assert get_quantities(api_client) == {"USD": Decimal("250.75")}


def test_lot_cost_is_a_total_not_a_unit_cost(api_client, brokerage):
    set_quote(get_instrument("AAPL"), "60")
    lots = [{"quantity": 40, "costBasis": 2000}]
    brokerage.accounts = [build_account(build_holding("AAPL", 40, 60, taxLots=lots))]

    connect_brokerage(api_client, brokerage)

    [holding] = get_holdings(api_client)
    assert (Decimal(holding["cost_per_unit"]), Decimal(holding["cost_gain"])) == (50, 400)


@pytest.mark.parametrize(
    ("fields", "expected_cost"),
    [
        ({"purchasedPrice": 45}, 45),
        ({"purchasedPrice": 0}, 0),
        ({"purchasedPrice": -1}, None),
        ({"purchasedPrice": 1e15}, None),
        ({"averageCost": True}, None),
        ({"taxLots": [{"quantity": 10, "costBasis": 500}]}, None),
        ({"taxLots": [{"costBasis": 500}]}, None),
        ({"taxLots": [{"quantity": 10, "costBasis": 500}], "purchasedPrice": 45}, 45),
        ({"taxLots": [{"quantity": 30, "costBasis": 900}, {"quantity": 10}]}, None),
    ],
)
def test_cost_is_unknown_unless_it_covers_every_unit(api_client, brokerage, fields, expected_cost):
    brokerage.accounts = [build_account(build_holding("AAPL", 40, 60, **fields))]

    connect_brokerage(api_client, brokerage)

    cost = get_holdings(api_client)[0]["cost_per_unit"]
    assert (cost and Decimal(cost)) == expected_cost


@pytest.mark.parametrize(("second_cost", "expected_cost"), [(200, 175), (None, None)])
def test_symbol_merges_across_accounts(api_client, brokerage, second_cost, expected_cost):
    brokerage.accounts = [
        build_account(build_holding("AAPL", 1, 210, purchasedPrice=100)),
        build_account(build_holding("AAPL", 3, 210, purchasedPrice=second_cost), account_id="ira"),
    ]

    connect_brokerage(api_client, brokerage)

    [holding] = get_holdings(api_client)
    assert holding["quantity"] == "4"
    assert (holding["cost_per_unit"] and Decimal(holding["cost_per_unit"])) == expected_cost


@pytest.mark.parametrize(
    ("holding", "expected_key"),
    [
        (build_holding("brk-b", 1, 500), ("BRK.B", "US")),
        (build_holding("VOO", 1, 600, holdingType="MUTUALFUND"), ("VOO", "US")),
        (build_holding("ETH", 1, 3000, holdingType="DIGITALASSET"), ("ETH", "CRYPTO")),
        (build_holding("BTC-USD", 1, 80000, holdingType="DIGITALASSET"), ("BTC", "CRYPTO")),
        (build_holding("005930", 1, 71000, currency=KRW), ("005930", "KOSPI")),
        (build_holding("247540", 1, 150000, currency=KRW), ("247540", "KOSDAQ")),
    ],
)
def test_type_and_currency_select_the_market(api_client, brokerage, holding, expected_key):
    brokerage.accounts = [build_account(holding)]

    connect_brokerage(api_client, brokerage)

    assert [(item["symbol"], item["market"]) for item in get_holdings(api_client)] == [expected_key]


@pytest.mark.parametrize(
    ("account", "expected_reason"),
    [
        (build_account(build_holding("AAPL", 1, 6, holdingType="OPTION")), "option"),
        (build_account(build_holding("AAPL", -5, 200)), "short_position"),
        (build_account(build_holding("AAPL", 5, 200, positionType="SHORT")), "short_position"),
        (
            build_account(build_holding("AAPL", 5, 200, taxLots=[{"positionType": "SHORT"}])),
            "short_position",
        ),
        (build_account(build_holding("T", 1000, 1, holdingType="BOND")), "unsupported_asset"),
        (build_account(build_holding("ASML", 1, 700, currency=EUR)), "unsupported_currency"),
        (build_account(cash=50, currency=EUR), "unsupported_currency"),
        (build_account(build_holding("ZZZZQ", 1, 5)), "unknown_symbol"),
        (build_account(build_holding("", 1, 5, holdingName="Private fund")), "unknown_symbol"),
        (build_account(cash=-300), "negative_cash"),
        (build_account({**build_holding("AAPL", 1, 5), "units": None}), "invalid_quantity"),
        (build_account(build_holding("AAPL", 1e15, 5)), "invalid_quantity"),
    ],
)
def test_unsupported_position_is_reported(api_client, brokerage, account, expected_reason):
    brokerage.accounts = [account]

    connect_brokerage(api_client, brokerage)

    assert get_holdings(api_client) == []
    assert get_skip_reasons(api_client) == [expected_reason]


@pytest.mark.parametrize(
    "account",
    [
        build_account(build_holding("AAPL", 0, 200)),
        build_account(build_holding("AAPL", 2.7755575615628914e-17, 1, marketValue=5.55e-15)),
        build_account(cash=100, status="CLOSED"),
        build_account(cash=100, accountCategory="DEPOSIT_ACCOUNT"),
    ],
    ids=["sold", "residue", "closed account", "bank account"],
)
def test_non_position_is_ignored(api_client, brokerage, account):
    brokerage.accounts = [account]

    connect_brokerage(api_client, brokerage)

    assert get_holdings(api_client) == []
    assert get_skip_reasons(api_client) == []


def test_negative_market_value_is_a_short_position(api_client, brokerage):
    brokerage.accounts = [build_account({**build_holding("AAPL", 10, 200), "marketValue": -2000})]

    connect_brokerage(api_client, brokerage)

    assert get_skip_reasons(api_client) == ["short_position"]


def test_symbol_past_the_lookup_limit_is_not_reported_as_unknown(api_client, brokerage):
    symbols = [f"ZZ{first}{second}" for first in "ABC" for second in "ABCDEFGHIJKLMNOPQ"]
    brokerage.accounts = [build_account(*(build_holding(symbol, 1, 10) for symbol in symbols))]

    connect_brokerage(api_client, brokerage)

    assert get_skip_reasons(api_client) == ["unknown_symbol"] * 50 + ["lookup_limit_reached"]


def test_market_data_outage_skips_only_symbols_outside_the_catalog(
    api_client, brokerage, monkeypatch
):
    holdings = build_holding("AAPL", 10, 200), build_holding("ZZZZ", 1, 10)
    brokerage.accounts = [build_account(*holdings)]
    monkeypatch.setattr(EmptyGateway, "fetch_daily_history", Mock(side_effect=ExternalServiceError))

    connect_brokerage(api_client, brokerage)

    assert get_quantities(api_client) == {"AAPL": 10}
    assert get_skip_reasons(api_client) == ["lookup_failed"]
