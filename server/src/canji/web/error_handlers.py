"""Renders every error as {code, message, details}."""

import logging
from datetime import datetime

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic import ConfigDict
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from canji.core.assets import AssetCode, Network
from canji.core.errors import ApiError, DatabaseBusyError, ErrorCode
from canji.core.schemas import ApiModel, DecimalString
from canji.dependencies import get_dependencies
from canji.integrations.provider import ProviderError
from canji.web.user_limits import throttle_error

logger = logging.getLogger(__name__)

BUSY_RETRY_AFTER_SECONDS = 2
ERROR_CODE_BY_HTTP_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    408: ErrorCode.REQUEST_TIMEOUT,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


class ErrorDetails(ApiModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    asset_code: AssetCode | None = None
    limit: DecimalString | None = None
    max_from_amount: DecimalString | None = None
    attempts_left: int | None = None
    locked_until: datetime | None = None
    retry_after_seconds: int | None = None
    field: str | None = None
    reason: str | None = None
    networks: list[Network] | None = None


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    details: ErrorDetails


def render_error(error: ApiError) -> Response:
    body = ErrorResponse.model_validate(error).model_dump_json(by_alias=True, exclude_none=True)
    return Response(body, error.code.http_status, media_type="application/json")


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        await throttle_error(await get_dependencies(request), error.code)
        return render_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        # The rejected input is not echoed, because it can be a PIN or a code.
        first_error = error.errors()[0]
        location = ".".join(str(part) for part in first_error["loc"])
        message = f"{location}: {first_error['msg']}"
        field = str(first_error["loc"][-1])
        return render_error(ApiError(ErrorCode.VALIDATION_FAILED, message, field=field))

    @app.exception_handler(ProviderError)
    async def handle_provider_error(_request: Request, error: ProviderError) -> Response:
        logger.warning("Provider call failed: %s", error)
        return render_error(ApiError(ErrorCode.PROVIDER_UNAVAILABLE, "a provider call failed"))

    @app.exception_handler(DatabaseBusyError)
    async def handle_busy_database(_request: Request, error: DatabaseBusyError) -> Response:
        logger.warning("Database is busy: %s", error)
        # The lock's holder can be an earlier attempt of the same payment. Every released app keeps
        # the payment's idempotency key after this code, and would discard it after a new one.
        api_error = ApiError(
            ErrorCode.PROVIDER_UNAVAILABLE,
            "the database is busy; repeat the request",
            reason="database_busy",
            retry_after_seconds=BUSY_RETRY_AFTER_SECONDS,
        )
        return render_error(api_error)

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> Response:
        code = ERROR_CODE_BY_HTTP_STATUS.get(error.status_code, ErrorCode.VALIDATION_FAILED)
        response = render_error(ApiError(code, error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(_request: Request, _error: ClientDisconnect) -> Response:
        return render_error(ApiError(ErrorCode.VALIDATION_FAILED, "request body is incomplete"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
        # Starlette raises the error again after this reply, so that the server logs it.
        return render_error(ApiError(ErrorCode.SERVER_ERROR, "the request’s outcome is unknown"))
