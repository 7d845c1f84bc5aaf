from functools import partial
from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.concurrency import run_in_threadpool

from canji.accounts.sessions.authentication import CurrentUser
from canji.core.events import Topic
from canji.core.pagination import Page
from canji.core.schemas import Label
from canji.dependencies import AppDependencies
from canji.integrations.billers.protocol import BillCategory
from canji.money.payments.pipeline import TRANSACTION_OUTPUT, execute_debit, find_previous_response
from canji.money.payments.request import CurrentDebit
from canji.money.transactions.schemas import TransactionResponse
from canji.products.bills import lookups, service
from canji.products.bills.rules import AMOUNT_BOUNDS_NGN
from canji.products.bills.schemas import (
    BillAccountRequest,
    BillCustomerResponse,
    BillPaymentRequest,
    BillPlanResponse,
    BillProviderPage,
    RecentBillResponse,
)

router = APIRouter()

# Each user's lookups are limited, because each reveals a name.
CUSTOMER_LOOKUP_RATE_LIMIT = "60/hour"
MAX_RECENT_BILL_COUNT = 6


@router.get("/bill-providers", tags=[Topic.BILLERS])
def list_bill_providers(
    category: BillCategory, _user: CurrentUser, dependencies: AppDependencies
) -> BillProviderPage:
    providers = dependencies.biller.list_providers(category)
    return BillProviderPage.model_validate(
        {"items": providers, "amount_bounds_ngn": AMOUNT_BOUNDS_NGN.get(category)}
    )


@router.get("/bill-plans", tags=[Topic.BILLERS])
def list_bill_plans(
    category: BillCategory,
    provider_code: Annotated[Label, Query(alias="providerCode")],
    _user: CurrentUser,
    dependencies: AppDependencies,
) -> Page[BillPlanResponse]:
    provider = lookups.get_provider(dependencies.biller, category, provider_code)
    plans = lookups.list_plans(dependencies.biller, provider)
    return Page(items=[BillPlanResponse.model_validate(plan) for plan in plans])


@router.get("/bill-customer", tags=[Topic.BILLERS])
def get_bill_customer(
    query: Annotated[BillAccountRequest, Query()], user: CurrentUser, dependencies: AppDependencies
) -> BillCustomerResponse:
    with dependencies.rate_limiter.count_attempt(
        CUSTOMER_LOOKUP_RATE_LIMIT, scope="bill_customer_lookup", key=str(user.id)
    ):
        lookups.get_provider(dependencies.biller, query.category, query.provider_code)
        customer = lookups.get_customer(dependencies.biller, query.build_account())
    renewal_plan = customer.renewal_plan if customer else None
    return BillCustomerResponse(
        customer_ref=query.customer_ref,
        customer_name=customer.name if customer else None,
        renewal_plan=BillPlanResponse.model_validate(renewal_plan) if renewal_plan else None,
    )


@router.post("/bill-payments", tags=[Topic.TRANSACTIONS])
async def create_bill_payment(body: BillPaymentRequest, debit: CurrentDebit) -> TransactionResponse:
    if previous_response := await find_previous_response(debit, body, TRANSACTION_OUTPUT):
        return previous_response
    bill = await run_in_threadpool(lookups.validate_bill, debit.dependencies.biller, body)
    return await execute_debit(
        debit,
        body,
        credential=body.pin,
        write_debit=partial(service.create_bill_payment, bill=bill),
        output=TRANSACTION_OUTPUT,
    )


@router.get("/recent-bills", tags=[Topic.TRANSACTIONS])
def list_recent_bills(user: CurrentUser, dependencies: AppDependencies) -> Page[RecentBillResponse]:
    with dependencies.begin_read() as uow:
        return Page(items=service.list_recent_bills(uow, user.id)[:MAX_RECENT_BILL_COUNT])
