"""A job stops between items at shutdown, and a hung provider delays no other part of it."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import timedelta
from threading import Event
from unittest.mock import patch

import pytest
from prometheus_client import REGISTRY

from canji.accounts.notifications import jobs as notification_jobs
from canji.accounts.outbox.service import queue_email, queue_sms
from canji.back_office.treasury.readings import load_readings
from canji.core import shutdown
from canji.core.job_queue import JobName
from canji.core.metrics import JOB_LAST_SUCCESS_TIME
from canji.money.ledger.holdings import BANK_HOLDING
from canji.products.investments import jobs as investment_jobs
from canji.schedule import run_job
from dev.fakes.rail import RailMode, RailName
from tests.integration.harness.processes import wait_until
from tests.support.investments import request_investment
from tests.support.naira import get_naira_balance, request_withdrawal
from tests.support.notifications import send_notification


def count_calls_until_shutdown(environment, job_name, owner, function_name):
    """Run the job, and request a shutdown during its first call of function_name."""
    function = getattr(owner, function_name)

    def request_shutdown(*arguments, **options):
        shutdown.shutdown_requested.set()
        return function(*arguments, **options)

    with (
        patch.object(shutdown, "shutdown_requested", Event()),
        patch.object(owner, function_name, side_effect=request_shutdown) as mock,
    ):
        run_job(environment.dependencies, job_name)
    return mock.call_count


@contextmanager
def run_with_hung_call(environment, job_name, provider, method_name):
    can_reply = Event()

    def wait_for_reply(*_arguments, **_options):
        can_reply.wait()
        return {}

    with patch.object(provider, method_name, wait_for_reply), ThreadPoolExecutor() as executor:
        job = executor.submit(run_job, environment.dependencies, job_name)
        try:
            yield
        finally:
            can_reply.set()
        job.result()


def test_shutdown_finishes_the_current_payout_and_starts_no_other(environment, create_customer):
    customer = create_customer(NGN="5000")
    for _ in range(3):
        request_withdrawal(customer, "1000")

    call_count = count_calls_until_shutdown(
        environment, JobName.DISPATCH_WITHDRAWALS, environment.bank_rail, "submit_payout"
    )

    assert (call_count, get_naira_balance(customer)) == (1, ("2000.00", "2000.00"))


def test_shutdown_interrupts_maturing_investments(environment, create_customer):
    customer = create_customer(USD="1000")
    for _ in range(2):
        request_investment(customer).raise_for_status()
    environment.clock.advance_time(timedelta(days=180))

    call_count = count_calls_until_shutdown(
        environment, JobName.PAY_MATURED_INVESTMENTS, investment_jobs, "pay_matured_investment"
    )

    assert call_count == 1


def test_shutdown_interrupts_pushes(environment, create_customer, monkeypatch):
    monkeypatch.setattr(notification_jobs, "BATCH_SIZE", 1)
    for _ in range(2):
        send_notification(environment, create_customer())

    call_count = count_calls_until_shutdown(
        environment, JobName.SEND_PUSH_NOTIFICATIONS, notification_jobs, "_send_batch"
    )

    assert call_count == 1


def test_shutdown_interrupts_the_outbox(environment):
    with environment.dependencies.begin_write() as uow:
        for _ in range(2):
            queue_sms(uow, "+2348031234567", text="Hello")

    call_count = count_calls_until_shutdown(
        environment, JobName.SEND_OUTBOX_MESSAGES, environment.sms_sender, "send_sms"
    )

    assert call_count == 1


def test_hung_sms_provider_does_not_delay_email(environment):
    with environment.dependencies.begin_write() as uow:
        queue_sms(uow, "+2348031234567", text="Hello")
        queue_email(uow, "ada@example.com", subject="Hello", text="Hello")

    with (
        patch.object(environment.email_sender, "send_email") as send_email,
        run_with_hung_call(
            environment, JobName.SEND_OUTBOX_MESSAGES, environment.sms_sender, "send_sms"
        ),
    ):
        assert wait_until(lambda: send_email.call_count, "the e-mail") == 1


def test_hung_nodes_do_not_delay_the_bank_reading(environment):
    def find_bank_reading():
        with environment.dependencies.begin_read() as uow:
            return load_readings(uow).get(BANK_HOLDING)

    with run_with_hung_call(
        environment, JobName.RECONCILE_HOLDINGS, environment.chain_gateway, "fetch_balances"
    ):
        assert wait_until(find_bank_reading, "the bank's reading").is_current


@pytest.mark.parametrize(
    ("mode", "is_recorded"), [(RailMode.SUCCEED, True), (RailMode.FAIL, False)]
)
def test_only_a_completed_run_sets_the_last_success_time(environment, mode, is_recorded):
    JOB_LAST_SUCCESS_TIME.clear()
    environment.rails[RailName.PRICES].set_mode(mode)

    run_job(environment.dependencies, JobName.REFRESH_PRICES)

    timestamp = REGISTRY.get_sample_value(
        "canji_job_last_success_timestamp_seconds", {"name": "refresh_prices"}
    )
    assert (timestamp > 0) is is_recorded
