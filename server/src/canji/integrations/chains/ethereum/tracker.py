"""Decides the state of a signed transaction. A wrong CONFLICTED would pay the recipient twice."""

from collections.abc import Collection
from dataclasses import dataclass
from decimal import Decimal

from canji.core.networks import NETWORKS
from canji.integrations.chains.ethereum.cancellations import select_candidate, sign_cancellations
from canji.integrations.chains.ethereum.node import EthereumNode, Receipt
from canji.integrations.chains.ethereum.signer import (
    EthereumSigner,
    TransactionFields,
    build_call,
    decode_transaction,
)
from canji.integrations.chains.protocol import (
    ChainPayment,
    SendState,
    SendStatus,
    SignedTransaction,
)


@dataclass(frozen=True)
class EthereumSendTracker:
    node: EthereumNode
    signer: EthereumSigner
    hot_wallet_address: str

    def query_transaction(
        self, transaction: SignedTransaction, rival_hashes: Collection[str] = ()
    ) -> SendStatus:
        self.node.verify_chain()
        # The nonce is read first, so the receipt that used it is final by the time it is read.
        fields = decode_transaction(transaction)
        is_nonce_final = fields.nonce < self.node.get_next_nonce(fields.sender, "finalized")

        if receipt := self.node.find_receipt(transaction.transaction_hash):
            state = SendState.CONFIRMED if receipt.status == 1 else SendState.REVERTED
            return self._get_mined_status(receipt, state)
        for cancellation in sign_cancellations(self.signer, transaction):
            if receipt := self.node.find_receipt(cancellation.transaction_hash):
                return self._get_mined_status(receipt, SendState.CONFLICTED)
        if is_nonce_final:
            # A node that lags, or has pruned its index, returns null for a mined transaction.
            other_hashes = set(rival_hashes) - {transaction.transaction_hash}
            is_proven = any(self._has_used_nonce(other, fields) for other in other_hashes)
            return SendStatus(SendState.CONFLICTED if is_proven else SendState.UNDETERMINED)

        candidate = select_candidate(self.signer, transaction)
        is_in_mempool = self.node.find_transaction(candidate.transaction_hash) is not None
        return SendStatus(SendState.PENDING if is_in_mempool else SendState.NOT_FOUND)

    def find_payment_fee(self, payment: ChainPayment, transaction_hash: str) -> Decimal | None:
        self.node.verify_chain()
        receipt = self._find_final_receipt(transaction_hash)
        mined = self.node.find_transaction(transaction_hash)
        if receipt is None or mined is None or receipt.status != 1:
            return None
        expected_call = build_call(payment.asset, payment.address, payment.base_units)
        is_match = (mined.to, mined.value, mined.data) == expected_call
        return (
            self._get_fee(receipt) if is_match and mined.sender == self.hot_wallet_address else None
        )

    def _get_mined_status(self, receipt: Receipt, final_state: SendState) -> SendStatus:
        if not self._is_final(receipt):
            return SendStatus(SendState.PENDING)
        return SendStatus(final_state, self._get_fee(receipt))

    def _has_used_nonce(self, rival_hash: str, fields: TransactionFields) -> bool:
        if self._find_final_receipt(rival_hash) is None:
            return False
        rival = self.node.find_transaction(rival_hash)
        return rival is not None and (rival.sender, rival.nonce) == (fields.sender, fields.nonce)

    def _find_final_receipt(self, transaction_hash: str) -> Receipt | None:
        receipt = self.node.find_receipt(transaction_hash)
        return receipt if receipt is not None and self._is_final(receipt) else None

    def _is_final(self, receipt: Receipt) -> bool:
        return receipt.block_number <= self.node.get_block("finalized").number

    def _get_fee(self, receipt: Receipt) -> Decimal:
        wei_count = receipt.gas_used * receipt.effective_gas_price
        return NETWORKS[self.node.network].convert_fee(wei_count)
