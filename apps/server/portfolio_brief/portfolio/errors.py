from http import HTTPStatus

from portfolio_brief.core.errors import ProblemError


class SyncedHoldingError(ProblemError):
    status_code = HTTPStatus.CONFLICT.value
    default_code = "synced_holding_read_only"
    default_detail = "A holding whose source is brokerage changes only through its connection."


class HoldingLimitError(ProblemError):
    status_code = HTTPStatus.CONFLICT.value
    default_code = "holding_limit_reached"

    def __init__(self, limit: int) -> None:
        super().__init__(f"A user can have at most {limit} holdings.", limit=limit)


class FxRateUnavailableError(ProblemError):
    status_code = HTTPStatus.CONFLICT.value
    default_code = "fx_rate_unavailable"
    default_detail = "Converting cost_per_unit requires the USD/KRW rate, which is missing."


class NoSplitToUndoError(ProblemError):
    status_code = HTTPStatus.CONFLICT.value
    default_code = "no_split_to_undo"
    default_detail = "The holding has no split_notice for the given date."
