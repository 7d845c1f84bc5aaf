from datetime import timedelta
from decimal import Decimal
from functools import partial
from uuid import UUID

import pytest

from canji.accounts.users.service import lock_user
from canji.core.errors import ApiError
from canji.money.operations.models import RiskHold
from canji.money.operations.service import reject_operation, release_operation
from dev.fakes.rail import RailMode, RailName
from tests.support.bills import AIRTIME, post_bill
from tests.support.coins import send_coins
from tests.support.concurrency import run_in_parallel
from tests.support.naira import (
    get_naira_balance,
    list_payout_references,
    list_steps,
    request_withdrawal,
    run_payout_job,
)
from tests.support.notifications import list_notification_titles
from tests.support.transfers import send_transfer


def record_credential_change(environment, customer, field_name, age):
    with environment.dependencies.begin_write() as uow:
        setattr(lock_user(uow, customer.id), field_name, uow.now - age)


def find_hold_reason(environment, response):
    with environment.dependencies.begin_read() as uow:
        hold = uow.session.get(RiskHold, UUID(response.json()["id"]))
    return hold and hold.reason


def apply_decision(environment, decide_operation, withdrawal):
    """Return "applied", or the code of the error."""
    try:
        with environment.dependencies.begin_write() as uow:
            decide_operation(uow, UUID(withdrawal["id"]))
    except ApiError as error:
        return error.code
    return "applied"


@pytest.fixture
def held_withdrawal(environment, customer):
    record_credential_change(environment, customer, "pin_reset_at", timedelta())
    return request_withdrawal(customer).json()


@pytest.mark.parametrize(
    ("amount", "expected_reason"), [("7749999.99", None), ("7750000", "large_amount")]
)
def test_value_of_5000_usd_is_held(environment, create_customer, amount, expected_reason):
    # At the fixed rate, the default limits are all below 5,000 USD.
    environment.dependencies.settings.daily_limits_ngn = (Decimal(10_000_000),) * 3

    response = request_withdrawal(create_customer(NGN="8000000"), amount)

    assert find_hold_reason(environment, response) == expected_reason


@pytest.mark.parametrize(
    ("field_name", "age_seconds", "expected_reason"),
    [
        ("pin_reset_at", 86_399, "recent_pin_reset"),
        ("pin_reset_at", 86_400, None),
        ("email_changed_at", 86_399, "recent_email_change"),
        ("email_changed_at", 86_400, None),
        ("phone_changed_at", 86_399, "recent_phone_change"),
        ("phone_changed_at", 86_400, None),
    ],
)
def test_payment_within_24_hours_of_credential_change_is_held(
    environment, customer, field_name, age_seconds, expected_reason
):
    record_credential_change(environment, customer, field_name, timedelta(seconds=age_seconds))

    assert find_hold_reason(environment, request_withdrawal(customer)) == expected_reason


@pytest.mark.parametrize(
    ("delay_seconds", "expected_reason"), [(3_599, "high_frequency"), (3_600, None)]
)
def test_11th_payment_within_an_hour_is_held(environment, customer, delay_seconds, expected_reason):
    responses = [request_withdrawal(customer, "1000") for _ in range(10)]
    environment.clock.advance_time(timedelta(seconds=delay_seconds))

    responses.append(request_withdrawal(customer, "1000"))

    reasons = [find_hold_reason(environment, response) for response in responses[-2:]]
    assert reasons == [None, expected_reason]


def test_hourly_count_includes_every_kind_of_payment(environment, create_customer):
    customer = create_customer(NGN="10000", ETH="1")
    send_coins(customer, "0.005")
    send_transfer(customer, create_customer().phone)
    for _ in range(8):
        post_bill(customer, AIRTIME)

    assert find_hold_reason(environment, request_withdrawal(customer, "1000")) == "high_frequency"


@pytest.mark.parametrize(("amount", "expected_reason"), [("1.46", None), ("1.47", "large_amount")])
def test_coin_send_is_valued_at_its_price(environment, create_customer, amount, expected_reason):
    response = send_coins(create_customer(ETH="2"), amount)

    assert find_hold_reason(environment, response) == expected_reason


def test_price_feed_outage_does_not_stop_withdrawals(environment, customer):
    environment.rails[RailName.PRICES].set_mode(RailMode.FAIL)
    environment.advance_clock(timedelta(hours=1))

    assert request_withdrawal(customer).status_code == 200


def test_held_payment_stays_locked_and_unsubmitted(environment, customer, held_withdrawal):
    run_payout_job(environment, after_seconds=172_800)

    assert list_payout_references(environment) == []
    assert get_naira_balance(customer) == ("50000.00", "30000.00")
    assert list_notification_titles(environment, held_withdrawal) == ["Payment being reviewed"]


def test_released_payment_is_paid(environment, customer, held_withdrawal):
    apply_decision(environment, release_operation, held_withdrawal)
    run_payout_job(environment)

    steps = list_steps(customer, held_withdrawal)
    assert steps == ["created", "held", "released", "submitted", "completed"]


def test_rejected_payment_is_refunded(environment, customer, held_withdrawal):
    apply_decision(environment, reject_operation, held_withdrawal)
    run_payout_job(environment)

    assert list_steps(customer, held_withdrawal) == ["created", "held", "rejected", "reversed"]
    assert get_naira_balance(customer) == ("80000.00", "0.00")
    assert list_notification_titles(environment, held_withdrawal)[-1] == "Payment not approved"


@pytest.mark.parametrize("decide_operation", [release_operation, reject_operation])
def test_parallel_decisions_apply_once(environment, held_withdrawal, decide_operation):
    outcomes = run_in_parallel(
        [partial(apply_decision, environment, decide_operation, held_withdrawal)] * 2
    )

    assert sorted(outcomes) == ["applied", "state_conflict"]


def test_rejected_payment_cannot_be_released(environment, held_withdrawal):
    apply_decision(environment, reject_operation, held_withdrawal)

    assert apply_decision(environment, release_operation, held_withdrawal) == "state_conflict"


def test_queued_payment_can_be_rejected(environment, customer, withdrawal):
    apply_decision(environment, reject_operation, withdrawal)
    run_payout_job(environment)

    assert list_payout_references(environment) == []
    assert get_naira_balance(customer) == ("80000.00", "0.00")


def test_submitted_payment_cannot_be_rejected(environment, withdrawal, payout_rail):
    payout_rail.set_mode(RailMode.TIMEOUT)
    run_payout_job(environment)

    assert apply_decision(environment, reject_operation, withdrawal) == "state_conflict"
