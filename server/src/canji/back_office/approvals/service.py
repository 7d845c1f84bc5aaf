import hashlib
import json
from collections.abc import Set
from decimal import Decimal
from uuid import UUID

from sqlalchemy.exc import IntegrityError

from canji.back_office.approvals.models import ApprovalRequest, ApprovalStatus
from canji.back_office.audit.models import AuditAction
from canji.back_office.audit.service import AuditSubject
from canji.back_office.staff.models import StaffMember
from canji.back_office.staff.roles import StaffRole, has_access
from canji.core.assets import AssetCode
from canji.core.errors import ApiError, ErrorCode
from canji.core.rows import lock_unscoped_row
from canji.core.unit_of_work import UnitOfWork
from canji.money.prices.rates import load_price_snapshot

LARGE_PAYOUT_NGN = Decimal(1_000_000)


def is_large_payout(uow: UnitOfWork, amount: Decimal, asset_code: AssetCode) -> bool:
    """Whether amount is worth LARGE_PAYOUT_NGN or more at the last price, or has no price."""
    rates = load_price_snapshot(uow).rates
    if not rates.can_convert(asset_code, AssetCode.NGN):
        return True
    return rates.convert_amount(amount, asset_code, AssetCode.NGN) >= LARGE_PAYOUT_NGN


def can_decide(staff_member: StaffMember, permitted_roles: Set[StaffRole]) -> bool:
    return staff_member.is_active and has_access(staff_member.role, permitted_roles)


def create_approval_request(
    uow: UnitOfWork,
    *,
    requester_id: UUID,
    action: AuditAction,
    form: dict[str, str],
    subject: AuditSubject,
) -> ApprovalRequest:
    """Raises already_exists if the same decision is waiting."""
    terms = json.dumps(form | {"note": ""}, sort_keys=True)
    request = ApprovalRequest(
        action=action,
        form=form,
        fingerprint=hashlib.sha256(terms.encode()).hexdigest(),
        subject_id=subject.id,
        subject_description=subject.description,
        user_id=subject.user_id,
        requester_id=requester_id,
        created_at=uow.now,
    )
    try:
        uow.insert_row(request)
    except IntegrityError as error:
        message = f"action={action} on subject_id={subject.id} is already waiting"
        raise ApiError(ErrorCode.ALREADY_EXISTS, message, reason="already_requested") from error
    return request


def close_approval_request(
    uow: UnitOfWork, request_id: UUID, *, status: ApprovalStatus, reviewer_id: UUID, note: str
) -> ApprovalRequest:
    """Raises not_found, and state_conflict unless the request is waiting."""
    request = lock_unscoped_row(uow, ApprovalRequest, request_id)
    if request.status is not ApprovalStatus.WAITING:
        message = f"request_id={request_id} has status={request.status}"
        raise ApiError(ErrorCode.STATE_CONFLICT, message)
    request.status = status
    request.reviewer_id = reviewer_id
    request.review_note = note
    request.reviewed_at = uow.now
    return request
