from uuid import UUID

from portfolio_brief.accounts.models import User


def lock_user(user_id: UUID) -> User | None:
    """Serialize one user's writes until the transaction ends. None if the account was deleted."""
    return User.objects.select_for_update(no_key=True).filter(pk=user_id).first()
