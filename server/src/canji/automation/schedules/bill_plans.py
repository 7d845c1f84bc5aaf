"""Compares the current price of a scheduled bill's plan with the price that the user approved."""

import logging

from canji.automation.instructions.models import BlockReason
from canji.automation.schedules.payments import ScheduledBill, ScheduledPayment
from canji.core.errors import ApiError
from canji.integrations.billers.protocol import Biller, BillPlan, BillProvider
from canji.integrations.provider import ProviderError
from canji.products.bills.lookups import get_customer, list_plans

logger = logging.getLogger(__name__)

# A PlanCheck is the current plan of a bill, why it cannot be paid, or None for a payment that has
# no plan.
PlanCheck = BillPlan | BlockReason | None


class PlanChecker:
    """For one run of the job. It lists a provider's plans once, and waits for its timeout once."""

    def __init__(self, biller: Biller) -> None:
        self._biller = biller
        self._plans_by_provider: dict[BillProvider, list[BillPlan]] = {}
        self._unavailable_providers: set[BillProvider] = set()

    def check_plan(self, payment: ScheduledPayment) -> PlanCheck:
        """Call this outside a database transaction."""
        if not isinstance(payment, ScheduledBill) or payment.plan_code is None:
            return None
        provider = BillProvider(payment.category, payment.provider_code, payment.provider_name)
        if provider in self._unavailable_providers:
            return BlockReason.SERVICE_UNAVAILABLE
        try:
            plan = self._find_listed_plan(provider, payment) or self._find_renewal_plan(payment)
        except ProviderError as error:
            logger.warning("Plans are unavailable: provider_code=%s error=%s", provider.code, error)
            self._unavailable_providers.add(provider)
            return BlockReason.SERVICE_UNAVAILABLE

        if plan is None:
            return BlockReason.PLAN_REMOVED
        return BlockReason.PRICE_INCREASED if plan.price_ngn > payment.amount_ngn else plan

    def _find_listed_plan(self, provider: BillProvider, payment: ScheduledBill) -> BillPlan | None:
        if provider not in self._plans_by_provider:
            self._plans_by_provider[provider] = list_plans(self._biller, provider)
        plans = self._plans_by_provider[provider]
        return next((plan for plan in plans if plan.code == payment.plan_code), None)

    def _find_renewal_plan(self, payment: ScheduledBill) -> BillPlan | None:
        try:
            customer = get_customer(self._biller, payment.build_account())
        except ApiError:
            return None
        plan = customer.renewal_plan if customer else None
        return plan if plan and plan.code == payment.plan_code else None
