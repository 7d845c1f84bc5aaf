from fastapi import APIRouter, Response

from canji.back_office.audit.models import AuditAction
from canji.back_office.audit.service import AuditSubject
from canji.back_office.console.actions import Action, RowDecision
from canji.back_office.console.context import CurrentPageContext
from canji.back_office.console.decisions import submit_decision
from canji.back_office.console.payment_review import describe_payment, load_payment_details
from canji.back_office.console.queue_page import render_queue
from canji.back_office.console.queues import PENDING_QUEUE
from canji.back_office.staff.roles import ALL_ROLES, FINANCE_AND_COMPLIANCE
from canji.core.unit_of_work import UnitOfWork
from canji.money.operations.service import reject_operation, requery_operation

router = APIRouter(prefix="/pending")


@router.get("")
def render_pending(context: CurrentPageContext) -> Response:
    return render_queue(context, PENDING_QUEUE, load_payment_details)


@router.post("")
def decide_operation(context: CurrentPageContext) -> Response:
    return submit_decision(context, ACTIONS, render_pending)


def _apply_decision(uow: UnitOfWork, decision: RowDecision) -> AuditSubject:
    if decision.action is AuditAction.REQUERY_OPERATION:
        return describe_payment(requery_operation(uow, decision.subject_id))
    return describe_payment(reject_operation(uow, decision.subject_id))


ACTIONS = (
    Action(
        AuditAction.REQUERY_OPERATION,
        RowDecision,
        _apply_decision,
        roles=ALL_ROLES,
        needs_approval=False,
    ),
    Action(
        AuditAction.REJECT_TRANSACTION,
        RowDecision,
        _apply_decision,
        roles=FINANCE_AND_COMPLIANCE,
        needs_approval=False,
    ),
)
