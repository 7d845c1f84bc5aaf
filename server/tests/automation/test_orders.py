import csv
from datetime import timedelta

import pytest

from dev.fakes.rail import RailMode, RailName
from tests.support.assets import pause_asset
from tests.support.automation import (
    BUY_ORDER,
    get_instruction,
    list_events,
    list_notices,
    place_order,
    request_order,
)
from tests.support.naira import get_naira_balance
from tests.support.notifications import list_notification_titles
from tests.support.prices import refresh_price, store_price
from tests.support.responses import get_error
from tests.support.treasury import set_inventory

SELL = {"type": "sell", "fromAmount": "0.01"}


def get_status(customer, order):
    return customer.get(f"/v1/orders/{order['id']}").json()["status"]


def cancel_order(customer, order):
    return customer.request("DELETE", f"/v1/orders/{order['id']}")


def test_placing_an_order_locks_its_funds_for_30_days(customer):
    order = place_order(customer)

    assert (order["status"], order["expiresAt"]) == ("open", "2027-02-07T09:00:00Z")
    assert get_naira_balance(customer) == ("150000.00", "100000.00")


def test_preview_gives_the_amount_after_the_fee_at_the_trigger_price(customer):
    assert customer.get("/v1/order-preview", **BUY_ORDER).json() == {
        "toAmount": "0.00069743",
        "feeAmount": "0.00000704",
        "feePct": "1",
        "currentPrice": "149420000",
    }


@pytest.mark.parametrize(
    ("fields", "code", "price", "expected_trade"),
    [
        ({}, "BTC", "91580", ("buy", "0.00069743")),
        ({}, "BTC", "86760", ("buy", "0.00073617")),
        ({}, "NGN", "1400", ("buy", "0.00073355")),
        ({"currency": "USD", "triggerPrice": "90000"}, "BTC", "90000", ("buy", "0.00070967")),
        ({"assetCode": "USD", "triggerPrice": "1250"}, "NGN", "1250", ("swap", "79.20")),
        (SELL, "BTC", "80000", ("sell", "1227600.00")),
        (
            SELL | {"condition": "at_or_above", "triggerPrice": "155000000"},
            "BTC",
            "100000",
            ("sell", "1534500.00"),
        ),
    ],
)
def test_order_fills_once_at_the_quote_of_the_first_price_that_meets_it(
    environment, customer, fields, code, price, expected_trade
):
    order = place_order(customer, **fields)

    refresh_price(environment, code, price)
    refresh_price(environment, code, price)

    (trade,) = customer.list_transactions(type=["buy", "sell", "swap"])
    filled_order = get_instruction(customer, order)
    assert (trade["type"], trade["toAmount"]) == expected_trade
    assert (filled_order["status"], filled_order["transactionId"]) == ("filled", trade["id"])


def test_notification_says_that_the_order_filled(environment, customer):
    place_order(customer)

    refresh_price(environment, "BTC", "91580")

    (trade,) = customer.list_transactions(type=["buy"])
    assert list_notification_titles(environment, trade) == ["Your order to buy Bitcoin filled"]


@pytest.mark.parametrize("price", ["91580.01", "91580.000000000001"])
def test_price_just_short_of_the_trigger_fills_nothing(environment, customer, price):
    order = place_order(customer)

    refresh_price(environment, "BTC", price)

    assert get_status(customer, order) == "open"


def test_order_in_dollars_ignores_the_naira_rate(environment, customer):
    order = place_order(customer, currency="USD", triggerPrice="91580")

    refresh_price(environment, "NGN", "1300")

    assert get_status(customer, order) == "open"


def test_unconfirmed_crash_fills_nothing(environment, customer):
    order = place_order(customer, **SELL)

    refresh_price(environment, "BTC", "9640")
    refresh_price(environment, "BTC", "96400")

    assert get_status(customer, order) == "open"


def test_stale_price_fills_nothing(environment, customer):
    order = place_order(customer)
    store_price(environment, "BTC", "90000")
    environment.rails[RailName.PRICES].set_mode(RailMode.FAIL)

    environment.advance_clock(timedelta(seconds=121))

    assert get_status(customer, order) == "open"


def test_fill_refused_by_a_pause_keeps_the_funds_locked_and_tells_the_user_once(
    environment, customer
):
    order = place_order(customer)
    pause_asset(environment, "BTC")

    refresh_price(environment, "BTC", "90000")
    refresh_price(environment, "BTC", "90000")

    assert list_events(customer, order) == [("blocked", "service_unavailable")]
    assert get_naira_balance(customer) == ("150000.00", "100000.00")
    assert list_notices(customer) == [
        (
            "Your order is still open",
            "Bitcoin fell to ₦141,949,000, but we couldn’t buy. "
            "The service was paused or unavailable.",
        )
    ]


def test_fill_refused_for_inventory_needs_its_condition_again(environment, client, customer):
    order = place_order(customer)
    set_inventory(client, BTC="0.0001")
    refresh_price(environment, "BTC", "90000")

    set_inventory(client, BTC="1")
    refresh_price(environment, "BTC", "96400")
    status_after_recovery = get_status(customer, order)
    refresh_price(environment, "BTC", "90000")

    assert status_after_recovery == "open"
    assert list_events(customer, order) == [
        ("blocked", "liquidity_unavailable"),
        ("executed", None),
    ]


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"triggerPrice": "149420000"}, "order_already_triggered"),
        (SELL | {"condition": "at_or_above"}, "order_already_triggered"),
        ({"condition": "at_or_above", "triggerPrice": "160000000"}, "validation_failed"),
        ({"assetCode": "NGN", "currency": "USD"}, "validation_failed"),
        ({"assetCode": "USD", "currency": "USD"}, "validation_failed"),
        ({"durationDays": 2}, "validation_failed"),
        ({"fromAmount": "100.001"}, "validation_failed"),
        ({"fromAmount": "99.99"}, "below_minimum"),
        (SELL | {"triggerPrice": "9999"}, "below_minimum"),
        (SELL | {"condition": "at_or_above", "triggerPrice": "7750010000"}, "above_maximum"),
        ({"fromAmount": "250000.01"}, "insufficient_funds"),
    ],
)
def test_invalid_order_is_refused(customer, fields, expected_error):
    assert get_error(request_order(customer, **fields)) == (422, expected_error)


def test_twenty_first_open_order_is_refused(customer):
    for _ in range(20):
        place_order(customer, fromAmount="100")

    assert get_error(request_order(customer)) == (422, "instruction_limit_reached")


def test_cancelling_twice_returns_the_funds_once(customer):
    order = place_order(customer)

    statuses = [cancel_order(customer, order).json()["status"] for _ in range(2)]

    assert statuses == ["cancelled", "cancelled"]
    assert get_naira_balance(customer) == ("250000.00", "0.00")


def test_filled_order_cannot_be_cancelled(environment, customer):
    order = place_order(customer)
    refresh_price(environment, "BTC", "90000")

    assert get_error(cancel_order(customer, order)) == (409, "state_conflict")


def test_order_expires_instead_of_filling_at_a_late_price(environment, customer):
    order = place_order(customer, durationDays=1)

    refresh_price(environment, "BTC", "90000", after_seconds=86_400)

    assert get_status(customer, order) == "expired"
    assert get_naira_balance(customer) == ("250000.00", "0.00")
    assert list_notices(customer) == [
        (
            "Your order expired",
            "We didn’t buy Bitcoin at ₦141,949,000. ₦100,000.00 is back in your wallet.",
        )
    ]


def test_edit_replaces_the_trigger_and_the_locked_amount(environment, customer):
    order = place_order(customer)
    terms = BUY_ORDER | {"fromAmount": "250000", "triggerPrice": "130000000"}

    customer.post_payment(f"/v1/orders/{order['id']}/edit", terms).raise_for_status()
    refresh_price(environment, "BTC", "90000")

    assert list_events(customer, order) == [("edited", None)]
    assert get_naira_balance(customer) == ("0.00", "250000.00")


def test_statement_names_the_funds_of_an_order(customer):
    cancel_order(customer, place_order(customer))

    body = {"fromDate": "2027-01-08", "toDate": "2027-01-08", "assetCode": "NGN"}
    rows = csv.DictReader(customer.post("/v1/statements", body).json()["csv"].splitlines())

    assert [(row["Description"], row["Balance"]) for row in rows][2:4] == [
        ("Set aside for an order", "150000.00"),
        ("Released from an order", "250000.00"),
    ]
