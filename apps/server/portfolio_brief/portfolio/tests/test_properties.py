from fractions import Fraction

from hypothesis import given
from hypothesis import strategies as st

from portfolio_brief.portfolio.decimals import round_half_up
from portfolio_brief.portfolio.money import convert_amount
from portfolio_brief.portfolio.positions import apply_split, merge_positions
from portfolio_brief.portfolio.tests.builders import (
    AAPL,
    BTC,
    KRW_CASH,
    SAMSUNG,
    USD_CASH,
    build_position,
    build_snapshot,
)
from portfolio_brief.portfolio.valuation import break_down_day_change, value_portfolio

COST_PRECISION = Fraction(1, 10**12)

quantities = st.decimals("0.00000001", 10**7, places=8)
prices = st.decimals("0.000001", 10**6, places=6)
rates = st.decimals(500, 2500, places=4)
ratios = st.builds(Fraction, st.integers(1, 50), st.integers(1, 50))
positions = st.builds(build_position, st.just(BTC), quantities, prices)


def calculate_total_cost(position):
    return Fraction(position.quantity) * Fraction(position.cost_per_unit)


@given(positions, positions)
def test_merge_adds_quantities_and_keeps_total_cost(held, added):
    merged = merge_positions(held, added, None)

    error = calculate_total_cost(merged) - calculate_total_cost(held) - calculate_total_cost(added)
    assert merged.quantity == held.quantity + added.quantity
    assert abs(error) <= Fraction(merged.quantity) * COST_PRECISION


@given(positions, positions)
def test_merge_does_not_depend_on_order(first, second):
    assert merge_positions(first, second, None) == merge_positions(second, first, None)


@given(positions, quantities, prices, rates)
def test_merging_won_cost_equals_merging_its_dollar_value(held, quantity, cost, rate):
    in_won = merge_positions(held, build_position(BTC, quantity, cost * rate, "KRW"), rate)
    in_dollars = merge_positions(held, build_position(BTC, quantity, cost), rate)

    assert abs(in_won.cost_per_unit - in_dollars.cost_per_unit) <= COST_PRECISION


@given(st.decimals(0, 10**14, places=0), rates)
def test_converting_to_dollars_and_back_returns_same_won_amount(won, rate):
    dollars = convert_amount(won, "KRW", "USD", rate)

    assert round_half_up(convert_amount(dollars, "USD", "KRW", rate), 0) == won


@given(quantities, prices, ratios)
def test_split_keeps_total_cost(quantity, cost, ratio):
    new_quantity, new_cost = apply_split(quantity, cost, ratio)

    error = Fraction(new_quantity) * Fraction(new_cost) - Fraction(quantity) * Fraction(cost)
    assert abs(error) <= Fraction(new_quantity) * COST_PRECISION


@given(quantities, st.lists(st.tuples(prices, prices), min_size=3, max_size=3), rates, rates)
def test_breakdown_lines_add_up_to_rounded_day_change(quantity, price_pairs, rate, previous_rate):
    instruments = (AAPL, SAMSUNG, BTC, USD_CASH, KRW_CASH)
    snapshot = build_snapshot(
        dict(zip(instruments, price_pairs, strict=False)), (rate, previous_rate)
    )
    valuation = value_portfolio([build_position(item, quantity) for item in instruments], snapshot)

    breakdown = break_down_day_change(valuation)

    lines = [*(line.amount for line in breakdown.markets), breakdown.currency_effect]
    assert sum(line.usd for line in lines) == round_half_up(valuation.day_change.usd, 2)
    assert sum(line.krw for line in lines) == round_half_up(valuation.day_change.krw, 0)
