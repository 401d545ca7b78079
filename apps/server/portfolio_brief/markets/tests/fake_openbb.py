"""A scripted OpenBB API, so that tests run the real adapter."""

import httpx

BASE_URL = "http://openbb.test/api/v1/provider"


class FakeOpenBb:
    """Answers with the rows set per route and symbol, in OpenBB's envelope."""

    def __init__(self):
        self.rows = {}
        self.error_statuses = {}
        self.requests = []

    def set_daily_bars(self, symbol, closes, splits=None):
        self.rows["1d", symbol] = [
            {"date": day, "open": 1.0, "close": close, "split_ratio": (splits or {}).get(day, 0.0)}
            for day, close in closes.items()
        ]

    def set_last_trade_time(self, symbol, local_time):
        self.rows["1m", symbol] = [{"date": local_time, "open": 1.0, "close": 1.0}]

    def set_rows(self, route, symbol, rows):
        self.rows[route, symbol] = rows

    def get_requested_symbols(self):
        return {
            symbol
            for request in self.requests
            for symbol in request.url.params["symbol"].split(",")
        }

    def respond(self, request):
        self.requests.append(request)
        parameters = request.url.params
        symbols = parameters["symbol"].split(",")
        for symbol in symbols:
            if symbol in self.error_statuses:
                return httpx.Response(self.error_statuses[symbol], json={"detail": "Failed"})
        route = parameters.get("interval") or request.url.path.rsplit("/", 1)[1]
        results = [
            row if len(symbols) == 1 else {**row, "symbol": symbol}
            for symbol in symbols
            for row in self.rows.get((route, symbol), [])
            if row.get("date", "") >= parameters.get("start_date", "")
        ]
        if not results:
            return httpx.Response(204)
        return httpx.Response(200, json={"results": results, "warnings": None})
