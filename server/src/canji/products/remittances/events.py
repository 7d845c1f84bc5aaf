"""Applies PayPal's webhook events. A capture is read again from PayPal, not from the event."""

from typing import Any

from pydantic import BaseModel

from canji.core.errors import ApiError, ErrorCode
from canji.dependencies import Dependencies
from canji.integrations.paypal.protocol import CaptureStatus, Refund
from canji.integrations.paypal.resources import EventType, RefundResource, Resource
from canji.integrations.provider import ProviderError
from canji.products.remittances.checkout import capture_order
from canji.products.remittances.service import record_capture

VOID_REFUND_STATUSES = ("CANCELLED", "FAILED")


class WebhookEvent(BaseModel):
    event_type: str
    resource: dict[str, Any]  # Its shape depends on event_type.


def process_event(dependencies: Dependencies, event: WebhookEvent) -> None:
    """Apply a verified event, or ignore it if its type is not an EventType.

    Raises ProviderError, and ValidationError or validation_failed for a malformed resource.
    """
    match event.event_type:
        case EventType.ORDER_APPROVED:
            capture_order(dependencies, Resource.model_validate(event.resource).id)
        case (
            EventType.CAPTURE_COMPLETED
            | EventType.CAPTURE_PENDING
            | EventType.CAPTURE_DECLINED
            | EventType.CAPTURE_DENIED
        ):
            _process_capture_event(dependencies, event)
        case EventType.CAPTURE_REFUNDED | EventType.CAPTURE_REVERSED:
            _process_refund(dependencies, RefundResource.model_validate(event.resource))


def _process_capture_event(dependencies: Dependencies, event: WebhookEvent) -> None:
    capture = dependencies.paypal_gateway.fetch_capture(Resource.model_validate(event.resource).id)
    if capture.status is CaptureStatus.PENDING and event.event_type != EventType.CAPTURE_PENDING:
        # The read lags the event. No later event would follow, so PayPal must retry this one.
        raise ProviderError(f"capture_id={capture.id} is pending after {event.event_type}")
    with dependencies.begin_write() as uow:
        record_capture(uow, capture)


def _process_refund(dependencies: Dependencies, resource: RefundResource) -> None:
    if resource.status in VOID_REFUND_STATUSES:
        return
    capture_url = resource.find_link("up")
    if capture_url is None:
        raise ApiError(ErrorCode.VALIDATION_FAILED, f"refund_id={resource.id} has no rel=up link")
    capture = dependencies.paypal_gateway.fetch_capture(capture_url.rpartition("/")[2])
    # The schema of an amount allows a sign, and a refund never adds money.
    refund = Refund(id=resource.id, amount=abs(resource.amount.value))
    with dependencies.begin_write() as uow:
        record_capture(uow, capture, refund)
