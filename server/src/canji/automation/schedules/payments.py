"""What a schedule pays: as requested, and as stored with the names that the user reviewed.

A new field of a stored payment needs a default.
"""

from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, TypeAdapter

from canji.core.assets import AssetCode
from canji.core.schemas import ApiModel, DecimalString, PositiveAmount
from canji.integrations.banks.protocol import ResolvedAccount
from canji.integrations.billers.protocol import BillAccount, BillCategory, MeterType
from canji.products.bills.schemas import BillTerms
from canji.products.transfers.schemas import TransferTerms
from canji.products.withdrawals.schemas import OptionalNarration


class ScheduledBuyRequest(ApiModel):
    kind: Literal["buy"]
    asset_code: AssetCode
    amount_ngn: PositiveAmount


class ScheduledWithdrawalRequest(ApiModel):
    kind: Literal["withdrawal"]
    bank_account_id: UUID
    amount_ngn: PositiveAmount
    narration: OptionalNarration = None


class ScheduledBillRequest(BillTerms):
    kind: Literal["bill"]


class ScheduledTransferRequest(TransferTerms):
    kind: Literal["transfer"]


ScheduledPaymentRequest = Annotated[
    ScheduledBuyRequest
    | ScheduledWithdrawalRequest
    | ScheduledBillRequest
    | ScheduledTransferRequest,
    Field(discriminator="kind"),
]


class ScheduledBuy(ApiModel):
    kind: Literal["buy"] = "buy"
    asset_code: AssetCode
    amount_ngn: DecimalString


class ScheduledWithdrawal(ApiModel):
    kind: Literal["withdrawal"] = "withdrawal"
    bank_account_id: UUID
    bank_account: ResolvedAccount
    amount_ngn: DecimalString
    narration: str | None = None


class ScheduledBill(ApiModel):
    kind: Literal["bill"] = "bill"
    category: BillCategory
    provider_code: str
    provider_name: str
    customer_ref: str
    customer_name: str | None
    meter_type: MeterType | None
    plan_code: str | None
    plan_name: str | None
    # For a plan, amount_ngn is the highest price that the user has approved.
    amount_ngn: DecimalString

    def build_account(self) -> BillAccount:
        return BillAccount(
            category=self.category,
            provider_code=self.provider_code,
            customer_ref=self.customer_ref,
            meter_type=self.meter_type,
        )


class ScheduledTransfer(ApiModel):
    kind: Literal["transfer"] = "transfer"
    recipient_phone: str
    recipient_name: str
    asset_code: AssetCode
    amount: DecimalString
    note: str | None


ScheduledPayment = Annotated[
    ScheduledBuy | ScheduledWithdrawal | ScheduledBill | ScheduledTransfer,
    Field(discriminator="kind"),
]

PAYMENT_ADAPTER: TypeAdapter[ScheduledPayment] = TypeAdapter(ScheduledPayment)


def get_cost(payment: ScheduledPayment) -> tuple[Decimal, AssetCode]:
    """Return what one occurrence takes from the wallet."""
    if isinstance(payment, ScheduledTransfer):
        return payment.amount, payment.asset_code
    return payment.amount_ngn, AssetCode.NGN
