from datetime import timedelta

import pytest

from dev.fakes.rail import RailMode, RailName
from tests.support.accounts import (
    DEVICE,
    EMAIL,
    PHONE,
    build_attempt,
    build_sign_in_attempt,
    complete_sign_up,
    corrupt_attempt,
    list_messages,
    load_customer,
    request_sign_in_code,
)
from tests.support.authenticator import USER_PRESENT_FLAG, SoftwareAuthenticator, add_passkey
from tests.support.responses import get_error
from tests.support.users import mark_user_deleted


def create_assertion(client, authenticator):
    return authenticator.create_assertion(client.post("/v1/sign-in/passkey-options").json())


def submit_assertion(client, assertion):
    return client.post("/v1/sign-in/passkey", json={"passkeyAssertion": assertion, **DEVICE})


def submit_email_code(client, attempt):
    return client.post("/v1/sign-in/email", json=attempt)


def test_passkey_signs_in_its_owner(client, create_customer):
    customer = create_customer()

    response = submit_assertion(client, create_assertion(client, add_passkey(customer)))

    assert load_customer(client, response).id == customer.id


def test_assertion_cannot_be_replayed(client, create_customer):
    assertion = create_assertion(client, add_passkey(create_customer()))
    submit_assertion(client, assertion).raise_for_status()

    assert get_error(submit_assertion(client, assertion)) == (403, "passkey_invalid")


def test_challenge_expires_after_five_minutes(client, create_customer, environment):
    assertion = create_assertion(client, add_passkey(create_customer()))
    environment.advance_clock(timedelta(minutes=5))

    assert get_error(submit_assertion(client, assertion)) == (403, "passkey_invalid")


@pytest.mark.parametrize(
    ("attribute", "value"),
    [
        ("origin", "https://other.example"),
        ("flags", USER_PRESENT_FLAG),
        ("private_key", SoftwareAuthenticator().private_key),
        ("credential_id", b"unregistered"),
    ],
)
def test_invalid_assertion_is_rejected(client, create_customer, attribute, value):
    authenticator = add_passkey(create_customer())
    setattr(authenticator, attribute, value)

    response = submit_assertion(client, create_assertion(client, authenticator))

    assert get_error(response) == (403, "passkey_invalid")


def test_deleted_user_cannot_sign_in(client, create_customer, environment):
    customer = create_customer()
    assertion = create_assertion(client, add_passkey(customer))
    attempt = build_sign_in_attempt(client, customer.email)
    mark_user_deleted(environment, customer)

    assert get_error(submit_assertion(client, assertion)) == (403, "passkey_invalid")
    assert get_error(submit_email_code(client, attempt)) == (404, "not_found")


def test_code_to_verified_email_signs_in(client, create_customer):
    customer = create_customer()
    attempt = build_sign_in_attempt(client, f" {customer.email.upper()} ")

    assert load_customer(client, submit_email_code(client, attempt)).id == customer.id


def test_code_to_unverified_email_returns_no_token(client):
    complete_sign_up(client)

    challenge = submit_email_code(client, build_sign_in_attempt(client, EMAIL)).json()

    assert challenge.keys() == {"delivery", "phoneSuffix"}


def test_sms_code_completes_sign_in_and_verifies_email(client):
    complete_sign_up(client)
    challenge = submit_email_code(client, build_sign_in_attempt(client, EMAIL)).json()
    attempt = build_attempt(client, challenge["delivery"], PHONE)

    customer = load_customer(client, client.post("/v1/sign-in/sms", json={**attempt, **DEVICE}))

    assert customer.get("/v1/me").json()["emailVerified"] is True


@pytest.mark.parametrize("mode", [RailMode.SUCCEED, RailMode.FAIL])
@pytest.mark.parametrize("email", [EMAIL, "nobody@example.com"])
def test_code_request_does_not_reveal_account(client, environment, email, mode):
    complete_sign_up(client)
    environment.rails[RailName.EMAIL].set_mode(mode)

    delivery = request_sign_in_code(client, email).json()

    assert (delivery["resendInSeconds"], delivery["hasFailed"]) == (30, False)
    assert get_error(request_sign_in_code(client, email)) == (429, "rate_limited")


def test_incorrect_code_does_not_reveal_account(client, create_customer):
    attempt = corrupt_attempt(build_sign_in_attempt(client, create_customer().email))
    code_id = request_sign_in_code(client, "nobody@example.com").json()["codeId"]

    known_response = submit_email_code(client, attempt)
    unknown_response = submit_email_code(client, {**attempt, "codeId": code_id})

    assert unknown_response.json() == known_response.json()
    assert list_messages(client, "nobody@example.com") == []
