from fastapi import APIRouter, Depends, FastAPI
from fastapi.staticfiles import StaticFiles

from canji.back_office.console import customer_actions
from canji.back_office.console.actions import AnyAction
from canji.back_office.console.authentication import CONSOLE_PATH, CurrentStaffMember
from canji.back_office.console.error_pages import register_error_pages
from canji.back_office.console.navigation import SECTIONS
from canji.back_office.console.pages import (
    approvals,
    assets,
    audit_log,
    customers,
    disputes,
    documents,
    flagged,
    loans,
    overview,
    pending,
    plans,
    reconciliation,
    recovery,
    remittances,
    sign_in,
    staff,
    suspense,
    tickets,
    transactions,
    treasury,
    treasury_movements,
    uploads,
)
from canji.back_office.staff.roles import require_access
from canji.web.default_headers import DefaultHeadersMiddleware

# The prefix of each router starts with the name of its section.
SECTION_ROUTERS = (
    approvals.router,
    assets.router,
    audit_log.router,
    customers.router,
    disputes.router,
    documents.router,
    flagged.router,
    loans.router,
    overview.router,
    pending.router,
    plans.router,
    reconciliation.router,
    recovery.router,
    remittances.router,
    staff.router,
    suspense.router,
    tickets.router,
    treasury.router,
    treasury_movements.router,
    transactions.router,
)

ACTIONS: tuple[AnyAction, ...] = (
    *assets.ACTIONS,
    *customer_actions.ACTIONS,
    *documents.ACTIONS,
    *flagged.ACTIONS,
    *loans.ACTIONS,
    *pending.ACTIONS,
    *plans.ACTIONS,
    *remittances.ACTIONS,
    *staff.ACTIONS,
    *suspense.ACTIONS,
    *tickets.ACTIONS,
    *treasury_movements.ACTIONS,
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
    console.state.console_actions = ACTIONS
    console.add_middleware(DefaultHeadersMiddleware, SECURITY_HEADERS)
    register_error_pages(console)

    console.mount("/static", StaticFiles(packages=[("canji.back_office.console", "static")]))
    console.include_router(sign_in.router)
    console.include_router(uploads.router)
    for router in SECTION_ROUTERS:
        _include_section_router(console, router)
    app.mount(CONSOLE_PATH, console)


def _include_section_router(console: FastAPI, router: APIRouter) -> None:
    section = SECTIONS[router.prefix.removeprefix("/").partition("/")[0]]

    async def require_section_access(staff_member: CurrentStaffMember) -> None:
        require_access(staff_member.role, section.roles)

    console.include_router(router, dependencies=[Depends(require_section_access)])
