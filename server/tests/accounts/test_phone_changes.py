from datetime import timedelta
from functools import partial

import pytest

from tests.support.accounts import (
    build_attempt,
    complete_sign_up,
    list_messages,
    request_new_phone_sms,
    request_phone_change,
    request_pin_reset_sms,
    submit_code,
)
from tests.support.concurrency import run_in_parallel
from tests.support.responses import count_statuses, get_error

NEW_PHONE = "+2349021234567"


def start_change(customer, phone=NEW_PHONE, pin="2580"):
    return customer.post("/v1/phone/change", {"phone": phone, "pin": pin})


def test_change_needs_nothing_from_the_old_number(client, customer):
    profile = request_phone_change(customer, "0902 123 4567").json()

    assert profile["phone"] == "+2349021234567"
    assert list_messages(client, customer.phone) == []


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"pin": "9999"}, (403, "pin_incorrect")),
        ({"phone": "0700 123 4567"}, (422, "validation_failed")),
    ],
)
def test_invalid_request_sends_no_code(client, customer, fields, expected):
    assert get_error(start_change(customer, **fields)) == expected
    assert list_messages(client, customer.email) == []


def test_change_rejects_the_current_number(customer):
    assert get_error(start_change(customer, customer.phone)) == (422, "own_phone")


def test_change_requires_a_verified_email(client):
    assert get_error(start_change(complete_sign_up(client))) == (403, "email_unverified")


def test_email_code_alone_does_not_change_the_number(customer):
    response = submit_code(
        customer, "/v1/phone/verification", start_change(customer), customer.email
    )

    assert get_error(response) == (403, "code_expired")


def test_resent_email_code_leads_to_the_same_number(client, customer, environment):
    code_id = start_change(customer).json()["codeId"]
    environment.clock.advance_time(timedelta(seconds=30))
    response = client.post("/v1/codes/resend", json={"codeId": code_id})

    submit_code(customer, "/v1/phone/code", response, customer.email)

    assert len(list_messages(client, NEW_PHONE)) == 1


def test_taken_number_is_revealed_only_by_its_code(customer, create_customer):
    assert get_error(request_phone_change(customer, create_customer().phone)) == (
        409,
        "phone_taken",
    )


def test_change_revokes_codes_sent_to_the_old_number(client, customer):
    attempt = build_attempt(client, request_pin_reset_sms(customer).json(), customer.phone)

    request_phone_change(customer, NEW_PHONE)

    response = customer.post("/v1/pin-reset", {**attempt, "newPin": "7391"})
    assert get_error(response) == (403, "code_expired")


def test_next_holder_of_the_old_number_can_sign_up(client, customer):
    request_phone_change(customer, NEW_PHONE)

    assert complete_sign_up(client, phone=customer.phone).id != customer.id


def test_parallel_changes_to_one_number_accept_one(client, create_customer):
    requests = []
    for customer in (create_customer(), create_customer()):
        attempt = build_attempt(
            client, request_new_phone_sms(customer, NEW_PHONE).json(), NEW_PHONE
        )
        requests.append(partial(customer.post, "/v1/phone/verification", attempt))

    assert count_statuses(run_in_parallel(requests)) == {200: 1, 409: 1}
