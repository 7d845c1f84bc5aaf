from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import JSON, Index, text
from sqlmodel import Field, SQLModel

from canji.back_office.audit.models import AuditAction
from canji.core.columns import create_enum_type
from canji.core.identifiers import generate_id

IS_WAITING = text("status = 'waiting'")


class ApprovalStatus(StrEnum):
    WAITING = auto()
    APPROVED = auto()
    DECLINED = auto()


class ApprovalRequest(SQLModel, table=True):
    """A staff decision that takes effect only when a second staff member approves it."""

    __tablename__ = "approval_requests"
    __table_args__ = (
        Index("ix_approval_requests_queue", "status", "created_at", "id"),
        Index(
            "uq_approval_requests_waiting",
            "fingerprint",
            unique=True,
            sqlite_where=IS_WAITING,
            postgresql_where=IS_WAITING,
        ),
    )

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    action: AuditAction = Field(sa_type=create_enum_type(AuditAction))
    # form has the submitted fields, which approval parses and applies.
    form: dict[str, str] = Field(sa_type=JSON)
    # fingerprint is a digest of form without its note, so that one decision cannot wait twice.
    fingerprint: str
    subject_id: UUID
    subject_description: str
    user_id: UUID | None = Field(foreign_key="users.id", index=True)
    requester_id: UUID = Field(foreign_key="staff_members.id")
    status: ApprovalStatus = Field(
        default=ApprovalStatus.WAITING, sa_type=create_enum_type(ApprovalStatus)
    )
    created_at: datetime

    # reviewer_id is None while status is waiting.
    reviewer_id: UUID | None = Field(default=None, foreign_key="staff_members.id")
    review_note: str | None = None
    reviewed_at: datetime | None = None
