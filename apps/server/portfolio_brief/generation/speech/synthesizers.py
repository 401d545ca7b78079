"""Adapters that turn text into WAV audio."""

import re
import subprocess
from typing import Protocol

from django.conf import settings

from portfolio_brief.core.choices import Language
from portfolio_brief.core.http import ExternalServiceError, send_request
from portfolio_brief.generation.generators import build_authorization_headers

# The limit of the OpenAI speech endpoint.
MAX_INPUT_LENGTH = 4096
TIMEOUT_SECONDS = 30
ESPEAK_WORDS_PER_MINUTE = 170

# espeak-ng pronounces the currency like "one", which would change the number before it.
_WON_PATTERN = re.compile(r"\b(Korean |[Tt]he |in |your |dollar-)won\b")


class SpeechError(ExternalServiceError):
    """The synthesizer failed, or returned something other than audio."""


class SpeechSynthesizer(Protocol):
    def synthesize(self, text: str, language: str) -> bytes:
        """Return a WAV file for at most `MAX_INPUT_LENGTH` characters, or raise `SpeechError`."""


class EspeakSynthesizer:
    def synthesize(self, text: str, language: str) -> bytes:
        voice = "ko" if language == Language.KOREAN else "en-us"
        command = ["espeak-ng", "--stdin", "--stdout", "-b1", f"-v{voice}"]
        try:
            return subprocess.run(
                [*command, f"-s{ESPEAK_WORDS_PER_MINUTE}"],
                input=_WON_PATTERN.sub(r"\1wahn", text).encode(),
                capture_output=True,
                check=True,
                timeout=TIMEOUT_SECONDS,
            ).stdout
        except (OSError, subprocess.SubprocessError) as error:
            raise SpeechError(f"espeak-ng failed: {type(error).__name__}") from error


class HttpSynthesizer:
    """An OpenAI-compatible `/audio/speech` endpoint."""

    def synthesize(self, text: str, language: str) -> bytes:
        voice = settings.SPEECH_VOICE_KO if language == Language.KOREAN else settings.SPEECH_VOICE
        try:
            response = send_request(
                "POST",
                f"{settings.SPEECH_BASE_URL.rstrip('/')}/audio/speech",
                timeout_seconds=TIMEOUT_SECONDS,
                total_timeout_seconds=TIMEOUT_SECONDS,
                headers=build_authorization_headers(settings.SPEECH_API_KEY),
                json={
                    "model": settings.SPEECH_MODEL,
                    "voice": voice,
                    "input": text,
                    "response_format": "wav",
                },
            )
        except ExternalServiceError as error:
            raise SpeechError(str(error)) from error
        if not response.is_success:
            raise SpeechError(f"The speech endpoint returned status {response.status_code}.")
        return response.content
