from collections.abc import Callable
from functools import partial
from uuid import UUID

from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool

from canji.accounts.sessions.authentication import CurrentUser
from canji.accounts.users.models import User, UserSnapshot
from canji.accounts.users.ownership import get_row
from canji.automation.instructions.service import lock_instruction
from canji.automation.schedules import service
from canji.automation.schedules.models import Schedule
from canji.automation.schedules.receipts import find_repeatable_payment, find_schedule_id
from canji.automation.schedules.resolution import resolve_payment
from canji.automation.schedules.schemas import (
    RepeatablePaymentResponse,
    ScheduleRequest,
    ScheduleResponse,
    SkipRequest,
    build_schedule_response,
)
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import AppDependencies, Dependencies
from canji.money.payments.models import ResourceType
from canji.money.payments.pipeline import DebitOutput, execute_debit, find_previous_response
from canji.money.payments.request import CurrentDebit
from canji.money.transactions.models import Transaction

router = APIRouter(tags=[Topic.INSTRUCTIONS])


def _load_schedule_response(uow: UnitOfWork, schedule_id: UUID) -> ScheduleResponse:
    schedule = uow.session.get_one(Schedule, schedule_id)
    return build_schedule_response(uow, schedule, uow.session.get_one(User, schedule.user_id))


SCHEDULE_OUTPUT = DebitOutput(ResourceType.INSTRUCTION, _load_schedule_response)


@router.post("/schedules")
async def create_schedule(body: ScheduleRequest, debit: CurrentDebit) -> ScheduleResponse:
    if previous_response := await find_previous_response(debit, body, SCHEDULE_OUTPUT):
        return previous_response
    resolved = await run_in_threadpool(
        resolve_payment, debit.dependencies, debit.user, body.payment
    )
    write_debit = partial(service.create_schedule, request=body, resolved=resolved)
    return await execute_debit(
        debit, body, credential=body.pin, write_debit=write_debit, output=SCHEDULE_OUTPUT
    )


@router.get("/schedules/{schedule_id}")
def get_schedule(
    schedule_id: UUID, user: CurrentUser, dependencies: AppDependencies
) -> ScheduleResponse:
    with dependencies.begin_read() as uow:
        schedule = get_row(uow, Schedule, schedule_id, user_id=user.id)
        return build_schedule_response(uow, schedule, user)


@router.post("/schedules/{schedule_id}/edit")
async def edit_schedule(
    schedule_id: UUID, body: ScheduleRequest, debit: CurrentDebit
) -> ScheduleResponse:
    if previous_response := await find_previous_response(debit, body, SCHEDULE_OUTPUT):
        return previous_response
    schedule = await debit.dependencies.run_read(
        lambda uow: get_row(uow, Schedule, schedule_id, user_id=debit.user.id)
    )
    resolved = await run_in_threadpool(
        resolve_payment, debit.dependencies, debit.user, body.payment, schedule
    )
    write_debit = partial(
        service.edit_schedule, schedule_id=schedule_id, request=body, resolved=resolved
    )
    return await execute_debit(
        debit, body, credential=body.pin, write_debit=write_debit, output=SCHEDULE_OUTPUT
    )


@router.post("/schedules/{schedule_id}/skip")
def skip_schedule_occurrence(
    schedule_id: UUID, body: SkipRequest, user: CurrentUser, dependencies: AppDependencies
) -> ScheduleResponse:
    write_change = partial(service.skip_next_occurrence, run_date=body.run_date)
    return _change_schedule(dependencies, user, schedule_id, write_change)


@router.post("/schedules/{schedule_id}/pause")
def pause_schedule(
    schedule_id: UUID, user: CurrentUser, dependencies: AppDependencies
) -> ScheduleResponse:
    return _change_schedule(dependencies, user, schedule_id, service.pause_schedule)


@router.post("/schedules/{schedule_id}/resume")
def resume_schedule(
    schedule_id: UUID, user: CurrentUser, dependencies: AppDependencies
) -> ScheduleResponse:
    return _change_schedule(dependencies, user, schedule_id, service.resume_schedule)


@router.delete("/schedules/{schedule_id}")
def stop_schedule(
    schedule_id: UUID, user: CurrentUser, dependencies: AppDependencies
) -> ScheduleResponse:
    return _change_schedule(dependencies, user, schedule_id, service.stop_schedule)


@router.get("/transactions/{transaction_id}/repeatable-payment", tags=[Topic.BANK_ACCOUNTS])
def get_repeatable_payment(
    transaction_id: UUID, user: CurrentUser, dependencies: AppDependencies
) -> RepeatablePaymentResponse:
    with dependencies.begin_read() as uow:
        transaction = get_row(uow, Transaction, transaction_id, user_id=user.id)
        payment = find_repeatable_payment(uow, transaction)
        schedule_id = find_schedule_id(uow, user.id, payment) if payment else None
        return RepeatablePaymentResponse(payment=payment, schedule_id=schedule_id)


def _change_schedule(
    dependencies: Dependencies,
    user: UserSnapshot,
    schedule_id: UUID,
    write_change: Callable[[UnitOfWork, Schedule], None],
) -> ScheduleResponse:
    with dependencies.begin_write() as uow:
        schedule = lock_instruction(uow, Schedule, schedule_id, user_id=user.id)
        write_change(uow, schedule)
        return build_schedule_response(uow, schedule, user)
