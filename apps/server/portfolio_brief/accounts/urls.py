from django.urls import path

from portfolio_brief.accounts.sign_in.api import SignInCallbackView, SignInStartView, SignOutView
from portfolio_brief.accounts.sign_in.pages import (
    CodePage,
    EmailPage,
    open_authorization_url,
    require_sign_in_request,
)
from portfolio_brief.accounts.views import AccountView, ProfileView

email_page = require_sign_in_request(EmailPage.as_view())
code_page = require_sign_in_request(CodePage.as_view())

urlpatterns = [
    path("auth/start", SignInStartView.as_view()),
    path("auth/authorize", open_authorization_url, name="sign_in_authorize"),
    path("auth/email", email_page, name="account_request_login_code"),
    path("auth/code", code_page, name="account_confirm_login_code"),
    # allauth reverses these two names; both lead to the first page.
    path("auth/email", email_page, name="account_login"),
    path("auth/email", email_page, name="account_logout"),
    path("auth/callback", SignInCallbackView.as_view()),
    path("auth/signout", SignOutView.as_view()),
    path("profile", ProfileView.as_view()),
    path("account", AccountView.as_view()),
]
