from typing import Literal

from fastapi import APIRouter, Response

from canji.back_office.audit.models import AuditAction
from canji.back_office.audit.service import AuditSubject
from canji.back_office.console.context import CurrentPageContext
from canji.back_office.console.decisions import RowDecision, submit_decision
from canji.back_office.console.payment_review import describe_payment, load_payment_details
from canji.back_office.console.queue_page import render_queue
from canji.back_office.console.queues import PENDING_QUEUE
from canji.core.unit_of_work import UnitOfWork
from canji.money.operations.service import reject_operation, requery_operation

router = APIRouter(prefix="/pending")


class OperationDecision(RowDecision):
    action: Literal[AuditAction.REQUERY_OPERATION, AuditAction.REJECT_TRANSACTION]


@router.get("")
def render_pending(context: CurrentPageContext) -> Response:
    return render_queue(context, PENDING_QUEUE, load_payment_details)


@router.post("")
def decide_operation(context: CurrentPageContext) -> Response:
    return submit_decision(context, OperationDecision, _apply_decision, render_pending)


def _apply_decision(uow: UnitOfWork, decision: OperationDecision) -> AuditSubject:
    if decision.action is AuditAction.REQUERY_OPERATION:
        return describe_payment(requery_operation(uow, decision.subject_id))
    return describe_payment(reject_operation(uow, decision.subject_id))
