from collections.abc import Awaitable, Callable

from fastapi import Depends, FastAPI, Request, Response
from fastapi.staticfiles import StaticFiles

from canji.back_office.console.authentication import CONSOLE_PATH, get_current_staff_member
from canji.back_office.console.error_pages import register_error_pages
from canji.back_office.console.pages import (
    assets,
    audit_log,
    customers,
    documents,
    flagged,
    loans,
    overview,
    pending,
    plans,
    reconciliation,
    remittances,
    sign_in,
    suspense,
    tickets,
    uploads,
)

STAFF_ROUTERS = (
    assets.router,
    audit_log.router,
    customers.router,
    documents.router,
    flagged.router,
    loans.router,
    overview.router,
    pending.router,
    plans.router,
    reconciliation.router,
    remittances.router,
    suspense.router,
    tickets.router,
    uploads.router,
)

SECURITY_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; img-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Cross-Origin-Opener-Policy": "same-origin",
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}


def mount_console(app: FastAPI) -> None:
    """Serve the admin console as a sub-application with its own error pages and headers."""
    console = FastAPI(openapi_url=None)
    console.state = app.state
    console.middleware("http")(_add_security_headers)
    register_error_pages(console)

    console.mount("/static", StaticFiles(packages=[("canji.back_office.console", "static")]))
    console.include_router(sign_in.router)
    for router in STAFF_ROUTERS:
        console.include_router(router, dependencies=[Depends(get_current_staff_member)])
    app.mount(CONSOLE_PATH, console)


async def _add_security_headers(
    request: Request, call_next: Callable[[Request], Awaitable[Response]]
) -> Response:
    response = await call_next(request)
    for name, value in SECURITY_HEADERS.items():
        response.headers.setdefault(name, value)
    return response
