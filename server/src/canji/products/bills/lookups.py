"""Asks the biller about providers, plans and customers. Every function raises ProviderError."""

from dataclasses import dataclass, replace
from decimal import Decimal

from canji.core.assets import AssetCode
from canji.core.errors import ApiError, ErrorCode
from canji.core.money import round_up
from canji.integrations.billers.protocol import (
    BillAccount,
    BillCategory,
    BillCustomer,
    Biller,
    BillPlan,
    BillProvider,
)
from canji.products.bills.rules import PHONE_CATEGORIES, validate_amount
from canji.products.bills.schemas import BillTerms


@dataclass(frozen=True, kw_only=True)
class ValidatedBill:
    account: BillAccount
    provider_name: str
    customer_name: str | None
    plan: BillPlan | None
    amount_ngn: Decimal


def get_provider(biller: Biller, category: BillCategory, provider_code: str) -> BillProvider:
    """Raises validation_failed if category has no such provider."""
    for provider in biller.list_providers(category):
        if provider.code == provider_code:
            return provider
    message = f"category={category} has no provider_code={provider_code!r}"
    raise ApiError(ErrorCode.VALIDATION_FAILED, message, field="providerCode")


def list_plans(biller: Biller, provider: BillProvider) -> list[BillPlan]:
    """Return the provider's plans, priced in whole kobo."""
    return [_round_price(plan) for plan in biller.list_plans(provider.category, provider.code)]


def get_customer(biller: Biller, account: BillAccount) -> BillCustomer | None:
    """Return the owner of account, or None for a phone. Raises bill_customer_not_found."""
    if account.category in PHONE_CATEGORIES:
        return None
    customer = biller.find_customer(account)
    if customer is None:
        message = f"provider_code={account.provider_code} has no such customer_ref"
        raise ApiError(ErrorCode.BILL_CUSTOMER_NOT_FOUND, message, field="customerRef")
    return replace(
        customer, renewal_plan=customer.renewal_plan and _round_price(customer.renewal_plan)
    )


def validate_bill(biller: Biller, request: BillTerms) -> ValidatedBill:
    """Check request with the biller. The customer's name and a plan's price never come from it.

    Raises validation_failed, below_minimum, above_maximum, plan_changed and
    bill_customer_not_found.
    """
    provider = get_provider(biller, request.category, request.provider_code)
    account = request.build_account()
    customer = get_customer(biller, account)
    if request.amount_ngn is None:
        plan = _get_requested_plan(biller, provider, customer, request)
        amount_ngn = plan.price_ngn
    else:
        plan = None
        amount_ngn = validate_amount(request.category, request.amount_ngn)
    return ValidatedBill(
        account=account,
        provider_name=provider.name,
        customer_name=customer.name if customer else None,
        plan=plan,
        amount_ngn=amount_ngn,
    )


def _get_requested_plan(
    biller: Biller,
    provider: BillProvider,
    customer: BillCustomer | None,
    request: BillTerms,
) -> BillPlan:
    plans = list_plans(biller, provider)
    if customer and customer.renewal_plan:
        plans.append(customer.renewal_plan)
    plan = next((plan for plan in plans if plan.code == request.plan_code), None)
    price_ngn = plan.price_ngn if plan else None
    if request.expected_price_ngn not in (None, price_ngn):
        message = f"price_ngn={price_ngn} is not expected_price_ngn={request.expected_price_ngn}"
        raise ApiError(ErrorCode.PLAN_CHANGED, message)
    if plan is None:
        message = f"provider_code={provider.code} has no plan_code={request.plan_code!r}"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, field="planCode")
    return plan


def _round_price(plan: BillPlan) -> BillPlan:
    return replace(plan, price_ngn=round_up(plan.price_ngn, AssetCode.NGN))
