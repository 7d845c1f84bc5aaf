from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, StringConstraints

from canji.core.schemas import (
    ApiModel,
    DecimalString,
    Label,
    Pin,
    PositiveAmount,
    parse_optional_text,
)

MAX_NARRATION_LENGTH = 100

OptionalNarration = Annotated[
    Annotated[Label, StringConstraints(max_length=MAX_NARRATION_LENGTH)] | None,
    BeforeValidator(parse_optional_text),
]


class WithdrawalRequest(ApiModel):
    bank_account_id: UUID
    amount: PositiveAmount
    pin: Pin
    quote_id: UUID | None = None
    narration: OptionalNarration = None


class DailyLimitResponse(ApiModel):
    limit_ngn: DecimalString
    remaining_ngn: DecimalString
    has_higher_tier: bool
    minimum_withdrawal_ngn: DecimalString
