import asyncio
import json
import time
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from rest_framework.exceptions import ValidationError
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from accounts.serializers import AccessTokenSerializer
from common.validation import validate_data
from trips.access import authorize_member
from trips.errors import TripNotFoundError
from trips.revisions import get_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 5
CLOSE_NOT_AUTHENTICATED = 4401
CLOSE_TRIP_NOT_FOUND = 4404


class TripEventsConsumer(AsyncWebsocketConsumer):
    """Sends `{revision}` once the client has sent `{accessToken}`, then after each commit.

    The token is a message, not a query parameter, because proxies log URLs.
    """

    is_authenticated = False

    async def connect(self) -> None:
        self.trip_id: UUID = self.scope["url_route"]["kwargs"]["trip_id"]
        self.timeout_task = asyncio.create_task(self._close_after(AUTHENTICATION_TIMEOUT_SECONDS))
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()
        await self.channel_layer.group_discard(get_group_name(self.trip_id), self.channel_name)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.is_authenticated:
            return
        try:
            message = validate_data(AccessTokenSerializer, json.loads(text_data or ""))
            token = AccessToken(message["access_token"])
        except (ValueError, RecursionError, ValidationError, TokenError):
            await self.close(CLOSE_NOT_AUTHENTICATED)
            return
        self.is_authenticated = True
        self.user_id = UUID(token["user_id"])
        self.timeout_task.cancel()
        self.timeout_task = asyncio.create_task(self._close_after(token["exp"] - time.time()))
        # Subscribing before the first read leaves no interval in which a commit goes unreported.
        await self.channel_layer.group_add(get_group_name(self.trip_id), self.channel_name)
        await self.send_revision()

    async def send_revision(self, event: dict[str, Any] | None = None) -> None:
        """Send the current revision, or close the socket if the membership has ended."""
        try:
            member = await database_sync_to_async(authorize_member)(
                user_id=self.user_id, trip_id=self.trip_id
            )
        except TripNotFoundError:
            await self.close(CLOSE_TRIP_NOT_FOUND)
        else:
            await self.send(json.dumps({"revision": member.trip.revision}))

    async def _close_after(self, delay_seconds: float) -> None:
        await asyncio.sleep(delay_seconds)
        await self.close(CLOSE_NOT_AUTHENTICATED)
