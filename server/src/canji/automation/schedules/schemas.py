from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from canji.accounts.users.models import UserSnapshot
from canji.automation.instructions.occurrences import (
    find_authorization_block,
    find_bank_account_block,
)
from canji.automation.instructions.schemas import InstructionFields
from canji.automation.schedules.models import Schedule, ScheduleStatus
from canji.automation.schedules.payments import (
    ScheduledBill,
    ScheduledPayment,
    ScheduledPaymentRequest,
    ScheduledWithdrawal,
)
from canji.automation.schedules.recurrence import Frequency, get_run_time
from canji.core.schemas import ApiModel, Pin
from canji.core.unit_of_work import UnitOfWork
from canji.money.nicknames.counterparty_ids import (
    derive_bank_account_id,
    derive_bill_account_id,
    derive_person_id,
)
from canji.money.nicknames.service import find_nickname


class ScheduleRequest(ApiModel):
    payment: ScheduledPaymentRequest
    frequency: Frequency
    start_date: date
    # day_of_month defaults to the day of start_date. It lets "the 31st" start in a shorter month.
    day_of_month: Annotated[int, Field(ge=1, le=31)] | None = None
    pin: Pin


class SkipRequest(ApiModel):
    # run_date names the occurrence, so that a retry cannot skip a second one.
    run_date: date


class ScheduleResponse(InstructionFields):
    kind: Literal["schedule"] = "schedule"
    status: ScheduleStatus
    payment: ScheduledPayment
    # Both are None for a purchase, which has no payee.
    counterparty_id: UUID | None
    nickname: str | None
    frequency: Frequency
    start_date: date
    day_of_month: int
    # Both are None unless status is active, and in the past while an occurrence is blocked.
    next_run_date: date | None
    next_run_at: datetime | None


class RepeatablePaymentResponse(ApiModel):
    # payment is None if no schedule can repeat the transaction.
    payment: ScheduledPayment | None
    # schedule_id names an open schedule that already makes this payment.
    schedule_id: UUID | None


def build_schedule_response(
    uow: UnitOfWork, schedule: Schedule, user: UserSnapshot
) -> ScheduleResponse:
    payment = schedule.payment
    block_reason = find_authorization_block(user, schedule) or schedule.last_block_reason
    if isinstance(payment, ScheduledWithdrawal):
        block_reason = block_reason or find_bank_account_block(uow, payment.bank_account_id)
    is_active = schedule.status is ScheduleStatus.ACTIVE
    counterparty_id = derive_payee_id(schedule)
    return ScheduleResponse(
        **schedule.model_dump(),
        payment=payment,
        counterparty_id=counterparty_id,
        nickname=find_nickname(uow, schedule.user_id, counterparty_id),
        block_reason=None if schedule.ended_at else block_reason,
        next_run_date=schedule.run_date if is_active else None,
        next_run_at=get_run_time(schedule.run_date) if is_active else None,
    )


def derive_payee_id(schedule: Schedule) -> UUID | None:
    user_id = schedule.user_id
    match schedule.payment:
        case ScheduledWithdrawal(bank_account=account):
            return derive_bank_account_id(user_id, account.bank_code, account.account_number)
        case ScheduledBill() as bill:
            return derive_bill_account_id(user_id, bill.category, bill.customer_ref)
        case _:
            return schedule.recipient_id and derive_person_id(user_id, schedule.recipient_id)
