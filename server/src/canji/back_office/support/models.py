from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from canji.core.columns import create_enum_type
from canji.core.identifiers import generate_id


class TicketStatus(StrEnum):
    # The ticket is waiting for staff.
    OPEN = auto()
    # The ticket is waiting for the customer.
    ANSWERED = auto()
    CLOSED = auto()


class MessageAuthor(StrEnum):
    CUSTOMER = auto()
    STAFF = auto()


class SupportTicket(SQLModel, table=True):
    __tablename__ = "support_tickets"
    __table_args__ = (
        Index("ix_support_tickets_user", "user_id", "created_at", "id"),
        Index("ix_support_tickets_queue", "status", "opened_at", "id"),
    )

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    subject: str
    # body is a copy of the first message, so that a list needs one query.
    body: str
    transaction_id: UUID | None = Field(foreign_key="transactions.id")
    status: TicketStatus = Field(default=TicketStatus.OPEN, sa_type=create_enum_type(TicketStatus))
    message_count: int = 0
    created_at: datetime
    # opened_at is when status last became open. A follow-up does not move the ticket back in the
    # staff queue.
    opened_at: datetime
    updated_at: datetime


class TicketMessage(SQLModel, table=True):
    __tablename__ = "ticket_messages"

    ticket_id: UUID = Field(foreign_key="support_tickets.id", primary_key=True)
    # sequence_number is the zero-based index of the message in its thread.
    sequence_number: int = Field(primary_key=True)
    author: MessageAuthor = Field(sa_type=create_enum_type(MessageAuthor))
    body: str
    upload_id: UUID | None = Field(foreign_key="uploads.id", index=True)
    # request_fingerprint identifies the customer's request, so that a retry adds no second message.
    request_fingerprint: str | None = Field(default=None, index=True)
    created_at: datetime
