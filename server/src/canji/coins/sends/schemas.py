from canji.coins.addresses.schemas import AddressText, CoinSelection
from canji.core.schemas import ApiModel, DecimalString, Pin, PositiveAmount


class AddressParseRequest(CoinSelection):
    address_or_uri: AddressText


class ParsedAddressResponse(ApiModel):
    address: str
    amount: DecimalString | None
    # The label of this address in the caller's address book.
    saved_label: str | None
    # The label of a saved address that starts and ends like this one but differs in between.
    lookalike_label: str | None


class SendRequest(CoinSelection):
    address: AddressText
    amount: PositiveAmount
    pin: Pin
