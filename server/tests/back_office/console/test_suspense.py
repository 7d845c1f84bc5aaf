from decimal import Decimal
from functools import partial
from uuid import uuid4

import pytest

from tests.support import queue_items
from tests.support.concurrency import run_in_parallel
from tests.support.ledger import get_nonzero_totals, list_suspense_items
from tests.support.remittances import get_handle
from tests.support.staff import approve_latest_request
from tests.support.users import mark_user_deleted

UNRETURNED_FEE_TOTALS = {"paypal_settlement": Decimal("4.70"), "provider_charges": Decimal("-4.70")}


@pytest.fixture
def late_deposit_item_id(client, environment, create_customer):
    """₦3,000 that arrived for a deleted account."""
    customer = create_customer()
    mark_user_deleted(environment, customer)
    body = {"userId": str(customer.id), "assetCode": "NGN", "amount": "3000"}
    client.post("/dev/deposits", json=body).raise_for_status()
    return queue_items.get_suspense_item_id(environment)


@pytest.fixture
def unknown_customer_item_id(environment):
    environment.bank_rail.receive_deposit(uuid4(), Decimal(3_000), sender_name="Chinedu Eze")
    environment.run_due_jobs()
    return queue_items.get_suspense_item_id(environment)


@pytest.fixture
def late_capture_id(environment, create_customer, paypal):
    """A PayPal payment that put $95.30 in suspense, because its account was deleted."""
    customer = create_customer()
    handle = get_handle(customer)
    mark_user_deleted(environment, customer)
    return paypal.send_payment(handle)


def test_recovery_clears_suspense(environment, staff, customer):
    item_id = queue_items.create_suspense_debt(environment, customer)

    staff.post_decision("/suspense", "recover_suspense", item_id)

    assert get_nonzero_totals(environment) == {"available": 15000, "bank_settlement": -15000}


def test_approved_write_off_clears_suspense(client, environment, staff, customer):
    item_id = queue_items.create_suspense_debt(environment, customer)

    staff.post_decision("/suspense", "write_off_suspense", item_id)
    approve_latest_request(client)

    expected_totals = {"available": 20000, "bank_settlement": -15000, "write_offs": -5000}
    assert get_nonzero_totals(environment) == expected_totals


@pytest.mark.parametrize(
    ("action", "expected_totals"),
    [("refund_suspense", {}), ("forfeit_suspense", {"bank_settlement": -3000, "forfeits": 3000})],
)
def test_credit_resolution_clears_suspense(
    environment, staff, late_deposit_item_id, action, expected_totals
):
    staff.post_decision("/suspense", action, late_deposit_item_id)

    assert get_nonzero_totals(environment) == expected_totals


def test_recovery_without_funds_leaves_item_open(environment, staff, customer):
    item_id = queue_items.create_suspense_debt(environment, customer)
    queue_items.create_withdrawal(customer, "15000.01")

    response = staff.post_decision("/suspense", "recover_suspense", item_id)

    assert response.status_code == 422
    assert customer.get_available("NGN") == "4999.99"
    assert staff.list_row_titles("/suspense") == [customer.email]


def test_credit_cannot_be_written_off(staff, late_deposit_item_id):
    response = staff.post_decision("/suspense", "write_off_suspense", late_deposit_item_id)

    assert response.status_code == 409


def test_deposit_for_unknown_customer_shows_its_sender(staff, unknown_customer_item_id):
    assert "Chinedu Eze" in staff.get("/suspense", selected=str(unknown_customer_item_id)).text


def test_parallel_refunds_clear_deposit_for_unknown_customer_once(
    environment, staff, unknown_customer_item_id
):
    refund_item = partial(
        staff.post_decision, "/suspense", "refund_suspense", unknown_customer_item_id
    )

    run_in_parallel([refund_item] * 4)

    assert get_nonzero_totals(environment) == {}


def test_refund_in_paypal_closes_item(environment, staff, paypal, late_capture_id):
    paypal.send_event(late_capture_id, "REFUNDED")

    assert staff.list_row_titles("/suspense") == []
    assert get_nonzero_totals(environment) == UNRETURNED_FEE_TOTALS


def test_partial_refund_in_paypal_reduces_item(environment, paypal, late_capture_id):
    paypal.send_event(late_capture_id, "REFUNDED", "30")

    assert list_suspense_items(environment) == [("credit_after_deletion", "65.30")]


def test_recorded_refund_is_not_posted_again_by_its_webhook(
    environment, staff, paypal, late_capture_id
):
    item_id = queue_items.get_suspense_item_id(environment)
    staff.post_decision("/suspense", "refund_suspense", item_id)

    paypal.send_event(late_capture_id, "REFUNDED")

    assert get_nonzero_totals(environment) == UNRETURNED_FEE_TOTALS
