"""Decodes WAV and encodes AAC. In between, audio is 16-bit mono PCM at `SAMPLE_RATE`."""

from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory

import av

from portfolio_brief.generation.speech.synthesizers import SpeechError

SAMPLE_RATE = 22_050
BYTES_PER_SAMPLE = 2
BIT_RATE = 48_000


def decode_wav(wav: bytes) -> bytes:
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
    try:
        with av.open(BytesIO(wav), mode="r", format="wav") as container:
            frames = [*container.decode(audio=0), None]  # None flushes the resampler.
            pcm = b"".join(
                bytes(resampled.planes[0])[: resampled.samples * BYTES_PER_SAMPLE]
                for frame in frames
                for resampled in resampler.resample(frame)
            )
    except av.FFmpegError as error:
        raise SpeechError("The synthesizer's output is not a WAV file.") from error
    if not pcm:
        raise SpeechError("The synthesizer's output has no samples.")
    return pcm


def create_silence(seconds: float) -> bytes:
    return bytes(round(seconds * SAMPLE_RATE) * BYTES_PER_SAMPLE)


def get_duration_seconds(pcm: bytes | bytearray) -> float:
    return round(len(pcm) / BYTES_PER_SAMPLE / SAMPLE_RATE, 3)


def encode_m4a(pcm: bytes) -> bytes:
    """Return AAC in an MP4 container whose index comes first, so playback can start at once."""
    frame = av.AudioFrame(format="s16", layout="mono", samples=len(pcm) // BYTES_PER_SAMPLE)
    frame.planes[0].update(pcm)
    frame.sample_rate = SAMPLE_RATE
    # faststart reopens the output by name, so it cannot be an in-memory file.
    with TemporaryDirectory() as directory:
        path = Path(directory) / "speech.m4a"
        with av.open(path, mode="w", options={"movflags": "+faststart"}) as container:
            # The default coder takes six times as long.
            stream = container.add_stream(
                "aac",
                rate=SAMPLE_RATE,
                layout="mono",
                bit_rate=BIT_RATE,
                options={"aac_coder": "fast"},
            )
            container.mux([*stream.encode(frame), *stream.encode(None)])
        return path.read_bytes()
