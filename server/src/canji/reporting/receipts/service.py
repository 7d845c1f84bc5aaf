from dataclasses import dataclass
from uuid import UUID

from sqlmodel import select

from canji.accounts.users.names import get_display_name
from canji.accounts.users.ownership import get_row
from canji.accounts.users.service import lock_user
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork
from canji.money.transactions.models import Transaction, TransactionStatus
from canji.reporting.documents.schemas import DocumentField
from canji.reporting.receipts.content import build_content, list_token_fields
from canji.reporting.receipts.models import SharedReceipt
from canji.reporting.receipts.schemas import ReceiptContent, ReceiptStatus, SharedReceiptResponse
from canji.reporting.receipts.status import get_receipt_status


@dataclass(frozen=True)
class Receipt:
    reference: str
    content: ReceiptContent
    token_fields: list[DocumentField]
    status: ReceiptStatus
    verification_url: str


def publish_receipt(uow: UnitOfWork, *, user_id: UUID, transaction_id: UUID) -> Receipt:
    """Create the receipt's page, unless one with the same content exists.

    Raises not_found, and state_conflict if no money has moved.
    """
    user = lock_user(uow, user_id)
    transaction = get_row(uow, Transaction, transaction_id, user_id=user_id)
    is_pending_credit = transaction.is_credit and transaction.status is TransactionStatus.PENDING
    if is_pending_credit or transaction.status is TransactionStatus.FAILED:
        message = f"transaction_id={transaction_id} is a credit with status={transaction.status}"
        raise ApiError(ErrorCode.STATE_CONFLICT, message)

    content = build_content(transaction, user.legal_name or get_display_name(user))
    token = _get_or_create_token(uow, transaction_id, content.model_dump_json())
    return Receipt(
        reference=transaction.reference,
        content=content,
        token_fields=list_token_fields(transaction),
        status=get_receipt_status(uow, transaction),
        verification_url=uow.settings.build_public_url(f"/r/{token}"),
    )


def load_shared_receipt(uow: UnitOfWork, token: str) -> SharedReceiptResponse:
    """Raises not_found."""
    receipt = uow.session.get(SharedReceipt, token)
    if receipt is None:
        raise ApiError(ErrorCode.NOT_FOUND, "token matches no shared receipt")
    return SharedReceiptResponse(
        content=ReceiptContent.model_validate_json(receipt.content_json),
        status=get_receipt_status(uow, uow.session.get_one(Transaction, receipt.transaction_id)),
    )


def _get_or_create_token(uow: UnitOfWork, transaction_id: UUID, content_json: str) -> str:
    receipt = uow.session.exec(
        select(SharedReceipt).where(
            SharedReceipt.transaction_id == transaction_id,
            SharedReceipt.content_json == content_json,
        )
    ).first()
    if receipt is None:
        receipt = SharedReceipt(
            transaction_id=transaction_id, content_json=content_json, created_at=uow.now
        )
        uow.session.add(receipt)
    return receipt.token
