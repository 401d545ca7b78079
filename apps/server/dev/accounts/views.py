"""Test logins. They accept example.com addresses only."""

from typing import Any

from django.http import HttpRequest, HttpResponse, HttpResponseBadRequest
from django.views.decorators.http import require_POST
from rest_framework import serializers, status
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response

from dev.accounts.mail import get_latest_mail_text
from portfolio_brief.accounts.models import User
from portfolio_brief.accounts.sign_in.authorization import finish_browser_session
from portfolio_brief.accounts.sign_in.pages import require_sign_in_request
from portfolio_brief.accounts.tokens import issue_token
from portfolio_brief.core.views import PublicView


class ExampleAddressSerializer(serializers.Serializer[Any]):
    email = serializers.EmailField(max_length=254)

    def validate_email(self, email: str) -> str:
        if not email.lower().endswith("@example.com"):
            raise serializers.ValidationError("email must be an example.com address.")
        return email.lower()


class SessionView(PublicView):
    throttle_scope = None

    def post(self, request: Request) -> Response:
        serializer = ExampleAddressSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        user, _ = User.objects.get_or_create(email=serializer.validated_data["email"])
        return Response({"token": issue_token(user)}, status=status.HTTP_201_CREATED)


class MailView(PublicView):
    throttle_scope = None

    def get(self, request: Request) -> Response:
        serializer = ExampleAddressSerializer(data=request.query_params)
        serializer.is_valid(raise_exception=True)
        text = get_latest_mail_text(serializer.validated_data["email"])
        if text is None:
            raise NotFound
        return Response({"text": text})


@require_sign_in_request
@require_POST
def sign_in_without_code(request: HttpRequest) -> HttpResponse:
    serializer = ExampleAddressSerializer(data=request.POST)
    if not serializer.is_valid():
        return HttpResponseBadRequest("email must be an example.com address.")
    user, _ = User.objects.get_or_create(email=serializer.validated_data["email"])
    return finish_browser_session(request, user)
