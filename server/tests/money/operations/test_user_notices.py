from datetime import timedelta

import pytest

from canji.integrations.provider import ProviderStatus
from dev.fakes.rail import RailMode, RailName
from tests.support.bills import AIRTIME, ELECTRICITY, pay_bill, post_bill
from tests.support.coins import send_coins
from tests.support.naira import post_payout_webhook
from tests.support.notifications import list_notification_titles
from tests.support.queue_items import create_suspense_debt
from tests.support.staff import create_signed_in_staff
from tests.support.webhooks import post_rail_webhook


@pytest.fixture
def customer(create_customer):
    return create_customer(NGN="20000", ETH="1")


def get_withdrawal(customer):
    return customer.get_transaction(customer.list_transactions(type="withdraw")[0]["id"])


def test_payment_after_reversal_is_reported_once(client, environment, customer):
    create_suspense_debt(environment, customer)

    post_payout_webhook(client, get_withdrawal(customer))

    withdrawal = get_withdrawal(customer)
    assert withdrawal["latePayment"] == {"status": "open", "correctionId": None}
    assert list_notification_titles(environment, withdrawal)[-2:] == [
        "Withdrawal returned",
        "Your payment went through after all",
    ]


def test_correction_and_late_payment_name_each_other(client, environment, customer):
    item_id = create_suspense_debt(environment, customer)

    create_signed_in_staff(client).post_decision("/suspense", "recover_suspense", item_id)

    withdrawal = get_withdrawal(customer)
    [correction] = customer.list_transactions(type="send")
    assert withdrawal["latePayment"] == {"status": "recovered", "correctionId": correction["id"]}
    assert correction["details"]["originalTransactionId"] == withdrawal["id"]


@pytest.mark.parametrize(
    ("rail_name", "post_payment", "minute_count", "expected_titles"),
    [
        (RailName.CHAINS, send_coins, 30, []),
        (RailName.CHAINS, send_coins, 120, ["Your send is taking longer"]),
        (
            RailName.BILLS,
            lambda customer: post_bill(customer, AIRTIME),
            10,
            ["Your payment is taking longer"],
        ),
    ],
)
def test_unanswered_payment_is_marked_delayed_once(
    environment, customer, rail_name, post_payment, minute_count, expected_titles
):
    environment.rails[rail_name].set_mode(RailMode.PENDING)
    transaction = post_payment(customer).json()

    for _ in range(4):
        environment.advance_clock(timedelta(minutes=minute_count))

    assert list_notification_titles(environment, transaction) == expected_titles
    details = customer.get_transaction(transaction["id"])["details"]
    assert details["isDelayed"] is bool(expected_titles)


def test_bill_paid_after_reversal_gets_its_token(client, environment, customer):
    rail = environment.rails[RailName.BILLS]
    rail.set_mode(RailMode.FAIL)
    bill = pay_bill(environment, customer, ELECTRICITY)
    rail.set_status(bill["reference"], ProviderStatus.SUCCEEDED)

    post_rail_webhook(client, "/webhooks/bills", {"reference": bill["reference"]})

    [token] = customer.get_transaction(bill["id"])["details"]["tokens"]
    assert token["label"] == "Credit token"
