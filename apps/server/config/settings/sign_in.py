"""Sign-in by e-mailed code: allauth runs the pages, and dj-rest-auth issues the token."""

import environ

from config.settings.api import TRUSTED_PROXY_COUNT

AUTH_USER_MODEL = "accounts.User"
AUTHENTICATION_BACKENDS = ["allauth.account.auth_backends.AuthenticationBackend"]
SESSION_COOKIE_AGE = 30 * 60
CSRF_FAILURE_VIEW = "portfolio_brief.accounts.sign_in.pages.render_expired_page"

SIGN_IN_REDIRECT_URIS: list[str] = environ.Env().list(
    "SIGN_IN_REDIRECT_URIS", default=["portfoliobrief://auth"]
)

ACCOUNT_LOGIN_METHODS = {"email"}
ACCOUNT_SIGNUP_FIELDS = ["email*"]
ACCOUNT_USER_MODEL_USERNAME_FIELD = None
ACCOUNT_EMAIL_VERIFICATION = "none"  # Entering the code verifies the address.
ACCOUNT_LOGIN_BY_CODE_ENABLED = True
ACCOUNT_LOGIN_BY_CODE_TIMEOUT = 10 * 60
ACCOUNT_LOGIN_BY_CODE_FORMAT = {"numeric": True, "length": 8, "dashed": False}
ACCOUNT_RATE_LIMITS = {"request_login_code": "20/m/ip,5/15m/key"}
ACCOUNT_EMAIL_SUBJECT_PREFIX = ""
ACCOUNT_ADAPTER = "portfolio_brief.accounts.sign_in.adapter.AppSignInAdapter"
ACCOUNT_FORMS = {"request_login_code": "portfolio_brief.accounts.sign_in.forms.EmailForm"}
ALLAUTH_TRUSTED_PROXY_COUNT = TRUSTED_PROXY_COUNT

REST_AUTH = {
    "SESSION_LOGIN": False,
    "TOKEN_MODEL": "portfolio_brief.accounts.models.DeviceToken",
    "TOKEN_CREATOR": "portfolio_brief.accounts.sign_in.api.create_session",
    "TOKEN_SERIALIZER": "portfolio_brief.accounts.sign_in.serializers.SessionSerializer",
}
