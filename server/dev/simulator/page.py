from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.templating import Jinja2Templates
from sqlmodel import col, select

from canji.accounts.users.models import IS_CUSTOMER, User
from canji.core.assets import AssetCode
from canji.core.clock import LAGOS_TIME_ZONE
from canji.money.switches.models import RAIL_SWITCHES
from canji.products.loans.models import Loan, LoanStatus
from dev.environment import AppEnvironment
from dev.fakes.prices import FIXED_PRICES
from dev.fakes.rail import RailMode
from dev.logins import ADMIN_NAME_BY_EMAIL, describe_logins
from dev.staff import find_totp_code

router = APIRouter()
templates = Jinja2Templates(Path(__file__).parent / "templates")

MAX_CUSTOMER_COUNT = 50


@router.get("")
def render_simulator(request: Request, environment: AppEnvironment) -> Response:
    query = select(User).where(IS_CUSTOMER).order_by(col(User.created_at).desc())
    with environment.dependencies.begin_read() as uow:
        customers = uow.session.exec(query.limit(MAX_CUSTOMER_COUNT)).all()
        loan_applications = uow.session.exec(
            select(Loan, User).join(User).where(Loan.status == LoanStatus.APPLIED)
        ).all()
    context = {
        "environment": environment,
        "now": environment.clock.get_time().astimezone(LAGOS_TIME_ZONE),
        "customers": customers,
        "loan_applications": loan_applications,
        "logins": describe_logins(),
        "staff_codes": {email: find_totp_code(environment, email) for email in ADMIN_NAME_BY_EMAIL},
        "asset_codes": list(AssetCode),
        "price_codes": list(FIXED_PRICES),
        "pause_targets": [*RAIL_SWITCHES, *AssetCode],
        "rail_modes": list(RailMode),
    }
    return templates.TemplateResponse(request, "simulator.html", context)
