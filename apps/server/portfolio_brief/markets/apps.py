from typing import Any

from django.apps import AppConfig
from django.db.models.signals import post_migrate

from portfolio_brief.markets.calendar_overrides import load_overrides


class MarketsConfig(AppConfig):
    name = "portfolio_brief.markets"

    def ready(self) -> None:
        load_overrides()  # Refuses to start on an invalid file.
        post_migrate.connect(load_catalog_after_migration, sender=self)


def load_catalog_after_migration(**_kwargs: Any) -> None:
    from portfolio_brief.markets.catalog import load_starter_catalog

    load_starter_catalog()
