from uuid import UUID

from sqlmodel import select

from canji.core.schemas import ApiModel
from canji.core.unit_of_work import UnitOfWork
from canji.money.suspense.models import SuspenseReason, SuspenseStatus
from canji.money.suspense.service import find_suspense_item
from canji.money.transactions.models import Transaction, TransactionStatus, TransactionType


class LatePayment(ApiModel):
    """What became of the refund of a debit that its provider paid after the reversal."""

    status: SuspenseStatus
    # correction_id names the adjustment that took the refund back.
    correction_id: UUID | None


def find_late_payment(uow: UnitOfWork, transaction: Transaction) -> LatePayment | None:
    if transaction.status is not TransactionStatus.REVERSED:
        return None
    item = find_suspense_item(uow, transaction.id, SuspenseReason.SUCCESS_AFTER_REVERSAL)
    if item is None:
        return None
    correction_id = uow.session.exec(
        select(Transaction.id).where(
            Transaction.user_id == transaction.user_id,
            Transaction.type == TransactionType.SEND,
            Transaction.external_ref == transaction.reference,
        )
    ).first()
    return LatePayment(status=item.status, correction_id=correction_id)
