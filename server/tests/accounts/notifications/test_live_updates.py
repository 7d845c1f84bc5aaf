from contextlib import contextmanager
from datetime import timedelta

import pytest

from canji.accounts.notifications import live_updates
from canji.accounts.sessions.service import revoke_sessions
from canji.core.events import LiveEvent, Topic
from tests.support.notifications import send_notification
from tests.support.trades import execute_swap


@contextmanager
def open_socket(customer):
    with customer.client.websocket_connect("/v1/live") as socket:
        socket.send_json({"accessToken": customer.access_token})
        assert "Transactions" in socket.receive_json()["topics"]
        yield socket


def test_trade_publishes_its_topics(create_customer):
    customer = create_customer(BTC="0.01")
    with open_socket(customer) as socket:
        execute_swap(customer)

        assert {"Portfolio", "Transactions"} <= set(socket.receive_json()["topics"])


def test_socket_receives_no_event_of_another_user(environment, create_customer):
    customer, other_customer = create_customer(), create_customer(BTC="0.01")
    with open_socket(customer) as socket:
        execute_swap(other_customer)
        environment.dependencies.event_bus.publish_event(
            customer.id, LiveEvent(topics=[Topic.SUPPORT])
        )

        assert socket.receive_json() == {"topics": ["Support"]}


@pytest.mark.parametrize(("data_age_ms", "expects_catch_up"), [(1_999, False), (2_000, True)])
def test_launch_catches_up_only_on_a_newer_notification(
    environment, client, create_customer, data_age_ms, expects_catch_up
):
    customer = create_customer()
    send_notification(environment, customer)
    environment.advance_clock(timedelta(seconds=2))
    with client.websocket_connect("/v1/live") as socket:
        socket.send_json({"accessToken": customer.access_token, "dataAgeMs": data_age_ms})

        assert ("Portfolio" in socket.receive_json()["topics"]) is expects_catch_up


def test_revocation_closes_socket(environment, create_customer):
    customer = create_customer()
    with open_socket(customer) as socket:
        with environment.dependencies.begin_write() as uow:
            revoke_sessions(uow, user_id=customer.id)

        assert socket.receive()["code"] == 4401


def test_sign_in_on_another_device_keeps_socket_open(client, create_customer):
    customer = create_customer()
    with open_socket(customer) as socket:
        client.post(f"/dev/users/{customer.id}/tokens")

        assert socket.receive_json() == {"topics": ["Sessions"]}


def test_expired_session_receives_no_further_event(environment, create_customer):
    with open_socket(create_customer()) as socket:
        environment.advance_clock(timedelta(days=30))

        assert socket.receive()["code"] == 4401


@pytest.mark.parametrize(
    ("message", "expected_close_code"),
    [
        ({"text": '{"accessToken": "not-a-token"}'}, 4401),
        ({"text": '{"accessToken": 5}'}, 1008),
        ({"text": '{"accessToken": "a", "dataAgeMs": 99999999999999999999}'}, 1008),
        ({"text": "not json"}, 1008),
        ({"bytes": b"\x00"}, 1008),
    ],
)
def test_invalid_first_message_closes_socket(client, message, expected_close_code):
    with client.websocket_connect("/v1/live") as socket:
        socket.send({"type": "websocket.receive", **message})

        assert socket.receive()["code"] == expected_close_code


def test_socket_without_token_times_out(client, monkeypatch):
    monkeypatch.setattr(live_updates, "AUTHENTICATION_TIMEOUT_SECONDS", 0)
    with client.websocket_connect("/v1/live") as socket:
        assert socket.receive()["code"] == 1008


def test_socket_over_the_limit_is_told_to_retry_and_not_to_sign_out(
    environment, client, create_customer
):
    environment.dependencies.settings.max_sockets_per_user = 1
    customer = create_customer()
    with (
        open_socket(customer),
        open_socket(create_customer()),
        client.websocket_connect("/v1/live") as socket,
    ):
        socket.send_json({"accessToken": customer.access_token})

        assert socket.receive()["code"] == 1013
