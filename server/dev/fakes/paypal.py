import hmac
import random
import string
import zlib
from dataclasses import dataclass, replace
from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

from canji.core.assets import AssetCode
from canji.core.money import ZERO, round_up, validate_precision
from canji.integrations.paypal.protocol import (
    Capture,
    CaptureStatus,
    CreatedOrder,
    Dispute,
    DisputeStatus,
    Order,
    OrderRequest,
    Refund,
    WebhookSignature,
)
from canji.integrations.provider import ProviderBalance, ProviderError
from dev.fakes.balance import FakeBalance
from dev.fakes.context import FakeContext
from dev.fakes.rail import RailMode, RailName
from dev.fakes.state_store import Collection

# These fees are samples. The real ones depend on the operator's PayPal account.
FEE_FRACTION = Decimal("0.044")
FIXED_FEE = Decimal("0.30")
LOST_DISPUTE_FEE = Decimal("15.00")
DISPUTE_RESPONSE_PERIOD = timedelta(days=10)
SIGNING_KEY = b"dev-paypal-signing-key"

CAPTURE_STATUS_BY_MODE = {
    RailMode.SUCCEED: CaptureStatus.COMPLETED,
    RailMode.PENDING: CaptureStatus.PENDING,
    RailMode.FAIL: CaptureStatus.DECLINED,
}


@dataclass(frozen=True)
class FakeOrder:
    id: str
    request: OrderRequest
    # payer_name is set when the sender approves the order.
    payer_name: str | None = None
    capture_id: str | None = None


@dataclass(frozen=True, kw_only=True)
class FakePayment:
    id: str
    order_id: str
    status: CaptureStatus
    currency: str
    gross_amount: Decimal
    fee: Decimal
    custom_id: str | None
    payer_name: str
    refunded_amount: Decimal = ZERO
    refunds: tuple[Refund, ...] = ()
    # A disputed capture reads as pending, but its money stays in the total balance.
    is_disputed: bool = False

    @property
    def net_amount(self) -> Decimal | None:
        is_settled = self.status not in (CaptureStatus.PENDING, CaptureStatus.DECLINED)
        return self.gross_amount - self.fee if is_settled else None

    @property
    def held_usd(self) -> Decimal:
        """What the payment adds to the dollar balance. PayPal keeps its fee after a refund."""
        if self.currency != "USD" or self.net_amount is None:
            return ZERO
        return self.net_amount - self.refunded_amount

    def build_capture(self) -> Capture:
        return Capture(
            id=self.id,
            status=CaptureStatus.PENDING if self.is_disputed else self.status,
            currency=self.currency,
            gross_amount=self.gross_amount,
            net_amount=None if self.is_disputed else self.net_amount,
            custom_id=self.custom_id,
            payer_name=self.payer_name,
            refunds=self.refunds,
        )


def generate_paypal_id() -> str:
    return "".join(random.choices(string.ascii_uppercase + string.digits, k=17))


class FakePayPalGateway:
    """The rail's mode decides the status of a new capture. In the timeout mode every call fails."""

    def __init__(self, context: FakeContext) -> None:
        self._clock = context.clock
        self._lock = context.store.lock
        self._rail = context.rails[RailName.PAYPAL]
        self.disputes = Collection(context.store, "paypal_disputes", Dispute)
        self.balance = FakeBalance(context.store, "paypal")
        self.orders = Collection(context.store, "paypal_orders", FakeOrder)
        self.payments = Collection(context.store, "paypal_payments", FakePayment)

    def create_order(self, order: OrderRequest) -> CreatedOrder:
        self._rail.require_reply()
        order_id = generate_paypal_id()
        self.orders.set_value(order_id, FakeOrder(order_id, order))
        return CreatedOrder(id=order_id, approval_url=f"/dev/paypal/checkout/{order_id}")

    def fetch_order(self, order_id: str) -> Order | None:
        self._rail.require_reply()
        order = self.orders.find_value(order_id)
        if order is None:
            return None
        return Order(
            custom_id=order.request.custom_id,
            is_approved=order.payer_name is not None,
            is_captured=order.capture_id is not None,
        )

    def capture_order(self, order_id: str) -> Capture | None:
        with self._lock:
            self._rail.require_reply()
            order = self.orders.find_value(order_id)
            if order is None or order.payer_name is None:
                return None
            if order.capture_id is not None:
                return self.fetch_capture(order.capture_id)
            self._rail.submit_operation(order.request.invoice_id)
            payment = self.create_payment(
                order.request.amount_usd,
                custom_id=order.request.custom_id,
                payer_name=order.payer_name,
                status=CAPTURE_STATUS_BY_MODE[self._rail.get_mode()],
                order_id=order_id,
            )
            self.orders.set_value(order_id, replace(order, capture_id=payment.id))
            return payment.build_capture()

    def fetch_capture(self, capture_id: str) -> Capture:
        self._rail.require_reply()
        return self.get_payment(capture_id).build_capture()

    def list_dispute_ids(self, capture_id: str) -> list[str]:
        self._rail.require_reply()
        return [item.id for item in self.disputes.list_values() if capture_id in item.capture_ids]

    def fetch_dispute(self, dispute_id: str) -> Dispute:
        self._rail.require_reply()
        dispute = self.disputes.find_value(dispute_id)
        if dispute is None:
            raise ProviderError(f"dispute_id={dispute_id} does not exist")
        return dispute

    def verify_signature(self, signature: WebhookSignature, body: bytes) -> bool:
        self._rail.require_reply()
        return signature.transmission_sig == _compute_signature(
            signature.transmission_id, signature.transmission_time, body
        )

    def fetch_balance(self) -> ProviderBalance:
        self._rail.require_reply()
        return ProviderBalance(self.balance.get_amount())

    def approve_order(self, order: FakeOrder, payer_name: str) -> None:
        self.orders.set_value(order.id, replace(order, payer_name=payer_name))

    def create_payment(
        self,
        amount: Decimal,
        *,
        custom_id: str | None,
        payer_name: str,
        status: CaptureStatus = CaptureStatus.COMPLETED,
        currency: str = "USD",
        order_id: str | None = None,
        is_fee_waived: bool = False,
    ) -> FakePayment:
        fee = ZERO if is_fee_waived else min(amount, amount * FEE_FRACTION + FIXED_FEE)
        payment = FakePayment(
            id=generate_paypal_id(),
            order_id=order_id or generate_paypal_id(),
            status=status,
            currency=currency,
            gross_amount=validate_precision(amount, AssetCode.USD),
            fee=round_up(fee, AssetCode.USD),
            custom_id=custom_id,
            payer_name=payer_name,
        )
        self._store_payment(payment)
        return payment

    def get_payment(self, capture_id: str) -> FakePayment:
        payment = self.payments.find_value(capture_id)
        if payment is None:
            raise ProviderError(f"capture_id={capture_id} does not exist")
        return payment

    def set_payment_status(self, capture_id: str, status: CaptureStatus) -> None:
        self._store_payment(replace(self.get_payment(capture_id), status=status))

    def refund_payment(self, capture_id: str, amount: Decimal | None) -> Refund:
        """Refund amount, or all that remains if amount is None or exceeds it."""
        payment = self.get_payment(capture_id)
        remaining_amount = payment.gross_amount - payment.refunded_amount
        if amount is None or amount >= remaining_amount:
            amount, status = remaining_amount, CaptureStatus.REFUNDED
        else:
            amount = validate_precision(amount, AssetCode.USD)
            status = CaptureStatus.PARTIALLY_REFUNDED
        refund = Refund(id=generate_paypal_id(), amount=amount)
        payment = replace(payment, status=status, refunded_amount=payment.refunded_amount + amount)
        self._store_payment(replace(payment, refunds=(*payment.refunds, refund)))
        return refund

    def set_dispute_status(
        self, capture_id: str, status: DisputeStatus, amount: Decimal | None = None
    ) -> Dispute:
        """Open or resolve the one dispute of a capture.

        A loss refunds amount and costs a fee. A later win returns amount.
        """
        payment = self.get_payment(capture_id)
        is_open = status is DisputeStatus.OPEN
        self._store_payment(replace(payment, is_disputed=is_open))
        now = self._clock.get_time()
        dispute_id = f"PP-D-{capture_id[:9]}"
        dispute = self.disputes.find_value(dispute_id) or Dispute(
            id=dispute_id,
            capture_ids=(capture_id,),
            status=status,
            reason="unauthorised",
            amount=amount or payment.gross_amount,
            response_due_at=now + DISPUTE_RESPONSE_PERIOD,
            updated_at=now,
        )
        dispute = replace(dispute, status=status, updated_at=now)
        if status is DisputeStatus.LOST and dispute.fee_usd is None:
            refund = self.refund_payment(capture_id, amount or dispute.amount)
            self.balance.add_amount(-LOST_DISPUTE_FEE)
            dispute = replace(dispute, fee_usd=LOST_DISPUTE_FEE, settlement_usd=refund.amount)
        elif status is DisputeStatus.WON and dispute.settlement_usd:
            self.balance.add_amount(dispute.settlement_usd)
            dispute = replace(dispute, settlement_usd=Decimal("0.00"))
        self.disputes.set_value(dispute_id, dispute)
        return dispute

    def build_webhook_headers(self, body: bytes) -> dict[str, str]:
        transmission_id = str(uuid4())
        transmission_time = f"{self._clock.get_time():%Y-%m-%dT%H:%M:%SZ}"
        return {
            "Content-Type": "application/json",
            "PAYPAL-AUTH-ALGO": "SHA256withRSA",
            "PAYPAL-CERT-URL": "https://api.paypal.example/v1/notifications/certs/CERT-dev",
            "PAYPAL-TRANSMISSION-ID": transmission_id,
            "PAYPAL-TRANSMISSION-SIG": _compute_signature(transmission_id, transmission_time, body),
            "PAYPAL-TRANSMISSION-TIME": transmission_time,
        }

    def _store_payment(self, payment: FakePayment) -> None:
        with self._lock:
            previous = self.payments.find_value(payment.id)
            self.payments.set_value(payment.id, payment)
            self.balance.add_amount(payment.held_usd - (previous.held_usd if previous else ZERO))


def _compute_signature(transmission_id: str, transmission_time: str, body: bytes) -> str:
    """Like PayPal, sign the CRC32 of the raw body, though with an HMAC in place of RSA."""
    message = f"{transmission_id}|{transmission_time}|{zlib.crc32(body)}"
    return hmac.new(SIGNING_KEY, message.encode(), "sha256").hexdigest()
