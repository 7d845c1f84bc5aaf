from typing import Annotated

from pydantic import StringConstraints

from canji.coins.addresses.schemas import AddressText, CoinSelection
from canji.core.assets import AssetCode, Network
from canji.core.schemas import ApiModel, DecimalString, Pin, PositiveAmount


class AddressParseRequest(ApiModel):
    asset_code: AssetCode
    # Without it, the network is detected from the address or URI.
    network: Network | None = None
    address_or_uri: AddressText


class ParsedAddressResponse(ApiModel):
    # network is null if the address fits several networks. The user must then choose one of
    # networks.
    network: Network | None
    networks: list[Network]
    address: str
    amount: DecimalString | None
    # counts_toward_daily_limit is True for another customer's address, which is paid by a transfer.
    counts_toward_daily_limit: bool
    # has_checksum is False for a hex address in one letter case, in which a typo cannot be
    # detected.
    has_checksum: bool
    # is_known says whether the caller has saved this address, for any coin, or paid it.
    is_known: bool
    # was_paid says whether one of the caller's completed sends went to this address.
    was_paid: bool
    # saved_label is the label under which the caller saved this address for this coin.
    saved_label: str | None
    # These are the saved or paid address that this unknown one resembles, and its label if it is
    # saved.
    lookalike_address: str | None
    lookalike_label: str | None


class SendAvailabilityQuery(CoinSelection):
    amount: PositiveAmount
    # address is in canonical form. Another customer's address is paid without a hot wallet.
    address: Annotated[str, StringConstraints(pattern=r"^[0-9A-Za-z]{1,100}$")] | None = None


class SendAvailabilityResponse(ApiModel):
    # can_send is False if the network cannot pay now and alternative_networks can.
    can_send: bool
    # is_delayed is True if no network can pay now. The send is accepted and waits.
    is_delayed: bool
    alternative_networks: list[Network]


class SendRequest(CoinSelection):
    address: AddressText
    amount: PositiveAmount
    pin: Pin
