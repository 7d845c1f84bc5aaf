"""The only parser of the text that names a recipient."""

import re
import unicodedata

from canji.coins.addresses.errors import InvalidAddressError, InvalidAddressReason
from canji.coins.addresses.extraction import extract_candidates
from canji.coins.addresses.formats import Chain, normalize_address
from canji.coins.addresses.uris import PaymentTarget, parse_uri
from canji.core.assets import (
    AssetCode,
    get_default_network,
)
from canji.core.networks import AssetNetwork
from canji.core.settings import Settings

URI_START_PATTERN = re.compile(r"[A-Za-z][A-Za-z0-9+.-]*:(?!\s)")


def list_matching_networks(
    text: str, asset_code: AssetCode, settings: Settings
) -> list[AssetNetwork]:
    """Return the networks of asset_code on which text is valid: several for a bare 0x address.

    Raises address_invalid if there is none, and validation_failed for a fiat asset.
    """
    default_network = get_default_network(asset_code)
    assets = [asset for asset in settings.list_asset_networks() if asset.asset_code is asset_code]
    addresses, errors = set(), {}
    for asset in assets:
        try:
            addresses.add(parse_payment_target(text, asset, settings).address)
        except InvalidAddressError as error:
            errors[asset.network] = error
    if len(addresses) > 1:
        raise InvalidAddressError(InvalidAddressReason.MULTIPLE_ADDRESSES)
    if addresses:
        return [asset for asset in assets if asset.network not in errors]
    # The network that text is meant for gives the most specific cause.
    specific_errors = (
        error
        for error in errors.values()
        if error.details["reason"] is not InvalidAddressReason.WRONG_NETWORK
    )
    raise next(specific_errors, errors[default_network])


def parse_payment_target(text: str, asset: AssetNetwork, settings: Settings) -> PaymentTarget:
    """Read the one address or payment URI for asset in text. Raises address_invalid."""
    # Messaging apps add zero-width and direction marks to copied text.
    text = "".join(char for char in text if unicodedata.category(char) != "Cf").strip()
    targets, errors = [], []
    for candidate in extract_candidates(text):
        try:
            targets.append(_parse_candidate(candidate, asset, settings))
        except InvalidAddressError as error:
            errors.append(error)
    if targets:
        return _merge_targets(targets)

    # Whitespace can split one address into several words.
    try:
        return _parse_candidate(text, asset, settings)
    except InvalidAddressError as error:
        if errors and error.details["reason"] is InvalidAddressReason.INVALID_FORMAT:
            raise errors[0] from None
        raise


def _merge_targets(targets: list[PaymentTarget]) -> PaymentTarget:
    addresses = {target.address for target in targets}
    amounts = {target.amount for target in targets if target.amount is not None}
    if len(addresses) > 1:
        raise InvalidAddressError(InvalidAddressReason.MULTIPLE_ADDRESSES)
    if len(amounts) > 1:
        raise InvalidAddressError(InvalidAddressReason.INVALID_AMOUNT)
    return PaymentTarget(addresses.pop(), next(iter(amounts), None))


def _parse_candidate(text: str, asset: AssetNetwork, settings: Settings) -> PaymentTarget:
    if URI_START_PATTERN.match(text):
        target = parse_uri(text, asset, settings)
    else:
        target = PaymentTarget(normalize_address(text, Chain(asset.network, settings.chain_type)))
    if any(target.address == token.contract for token in settings.list_asset_networks()):
        raise InvalidAddressError(InvalidAddressReason.TOKEN_CONTRACT)
    return target
