"""FDX 6 account payloads that the fake brokerage serves."""

from typing import Any

Payload = dict[str, Any]


def build_holding(symbol: str, units: float, price: float, **fields: Any) -> Payload:
    return {
        "symbol": symbol,
        "holdingName": symbol,
        "holdingType": "STOCK",
        "units": units,
        "currentUnitPrice": price,
        "marketValue": round(units * price, 2),
        "cashAccount": False,
        **fields,
    }


def build_money_market_fund(symbol: str, value: float) -> Payload:
    return build_holding(
        symbol, value, 1, holdingType="MUTUALFUND", holdingSubType="MONEYMARKET", cashAccount=True
    )


def build_account(
    *holdings: Payload, account_id: str = "individual", cash: float = 0, **fields: Any
) -> Payload:
    """Build an investment account whose `cash` includes any money-market fund in `holdings`."""
    invested = sum(holding["marketValue"] for holding in holdings if not holding["cashAccount"])
    return {
        "accountCategory": "INVESTMENT_ACCOUNT",
        "accountId": account_id,
        "productName": "Individual",
        "accountNumberDisplay": "4821",
        "status": "OPEN",
        "currency": {"currencyCode": "USD"},
        "availableCashBalance": cash,
        "currentValue": round(invested + cash, 2),
        "holdings": list(holdings),
        **fields,
    }


def build_sample_accounts() -> list[Payload]:
    return [
        build_account(
            build_holding("MSFT", 10, 481.2, holdingName="Microsoft", purchasedPrice=402.15),
            build_holding("VOO", 12, 628.4, holdingType="OTHER", purchasedPrice=512.3),
            build_holding(
                "AAPL",
                1,
                6.4,
                holdingName="AAPL Mar 19 250 Call",
                holdingType="OPTION",
                marketValue=640,
            ),
            build_money_market_fund("SWEEP", 1000),
            cash=1250,
        ),
        build_account(
            build_holding(
                "VOO", 10, 628.4, holdingType="OTHER", taxLots=[{"quantity": 10, "costBasis": 4650}]
            ),
            account_id="retirement",
            productName="Roth IRA",
            accountNumberDisplay="7730",
        ),
    ]
