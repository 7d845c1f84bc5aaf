from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from tests.support.assets import pause_asset
from tests.support.concurrency import run_in_parallel
from tests.support.notifications import list_notifications
from tests.support.payment_requests import answer_request, list_payable_ids, request_payment
from tests.support.responses import count_statuses, get_error
from tests.support.users import freeze_user


def test_payer_is_notified_without_the_note(payer, request_id):
    notification = list_notifications(payer)[0]

    assert notification["body"] == "Adaeze O. asks for ₦1,000.00."
    assert (notification["category"], notification["resourceId"]) == ("payment_request", request_id)


def test_both_users_list_the_request(requester, payer, request_id):
    [own], [received] = (
        user.get("/v1/payment-requests").json()["items"] for user in (requester, payer)
    )

    assert (own["isOwn"], own["counterparty"]["phone"], own["url"]) == (True, payer.phone, None)
    assert (received["isOwn"], received["counterparty"]["phone"]) == (False, requester.phone)


def test_note_loses_direction_overrides(requester):
    assert request_payment(requester, note=" \u202eFuel\n ").json()["note"] == "Fuel"


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"amount": "10.001"}, "validation_failed"),
        ({"amount": "0"}, "validation_failed"),
        ({"note": "x" * 141}, "validation_failed"),
        ({"payerPhone": "0812 123 4567"}, "recipient_not_found"),
    ],
)
def test_invalid_terms_are_rejected(requester, fields, expected_code):
    assert get_error(request_payment(requester, **fields)) == (422, expected_code)


def test_request_to_own_phone_is_rejected(requester):
    assert get_error(request_payment(requester, requester)) == (422, "own_phone")


def test_paused_asset_is_rejected(requester, environment):
    pause_asset(environment, "BTC")

    assert get_error(request_payment(requester, assetCode="BTC")) == (422, "asset_disabled")


def test_frozen_user_cannot_request(requester, environment):
    freeze_user(environment, requester.id)

    assert get_error(request_payment(requester)) == (403, "account_frozen")


def test_retry_with_the_same_key_creates_one_request(requester, payer):
    headers = {"Idempotency-Key": str(uuid4())}

    first_id, second_id = (
        request_payment(requester, payer, headers).json()["id"] for _ in range(2)
    )

    assert list_payable_ids(payer) == [first_id] == [second_id]


def test_key_cannot_be_reused_for_other_terms(requester):
    headers = {"Idempotency-Key": str(uuid4())}
    request_payment(requester, headers=headers)

    response = request_payment(requester, headers=headers, amount="5")

    assert get_error(response) == (409, "idempotency_key_reused")


def test_daily_limit_counts_cancelled_requests_until_lagos_midnight(
    requester, link_id, environment
):
    answer_request(requester, link_id, "cancel")
    responses = [request_payment(requester) for _ in range(20)]
    assert count_statuses(responses) == {200: 19, 422: 1}
    assert responses[-1].json()["details"] == {"limit": "20", "reason": "daily"}

    environment.clock.advance_time(timedelta(hours=14))

    assert request_payment(requester).is_success


def test_concurrent_requests_stop_at_three_per_payer(requester, payer):
    responses = run_in_parallel([partial(request_payment, requester, payer)] * 5)

    assert count_statuses(responses) == {200: 3, 422: 2}


@pytest.mark.parametrize("action", ["pay", "decline"])
def test_answered_request_leaves_the_per_payer_count(requester, payer, request_id, action):
    answer_request(payer, request_id, action)

    assert count_statuses([request_payment(requester, payer) for _ in range(3)]) == {200: 3}
