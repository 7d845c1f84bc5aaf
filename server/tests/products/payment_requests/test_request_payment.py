from datetime import timedelta
from functools import partial
from uuid import UUID, uuid4

import pytest

from canji.accounts.users.service import lock_user
from canji.money.operations.service import reject_operation, release_operation
from tests.support.concurrency import run_in_parallel
from tests.support.notifications import list_notifications
from tests.support.payment_requests import (
    answer_request,
    get_request,
    list_payable_ids,
    request_payment,
)
from tests.support.responses import count_statuses, get_error
from tests.support.transfers import decide_hold
from tests.support.users import freeze_user, mark_user_deleted


def get_closed_reason(response):
    assert get_error(response) == (409, "request_closed")
    return response.json()["details"]["reason"]


@pytest.fixture
def held_transfer_id(environment, payer, request_id):
    with environment.dependencies.begin_write() as uow:
        lock_user(uow, payer.id).pin_reset_at = uow.now
    return UUID(answer_request(payer, request_id, "pay").json()["id"])


def test_payment_is_a_transfer_with_the_note(requester, payer, request_id):
    debit = answer_request(payer, request_id, "pay").json()

    assert (debit["type"], debit["status"], debit["details"]["note"]) == (
        "send",
        "completed",
        "Fuel",
    )
    assert (payer.get_available("NGN"), requester.get_available("NGN")) == ("79000.00", "1000.00")


def test_coin_request_is_paid_in_that_coin(requester, create_customer):
    request = request_payment(requester, assetCode="BTC", amount="0.0001").json()

    answer_request(create_customer(BTC="0.001"), request["id"], "pay")

    assert requester.get_available("BTC") == "0.00010000"


def test_paid_request_names_each_users_own_transaction(requester, payer, request_id):
    answer_request(payer, request_id, "pay")

    for user in (requester, payer):
        request = get_request(user, request_id)
        assert (request["status"], request["transactionId"]) == (
            "paid",
            user.list_transactions()[0]["id"],
        )


def test_retry_returns_the_same_payment(payer, request_id):
    pay_request = partial(answer_request, payer, request_id, "pay", idempotency_key=uuid4())

    assert pay_request().json()["id"] == pay_request().json()["id"]


def test_six_concurrent_payers_of_a_link_make_one_payment(requester, link_id, create_customer):
    payers = [create_customer(NGN="1000") for _ in range(6)]

    responses = run_in_parallel(
        [partial(answer_request, payer, link_id, "pay") for payer in payers]
    )

    assert count_statuses(responses) == {200: 1, 409: 5}
    assert sorted(payer.get_available("NGN") for payer in payers) == ["0.00", *["1000.00"] * 5]
    assert requester.get_available("NGN") == "1000.00"


def test_payment_and_cancellation_cannot_both_succeed(requester, payer, request_id):
    responses = run_in_parallel(
        [
            partial(answer_request, payer, request_id, "pay"),
            partial(answer_request, requester, request_id, "cancel"),
        ]
    )

    assert count_statuses(responses) == {200: 1, 409: 1}


def test_daily_limit_applies_and_leaves_the_request_open(requester, payer):
    request_id = request_payment(requester, payer, amount="60000").json()["id"]

    response = answer_request(payer, request_id, "pay")

    assert get_error(response) == (422, "daily_limit_exceeded")
    assert list_payable_ids(payer) == [request_id]


def test_requester_cannot_pay_own_link(requester, link_id):
    assert get_error(answer_request(requester, link_id, "pay")) == (422, "own_request")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(604_799, 200), (604_800, 409)])
def test_request_expires_after_seven_days(
    payer, request_id, environment, age_seconds, expected_status
):
    environment.clock.advance_time(timedelta(seconds=age_seconds))

    assert answer_request(payer, request_id, "pay").status_code == expected_status


def test_frozen_requester_cannot_be_paid(requester, payer, request_id, environment):
    freeze_user(environment, requester.id)

    assert get_closed_reason(answer_request(payer, request_id, "pay")) == "paused"
    assert list_payable_ids(payer) == []


def test_deleted_requester_cannot_be_paid(requester, payer, request_id, environment):
    mark_user_deleted(environment, requester)

    assert get_closed_reason(answer_request(payer, request_id, "pay")) == "cancelled"


@pytest.mark.usefixtures("held_transfer_id")
def test_held_transfer_reserves_the_request(requester, payer, request_id):
    assert get_closed_reason(answer_request(payer, request_id, "pay")) == "processing"
    assert get_closed_reason(answer_request(requester, request_id, "cancel")) == "processing"


def test_released_transfer_pays_the_request(requester, request_id, held_transfer_id, environment):
    decide_hold(environment, release_operation, held_transfer_id)

    assert get_request(requester, request_id)["status"] == "paid"


def test_rejected_transfer_reopens_the_request(
    requester, payer, request_id, held_transfer_id, environment
):
    decide_hold(environment, reject_operation, held_transfer_id)
    environment.clock.advance_time(timedelta(days=4))

    answer_request(payer, request_id, "pay")

    assert (payer.get_available("NGN"), requester.get_available("NGN")) == ("79000.00", "1000.00")


def test_rejected_transfer_does_not_reopen_a_blocked_request(
    payer, request_id, held_transfer_id, environment
):
    answer_request(payer, request_id, "block")

    decide_hold(environment, reject_operation, held_transfer_id)

    assert get_request(payer, request_id)["status"] == "declined"


def test_paying_a_link_reveals_no_phone_number(requester, payer, link_id):
    debit = answer_request(payer, link_id, "pay").json()
    paths = [
        f"/v1/payment-requests/{link_id}",
        f"/v1/transactions/{debit['id']}/repeatable-payment",
        "/v1/payees",
        "/v1/recipients",
        "/v1/transactions",
    ]

    assert [path for path in paths if requester.phone in payer.get(path).text] == []
    assert [path for path in paths if payer.phone in requester.get(path).text] == []


def test_paid_link_tells_a_third_user_nothing_about_its_payer(payer, link_id, create_customer):
    answer_request(payer, link_id, "pay")

    request = get_request(create_customer(), link_id)

    assert (request["transactionId"], request["counterparty"]["displayName"]) == (None, "Adaeze O.")


def test_cancellation_clears_the_payers_badge(requester, payer, request_id):
    answer_request(requester, request_id, "cancel")

    assert list_notifications(payer)[0]["isRead"] is True
    assert get_closed_reason(answer_request(payer, request_id, "pay")) == "cancelled"


def test_repeated_decline_notifies_the_requester_once(requester, payer, request_id):
    statuses = [answer_request(payer, request_id, "decline").json()["status"] for _ in range(2)]

    assert statuses == ["declined", "declined"]
    assert [item["title"] for item in list_notifications(requester)].count("Request declined") == 1


@pytest.mark.parametrize("action", ["decline", "block", "cancel"])
def test_holder_of_a_link_cannot_close_it(payer, link_id, action):
    assert get_error(answer_request(payer, link_id, action)) == (404, "not_found")


def test_block_declines_every_request(requester, payer, request_id):
    request_payment(requester, payer)

    answer_request(payer, request_id, "block")

    assert list_payable_ids(payer) == []


def test_block_rejects_new_requests(requester, payer, request_id):
    answer_request(payer, request_id, "block")

    assert get_error(request_payment(requester, payer)) == (422, "requests_not_accepted")


def test_unblocked_user_can_request_again(requester, payer, request_id):
    answer_request(payer, request_id, "block")
    [block] = payer.get("/v1/blocked-requesters").json()["items"]

    payer.request("DELETE", f"/v1/blocked-requesters/{block['id']}")

    assert request_payment(requester, payer).is_success
