"""Finds the coins that a text can pay, before the user has chosen one."""

from canji.coins.addresses.errors import InvalidAddressError, InvalidAddressReason
from canji.coins.addresses.parser import list_matching_networks, parse_payment_target
from canji.coins.addresses.schemas import DetectedAddress
from canji.core.assets import AssetCode, is_fiat
from canji.core.settings import Settings

# Every coin but the intended one reports one of these.
GENERIC_REASONS = (InvalidAddressReason.INVALID_FORMAT, InvalidAddressReason.WRONG_NETWORK)


def detect_addresses(text: str, settings: Settings) -> list[DetectedAddress]:
    """Return an entry for each coin that text is valid for. Raises address_invalid for none."""
    detected_addresses, errors = [], []
    for asset_code in (code for code in AssetCode if not is_fiat(code)):
        try:
            asset, *other_assets = list_matching_networks(text, asset_code, settings)
        except InvalidAddressError as error:
            errors.append(error)
            continue
        detected_addresses.append(
            DetectedAddress(
                asset_code=asset_code,
                network=None if other_assets else asset.network,
                address=parse_payment_target(text, asset, settings).address,
            )
        )
    if detected_addresses:
        return detected_addresses
    raise min(errors, key=lambda error: error.details["reason"] in GENERIC_REASONS)
