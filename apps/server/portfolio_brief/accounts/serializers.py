from functools import cache
from typing import Any
from zoneinfo import available_timezones

from rest_framework import serializers

from portfolio_brief.accounts.models import User
from portfolio_brief.core.choices import BriefType, Currency, Language

get_time_zone_names = cache(available_timezones)


class TimeZoneField(serializers.CharField):
    default_error_messages = {"unknown_time_zone": "Enter an IANA time zone, such as Asia/Seoul."}

    def to_internal_value(self, data: Any) -> str:
        name = super().to_internal_value(data)
        if name not in get_time_zone_names():
            self.fail("unknown_time_zone")
        return name


class ProfileSerializer(serializers.ModelSerializer[User]):
    display_currency = serializers.ChoiceField(Currency.choices)
    language = serializers.ChoiceField(Language.choices)
    time_zone = TimeZoneField()
    notify_types = serializers.ListField(child=serializers.ChoiceField(BriefType.choices))
    push_token = serializers.CharField(max_length=512, allow_null=True)

    class Meta:
        model = User
        fields = [
            "id",
            "email",
            "display_currency",
            "language",
            "time_zone",
            "notify_types",
            "push_token",
            "created_at",
        ]
        read_only_fields = ["email"]

    def validate_notify_types(self, notify_types: list[str]) -> list[str]:
        return list(dict.fromkeys(notify_types))
