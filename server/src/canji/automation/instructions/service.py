"""What every kind of instruction does. The functions that write need its user locked."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from typing import TypeVar
from uuid import UUID

from sqlmodel import col, select

from canji.accounts.notifications.models import NotificationCategory
from canji.accounts.notifications.service import notify_user
from canji.accounts.users.ownership import get_row
from canji.accounts.users.service import lock_user
from canji.automation.instructions.models import (
    BlockReason,
    EventType,
    Instruction,
    InstructionEvent,
)
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork

# MAX_OPEN_COUNT applies separately to a user's orders, schedules and price alerts.
MAX_OPEN_COUNT = 20

InstructionT = TypeVar("InstructionT", bound=Instruction)


def list_open_instructions(
    uow: UnitOfWork, table: type[InstructionT], user_id: UUID
) -> Sequence[InstructionT]:
    """Return the instructions of user_id that have not ended, newest first."""
    return uow.session.exec(
        select(table)
        .where(table.user_id == user_id, col(table.ended_at).is_(None))
        .order_by(col(table.id).desc())
    ).all()


def enforce_open_limit(open_count: int) -> None:
    """Raises instruction_limit_reached if open_count leaves no room for one more."""
    if open_count >= MAX_OPEN_COUNT:
        raise ApiError(
            ErrorCode.INSTRUCTION_LIMIT_REACHED,
            f"open_count={open_count} has reached max_open_count={MAX_OPEN_COUNT}",
            limit=Decimal(MAX_OPEN_COUNT),
        )


def lock_instruction(
    uow: UnitOfWork, table: type[InstructionT], instruction_id: UUID, *, user_id: UUID
) -> InstructionT:
    """Lock user_id, then read their instruction. Raises not_found."""
    lock_user(uow, user_id)
    return get_row(uow, table, instruction_id, user_id=user_id)


def require_open_instruction(instruction: Instruction) -> None:
    """Raises state_conflict."""
    if instruction.ended_at is not None:
        raise ApiError(ErrorCode.STATE_CONFLICT, f"instruction_id={instruction.id} has ended")


def record_event(
    uow: UnitOfWork,
    instruction: Instruction,
    event_type: EventType,
    *,
    reason: BlockReason | None = None,
    transaction_id: UUID | None = None,
    run_date: date | None = None,
    deposit_id: UUID | None = None,
) -> None:
    """Append to the history of instruction, and make an open app reload it."""
    uow.session.add(
        InstructionEvent(
            user_id=instruction.user_id,
            instruction_id=instruction.id,
            type=event_type,
            reason=reason,
            transaction_id=transaction_id,
            run_date=run_date,
            deposit_id=deposit_id,
            created_at=uow.now,
        )
    )
    uow.publish_topics(instruction.user_id, Topic.INSTRUCTIONS)


def notify_instruction(uow: UnitOfWork, instruction: Instruction, *, title: str, body: str) -> None:
    """Send the user a notification that opens instruction."""
    notify_user(
        uow,
        instruction.user_id,
        category=NotificationCategory.INSTRUCTION,
        resource_id=instruction.id,
        title=title,
        body=body,
    )
