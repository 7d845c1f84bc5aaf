"""The loan book, and revenue by day in Naira."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from enum import StrEnum, auto

from sqlmodel import col, select

from canji.core.assets import AssetCode
from canji.core.clock import get_lagos_date, get_lagos_day_end
from canji.core.columns import select_columns
from canji.core.money import ZERO, round_down
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.models import REVENUE_ACCOUNTS, DailyRevenue, LedgerAccount
from canji.money.prices.rates import RateTable
from canji.money.prices.records import load_rates_at
from canji.products.loans.models import Loan, LoanStatus

REVENUE_DAY_COUNT = 14


class LoanAge(StrEnum):
    NOT_YET_DUE = auto()
    OVERDUE_UP_TO_30_DAYS = auto()
    OVERDUE_31_TO_90_DAYS = auto()
    OVERDUE_OVER_90_DAYS = auto()


@dataclass
class LoanGroup:
    loan_count: int = 0
    outstanding_ngn: Decimal = ZERO


@dataclass(frozen=True)
class RevenueDay:
    day: date
    amounts_ngn: dict[LedgerAccount, Decimal]

    @property
    def net_ngn(self) -> Decimal:
        return sum(self.amounts_ngn.values(), ZERO)


def load_loan_book(uow: UnitOfWork) -> dict[LoanAge, LoanGroup]:
    groups = {age: LoanGroup() for age in LoanAge}
    query = select_columns(Loan, ["outstanding", "due_at"]).where(
        col(Loan.status).in_([LoanStatus.DISBURSED, LoanStatus.OVERDUE])
    )
    for outstanding, due_at in uow.session.exec(query).all():
        group = groups[_get_loan_age(due_at, uow.now)]
        group.loan_count += 1
        group.outstanding_ngn += outstanding
    return groups


def list_revenue_days(uow: UnitOfWork, current_rates: RateTable) -> list[RevenueDay]:
    """Return the last days, oldest first, each valued at its last prices.

    A fee asset has no price, so the network fees that it paid are left out.
    """
    today = get_lagos_date(uow.now)
    days = [today - timedelta(days=age) for age in reversed(range(REVENUE_DAY_COUNT))]
    rows_by_day = defaultdict(list)
    for row in uow.session.exec(select(DailyRevenue).where(DailyRevenue.day >= days[0])):
        rows_by_day[row.day].append(row)
    daily_rates = [*_load_closing_rates(uow, days[:-1], current_rates), current_rates]
    return [
        _value_day(day, rows_by_day[day], rates)
        for day, rates in zip(days, daily_rates, strict=True)
    ]


def _get_loan_age(due_at: datetime | None, now: datetime) -> LoanAge:
    if due_at is None or now < due_at:
        return LoanAge.NOT_YET_DUE
    if (now - due_at).days <= 30:
        return LoanAge.OVERDUE_UP_TO_30_DAYS
    return (
        LoanAge.OVERDUE_31_TO_90_DAYS if (now - due_at).days <= 90 else LoanAge.OVERDUE_OVER_90_DAYS
    )


def _load_closing_rates(
    uow: UnitOfWork, past_days: list[date], current_rates: RateTable
) -> list[RateTable]:
    """Return the last prices of each of past_days. current_rates supplies any that a day lacks."""
    closing_times = [get_lagos_day_end(day) - timedelta.resolution for day in past_days]
    return [
        RateTable({**current_rates.values, **closing_rates.values})
        for closing_rates in load_rates_at(uow, closing_times)
    ]


def _value_day(day: date, rows: list[DailyRevenue], rates: RateTable) -> RevenueDay:
    amounts_ngn = dict.fromkeys(REVENUE_ACCOUNTS, ZERO)
    for row in rows:
        code = row.key.asset_code
        if isinstance(code, AssetCode) and rates.can_convert(code, AssetCode.NGN):
            value_ngn = rates.convert_amount(row.amount, code, AssetCode.NGN)
            amounts_ngn[row.key.account] += round_down(value_ngn, AssetCode.NGN)
    return RevenueDay(day, amounts_ngn)
