from typing import Annotated

from pydantic import AfterValidator

from canji.core.schemas import ApiModel, DecimalString, PositiveAmount
from canji.integrations.banks.protocol import (
    RailIdentifier,
    VirtualAccountStatus,
)
from canji.money.identity.schemas import normalize_id_number


class VirtualAccountRequest(ApiModel):
    id_number: Annotated[str, AfterValidator(normalize_id_number)]


class VirtualAccountResponse(ApiModel):
    status: VirtualAccountStatus
    # The other fields are None unless status=active.
    bank_name: str | None = None
    account_number: str | None = None
    account_name: str | None = None


class UssdTermsResponse(ApiModel):
    minimum_ngn: DecimalString
    maximum_ngn: DecimalString
    lifetime_minutes: int


class UssdRequest(ApiModel):
    bank_code: RailIdentifier
    amount: PositiveAmount
