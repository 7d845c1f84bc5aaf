from canji.coins.addresses.schemas import AddressText, CoinSelection
from canji.core.schemas import ApiModel, DecimalString, Pin, PositiveAmount


class AddressParseRequest(CoinSelection):
    address_or_uri: AddressText


class ParsedAddressResponse(ApiModel):
    address: str
    amount: DecimalString | None
    # False for a hex address in one letter case, in which a typo cannot be detected.
    has_checksum: bool
    # Whether the caller has saved this address, for any coin, or paid it.
    is_known: bool
    # Whether one of the caller's completed sends went to this address.
    was_paid: bool
    # The label under which the caller saved this address for this coin.
    saved_label: str | None
    # The saved or paid address that this unknown one resembles, and its label if it is saved.
    lookalike_address: str | None
    lookalike_label: str | None


class SendRequest(CoinSelection):
    address: AddressText
    amount: PositiveAmount
    pin: Pin
