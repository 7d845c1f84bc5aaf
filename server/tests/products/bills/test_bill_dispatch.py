from datetime import timedelta

import pytest

from canji.integrations.billers.protocol import BillResult, MeterToken, TokenKind
from canji.integrations.provider import ProviderStatus
from dev.fakes.rail import RailMode, RailName
from tests.support.bills import AIRTIME, ELECTRICITY, pay_bill
from tests.support.notifications import list_notifications
from tests.support.responses import get_error
from tests.support.webhooks import post_rail_webhook


@pytest.fixture
def rail(environment):
    return environment.rails[RailName.BILLS]


def post_bill_event(client, reference):
    post_rail_webhook(client, "/webhooks/bills", {"reference": reference}).raise_for_status()


def test_provider_success_completes_payment(customer, environment):
    transaction = pay_bill(environment, customer, AIRTIME)

    assert (transaction["status"], transaction["fee"]) == ("completed", "0")
    assert customer.get_available("NGN") == "59500.00"


def test_provider_failure_reverses_debit(customer, environment, rail):
    rail.set_mode(RailMode.FAIL)

    transaction = pay_bill(environment, customer, AIRTIME)

    balance = customer.get_balance("NGN")
    assert transaction["status"] == "reversed"
    assert (balance["available"], balance["locked"]) == ("60000.00", "0.00")


def test_provider_failure_notifies_user(customer, environment, rail):
    rail.set_mode(RailMode.FAIL)

    pay_bill(environment, customer, AIRTIME)

    body = list_notifications(customer)[0]["body"]
    assert body == "MTN (08031234567) couldn’t complete it. ₦500.00 is back in your wallet."


def test_timeout_keeps_funds_locked(customer, environment, rail):
    rail.set_mode(RailMode.TIMEOUT)
    transaction_id = pay_bill(environment, customer, AIRTIME)["id"]

    environment.advance_clock(timedelta(days=1))

    assert customer.get_transaction(transaction_id)["status"] == "pending"
    assert customer.get_balance("NGN")["locked"] == "500.00"


def test_token_arrives_after_timeout_without_second_purchase(customer, environment, rail):
    rail.set_mode(RailMode.TIMEOUT)
    transaction_id = pay_bill(environment, customer, ELECTRICITY)["id"]

    rail.set_mode(RailMode.SUCCEED)
    environment.advance_clock(timedelta(seconds=5))

    details = customer.get_transaction(transaction_id)["details"]
    assert [len(token["value"]) for token in details["tokens"]] == [20]
    assert details["units"] == "44.4 kWh"
    assert len(rail.list_operations()) == 1


def test_tokens_are_stored_as_digits_in_order_of_entry(customer, environment, monkeypatch):
    tokens = (
        MeterToken(TokenKind.CREDIT, "Token : 0821-0937-5516-2284-7703"),
        MeterToken(TokenKind.KEY_CHANGE, "KCT1: 1111 1111 1111 1111 1111"),
        MeterToken(TokenKind.KEY_CHANGE, "22222222222222222222"),
    )
    result = BillResult(ProviderStatus.SUCCEEDED, tokens=tokens)
    monkeypatch.setattr(environment.biller, "submit_payment", lambda _order: result)

    assert pay_bill(environment, customer, ELECTRICITY)["details"]["tokens"] == [
        {"label": "Key change token 1", "value": "11111111111111111111"},
        {"label": "Key change token 2", "value": "22222222222222222222"},
        {"label": "Credit token", "value": "08210937551622847703"},
    ]


@pytest.mark.parametrize("tokens", [(), (MeterToken(TokenKind.CREDIT, "Token : N/A"),)])
def test_prepaid_success_without_token_stays_pending(customer, environment, monkeypatch, tokens):
    result = BillResult(ProviderStatus.SUCCEEDED, tokens=tokens)
    monkeypatch.setattr(environment.biller, "submit_payment", lambda _order: result)

    assert pay_bill(environment, customer, ELECTRICITY)["status"] == "pending"


def test_postpaid_payment_completes_without_token(customer, environment):
    transaction = pay_bill(environment, customer, ELECTRICITY, meterType="postpaid")

    assert (transaction["status"], transaction["details"]["tokens"]) == ("completed", [])


def test_webhook_completes_pending_payment(client, customer, environment, rail):
    rail.set_mode(RailMode.PENDING)
    transaction = pay_bill(environment, customer, ELECTRICITY)
    rail.set_status(transaction["reference"], ProviderStatus.SUCCEEDED)

    post_bill_event(client, transaction["reference"])

    assert customer.get_transaction(transaction["id"])["status"] == "completed"


def test_repeated_webhook_reverses_completed_payment_once(client, customer, environment, rail):
    reference = pay_bill(environment, customer, AIRTIME)["reference"]
    rail.set_status(reference, ProviderStatus.FAILED)

    post_bill_event(client, reference)
    post_bill_event(client, reference)

    assert customer.get_available("NGN") == "60000.00"


def test_unsigned_webhook_is_refused(client):
    response = client.post("/webhooks/bills", json={"reference": "CJ-0000-0000-00"})

    assert get_error(response) == (403, "signature_invalid")
