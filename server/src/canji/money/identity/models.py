from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from canji.core.columns import create_enum_type
from canji.core.identifiers import generate_id
from canji.integrations.identity.protocol import IdNumberType

IS_CURRENT_RECORD = text("superseded_at IS NULL")


class IdentityRecord(SQLModel, table=True):
    """A passed tier 1 check. The BVN or NIN itself is never stored."""

    __tablename__ = "identity_records"
    __table_args__ = (
        Index(
            "uq_identity_records_current_digest",
            "id_number_digest",
            unique=True,
            sqlite_where=IS_CURRENT_RECORD,
            postgresql_where=IS_CURRENT_RECORD,
        ),
        Index("ix_identity_records_date_of_birth", "date_of_birth", "id_type"),
    )

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    date_of_birth: date
    id_type: IdNumberType = Field(sa_type=create_enum_type(IdNumberType))
    id_number_digest: str = Field(index=True)
    id_number_last_digits: str
    created_at: datetime
    # superseded_at is set when the owner of a deleted account verifies a new account with the same
    # number.
    superseded_at: datetime | None = None


class IdentityDocumentType(StrEnum):
    NATIONAL_ID = auto()
    PASSPORT = auto()
    DRIVERS_LICENCE = auto()
    VOTERS_CARD = auto()


class IdentityDocumentStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()


class IdentityDocument(SQLModel, table=True):
    """An application for tier 2."""

    __tablename__ = "identity_documents"
    __table_args__ = (
        Index("ix_identity_documents_user", "user_id", "created_at", "id"),
        Index("ix_identity_documents_status", "status", "created_at", "id"),
    )

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    upload_id: UUID = Field(foreign_key="uploads.id", index=True)
    document_type: IdentityDocumentType = Field(sa_type=create_enum_type(IdentityDocumentType))
    status: IdentityDocumentStatus = Field(
        default=IdentityDocumentStatus.PENDING, sa_type=create_enum_type(IdentityDocumentStatus)
    )
    rejection_reason: str | None = None
    created_at: datetime
    decided_at: datetime | None = None
