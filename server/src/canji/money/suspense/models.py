from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from canji.core.assets import AssetCode
from canji.core.columns import DecimalText, create_enum_type
from canji.core.identifiers import generate_id


class SuspenseReason(StrEnum):
    CREDIT_AFTER_DELETION = auto()
    SUCCESS_AFTER_REVERSAL = auto()
    CHARGEBACK_SHORTFALL = auto()
    UNKNOWN_CUSTOMER = auto()
    BLACKLISTED_ADDRESS = auto()
    WON_APPEAL = auto()


class SuspenseStatus(StrEnum):
    OPEN = auto()
    # The amount was taken from the user's available balance.
    RECOVERED = auto()
    WRITTEN_OFF = auto()
    # Staff paid the amount back: into the wallet for reason=won_appeal, and otherwise outside it.
    REFUNDED = auto()
    FORFEITED = auto()


class SuspenseItem(SQLModel, table=True):
    """Money that moved at a provider but could not be posted to a user. Staff resolve it."""

    __tablename__ = "suspense_items"
    __table_args__ = (Index("ix_suspense_items_queue", "status", "created_at", "id"),)

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    reason: SuspenseReason = Field(sa_type=create_enum_type(SuspenseReason))
    # Both are None for reason=unknown_customer.
    user_id: UUID | None = Field(default=None, foreign_key="users.id", index=True)
    transaction_id: UUID | None = Field(default=None, foreign_key="transactions.id", index=True)
    # Both are set only for reason=unknown_customer.
    bank_deposit_id: str | None = Field(default=None, unique=True)
    sender_name: str | None = None
    asset_code: AssetCode = Field(sa_type=create_enum_type(AssetCode))
    # amount is positive when the platform owes the user, negative when the user owes the platform.
    amount: Decimal = Field(sa_type=DecimalText)
    status: SuspenseStatus = Field(
        default=SuspenseStatus.OPEN, sa_type=create_enum_type(SuspenseStatus)
    )
    created_at: datetime
