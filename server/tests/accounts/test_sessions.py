from datetime import timedelta

import pytest

from tests.support.accounts import create_second_session
from tests.support.responses import get_error


@pytest.fixture
def customer(create_customer):
    return create_customer()


def get_session_id(customer):
    sessions = customer.get("/v1/sessions").json()["items"]
    return next(session["id"] for session in sessions if session["isCurrent"])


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
