import pytest

from dev.fakes.rail import RailMode, RailName
from tests.support import queue_items
from tests.support.naira import (
    get_naira_balance,
    list_payout_references,
    request_withdrawal,
    run_payout_job,
)
from tests.support.staff import approve_latest_request, list_audit_entries


def get_status(customer):
    return customer.get("/v1/me").json()["status"]


def unfreeze_customer(staff, customer, decisions):
    fields = {f"payment_{payment_id}": decision for payment_id, decision in decisions.items()}
    return staff.decide_customer("unfreeze_customer", customer, **fields)


@pytest.fixture
def customer(create_customer):
    return create_customer(kyc_tier=2, NGN="1000000")


@pytest.fixture
def withdrawal(customer):
    """Paused by the customer's freeze."""
    withdrawal = request_withdrawal(customer, "95000").json()
    customer.post("/v1/me/freeze")
    return withdrawal


def test_page_asks_about_each_paused_payment(staff, customer, withdrawal):
    page = staff.get(f"/customers/{customer.id}/recovery", tab="unfreeze").text

    assert f'name="payment_{withdrawal["id"]}"' in page
    assert "₦95,000.00" in page


@pytest.mark.parametrize("decision", ["", "keep_held"])
def test_undecided_payment_keeps_the_account_frozen(staff, customer, withdrawal, decision):
    response = unfreeze_customer(staff, customer, {withdrawal["id"]: decision})

    assert (response.status_code, get_status(customer)) == (409, "frozen")


@pytest.mark.parametrize(
    ("decision", "expected_balance", "expected_payout_count"),
    [("cancel_payment", "1000000.00", 0), ("send_payment", "905000.00", 1)],
)
def test_payment_follows_its_decision(
    environment, staff, customer, withdrawal, decision, expected_balance, expected_payout_count
):
    unfreeze_customer(staff, customer, {withdrawal["id"]: decision})
    run_payout_job(environment, after_seconds=60)

    assert get_status(customer) == "active"
    assert get_naira_balance(customer) == (expected_balance, "0.00")
    assert len(list_payout_references(environment)) == expected_payout_count


def test_audit_entry_names_each_decision(environment, staff, customer, withdrawal):
    unfreeze_customer(staff, customer, {withdrawal["id"]: "cancel_payment"})

    [entry] = list_audit_entries(environment)
    assert f"Cancel and refund: ₦95,000.00, {withdrawal['reference']}" in entry.subject_description


@pytest.mark.parametrize(
    ("decision", "expected_status"), [("keep_held", 303), ("send_payment", 409)]
)
def test_unfreezing_does_not_release_a_hold(
    environment, staff, customer, decision, expected_status
):
    payment_id = queue_items.create_held_withdrawal(environment, customer)
    customer.post("/v1/me/freeze")

    response = unfreeze_customer(staff, customer, {payment_id: decision})
    run_payout_job(environment, after_seconds=60)

    assert (response.status_code, list_payout_references(environment)) == (expected_status, [])


def test_payment_that_the_bank_has_cannot_be_cancelled(environment, staff, customer):
    environment.rails[RailName.PAYOUTS].set_mode(RailMode.PENDING)
    payment_id = request_withdrawal(customer, "95000").json()["id"]
    run_payout_job(environment)
    customer.post("/v1/me/freeze")

    response = unfreeze_customer(staff, customer, {payment_id: "cancel_payment"})

    assert (response.status_code, get_naira_balance(customer)[1]) == (409, "95000.00")


@pytest.fixture
def large_payment_ids(customer):
    """Two paused withdrawals that total ₦1,000,000."""
    payment_ids = [request_withdrawal(customer, "500000").json()["id"] for _ in range(2)]
    customer.post("/v1/me/freeze")
    return payment_ids


def test_sending_a_million_in_total_needs_a_second_approver(
    client, staff, customer, large_payment_ids
):
    unfreeze_customer(staff, customer, dict.fromkeys(large_payment_ids, "send_payment"))
    assert get_status(customer) == "frozen"

    approve_latest_request(client)

    assert get_status(customer) == "active"


def test_cancelling_a_million_does_not_wait(staff, customer, large_payment_ids):
    unfreeze_customer(staff, customer, dict.fromkeys(large_payment_ids, "cancel_payment"))

    assert get_naira_balance(customer) == ("1000000.00", "0.00")
