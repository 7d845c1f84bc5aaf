"""Serves the fakes over the rail contract, so that the production adapters can call them."""

from typing import Annotated

from fastapi import Depends, FastAPI, Header

from canji.core.errors import ApiError, ErrorCode
from canji.web.error_handlers import register_error_handlers
from dev.environment import DevEnvironment
from dev.gateway import banks, billers, identity, prices, push, sms

GATEWAY_API_KEY = "dev-gateway-key"


async def require_api_key(authorization: Annotated[str, Header()]) -> None:
    if authorization != f"Bearer {GATEWAY_API_KEY}":
        raise ApiError(ErrorCode.UNAUTHENTICATED, "API key is incorrect")


def create_gateway_app(environment: DevEnvironment) -> FastAPI:
    app = FastAPI(dependencies=[Depends(require_api_key)])
    app.state.environment = environment
    register_error_handlers(app)
    for module in (banks, billers, identity, prices, push, sms):
        app.include_router(module.router)
    return app
