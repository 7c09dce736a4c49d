"""Receives notifications from PostgreSQL and hands them to this process's sockets."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from typing import get_args
from uuid import UUID

import asyncpg
import structlog

from aplomb.database import CONNECT_TIMEOUT_SECONDS
from aplomb.events.publishing import CHANNEL, EventType, Notification

RECONNECT_DELAY_SECONDS = 1
HEARTBEAT_INTERVAL_SECONDS = 15

logger = structlog.get_logger()


class Subscription:
    """Repeated events are merged, so a slow client needs no unbounded queue."""

    def __init__(self) -> None:
        self._event_types: set[EventType] = set()
        self._has_events = asyncio.Event()

    def add(self, *event_types: EventType) -> None:
        self._event_types.update(event_types)
        self._has_events.set()

    async def take_events(self) -> set[EventType]:
        await self._has_events.wait()
        self._has_events.clear()
        event_types, self._event_types = self._event_types, set()
        return event_types


class EventHub:
    def __init__(self) -> None:
        self.is_listening = asyncio.Event()
        self._subscriptions: defaultdict[UUID, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        self._subscriptions[user_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[user_id].remove(subscription)
            if not self._subscriptions[user_id]:
                del self._subscriptions[user_id]

    async def listen(self, database_url: str) -> None:
        """Run until cancelled, reconnecting whenever the connection is lost."""
        while True:
            try:
                await self._listen_until_disconnected(database_url)
            except (
                OSError,
                asyncpg.PostgresError,
                asyncpg.InterfaceError,
                asyncpg.InternalClientError,
            ) as error:
                logger.warning("event_listener_failed", error=repr(error))
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self, database_url: str) -> None:
        connection = await asyncpg.connect(
            database_url, timeout=CONNECT_TIMEOUT_SECONDS, command_timeout=CONNECT_TIMEOUT_SECONDS
        )
        try:
            is_terminated = asyncio.Event()
            connection.add_termination_listener(lambda _connection: is_terminated.set())
            await connection.add_listener(CHANNEL, self._dispatch)
            self._invalidate_everything()
            self.is_listening.set()
            while not is_terminated.is_set():
                # Only a query detects a connection that was dropped without being closed.
                await connection.execute("SELECT 1")
                with suppress(TimeoutError):
                    async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                        await is_terminated.wait()
        finally:
            self.is_listening.clear()
            connection.terminate()

    def _dispatch(self, _connection: object, _process_id: int, _channel: str, payload: str) -> None:
        notification = Notification.model_validate_json(payload)
        for subscription in self._subscriptions.get(notification.user_id, ()):
            subscription.add(notification.type)

    def _invalidate_everything(self) -> None:
        """PostgreSQL does not replay the notifications that were sent while nobody listened."""
        for subscriptions in self._subscriptions.values():
            for subscription in subscriptions:
                subscription.add(*get_args(EventType))
