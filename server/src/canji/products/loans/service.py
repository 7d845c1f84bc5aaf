"""Lookups and writes that applications, repayments and the due-date job share."""

from decimal import Decimal
from uuid import UUID

from sqlmodel import select
from sqlmodel.sql.expression import SelectOfScalar

from canji.accounts.notifications.models import NotificationCategory
from canji.accounts.notifications.service import notify_user
from canji.core.assets import AssetCode
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.models import LedgerAccount
from canji.money.transactions.details import LoanDetails
from canji.money.transactions.models import Transaction, TransactionType
from canji.money.transactions.service import record_completed_transaction
from canji.products.loans.models import IS_ACTIVE_LOAN, Loan


def select_loans(user_id: UUID) -> SelectOfScalar[Loan]:
    return select(Loan).where(Loan.user_id == user_id)


def find_active_loan(uow: UnitOfWork, user_id: UUID) -> Loan | None:
    """Return the user's applied, approved, disbursed or overdue loan."""
    return uow.session.exec(select_loans(user_id).where(IS_ACTIVE_LOAN)).first()


def record_loan_transaction(
    uow: UnitOfWork,
    loan: Loan,
    transaction_type: TransactionType,
    amount: Decimal,
    *,
    is_automatic: bool = False,
) -> Transaction:
    """Post a disbursement or a repayment that loan.outstanding already includes."""
    transaction = Transaction(
        user_id=loan.user_id,
        type=transaction_type,
        asset_code=AssetCode.NGN,
        amount=amount,
        platform_account=LedgerAccount.LOANS,
        details=LoanDetails(
            loan_id=loan.id,
            outstanding_after=loan.outstanding,
            due_at=loan.get_due_time(),
            is_automatic=is_automatic,
        ),
    )
    record_completed_transaction(uow, transaction)
    return transaction


def notify_borrower(
    uow: UnitOfWork, loan: Loan, *, title: str, body: str, is_read: bool = False
) -> None:
    """Send a notification that opens loan, and make an open app reload it."""
    notify_user(
        uow,
        loan.user_id,
        category=NotificationCategory.LOAN,
        resource_id=loan.id,
        title=title,
        body=body,
        is_read=is_read,
    )
    uow.publish_topics(loan.user_id, Topic.LOANS)


def find_overdue_loan(uow: UnitOfWork, user_id: UUID) -> Loan | None:
    loan = find_active_loan(uow, user_id)
    # The due time decides, because the job that sets status=overdue can run late.
    return loan if loan is not None and loan.is_past_due(uow.now) else None


def require_no_overdue_loan(uow: UnitOfWork, user_id: UUID) -> None:
    """Raises loan_overdue."""
    loan = find_overdue_loan(uow, user_id)
    if loan is not None:
        raise ApiError(ErrorCode.LOAN_OVERDUE, f"loan_id={loan.id} is past due_at={loan.due_at}")
