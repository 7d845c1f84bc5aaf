from uuid import UUID

from canji.coins.addresses.schemas import AddressText, CoinSelection
from canji.core.schemas import ApiModel, DisplayText, Label


class AddressBookEntryRequest(CoinSelection):
    label: Label
    address: AddressText


class AddressBookEntryUpdate(ApiModel):
    label: Label


class AddressBookEntryResponse(CoinSelection):
    id: UUID
    label: DisplayText
    address: str
