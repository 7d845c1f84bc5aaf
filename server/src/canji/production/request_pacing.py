import asyncio

from starlette.types import ASGIApp, Receive, Scope, Send


class RequestPacingMiddleware:
    """Starts at most one request per iteration of the event loop, in order of arrival.

    uvloop accepts one connection per iteration. A SQLite read never yields, so otherwise one
    iteration would serve every connected client while new clients wait to be accepted.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app
        self._lock = asyncio.Lock()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async with self._lock:
            await asyncio.sleep(0)
        await self._app(scope, receive, send)
