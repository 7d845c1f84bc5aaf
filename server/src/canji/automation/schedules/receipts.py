"""Recovers the payment that a transaction made, so that its receipt can offer to repeat it."""

from uuid import UUID

from sqlmodel import select

from canji.accounts.users.models import User
from canji.accounts.users.names import get_display_name
from canji.automation.instructions.service import list_open_instructions
from canji.automation.schedules.models import Schedule
from canji.automation.schedules.payments import (
    ScheduledBill,
    ScheduledBuy,
    ScheduledPayment,
    ScheduledTransfer,
    ScheduledWithdrawal,
)
from canji.core.assets import AssetCode
from canji.core.unit_of_work import UnitOfWork
from canji.integrations.banks.protocol import ResolvedAccount
from canji.money.transactions.details import (
    BillDetails,
    TradeDetails,
    TransferDetails,
    WithdrawalDetails,
)
from canji.money.transactions.models import Transaction
from canji.products.bank_accounts.models import BankAccount
from canji.products.bills.models import BillPayment
from canji.products.transfers.models import RecentRecipient, Transfer

FREE_TEXT_FIELDS = {"note", "narration"}


def find_repeatable_payment(uow: UnitOfWork, transaction: Transaction) -> ScheduledPayment | None:
    """Return None for a kind that no schedule pays, and for a payee that no longer exists."""
    match transaction.details:
        # The only trade without a fee pays a chargeback, and the user did not choose it.
        case TradeDetails(fee_pct=0):
            return None
        case TradeDetails() if (
            transaction.asset_code is AssetCode.NGN and transaction.to_asset_code
        ):
            return ScheduledBuy(asset_code=transaction.to_asset_code, amount_ngn=transaction.amount)
        case WithdrawalDetails(sold_asset_code=None) as details:
            return _find_withdrawal(uow, transaction, details)
        case BillDetails() as details:
            query = select(BillPayment).where(BillPayment.transaction_id == transaction.id)
            return ScheduledBill(
                **uow.session.exec(query).one().model_dump(),
                provider_name=details.provider_name,
                plan_name=details.plan_name,
            )
        # A customer who was paid at their deposit address stays anonymous.
        case TransferDetails(address=None) as details if not transaction.is_credit:
            return _find_transfer(uow, transaction, details)
        case _:
            return None


def find_schedule_id(uow: UnitOfWork, user_id: UUID, payment: ScheduledPayment) -> UUID | None:
    """Return the id of an open schedule that makes payment, whatever its note or narration."""
    terms = payment.model_dump(exclude=FREE_TEXT_FIELDS)
    for schedule in list_open_instructions(uow, Schedule, user_id):
        if schedule.payment.model_dump(exclude=FREE_TEXT_FIELDS) == terms:
            return schedule.id
    return None


def _find_withdrawal(
    uow: UnitOfWork, transaction: Transaction, details: WithdrawalDetails
) -> ScheduledWithdrawal | None:
    account = uow.session.exec(
        select(BankAccount).where(
            BankAccount.user_id == transaction.user_id,
            BankAccount.bank_code == details.bank_code,
            BankAccount.account_number == details.account_number,
        )
    ).first()
    if account is None:
        return None
    return ScheduledWithdrawal(
        bank_account_id=account.id,
        bank_account=ResolvedAccount.model_validate(account),
        amount_ngn=transaction.amount,
        narration=details.narration,
    )


def _find_transfer(
    uow: UnitOfWork, transaction: Transaction, details: TransferDetails
) -> ScheduledTransfer | None:
    transfer = uow.session.get_one(Transfer, transaction.id)
    recipient = uow.session.get_one(User, transfer.recipient_id)
    # The payer of a request link was never told the number of its requester.
    is_phone_known = uow.session.get(RecentRecipient, (transaction.user_id, recipient.id))
    if recipient.deleted_at is not None or not is_phone_known:
        return None
    return ScheduledTransfer(
        recipient_phone=recipient.phone,
        recipient_name=get_display_name(recipient),
        asset_code=transaction.asset_code,
        amount=transaction.amount,
        note=details.note,
    )
