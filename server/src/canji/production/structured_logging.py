"""Writes every log record to standard error as one line of JSON."""

import logging
import time

import structlog
from asgi_correlation_id import correlation_id
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import EventDict

logger = logging.getLogger("canji.requests")

REQUEST_FIELDS = ("method", "route", "status", "duration_ms")
# At INFO these log full URLs, which can hold account numbers and download tokens, or every task.
QUIET_LOGGER_NAMES = ("celery", "httpx", "uvicorn", "uvicorn.access", "uvicorn.error")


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
    """Logs each request's route name, and never its path, query, headers or body."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def log_and_send(message: Message) -> None:
            if message["type"] == "http.response.start":
                fields = {
                    "method": scope["method"],
                    "route": getattr(scope.get("route"), "name", None),
                    "status": message["status"],
                    "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
                }
                logger.info("Request handled", extra=fields)
            await send(message)

        await self._app(scope, receive, log_and_send)
