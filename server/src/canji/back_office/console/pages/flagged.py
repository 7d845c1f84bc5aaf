from fastapi import APIRouter, Response

from canji.back_office.approvals.service import is_large_payout
from canji.back_office.audit.models import AuditAction
from canji.back_office.audit.service import AuditSubject
from canji.back_office.console.actions import Action, RowDecision
from canji.back_office.console.context import CurrentPageContext
from canji.back_office.console.decisions import submit_decision
from canji.back_office.console.payment_review import describe_payment, load_payment_details
from canji.back_office.console.queue_page import render_queue
from canji.back_office.console.queues import FLAGGED_QUEUE
from canji.back_office.staff.roles import FINANCE_AND_COMPLIANCE, StaffRole
from canji.coins.sends.resolutions import (
    ConflictProof,
    PaymentProof,
    record_conflict,
    record_payment,
    verify_conflict,
    verify_payment,
)
from canji.core.rows import get_unscoped_row
from canji.core.schemas import Label
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.money.operations.service import reject_held_operation, release_operation
from canji.money.transactions.models import Transaction

router = APIRouter(prefix="/flagged")


class PaymentProofDecision(RowDecision):
    transaction_hash: Label
    # _proof is private, so no form field can set it.
    _proof: PaymentProof

    def verify_hash(self, dependencies: Dependencies) -> None:
        self._proof = verify_payment(dependencies, self.subject_id, self.transaction_hash)

    def record_proof(self, uow: UnitOfWork) -> AuditSubject:
        return describe_payment(record_payment(uow, self.subject_id, self._proof))


class ConflictProofDecision(RowDecision):
    transaction_hash: Label
    _proof: ConflictProof

    def verify_hash(self, dependencies: Dependencies) -> None:
        self._proof = verify_conflict(dependencies, self.subject_id, self.transaction_hash)

    def record_proof(self, uow: UnitOfWork) -> AuditSubject:
        return describe_payment(record_conflict(uow, self.subject_id, self._proof))


@router.get("")
def render_flagged(context: CurrentPageContext) -> Response:
    return render_queue(context, FLAGGED_QUEUE, load_payment_details)


@router.post("")
def decide_hold(context: CurrentPageContext) -> Response:
    return submit_decision(context, ACTIONS, render_flagged)


def _apply_decision(uow: UnitOfWork, decision: RowDecision) -> AuditSubject:
    if decision.action is AuditAction.RELEASE_TRANSACTION:
        return describe_payment(release_operation(uow, decision.subject_id))
    return describe_payment(reject_held_operation(uow, decision.subject_id))


def _is_large_payment(uow: UnitOfWork, decision: RowDecision) -> bool:
    transaction = get_unscoped_row(uow, Transaction, decision.subject_id)
    return is_large_payout(uow, transaction.amount, transaction.asset_code)


ACTIONS = (
    Action(
        AuditAction.RELEASE_TRANSACTION,
        RowDecision,
        _apply_decision,
        roles={StaffRole.COMPLIANCE},
        needs_approval=_is_large_payment,
    ),
    Action(
        AuditAction.REJECT_TRANSACTION,
        RowDecision,
        _apply_decision,
        roles=FINANCE_AND_COMPLIANCE,
        needs_approval=False,
    ),
    Action(
        AuditAction.RECORD_RESTORED_PAYMENT,
        PaymentProofDecision,
        lambda uow, decision: decision.record_proof(uow),
        roles={StaffRole.FINANCE},
        needs_approval=False,
        prepare_decision=lambda dependencies, decision: decision.verify_hash(dependencies),
    ),
    Action(
        AuditAction.RECORD_SEND_CONFLICT,
        ConflictProofDecision,
        lambda uow, decision: decision.record_proof(uow),
        roles={StaffRole.FINANCE},
        needs_approval=_is_large_payment,
        prepare_decision=lambda dependencies, decision: decision.verify_hash(dependencies),
    ),
)
