"""The limits of a holding, shared by the API and the file import."""

from decimal import Decimal

from rest_framework.exceptions import ValidationError

from portfolio_brief.core.choices import AssetClass
from portfolio_brief.markets.models import Instrument
from portfolio_brief.portfolio.decimals import (
    CURRENCY_DECIMAL_PLACES,
    PRICE_DECIMAL_PLACES,
    QUANTITY_DECIMAL_PLACES,
    round_half_up,
)

MAX_HOLDING_COUNT = 1000
AMOUNT_LIMIT = Decimal(10) ** 15


def get_quantity_decimal_places(instrument: Instrument) -> int:
    if instrument.asset_class == AssetClass.CASH:
        return CURRENCY_DECIMAL_PLACES[instrument.currency]
    return 0 if instrument.asset_class == AssetClass.KR_EQUITY else QUANTITY_DECIMAL_PLACES


def validate_quantity(quantity: Decimal, decimal_places: int) -> None:
    if quantity <= 0:
        raise ValidationError({"quantity": "quantity must be greater than 0."}, "min_value")
    validate_amount_limit("quantity", quantity)
    _validate_decimal_places("quantity", quantity, decimal_places)


def validate_cost(cost_per_unit: Decimal | None) -> None:
    if cost_per_unit is None:
        return
    if cost_per_unit < 0:
        raise ValidationError({"cost_per_unit": "cost_per_unit must be at least 0."}, "min_value")
    validate_amount_limit("cost_per_unit", cost_per_unit)
    _validate_decimal_places("cost_per_unit", cost_per_unit, PRICE_DECIMAL_PLACES)


def validate_amount_limit(field_name: str, value: Decimal) -> None:
    if value >= AMOUNT_LIMIT:
        raise ValidationError({field_name: f"{field_name} must be less than 10^15."}, "max_value")


def _validate_decimal_places(field_name: str, value: Decimal, decimal_places: int) -> None:
    if value != round_half_up(value, decimal_places):
        message = f"{field_name} must have at most {decimal_places} decimal places."
        raise ValidationError({field_name: message}, "max_decimal_places")
