"""Changes that concern all of a locked user's instructions."""

from collections.abc import Collection
from uuid import UUID

from canji.accounts.users.models import User
from canji.accounts.users.service import require_active_user
from canji.automation.alerts.service import cancel_alert, list_open_alerts
from canji.automation.cash_outs.models import CashOutRule
from canji.automation.cash_outs.service import stop_rule
from canji.automation.instructions.models import EventType, Instruction
from canji.automation.instructions.service import list_open_instructions, record_event
from canji.automation.orders.models import Order
from canji.automation.overview.listing import INSTRUCTION_TABLES
from canji.automation.schedules.models import Schedule
from canji.automation.schedules.service import (
    is_occurrence_waiting,
    retry_occurrence,
    stop_schedule,
)
from canji.core.job_queue import JobName
from canji.core.unit_of_work import UnitOfWork


def approve_instructions(uow: UnitOfWork, user: User, *, instruction_ids: Collection[UUID]) -> None:
    """Let the waiting ones of instruction_ids run again. Raises account_frozen."""
    require_active_user(user)
    for table in INSTRUCTION_TABLES:
        for instruction in list_open_instructions(uow, table, user.id):
            is_waiting = instruction.authorization_version != user.authorization_version
            if is_waiting and instruction.id in instruction_ids:
                _approve_instruction(uow, user, instruction)


def count_recurring_instructions(uow: UnitOfWork, user_id: UUID) -> int:
    """Count the schedules and cash-out rules that deleting the account would stop."""
    schedules = list_open_instructions(uow, Schedule, user_id)
    return len(schedules) + len(list_open_instructions(uow, CashOutRule, user_id))


def stop_instructions_for_deletion(uow: UnitOfWork, user: User) -> None:
    """End everything but orders. An open order holds funds, so it prevents the deletion."""
    for schedule in list_open_instructions(uow, Schedule, user.id):
        stop_schedule(uow, schedule)
    for rule in list_open_instructions(uow, CashOutRule, user.id):
        stop_rule(uow, rule)
    for alert in list_open_alerts(uow, user.id):
        cancel_alert(uow, alert)


def _approve_instruction(uow: UnitOfWork, user: User, instruction: Instruction) -> None:
    instruction.authorization_version = user.authorization_version
    record_event(uow, instruction, EventType.APPROVED)
    if isinstance(instruction, Order):
        instruction.last_block_reason = None
        uow.enqueue_job(JobName.FILL_ORDERS)
    elif isinstance(instruction, Schedule) and is_occurrence_waiting(uow, instruction):
        retry_occurrence(uow, instruction)
