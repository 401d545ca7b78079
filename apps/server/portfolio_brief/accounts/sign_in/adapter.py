from typing import Any

from allauth.account.adapter import DefaultAccountAdapter
from django.http import HttpRequest, HttpResponse

from portfolio_brief.accounts.sign_in.authorization import finish_browser_session
from portfolio_brief.accounts.sign_in.copy import get_page_context


class AppSignInAdapter(DefaultAccountAdapter):
    """Ends allauth's flow with a redirect to the app instead of a browser session."""

    def login(self, request: HttpRequest, user: Any) -> None:
        """The browser stays signed out."""

    def post_login(self, request: HttpRequest, user: Any, **kwargs: Any) -> HttpResponse:
        return finish_browser_session(request, user)

    def send_mail(self, template_prefix: str, email: str, context: dict[str, Any]) -> None:
        super().send_mail(template_prefix, email, {**context, **get_page_context(self.request)})
