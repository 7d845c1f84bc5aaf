"""Compares a user's available balances with the next occurrences of their schedules."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from uuid import UUID

from canji.accounts.notifications.models import NotificationCategory
from canji.accounts.notifications.service import notify_user
from canji.accounts.users.service import lock_user
from canji.automation.instructions.service import list_open_instructions
from canji.automation.schedules.models import Schedule, ScheduleStatus
from canji.automation.schedules.payments import get_cost
from canji.automation.schedules.recurrence import get_first_future_date
from canji.core.assets import AssetCode
from canji.core.clock import format_day
from canji.core.money import format_amount
from canji.core.schemas import ApiModel, DecimalString
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.service import list_balances


class Shortfall(ApiModel):
    asset_code: AssetCode
    # What the user must add to cover every occurrence.
    amount: DecimalString
    # The date of the first occurrence that the balance does not cover.
    run_date: date


def list_shortfalls(
    uow: UnitOfWork, user_id: UUID, schedules: Iterable[Schedule]
) -> list[Shortfall]:
    """Return a shortfall for each asset that cannot pay all of the active schedules once."""
    remaining_amounts = defaultdict(
        Decimal, {balance.asset_code: balance.available for balance in list_balances(uow, user_id)}
    )
    run_date_by_asset: dict[AssetCode, date] = {}
    for schedule in sorted(schedules, key=lambda schedule: schedule.run_date):
        if schedule.status is ScheduleStatus.ACTIVE:
            amount, asset_code = get_cost(schedule.payment)
            remaining_amounts[asset_code] -= amount
            if remaining_amounts[asset_code] < 0:
                run_date_by_asset.setdefault(asset_code, schedule.run_date)
    return [
        Shortfall(asset_code=asset_code, amount=-remaining_amounts[asset_code], run_date=run_date)
        for asset_code, run_date in run_date_by_asset.items()
    ]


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

    for shortfall in list_shortfalls(uow, user_id, schedules):
        if shortfall.asset_code in unchecked_assets:
            amount = format_amount(shortfall.amount, shortfall.asset_code)
            notify_user(
                uow,
                user_id,
                category=NotificationCategory.INSTRUCTION,
                title="Your balance won’t cover your repeats",
                body=f"Add {amount} before 9 am on {format_day(run_date)}.",
            )
