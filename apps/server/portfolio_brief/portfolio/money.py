"""Amounts in the two display currencies. `rate` is always won per dollar."""

from collections.abc import Iterable
from decimal import Decimal
from typing import NamedTuple

from portfolio_brief.core.choices import Currency

# Plain strings: enum member access is measurable in the per-holding loops.
_USD = Currency.USD.value


class Money(NamedTuple):
    """One figure in each display currency. None means unknown."""

    usd: Decimal | None = None
    krw: Decimal | None = None

    def get_amount(self, currency: str) -> Decimal | None:
        return self.usd if currency == _USD else self.krw


UNKNOWN_MONEY = Money()
ZERO_MONEY = Money(Decimal(0), Decimal(0))


def convert_to_money(amount: Decimal, currency: str, rate: Decimal | None) -> Money:
    if currency == _USD:
        return Money(amount, amount * rate if rate else None)
    return Money(amount / rate if rate else None, amount)


def convert_amount(
    amount: Decimal, from_currency: str, to_currency: str, rate: Decimal | None
) -> Decimal | None:
    """None if the currencies differ and `rate` is missing."""
    if from_currency == to_currency:
        return amount
    return convert_to_money(amount, from_currency, rate).get_amount(to_currency)


def sum_money(amounts: Iterable[Money]) -> Money:
    """Add the known amounts per currency. A currency with no known amount stays unknown."""
    usd = krw = None
    for added_usd, added_krw in amounts:
        if added_usd is not None:
            usd = added_usd if usd is None else usd + added_usd
        if added_krw is not None:
            krw = added_krw if krw is None else krw + added_krw
    return Money(usd, krw)
