from typing import cast

from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from portfolio_brief.accounts.models import DeviceToken, User
from portfolio_brief.accounts.tokens import authenticate_token


class DeviceTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceToken]:
        token = authenticate_token(key)
        if token is None:
            raise AuthenticationFailed("The token is unknown, revoked or expired.")
        return token.user, token


def get_request_user(request: Request) -> User:
    """`request.user`, typed for views that require authentication."""
    return cast(User, request.user)
