"""Makes a scheduled payment through the service that makes it on request."""

import logging
from functools import cache
from uuid import UUID

from canji.accounts.users.models import User
from canji.automation.instructions.models import BlockReason
from canji.automation.instructions.occurrences import BlockedOccurrenceError
from canji.automation.instructions.trades import create_naira_quote
from canji.automation.schedules.models import Schedule
from canji.automation.schedules.payments import (
    ScheduledBill,
    ScheduledBuy,
    ScheduledPayment,
    ScheduledTransfer,
    ScheduledWithdrawal,
)
from canji.core.assets import AssetCode
from canji.core.money import format_amount
from canji.core.unit_of_work import UnitOfWork
from canji.integrations.billers.protocol import BillAccount, Biller, BillPlan, BillProvider
from canji.integrations.provider import ProviderError
from canji.money.transactions.models import Transaction, TransactionStatus
from canji.money.transactions.service import notify_transaction
from canji.products.bills.lookups import ValidatedBill, list_plans
from canji.products.bills.service import create_bill_payment
from canji.products.trades.service import confirm_quote
from canji.products.transfers.service import create_transfer
from canji.products.withdrawals.service import create_withdrawal

logger = logging.getLogger(__name__)

# The current plan of a bill, why it cannot be paid, or None for a payment that has no plan.
PlanCheck = BillPlan | BlockReason | None


class PlanChecker:
    """Asks the biller for each provider's plans once, however many schedules pay that provider."""

    def __init__(self, biller: Biller) -> None:
        self._biller = biller
        self._get_plans = cache(self._fetch_plans)

    def check_plan(self, payment: ScheduledPayment) -> PlanCheck:
        """Call this outside a database transaction."""
        if not isinstance(payment, ScheduledBill) or payment.plan_code is None:
            return None
        provider = BillProvider(payment.category, payment.provider_code, payment.provider_name)
        plans = self._get_plans(provider)
        if plans is None:
            return BlockReason.SERVICE_UNAVAILABLE
        plan = plans.get(payment.plan_code)
        if plan is None:
            return BlockReason.PLAN_REMOVED
        return BlockReason.PRICE_INCREASED if plan.price_ngn > payment.amount_ngn else plan

    def _fetch_plans(self, provider: BillProvider) -> dict[str, BillPlan] | None:
        try:
            return {plan.code: plan for plan in list_plans(self._biller, provider)}
        except ProviderError as error:
            logger.warning("Plans are unavailable: provider_code=%s error=%s", provider.code, error)
            return None


def write_payment(
    uow: UnitOfWork, user: User, *, schedule: Schedule, plan_check: PlanCheck
) -> Transaction:
    """Raises BlockedOccurrenceError, and whatever the payment's own service raises."""
    match payment := schedule.payment:
        case ScheduledBuy():
            quote = create_naira_quote(
                uow,
                user,
                from_asset=AssetCode.NGN,
                to_asset=payment.asset_code,
                from_amount=payment.amount_ngn,
            )
            return confirm_quote(uow, user, quote_id=quote.id)
        case ScheduledWithdrawal():
            return create_withdrawal(
                uow, user, bank_account_id=payment.bank_account_id, amount=payment.amount_ngn
            )
        case ScheduledBill():
            return create_bill_payment(uow, user, bill=_build_bill(payment, plan_check))
        case ScheduledTransfer():
            return _write_transfer(uow, user, payment, schedule.recipient_id)


def _build_bill(payment: ScheduledBill, plan_check: PlanCheck) -> ValidatedBill:
    if isinstance(plan_check, BlockReason):
        raise BlockedOccurrenceError(plan_check)
    return ValidatedBill(
        account=BillAccount(
            category=payment.category,
            provider_code=payment.provider_code,
            customer_ref=payment.customer_ref,
            meter_type=payment.meter_type,
        ),
        provider_name=payment.provider_name,
        customer_name=payment.customer_name,
        plan=plan_check,
        amount_ngn=plan_check.price_ngn if plan_check else payment.amount_ngn,
    )


def _write_transfer(
    uow: UnitOfWork, user: User, payment: ScheduledTransfer, recipient_id: UUID | None
) -> Transaction:
    if recipient_id is None:
        raise ValueError("a schedule of kind=transfer has no recipient_id")
    transaction = create_transfer(
        uow,
        user,
        recipient_id=recipient_id,
        asset_code=payment.asset_code,
        amount=payment.amount,
        note=payment.note,
    )
    # create_transfer tells only the recipient, because a sender normally sees the result.
    if transaction.status is TransactionStatus.COMPLETED:
        amount = format_amount(payment.amount, payment.asset_code)
        body = f"{transaction.counterparty} has received your {amount}."
        notify_transaction(uow, transaction, title="Money sent", body=body)
    return transaction
