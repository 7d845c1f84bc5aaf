from datetime import timedelta
from functools import partial

import pytest

from tests.support.concurrency import run_in_parallel
from tests.support.responses import count_statuses
from tests.support.staff import Staff


def test_sign_in_replaces_anonymous_cookie_with_session_cookie(client):
    staff = Staff(client)
    anonymous_token = staff.get("/sign-in").cookies["canji-staff"]

    response = staff.sign_in()

    assert response.cookies["canji-staff"] != anonymous_token
    assert staff.get("/").status_code == 200


@pytest.mark.parametrize(
    "public_url",
    ["https://canji.example", "http://canji.example", "http://localhost.canji.example"],
)
def test_cookie_is_secure_unless_public_url_is_localhost(client, environment, public_url):
    environment.dependencies.settings.public_url = public_url
    staff = Staff(client, base_url="https://testserver")

    cookie = staff.sign_in().headers["set-cookie"]

    assert cookie.startswith("__Host-canji-staff=")
    assert cookie.endswith("; HttpOnly; Path=/; SameSite=lax; Secure")
    assert staff.get("/").status_code == 200


def test_secure_console_ignores_cookie_without_host_prefix(environment, staff):
    environment.dependencies.settings.public_url = "https://canji.example"

    assert staff.get("/").status_code == 303


@pytest.mark.parametrize(
    "fields",
    [{"email": "nobody@example.com"}, {"password": "incorrect"}, {"code": "12345"}, {"code": "é"}],
)
def test_sign_in_gives_same_error_for_each_wrong_credential(client, fields):
    staff = Staff(client)

    response = staff.sign_in(**fields)

    assert response.status_code == 403
    assert "That e-mail, password or code isn’t right." in response.text
    assert staff.get("/").status_code == 303


def test_sign_in_accepts_pasted_email_and_grouped_code(client):
    staff = Staff(client)
    code = staff.get_login()["code"]

    response = staff.sign_in(email=f" {staff.email.upper()} ", code=f"{code[:3]} {code[3:]}")

    assert response.status_code == 303


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(30, 303), (60, 403)])
def test_code_is_valid_for_one_further_time_step(client, environment, age_seconds, expected_status):
    staff = Staff(client)
    code = staff.get_login()["code"]
    environment.clock.advance_time(timedelta(seconds=age_seconds))

    assert staff.sign_in(code=code).status_code == expected_status


def test_code_cannot_be_replayed(staff, environment):
    used_code = staff.get_login()["code"]
    environment.clock.advance_time(timedelta(seconds=30))

    assert staff.sign_in(code=used_code).status_code == 403
    assert staff.sign_in().status_code == 303


def test_parallel_sign_ins_with_one_code_start_one_session(client):
    login = Staff(client).get_login()

    responses = run_in_parallel([partial(Staff(client).sign_in, **login) for _ in range(4)])

    assert count_statuses(responses) == {303: 1, 403: 3}


def test_eleventh_attempt_for_an_email_is_rate_limited(client):
    staff = Staff(client)
    for _ in range(10):
        staff.sign_in(password="incorrect")

    assert staff.sign_in().status_code == 429
    assert Staff(client).sign_in().status_code == 303


def test_sign_in_returns_to_requested_page(client):
    staff = Staff(client)
    sign_in_path = staff.get("/loans", tab="overdue").headers["location"].removeprefix("/admin")

    assert staff.sign_in(sign_in_path).headers["location"] == "/admin/loans?tab=overdue"


def test_sign_in_refuses_next_path_outside_console(client):
    assert Staff(client).sign_in("/sign-in?next=//testserver/admin/").status_code == 422


def test_session_expires_after_eight_hours(staff, environment):
    environment.clock.advance_time(timedelta(hours=8))

    assert staff.get("/").status_code == 303


def test_sign_out_revokes_session(staff):
    staff.post("/sign-out")

    assert staff.get("/").status_code == 303


async def test_disconnect_during_sign_in_body_is_a_client_error(client):
    messages = iter([{"type": "http.request", "body": b"email=", "more_body": True}])
    sent_messages = []

    async def receive_message():
        return next(messages, {"type": "http.disconnect"})

    async def send_message(message):
        sent_messages.append(message)

    scope = {
        "type": "http",
        "method": "POST",
        "path": "/admin/sign-in",
        "query_string": b"",
        "client": ("127.0.0.1", 50000),
        "headers": [(b"content-type", b"application/x-www-form-urlencoded")],
    }
    await client.app(scope, receive_message, send_message)

    assert sent_messages[0]["status"] == 400
