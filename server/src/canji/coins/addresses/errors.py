from enum import StrEnum, auto

from canji.core.assets import AssetCode
from canji.core.errors import ApiError, ErrorCode


class InvalidAddressReason(StrEnum):
    """The values of details.reason for address_invalid."""

    CLOSED_ACCOUNT = auto()
    CONTRACT_CALL = auto()
    INVALID_AMOUNT = auto()
    INVALID_CHECKSUM = auto()
    INVALID_FORMAT = auto()
    LIGHTNING = auto()
    MISSING_ADDRESS = auto()
    MULTIPLE_ADDRESSES = auto()
    TOKEN_CONTRACT = auto()
    UNSUPPORTED_ADDRESS_TYPE = auto()
    UNSUPPORTED_CHAIN_ID = auto()
    UNSUPPORTED_PARAMETER = auto()
    UNSUPPORTED_SCHEME = auto()
    WRONG_ASSET = auto()
    WRONG_CHAIN_TYPE = auto()
    WRONG_NETWORK = auto()
    ZERO_ADDRESS = auto()


class InvalidAddressError(ApiError):
    """address_invalid. The message never quotes the input, which can be a pasted private key.

    detected_asset is the asset that the input is for, if that is not the selected one.
    """

    def __init__(
        self, reason: InvalidAddressReason, detected_asset: AssetCode | None = None
    ) -> None:
        message = f"address is refused for reason={reason}"
        super().__init__(ErrorCode.ADDRESS_INVALID, message, reason=reason)
        if detected_asset is not None:
            self.details["asset_code"] = detected_asset
