from http import HTTPStatus

from portfolio_brief.core.errors import ProblemError, ServiceUnavailableError


class BrokerageNotConfiguredError(ServiceUnavailableError):
    default_code = "brokerage_not_configured"
    default_detail = "This server has no brokerage aggregator."


class BrokerageUnavailableError(ServiceUnavailableError):
    default_code = "brokerage_unavailable"
    default_detail = "The aggregator did not return the positions. Open the portal again."


class InvalidStateError(ProblemError):
    default_code = "invalid_state"
    default_detail = "`state` is unknown, expired or already used."


class ConnectionLimitError(ProblemError):
    status_code = HTTPStatus.CONFLICT.value
    default_code = "connection_limit_reached"
    default_detail = "The user has the maximum number of connections."


class AlreadyConnectedError(ProblemError):
    status_code = HTTPStatus.CONFLICT.value
    default_code = "already_connected"
    default_detail = "Another connection of the user already includes one of these accounts."


class NoPendingPositionsError(ProblemError):
    status_code = HTTPStatus.CONFLICT.value
    default_code = "no_pending_positions"
    default_detail = "The connection has no positions that await confirmation."
