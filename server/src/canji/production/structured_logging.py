"""Writes every log record to standard error as one line of JSON."""

import logging
import time

import structlog
from asgi_correlation_id import correlation_id
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import EventDict

from canji.core.metrics import REQUEST_DURATION, REQUESTS

logger = logging.getLogger("canji.requests")

REQUEST_FIELDS = ("method", "route", "status", "duration_ms")
# At INFO these log full URLs, which can hold account numbers and download tokens, or every task
# or font table.
QUIET_LOGGER_NAMES = ("celery", "fontTools", "httpx", "uvicorn", "uvicorn.access", "uvicorn.error")


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processors=[
                structlog.processors.TimeStamper(fmt="iso"),
                structlog.stdlib.add_log_level,
                structlog.stdlib.add_logger_name,
                structlog.stdlib.ExtraAdder(REQUEST_FIELDS),
                _add_request_id,
                structlog.processors.format_exc_info,
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.JSONRenderer(),
            ]
        )
    )
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    logging.captureWarnings(True)
    for name in QUIET_LOGGER_NAMES:
        quiet_logger = logging.getLogger(name)
        quiet_logger.setLevel(logging.WARNING)
        quiet_logger.handlers.clear()
        quiet_logger.propagate = True


def _add_request_id(_logger: object, _level: str, event: EventDict) -> EventDict:
    if request_id := correlation_id.get():
        event["request_id"] = request_id
    return event


class RequestLogMiddleware:
    """Logs and counts requests by route name, and never by path, query, headers or body."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def log_and_send(message: Message) -> None:
            if message["type"] == "http.response.start":
                _record_request(scope, message["status"], time.perf_counter() - start_time)
            await send(message)

        await self._app(scope, receive, log_and_send)


def _record_request(scope: Scope, status: int, duration_seconds: float) -> None:
    route_name = getattr(scope.get("route"), "name", None)
    REQUESTS.labels(route_name or "none", status).inc()
    REQUEST_DURATION.labels(route_name or "none").observe(duration_seconds)
    fields = {
        "method": scope["method"],
        "route": route_name,
        "status": status,
        "duration_ms": round(duration_seconds * 1000, 1),
    }
    logger.info("Request handled", extra=fields)
