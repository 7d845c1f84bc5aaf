from datetime import timedelta
from functools import partial

import pytest

from tests.support.concurrency import run_in_parallel
from tests.support.ledger import list_suspense_items
from tests.support.loans import get_eligibility
from tests.support.notifications import list_notifications
from tests.support.remittances import get_handle, list_statuses, list_transfers
from tests.support.trades import execute_swap
from tests.support.users import mark_user_deleted


def get_transaction_status(customer):
    return customer.list_transactions(type="remittance")[0]["status"]


def test_reversal_takes_back_net_amount_only(paypal, customer, handle):
    paypal.send_payment(handle, "50", is_fee_waived=True)

    paypal.send_event(paypal.send_payment(handle), "REVERSED")

    assert customer.get_available("USD") == "50.00"
    assert get_transaction_status(customer) == "reversed"
    assert customer.get("/v1/me").json()["status"] == "active"


def test_shortfall_goes_to_suspense_and_freezes_account(paypal, customer, handle, environment):
    capture_id = paypal.send_payment(handle)
    execute_swap(customer, "60", "USD", "BTC")

    paypal.send_event(capture_id, "REVERSED")

    assert customer.get_available("USD") == "0.00"
    assert list_suspense_items(environment) == [("chargeback_shortfall", "-60.00")]
    assert customer.get("/v1/me").json()["status"] == "frozen"


def test_reversed_remittance_states_amount_that_was_not_taken_back(paypal, customer, handle):
    capture_id = paypal.send_payment(handle)
    execute_swap(customer, "60", "USD", "BTC")

    paypal.send_event(capture_id, "REVERSED")

    [remittance] = customer.list_transactions(type="remittance")
    assert remittance["details"]["shortfall"] == "60.00"


def test_reversal_during_hold_credits_nothing(paypal, customer, handle, environment):
    paypal.send_event(paypal.send_payment(handle, "500"), "REVERSED")

    environment.advance_clock(timedelta(hours=73))

    assert get_transaction_status(customer) == "failed"
    assert customer.get_available("USD") == "0.00"


def test_parallel_deliveries_of_partial_refund_debit_once(paypal, customer, handle):
    event = paypal.create_event(paypal.send_payment(handle), "REFUNDED", "30")

    run_in_parallel([partial(paypal.post_event, event)] * 10)

    assert list_statuses(customer) == ["credited"]
    assert customer.get_available("USD") == "65.30"


def test_partial_refunds_never_take_more_than_was_credited(paypal, customer, handle, environment):
    capture_id = paypal.send_payment(handle)

    paypal.send_event(capture_id, "REFUNDED", "30")
    paypal.send_event(capture_id, "REFUNDED", "70")

    assert (list_statuses(customer), customer.get_available("USD")) == (["failed"], "0.00")
    assert list_suspense_items(environment) == []


def test_partial_refund_before_completed_event_leaves_remainder(paypal, customer, handle):
    capture_id = paypal.create_capture(handle)
    completed_event = paypal.create_event(capture_id)

    paypal.send_event(capture_id, "REFUNDED", "30")
    paypal.post_event(completed_event)

    assert customer.get_available("USD") == "65.30"


def test_partial_refund_during_hold_is_taken_at_release(paypal, customer, handle, environment):
    paypal.send_event(paypal.send_payment(handle, "500"), "REFUNDED", "100")

    environment.advance_clock(timedelta(hours=72))

    assert customer.get_available("USD") == "377.70"


def test_reversal_with_negative_amount_is_a_debit(paypal, customer, handle):
    event = paypal.create_event(paypal.send_payment(handle), "REVERSED", "30")
    event["resource"]["amount"]["value"] = "-30.00"

    paypal.post_event(event)

    assert customer.get_available("USD") == "65.30"


def test_cancelled_refund_takes_nothing(paypal, customer, handle):
    event = paypal.create_event(paypal.send_payment(handle), "REFUNDED", "30")
    event["resource"]["status"] = "CANCELLED"

    paypal.post_event(event).raise_for_status()

    assert customer.get_available("USD") == "95.30"


def test_payment_to_deleted_account_goes_to_suspense(paypal, customer, handle, environment):
    mark_user_deleted(environment, customer)

    paypal.send_payment(handle)

    assert list_suspense_items(environment) == [("credit_after_deletion", "95.30")]


def test_partial_refund_reduces_held_amount_everywhere(paypal, customer, handle):
    paypal.send_event(paypal.send_payment(handle, "300"), "REFUNDED", "200")

    assert list_transfers(customer)[0]["remainingAmount"] == "86.50"
    assert [row["amount"] for row in customer.list_transactions()] == ["86.50"]
    assert list_notifications(customer)[0]["body"] == (
        "PayPal returned $200.00 to Ngozi Eze. $86.50 is still on hold for you."
    )


def test_release_notice_names_amount_after_refund(paypal, customer, handle, environment):
    paypal.send_event(paypal.send_payment(handle, "300"), "REFUNDED", "200")

    environment.advance_clock(timedelta(hours=72))

    assert list_notifications(customer)[0]["body"] == "You got $86.50 from Ngozi Eze."


@pytest.mark.parametrize(("amount", "expected_balance"), [("50", "36.50"), (None, "0.00")])
def test_refund_after_release_takes_only_its_own_amount(
    paypal, customer, handle, environment, amount, expected_balance
):
    capture_id = paypal.send_payment(handle, "300")
    paypal.send_event(capture_id, "REFUNDED", "200")
    environment.advance_clock(timedelta(hours=72))

    paypal.send_event(capture_id, "REFUNDED", amount)

    assert customer.get_available("USD") == expected_balance
    assert list_suspense_items(environment) == []


def test_chargeback_notice_names_dollars_and_naira(paypal, customer, handle):
    capture_id = paypal.send_payment(handle)
    execute_swap(customer, "60", "USD", "NGN")

    paypal.send_event(capture_id, "REVERSED")

    assert list_notifications(customer)[0]["body"] == (
        "PayPal returned $95.30 to Ngozi Eze. "
        "We took $35.30 from your dollar balance and converted ₦92,070.00 to dollars to pay it."
    )


@pytest.mark.parametrize(
    ("name", "expected_status"), [("REFUNDED", "credited"), ("REVERSED", "received")]
)
def test_only_refund_restores_hold_allowance(paypal, handle, name, expected_status):
    paypal.send_event(paypal.send_payment(handle, "150"), name)

    assert paypal.load_transfer(paypal.send_payment(handle, "150")).status == expected_status


@pytest.mark.parametrize(
    ("event", "amount", "expected_reason"),
    [
        ("refunded", "1", None),
        ("refunded", "", None),
        ("reversed", "1", "recent_chargeback"),
        ("dispute_lost", "", "recent_chargeback"),
    ],
)
def test_only_chargeback_blocks_loans(paypal, create_customer, event, amount, expected_reason):
    customer = create_customer(kyc_tier=1)

    paypal.simulate_event(paypal.send_payment(get_handle(customer)), event, amount=amount)

    assert get_eligibility(customer)["ineligibilityReason"] == expected_reason
