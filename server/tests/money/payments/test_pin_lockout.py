from datetime import timedelta

import pytest

from tests.support.responses import count_statuses, get_error, run_in_parallel
from tests.support.trades import create_confirm_path, execute_swap

WRONG_PIN = {"pin": "9999"}


@pytest.fixture
def customer(create_customer):
    return create_customer(BTC="0.2")


def submit_wrong_pins(customer, attempt_count):
    path = create_confirm_path(customer)
    return [customer.post_payment(path, WRONG_PIN).json() for _ in range(attempt_count)]


def test_wrong_pin_reports_attempts_left(customer):
    errors = submit_wrong_pins(customer, 5)

    assert [error["details"]["attemptsLeft"] for error in errors] == [4, 3, 2, 1, 0]


@pytest.mark.parametrize(
    ("seconds", "expected"), [(1799, (423, "pin_locked")), (1800, (200, None))]
)
def test_five_wrong_pins_lock_debits_for_30_minutes(customer, environment, seconds, expected):
    submit_wrong_pins(customer, 5)
    environment.advance_clock(timedelta(seconds=seconds))

    assert get_error(execute_swap(customer)) == expected


@pytest.mark.parametrize(("seconds", "expected"), [(1799, "2027-01-08T09:30:00Z"), (1800, None)])
def test_profile_reports_lockout_only_while_it_lasts(customer, environment, seconds, expected):
    submit_wrong_pins(customer, 5)
    environment.advance_clock(timedelta(seconds=seconds))

    assert customer.get("/v1/me").json()["pinLockedUntil"] == expected


def test_accepted_payment_resets_attempt_count(customer):
    submit_wrong_pins(customer, 4)
    execute_swap(customer)

    assert submit_wrong_pins(customer, 1)[0]["details"] == {"attemptsLeft": 4}


def test_parallel_wrong_pins_get_five_verdicts(customer):
    path = create_confirm_path(customer)

    responses = run_in_parallel([lambda: customer.post_payment(path, WRONG_PIN)] * 50)

    assert count_statuses(responses) == {403: 5, 423: 45}


@pytest.mark.parametrize(("lockout_count", "expected_status"), [(2, 200), (3, 401)])
def test_third_lockout_revokes_sessions(customer, environment, lockout_count, expected_status):
    for _ in range(lockout_count):
        submit_wrong_pins(customer, 5)
        environment.advance_clock(timedelta(minutes=30))

    assert customer.get("/v1/me").status_code == expected_status
