"""Attempts a schedule's due occurrence, and decides what follows a failure."""

from datetime import timedelta
from functools import partial
from uuid import UUID

from canji.accounts.users.service import lock_users
from canji.automation.instructions.models import BlockReason, EventType
from canji.automation.instructions.occurrences import run_occurrence
from canji.automation.instructions.service import record_event
from canji.automation.schedules import notices
from canji.automation.schedules.bill_plans import PlanCheck
from canji.automation.schedules.debits import write_payment
from canji.automation.schedules.models import Schedule
from canji.automation.schedules.recurrence import ONE_DAY, get_run_time
from canji.automation.schedules.service import set_occurrence, skip_occurrence, stop_schedule
from canji.core.clock import get_lagos_date, get_lagos_day_end
from canji.core.unit_of_work import UnitOfWork

RETRY_INTERVAL = timedelta(minutes=5)
# After one of these reasons, no later occurrence could be paid either.
PERMANENT_REASONS = (BlockReason.BANK_ACCOUNT_REMOVED, BlockReason.RECIPIENT_NOT_FOUND)


def run_schedule(uow: UnitOfWork, snapshot: Schedule, plan_check: PlanCheck) -> None:
    """Attempt the schedule if it is still due. plan_check is for the payment of snapshot."""
    lock_users(uow, list(filter(None, (snapshot.user_id, snapshot.recipient_id))))
    schedule = uow.session.get_one(Schedule, snapshot.id)
    # After an edit, the next run of the job checks the new plan and locks the new recipient.
    if not _is_due(uow, schedule) or schedule.payment_json != snapshot.payment_json:
        return
    _skip_expired_occurrences(uow, schedule)
    if not _is_due(uow, schedule):
        return

    run_date = schedule.run_date
    result = run_occurrence(
        uow,
        schedule,
        run_date.isoformat(),
        partial(write_payment, schedule=schedule, plan_check=plan_check),
        recipient_id=schedule.recipient_id,
    )
    if isinstance(result, UUID):
        record_event(uow, schedule, EventType.EXECUTED, transaction_id=result, run_date=run_date)
        set_occurrence(schedule, run_date + ONE_DAY)
    elif result in PERMANENT_REASONS:
        stop_schedule(uow, schedule, result)
        notices.notify_stop(uow, schedule, result)
    else:
        _postpone_occurrence(uow, schedule, result)


def _is_due(uow: UnitOfWork, schedule: Schedule) -> bool:
    return schedule.due_at is not None and schedule.due_at <= uow.now


def _skip_expired_occurrences(uow: UnitOfWork, schedule: Schedule) -> None:
    """Each gets a line of history, and the last one a notification."""
    reason = None
    while schedule.deadline_at <= uow.now:
        reason = schedule.last_block_reason or BlockReason.DEADLINE_MISSED
        skip_occurrence(uow, schedule, reason)
    if reason is not None:
        notices.notify_skip(uow, schedule, reason)


def _postpone_occurrence(uow: UnitOfWork, schedule: Schedule, reason: BlockReason) -> None:
    if reason is BlockReason.PRICE_INCREASED:
        # Only an edit can approve the price, and the bill is owed until the next one is.
        next_date = schedule.recurrence.get_first_date(schedule.run_date + ONE_DAY)
        schedule.due_at = schedule.deadline_at = get_run_time(next_date)
    else:
        schedule.deadline_at = min(schedule.deadline_at, get_lagos_day_end(get_lagos_date(uow.now)))
        schedule.due_at = min(schedule.deadline_at, uow.now + RETRY_INTERVAL)

    if reason is not schedule.last_block_reason:
        schedule.last_block_reason = reason
        record_event(uow, schedule, EventType.BLOCKED, reason=reason, run_date=schedule.run_date)
        notices.notify_block(uow, schedule, reason)
