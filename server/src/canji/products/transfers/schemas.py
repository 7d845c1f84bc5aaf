from pydantic import field_validator

from canji.core.assets import AssetCode
from canji.core.contacts import Phone
from canji.core.schemas import ApiModel, Label, Pin, PositiveAmount


class RecipientLookupRequest(ApiModel):
    phone: Phone


class RecipientResponse(ApiModel):
    phone: str
    # "Adaeze O.", or a masked number for a customer without a verified name.
    display_name: str
    has_verified_name: bool


class TransferTerms(ApiModel):
    recipient_phone: Phone
    asset_code: AssetCode
    amount: PositiveAmount
    note: Label | None = None

    @field_validator("note", mode="before")
    @classmethod
    def discard_blank_note(cls, note: object) -> object:
        return None if isinstance(note, str) and not note.strip() else note


class TransferRequest(TransferTerms):
    pin: Pin
