from datetime import timedelta

from django.utils import timezone
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portfolio_brief.core.choices import Market
from portfolio_brief.markets import calendar, serializers
from portfolio_brief.markets.choices import HistoryRange
from portfolio_brief.markets.models import Instrument
from portfolio_brief.markets.resolution import resolve_instrument
from portfolio_brief.markets.search import search_instruments
from portfolio_brief.markets.selectors import get_popular_instruments
from portfolio_brief.markets.services import ensure_prices
from portfolio_brief.markets.snapshots import get_bars, get_snapshot

MARKET_PARAMETER = OpenApiParameter("market", str, OpenApiParameter.PATH, enum=Market.values)
RANGE_DURATIONS: dict[str, timedelta] = {
    HistoryRange.ONE_WEEK: timedelta(days=7),
    HistoryRange.ONE_MONTH: timedelta(days=31),
    HistoryRange.THREE_MONTHS: timedelta(days=92),
    HistoryRange.ONE_YEAR: timedelta(days=365),
}


class InstrumentView(APIView):
    throttle_scope = "search"


class SearchView(InstrumentView):
    @extend_schema(
        operation_id="searchInstruments",
        tags=["instruments"],
        parameters=[serializers.SearchParametersSerializer],
        responses=serializers.InstrumentListSerializer,
    )
    def get(self, request: Request) -> Response:
        """Search by symbol, or by English or Korean name. The exact symbol comes first."""
        parameters = serializers.SearchParametersSerializer(data=request.query_params)
        parameters.is_valid(raise_exception=True)
        results = search_instruments(
            parameters.validated_data["query"], force_lookup=parameters.validated_data["lookup"]
        )
        return Response(serializers.InstrumentListSerializer({"results": results}).data)


class PopularView(InstrumentView):
    @extend_schema(
        operation_id="listPopularInstruments",
        tags=["instruments"],
        responses=serializers.InstrumentListSerializer,
    )
    def get(self, request: Request) -> Response:
        results = get_popular_instruments()
        return Response(serializers.InstrumentListSerializer({"results": results}).data)


class DetailView(InstrumentView):
    @extend_schema(
        operation_id="getInstrument",
        tags=["instruments"],
        parameters=[MARKET_PARAMETER],
        responses=serializers.InstrumentDetailSerializer,
    )
    def get(self, request: Request, market: str, symbol: str) -> Response:
        """The instrument with its current quote, which is fetched if the stored one is outdated."""
        instrument = _resolve_or_raise(symbol, market)
        ensure_prices([instrument])
        snapshot = get_snapshot()
        quote = snapshot.quotes.get(instrument.pk)
        detail = {"instrument": instrument, "quote": quote, "fx_rate": snapshot.fx}
        return Response(serializers.InstrumentDetailSerializer(detail).data)


class HistoryView(InstrumentView):
    @extend_schema(
        operation_id="getInstrumentHistory",
        tags=["instruments"],
        parameters=[MARKET_PARAMETER, serializers.HistoryParametersSerializer],
        responses=serializers.InstrumentHistorySerializer,
    )
    def get(self, request: Request, market: str, symbol: str) -> Response:
        """The stored daily closes of a range that ends at the market's latest session."""
        parameters = serializers.HistoryParametersSerializer(data=request.query_params)
        parameters.is_valid(raise_exception=True)
        instrument = _resolve_or_raise(symbol, market)
        end = calendar.get_latest_session(instrument.market, timezone.now()).date
        start = end - RANGE_DURATIONS[parameters.validated_data["range"]]
        bars = get_bars(instrument.pk, start, end)
        return Response(serializers.InstrumentHistorySerializer({"bars": bars}).data)


def _resolve_or_raise(symbol: str, market: str) -> Instrument:
    instrument = resolve_instrument(symbol, market) if market in Market.values else None
    if instrument is None:
        raise NotFound("No instrument has this symbol and market.", "unknown_symbol")
    return instrument
