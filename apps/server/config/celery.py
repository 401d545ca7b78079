"""The Celery app and its periodic tasks. Each task names its queue where it is defined."""

from celery import Celery
from celery.schedules import crontab

app = Celery("portfolio_brief")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()

EVERY_MINUTE = crontab()
DAILY = crontab(hour=8, minute=0)  # UTC; both exchanges are closed.

PERIODIC_TASKS = {
    "portfolio_brief.core.tasks.run_due_cleanups": EVERY_MINUTE,
    "portfolio_brief.core.tasks.prune_idempotency_records": DAILY,
    "portfolio_brief.accounts.tasks.prune_sign_in_data": DAILY,
    "portfolio_brief.markets.tasks.dispatch_price_refreshes": EVERY_MINUTE,
    # Five minutes before each quarter hour, at which briefs are written.
    "portfolio_brief.markets.tasks.dispatch_detail_refreshes": crontab(minute="10,25,40,55"),
    "portfolio_brief.markets.tasks.prune_market_data": DAILY,
}

app.conf.beat_schedule = {
    task_name: {"task": task_name, "schedule": schedule}
    for task_name, schedule in PERIODIC_TASKS.items()
}
