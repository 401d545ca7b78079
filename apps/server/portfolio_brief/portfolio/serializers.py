from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from portfolio_brief.core.choices import AssetClass, Currency, Market
from portfolio_brief.core.serializers import OutputChoiceField, OutputSerializer, UtcDateTimeField
from portfolio_brief.markets.models import MAX_SYMBOL_LENGTH
from portfolio_brief.markets.serializers import FxRateSerializer, QuoteSerializer
from portfolio_brief.portfolio.decimals import (
    CURRENCY_DECIMAL_PLACES,
    PERCENT_DECIMAL_PLACES,
    round_half_up,
)
from portfolio_brief.portfolio.fields import RoundedDecimalField, SignificantDecimalField
from portfolio_brief.portfolio.models import HoldingSource
from portfolio_brief.portfolio.valuation import PositionValuation


class MoneySerializer(OutputSerializer):
    usd = RoundedDecimalField(CURRENCY_DECIMAL_PLACES[Currency.USD], allow_null=True)
    krw = RoundedDecimalField(CURRENCY_DECIMAL_PLACES[Currency.KRW], allow_null=True)


class PercentByCurrencySerializer(OutputSerializer):
    usd = RoundedDecimalField(PERCENT_DECIMAL_PLACES, allow_null=True)
    krw = RoundedDecimalField(PERCENT_DECIMAL_PLACES, allow_null=True)


class SplitNoticeSerializer(OutputSerializer):
    date = serializers.DateField()
    numerator = serializers.IntegerField(help_text="New shares.")
    denominator = serializers.IntegerField(help_text="Old shares.")
    previous_quantity = SignificantDecimalField()


class ValuedPositionSerializer(OutputSerializer):
    """The fields that a holding and an import preview share."""

    symbol = serializers.CharField(source="position.instrument.symbol")
    market = OutputChoiceField(Market.choices, source="position.instrument.market")
    name = serializers.CharField(source="position.instrument.name")
    name_ko = serializers.CharField(source="position.instrument.name_ko")
    asset_class = OutputChoiceField(AssetClass.choices, source="position.instrument.asset_class")
    quantity = SignificantDecimalField(source="position.quantity")
    cost_per_unit = SignificantDecimalField(source="position.cost_per_unit", allow_null=True)
    cost_currency = OutputChoiceField(Currency.choices, source="position.cost_currency")
    value = MoneySerializer()


class HoldingSerializer(ValuedPositionSerializer):
    id = serializers.UUIDField(source="position.id")
    source = OutputChoiceField(HoldingSource.choices, source="position.source")  # type: ignore[assignment]
    connection_id = serializers.UUIDField(source="position.connection_id", allow_null=True)
    updated_at = UtcDateTimeField(source="position.updated_at")
    split_notice = SplitNoticeSerializer(source="position.split_notice", allow_null=True)
    quote = QuoteSerializer(allow_null=True)
    day_change_pct = RoundedDecimalField(PERCENT_DECIMAL_PLACES, allow_null=True)
    cost_gain = serializers.SerializerMethodField(allow_null=True, help_text="In cost_currency.")
    cost_gain_pct = RoundedDecimalField(PERCENT_DECIMAL_PLACES, allow_null=True)

    @extend_schema_field(serializers.CharField(allow_null=True))
    def get_cost_gain(self, row: PositionValuation) -> str | None:
        if row.cost_gain is None:
            return None
        decimal_places = CURRENCY_DECIMAL_PLACES[row.position.cost_currency]
        return f"{round_half_up(row.cost_gain, decimal_places):f}"


class HoldingGroupSerializer(OutputSerializer):
    asset_class = OutputChoiceField(AssetClass.choices)
    value = MoneySerializer()


class MarketChangeSerializer(OutputSerializer):
    market = OutputChoiceField(Market.choices)
    trading_dates = serializers.ListField(child=serializers.DateField())
    amount = MoneySerializer()


class DayChangeBreakdownSerializer(OutputSerializer):
    markets = MarketChangeSerializer(many=True)
    currency_effect = MoneySerializer()


class MarketSessionSerializer(OutputSerializer):
    market = OutputChoiceField(Market.choices)
    date = serializers.DateField()
    opens_at = UtcDateTimeField()
    closes_at = UtcDateTimeField()


class PortfolioSerializer(OutputSerializer):
    total_value = MoneySerializer(source="valuation.total_value")
    day_change = MoneySerializer(source="valuation.day_change")
    day_change_pct = PercentByCurrencySerializer(source="valuation.day_change_pct")
    day_change_breakdown = DayChangeBreakdownSerializer()
    trading_dates = serializers.ListField(
        child=serializers.DateField(),
        source="valuation.trading_dates",
        help_text="The distinct dates of the quotes, oldest first.",
    )
    is_complete = serializers.BooleanField(source="valuation.is_complete")
    fx_rate = FxRateSerializer(source="valuation.snapshot.fx", allow_null=True)
    sessions = MarketSessionSerializer(many=True, help_text="Each market's open or next session.")
    groups = HoldingGroupSerializer(many=True)
    holdings = HoldingSerializer(many=True, help_text="In the order of groups, largest first.")


class HistoryPointSerializer(OutputSerializer):
    date = serializers.DateField()
    value = MoneySerializer()


class HoldingUpdateSerializer(serializers.Serializer[Any]):
    quantity = SignificantDecimalField()
    cost_per_unit = SignificantDecimalField(
        required=False,
        allow_null=True,
        help_text="Null means unknown. Omitted means the latest price, or unchanged in an update.",
    )
    cost_currency = serializers.ChoiceField(Currency.choices, required=False)


class HoldingCreateSerializer(HoldingUpdateSerializer):
    symbol = serializers.CharField(max_length=MAX_SYMBOL_LENGTH)
    market = serializers.ChoiceField(Market.choices)


class SplitUndoSerializer(serializers.Serializer[Any]):
    date = serializers.DateField(help_text="The date of the holding's split_notice.")
