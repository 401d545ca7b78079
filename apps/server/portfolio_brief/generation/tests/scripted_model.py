"""An OpenAI-compatible HTTP endpoint that returns scripted replies."""

import json

import httpx

BASE_URL = "https://model.example.com/v1"


def build_completion(content, finish_reason="stop"):
    choice = {"message": {"role": "assistant", "content": content}, "finish_reason": finish_reason}
    return httpx.Response(200, json={"choices": [choice]})


def build_reply(*paragraphs, headline="", finish_reason="stop"):
    content = json.dumps({"headline": headline, "paragraphs": paragraphs})
    return build_completion(content, finish_reason)


def script_model(settings, respx_mock, *replies):
    """Configure the model and return its route. Each reply is a response or an exception."""
    settings.LLM_BASE_URL = BASE_URL
    settings.LLM_MODEL = "test-model"
    return respx_mock.post(f"{BASE_URL}/chat/completions").mock(side_effect=list(replies))


def get_request_body(route, index=-1):
    return json.loads(route.calls[index].request.content)
