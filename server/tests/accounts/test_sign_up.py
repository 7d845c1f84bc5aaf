from datetime import timedelta
from functools import partial

import pytest

from tests.support.accounts import (
    PHONE,
    build_phone_attempt,
    complete_sign_up,
    corrupt_attempt,
    create_registration,
    list_messages,
    load_customer,
    request_passkey_sign_in,
    request_sign_up,
    verify_phone,
)
from tests.support.authenticator import SoftwareAuthenticator, submit_attestation
from tests.support.concurrency import run_in_parallel
from tests.support.responses import count_statuses, get_error

OTHER_PHONE = "+2348021234567"


def change_contacts(registration, **contacts):
    body = {"email": registration.email, "phone": registration.phone, **contacts}
    return registration.request("PUT", "/v1/sign-up/contacts", json=body)


@pytest.mark.parametrize("phone", ["0803 123 4567", "+234 (0) 803-123-4567"])
def test_sign_up_normalizes_contacts_and_sends_code(client, phone):
    registration = create_registration(client, " Ada@Example.com", phone)

    assert (registration.email, registration.phone) == ("ada@example.com", "+2348031234567")
    assert len(list_messages(client, "+2348031234567")) == 1


@pytest.mark.parametrize(
    "contacts", [{"email": "ada@"}, {"email": "ada@example.com\nBcc: a@b.ng"}, {"phone": "0803"}]
)
def test_sign_up_rejects_invalid_contacts(client, contacts):
    assert get_error(request_sign_up(client, **contacts)) == (422, "validation_failed")


@pytest.mark.parametrize("phone", ["0201 234 5678", "0700 123 4567", "0800 123 4567"])
def test_sign_up_rejects_number_that_is_not_mobile(client, phone):
    assert "not a mobile number" in request_sign_up(client, phone=phone).json()["message"]


def test_curly_apostrophe_is_stored_as_a_straight_one(client):
    assert create_registration(client, "o’neil@example.com").email == "o'neil@example.com"


def test_taken_phone_is_revealed_only_by_the_correct_code(client):
    complete_sign_up(client)
    registration = create_registration(client, "obi@example.com")
    attempt = build_phone_attempt(registration)

    assert get_error(verify_phone(registration, corrupt_attempt(attempt)))[1] == "code_incorrect"
    assert get_error(verify_phone(registration, attempt)) == (409, "phone_taken")


def test_correction_does_not_reveal_a_taken_phone(client, create_customer):
    response = change_contacts(create_registration(client), phone=create_customer().phone)

    assert response.status_code == 200


def test_cancelled_registration_leaves_no_usable_passkey(client):
    response = request_sign_up(client)
    registration = load_customer(client, response)
    authenticator = SoftwareAuthenticator()
    attestation = authenticator.create_attestation(response.json()["passkeyOptions"])
    submit_attestation(registration, attestation).raise_for_status()

    registration.request("DELETE", "/v1/sign-up").raise_for_status()

    assert get_error(request_passkey_sign_in(client, authenticator)) == (403, "passkey_invalid")


def test_customer_cannot_cancel_sign_up(create_customer):
    response = create_customer().request("DELETE", "/v1/sign-up")

    assert get_error(response) == (409, "state_conflict")


def test_taken_email_is_revealed_only_by_phone_verification(client):
    complete_sign_up(client)
    registration = create_registration(client, phone=OTHER_PHONE)

    assert get_error(verify_phone(registration)) == (409, "email_taken")


def test_code_remains_valid_after_taken_email_is_corrected(client):
    complete_sign_up(client)
    registration = create_registration(client, phone=OTHER_PHONE)
    attempt = build_phone_attempt(registration)
    verify_phone(registration, attempt)

    change_contacts(registration, email="obi@example.com")

    assert verify_phone(registration, attempt).json()["phoneVerified"] is True


def test_code_for_previous_phone_does_not_verify_new_phone(client):
    registration = create_registration(client)
    attempt = build_phone_attempt(registration)

    change_contacts(registration, phone=OTHER_PHONE)

    assert get_error(verify_phone(registration, attempt)) == (403, "code_expired")


def test_contacts_cannot_change_after_phone_verification(client):
    customer = complete_sign_up(client)

    assert get_error(change_contacts(customer, phone=OTHER_PHONE)) == (409, "state_conflict")


@pytest.mark.parametrize(("minutes", "expected_message_count"), [(9, 1), (10, 2), (600, 2)])
def test_resumed_registration_gets_new_code_only_after_expiry(
    client, environment, minutes, expected_message_count
):
    registration = create_registration(client)
    environment.advance_clock(timedelta(minutes=minutes))

    assert verify_phone(registration).status_code == 200
    assert len(list_messages(client, PHONE)) == expected_message_count


def test_money_routes_require_pin(client):
    registration = create_registration(client)
    verify_phone(registration)

    assert get_error(registration.get("/v1/portfolio")) == (403, "onboarding_incomplete")


@pytest.mark.parametrize(
    ("contacts", "expected_status"),
    [
        ({"email": "obi@example.com"}, 401),
        ({"phone": OTHER_PHONE}, 401),
        ({"email": "obi@example.com", "phone": OTHER_PHONE}, 200),
    ],
)
def test_phone_verification_deletes_competing_registrations(client, contacts, expected_status):
    response = request_sign_up(client, **contacts)
    competitor = load_customer(client, response)
    attestation = SoftwareAuthenticator().create_attestation(response.json()["passkeyOptions"])
    submit_attestation(competitor, attestation).raise_for_status()

    complete_sign_up(client)

    assert competitor.get("/v1/me").status_code == expected_status


def test_code_of_another_registration_is_rejected(client):
    competitor = create_registration(client, "obi@example.com")
    attempt = build_phone_attempt(create_registration(client))

    assert get_error(verify_phone(competitor, attempt)) == (403, "code_expired")


def test_parallel_verifications_of_one_phone_create_one_customer(client):
    requests = []
    for index in range(5):
        registration = create_registration(client, f"user{index}@example.com")
        requests.append(partial(verify_phone, registration, build_phone_attempt(registration)))

    assert count_statuses(run_in_parallel(requests))[200] == 1
