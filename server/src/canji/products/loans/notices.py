"""Reminders before the due time, and the overdue notice at it."""

from uuid import UUID

from canji.accounts.users.ownership import lock_row
from canji.core.assets import AssetCode
from canji.core.clock import format_day, format_time_of_day, get_lagos_date
from canji.core.money import format_amount
from canji.core.unit_of_work import UnitOfWork
from canji.products.loans.models import Loan, LoanStatus
from canji.products.loans.service import notify_borrower
from canji.products.loans.terms import get_next_notice_time


def describe_amount_due(loan: Loan) -> str:
    """Return a sentence such as "Pay ₦20,600.00 by 9:05 am on 7 February."."""
    due_date = get_lagos_date(loan.get_due_time())
    time_of_day = format_time_of_day(loan.get_due_time())
    outstanding = format_amount(loan.outstanding, AssetCode.NGN)
    return f"Pay {outstanding} by {time_of_day} on {format_day(due_date)}."


def send_due_notice(uow: UnitOfWork, loan_id: UUID) -> None:
    """Remind the borrower, or mark the loan overdue. Missed reminders collapse into one notice."""
    loan = lock_row(uow, Loan, loan_id)
    if loan.next_notice_at is None or uow.now < loan.next_notice_at:
        return

    if loan.is_past_due(uow.now):
        loan.status = LoanStatus.OVERDUE
        loan.next_notice_at = None
        outstanding = format_amount(loan.outstanding, AssetCode.NGN)
        body = f"You owe {outstanding}. Bank and USSD deposits go to the loan until it’s repaid."
        notify_borrower(uow, loan, title="Your loan is overdue", body=body)
    else:
        loan.next_notice_at = get_next_notice_time(loan.get_due_time(), uow.now)
        notify_borrower(uow, loan, title="Your loan is due soon", body=describe_amount_due(loan))
