from datetime import timedelta

import pytest

from tests.support.accounts import create_second_session, get_session_id
from tests.support.responses import get_error


@pytest.mark.parametrize(
    ("path", "expected_statuses"),
    [("current", [401, 200]), ("others", [200, 401]), ("{second_id}", [200, 401])],
)
def test_revocation_ends_only_named_sessions(customer, path, expected_statuses):
    second_session = create_second_session(customer)
    path = path.format(second_id=get_session_id(second_session))

    customer.request("DELETE", f"/v1/sessions/{path}").raise_for_status()

    statuses = [session.get("/v1/me").status_code for session in (customer, second_session)]
    assert statuses == expected_statuses


def test_session_of_another_user_is_not_found(customer, create_customer):
    response = create_customer().request("DELETE", f"/v1/sessions/{get_session_id(customer)}")

    assert get_error(response) == (404, "not_found")


def test_list_omits_expired_sessions_and_other_users(customer, create_customer, environment):
    environment.advance_clock(timedelta(days=30))
    create_customer()

    sessions = create_second_session(customer).get("/v1/sessions").json()["items"]

    assert [session["isCurrent"] for session in sessions] == [True]


@pytest.mark.parametrize(("days", "expected_status"), [(29, 200), (30, 401)])
def test_session_expires_after_30_days(customer, environment, days, expected_status):
    environment.advance_clock(timedelta(days=days))

    assert customer.get("/v1/me").status_code == expected_status


def get_status_after(environment, customer, **duration):
    environment.clock.advance_time(timedelta(**duration))
    return customer.get("/v1/me").status_code


@pytest.mark.parametrize(("idle_days", "expected_status"), [(29, 200), (30, 401)])
def test_expiry_is_counted_from_the_last_use(customer, environment, idle_days, expected_status):
    get_status_after(environment, customer, days=20)

    assert get_status_after(environment, customer, days=idle_days) == expected_status


def test_session_in_use_ends_after_180_days(customer, environment):
    statuses = [get_status_after(environment, customer, days=days) for days in [*[25] * 7, 4, 1]]

    assert statuses == [*[200] * 8, 401]


@pytest.mark.parametrize(
    ("minutes", "expected"), [(59, "2027-01-08T09:00:00Z"), (60, "2027-01-08T10:00:00Z")]
)
def test_use_is_written_once_an_hour(customer, environment, minutes, expected):
    environment.clock.advance_time(timedelta(minutes=minutes))

    assert customer.get("/v1/sessions").json()["items"][0]["lastUsedAt"] == expected
