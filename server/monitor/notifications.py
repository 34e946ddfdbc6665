"""Tells the sockets of an organization that a transaction has committed."""

import asyncio
import logging
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SECONDS = 2

# The event loop holds only weak references to tasks.
running_tasks: set[asyncio.Task[None]] = set()


def get_group_name(org_id: UUID) -> str:
    return f"organization.{org_id}"


async def send_notification(org_id: UUID) -> None:
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            layer = channel_layers[DEFAULT_CHANNEL_LAYER]
            await layer.group_send(get_group_name(org_id), {"type": "handle.commit"})
    except Exception as error:
        logger.warning("The notification for org_id=%s was not sent: %r", org_id, error)


async def start_notification(org_id: UUID) -> None:
    task = asyncio.create_task(send_notification(org_id))
    running_tasks.add(task)
    task.add_done_callback(running_tasks.discard)


def notify_sockets(org_id: UUID, **kwargs: Any) -> None:
    """Starts a task on the server's event loop, so the request never waits for Redis."""
    async_to_sync(start_notification)(org_id)
