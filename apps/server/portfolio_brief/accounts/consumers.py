"""`/ws`. The first frame is `{"token": ...}`, with null for a visitor; then events follow."""

import asyncio
import json
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer

from portfolio_brief.accounts.tokens import authenticate_token
from portfolio_brief.core.events import PUBLIC_GROUP, EventType, get_user_group

FIRST_FRAME_TIMEOUT_SECONDS = 10
CLOSE_CODE_BAD_REQUEST = 4400
CLOSE_CODE_UNAUTHORIZED = 4401
CLOSE_CODE_TIMEOUT = 4408

find_token = database_sync_to_async(authenticate_token)


class EventConsumer(AsyncJsonWebsocketConsumer):
    token_key: str | None = None

    async def connect(self) -> None:
        self.groups = []  # Channels leaves these groups on disconnect.
        self.timeout_task = asyncio.create_task(self._close_after_timeout())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        if self.groups:
            return
        self.timeout_task.cancel()
        match _parse_frame(text_data):
            case {"token": str(token_key)}:
                await self._subscribe_user(token_key)
            case {"token": None}:
                await self._subscribe([PUBLIC_GROUP])
            case _:
                await self.close(CLOSE_CODE_BAD_REQUEST)

    async def forward_event(self, message: dict[str, Any]) -> None:
        event = message["event"]
        if event["type"] != EventType.TOKENS_REVOKED:
            await self.send_json(event)
        elif self.token_key and await find_token(self.token_key) is None:
            await self.close(CLOSE_CODE_UNAUTHORIZED)

    async def _subscribe_user(self, token_key: str) -> None:
        token = await find_token(token_key)
        if token is None:
            await self.close(CLOSE_CODE_UNAUTHORIZED)
            return
        self.token_key = token_key
        await self._subscribe([PUBLIC_GROUP, get_user_group(token.user_id)])

    async def _subscribe(self, groups: list[str]) -> None:
        self.groups = groups
        for group in groups:
            await self.channel_layer.group_add(group, self.channel_name)
        await self.send_json({"type": "connected"})

    async def _close_after_timeout(self) -> None:
        await asyncio.sleep(FIRST_FRAME_TIMEOUT_SECONDS)
        await self.close(CLOSE_CODE_TIMEOUT)


def _parse_frame(text_data: str | None) -> object:
    try:
        return json.loads(text_data or "")
    except ValueError:
        return None
