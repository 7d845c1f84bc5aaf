from datetime import timedelta
from functools import partial
from unittest.mock import Mock
from uuid import UUID

import pytest

from canji.accounts.notifications import jobs
from canji.accounts.sessions.service import revoke_sessions
from dev.fakes.rail import RailMode, RailName
from tests.support.concurrency import run_in_parallel
from tests.support.notifications import list_notifications, send_notification
from tests.support.responses import count_statuses, get_error

RESOURCE_ID = "01900000-0000-7000-8000-000000000001"


def register_device(customer, device_token="phone-1"):
    body = {"platform": "android", "deviceToken": device_token}
    return customer.request("PUT", "/v1/push-device", json=body)


def update_preference(customer, category, *, is_push_enabled):
    path = f"/v1/notification-preferences/{category}"
    return customer.request("PUT", path, json={"isPushEnabled": is_push_enabled})


def list_pushed_titles(environment):
    environment.run_due_jobs()
    return [message.title for message in environment.push_sender.list_messages()]


@pytest.fixture
def customer(create_customer):
    customer = create_customer()
    register_device(customer).raise_for_status()
    return customer


@pytest.fixture
def send_spy(environment, monkeypatch):
    spy = Mock(wraps=environment.push_sender.send_messages)
    monkeypatch.setattr(environment.push_sender, "send_messages", spy)
    return spy


def test_push_names_the_resource_to_open(client, environment, customer):
    send_notification(environment, customer, resource_id=UUID(RESOURCE_ID))
    environment.run_due_jobs()

    [message] = client.get("/dev/push-messages?to=phone-1").json()["items"]
    assert (message["title"], message["body"]) == ("Paid", "₦1,000.00 has arrived.")
    assert message["data"] == {
        "notificationId": list_notifications(customer)[0]["id"],
        "category": "transaction",
        "resourceId": RESOURCE_ID,
    }


def test_muted_category_reaches_only_the_inbox(environment, customer):
    update_preference(customer, "loan", is_push_enabled=False)
    send_notification(environment, customer, "Loan due", "loan")
    send_notification(environment, customer)

    assert list_pushed_titles(environment) == ["Paid"]
    assert len(list_notifications(customer)) == 2


def test_unmuted_category_is_pushed_again(environment, customer):
    update_preference(customer, "loan", is_push_enabled=False)
    update_preference(customer, "loan", is_push_enabled=True)
    send_notification(environment, customer, "Loan due", "loan")

    assert list_pushed_titles(environment) == ["Loan due"]


def test_security_category_cannot_be_muted(customer):
    response = update_preference(customer, "security", is_push_enabled=False)

    assert get_error(response) == (422, "validation_failed")


def test_parallel_updates_all_succeed(customer):
    mute_loans = partial(update_preference, customer, "loan", is_push_enabled=False)

    responses = run_in_parallel([mute_loans, partial(register_device, customer)] * 3)

    assert count_statuses(responses) == {204: 6}


def test_revoked_session_gets_no_push(environment, customer):
    with environment.dependencies.begin_write() as uow:
        revoke_sessions(uow, user_id=customer.id)
    send_notification(environment, customer)

    assert list_pushed_titles(environment) == []


def test_expired_session_gets_no_push(environment, customer):
    environment.advance_clock(timedelta(days=30))
    send_notification(environment, customer)

    assert list_pushed_titles(environment) == []


def test_device_token_moves_to_next_user_of_the_phone(environment, create_customer, customer):
    next_customer = create_customer()
    register_device(next_customer)
    send_notification(environment, customer, "For the previous user")
    send_notification(environment, next_customer, "For the next user")

    assert list_pushed_titles(environment) == ["For the next user"]


def test_invalid_device_token_is_not_used_again(environment, customer, send_spy):
    register_device(customer, "invalid-phone")
    for _ in range(2):
        send_notification(environment, customer)
        environment.run_due_jobs()

    assert send_spy.call_count == 1


@pytest.mark.parametrize(("outage_minutes", "expected_titles"), [(1, ["Paid"]), (60, [])])
def test_push_is_retried_for_an_hour(environment, customer, outage_minutes, expected_titles):
    environment.rails[RailName.PUSH].set_mode(RailMode.TIMEOUT)
    send_notification(environment, customer)
    environment.run_due_jobs()

    environment.rails[RailName.PUSH].set_mode(RailMode.SUCCEED)
    environment.advance_clock(timedelta(minutes=outage_minutes))

    assert list_pushed_titles(environment) == expected_titles


def test_parallel_jobs_send_one_push(environment, customer, send_spy):
    send_notification(environment, customer)

    run_in_parallel([partial(jobs.send_push_notifications, environment.dependencies)] * 4)

    assert send_spy.call_count == 1


def test_job_sends_every_batch(environment, customer, monkeypatch):
    monkeypatch.setattr(jobs, "BATCH_SIZE", 2)
    for title in "ABCDE":
        send_notification(environment, customer, title)

    assert sorted(list_pushed_titles(environment)) == ["A", "B", "C", "D", "E"]


@pytest.mark.parametrize("device_token", ["", "a\x00b", "a" * 1025])
def test_registration_rejects_malformed_device_token(customer, device_token):
    assert get_error(register_device(customer, device_token)) == (422, "validation_failed")


def test_device_that_hides_balances_gets_no_amounts(environment, customer):
    body = {"platform": "android", "deviceToken": "phone-1", "hidesAmounts": True}
    customer.request("PUT", "/v1/push-device", json=body)

    send_notification(environment, customer, title="You repaid ₦500.00")
    environment.run_due_jobs()

    [message] = environment.push_sender.list_messages()
    assert (message.title, message.body) == ("You repaid ••••", "•••• has arrived.")
