"""The production API: `uvicorn canji.main:app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import ExitStack, asynccontextmanager

from asgi_correlation_id import CorrelationIdMiddleware
from fastapi import FastAPI
from starlette.types import ASGIApp

from canji.app import create_app
from canji.core.settings import load_settings
from canji.production.celery_app import create_celery_app
from canji.production.chains import load_public_keys
from canji.production.request_pacing import RequestPacingMiddleware
from canji.production.settings import ProductionSettings
from canji.production.structured_logging import RequestLogMiddleware, configure_logging
from canji.production.wiring import create_dependencies


def create_production_app() -> ASGIApp:
    settings = load_settings(ProductionSettings)
    configure_logging()
    resources = ExitStack()
    dependencies = create_dependencies(
        settings,
        celery_app=create_celery_app(settings.get_redis_url()),
        chain_keys=load_public_keys(settings),
        resources=resources,
    )

    @asynccontextmanager
    async def close_on_shutdown(_app: FastAPI) -> AsyncIterator[None]:
        with resources:
            yield

    api = RequestPacingMiddleware(create_app(dependencies, lifespan=close_on_shutdown))
    # Outside FastAPI's own middleware, so that a 500 is also logged and carries its request id.
    return CorrelationIdMiddleware(RequestLogMiddleware(api))


app = create_production_app()
# Otherwise each full garbage collection stalls all requests while it traverses every module.
gc.freeze()
