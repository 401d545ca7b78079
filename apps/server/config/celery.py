"""The Celery app with its queue routes and periodic tasks."""

from celery import Celery
from celery.schedules import crontab

from portfolio_brief.core.queues import Queue

app = Celery("portfolio_brief")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()

# Other tasks use the `scheduled` queue. Dispatchers never do, since a bulk run would delay them.
TASK_QUEUES = {
    "portfolio_brief.briefs.tasks.dispatch_briefs": Queue.QUOTES,
    "portfolio_brief.briefs.tasks.rewrite_first_briefs": Queue.INTERACTIVE,
    "portfolio_brief.brokerage.tasks.dispatch_due_syncs": Queue.INTERACTIVE,
    "portfolio_brief.markets.tasks.dispatch_price_refreshes": Queue.QUOTES,
    "portfolio_brief.markets.tasks.dispatch_detail_refreshes": Queue.QUOTES,
    "portfolio_brief.markets.tasks.run_price_refresh": Queue.QUOTES,
    "portfolio_brief.markets.tasks.run_fx_refresh": Queue.QUOTES,
    "portfolio_brief.markets.tasks.publish_quotes_updated": Queue.INTERACTIVE,
    "portfolio_brief.reviews.tasks.write_review": Queue.INTERACTIVE,
    "portfolio_brief.reviews.tasks.dispatch_reviews": Queue.INTERACTIVE,
}

EVERY_MINUTE = crontab()
DAILY = crontab(hour=8, minute=0)  # UTC; both exchanges are closed.

PERIODIC_TASKS = {
    "portfolio_brief.core.tasks.run_due_cleanups": EVERY_MINUTE,
    "portfolio_brief.core.tasks.prune_idempotency_records": DAILY,
    "portfolio_brief.accounts.tasks.prune_sign_in_data": DAILY,
    "portfolio_brief.briefs.tasks.dispatch_briefs": EVERY_MINUTE,
    "portfolio_brief.briefs.tasks.prune_briefs": DAILY,
    "portfolio_brief.reviews.tasks.dispatch_reviews": EVERY_MINUTE,
    "portfolio_brief.brokerage.tasks.dispatch_due_syncs": EVERY_MINUTE,
    "portfolio_brief.brokerage.tasks.prune_abandoned_connections": crontab(minute=7),
    "portfolio_brief.markets.tasks.dispatch_price_refreshes": EVERY_MINUTE,
    # Five minutes before each quarter hour, at which briefs are written.
    "portfolio_brief.markets.tasks.dispatch_detail_refreshes": crontab(minute="10,25,40,55"),
    "portfolio_brief.markets.tasks.prune_market_data": DAILY,
    "portfolio_brief.notes.tasks.prune_notes": DAILY,
}

app.conf.task_routes = {name: {"queue": queue.value} for name, queue in TASK_QUEUES.items()}
app.conf.beat_schedule = {
    task_name: {"task": task_name, "schedule": schedule}
    for task_name, schedule in PERIODIC_TASKS.items()
}
