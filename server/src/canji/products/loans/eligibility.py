"""Whether a user's account and history allow a loan. Their own active loan is checked apart."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import col, func, select

from canji.accounts.users.models import User, UserSnapshot, UserStatus
from canji.core.assets import AssetCode
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork
from canji.money.identity.linked_accounts import list_linked_user_ids, list_matching_user_ids
from canji.products.loans.models import Loan, LoanStatus
from canji.products.loans.service import find_active_loan, select_loans
from canji.products.loans.terms import INELIGIBILITY_PERIOD, calculate_limit
from canji.products.remittances.models import RemittanceTransfer


class IneligibilityReason(StrEnum):
    ACCOUNT_FROZEN = auto()
    IDENTITY_UNVERIFIED = auto()
    LOAN_ON_ANOTHER_ACCOUNT = auto()
    RECENTLY_OVERDUE = auto()
    RECENT_CHARGEBACK = auto()


@dataclass(frozen=True)
class Eligibility:
    limit_ngn: Decimal
    # reason is None for an eligible user.
    reason: IneligibilityReason | None = None
    # eligible_at is set if reason expires by itself.
    eligible_at: datetime | None = None


def assess_eligibility(uow: UnitOfWork, user: UserSnapshot) -> Eligibility:
    # History follows the person, so that deleting an account does not erase an incident.
    linked_ids = list_linked_user_ids(uow, user.id)
    on_time_count = sum(not loan.is_repaid_late for loan in _list_repaid_loans(uow, linked_ids))
    limit_ngn = calculate_limit(user.kyc_tier, on_time_count)
    if user.status is UserStatus.FROZEN:
        return Eligibility(limit_ngn, IneligibilityReason.ACCOUNT_FROZEN)
    if user.kyc_tier == 0:
        return Eligibility(limit_ngn, IneligibilityReason.IDENTITY_UNVERIFIED)

    # A match can be another person, so it can block a loan but never raises the limit.
    matching_ids = list_matching_user_ids(uow, user.id)
    if any(find_active_loan(uow, user_id) for user_id in matching_ids):
        return Eligibility(limit_ngn, IneligibilityReason.LOAN_ON_ANOTHER_ACCOUNT)
    if incidents := _list_recent_incidents(uow, [*linked_ids, *matching_ids]):
        occurred_at, reason = max(incidents)
        return Eligibility(limit_ngn, reason, eligible_at=occurred_at + INELIGIBILITY_PERIOD)
    return Eligibility(limit_ngn)


def require_eligibility(uow: UnitOfWork, user: User, principal_ngn: Decimal) -> None:
    """Raises loan_not_eligible, with reason=above_limit or an IneligibilityReason."""
    eligibility = assess_eligibility(uow, user)
    if eligibility.reason is not None:
        message = f"user_id={user.id} is not eligible: reason={eligibility.reason}"
        raise ApiError(ErrorCode.LOAN_NOT_ELIGIBLE, message, reason=eligibility.reason)
    if principal_ngn > eligibility.limit_ngn:
        raise ApiError(
            ErrorCode.LOAN_NOT_ELIGIBLE,
            f"principal_ngn={principal_ngn:f} exceeds limit_ngn={eligibility.limit_ngn:f}",
            reason="above_limit",
            asset_code=AssetCode.NGN,
            limit=eligibility.limit_ngn,
        )


def _list_repaid_loans(uow: UnitOfWork, user_ids: list[UUID]) -> list[Loan]:
    loans = (loan for user_id in user_ids for loan in uow.session.exec(select_loans(user_id)))
    return [loan for loan in loans if loan.status is LoanStatus.REPAID]


def _list_recent_incidents(
    uow: UnitOfWork, user_ids: list[UUID]
) -> list[tuple[datetime, IneligibilityReason]]:
    late_loans = [loan for loan in _list_repaid_loans(uow, user_ids) if loan.is_repaid_late]
    incidents = [
        *((loan.closed_at, IneligibilityReason.RECENTLY_OVERDUE) for loan in late_loans),
        (_find_latest_chargeback_time(uow, user_ids), IneligibilityReason.RECENT_CHARGEBACK),
    ]
    return [
        (occurred_at, reason)
        for occurred_at, reason in incidents
        if occurred_at is not None and uow.now - occurred_at < INELIGIBILITY_PERIOD
    ]


def _find_latest_chargeback_time(uow: UnitOfWork, user_ids: list[UUID]) -> datetime | None:
    latest_time = func.max(col(RemittanceTransfer.charged_back_at))
    return uow.session.exec(
        select(latest_time).where(col(RemittanceTransfer.user_id).in_(user_ids))
    ).one()
