from typing import Any

from rest_framework import serializers

from portfolio_brief.core.choices import Currency, Market
from portfolio_brief.markets.models import MAX_SYMBOL_LENGTH
from portfolio_brief.portfolio.fields import SignificantDecimalField
from portfolio_brief.portfolio.imports.skipped_rows import SkipReason
from portfolio_brief.portfolio.serializers import ValuedPositionSerializer
from portfolio_brief.portfolio.validation import MAX_HOLDING_COUNT


class ManualHoldingSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    quantity = SignificantDecimalField()


class PositionPreviewSerializer(ValuedPositionSerializer):
    manual_holding = ManualHoldingSerializer(allow_null=True)
    synced_quantity = SignificantDecimalField(allow_null=True)


class SkippedRowSerializer(serializers.Serializer[Any]):
    label = serializers.CharField()  # type: ignore[assignment]
    reason = serializers.ChoiceField(SkipReason.choices)
    row_number = serializers.IntegerField(allow_null=True)
    value = serializers.CharField(allow_null=True, help_text="The text of the cell at fault.")


class ImportFileSerializer(serializers.Serializer[Any]):
    file = serializers.FileField(allow_empty_file=True)


class ImportPreviewSerializer(serializers.Serializer[Any]):
    positions = PositionPreviewSerializer(many=True)
    skipped_rows = SkippedRowSerializer(many=True)
    missing_holdings = PositionPreviewSerializer(
        many=True, help_text="Manual holdings that are not among positions."
    )


class ImportedPositionSerializer(serializers.Serializer[Any]):
    symbol = serializers.CharField(max_length=MAX_SYMBOL_LENGTH)
    market = serializers.ChoiceField(Market.choices)
    quantity = SignificantDecimalField()
    cost_per_unit = SignificantDecimalField(allow_null=True)
    cost_currency = serializers.ChoiceField(Currency.choices)


class ImportConfirmationSerializer(serializers.Serializer[Any]):
    positions = serializers.ListField(
        child=ImportedPositionSerializer(), min_length=1, max_length=MAX_HOLDING_COUNT
    )
    replaced_holding_ids = serializers.ListField(
        child=serializers.UUIDField(),
        max_length=MAX_HOLDING_COUNT,
        help_text="Manual holdings that their position overwrites. The others are added to.",
    )
    removed_holding_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_HOLDING_COUNT
    )
