from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import model_validator

from canji.accounts.passkeys.schemas import PasskeyAssertion
from canji.core.assets import AssetCode
from canji.core.schemas import ApiModel, DecimalString, Pin, PositiveAmount
from canji.products.trades.models import Quote, QuoteStatus, TradeType
from canji.products.trades.pricing import SPREAD_PCT


class QuoteRequest(ApiModel):
    type: TradeType
    from_asset: AssetCode
    to_asset: AssetCode
    from_amount: PositiveAmount | None = None
    to_amount: PositiveAmount | None = None


class QuoteConfirmation(ApiModel):
    pin: Pin | None = None
    passkey_assertion: PasskeyAssertion | None = None

    def get_credential(self) -> str | PasskeyAssertion:
        credentials = [value for value in (self.pin, self.passkey_assertion) if value is not None]
        if len(credentials) != 1:
            raise ValueError("exactly one of pin and passkeyAssertion is required")
        return credentials[0]

    @model_validator(mode="after")
    def validate_credential(self) -> Self:
        self.get_credential()
        return self


class QuoteResponse(ApiModel):
    id: UUID
    type: TradeType
    from_asset: AssetCode
    to_asset: AssetCode
    from_amount: DecimalString
    to_amount: DecimalString
    rate: DecimalString
    fee_amount: DecimalString
    fee_pct: DecimalString
    status: QuoteStatus
    expires_at: datetime
    expires_in_seconds: int


def build_quote_response(quote: Quote, now: datetime) -> QuoteResponse:
    return QuoteResponse(
        **quote.model_dump(),
        fee_pct=SPREAD_PCT,
        status=quote.get_status(now),
        expires_in_seconds=max(int((quote.expires_at - now).total_seconds()), 0),
    )
