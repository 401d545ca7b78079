from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from dev.brokerage.server import FakeBrokerageServer


class Command(BaseCommand):
    help = "Serve the fake brokerage (portal, OAuth 2.0 and FDX) on 127.0.0.1."
    requires_system_checks = ()

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--port", type=int, required=True)

    def handle(self, *args: Any, port: int, **options: Any) -> None:
        with FakeBrokerageServer(port) as server:
            self.stdout.write(f"Fake brokerage listening on {server.url}")
            server.serve_forever()
