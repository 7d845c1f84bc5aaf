from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from dev.fakes.rail import RailMode, RailName
from tests.support.concurrency import run_in_parallel
from tests.support.naira import get_naira_balance, request_withdrawal, save_bank_account
from tests.support.responses import count_statuses, get_error


@pytest.fixture
def customer(create_customer):
    return create_customer(NGN="80000")


def get_remaining_limit(customer):
    return customer.get("/v1/daily-limit").json()["remainingNgn"]


def test_withdrawal_locks_its_amount_without_fee(customer):
    withdrawal = request_withdrawal(customer, "1000").json()

    assert (withdrawal["status"], withdrawal["fee"]) == ("pending", "0")
    assert get_naira_balance(customer) == ("79000.00", "1000.00")


@pytest.mark.parametrize(
    ("amount", "expected_code"),
    [
        ("999.99", "below_minimum"),
        ("60000", "daily_limit_exceeded"),
        ("90000", "daily_limit_exceeded"),
        ("1000.001", "validation_failed"),
        ("-5000", "validation_failed"),
        (5000, "validation_failed"),
    ],
)
def test_refused_amount_changes_nothing(customer, amount, expected_code):
    assert get_error(request_withdrawal(customer, amount)) == (422, expected_code)
    assert get_naira_balance(customer) == ("80000.00", "0.00")


def test_wrong_pin_is_rejected(customer):
    assert get_error(request_withdrawal(customer, pin="9999")) == (403, "pin_incorrect")


def test_account_of_another_user_is_not_found(customer, create_customer):
    account_id = save_bank_account(create_customer()).json()["id"]

    assert get_error(request_withdrawal(customer, bankAccountId=account_id)) == (404, "not_found")


def test_parallel_retries_lock_amount_once(customer):
    send_request = partial(request_withdrawal, customer, "1000", idempotency_key=uuid4())

    responses = run_in_parallel([send_request] * 8)

    assert count_statuses(responses) == {200: 8}
    assert get_naira_balance(customer) == ("79000.00", "1000.00")


def test_parallel_withdrawals_cannot_overdraw(create_customer):
    customer = create_customer(NGN="10000")

    responses = run_in_parallel(
        [partial(request_withdrawal, customer, amount) for amount in ("8000", "7900")]
    )

    assert sorted(map(get_error, responses)) == [(200, None), (422, "insufficient_funds")]


def test_one_of_20_parallel_withdrawals_fits_daily_limit(create_customer):
    customer = create_customer(NGN="1000000")

    responses = run_in_parallel([partial(request_withdrawal, customer, "30000")] * 20)

    assert count_statuses(responses) == {200: 1, 422: 19}
    assert get_naira_balance(customer) == ("970000.00", "30000.00")


@pytest.mark.parametrize(("kyc_tier", "limit"), [(0, "50000"), (1, "500000"), (2, "5000000")])
def test_tier_limit_is_inclusive(create_customer, kyc_tier, limit):
    customer = create_customer(kyc_tier, NGN="6000000")

    assert get_error(request_withdrawal(customer, f"{limit}.01")) == (422, "daily_limit_exceeded")
    assert request_withdrawal(customer, limit).status_code == 200


def test_completed_and_pending_withdrawals_count_toward_limit(customer, environment):
    request_withdrawal(customer, "30000")
    environment.run_due_jobs()
    request_withdrawal(customer, "15000")

    assert customer.get("/v1/daily-limit").json() == {
        "limitNgn": "50000.00",
        "remainingNgn": "5000.00",
        "hasHigherTier": True,
        "minimumWithdrawalNgn": "1000.00",
    }


def test_limit_resets_at_midnight_in_lagos(customer, environment):
    request_withdrawal(customer, "50000")

    environment.clock.advance_time(timedelta(hours=14, seconds=-1))
    assert get_remaining_limit(customer) == "0.00"
    environment.clock.advance_time(timedelta(seconds=1))
    assert get_remaining_limit(customer) == "50000.00"


def test_reversed_withdrawal_frees_its_share_of_limit(customer, environment):
    environment.rails[RailName.PAYOUTS].set_mode(RailMode.FAIL)
    request_withdrawal(customer, "50000")

    environment.run_due_jobs()

    assert get_remaining_limit(customer) == "50000.00"
