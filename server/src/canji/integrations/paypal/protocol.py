from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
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
    # custom_id is the recipient's handle. PayPal returns it with the capture.
    custom_id: str
    # invoice_id is unique per order. It is the idempotency key, and appears on the sender's PayPal
    # receipt.
    invoice_id: str
    return_url: str
    cancel_url: str


@dataclass(frozen=True, kw_only=True)
class CreatedOrder:
    id: str
    # approval_url is the page at which the sender approves the order.
    approval_url: str


@dataclass(frozen=True, kw_only=True)
class Order:
    custom_id: str | None
    # is_approved stays true after the capture.
    is_approved: bool
    is_captured: bool


@dataclass(frozen=True, kw_only=True)
class Refund:
    """A refund by the operator or a reversal by PayPal, of all or part of a capture."""

    id: str
    amount: Decimal
    is_reversal: bool = False


@dataclass(frozen=True, kw_only=True)
class Capture:
    id: str
    status: CaptureStatus
    currency: str
    gross_amount: Decimal
    # net_amount is gross_amount less PayPal's fee. It is None until the capture settles.
    net_amount: Decimal | None
    custom_id: str | None
    payer_name: str | None
    refunds: tuple[Refund, ...] = ()


class DisputeStatus(StrEnum):
    """The members are ordered from the most to the least restrictive for a held payment."""

    OPEN = auto()
    LOST = auto()
    # PayPal resolved the dispute without naming a winner.
    CLOSED = auto()
    WON = auto()


@dataclass(frozen=True, kw_only=True)
class Dispute:
    """A sender's complaint to PayPal, or a chargeback through their card issuer or bank."""

    id: str
    capture_ids: tuple[str, ...]
    status: DisputeStatus
    # reason is PayPal's dispute_reason in lower case.
    reason: str
    # amount is the disputed part of the capture, in the capture's currency.
    amount: Decimal | None
    response_due_at: datetime | None
    updated_at: datetime | None
    # These are the net dollars that PayPal took from the operator as fees, and for the sender. Both
    # are None if PayPal listed no fund movements.
    fee_usd: Decimal | None = None
    settlement_usd: Decimal | None = None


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

    def create_order(self, order: OrderRequest) -> CreatedOrder:
        """Create an order that awaits the sender's approval."""

    def fetch_order(self, order_id: str) -> Order | None:
        """Return the current state of an order, or None if PayPal has no record of it."""

    def capture_order(self, order_id: str) -> Capture | None:
        """Capture order_id at most once. None if it is unknown, unapproved or was declined."""

    def fetch_capture(self, capture_id: str) -> Capture:
        """Return the current state of a capture."""

    def list_dispute_ids(self, capture_id: str) -> list[str]:
        """Return the ids of the open and the resolved disputes of a capture."""

    def fetch_dispute(self, dispute_id: str) -> Dispute:
        """Return the current state of a dispute."""

    def verify_signature(self, signature: WebhookSignature, body: bytes) -> bool:
        """Return whether PayPal signed body, which must be exactly one JSON object."""

    def fetch_balance(self) -> ProviderBalance:
        """Return the account's dollars, withheld ones included. as_of lags by up to 3 hours."""
