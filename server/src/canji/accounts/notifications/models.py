from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from canji.core.columns import create_enum_type
from canji.core.identifiers import generate_id
from canji.integrations.push.protocol import PushPlatform


class NotificationCategory(StrEnum):
    """Determines what resource_id names and which screen a tap opens."""

    TRANSACTION = auto()
    PAYMENT_REQUEST = auto()
    INSTRUCTION = auto()
    PRICE_ALERT = auto()
    REMITTANCE = auto()
    LOAN = auto()
    SUPPORT = auto()
    IDENTITY = auto()
    SECURITY = auto()

    @property
    def is_required(self) -> bool:
        """True if a user cannot turn off the pushes of this category."""
        return self is NotificationCategory.SECURITY


class Notification(SQLModel, table=True):
    __tablename__ = "notifications"
    __table_args__ = (
        Index("ix_notifications_user", "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", "is_read"),
    )

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    category: NotificationCategory = Field(sa_type=create_enum_type(NotificationCategory))
    resource_id: UUID | None
    title: str
    body: str
    is_read: bool = False
    # push_due_at is the time of the next push attempt, or None if there will be none.
    push_due_at: datetime | None = Field(default=None, index=True)
    created_at: datetime


class MutedCategory(SQLModel, table=True):
    """A category that reaches the user's inbox but is not pushed."""

    __tablename__ = "muted_categories"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    category: NotificationCategory = Field(
        sa_type=create_enum_type(NotificationCategory), primary_key=True
    )


class PushDevice(SQLModel, table=True):
    """The device token of a session. It is deleted with the session."""

    __tablename__ = "push_devices"

    session_id: UUID = Field(foreign_key="user_sessions.id", ondelete="CASCADE", primary_key=True)
    platform: PushPlatform = Field(sa_type=create_enum_type(PushPlatform))
    device_token: str = Field(index=True)
    # hides_amounts is True while the device hides balances.
    hides_amounts: bool = False
