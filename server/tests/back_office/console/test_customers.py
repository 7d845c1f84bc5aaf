from tests.support import queue_items
from tests.support.accounts import complete_sign_up
from tests.support.automation import create_cash_out_rule, create_schedule, place_order
from tests.support.staff import approve_latest_request, list_audit_entries


def test_customer_page_shows_available_and_locked_balances(environment, staff, customer):
    queue_items.create_held_withdrawal(environment, customer)

    page = staff.get(f"/customers/{customer.id}").text

    assert "<strong>₦15,000.00</strong>" in page
    assert "₦5,000.00 locked" in page


def test_customer_page_lists_standing_instructions(staff, customer):
    place_order(customer, fromAmount="5000")
    create_schedule(customer)
    create_cash_out_rule(customer)
    staff.decide_customer("freeze_customer", customer)
    staff.decide_customer("unfreeze_customer", customer)

    page = staff.get(f"/customers/{customer.id}").text

    assert "buy ₦5,000.00 of Bitcoin at or below ₦141,949,000" in page
    assert "buy ₦20,000.00 of Bitcoin every day, next on 9 January" in page
    assert "sell each Tether deposit and pay " in page
    assert page.count("Needs their approval") == 3


def test_freeze_and_unfreeze_change_status_and_are_audited(environment, staff, customer):
    statuses = []
    for action in ("freeze_customer", "unfreeze_customer"):
        staff.decide_customer(action, customer)
        statuses.append(customer.get("/v1/me").json()["status"])

    assert statuses == ["frozen", "active"]
    assert [(entry.action, entry.user_id) for entry in list_audit_entries(environment)] == [
        ("freeze_customer", customer.id),
        ("unfreeze_customer", customer.id),
    ]


def test_freeze_refuses_frozen_account(staff, customer):
    staff.decide_customer("freeze_customer", customer)

    assert staff.decide_customer("freeze_customer", customer).status_code == 409


def test_detach_removes_unverified_email_and_logs_it(client, environment, staff):
    customer = complete_sign_up(client, email="ada@example.com", phone="+2348031234567")

    staff.decide_customer("detach_email", customer)
    approve_latest_request(client)

    assert staff.list_row_titles("/customers") == ["+234 803 123 4567"]
    assert list_audit_entries(environment)[1].subject_description == "ada@example.com"


def test_detach_refuses_verified_email(staff, customer):
    assert staff.decide_customer("detach_email", customer).status_code == 409
