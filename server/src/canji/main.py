"""The production API: `uvicorn canji.main:app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import ExitStack, asynccontextmanager

from anyio.to_thread import current_default_thread_limiter
from asgi_correlation_id import CorrelationIdMiddleware
from fastapi import FastAPI
from starlette.types import ASGIApp

from canji.app import create_app
from canji.core.database import Database
from canji.core.settings import load_settings
from canji.production.celery_app import create_celery_app
from canji.production.chains import load_public_keys
from canji.production.request_pacing import RequestPacingMiddleware
from canji.production.settings import ProductionSettings
from canji.production.structured_logging import RequestLogMiddleware, configure_logging
from canji.production.wiring import API_THREAD_COUNT, create_dependencies


def create_production_app() -> ASGIApp:
    settings = load_settings(ProductionSettings)
    configure_logging()
    resources = ExitStack()
    dependencies = create_dependencies(
        settings,
        database=Database(settings.database_url),
        celery_app=create_celery_app(settings.get_redis_url()),
        chain_keys=load_public_keys(settings),
        resources=resources,
    )

    @asynccontextmanager
    async def manage_resources(_app: FastAPI) -> AsyncIterator[None]:
        current_default_thread_limiter().total_tokens = API_THREAD_COUNT
        with resources:
            yield

    api = RequestPacingMiddleware(create_app(dependencies, lifespan=manage_resources))
    # These wrap FastAPI's own middleware, so that a 500 is also logged and carries its request id.
    return CorrelationIdMiddleware(RequestLogMiddleware(api))


app = create_production_app()
# Otherwise each full garbage collection stalls all requests while it traverses every module.
gc.freeze()
