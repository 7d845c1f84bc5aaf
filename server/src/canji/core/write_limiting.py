import asyncio
import threading
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from contextvars import ContextVar
from uuid import UUID
from weakref import WeakValueDictionary

from canji.core.errors import DatabaseBusyError

MAX_WRITES_PER_USER = 2
QUEUE_TIMEOUT_SECONDS = 10

# Set by authentication. Jobs, webhooks and staff have none, and are not limited.
current_user_id = ContextVar[UUID | None]("current_user_id", default=None)


class WriteLimiter:
    """Limits the current user's open write transactions in this process.

    Otherwise the requests of a user whose row is locked would take every thread and connection.
    """

    def __init__(self) -> None:
        self._connection_semaphores = WeakValueDictionary[UUID, threading.Semaphore]()
        self._thread_semaphores = WeakValueDictionary[UUID, asyncio.Semaphore]()

    @contextmanager
    def limit_connections(self) -> Iterator[None]:
        """Wait without a connection. Raises DatabaseBusyError."""
        semaphore = threading.Semaphore(MAX_WRITES_PER_USER)
        if user_id := current_user_id.get():
            semaphore = self._connection_semaphores.setdefault(user_id, semaphore)
        if not semaphore.acquire(timeout=QUEUE_TIMEOUT_SECONDS):
            raise _build_timeout_error()
        try:
            yield
        finally:
            semaphore.release()

    @asynccontextmanager
    async def limit_threads(self) -> AsyncIterator[None]:
        """Wait without a thread. Raises DatabaseBusyError."""
        semaphore = asyncio.Semaphore(MAX_WRITES_PER_USER)
        if user_id := current_user_id.get():
            semaphore = self._thread_semaphores.setdefault(user_id, semaphore)
        try:
            async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
                await semaphore.acquire()
        except TimeoutError as error:
            raise _build_timeout_error() from error
        try:
            yield
        finally:
            semaphore.release()


def _build_timeout_error() -> DatabaseBusyError:
    return DatabaseBusyError(f"earlier writes of user_id={current_user_id.get()} are unfinished")
