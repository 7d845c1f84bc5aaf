"""What a user does with a schedule. Each function needs the user locked."""

from datetime import date, timedelta
from uuid import UUID

from canji.accounts.users.models import User
from canji.accounts.users.ownership import get_row
from canji.automation.instructions.models import BlockReason, EventType, TermColumns
from canji.automation.instructions.occurrences import MAX_OCCURRENCE_AGE
from canji.automation.instructions.service import (
    enforce_open_limit,
    list_open_instructions,
    record_event,
    require_open_instruction,
)
from canji.automation.schedules.models import Schedule, ScheduleStatus
from canji.automation.schedules.notices import email_terms
from canji.automation.schedules.recurrence import (
    ONE_DAY,
    get_first_future_date,
    get_run_time,
)
from canji.automation.schedules.resolution import ResolvedPayment
from canji.automation.schedules.schemas import ScheduleRequest
from canji.core.clock import get_lagos_date, get_lagos_day_end
from canji.core.errors import ApiError, ErrorCode
from canji.core.job_queue import JobName
from canji.core.unit_of_work import UnitOfWork

FUNDS_CHECK_LEAD_TIME = timedelta(days=1)
MAX_START_DELAY = timedelta(days=366)


def create_schedule(
    uow: UnitOfWork, user: User, *, request: ScheduleRequest, resolved: ResolvedPayment
) -> Schedule:
    """Start at the first occurrence whose run time is still to come.

    Raises instruction_limit_reached and validation_failed.
    """
    enforce_open_limit(len(list_open_instructions(uow, Schedule, user.id)))
    _validate_start_date(uow, request.start_date)
    columns = _build_columns(user, request, resolved)
    schedule = Schedule(**columns, user_id=user.id, created_at=uow.now)
    set_occurrence(schedule, get_first_future_date(uow.now))
    uow.insert_row(schedule)
    record_event(uow, schedule, EventType.CREATED)
    email_terms(uow, user, schedule, subject="You set up a repeating payment")
    return schedule


def edit_schedule(
    uow: UnitOfWork,
    user: User,
    *,
    schedule_id: UUID,
    request: ScheduleRequest,
    resolved: ResolvedPayment,
) -> Schedule:
    """Replace the terms. If start_date names an occurrence that is waiting, it runs now.

    Raises not_found, state_conflict and validation_failed.
    """
    schedule = get_row(uow, Schedule, schedule_id, user_id=user.id)
    require_open_instruction(schedule)
    schedule.sqlmodel_update(_build_columns(user, request, resolved))
    if is_occurrence_waiting(uow, schedule) and request.start_date == schedule.run_date:
        schedule.deadline_at = get_lagos_day_end(get_lagos_date(uow.now))
        retry_occurrence(uow, schedule)
    else:
        _validate_start_date(uow, request.start_date)
        set_occurrence(schedule, get_first_future_date(uow.now))
    record_event(uow, schedule, EventType.EDITED)
    email_terms(uow, user, schedule, subject="You changed a repeating payment")
    return schedule


def skip_next_occurrence(uow: UnitOfWork, schedule: Schedule, *, run_date: date) -> None:
    """Raises state_conflict unless run_date is the next occurrence of an active schedule."""
    if schedule.status is not ScheduleStatus.ACTIVE or schedule.run_date != run_date:
        message = f"schedule has status={schedule.status} and run_date={schedule.run_date}"
        raise ApiError(ErrorCode.STATE_CONFLICT, message)
    skip_occurrence(uow, schedule, reason=None)


def pause_schedule(uow: UnitOfWork, schedule: Schedule) -> None:
    """Raises state_conflict for a stopped schedule."""
    require_open_instruction(schedule)
    if schedule.status is ScheduleStatus.ACTIVE:
        schedule.status = ScheduleStatus.PAUSED
        set_occurrence(schedule, schedule.run_date)
        record_event(uow, schedule, EventType.PAUSED)


def resume_schedule(uow: UnitOfWork, schedule: Schedule) -> None:
    """Occurrences during the pause are not made up. Raises state_conflict for a stopped one."""
    require_open_instruction(schedule)
    if schedule.status is ScheduleStatus.PAUSED:
        schedule.status = ScheduleStatus.ACTIVE
        set_occurrence(schedule, max(schedule.run_date, get_first_future_date(uow.now)))
        record_event(uow, schedule, EventType.RESUMED)


def stop_schedule(uow: UnitOfWork, schedule: Schedule, reason: BlockReason | None = None) -> None:
    if schedule.status is not ScheduleStatus.STOPPED:
        schedule.status = ScheduleStatus.STOPPED
        schedule.ended_at = uow.now
        set_occurrence(schedule, schedule.run_date)
        record_event(uow, schedule, EventType.STOPPED, reason=reason)


def skip_occurrence(uow: UnitOfWork, schedule: Schedule, reason: BlockReason | None) -> None:
    record_event(uow, schedule, EventType.SKIPPED, reason=reason, run_date=schedule.run_date)
    set_occurrence(schedule, schedule.run_date + ONE_DAY)


def set_occurrence(schedule: Schedule, earliest_date: date) -> None:
    """Move to the first occurrence from earliest_date. Only an active schedule becomes due."""
    schedule.run_date = schedule.recurrence.get_first_date(earliest_date)
    run_time = get_run_time(schedule.run_date)
    is_active = schedule.status is ScheduleStatus.ACTIVE
    schedule.due_at = run_time if is_active else None
    schedule.funds_check_at = run_time - FUNDS_CHECK_LEAD_TIME if is_active else None
    schedule.deadline_at = run_time + MAX_OCCURRENCE_AGE
    schedule.last_block_reason = None


def is_occurrence_waiting(uow: UnitOfWork, schedule: Schedule) -> bool:
    """Return whether the next occurrence is past its run time and can still be paid."""
    is_active = schedule.status is ScheduleStatus.ACTIVE
    return is_active and get_run_time(schedule.run_date) <= uow.now < schedule.deadline_at


def retry_occurrence(uow: UnitOfWork, schedule: Schedule) -> None:
    """Attempt a waiting occurrence as soon as this transaction commits."""
    schedule.due_at = uow.now
    schedule.last_block_reason = None
    uow.enqueue_job(JobName.RUN_SCHEDULES)


def _validate_start_date(uow: UnitOfWork, start_date: date) -> None:
    today = get_lagos_date(uow.now)
    if not today <= start_date <= today + MAX_START_DELAY:
        message = f"start_date={start_date} is not within {MAX_START_DELAY.days} days from {today}"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, field="startDate")


def _build_columns(user: User, request: ScheduleRequest, resolved: ResolvedPayment) -> TermColumns:
    return {
        "payment_json": resolved.payment.model_dump_json(),
        "recipient_id": resolved.recipient_id,
        "frequency": request.frequency,
        "start_date": request.start_date,
        "day_of_month": request.day_of_month or request.start_date.day,
        "authorization_version": user.authorization_version,
    }
