import pytest

from tests.support.accounts import (
    DEVICE,
    build_attempt,
    build_sign_in_attempt,
    complete_sign_up,
    load_customer,
)
from tests.support.naira import request_withdrawal
from tests.support.staff import approve_latest_request, list_audit_entries

CORRECT_EMAIL = "ada@example.com"


@pytest.fixture
def unverified_customer(client):
    return complete_sign_up(client, email="aad@example.com")


def correct_email(staff, customer, email=CORRECT_EMAIL):
    response = staff.decide_contact("correct_email", customer, email=email)
    return approve_latest_request(customer.client) if response.is_redirect else response


def test_corrected_address_signs_in_with_an_sms_code(client, staff, unverified_customer):
    correct_email(staff, unverified_customer, " Ada@Example.com ")

    challenge = client.post("/v1/sign-in/email", json=build_sign_in_attempt(client, CORRECT_EMAIL))
    attempt = build_attempt(client, challenge.json()["delivery"], unverified_customer.phone)
    response = client.post("/v1/sign-in/sms", json={**attempt, **DEVICE})

    assert load_customer(client, response).id == unverified_customer.id


def test_detached_address_can_be_replaced(staff, unverified_customer):
    staff.decide_customer("detach_email", unverified_customer)
    approve_latest_request(unverified_customer.client)

    correct_email(staff, unverified_customer)

    assert unverified_customer.get("/v1/me").json()["email"] == CORRECT_EMAIL


def test_correction_holds_the_next_withdrawal(client, staff, unverified_customer):
    deposit = {"userId": str(unverified_customer.id), "assetCode": "NGN", "amount": "30000"}
    client.post("/dev/deposits", json=deposit)

    correct_email(staff, unverified_customer)

    assert request_withdrawal(unverified_customer).json()["latestStep"] == "held"


def test_audit_entry_names_both_addresses(environment, staff, unverified_customer):
    correct_email(staff, unverified_customer)

    entry = list_audit_entries(environment)[1]
    assert (
        entry.subject_description
        == "aad@example.com to ada@example.com. Showed their ID on a video call"
    )


def test_another_customers_address_is_refused(staff, customer, unverified_customer):
    response = correct_email(staff, unverified_customer, customer.email)

    assert "That address is already on an account." in response.text


@pytest.mark.parametrize("email", ["", "ada@"])
def test_malformed_address_is_marked_invalid(staff, unverified_customer, email):
    response = correct_email(staff, unverified_customer, email)

    assert 'name="email" aria-invalid="true"' in response.text
