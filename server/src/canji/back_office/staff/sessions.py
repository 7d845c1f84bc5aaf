"""A staff session is a random token whose digest is stored. Deleting the row revokes it."""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete, select

from canji.back_office.staff.models import StaffMember, StaffSession
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork

STAFF_SESSION_LIFETIME = timedelta(hours=8)


def create_staff_session(uow: UnitOfWork, staff_member_id: UUID) -> str:
    """Start a session and return its token. Deletes the member's expired sessions."""
    uow.session.exec(
        delete(StaffSession).where(
            col(StaffSession.staff_member_id) == staff_member_id,
            col(StaffSession.expires_at) <= uow.now,
        )
    )
    token = secrets.token_urlsafe()
    uow.insert_row(
        StaffSession(
            token_digest=_compute_token_digest(token),
            staff_member_id=staff_member_id,
            expires_at=uow.now + STAFF_SESSION_LIFETIME,
        )
    )
    return token


def authenticate_staff_token(uow: UnitOfWork, token: str) -> StaffMember:
    """Raises unauthenticated for an unknown, revoked or expired token."""
    staff_member = uow.session.exec(
        select(StaffMember)
        .join(StaffSession)
        .where(
            StaffSession.token_digest == _compute_token_digest(token),
            StaffSession.expires_at > uow.now,
        )
    ).first()
    if staff_member is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "staff session is unknown, revoked or expired")
    return staff_member


def revoke_staff_token(uow: UnitOfWork, token: str) -> None:
    token_digest = _compute_token_digest(token)
    uow.session.exec(delete(StaffSession).where(col(StaffSession.token_digest) == token_digest))


def revoke_staff_sessions(uow: UnitOfWork, staff_member_id: UUID) -> None:
    uow.session.exec(
        delete(StaffSession).where(col(StaffSession.staff_member_id) == staff_member_id)
    )


def _compute_token_digest(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
