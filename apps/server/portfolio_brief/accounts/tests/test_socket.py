from contextlib import asynccontextmanager

import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator

from config.asgi import application
from portfolio_brief.accounts.services import delete_account
from portfolio_brief.accounts.tokens import authenticate_token, issue_token, revoke_token
from portfolio_brief.core.events import EventType, publish_public_event, publish_user_event

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10


@pytest.fixture
def token(user):
    return issue_token(user)


@asynccontextmanager
async def open_socket():
    socket = WebsocketCommunicator(application, "/ws")
    await socket.connect(TIMEOUT_SECONDS)
    yield socket
    await socket.disconnect()
    await get_channel_layer().flush()


@asynccontextmanager
async def subscribe(token):
    async with open_socket() as socket:
        await socket.send_json_to({"token": token})
        assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "connected"}
        yield socket


async def call(function, *args, **kwargs):
    return await database_sync_to_async(function)(*args, **kwargs)


async def receive_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SECONDS))["code"]


async def test_user_receives_own_event(user, token):
    async with subscribe(token) as socket:
        await call(publish_user_event, user.pk, EventType.BRIEF_READY, brief_id="b1")

        event = await socket.receive_json_from(TIMEOUT_SECONDS)

    assert event == {"type": "brief.ready", "brief_id": "b1"}


@pytest.mark.parametrize("is_signed_in", [True, False])
async def test_socket_receives_quotes_but_no_event_of_another_user(other_user, token, is_signed_in):
    async with subscribe(token if is_signed_in else None) as socket:
        await call(publish_user_event, other_user.pk, EventType.HOLDINGS_CHANGED)
        await call(publish_public_event, EventType.QUOTES_UPDATED)

        first_event = await socket.receive_json_from(TIMEOUT_SECONDS)

    assert first_event == {"type": "quotes.updated"}


@pytest.mark.parametrize(
    ("frame", "close_code"), [('{"token": "unknown"}', 4401), ("hello", 4400), ("[]", 4400)]
)
async def test_invalid_first_frame_closes_the_socket(frame, close_code):
    async with open_socket() as socket:
        await socket.send_to(frame)

        assert await receive_close_code(socket) == close_code


async def test_socket_without_a_first_frame_is_closed(monkeypatch):
    monkeypatch.setattr("portfolio_brief.accounts.consumers.FIRST_FRAME_TIMEOUT_SECONDS", 0)

    async with open_socket() as socket:
        assert await receive_close_code(socket) == 4408


async def test_revoking_the_token_closes_its_socket(token):
    async with subscribe(token) as socket:
        await call(revoke_token, await call(authenticate_token, token))

        assert await receive_close_code(socket) == 4401


async def test_deleting_the_account_closes_its_socket(user, token):
    async with subscribe(token) as socket:
        await call(delete_account, user)

        assert await receive_close_code(socket) == 4401
