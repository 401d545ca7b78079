from datetime import date
from decimal import Decimal

import pytest

from portfolio_brief.portfolio.tests.builders import (
    AAPL,
    BTC,
    KRW_CASH,
    MSFT,
    SAMSUNG,
    USD_CASH,
    build_position,
    build_snapshot,
)
from portfolio_brief.portfolio.valuation import (
    break_down_day_change,
    build_value_history,
    combine_by_instrument,
    measure_concentration,
    value_portfolio,
)


def combine(positions, snapshot):
    return combine_by_instrument(value_portfolio(positions, snapshot))


def test_day_change_separates_price_effect_from_currency_effect():
    snapshot = build_snapshot({AAPL: (110, 100)}, rates=(1414, 1400))

    valuation = value_portfolio([build_position(AAPL, 10)], snapshot)

    assert valuation.price_effect == (100, 141_400)
    assert valuation.currency_effect == (0, 14_000)
    assert valuation.day_change == (100, 155_400)
    assert valuation.day_change_pct == (10, Decimal("11.1"))


def test_won_holding_loses_dollar_value_when_rate_rises():
    snapshot = build_snapshot({SAMSUNG: (50_000, 50_000)}, rates=(1250, 1000))

    valuation = value_portfolio([build_position(SAMSUNG, 10)], snapshot)

    assert valuation.day_change == (-100, 0)


def test_currency_effect_is_unknown_without_previous_rate():
    snapshot = build_snapshot({AAPL: (110, 100)}, rates=(1400, None))

    valuation = value_portfolio([build_position(AAPL, 1)], snapshot)

    assert valuation.currency_effect == (None, None)
    assert valuation.day_change == (10, 14_000)


def test_breakdown_assigns_rounding_remainder_to_line_with_largest_error():
    prices = {AAPL: ("100.004", 100), BTC: ("100.003", 100)}
    positions = [build_position(AAPL, 1), build_position(BTC, 1)]

    breakdown = break_down_day_change(value_portfolio(positions, build_snapshot(prices)))

    assert [(line.market, line.amount.usd) for line in breakdown.markets] == [
        ("US", Decimal("0.01")),
        ("CRYPTO", Decimal("0.00")),
    ]


def test_rows_of_one_instrument_are_combined():
    positions = [
        build_position(MSFT, 1),
        build_position(AAPL, 1, 100),
        build_position(AAPL, 2, 130),
    ]
    snapshot = build_snapshot({AAPL: (150, 140), MSFT: (50, 50)})

    apple, microsoft = combine(positions, snapshot)

    assert (apple.quantity, apple.weight_pct, apple.price_effect.usd) == (3, 90, 30)
    assert (apple.cost_gain, apple.cost_gain_pct) == (90, 25)
    assert microsoft.weight_pct == 10


def test_concentration_has_top_share_and_sum_of_squared_weights():
    positions = [build_position(USD_CASH, 400), build_position(AAPL, 6)]

    concentration = measure_concentration(combine(positions, build_snapshot({AAPL: (100, 100)})))

    assert concentration.top.instrument == AAPL
    assert (concentration.top_weight_pct, concentration.hhi) == (60, Decimal("0.52"))


@pytest.mark.parametrize(("cash", "is_concentrated"), [(70_000, False), (70_001, True)])
def test_only_share_above_25_percent_is_concentrated(cash, is_concentrated):
    positions = [build_position(instrument, 1) for instrument in (AAPL, MSFT, SAMSUNG)]
    price_in_dollars = Decimal(70_000) / 1393
    prices = {AAPL: (price_in_dollars, None), MSFT: (price_in_dollars, None)}
    snapshot = build_snapshot({**prices, SAMSUNG: (70_000, None)}, rates=(1393, None))

    entries = combine([*positions, build_position(KRW_CASH, cash)], snapshot)

    assert measure_concentration(entries).is_concentrated is is_concentrated


def test_concentration_is_unknown_for_two_currencies_without_rate():
    positions = [build_position(USD_CASH, 100), build_position(KRW_CASH, 700_000)]

    assert measure_concentration(combine(positions, build_snapshot())) is None


def test_history_counts_instrument_at_its_first_close_before_that_close():
    snapshots = {
        date(2026, 3, 5): build_snapshot({AAPL: (100, None)}, day=date(2026, 3, 5)),
        date(2026, 3, 6): build_snapshot({AAPL: (110, None), MSFT: (400, None)}),
    }

    history = build_value_history([build_position(AAPL, 1), build_position(MSFT, 1)], snapshots)

    assert [point.value.usd for point in history] == [500, 510]
