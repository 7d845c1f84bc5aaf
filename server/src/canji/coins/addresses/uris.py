"""Reads BIP-21, EIP-681 and Tron payment URIs."""

import re
from dataclasses import dataclass
from decimal import Decimal
from urllib.parse import parse_qsl

from canji.coins.addresses.errors import InvalidAddressError, InvalidAddressReason
from canji.coins.addresses.formats import Chain, normalize_address
from canji.core.assets import (
    AssetCode,
    ChainType,
    Network,
    get_decimals,
)
from canji.core.money import format_decimal, round_down
from canji.core.networks import (
    ASSET_NETWORKS,
    EVM_CHAIN_IDS,
    NETWORKS,
    AssetNetwork,
    list_asset_codes,
)
from canji.core.schemas import AMOUNT_PATTERN
from canji.core.settings import Settings

# The digit counts keep every value within the precision of the Decimal context.
BIP21_AMOUNT_PATTERN = re.compile(r"[0-9]{1,36}(\.[0-9]{0,20})?|\.[0-9]{1,20}")
EIP681_NUMBER_PATTERN = re.compile(rf"({BIP21_AMOUNT_PATTERN.pattern})([eE]\+?[0-9]{{1,2}})?")
AMOUNT_PARAMETER_NAMES = {"amount", "value", "uint256"}

UriParameters = list[tuple[str, str]]


@dataclass(frozen=True)
class PaymentTarget:
    address: str
    # amount is the amount that a URI requests, in the selected asset.
    amount: Decimal | None = None


def parse_uri(uri: str, asset: AssetNetwork, settings: Settings) -> PaymentTarget:
    """Raises address_invalid."""
    scheme, _, remainder = uri.partition(":")
    path, _, query = remainder.removeprefix("//").partition("?")
    network = _get_network(scheme.lower(), path, asset.asset_code, settings.chain_type)
    if network is not asset.network:
        is_same_asset = (asset.asset_code, network) in ASSET_NETWORKS
        detected_asset = asset.asset_code if is_same_asset else list_asset_codes(network)[0]
        raise InvalidAddressError(InvalidAddressReason.WRONG_NETWORK, detected_asset)
    if not path:
        raise InvalidAddressError(InvalidAddressReason.MISSING_ADDRESS)
    # A URI is not form data, so "+" is not a space.
    pairs = parse_qsl(query.replace("+", "%2B"), keep_blank_values=True)
    parameters = [(key.lower(), value) for key, value in pairs]
    if network in EVM_CHAIN_IDS:
        return _parse_eip681_uri(path, parameters, asset, settings)
    if network is Network.TRON:
        _require_token(parameters, asset)
    return _parse_bip21_uri(path, parameters, asset.asset_code, Chain(network, settings.chain_type))


def _get_network(scheme: str, path: str, asset_code: AssetCode, chain_type: ChainType) -> Network:
    """An EIP-681 chain id takes precedence over the scheme, which is "ethereum" for any chain."""
    if scheme == "lightning":
        raise InvalidAddressError(InvalidAddressReason.LIGHTNING)
    if scheme not in NETWORKS:
        raise InvalidAddressError(InvalidAddressReason.UNSUPPORTED_SCHEME)
    _, has_chain_id, chain_id = path.partition("/")[0].partition("@")
    if scheme not in EVM_CHAIN_IDS or not has_chain_id:
        return Network(scheme)
    for network, chain_ids in EVM_CHAIN_IDS.items():
        is_supported = network == scheme or (asset_code, network) in ASSET_NETWORKS
        if is_supported and chain_id == str(chain_ids[chain_type]):
            return network
    raise InvalidAddressError(InvalidAddressReason.UNSUPPORTED_CHAIN_ID)


def _require_token(parameters: UriParameters, asset: AssetNetwork) -> None:
    """A Tron URI has no standard. Unless it names the token, its amount can be in TRX."""
    token = _find_parameter(parameters, "token")
    if token is None:
        _reject_other_amounts(parameters)
    elif token != asset.contract and token.upper() != asset.asset_code:
        raise InvalidAddressError(InvalidAddressReason.WRONG_ASSET)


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
    path: str, parameters: UriParameters, asset: AssetNetwork, settings: Settings
) -> PaymentTarget:
    asset_code, chain = asset.asset_code, Chain(asset.network, settings.chain_type)
    target, _, function_name = re.sub(r"(?i)^pay-", "", path).partition("/")
    recipient = target.partition("@")[0]
    if _find_parameter(parameters, "data") is not None:
        raise InvalidAddressError(InvalidAddressReason.CONTRACT_CALL)

    if not function_name:
        amount = _parse_coin_amount(parameters, asset)
        return _build_target(normalize_address(recipient, chain), amount, asset_code)

    # In a function call, the address in the path is the contract and never the payee.
    usdt_contract = settings.get_asset_network(AssetCode.USDT, asset.network).get_contract()
    call = (recipient.lower(), function_name.lower())
    wei_count = _parse_number(parameters, "value", EIP681_NUMBER_PATTERN)
    if call != (usdt_contract.lower(), "transfer") or wei_count > 0:
        raise InvalidAddressError(InvalidAddressReason.CONTRACT_CALL)
    if asset_code is not AssetCode.USDT:
        raise InvalidAddressError(InvalidAddressReason.WRONG_ASSET, AssetCode.USDT)
    _reject_other_amounts(parameters, "value", "uint256")
    payee = _find_parameter(parameters, "address") or ""
    unit_count = _parse_number(parameters, "uint256", EIP681_NUMBER_PATTERN)
    amount = unit_count.scaleb(-asset.decimals)
    return _build_target(normalize_address(payee, chain), amount, asset_code)


def _parse_coin_amount(parameters: UriParameters, asset: AssetNetwork) -> Decimal:
    """Read EIP-681's value, in wei, or the amount in ETH that some wallets borrow from BIP-21."""
    _reject_other_amounts(parameters, "value", "amount")
    wei_count = _parse_number(parameters, "value", EIP681_NUMBER_PATTERN)
    value = wei_count.scaleb(-get_decimals(AssetCode.ETH))
    if value > 0 and asset.contract is not None:
        # On BNB Smart Chain the value is in BNB, which no customer holds.
        detected_asset = AssetCode.ETH if asset.network is Network.ETHEREUM else None
        raise InvalidAddressError(InvalidAddressReason.WRONG_ASSET, detected_asset)
    amount = _parse_number(parameters, "amount", BIP21_AMOUNT_PATTERN)
    # With a token selected, amount can be in either ETH or that token.
    if amount > 0 and (asset.contract is not None or value not in (0, amount)):
        raise InvalidAddressError(InvalidAddressReason.INVALID_AMOUNT)
    return value or amount


def _reject_other_amounts(parameters: UriParameters, *supported_names: str) -> None:
    """An amount in an unknown unit cannot be ignored, or the payer would not see the request."""
    unsupported_names = AMOUNT_PARAMETER_NAMES.difference(supported_names)
    if any(key in unsupported_names and value for key, value in parameters):
        raise InvalidAddressError(InvalidAddressReason.INVALID_AMOUNT)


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
