"""Sign-in by e-mailed code: allauth runs the pages, and dj-rest-auth issues the token."""

import environ

from config.settings.api import TRUSTED_PROXY_COUNT

AUTH_USER_MODEL = "accounts.User"
AUTHENTICATION_BACKENDS = ["allauth.account.auth_backends.AuthenticationBackend"]
SESSION_COOKIE_AGE = 30 * 60

SIGN_IN_REDIRECT_URIS: list[str] = environ.Env().list(
    "SIGN_IN_REDIRECT_URIS", default=["portfoliobrief://auth"]
)

ACCOUNT_LOGIN_METHODS = {"email"}
ACCOUNT_SIGNUP_FIELDS = ["email*"]
ACCOUNT_USER_MODEL_USERNAME_FIELD = None
ACCOUNT_EMAIL_VERIFICATION = "none"  # Entering the code verifies the address.
ACCOUNT_LOGIN_BY_CODE_ENABLED = True
ALLAUTH_TRUSTED_PROXY_COUNT = TRUSTED_PROXY_COUNT
