from functools import partial
from uuid import uuid4

import pytest

from tests.support.concurrency import run_in_parallel

TICKETS_PATH = "/v1/support/tickets"
IDEMPOTENCY_KEY = uuid4()


def post_with_key(customer, path, fields, idempotency_key):
    headers = {"Idempotency-Key": str(idempotency_key)}
    return customer.request("POST", path, headers, json=fields).raise_for_status().json()


def create_ticket(customer, idempotency_key=IDEMPOTENCY_KEY):
    fields = {"subject": "Late payout", "body": "Where is it?"}
    return post_with_key(customer, TICKETS_PATH, fields, idempotency_key)["id"]


def send_message(customer, ticket_id, body="Any news?", idempotency_key=IDEMPOTENCY_KEY):
    """Return the bodies of the messages that follow the first."""
    path = f"{TICKETS_PATH}/{ticket_id}/messages"
    ticket = post_with_key(customer, path, {"body": body}, idempotency_key)
    return [message["body"] for message in ticket["messages"][1:]]


@pytest.fixture
def ticket_id(customer):
    """A ticket whose second message was sent with IDEMPOTENCY_KEY."""
    ticket_id = create_ticket(customer, uuid4())
    send_message(customer, ticket_id)
    return ticket_id


def test_parallel_retries_create_one_ticket(customer):
    ticket_ids = run_in_parallel([partial(create_ticket, customer)] * 4)

    [ticket] = customer.get(TICKETS_PATH).json()["items"]
    assert ticket_ids == [ticket["id"]] * 4


def test_key_of_another_user_creates_separate_ticket(create_customer, customer):
    assert create_ticket(customer) != create_ticket(create_customer())


def test_retry_adds_no_message(customer, ticket_id):
    assert send_message(customer, ticket_id) == ["Any news?"]


def test_retry_succeeds_after_ticket_is_closed(customer, ticket_id):
    customer.post(f"{TICKETS_PATH}/{ticket_id}/close").raise_for_status()

    assert send_message(customer, ticket_id) == ["Any news?"]


def test_edited_retry_is_new_message(customer, ticket_id):
    assert send_message(customer, ticket_id, "Any news today?") == ["Any news?", "Any news today?"]


def test_same_text_with_new_key_is_new_message(customer, ticket_id):
    assert send_message(customer, ticket_id, idempotency_key=uuid4()) == ["Any news?", "Any news?"]


def test_same_request_to_another_ticket_is_new_message(customer, ticket_id):
    other_ticket_id = create_ticket(customer, uuid4())
    send_message(customer, other_ticket_id, "Hello?", uuid4())

    assert send_message(customer, other_ticket_id) == ["Hello?", "Any news?"]
