from fastapi import APIRouter, Request, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from starlette.datastructures import Headers

from canji.core.errors import ApiError, ErrorCode
from canji.dependencies import AppDependencies
from canji.integrations.paypal.protocol import WebhookSignature
from canji.products.remittances.events import WebhookEvent, process_event

router = APIRouter()


@router.post("/webhooks/paypal", status_code=status.HTTP_204_NO_CONTENT)
async def receive_paypal_event(request: Request, dependencies: AppDependencies) -> None:
    """PayPal delivers an event again after any reply but 2xx, such as provider_unavailable."""
    signature = _read_signature(request.headers)
    body = await request.body()
    verify_signature = dependencies.paypal_gateway.verify_signature
    try:
        # body is parsed first, because the verification request embeds it as one JSON value.
        event = WebhookEvent.model_validate_json(body)
        if not await run_in_threadpool(verify_signature, signature, body):
            raise ApiError(ErrorCode.SIGNATURE_INVALID, "PayPal did not verify the signature")
        await run_in_threadpool(process_event, dependencies, event)
    except ValidationError as error:
        raise ApiError(ErrorCode.VALIDATION_FAILED, f"body has an invalid {error.title}") from None


def _read_signature(headers: Headers) -> WebhookSignature:
    try:
        return WebhookSignature(
            auth_algo=headers["PayPal-Auth-Algo"],
            cert_url=headers["PayPal-Cert-Url"],
            transmission_id=headers["PayPal-Transmission-Id"],
            transmission_sig=headers["PayPal-Transmission-Sig"],
            transmission_time=headers["PayPal-Transmission-Time"],
        )
    except KeyError as error:
        raise ApiError(ErrorCode.SIGNATURE_INVALID, f"header={error} is missing") from None
