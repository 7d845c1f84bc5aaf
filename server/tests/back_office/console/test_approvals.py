from functools import partial

import pytest

from canji.accounts.users.service import lock_user
from tests.support import queue_items
from tests.support.accounts import complete_sign_up
from tests.support.coins import send_coins
from tests.support.concurrency import run_in_parallel
from tests.support.responses import count_statuses
from tests.support.staff import (
    approve_latest_request,
    create_signed_in_staff,
    list_approval_requests,
    list_audit_entries,
)


@pytest.fixture
def customer(create_customer, environment):
    """A customer whose every payment is held."""
    customer = create_customer(kyc_tier=2, NGN="2000000", ETH="2")
    with environment.dependencies.begin_write() as uow:
        lock_user(uow, customer.id).pin_reset_at = uow.now
    return customer


def release_withdrawal(staff, customer, amount):
    transaction_id = queue_items.create_withdrawal(customer, amount)["id"]
    staff.post_decision("/flagged", "release_transaction", transaction_id)
    return transaction_id


@pytest.fixture
def transaction_id(staff, customer):
    """A withdrawal whose release waits for approval."""
    return release_withdrawal(staff, customer, "1000000")


def get_step(customer, transaction_id):
    return customer.get_transaction(transaction_id)["latestStep"]


@pytest.mark.parametrize(
    ("amount", "expected_step"), [("999999.99", "released"), ("1000000", "held")]
)
def test_release_waits_from_one_million_naira(staff, customer, amount, expected_step):
    assert get_step(customer, release_withdrawal(staff, customer, amount)) == expected_step


def test_coins_are_valued_in_naira(staff, customer):
    send_id = send_coins(customer, "1").json()["id"]

    staff.post_decision("/flagged", "release_transaction", send_id)

    assert staff.list_row_titles("/approvals") == ["Release payment"]


@pytest.mark.parametrize(
    ("role", "expected"),
    [
        ("support", (403, "held")),
        ("finance", (403, "held")),
        ("compliance", (303, "released")),
        ("admin", (303, "released")),
    ],
)
def test_approver_needs_a_role_of_the_action(client, customer, transaction_id, role, expected):
    response = create_signed_in_staff(client, role).review_request()

    assert (response.status_code, get_step(customer, transaction_id)) == expected


def test_requester_cannot_approve(staff, customer, transaction_id):
    assert (staff.review_request().status_code, get_step(customer, transaction_id)) == (403, "held")


@pytest.mark.usefixtures("transaction_id")
def test_audit_log_names_both_people(client, environment, staff):
    approver = create_signed_in_staff(client)

    approver.review_request()

    assert [(entry.action, entry.staff_member_id) for entry in list_audit_entries(environment)] == [
        ("request_approval", staff.get_id()),
        ("release_transaction", staff.get_id()),
        ("grant_approval", approver.get_id()),
    ]


def test_history_names_the_requested_action(staff, transaction_id):
    page = staff.get("/flagged", selected=transaction_id).text

    assert "Release payment, ₦1,000,000.00" in page


def test_withdrawn_request_cannot_be_approved(client, staff, customer, transaction_id):
    staff.review_request("decline_approval")

    assert approve_latest_request(client).status_code == 409
    assert get_step(customer, transaction_id) == "held"


def test_same_decision_cannot_wait_twice(staff, transaction_id):
    response = staff.post_decision("/flagged", "release_transaction", transaction_id, note="Again")

    assert "This is already waiting in Approvals." in response.text


def test_rejection_does_not_wait_and_outdates_the_request(client, staff, customer, transaction_id):
    staff.post_decision("/flagged", "reject_transaction", transaction_id)

    response = approve_latest_request(client)

    assert "This has changed since it was requested" in response.text
    assert customer.get_available("NGN") == "2000000.00"


def test_request_of_a_disabled_member_cannot_be_approved(client, staff, customer, transaction_id):
    approver = create_signed_in_staff(client)
    approver.post_decision("/staff", "disable_staff", staff.get_id())

    assert "can no longer make this decision" in approver.review_request().text
    assert get_step(customer, transaction_id) == "held"


@pytest.mark.usefixtures("transaction_id")
def test_parallel_reviews_close_the_request_once(client):
    actions = ["grant_approval", "grant_approval", "decline_approval"]
    reviews = [partial(create_signed_in_staff(client).review_request, name) for name in actions]

    assert count_statuses(run_in_parallel(reviews)) == {303: 1, 409: 2}


def test_request_neither_changes_nor_notifies_the_customer(client, staff):
    customer = complete_sign_up(client, email="aad@example.com")
    notifications = customer.get("/v1/notifications").json()

    response = staff.decide_contact("correct_email", customer, email="ada@example.com")

    assert response.status_code == 303
    assert customer.get("/v1/me").json()["email"] == "aad@example.com"
    assert customer.get("/v1/notifications").json() == notifications


def test_approval_is_refused_if_the_terms_differ_from_the_request(client, environment, staff):
    member = create_signed_in_staff(client, "support")
    for role in ("admin", "finance"):
        staff.post_decision("/staff", "change_role", member.get_id(), role=role)
    approver = create_signed_in_staff(client)
    approver.review_request()

    request_id = list_approval_requests(environment)[0].id
    response = approver.post_decision("/approvals", "grant_approval", request_id)

    assert (response.status_code, member.get("/staff").status_code) == (409, 403)


def test_role_changes_only_once_approved(client, staff):
    member = create_signed_in_staff(client, "support")
    staff.post_decision("/staff", "change_role", member.get_id(), role="compliance")
    status_before_approval = member.get("/documents").status_code

    approve_latest_request(client)

    assert (status_before_approval, member.get("/documents").status_code) == (403, 200)


def test_only_admin_cannot_be_disabled(staff):
    response = staff.post_decision("/staff", "disable_staff", staff.get_id())

    assert "This is the only active admin." in response.text
