from decimal import Decimal
from typing import Any

from rest_framework import serializers

from portfolio_brief.core.choices import AssetClass, Currency, Market
from portfolio_brief.core.serializers import (
    OutputChoiceField,
    OutputSerializer,
    PlainDecimalField,
    UtcDateTimeField,
)
from portfolio_brief.markets.choices import HistoryRange

MAX_QUERY_LENGTH = 100


class PriceField(PlainDecimalField):
    """A price without the trailing zeros of its database column."""

    def to_representation(self, value: Decimal) -> str:
        return super().to_representation(value.normalize())


class InstrumentSerializer(serializers.Serializer[Any]):
    symbol = serializers.CharField()
    market = serializers.ChoiceField(Market.choices)
    name = serializers.CharField()
    name_ko = serializers.CharField(help_text="Empty when the instrument has no Korean name.")
    asset_class = serializers.ChoiceField(AssetClass.choices)
    currency = serializers.ChoiceField(Currency.choices)


class QuoteSerializer(OutputSerializer):
    symbol = serializers.CharField()
    market = OutputChoiceField(Market.choices)
    price = PriceField()
    previous_close = PriceField(allow_null=True)
    currency = OutputChoiceField(Currency.choices)
    as_of = UtcDateTimeField()
    trading_date = serializers.DateField()
    source = serializers.CharField()  # type: ignore[assignment]


class FxRateSerializer(serializers.Serializer[Any]):
    pair = serializers.CharField()
    rate = PriceField()
    previous_close = PriceField(allow_null=True)
    as_of = UtcDateTimeField()
    trading_date = serializers.DateField()
    source = serializers.CharField()  # type: ignore[assignment]


class InstrumentListSerializer(serializers.Serializer[Any]):
    results = InstrumentSerializer(many=True)


class InstrumentDetailSerializer(serializers.Serializer[Any]):
    instrument = InstrumentSerializer()
    quote = QuoteSerializer(allow_null=True)
    fx_rate = FxRateSerializer(allow_null=True)


class BarSerializer(serializers.Serializer[Any]):
    date = serializers.DateField()
    close = PriceField()


class InstrumentHistorySerializer(serializers.Serializer[Any]):
    bars = BarSerializer(many=True, help_text="Split-adjusted daily closes, oldest first.")


class SearchParametersSerializer(serializers.Serializer[Any]):
    query = serializers.CharField(max_length=MAX_QUERY_LENGTH)
    lookup = serializers.BooleanField(
        default=False, help_text="Ask the provider for the exact symbol even if names match."
    )


class HistoryParametersSerializer(serializers.Serializer[Any]):
    range = serializers.ChoiceField(HistoryRange.choices, default=HistoryRange.ONE_MONTH)
