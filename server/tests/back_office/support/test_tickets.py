from datetime import timedelta
from functools import partial
from uuid import UUID

import pytest

from canji.back_office.support import service
from canji.back_office.support.models import MessageAuthor, SupportTicket
from canji.core.errors import ApiError
from canji.core.rows import get_unscoped_row
from tests.support.concurrency import run_in_parallel
from tests.support.environment import START_TIME
from tests.support.notifications import list_notifications
from tests.support.responses import get_error
from tests.support.users import freeze_user

TICKETS_PATH = "/v1/support/tickets"


def post_ticket(customer, **fields):
    return customer.post(TICKETS_PATH, {"subject": "Late payout", "body": "Where is it?", **fields})


def answer_ticket(environment, ticket, body="It arrived.", expected_message_count=1):
    """Return the error code of a refused reply, or None."""
    try:
        with environment.dependencies.begin_write() as uow:
            row = get_unscoped_row(uow, SupportTicket, UUID(ticket["id"]))
            service.answer_ticket(
                uow, row, body=body, expected_message_count=expected_message_count
            )
    except ApiError as error:
        return error.code
    return None


def post_message(customer, ticket, body="Any news?"):
    return customer.post(f"{TICKETS_PATH}/{ticket['id']}/messages", {"body": body})


def reload_ticket(customer, ticket):
    return customer.get(f"{TICKETS_PATH}/{ticket['id']}").json()


def get_opened_at(environment, ticket):
    with environment.dependencies.begin_read() as uow:
        return get_unscoped_row(uow, SupportTicket, UUID(ticket["id"])).opened_at


def upload_receipt(customer):
    files = {"file": ("receipt.pdf", b"%PDF-1.4\n%%EOF\n")}
    return customer.request("POST", "/v1/uploads", files=files).json()["id"]


@pytest.fixture
def customer(create_customer):
    return create_customer(NGN="5000")


@pytest.fixture
def ticket(customer):
    return post_ticket(customer).json()


def test_support_contact_needs_no_token(client):
    assert client.get("/v1/support/contact").json()["email"] == "support@canji.example"


def test_new_ticket_is_listed_as_open(customer, ticket):
    [item] = customer.get(TICKETS_PATH).json()["items"]

    assert (item["id"], item["subject"], item["status"]) == (ticket["id"], "Late payout", "open")


def test_staff_reply_marks_ticket_answered(environment, customer, ticket):
    answer_ticket(environment, ticket)

    thread = reload_ticket(customer, ticket)
    assert thread["status"] == "answered"
    assert [(message["author"], message["body"]) for message in thread["messages"]] == [
        ("customer", "Where is it?"),
        ("staff", "It arrived."),
    ]


def test_staff_reply_notifies_customer(environment, customer, ticket):
    answer_ticket(environment, ticket)

    notification = list_notifications(customer)[0]
    assert (notification["category"], notification["resourceId"]) == ("support", ticket["id"])


def test_customer_message_reopens_answered_ticket(environment, customer, ticket):
    answer_ticket(environment, ticket)
    environment.advance_clock(timedelta(hours=1))

    assert post_message(customer, ticket).json()["status"] == "open"
    assert get_opened_at(environment, ticket) == START_TIME + timedelta(hours=1)


def test_follow_up_keeps_queue_position(environment, customer, ticket):
    environment.advance_clock(timedelta(hours=1))

    post_message(customer, ticket).raise_for_status()

    assert get_opened_at(environment, ticket) == START_TIME


def test_parallel_staff_replies_add_one_message(environment, customer, ticket):
    results = run_in_parallel([partial(answer_ticket, environment, ticket)] * 4)

    assert results.count("state_conflict") == 3
    assert len(reload_ticket(customer, ticket)["messages"]) == 2


def test_parallel_customer_messages_are_all_stored(customer, ticket):
    run_in_parallel([partial(post_message, customer, ticket)] * 4)

    messages = reload_ticket(customer, ticket)["messages"]
    assert [message["sequenceNumber"] for message in messages] == [0, 1, 2, 3, 4]


def test_staff_can_reply_and_close_in_one_transaction(environment, customer, ticket):
    with environment.dependencies.begin_write() as uow:
        row = get_unscoped_row(uow, SupportTicket, UUID(ticket["id"]))
        service.answer_ticket(uow, row, body="Done.", expected_message_count=1)
        service.close_ticket(uow, row, closed_by=MessageAuthor.STAFF)

    thread = reload_ticket(customer, ticket)
    assert (thread["status"], len(thread["messages"])) == ("closed", 2)


def test_closed_ticket_takes_no_messages(environment, customer, ticket):
    customer.post(f"{TICKETS_PATH}/{ticket['id']}/close")

    assert get_error(post_message(customer, ticket)) == (409, "state_conflict")
    assert answer_ticket(environment, ticket) == "state_conflict"


def test_message_includes_attachment(customer):
    [message] = post_ticket(customer, uploadId=upload_receipt(customer)).json()["messages"]

    assert message["attachment"]["fileName"] == "receipt.pdf"


def test_ticket_rejects_upload_of_another_user(create_customer, customer):
    response = post_ticket(customer, uploadId=upload_receipt(create_customer()))

    assert get_error(response) == (404, "not_found")


def test_ticket_includes_attached_transaction(customer):
    [deposit] = customer.list_transactions()

    assert post_ticket(customer, transactionId=deposit["id"]).json()["transaction"] == deposit


def test_ticket_rejects_transaction_of_another_user(create_customer, customer):
    [deposit] = customer.list_transactions()

    response = post_ticket(create_customer(), transactionId=deposit["id"])

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("POST", "/messages"), ("POST", "/close")]
)
def test_ticket_of_another_user_is_not_found(create_customer, ticket, method, suffix):
    path = f"{TICKETS_PATH}/{ticket['id']}{suffix}"

    response = create_customer().request(method, path, json={"body": "Hello"})

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    "fields", [{"subject": "  "}, {"subject": "a" * 141}, {"body": "a" * 5001}, {"body": "a\x00b"}]
)
def test_ticket_rejects_invalid_text(customer, fields):
    assert get_error(post_ticket(customer, **fields)) == (422, "validation_failed")


def test_frozen_user_can_open_ticket(environment, customer):
    freeze_user(environment, customer.id)

    assert post_ticket(customer).status_code == 200


def test_thirty_first_message_in_an_hour_is_rate_limited(customer, ticket):
    for _ in range(29):
        post_message(customer, ticket).raise_for_status()

    assert get_error(post_message(customer, ticket)) == (429, "rate_limited")
