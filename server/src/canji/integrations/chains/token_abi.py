"""The token calls and event that Ethereum, BNB Smart Chain and Tron share."""

from eth_abi.abi import encode
from eth_utils.abi import event_signature_to_log_topic, function_signature_to_4byte_selector
from hexbytes import HexBytes

from canji.core.networks import AssetNetwork
from canji.integrations.provider import ProviderError

TRANSFER_TOPIC = HexBytes(event_signature_to_log_topic("Transfer(address,address,uint256)"))
# An address is the end of a 32-byte topic.
ADDRESS_HEX_LENGTH = 40


def encode_call(function_name: str, types: list[str], arguments: list[object]) -> HexBytes:
    selector = function_signature_to_4byte_selector(f"{function_name}({','.join(types)})")
    return HexBytes(selector + encode(types, arguments))


def encode_transfer(recipient: str | bytes, base_units: int) -> HexBytes:
    return encode_call("transfer", ["address", "uint256"], [recipient, base_units])


def encode_balance_query(owner: str | bytes) -> HexBytes:
    return encode_call("balanceOf", ["address"], [owner])


def encode_blacklist_query(owner: str | bytes) -> HexBytes:
    return encode_call("isBlackListed", ["address"], [owner])


def encode_decimals_query() -> HexBytes:
    return encode_call("decimals", [], [])


def require_decimals(token: AssetNetwork, decimals: int) -> None:
    """Raises ProviderError. With other decimals, every amount would be off by a power of ten."""
    if decimals != token.decimals:
        raise ProviderError(
            f"contract={token.contract} has decimals={decimals}, expected {token.decimals}"
        )
