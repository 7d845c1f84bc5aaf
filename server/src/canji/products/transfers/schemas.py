from uuid import UUID

from canji.core.assets import AssetCode
from canji.core.contacts import Phone
from canji.core.schemas import ApiModel, OptionalNote, Pin, PositiveAmount


class RecipientLookupRequest(ApiModel):
    phone: Phone


class RecipientResponse(ApiModel):
    phone: str
    # display_name is "Adaeze O.", or a masked number for a customer without a verified name.
    display_name: str
    has_verified_name: bool
    counterparty_id: UUID
    nickname: str | None
    # payment_count counts the caller's completed transfers to this customer.
    payment_count: int


class TransferTerms(ApiModel):
    recipient_phone: Phone
    asset_code: AssetCode
    amount: PositiveAmount
    note: OptionalNote = None


class TransferRequest(TransferTerms):
    pin: Pin
