from uuid import UUID

from canji.core.schemas import ApiModel, DecimalString, Pin, PositiveAmount


class WithdrawalRequest(ApiModel):
    bank_account_id: UUID
    amount: PositiveAmount
    pin: Pin
    quote_id: UUID | None = None


class DailyLimitResponse(ApiModel):
    limit_ngn: DecimalString
    remaining_ngn: DecimalString
    has_higher_tier: bool
    minimum_withdrawal_ngn: DecimalString
