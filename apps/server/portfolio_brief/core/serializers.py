from decimal import Decimal
from typing import Any

from rest_framework import serializers


class PlainDecimalField(serializers.DecimalField):
    """A decimal string with exactly the digits of its value: no padding, rounding or exponent."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**{"max_digits": None, "decimal_places": None, **kwargs})

    def to_representation(self, value: Decimal) -> str:
        return f"{value:f}"


class FieldErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    message = serializers.CharField()


class ProblemSerializer(serializers.Serializer[Any]):
    title = serializers.CharField()
    status = serializers.IntegerField()
    code = serializers.CharField()
    detail = serializers.CharField()
    errors = serializers.DictField(child=FieldErrorSerializer(many=True), required=False)  # type: ignore[assignment]
    limit = serializers.IntegerField(required=False, help_text="The limit that was exceeded.")
    reset_at = serializers.DateTimeField(required=False, help_text="When the quota resets.")


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.CharField()
