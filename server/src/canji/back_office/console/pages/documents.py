from collections.abc import Mapping

from fastapi import APIRouter, Response

from canji.accounts.uploads.models import Upload
from canji.back_office.audit.models import AuditAction
from canji.back_office.audit.service import AuditSubject
from canji.back_office.console.actions import Action, RowDecision
from canji.back_office.console.context import CurrentPageContext
from canji.back_office.console.decisions import submit_decision
from canji.back_office.console.labels import get_label
from canji.back_office.console.queue_page import render_queue
from canji.back_office.console.queues import DOCUMENT_QUEUE
from canji.back_office.staff.roles import StaffRole
from canji.core.schemas import Label
from canji.core.unit_of_work import UnitOfWork
from canji.money.identity.documents import approve_document, reject_document
from canji.money.identity.models import IdentityDocument, IdentityRecord

router = APIRouter(prefix="/documents")


class DocumentRejection(RowDecision):
    # reason is shown to the customer, unlike note.
    reason: Label


@router.get("")
def render_documents(context: CurrentPageContext) -> Response:
    return render_queue(context, DOCUMENT_QUEUE, _load_details)


@router.post("")
def decide_document(context: CurrentPageContext) -> Response:
    return submit_decision(context, ACTIONS, render_documents)


def _load_details(uow: UnitOfWork, document: IdentityDocument) -> Mapping[str, object]:
    return {
        "upload": uow.session.get_one(Upload, document.upload_id),
        "identity": uow.session.get(IdentityRecord, document.user_id),
    }


def _apply_approval(uow: UnitOfWork, approval: RowDecision) -> AuditSubject:
    return _describe_document(approve_document(uow, approval.subject_id))


def _apply_rejection(uow: UnitOfWork, rejection: DocumentRejection) -> AuditSubject:
    return _describe_document(reject_document(uow, rejection.subject_id, reason=rejection.reason))


def _describe_document(document: IdentityDocument) -> AuditSubject:
    return AuditSubject(document.id, document.user_id, get_label(document.document_type))


ACTIONS = (
    Action(
        AuditAction.APPROVE_DOCUMENT,
        RowDecision,
        _apply_approval,
        roles={StaffRole.COMPLIANCE},
        needs_approval=False,
    ),
    Action(
        AuditAction.REJECT_DOCUMENT,
        DocumentRejection,
        _apply_rejection,
        roles={StaffRole.COMPLIANCE},
        needs_approval=False,
    ),
)
