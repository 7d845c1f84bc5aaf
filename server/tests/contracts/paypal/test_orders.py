import json
from datetime import timedelta
from decimal import Decimal

import pytest

from canji.integrations.paypal.protocol import (
    Capture,
    CaptureStatus,
    OrderRequest,
)
from canji.integrations.provider import ProviderBalance, ProviderError
from tests.support.environment import START_TIME

ORDER_REQUEST = OrderRequest(
    amount_usd=Decimal(100),
    custom_id="CJ-8F3K-2QWM",
    invoice_id="CJ-7K2M-9XQ4-TD",
    return_url="https://canji.example/return",
    cancel_url="https://canji.example/cancel",
)
EMBEDDED_CAPTURE = {
    "id": "CAPTURE1",
    "status": "COMPLETED",
    "custom_id": "CJ-8F3K-2QWM",
    "amount": {"currency_code": "USD", "value": "100.00"},
    "seller_receivable_breakdown": {
        "gross_amount": {"currency_code": "USD", "value": "100.00"},
        "paypal_fee": {"currency_code": "USD", "value": "4.70"},
        "net_amount": {"currency_code": "USD", "value": "95.30"},
    },
}
CAPTURE_BODY = {**EMBEDDED_CAPTURE, "supplementary_data": {"related_ids": {"order_id": "ORDER1"}}}
CREATED_ORDER_BODY = {
    "id": "ORDER1",
    "links": [{"rel": "payer-action", "href": "https://paypal.example/checkoutnow?token=ORDER1"}],
}
CAPTURED_ORDER_BODY = {
    "id": "ORDER1",
    "payment_source": {"paypal": {"name": {"given_name": "Ngozi", "surname": "Eze"}}},
    "purchase_units": [{"payments": {"captures": [EMBEDDED_CAPTURE]}}],
}
EXPECTED_CAPTURE = Capture(
    id="CAPTURE1",
    status=CaptureStatus.COMPLETED,
    currency="USD",
    gross_amount=Decimal("100.00"),
    net_amount=Decimal("95.30"),
    custom_id="CJ-8F3K-2QWM",
    payer_name="Ngozi Eze",
)


def create_order(gateway, stub):
    stub.queue_response(201, CREATED_ORDER_BODY)
    return gateway.create_order(ORDER_REQUEST)


def test_create_order_sends_handle_and_returns_approval_url(gateway, stub):
    approval_url = create_order(gateway, stub).approval_url

    [purchase_unit] = json.loads(stub.requests[0].content)["purchase_units"]
    assert purchase_unit["custom_id"] == "CJ-8F3K-2QWM"
    assert purchase_unit["amount"] == {"currency_code": "USD", "value": "100.00"}
    assert approval_url == "https://paypal.example/checkoutnow?token=ORDER1"


def test_token_request_uses_client_credentials(gateway, stub):
    create_order(gateway, stub)

    [request] = stub.token_requests
    assert request.headers["Authorization"] == "Basic aWQ6c2VjcmV0"
    assert request.content == b"grant_type=client_credentials"


def test_token_is_reused_until_a_minute_before_expiry(gateway, stub):
    for minute_count in (0, 58, 59):
        stub.now = START_TIME + timedelta(minutes=minute_count)
        create_order(gateway, stub)

    headers = [request.headers["Authorization"] for request in stub.requests]
    assert headers == ["Bearer token1", "Bearer token1", "Bearer token2"]


def test_revoked_token_is_replaced(gateway, stub):
    stub.queue_response(401)

    create_order(gateway, stub)

    assert stub.requests[1].headers["Authorization"] == "Bearer token2"


def test_capture_order_uses_one_request_id_per_order(gateway, stub):
    stub.queue_response(201, CAPTURED_ORDER_BODY)

    assert gateway.capture_order("ORDER1") == EXPECTED_CAPTURE
    assert stub.requests[0].headers["PayPal-Request-Id"] == "capture-ORDER1"


def test_capture_order_reads_order_that_is_already_captured(gateway, stub):
    stub.queue_response(422, {"details": [{"issue": "ORDER_ALREADY_CAPTURED"}]})
    stub.queue_response(200, CAPTURED_ORDER_BODY)

    assert gateway.capture_order("ORDER1") == EXPECTED_CAPTURE


@pytest.mark.parametrize(
    ("status_code", "issue"),
    [(422, "INSTRUMENT_DECLINED"), (422, "ORDER_NOT_APPROVED"), (404, "INVALID_RESOURCE_ID")],
)
def test_capture_order_returns_none_if_refused(gateway, stub, status_code, issue):
    stub.queue_response(status_code, {"details": [{"issue": issue}]})

    assert gateway.capture_order("ORDER1") is None


def test_fetch_capture_reads_payer_name_from_order(gateway, stub):
    stub.queue_response(200, CAPTURE_BODY)
    stub.queue_response(200, CAPTURED_ORDER_BODY)

    assert gateway.fetch_capture("CAPTURE1") == EXPECTED_CAPTURE


def test_fetch_capture_succeeds_without_order(gateway, stub):
    stub.queue_response(200, CAPTURE_BODY)
    stub.queue_response(404)

    assert gateway.fetch_capture("CAPTURE1").payer_name is None


def test_timeout_raises_provider_error(gateway):
    with pytest.raises(ProviderError, match="ReadTimeout"):
        gateway.capture_order("ORDER1")


def test_balance_is_total_dollars_at_reported_time(gateway, stub):
    balance = {
        "currency": "USD",
        "total_balance": {"currency_code": "USD", "value": "1000.00"},
        "available_balance": {"currency_code": "USD", "value": "950.00"},
        "withheld_balance": {"currency_code": "USD", "value": "50.00"},
    }
    stub.queue_response(200, {"balances": [balance], "as_of_time": "2027-01-08T07:00:00Z"})

    assert gateway.fetch_balance() == ProviderBalance(
        Decimal(1000), START_TIME - timedelta(hours=2)
    )


def test_fetch_capture_lists_refunds_that_were_not_cancelled(gateway, stub):
    refunds = [
        {"id": status, "status": status, "amount": {"currency_code": "USD", "value": "30.00"}}
        for status in ("COMPLETED", "CANCELLED")
    ]
    stub.queue_response(200, CAPTURE_BODY)
    stub.queue_response(
        200, {"id": "ORDER1", "purchase_units": [{"payments": {"refunds": refunds}}]}
    )

    assert [refund.id for refund in gateway.fetch_capture("CAPTURE1").refunds] == ["COMPLETED"]


@pytest.mark.parametrize(
    ("status", "expected_flags"),
    [
        ("PAYER_ACTION_REQUIRED", (False, False)),
        ("APPROVED", (True, False)),
        ("COMPLETED", (True, True)),
    ],
)
def test_fetch_order_reads_status(gateway, stub, status, expected_flags):
    stub.queue_response(200, {"id": "ORDER1", "status": status})

    order = gateway.fetch_order("ORDER1")

    assert (order.is_approved, order.is_captured) == expected_flags
