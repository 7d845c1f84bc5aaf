from datetime import timedelta

import pytest

from dev.fakes.rail import RailMode, RailName
from tests.support.accounts import (
    EMAIL,
    build_attempt,
    create_registration,
    request_pin_reset,
    request_pin_reset_sms,
    request_sign_in_code,
    request_sign_up,
)
from tests.support.responses import get_error


def request_code_for_phone(registration, phone):
    contacts = {"email": EMAIL, "phone": phone}
    registration.request("PUT", "/v1/sign-up/contacts", json=contacts).raise_for_status()
    return registration.request("PUT", "/v1/sign-up/phone-code")


def test_sign_ups_do_not_use_up_the_codes_of_a_customer(client, create_customer):
    customer = create_customer()
    for _ in range(5):
        request_sign_up(client, phone=customer.phone).raise_for_status()

    assert request_pin_reset(customer).status_code == 200


def test_sign_up_does_not_cancel_the_code_of_a_customer(client, create_customer):
    customer = create_customer()
    attempt = build_attempt(client, request_pin_reset_sms(customer).json(), customer.phone)

    request_sign_up(client, phone=customer.phone).raise_for_status()

    assert customer.post("/v1/pin-reset", {**attempt, "newPin": "7391"}).status_code == 200


def test_email_changes_do_not_use_up_the_codes_of_a_customer(client, create_customer):
    customer = create_customer()
    for _ in range(5):
        body = {"email": customer.email, "pin": "2580"}
        create_customer().post("/v1/email/change", body).raise_for_status()

    assert request_sign_in_code(client, customer.email).status_code == 200


def test_registration_receives_eight_codes_across_numbers(client):
    registration = create_registration(client)

    responses = [
        request_code_for_phone(registration, f"+234802123456{digit}") for digit in range(8)
    ]

    assert [response.status_code for response in responses] == [*[200] * 7, 429]


@pytest.mark.parametrize(
    ("phone", "minutes", "expected_status"),
    [("+233241234567", 59, 429), ("+233241234567", 60, 200), ("+2348021234567", 0, 200)],
)
def test_foreign_sign_ups_share_an_hourly_budget(
    client, environment, phone, minutes, expected_status
):
    environment.dependencies.settings.foreign_sign_up_codes_per_hour = 2
    for foreign_phone in ("+447400123456", "+12025550123"):
        request_sign_up(client, phone=foreign_phone).raise_for_status()
    environment.clock.advance_time(timedelta(minutes=minutes))

    assert request_sign_up(client, phone=phone).status_code == expected_status


@pytest.mark.parametrize(
    ("is_guessed", "expected"), [(False, (200, None)), (True, (429, "rate_limited"))]
)
def test_undelivered_codes_count_only_if_guessed(
    create_customer, environment, is_guessed, expected
):
    customer = create_customer()
    environment.rails[RailName.EMAIL].set_mode(RailMode.FAIL)
    for _ in range(5):
        code_id = customer.post("/v1/pin-reset/email-code").json()["codeId"]
        if is_guessed:
            customer.post("/v1/pin-reset/email", {"codeId": code_id, "code": "000000"})
        environment.clock.advance_time(timedelta(seconds=30))
    environment.rails[RailName.EMAIL].set_mode(RailMode.SUCCEED)

    assert get_error(customer.post("/v1/pin-reset/email-code")) == expected
