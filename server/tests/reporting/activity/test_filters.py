from datetime import datetime

import pytest

from tests.support.responses import get_error
from tests.support.trades import execute_swap
from tests.support.transactions import insert_older_copies, record_pending_withdrawal


@pytest.fixture
def customer(environment, create_customer):
    customer = create_customer(NGN="50000")
    execute_swap(customer, "20000", "NGN", "BTC")
    record_pending_withdrawal(environment, customer)
    execute_swap(customer, "0.0001", "BTC", "USD")
    return customer


def list_all_amounts(customer, **params):
    page = customer.get("/v1/transactions", limit=1, **params).json()
    amounts = [item["amount"] for item in page["items"]]
    if page["nextCursor"]:
        amounts += list_all_amounts(customer, **{**params, "cursor": page["nextCursor"]})
    return amounts


@pytest.mark.parametrize(
    ("filters", "expected_amounts"),
    [
        ({}, ["0.00010000", "1000.00", "20000.00", "50000.00"]),
        ({"assetCode": "BTC"}, ["0.00010000", "20000.00"]),
        ({"assetCode": "LTC"}, []),
        ({"status": "pending"}, ["1000.00"]),
        ({"type": ["fund", "withdraw", "fund"]}, ["1000.00", "50000.00"]),
        ({"type": ["swap", "fund"], "assetCode": "NGN"}, ["20000.00", "50000.00"]),
        ({"assetCode": "NGN", "search": "bitcoin"}, ["20000.00"]),
    ],
)
def test_pages_list_each_match_once_newest_first(customer, filters, expected_amounts):
    assert list_all_amounts(customer, **filters) == expected_amounts


@pytest.mark.parametrize(
    ("filters", "expected_count"),
    [
        ({"toDate": "2027-01-07"}, 1),
        ({"fromDate": "2027-01-08", "toDate": "2027-01-08"}, 2),
        ({"fromDate": "2027-01-07", "search": "fidelity"}, 3),
        ({"fromDate": "2027-01-09"}, 0),
    ],
)
def test_date_filter_divides_at_lagos_midnight(
    environment, create_customer, filters, expected_count
):
    customer = create_customer(NGN="5000")
    withdrawal = record_pending_withdrawal(environment, customer)
    for index, time in enumerate(["2027-01-07T22:59:59Z", "2027-01-07T23:00:00Z"]):
        insert_older_copies(
            environment,
            withdrawal,
            [index],
            status="reversed",
            created_at=datetime.fromisoformat(time),
        )

    assert len(list_all_amounts(customer, type="withdraw", **filters)) == expected_count


def test_asset_filter_omits_transactions_of_another_user(create_customer, customer):
    assert create_customer().list_transactions(assetCode="BTC") == []


def test_transaction_of_another_user_is_not_found(create_customer, customer):
    path = f"/v1/transactions/{customer.list_transactions()[0]['id']}"

    assert get_error(create_customer().get(path)) == (404, "not_found")
