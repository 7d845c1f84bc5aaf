from urllib.parse import urlencode

from fastapi import FastAPI, Request, Response, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import RedirectResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from canji.back_office.console.authentication import CONSOLE_PATH
from canji.back_office.console.templating import render_template
from canji.back_office.staff.roles import AccessDeniedError
from canji.core.errors import ApiError, DatabaseBusyError, ErrorCode


def register_error_pages(console: FastAPI) -> None:
    @console.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        if error.code is not ErrorCode.UNAUTHENTICATED:
            return _render_error_page(error.code.http_status)
        query_string = urlencode({"next": request.url.replace(scheme="", netloc="")})
        return RedirectResponse(f"{CONSOLE_PATH}/sign-in?{query_string}", status.HTTP_303_SEE_OTHER)

    @console.exception_handler(AccessDeniedError)
    async def handle_access_denial(request: Request, _error: Exception) -> Response:
        values = {"is_decision": request.method == "POST"}
        return render_template("access_denied.html", values, status.HTTP_403_FORBIDDEN)

    @console.exception_handler(ClientDisconnect)
    async def handle_disconnect(_request: Request, _error: Exception) -> Response:
        return Response(status_code=status.HTTP_400_BAD_REQUEST)

    @console.exception_handler(DatabaseBusyError)
    async def handle_busy_database(_request: Request, _error: Exception) -> Response:
        return _render_error_page(status.HTTP_503_SERVICE_UNAVAILABLE)

    @console.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, _error: Exception) -> Response:
        return _render_error_page(status.HTTP_422_UNPROCESSABLE_CONTENT)

    @console.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> Response:
        response = _render_error_page(error.status_code)
        response.headers.update(error.headers or {})
        return response

    @console.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
        return _render_error_page(status.HTTP_500_INTERNAL_SERVER_ERROR)


def _render_error_page(status_code: int) -> Response:
    return render_template("error.html", {"status_code": status_code}, status_code)
