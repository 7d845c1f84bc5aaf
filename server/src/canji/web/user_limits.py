from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

import anyio
from fastapi.concurrency import run_in_threadpool

from canji.core.errors import ApiError, ErrorCode
from canji.core.user_limiter import current_user_id
from canji.dependencies import Dependencies

THROTTLED_ERROR_CODES = (ErrorCode.RATE_LIMITED, ErrorCode.PIN_LOCKED, ErrorCode.PIN_RESET_REQUIRED)
ERROR_INTERVAL_SECONDS = 0.025
MAX_WAIT_SECONDS = 10


@asynccontextmanager
async def limit_user_requests(
    dependencies: Dependencies, user_id: UUID, *, scope: str, rate: str
) -> AsyncIterator[None]:
    """Count a request against rate, then wait for the user's earlier ones. Raises rate_limited."""
    enforce_limit = dependencies.rate_limiter.enforce_limit
    await run_in_threadpool(enforce_limit, rate, scope=scope, key=str(user_id))
    async with dependencies.user_limiter.admit_request(
        user_id, scope=scope, max_count=1, max_wait_seconds=MAX_WAIT_SECONDS
    ):
        yield


async def throttle_error(dependencies: Dependencies, code: ErrorCode) -> None:
    """Space out the replies that tell one user to wait.

    Each is cheap, but a client that repeats them on many connections would saturate the process.
    """
    user_id = current_user_id.get()
    if user_id is None or code not in THROTTLED_ERROR_CODES:
        return
    with suppress(ApiError):
        async with dependencies.user_limiter.admit_request(
            user_id, scope="errors", max_count=1, max_wait_seconds=MAX_WAIT_SECONDS
        ):
            await anyio.sleep(ERROR_INTERVAL_SECONDS)
