"""Templates, security headers and error pages of the public pay page."""

import logging
from collections.abc import Callable, Coroutine
from pathlib import Path

from fastapi import Request, Response, status
from fastapi.routing import APIRoute
from fastapi.templating import Jinja2Templates

from canji.core.errors import ApiError, ErrorCode
from canji.core.money import format_amount
from canji.integrations.provider import ProviderError

logger = logging.getLogger(__name__)

SECURITY_HEADERS = {
    "Cache-Control": "no-store",
    # Browsers apply form-action to the redirect that follows a submission too.
    "Content-Security-Policy": (
        "default-src 'none'; connect-src 'self'; font-src 'self'; img-src 'self'; "
        "script-src 'self'; style-src 'self'; base-uri 'none'; frame-ancestors 'none'; "
        "form-action 'self' https://www.paypal.com https://www.sandbox.paypal.com"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}

templates = Jinja2Templates(Path(__file__).parent / "templates")
templates.env.filters["format_amount"] = format_amount


def render_page(
    request: Request, template_name: str, status_code: int = status.HTTP_200_OK, **context: object
) -> Response:
    context["support_email"] = request.app.state.dependencies.settings.support_email
    return templates.TemplateResponse(request, template_name, context, status_code=status_code)


class PageRoute(APIRoute):
    """Adds the security headers, and shows an error as a page instead of JSON."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[object, object, Response]]:
        call_route = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            try:
                response = await call_route(request)
            except ApiError as error:
                response = _render_error(request, error.code)
            except ProviderError as error:
                logger.warning("PayPal call failed: %s", error)
                response = _render_error(request, ErrorCode.PROVIDER_UNAVAILABLE)
            response.headers.update(SECURITY_HEADERS)
            return response

        return handle_request


def _render_error(request: Request, code: ErrorCode) -> Response:
    # On the return from PayPal, the sender may have been charged.
    is_return = request.url.path.endswith("/return")
    return render_page(request, "error.html", code.http_status, code=code, is_return=is_return)
