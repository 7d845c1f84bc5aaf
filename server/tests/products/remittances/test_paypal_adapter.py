import json
from contextlib import closing
from datetime import timedelta
from decimal import Decimal

import httpx
import pytest
from pydantic import SecretStr

from canji.integrations.paypal.http import HttpPayPalGateway
from canji.integrations.paypal.protocol import (
    Capture,
    CaptureStatus,
    OrderRequest,
    WebhookSignature,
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
SIGNATURE = WebhookSignature(
    auth_algo="SHA256withRSA",
    cert_url="https://api.paypal.example/v1/notifications/certs/CERT-1",
    transmission_id="69cd13f0-d67a-11e5-baa3-778b53f4ae55",
    transmission_sig="lmI95Jx3Y9nhR5SJ",
    transmission_time="2027-01-08T09:00:00Z",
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


class StubPayPal:
    """Issues numbered access tokens, and answers other requests from a queue."""

    def __init__(self):
        self.now = START_TIME
        self.token_requests = []
        self.requests = []
        self.responses = []

    def get_time(self):
        return self.now

    def queue_response(self, status_code, body=None):
        self.responses.append(httpx.Response(status_code, json=body))

    def handle_request(self, request):
        if request.url.path == "/v1/oauth2/token":
            self.token_requests.append(request)
            body = {"access_token": f"token{len(self.token_requests)}", "expires_in": 3600}
            return httpx.Response(200, json=body)
        self.requests.append(request)
        if not self.responses:
            raise httpx.ReadTimeout("no response is queued")
        return self.responses.pop(0)


@pytest.fixture
def stub():
    return StubPayPal()


@pytest.fixture
def gateway(stub):
    gateway = HttpPayPalGateway(
        base_url="https://api.paypal.example",
        client_id="id",
        client_secret=SecretStr("secret"),
        webhook_id="WEBHOOK1",
        clock=stub,
        transport=httpx.MockTransport(stub.handle_request),
    )
    with closing(gateway):
        yield gateway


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


def test_verify_signature_embeds_raw_body(gateway, stub):
    body = '{ "id":"WH-1",\n  "summary": "Adébáyọ̀ \\/ 1.50" }'.encode()
    stub.queue_response(200, {"verification_status": "SUCCESS"})

    assert gateway.verify_signature(SIGNATURE, body) is True
    assert stub.requests[0].content.endswith(b'"webhook_event":' + body + b"}")
    assert json.loads(stub.requests[0].content)["webhook_id"] == "WEBHOOK1"


@pytest.mark.parametrize(
    ("status_code", "body"), [(200, {"verification_status": "FAILURE"}), (400, None)]
)
def test_verify_signature_returns_false_if_rejected(gateway, stub, status_code, body):
    stub.queue_response(status_code, body)

    assert gateway.verify_signature(SIGNATURE, b"{}") is False


@pytest.mark.parametrize(("status_code", "body"), [(503, None), (429, None), (200, {})])
def test_verify_signature_raises_provider_error_in_outage(gateway, stub, status_code, body):
    stub.queue_response(status_code, body)

    with pytest.raises(ProviderError):
        gateway.verify_signature(SIGNATURE, b"{}")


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


def test_list_dispute_ids_filters_by_capture(gateway, stub):
    stub.queue_response(200, {"items": [{"dispute_id": "PP-D-1"}]})

    assert gateway.list_dispute_ids("CAPTURE1") == ["PP-D-1"]
    assert stub.requests[0].url.params["disputed_transaction_id"] == "CAPTURE1"


def test_forbidden_dispute_list_is_not_an_empty_list(gateway, stub):
    stub.queue_response(403, {"name": "NOT_AUTHORIZED"})

    with pytest.raises(ProviderError):
        gateway.list_dispute_ids("CAPTURE1")


@pytest.mark.parametrize(
    ("status", "outcome_code", "expected_status"),
    [
        ("UNDER_REVIEW", "RESOLVED_SELLER_FAVOUR", "open"),
        ("OTHER", "NONE", "open"),
        ("RESOLVED", "RESOLVED_SELLER_FAVOUR", "won"),
        ("RESOLVED", "CANCELED_BY_BUYER", "won"),
        ("RESOLVED", "RESOLVED_BUYER_FAVOUR", "lost"),
        ("RESOLVED", "RESOLVED_WITH_PAYOUT", "closed"),
    ],
)
def test_fetch_dispute_reads_outcome(gateway, stub, status, outcome_code, expected_status):
    outcome = {"outcome_code": outcome_code}
    stub.queue_response(200, {"dispute_id": "PP-D-1", "status": status, "dispute_outcome": outcome})

    assert gateway.fetch_dispute("PP-D-1").status == expected_status


def test_fetch_dispute_nets_fund_movements_of_seller(gateway, stub):
    movements = [
        {
            "party": party,
            "type": direction,
            "reason": reason,
            "amount": {"currency_code": "USD", "value": value},
        }
        for party, direction, reason, value in [
            ("SELLER", "DEBIT", "DISPUTE_SETTLEMENT", "100.00"),
            ("BUYER", "CREDIT", "DISPUTE_SETTLEMENT", "100.00"),
            ("SELLER", "DEBIT", "CHARGEBACK_FEE", "20.00"),
            ("SELLER", "CREDIT", "REVERSED_TRANSACTION_FEE", "4.40"),
        ]
    ]
    stub.queue_response(200, {"dispute_id": "PP-D-1", "fund_movements": movements})

    dispute = gateway.fetch_dispute("PP-D-1")

    assert (dispute.settlement_usd, dispute.fee_usd) == (Decimal("100.00"), Decimal("15.60"))
