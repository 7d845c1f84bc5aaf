from datetime import datetime
from uuid import UUID

from canji.core.assets import AssetCode
from canji.core.contacts import Phone
from canji.core.schemas import (
    ApiModel,
    DecimalString,
    DisplayText,
    OptionalNote,
    Pin,
    PositiveAmount,
)
from canji.products.payment_requests.models import PaymentRequestStatus


class PaymentRequestTerms(ApiModel):
    # None creates a link.
    payer_phone: Phone | None = None
    asset_code: AssetCode
    amount: PositiveAmount
    note: OptionalNote = None


class PaymentRequestConfirmation(ApiModel):
    pin: Pin


class RequestParty(ApiModel):
    display_name: DisplayText
    nickname: str | None
    # phone is None on a link, whose two users may be strangers.
    phone: str | None


class PaymentRequestSummary(ApiModel):
    id: UUID
    status: PaymentRequestStatus
    # is_own is True if the caller is the requester.
    is_own: bool
    # counterparty is None for the caller's own link until somebody pays it.
    counterparty: RequestParty | None
    asset_code: AssetCode
    amount: DecimalString
    note: str | None
    # url is None for a request to one customer.
    url: str | None
    # transaction_id is the caller's own side of the payment, if they have one.
    transaction_id: UUID | None
    created_at: datetime
    expires_at: datetime


class PaymentRequestResponse(PaymentRequestSummary):
    is_requester_verified: bool
    # payment_count counts the transfers that the caller has completed to the requester.
    payment_count: int


class RequesterBlockResponse(ApiModel):
    id: UUID
    display_name: DisplayText
    phone: str
