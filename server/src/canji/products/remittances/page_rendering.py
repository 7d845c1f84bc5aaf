from pathlib import Path

from fastapi import Request, Response

from canji.core.errors import ErrorCode
from canji.web.public_pages import PageRenderer, PublicPageRoute

render_page = PageRenderer(Path(__file__).parent / "templates").render_page


class PayPageRoute(PublicPageRoute):
    # Browsers apply form-action to the redirect that follows a submission too.
    form_action_sources = "'self' https://www.paypal.com https://www.sandbox.paypal.com"

    def render_error(self, request: Request, code: ErrorCode) -> Response:
        # On the return from PayPal, the sender may have been charged.
        is_return = request.url.path.endswith("/return")
        return render_page(
            request, "pay_error.html", code.http_status, code=code, is_return=is_return
        )
