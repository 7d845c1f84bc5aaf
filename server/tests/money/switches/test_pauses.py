from datetime import timedelta
from functools import partial
from unittest.mock import patch

import pytest

from canji.core.assets import AssetCode
from canji.integrations.provider import ProviderError
from canji.money.switches.models import RAIL_SWITCHES
from tests.support import queue_items
from tests.support.assets import set_pause
from tests.support.bills import AIRTIME, ELECTRICITY, post_bill
from tests.support.coins import send_coins
from tests.support.investments import request_investment
from tests.support.loans import create_disbursed_loan, request_loan, request_repayment
from tests.support.naira import (
    list_payout_references,
    request_ussd_code,
    request_withdrawal,
    run_payout_job,
)
from tests.support.remittances import PayPalDriver, enable_conversion, get_handle
from tests.support.responses import get_error
from tests.support.staff import create_signed_in_staff
from tests.support.trades import request_quote
from tests.support.transfers import send_transfer

RAIL_PAUSED = (422, "rail_paused")
ASSET_DISABLED = (422, "asset_disabled")

buy_airtime = partial(post_bill, bill=AIRTIME)


@pytest.fixture
def customer(create_customer):
    return create_customer(kyc_tier=1, NGN="900000", USD="600", ETH="1")


def test_switch_names_are_unique():
    assert len({*RAIL_SWITCHES, *AssetCode}) == len(RAIL_SWITCHES) + len(AssetCode)


@pytest.mark.parametrize(
    ("target", "send_request", "expected_error"),
    [
        ("withdrawals", request_withdrawal, RAIL_PAUSED),
        ("funding", request_ussd_code, RAIL_PAUSED),
        ("funding", lambda customer: customer.get("/v1/virtual-account"), RAIL_PAUSED),
        ("loans", request_loan, RAIL_PAUSED),
        ("airtime", buy_airtime, RAIL_PAUSED),
        ("ethereum", send_coins, RAIL_PAUSED),
        ("ethereum", lambda customer: customer.get("/v1/deposit-addresses/USDT"), RAIL_PAUSED),
        ("NGN", request_withdrawal, ASSET_DISABLED),
        ("NGN", buy_airtime, ASSET_DISABLED),
        ("NGN", partial(request_quote, from_asset="ETH", fromAmount="1"), ASSET_DISABLED),
        ("USD", partial(request_quote, from_asset="USD", fromAmount="50"), ASSET_DISABLED),
        ("USD", request_investment, ASSET_DISABLED),
        ("ETH", send_coins, ASSET_DISABLED),
    ],
)
def test_pause_refuses_request(client, customer, target, send_request, expected_error):
    set_pause(client, target)

    assert get_error(send_request(customer)) == expected_error


def test_shortfall_refuses_transfer(client, customer, create_customer):
    set_pause(client, "NGN")

    assert get_error(send_transfer(customer, create_customer().phone)) == ASSET_DISABLED


def test_pause_leaves_other_rails_open(client, customer):
    for target in ("airtime", "withdrawals", "USD"):
        set_pause(client, target)

    assert post_bill(customer, ELECTRICITY).status_code == 200


def test_api_lists_pauses(client, customer):
    for target in ("litecoin", "withdrawals", "USD"):
        set_pause(client, target)

    expected_pauses = {"rails": ["withdrawals", "litecoin"], "assetCodes": ["USD"]}
    assert customer.get("/v1/pauses").json() == expected_pauses


@pytest.mark.parametrize(
    ("target", "send_payment"),
    [
        ("withdrawals", request_withdrawal),
        ("airtime", buy_airtime),
        ("ethereum", send_coins),
        ("NGN", request_withdrawal),
    ],
)
def test_accepted_payment_waits_until_resumed(client, environment, customer, target, send_payment):
    transaction_id = send_payment(customer).json()["id"]

    steps = []
    for paused in (True, False):
        set_pause(client, target, paused=paused)
        environment.advance_clock(timedelta(minutes=1))
        steps.append(customer.get_transaction(transaction_id)["latestStep"])

    assert steps == ["created", "completed"]


def test_submitted_payment_finishes_during_a_pause(client, environment, customer):
    client.put("/dev/rails/payouts", json={"mode": "pending"})
    transaction_id = request_withdrawal(customer).json()["id"]
    run_payout_job(environment)
    set_pause(client, "withdrawals")
    client.put("/dev/rails/payouts", json={"mode": "succeed"})

    run_payout_job(environment, after_seconds=60)

    assert customer.get_transaction(transaction_id)["status"] == "completed"


def test_lost_submission_is_not_repeated_during_a_pause(client, environment, customer):
    request_withdrawal(customer)
    with patch.object(environment.bank_rail, "submit_payout", side_effect=ProviderError("refused")):
        run_payout_job(environment)
    set_pause(client, "withdrawals")

    run_payout_job(environment, after_seconds=60)

    assert list_payout_references(environment) == []


@pytest.mark.parametrize(
    ("target", "expected_error"), [("loans", RAIL_PAUSED), ("NGN", ASSET_DISABLED)]
)
def test_loan_application_waits_during_a_pause(client, customer, target, expected_error):
    loan_id = request_loan(customer).json()["id"]
    set_pause(client, target)

    assert get_error(client.post(f"/dev/loans/{loan_id}/approve")) == expected_error


def test_loan_is_repaid_during_a_pause(client, customer):
    loan_id = create_disbursed_loan(customer)
    for target in ("loans", "NGN"):
        set_pause(client, target)

    assert request_repayment(customer, loan_id, "1000").status_code == 200


def test_recovery_ignores_a_shortfall(client, environment, customer):
    item_id = queue_items.create_suspense_debt(environment, customer)
    set_pause(client, "NGN")

    create_signed_in_staff(client).post_decision("/suspense", "recover_suspense", item_id)

    assert customer.get_available("NGN") == "895000.00"


def test_chargeback_ignores_a_shortfall(client, environment, create_customer):
    recipient, paypal = create_customer(NGN="1000"), PayPalDriver(client, environment)
    enable_conversion(recipient)
    capture_id = paypal.send_payment(get_handle(recipient))
    for target in ("NGN", "USD"):
        set_pause(client, target)

    paypal.send_event(capture_id, "REVERSED")

    assert len(recipient.list_transactions(type="swap")) == 2
    assert (recipient.get_available("NGN"), recipient.get_available("USD")) == ("1000.00", "0.00")
