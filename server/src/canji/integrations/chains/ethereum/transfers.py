"""Reads the ETH and USDT transfers of a block."""

from collections.abc import Iterator
from dataclasses import dataclass

from eth_utils.abi import event_signature_to_log_topic
from eth_utils.address import to_checksum_address
from eth_utils.hexadecimal import encode_hex
from pydantic import AliasChoices, Field

from canji.core.assets import AssetCode
from canji.integrations.chains.ethereum.node import EthereumNode, HexInteger, NodeModel

TRANSFER_TOPIC = encode_hex(event_signature_to_log_topic("Transfer(address,address,uint256)"))
ADDRESS_HEX_LENGTH = 40


@dataclass(frozen=True)
class Transfer:
    asset_code: AssetCode
    transaction_hash: str
    sender: str
    recipient: str
    base_units: int


class TraceAction(NodeModel):
    """A call, or under the second alias of each field a self-destruct."""

    call_type: str = "call"
    sender: str | None = Field(default=None, validation_alias=AliasChoices("from", "address"))
    recipient: str | None = Field(
        default=None, validation_alias=AliasChoices("to", "refundAddress")
    )
    value: HexInteger = Field(default=0, validation_alias=AliasChoices("value", "balance"))


class Trace(NodeModel):
    action: TraceAction
    # The path from the transaction's top-level call to this one.
    trace_address: tuple[int, ...]
    transaction_hash: str | None = None
    error: str | None = None


class TransferLog(NodeModel):
    transaction_hash: str
    topics: tuple[str, str, str]
    data: HexInteger


def list_transfers(node: EthereumNode, block_number: int) -> list[Transfer]:
    transfers = [
        *_read_eth_transfers(node, block_number),
        *_read_usdt_transfers(node, block_number),
    ]
    return [transfer for transfer in transfers if transfer.base_units > 0]


def _read_eth_transfers(node: EthereumNode, block_number: int) -> Iterator[Transfer]:
    """Traces include the ETH that contracts send, which a block's transactions do not show.

    trace_block is flat. The nested output of callTracer can exceed Python's recursion limit, so
    one deeply nested transaction would stop the scan at its block.
    """
    traces = node.client.call_method("trace_block", hex(block_number), result_type=list[Trace])
    reverted_calls = set()
    for trace in traces:
        # A parent precedes its children, and its failure undoes them.
        parent_call = (trace.transaction_hash, trace.trace_address[:-1])
        if trace.error is not None or parent_call in reverted_calls:
            reverted_calls.add((trace.transaction_hash, trace.trace_address))
            continue

        action = trace.action
        # A delegatecall repeats its parent's value without moving it.
        if action.call_type != "call" or action.value == 0:
            continue
        if trace.transaction_hash and action.sender and action.recipient:
            yield Transfer(
                AssetCode.ETH,
                trace.transaction_hash,
                to_checksum_address(action.sender),
                to_checksum_address(action.recipient),
                action.value,
            )


def _read_usdt_transfers(node: EthereumNode, block_number: int) -> Iterator[Transfer]:
    log_filter = {
        "fromBlock": hex(block_number),
        "toBlock": hex(block_number),
        "address": node.usdt_contract,
        "topics": [TRANSFER_TOPIC],
    }
    for log in node.client.call_method("eth_getLogs", log_filter, result_type=list[TransferLog]):
        sender, recipient = (
            to_checksum_address(topic[-ADDRESS_HEX_LENGTH:]) for topic in log.topics[1:]
        )
        yield Transfer(AssetCode.USDT, log.transaction_hash, sender, recipient, log.data)
