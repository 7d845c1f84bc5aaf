"""The layout, security headers and error page of the pages that need no sign-in."""

import logging
from collections.abc import Callable, Coroutine
from pathlib import Path

from fastapi import Request, Response, status
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute
from fastapi.templating import Jinja2Templates
from starlette.exceptions import HTTPException

from canji.core.errors import ApiError, ErrorCode
from canji.core.money import format_amount
from canji.integrations.provider import ProviderError

logger = logging.getLogger(__name__)

SECURITY_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; connect-src 'self'; font-src 'self'; img-src 'self'; "
    "script-src 'self'; style-src 'self'; base-uri 'none'; frame-ancestors 'none'"
)


class PageRenderer:
    """Renders the templates of template_directories, which can extend the shared layout.html."""

    def __init__(self, *template_directories: Path) -> None:
        self.templates = Jinja2Templates(
            [*template_directories, Path(__file__).parent / "templates"]
        )
        self.templates.env.filters["format_amount"] = format_amount

    def render_page(
        self,
        request: Request,
        template_name: str,
        status_code: int = status.HTTP_200_OK,
        **context: object,
    ) -> Response:
        context["support_email"] = request.app.state.dependencies.settings.support_email
        return self.templates.TemplateResponse(request, template_name, context, status_code)


_renderer = PageRenderer()


class PublicPageRoute(APIRoute):
    """Adds the security headers, and shows an error as a page instead of JSON."""

    form_action_sources = "'none'"

    def render_error(self, request: Request, code: ErrorCode) -> Response:
        return _renderer.render_page(request, "error.html", code.http_status, code=code)

    def get_route_handler(self) -> Callable[[Request], Coroutine[object, object, Response]]:
        call_route = super().get_route_handler()
        policy = f"{CONTENT_SECURITY_POLICY}; form-action {self.form_action_sources}"

        async def handle_request(request: Request) -> Response:
            try:
                response = await call_route(request)
            except ApiError as error:
                response = self.render_error(request, error.code)
            except RequestValidationError:
                # A path parameter is malformed when a link was cut short.
                response = self.render_error(request, ErrorCode.NOT_FOUND)
            except ProviderError as error:
                logger.warning("Provider call failed: %s", error)
                response = self.render_error(request, ErrorCode.PROVIDER_UNAVAILABLE)
            except HTTPException:
                # The body was too large, too slow or malformed, which no form of ours causes.
                raise
            except Exception:
                logger.exception("Page failed: route=%s", self.name)
                response = self.render_error(request, ErrorCode.SERVER_ERROR)
            response.headers.update({**SECURITY_HEADERS, "Content-Security-Policy": policy})
            return response

        return handle_request
