import asyncio
import threading
from collections.abc import AsyncIterator, Iterator
from contextlib import (
    AbstractAsyncContextManager,
    asynccontextmanager,
    contextmanager,
    nullcontext,
)
from contextvars import ContextVar
from uuid import UUID
from weakref import WeakValueDictionary

from canji.core.errors import ApiError, ErrorCode

RETRY_AFTER_SECONDS = 10
# Without a limit, the requests of a user whose row is locked take every thread and connection.
MAX_WRITES_PER_USER = 2
MAX_WRITE_WAIT_SECONDS = 10

# current_user_id is set by authentication. Jobs, webhooks and staff have none, and are not limited.
current_user_id = ContextVar[UUID | None]("current_user_id", default=None)


class UserLimiter:
    """Limits how much work of one scope a user has in progress in this process."""

    def __init__(self) -> None:
        self._semaphores = WeakValueDictionary[tuple[UUID, str], asyncio.Semaphore]()
        self._connection_semaphores = WeakValueDictionary[UUID, threading.Semaphore]()

    @asynccontextmanager
    async def admit_request(
        self, user_id: UUID, *, scope: str, max_count: int, max_wait_seconds: float = 0
    ) -> AsyncIterator[None]:
        """Raises rate_limited if max_count others are still in progress after max_wait_seconds."""
        semaphore = self._semaphores.setdefault((user_id, scope), asyncio.Semaphore(max_count))
        try:
            async with asyncio.timeout(max_wait_seconds):
                await semaphore.acquire()
        except TimeoutError:
            raise _build_limit_error(scope, max_count) from None
        try:
            yield
        finally:
            semaphore.release()

    def limit_writer_threads(self) -> AbstractAsyncContextManager[None]:
        """Wait for the current user's earlier writes without a thread. Raises rate_limited."""
        user_id = current_user_id.get()
        if user_id is None:
            return nullcontext()
        return self.admit_request(
            user_id,
            scope="writes",
            max_count=MAX_WRITES_PER_USER,
            max_wait_seconds=MAX_WRITE_WAIT_SECONDS,
        )

    @contextmanager
    def limit_write_connections(self) -> Iterator[None]:
        """Block for the current user's earlier writes without a connection. Raises rate_limited."""
        semaphore = threading.Semaphore(MAX_WRITES_PER_USER)
        if user_id := current_user_id.get():
            semaphore = self._connection_semaphores.setdefault(user_id, semaphore)
        if not semaphore.acquire(timeout=MAX_WRITE_WAIT_SECONDS):
            raise _build_limit_error("writes", MAX_WRITES_PER_USER)
        try:
            yield
        finally:
            semaphore.release()


def _build_limit_error(scope: str, max_count: int) -> ApiError:
    return ApiError(
        ErrorCode.RATE_LIMITED,
        f"scope={scope} already has max_count={max_count} in progress",
        retry_after_seconds=RETRY_AFTER_SECONDS,
    )
