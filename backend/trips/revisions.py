"""A write locks its trip, then increments the revision, so revisions commit in order."""

import asyncio
import logging
from collections.abc import Iterable
from functools import cache
from threading import Thread
from uuid import UUID

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction
from redis import RedisError

from trips.models import Trip

PUBLISH_TIMEOUT_SECONDS = 1

logger = logging.getLogger(__name__)


def lock_trips(trip_ids: Iterable[UUID]) -> list[Trip]:
    """Lock the trips until the transaction ends, in ID order to rule out a deadlock."""
    return list(Trip.objects.select_for_update().filter(id__in=trip_ids).order_by("id"))


def increment_revision(trip: Trip) -> int:
    """Increment the revision of the locked `trip`, and publish it after the commit."""
    trip.revision += 1
    trip.save(update_fields=["revision"])
    group_name = get_group_name(trip.id)
    transaction.on_commit(lambda: _publish_revision(group_name), robust=True)
    return trip.revision


def get_group_name(trip_id: UUID) -> str:
    return f"trip.{trip_id}"


def _publish_revision(group_name: str) -> None:
    asyncio.run_coroutine_threadsafe(_notify_consumers(group_name), _get_publisher_loop()).result()


@cache
def _get_publisher_loop() -> asyncio.AbstractEventLoop:
    """Return a shared event loop, so that all writes publish over one Redis connection.

    In a request thread, `async_to_sync` would create a loop and a connection for each write.
    """
    loop = asyncio.new_event_loop()
    Thread(target=loop.run_forever, name="revision-publisher", daemon=True).start()
    return loop


async def _notify_consumers(group_name: str) -> None:
    channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await channel_layer.group_send(group_name, {"type": "send.revision"})
    except (RedisError, TimeoutError):
        # Members receive the change with their next poll.
        logger.warning("Redis is unavailable; group %s was not notified.", group_name)
