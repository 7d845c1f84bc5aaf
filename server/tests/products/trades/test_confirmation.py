from datetime import timedelta

import pytest

from tests.support.concurrency import run_in_parallel
from tests.support.responses import count_statuses, get_error
from tests.support.trades import create_confirm_path, execute_swap, request_quote


def test_confirm_moves_quoted_amounts(create_customer):
    customer = create_customer(BTC="0.01")

    execute_swap(customer, "0.01")

    assert customer.get_available("BTC") == "0.00000000"
    assert customer.get_available("NGN") == "1479258.00"


def test_confirm_empties_18_decimal_balance_exactly(create_customer):
    customer = create_customer(ETH="0.019919999999999999")

    execute_swap(customer, "0.019919999999999999", "ETH")

    assert customer.get_available("ETH") == "0.000000000000000000"


@pytest.mark.parametrize("asset_code", ["BTC", "NGN"])
def test_trade_is_one_transaction_under_either_asset(create_customer, asset_code):
    customer = create_customer(BTC="0.01")

    execute_swap(customer)

    transactions = customer.list_transactions(type="swap", assetCode=asset_code)
    assert [transaction["status"] for transaction in transactions] == ["completed"]


def test_transaction_keeps_type_that_user_chose(create_customer):
    customer = create_customer(BTC="0.01")
    quote = request_quote(customer, trade_type="sell", fromAmount="0.01").json()

    assert customer.post_payment(f"/v1/quotes/{quote['id']}/confirm").json()["type"] == "sell"


@pytest.mark.parametrize(("seconds", "expected"), [(29, (200, None)), (30, (409, "quote_expired"))])
def test_confirm_enforces_quote_expiry(create_customer, environment, seconds, expected):
    customer = create_customer(BTC="0.01")
    path = create_confirm_path(customer)
    environment.advance_clock(timedelta(seconds=seconds))

    assert get_error(customer.post_payment(path)) == expected


def test_confirm_rejects_used_quote(create_customer):
    customer = create_customer(BTC="0.02")
    path = create_confirm_path(customer)
    customer.post_payment(path)

    assert get_error(customer.post_payment(path)) == (409, "quote_used")


def test_confirm_hides_quote_of_another_user(create_customer):
    path = create_confirm_path(create_customer(BTC="0.01"))

    assert get_error(create_customer(BTC="0.01").post_payment(path)) == (404, "not_found")


def test_confirm_without_funds_changes_nothing(create_customer):
    customer = create_customer(BTC="0.00999999")

    response = execute_swap(customer, "0.01")

    assert get_error(response) == (422, "insufficient_funds")
    assert customer.get_available("BTC") == "0.00999999"
    assert customer.list_transactions(type="swap") == []


def test_parallel_confirms_with_distinct_keys_make_one_trade(create_customer):
    customer = create_customer(BTC="0.2")
    path = create_confirm_path(customer)

    responses = run_in_parallel([lambda: customer.post_payment(path)] * 20)

    assert count_statuses(responses) == {200: 1, 409: 19}
    assert customer.get_available("BTC") == "0.19000000"
