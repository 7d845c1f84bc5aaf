"""Reads the coin and token transfers of a range of blocks."""

from collections.abc import Iterator

from eth_utils.address import to_checksum_address
from pydantic import AliasChoices, Field

from canji.core.networks import AssetNetwork
from canji.integrations.chains.ethereum.node import EthereumNode, HexInteger, NodeModel
from canji.integrations.chains.rpc_client import RpcError
from canji.integrations.chains.token_abi import ADDRESS_HEX_LENGTH, TRANSFER_TOPIC
from canji.integrations.chains.transfers import Transfer

RPC_LIMIT_EXCEEDED = -32005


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
    # trace_address is the path from the transaction's top-level call to this one.
    trace_address: tuple[int, ...]
    transaction_hash: str | None = None
    error: str | None = None


class TransferLog(NodeModel):
    transaction_hash: str
    block_number: HexInteger
    topics: tuple[str, str, str]
    data: HexInteger


def list_transfers(node: EthereumNode, block_numbers: range) -> list[Transfer]:
    """A network whose own coin customers cannot hold is read from logs alone, with no trace."""
    transfers: list[Transfer] = []
    for asset in node.assets:
        if asset.contract is not None:
            transfers += _read_token_transfers(node, asset, block_numbers)
            continue
        for block_number in block_numbers:
            transfers += _read_coin_transfers(node, asset, block_number)
    return transfers


def _read_coin_transfers(
    node: EthereumNode, coin: AssetNetwork, block_number: int
) -> Iterator[Transfer]:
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
                asset=coin,
                transaction_hash=trace.transaction_hash,
                block_number=block_number,
                sender=to_checksum_address(action.sender),
                recipient=to_checksum_address(action.recipient),
                base_units=action.value,
            )


def _read_token_transfers(
    node: EthereumNode, token: AssetNetwork, block_numbers: range
) -> Iterator[Transfer]:
    for log in _fetch_logs(node, token, block_numbers):
        sender, recipient = (
            to_checksum_address(topic[-ADDRESS_HEX_LENGTH:]) for topic in log.topics[1:]
        )
        yield Transfer(
            asset=token,
            transaction_hash=log.transaction_hash,
            block_number=log.block_number,
            sender=sender,
            recipient=recipient,
            base_units=log.data,
        )


def _fetch_logs(node: EthereumNode, token: AssetNetwork, block_numbers: range) -> list[TransferLog]:
    """Halve a range that is over the node's limit, which a retry of it would exceed again."""
    log_filter = {
        "fromBlock": hex(block_numbers[0]),
        "toBlock": hex(block_numbers[-1]),
        "address": token.contract,
        "topics": [TRANSFER_TOPIC.to_0x_hex()],
    }
    try:
        return node.client.call_method("eth_getLogs", log_filter, result_type=list[TransferLog])
    except RpcError as error:
        if error.code != RPC_LIMIT_EXCEEDED or len(block_numbers) == 1:
            raise
    middle_index = len(block_numbers) // 2
    return [
        *_fetch_logs(node, token, block_numbers[:middle_index]),
        *_fetch_logs(node, token, block_numbers[middle_index:]),
    ]
