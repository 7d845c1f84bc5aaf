import logging
import threading
from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, closing
from uuid import UUID

from pydantic import BaseModel, ValidationError
from redis import Redis, RedisError

from canji.core.events import CATCH_UP_EVENT, LiveEvent
from canji.core.local_event_bus import LocalEventBus
from canji.production.background_sender import REDIS_TIMEOUT_SECONDS, BackgroundSender

logger = logging.getLogger(__name__)

CHANNEL = "canji:live-events"
POLL_INTERVAL_SECONDS = 0.5
HEALTH_CHECK_INTERVAL_SECONDS = 15


class AddressedEvent(BaseModel):
    user_id: UUID | None
    event: LiveEvent


class RedisEventBus:
    """Publishes to one Redis channel, which each process with subscribers fans out locally."""

    def __init__(self, redis_url: str) -> None:
        self._redis = Redis.from_url(
            redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
        )
        self._local_bus = LocalEventBus()
        self._sender = BackgroundSender(
            "live-events", lambda message: self._redis.publish(CHANNEL, message)
        )
        self._stop_requested = threading.Event()
        self._listener = threading.Thread(target=self._listen, name="live-listener", daemon=True)

    def publish_event(self, user_id: UUID | None, event: LiveEvent) -> None:
        self._sender.submit_message(AddressedEvent(user_id=user_id, event=event).model_dump_json())

    def subscribe_user(
        self, user_id: UUID
    ) -> AbstractAsyncContextManager[AsyncIterator[LiveEvent]]:
        # Only the event loop's thread subscribes. A worker never does, so it never listens.
        if self._listener.ident is None:
            self._listener.start()
        return self._local_bus.subscribe_user(user_id)

    def close(self) -> None:
        self._stop_requested.set()
        self._sender.close()
        if self._listener.is_alive():
            self._listener.join()
        self._redis.close()

    def _listen(self) -> None:
        while not self._stop_requested.is_set():
            try:
                self._relay_messages()
            except (RedisError, ValidationError) as error:
                logger.warning("Live event subscription lost: error=%s", type(error).__name__)
                self._stop_requested.wait(POLL_INTERVAL_SECONDS)

    def _relay_messages(self) -> None:
        with closing(self._redis.pubsub()) as subscription:
            subscription.subscribe(CHANNEL)
            while not self._stop_requested.is_set():
                match subscription.get_message(timeout=POLL_INTERVAL_SECONDS):
                    case {"type": "subscribe"}:
                        # Redis keeps no events for a process that was not subscribed.
                        self._local_bus.publish_event(None, CATCH_UP_EVENT)
                    case {"type": "message", "data": data}:
                        message = AddressedEvent.model_validate_json(data)
                        self._local_bus.publish_event(message.user_id, message.event)
