from typing import Any

from django.core.management.base import BaseCommand

from dev.connections import connect_to_postgresql, connect_to_redis


class Command(BaseCommand):
    help = "Fails with one line if PostgreSQL or Redis is not reachable."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        connect_to_postgresql().close()
        connect_to_redis().close()
