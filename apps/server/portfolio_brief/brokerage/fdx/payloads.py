"""Validation of OAuth 2.0 and FDX responses. Field names are the protocols' own."""

# ruff: noqa: N815

from typing import Any

from rest_framework import serializers

from portfolio_brief.core.http import ExternalServiceError

Payload = dict[str, Any]

# Wide enough for the residue of float arithmetic, such as 2.7755575615628914e-17.
MAX_DIGIT_COUNT = 60
MAX_TOKEN_LIFETIME_SECONDS = 100 * 365 * 24 * 3600


def _build_optional_text() -> serializers.CharField:
    return serializers.CharField(default=None, allow_null=True, allow_blank=True)


def _build_optional_number() -> serializers.DecimalField:
    return serializers.DecimalField(
        max_digits=MAX_DIGIT_COUNT, decimal_places=None, default=None, allow_null=True
    )


class TokenResponse(serializers.Serializer[Any]):
    access_token = serializers.RegexField(r"^[!-~]+$")
    refresh_token = _build_optional_text()
    expires_in = serializers.IntegerField(
        min_value=0, max_value=MAX_TOKEN_LIFETIME_SECONDS, default=None, allow_null=True
    )
    grant_id = _build_optional_text()


class CurrencyEntity(serializers.Serializer[Any]):
    currencyCode = serializers.CharField()


class TaxLot(serializers.Serializer[Any]):
    quantity = _build_optional_number()
    costBasis = _build_optional_number()
    positionType = _build_optional_text()


class Holding(serializers.Serializer[Any]):
    symbol = _build_optional_text()
    holdingName = _build_optional_text()
    holdingType = _build_optional_text()
    holdingSubType = _build_optional_text()
    positionType = _build_optional_text()
    units = _build_optional_number()
    purchasedPrice = _build_optional_number()
    marketValue = serializers.DecimalField(max_digits=MAX_DIGIT_COUNT, decimal_places=None)
    cashAccount = serializers.BooleanField(default=False, allow_null=True)
    currency = CurrencyEntity(default=None, allow_null=True)
    taxLots = TaxLot(many=True, default=None, allow_null=True)


class AccountDescriptor(serializers.Serializer[Any]):
    accountId = serializers.CharField()
    accountCategory = serializers.CharField()
    status = _build_optional_text()

    def to_internal_value(self, data: Any) -> Any:
        """Also accept FDX 5.3 and earlier, which wrap an account in a key naming its category."""
        if isinstance(data, dict) and len(data) == 1:
            [(wrapper_key, account)] = data.items()
            if wrapper_key.endswith("Account") and isinstance(account, dict):
                category = f"{wrapper_key.removesuffix('Account').upper()}_ACCOUNT"
                data = {**account, "accountCategory": category}
        return super().to_internal_value(data)


class InvestmentAccount(AccountDescriptor):
    accountCategory = _build_optional_text()
    currency = CurrencyEntity()
    availableCashBalance = _build_optional_number()
    currentValue = _build_optional_number()
    holdings = Holding(many=True, default=None, allow_null=True)
    error = serializers.JSONField(default=None, allow_null=True)

    def validate_error(self, error: Any) -> None:
        if error:
            raise serializers.ValidationError("The account carries an error.")

    def validate(self, account: Payload) -> Payload:
        """An absent `holdings` means no holdings only if cash makes up the account's value."""
        is_cash_only = account["availableCashBalance"] is not None and (
            account["currentValue"] in (0, account["availableCashBalance"])
        )
        if account["holdings"] is None and not is_cash_only:
            raise serializers.ValidationError({"holdings": "This field is required."})
        return {**account, "holdings": account["holdings"] or []}


class PageMetadata(serializers.Serializer[Any]):
    nextPageKey = _build_optional_text()
    nextOffset = _build_optional_text()


class AccountPage(serializers.Serializer[Any]):
    accounts = AccountDescriptor(many=True)
    page = PageMetadata(default=None, allow_null=True)


def validate_payload(payload_type: type[serializers.Serializer[Any]], data: Any) -> Payload:
    serializer = payload_type(data=data)
    if not serializer.is_valid():
        field_names = ", ".join(serializer.errors)
        raise ExternalServiceError(f"{payload_type.__name__} has invalid fields: {field_names}.")
    payload: Payload = serializer.validated_data
    return payload
