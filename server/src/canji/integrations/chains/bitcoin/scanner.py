from dataclasses import dataclass, replace

from canji.core.networks import AssetNetwork
from canji.integrations.chains.bitcoin.node import BitcoinNode, EntryDetails
from canji.integrations.chains.protocol import (
    AddressFilter,
    ChainDeposit,
    DepositScan,
    DepositState,
    build_deposit_key,
)

# These categories are a payment, a mature mining reward, a mature Litecoin MWEB peg-out and a Dash
# Platform withdrawal. A deposit stays pending while it is "immature" or has a category that is not
# known here.
SPENDABLE_CATEGORIES = ("receive", "generate", "hogex", "platform-transfer")


@dataclass(frozen=True)
class BitcoinScanner:
    node: BitcoinNode
    asset: AssetNetwork
    required_confirmations: int

    def scan_deposits(self, cursor: str | None, filter_addresses: AddressFilter) -> DepositScan:
        """The cursor is the hash of the newest block whose deposits are final."""
        self.node.verify_chain()
        block_time = self.node.get_best_block_time()
        entries = self.node.list_entries(cursor, self.required_confirmations)
        own_txids = {entry.txid for entry in entries.transactions if entry.is_outgoing}
        outputs = [
            entry
            for entry in entries.transactions
            if entry.is_incoming_output and entry.txid not in own_txids
        ]
        addresses = filter_addresses({entry.address for entry in outputs if entry.address})
        deposits = [
            ChainDeposit(
                key=self._build_key(entry.txid, entry),
                asset_code=self.asset.asset_code,
                network=self.asset.network,
                address=entry.address,
                amount=entry.amount,
                transaction_hash=entry.txid,
                confirmation_count=entry.confirmations,
                state=self._get_state(entry.txid, entry.confirmations, entry.category),
            )
            for entry in outputs
            if entry.address is not None and entry.address in addresses
        ]
        return DepositScan(
            [deposit for deposit in deposits if deposit.state is not DepositState.DROPPED],
            entries.lastblock,
            block_time,
        )

    def recheck_deposit(self, deposit: ChainDeposit) -> ChainDeposit:
        txid = deposit.transaction_hash
        transaction = self.node.get_transaction(txid)
        state = DepositState.DROPPED
        for entry in transaction.details:
            if entry.is_incoming_output and self._build_key(txid, entry) == deposit.key:
                state = self._get_state(txid, transaction.confirmations, entry.category)
        return replace(deposit, state=state, confirmation_count=max(transaction.confirmations, 0))

    def is_node_behind(self, cursor: str) -> bool:
        """cursor follows a node backwards, so it proves nothing. A node fetches headers first."""
        info = self.node.get_chain_info()
        return info.blocks < info.headers

    def _build_key(self, txid: str, entry: EntryDetails) -> str:
        return build_deposit_key(self.asset, txid, str(entry.vout))

    def _get_state(self, txid: str, confirmations: int, category: str) -> DepositState:
        if confirmations >= self.required_confirmations and category in SPENDABLE_CATEGORIES:
            return DepositState.FINAL
        if confirmations > 0 or self.node.is_in_mempool(txid):
            return DepositState.PENDING
        # The transaction also leaves the mempool if it was mined after confirmations was read.
        is_mined = self.node.get_transaction(txid).confirmations > 0
        return DepositState.PENDING if is_mined else DepositState.DROPPED
