from collections.abc import Callable, Coroutine

from fastapi import Request, Response
from fastapi.routing import APIRoute

from canji.accounts.sessions.authentication import bearer_scheme, get_current_user
from canji.accounts.uploads.service import MAX_UPLOAD_BYTES
from canji.dependencies import get_dependencies
from canji.web.body_limit import DEFAULT_BODY_LIMIT, BodyLimit, set_body_limit

# The limit covers one file and the form's other fields. The app's timeout is 180 seconds.
UPLOAD_BODY_LIMIT = BodyLimit(MAX_UPLOAD_BYTES + DEFAULT_BODY_LIMIT.max_bytes, timeout_seconds=200)


class UploadRoute(APIRoute):
    """Accepts a large body from a signed-in user. FastAPI reads a body before any dependency."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[object, object, Response]]:
        call_route = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            user = await get_current_user(request, await bearer_scheme(request))
            dependencies = await get_dependencies(request)
            async with dependencies.user_limiter.admit_request(
                user.id, scope="uploads", max_count=dependencies.settings.max_uploads_per_user
            ):
                set_body_limit(request.scope, UPLOAD_BODY_LIMIT)
                return await call_route(request)

        return handle_request
