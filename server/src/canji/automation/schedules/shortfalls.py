"""Compares a user's available balances with the next occurrences of their schedules."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from canji.accounts.notifications.models import NotificationCategory
from canji.accounts.notifications.service import notify_user
from canji.accounts.users.service import lock_user
from canji.automation.instructions.service import list_open_instructions
from canji.automation.schedules.models import Schedule, ScheduleStatus
from canji.automation.schedules.payments import get_cost
from canji.automation.schedules.recurrence import ONE_DAY, get_first_future_date
from canji.core.assets import AssetCode
from canji.core.clock import format_day, get_lagos_date
from canji.core.money import format_amount
from canji.core.schemas import ApiModel, DecimalString
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.service import list_balances
from canji.products.loans.service import find_overdue_loan

MAX_LOOKAHEAD = timedelta(days=31)


class Shortfall(ApiModel):
    asset_code: AssetCode
    # amount is what the user must add to cover every occurrence.
    amount: DecimalString
    # run_date is the date of the first occurrence that the balance does not cover.
    run_date: date
    # An overdue loan takes a deposit before any schedule can, so amount then covers it too.
    includes_overdue_loan: bool


def list_shortfalls(
    uow: UnitOfWork, user_id: UUID, schedules: Sequence[Schedule]
) -> list[Shortfall]:
    """Return what the occurrences that are already due lack, or else what the next ones do."""
    first_future_date = get_first_future_date(uow.now)
    due_schedules = [schedule for schedule in schedules if schedule.run_date < first_future_date]
    due_shortfalls = _calculate_shortfalls(uow, user_id, due_schedules) if due_schedules else []
    return due_shortfalls or _calculate_shortfalls(uow, user_id, schedules)


def check_funds(uow: UnitOfWork, user_id: UUID) -> None:
    """Warn user_id once of the total that their next run time lacks."""
    lock_user(uow, user_id)
    run_date = get_first_future_date(uow.now)
    schedules = [
        schedule
        for schedule in list_open_instructions(uow, Schedule, user_id)
        if schedule.run_date <= run_date
    ]
    # A check that is overdue after downtime concerns an occurrence that has already been attempted.
    unchecked_assets = {
        get_cost(schedule.payment)[1]
        for schedule in schedules
        if schedule.funds_check_at is not None and schedule.run_date == run_date
    }
    for schedule in schedules:
        schedule.funds_check_at = None

    for shortfall in _calculate_shortfalls(uow, user_id, schedules):
        if shortfall.asset_code in unchecked_assets:
            amount = format_amount(shortfall.amount, shortfall.asset_code)
            loan_note = (
                " That includes your overdue loan." if shortfall.includes_overdue_loan else ""
            )
            notify_user(
                uow,
                user_id,
                category=NotificationCategory.INSTRUCTION,
                title="Your balance won’t cover your repeats",
                body=f"Add {amount} before 9 am on {format_day(run_date)}.{loan_note}",
            )


def _calculate_shortfalls(
    uow: UnitOfWork, user_id: UUID, schedules: Iterable[Schedule]
) -> list[Shortfall]:
    """Return a shortfall for each asset that runs out before every schedule has run once."""
    remaining_amounts = defaultdict(
        Decimal, {balance.asset_code: balance.available for balance in list_balances(uow, user_id)}
    )
    run_date_by_asset: dict[AssetCode, date] = {}
    for run_date, amount, asset_code in sorted(_iterate_costs(uow, schedules)):
        remaining_amounts[asset_code] -= amount
        if remaining_amounts[asset_code] < 0:
            run_date_by_asset.setdefault(asset_code, run_date)
    return [
        _build_shortfall(uow, user_id, asset_code, -remaining_amounts[asset_code], run_date)
        for asset_code, run_date in run_date_by_asset.items()
    ]


def _build_shortfall(
    uow: UnitOfWork, user_id: UUID, asset_code: AssetCode, amount: Decimal, run_date: date
) -> Shortfall:
    loan = find_overdue_loan(uow, user_id) if asset_code is AssetCode.NGN else None
    return Shortfall(
        asset_code=asset_code,
        amount=amount + loan.outstanding if loan else amount,
        run_date=run_date,
        includes_overdue_loan=loan is not None,
    )


def _iterate_costs(
    uow: UnitOfWork, schedules: Iterable[Schedule]
) -> Iterator[tuple[date, Decimal, AssetCode]]:
    """Yield every occurrence up to the latest next one, so a daily schedule counts many times."""
    max_date = get_lagos_date(uow.now) + MAX_LOOKAHEAD
    upcoming_schedules = [
        schedule
        for schedule in schedules
        if schedule.status is ScheduleStatus.ACTIVE and schedule.run_date <= max_date
    ]
    last_date = max((schedule.run_date for schedule in upcoming_schedules), default=max_date)
    for schedule in upcoming_schedules:
        run_date, cost = schedule.run_date, get_cost(schedule.payment)
        while run_date <= last_date:
            yield run_date, *cost
            run_date = schedule.recurrence.get_first_date(run_date + ONE_DAY)
