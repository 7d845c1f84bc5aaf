from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, Text
from sqlmodel import Field

from canji.automation.instructions.models import BlockReason, Instruction
from canji.automation.schedules.payments import PAYMENT_ADAPTER, ScheduledPayment
from canji.automation.schedules.recurrence import Frequency, Recurrence
from canji.core.columns import create_enum_type


class ScheduleStatus(StrEnum):
    ACTIVE = auto()
    PAUSED = auto()
    STOPPED = auto()


class Schedule(Instruction, table=True):
    """A payment that repeats. The app calls it a repeat."""

    __tablename__ = "schedules"
    __table_args__ = (Index("ix_schedules_user", "user_id", "ended_at"),)

    status: ScheduleStatus = Field(
        default=ScheduleStatus.ACTIVE, sa_type=create_enum_type(ScheduleStatus)
    )
    payment_json: str = Field(sa_type=Text)
    # A transfer follows the customer, because a phone number can pass to someone else.
    recipient_id: UUID | None = Field(foreign_key="users.id")
    frequency: Frequency = Field(sa_type=create_enum_type(Frequency))
    start_date: date
    day_of_month: int

    # run_date is the next occurrence. The columns from here on are set by set_occurrence.
    run_date: date = Field(default=None)
    # due_at is the time of the next attempt. It is None unless status is active.
    due_at: datetime | None = Field(default=None, index=True)
    # From deadline_at on, the occurrence is skipped instead of attempted.
    deadline_at: datetime = Field(default=None)
    # funds_check_at is the time of the advance check of funds. It is None once that is done.
    funds_check_at: datetime | None = Field(default=None, index=True)
    # last_block_reason says why the latest attempt failed. The user is told of each new reason
    # once.
    last_block_reason: BlockReason | None = Field(
        default=None, sa_type=create_enum_type(BlockReason)
    )

    @property
    def payment(self) -> ScheduledPayment:
        return PAYMENT_ADAPTER.validate_json(self.payment_json)

    @property
    def recurrence(self) -> Recurrence:
        return Recurrence(self.frequency, self.start_date, self.day_of_month)
