"""Matching of the positions that an aggregator reports to the instruments that the app tracks."""

from dataclasses import dataclass

from portfolio_brief.brokerage.gateway import PositionKind, ReportedPosition, Snapshot
from portfolio_brief.core.choices import Currency, Market
from portfolio_brief.markets.gateways.base import MarketDataError
from portfolio_brief.markets.resolution import SymbolQuery, resolve_symbols
from portfolio_brief.markets.services import ensure_market_data
from portfolio_brief.portfolio.decimals import QUANTITY_DECIMAL_PLACES, round_half_up
from portfolio_brief.portfolio.imports import SkippedRow, SkipReason
from portfolio_brief.portfolio.positions import Position
from portfolio_brief.portfolio.validation import AMOUNT_LIMIT

MAX_LABEL_LENGTH = 100


@dataclass(frozen=True)
class ResolvedSnapshot:
    account_ids: list[str]
    positions: list[Position]
    skipped_rows: list[SkippedRow]


def resolve_snapshot(snapshot: Snapshot) -> ResolvedSnapshot:
    """Call outside a transaction: this can query the market data service."""
    reported_positions = [item for item in snapshot.positions if not _is_empty(item)]
    queries = [_build_query(item) for item in reported_positions if _get_skip_reason(item) is None]
    try:
        matches, unchecked_reason = resolve_symbols(queries), SkipReason.LOOKUP_LIMIT_REACHED
    except MarketDataError:
        # Every held instrument is in the catalog, so skipping the lookup removes no holding.
        matches = resolve_symbols(queries, max_lookup_count=0)
        unchecked_reason = SkipReason.LOOKUP_FAILED
    positions, skipped_rows = [], []
    for reported in reported_positions:
        query = _build_query(reported)
        reason = _get_skip_reason(reported) or (None if query in matches else unchecked_reason)
        instruments = [] if reason else matches[query]
        if instruments and reported.quantity:
            cost = reported.cost_per_unit
            valid_cost = cost if cost is not None and cost < AMOUNT_LIMIT else None
            positions.append(
                Position(instruments[0], reported.quantity, valid_cost, reported.currency)
            )
        else:
            label = (reported.name or reported.symbol)[:MAX_LABEL_LENGTH]
            skipped_rows.append(SkippedRow(label, reason or SkipReason.UNKNOWN_SYMBOL))
    ensure_market_data({position.instrument for position in positions})
    return ResolvedSnapshot(snapshot.account_ids, positions, skipped_rows)


def _is_empty(position: ReportedPosition) -> bool:
    quantity = position.quantity
    return quantity is not None and round_half_up(quantity, QUANTITY_DECIMAL_PLACES) == 0


def _get_skip_reason(position: ReportedPosition) -> SkipReason | None:
    if position.kind == PositionKind.OPTION:
        return SkipReason.OPTION
    if position.currency not in Currency.values:
        return SkipReason.UNSUPPORTED_CURRENCY
    if position.kind == PositionKind.OTHER:
        return SkipReason.UNSUPPORTED_ASSET
    if position.quantity is None or position.quantity >= AMOUNT_LIMIT:
        return SkipReason.INVALID_QUANTITY
    if position.quantity < 0:
        is_cash = position.kind == PositionKind.CASH
        return SkipReason.NEGATIVE_CASH if is_cash else SkipReason.SHORT_POSITION
    return None


def _build_query(position: ReportedPosition) -> SymbolQuery:
    """The kind and currency select the market, so the stock ETH never matches the coin."""
    if position.kind == PositionKind.CASH:
        return SymbolQuery(position.symbol, (Market.CASH,))
    if position.kind == PositionKind.CRYPTO:
        return SymbolQuery(position.symbol, (Market.CRYPTO,))
    if position.currency == Currency.KRW:
        return SymbolQuery(position.symbol, (Market.KOSPI, Market.KOSDAQ))
    return SymbolQuery(position.symbol, (Market.US,))
