from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from canji.core.identifiers import generate_id


class OutboxMessage(SQLModel, table=True):
    """An e-mail or SMS that no provider has accepted yet."""

    __tablename__ = "outbox_messages"

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    # destination is an e-mail address or an E.164 number.
    destination: str
    # subject is None for an SMS.
    subject: str | None
    text: str
    # due_at is the time of the next attempt, which is also the end of a worker's lease.
    due_at: datetime = Field(index=True)
    created_at: datetime
