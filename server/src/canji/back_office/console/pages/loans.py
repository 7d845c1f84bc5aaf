from collections.abc import Mapping

from fastapi import APIRouter, Response

from canji.accounts.users.models import User
from canji.back_office.approvals.service import is_large_payout
from canji.back_office.audit.models import AuditAction
from canji.back_office.audit.service import AuditSubject
from canji.back_office.console.actions import Action, RowDecision
from canji.back_office.console.context import CurrentPageContext
from canji.back_office.console.decisions import submit_decision
from canji.back_office.console.queue_page import render_queue
from canji.back_office.console.queues import LOAN_QUEUE
from canji.back_office.staff.roles import FINANCE_AND_COMPLIANCE, StaffRole
from canji.core.assets import AssetCode
from canji.core.money import format_amount
from canji.core.rows import get_unscoped_row
from canji.core.schemas import Label
from canji.core.unit_of_work import UnitOfWork
from canji.products.loans.applications import approve_loan, reject_loan
from canji.products.loans.eligibility import assess_eligibility
from canji.products.loans.models import Loan, LoanStatus
from canji.products.loans.service import select_loans

router = APIRouter(prefix="/loans")


class LoanRejection(RowDecision):
    # reason is shown to the customer, unlike note.
    reason: Label


@router.get("")
def render_loans(context: CurrentPageContext) -> Response:
    return render_queue(context, LOAN_QUEUE, _load_details)


@router.post("")
def decide_loan(context: CurrentPageContext) -> Response:
    return submit_decision(context, ACTIONS, render_loans)


def _load_details(uow: UnitOfWork, loan: Loan) -> Mapping[str, object]:
    repaid_loans_query = select_loans(loan.user_id).where(Loan.status == LoanStatus.REPAID)
    return {
        "eligibility": assess_eligibility(uow, uow.session.get_one(User, loan.user_id)),
        "repaid_loans": uow.session.exec(repaid_loans_query).all(),
    }


def _apply_approval(uow: UnitOfWork, approval: RowDecision) -> AuditSubject:
    return _describe_loan(approve_loan(uow, approval.subject_id))


def _apply_rejection(uow: UnitOfWork, rejection: LoanRejection) -> AuditSubject:
    return _describe_loan(reject_loan(uow, rejection.subject_id, reason=rejection.reason))


def _describe_loan(loan: Loan) -> AuditSubject:
    principal = format_amount(loan.principal_ngn, AssetCode.NGN)
    return AuditSubject(loan.id, loan.user_id, f"{principal}, {loan.reference}")


def _is_large_loan(uow: UnitOfWork, approval: RowDecision) -> bool:
    loan = get_unscoped_row(uow, Loan, approval.subject_id)
    return is_large_payout(uow, loan.principal_ngn, AssetCode.NGN)


ACTIONS = (
    Action(
        AuditAction.APPROVE_LOAN,
        RowDecision,
        _apply_approval,
        roles={StaffRole.FINANCE},
        needs_approval=_is_large_loan,
    ),
    Action(
        AuditAction.REJECT_LOAN,
        LoanRejection,
        _apply_rejection,
        roles=FINANCE_AND_COMPLIANCE,
        needs_approval=False,
    ),
)
