from dataclasses import dataclass

import anyio
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

SCOPE_KEY = "canji.body_limit"


@dataclass(frozen=True)
class BodyLimit:
    max_bytes: int
    # The timeout runs from the start of the request to the end of its body.
    timeout_seconds: float


# The app's timeout is 15 seconds.
DEFAULT_BODY_LIMIT = BodyLimit(max_bytes=64 * 1024, timeout_seconds=20)


def set_body_limit(scope: Scope, limit: BodyLimit) -> None:
    """Replace DEFAULT_BODY_LIMIT for one request, before its body is read."""
    scope[SCOPE_KEY] = limit


class BodyLimitMiddleware:
    """Limits the size of a request body, and the time that it takes to arrive.

    Starlette's own middleware has no timeout, and replies in plain text without naming its limit.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        start_time = anyio.current_time()
        received_bytes, has_more_body = 0, True

        async def receive_within_limit() -> Message:
            nonlocal received_bytes, has_more_body
            if not has_more_body:
                # A streaming response waits here for a disconnect.
                return await receive()
            limit = scope.get(SCOPE_KEY, DEFAULT_BODY_LIMIT)
            _enforce_size(int(Headers(scope=scope).get("content-length", 0)), limit)
            message = await _receive_before_timeout(receive, start_time, limit)
            received_bytes += len(message.get("body", b""))
            has_more_body = message.get("more_body", False)
            _enforce_size(received_bytes, limit)
            return message

        await self._app(scope, receive_within_limit, send)


def _enforce_size(size_bytes: int, limit: BodyLimit) -> None:
    if size_bytes > limit.max_bytes:
        raise HTTPException(413, f"request body exceeds max_bytes={limit.max_bytes}")


async def _receive_before_timeout(receive: Receive, start_time: float, limit: BodyLimit) -> Message:
    with anyio.CancelScope(deadline=start_time + limit.timeout_seconds):
        return await receive()
    message = f"request body is incomplete after timeout_seconds={limit.timeout_seconds}"
    raise HTTPException(408, message, headers={"Connection": "close"})
