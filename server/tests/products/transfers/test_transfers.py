from datetime import timedelta
from functools import partial
from unittest.mock import ANY
from uuid import UUID, uuid4

import pytest

from canji.accounts.users.service import lock_user
from canji.money.operations.service import reject_operation, release_operation
from canji.money.transactions.models import Transaction
from canji.products.transfers.handler import TransferHandler
from canji.products.transfers.jobs import dispatch_transfers
from tests.support.concurrency import run_in_parallel
from tests.support.notifications import list_notification_bodies
from tests.support.responses import count_statuses, get_error
from tests.support.transfers import decide_hold, send_transfer
from tests.support.users import mark_user_deleted


def look_up_recipient(customer, phone):
    return customer.post("/v1/recipients/lookup", {"phone": phone})


@pytest.fixture
def sender(create_customer):
    return create_customer(kyc_tier=1, NGN="600000")


@pytest.fixture
def recipient(create_customer):
    return create_customer()


@pytest.fixture
def held_transfer_id(environment, sender, recipient):
    with environment.dependencies.begin_write() as uow:
        lock_user(uow, sender.id).pin_reset_at = uow.now
    return UUID(send_transfer(sender, recipient.phone).json()["id"])


def test_transfer_completes_in_request(sender, recipient):
    transaction = send_transfer(sender, recipient.phone).json()

    assert (transaction["type"], transaction["status"]) == ("send", "completed")
    assert sender.get_available("NGN") == "599000.00"
    assert recipient.get_available("NGN") == "1000.00"


def test_recipient_sees_sender_and_note(sender, recipient, environment):
    send_transfer(sender, recipient.phone, note=" For suya ")

    [credit] = recipient.list_transactions(type="receive")
    assert (credit["counterparty"], credit["details"]["note"]) == ("Adaeze O.", "For suya")
    assert list_notification_bodies(environment, credit) == [
        "₦1,000.00 from Adaeze O. is now in your wallet."
    ]


def test_transfer_accepts_pasted_phone_and_blank_note(sender, recipient):
    phone = f" +234 (0) {recipient.phone[4:7]}-{recipient.phone[7:]}"

    assert send_transfer(sender, phone, note=" ").json()["details"]["note"] is None


def test_transfer_refuses_own_phone(sender):
    assert get_error(send_transfer(sender, sender.phone)) == (422, "own_phone")


def test_transfer_refuses_unknown_phone(sender):
    assert get_error(send_transfer(sender, "08121234567")) == (422, "recipient_not_found")


def test_unfunded_transfer_credits_nothing(sender, recipient):
    response = send_transfer(sender, recipient.phone, "1", "USD")

    assert get_error(response) == (422, "insufficient_funds")
    assert recipient.list_transactions() == []


def test_coin_transfer_counts_toward_daily_limit_at_naira_value(create_customer, recipient):
    sender = create_customer(USDT="30", NGN="5000")
    send_transfer(sender, recipient.phone, "30", "USDT")

    response = send_transfer(sender, recipient.phone, "3500.01")

    assert get_error(response) == (422, "daily_limit_exceeded")
    assert response.json()["details"]["limit"] == "3500.00"


def test_transfer_worth_less_than_one_kobo_counts_as_one_kobo(create_customer, recipient):
    sender = create_customer(USDT="1")

    send_transfer(sender, recipient.phone, "0.000001", "USDT")

    assert send_transfer(sender, recipient.phone, "50000").json()["details"]["limit"] == "49999.99"


def test_retry_returns_transfer_after_recipient_is_deleted(sender, recipient, environment):
    send_once = partial(send_transfer, sender, recipient.phone, idempotency_key=uuid4())
    transaction = send_once().json()
    mark_user_deleted(environment, recipient)

    assert send_once().json()["id"] == transaction["id"]


def test_opposite_parallel_transfers_preserve_total(create_customer):
    first, second = create_customer(NGN="10000"), create_customer(NGN="10000")

    responses = run_in_parallel(
        [
            partial(send_transfer, first, second.phone, "700"),
            partial(send_transfer, second, first.phone, "200"),
        ]
        * 8
    )

    assert count_statuses(responses) == {200: 16}
    assert (first.get_available("NGN"), second.get_available("NGN")) == ("6000.00", "14000.00")


def test_held_transfer_is_invisible_to_recipient(sender, recipient, held_transfer_id, environment):
    dispatch_transfers(environment.dependencies)

    assert sender.get_transaction(held_transfer_id)["latestStep"] == "held"
    assert recipient.list_transactions() == []


@pytest.mark.parametrize(
    ("decide_operation", "status", "received_amount"),
    [(release_operation, "completed", "1000.00"), (reject_operation, "reversed", "0.00")],
)
def test_staff_decision_finishes_held_transfer(
    sender, recipient, held_transfer_id, environment, decide_operation, status, received_amount
):
    decide_hold(environment, decide_operation, held_transfer_id)

    assert sender.get_transaction(held_transfer_id)["status"] == status
    assert recipient.get_available("NGN") == received_amount


def test_resubmitted_transfer_credits_once(recipient, held_transfer_id, environment):
    decide_hold(environment, release_operation, held_transfer_id)
    with environment.dependencies.begin_read() as uow:
        transaction = uow.session.get_one(Transaction, held_transfer_id)

    TransferHandler(environment.dependencies).submit_operation(transaction)

    assert recipient.get_available("NGN") == "1000.00"


def test_release_returns_money_if_recipient_was_deleted(
    sender, recipient, held_transfer_id, environment
):
    mark_user_deleted(environment, recipient)

    decide_hold(environment, release_operation, held_transfer_id)

    assert sender.get_available("NGN") == "600000.00"


def test_lookup_reveals_only_short_name(sender, recipient):
    assert look_up_recipient(recipient, sender.phone).json() == {
        "phone": sender.phone,
        "displayName": "Adaeze O.",
        "hasVerifiedName": True,
        "counterpartyId": ANY,
        "nickname": None,
        "paymentCount": 0,
    }


def test_lookup_masks_number_of_customer_without_name(sender, recipient):
    response = look_up_recipient(sender, recipient.phone)

    assert response.json()["displayName"] == f"+234 ··· {recipient.phone[-4:]}"


def test_lookups_and_transfers_share_rate_limit(sender, recipient, monkeypatch):
    monkeypatch.setattr("canji.products.transfers.recipients.LOOKUP_RATE_LIMIT", "2/hour")
    look_up_recipient(sender, "08121234567")
    send_transfer(sender, "08121234568")

    assert get_error(look_up_recipient(sender, recipient.phone)) == (429, "rate_limited")


def test_rate_limit_exempts_previous_recipient(sender, recipient, monkeypatch):
    monkeypatch.setattr("canji.products.transfers.recipients.LOOKUP_RATE_LIMIT", "1/hour")
    send_transfer(sender, recipient.phone)

    assert send_transfer(sender, recipient.phone).status_code == 200


def test_recent_recipients_are_distinct_and_newest_first(sender, create_customer, environment):
    first, second, deleted = create_customer(), create_customer(), create_customer()
    for recipient in (first, second, deleted, first):
        send_transfer(sender, recipient.phone)
        environment.clock.advance_time(timedelta(seconds=1))
    mark_user_deleted(environment, deleted)

    items = sender.get("/v1/recipients").json()["items"]

    assert [item["phone"] for item in items] == [first.phone, second.phone]
