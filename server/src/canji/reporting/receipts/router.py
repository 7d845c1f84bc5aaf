from uuid import UUID

from fastapi import APIRouter

from canji.accounts.sessions.authentication import CurrentUser
from canji.core.events import Topic
from canji.dependencies import AppDependencies
from canji.reporting.documents.links import DocumentToken
from canji.reporting.documents.schemas import DocumentResponse, build_document_response
from canji.reporting.receipts.image import draw_receipt
from canji.reporting.receipts.schemas import SharedReceiptResponse
from canji.reporting.receipts.service import load_shared_receipt, publish_receipt

router = APIRouter()

RECEIPT_RATE_LIMIT = "120/hour"


@router.post("/transactions/{transaction_id}/shared-receipt")
def share_receipt(
    transaction_id: UUID, user: CurrentUser, dependencies: AppDependencies
) -> DocumentResponse:
    with dependencies.rate_limiter.count_attempt(
        RECEIPT_RATE_LIMIT, scope="receipts", key=str(user.id)
    ):
        with dependencies.begin_write() as uow:
            receipt = publish_receipt(uow, user_id=user.id, transaction_id=transaction_id)
        return build_document_response(
            draw_receipt(receipt),
            file_name=f"canji-receipt-{receipt.reference}.png",
            mime_type="image/png",
            verification_url=receipt.verification_url,
        )


@router.get("/shared-receipts/{token}", tags=[Topic.TRANSACTIONS])
def get_shared_receipt(
    token: DocumentToken, _user: CurrentUser, dependencies: AppDependencies
) -> SharedReceiptResponse:
    with dependencies.begin_read() as uow:
        return load_shared_receipt(uow, token)
