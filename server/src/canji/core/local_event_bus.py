import asyncio
import threading
from collections import defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from canji.core.events import LiveEvent, Topic

# Every app reloads after an event, so subscribers receive a broadcast one after another.
BROADCAST_INTERVAL_SECONDS = 0.025
# MAX_BROADCAST_DURATION_SECONDS is shorter than the interval between two price refreshes.
MAX_BROADCAST_DURATION_SECONDS = 50


class Subscription:
    """Merges the events that arrive between reads, so a slow reader takes bounded memory."""

    def __init__(self) -> None:
        self._loop = asyncio.get_running_loop()
        self._topics: set[Topic] = set()
        self._has_topics = asyncio.Event()

    def deliver_event(self, event: LiveEvent, delay_seconds: float) -> None:
        """Callable from any thread."""
        self._loop.call_soon_threadsafe(
            self._loop.call_later, delay_seconds, self._add_topics, event.topics
        )

    async def read_events(self) -> AsyncIterator[LiveEvent]:
        while await self._has_topics.wait():
            event = LiveEvent(topics=sorted(self._topics))
            self._topics.clear()
            self._has_topics.clear()
            yield event

    def _add_topics(self, topics: list[Topic]) -> None:
        self._topics.update(topics)
        self._has_topics.set()


class LocalEventBus:
    """Delivers events to the subscribers in this process."""

    def __init__(self) -> None:
        self._lock = threading.Lock()
        # Every subscription is also listed under None, which receives broadcasts. The order is
        # stable, so each subscriber receives periodic broadcasts at their own period.
        self._subscriptions: dict[UUID | None, list[Subscription]] = defaultdict(list)

    def publish_event(self, user_id: UUID | None, event: LiveEvent) -> None:
        with self._lock:
            subscriptions = self._subscriptions.get(user_id, [])
            for index, subscription in enumerate(subscriptions):
                delay = _get_broadcast_delay(index, len(subscriptions)) if user_id is None else 0
                subscription.deliver_event(event, delay)

    @asynccontextmanager
    async def subscribe_user(self, user_id: UUID) -> AsyncIterator[AsyncIterator[LiveEvent]]:
        subscription = Subscription()
        with self._lock:
            for key in (user_id, None):
                self._subscriptions[key].append(subscription)
        try:
            yield subscription.read_events()
        finally:
            with self._lock:
                for key in (user_id, None):
                    self._subscriptions[key].remove(subscription)
                    if not self._subscriptions[key]:
                        del self._subscriptions[key]


def _get_broadcast_delay(index: int, subscription_count: int) -> float:
    return index * min(
        BROADCAST_INTERVAL_SECONDS, MAX_BROADCAST_DURATION_SECONDS / subscription_count
    )
