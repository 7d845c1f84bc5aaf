from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field, SQLModel

from canji.core.assets import AssetCode
from canji.core.columns import DecimalText, create_enum_type
from canji.core.identifiers import generate_id


class PaymentRequestStatus(StrEnum):
    OPEN = auto()
    # The requester is frozen.
    PAUSED = auto()
    # The transfer that pays the request is held for review.
    PROCESSING = auto()
    PAID = auto()
    DECLINED = auto()
    CANCELLED = auto()
    EXPIRED = auto()


class PaymentRequest(SQLModel, table=True):
    """A request by user_id to be paid. records.py derives its status."""

    __tablename__ = "payment_requests"
    __table_args__ = (
        Index("ix_payment_requests_user", "user_id", "created_at", "id"),
        Index("ix_payment_requests_payer", "payer_id", "expires_at"),
        UniqueConstraint("user_id", "idempotency_key"),
    )

    # The id is the secret part of a link, so it is fully random instead of time-ordered.
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    # payer_id is None for a link, which any customer can pay.
    payer_id: UUID | None = Field(default=None, foreign_key="users.id")
    # Both are the numbers at created_at, so that an old request does not reveal a new one. Both are
    # None for a link.
    requester_phone: str | None = None
    payer_phone: str | None = None
    asset_code: AssetCode = Field(sa_type=create_enum_type(AssetCode))
    amount: Decimal = Field(sa_type=DecimalText)
    note: str | None
    # DECLINED or CANCELLED, once either user has closed the request.
    closed_status: PaymentRequestStatus | None = Field(
        default=None, sa_type=create_enum_type(PaymentRequestStatus)
    )
    # transaction_id names the debit of the latest transfer. It is replaced only after a reversal.
    transaction_id: UUID | None = Field(default=None, foreign_key="transactions.id")
    idempotency_key: UUID | None
    created_at: datetime
    expires_at: datetime


class RequesterBlock(SQLModel, table=True):
    """Prevents requester_id from addressing requests to user_id."""

    __tablename__ = "requester_blocks"
    __table_args__ = (UniqueConstraint("user_id", "requester_id"),)

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    requester_id: UUID = Field(foreign_key="users.id")
    # These are the name and number that the blocked request showed.
    display_name: str
    phone: str
    created_at: datetime
