from datetime import timedelta

import pytest

from dev.fakes.rail import RailMode
from tests.support.bills import AIRTIME, pay_bill
from tests.support.ledger import list_platform_entries
from tests.support.naira import request_withdrawal, run_payout_job
from tests.support.treasury import list_differences


def assert_charges_match_providers(environment, expected_entries):
    assert list_platform_entries(environment, "provider_charges") == expected_entries
    assert list_differences(environment.dependencies) == {}


def set_fees(client, **fees):
    body = {"depositFee": "0", "payoutFee": "0", "billFee": "0", **fees}
    client.put("/dev/provider-fees", json=body).raise_for_status()


def test_platform_pays_the_fee_that_the_bank_nets_from_a_deposit(
    client, environment, create_customer
):
    set_fees(client, depositFee="10.75")

    customer = create_customer(NGN="180000")
    environment.run_due_jobs()

    assert customer.get_available("NGN") == "180000.00"
    assert_charges_match_providers(environment, ["-10.75 NGN"])


@pytest.mark.parametrize("path", ["/dev/bank-transfers", "/dev/bank-transfers/unknown-customer"])
def test_fee_of_slow_or_unmatched_deposit_is_posted_once(client, environment, customer, path):
    set_fees(client, depositFee="10.75")

    client.post(path, json={"userId": str(customer.id), "amount": "5000", "senderName": "Ada Eze"})
    environment.run_due_jobs()

    assert_charges_match_providers(environment, ["-10.75 NGN"])


def test_payout_fee_is_posted_once(client, environment, customer):
    set_fees(client, payoutFee="26.88")
    request_withdrawal(customer)

    run_payout_job(environment)
    environment.advance_clock(timedelta(hours=2))

    assert_charges_match_providers(environment, ["-26.88 NGN"])


def test_failed_payout_has_no_fee(client, environment, customer, payout_rail):
    set_fees(client, payoutFee="26.88")
    payout_rail.set_mode(RailMode.FAIL)
    request_withdrawal(customer)

    run_payout_job(environment)

    assert_charges_match_providers(environment, [])


def test_fee_follows_a_payout_that_is_returned_and_then_paid(client, environment, customer):
    set_fees(client, payoutFee="25")
    reference = request_withdrawal(customer).json()["reference"]
    run_payout_job(environment)

    client.post(f"/dev/payouts/{reference}/reverse")
    client.post(f"/dev/payouts/{reference}/complete")

    assert_charges_match_providers(environment, ["-25 NGN", "25 NGN", "-25 NGN"])


def test_bill_commission_is_posted_as_income(client, environment, customer):
    set_fees(client, billFee="-17.50")

    pay_bill(environment, customer, AIRTIME)

    assert_charges_match_providers(environment, ["17.5 NGN"])
