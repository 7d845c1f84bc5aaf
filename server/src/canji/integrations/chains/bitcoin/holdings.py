"""Sums a wallet's final outputs.

getbalances does not suit: it includes deposits from their first confirmation, before they are
credited, and each client treats the change of a payment outside the mempool differently.
"""

from collections.abc import Collection
from dataclasses import dataclass
from decimal import Decimal

from canji.core.assets import AssetCode, LedgerAssetCode
from canji.core.money import ZERO
from canji.integrations.chains.bitcoin.node import BitcoinNode, Outpoint, WalletEntry
from canji.integrations.chains.protocol import ChainBalance
from canji.integrations.provider import ProviderError


class UnspentOutput(Outpoint, frozen=True):
    amount: Decimal


@dataclass(frozen=True)
class BitcoinHoldings:
    node: BitcoinNode
    asset_code: AssetCode
    required_confirmations: int

    def fetch_balances(
        self, deposit_addresses: Collection[str]
    ) -> dict[LedgerAssetCode, ChainBalance]:
        """The wallet knows its addresses. Raises ProviderError if a block arrives meanwhile."""
        self.node.verify_chain()
        block_hash = self.node.get_best_block_hash()
        # Outputs are listed before payments, so a payment made in between hides none of them.
        amounts = self._list_unspent_amounts()
        payments = self._list_unconfirmed_payments()
        for outpoint in self._list_reserved_outpoints(payments) - amounts.keys():
            amounts[outpoint] = self._get_final_amount(outpoint)
        outflow = self._sum_outflow(payments)
        if self.node.get_best_block_hash() != block_hash:
            raise ProviderError(f"block_hash={block_hash} was superseded during the balance read")
        return {self.asset_code: ChainBalance(sum(amounts.values(), ZERO) - outflow, outflow)}

    def fetch_spendable_amounts(self) -> dict[LedgerAssetCode, Decimal]:
        return {self.asset_code: self.node.client.call_method("getbalance", result_type=Decimal)}

    def _list_unspent_amounts(self) -> dict[Outpoint, Decimal]:
        outputs = self.node.client.call_method(
            "listunspent", self.required_confirmations, result_type=list[UnspentOutput]
        )
        return {Outpoint(txid=output.txid, vout=output.vout): output.amount for output in outputs}

    def _list_unconfirmed_payments(self) -> list[WalletEntry]:
        """List every entry of the wallet's own transactions that are not final."""
        entries = self.node.list_recent_entries(self.required_confirmations - 1)
        own_txids = {entry.txid for entry in entries if entry.is_outgoing}
        return [entry for entry in entries if entry.txid in own_txids and entry.confirmations >= 0]

    def _list_reserved_outpoints(self, payments: list[WalletEntry]) -> set[Outpoint]:
        """List what listunspent omits: the inputs of payments, and outputs under lockunspent."""
        outpoints = set(self.node.client.call_method("listlockunspent", result_type=list[Outpoint]))
        for txid in {entry.txid for entry in payments}:
            outpoints.update(self.node.decode_transaction(self.node.get_transaction(txid).hex).vin)
        return outpoints

    def _get_final_amount(self, outpoint: Outpoint) -> Decimal:
        parent = self.node.find_transaction(outpoint.txid)
        if parent is None or parent.confirmations < self.required_confirmations:
            return ZERO
        return self.node.decode_transaction(parent.hex).vout[outpoint.vout].value or ZERO

    def _sum_outflow(self, payments: list[WalletEntry]) -> Decimal:
        """A payment to the wallet itself has a send and a receive entry, which cancel."""
        amounts = (
            entry.amount
            for entry in payments
            if entry.confirmations > 0 or self.node.is_in_mempool(entry.txid)
        )
        return -sum(amounts, ZERO)
