from collections import Counter
from dataclasses import dataclass, replace

from canji.core.assets import AssetCode
from canji.integrations.chains.ethereum.node import EthereumNode, convert_from_base_units
from canji.integrations.chains.ethereum.transfers import list_transfers
from canji.integrations.chains.protocol import (
    AddressFilter,
    ChainDeposit,
    DepositScan,
    DepositState,
)

MAX_BLOCKS_PER_SCAN = 64


@dataclass(frozen=True)
class ChainHeights:
    finalized: int
    latest: int


@dataclass(frozen=True)
class EthereumScanner:
    node: EthereumNode
    hot_wallet_address: str
    start_block: int

    def scan_deposits(self, cursor: str | None, filter_addresses: AddressFilter) -> DepositScan:
        """Read each block when it is new, to show pending deposits, and again once finalized.

        Only the second read credits, so a reorganization between them is harmless. The cursor is
        "<next block to read as finalized>:<next block to read as new>".
        """
        self.node.verify_chain()
        heights = self._get_heights()
        next_final, next_new = map(int, (cursor or f"{self.start_block}:0").split(":"))
        final_numbers = range(next_final, heights.finalized + 1)[:MAX_BLOCKS_PER_SCAN]
        first_new = max(next_new, next_final, heights.finalized + 1)
        new_numbers = range(first_new, heights.latest + 1)[:MAX_BLOCKS_PER_SCAN]

        deposits = [
            deposit
            for block_number in (*final_numbers, *new_numbers)
            for deposit in self._list_deposits(block_number, heights, filter_addresses)
        ]
        return DepositScan(
            deposits, f"{next_final + len(final_numbers)}:{first_new + len(new_numbers)}"
        )

    def recheck_deposit(self, deposit: ChainDeposit) -> ChainDeposit:
        heights = self._get_heights()
        dropped_deposit = replace(deposit, state=DepositState.DROPPED, confirmation_count=0)
        receipt = self.node.find_receipt(deposit.transaction_hash)
        if receipt is None:
            is_in_mempool = self.node.has_transaction(deposit.transaction_hash)
            return replace(deposit, confirmation_count=0) if is_in_mempool else dropped_deposit
        if receipt.block_number > heights.finalized:
            confirmation_count = max(heights.latest - receipt.block_number + 1, 1)
            return replace(deposit, confirmation_count=confirmation_count)

        # In another block the same transaction can fail or pay another amount.
        deposits = self._list_deposits(receipt.block_number, heights, lambda _: {deposit.address})
        return next((final for final in deposits if final.key == deposit.key), dropped_deposit)

    def _get_heights(self) -> ChainHeights:
        return ChainHeights(
            self.node.get_block("finalized").number, self.node.get_block("latest").number
        )

    def _list_deposits(
        self, block_number: int, heights: ChainHeights, filter_addresses: AddressFilter
    ) -> list[ChainDeposit]:
        transfers = list_transfers(self.node, block_number)
        addresses = filter_addresses({transfer.recipient for transfer in transfers})
        # A log index changes in a reorganization, so a deposit is a transaction's total instead.
        totals = Counter[tuple[AssetCode, str, str]]()
        for transfer in transfers:
            if transfer.recipient in addresses and transfer.sender != self.hot_wallet_address:
                group = (transfer.asset_code, transfer.transaction_hash, transfer.recipient)
                totals[group] += transfer.base_units

        is_final = block_number <= heights.finalized
        return [
            ChainDeposit(
                key=f"{asset_code}:{transaction_hash}:{address}:{base_units}",
                asset_code=asset_code,
                address=address,
                amount=convert_from_base_units(base_units, asset_code),
                transaction_hash=transaction_hash,
                confirmation_count=heights.latest - block_number + 1,
                state=DepositState.FINAL if is_final else DepositState.PENDING,
            )
            for (asset_code, transaction_hash, address), base_units in totals.items()
        ]
