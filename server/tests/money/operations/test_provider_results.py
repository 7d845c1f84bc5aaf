from decimal import Decimal
from unittest.mock import patch

import pytest

from canji.integrations.provider import ProviderStatus
from dev.fakes.rail import RailMode
from tests.support.concurrency import run_in_parallel
from tests.support.ledger import list_suspense_items
from tests.support.naira import get_naira_balance, list_steps, post_payout_webhook, run_payout_job
from tests.support.notifications import list_notification_titles
from tests.support.responses import get_error

pytestmark = pytest.mark.usefixtures("withdrawal")


@pytest.mark.parametrize(
    ("mode", "expected_status", "expected_balance", "expected_titles"),
    [
        (RailMode.SUCCEED, "completed", ("50000.00", "0.00"), ["Withdrawal paid"]),
        (RailMode.FAIL, "reversed", ("80000.00", "0.00"), ["Withdrawal returned"]),
        (RailMode.PENDING, "pending", ("50000.00", "30000.00"), []),
        (RailMode.TIMEOUT, "pending", ("50000.00", "30000.00"), []),
    ],
)
def test_first_attempt_applies_provider_result(
    environment,
    customer,
    withdrawal,
    payout_rail,
    mode,
    expected_status,
    expected_balance,
    expected_titles,
):
    payout_rail.set_mode(mode)

    run_payout_job(environment)

    assert customer.get_transaction(withdrawal["id"])["status"] == expected_status
    assert get_naira_balance(customer) == expected_balance
    assert list_notification_titles(environment, withdrawal) == expected_titles


def test_provider_receives_saved_account_and_amount(environment, withdrawal):
    run_payout_job(environment)

    payout = environment.bank_rail.payouts.find_value(withdrawal["reference"])
    assert (payout.bank_code, payout.account_number) == ("058", "0123456789")
    assert payout.amount == Decimal("30000.00")


def test_receipt_has_bank_session_id(environment, customer, withdrawal):
    run_payout_job(environment)

    assert len(customer.get_transaction(withdrawal["id"])["externalRef"]) == 30


def test_timeout_then_success_submits_once(environment, customer, withdrawal, payout_rail):
    payout_rail.set_mode(RailMode.TIMEOUT)
    run_payout_job(environment)
    payout_rail.set_mode(RailMode.SUCCEED)

    with patch.object(environment.bank_rail, "submit_payout") as submit_payout:
        run_payout_job(environment, after_seconds=5)

    submit_payout.assert_not_called()
    assert list_steps(customer, withdrawal) == ["created", "submitted", "completed"]


@pytest.mark.parametrize("mode", [RailMode.PENDING, RailMode.TIMEOUT])
def test_queries_follow_backoff_schedule(environment, payout_rail, mode):
    payout_rail.set_mode(mode)
    run_payout_job(environment)
    bank_rail = environment.bank_rail
    query_counts = []

    with patch.object(bank_rail, "query_payout", wraps=bank_rail.query_payout) as query_payout:
        for delay_seconds in (5, 30, 120, 600, 3_600, 3_600):
            for seconds in (delay_seconds - 1, 1):
                run_payout_job(environment, after_seconds=seconds)
                query_counts.append(query_payout.call_count)

    assert query_counts == [0, 1, 1, 2, 2, 3, 3, 4, 4, 5, 5, 6]


@pytest.mark.parametrize("mode", [RailMode.PENDING, RailMode.TIMEOUT])
def test_delay_is_reported_once_after_35_seconds(
    environment, customer, withdrawal, payout_rail, mode
):
    payout_rail.set_mode(mode)
    delay_flags = []

    for seconds in (0, 5, 30, 120):
        run_payout_job(environment, after_seconds=seconds)
        delay_flags.append(customer.get_transaction(withdrawal["id"])["details"]["isDelayed"])

    assert delay_flags == [False, False, True, True]
    assert list_notification_titles(environment, withdrawal) == ["Your withdrawal is taking longer"]


def test_webhook_completes_payout_before_next_query(
    client, environment, customer, withdrawal, payout_rail
):
    payout_rail.set_mode(RailMode.PENDING)
    run_payout_job(environment)
    payout_rail.set_mode(RailMode.SUCCEED)

    run_in_parallel([lambda: post_payout_webhook(client, withdrawal)] * 8)

    assert list_steps(customer, withdrawal) == ["created", "submitted", "completed"]


def test_completed_payout_is_refunded_once(client, environment, customer, withdrawal, payout_rail):
    run_payout_job(environment)
    payout_rail.set_status(withdrawal["reference"], ProviderStatus.FAILED)

    run_in_parallel([lambda: post_payout_webhook(client, withdrawal)] * 8)

    assert list_steps(customer, withdrawal) == ["created", "submitted", "completed", "reversed"]
    assert get_naira_balance(customer) == ("80000.00", "0.00")


def test_success_after_reversal_goes_to_suspense_once(
    client, environment, customer, withdrawal, payout_rail
):
    payout_rail.set_mode(RailMode.FAIL)
    run_payout_job(environment)

    client.post(f"/dev/payouts/{withdrawal['reference']}/complete")
    post_payout_webhook(client, withdrawal)

    assert list_suspense_items(environment) == [("success_after_reversal", "-30000.00")]
    assert get_naira_balance(customer) == ("80000.00", "0.00")


def test_webhook_asks_for_redelivery_when_query_fails(client, environment, withdrawal, payout_rail):
    payout_rail.set_mode(RailMode.TIMEOUT)
    run_payout_job(environment)

    assert get_error(post_payout_webhook(client, withdrawal)) == (503, "provider_unavailable")


def test_webhook_cannot_finish_unsubmitted_operation(client, customer, withdrawal, payout_rail):
    payout_rail.set_status(withdrawal["reference"], ProviderStatus.SUCCEEDED)

    assert post_payout_webhook(client, withdrawal).status_code == 204
    assert list_steps(customer, withdrawal) == ["created"]
