import html
import re
from datetime import timedelta

import pytest
from sqlalchemy import event

from canji.back_office.console.queues import QUEUES
from canji.back_office.support.service import create_ticket
from tests.support import queue_items
from tests.support.loans import request_loan
from tests.support.users import freeze_user


def create_numbered_tickets(environment, customer, ticket_count):
    with environment.dependencies.begin_write() as uow:
        for index in range(ticket_count):
            create_ticket(uow, user_id=customer.id, subject=str(index), body="Help")


def count_page_queries(environment, staff, path):
    statements = []
    engine = environment.dependencies.database.read_engine
    event.listen(engine, "before_execute", lambda *arguments: statements.append(arguments))
    staff.get(path).raise_for_status()
    return len(statements)


@pytest.mark.parametrize(
    ("path", "create_item"),
    [("/flagged", queue_items.create_held_withdrawal), ("/tickets", queue_items.create_ticket)],
)
def test_query_count_does_not_grow_with_row_count(
    environment, staff, create_customer, path, create_item
):
    create_item(environment, create_customer(NGN="5000"))
    expected_count = count_page_queries(environment, staff, path)

    create_item(environment, create_customer(NGN="5000"))

    assert count_page_queries(environment, staff, path) == expected_count > 0


def test_queue_is_paged_oldest_first(environment, staff, customer):
    create_numbered_tickets(environment, customer, 22)

    next_url = re.search(r'rel="next" href="/admin(.+?)"', staff.get("/tickets").text)[1]

    assert staff.list_row_titles("/tickets") == [str(index) for index in range(20)]
    assert staff.list_row_titles(html.unescape(next_url)) == ["20", "21"]


def test_reopened_ticket_joins_end_of_queue(environment, staff, customer):
    ticket_id = queue_items.create_ticket(environment, customer, subject="First")
    queue_items.create_ticket(environment, customer, subject="Second")
    staff.post_decision("/tickets", "answer_ticket", ticket_id, reply="Done", message_count=1)
    environment.clock.advance_time(timedelta(seconds=1))

    customer.post(f"/v1/support/tickets/{ticket_id}/messages", {"body": "It is not"})

    assert staff.list_row_titles("/tickets") == ["Second", "First"]


@pytest.mark.parametrize(("ticket_count", "expected_badge"), [(99, "99"), (101, "99+")])
def test_sidebar_count_is_capped(environment, staff, customer, ticket_count, expected_badge):
    create_numbered_tickets(environment, customer, ticket_count)

    assert re.findall(r'class="badge">(.+?)<', staff.get("/").text) == [expected_badge]


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(59, 0), (60, 1)])
def test_pending_operation_is_listed_after_one_hour(
    environment, staff, customer, age_minutes, expected_count
):
    queue_items.create_withdrawal(customer)
    freeze_user(environment, customer.id)
    environment.advance_clock(timedelta(minutes=age_minutes))

    assert len(staff.list_row_titles("/pending")) == expected_count


def test_search_accepts_each_spelling(environment, staff, customer, create_customer):
    queue_items.create_held_withdrawal(environment, create_customer(NGN="5000"))
    transaction_id = queue_items.create_held_withdrawal(environment, customer)
    reference = customer.get_transaction(transaction_id)["reference"]
    searches = [
        reference.lower().replace("-", " "),
        f" {customer.email.upper()} ",
        customer.email.split("@")[0],
        f"0{customer.phone[4:7]} {customer.phone[7:]}",
        customer.get("/v1/remittance-profile").json()["handle"],
    ]

    results = [staff.list_row_titles("/flagged", search=search) for search in searches]

    assert results == [[customer.email]] * 5


def test_search_finds_loan_by_its_reference(staff, customer, create_customer):
    request_loan(create_customer(kyc_tier=1))
    reference = request_loan(customer).json()["reference"]

    assert staff.list_row_titles("/loans", search=reference) == [customer.email]


def test_every_empty_tab_shows_guidance(staff):
    pages = [
        staff.get(f"/{queue.name}", tab=tab.name, search=search).text
        for queue in QUEUES
        for tab in queue.tabs
        for search in ("", "nobody")
    ]

    assert {'class="empty-state"' in page for page in pages} == {True}


@pytest.mark.parametrize(
    ("params", "expected_status"),
    [
        ({"tab": "other"}, 404),
        ({"cursor": "%%%"}, 422),
        ({"selected": "1"}, 422),
        ({"search": "a\x00"}, 422),
        ({"search": "%_'\\"}, 200),
    ],
)
def test_malformed_query_gets_html_response(staff, params, expected_status):
    response = staff.get("/flagged", **params)

    assert response.status_code == expected_status
    assert response.text.startswith("<!doctype html>")
