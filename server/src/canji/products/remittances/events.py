"""Applies PayPal's webhook events. A capture is read again from PayPal, not from the event."""

from typing import Any

from pydantic import BaseModel

from canji.core.errors import ApiError, ErrorCode
from canji.dependencies import Dependencies
from canji.integrations.paypal.protocol import CaptureStatus
from canji.integrations.paypal.resources import DisputeResource, EventType, RefundResource, Resource
from canji.integrations.provider import ProviderError
from canji.products.remittances.orders import capture_order
from canji.products.remittances.service import record_capture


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
            _process_refund_event(dependencies, event)
        case EventType.DISPUTE_CREATED | EventType.DISPUTE_UPDATED | EventType.DISPUTE_RESOLVED:
            _process_dispute_event(dependencies, event)


def _process_capture_event(dependencies: Dependencies, event: WebhookEvent) -> None:
    capture = dependencies.paypal_gateway.fetch_capture(Resource.model_validate(event.resource).id)
    if capture.status is CaptureStatus.PENDING and event.event_type != EventType.CAPTURE_PENDING:
        # The read lags the event. No later event would follow, so PayPal must retry this one.
        raise ProviderError(f"capture_id={capture.id} is pending after {event.event_type}")
    with dependencies.begin_write() as uow:
        record_capture(uow, capture)


def _process_refund_event(dependencies: Dependencies, event: WebhookEvent) -> None:
    resource = RefundResource.model_validate(event.resource)
    if resource.is_void:
        return
    capture_url = resource.find_link("up")
    if capture_url is None:
        raise ApiError(ErrorCode.VALIDATION_FAILED, f"refund_id={resource.id} has no rel=up link")
    capture = dependencies.paypal_gateway.fetch_capture(capture_url.rpartition("/")[2])
    refund = resource.build_refund(is_reversal=event.event_type == EventType.CAPTURE_REVERSED)
    with dependencies.begin_write() as uow:
        record_capture(uow, capture, refund)


def _process_dispute_event(dependencies: Dependencies, event: WebhookEvent) -> None:
    dispute = DisputeResource.model_validate(event.resource).build_dispute()
    for capture_id in dispute.capture_ids:
        capture = dependencies.paypal_gateway.fetch_capture(capture_id)
        with dependencies.begin_write() as uow:
            record_capture(uow, capture, disputes=[dispute])
