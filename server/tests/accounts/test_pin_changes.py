import pytest

from canji.accounts.users.models import User
from tests.support.accounts import (
    build_attempt,
    create_registration,
    create_second_session,
    list_messages,
    lock_pin,
    verify_phone,
    verify_pin,
)
from tests.support.authenticator import add_passkey
from tests.support.environment import START_TIME
from tests.support.responses import get_error
from tests.support.trades import execute_swap

NEW_PIN = {"newPin": "7391"}


def change_pin(customer, pin):
    return customer.request("PUT", "/v1/pin", json={"pin": pin, **NEW_PIN})


def build_email_attempt(customer):
    delivery = customer.post("/v1/pin-reset/email-code").json()
    return build_attempt(customer.client, delivery, customer.email)


def start_reset_by_email(customer):
    return customer.post("/v1/pin-reset/email", build_email_attempt(customer))


def start_reset_by_passkey(customer, authenticator=None):
    options = customer.post("/v1/pin-reset/passkey-options").json()
    assertion = (authenticator or add_passkey(customer)).create_assertion(options)
    return customer.post("/v1/pin-reset/passkey", assertion)


def reset_pin(customer, start_reset=start_reset_by_email):
    attempt = build_attempt(customer.client, start_reset(customer).json(), customer.phone)
    return customer.post("/v1/pin-reset", {**attempt, **NEW_PIN}).raise_for_status()


@pytest.mark.parametrize("pin", ["0000", "7777", "1234", "0123", "7890", "4321", "3210"])
def test_create_pin_rejects_simple_pin(client, pin):
    registration = create_registration(client)
    verify_phone(registration)

    assert get_error(registration.post("/v1/pin", {"newPin": pin})) == (422, "pin_too_simple")


def test_create_pin_requires_verified_phone(client):
    response = create_registration(client).post("/v1/pin", NEW_PIN)

    assert get_error(response) == (403, "onboarding_incomplete")


def test_create_pin_does_not_replace_existing_pin(customer):
    assert get_error(customer.post("/v1/pin", NEW_PIN)) == (409, "state_conflict")


def test_change_pin_replaces_pin(customer):
    change_pin(customer, "2580")

    assert [verify_pin(customer, pin).status_code for pin in ("2580", "7391")] == [403, 204]


def test_change_pin_rejects_the_current_pin(customer):
    response = customer.request("PUT", "/v1/pin", json={"pin": "2580", "newPin": "2580"})

    assert get_error(response) == (422, "pin_unchanged")


def test_change_pin_shares_attempt_counter_with_debits(customer):
    for _ in range(5):
        change_pin(customer, "9999")

    assert get_error(execute_swap(customer)) == (423, "pin_locked")


@pytest.mark.parametrize("start_reset", [start_reset_by_email, start_reset_by_passkey])
def test_reset_replaces_pin(customer, start_reset):
    reset_pin(customer, start_reset)

    assert [verify_pin(customer, pin).status_code for pin in ("2580", "7391")] == [403, 204]


def test_reset_rejects_email_code_without_sms_code(customer):
    response = customer.post("/v1/pin-reset", {**build_email_attempt(customer), **NEW_PIN})

    assert get_error(response) == (403, "code_expired")


def test_passkey_of_another_user_releases_no_sms_code(client, customer, create_customer):
    response = start_reset_by_passkey(customer, add_passkey(create_customer()))

    assert get_error(response) == (403, "passkey_invalid")
    assert list_messages(client, customer.phone) == []


def test_reset_revokes_other_sessions(customer):
    second_session = create_second_session(customer)

    reset_pin(customer)

    assert get_error(second_session.get("/v1/me")) == (401, "unauthenticated")


def test_reset_starts_review_period(customer, environment):
    result = reset_pin(customer).json()

    assert result == {"lockedUntil": None, "reviewEndsAt": "2027-01-09T09:00:00Z"}
    with environment.dependencies.begin_read() as uow:
        assert uow.session.get_one(User, customer.id).pin_reset_at == START_TIME


def test_reset_does_not_end_lockout(customer):
    lock_pin(customer)

    assert reset_pin(customer).json()["lockedUntil"] == "2027-01-08T09:30:00Z"
    assert get_error(verify_pin(customer, "7391")) == (423, "pin_locked")
