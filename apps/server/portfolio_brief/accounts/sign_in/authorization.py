"""The authorization code flow with PKCE, between the app and the browser pages."""

import secrets
from base64 import urlsafe_b64encode
from datetime import timedelta
from hashlib import sha256
from typing import TypedDict
from urllib.parse import urlencode, urlsplit

from django.conf import settings
from django.core import signing
from django.http import HttpRequest, HttpResponseRedirect
from django.urls import reverse
from django.utils import timezone

from portfolio_brief.accounts.models import AuthorizationCode, User
from portfolio_brief.accounts.tokens import hash_secret

SESSION_KEY = "sign_in_request"
SIGNING_SALT = "accounts.sign_in"
REQUEST_LIFETIME = timedelta(minutes=30)
CODE_LIFETIME = timedelta(minutes=2)


class SignInRequest(TypedDict):
    code_challenge: str
    state: str
    redirect_uri: str
    language: str


class AppRedirect(HttpResponseRedirect):
    def __init__(self, url: str) -> None:
        self.allowed_schemes = [urlsplit(uri).scheme for uri in settings.SIGN_IN_REDIRECT_URIS]
        super().__init__(url)


def build_authorization_url(sign_in_request: SignInRequest) -> str:
    query = urlencode({"request": signing.dumps(sign_in_request, salt=SIGNING_SALT)})
    return f"{settings.PUBLIC_URL}{reverse('sign_in_authorize')}?{query}"


def begin_browser_session(request: HttpRequest, signed_request: str) -> None:
    """Raises `signing.BadSignature` if `signed_request` was altered or has expired."""
    sign_in_request = signing.loads(signed_request, salt=SIGNING_SALT, max_age=REQUEST_LIFETIME)
    request.session.flush()
    request.session[SESSION_KEY] = sign_in_request


def restart_browser_session(request: HttpRequest) -> None:
    """Discard a pending code, which would make allauth skip the e-mail page."""
    sign_in_request = request.session[SESSION_KEY]
    request.session.clear()
    request.session[SESSION_KEY] = sign_in_request


def get_sign_in_request(request: HttpRequest) -> SignInRequest | None:
    return request.session.get(SESSION_KEY)


def finish_browser_session(request: HttpRequest, user: User | None) -> AppRedirect:
    """Return to the app with a single-use code, leaving the browser signed out.

    `user` is None when the account was deleted after its code was sent.
    """
    sign_in_request: SignInRequest = request.session[SESSION_KEY]
    request.session.flush()
    if user is None:
        result = {"error": "access_denied"}
    else:
        result = {"code": _issue_code(user, sign_in_request["code_challenge"])}
    query = urlencode({**result, "state": sign_in_request["state"]})
    return AppRedirect(f"{sign_in_request['redirect_uri']}?{query}")


def _issue_code(user: User, code_challenge: str) -> str:
    code = secrets.token_urlsafe(32)
    AuthorizationCode.objects.create(
        code_hash=hash_secret(code),
        user=user,
        code_challenge=code_challenge,
        expires_at=timezone.now() + CODE_LIFETIME,
    )
    return code


def redeem_code(code: str, code_verifier: str) -> User | None:
    """Consume `code` and return its user; None if it is used, expired or for another verifier."""
    digest = sha256(code_verifier.encode()).digest()
    matching_codes = AuthorizationCode.objects.filter(
        pk=hash_secret(code),
        code_challenge=urlsafe_b64encode(digest).decode().rstrip("="),
        expires_at__gt=timezone.now(),
    )
    authorization_code = matching_codes.select_related("user").first()
    # Of concurrent requests, only one deletes the row.
    deleted_count, _ = matching_codes.delete()
    return authorization_code.user if authorization_code and deleted_count else None
