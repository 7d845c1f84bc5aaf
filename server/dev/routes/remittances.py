import json
from typing import Annotated, Literal
from uuid import UUID

import httpx
from fastapi import APIRouter, Form, Request, Response, status
from fastapi.responses import RedirectResponse

from canji.core.errors import ApiError, ErrorCode
from canji.core.schemas import ApiModel, Label, PositiveAmount
from canji.integrations.paypal.protocol import DisputeStatus
from canji.integrations.paypal.resources import EventType
from canji.products.remittances.profiles import get_or_create_profile
from dev.deposits import DEFAULT_PAYER_NAME
from dev.environment import AppEnvironment, DevEnvironment
from dev.fakes.paypal import FakeOrder
from dev.fakes.paypal_events import (
    JsonObject,
    build_approval_event,
    build_dispute_event,
    create_payment_event,
)
from dev.simulator.page import templates

router = APIRouter(prefix="/paypal")


DISPUTE_STATUS_BY_EVENT = {
    "disputed": DisputeStatus.OPEN,
    "dispute_lost": DisputeStatus.LOST,
    "dispute_won": DisputeStatus.WON,
}

CaptureOutcome = Literal["completed", "pending", "declined", "denied"]


class PaymentRequest(ApiModel):
    # The payment carries the handle of user_id, or else reference.
    user_id: UUID | None = None
    reference: Label | None = None
    amount: PositiveAmount
    currency: Literal["USD", "EUR", "GBP", "CAD"] = "USD"
    sender_name: Label = DEFAULT_PAYER_NAME
    event: CaptureOutcome = "completed"


class EventRequest(ApiModel):
    event: (
        CaptureOutcome | Literal["refunded", "reversed", "disputed", "dispute_lost", "dispute_won"]
    )
    # amount applies to a refund, reversal or dispute. It is empty for the whole payment.
    amount: PositiveAmount | Literal[""] = ""
    # A lost event changes the payment at the fake, but never reaches the webhook route.
    webhook: Literal["delivered", "lost"] = "delivered"


class DeliveryResponse(ApiModel):
    capture_id: str


@router.post("/payments")
async def create_payment(
    body: PaymentRequest, request: Request, environment: AppEnvironment
) -> DeliveryResponse:
    """Make a payment at the fake and deliver its first event to the webhook route."""
    custom_id = body.reference
    if user_id := body.user_id:
        custom_id = await environment.dependencies.run_write(
            lambda uow: get_or_create_profile(uow, user_id).handle
        )
    payment = environment.paypal_gateway.create_payment(
        body.amount, custom_id=custom_id, payer_name=body.sender_name, currency=body.currency
    )
    return await create_event(payment.id, EventRequest(event=body.event), request, environment)


@router.post("/payments/{capture_id}/events")
async def create_event(
    capture_id: str, body: EventRequest, request: Request, environment: AppEnvironment
) -> DeliveryResponse:
    """Settle, deny, refund, reverse or dispute a payment, and deliver the event."""
    gateway, now = environment.paypal_gateway, environment.clock.get_time()
    amount = body.amount or None
    if dispute_status := DISPUTE_STATUS_BY_EVENT.get(body.event):
        event = build_dispute_event(
            gateway.set_dispute_status(capture_id, dispute_status, amount), now
        )
    else:
        event_type = EventType(f"PAYMENT.CAPTURE.{body.event.upper()}")
        event = create_payment_event(gateway, capture_id, event_type, now=now, refund_amount=amount)
    if body.webhook == "lost":
        return DeliveryResponse(capture_id=capture_id)
    response = await _deliver_event(request, environment, event)
    if not response.is_success:
        message = f"the webhook route replied with status={response.status_code}"
        raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, message)
    return DeliveryResponse(capture_id=capture_id)


@router.get("/checkout/{order_id}")
def render_checkout(order_id: str, request: Request, environment: AppEnvironment) -> Response:
    """The stand-in for PayPal's approval page."""
    context = {"order": _get_order(environment, order_id), "payer_name": DEFAULT_PAYER_NAME}
    return templates.TemplateResponse(request, "paypal_checkout.html", context)


@router.post("/checkout/{order_id}")
async def approve_order(
    order_id: str,
    payer_name: Annotated[Label, Form()],
    request: Request,
    environment: AppEnvironment,
) -> Response:
    order = _get_order(environment, order_id)
    environment.paypal_gateway.approve_order(order, payer_name)
    event = build_approval_event(order, environment.clock.get_time())
    await _deliver_event(request, environment, event)
    return_url = f"{order.request.return_url}?token={order.id}"
    return RedirectResponse(return_url, status.HTTP_303_SEE_OTHER)


def _get_order(environment: DevEnvironment, order_id: str) -> FakeOrder:
    order = environment.paypal_gateway.orders.find_value(order_id)
    if order is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"order_id={order_id} does not exist")
    return order


async def _deliver_event(
    request: Request, environment: DevEnvironment, event: JsonObject
) -> httpx.Response:
    body = json.dumps(event).encode()
    headers = environment.paypal_gateway.build_webhook_headers(body)
    transport = httpx.ASGITransport(request.app)
    async with httpx.AsyncClient(transport=transport, base_url=str(request.base_url)) as client:
        return await client.post("/webhooks/paypal", content=body, headers=headers)
