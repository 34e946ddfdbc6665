import asyncio
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from rest_framework.exceptions import AuthenticationFailed

from common.errors import ForbiddenError
from monitor.notifications import get_group_name
from monitor.subscriptions import Subscription

TOKEN_TIMEOUT_SECONDS = 10
TOKEN_CHECK_INTERVAL_SECONDS = 30
UNAUTHORIZED_CLOSE_CODE = 4401
CHANGED_MESSAGE = "changed"


class ChangesConsumer(AsyncWebsocketConsumer):
    """Receives a session token, then sends CHANGED_MESSAGE whenever its user should pull."""

    subscription: Subscription | None = None

    async def __call__(self, *args: Any, **kwargs: Any) -> None:
        # `disconnect` is not called after a channel layer error, so it cannot end this task.
        token_task = asyncio.create_task(self.watch_token())
        try:
            await super().__call__(*args, **kwargs)
        finally:
            token_task.cancel()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.subscription is not None:
            return
        token = (text_data or "").encode()
        try:
            self.subscription = await database_sync_to_async(Subscription)(token)
        except (AuthenticationFailed, ForbiddenError):
            await self.refuse_client()
            return
        await self.join_group(self.subscription)
        # Covers the commits between the client's last pull and now.
        await self.send(CHANGED_MESSAGE)

    async def handle_commit(self, event: dict[str, Any]) -> None:
        if self.subscription is None:
            return
        try:
            has_changes = await database_sync_to_async(self.subscription.poll_changes)()
        except AuthenticationFailed:
            await self.refuse_client()
            return
        if has_changes:
            await self.send(CHANGED_MESSAGE)

    async def disconnect(self, code: int) -> None:
        await self.leave_group()

    async def watch_token(self) -> None:
        """Closes a socket that sends no token, or whose token ends while nothing is committed."""
        await asyncio.sleep(TOKEN_TIMEOUT_SECONDS)
        while subscription := self.subscription:
            try:
                await database_sync_to_async(subscription.authenticate_user)()
            except AuthenticationFailed:
                break
            # The channel layer ends a membership after 24 hours.
            await self.join_group(subscription)
            await asyncio.sleep(TOKEN_CHECK_INTERVAL_SECONDS)
        await self.refuse_client()

    async def join_group(self, subscription: Subscription) -> None:
        await self.channel_layer.group_add(get_group_name(subscription.org_id), self.channel_name)

    async def leave_group(self) -> None:
        subscription, self.subscription = self.subscription, None
        if subscription is not None:
            group_name = get_group_name(subscription.org_id)
            await self.channel_layer.group_discard(group_name, self.channel_name)

    async def refuse_client(self) -> None:
        await self.leave_group()
        await self.close(UNAUTHORIZED_CLOSE_CODE)
