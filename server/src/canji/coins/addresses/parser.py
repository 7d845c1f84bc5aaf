"""The only parser of addresses and of BIP-21 and EIP-681 payment URIs."""

import re
import unicodedata
from dataclasses import dataclass
from decimal import Decimal
from urllib.parse import parse_qsl

from canji.coins.addresses.errors import InvalidAddressError, InvalidAddressReason
from canji.coins.addresses.extraction import extract_candidates
from canji.coins.addresses.formats import Chain, normalize_address
from canji.core.assets import (
    ETHEREUM_CHAIN_IDS,
    NATIVE_ASSET_BY_NETWORK,
    AssetCode,
    Network,
    get_decimals,
    get_network,
)
from canji.core.money import format_decimal, round_down
from canji.core.schemas import AMOUNT_PATTERN
from canji.core.settings import Settings

# The digit counts keep every value within the precision of the Decimal context.
BIP21_AMOUNT_PATTERN = re.compile(r"[0-9]{1,36}(\.[0-9]{0,20})?|\.[0-9]{1,20}")
EIP681_NUMBER_PATTERN = re.compile(rf"({BIP21_AMOUNT_PATTERN.pattern})([eE]\+?[0-9]{{1,2}})?")
URI_START_PATTERN = re.compile(r"[A-Za-z][A-Za-z0-9+.-]*:(?!\s)")
AMOUNT_PARAMETER_NAMES = {"amount", "value", "uint256"}

UriParameters = list[tuple[str, str]]


@dataclass(frozen=True)
class PaymentTarget:
    address: str
    # The amount that a URI requests, in the selected asset.
    amount: Decimal | None = None


def parse_payment_target(text: str, asset_code: AssetCode, settings: Settings) -> PaymentTarget:
    """Read the one address or payment URI for asset_code in text. Raises address_invalid."""
    # Messaging apps add zero-width and direction marks to copied text.
    text = "".join(char for char in text if unicodedata.category(char) != "Cf").strip()
    targets, errors = [], []
    for candidate in extract_candidates(text):
        try:
            targets.append(_parse_candidate(candidate, asset_code, settings))
        except InvalidAddressError as error:
            errors.append(error)
    if targets:
        return _merge_targets(targets)

    # Whitespace can split one address into several words.
    try:
        return _parse_candidate(text, asset_code, settings)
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


def _parse_candidate(text: str, asset_code: AssetCode, settings: Settings) -> PaymentTarget:
    chain = Chain(get_network(asset_code), settings.chain_type)
    if URI_START_PATTERN.match(text):
        target = _parse_uri(text, asset_code, chain, settings.usdt_contract)
    else:
        target = PaymentTarget(normalize_address(text, chain))
    if target.address == settings.usdt_contract:
        raise InvalidAddressError(InvalidAddressReason.TOKEN_CONTRACT)
    return target


def _parse_uri(uri: str, asset_code: AssetCode, chain: Chain, usdt_contract: str) -> PaymentTarget:
    scheme, _, remainder = uri.partition(":")
    _require_scheme(scheme.lower(), chain.network)
    path, _, query = remainder.removeprefix("//").partition("?")
    if not path:
        raise InvalidAddressError(InvalidAddressReason.MISSING_ADDRESS)
    # A URI is not form data, so "+" is not a space.
    pairs = parse_qsl(query.replace("+", "%2B"), keep_blank_values=True)
    parameters = [(key.lower(), value) for key, value in pairs]
    if chain.network is Network.ETHEREUM:
        return _parse_eip681_uri(path, parameters, asset_code, chain, usdt_contract)
    return _parse_bip21_uri(path, parameters, asset_code, chain)


def _require_scheme(scheme: str, network: Network) -> None:
    if scheme == "lightning":
        raise InvalidAddressError(InvalidAddressReason.LIGHTNING)
    if scheme not in NATIVE_ASSET_BY_NETWORK:
        raise InvalidAddressError(InvalidAddressReason.UNSUPPORTED_SCHEME)
    if scheme != network:
        detected_asset = NATIVE_ASSET_BY_NETWORK[Network(scheme)]
        raise InvalidAddressError(InvalidAddressReason.WRONG_NETWORK, detected_asset)


def _parse_bip21_uri(
    path: str, parameters: UriParameters, asset_code: AssetCode, chain: Chain
) -> PaymentTarget:
    address = normalize_address(path, chain)
    if any(key.startswith("req-") for key, _ in parameters):
        raise InvalidAddressError(InvalidAddressReason.UNSUPPORTED_PARAMETER)
    _reject_other_amounts(parameters, "amount")
    amount = _parse_number(parameters, "amount", BIP21_AMOUNT_PATTERN)
    return _build_target(address, amount, asset_code)


def _parse_eip681_uri(
    path: str, parameters: UriParameters, asset_code: AssetCode, chain: Chain, usdt_contract: str
) -> PaymentTarget:
    target, _, function_name = re.sub(r"(?i)^pay-", "", path).partition("/")
    recipient, has_chain_id, chain_id = target.partition("@")
    if has_chain_id and chain_id != str(ETHEREUM_CHAIN_IDS[chain.type]):
        raise InvalidAddressError(InvalidAddressReason.UNSUPPORTED_CHAIN_ID)
    if _find_parameter(parameters, "data") is not None:
        raise InvalidAddressError(InvalidAddressReason.CONTRACT_CALL)

    if not function_name:
        amount = _parse_ether_amount(parameters, asset_code)
        return _build_target(normalize_address(recipient, chain), amount, asset_code)

    # In a function call, the address in the path is the contract and never the payee.
    call = (recipient.lower(), function_name.lower())
    wei_count = _parse_number(parameters, "value", EIP681_NUMBER_PATTERN)
    if call != (usdt_contract.lower(), "transfer") or wei_count > 0:
        raise InvalidAddressError(InvalidAddressReason.CONTRACT_CALL)
    _require_asset(asset_code, requested_asset=AssetCode.USDT)
    _reject_other_amounts(parameters, "value", "uint256")
    payee = _find_parameter(parameters, "address") or ""
    unit_count = _parse_number(parameters, "uint256", EIP681_NUMBER_PATTERN)
    amount = unit_count.scaleb(-get_decimals(asset_code))
    return _build_target(normalize_address(payee, chain), amount, asset_code)


def _parse_ether_amount(parameters: UriParameters, asset_code: AssetCode) -> Decimal:
    """Read EIP-681's value, in wei, or the amount in ETH that some wallets borrow from BIP-21."""
    _reject_other_amounts(parameters, "value", "amount")
    wei_count = _parse_number(parameters, "value", EIP681_NUMBER_PATTERN)
    value = wei_count.scaleb(-get_decimals(AssetCode.ETH))
    if value > 0:
        _require_asset(asset_code, requested_asset=AssetCode.ETH)
    amount = _parse_number(parameters, "amount", BIP21_AMOUNT_PATTERN)
    # With a token selected, amount can be in either ETH or that token.
    if amount > 0 and (asset_code is not AssetCode.ETH or value not in (0, amount)):
        raise InvalidAddressError(InvalidAddressReason.INVALID_AMOUNT)
    return value or amount


def _reject_other_amounts(parameters: UriParameters, *supported_names: str) -> None:
    """An amount in an unknown unit cannot be ignored, or the payer would not see the request."""
    unsupported_names = AMOUNT_PARAMETER_NAMES.difference(supported_names)
    if any(key in unsupported_names and value for key, value in parameters):
        raise InvalidAddressError(InvalidAddressReason.INVALID_AMOUNT)


def _require_asset(selected_asset: AssetCode, *, requested_asset: AssetCode) -> None:
    if selected_asset is not requested_asset:
        raise InvalidAddressError(InvalidAddressReason.WRONG_ASSET, requested_asset)


def _find_parameter(parameters: UriParameters, name: str) -> str | None:
    values = [value for key, value in parameters if key == name]
    if len(values) > 1:
        raise InvalidAddressError(InvalidAddressReason.UNSUPPORTED_PARAMETER)
    return values[0] if values else None


def _parse_number(parameters: UriParameters, name: str, pattern: re.Pattern[str]) -> Decimal:
    """Return the value of a numeric parameter, or 0 if it is absent or empty."""
    value = _find_parameter(parameters, name) or "0"
    if not pattern.fullmatch(value):
        raise InvalidAddressError(InvalidAddressReason.INVALID_AMOUNT)
    return Decimal(value)


def _build_target(address: str, amount: Decimal, asset_code: AssetCode) -> PaymentTarget:
    amount = amount.normalize()
    is_in_range = re.fullmatch(AMOUNT_PATTERN, format_decimal(amount))
    if not is_in_range or round_down(amount, asset_code) != amount:
        raise InvalidAddressError(InvalidAddressReason.INVALID_AMOUNT)
    return PaymentTarget(address, amount if amount > 0 else None)
