import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID
from weakref import WeakValueDictionary

from canji.core.errors import ApiError, ErrorCode

RETRY_AFTER_SECONDS = 10


class UserLimiter:
    """Limits how much work of one scope a user has in progress in this process."""

    def __init__(self) -> None:
        self._semaphores = WeakValueDictionary[tuple[UUID, str], asyncio.Semaphore]()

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
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"scope={scope} already has max_count={max_count} in progress",
                retry_after_seconds=RETRY_AFTER_SECONDS,
            ) from None
        try:
            yield
        finally:
            semaphore.release()
