from celery import shared_task

from portfolio_brief.notes.services import delete_old_notes, rewrite_current_note


@shared_task
def rewrite_note(instrument_id: int, language: str) -> None:
    rewrite_current_note(instrument_id, language)


@shared_task
def prune_notes() -> None:
    delete_old_notes()
