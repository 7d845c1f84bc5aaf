from uuid import UUID

from fastapi import APIRouter

from canji.accounts.sessions.authentication import CurrentUser
from canji.accounts.users.models import User
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import AppDependencies
from canji.integrations.identity.protocol import IdentityClaim
from canji.money.identity import verification
from canji.money.identity.documents import find_latest_document, submit_document
from canji.money.identity.models import IdentityRecord
from canji.money.identity.schemas import (
    IdentityDocumentRequest,
    IdentityDocumentResponse,
    IdentityRecordResponse,
    IdentityResponse,
    IdentityVerificationRequest,
    TierResponse,
)
from canji.money.limits.daily import get_remaining_daily_limit
from canji.money.limits.tiers import HOLD_THRESHOLDS_USD, HOLD_WINDOW_DAYS, MAX_LOAN_LIMITS_NGN

router = APIRouter(tags=[Topic.IDENTITY])


@router.get("/identity", tags=[Topic.TRANSACTIONS])
def get_identity(user: CurrentUser, dependencies: AppDependencies) -> IdentityResponse:
    with dependencies.begin_read() as uow:
        return _load_identity_response(uow, user.id)


@router.post("/identity/verification", tags=[Topic.LOANS, Topic.PROFILE, Topic.TRANSACTIONS])
def verify_identity(
    body: IdentityVerificationRequest, user: CurrentUser, dependencies: AppDependencies
) -> IdentityResponse:
    verification.verify_identity(dependencies, user.id, IdentityClaim.model_validate(body))
    with dependencies.begin_read() as uow:
        return _load_identity_response(uow, user.id)


@router.post("/identity/documents")
def submit_identity_document(
    body: IdentityDocumentRequest, user: CurrentUser, dependencies: AppDependencies
) -> IdentityDocumentResponse:
    with dependencies.begin_write() as uow:
        document = submit_document(
            uow, user.id, document_type=body.document_type, upload_id=body.upload_id
        )
    return IdentityDocumentResponse.model_validate(document)


def _load_identity_response(uow: UnitOfWork, user_id: UUID) -> IdentityResponse:
    user = uow.session.get_one(User, user_id)
    record = uow.session.get(IdentityRecord, user_id)
    document = find_latest_document(uow, user_id)
    return IdentityResponse(
        kyc_tier=user.kyc_tier,
        remaining_daily_limit_ngn=get_remaining_daily_limit(uow, user),
        record=IdentityRecordResponse.model_validate(record) if record else None,
        latest_document=IdentityDocumentResponse.model_validate(document) if document else None,
        tiers=[
            TierResponse(
                kyc_tier=kyc_tier,
                daily_limit_ngn=daily_limit,
                max_loan_limit_ngn=MAX_LOAN_LIMITS_NGN[kyc_tier],
                remittance_hold_threshold_usd=HOLD_THRESHOLDS_USD[kyc_tier],
            )
            for kyc_tier, daily_limit in enumerate(uow.settings.daily_limits_ngn)
        ],
        remittance_hold_window_days=HOLD_WINDOW_DAYS,
    )
