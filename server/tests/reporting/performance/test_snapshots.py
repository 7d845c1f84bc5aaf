from datetime import timedelta
from functools import partial
from unittest.mock import patch

import pytest
from sqlmodel import func, select

from canji.reporting.performance import jobs
from canji.reporting.performance.models import PositionSnapshot
from canji.reporting.performance.snapshots import Backlog, list_changed_user_ids
from tests.support.concurrency import run_in_parallel
from tests.support.performance import get_position_figures
from tests.support.trades import execute_swap
from tests.support.transactions import record_pending_withdrawal

FIGURES_AFTER_TWO_SALES = ("149420000", "0.00", "-29884.00", "29884.00")


@pytest.fixture
def customer(create_customer, environment):
    """Has a deposit and a sale, which are three changes without a snapshot."""
    environment.clock.advance_time(timedelta(seconds=10))
    customer = create_customer(BTC="0.05")
    execute_swap(customer)
    return customer


def get_progress(environment):
    """Return the number of snapshots, and the number of users who still need some."""
    with environment.dependencies.begin_read() as uow:
        snapshot_count = uow.session.exec(select(func.count()).select_from(PositionSnapshot)).one()
        return snapshot_count, len(list_changed_user_ids(uow))


@pytest.mark.parametrize("batch_size", [1, 2, 1000])
def test_job_stores_each_change_and_alters_no_figure(customer, environment, batch_size):
    with patch.object(jobs, "BATCH_SIZE", batch_size):
        jobs.snapshot_positions(environment.dependencies)

    assert get_progress(environment) == (3, 0)
    assert get_position_figures(customer) == ("149420000", "0.00", "-14942.00", "14942.00")


def test_parallel_jobs_store_each_change_once(customer, environment, caplog):
    run_in_parallel([partial(jobs.snapshot_positions, environment.dependencies)] * 4)

    assert get_progress(environment) == (3, 0)
    assert [record for record in caplog.records if record.exc_info] == []


def test_trade_during_the_job_is_left_for_its_next_run(customer, environment):
    derive_snapshots = Backlog.derive_snapshots

    def trade_then_derive(backlog):
        execute_swap(customer)
        return derive_snapshots(backlog)

    with patch.object(Backlog, "derive_snapshots", trade_then_derive):
        jobs.snapshot_positions(environment.dependencies)

    assert get_progress(environment) == (3, 1)
    assert get_position_figures(customer) == FIGURES_AFTER_TWO_SALES


def test_entry_that_is_older_than_the_last_snapshot_still_counts(customer, environment):
    jobs.snapshot_positions(environment.dependencies)
    environment.clock.advance_time(timedelta(seconds=-5))
    execute_swap(customer)

    jobs.snapshot_positions(environment.dependencies)

    assert get_position_figures(customer) == FIGURES_AFTER_TWO_SALES


def test_locking_funds_needs_no_snapshot(customer, environment):
    jobs.snapshot_positions(environment.dependencies)
    record_pending_withdrawal(environment, customer)

    jobs.snapshot_positions(environment.dependencies)

    assert get_progress(environment) == (3, 0)


def test_portfolio_leaves_a_long_backlog_to_the_job(customer, environment):
    with patch("canji.reporting.portfolio.service.MAX_REPLAYED_ENTRY_COUNT", 2):
        portfolio_before = customer.get("/v1/portfolio").json()
        jobs.snapshot_positions(environment.dependencies)
        portfolio_after = customer.get("/v1/portfolio").json()

    assert (portfolio_before["totalValue"], portfolio_before["dailyChange"]) == ("7456058.00", None)
    assert portfolio_after["dailyChange"] == "-14942.00"
