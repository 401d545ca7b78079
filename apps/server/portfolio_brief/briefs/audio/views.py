"""Serves audio from a storage directory, with the Range support that iOS requires."""

import re
from http import HTTPStatus
from uuid import UUID

from django.core.files.storage import default_storage
from django.http import Http404, HttpRequest, HttpResponse
from django.views.decorators.http import require_safe

from portfolio_brief.briefs.audio.storage import AUDIO_CONTENT_TYPE, is_signature_valid
from portfolio_brief.briefs.models import Brief

_RANGE_PATTERN = re.compile(
    r"bytes=(?:(?P<first>\d{1,18})-(?P<last>\d{0,18})|-(?P<suffix>\d{1,18}))"
)


@require_safe
def serve_audio(request: HttpRequest, brief_id: UUID) -> HttpResponse:
    key = Brief.objects.filter(id=brief_id).values_list("audio_key", flat=True).first()
    if not key or not is_signature_valid(key, request.GET.get("signature", "")):
        raise Http404
    try:
        with default_storage.open(key) as audio_file:
            audio: bytes = audio_file.read()
    except FileNotFoundError as error:
        raise Http404 from error

    status, headers = HTTPStatus.OK, {"Accept-Ranges": "bytes"}
    byte_range = _parse_range(request.headers.get("Range", ""), len(audio))
    if byte_range:
        status = HTTPStatus.PARTIAL_CONTENT
        headers["Content-Range"] = f"bytes {byte_range[0]}-{byte_range[-1]}/{len(audio)}"
        audio = audio[byte_range.start : byte_range.stop]
    elif byte_range is not None:
        status = HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE
        headers["Content-Range"] = f"bytes */{len(audio)}"
        audio = b""
    headers["Content-Length"] = str(len(audio))
    return HttpResponse(audio, content_type=AUDIO_CONTENT_TYPE, status=status, headers=headers)


def _parse_range(header: str, size: int) -> range | None:
    """Return the offsets, empty if unsatisfiable, or None unless `header` is a single range."""
    match = _RANGE_PATTERN.fullmatch(header)
    if match is None:
        return None
    if match["suffix"]:
        return range(max(size - int(match["suffix"]), 0), size)
    stop = int(match["last"]) + 1 if match["last"] else size
    return range(int(match["first"]), min(stop, size))
