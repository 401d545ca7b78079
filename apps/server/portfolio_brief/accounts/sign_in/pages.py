"""The pages that the system browser shows: allauth's two code views, in the app's language."""

import logging
from collections.abc import Callable
from functools import wraps
from typing import Any

from allauth.account.views import ConfirmLoginCodeView, RequestLoginCodeView
from anymail.exceptions import AnymailError
from django.core.signing import BadSignature
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import redirect, render
from django.urls import reverse
from django.views.decorators.http import require_GET
from redis import RedisError

from portfolio_brief.accounts.sign_in.authorization import (
    begin_browser_session,
    get_sign_in_request,
    restart_browser_session,
)
from portfolio_brief.accounts.sign_in.copy import get_page_context

logger = logging.getLogger(__name__)

PageView = Callable[[HttpRequest], HttpResponseBase]


def render_expired_page(request: HttpRequest, reason: str = "") -> HttpResponse:
    """Also Django's CSRF failure view, which passes `reason`."""
    return render(request, "account/expired.html", get_page_context(request), status=400)


def require_sign_in_request(view: PageView) -> PageView:
    """Serve `view` only to a sign-in that the app started, and only with Redis and mail working."""

    @wraps(view)
    def serve_page(request: HttpRequest) -> HttpResponseBase:
        if get_sign_in_request(request) is None:
            return render_expired_page(request)
        try:
            return view(request)
        except (RedisError, AnymailError, OSError):  # SMTP errors are OSErrors.
            logger.exception("Sign-in is unavailable")
            context = get_page_context(request)
            return render(request, "account/unavailable.html", context, status=503)

    return serve_page


@require_GET
def open_authorization_url(request: HttpRequest) -> HttpResponse:
    try:
        begin_browser_session(request, request.GET.get("request", ""))
    except BadSignature:
        return render_expired_page(request)
    return redirect("account_request_login_code")


class EmailPage(RequestLoginCodeView):
    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
        restart_browser_session(request)
        return super().dispatch(request, *args, **kwargs)

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        context = {**super().get_context_data(**kwargs), **get_page_context(self.request)}
        form, copy = context["form"], context["copy"]
        if form.has_error("email", "too_many_login_attempts"):
            context["error"] = copy["email_rate_limited"]
        elif form.errors:
            context["error"] = copy["email_invalid"]
        elif "code_expired" in self.request.GET:
            context["error"] = copy["code_expired"]
        return context


class CodePage(ConfirmLoginCodeView):
    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        response: HttpResponseBase = super().dispatch(request, *args, **kwargs)
        email_page_url = reverse("account_request_login_code")
        # allauth returns to the first page after the last failed attempt, or when the code expires.
        if response.get("Location") == email_page_url:
            return redirect(f"{email_page_url}?code_expired")
        return response

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        context = {**super().get_context_data(**kwargs), **get_page_context(self.request)}
        if context["form"].errors:
            context["error"] = context["copy"]["code_invalid"]
        return context
