from datetime import timedelta
from unittest.mock import patch
from uuid import UUID

from canji.integrations.provider import ProviderStatus
from canji.money.operations.service import reject_operation
from canji.money.transactions.models import Transaction
from canji.products.withdrawals.handler import PayoutHandler
from dev.fakes.rail import RailMode, RailName
from tests.support.bills import AIRTIME, pay_bill
from tests.support.ledger import list_suspense_items
from tests.support.naira import get_naira_balance


def test_returned_payout_is_refunded_without_webhook(
    environment, customer, withdrawal, payout_rail
):
    environment.run_due_jobs()
    payout_rail.set_status(withdrawal["reference"], ProviderStatus.FAILED)

    environment.advance_clock(timedelta(hours=1))

    assert get_naira_balance(customer) == ("80000.00", "0.00")


def test_returned_bill_is_refunded_without_webhook(environment, customer):
    bill = pay_bill(environment, customer, AIRTIME)
    environment.rails[RailName.BILLS].set_status(bill["reference"], ProviderStatus.FAILED)

    environment.advance_clock(timedelta(hours=1))

    assert get_naira_balance(customer) == ("80000.00", "0.00")


def test_success_after_reversal_reaches_suspense_without_webhook(
    environment, withdrawal, payout_rail
):
    payout_rail.set_mode(RailMode.FAIL)
    environment.run_due_jobs()
    payout_rail.set_status(withdrawal["reference"], ProviderStatus.SUCCEEDED)

    environment.advance_clock(timedelta(hours=1))

    assert list_suspense_items(environment) == [("success_after_reversal", "-30000.00")]


def test_rejected_payout_that_was_paid_before_a_restore_reaches_suspense(environment, withdrawal):
    transaction_id = UUID(withdrawal["id"])
    with environment.dependencies.begin_read() as uow:
        transaction = uow.session.get_one(Transaction, transaction_id)
    # A restored database has no record of this submission.
    PayoutHandler(environment.bank_rail).submit_operation(transaction)
    with environment.dependencies.begin_write() as uow:
        reject_operation(uow, transaction_id)

    environment.advance_clock(timedelta(hours=1))

    assert list_suspense_items(environment) == [("success_after_reversal", "-30000.00")]


def test_payout_is_rechecked_after_1_24_and_72_hours(environment, withdrawal):
    environment.run_due_jobs()
    bank_rail = environment.bank_rail
    query_counts = []

    with patch.object(bank_rail, "query_payout", wraps=bank_rail.query_payout) as query_payout:
        for hours in (0.5, 0.5, 22, 1, 47, 1, 1_000):
            environment.advance_clock(timedelta(hours=hours))
            query_counts.append(query_payout.call_count)

    assert query_counts == [0, 1, 1, 2, 2, 3, 3]


def test_unanswered_last_recheck_is_repeated(environment, customer, withdrawal, payout_rail):
    environment.run_due_jobs()
    payout_rail.set_status(withdrawal["reference"], ProviderStatus.FAILED)
    payout_rail.set_mode(RailMode.TIMEOUT)
    environment.advance_clock(timedelta(hours=72))
    payout_rail.set_mode(RailMode.SUCCEED)

    environment.advance_clock(timedelta(hours=1))

    assert get_naira_balance(customer) == ("80000.00", "0.00")
