from dataclasses import replace
from datetime import UTC, datetime

from canji.core.assets import Network
from canji.integrations.chains.ethereum.node import EthereumNode
from canji.integrations.chains.ethereum.transfers import list_transfers
from canji.integrations.chains.protocol import (
    AddressFilter,
    ChainDeposit,
    DepositScan,
    DepositState,
)
from canji.integrations.chains.transfers import ChainHeights, DepositBuilder

# One scan reads about 13 minutes of Ethereum, whose blocks are each traced, and 4 of BNB Smart
# Chain.
MAX_BLOCKS_PER_SCAN = {Network.ETHEREUM: 64, Network.BSC: 500}


class EthereumScanner:
    def __init__(self, node: EthereumNode, hot_wallet_address: str, start_block: int) -> None:
        self._node = node
        self._builder = DepositBuilder(hot_wallet_address, node.is_blacklisted)
        self._start_block = start_block

    def scan_deposits(self, cursor: str | None, filter_addresses: AddressFilter) -> DepositScan:
        """Read each block when it is new, to show pending deposits, and again once finalized.

        Only the second read credits, so a reorganization between them is harmless. The cursor is
        "<next block to read as finalized>:<next block to read as new>".
        """
        self._node.verify_tokens()
        heights = self._get_heights()
        max_block_count = MAX_BLOCKS_PER_SCAN[self._node.network]
        next_final, next_new = map(int, (cursor or f"{self._start_block}:0").split(":"))
        final_numbers = range(next_final, heights.finalized + 1)[:max_block_count]
        first_new = max(next_new, next_final, heights.finalized + 1)
        new_numbers = range(first_new, heights.latest + 1)[:max_block_count]

        deposits = [
            *self._list_deposits(final_numbers, heights, filter_addresses),
            *self._list_deposits(new_numbers, heights, filter_addresses),
        ]
        next_final += len(final_numbers)
        last_block = self._node.get_block(min(next_final - 1, heights.finalized))
        return DepositScan(
            deposits,
            cursor=f"{next_final}:{first_new + len(new_numbers)}",
            block_time=datetime.fromtimestamp(last_block.timestamp, UTC),
            has_backlog=next_final <= heights.finalized,
        )

    def recheck_deposit(self, deposit: ChainDeposit) -> ChainDeposit:
        heights = self._get_heights()
        dropped_deposit = replace(deposit, state=DepositState.DROPPED, confirmation_count=0)
        receipt = self._node.find_receipt(deposit.transaction_hash)
        if receipt is None:
            is_in_mempool = self._node.find_transaction(deposit.transaction_hash) is not None
            return replace(deposit, confirmation_count=0) if is_in_mempool else dropped_deposit
        if receipt.block_number > heights.finalized:
            confirmation_count = max(heights.latest - receipt.block_number + 1, 1)
            return replace(deposit, confirmation_count=confirmation_count)

        # In another block the same transaction can fail or pay another amount.
        block_numbers = range(receipt.block_number, receipt.block_number + 1)
        deposits = self._list_deposits(block_numbers, heights, lambda _: {deposit.address})
        return next((final for final in deposits if final.key == deposit.key), dropped_deposit)

    def is_node_behind(self, cursor: str) -> bool:
        next_final = int(cursor.partition(":")[0])
        has_scanned = next_final > self._start_block
        return has_scanned and self._node.get_block("finalized").number < next_final - 1

    def _get_heights(self) -> ChainHeights:
        return ChainHeights(
            self._node.get_block("finalized").number, self._node.get_block("latest").number
        )

    def _list_deposits(
        self, block_numbers: range, heights: ChainHeights, filter_addresses: AddressFilter
    ) -> list[ChainDeposit]:
        if not block_numbers:
            return []
        transfers = list_transfers(self._node, block_numbers)
        return self._builder.build_deposits(transfers, heights, filter_addresses)
