from dataclasses import asdict
from typing import Annotated

from fastapi import APIRouter, Query

from canji.integrations.billers.http import (
    AccountBody,
    CustomerReply,
    OrderBody,
    PaymentReply,
    PlansReply,
    ProvidersReply,
)
from canji.integrations.billers.protocol import BillAccount, BillCategory, BillOrder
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
    entries = [{**asdict(plan), "price_ngn": str(plan.price_ngn)} for plan in plans]
    return PlansReply.model_validate({"plans": entries})


@router.post("/bill-customer-lookups")
def find_customer(body: AccountBody, environment: AppEnvironment) -> CustomerReply:
    account = BillAccount(**dict(body))
    return CustomerReply(customer_name=environment.biller.find_customer_name(account))


@router.post("/bill-payments")
def submit_payment(body: OrderBody, environment: AppEnvironment) -> PaymentReply:
    return PaymentReply.model_validate(environment.biller.submit_payment(BillOrder(**dict(body))))


@router.get("/bill-payments/{reference}")
def query_payment(reference: str, environment: AppEnvironment) -> PaymentReply:
    return PaymentReply.model_validate(environment.biller.query_payment(reference))


@router.get("/biller-balance")
def fetch_biller_balance(environment: AppEnvironment) -> BalanceReply:
    return BalanceReply.model_validate(environment.biller.fetch_balance())
