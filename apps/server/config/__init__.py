"""Every entry point imports this package, which makes the production settings the default."""

import os

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

# Imported so that `shared_task` binds to this app in web processes too.
from config.celery import app as celery_app

__all__ = ["celery_app"]
