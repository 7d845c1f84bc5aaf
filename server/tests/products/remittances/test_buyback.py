from datetime import timedelta
from decimal import Decimal
from functools import partial

import pytest

from tests.support.concurrency import run_in_parallel
from tests.support.ledger import list_suspense_items
from tests.support.naira import request_withdrawal
from tests.support.notifications import list_notifications
from tests.support.prices import refresh_price
from tests.support.queue_items import get_suspense_item_id
from tests.support.remittances import enable_conversion, get_handle
from tests.support.staff import create_signed_in_staff
from tests.support.trades import execute_swap


def get_wallet_state(customer):
    """Return the available Naira and dollars, and the account's status."""
    status = customer.get("/v1/me").json()["status"]
    return customer.get_available("NGN"), customer.get_available("USD"), status


@pytest.fixture
def converted_capture_id(paypal, customer, handle):
    """A payment of $95.30 net that became ₦146,237.85."""
    enable_conversion(customer)
    return paypal.send_payment(handle)


@pytest.mark.parametrize("later_rate", ["1550", "1700", "1400"])
def test_reversal_undoes_conversion_whatever_the_rate_is_now(
    paypal, customer, environment, converted_capture_id, later_rate
):
    refresh_price(environment, "NGN", later_rate)

    paypal.send_event(converted_capture_id, "REVERSED")

    assert get_wallet_state(customer) == ("0.00", "0.00", "active")


def test_swap_that_pays_a_chargeback_is_not_repeatable(paypal, customer, converted_capture_id):
    paypal.send_event(converted_capture_id, "REVERSED")
    items = customer.get("/v1/transactions").json()["items"]
    [swap] = [item for item in items if item["toAssetCode"] == "USD"]

    response = customer.get(f"/v1/transactions/{swap['id']}/repeatable-payment")

    assert response.json()["payment"] is None


def test_partial_refunds_undo_conversion_that_was_rounded(paypal, customer, handle, environment):
    refresh_price(environment, "NGN", "1550.37")
    enable_conversion(customer)
    capture_id = paypal.send_payment(handle)

    paypal.send_event(capture_id, "REFUNDED", "30")
    paypal.send_event(capture_id, "REFUNDED", "70")

    assert get_wallet_state(customer) == ("0.01", "0.00", "active")


def test_reversal_uses_lowest_rate_of_manual_conversions(paypal, customer, handle, environment):
    capture_id = paypal.send_payment(handle, "100", is_fee_waived=True)
    execute_swap(customer, "50", "USD")
    refresh_price(environment, "NGN", "1650")
    execute_swap(customer, "10", "USD")

    paypal.send_event(capture_id, "REVERSED")

    assert get_wallet_state(customer) == ("990.00", "0.00", "active")


def test_reversal_without_later_conversion_uses_market_rate(paypal, create_customer, environment):
    customer = create_customer(NGN="200000", USD="10")
    execute_swap(customer, "10", "USD")
    refresh_price(environment, "NGN", "1650")
    capture_id = paypal.send_payment(get_handle(customer), "100", is_fee_waived=True)
    execute_swap(customer, "100", "USD", "BTC")

    paypal.send_event(capture_id, "REVERSED")

    assert get_wallet_state(customer) == ("50345.00", "0.00", "active")


def test_reversal_takes_no_naira_at_stale_market_rate(paypal, create_customer, environment):
    customer = create_customer(NGN="200000")
    capture_id = paypal.send_payment(get_handle(customer))
    execute_swap(customer, "95.30", "USD", "BTC")
    environment.clock.advance_time(timedelta(minutes=6))

    paypal.send_event(capture_id, "REVERSED")

    assert get_wallet_state(customer) == ("200000.00", "0.00", "frozen")


def test_only_spent_naira_becomes_shortfall(paypal, customer, environment, converted_capture_id):
    request_withdrawal(customer, "10000")

    paypal.send_event(converted_capture_id, "REVERSED")

    assert get_wallet_state(customer) == ("4.94", "0.00", "frozen")
    assert list_suspense_items(environment) == [("chargeback_shortfall", "-6.52")]


@pytest.mark.parametrize(
    ("deposit_amount", "expected"), [("10000", (303, "0.00")), ("9999.99", (422, "10004.93"))]
)
def test_staff_recover_whole_shortfall_from_later_naira_or_take_nothing(
    paypal, client, customer, environment, converted_capture_id, deposit_amount, expected
):
    request_withdrawal(customer, "10000")
    paypal.send_event(converted_capture_id, "REVERSED")
    environment.bank_rail.receive_deposit(customer.id, Decimal(deposit_amount))
    environment.run_due_jobs()

    response = create_signed_in_staff(client).post_decision(
        "/suspense", "recover_suspense", get_suspense_item_id(environment)
    )

    assert (response.status_code, customer.get_available("NGN")) == expected


def test_notification_states_naira_taken(paypal, customer, converted_capture_id):
    paypal.send_event(converted_capture_id, "REVERSED")

    assert list_notifications(customer)[0]["body"] == (
        "PayPal returned $95.30 to Ngozi Eze. We converted ₦146,237.85 to dollars to pay it."
    )


def test_parallel_deliveries_take_naira_once(paypal, create_customer):
    customer = create_customer(NGN="200000")
    enable_conversion(customer)
    event = paypal.create_event(paypal.send_payment(get_handle(customer)), "REVERSED")

    run_in_parallel([partial(paypal.post_event, event)] * 5)

    assert get_wallet_state(customer) == ("200000.00", "0.00", "active")


def test_reversal_and_withdrawal_cannot_spend_same_naira(paypal, customer, converted_capture_id):
    run_in_parallel(
        [
            partial(paypal.send_event, converted_capture_id, "REVERSED"),
            partial(request_withdrawal, customer, "15345"),
        ]
    )

    withdrawal_count = len(customer.list_transactions(type="withdraw"))
    assert (withdrawal_count, get_wallet_state(customer)) in [
        (0, ("0.00", "0.00", "active")),
        (1, ("0.00", "0.00", "frozen")),
    ]
