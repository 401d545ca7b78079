from typing import Any
from uuid import UUID

from django.dispatch import receiver
from django.utils import timezone

from portfolio_brief.accounts.models import User
from portfolio_brief.accounts.signals import account_deleting, profile_changed
from portfolio_brief.briefs.audio.storage import DELETE_DIRECTORY_HANDLER, get_audio_directory
from portfolio_brief.briefs.dispatcher import reopen_weekend_runs
from portfolio_brief.briefs.first_brief import request_first_brief, schedule_rewrite
from portfolio_brief.core.cleanup import schedule_cleanup
from portfolio_brief.portfolio.signals import holdings_changed


@receiver(holdings_changed)
def handle_holdings_changed(user_id: UUID, **kwargs: Any) -> None:
    request_first_brief(user_id, timezone.now())


@receiver(profile_changed)
def handle_profile_changed(user: User, changed_fields: set[str], **kwargs: Any) -> None:
    if changed_fields & {"language", "display_currency"}:
        schedule_rewrite(user.id, timezone.now())
    if "time_zone" in changed_fields:
        reopen_weekend_runs(user.time_zone)


@receiver(account_deleting)
def handle_account_deleting(user: User, **kwargs: Any) -> None:
    schedule_cleanup(DELETE_DIRECTORY_HANDLER, get_audio_directory(user.id))
