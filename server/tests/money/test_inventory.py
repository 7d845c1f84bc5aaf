from datetime import timedelta
from functools import partial

import pytest
from sqlmodel import update

from canji.core.assets import AssetCode
from canji.money.inventory import service
from canji.money.inventory.models import InventoryBase
from tests.support.coins import send_coins
from tests.support.concurrency import run_in_parallel
from tests.support.investments import request_investment
from tests.support.loans import create_disbursed_loan, get_loan, request_loan, request_repayment
from tests.support.naira import request_withdrawal
from tests.support.remittances import PayPalDriver, enable_conversion, get_handle
from tests.support.responses import count_statuses, get_error
from tests.support.trades import create_confirm_path, execute_swap, request_quote
from tests.support.treasury import read_treasury, set_inventory
from tests.support.users import renew_session

LIQUIDITY_ERROR = (503, "liquidity_unavailable")


def read_inventory(client, asset_code):
    return read_treasury(client, asset_code)["inventory"]


@pytest.mark.parametrize(
    ("inventory", "expected"), [("1479258.00", (200, None)), ("1479257.99", LIQUIDITY_ERROR)]
)
def test_quote_is_limited_to_inventory_of_received_asset(
    client, create_customer, inventory, expected
):
    set_inventory(client, NGN=inventory, BTC="0")

    assert get_error(request_quote(create_customer(), fromAmount="0.01")) == expected


@pytest.mark.parametrize(
    ("from_asset", "to_asset", "inventory", "max_from_amount", "excess_amount"),
    [
        ("NGN", "BTC", "0.00100000", "150930.80", "150930.81"),
        ("NGN", "ETH", "0.100000000000000000", "535454.54", "535454.55"),
        ("BTC", "NGN", "500000.00", "0.00338007", "0.00338008"),
    ],
)
def test_error_offers_largest_amount_that_trades(
    client, create_customer, from_asset, to_asset, inventory, max_from_amount, excess_amount
):
    customer = create_customer(**{from_asset: excess_amount})
    set_inventory(client, **{to_asset: inventory})

    response = request_quote(customer, from_asset, to_asset, fromAmount=excess_amount)

    assert response.json()["details"] == {
        "assetCode": to_asset,
        "limit": inventory,
        "maxFromAmount": max_from_amount,
    }
    assert execute_swap(customer, max_from_amount, from_asset, to_asset).status_code == 200


def test_error_offers_no_amount_below_minimum_trade(client, create_customer):
    set_inventory(client, NGN="50")

    response = request_quote(create_customer(), fromAmount="0.01")

    assert response.json()["details"] == {"assetCode": "NGN", "limit": "50.00"}


def test_quote_by_to_amount_can_take_whole_inventory(client, create_customer):
    set_inventory(client, ETH="0.1")

    quote = request_quote(create_customer(), "NGN", "ETH", toAmount="0.1").json()

    assert (quote["fromAmount"], quote["toAmount"]) == ("535454.55", "0.100000000000000000")


def test_confirm_checks_inventory_again_and_changes_nothing(client, create_customer):
    customer = create_customer(BTC="0.01")
    path = create_confirm_path(customer)
    set_inventory(client, NGN="1000000")

    response = customer.post_payment(path)

    assert get_error(response) == LIQUIDITY_ERROR
    assert response.json()["details"]["limit"] == "1000000.00"
    assert customer.get_available("BTC") == "0.01000000"


def test_parallel_trades_in_both_directions_do_not_oversell(client, create_customer, monkeypatch):
    monkeypatch.setattr(service, "MAX_CHANGE_ROW_COUNT", 2)
    set_inventory(client, USD="297")
    pairs = [("USDT", "USD")] * 8 + [("USDT", "NGN"), ("NGN", "USDT")] * 3
    confirms = []
    for from_asset, to_asset in pairs:
        customer = create_customer(**{from_asset: "100"})
        path = create_confirm_path(customer, "100", from_asset, to_asset)
        confirms.append(partial(customer.post_payment, path))

    responses = run_in_parallel(confirms)

    assert count_statuses(responses[:8]) == {200: 3, 503: 5}
    assert count_statuses(responses[8:]) == {200: 6}
    assert read_inventory(client, "USD") == "0.00"


def test_sold_coins_can_be_bought_at_once(client, create_customer):
    customer = create_customer(BTC="0.01")
    set_inventory(client, BTC="0")

    execute_swap(customer, "0.01").raise_for_status()

    assert request_quote(customer, "NGN", "BTC", toAmount="0.01").status_code == 200


def test_deposits_and_suspense_credits_are_not_inventory(client, create_customer):
    set_inventory(client, NGN="1000")

    create_customer(NGN="50000")
    transfer = {"amount": "7000", "senderName": "Ngozi Eze"}
    client.post("/dev/bank-transfers/unknown-customer", json=transfer).raise_for_status()

    item = read_treasury(client, "NGN")
    assert (item["held"], item["owed"], item["inventory"]) == ("58000.00", "57000.00", "1000.00")


def test_debt_in_suspense_is_not_a_holding(client, environment, create_customer):
    set_inventory(client, NGN="100000")
    reference = request_withdrawal(create_customer(NGN="30000")).json()["reference"]
    environment.run_due_jobs()

    for action in ("reverse", "complete"):
        client.post(f"/dev/payouts/{reference}/{action}").raise_for_status()

    assert read_inventory(client, "NGN") == "70000.00"


def test_accrued_interest_limits_quotes(client, environment, create_customer):
    request_investment(create_customer(NGN="100000"), "100000", "Starter", "NGN")
    set_inventory(client, NGN="1000")

    environment.advance_clock(timedelta(days=10))

    response = request_quote(create_customer(), fromAmount="0.01")
    assert response.json()["details"]["limit"] == "863.02"
    assert read_treasury(client, "NGN")["owed"] == "100136.98"


def test_loan_beyond_inventory_stays_an_application(client, create_customer):
    customer = create_customer(kyc_tier=1)
    loan_id = request_loan(customer, "20000").json()["id"]
    set_inventory(client, NGN="19999.99")

    assert get_error(client.post(f"/dev/loans/{loan_id}/approve")) == LIQUIDITY_ERROR
    assert get_loan(customer, loan_id)["status"] == "applied"


def test_loan_leaves_inventory_until_it_is_repaid(client, create_customer):
    customer = create_customer(kyc_tier=1, NGN="600")
    set_inventory(client, NGN="20000")

    loan_id = create_disbursed_loan(customer, "20000")
    inventory_while_lent = read_inventory(client, "NGN")
    request_repayment(customer, loan_id, "20600").raise_for_status()

    assert (inventory_while_lent, read_inventory(client, "NGN")) == ("0.00", "20600.00")


def test_what_is_owed_is_paid_without_inventory(client, environment, create_customer):
    customer = create_customer(kyc_tier=2, NGN="130000", ETH="0.5")
    request_investment(customer, "100000", "Starter", "NGN")
    set_inventory(client, NGN="0", ETH="0")

    request_withdrawal(customer, "30000").raise_for_status()
    send_coins(customer, "0.5").raise_for_status()
    environment.advance_clock(timedelta(days=30))

    renew_session(environment, customer)
    assert {item["status"] for item in customer.list_transactions()} == {"completed"}
    assert customer.get_available("NGN") == "100410.95"
    assert read_inventory(client, "NGN") == "-410.95"


def test_chargeback_buys_dollars_without_inventory(client, environment, create_customer):
    customer, paypal = create_customer(), PayPalDriver(client, environment)
    enable_conversion(customer)
    capture_id = paypal.send_payment(get_handle(customer))
    set_inventory(client, USD="0")

    paypal.send_event(capture_id, "REVERSED")

    assert customer.get_available("NGN") == "0.00"
    assert read_inventory(client, "USD") == "-100.00"


def test_remittance_stays_in_dollars_without_naira_inventory(client, environment, create_customer):
    customer = create_customer()
    enable_conversion(customer)
    set_inventory(client, NGN="1000", USD="0")

    PayPalDriver(client, environment).send_payment(get_handle(customer))

    assert customer.get_available("USD") == "95.30"
    with environment.dependencies.begin_read() as uow:
        assert service.get_inventory(uow, AssetCode.NGN) == 1000


def test_nothing_is_sold_before_first_refresh(environment, create_customer):
    customer = create_customer(BTC="0.01")
    path = create_confirm_path(customer)
    with environment.dependencies.begin_write() as uow:
        uow.session.exec(update(InventoryBase).values(amount=None))

    assert get_error(request_quote(customer, fromAmount="0.01")) == LIQUIDITY_ERROR
    assert get_error(customer.post_payment(path)) == LIQUIDITY_ERROR
