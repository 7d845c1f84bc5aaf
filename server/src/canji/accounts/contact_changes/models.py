from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import Field, SQLModel

from canji.core.columns import create_enum_type
from canji.core.identifiers import generate_id


class ContactKind(StrEnum):
    EMAIL = auto()
    PHONE = auto()


class FormerContact(SQLModel, table=True):
    """A replaced phone number or e-mail address, by which staff can find a stolen account."""

    __tablename__ = "former_contacts"

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    kind: ContactKind = Field(sa_type=create_enum_type(ContactKind))
    value: str = Field(index=True)
    was_verified: bool
    replaced_at: datetime
