from datetime import date, datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from canji.core.columns import create_enum_type
from canji.core.identifiers import generate_id

# TermColumns has the values that creating and editing both store. Their type is Any, because they
# are passed by name.
TermColumns = dict[str, Any]


class Instruction(SQLModel):
    """The columns that orders, schedules and cash-out rules share."""

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    # This copies User.authorization_version when the PIN approves the terms. Nothing runs while the
    # two differ.
    authorization_version: int
    created_at: datetime
    # ended_at is None while the instruction can still run.
    ended_at: datetime | None = None


class BlockReason(StrEnum):
    """Why an occurrence did not run."""

    ACCOUNT_FROZEN = auto()
    APPROVAL_REQUIRED = auto()
    PIN_LOCKED = auto()

    ABOVE_MAXIMUM = auto()
    BELOW_MINIMUM = auto()
    DAILY_LIMIT_EXCEEDED = auto()
    INSUFFICIENT_FUNDS = auto()
    LIQUIDITY_UNAVAILABLE = auto()
    PRICES_STALE = auto()
    RATE_BELOW_MINIMUM = auto()
    SERVICE_UNAVAILABLE = auto()

    BANK_ACCOUNT_REMOVED = auto()
    PLAN_REMOVED = auto()
    PRICE_INCREASED = auto()
    RECIPIENT_NOT_FOUND = auto()

    # No worker attempted the occurrence within MAX_OCCURRENCE_AGE.
    DEADLINE_MISSED = auto()


class EventType(StrEnum):
    CREATED = auto()
    EDITED = auto()
    APPROVED = auto()
    PAUSED = auto()
    RESUMED = auto()
    EXECUTED = auto()
    # An attempt failed, and the occurrence can still run.
    BLOCKED = auto()
    SKIPPED = auto()
    STOPPED = auto()
    EXPIRED = auto()


class InstructionEvent(SQLModel, table=True):
    """One line of an instruction's history."""

    __tablename__ = "instruction_events"
    __table_args__ = (Index("ix_instruction_events_history", "instruction_id", "created_at", "id"),)

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    # instruction_id is the id of an order, schedule or cash-out rule.
    instruction_id: UUID
    type: EventType = Field(sa_type=create_enum_type(EventType))
    # reason is None if the user caused the event.
    reason: BlockReason | None = Field(sa_type=create_enum_type(BlockReason))
    # transaction_id is set for type=executed.
    transaction_id: UUID | None = Field(foreign_key="transactions.id")
    # run_date is the occurrence of a schedule.
    run_date: date | None
    # For a cash-out rule, deposit_id is the deposit's transaction. Each deposit has one outcome.
    deposit_id: UUID | None = Field(foreign_key="transactions.id", unique=True)
    created_at: datetime
