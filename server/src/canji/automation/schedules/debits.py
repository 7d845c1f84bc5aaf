"""Makes a scheduled payment through the service that makes it on request."""

from uuid import UUID

from canji.accounts.users.models import User
from canji.automation.instructions.models import BlockReason
from canji.automation.instructions.occurrences import BlockedOccurrenceError
from canji.automation.instructions.trades import create_naira_quote
from canji.automation.schedules.bill_plans import PlanCheck
from canji.automation.schedules.models import Schedule
from canji.automation.schedules.payments import (
    ScheduledBill,
    ScheduledBuy,
    ScheduledTransfer,
    ScheduledWithdrawal,
)
from canji.core.assets import AssetCode
from canji.core.unit_of_work import UnitOfWork
from canji.money.transactions.models import Transaction, TransactionStatus
from canji.products.bills.lookups import ValidatedBill
from canji.products.bills.service import create_bill_payment
from canji.products.trades.service import confirm_quote
from canji.products.transfers.service import create_transfer, notify_sender
from canji.products.withdrawals.service import create_withdrawal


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
                uow,
                user,
                bank_account_id=payment.bank_account_id,
                amount=payment.amount_ngn,
                narration=payment.narration,
            )
        case ScheduledBill():
            return create_bill_payment(uow, user, bill=_build_bill(payment, plan_check))
        case ScheduledTransfer():
            return _write_transfer(uow, user, payment, schedule.recipient_id)


def _build_bill(payment: ScheduledBill, plan_check: PlanCheck) -> ValidatedBill:
    if isinstance(plan_check, BlockReason):
        raise BlockedOccurrenceError(plan_check)
    return ValidatedBill(
        account=payment.build_account(),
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
        notify_sender(uow, transaction)
    return transaction
