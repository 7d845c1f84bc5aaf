from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from canji.accounts.sessions.authentication import CurrentUser
from canji.accounts.users.ownership import get_row
from canji.core.events import Topic
from canji.core.pagination import Page, RequestedPage, fetch_page
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import AppDependencies
from canji.money.payments.models import ResourceType
from canji.money.payments.pipeline import TRANSACTION_OUTPUT, DebitOutput, execute_debit
from canji.money.payments.request import CurrentDebit
from canji.money.transactions.models import Transaction
from canji.money.transactions.schemas import TransactionResponse, TransactionSummary
from canji.products.loans import collection, service
from canji.products.loans.applications import cancel_application, create_application
from canji.products.loans.eligibility import assess_eligibility
from canji.products.loans.models import Loan
from canji.products.loans.schemas import (
    LoanEligibilityResponse,
    LoanRepaymentRequest,
    LoanRequest,
    LoanResponse,
    build_loan_response,
    build_term_responses,
)
from canji.products.loans.terms import (
    DEFAULT_TENOR_DAYS,
    INELIGIBILITY_PERIOD,
    INITIAL_LIMIT_NGN,
    MIN_PRINCIPAL_NGN,
)

router = APIRouter(tags=[Topic.LOANS])


@router.get("/loan-eligibility")
def get_loan_eligibility(
    user: CurrentUser, dependencies: AppDependencies
) -> LoanEligibilityResponse:
    with dependencies.begin_read() as uow:
        eligibility = assess_eligibility(uow, user)
        active_loan = service.find_active_loan(uow, user.id)
    return LoanEligibilityResponse(
        active_loan=None if active_loan is None else build_loan_response(active_loan),
        ineligibility_reason=eligibility.reason,
        eligible_at=eligibility.eligible_at,
        minimum_ngn=MIN_PRINCIPAL_NGN,
        limit_ngn=eligibility.limit_ngn,
        initial_limit_ngn=INITIAL_LIMIT_NGN,
        terms=build_term_responses(uow.now),
        default_tenor_days=DEFAULT_TENOR_DAYS,
        ineligibility_days=INELIGIBILITY_PERIOD.days,
    )


@router.get("/loans")
def list_loans(
    user: CurrentUser, dependencies: AppDependencies, page: RequestedPage
) -> Page[LoanResponse]:
    with dependencies.begin_read() as uow:
        query = service.select_loans(user.id)
        return fetch_page(uow.session, query, table=Loan, page=page, build_item=build_loan_response)


@router.post("/loans")
async def create_loan(body: LoanRequest, debit: CurrentDebit) -> LoanResponse:
    return await execute_debit(
        debit,
        body,
        credential=body.pin,
        write_debit=partial(
            create_application, principal_ngn=body.principal_ngn, tenor_days=body.tenor_days
        ),
        output=DebitOutput(ResourceType.LOAN, _load_loan_response),
    )


@router.get("/loans/{loan_id}")
def get_loan(loan_id: UUID, user: CurrentUser, dependencies: AppDependencies) -> LoanResponse:
    with dependencies.begin_read() as uow:
        return build_loan_response(get_row(uow, Loan, loan_id, user_id=user.id))


@router.post("/loans/{loan_id}/cancel")
def cancel_loan(loan_id: UUID, user: CurrentUser, dependencies: AppDependencies) -> LoanResponse:
    with dependencies.begin_write() as uow:
        return build_loan_response(cancel_application(uow, user_id=user.id, loan_id=loan_id))


@router.get("/loan-repayments")
def list_loan_repayments(
    loan_id: Annotated[UUID, Query(alias="loanId")],
    user: CurrentUser,
    dependencies: AppDependencies,
    page: RequestedPage,
) -> Page[TransactionSummary]:
    with dependencies.begin_read() as uow:
        return fetch_page(
            uow.session,
            collection.select_repayments(get_row(uow, Loan, loan_id, user_id=user.id)),
            table=Transaction,
            page=page,
            build_item=TransactionSummary.model_validate,
        )


@router.post("/loan-repayments")
async def repay_loan(body: LoanRepaymentRequest, debit: CurrentDebit) -> TransactionResponse:
    return await execute_debit(
        debit,
        body,
        credential=body.pin,
        write_debit=partial(collection.repay_loan, loan_id=body.loan_id, amount=body.amount),
        output=TRANSACTION_OUTPUT,
        allow_frozen=True,
    )


def _load_loan_response(uow: UnitOfWork, loan_id: UUID) -> LoanResponse:
    return build_loan_response(uow.session.get_one(Loan, loan_id))
