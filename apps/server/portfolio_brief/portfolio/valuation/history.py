from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date

from portfolio_brief.markets.types import MarketSnapshot
from portfolio_brief.portfolio.money import Money, convert_to_money, sum_money
from portfolio_brief.portfolio.positions import Position
from portfolio_brief.portfolio.valuation.rows import get_price, get_rate


@dataclass(frozen=True, slots=True)
class HistoryPoint:
    date: date
    value: Money


def build_value_history(
    positions: Sequence[Position], snapshots: Mapping[date, MarketSnapshot]
) -> list[HistoryPoint]:
    """The value of `positions` on each date on which one of them traded, oldest first.

    Before its first close an instrument counts at that close, so missing history is not a gain.
    """
    instrument_ids = {position.instrument.id for position in positions}
    dates = sorted(snapshots, reverse=True)
    if not dates:
        return []
    snapshot = snapshots[dates[0]]
    quoted_ids = instrument_ids & snapshot.quotes.keys()
    snapshot = MarketSnapshot({id_: snapshot.quotes[id_] for id_ in quoted_ids}, snapshot.fx)
    currencies = [position.instrument.currency for position in positions]

    points = []
    for day in dates:
        past = snapshots[day]
        past_quotes = {id_: past.quotes[id_] for id_ in quoted_ids if id_ in past.quotes}
        dated_prices = past_quotes.values() if quoted_ids else filter(None, [past.fx])
        snapshot = MarketSnapshot({**snapshot.quotes, **past_quotes}, past.fx or snapshot.fx)
        if any(price.trading_date == day for price in dated_prices):
            value = _calculate_total_value(positions, currencies, snapshot)
            points.append(HistoryPoint(day, value))
    return points[::-1]


def _calculate_total_value(
    positions: Sequence[Position], currencies: Sequence[str], snapshot: MarketSnapshot
) -> Money:
    rate = get_rate(snapshot)
    return sum_money(
        convert_to_money(position.quantity * price, currency, rate)
        for position, currency in zip(positions, currencies, strict=True)
        if (price := get_price(position.instrument, snapshot))
    )
