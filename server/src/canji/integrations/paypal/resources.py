"""The fields that Canji reads from PayPal's order, payment, dispute and webhook resources."""

import re
from datetime import UTC, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated

from pydantic import AliasPath, AwareDatetime, BaseModel, BeforeValidator, Field, StringConstraints

from canji.core.money import ZERO
from canji.integrations.paypal.protocol import (
    Capture,
    CaptureStatus,
    Dispute,
    DisputeStatus,
    Order,
    Refund,
)

MONEY_VALUE_PATTERN = r"-?([0-9]{1,15}|[0-9]{0,15}\.[0-9]{1,15})"

# ACCEPTED and DENIED are deprecated. RESOLVED_WITH_PAYOUT and NONE name no winner.
DISPUTE_STATUS_BY_OUTCOME_CODE = {
    "ACCEPTED": DisputeStatus.LOST,
    "CANCELED_BY_BUYER": DisputeStatus.WON,
    "DENIED": DisputeStatus.WON,
    "RESOLVED_BUYER_FAVOUR": DisputeStatus.LOST,
    "RESOLVED_SELLER_FAVOUR": DisputeStatus.WON,
}


class EventType(StrEnum):
    ORDER_APPROVED = "CHECKOUT.ORDER.APPROVED"
    CAPTURE_COMPLETED = "PAYMENT.CAPTURE.COMPLETED"
    CAPTURE_DECLINED = "PAYMENT.CAPTURE.DECLINED"
    CAPTURE_DENIED = "PAYMENT.CAPTURE.DENIED"
    CAPTURE_PENDING = "PAYMENT.CAPTURE.PENDING"
    CAPTURE_REFUNDED = "PAYMENT.CAPTURE.REFUNDED"
    CAPTURE_REVERSED = "PAYMENT.CAPTURE.REVERSED"
    DISPUTE_CREATED = "CUSTOMER.DISPUTE.CREATED"
    DISPUTE_RESOLVED = "CUSTOMER.DISPUTE.RESOLVED"
    DISPUTE_UPDATED = "CUSTOMER.DISPUTE.UPDATED"


def parse_money_value(value: object) -> Decimal:
    if not isinstance(value, str) or not re.fullmatch(MONEY_VALUE_PATTERN, value):
        raise ValueError('value must be a plain decimal string, such as "100.00"')
    return Decimal(value)


# PostgreSQL can store no NUL, and can index no value of several kilobytes.
StoredText = Annotated[str, StringConstraints(max_length=255, pattern=r"^[^\x00]*$")]
# A time near the limits of datetime overflows when it is converted to another zone.
StoredTime = Annotated[
    AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC))
]


class Money(BaseModel):
    currency_code: StoredText
    value: Annotated[Decimal, BeforeValidator(parse_money_value)]


class Link(BaseModel):
    rel: str
    href: str


class Resource(BaseModel):
    id: StoredText
    links: list[Link] = []

    def find_link(self, *relations: str) -> str | None:
        return next((link.href for link in self.links if link.rel in relations), None)


class RefundResource(Resource):
    status: str
    amount: Money

    @property
    def is_void(self) -> bool:
        return self.status in ("CANCELLED", "FAILED")

    def build_refund(self, *, is_reversal: bool = False) -> Refund:
        # The schema of an amount allows a sign, and a refund never adds money.
        return Refund(id=self.id, amount=abs(self.amount.value), is_reversal=is_reversal)


class CaptureResource(Resource):
    status: CaptureStatus
    amount: Money
    custom_id: StoredText | None = None
    net_amount: Money | None = Field(
        default=None, validation_alias=AliasPath("seller_receivable_breakdown", "net_amount")
    )
    order_id: str | None = Field(
        default=None, validation_alias=AliasPath("supplementary_data", "related_ids", "order_id")
    )

    def build_capture(self, order: "OrderResource | None") -> Capture:
        """Only the order has the payer's name and the refunds."""
        refunds = order.refunds if order else []
        return Capture(
            id=self.id,
            status=self.status,
            currency=self.amount.currency_code,
            gross_amount=self.amount.value,
            net_amount=self.net_amount.value if self.net_amount else None,
            custom_id=self.custom_id,
            payer_name=order.payer_name if order else None,
            refunds=tuple(refund.build_refund() for refund in refunds if not refund.is_void),
        )


class PayerName(BaseModel):
    given_name: str = ""
    surname: str = ""


class OrderResource(Resource):
    status: str = ""
    custom_id: str | None = Field(
        default=None, validation_alias=AliasPath("purchase_units", 0, "custom_id")
    )
    refunds: list[RefundResource] = Field(
        default=[], validation_alias=AliasPath("purchase_units", 0, "payments", "refunds")
    )
    name: PayerName = Field(
        default=PayerName(), validation_alias=AliasPath("payment_source", "paypal", "name")
    )
    capture: CaptureResource | None = Field(
        default=None, validation_alias=AliasPath("purchase_units", 0, "payments", "captures", 0)
    )

    @property
    def payer_name(self) -> str | None:
        return f"{self.name.given_name} {self.name.surname}".strip() or None

    def build_order(self) -> Order:
        return Order(
            custom_id=self.custom_id,
            is_approved=self.status in ("APPROVED", "COMPLETED"),
            is_captured=self.status == "COMPLETED",
        )


class DisputedTransaction(BaseModel):
    # seller_transaction_id is the capture id.
    seller_transaction_id: StoredText | None = None


class FundMovement(BaseModel):
    party: str = ""
    type: str = ""
    reason: str = ""
    amount: Money | None = None

    @property
    def seller_debit_usd(self) -> Decimal:
        """The dollars that the movement took from the operator. A credit is negative."""
        if self.party != "SELLER" or self.amount is None or self.amount.currency_code != "USD":
            return ZERO
        return abs(self.amount.value) * {"DEBIT": 1, "CREDIT": -1}.get(self.type, 0)


class DisputeSummary(BaseModel):
    dispute_id: StoredText


class DisputeResource(DisputeSummary):
    disputed_transactions: list[DisputedTransaction] = []
    status: str = "OTHER"
    outcome_code: str = Field(
        default="NONE", validation_alias=AliasPath("dispute_outcome", "outcome_code")
    )
    reason: StoredText = "OTHER"
    dispute_amount: Money | None = None
    fund_movements: list[FundMovement] = []
    seller_response_due_date: StoredTime | None = None
    update_time: StoredTime | None = None

    def build_dispute(self) -> Dispute:
        capture_ids = (item.seller_transaction_id for item in self.disputed_transactions)
        outcome = DISPUTE_STATUS_BY_OUTCOME_CODE.get(self.outcome_code, DisputeStatus.CLOSED)
        return Dispute(
            id=self.dispute_id,
            capture_ids=tuple(filter(None, capture_ids)),
            status=outcome if self.status == "RESOLVED" else DisputeStatus.OPEN,
            reason=self.reason.lower(),
            amount=self.dispute_amount.value if self.dispute_amount else None,
            response_due_at=self.seller_response_due_date,
            updated_at=self.update_time,
            fee_usd=self._sum_debits("CHARGEBACK_FEE", "DISPUTE_FEE", "REVERSED_TRANSACTION_FEE"),
            settlement_usd=self._sum_debits("DISPUTE_SETTLEMENT"),
        )

    def _sum_debits(self, *reasons: str) -> Decimal | None:
        debits = (item.seller_debit_usd for item in self.fund_movements if item.reason in reasons)
        return sum(debits, ZERO) if self.fund_movements else None
