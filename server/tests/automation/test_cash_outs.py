from datetime import timedelta

import pytest

from dev.fakes.rail import RailMode, RailName
from tests.support.accounts import list_messages
from tests.support.assets import set_pause
from tests.support.automation import (
    create_cash_out_rule,
    get_overview,
    list_events,
    list_notices,
    request_cash_out_rule,
)
from tests.support.coins import get_deposit_address, send_coins
from tests.support.responses import get_error
from tests.support.users import deposit_funds

ONE_MINUTE = timedelta(minutes=1)


def list_payout_amounts(environment):
    return [str(payout.amount) for payout in environment.bank_rail.payouts.list_values()]


def test_each_new_deposit_is_sold_and_paid_to_the_bank_once(environment, customer):
    deposit_funds(customer, "USDT", "7")
    create_cash_out_rule(customer, minimumRateNgn="1550")

    for amount in ("100", "20"):
        deposit_funds(customer, "USDT", amount)
        environment.advance_clock(ONE_MINUTE)

    assert list_payout_amounts(environment) == ["153450.00", "30690.00"]
    assert customer.get_available("USDT") == "7.000000"
    assert customer.get_available("NGN") == "250000.00"


def test_deposit_is_sold_only_once_it_is_confirmed(environment, client, customer):
    create_cash_out_rule(customer, assetCode="BTC")
    body = {"userId": str(customer.id), "assetCode": "BTC", "amount": "0.001"}
    transaction_hash = client.post("/dev/chain-deposits", json=body).json()["transactionHash"]
    environment.advance_clock(timedelta(days=2))
    early_amounts = list_payout_amounts(environment)

    path = f"/dev/chain-deposits/{transaction_hash}/confirmations"
    client.put(path, json={"confirmationCount": 3})
    environment.advance_clock(ONE_MINUTE)

    assert early_amounts == []
    assert list_payout_amounts(environment) == ["147925.80"]


def test_transfers_dust_and_other_coins_are_ignored(environment, customer, create_customer):
    rule = create_cash_out_rule(customer)
    sender = create_customer(USDT="25")

    send_coins(sender, "25", "USDT", get_deposit_address(customer, "USDT")).raise_for_status()
    deposit_funds(customer, "USDT", "0.000001")
    deposit_funds(customer, "ETH", "0.01")
    environment.advance_clock(ONE_MINUTE)

    assert list_events(customer, rule) == []


@pytest.mark.parametrize(
    ("amount", "minimum_rate", "expected_cause"),
    [
        ("400", None, "It would go over your daily limit."),
        ("0.5", None, "It’s under the minimum withdrawal of ₦1,000.00."),
        ("100", "1550.01", "The rate was below the lowest you chose."),
    ],
)
def test_refused_cash_out_sells_nothing_and_says_why(
    environment, customer, amount, minimum_rate, expected_cause
):
    create_cash_out_rule(customer, minimumRateNgn=minimum_rate)

    deposit_funds(customer, "USDT", amount)
    environment.advance_clock(ONE_MINUTE)
    environment.advance_clock(ONE_MINUTE)

    assert customer.list_transactions(type=["sell", "withdraw"]) == []
    assert list_notices(customer) == [
        ("A deposit wasn’t cashed out", f"We didn’t sell your {amount} USDT. {expected_cause}")
    ]


def test_paused_withdrawals_undo_the_sale(environment, client, customer):
    rule = create_cash_out_rule(customer)
    set_pause(client, "withdrawals")

    deposit_funds(customer, "USDT", "100")
    environment.run_due_jobs()

    assert list_events(customer, rule) == [("skipped", "service_unavailable")]
    assert customer.get_available("USDT") == "100.000000"


@pytest.mark.parametrize(
    ("outage_hours", "expected_event"),
    [(1, ("executed", None)), (24, ("skipped", "deadline_missed"))],
)
def test_deposit_waits_up_to_a_day_for_prices(environment, customer, outage_hours, expected_event):
    rule = create_cash_out_rule(customer)
    environment.rails[RailName.PRICES].set_mode(RailMode.FAIL)
    environment.advance_clock(timedelta(minutes=5))
    deposit_funds(customer, "USDT", "100")
    environment.advance_clock(timedelta(hours=outage_hours))

    environment.rails[RailName.PRICES].set_mode(RailMode.SUCCEED)
    environment.advance_clock(ONE_MINUTE)

    assert list_events(customer, rule) == [expected_event]


def test_second_rule_for_a_coin_replaces_the_first(customer):
    create_cash_out_rule(customer)

    create_cash_out_rule(customer, minimumRateNgn="1500")

    assert [rule["minimumRateNgn"] for rule in get_overview(customer)["cashOutRules"]] == ["1500"]


def test_each_version_of_a_rule_is_emailed(environment, client, customer):
    create_cash_out_rule(customer)
    create_cash_out_rule(customer, minimumRateNgn="1500")

    environment.run_due_jobs()

    assert len(list_messages(client, customer.email)) == 2


def test_stopped_rule_sells_nothing(environment, customer):
    rule = create_cash_out_rule(customer)
    customer.request("DELETE", f"/v1/cash-out-rules/{rule['id']}")

    deposit_funds(customer, "USDT", "100")
    environment.advance_clock(ONE_MINUTE)

    assert customer.get_available("USDT") == "100.000000"


def test_rule_for_a_fiat_asset_is_refused(customer):
    assert get_error(request_cash_out_rule(customer, assetCode="USD")) == (422, "validation_failed")
