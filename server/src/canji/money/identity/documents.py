"""Tier 2: an ID document that staff approve."""

from uuid import UUID

from sqlmodel import col, select

from canji.accounts.notifications.models import NotificationCategory
from canji.accounts.notifications.service import notify_user
from canji.accounts.uploads.service import attach_upload
from canji.accounts.users.models import User
from canji.accounts.users.ownership import lock_row
from canji.accounts.users.service import lock_user
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork
from canji.money.identity.models import (
    IdentityDocument,
    IdentityDocumentStatus,
    IdentityDocumentType,
)
from canji.money.identity.tiers import require_upgradable_tier, upgrade_tier


def find_latest_document(uow: UnitOfWork, user_id: UUID) -> IdentityDocument | None:
    return uow.session.exec(
        select(IdentityDocument)
        .where(IdentityDocument.user_id == user_id)
        .order_by(col(IdentityDocument.created_at).desc(), col(IdentityDocument.id).desc())
        .limit(1)
    ).first()


def submit_document(
    uow: UnitOfWork, user_id: UUID, *, document_type: IdentityDocumentType, upload_id: UUID
) -> IdentityDocument:
    """Queue an upload for review.

    Raises account_frozen, not_found, and state_conflict unless the user has tier 1 and no pending
    document.
    """
    require_upgradable_tier(lock_user(uow, user_id), 2)
    previous = find_latest_document(uow, user_id)
    if previous is not None and previous.status is IdentityDocumentStatus.PENDING:
        raise ApiError(ErrorCode.STATE_CONFLICT, f"document_id={previous.id} has status=pending")

    attach_upload(uow, user_id=user_id, upload_id=upload_id)
    document = IdentityDocument(
        user_id=user_id, upload_id=upload_id, document_type=document_type, created_at=uow.now
    )
    uow.insert_row(document)
    uow.publish_topics(user_id, Topic.IDENTITY)
    return document


def approve_document(uow: UnitOfWork, document_id: UUID) -> IdentityDocument:
    """Move the document's user to tier 2.

    Raises not_found, and state_conflict if the decision was already made.
    """
    document, user = _record_decision(uow, document_id, IdentityDocumentStatus.APPROVED)
    upgrade_tier(uow, user, 2)
    return document


def reject_document(uow: UnitOfWork, document_id: UUID, *, reason: str) -> IdentityDocument:
    """Let the user submit another document. The user sees reason.

    Raises not_found, and state_conflict if the decision was already made.
    """
    document, user = _record_decision(uow, document_id, IdentityDocumentStatus.REJECTED)
    document.rejection_reason = reason
    uow.publish_topics(user.id, Topic.IDENTITY)
    notify_user(
        uow,
        user.id,
        category=NotificationCategory.IDENTITY,
        title="We couldn’t accept your ID",
        body=reason,
    )
    return document


def _record_decision(
    uow: UnitOfWork, document_id: UUID, status: IdentityDocumentStatus
) -> tuple[IdentityDocument, User]:
    document = lock_row(uow, IdentityDocument, document_id)
    if document.status is not IdentityDocumentStatus.PENDING:
        message = f"document_id={document_id} has status={document.status}"
        raise ApiError(ErrorCode.STATE_CONFLICT, message)
    document.status = status
    document.decided_at = uow.now
    return document, uow.session.get_one(User, document.user_id)
