from threading import Barrier
from unittest.mock import patch

import pytest
from sqlalchemy import event

from canji.integrations.provider import ProviderBusyError
from canji.money.operations import due_operations
from canji.money.operations.models import Rail
from canji.money.transactions.models import Transaction
from dev.fakes.rail import RailMode
from tests.support.naira import (
    get_naira_balance,
    list_payout_references,
    request_withdrawal,
    run_payout_job,
)


@pytest.fixture
def references(customer, monkeypatch):
    """Six queued withdrawals of 1,000, which are due at the same time and fill two pages."""
    monkeypatch.setattr(due_operations, "PAGE_SIZE", 4)
    return [request_withdrawal(customer, "1000").json()["reference"] for _ in range(6)]


def run_job_with_busy_bank(environment):
    with patch.object(environment.bank_rail, "submit_payout", side_effect=ProviderBusyError):
        run_payout_job(environment)


def test_payouts_wait_for_the_bank_together(environment, customer, references):
    environment.dependencies.settings.dispatch_concurrency = 3
    barrier = Barrier(3, timeout=30)
    submit_payout = environment.bank_rail.submit_payout

    def submit_with_two_others(payout):
        barrier.wait()
        return submit_payout(payout)

    with patch.object(environment.bank_rail, "submit_payout", submit_with_two_others):
        run_payout_job(environment)

    assert sorted(list_payout_references(environment)) == sorted(references)
    assert get_naira_balance(customer) == ("74000.00", "0.00")


def test_listing_yields_each_operation_once_without_loading_transactions(environment, references):
    loaded_transactions = []

    def record_load(transaction, _context):
        loaded_transactions.append(transaction)

    event.listen(Transaction, "load", record_load)
    ids = list(
        due_operations.iterate_due_operation_ids(environment.dependencies, Rail.PAYOUTS, None)
    )
    event.remove(Transaction, "load", record_load)

    assert (len(ids), len(set(ids)), loaded_transactions) == (6, 6, [])


def test_unsent_payout_is_due_again_at_once(environment, customer, withdrawal):
    run_job_with_busy_bank(environment)

    run_payout_job(environment)

    assert list_payout_references(environment) == [withdrawal["reference"]]
    assert get_naira_balance(customer) == ("50000.00", "0.00")


def test_unsent_calls_do_not_lengthen_the_backoff(environment, customer, withdrawal, payout_rail):
    for _ in range(4):
        run_job_with_busy_bank(environment)
    payout_rail.set_mode(RailMode.PENDING)
    run_payout_job(environment)
    payout_rail.set_mode(RailMode.SUCCEED)

    run_payout_job(environment, after_seconds=5)

    assert customer.get_transaction(withdrawal["id"])["status"] == "completed"
