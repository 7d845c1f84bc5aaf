import pytest

from tests.support.accounts import (
    create_second_session,
    request_new_phone_sms,
    request_pin_reset_sms,
    submit_code,
)
from tests.support.authenticator import (
    SoftwareAuthenticator,
    request_creation_options,
    submit_attestation,
)
from tests.support.responses import get_error
from tests.support.trades import execute_swap
from tests.support.users import freeze_user


def test_frozen_account_cannot_trade(create_customer):
    customer = create_customer(BTC="0.01")

    customer.post("/v1/me/freeze")

    assert get_error(execute_swap(customer)) == (403, "account_frozen")


def test_frozen_account_receives_deposits(client, create_customer):
    customer = create_customer()
    customer.post("/v1/me/freeze")

    client.post(
        "/dev/deposits", json={"userId": str(customer.id), "assetCode": "NGN", "amount": "500"}
    )

    assert customer.get_available("NGN") == "500.00"


@pytest.mark.parametrize("is_already_frozen", [False, True])
def test_freeze_ends_the_other_sessions(create_customer, environment, is_already_frozen):
    customer = create_customer()
    second_session = create_second_session(customer)
    if is_already_frozen:
        freeze_user(environment, customer.id)

    customer.post("/v1/me/freeze")

    assert [device.get("/v1/me").status_code for device in (customer, second_session)] == [200, 401]


@pytest.mark.parametrize(
    "route",
    [
        "PUT /v1/pin",
        "POST /v1/pin-reset/email-code",
        "POST /v1/pin-reset/passkey-options",
        "POST /v1/email/change",
        "POST /v1/phone/change",
        "POST /v1/passkeys/options",
    ],
)
def test_frozen_account_cannot_start_a_credential_change(create_customer, route):
    customer = create_customer()
    customer.post("/v1/me/freeze")
    body = {"pin": "2580", "newPin": "7391", "email": "obi@example.com", "phone": "+2349021234567"}

    assert get_error(customer.request(*route.split(), json=body)) == (403, "account_frozen")


def test_freeze_stops_credential_changes_that_have_started(create_customer):
    customer = create_customer()
    email, phone = "obi@example.com", "+2349021234567"
    pin_reset = request_pin_reset_sms(customer)
    phone_change = request_new_phone_sms(customer, phone)
    email_change = customer.post("/v1/email/change", {"email": email, "pin": "2580"})
    attestation = SoftwareAuthenticator().create_attestation(request_creation_options(customer))

    customer.post("/v1/me/freeze")

    responses = [
        submit_code(customer, "/v1/pin-reset", pin_reset, customer.phone, newPin="7391"),
        submit_code(customer, "/v1/phone/verification", phone_change, phone),
        submit_code(customer, "/v1/email/verification", email_change, email),
        submit_attestation(customer, attestation),
    ]
    assert [get_error(response) for response in responses] == [(403, "account_frozen")] * 4
