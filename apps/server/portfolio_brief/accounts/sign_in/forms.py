from allauth.account.forms import RequestLoginCodeForm

from portfolio_brief.accounts.models import User


class EmailForm(RequestLoginCodeForm):
    """Signs up an unknown address in the same step, after allauth's rate limit has passed."""

    def clean_email(self) -> str:
        email = super().clean_email().lower()
        self._user, _ = User.objects.get_or_create(email=email)
        return email
