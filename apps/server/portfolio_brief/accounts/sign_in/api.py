"""The calls that the app makes before and after the browser pages."""

from typing import cast

from dj_rest_auth.views import LoginView
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from portfolio_brief.accounts.models import DeviceToken, User
from portfolio_brief.accounts.services import apply_device_preferences
from portfolio_brief.accounts.sign_in.authorization import build_authorization_url
from portfolio_brief.accounts.sign_in.serializers import (
    AuthorizationUrlSerializer,
    SessionSerializer,
    SignInCallbackSerializer,
    SignInStartSerializer,
)
from portfolio_brief.accounts.tokens import issue_token, revoke_token
from portfolio_brief.core.views import PublicView


class SignInView(PublicView):
    # DRF's own throttle uses the default cache, so it fails with 503 while Redis is down.
    throttle_classes = [ScopedRateThrottle]
    throttle_scope = "sign_in"


class SignInStartView(SignInView):
    @extend_schema(
        operation_id="startSignIn",
        tags=["auth"],
        request=SignInStartSerializer,
        responses=AuthorizationUrlSerializer,
    )
    def post(self, request: Request) -> Response:
        serializer = SignInStartSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        authorization_url = build_authorization_url(serializer.validated_data)
        return Response(AuthorizationUrlSerializer({"authorization_url": authorization_url}).data)


@extend_schema_view(
    post=extend_schema(operation_id="completeSignIn", tags=["auth"], responses=SessionSerializer)
)
class SignInCallbackView(SignInView, LoginView):  # type: ignore[misc]
    """Exchanges the single-use code for this device's token."""

    serializer_class = SignInCallbackSerializer


def create_session(
    token_model: type[DeviceToken], user: User, serializer: SignInCallbackSerializer
) -> dict[str, str]:
    """dj-rest-auth's `TOKEN_CREATOR`."""
    apply_device_preferences(user, serializer.validated_data["device_preferences"])
    return {"token": issue_token(user)}


class SignOutView(APIView):
    @extend_schema(operation_id="signOut", tags=["auth"], request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        revoke_token(cast(DeviceToken, request.auth))
        return Response(status=status.HTTP_204_NO_CONTENT)
