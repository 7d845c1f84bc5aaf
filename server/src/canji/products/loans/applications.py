"""A user's application, and the decision of staff on it."""

from decimal import Decimal
from uuid import UUID

from canji.accounts.users.models import User
from canji.accounts.users.ownership import get_row, lock_row
from canji.accounts.users.service import lock_user
from canji.core.amount_bounds import enforce_minimum
from canji.core.assets import AssetCode
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.core.money import format_amount, validate_precision
from canji.core.unit_of_work import UnitOfWork
from canji.money.assets.service import require_no_shortfall
from canji.money.inventory.service import enforce_inventory
from canji.money.ledger.models import LedgerAccount
from canji.money.ledger.service import Movement, post_movements
from canji.money.switches.models import ProductSwitch
from canji.money.switches.service import require_open_rail
from canji.money.transactions.models import TransactionType
from canji.products.loans.eligibility import require_eligibility
from canji.products.loans.models import Loan, LoanStatus
from canji.products.loans.notices import describe_amount_due
from canji.products.loans.service import find_active_loan, notify_borrower, record_loan_transaction
from canji.products.loans.terms import (
    MIN_PRINCIPAL_NGN,
    RATE_PCT_BY_TENOR_DAYS,
    calculate_due_time,
    get_next_notice_time,
)


def create_application(
    uow: UnitOfWork, user: User, *, principal_ngn: Decimal, tenor_days: int
) -> Loan:
    """Record the locked user's application. No money moves until it is approved.

    Raises rail_paused, validation_failed, below_minimum, loan_already_active and loan_not_eligible.
    """
    require_open_rail(uow, ProductSwitch.LOANS)
    principal_ngn = validate_precision(principal_ngn, AssetCode.NGN)
    _validate_terms(principal_ngn, tenor_days)
    if active_loan := find_active_loan(uow, user.id):
        message = f"loan_id={active_loan.id} has status={active_loan.status}"
        raise ApiError(ErrorCode.LOAN_ALREADY_ACTIVE, message)
    require_eligibility(uow, user, principal_ngn)

    loan = Loan(
        user_id=user.id,
        principal_ngn=principal_ngn,
        rate_pct=RATE_PCT_BY_TENOR_DAYS[tenor_days],
        tenor_days=tenor_days,
        created_at=uow.now,
    )
    uow.insert_row(loan)
    uow.publish_topics(user.id, Topic.LOANS)
    return loan


def approve_loan(uow: UnitOfWork, loan_id: UUID) -> Loan:
    """Check eligibility again, credit the principal and start the tenor.

    Raises not_found, loan_not_eligible, liquidity_unavailable, rail_paused, asset_disabled, and
    state_conflict if the decision was already made.
    """
    loan = _lock_application(uow, loan_id)
    require_open_rail(uow, ProductSwitch.LOANS)
    # During a shortfall the ledger overstates the inventory.
    require_no_shortfall(uow, AssetCode.NGN)
    require_eligibility(uow, uow.session.get_one(User, loan.user_id), loan.principal_ngn)

    loan.status = LoanStatus.DISBURSED
    loan.outstanding = loan.total_ngn
    loan.disbursed_at = uow.now
    loan.due_at = calculate_due_time(uow.now, loan.tenor_days)
    loan.next_notice_at = get_next_notice_time(loan.due_at, uow.now)

    credit = record_loan_transaction(uow, loan, TransactionType.LOAN_DISBURSE, loan.principal_ngn)
    # With the interest posted now, the LOANS account is always minus the total outstanding.
    interest = Movement(
        AssetCode.NGN, loan.interest_ngn, LedgerAccount.LOANS, LedgerAccount.INTEREST
    )
    post_movements(uow, [interest], user_id=None, transaction_id=credit.id)

    principal = format_amount(loan.principal_ngn, AssetCode.NGN)
    body = f"{principal} is in your wallet. {describe_amount_due(loan)}"
    notify_borrower(uow, loan, title="Your loan is approved", body=body)
    enforce_inventory(uow, AssetCode.NGN, loan.principal_ngn)
    return loan


def reject_loan(uow: UnitOfWork, loan_id: UUID, *, reason: str) -> Loan:
    """Close an application. The user sees reason.

    Raises not_found, and state_conflict if the decision was already made.
    """
    loan = _lock_application(uow, loan_id)
    loan.status = LoanStatus.REJECTED
    loan.rejection_reason = reason
    loan.closed_at = uow.now
    notify_borrower(uow, loan, title="Your loan wasn’t approved", body=reason)
    return loan


def cancel_application(uow: UnitOfWork, *, user_id: UUID, loan_id: UUID) -> Loan:
    """Withdraw the user's undecided application. A repeat changes nothing.

    Raises not_found, and state_conflict if the decision was already made.
    """
    lock_user(uow, user_id)
    loan = get_row(uow, Loan, loan_id, user_id=user_id)
    if loan.status is not LoanStatus.CANCELLED:
        loan = _lock_application(uow, loan_id)
        loan.status = LoanStatus.CANCELLED
        loan.closed_at = uow.now
        uow.publish_topics(user_id, Topic.LOANS)
    return loan


def _validate_terms(principal_ngn: Decimal, tenor_days: int) -> None:
    if tenor_days not in RATE_PCT_BY_TENOR_DAYS:
        message = f"tenor_days={tenor_days} is not in {list(RATE_PCT_BY_TENOR_DAYS)}"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, field="tenorDays")
    enforce_minimum(principal_ngn, MIN_PRINCIPAL_NGN, AssetCode.NGN)


def _lock_application(uow: UnitOfWork, loan_id: UUID) -> Loan:
    loan = lock_row(uow, Loan, loan_id)
    if loan.status is not LoanStatus.APPLIED:
        raise ApiError(ErrorCode.STATE_CONFLICT, f"loan_id={loan_id} has status={loan.status}")
    return loan
