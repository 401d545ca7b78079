from decimal import Decimal
from typing import Any

from portfolio_brief.core.serializers import PlainDecimalField
from portfolio_brief.portfolio.decimals import round_half_up, strip_trailing_zeros


class RoundedDecimalField(PlainDecimalField):
    """An output figure, rounded half up to `decimal_places`."""

    def __init__(self, decimal_places: int, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.output_decimal_places = decimal_places

    def to_representation(self, value: Decimal) -> str:
        return super().to_representation(round_half_up(value, self.output_decimal_places))


class SignificantDecimalField(PlainDecimalField):
    """A quantity or cost, without the zeros with which its column pads it."""

    def __init__(self, **kwargs: Any) -> None:
        # Bounds the input's size, such as 1e999999. `validation` has the exact limits.
        super().__init__(**{"max_digits": 40, **kwargs})

    def to_representation(self, value: Decimal) -> str:
        return super().to_representation(strip_trailing_zeros(value))
