from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from dev.fakes.rail import RailMode, RailName
from tests.support.coins import BITCOIN_ADDRESS, get_deposit_address, send_coins
from tests.support.concurrency import run_in_parallel
from tests.support.responses import count_statuses, get_error
from tests.support.transfers import send_transfer


def test_send_locks_exactly_amount_without_fee(create_customer):
    customer = create_customer(ETH="1")

    transaction = send_coins(customer, "0.5").json()

    assert (transaction["status"], transaction["fee"]) == ("pending", "0")
    assert customer.get_available("ETH") == "0.500000000000000000"
    assert customer.get_balance("ETH")["locked"] == "0.500000000000000000"


def test_send_empties_18_decimal_balance_exactly(create_customer):
    customer = create_customer(ETH="0.019919999999999999")

    send_coins(customer, "0.019919999999999999")

    assert customer.get_available("ETH") == "0.000000000000000000"


@pytest.mark.parametrize(
    ("arguments", "code"),
    [
        ({"amount": "0.004999"}, "below_minimum"),
        ({"amount": "1.000000000000000001"}, "insufficient_funds"),
        ({"amount": "20.0000001", "asset_code": "USDT"}, "validation_failed"),
        ({"address": BITCOIN_ADDRESS}, "address_invalid"),
    ],
)
def test_refused_send_changes_nothing(create_customer, arguments, code):
    customer = create_customer(ETH="1")

    assert get_error(send_coins(customer, **arguments)) == (422, code)
    assert customer.list_transactions(type="send") == []


def test_send_refuses_own_address(create_customer):
    customer = create_customer(ETH="1")

    response = send_coins(customer, address=get_deposit_address(customer, "ETH").lower())

    assert get_error(response) == (422, "own_address")


def test_send_refuses_disabled_asset(create_customer, environment):
    customer = create_customer(ETH="1")
    environment.dependencies.settings.disabled_assets = frozenset(["ETH"])

    assert get_error(send_coins(customer)) == (422, "asset_disabled")


def test_repeated_idempotency_key_debits_once(create_customer):
    customer = create_customer(ETH="1")

    responses = run_in_parallel([partial(send_coins, customer, idempotency_key=uuid4())] * 4)

    assert count_statuses(responses) == {200: 4}
    assert customer.get_available("ETH") == "0.500000000000000000"


def test_parallel_sends_stop_at_daily_count(create_customer):
    customer = create_customer(ETH="1")

    responses = run_in_parallel([partial(send_coins, customer, "0.005")] * 11)

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(422, "send_count_exceeded")]


def test_reversed_sends_do_not_use_daily_count(create_customer, environment):
    customer = create_customer(ETH="1")
    environment.rails[RailName.CHAINS].set_mode(RailMode.FAIL)
    for _ in range(10):
        send_coins(customer, "0.005")
    environment.run_due_jobs()

    assert send_coins(customer, "0.005").status_code == 200


def test_transfers_do_not_use_daily_count(create_customer):
    sender, recipient = create_customer(ETH="1"), create_customer()
    for _ in range(10):
        send_transfer(sender, recipient.phone, "0.0001", "ETH").raise_for_status()

    assert send_coins(sender, "0.005").status_code == 200


def test_daily_count_resets_at_lagos_midnight(create_customer, environment):
    customer = create_customer(ETH="1")
    for _ in range(10):
        send_coins(customer, "0.005")

    environment.advance_clock(timedelta(hours=14))

    assert send_coins(customer, "0.005").status_code == 200


def test_send_to_customer_address_is_instant_transfer(create_customer):
    sender, recipient = create_customer(ETH="1"), create_customer()

    response = send_coins(sender, "0.005", address=get_deposit_address(recipient, "ETH"))

    assert response.json()["status"] == "completed"
    assert recipient.get_available("ETH") == "0.005000000000000000"


def test_send_to_customer_address_counts_toward_daily_limit(create_customer):
    address = get_deposit_address(create_customer(), "ETH")

    response = send_coins(create_customer(ETH="1"), "0.01", address=address)

    assert get_error(response) == (422, "daily_limit_exceeded")


def test_send_to_customer_address_identifies_neither_user(create_customer):
    sender, recipient = create_customer(kyc_tier=1, ETH="1"), create_customer(kyc_tier=1)
    address = get_deposit_address(recipient, "ETH")

    transaction = send_coins(sender, "0.005", address=address).json()

    assert transaction["counterparty"] == f"{address[:6]}…{address[-4:]}"
    assert sender.get("/v1/recipients").json()["items"] == []
    assert recipient.list_transactions()[0]["counterparty"] == "another wallet"
