"""Validates a bare address and returns its canonical spelling."""

import re
from collections.abc import Collection
from dataclasses import dataclass

from btclib import base58, bech32
from btclib.b32 import power_of_2_base_conversion
from btclib.exceptions import BTClibValueError
from eth_utils.address import is_checksum_formatted_address, to_checksum_address

from canji.coins.addresses.errors import InvalidAddressError, InvalidAddressReason
from canji.core.assets import ChainType, Network
from canji.core.networks import EVM_CHAIN_IDS, list_asset_codes
from canji.core.tron_addresses import TRON_VERSION


@dataclass(frozen=True)
class Chain:
    network: Network
    type: ChainType


# These are the P2PKH and P2SH version bytes. Litecoin's legacy P2SH version (0x05) is left out,
# because such an address cannot be told from a Bitcoin one.
BASE58_VERSIONS: dict[Chain, tuple[int, ...]] = {
    Chain(Network.BITCOIN, ChainType.MAIN): (0x00, 0x05),
    Chain(Network.BITCOIN, ChainType.TEST): (0x6F, 0xC4),
    Chain(Network.BITCOIN, ChainType.REGTEST): (0x6F, 0xC4),
    Chain(Network.DASH, ChainType.MAIN): (0x4C, 0x10),
    Chain(Network.DASH, ChainType.TEST): (0x8C, 0x13),
    Chain(Network.DASH, ChainType.REGTEST): (0x8C, 0x13),
    Chain(Network.LITECOIN, ChainType.MAIN): (0x30, 0x32),
    Chain(Network.LITECOIN, ChainType.TEST): (0x6F, 0x3A),
    Chain(Network.LITECOIN, ChainType.REGTEST): (0x6F, 0x3A),
    **{Chain(Network.TRON, chain_type): (TRON_VERSION,) for chain_type in ChainType},
}
BASE58_PAYLOAD_LENGTH = 21

CHAIN_BY_BECH32_PREFIX = {
    "bc": Chain(Network.BITCOIN, ChainType.MAIN),
    "tb": Chain(Network.BITCOIN, ChainType.TEST),
    "bcrt": Chain(Network.BITCOIN, ChainType.REGTEST),
    "ltc": Chain(Network.LITECOIN, ChainType.MAIN),
    "tltc": Chain(Network.LITECOIN, ChainType.TEST),
    "rltc": Chain(Network.LITECOIN, ChainType.REGTEST),
}
# These are the version and program length of P2WPKH, P2WSH and P2TR. Anyone can spend any other
# witness output.
WITNESS_TYPES = {(0, 20), (0, 32), (1, 32)}


BASE58_PATTERN = re.compile(r"[0-9A-Za-z]{26,35}")
BECH32_PATTERN = re.compile(rf"(?ai)({'|'.join(CHAIN_BY_BECH32_PREFIX)})1[02-9a-z]{{39,}}")
ETHEREUM_PATTERN = re.compile(r"0[xX][0-9a-fA-F]{40}")
# The pattern matches Dash Platform, Litecoin MWEB, silent payments and ENS names.
UNSUPPORTED_PATTERN = re.compile(r"(?ai)(t?dash|ltcmweb|sp)1[0-9a-z]{39,}|.+\.eth")
LIGHTNING_PATTERN = re.compile(r"(?ai)(lnbc|lnurl|lno1)[0-9a-z]{39,}")


def normalize_address(text: str, chain: Chain) -> str:
    """Return text as EIP-55 or lower-case bech32, without whitespace. Raises address_invalid."""
    address = "".join(text.split())
    if ETHEREUM_PATTERN.fullmatch(address):
        return _normalize_ethereum_address(address, chain)
    if BECH32_PATTERN.fullmatch(address):
        return _normalize_bech32_address(address, chain)
    if BASE58_PATTERN.fullmatch(address):
        return _validate_base58_address(address, chain)
    if UNSUPPORTED_PATTERN.fullmatch(address):
        raise InvalidAddressError(InvalidAddressReason.UNSUPPORTED_ADDRESS_TYPE)
    if LIGHTNING_PATTERN.fullmatch(address):
        raise InvalidAddressError(InvalidAddressReason.LIGHTNING)
    raise InvalidAddressError(InvalidAddressReason.INVALID_FORMAT)


def contains_checksum(text: str, address: str) -> bool:
    """Whether text spells the canonical address in a form in which a typo would be detected."""
    if not ETHEREUM_PATTERN.fullmatch(address):
        return True
    return is_checksum_formatted_address(address) and address[2:] in re.sub(r"\W", "", text)


def _normalize_ethereum_address(text: str, chain: Chain) -> str:
    _require_chain(chain, [Chain(network, chain.type) for network in EVM_CHAIN_IDS])
    address = f"0x{text[2:]}"
    checksum_address = to_checksum_address(address)
    # An address in one letter case carries no checksum.
    if is_checksum_formatted_address(address) and address != checksum_address:
        raise InvalidAddressError(InvalidAddressReason.INVALID_CHECKSUM)
    if int(address, 16) == 0:
        raise InvalidAddressError(InvalidAddressReason.ZERO_ADDRESS)
    return checksum_address


def _normalize_bech32_address(address: str, chain: Chain) -> str:
    try:
        prefix, (version, *digits) = bech32.decode(address)
        program = power_of_2_base_conversion(digits, 5, 8, pad=False)
    except BTClibValueError as error:
        raise InvalidAddressError(InvalidAddressReason.INVALID_CHECKSUM) from error
    _require_chain(chain, [CHAIN_BY_BECH32_PREFIX[prefix]])
    if (version, len(program)) not in WITNESS_TYPES:
        raise InvalidAddressError(InvalidAddressReason.UNSUPPORTED_ADDRESS_TYPE)
    return address.lower()


def _validate_base58_address(address: str, chain: Chain) -> str:
    try:
        version, *key_hash = base58.decode(address, BASE58_PAYLOAD_LENGTH)
    except BTClibValueError as error:
        raise InvalidAddressError(InvalidAddressReason.INVALID_CHECKSUM) from error
    _require_chain(chain, [key for key, versions in BASE58_VERSIONS.items() if version in versions])
    if not any(key_hash):
        raise InvalidAddressError(InvalidAddressReason.ZERO_ADDRESS)
    return address


def _require_chain(expected: Chain, matching_chains: Collection[Chain]) -> None:
    if expected in matching_chains:
        return
    if not matching_chains:
        raise InvalidAddressError(InvalidAddressReason.WRONG_NETWORK)
    for chain in matching_chains:
        if chain.type is expected.type:
            detected_asset = list_asset_codes(chain.network)[0]
            raise InvalidAddressError(InvalidAddressReason.WRONG_NETWORK, detected_asset)
    raise InvalidAddressError(InvalidAddressReason.WRONG_CHAIN_TYPE)
