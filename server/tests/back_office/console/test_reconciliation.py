from datetime import date, timedelta
from decimal import Decimal
from functools import partial

from sqlmodel import select, update

from canji.back_office.reconciliation.jobs import reconcile_ledger
from canji.back_office.reconciliation.models import ReconciliationReport
from canji.back_office.reconciliation.service import find_latest_report, list_asset_positions
from canji.money.ledger.holdings import BANK_HOLDING
from canji.money.ledger.models import Balance, LedgerTotal
from tests.support import queue_items
from tests.support.concurrency import run_in_parallel
from tests.support.staff import create_signed_in_staff


def list_report_days(environment):
    with environment.dependencies.begin_read() as uow:
        return sorted(uow.session.exec(select(ReconciliationReport.day)))


def overwrite_balances(environment, available):
    with environment.dependencies.begin_write() as uow:
        uow.session.exec(update(Balance).values(available=Decimal(available)))


def test_next_report_is_made_at_lagos_midnight(environment):
    report_counts = []
    for delay in (timedelta(), timedelta(hours=13, minutes=59), timedelta(minutes=1)):
        environment.clock.advance_time(delay)
        reconcile_ledger(environment.dependencies)
        report_counts.append(len(list_report_days(environment)))

    assert report_counts == [1, 1, 2]


def test_parallel_runs_make_one_report(environment):
    run_in_parallel([partial(reconcile_ledger, environment.dependencies)] * 4)

    assert list_report_days(environment) == [date(2027, 1, 8)]


def test_report_sums_liabilities_and_platform_accounts(environment, customer, create_customer):
    create_customer(NGN="0.01", ETH="1.000000000000000001")
    queue_items.create_held_withdrawal(environment, customer)

    environment.clock.advance_time(timedelta(days=1))
    reconcile_ledger(environment.dependencies)

    with environment.dependencies.begin_read() as uow:
        positions = list_asset_positions(uow, find_latest_report(uow).id)
    naira, ether = (position for position in positions if position.liability)
    assert (naira.available, naira.locked) == (Decimal("15000.01"), Decimal("5000.00"))
    assert naira.platform_amounts == {
        "bank_settlement": Decimal("-2000020000.01"),
        "biller_settlement": -2_000_000_000,
        "capital": 4_000_000_000,
    }
    assert ether.liability == Decimal("1.000000000000000001")


def test_overview_says_that_ledger_is_unchecked_before_first_report(staff):
    assert "Unchecked" in staff.get("/").text


def test_violation_is_logged_and_shown_to_staff(client, environment, customer, caplog):
    overwrite_balances(environment, "20000.01")
    environment.advance_clock(timedelta(days=1))
    overwrite_balances(environment, "20000.00")

    staff = create_signed_in_staff(client)

    assert "available=20000.01 differs from entries=20000.00" in staff.get("/reconciliation").text
    assert "Unbalanced" in staff.get("/").text
    assert "Ledger check failed: day=2027-01-09 violation_count=1" in caplog.messages


def test_report_lists_checkpoint_that_differs_from_entries(environment):
    with environment.dependencies.begin_write() as uow:
        uow.session.get_one(LedgerTotal, (BANK_HOLDING,)).amount -= Decimal("0.01")

    reconcile_ledger(environment.dependencies)

    with environment.dependencies.begin_read() as uow:
        assert find_latest_report(uow).violations == [
            "account=bank_settlement asset_code=NGN differs from its checkpoint by 0.01"
        ]
