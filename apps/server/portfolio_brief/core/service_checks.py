"""Each check makes one real call, returns a one-line result, and raises on failure."""

from django.conf import settings
from django.core.cache import cache
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.core.mail import send_mail
from django.db import connection


def check_database() -> str:
    with connection.cursor() as cursor:
        cursor.execute("SHOW server_version")
        return f"version {cursor.fetchone()[0]}"


def check_redis() -> str:
    cache.set("service_check", True, timeout=1)
    return "wrote a key"


def check_storage() -> str:
    default_storage.delete(default_storage.save("service-check", ContentFile(b"check")))
    return "wrote and deleted a file"


def check_mail() -> str:
    recipient = settings.DEFAULT_FROM_EMAIL
    send_mail("Portfolio Brief service check", "Mail delivery works.", None, [recipient])
    return f"sent a message to {recipient}"
