from dataclasses import dataclass, replace

from canji.core.assets import AssetCode
from canji.integrations.chains.bitcoin.node import BitcoinNode
from canji.integrations.chains.protocol import (
    AddressFilter,
    ChainDeposit,
    DepositScan,
    DepositState,
)

COINBASE_MATURITY = 100


@dataclass(frozen=True)
class BitcoinScanner:
    node: BitcoinNode
    asset_code: AssetCode
    required_confirmations: int

    def scan_deposits(self, cursor: str | None, filter_addresses: AddressFilter) -> DepositScan:
        """The cursor is the hash of the newest block whose deposits are final."""
        self.node.verify_chain()
        entries = self.node.list_entries(cursor, self.required_confirmations)
        own_txids = {entry.txid for entry in entries.transactions if entry.category == "send"}
        addresses = filter_addresses(
            {entry.address for entry in entries.transactions if entry.address}
        )
        deposits = [
            ChainDeposit(
                key=f"{self.asset_code}:{entry.txid}:{entry.vout}",
                asset_code=self.asset_code,
                address=entry.address,
                amount=entry.amount,
                transaction_hash=entry.txid,
                confirmation_count=entry.confirmations,
                state=self._get_state(
                    entry.txid, entry.confirmations, is_coinbase=entry.category != "receive"
                ),
            )
            for entry in entries.transactions
            if entry.address is not None and entry.address in addresses
            if entry.txid not in own_txids and entry.amount > 0
        ]
        return DepositScan(
            [deposit for deposit in deposits if deposit.state is not DepositState.DROPPED],
            entries.lastblock,
        )

    def recheck_deposit(self, deposit: ChainDeposit) -> ChainDeposit:
        transaction = self.node.get_transaction(deposit.transaction_hash)
        state = self._get_state(
            deposit.transaction_hash, transaction.confirmations, is_coinbase=transaction.generated
        )
        return replace(deposit, state=state, confirmation_count=max(transaction.confirmations, 0))

    def _get_state(self, txid: str, confirmations: int, *, is_coinbase: bool) -> DepositState:
        if confirmations >= (COINBASE_MATURITY if is_coinbase else self.required_confirmations):
            return DepositState.FINAL
        if confirmations > 0 or self.node.is_in_mempool(txid):
            return DepositState.PENDING
        # The transaction also leaves the mempool if it was mined after confirmations was read.
        is_mined = self.node.get_transaction(txid).confirmations > 0
        return DepositState.PENDING if is_mined else DepositState.DROPPED
