import asyncio
from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest

from tests.support.concurrency import run_in_parallel
from tests.support.responses import count_statuses, get_error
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


def test_locked_pin_is_refused_without_hashing(customer, environment):
    submit_wrong_pins(customer, 5)
    hasher = environment.dependencies.secret_hasher

    with patch.object(hasher, "compute_digest", side_effect=AssertionError("PIN was hashed")):
        responses = [
            execute_swap(customer),
            customer.post("/v1/pin/verification", {"pin": customer.pin}),
            customer.request("PUT", "/v1/pin", json={"pin": customer.pin, "newPin": "7391"}),
        ]

    assert [get_error(response) for response in responses] == [(423, "pin_locked")] * 3


def test_payment_is_replayed_during_a_lockout(customer):
    path, key = create_confirm_path(customer), uuid4()
    transaction_id = customer.post_payment(path, idempotency_key=key).json()["id"]
    submit_wrong_pins(customer, 5)

    assert customer.post_payment(path, idempotency_key=key).json()["id"] == transaction_id


def test_parallel_payments_are_hashed_in_turn_and_all_answered(customer, environment):
    path, key = create_confirm_path(customer), uuid4()
    hashing_lock = asyncio.Lock()

    async def verify_exclusively(_secret, _secret_hash):
        assert not hashing_lock.locked()
        async with hashing_lock:
            await environment.dependencies.run_write(lambda _uow: None)
        return True

    with patch.object(environment.dependencies.secret_hasher, "verify_secret", verify_exclusively):
        responses = run_in_parallel([lambda: customer.post_payment(path, idempotency_key=key)] * 8)

    assert count_statuses(responses) == {200: 8}
