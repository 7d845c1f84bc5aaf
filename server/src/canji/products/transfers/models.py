from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel


class Transfer(SQLModel, table=True):
    """Links the sender's send transaction, whose id it shares, to the recipient's receive."""

    __tablename__ = "transfers"

    id: UUID = Field(foreign_key="transactions.id", primary_key=True)
    recipient_id: UUID = Field(foreign_key="users.id")
    # sender_name is the counterparty that the recipient sees.
    sender_name: str
    # credit_transaction_id is None until the recipient is credited.
    credit_transaction_id: UUID | None = Field(default=None, foreign_key="transactions.id")


class RecentRecipient(SQLModel, table=True):
    """A customer whom user_id has paid by phone number."""

    __tablename__ = "recent_recipients"
    __table_args__ = (Index("ix_recent_recipients_user", "user_id", "last_paid_at"),)

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    recipient_id: UUID = Field(foreign_key="users.id", primary_key=True)
    last_paid_at: datetime
