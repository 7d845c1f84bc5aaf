"""Decides the state of a signed payment. A wrong CONFLICTED would pay the recipient twice."""

from collections.abc import Collection
from dataclasses import dataclass
from decimal import Decimal

from canji.integrations.chains.bitcoin.node import BitcoinNode, Outpoint, WalletTransaction
from canji.integrations.chains.protocol import (
    ChainPayment,
    SendState,
    SendStatus,
    SignedTransaction,
)


@dataclass(frozen=True)
class BitcoinSendTracker:
    node: BitcoinNode
    required_confirmations: int

    def query_transaction(
        self, transaction: SignedTransaction, rival_hashes: Collection[str] = ()
    ) -> SendStatus:
        inputs = self.node.decode_transaction(transaction.payload.hex()).vin
        version = self._find_current_version(transaction.transaction_hash)
        if version is None:
            # The wallet tracks no conflicts for a transaction that its mempool never accepted.
            if not any(self._is_unspendable(outpoint) for outpoint in inputs):
                return SendStatus(SendState.NOT_FOUND)
        elif not self._has_final_conflict(version):
            return self._get_status(version)

        # An unknown spender of an input can be a replacement that has paid the recipient.
        is_proven = any(self._spends_input(txid, inputs) for txid in rival_hashes) or any(
            self._has_final_conflict(self.node.get_transaction(parent.txid)) for parent in inputs
        )
        return SendStatus(SendState.CONFLICTED if is_proven else SendState.UNDETERMINED)

    def find_payment_fee(self, payment: ChainPayment, transaction_hash: str) -> Decimal | None:
        transaction = self.node.find_transaction(transaction_hash)
        if transaction is None or transaction.confirmations < self.required_confirmations:
            return None
        is_match = any(
            entry.is_outgoing
            and (entry.address, -entry.amount) == (payment.address, payment.amount)
            for entry in transaction.details
        )
        return -transaction.fee if is_match else None

    def _get_status(self, transaction: WalletTransaction) -> SendStatus:
        if transaction.confirmations >= self.required_confirmations:
            return SendStatus(SendState.CONFIRMED, -transaction.fee, transaction.txid)
        if transaction.confirmations != 0 or self.node.is_in_mempool(transaction.txid):
            return SendStatus(SendState.PENDING, current_hash=transaction.txid)
        return SendStatus(SendState.NOT_FOUND)

    def _find_current_version(self, txid: str) -> WalletTransaction | None:
        """Follow txid to its malleated copy or bumpfee replacement, which pay the same outputs."""
        transaction = self.node.find_transaction(txid)
        if transaction is None or transaction.confirmations > 0 or self.node.is_in_mempool(txid):
            return transaction
        replacement_txid = self._find_malleated_txid(transaction) or transaction.replaced_by_txid
        if replacement_txid is None:
            return transaction
        return self._find_current_version(replacement_txid)

    def _find_malleated_txid(self, transaction: WalletTransaction) -> str | None:
        """Return the mined conflict that differs from transaction only in its signatures."""
        fields = self.node.decode_transaction(transaction.hex)
        for txid in transaction.walletconflicts:
            conflict = self.node.get_transaction(txid)
            if conflict.confirmations > 0 and self.node.decode_transaction(conflict.hex) == fields:
                return txid
        return None

    def _spends_input(self, txid: str, inputs: list[Outpoint]) -> bool:
        """Whether a final version of txid spends one of inputs."""
        rival = self._find_current_version(txid)
        if rival is None or rival.confirmations < self.required_confirmations:
            return False
        return not set(inputs).isdisjoint(self.node.decode_transaction(rival.hex).vin)

    def _has_final_conflict(self, transaction: WalletTransaction) -> bool:
        return -transaction.confirmations >= self.required_confirmations

    def _is_unspendable(self, outpoint: Outpoint) -> bool:
        """Whether a final transaction spent outpoint, or conflicts with the one that created it."""
        parent = self.node.get_transaction(outpoint.txid)
        if parent.confirmations < self.required_confirmations:
            return self._has_final_conflict(parent)
        if self.node.is_unspent(outpoint):
            return False

        # The spender is final unless it is one of the wallet's recently mined transactions.
        recent_entries = self.node.list_recent_entries(self.required_confirmations - 1)
        return not any(
            outpoint in self.node.decode_transaction(self.node.get_transaction(entry.txid).hex).vin
            for entry in recent_entries
            if entry.is_outgoing and entry.confirmations >= 0
        )
