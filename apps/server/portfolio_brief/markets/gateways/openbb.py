"""MarketDataGateway for a self-hosted OpenBB REST API.

OpenBB's quote route has no timestamp and no price for funds or coins, so every price comes from
the equity history route, which accepts any symbol.
"""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from decimal import Decimal
from http import HTTPStatus

from django.conf import settings
from django.utils import timezone

from portfolio_brief.core.http import ExternalServiceError, send_request
from portfolio_brief.markets.gateways import openbb_rows
from portfolio_brief.markets.gateways.base import DailyHistory, FundComposition, InstrumentProfile
from portfolio_brief.markets.gateways.openbb_rows import Row
from portfolio_brief.markets.gateways.provider_symbols import format_provider_symbol
from portfolio_brief.markets.types import InstrumentKey

HISTORY_PATH = "/equity/price/historical"
PROFILE_PATH = "/equity/profile"
FUND_SECTORS_PATH = "/funds/allocation"
FUND_HOLDINGS_PATH = "/funds/holdings"

MAX_SYMBOLS_PER_REQUEST = 25
INTERACTIVE_TIMEOUT_SECONDS = 3
# The default end date is OpenBB's local date, which can exclude Seoul's current bar.
END_DATE_MARGIN = timedelta(days=2)
# A single bad symbol can cause these statuses for its whole batch.
SYMBOL_ERROR_STATUSES = (
    HTTPStatus.BAD_REQUEST,
    HTTPStatus.UNPROCESSABLE_ENTITY,
    HTTPStatus.INTERNAL_SERVER_ERROR,
)


class SymbolRejectedError(ExternalServiceError):
    """OpenBB answered with one of `SYMBOL_ERROR_STATUSES`."""

    def __init__(self, path: str, status_code: int) -> None:
        super().__init__(f"OpenBB {path} returned HTTP {status_code}.")
        self.status_code = status_code


class OpenBbGateway:
    def __init__(self, *, is_interactive: bool) -> None:
        self.source: str = settings.OPENBB_PROVIDER
        self._timeout_seconds = (
            INTERACTIVE_TIMEOUT_SECONDS if is_interactive else settings.OPENBB_TIMEOUT_SECONDS
        )
        self._max_attempts = 1 if is_interactive else 3

    def fetch_daily_history(
        self, keys: Sequence[InstrumentKey], start: date
    ) -> dict[InstrumentKey, DailyHistory]:
        rows_by_key = self._fetch_bars(keys, start, interval="1d")
        histories = {
            key: openbb_rows.parse_daily_history(rows) for key, rows in rows_by_key.items()
        }
        return {key: history for key, history in histories.items() if history.bars}

    def fetch_last_trade_times(
        self, keys: Sequence[InstrumentKey]
    ) -> dict[InstrumentKey, datetime]:
        start = timezone.now().date() - timedelta(days=1)
        return {
            key: trade_time
            for key, rows in self._fetch_bars(keys, start, interval="1m").items()
            if (trade_time := openbb_rows.parse_last_trade_time(rows, key.market))
        }

    def fetch_profiles(
        self, keys: Sequence[InstrumentKey]
    ) -> dict[InstrumentKey, InstrumentProfile]:
        rows_by_key = self._fetch_rows_by_key(PROFILE_PATH, keys, {})
        return {key: openbb_rows.parse_profile(rows[0]) for key, rows in rows_by_key.items()}

    def fetch_fund_composition(self, key: InstrumentKey) -> FundComposition:
        sector_rows = self._fetch_symbol(FUND_SECTORS_PATH, key, {"breakdown": "sector"})
        holding_rows = self._fetch_symbol(FUND_HOLDINGS_PATH, key, {})
        return FundComposition(
            openbb_rows.parse_sector_weights(sector_rows),
            openbb_rows.parse_constituents(holding_rows),
        )

    def _fetch_bars(
        self, keys: Sequence[InstrumentKey], start: date, *, interval: str
    ) -> dict[InstrumentKey, list[Row]]:
        end = timezone.now().date() + END_DATE_MARGIN
        parameters = {"start_date": str(start), "end_date": str(end), "interval": interval}
        return self._fetch_rows_by_key(HISTORY_PATH, keys, parameters)

    def _fetch_rows_by_key(
        self, path: str, keys: Sequence[InstrumentKey], parameters: dict[str, str]
    ) -> dict[InstrumentKey, list[Row]]:
        unique_keys = list(dict.fromkeys(keys))
        rows_by_key: dict[InstrumentKey, list[Row]] = {}
        for index in range(0, len(unique_keys), MAX_SYMBOLS_PER_REQUEST):
            batch = unique_keys[index : index + MAX_SYMBOLS_PER_REQUEST]
            rows_by_key |= self._fetch_batch(path, batch, parameters)
        return {key: rows for key, rows in rows_by_key.items() if rows}

    def _fetch_batch(
        self, path: str, keys: list[InstrumentKey], parameters: dict[str, str]
    ) -> dict[InstrumentKey, list[Row]]:
        if len(keys) == 1:  # The rows of a single symbol have no symbol field.
            return {keys[0]: self._fetch_symbol(path, keys[0], parameters)}
        try:
            rows = self._request(path, keys, parameters)
        except SymbolRejectedError:
            return self._fetch_each_symbol(path, keys, parameters)
        rows_by_symbol = defaultdict(list)
        for row in rows:
            rows_by_symbol[str(row.get("symbol")).upper()].append(row)
        return {key: rows_by_symbol[format_provider_symbol(key)] for key in keys}

    def _fetch_each_symbol(
        self, path: str, keys: list[InstrumentKey], parameters: dict[str, str]
    ) -> dict[InstrumentKey, list[Row]]:
        """Isolate the symbol that failed a batch. When every symbol fails, it is an outage."""
        rows_by_key, errors = {}, []
        for key in keys:
            try:
                rows_by_key[key] = self._fetch_symbol(path, key, parameters)
            except SymbolRejectedError as error:
                errors.append(error)
        if not rows_by_key:
            raise errors[0]
        return rows_by_key

    def _fetch_symbol(self, path: str, key: InstrumentKey, parameters: dict[str, str]) -> list[Row]:
        try:
            return self._request(path, [key], parameters)
        except SymbolRejectedError as error:
            if error.status_code == HTTPStatus.BAD_REQUEST:  # The provider has no such data.
                return []
            raise

    def _request(
        self, path: str, keys: list[InstrumentKey], parameters: dict[str, str]
    ) -> list[Row]:
        is_fund_route = path in (FUND_SECTORS_PATH, FUND_HOLDINGS_PATH)
        base_url = (is_fund_route and settings.OPENBB_FUNDS_URL) or settings.OPENBB_URL
        symbols = ",".join(map(format_provider_symbol, keys))
        credentials = (settings.OPENBB_USERNAME, settings.OPENBB_PASSWORD)
        response = send_request(
            "GET",
            base_url + path,
            params={"provider": settings.OPENBB_PROVIDER, "symbol": symbols, **parameters},
            auth=credentials if settings.OPENBB_USERNAME else None,
            timeout_seconds=self._timeout_seconds,
            max_attempts=self._max_attempts,
        )
        if response.status_code == HTTPStatus.NO_CONTENT:
            return []
        if response.status_code in SYMBOL_ERROR_STATUSES:
            raise SymbolRejectedError(path, response.status_code)
        if response.status_code != HTTPStatus.OK:
            raise ExternalServiceError(f"OpenBB {path} returned HTTP {response.status_code}.")
        try:
            results = response.json(parse_float=Decimal, parse_int=Decimal)["results"]
            return [dict(row) for row in results]
        except (KeyError, TypeError, ValueError) as error:
            raise ExternalServiceError(f"OpenBB {path} returned no list of results.") from error
