"""The fields that Canji reads from PayPal's Orders v2, Payments v2 and Webhooks v1 resources."""

from decimal import Decimal
from enum import StrEnum

from pydantic import AliasPath, BaseModel, Field

from canji.integrations.paypal.protocol import Capture, CaptureStatus


class EventType(StrEnum):
    ORDER_APPROVED = "CHECKOUT.ORDER.APPROVED"
    CAPTURE_COMPLETED = "PAYMENT.CAPTURE.COMPLETED"
    CAPTURE_DECLINED = "PAYMENT.CAPTURE.DECLINED"
    CAPTURE_DENIED = "PAYMENT.CAPTURE.DENIED"
    CAPTURE_PENDING = "PAYMENT.CAPTURE.PENDING"
    CAPTURE_REFUNDED = "PAYMENT.CAPTURE.REFUNDED"
    CAPTURE_REVERSED = "PAYMENT.CAPTURE.REVERSED"


class Money(BaseModel):
    currency_code: str
    value: Decimal


class Link(BaseModel):
    rel: str
    href: str


class Resource(BaseModel):
    id: str
    links: list[Link] = []

    def find_link(self, *relations: str) -> str | None:
        return next((link.href for link in self.links if link.rel in relations), None)


class CaptureResource(Resource):
    status: CaptureStatus
    amount: Money
    custom_id: str | None = None
    net_amount: Money | None = Field(
        default=None, validation_alias=AliasPath("seller_receivable_breakdown", "net_amount")
    )
    order_id: str | None = Field(
        default=None, validation_alias=AliasPath("supplementary_data", "related_ids", "order_id")
    )

    def build_capture(self, payer_name: str | None) -> Capture:
        return Capture(
            id=self.id,
            status=self.status,
            currency=self.amount.currency_code,
            gross_amount=self.amount.value,
            net_amount=self.net_amount.value if self.net_amount else None,
            custom_id=self.custom_id,
            payer_name=payer_name,
        )


class PayerName(BaseModel):
    given_name: str = ""
    surname: str = ""


class OrderResource(Resource):
    name: PayerName = Field(
        default=PayerName(), validation_alias=AliasPath("payment_source", "paypal", "name")
    )
    capture: CaptureResource | None = Field(
        default=None, validation_alias=AliasPath("purchase_units", 0, "payments", "captures", 0)
    )

    @property
    def payer_name(self) -> str | None:
        return f"{self.name.given_name} {self.name.surname}".strip() or None


class RefundResource(Resource):
    status: str
    amount: Money
