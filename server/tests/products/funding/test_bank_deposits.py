from datetime import timedelta
from decimal import Decimal
from functools import partial
from uuid import uuid4

import pytest

from canji.products.funding.deposits import record_deposit
from canji.products.funding.jobs import poll_bank_deposits
from dev.fakes.rail import RailMode
from tests.support.accounts import create_registration, verify_phone
from tests.support.concurrency import run_in_parallel
from tests.support.ledger import list_platform_entries, list_suspense_items
from tests.support.loans import create_disbursed_loan
from tests.support.naira import receive_deposit
from tests.support.notifications import list_notification_titles
from tests.support.responses import count_statuses, get_error
from tests.support.users import freeze_user, mark_user_deleted
from tests.support.webhooks import post_rail_webhook


def post_deposit_webhook(client, deposit_id, **fields):
    return post_rail_webhook(client, "/webhooks/deposits", {"depositId": deposit_id, **fields})


def test_parallel_webhooks_and_poll_credit_once(client, environment, customer):
    deposit = receive_deposit(environment, customer)
    post_webhook = partial(post_deposit_webhook, client, deposit.id)

    run_in_parallel([*[post_webhook] * 8, partial(poll_bank_deposits, environment.dependencies)])

    [transaction] = customer.list_transactions()
    assert customer.get_available("NGN") == "5000.00"
    assert list_notification_titles(environment, transaction) == ["Wallet funded"]


def test_amount_comes_from_query_and_not_from_webhook(client, environment, customer):
    deposit = receive_deposit(environment, customer)

    post_deposit_webhook(client, deposit.id, amount="900000")

    assert customer.get_available("NGN") == "5000.00"


def test_webhook_for_unknown_deposit_asks_for_redelivery(client):
    assert get_error(post_deposit_webhook(client, "unknown")) == (404, "not_found")


def test_transfer_reported_under_a_second_id_is_credited_once(environment, customer):
    deposit = receive_deposit(environment, customer)
    poll_bank_deposits(environment.dependencies)

    with environment.dependencies.begin_write() as uow:
        record_deposit(uow, deposit.model_copy(update={"id": deposit.id.replace("|", "_")}))

    assert customer.get_available("NGN") == "5000.00"


def test_deposit_for_unknown_customer_goes_to_suspense_once(client, environment):
    deposit = environment.bank_rail.receive_deposit(uuid4(), Decimal(5_000))

    responses = run_in_parallel([partial(post_deposit_webhook, client, deposit.id)] * 8)

    assert count_statuses(responses) == {204: 8}
    assert list_suspense_items(environment) == [("unknown_customer", "5000.00")]
    assert list_platform_entries(environment, "bank_settlement") == ["-5000 NGN"]


def test_unsettled_deposit_for_unknown_customer_posts_nothing(environment, funding_rail):
    funding_rail.set_mode(RailMode.PENDING)
    environment.bank_rail.receive_deposit(uuid4(), Decimal(5_000), is_settled=False)

    poll_bank_deposits(environment.dependencies)

    assert list_suspense_items(environment) == []


def test_deposit_in_suspense_is_not_credited_after_phone_verification(client, environment):
    registration = create_registration(client)
    deposit = receive_deposit(environment, registration)
    post_deposit_webhook(client, deposit.id)
    verify_phone(registration).raise_for_status()

    post_deposit_webhook(client, deposit.id)

    assert list_suspense_items(environment) == [("unknown_customer", "5000.00")]
    assert list_platform_entries(environment, "bank_settlement") == ["-5000 NGN"]


@pytest.mark.parametrize(
    ("mode", "expected_status", "expected_available"),
    [
        (RailMode.SUCCEED, "completed", "5000.00"),
        (RailMode.PENDING, "pending", "0.00"),
        (RailMode.TIMEOUT, "pending", "0.00"),
        (RailMode.FAIL, "failed", "0.00"),
    ],
)
def test_unsettled_transfer_follows_rail(
    client, environment, customer, funding_rail, mode, expected_status, expected_available
):
    body = {"userId": str(customer.id), "amount": "5000", "senderName": "Chinedu Eze"}
    client.post("/dev/bank-transfers", json=body)
    funding_rail.set_mode(mode)

    environment.advance_clock(timedelta(hours=1))

    assert [item["status"] for item in customer.list_transactions()] == [expected_status]
    assert customer.get_available("NGN") == expected_available


def test_outdated_pending_report_does_not_undo_credit(environment, customer):
    pending_deposit = receive_deposit(environment, customer, is_settled=False)
    poll_bank_deposits(environment.dependencies)

    with environment.dependencies.begin_write() as uow:
        record_deposit(uow, pending_deposit)

    assert [item["status"] for item in customer.list_transactions()] == ["completed"]


@pytest.mark.parametrize("mode", list(RailMode))
def test_dev_deposit_is_credited_in_every_mode(create_customer, funding_rail, mode):
    funding_rail.set_mode(mode)

    assert create_customer(NGN="5000").get_available("NGN") == "5000.00"


def test_frozen_user_receives_deposit(client, environment, customer):
    freeze_user(environment, customer.id)

    post_deposit_webhook(client, receive_deposit(environment, customer).id)

    assert customer.get_available("NGN") == "5000.00"


def test_deposit_for_deleted_user_goes_to_suspense(client, environment, customer):
    mark_user_deleted(environment, customer)

    post_deposit_webhook(client, receive_deposit(environment, customer).id)

    assert list_suspense_items(environment) == [("credit_after_deletion", "5000.00")]


def test_deposit_repays_overdue_loan(client, environment, create_customer):
    customer = create_customer(kyc_tier=1)
    create_disbursed_loan(customer, "20000", tenor_days=14)
    environment.advance_clock(timedelta(days=16))

    post_deposit_webhook(client, receive_deposit(environment, customer, "25000").id)

    assert [item["amount"] for item in customer.list_transactions(type="loan_repay")] == [
        "20400.00"
    ]
