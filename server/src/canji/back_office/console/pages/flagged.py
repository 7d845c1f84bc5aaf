from typing import Literal

from fastapi import APIRouter, Response

from canji.back_office.audit.models import AuditAction
from canji.back_office.audit.service import AuditSubject
from canji.back_office.console.context import CurrentPageContext
from canji.back_office.console.decisions import RowDecision, submit_decision
from canji.back_office.console.payment_review import describe_payment, load_payment_details
from canji.back_office.console.queue_page import render_queue
from canji.back_office.console.queues import FLAGGED_QUEUE
from canji.coins.sends.restores import record_restored_payment
from canji.core.schemas import Label
from canji.core.unit_of_work import UnitOfWork
from canji.money.operations.service import reject_held_operation, release_operation

router = APIRouter(prefix="/flagged")


class HoldDecision(RowDecision):
    action: Literal[AuditAction.RELEASE_TRANSACTION, AuditAction.REJECT_TRANSACTION]


class RestoredPayment(RowDecision):
    action: Literal[AuditAction.RECORD_RESTORED_PAYMENT]
    transaction_hash: Label


@router.get("")
def render_flagged(context: CurrentPageContext) -> Response:
    return render_queue(context, FLAGGED_QUEUE, load_payment_details)


@router.post("")
def decide_hold(context: CurrentPageContext) -> Response:
    if context.form.get("action") == AuditAction.RECORD_RESTORED_PAYMENT:
        return submit_decision(context, RestoredPayment, _apply_payment, render_flagged)
    return submit_decision(context, HoldDecision, _apply_decision, render_flagged)


def _apply_decision(uow: UnitOfWork, decision: HoldDecision) -> AuditSubject:
    if decision.action is AuditAction.RELEASE_TRANSACTION:
        return describe_payment(release_operation(uow, decision.subject_id))
    return describe_payment(reject_held_operation(uow, decision.subject_id))


def _apply_payment(uow: UnitOfWork, payment: RestoredPayment) -> AuditSubject:
    return describe_payment(
        record_restored_payment(uow, payment.subject_id, transaction_hash=payment.transaction_hash)
    )
