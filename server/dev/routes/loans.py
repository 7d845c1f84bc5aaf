"""The console's decisions on loans and ID documents, without a staff login."""

from uuid import UUID

from fastapi import APIRouter

from canji.core.schemas import ApiModel, Label
from canji.money.identity import documents
from canji.money.identity.schemas import IdentityDocumentResponse
from canji.products.loans import applications
from canji.products.loans.schemas import LoanResponse, build_loan_response
from dev.environment import AppEnvironment

router = APIRouter()


class RejectionRequest(ApiModel):
    reason: Label


@router.post("/loans/{loan_id}/approve")
def approve_loan(loan_id: UUID, environment: AppEnvironment) -> LoanResponse:
    with environment.dependencies.begin_write() as uow:
        return build_loan_response(applications.approve_loan(uow, loan_id))


@router.post("/loans/{loan_id}/reject")
def reject_loan(loan_id: UUID, body: RejectionRequest, environment: AppEnvironment) -> LoanResponse:
    with environment.dependencies.begin_write() as uow:
        return build_loan_response(applications.reject_loan(uow, loan_id, reason=body.reason))


@router.post("/identity-documents/{document_id}/approve")
def approve_document(document_id: UUID, environment: AppEnvironment) -> IdentityDocumentResponse:
    with environment.dependencies.begin_write() as uow:
        document = documents.approve_document(uow, document_id)
    return IdentityDocumentResponse.model_validate(document)


@router.post("/identity-documents/{document_id}/reject")
def reject_document(
    document_id: UUID, body: RejectionRequest, environment: AppEnvironment
) -> IdentityDocumentResponse:
    with environment.dependencies.begin_write() as uow:
        document = documents.reject_document(uow, document_id, reason=body.reason)
    return IdentityDocumentResponse.model_validate(document)
