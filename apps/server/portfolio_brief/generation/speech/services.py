import textwrap
from collections.abc import Sequence
from dataclasses import dataclass

from django.conf import settings
from django.utils.module_loading import import_string

from portfolio_brief.generation.speech.audio import (
    create_silence,
    decode_wav,
    encode_m4a,
    get_duration_seconds,
)
from portfolio_brief.generation.speech.script import StoredFigure, build_script, spell_out
from portfolio_brief.generation.speech.synthesizers import MAX_INPUT_LENGTH, SpeechSynthesizer

PAUSE_SECONDS = 0.45


@dataclass(frozen=True, slots=True)
class ParagraphTiming:
    start_seconds: float
    end_seconds: float


@dataclass(frozen=True, slots=True)
class Narration:
    """`audio` is an AAC m4a file. A paragraph's timing includes the pause after it."""

    audio: bytes
    duration_seconds: float
    paragraph_timings: list[ParagraphTiming]


def narrate_text(
    *, headline: str, body: str, figures: Sequence[StoredFigure], language: str
) -> Narration:
    """Read the headline, then each paragraph of `body`. Raises `SpeechError`."""
    pcm = bytearray(speak_paragraph(spell_out(headline, language), language) if headline else b"")
    timings = []
    for paragraph in build_script(body, figures, language):
        start_seconds = get_duration_seconds(pcm)
        pcm += speak_paragraph(paragraph, language)
        timings.append(ParagraphTiming(start_seconds, get_duration_seconds(pcm)))
    return Narration(encode_m4a(bytes(pcm)), get_duration_seconds(pcm), timings)


def speak_paragraph(text: str, language: str) -> bytes:
    """Return the PCM of `text`, followed by a pause."""
    synthesizer: SpeechSynthesizer = import_string(settings.SPEECH_SYNTHESIZER)()
    chunks = textwrap.wrap(text, MAX_INPUT_LENGTH)
    speech = b"".join(decode_wav(synthesizer.synthesize(chunk, language)) for chunk in chunks)
    return speech + create_silence(PAUSE_SECONDS)
