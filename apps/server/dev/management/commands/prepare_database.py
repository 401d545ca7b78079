from typing import Any

from django.conf import settings
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandParser
from django.db import connection
from psycopg.sql import SQL, Identifier

from dev.connections import connect_to_postgresql, connect_to_redis


class Command(BaseCommand):
    help = "Creates the database if it is absent, and migrates it."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--recreate", action="store_true", help="First delete the database and its Redis keys."
        )

    def handle(self, *args: Any, recreate: bool, **options: Any) -> None:
        name = connection.settings_dict["NAME"]
        with connect_to_postgresql() as server, connect_to_redis() as redis:
            if recreate:
                server.execute(SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(Identifier(name)))
                for key in redis.scan_iter(f"{settings.REDIS_KEY_PREFIX}:*", count=10_000):
                    redis.delete(key)
            if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
                server.execute(SQL("CREATE DATABASE {}").format(Identifier(name)))
        call_command("migrate", verbosity=0)
