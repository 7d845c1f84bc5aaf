from functools import partial
from uuid import UUID

from fastapi import APIRouter

from canji.accounts.sessions.authentication import CurrentUser
from canji.accounts.users.ownership import get_row
from canji.core.assets import AssetCode
from canji.core.events import Topic
from canji.core.pagination import Page, RequestedPage, fetch_page
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import AppDependencies
from canji.money.payments.models import ResourceType
from canji.money.payments.pipeline import TRANSACTION_OUTPUT, DebitOutput, execute_debit
from canji.money.payments.request import CurrentDebit
from canji.money.prices.rates import load_price_snapshot
from canji.money.transactions.schemas import TransactionResponse
from canji.products.investments import service
from canji.products.investments.models import Investment, InvestmentStatus
from canji.products.investments.plans import list_plans
from canji.products.investments.schemas import (
    InvestmentPlanResponse,
    InvestmentRequest,
    InvestmentResponse,
    InvestmentSummaryResponse,
    InvestmentWithdrawalRequest,
    build_investment_response,
    build_plan_response,
)
from canji.products.investments.summary import summarize_investments

router = APIRouter(tags=[Topic.INVESTMENTS])


@router.get("/investment-plans")
def list_investment_plans(
    _user: CurrentUser, dependencies: AppDependencies
) -> Page[InvestmentPlanResponse]:
    with dependencies.begin_read() as uow:
        snapshot = load_price_snapshot(uow)
        plans = [plan for plan in list_plans(uow) if plan.active]
    return Page(
        items=[build_plan_response(plan, snapshot, dependencies.settings) for plan in plans]
    )


@router.get("/investment-summary")
def get_investment_summary(
    user: CurrentUser, dependencies: AppDependencies
) -> InvestmentSummaryResponse:
    with dependencies.begin_read() as uow:
        return summarize_investments(uow, user)


@router.get("/investments")
def list_investments(
    user: CurrentUser,
    dependencies: AppDependencies,
    page: RequestedPage,
    status: InvestmentStatus | None = None,
) -> Page[InvestmentResponse]:
    with dependencies.begin_read() as uow:
        return fetch_page(
            uow.session,
            service.select_investments(user.id, status),
            table=Investment,
            page=page,
            build_item=partial(build_investment_response, now=uow.now),
        )


@router.post("/investments")
async def create_investment(body: InvestmentRequest, debit: CurrentDebit) -> InvestmentResponse:
    return await execute_debit(
        debit,
        body,
        credential=body.pin,
        write_debit=partial(
            service.create_investment,
            plan_id=body.plan_id,
            plan_version=body.plan_version,
            principal=body.principal,
            currency=AssetCode(body.currency),
        ),
        output=DebitOutput(ResourceType.INVESTMENT, _load_investment_response),
    )


@router.get("/investments/{investment_id}")
def get_investment(
    investment_id: UUID, user: CurrentUser, dependencies: AppDependencies
) -> InvestmentResponse:
    with dependencies.begin_read() as uow:
        investment = get_row(uow, Investment, investment_id, user_id=user.id)
        return build_investment_response(investment, uow.now)


@router.post("/investments/{investment_id}/withdraw")
async def withdraw_investment(
    investment_id: UUID, body: InvestmentWithdrawalRequest, debit: CurrentDebit
) -> TransactionResponse:
    return await execute_debit(
        debit,
        body,
        credential=body.pin,
        write_debit=partial(service.withdraw_investment, investment_id=investment_id),
        output=TRANSACTION_OUTPUT,
    )


def _load_investment_response(uow: UnitOfWork, investment_id: UUID) -> InvestmentResponse:
    return build_investment_response(uow.session.get_one(Investment, investment_id), uow.now)
