from typing import Annotated, Self
from uuid import UUID

from pydantic import BeforeValidator, StringConstraints, model_validator

from canji.core.schemas import (
    ApiModel,
    DecimalString,
    Label,
    Pin,
    PositiveAmount,
    parse_optional_text,
)
from canji.products.bank_accounts.schemas import BankAccountLookup

MAX_NARRATION_LENGTH = 100

OptionalNarration = Annotated[
    Annotated[Label, StringConstraints(max_length=MAX_NARRATION_LENGTH)] | None,
    BeforeValidator(parse_optional_text),
]


class UnsavedBankAccount(BankAccountLookup):
    # account_name is the holder that the user reviewed. Any other current holder is refused.
    account_name: Label


class WithdrawalRequest(ApiModel):
    bank_account_id: UUID | None = None
    amount: PositiveAmount
    pin: Pin
    quote_id: UUID | None = None
    narration: OptionalNarration = None
    bank_account: UnsavedBankAccount | None = None

    @model_validator(mode="after")
    def validate_destination(self) -> Self:
        self.get_destination()
        return self

    def get_destination(self) -> UUID | UnsavedBankAccount:
        destination = self.bank_account_id or self.bank_account
        if destination is None or (self.bank_account_id and self.bank_account):
            raise ValueError("exactly one of bankAccountId and bankAccount is required")
        return destination


class DailyLimitResponse(ApiModel):
    limit_ngn: DecimalString
    remaining_ngn: DecimalString
    has_higher_tier: bool
    minimum_withdrawal_ngn: DecimalString
