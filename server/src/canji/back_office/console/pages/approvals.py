from collections.abc import Mapping
from dataclasses import replace
from functools import partial
from typing import Literal

from fastapi import APIRouter, Response

from canji.back_office.approvals.models import ApprovalRequest, ApprovalStatus
from canji.back_office.approvals.service import can_decide, close_approval_request
from canji.back_office.audit.models import AuditAction, AuditEntry
from canji.back_office.audit.service import AuditSubject, record_audit_entry
from canji.back_office.console.actions import AnyAction, Decision, RowDecision
from canji.back_office.console.context import CurrentPageContext, PageContext
from canji.back_office.console.decisions import (
    describe_request,
    get_action,
    parse_form,
    respond_to_form,
)
from canji.back_office.console.queue_page import render_queue
from canji.back_office.console.queues import APPROVAL_QUEUE
from canji.back_office.staff.models import StaffMember
from canji.back_office.staff.roles import AccessDeniedError
from canji.back_office.staff.service import lock_all_staff
from canji.core.errors import ApiError, ErrorCode
from canji.core.rows import get_unscoped_row, load_rows_by_id
from canji.core.unit_of_work import UnitOfWork
from canji.money.transactions.models import Transaction

router = APIRouter(prefix="/approvals")


class Review(RowDecision):
    action: Literal[AuditAction.GRANT_APPROVAL, AuditAction.DECLINE_APPROVAL]


@router.get("")
def render_approvals(context: CurrentPageContext) -> Response:
    return render_queue(context, APPROVAL_QUEUE, partial(_load_details, context))


@router.post("")
def review_request(context: CurrentPageContext) -> Response:
    return respond_to_form(context, partial(_commit_review, context), render_approvals)


def _load_details(
    context: PageContext, uow: UnitOfWork, request: ApprovalRequest
) -> Mapping[str, object]:
    return {
        "staff": load_rows_by_id(uow, StaffMember, [request.requester_id, request.reviewer_id]),
        "roles": get_action(context.actions, request.action).roles,
        "payment": uow.session.get(Transaction, request.subject_id),
    }


def _commit_review(context: PageContext) -> AuditEntry:
    review = parse_form(Review, context.form)
    with context.dependencies.begin_read() as uow:
        request = get_unscoped_row(uow, ApprovalRequest, review.subject_id)
    action = get_action(context.actions, request.action)
    context.require_roles(action.roles)
    if review.action is AuditAction.GRANT_APPROVAL:
        return _commit_approval(context, review, request, action)
    with context.dependencies.begin_write() as uow:
        _close_request(context, uow, review, ApprovalStatus.DECLINED)
        return context.record_action(uow, review.action, describe_request(request), review.note)


def _commit_approval(
    context: PageContext, review: Review, request: ApprovalRequest, action: AnyAction
) -> AuditEntry:
    if request.requester_id == context.staff_member.id:
        raise AccessDeniedError(f"request_id={request.id} cannot be approved by its requester")
    decision = parse_form(action.form_type, request.form)
    if action.prepare_decision:
        action.prepare_decision(context.dependencies, decision)

    with context.dependencies.begin_write() as uow:
        staff = lock_all_staff(uow)
        if not can_decide(staff[context.staff_member.id], action.roles):
            raise AccessDeniedError(f"the reviewer lost access to action={action.name}")
        _close_request(context, uow, review, ApprovalStatus.APPROVED)
        if not can_decide(staff[request.requester_id], action.roles):
            message = f"requester_id={request.requester_id} lost access to action={action.name}"
            raise ApiError(ErrorCode.STATE_CONFLICT, message, reason="requester_not_permitted")
        subject = _apply_request(uow, request, action, decision)
        # A row that the decision creates has another id than in the trial.
        approved_subject = replace(describe_request(request), id=subject.id)
        return context.record_action(uow, review.action, approved_subject, review.note)


def _close_request(
    context: PageContext, uow: UnitOfWork, review: Review, status: ApprovalStatus
) -> None:
    close_approval_request(
        uow, review.subject_id, status=status, reviewer_id=context.staff_member.id, note=review.note
    )


def _apply_request(
    uow: UnitOfWork, request: ApprovalRequest, action: AnyAction, decision: Decision
) -> AuditSubject:
    """Apply decision in its requester's name. Raises state_conflict if its terms have changed."""
    subject = action.apply_decision(uow, decision)
    if (subject.user_id, subject.description) != (request.user_id, request.subject_description):
        raise ApiError(ErrorCode.STATE_CONFLICT, f"the subject of request_id={request.id} changed")
    record_audit_entry(
        uow,
        staff_member_id=request.requester_id,
        action=action.name,
        subject=subject,
        note=decision.note,
    )
    return subject
