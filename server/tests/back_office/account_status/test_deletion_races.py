"""Each test pauses one side while it holds the user's lock, and starts the other."""

from concurrent.futures import ThreadPoolExecutor
from decimal import Decimal
from functools import partial

import pytest

from canji.money.transactions import service as transaction_service
from tests.support.concurrency import watch_lock_requests
from tests.support.ledger import list_platform_entries, list_suspense_items
from tests.support.responses import get_error
from tests.support.transfers import send_transfer
from tests.support.users import delete_account
from tests.support.webhooks import post_rail_webhook


@pytest.fixture
def customer(create_customer):
    return create_customer(NGN="400")


@pytest.fixture
def request_deletion(customer):
    return partial(delete_account, customer, NGN="400")


@pytest.fixture
def request_deposit(client, customer, environment):
    deposit = environment.bank_rail.receive_deposit(customer.id, Decimal(500))
    return partial(post_rail_webhook, client, "/webhooks/deposits", {"depositId": deposit.id})


@pytest.fixture
def sender(create_customer):
    return create_customer(NGN="500")


@pytest.fixture
def request_transfer(sender, customer):
    return partial(send_transfer, sender, customer.phone, "500")


@pytest.fixture
def overlap_requests(monkeypatch, environment):
    """Call with two requests. The second starts just before the first writes to the ledger."""

    def run_requests(send_first, send_second):
        futures = []

        def start_second_then_post(*args, **kwargs):
            monkeypatch.undo()
            with watch_lock_requests(environment.dependencies.database) as can_continue:
                futures.append(executor.submit(send_second))
                # A request that wrongly takes no lock finishes instead.
                futures[0].add_done_callback(lambda _future: can_continue.set())
                can_continue.wait()
            transaction_service.post_movements(*args, **kwargs)

        monkeypatch.setattr(transaction_service, "post_movements", start_second_then_post)
        with ThreadPoolExecutor(1) as executor:
            return send_first(), futures[0].result()

    return run_requests


def test_deposit_during_deletion_goes_to_suspense(
    environment, overlap_requests, request_deletion, request_deposit
):
    overlap_requests(request_deletion, request_deposit)

    assert list_platform_entries(environment, "forfeits") == ["400 NGN"]
    assert list_suspense_items(environment) == [("credit_after_deletion", "500.00")]


def test_transfer_during_deletion_is_refused(
    sender, overlap_requests, request_deletion, request_transfer
):
    _, response = overlap_requests(request_deletion, request_transfer)

    assert get_error(response) == (422, "recipient_not_found")
    assert sender.get_available("NGN") == "500.00"


@pytest.mark.parametrize("credit_fixture", ["request_deposit", "request_transfer"])
def test_deletion_during_credit_is_refused(
    request, customer, overlap_requests, request_deletion, credit_fixture
):
    _, response = overlap_requests(request.getfixturevalue(credit_fixture), request_deletion)

    assert get_error(response) == (409, "account_not_empty")
    assert customer.get_available("NGN") == "900.00"


def test_deletion_during_deletion_forfeits_once(environment, overlap_requests, request_deletion):
    responses = overlap_requests(request_deletion, request_deletion)

    assert [response.status_code for response in responses] == [204, 401]
    assert list_platform_entries(environment, "forfeits") == ["400 NGN"]
