from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.concurrency import run_in_parallel
from tests.support.naira import request_withdrawal
from tests.support.responses import get_error
from tests.support.trades import create_confirm_path

KEY = uuid4()


@pytest.fixture
def customer(create_customer):
    return create_customer(BTC="0.2")


def test_retry_returns_first_result_before_pin_and_quote_checks(customer, environment):
    path = create_confirm_path(customer)
    first_response = customer.post_payment(path, idempotency_key=KEY)
    environment.advance_clock(timedelta(minutes=5))

    retry_response = customer.post_payment(path, {"pin": "9999"}, idempotency_key=KEY)

    assert (retry_response.status_code, retry_response.json()) == (200, first_response.json())


def test_parallel_retries_make_one_trade(customer):
    path = create_confirm_path(customer)

    responses = run_in_parallel([lambda: customer.post_payment(path, idempotency_key=KEY)] * 20)

    assert len({response.json()["id"] for response in responses}) == 1
    assert customer.get_available("BTC") == "0.19000000"


def test_key_of_different_request_is_rejected(customer):
    customer.post_payment(create_confirm_path(customer), idempotency_key=KEY)

    response = customer.post_payment(create_confirm_path(customer), idempotency_key=KEY)

    assert get_error(response) == (409, "idempotency_key_reused")


def test_key_of_same_route_with_different_amount_is_rejected(create_customer):
    customer = create_customer(NGN="5000")
    request_withdrawal(customer, "1000", idempotency_key=KEY)

    response = request_withdrawal(customer, "2000", idempotency_key=KEY)

    assert get_error(response) == (409, "idempotency_key_reused")


def test_key_of_another_user_does_not_affect_request(customer, create_customer):
    other_customer = create_customer(BTC="0.01")
    other_customer.post_payment(create_confirm_path(other_customer), idempotency_key=KEY)

    customer.post_payment(create_confirm_path(customer), idempotency_key=KEY)

    assert customer.get_available("BTC") == "0.19000000"


def test_error_does_not_consume_key(customer):
    path = create_confirm_path(customer)
    customer.post_payment(path, {"pin": "9999"}, idempotency_key=KEY)

    assert customer.post_payment(path, idempotency_key=KEY).json()["status"] == "completed"


def test_payment_requires_key(customer):
    response = customer.client.post(
        create_confirm_path(customer),
        json={"pin": customer.pin},
        headers={"Authorization": f"Bearer {customer.access_token}"},
    )

    assert get_error(response) == (422, "validation_failed")


def test_lookup_returns_created_resource(customer):
    transaction = customer.post_payment(create_confirm_path(customer), idempotency_key=KEY).json()

    payment = customer.get(f"/v1/payments/{KEY}").json()

    assert payment == {"resourceType": "transaction", "resourceId": transaction["id"]}


def test_lookup_hides_key_of_another_user(customer, create_customer):
    customer.post_payment(create_confirm_path(customer), idempotency_key=KEY)

    assert get_error(create_customer().get(f"/v1/payments/{KEY}")) == (404, "not_found")
