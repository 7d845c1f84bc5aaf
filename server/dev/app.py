from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from canji.app import create_app
from dev.environment import DevEnvironment
from dev.routes import (
    bills,
    chains,
    controls,
    funding,
    loans,
    messages,
    payouts,
    push,
    reconciliation,
    remittances,
    staff,
    terms,
    tickets,
    treasury,
    users,
)
from dev.simulator import page

DEV_ROUTERS = (
    bills.router,
    chains.router,
    controls.router,
    funding.router,
    loans.router,
    messages.router,
    page.router,
    payouts.router,
    push.router,
    reconciliation.router,
    remittances.router,
    staff.router,
    terms.router,
    tickets.router,
    treasury.router,
    users.router,
)


def create_dev_app(environment: DevEnvironment) -> FastAPI:
    """Return the production app on the fakes, plus the /dev routes."""
    app = create_app(environment.dependencies)
    app.state.environment = environment
    # The browser preview is on another port. The phone app needs no CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    for router in DEV_ROUTERS:
        app.include_router(router, prefix="/dev", include_in_schema=False)
    return app
