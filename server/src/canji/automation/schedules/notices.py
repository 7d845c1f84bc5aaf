"""What a user is told about a schedule."""

from canji.accounts.users.models import User
from canji.automation.instructions.emails import describe_bank_account, email_payout_terms
from canji.automation.instructions.models import BlockReason
from canji.automation.instructions.reason_texts import REASON_TEXTS
from canji.automation.instructions.service import notify_instruction
from canji.automation.schedules.models import Schedule
from canji.automation.schedules.payments import (
    ScheduledBill,
    ScheduledBuy,
    ScheduledPayment,
    ScheduledTransfer,
    ScheduledWithdrawal,
    get_cost,
)
from canji.automation.schedules.recurrence import Frequency
from canji.automation.schedules.schemas import derive_payee_id
from canji.core.assets import ASSETS
from canji.core.clock import format_day
from canji.core.display_text import mask_number
from canji.core.money import format_amount
from canji.core.unit_of_work import UnitOfWork
from canji.money.nicknames.service import find_nickname

FREQUENCY_TEXTS = {
    Frequency.DAILY: "every day",
    Frequency.WEEKLY: "every week",
    Frequency.BIWEEKLY: "every 2 weeks",
    Frequency.MONTHLY: "every month",
}


def describe_action(payment: ScheduledPayment, nickname: str | None = None) -> str:
    """Return a verb phrase such as "pay ₦8,500.00 to GOtv"."""
    amount = format_amount(*get_cost(payment))
    if nickname:
        return f"pay {amount} to {nickname}"
    match payment:
        case ScheduledBuy():
            return f"buy {amount} of {ASSETS[payment.asset_code].name}"
        case ScheduledWithdrawal():
            return f"pay {amount} to {describe_bank_account(payment.bank_account)}"
        case ScheduledBill():
            return f"pay {amount} to {payment.provider_name} {mask_number(payment.customer_ref)}"
        case ScheduledTransfer():
            return f"send {payment.recipient_name} {amount}"


def describe_terms(schedule: Schedule) -> str:
    return f"{describe_action(schedule.payment)} {FREQUENCY_TEXTS[schedule.frequency]}"


def email_terms(uow: UnitOfWork, user: User, schedule: Schedule, *, subject: str) -> None:
    """E-mail the terms of a schedule that takes money out of the wallet."""
    if not isinstance(schedule.payment, ScheduledBuy):
        email_payout_terms(uow, user, subject=subject, action=describe_terms(schedule))


def notify_block(uow: UnitOfWork, schedule: Schedule, reason: BlockReason) -> None:
    is_retried = reason is not BlockReason.PRICE_INCREASED
    outcome = "We’ll keep trying today." if is_retried else "We’ll pay it once you approve."
    _notify_failure(uow, schedule, reason, title="A repeat is waiting", outcome=outcome)


def notify_skip(uow: UnitOfWork, schedule: Schedule, reason: BlockReason) -> None:
    outcome = f"The next one is on {format_day(schedule.run_date)}."
    _notify_failure(uow, schedule, reason, title="A repeat was skipped", outcome=outcome)


def notify_stop(uow: UnitOfWork, schedule: Schedule, reason: BlockReason) -> None:
    outcome = "We won’t try it again."
    _notify_failure(uow, schedule, reason, title="A repeat was stopped", outcome=outcome)


def _notify_failure(
    uow: UnitOfWork, schedule: Schedule, reason: BlockReason, *, title: str, outcome: str
) -> None:
    nickname = find_nickname(uow, schedule.user_id, derive_payee_id(schedule))
    action = describe_action(schedule.payment, nickname)
    body = f"We didn’t {action}. {REASON_TEXTS[reason]} {outcome}"
    notify_instruction(uow, schedule, title=title, body=body)
