from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from typing import Protocol

from canji.integrations.provider import ProviderBalance


class CaptureStatus(StrEnum):
    COMPLETED = "COMPLETED"
    DECLINED = "DECLINED"
    FAILED = "FAILED"
    PARTIALLY_REFUNDED = "PARTIALLY_REFUNDED"
    PENDING = "PENDING"
    REFUNDED = "REFUNDED"


@dataclass(frozen=True, kw_only=True)
class OrderRequest:
    amount_usd: Decimal
    # The recipient's handle. PayPal returns it with the capture.
    custom_id: str
    # Unique per order. It is the idempotency key, and appears on the sender's PayPal receipt.
    invoice_id: str
    return_url: str
    cancel_url: str


@dataclass(frozen=True, kw_only=True)
class Capture:
    id: str
    status: CaptureStatus
    currency: str
    gross_amount: Decimal
    # gross_amount less PayPal's fee. None until the capture settles.
    net_amount: Decimal | None
    custom_id: str | None
    payer_name: str | None


@dataclass(frozen=True, kw_only=True)
class Refund:
    """A refund by the operator or a reversal by PayPal, of all or part of a capture."""

    id: str
    amount: Decimal


@dataclass(frozen=True, kw_only=True)
class WebhookSignature:
    """The PAYPAL-* headers of one webhook delivery."""

    auth_algo: str
    cert_url: str
    transmission_id: str
    transmission_sig: str
    transmission_time: str


class PayPalGateway(Protocol):
    """Every method raises ProviderError."""

    def create_order(self, order: OrderRequest) -> str:
        """Return the URL at which the sender approves the new order."""

    def capture_order(self, order_id: str) -> Capture | None:
        """Capture order_id at most once. None if it is unknown, unapproved or was declined."""

    def fetch_capture(self, capture_id: str) -> Capture:
        """Return the current state of a capture."""

    def verify_signature(self, signature: WebhookSignature, body: bytes) -> bool:
        """Return whether PayPal signed body, which must be exactly one JSON object."""

    def fetch_balance(self) -> ProviderBalance:
        """Return the account's dollars, withheld ones included. as_of lags by up to 3 hours."""
