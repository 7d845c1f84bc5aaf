from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from canji.core.assets import Network
from canji.core.columns import DecimalText, create_enum_type
from canji.core.money import ZERO


class Rail(StrEnum):
    PAYOUTS = auto()
    CHAINS = auto()
    BILLS = auto()
    # A transfer between customers is an operation only if it was held.
    TRANSFERS = auto()


class DispatchState(StrEnum):
    HELD = auto()
    QUEUED = auto()
    # This state is set before the provider call, so the provider may or may not have received the
    # operation.
    SUBMITTED = auto()
    FINISHED = auto()


class Operation(SQLModel, table=True):
    """The dispatch state of a debit that a provider must carry out."""

    __tablename__ = "operations"
    __table_args__ = (
        Index("ix_operations_due", "rail", "due_at"),
        Index("ix_operations_recheck", "rail", "recheck_at"),
        Index("ix_operations_state", "state", "created_at", "id"),
    )

    id: UUID = Field(foreign_key="transactions.id", primary_key=True)
    rail: Rail = Field(sa_type=create_enum_type(Rail))
    # network is set for rail=chains.
    network: Network | None = Field(default=None, sa_type=create_enum_type(Network))
    state: DispatchState = Field(sa_type=create_enum_type(DispatchState))
    attempt_count: int = 0
    # The backoff counts the attempts after this one.
    backoff_start_attempt: int = 0
    # due_at is when a worker can next claim the operation: a retry time, or the end of a worker's
    # lease. It is None while the operation is held and once it has finished.
    due_at: datetime | None
    # last_submitted_at is the start of the last attempt that was allowed to submit.
    last_submitted_at: datetime | None = None
    # recheck_at is when the provider is next asked whether the result of a finished operation has
    # changed.
    recheck_at: datetime | None = None
    # provider_fee is the total that has been posted as the provider's charge.
    provider_fee: Decimal = Field(default=ZERO, sa_type=DecimalText)
    created_at: datetime


class RiskReason(StrEnum):
    LARGE_AMOUNT = auto()
    LARGE_SEND_TOTAL = auto()
    RECENT_PIN_RESET = auto()
    RECENT_EMAIL_CHANGE = auto()
    RECENT_PHONE_CHANGE = auto()
    HIGH_FREQUENCY = auto()
    RESTORED_BACKUP = auto()
    # The node does not show whether a signed send was paid.
    UNKNOWN_OUTCOME = auto()


class HoldStatus(StrEnum):
    WAITING = auto()
    RELEASED = auto()
    REJECTED = auto()


class RiskHold(SQLModel, table=True):
    __tablename__ = "risk_holds"
    __table_args__ = (Index("ix_risk_holds_queue", "status", "created_at", "id"),)

    id: UUID = Field(foreign_key="transactions.id", primary_key=True)
    reason: RiskReason = Field(sa_type=create_enum_type(RiskReason))
    status: HoldStatus = Field(default=HoldStatus.WAITING, sa_type=create_enum_type(HoldStatus))
    created_at: datetime
