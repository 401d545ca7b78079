from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError
from django.utils.module_loading import import_string


class Command(BaseCommand):
    help = "Makes one real call to each configured service and reports the result."

    def handle(self, *args: Any, **options: Any) -> None:
        failed_names = []
        for name, function_path in settings.SERVICE_CHECKS.items():
            try:
                self.stdout.write(f"ok      {name}: {import_string(function_path)()}")
            except Exception as error:
                failed_names.append(name)
                self.stdout.write(f"FAILED  {name}: {type(error).__name__}: {error}")
        if failed_names:
            raise CommandError(f"Failed services: {', '.join(failed_names)}.")
