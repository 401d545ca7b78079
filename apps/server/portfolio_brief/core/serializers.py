from collections.abc import Callable
from datetime import UTC, datetime
from decimal import Decimal
from functools import cached_property
from operator import attrgetter
from typing import Any

from rest_framework import serializers


class PlainDecimalField(serializers.DecimalField):
    """A decimal string with exactly the digits of its value: no padding, rounding or exponent."""

    def __init__(self, *, max_digits: int | None = None, **kwargs: Any) -> None:
        super().__init__(max_digits=max_digits, decimal_places=None, **kwargs)

    def to_representation(self, value: Decimal) -> str:
        return f"{value:f}"


class UtcDateTimeField(serializers.DateTimeField):
    """An aware datetime in DRF's ISO 8601 form, without its per-value format and zone lookups."""

    def to_representation(self, value: datetime) -> str:
        return value.astimezone(UTC).isoformat().replace("+00:00", "Z")


class OutputChoiceField(serializers.ChoiceField):
    """A value of a TextChoices class, which is already its own representation."""

    def to_representation(self, value: str) -> str:
        return value


# DRF checks every step of every source for a mapping, a callable and a missing value. That
# dominates a response of many rows, so this class, for objects whose sources are all plain
# attributes, resolves each with one `attrgetter`. A docstring would describe every subclass in
# the OpenAPI file.
class OutputSerializer(serializers.Serializer[Any]):
    @cached_property
    def _field_readers(self) -> list[tuple[str, Callable[[Any], Any], Callable[[Any], Any]]]:
        return [
            (
                name,
                field.get_attribute if field.source == "*" else attrgetter(str(field.source)),
                field.to_representation,
            )
            for name, field in self.fields.items()
        ]

    def to_representation(self, instance: Any) -> dict[str, Any]:
        return {
            name: None if (value := get_value(instance)) is None else represent(value)
            for name, get_value, represent in self._field_readers
        }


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
