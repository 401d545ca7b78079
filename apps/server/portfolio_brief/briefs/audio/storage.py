"""Audio files in the default storage: private keys, signed URLs and deletion."""

from contextlib import suppress
from datetime import timedelta
from urllib.parse import urlencode
from uuid import UUID

from django.conf import settings
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile
from django.core.signing import BadSignature, TimestampSigner
from django.urls import reverse

from portfolio_brief.briefs.models import Brief

AUDIO_CONTENT_TYPE = "audio/mp4"
AUDIO_URL_LIFETIME = timedelta(days=1)
DELETE_FILES_HANDLER = "briefs.delete_audio_files"
DELETE_DIRECTORY_HANDLER = "briefs.delete_audio_directory"

_SIGNING_SALT = "briefs.audio"


def get_audio_directory(user_id: UUID | None) -> str:
    """One directory per user, so that deleting an account also finds unreferenced files."""
    return f"briefs/{user_id or 'sample'}"


def save_audio(brief: Brief, audio: bytes) -> str:
    """Store `audio` and return its key. A retry for the same text replaces the same file."""
    file_name = f"{brief.id}-{brief.generated_at:%Y%m%dT%H%M%S%f}.m4a"
    key = f"{get_audio_directory(brief.user_id)}/{file_name}"
    default_storage.delete(key)
    return default_storage.save(key, SimpleUploadedFile(file_name, audio, AUDIO_CONTENT_TYPE))


def delete_audio_files(keys: list[str]) -> None:
    for key in keys:
        default_storage.delete(key)


def delete_audio_directory(directory: str) -> None:
    with suppress(FileNotFoundError):
        _, file_names = default_storage.listdir(directory)
        delete_audio_files([*(f"{directory}/{name}" for name in file_names), directory])


def build_audio_url(brief: Brief) -> str:
    if settings.AUDIO_BUCKET:
        lifetime_seconds = int(AUDIO_URL_LIFETIME.total_seconds())
        # `expire` is a parameter of S3Storage, which signs its own URLs.
        return default_storage.url(brief.audio_key, expire=lifetime_seconds)  # type: ignore[call-arg]
    signed_key = TimestampSigner(salt=_SIGNING_SALT).sign(brief.audio_key)
    query = urlencode({"signature": signed_key.removeprefix(f"{brief.audio_key}:")})
    return f"{settings.PUBLIC_URL}{reverse('brief_audio', args=[brief.id])}?{query}"


def is_signature_valid(key: str, signature: str) -> bool:
    try:
        TimestampSigner(salt=_SIGNING_SALT).unsign(f"{key}:{signature}", AUDIO_URL_LIFETIME)
    except BadSignature:
        return False
    return True
