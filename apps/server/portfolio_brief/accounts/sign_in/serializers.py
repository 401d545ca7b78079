from typing import Any

from django.conf import settings
from rest_framework import serializers

from portfolio_brief.accounts.serializers import get_time_zone_names
from portfolio_brief.accounts.sign_in.authorization import redeem_code
from portfolio_brief.core.choices import Currency, Language
from portfolio_brief.core.errors import ProblemError


class InvalidAuthorizationCodeError(ProblemError):
    default_code = "invalid_authorization_code"
    default_detail = "The code is unknown, used or expired, or code_verifier does not match."


class SignInStartSerializer(serializers.Serializer[Any]):
    code_challenge = serializers.RegexField(r"^[A-Za-z0-9_-]{43}$", help_text="PKCE, S256.")
    state = serializers.CharField(max_length=128)
    redirect_uri = serializers.CharField()
    language = serializers.ChoiceField(Language.choices, default=Language.ENGLISH.value)

    def validate_redirect_uri(self, redirect_uri: str) -> str:
        if redirect_uri not in settings.SIGN_IN_REDIRECT_URIS:
            message = "redirect_uri is not listed in SIGN_IN_REDIRECT_URIS."
            raise serializers.ValidationError(message, "not_allowed")
        return redirect_uri


class AuthorizationUrlSerializer(serializers.Serializer[Any]):
    authorization_url = serializers.URLField()


class SignInCallbackSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(max_length=128)
    code_verifier = serializers.CharField(min_length=43, max_length=128)
    time_zone = serializers.CharField(required=False)
    language = serializers.ChoiceField(Language.choices, required=False)
    display_currency = serializers.ChoiceField(
        Currency.choices, required=False, help_text="Applies to a new account only."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        user = redeem_code(attrs.pop("code"), attrs.pop("code_verifier"))
        if user is None:
            raise InvalidAuthorizationCodeError
        # A device can report a zone such as GMT+09:00, which must not prevent signing in.
        if attrs.get("time_zone") not in get_time_zone_names():
            attrs.pop("time_zone", None)
        return {"user": user, "device_preferences": attrs}


class SessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
