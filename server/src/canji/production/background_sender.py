import logging
import queue
import threading
from collections.abc import Callable
from contextlib import suppress

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 2
MAX_QUEUED_MESSAGES = 10_000


class BackgroundSender:
    """Sends messages on its own thread, so that a Redis outage cannot fail or delay the caller.

    A message that cannot be sent is dropped: jobs also run on a schedule, and apps reload.
    """

    def __init__(self, name: str, send_message: Callable[[str], object]) -> None:
        self._name = name
        self._send_message = send_message
        # None ends the thread.
        self._messages = queue.Queue[str | None](MAX_QUEUED_MESSAGES)
        self._thread = threading.Thread(target=self._send_messages, name=name, daemon=True)
        self._thread.start()

    def submit_message(self, message: str) -> None:
        try:
            self._messages.put_nowait(message)
        except queue.Full:
            logger.warning("Message dropped: sender=%s error=queue is full", self._name)

    def close(self) -> None:
        """Wait briefly for the queued messages to be sent."""
        with suppress(queue.Full):
            self._messages.put_nowait(None)
        self._thread.join(REDIS_TIMEOUT_SECONDS)

    def _send_messages(self) -> None:
        while (message := self._messages.get()) is not None:
            try:
                self._send_message(message)
            except Exception as error:  # noqa: BLE001 - The thread must outlive any failed send.
                logger.warning("Message dropped: sender=%s error=%r", self._name, error)
