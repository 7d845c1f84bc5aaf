"""Repayments: those that the user makes, and those taken from a deposit."""

from decimal import Decimal
from uuid import UUID

from sqlmodel import select
from sqlmodel.sql.expression import SelectOfScalar

from canji.accounts.users.models import User
from canji.accounts.users.ownership import get_row
from canji.core.amount_bounds import enforce_maximum
from canji.core.assets import AssetCode
from canji.core.errors import ApiError, ErrorCode
from canji.core.money import format_amount, validate_precision
from canji.core.unit_of_work import UnitOfWork
from canji.money.transactions.models import Transaction, TransactionType
from canji.products.loans.models import Loan, LoanRepayment, LoanStatus
from canji.products.loans.service import (
    find_overdue_loan,
    notify_borrower,
    record_loan_transaction,
)
from canji.products.loans.terms import INELIGIBILITY_PERIOD


def select_repayments(loan: Loan) -> SelectOfScalar[Transaction]:
    return select(Transaction).join(LoanRepayment).where(LoanRepayment.loan_id == loan.id)


def repay_loan(uow: UnitOfWork, user: User, *, loan_id: UUID, amount: Decimal) -> Transaction:
    """Debit all or part of what the locked user owes.

    Raises not_found, validation_failed, above_maximum, insufficient_funds, and state_conflict if
    nothing is outstanding.
    """
    loan = get_row(uow, Loan, loan_id, user_id=user.id)
    amount = validate_precision(amount, AssetCode.NGN)
    if loan.outstanding == 0:
        raise ApiError(ErrorCode.STATE_CONFLICT, f"loan_id={loan_id} has status={loan.status}")
    enforce_maximum(amount, loan.outstanding, AssetCode.NGN)
    return _record_repayment(uow, loan, amount, is_automatic=False)


def repay_overdue_loan(uow: UnitOfWork, deposit: Transaction) -> None:
    """Apply a just-credited deposit to the locked user's overdue loan, if there is one."""
    loan = find_overdue_loan(uow, deposit.user_id)
    if loan is not None:
        _record_repayment(uow, loan, min(deposit.amount, loan.outstanding), is_automatic=True)


def _record_repayment(
    uow: UnitOfWork, loan: Loan, amount: Decimal, *, is_automatic: bool
) -> Transaction:
    loan.outstanding -= amount
    if loan.outstanding == 0:
        loan.status = LoanStatus.REPAID
        loan.closed_at = uow.now
        loan.next_notice_at = None

    repayment = record_loan_transaction(
        uow, loan, TransactionType.LOAN_REPAY, amount, is_automatic=is_automatic
    )
    uow.session.add(LoanRepayment(loan_id=loan.id, transaction_id=repayment.id))

    paid = format_amount(amount, AssetCode.NGN)
    notify_borrower(
        uow,
        loan,
        title=f"{paid} you added went to your overdue loan"
        if is_automatic
        else f"You repaid {paid}",
        body=_describe_remainder(loan),
        is_read=repayment.is_user_initiated,
    )
    return repayment


def _describe_remainder(loan: Loan) -> str:
    if loan.outstanding:
        return f"You still owe {format_amount(loan.outstanding, AssetCode.NGN)}."
    if loan.is_repaid_late:
        return (
            "Your loan is fully repaid. "
            f"It was late, so you can borrow again in {INELIGIBILITY_PERIOD.days} days."
        )
    return "Your loan is fully repaid."
