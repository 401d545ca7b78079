from typing import Any

from rest_framework import serializers

from portfolio_brief.core.choices import AssetClass, Currency
from portfolio_brief.core.serializers import PlainDecimalField
from portfolio_brief.generation.serializers import FigureSerializer
from portfolio_brief.markets.choices import Sector
from portfolio_brief.markets.serializers import InstrumentSerializer
from portfolio_brief.portfolio.composition import NonSector
from portfolio_brief.reviews.models import ReviewTrigger

SHARE_KEYS = list(
    dict.fromkeys([*AssetClass.values, *Sector.values, *NonSector.values, *Currency.values])
)


class ShareSerializer(serializers.Serializer[Any]):
    key = serializers.ChoiceField(SHARE_KEYS)
    percent = serializers.IntegerField(help_text="The shares of one allocation add up to 100.")


class AllocationsSerializer(serializers.Serializer[Any]):
    asset_class = ShareSerializer(many=True)
    sector = ShareSerializer(many=True)
    currency = ShareSerializer(many=True)


class ReviewSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    body = serializers.CharField()
    figures = FigureSerializer(many=True)
    data_as_of = serializers.DateField()
    top_instrument = InstrumentSerializer()
    concentration_top1_pct = PlainDecimalField()
    is_concentrated = serializers.BooleanField()
    hhi = PlainDecimalField()
    allocations = AllocationsSerializer()
    trigger = serializers.ChoiceField(ReviewTrigger.choices)
    created_at = serializers.DateTimeField()


class ReviewStatusSerializer(serializers.Serializer[Any]):
    review = ReviewSerializer(allow_null=True)
    update_due_at = serializers.DateTimeField(
        allow_null=True, help_text="Set while the holdings have changed since the review."
    )
