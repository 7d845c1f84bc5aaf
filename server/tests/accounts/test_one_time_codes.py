from datetime import timedelta

import pytest
from sqlmodel import select

from canji.accounts.one_time_codes.models import OneTimeCode
from dev.fakes.rail import RailMode, RailName
from tests.support.accounts import (
    DEVICE,
    PHONE,
    build_attempt,
    build_phone_attempt,
    corrupt_attempt,
    create_registration,
    list_messages,
    request_sign_in_code,
    request_sign_up,
    verify_phone,
)
from tests.support.concurrency import run_in_parallel
from tests.support.responses import count_statuses, get_error


@pytest.fixture
def registration(client):
    return create_registration(client)


@pytest.fixture
def attempt(registration):
    return build_phone_attempt(registration)


def resend_code(client, attempt):
    return client.post("/v1/codes/resend", json={"codeId": attempt["codeId"]})


@pytest.mark.usefixtures("registration")
def test_code_is_stored_hashed(environment):
    with environment.dependencies.begin_read() as uow:
        assert uow.session.exec(select(OneTimeCode.code_hash)).one().startswith("$argon2id$")


@pytest.mark.parametrize(
    ("seconds", "expected"), [(599, (200, None)), (600, (403, "code_expired"))]
)
def test_code_expires_after_ten_minutes(registration, attempt, environment, seconds, expected):
    environment.advance_clock(timedelta(seconds=seconds))

    assert get_error(verify_phone(registration, attempt)) == expected


def test_incorrect_code_reports_attempts_left(registration, attempt):
    errors = [verify_phone(registration, corrupt_attempt(attempt)).json() for _ in range(5)]

    assert [error["details"]["attemptsLeft"] for error in errors] == [4, 3, 2, 1, 0]


@pytest.mark.parametrize(
    ("failure_count", "expected"), [(4, (200, None)), (5, (403, "code_expired"))]
)
def test_code_allows_five_attempts(registration, attempt, failure_count, expected):
    for _ in range(failure_count):
        verify_phone(registration, corrupt_attempt(attempt))

    assert get_error(verify_phone(registration, attempt)) == expected


def test_parallel_incorrect_codes_get_five_verdicts(registration, attempt):
    responses = run_in_parallel([lambda: verify_phone(registration, corrupt_attempt(attempt))] * 30)

    assert [get_error(response) for response in responses].count((403, "code_incorrect")) == 5


def test_parallel_correct_codes_are_accepted_once(registration, attempt):
    responses = run_in_parallel([lambda: verify_phone(registration, attempt)] * 10)

    assert count_statuses(responses) == {200: 1, 403: 9}


def test_code_is_bound_to_its_purpose(client, attempt):
    response = client.post("/v1/sign-in/sms", json={**attempt, **DEVICE})

    assert get_error(response) == (403, "code_expired")


def test_resend_is_refused_for_30_seconds(client, attempt, environment):
    environment.advance_clock(timedelta(seconds=29))

    assert resend_code(client, attempt).json()["details"] == {"retryAfterSeconds": 1}


def test_resend_replaces_code(client, registration, attempt, environment):
    environment.advance_clock(timedelta(seconds=30))

    delivery = resend_code(client, attempt).json()

    assert get_error(verify_phone(registration, attempt)) == (403, "code_expired")
    assert verify_phone(registration, build_attempt(client, delivery, PHONE)).status_code == 200


def test_used_code_cannot_be_resent(client, registration, attempt, environment):
    verify_phone(registration, attempt)
    environment.advance_clock(timedelta(seconds=30))

    assert get_error(resend_code(client, attempt)) == (403, "code_expired")


@pytest.mark.parametrize(("seconds", "expected_status"), [(3599, 429), (3600, 200)])
def test_destination_receives_five_codes_an_hour(client, environment, seconds, expected_status):
    for _ in range(5):
        request_sign_up(client).raise_for_status()
    environment.advance_clock(timedelta(seconds=seconds))

    assert request_sign_up(client).status_code == expected_status


def test_parallel_requests_do_not_exceed_destination_limit(client):
    for _ in range(4):
        request_sign_up(client)

    responses = run_in_parallel([lambda: request_sign_up(client)] * 12)

    assert count_statuses(responses) == {200: 1, 429: 11}
    assert len(list_messages(client, PHONE)) == 5


def test_client_address_is_limited_across_destinations(client, environment):
    environment.dependencies.settings.client_address_rate_limit = "2/hour"

    responses = [request_sign_in_code(client, f"user{index}@example.com") for index in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]


def test_sms_outage_is_reported_in_delivery(client, environment):
    environment.rails[RailName.SMS].set_mode(RailMode.FAIL)

    registration = create_registration(client)

    assert registration.request("PUT", "/v1/sign-up/phone-code").json()["hasFailed"] is True
