"""Conversion of a validated FDX investment account to positions."""

from decimal import Decimal

from portfolio_brief.brokerage.fdx.payloads import Payload
from portfolio_brief.brokerage.gateway import PositionKind, ReportedPosition

# FDX has no ETF type: institutions report one as STOCK, MUTUALFUND or OTHER.
KIND_BY_HOLDING_TYPE = {
    "ANNUITY": PositionKind.OTHER,
    "BOND": PositionKind.OTHER,
    "CD": PositionKind.OTHER,
    "DIGITALASSET": PositionKind.CRYPTO,
    "OPTION": PositionKind.OPTION,
}
CASH_SUBTYPES = ("CASH", "MONEYMARKET")
# Each market value is rounded separately, so their sum can differ from the account's value.
RECONCILIATION_TOLERANCE = Decimal(1)


def extract_positions(account: Payload) -> list[ReportedPosition]:
    securities = [holding for holding in account["holdings"] if not _is_cash(holding)]
    return [*(_convert_security(holding, account) for holding in securities), *_get_cash(account)]


def _convert_security(holding: Payload, account: Payload) -> ReportedPosition:
    units = holding["units"]
    # `positionType` is optional, and some institutions sign only the market value.
    is_short = holding["marketValue"] < 0 or any(
        item["positionType"] == "SHORT" for item in [holding, *(holding["taxLots"] or [])]
    )
    return ReportedPosition(
        kind=KIND_BY_HOLDING_TYPE.get(holding["holdingType"], PositionKind.SECURITY),
        symbol=holding["symbol"] or "",
        name=holding["holdingName"] or "",
        quantity=-abs(units) if is_short and units else units,
        currency=_get_currency(holding, account),
        cost_per_unit=_get_cost_per_unit(holding),
    )


def _get_cost_per_unit(holding: Payload) -> Decimal | None:
    """Prefer tax lots that cover every unit: `costBasis` is a lot's total, including fees."""
    units, lots = holding["units"], holding["taxLots"] or []
    lot_costs = [lot["costBasis"] for lot in lots]
    lot_quantities = [lot["quantity"] for lot in lots]
    covers_all_units = None not in lot_quantities and sum(lot_quantities) == units
    cost: Decimal | None = holding["purchasedPrice"]
    if units and lots and None not in lot_costs and covers_all_units:
        cost = sum(lot_costs) / units
    return None if cost is None or cost < 0 else cost


def _get_cash(account: Payload) -> list[ReportedPosition]:
    """Use the cash balance or the cash holdings, never both: the balance includes sweep funds."""
    balance = account["availableCashBalance"]
    cash_holdings = [holding for holding in account["holdings"] if _is_cash(holding)]
    if balance is None:
        return [
            _build_cash(holding["marketValue"], _get_currency(holding, account))
            for holding in cash_holdings
        ]

    currency = account["currency"]["currencyCode"]
    separate_holdings = _find_holdings_outside_balance(account, cash_holdings)
    positions = [_build_cash(balance, currency)]
    for holding in cash_holdings:
        holding_currency = _get_currency(holding, account)
        if holding in separate_holdings:
            positions.append(_build_cash(holding["marketValue"], holding_currency))
        elif holding_currency != currency or holding["marketValue"] > max(balance, 0):
            # The balance cannot be shown to include this holding, so it is reported as left out.
            name = holding["holdingName"] or holding["symbol"] or holding_currency
            positions.append(ReportedPosition(PositionKind.OTHER, "", name, None, holding_currency))
    return positions


def _find_holdings_outside_balance(account: Payload, cash_holdings: list[Payload]) -> list[Payload]:
    """Return the cash holdings that explain the rest of `currentValue`: non-sweep funds."""
    if account["currentValue"] is None:
        return []
    securities = [holding for holding in account["holdings"] if not _is_cash(holding)]
    remainder = account["currentValue"] - account["availableCashBalance"] - _sum_values(securities)
    funds = [holding for holding in cash_holdings if holding["holdingSubType"] == "MONEYMARKET"]
    for candidates in ([], funds, *([fund] for fund in funds)):
        if abs(remainder - _sum_values(candidates)) <= RECONCILIATION_TOLERANCE:
            return candidates
    return []


def _sum_values(holdings: list[Payload]) -> Decimal:
    return sum((holding["marketValue"] for holding in holdings), Decimal(0))


def _build_cash(amount: Decimal, currency: str) -> ReportedPosition:
    return ReportedPosition(PositionKind.CASH, currency, currency, amount, currency)


def _is_cash(holding: Payload) -> bool:
    return bool(holding["cashAccount"]) or holding["holdingSubType"] in CASH_SUBTYPES


def _get_currency(holding: Payload, account: Payload) -> str:
    return str((holding["currency"] or account["currency"])["currencyCode"])
