from typing import Any

from rest_framework import serializers

from portfolio_brief.core.choices import Market
from portfolio_brief.generation.figures import FigureUnit


class FigureSerializer(serializers.Serializer[Any]):
    """A number that the text refers to as `[3.4%](figure:f1)`."""

    id = serializers.CharField()
    value = serializers.CharField(help_text="A signed decimal; a percentage is in percent.")
    unit = serializers.ChoiceField(FigureUnit.choices)
    label = serializers.CharField()  # type: ignore[assignment]
    market = serializers.ChoiceField(Market.choices, allow_null=True)
    trading_date = serializers.DateField()
    start_date = serializers.DateField(allow_null=True, help_text="Set for a period of days.")
    as_of = serializers.DateTimeField()
    is_signed = serializers.BooleanField(help_text="The figure is a gain or a loss.")


class SourceSerializer(serializers.Serializer[Any]):
    """A headline that the text refers to as `[title](source:s1)`."""

    id = serializers.CharField()
    title = serializers.CharField()
    source = serializers.CharField()  # type: ignore[assignment]
    published_at = serializers.DateTimeField()
    published_date = serializers.DateField(help_text="The date in the market's time zone.")
    url = serializers.CharField()
