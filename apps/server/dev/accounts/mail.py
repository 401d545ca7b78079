from django.core.cache import cache
from django.core.mail import EmailMessage
from django.core.mail.backends import console

RETENTION_SECONDS = 10 * 60


class RecordingConsoleBackend(console.EmailBackend):
    """Prints each message's text, and keeps the latest per recipient for `GET /dev/mail`."""

    def write_message(self, message: EmailMessage) -> None:
        for recipient in message.to:
            cache.set(f"dev_mail:{recipient}", message.body, RETENTION_SECONDS)
            self.stream.write(f"Mail to {recipient}: {message.subject}\n")


def get_latest_mail_text(recipient: str) -> str | None:
    text: str | None = cache.get(f"dev_mail:{recipient}")
    return text
