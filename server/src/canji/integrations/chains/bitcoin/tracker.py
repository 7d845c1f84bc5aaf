"""Decides the state of a signed payment. A wrong CONFLICTED would pay the recipient twice."""

from dataclasses import dataclass

from canji.integrations.chains.bitcoin.node import BitcoinNode, Outpoint, WalletTransaction
from canji.integrations.chains.protocol import SendState, SendStatus, SignedTransaction


@dataclass(frozen=True)
class BitcoinSendTracker:
    node: BitcoinNode
    required_confirmations: int

    def query_transaction(self, transaction: SignedTransaction) -> SendStatus:
        wallet_transaction = self.node.find_transaction(transaction.transaction_hash)
        if wallet_transaction is not None:
            return self._get_status(transaction.transaction_hash, wallet_transaction)

        # The wallet tracks no conflicts for a transaction that its mempool never accepted.
        inputs = self.node.decode_transaction(transaction.payload.hex()).vin
        is_conflicted = any(self._is_unspendable(outpoint) for outpoint in inputs)
        return SendStatus(SendState.CONFLICTED if is_conflicted else SendState.NOT_FOUND)

    def _get_status(self, txid: str, transaction: WalletTransaction) -> SendStatus:
        if transaction.confirmations >= self.required_confirmations:
            return SendStatus(SendState.CONFIRMED, -transaction.fee)
        if transaction.confirmations > 0 or self.node.is_in_mempool(txid):
            return SendStatus(SendState.PENDING)

        # A malleated copy, or the operator's bumpfee, pays the same recipient under another txid.
        replacement_txid = self._find_malleated_txid(transaction) or transaction.replaced_by_txid
        if replacement_txid is not None:
            return self._get_status(replacement_txid, self.node.get_transaction(replacement_txid))
        if transaction.confirmations == 0:
            return SendStatus(SendState.NOT_FOUND)
        is_conflict_final = -transaction.confirmations >= self.required_confirmations
        return SendStatus(SendState.CONFLICTED if is_conflict_final else SendState.PENDING)

    def _find_malleated_txid(self, transaction: WalletTransaction) -> str | None:
        """Return the mined conflict that differs from transaction only in its signatures."""
        fields = self.node.decode_transaction(transaction.hex)
        for txid in transaction.walletconflicts:
            conflict = self.node.get_transaction(txid)
            if conflict.confirmations > 0 and self.node.decode_transaction(conflict.hex) == fields:
                return txid
        return None

    def _is_unspendable(self, outpoint: Outpoint) -> bool:
        """Whether a final transaction spent outpoint, or conflicts with the one that created it."""
        parent_confirmations = self.node.get_transaction(outpoint.txid).confirmations
        if parent_confirmations < self.required_confirmations:
            return -parent_confirmations >= self.required_confirmations
        if self.node.is_unspent(outpoint):
            return False

        # The spender is final unless it is one of the wallet's recently mined transactions.
        recent_entries = self.node.list_recent_entries(self.required_confirmations - 1)
        return not any(
            outpoint in self.node.decode_transaction(self.node.get_transaction(entry.txid).hex).vin
            for entry in recent_entries
            if entry.category == "send" and entry.confirmations >= 0
        )
