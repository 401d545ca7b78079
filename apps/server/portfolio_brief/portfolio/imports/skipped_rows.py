from dataclasses import dataclass

from django.db import models


class SkipReason(models.TextChoices):
    OPTION = "option"
    SHORT_POSITION = "short_position"
    NEGATIVE_CASH = "negative_cash"
    UNSUPPORTED_ASSET = "unsupported_asset"
    UNSUPPORTED_CURRENCY = "unsupported_currency"
    UNSUPPORTED_MARKET = "unsupported_market"
    UNKNOWN_SYMBOL = "unknown_symbol"
    LOOKUP_LIMIT_REACHED = "lookup_limit_reached"
    LOOKUP_FAILED = "lookup_failed"
    AMBIGUOUS_SYMBOL = "ambiguous_symbol"
    AMBIGUOUS_NUMBER = "ambiguous_number"
    AMBIGUOUS_CURRENCY = "ambiguous_currency"
    MISSING_QUANTITY = "missing_quantity"
    INVALID_QUANTITY = "invalid_quantity"
    INVALID_COST = "invalid_cost"
    MISALIGNED_ROW = "misaligned_row"
    STILL_SYNCED = "still_synced"


@dataclass(frozen=True, slots=True)
class SkippedRow:
    """A position that an import leaves out. `row_number` and `value` locate it in a file."""

    label: str
    reason: str
    row_number: int | None = None
    value: str | None = None


class SkippedRowError(Exception):
    """Raised while reading one row. `value` is the text of the cell at fault."""

    def __init__(self, reason: SkipReason, value: str | None = None) -> None:
        super().__init__(reason)
        self.reason = reason
        self.value = value
