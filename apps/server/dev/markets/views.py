"""Routes that set a price for end-to-end tests. Zero or null is an absent price."""

from decimal import Decimal
from typing import Any

from django.utils import timezone
from rest_framework import serializers
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response

from dev.markets.overrides import PriceOverride, set_override
from dev.markets.simulator import SIMULATOR_SOURCE
from portfolio_brief.core.choices import Market
from portfolio_brief.core.events import EventType, publish_public_event
from portfolio_brief.core.views import PublicView
from portfolio_brief.markets import calendar, storage
from portfolio_brief.markets.models import PRICE_PRECISION, Instrument
from portfolio_brief.markets.serializers import FxRateSerializer, QuoteSerializer
from portfolio_brief.markets.snapshots import get_snapshot
from portfolio_brief.markets.symbols import normalize_symbol
from portfolio_brief.markets.types import USD_KRW_KEY, USD_KRW_PAIR, FxData, QuoteData


class QuoteInputSerializer(serializers.Serializer[Any]):
    symbol = serializers.CharField()
    market = serializers.ChoiceField([market for market in Market.values if market != Market.CASH])
    price = serializers.DecimalField(**PRICE_PRECISION, min_value=Decimal(0), allow_null=True)
    previous_close = serializers.DecimalField(
        **PRICE_PRECISION, min_value=Decimal(0), allow_null=True, default=None
    )


class FxRateInputSerializer(serializers.Serializer[Any]):
    rate = serializers.DecimalField(**PRICE_PRECISION, min_value=Decimal("0.01"))
    previous_close = serializers.DecimalField(
        **PRICE_PRECISION, min_value=Decimal("0.01"), default=None
    )


class QuoteView(PublicView):
    throttle_scope = None

    def put(self, request: Request) -> Response:
        """Set a quote. An absent price halts the instrument, which keeps its last quote."""
        serializer = QuoteInputSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        values = serializer.validated_data
        market = values["market"]
        symbol = normalize_symbol(values["symbol"], market)
        instrument = Instrument.objects.filter(symbol=symbol, market=market).first()
        if instrument is None:
            raise NotFound(f"The catalog has no {symbol} on {market}.", "unknown_symbol")

        price, previous_close = values["price"] or None, values["previous_close"] or None
        set_override(instrument.key, PriceOverride(price, previous_close))
        if price:
            now = timezone.now()
            day = calendar.get_latest_session(market, now).date
            currency = instrument.currency
            quote = QuoteData(
                symbol, market, price, previous_close, currency, now, day, SIMULATOR_SOURCE
            )
            storage.store_quotes({instrument.pk: quote})
            publish_public_event(EventType.QUOTES_UPDATED)
        stored_quote = get_snapshot().quotes.get(instrument.pk)
        return Response(QuoteSerializer(stored_quote).data if stored_quote else None)


class FxRateView(PublicView):
    throttle_scope = None

    def put(self, request: Request) -> Response:
        """Set USD/KRW. `previous_close` defaults to `rate`, which means no currency effect."""
        serializer = FxRateInputSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        rate = serializer.validated_data["rate"]
        previous_close = serializer.validated_data["previous_close"] or rate

        now = timezone.now()
        day = calendar.get_latest_session(Market.CASH, now).date
        fx = FxData(USD_KRW_PAIR, rate, previous_close, now, day, SIMULATOR_SOURCE)
        set_override(USD_KRW_KEY, PriceOverride(rate, previous_close))
        storage.store_fx_rate(fx)
        publish_public_event(EventType.QUOTES_UPDATED)
        return Response(FxRateSerializer(fx).data)
