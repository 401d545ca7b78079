from decimal import Decimal

import pytest

from portfolio_brief.generation.guards import contains_advice
from portfolio_brief.generation.markup import strip_references
from portfolio_brief.markets.tests.factories import (
    InstrumentFactory,
    get_instrument,
    set_fund_data,
    set_fx_rate,
    set_quote,
)
from portfolio_brief.portfolio.tests.factories import HoldingFactory, add_holding
from portfolio_brief.reviews.content import build_review_fields


def hold(user, symbol, value, market="US", **fields):
    """Add a holding worth `value` in its own currency."""
    holding = add_holding(user, symbol, value, market=market, **fields)
    if market != "CASH":
        set_quote(holding.instrument, "1", "1")


def build_review(user):
    return build_review_fields(user, requires_all_prices=False)


def read_text(user):
    return strip_references(build_review(user)["body"])


def read_allocation(user, name):
    return {share["key"]: share["percent"] for share in build_review(user)["allocations"][name]}


def test_weights_of_50_30_and_20_percent_give_an_hhi_of_0_38(user):
    for symbol, value in [("AAPL", 50), ("NVDA", 30), ("JPM", 20)]:
        hold(user, symbol, value)

    review = build_review(user)

    assert (review["hhi"], review["concentration_top1_pct"]) == (Decimal("0.38"), 50)


@pytest.mark.parametrize(("top_value", "is_flagged"), [(2500, False), (2501, True)])
def test_only_a_share_above_25_percent_is_flagged(user, top_value, is_flagged):
    for symbol, value in [("AAPL", top_value), ("NVDA", 2500), ("JPM", 2500), ("KO", 2500)]:
        hold(user, symbol, value)

    assert build_review(user)["is_concentrated"] is is_flagged


def test_manual_and_synced_rows_of_one_instrument_count_together(user):
    hold(user, "AAPL", 30)
    hold(user, "AAPL", 30, is_synced=True)
    hold(user, "NVDA", 40)

    assert build_review(user)["concentration_top1_pct"] == 60


def test_three_equal_shares_add_up_to_100(user):
    hold(user, "AAPL", 1)
    hold(user, "BTC", 1, "CRYPTO")
    hold(user, "USD", 1, "CASH")

    assert sorted(read_allocation(user, "asset_class").values()) == [33, 33, 34]


def test_cash_shows_the_same_percentage_by_asset_class_and_by_sector(user):
    set_fx_rate("1")
    hold(user, "AAPL", 617)
    hold(user, "005930", 177, "KOSPI")
    hold(user, "BTC", 140, "CRYPTO")
    hold(user, "USD", 66, "CASH")

    percentages = [read_allocation(user, name)["cash"] for name in ("asset_class", "sector")]

    assert percentages == [6, 6]


def test_currency_allocation_converts_won_at_the_rate(user):
    set_fx_rate("1400")
    hold(user, "USD", 300, "CASH")
    hold(user, "005930", 140_000, "KOSPI")

    assert read_allocation(user, "currency") == {"USD": 75, "KRW": 25}


def test_fund_sector_weights_count_toward_sectors(user):
    set_fund_data(get_instrument("VOO"), sectors={"technology": "0.4", "financials": "0.6"})
    hold(user, "VOO", 50)
    hold(user, "AAPL", 50)

    assert read_allocation(user, "sector") == {"technology": 70, "financials": 30}


def test_part_of_a_fund_without_sector_data_is_unclassified(user):
    set_fund_data(get_instrument("VOO"), sectors={"technology": "0.4"})
    hold(user, "VOO", 100)

    assert read_allocation(user, "sector") == {"unclassified": 60, "technology": 40}


def test_company_held_directly_and_through_a_fund_is_named(user):
    set_fund_data(get_instrument("VOO"), holdings={get_instrument("AAPL"): "0.1"})
    hold(user, "VOO", 80)
    hold(user, "AAPL", 20)

    overlap = read_text(user).split("\n\n")[-3]

    assert all(part in overlap for part in ["Apple", "Vanguard S&P 500 ETF", "28%"])


def test_fund_is_not_described_as_one_company(user):
    hold(user, "VOO", 100)

    assert "it is a fund rather than one company" in read_text(user)


def test_gaps_are_stated_as_facts(user):
    hold(user, "AAPL", 100)

    assert read_text(user).endswith(
        "You hold no Korean stocks, no crypto and no cash. "
        "Your stocks cover only technology, and no other sector. There are no bonds."
    )


def test_holder_of_an_unclassified_fund_is_not_told_that_bonds_are_missing(user):
    hold(user, "BND", 100)

    assert "no bonds" not in read_text(user)


def test_unpriced_holding_is_named_as_left_out(user):
    hold(user, "AAPL", 100)
    HoldingFactory(user=user, instrument=InstrumentFactory(name="Halted Corp"))

    assert "leave out Halted Corp, for which we have no price" in read_text(user)


@pytest.mark.parametrize("language", ["en", "ko"])
def test_text_contains_no_advice(user, language):
    user.language = language
    set_fx_rate("1400")
    hold(user, "NVDA", 900)
    hold(user, "VOO", 50)
    hold(user, "KRW", 70_000, "CASH")

    assert not contains_advice(read_text(user), language)
