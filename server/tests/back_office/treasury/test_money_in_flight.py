from dataclasses import replace
from datetime import timedelta
from decimal import Decimal

import pytest

from dev.fakes.rail import RailMode, RailName
from tests.support.bills import ELECTRICITY, post_bill
from tests.support.coins import BITCOIN_ADDRESS, send_coins
from tests.support.naira import request_withdrawal
from tests.support.remittances import PayPalDriver, get_handle
from tests.support.treasury import BANK, BITCOIN_NODE, PAYPAL, adjust_holding, list_differences


@pytest.fixture
def customer(create_customer):
    return create_customer(kyc_tier=1, NGN="100000", BTC="0.02")


@pytest.mark.parametrize("mode", list(RailMode))
def test_payments_match_whatever_their_result(environment, customer, mode):
    rails = [
        environment.rails[name] for name in (RailName.PAYOUTS, RailName.BILLS, RailName.CHAINS)
    ]
    request_withdrawal(customer).raise_for_status()
    post_bill(customer, ELECTRICITY).raise_for_status()
    send_coins(customer, "0.01", "BTC", BITCOIN_ADDRESS).raise_for_status()
    for rail in rails:
        rail.set_mode(mode)

    environment.run_due_jobs()

    for rail in rails:
        rail.set_mode(RailMode.PENDING)
    assert list_differences(environment.dependencies) == {}


@pytest.mark.parametrize(("change", "expected"), [("-53.75", {}), ("-20000", {BANK: -20_000})])
def test_pending_payout_explains_only_itself_and_its_fee(
    client, environment, customer, change, expected
):
    environment.rails[RailName.PAYOUTS].set_mode(RailMode.PENDING)
    request_withdrawal(customer, "30000")
    environment.run_due_jobs()

    adjust_holding(client, "NGN", change)

    assert list_differences(environment.dependencies) == expected


def test_queued_payout_explains_nothing(client, environment, customer):
    request_withdrawal(customer, "30000")

    adjust_holding(client, "NGN", "-30000")

    assert list_differences(environment.dependencies) == {BANK: -30_000}


def test_unconfirmed_send_explains_nothing_that_node_still_counts(client, environment, customer):
    environment.rails[RailName.CHAINS].set_mode(RailMode.PENDING)
    send_coins(customer, "0.01", "BTC", BITCOIN_ADDRESS)
    environment.run_due_jobs()

    adjust_holding(client, "BTC", "-0.01")

    assert list_differences(environment.dependencies) == {BITCOIN_NODE: Decimal("-0.01")}


def test_deposit_between_bank_reply_and_ledger_read_is_no_shortfall(
    environment, create_customer, monkeypatch
):
    fetch_balance = environment.bank_rail.fetch_balance

    def fetch_balance_then_deposit():
        balance = fetch_balance()
        environment.clock.advance_time(timedelta(seconds=1))
        create_customer(NGN="500000")
        return balance

    monkeypatch.setattr(environment.bank_rail, "fetch_balance", fetch_balance_then_deposit)

    assert list_differences(environment.dependencies) == {}


@pytest.mark.parametrize(("change", "expected"), [("0", {}), ("-20", {PAYPAL: -20})])
def test_lagging_paypal_balance_is_compared_at_its_time(
    client, environment, customer, monkeypatch, change, expected
):
    paypal, gateway = PayPalDriver(client, environment), environment.paypal_gateway
    adjust_holding(client, "USD", change)
    balance = replace(gateway.fetch_balance(), as_of=environment.clock.get_time())
    monkeypatch.setattr(gateway, "fetch_balance", lambda: balance)
    environment.clock.advance_time(timedelta(minutes=10))

    paypal.send_payment(get_handle(customer))
    paypal.send_payment("unmatched")

    assert list_differences(environment.dependencies) == expected


def test_uncredited_remittances_hide_no_shortfall(client, environment, customer):
    paypal = PayPalDriver(client, environment)
    paypal.send_payment(get_handle(customer), "5000")
    paypal.send_payment("unmatched")

    adjust_holding(client, "USD", "-20")

    assert list_differences(environment.dependencies) == {PAYPAL: -20}


@pytest.mark.parametrize("amount", ["100", pytest.param("5000", id="held")])
@pytest.mark.parametrize("refund_amounts", [[None], ["40"], ["98", None]])
def test_refunded_remittance_matches(client, environment, customer, amount, refund_amounts):
    paypal = PayPalDriver(client, environment)
    capture_id = paypal.send_payment(get_handle(customer), amount)

    for refund_amount in refund_amounts:
        paypal.send_event(capture_id, "REFUNDED", refund_amount)

    assert list_differences(environment.dependencies) == {}
