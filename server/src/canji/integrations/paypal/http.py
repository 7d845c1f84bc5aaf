"""PayPal's REST API: OAuth, Orders v2, Payments v2, Disputes v1 and webhook verification."""

import json
import logging
from dataclasses import asdict, dataclass
from datetime import datetime, timedelta
from typing import Literal, TypeVar
from urllib.parse import quote, urlencode

import httpx
from pydantic import AwareDatetime, BaseModel, SecretStr, ValidationError

from canji.core.clock import Clock
from canji.core.money import ZERO
from canji.integrations.paypal.protocol import (
    Capture,
    CreatedOrder,
    Dispute,
    Order,
    OrderRequest,
    WebhookSignature,
)
from canji.integrations.paypal.resources import (
    CaptureResource,
    DisputeResource,
    DisputeSummary,
    Money,
    OrderResource,
)
from canji.integrations.provider import ProviderBalance, ProviderError
from canji.integrations.provider_client import ProviderClient

logger = logging.getLogger(__name__)

ORDERS_PATH = "/v2/checkout/orders"
DISPUTES_PATH = "/v1/customer/disputes"
MAX_DISPUTE_PAGE_SIZE = 50
TOKEN_RENEWAL_MARGIN = timedelta(minutes=1)

ReplyT = TypeVar("ReplyT", bound=BaseModel)


class TokenReply(BaseModel):
    access_token: str
    expires_in: int


class VerificationReply(BaseModel):
    verification_status: Literal["SUCCESS", "FAILURE"]


class CurrencyBalance(BaseModel):
    total_balance: Money


class BalancesReply(BaseModel):
    balances: list[CurrencyBalance]
    as_of_time: AwareDatetime


class DisputeListReply(BaseModel):
    # PayPal omits an empty list.
    items: list[DisputeSummary] = []


class ErrorDetail(BaseModel):
    issue: str


class ErrorReply(BaseModel):
    details: list[ErrorDetail]


@dataclass(frozen=True)
class AccessToken:
    value: str
    expires_at: datetime


class HttpPayPalGateway:
    def __init__(
        self,
        *,
        base_url: str,
        client_id: str,
        client_secret: SecretStr,
        webhook_id: str,
        clock: Clock,
        transport: httpx.AsyncBaseTransport | None = None,
    ) -> None:
        self._client = ProviderClient("paypal", base_url=base_url, transport=transport)
        self._basic_auth = httpx.BasicAuth(client_id, client_secret.get_secret_value())
        self._webhook_id = webhook_id
        self._clock = clock
        self._access_token: AccessToken | None = None

    def create_order(self, order: OrderRequest) -> CreatedOrder:
        content = json.dumps(_build_order_body(order)).encode()
        response = self._send_request("POST", ORDERS_PATH, content, request_id=order.invoice_id)
        resource = _parse_reply(response, OrderResource)
        approval_url = resource.find_link("payer-action", "approve")
        if approval_url is None:
            raise ProviderError(f"order with invoice_id={order.invoice_id} has no approval link")
        return CreatedOrder(id=resource.id, approval_url=approval_url)

    def fetch_order(self, order_id: str) -> Order | None:
        resource = self._fetch_order_resource(order_id)
        return resource.build_order() if resource else None

    def capture_order(self, order_id: str) -> Capture | None:
        path = f"{ORDERS_PATH}/{quote(order_id, safe='')}/capture"
        response = self._send_request("POST", path, b"{}", request_id=f"capture-{order_id}")
        if response.status_code == httpx.codes.NOT_FOUND:
            return None
        if response.status_code == httpx.codes.UNPROCESSABLE_ENTITY:
            issues = [detail.issue for detail in _parse_body(response, ErrorReply).details]
            if "ORDER_ALREADY_CAPTURED" not in issues:
                logger.warning("Capture refused: order_id=%s issues=%s", order_id, issues)
                return None
            order = self._fetch_order_resource(order_id)
        else:
            order = _parse_reply(response, OrderResource)
        if order is None or order.capture is None:
            raise ProviderError(f"order_id={order_id} was captured but lists no capture")
        return order.capture.build_capture(order)

    def fetch_capture(self, capture_id: str) -> Capture:
        response = self._send_request("GET", f"/v2/payments/captures/{quote(capture_id, safe='')}")
        capture = _parse_reply(response, CaptureResource)
        order = self._fetch_order_resource(capture.order_id) if capture.order_id else None
        return capture.build_capture(order)

    def list_dispute_ids(self, capture_id: str) -> list[str]:
        query = {"disputed_transaction_id": capture_id, "page_size": MAX_DISPUTE_PAGE_SIZE}
        response = self._send_request("GET", f"{DISPUTES_PATH}?{urlencode(query)}")
        return [item.dispute_id for item in _parse_reply(response, DisputeListReply).items]

    def fetch_dispute(self, dispute_id: str) -> Dispute:
        response = self._send_request("GET", f"{DISPUTES_PATH}/{quote(dispute_id, safe='')}")
        return _parse_reply(response, DisputeResource).build_dispute()

    def verify_signature(self, signature: WebhookSignature, body: bytes) -> bool:
        fields = json.dumps({**asdict(signature), "webhook_id": self._webhook_id}).encode()
        # The signature covers a CRC32 of the received bytes, so body is not serialized again.
        content = fields.removesuffix(b"}") + b', "webhook_event":' + body + b"}"
        response = self._send_request("POST", "/v1/notifications/verify-webhook-signature", content)
        if response.status_code == httpx.codes.BAD_REQUEST:
            return False
        return _parse_reply(response, VerificationReply).verification_status == "SUCCESS"

    def fetch_balance(self) -> ProviderBalance:
        response = self._send_request("GET", "/v1/reporting/balances?currency_code=USD")
        reply = _parse_reply(response, BalancesReply)
        totals = [balance.total_balance for balance in reply.balances]
        amount = sum((total.value for total in totals if total.currency_code == "USD"), ZERO)
        return ProviderBalance(amount, reply.as_of_time)

    def close(self) -> None:
        self._client.close()

    def _fetch_order_resource(self, order_id: str) -> OrderResource | None:
        response = self._send_request("GET", f"{ORDERS_PATH}/{quote(order_id, safe='')}")
        if response.status_code == httpx.codes.NOT_FOUND:
            return None
        return _parse_reply(response, OrderResource)

    def _send_request(
        self, method: str, path: str, content: bytes | None = None, *, request_id: str | None = None
    ) -> httpx.Response:
        headers = {"Content-Type": "application/json"}
        if request_id is not None:
            headers |= {"PayPal-Request-Id": request_id, "Prefer": "return=representation"}

        def send_with_token() -> httpx.Response:
            headers["Authorization"] = f"Bearer {self._get_access_token()}"
            request = self._client.build_request(method, path, content=content, headers=headers)
            return self._fetch_response(request)

        response = send_with_token()
        if response.status_code != httpx.codes.UNAUTHORIZED:
            return response
        # PayPal revoked the token before its expiry.
        self._access_token = None
        return send_with_token()

    def _fetch_response(self, request: httpx.Request) -> httpx.Response:
        description = f"{request.method} {request.url.path}"
        with self._client.send_request(request, description=description) as response:
            if response.is_server_error or response.status_code == httpx.codes.TOO_MANY_REQUESTS:
                raise ProviderError(_describe_response(response))
            return response

    def _get_access_token(self) -> str:
        now = self._clock.get_time()
        token = self._access_token
        if token is None or token.expires_at - TOKEN_RENEWAL_MARGIN <= now:
            request = self._client.build_request(
                "POST", "/v1/oauth2/token", data={"grant_type": "client_credentials"}
            )
            with self._client.send_request(
                request, description="OAuth", auth=self._basic_auth
            ) as response:
                reply = _parse_reply(response, TokenReply)
            token = AccessToken(reply.access_token, now + timedelta(seconds=reply.expires_in))
            self._access_token = token
        return token.value


def _build_order_body(order: OrderRequest) -> dict[str, object]:
    purchase_unit = {
        "amount": {"currency_code": "USD", "value": f"{order.amount_usd:.2f}"},
        "custom_id": order.custom_id,
        "invoice_id": order.invoice_id,
        "description": f"Money for Canji handle {order.custom_id}",
    }
    experience_context = {
        "brand_name": "Canji",
        "return_url": order.return_url,
        "cancel_url": order.cancel_url,
        "user_action": "PAY_NOW",
        "shipping_preference": "NO_SHIPPING",
    }
    return {
        "intent": "CAPTURE",
        "purchase_units": [purchase_unit],
        "payment_source": {"paypal": {"experience_context": experience_context}},
    }


def _parse_reply(response: httpx.Response, reply_type: type[ReplyT]) -> ReplyT:
    if not response.is_success:
        raise ProviderError(_describe_response(response))
    return _parse_body(response, reply_type)


def _parse_body(response: httpx.Response, body_type: type[ReplyT]) -> ReplyT:
    try:
        return body_type.model_validate_json(response.content)
    except ValidationError:
        # The cause is dropped because it quotes the payer's personal data.
        raise ProviderError(f"{_describe_response(response)} has an invalid body") from None


def _describe_response(response: httpx.Response) -> str:
    request, debug_id = response.request, response.headers.get("PayPal-Debug-Id")
    return f"{request.method} {request.url.path}: status={response.status_code} debug_id={debug_id}"
