from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from tests.support import queue_items
from tests.support.concurrency import run_in_parallel
from tests.support.responses import count_statuses
from tests.support.staff import create_signed_in_staff, list_audit_entries

# Each case has the page, the item's factory and two actions of which only one can succeed.
CONFLICTING_DECISIONS = [
    ("/flagged", queue_items.create_held_withdrawal, ["release_transaction", "reject_transaction"]),
    ("/flagged", queue_items.create_held_withdrawal, ["reject_transaction"] * 2),
    ("/pending", queue_items.create_unsent_withdrawal, ["reject_transaction"] * 2),
    ("/loans", queue_items.create_loan_application, ["approve_loan"] * 2),
    ("/loans", queue_items.create_loan_application, ["reject_loan", "approve_loan"]),
    ("/documents", queue_items.create_document, ["approve_document", "reject_document"]),
    ("/remittances", queue_items.create_unmatched_remittance, ["match_remittance"] * 2),
    ("/remittances", queue_items.create_held_remittance, ["release_remittance"] * 2),
    ("/tickets", queue_items.create_ticket, ["answer_ticket"] * 2),
    ("/tickets", queue_items.create_ticket, ["close_ticket"] * 2),
    ("/suspense", queue_items.create_suspense_debt, ["recover_suspense"] * 2),
]


@pytest.fixture
def form_fields(customer):
    """The extra fields of every form. Each form ignores those of the others."""
    return {"reason": "Not now", "customer_id": customer.id, "reply": "On it", "message_count": 1}


@pytest.mark.parametrize(("path", "create_item", "actions"), CONFLICTING_DECISIONS)
def test_parallel_decisions_produce_one_decision(
    client, environment, customer, form_fields, path, create_item, actions
):
    item_id = create_item(environment, customer)
    requests = [
        partial(create_signed_in_staff(client).post_decision, path, action, item_id, **form_fields)
        for action in actions
    ]

    responses = run_in_parallel(requests)

    assert count_statuses(responses) == {303: 1, 409: 1}
    assert len(list_audit_entries(environment)) == 1


@pytest.mark.parametrize(("path", "action"), [(row[0], row[2][0]) for row in CONFLICTING_DECISIONS])
def test_decision_on_unknown_item_returns_404(staff, form_fields, path, action):
    assert staff.post_decision(path, action, uuid4(), **form_fields).status_code == 404


def test_second_staff_member_sees_first_decision(client, environment, staff, customer):
    transaction_id = queue_items.create_held_withdrawal(environment, customer)
    staff.post_decision("/flagged", "release_transaction", transaction_id, note="Called her")

    response = create_signed_in_staff(client).post_decision(
        "/flagged", "reject_transaction", transaction_id
    )

    assert "your decision wasn’t saved" in response.text
    assert "Called her" in response.text


@pytest.mark.parametrize(
    "fields",
    [
        {"note": " \r\n"},
        {"note": "x" * 141},
        {"note": "a\x00b"},
        {"action": "approve_loan"},
        {"subject_id": "1"},
    ],
)
def test_invalid_form_changes_nothing(environment, staff, customer, fields):
    transaction_id = queue_items.create_held_withdrawal(environment, customer)
    form = {"action": "release_transaction", "subject_id": transaction_id, "note": "Checked"}

    response = staff.post("/flagged", **form | fields)

    assert response.status_code == 422
    assert customer.get_transaction(transaction_id)["latestStep"] == "held"
    assert list_audit_entries(environment) == []


def test_line_break_counts_as_one_character_of_note(environment, staff, customer):
    transaction_id = queue_items.create_held_withdrawal(environment, customer)
    note = "x" * 138 + "\r\nx"

    response = staff.post_decision("/flagged", "release_transaction", transaction_id, note=note)

    assert response.status_code == 303


def test_audit_log_finds_decision_by_customer_staff_or_reference(environment, staff, customer):
    transaction_id = queue_items.create_held_withdrawal(environment, customer)
    staff.post_decision("/flagged", "release_transaction", transaction_id, note="Called her")
    reference = customer.get_transaction(transaction_id)["reference"]

    results = [
        "Called her" in staff.get("/audit-log", search=search).text
        for search in (customer.phone, staff.email, reference, "other@example.com")
    ]

    assert results == [True, True, True, False]


@pytest.mark.parametrize(
    "statement", ["UPDATE audit_entries SET note = 'edited'", "DELETE FROM audit_entries"]
)
def test_database_refuses_to_change_audit_entry(environment, staff, customer, statement):
    staff.decide_customer("freeze_customer", customer)

    with (
        pytest.raises(DBAPIError, match="append-only"),
        environment.dependencies.begin_write() as uow,
    ):
        uow.session.connection().execute(text(statement))
