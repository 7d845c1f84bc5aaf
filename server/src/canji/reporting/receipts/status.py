"""A payment's status, worded for someone other than the account's holder."""

from sqlmodel import col, select

from canji.core.unit_of_work import UnitOfWork
from canji.money.transactions.models import (
    Transaction,
    TransactionStatus,
    TransactionStep,
    TransactionType,
)
from canji.products.remittances.models import RemittanceTransfer
from canji.reporting.receipts.schemas import ReceiptStatus

PAID = ReceiptStatus(label="Paid", tone="success", explanation="This payment went through.")
RECEIVED = ReceiptStatus(label="Received", tone="success", explanation="This money arrived.")
EXCHANGED = ReceiptStatus(
    label="Exchanged",
    tone="success",
    explanation="This was an exchange inside one wallet, not a payment to anyone.",
)
PENDING = ReceiptStatus(
    label="Pending",
    tone="warning",
    explanation="This payment isn’t confirmed yet, and could still be returned to the sender.",
)
REVERSED = ReceiptStatus(
    label="Reversed", tone="danger", explanation="This money went back to the sender."
)
PARTLY_REVERSED = ReceiptStatus(
    label="Partly reversed",
    tone="danger",
    explanation="Some of this money went back to the sender.",
)


def is_paid(transaction: Transaction) -> bool:
    return (
        transaction.status is TransactionStatus.COMPLETED
        or transaction.latest_step is TransactionStep.PAID_AFTER_REVERSAL
    )


def get_receipt_status(uow: UnitOfWork, transaction: Transaction) -> ReceiptStatus:
    """A payment that staff are reviewing is only called pending."""
    if transaction.status is TransactionStatus.PENDING:
        return PENDING
    if not is_paid(transaction):
        return REVERSED
    if transaction.type is TransactionType.REMITTANCE:
        return _get_remittance_status(uow, transaction)
    if transaction.to_asset_code:
        return EXCHANGED
    return RECEIVED if transaction.is_credit else PAID


def _get_remittance_status(uow: UnitOfWork, credit: Transaction) -> ReceiptStatus:
    """A partial chargeback is a transaction of its own, and leaves credit completed."""
    charged_back_amount = uow.session.exec(
        select(col(RemittanceTransfer.charged_back_amount)).where(
            RemittanceTransfer.user_id == credit.user_id,
            RemittanceTransfer.transaction_id == credit.id,
        )
    ).first()
    if not charged_back_amount:
        return RECEIVED
    return PARTLY_REVERSED if charged_back_amount < credit.amount else REVERSED
