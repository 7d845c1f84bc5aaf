from datetime import timedelta

import pytest

from tests.support import queue_items
from tests.support.loans import get_loan
from tests.support.staff import approve_latest_request, list_audit_entries
from tests.support.users import freeze_user


@pytest.mark.parametrize(
    ("action", "expected_status", "expected_available"),
    [
        ("release_transaction", "completed", "15000.00"),
        ("reject_transaction", "reversed", "20000.00"),
    ],
)
def test_decision_settles_flagged_withdrawal(
    environment, staff, customer, action, expected_status, expected_available
):
    transaction_id = queue_items.create_held_withdrawal(environment, customer)

    staff.post_decision("/flagged", action, transaction_id)
    environment.run_due_jobs()

    assert customer.get_transaction(transaction_id)["status"] == expected_status
    assert customer.get_available("NGN") == expected_available


def test_requery_applies_provider_result_before_next_retry(client, environment, staff, customer):
    client.put("/dev/rails/payouts", json={"mode": "pending"})
    transaction_id = queue_items.create_withdrawal(customer)["id"]
    environment.advance_clock(timedelta(hours=1))
    client.put("/dev/rails/payouts", json={"mode": "succeed"})

    staff.post_decision("/pending", "requery_operation", transaction_id)
    environment.run_due_jobs()

    assert customer.get_transaction(transaction_id)["status"] == "completed"


def test_submitted_operation_cannot_be_rejected(client, environment, staff, customer):
    client.put("/dev/rails/payouts", json={"mode": "pending"})
    transaction_id = queue_items.create_withdrawal(customer)["id"]
    environment.advance_clock(timedelta(hours=1))

    assert staff.post_decision("/pending", "reject_transaction", transaction_id).status_code == 409


def test_loan_approval_credits_principal(environment, staff, customer):
    loan_id = queue_items.create_loan_application(environment, customer)

    staff.post_decision("/loans", "approve_loan", loan_id)

    assert customer.get_available("NGN") == "40000.00"


def test_refused_approval_keeps_note_and_writes_no_audit_entry(environment, staff, customer):
    loan_id = queue_items.create_loan_application(environment, customer)
    freeze_user(environment, customer.id)

    response = staff.post_decision("/loans", "approve_loan", loan_id, note="Steady income")

    assert "The customer is no longer eligible" in response.text
    assert ">Steady income</textarea>" in response.text
    assert list_audit_entries(environment) == []


def test_loan_rejection_shows_customer_reason_instead_of_note(environment, staff, customer):
    loan_id = queue_items.create_loan_application(environment, customer)

    staff.post_decision("/loans", "reject_loan", loan_id, note="Suspicious", reason="Try later.")

    assert get_loan(customer, loan_id)["rejectionReason"] == "Try later."


@pytest.mark.parametrize(
    ("action", "expected_tier"), [("approve_document", 2), ("reject_document", 1)]
)
def test_document_decision_sets_tier(environment, staff, customer, action, expected_tier):
    document_id = queue_items.create_document(environment, customer)

    response = staff.post_decision("/documents", action, document_id, reason="It has expired.")

    assert response.status_code == 303
    assert customer.get("/v1/me").json()["kycTier"] == expected_tier


@pytest.mark.parametrize(
    "format_contact",
    [lambda customer: f" {customer.email.upper()}", lambda customer: f"0{customer.phone[4:]}"],
)
def test_typed_contact_only_shows_the_customer(environment, staff, customer, format_contact):
    transfer_id = queue_items.create_unmatched_remittance(environment, customer)

    contact = format_contact(customer)
    page = staff.post_decision("/remittances", "match_remittance", transfer_id, contact=contact)

    assert customer.get("/v1/me").json()["legalName"] in page.text
    assert f'name="customer_id" value="{customer.id}"' in page.text
    assert customer.list_transactions(type="remittance") == []


def test_confirmed_match_credits_remittance(environment, staff, customer):
    transfer_id = queue_items.create_unmatched_remittance(environment, customer)

    staff.post_decision("/remittances", "match_remittance", transfer_id, customer_id=customer.id)

    assert [row["status"] for row in customer.list_transactions(type="remittance")] == ["completed"]


def test_match_refuses_partial_email(environment, staff, customer):
    transfer_id = queue_items.create_unmatched_remittance(environment, customer)

    response = staff.post_decision("/remittances", "match_remittance", transfer_id, contact="cust")

    assert response.status_code == 422
    assert "No customer has that e-mail address or phone number." in response.text


def test_release_credits_held_remittance(environment, staff, customer):
    transfer_id = queue_items.create_held_remittance(environment, customer)

    staff.post_decision("/remittances", "release_remittance", transfer_id)
    approve_latest_request(customer.client)

    assert [row["status"] for row in customer.list_transactions(type="remittance")] == ["completed"]


def test_reply_of_maximum_length_reaches_customer(environment, staff, customer):
    ticket_id = queue_items.create_ticket(environment, customer)

    staff.post_decision("/tickets", "answer_ticket", ticket_id, reply="₦" * 5000, message_count=1)

    ticket = customer.get(f"/v1/support/tickets/{ticket_id}").json()
    assert (ticket["status"], ticket["messages"][-1]["body"]) == ("answered", "₦" * 5000)
