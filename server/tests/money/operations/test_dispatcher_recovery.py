from contextlib import contextmanager
from unittest.mock import DEFAULT, patch
from uuid import UUID

import pytest

from canji.accounts.users.models import UserStatus
from canji.accounts.users.service import lock_user, set_user_status
from canji.integrations.provider import ProviderResult, ProviderStatus
from canji.money.operations.service import reject_operation
from canji.products.withdrawals.handler import PayoutHandler
from dev.fakes.rail import RailMode
from tests.support.concurrency import run_in_parallel
from tests.support.ledger import list_suspense_items
from tests.support.naira import (
    get_naira_balance,
    list_payout_references,
    list_steps,
    request_withdrawal,
    run_payout_job,
)
from tests.support.notifications import list_notification_titles
from tests.support.users import freeze_user

pytestmark = pytest.mark.usefixtures("withdrawal")

PAID_STEPS = ["created", "submitted", "completed"]


def crash_worker(environment, target):
    """Run the job in a worker that exits when it calls target."""
    with patch(target, side_effect=SystemExit), pytest.raises(SystemExit):
        run_payout_job(environment)


def spy_on_submissions(environment, **options):
    bank_rail = environment.bank_rail
    return patch.object(bank_rail, "submit_payout", wraps=bank_rail.submit_payout, **options)


@contextmanager
def delay_submission_reply(environment, run_concurrently):
    """Call run_concurrently between the provider's decision on a payout and its reply."""
    submit_payout = environment.bank_rail.submit_payout

    def submit_with_delay(payout):
        result = submit_payout(payout)
        run_concurrently()
        return result

    with patch.object(environment.bank_rail, "submit_payout", submit_with_delay):
        yield


@pytest.mark.parametrize(
    ("target", "expected_resubmission_count"),
    [
        pytest.param("canji.money.operations.dispatcher.record_step", 1, id="taking_lease"),
        pytest.param("dev.fakes.banks.FakeBankRail.submit_payout", 1, id="before_provider_call"),
        pytest.param(
            "dev.fakes.banks.FakeBankRail._build_payout_result", 0, id="before_provider_reply"
        ),
        pytest.param(
            "canji.products.withdrawals.handler.notify_transaction", 0, id="before_commit"
        ),
    ],
)
def test_payout_is_paid_once_after_crash(
    environment, customer, withdrawal, target, expected_resubmission_count
):
    crash_worker(environment, target)

    with spy_on_submissions(environment) as submit_payout:
        run_payout_job(environment, after_seconds=60)

    assert submit_payout.call_count == expected_resubmission_count
    assert list_payout_references(environment) == [withdrawal["reference"]]
    assert list_steps(customer, withdrawal) == PAID_STEPS
    assert get_naira_balance(customer) == ("50000.00", "0.00")


def test_payout_is_queried_after_crash_before_retry_is_scheduled(
    environment, customer, withdrawal, payout_rail
):
    payout_rail.set_mode(RailMode.PENDING)
    crash_worker(environment, "canji.money.operations.dispatcher._schedule_retry")
    payout_rail.set_mode(RailMode.SUCCEED)

    run_payout_job(environment, after_seconds=60)

    assert list_steps(customer, withdrawal) == PAID_STEPS


def test_lease_excludes_other_workers_for_60_seconds(environment):
    crash_worker(environment, "dev.fakes.banks.FakeBankRail.submit_payout")

    run_payout_job(environment, after_seconds=59)

    assert list_payout_references(environment) == []


def test_worker_skips_listed_payout_that_another_worker_has_leased(
    environment, customer, withdrawal
):
    request_withdrawal(customer, "1000")

    def lease_later_payout():
        crash_worker(environment, "canji.money.operations.dispatcher._call_provider")

    with delay_submission_reply(environment, lease_later_payout):
        run_payout_job(environment)

    assert list_payout_references(environment) == [withdrawal["reference"]]


def test_worker_skips_listed_payout_that_staff_have_rejected(environment, customer, withdrawal):
    later_withdrawal = request_withdrawal(customer, "1000").json()

    def reject_later_payout():
        with environment.dependencies.begin_write() as uow:
            reject_operation(uow, UUID(later_withdrawal["id"]))

    with delay_submission_reply(environment, reject_later_payout):
        run_payout_job(environment)

    assert list_payout_references(environment) == [withdrawal["reference"]]


def test_not_found_reply_keeps_funds_locked_and_resubmits(environment, customer, withdrawal):
    with spy_on_submissions(environment, return_value=ProviderResult(ProviderStatus.NOT_FOUND)):
        run_payout_job(environment)
    assert get_naira_balance(customer) == ("50000.00", "30000.00")

    run_payout_job(environment, after_seconds=5)

    assert list_steps(customer, withdrawal) == PAID_STEPS


def test_parallel_workers_submit_each_payout_once(environment, customer):
    for _ in range(4):
        request_withdrawal(customer, "1000")

    with spy_on_submissions(environment) as submit_payout:
        run_in_parallel([lambda: run_payout_job(environment)] * 6)

    assert len(submit_payout.call_args_list) == 5
    assert get_naira_balance(customer) == ("46000.00", "0.00")


def test_worker_with_expired_lease_does_not_complete_twice(environment, customer, withdrawal):
    with delay_submission_reply(environment, lambda: run_payout_job(environment, after_seconds=60)):
        run_payout_job(environment)

    assert list_steps(customer, withdrawal) == PAID_STEPS
    assert list_notification_titles(environment, withdrawal) == ["Withdrawal paid"]


def test_worker_with_expired_lease_keeps_successor_schedule(environment, customer, payout_rail):
    payout_rail.set_mode(RailMode.PENDING)
    with delay_submission_reply(environment, lambda: run_payout_job(environment, after_seconds=60)):
        run_payout_job(environment)
    payout_rail.set_mode(RailMode.SUCCEED)

    run_payout_job(environment, after_seconds=29)

    assert get_naira_balance(customer) == ("50000.00", "30000.00")


@pytest.mark.parametrize(
    ("mode", "later_outcome", "expected_status"),
    [(RailMode.FAIL, "complete", "completed"), (RailMode.SUCCEED, "reverse", "reversed")],
)
def test_outdated_reply_does_not_undo_newer_webhook(
    client, environment, customer, withdrawal, payout_rail, mode, later_outcome, expected_status
):
    payout_rail.set_mode(mode)
    webhook_path = f"/dev/payouts/{withdrawal['reference']}/{later_outcome}"

    with delay_submission_reply(environment, lambda: client.post(webhook_path)):
        run_payout_job(environment)

    assert customer.get_transaction(withdrawal["id"])["status"] == expected_status
    assert list_suspense_items(environment) == []


def test_adapter_exception_does_not_block_later_operations(environment, customer, withdrawal):
    later_withdrawal = request_withdrawal(customer, "1000").json()

    with spy_on_submissions(environment, side_effect=[KeyError("status"), DEFAULT]):
        run_payout_job(environment)

    assert list_steps(customer, withdrawal) == ["created", "submitted"]
    assert list_steps(customer, later_withdrawal) == PAID_STEPS


def test_handler_exception_rolls_back_only_its_operation(environment, customer):
    request_withdrawal(customer, "1000")

    with patch.object(PayoutHandler, "record_completion", side_effect=[KeyError("body"), None]):
        run_payout_job(environment)

    assert get_naira_balance(customer) == ("49000.00", "30000.00")


def test_queued_payout_waits_until_user_is_unfrozen(environment, customer, withdrawal):
    freeze_user(environment, customer.id)
    run_payout_job(environment)
    assert list_payout_references(environment) == []

    with environment.dependencies.begin_write() as uow:
        set_user_status(uow, lock_user(uow, customer.id), UserStatus.ACTIVE)
    run_payout_job(environment, after_seconds=60)

    assert list_steps(customer, withdrawal) == PAID_STEPS


def test_unreceived_payout_of_frozen_user_is_not_resubmitted(environment, customer):
    crash_worker(environment, "dev.fakes.banks.FakeBankRail.submit_payout")
    freeze_user(environment, customer.id)

    run_payout_job(environment, after_seconds=60)

    assert list_payout_references(environment) == []


def test_received_payout_of_frozen_user_is_completed(
    environment, customer, withdrawal, payout_rail
):
    payout_rail.set_mode(RailMode.TIMEOUT)
    run_payout_job(environment)
    freeze_user(environment, customer.id)
    payout_rail.set_mode(RailMode.SUCCEED)

    run_payout_job(environment, after_seconds=5)

    assert list_steps(customer, withdrawal) == PAID_STEPS
