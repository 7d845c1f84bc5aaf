from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from canji.core.columns import create_enum_type
from canji.core.identifiers import generate_id


class NotificationCategory(StrEnum):
    """Determines what resource_id names and which screen a tap opens."""

    TRANSACTION = auto()
    REMITTANCE = auto()
    LOAN = auto()
    SUPPORT = auto()
    IDENTITY = auto()
    SECURITY = auto()


class Notification(SQLModel, table=True):
    __tablename__ = "notifications"
    __table_args__ = (Index("ix_notifications_user", "user_id", "created_at", "id"),)

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    category: NotificationCategory = Field(sa_type=create_enum_type(NotificationCategory))
    resource_id: UUID | None
    title: str
    body: str
    is_read: bool = False
    is_push_due: bool = Field(default=True, index=True)
    created_at: datetime
