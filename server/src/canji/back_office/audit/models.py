from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from canji.core.columns import create_enum_type
from canji.core.identifiers import generate_id


class AuditAction(StrEnum):
    RELEASE_TRANSACTION = auto()
    REJECT_TRANSACTION = auto()
    RECORD_RESTORED_PAYMENT = auto()
    RECORD_SEND_CONFLICT = auto()
    REQUERY_OPERATION = auto()
    APPROVE_LOAN = auto()
    REJECT_LOAN = auto()
    MATCH_REMITTANCE = auto()
    RELEASE_REMITTANCE = auto()
    ANSWER_TICKET = auto()
    CLOSE_TICKET = auto()
    APPROVE_DOCUMENT = auto()
    REJECT_DOCUMENT = auto()
    RECOVER_SUSPENSE = auto()
    WRITE_OFF_SUSPENSE = auto()
    REFUND_SUSPENSE = auto()
    FORFEIT_SUSPENSE = auto()
    RECORD_MOVEMENT = auto()
    FREEZE_CUSTOMER = auto()
    UNFREEZE_CUSTOMER = auto()
    DETACH_EMAIL = auto()
    CORRECT_EMAIL = auto()
    CORRECT_PHONE = auto()
    SECURE_ACCOUNT = auto()
    CREATE_PLAN = auto()
    UPDATE_PLAN = auto()
    PAUSE_ASSET = auto()
    RESUME_ASSET = auto()
    RESOLVE_SHORTFALL = auto()
    PAUSE_RAIL = auto()
    RESUME_RAIL = auto()

    REQUEST_APPROVAL = auto()
    GRANT_APPROVAL = auto()
    DECLINE_APPROVAL = auto()

    CREATE_STAFF = auto()
    RESET_STAFF = auto()
    DISABLE_STAFF = auto()
    CHANGE_ROLE = auto()

    SIGN_IN = auto()
    FAIL_SIGN_IN = auto()
    VIEW_CUSTOMER = auto()
    VIEW_DOCUMENT = auto()
    EXPORT_TRANSACTIONS = auto()


# These are the actions that change nothing.
ACCESS_ACTIONS = (
    AuditAction.SIGN_IN,
    AuditAction.FAIL_SIGN_IN,
    AuditAction.VIEW_CUSTOMER,
    AuditAction.VIEW_DOCUMENT,
    AuditAction.EXPORT_TRANSACTIONS,
)


class AuditEntry(SQLModel, table=True):
    """One decision or access. Database triggers refuse to update or delete a row."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        Index("ix_audit_entries_log", "created_at", "id"),
        Index("ix_audit_entries_user", "user_id", "created_at", "id"),
        Index("ix_audit_entries_staff_member", "staff_member_id", "created_at", "id"),
    )

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    # staff_member_id is None for a `canji staff` command.
    staff_member_id: UUID | None = Field(foreign_key="staff_members.id")
    action: AuditAction = Field(sa_type=create_enum_type(AuditAction))
    # subject_id is the id of the decided row, in the table that action implies.
    subject_id: UUID = Field(index=True)
    subject_description: str
    user_id: UUID | None = Field(foreign_key="users.id")
    note: str
    created_at: datetime
