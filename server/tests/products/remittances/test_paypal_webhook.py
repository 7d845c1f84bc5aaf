import json
from functools import partial

import pytest

from canji.integrations.paypal.protocol import CaptureStatus
from dev.fakes.rail import RailMode, RailName
from tests.support.concurrency import run_in_parallel
from tests.support.remittances import list_statuses, list_transfers
from tests.support.responses import count_statuses, get_error


def test_completed_capture_credits_net_amount(paypal, customer, handle):
    paypal.send_payment(handle, "100")

    [transfer] = list_transfers(customer)
    assert (transfer["status"], transfer["senderName"]) == ("credited", "Ngozi Eze")
    assert (transfer["grossAmount"], transfer["paypalFee"]) == ("100.00", "4.70")
    assert customer.get_available("USD") == "95.30"


def test_event_changed_after_signing_credits_nothing(client, paypal, customer, handle):
    body = json.dumps(paypal.create_event(paypal.create_capture(handle))).encode()
    headers = paypal.gateway.build_webhook_headers(body)

    response = client.post("/webhooks/paypal", content=body + b" ", headers=headers)

    assert get_error(response) == (403, "signature_invalid")
    assert list_transfers(customer) == []


def test_unsigned_event_credits_nothing(client, paypal, customer, handle):
    event = paypal.create_event(paypal.create_capture(handle))

    assert get_error(client.post("/webhooks/paypal", json=event)) == (403, "signature_invalid")
    assert list_transfers(customer) == []


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"\xff",
        b"[]",
        b'{"event_type": "A", "resource": {}}, "webhook_id": "B"',
        b'{"event_type": "PAYMENT.CAPTURE.COMPLETED", "resource": {}}',
    ],
)
def test_malformed_event_is_refused(client, paypal, body):
    headers = paypal.gateway.build_webhook_headers(body)

    response = client.post("/webhooks/paypal", content=body, headers=headers)

    assert get_error(response) == (422, "validation_failed")


def test_other_event_type_is_acknowledged(paypal):
    event = {"event_type": "INVOICING.INVOICE.PAID", "resource": {"id": "INV2-1"}}

    assert paypal.post_event(event).status_code == 204


def test_ten_parallel_deliveries_credit_once(paypal, customer, handle):
    event = paypal.create_event(paypal.create_capture(handle))

    responses = run_in_parallel([partial(paypal.post_event, event)] * 10)

    assert count_statuses(responses) == {204: 10}
    assert customer.get_available("USD") == "95.30"


def test_verification_outage_is_refused_until_retry(paypal, customer, handle, environment):
    event = paypal.create_event(paypal.create_capture(handle))
    environment.rails[RailName.PAYPAL].set_mode(RailMode.TIMEOUT)
    assert get_error(paypal.post_event(event)) == (503, "provider_unavailable")
    assert list_transfers(customer) == []

    environment.rails[RailName.PAYPAL].set_mode(RailMode.SUCCEED)
    paypal.post_event(event)

    assert list_statuses(customer) == ["credited"]


def test_completed_event_is_retried_while_capture_reads_pending(paypal, handle):
    capture_id = paypal.create_capture(handle)
    event = paypal.create_event(capture_id)
    paypal.gateway.set_payment_status(capture_id, CaptureStatus.PENDING)

    assert paypal.post_event(event).status_code == 503


@pytest.mark.parametrize("is_reordered", [False, True])
@pytest.mark.parametrize(
    ("event_names", "expected_status", "expected_balance"),
    [
        (["PENDING"], "pending", "0.00"),
        (["DECLINED"], "failed", "0.00"),
        (["PENDING", "COMPLETED"], "credited", "95.30"),
        (["PENDING", "DENIED"], "failed", "0.00"),
        (["COMPLETED", "REFUNDED"], "failed", "0.00"),
        (["PENDING", "COMPLETED", "REVERSED"], "failed", "0.00"),
    ],
)
def test_events_give_same_result_when_repeated_or_reordered(
    paypal, customer, handle, is_reordered, event_names, expected_status, expected_balance
):
    capture_id = paypal.create_capture(handle)
    events = []
    for name in event_names:
        events.append(paypal.create_event(capture_id, name))
        if not is_reordered:
            paypal.post_event(events[-1]).raise_for_status()

    for event in reversed(events):
        paypal.post_event(event).raise_for_status()

    assert list_statuses(customer) == [expected_status]
    assert customer.get_available("USD") == expected_balance


def test_other_currency_stays_pending(paypal, customer, handle):
    paypal.send_payment(handle, currency="EUR")

    [transfer] = list_transfers(customer)
    assert (transfer["pendingReason"], transfer["usdAmount"]) == ("not_usd", None)


def test_transfer_is_hidden_from_other_users(paypal, handle, create_customer):
    transfer = paypal.load_transfer(paypal.send_payment(handle))
    other_customer = create_customer()

    assert get_error(other_customer.get(f"/v1/remittances/{transfer.id}")) == (404, "not_found")
    assert list_transfers(other_customer) == []


def test_simulator_delivers_payment_and_partial_refund(client, customer):
    body = {"userId": str(customer.id), "amount": "100"}
    capture_id = client.post("/dev/paypal/payments", json=body).json()["captureId"]

    event = {"event": "refunded", "amount": "20"}
    client.post(f"/dev/paypal/payments/{capture_id}/events", json=event)

    assert customer.get_available("USD") == "75.30"


@pytest.mark.parametrize(
    "fields", [{"amount": {"currency_code": "USD", "value": "1e999999999"}}, {"id": "RE\x00FUND"}]
)
def test_malformed_refund_takes_nothing_back(paypal, customer, handle, fields):
    event = paypal.create_event(paypal.send_payment(handle), "REFUNDED", "10")
    event["resource"] |= fields

    assert get_error(paypal.post_event(event)) == (422, "validation_failed")
    assert customer.get_available("USD") == "95.30"
