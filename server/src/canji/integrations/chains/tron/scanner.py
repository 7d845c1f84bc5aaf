from collections.abc import Iterator
from datetime import UTC, datetime

from canji.core.networks import AssetNetwork
from canji.core.tron_addresses import decode_key_hash, encode_tron_address
from canji.integrations.chains.protocol import AddressFilter, ChainDeposit, DepositScan
from canji.integrations.chains.token_abi import ADDRESS_HEX_LENGTH, TRANSFER_TOPIC
from canji.integrations.chains.transfers import ChainHeights, DepositBuilder, Transfer
from canji.integrations.chains.tron.node import Receipt, TronNode

# MAX_BLOCKS_PER_SCAN is five minutes of the chain.
MAX_BLOCKS_PER_SCAN = 100


def read_transfers(receipt: Receipt, token: AssetNetwork) -> Iterator[Transfer]:
    """Trust the logs: Tether's transfer returns false, and another contract can be the caller."""
    if not receipt.is_success:
        return
    contract_hex = decode_key_hash(token.get_contract()).hex()
    for log in receipt.log:
        if log.address != contract_hex or log.topics[:1] != [TRANSFER_TOPIC.hex()]:
            continue
        sender, recipient = (
            encode_tron_address(bytes.fromhex(topic[-ADDRESS_HEX_LENGTH:]))
            for topic in log.topics[1:]
        )
        yield Transfer(
            asset=token,
            transaction_hash=receipt.id,
            block_number=receipt.block_number,
            sender=sender,
            recipient=recipient,
            base_units=int(log.data, 16),
        )


class TronScanner:
    def __init__(self, node: TronNode, hot_wallet_address: str, start_block: int) -> None:
        self._node = node
        self._builder = DepositBuilder(hot_wallet_address, node.head.is_blacklisted)
        # Block 0 has transactions but no receipts.
        self._start_block = max(start_block, 1)

    def scan_deposits(self, cursor: str | None, filter_addresses: AddressFilter) -> DepositScan:
        """Read only solidified blocks, so no deposit is PENDING. The cursor is the next number."""
        self._node.verify_token()
        view = self._node.solidified
        block = view.get_newest_block()
        heights = ChainHeights(
            finalized=block.number, latest=self._node.head.get_newest_block().number
        )
        first_number = int(cursor or self._start_block)
        numbers = range(first_number, heights.finalized + 1)[:MAX_BLOCKS_PER_SCAN]

        transfers: list[Transfer] = []
        for number in numbers:
            block = view.get_block(number, include_transactions=True)
            for receipt in view.list_receipts(block):
                transfers += read_transfers(receipt, self._node.token)
        return DepositScan(
            self._builder.build_deposits(transfers, heights, filter_addresses),
            cursor=str(first_number + len(numbers)),
            block_time=datetime.fromtimestamp(block.timestamp // 1_000, UTC),
            has_backlog=block.number < heights.finalized,
        )

    def recheck_deposit(self, deposit: ChainDeposit) -> ChainDeposit:
        """A deposit in a solidified block never changes."""
        return deposit

    def is_node_behind(self, cursor: str) -> bool:
        has_scanned = int(cursor) > self._start_block
        return has_scanned and self._node.solidified.get_newest_block().number < int(cursor) - 1
