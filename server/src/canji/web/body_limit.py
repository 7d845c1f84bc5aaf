from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_UPLOAD_BYTES = 5 * 1024 * 1024
MAX_JSON_BYTES = 64 * 1024
# One file and the form's other fields.
MAX_MULTIPART_BYTES = MAX_UPLOAD_BYTES + MAX_JSON_BYTES


class BodyLimitMiddleware:
    """Limits a request body by its content type.

    Starlette's own middleware has a single limit and replies in plain text without naming it.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        content_type = Headers(scope=scope).get("content-type", "")
        max_bytes = MAX_MULTIPART_BYTES if content_type.startswith("multipart/") else MAX_JSON_BYTES
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise HTTPException(413, f"request body exceeds max_bytes={max_bytes}")
            return message

        await self._app(scope, receive_within_limit, send)
