from dataclasses import dataclass
from decimal import Decimal

from portfolio_brief.core.choices import Market
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.types import FxData, MarketSnapshot, QuoteData
from portfolio_brief.portfolio.decimals import calculate_percentage
from portfolio_brief.portfolio.money import UNKNOWN_MONEY, Money, convert_amount, convert_to_money
from portfolio_brief.portfolio.positions import Position

CASH_PRICE = Decimal(1)


@dataclass(slots=True)
class PositionValuation:
    """One position's unrounded figures. `previous_value` plus both effects equals `value`."""

    position: Position
    quote: QuoteData | None = None
    value: Money = UNKNOWN_MONEY
    # At the previous close and the previous USD/KRW close.
    previous_value: Money = UNKNOWN_MONEY
    # The price's change, converted at the current rate.
    price_effect: Money = UNKNOWN_MONEY
    # The rate's change, applied to the value at the previous close.
    currency_effect: Money = UNKNOWN_MONEY
    # In the quote's currency.
    day_change_pct: Decimal | None = None
    # In the position's `cost_currency`.
    cost_gain: Decimal | None = None
    cost_gain_pct: Decimal | None = None


def get_rate(snapshot: MarketSnapshot) -> Decimal | None:
    return snapshot.fx.rate if snapshot.fx else None


def get_price(instrument: Instrument, snapshot: MarketSnapshot) -> Decimal | None:
    """The price in the instrument's currency, or None if it has never been priced."""
    if quote := snapshot.quotes.get(instrument.id):
        return quote.price
    return CASH_PRICE if instrument.market == Market.CASH else None


def value_position(position: Position, snapshot: MarketSnapshot) -> PositionValuation:
    instrument = position.instrument
    price = get_price(instrument, snapshot)
    if price is None:
        return PositionValuation(position)

    quote = snapshot.quotes.get(instrument.id)
    previous_close = quote.previous_close if quote else CASH_PRICE
    currency, rate = instrument.currency, get_rate(snapshot)
    amount = position.quantity * price
    row = PositionValuation(position, quote, convert_to_money(amount, currency, rate))

    if previous_close:
        previous_amount = position.quantity * previous_close
        row.price_effect = convert_to_money(amount - previous_amount, currency, rate)
        row.previous_value, row.currency_effect = _value_previous_close(
            previous_amount, currency, snapshot.fx
        )
        if quote is not None:
            row.day_change_pct = calculate_percentage(price - previous_close, previous_close)

    if position.cost_per_unit is not None:
        converted_amount = convert_amount(amount, currency, position.cost_currency, rate)
        if converted_amount is not None:
            total_cost = position.quantity * position.cost_per_unit
            row.cost_gain = converted_amount - total_cost
            row.cost_gain_pct = calculate_percentage(row.cost_gain, total_cost)
    return row


def _value_previous_close(
    previous_amount: Decimal, currency: str, fx: FxData | None
) -> tuple[Money, Money]:
    """The previous value, and the currency effect, which is unknown without a previous rate."""
    at_current_rate = convert_to_money(previous_amount, currency, fx.rate if fx else None)
    if fx is None or not fx.previous_close:
        return at_current_rate, UNKNOWN_MONEY
    at_previous_rate = convert_to_money(previous_amount, currency, fx.previous_close)
    return at_previous_rate, Money(
        _subtract(at_current_rate.usd, at_previous_rate.usd),
        _subtract(at_current_rate.krw, at_previous_rate.krw),
    )


def _subtract(minuend: Decimal | None, subtrahend: Decimal | None) -> Decimal | None:
    return None if minuend is None or subtrahend is None else minuend - subtrahend
