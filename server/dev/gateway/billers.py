from dataclasses import asdict
from datetime import datetime
from typing import Annotated

from fastapi import APIRouter, Query

from canji.integrations.billers.http import (
    AccountBody,
    CustomerReply,
    OrderBody,
    PaymentReply,
    PlanEntry,
    PlansReply,
    ProvidersReply,
)
from canji.integrations.billers.protocol import BillAccount, BillCategory, BillOrder, BillPlan
from canji.integrations.gateway_client import BalanceReply
from dev.environment import AppEnvironment

router = APIRouter()


@router.get("/bill-providers")
def list_providers(category: BillCategory, environment: AppEnvironment) -> ProvidersReply:
    return ProvidersReply.model_validate({"providers": environment.biller.list_providers(category)})


@router.get("/bill-plans")
def list_plans(
    category: BillCategory,
    provider_code: Annotated[str, Query(alias="providerCode")],
    environment: AppEnvironment,
) -> PlansReply:
    plans = environment.biller.list_plans(category, provider_code)
    return PlansReply(plans=[_build_plan_entry(plan) for plan in plans])


@router.post("/bill-customer-lookups")
def find_customer(body: AccountBody, environment: AppEnvironment) -> CustomerReply:
    customer = environment.biller.find_customer(BillAccount(**dict(body)))
    if customer is None:
        return CustomerReply(customer_name=None)
    renewal_plan = _build_plan_entry(customer.renewal_plan) if customer.renewal_plan else None
    return CustomerReply(customer_name=customer.name, renewal_plan=renewal_plan)


@router.post("/bill-payments")
def submit_payment(body: OrderBody, environment: AppEnvironment) -> PaymentReply:
    return PaymentReply.model_validate(environment.biller.submit_payment(BillOrder(**dict(body))))


@router.get("/bill-payments/{reference}")
def query_payment(
    reference: str,
    created_at: Annotated[datetime, Query(alias="createdAt")],
    environment: AppEnvironment,
) -> PaymentReply:
    return PaymentReply.model_validate(environment.biller.query_payment(reference, created_at))


@router.get("/biller-balance")
def fetch_biller_balance(environment: AppEnvironment) -> BalanceReply:
    return BalanceReply.model_validate(environment.biller.fetch_balance())


def _build_plan_entry(plan: BillPlan) -> PlanEntry:
    return PlanEntry.model_validate({**asdict(plan), "price_ngn": str(plan.price_ngn)})
