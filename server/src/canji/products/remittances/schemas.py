from datetime import datetime
from uuid import UUID

from canji.core.schemas import ApiModel, DecimalString, DisplayText
from canji.integrations.paypal.protocol import DisputeStatus
from canji.products.remittances.models import PendingReason, RemittanceStatus


class RemittanceProfileUpdate(ApiModel):
    convert_to_ngn: bool


class RemittanceProfileResponse(RemittanceProfileUpdate):
    handle: str
    pay_url: str
    minimum_usd: DecimalString
    maximum_usd: DecimalString
    hold_threshold_usd: DecimalString
    hold_window_days: int
    hold_hours: int
    conversion_fee_pct: DecimalString


class RemittanceResponse(ApiModel):
    id: UUID
    status: RemittanceStatus
    pending_reason: PendingReason | None
    sender_name: DisplayText
    paypal_ref: str
    currency: str
    gross_amount: DecimalString
    refunded_amount: DecimalString
    paypal_fee: DecimalString | None
    usd_amount: DecimalString | None
    remaining_amount: DecimalString
    charged_back_amount: DecimalString
    convert_to_ngn: bool
    ngn_amount: DecimalString | None
    held_until: datetime | None
    is_under_review: bool
    dispute_status: DisputeStatus | None
    transaction_id: UUID | None
    created_at: datetime


class RemittanceDetailResponse(RemittanceResponse):
    convertible_amount: DecimalString
