"""The WebSocket that tells an open app which data to load again.

The client's first message is a SubscriptionRequest, which keeps the token out of URLs and logs.
Each server message is a LiveEvent. The first confirms the subscription, and names the topics that
can have changed while the client was not subscribed.
"""

from contextlib import suppress
from datetime import datetime, timedelta
from functools import partial
from typing import Annotated
from uuid import UUID

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import Field, ValidationError

from canji.accounts.notifications.inbox import has_notification_since
from canji.accounts.sessions.service import authenticate_token
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import CATCH_UP_EVENT, LiveEvent, Topic
from canji.core.schemas import ApiModel
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import AppDependencies, Dependencies

router = APIRouter()

AUTHENTICATION_TIMEOUT_SECONDS = 10
MAX_DATA_AGE_MS = 30 * 24 * 60 * 60 * 1000
# SESSION_RECHECK_INTERVAL covers expiry, which publishes no event, and a revocation whose event was
# lost.
SESSION_RECHECK_INTERVAL = timedelta(minutes=5)
# UNAUTHENTICATED_CLOSE_CODE is the counterpart of HTTP 401, in the range that RFC 6455 leaves to
# applications.
UNAUTHENTICATED_CLOSE_CODE = 4401


class SubscriptionRequest(ApiModel):
    access_token: str
    # The app sends data_age_ms at launch. It is the time since the app began to load its data.
    data_age_ms: Annotated[int, Field(ge=0, le=MAX_DATA_AGE_MS)] | None = None


@router.websocket("/live")
async def stream_live_events(websocket: WebSocket, dependencies: AppDependencies) -> None:
    # The time is read before the client measures data_age_ms, so that latency can only overstate
    # that age.
    connected_at = dependencies.clock.get_time()
    await websocket.accept()
    try:
        request = await _receive_subscription_request(websocket)
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(_forward_events, websocket, dependencies, request, connected_at)
            task_group.start_soon(_discard_messages, websocket)
    except* WebSocketDisconnect:
        pass
    except* ApiError as errors:
        await _close_socket(websocket, _get_close_code(errors.exceptions[0]))
    except* (TimeoutError, ValidationError):
        await _close_socket(websocket, status.WS_1008_POLICY_VIOLATION)


def _get_close_code(error: Exception) -> int:
    """The app signs out after UNAUTHENTICATED_CLOSE_CODE, and reconnects after any other."""
    is_rate_limited = isinstance(error, ApiError) and error.code is ErrorCode.RATE_LIMITED
    return status.WS_1013_TRY_AGAIN_LATER if is_rate_limited else UNAUTHENTICATED_CLOSE_CODE


async def _receive_text(websocket: WebSocket) -> str:
    """Return the next message, or "" for a binary one. Raises WebSocketDisconnect."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def _receive_subscription_request(websocket: WebSocket) -> SubscriptionRequest:
    with anyio.fail_after(AUTHENTICATION_TIMEOUT_SECONDS):
        text = await _receive_text(websocket)
    return SubscriptionRequest.model_validate_json(text)


async def _discard_messages(websocket: WebSocket) -> None:
    """Raises WebSocketDisconnect, which only a read detects on an idle socket."""
    while True:
        await _receive_text(websocket)


async def _forward_events(
    websocket: WebSocket,
    dependencies: Dependencies,
    request: SubscriptionRequest,
    connected_at: datetime,
) -> None:
    """Raises rate_limited, and unauthenticated once the session is revoked or expired."""
    authenticate = partial(authenticate_token, access_token=request.access_token)
    session = await dependencies.run_read(authenticate)
    async with (
        dependencies.user_limiter.admit_request(
            session.user.id, scope="sockets", max_count=dependencies.settings.max_sockets_per_user
        ),
        dependencies.event_bus.subscribe_user(session.user.id) as events,
    ):
        # A revocation before the subscription began has sent no event to it.
        await dependencies.run_read(authenticate)
        recheck_at = dependencies.clock.get_time() + SESSION_RECHECK_INTERVAL
        first_event = await dependencies.run_read(
            lambda uow: _load_first_event(uow, session.user.id, request, connected_at)
        )
        await websocket.send_text(first_event.model_dump_json())
        async for event in events:
            now = dependencies.clock.get_time()
            if Topic.SESSIONS in event.topics or now >= recheck_at:
                await dependencies.run_read(authenticate)
                recheck_at = now + SESSION_RECHECK_INTERVAL
            await websocket.send_text(event.model_dump_json())


def _load_first_event(
    uow: UnitOfWork, user_id: UUID, request: SubscriptionRequest, connected_at: datetime
) -> LiveEvent:
    """Skip the catch-up at launch, unless a notification shows that the app's data is outdated."""
    if request.data_age_ms is None:
        return CATCH_UP_EVENT
    loaded_at = connected_at - timedelta(milliseconds=request.data_age_ms)
    is_outdated = has_notification_since(uow, user_id, loaded_at)
    return CATCH_UP_EVENT if is_outdated else LiveEvent(topics=[])


async def _close_socket(websocket: WebSocket, code: int) -> None:
    # Both are raised if the client closed the socket first.
    with suppress(WebSocketDisconnect, RuntimeError):
        await websocket.close(code)
