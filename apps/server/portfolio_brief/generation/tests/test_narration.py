import json
import wave
from io import BytesIO

import av
import httpx
import pytest

from portfolio_brief.generation.service_checks import check_speech
from portfolio_brief.generation.speech.services import ParagraphTiming, narrate_text
from portfolio_brief.generation.speech.synthesizers import SpeechError


def build_wav(seconds):
    buffer = BytesIO()
    with wave.open(buffer, "wb") as file:
        file.setparams((2, 2, 24_000, 0, "NONE", ""))
        file.writeframes(bytes(4 * 24_000 * seconds))
    return buffer.getvalue()


def narrate(body="First.\n\nSecond.", language="en"):
    return narrate_text(headline="Headline", body=body, figures=[], language=language)


@pytest.fixture
def endpoint(settings, respx_mock):
    settings.SPEECH_SYNTHESIZER = "portfolio_brief.generation.speech.synthesizers.HttpSynthesizer"
    settings.SPEECH_BASE_URL = "https://speech.example.com/v1"
    settings.SPEECH_MODEL = "test-model"
    settings.SPEECH_VOICE_KO = "korean-voice"
    route = respx_mock.post("https://speech.example.com/v1/audio/speech")
    return route.respond(content=build_wav(seconds=1))


@pytest.mark.parametrize(("language", "body"), [("en", "--help me"), ("ko", "2.3% 올랐어요.")])
def test_espeak_produces_aac_of_the_reported_duration(language, body):
    narration = narrate(body, language)

    with av.open(BytesIO(narration.audio)) as container:
        assert container.streams.audio[0].cctx.name == "aac"
        assert container.duration / 1e6 == pytest.approx(narration.duration_seconds, abs=0.1)
    assert narration.duration_seconds > 2


def test_index_precedes_the_audio_data():
    audio = narrate().audio

    assert audio.index(b"moov") < audio.index(b"mdat")


def test_timings_follow_the_headline(endpoint):
    assert narrate().paragraph_timings == [ParagraphTiming(1.45, 2.9), ParagraphTiming(2.9, 4.35)]


def test_endpoint_receives_words_and_the_languages_voice(endpoint):
    narrate("2.3% 올랐어요.", "ko")

    assert json.loads(endpoint.calls.last.request.content) == {
        "model": "test-model",
        "voice": "korean-voice",
        "input": "이 점 삼 퍼센트 올랐어요.",
        "response_format": "wav",
    }


def test_long_paragraph_is_split_at_the_input_limit(endpoint):
    narrate("word " * 1000)

    inputs = [json.loads(call.request.content)["input"] for call in endpoint.calls]
    assert [len(text.split()) for text in inputs] == [1, 819, 181]


@pytest.mark.parametrize(
    "failure",
    [
        httpx.Response(500),
        httpx.Response(200, text="<html>"),
        httpx.Response(200, content=build_wav(seconds=0)),
        httpx.ReadTimeout("no reply"),
    ],
)
def test_endpoint_failure_raises_speech_error(endpoint, failure):
    endpoint.side_effect = [failure] * 3

    with pytest.raises(SpeechError):
        narrate()


def test_missing_espeak_raises_speech_error(monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))

    with pytest.raises(SpeechError):
        narrate()


def test_service_check_reports_the_duration(endpoint):
    assert check_speech() == "test-model returned 1.45 seconds of audio"
