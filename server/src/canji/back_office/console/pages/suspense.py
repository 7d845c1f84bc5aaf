from collections.abc import Mapping

from fastapi import APIRouter, Response

from canji.back_office.approvals.service import is_large_payout
from canji.back_office.audit.models import AuditAction
from canji.back_office.audit.service import AuditSubject
from canji.back_office.console.actions import Action, RowDecision
from canji.back_office.console.context import CurrentPageContext
from canji.back_office.console.decisions import submit_decision
from canji.back_office.console.queue_page import render_queue
from canji.back_office.console.queues import SUSPENSE_QUEUE
from canji.back_office.reconciliation.suspense_resolution import resolve_suspense_item
from canji.back_office.staff.roles import StaffRole
from canji.core.money import format_exact_amount
from canji.core.rows import get_unscoped_row
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.service import get_available_amount
from canji.money.suspense.models import SuspenseItem, SuspenseStatus
from canji.money.transactions.models import Transaction

router = APIRouter(prefix="/suspense")

RESOLUTION_BY_ACTION = {
    AuditAction.RECOVER_SUSPENSE: SuspenseStatus.RECOVERED,
    AuditAction.WRITE_OFF_SUSPENSE: SuspenseStatus.WRITTEN_OFF,
    AuditAction.REFUND_SUSPENSE: SuspenseStatus.REFUNDED,
    AuditAction.FORFEIT_SUSPENSE: SuspenseStatus.FORFEITED,
}


@router.get("")
def render_suspense(context: CurrentPageContext) -> Response:
    return render_queue(context, SUSPENSE_QUEUE, _load_details)


@router.post("")
def decide_suspense_item(context: CurrentPageContext) -> Response:
    return submit_decision(context, ACTIONS, render_suspense)


def _load_details(uow: UnitOfWork, item: SuspenseItem) -> Mapping[str, object]:
    if item.user_id is None:
        return {}
    return {"available_amount": get_available_amount(uow, item.user_id, item.asset_code)}


def _apply_decision(uow: UnitOfWork, decision: RowDecision) -> AuditSubject:
    item = resolve_suspense_item(uow, decision.subject_id, RESOLUTION_BY_ACTION[decision.action])
    return describe_suspense_item(uow, item)


def describe_suspense_item(uow: UnitOfWork, item: SuspenseItem) -> AuditSubject:
    amount = format_exact_amount(abs(item.amount), item.asset_code)
    reference = (
        item.bank_deposit_id or uow.session.get_one(Transaction, item.transaction_id).reference
    )
    return AuditSubject(item.id, item.user_id, f"{amount}, {reference}")


def _is_large_refund(uow: UnitOfWork, decision: RowDecision) -> bool:
    item = get_unscoped_row(uow, SuspenseItem, decision.subject_id)
    return is_large_payout(uow, item.amount, item.asset_code)


ACTIONS = (
    Action(
        AuditAction.RECOVER_SUSPENSE,
        RowDecision,
        _apply_decision,
        roles={StaffRole.FINANCE},
        needs_approval=False,
    ),
    Action(
        AuditAction.WRITE_OFF_SUSPENSE,
        RowDecision,
        _apply_decision,
        roles={StaffRole.FINANCE},
        needs_approval=True,
    ),
    Action(
        AuditAction.REFUND_SUSPENSE,
        RowDecision,
        _apply_decision,
        roles={StaffRole.FINANCE},
        needs_approval=_is_large_refund,
    ),
    Action(
        AuditAction.FORFEIT_SUSPENSE,
        RowDecision,
        _apply_decision,
        roles={StaffRole.FINANCE},
        needs_approval=False,
    ),
)
