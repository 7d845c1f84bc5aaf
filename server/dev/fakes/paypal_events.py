"""Webhook events and their resources, in the shape that PayPal sends."""

from datetime import datetime
from decimal import Decimal

from canji.integrations.paypal.protocol import CaptureStatus, Dispute, DisputeStatus, Refund
from canji.integrations.paypal.resources import EventType
from dev.fakes.paypal import FakeOrder, FakePayment, FakePayPalGateway, generate_paypal_id

JsonObject = dict[str, object]

API_URL = "https://api.paypal.example"
CAPTURE_STATUS_BY_EVENT_TYPE = {
    EventType.CAPTURE_COMPLETED: CaptureStatus.COMPLETED,
    EventType.CAPTURE_PENDING: CaptureStatus.PENDING,
    EventType.CAPTURE_DECLINED: CaptureStatus.DECLINED,
    EventType.CAPTURE_DENIED: CaptureStatus.DECLINED,
}
OUTCOME_CODE_BY_STATUS = {
    DisputeStatus.CLOSED: "RESOLVED_WITH_PAYOUT",
    DisputeStatus.LOST: "RESOLVED_BUYER_FAVOUR",
    DisputeStatus.WON: "RESOLVED_SELLER_FAVOUR",
}


def create_payment_event(
    gateway: FakePayPalGateway,
    capture_id: str,
    event_type: EventType,
    *,
    now: datetime,
    refund_amount: Decimal | None = None,
) -> JsonObject:
    """Change a payment at the fake as event_type says, and return the event that reports it."""
    if status := CAPTURE_STATUS_BY_EVENT_TYPE.get(event_type):
        gateway.set_payment_status(capture_id, status)
        resource = build_capture_resource(gateway.get_payment(capture_id))
        return _build_event(event_type, "capture", resource, now)
    refund = gateway.refund_payment(capture_id, refund_amount)
    resource = _build_refund_resource(gateway.get_payment(capture_id), refund)
    return _build_event(event_type, "refund", resource, now)


def build_approval_event(order: FakeOrder, now: datetime) -> JsonObject:
    purchase_unit = {
        "reference_id": "default",
        "amount": _build_money(order.request.amount_usd, "USD"),
        "custom_id": order.request.custom_id,
        "invoice_id": order.request.invoice_id,
    }
    resource: JsonObject = {
        "id": order.id,
        "intent": "CAPTURE",
        "status": "APPROVED",
        "purchase_units": [purchase_unit],
        "links": [_build_link("self", f"/v2/checkout/orders/{order.id}")],
    }
    return _build_event(EventType.ORDER_APPROVED, "checkout-order", resource, now)


def build_dispute_event(dispute: Dispute, now: datetime) -> JsonObject:
    resource: JsonObject = {
        "dispute_id": dispute.id,
        "disputed_transactions": [{"seller_transaction_id": dispute.capture_ids[0]}],
        "reason": dispute.reason.upper(),
    }
    if dispute.amount is not None:
        resource["dispute_amount"] = _build_money(dispute.amount, "USD")
    if dispute.status is DisputeStatus.OPEN:
        resource["status"] = "WAITING_FOR_SELLER_RESPONSE"
        resource["seller_response_due_date"] = f"{dispute.response_due_at:%Y-%m-%dT%H:%M:%SZ}"
        return _build_event(EventType.DISPUTE_CREATED, "dispute", resource, now)

    resource["status"] = "RESOLVED"
    resource["dispute_outcome"] = {"outcome_code": OUTCOME_CODE_BY_STATUS[dispute.status]}
    if dispute.fee_usd is not None and dispute.settlement_usd is not None:
        debits = {"DISPUTE_FEE": dispute.fee_usd, "DISPUTE_SETTLEMENT": dispute.settlement_usd}
        resource["fund_movements"] = [
            {
                "party": "SELLER",
                "type": "DEBIT",
                "reason": reason,
                "amount": _build_money(amount, "USD"),
            }
            for reason, amount in debits.items()
        ]
    return _build_event(EventType.DISPUTE_RESOLVED, "dispute", resource, now)


def build_capture_resource(payment: FakePayment) -> JsonObject:
    resource: JsonObject = {
        "id": payment.id,
        "status": payment.status,
        "amount": _build_money(payment.gross_amount, payment.currency),
        "final_capture": True,
        "supplementary_data": {"related_ids": {"order_id": payment.order_id}},
        "links": [
            _build_link("self", f"/v2/payments/captures/{payment.id}"),
            _build_link("up", f"/v2/checkout/orders/{payment.order_id}"),
        ],
    }
    if payment.custom_id:
        resource["custom_id"] = payment.custom_id
    if payment.status is CaptureStatus.PENDING:
        resource["status_details"] = {"reason": "ECHECK"}
    if payment.net_amount is not None:
        resource["seller_receivable_breakdown"] = {
            "gross_amount": resource["amount"],
            "paypal_fee": _build_money(payment.fee, payment.currency),
            "net_amount": _build_money(payment.net_amount, payment.currency),
        }
    return resource


def _build_refund_resource(payment: FakePayment, refund: Refund) -> JsonObject:
    amount = _build_money(refund.amount, payment.currency)
    return {
        "id": refund.id,
        "status": "COMPLETED",
        "amount": amount,
        "seller_payable_breakdown": {
            "gross_amount": amount,
            "paypal_fee": _build_money(Decimal(0), payment.currency),
            "net_amount": amount,
            "total_refunded_amount": _build_money(payment.refunded_amount, payment.currency),
        },
        "links": [
            _build_link("self", f"/v2/payments/refunds/{refund.id}"),
            _build_link("up", f"/v2/payments/captures/{payment.id}"),
        ],
    }


def _build_event(
    event_type: EventType, resource_type: str, resource: JsonObject, now: datetime
) -> JsonObject:
    event_id = f"WH-{generate_paypal_id()}-{generate_paypal_id()}"
    timestamp = f"{now:%Y-%m-%dT%H:%M:%S.%fZ}"
    return {
        "id": event_id,
        "event_version": "1.0",
        "create_time": timestamp,
        "event_type": event_type,
        "summary": event_type.replace(".", " ").capitalize(),
        "resource_type": resource_type,
        "resource_version": "2.0",
        "resource": {**resource, "create_time": timestamp, "update_time": timestamp},
        "links": [_build_link("self", f"/v1/notifications/webhooks-events/{event_id}")],
    }


def _build_money(amount: Decimal, currency: str) -> JsonObject:
    return {"currency_code": currency, "value": f"{amount:.2f}"}


def _build_link(relation: str, path: str) -> JsonObject:
    return {"href": f"{API_URL}{path}", "rel": relation, "method": "GET"}
