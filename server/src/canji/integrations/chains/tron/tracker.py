"""Decides the state of a signed transaction. A wrong CONFLICTED would pay the recipient twice."""

from bisect import bisect_left
from collections.abc import Collection
from dataclasses import dataclass
from decimal import Decimal

from canji.core.assets import Network
from canji.core.networks import NETWORKS
from canji.integrations.chains.protocol import (
    ChainPayment,
    SendState,
    SendStatus,
    SignedTransaction,
)
from canji.integrations.chains.tron.messages import (
    REFERENCE_HASH_BYTES,
    RawData,
    Transaction,
    TriggerSmartContract,
)
from canji.integrations.chains.tron.node import BLOCK_INTERVAL_MS, Block, Receipt, TronNode
from canji.integrations.chains.tron.scanner import read_transfers

# A transaction holds the number of its reference block modulo this.
REFERENCE_NUMBER_MODULUS = 2**16


@dataclass(frozen=True)
class TronSendTracker:
    node: TronNode
    hot_wallet_address: str

    def query_transaction(
        self, transaction: SignedTransaction, rival_hashes: Collection[str] = ()
    ) -> SendStatus:
        """Tron has no nonce, so a transaction has no rivals. Only its expiration ends it."""
        self.node.verify_chain()
        transaction_id = transaction.transaction_hash
        raw_data = Transaction.loads(transaction.payload).raw_data
        # The block is read first, so a transaction that it covers has a receipt by the lookup.
        solidified_block = self.node.solidified.get_newest_block()
        if receipt := self.node.solidified.find_receipt(transaction_id):
            return SendStatus(self._get_final_state(raw_data, receipt), _get_fee(receipt))

        if solidified_block.timestamp >= raw_data.expiration:
            is_proven = self._was_never_mined(transaction_id, raw_data, solidified_block)
            return SendStatus(SendState.CONFLICTED if is_proven else SendState.UNDETERMINED)
        head = self.node.head
        is_in_mempool = head.client.find_result(
            "gettransactionfrompending", object, value=transaction_id
        )
        is_known = is_in_mempool or head.find_receipt(transaction_id)
        return SendStatus(SendState.PENDING if is_known else SendState.NOT_FOUND)

    def find_payment_fee(self, payment: ChainPayment, transaction_hash: str) -> Decimal | None:
        self.node.verify_chain()
        receipt = self.node.solidified.find_receipt(transaction_hash)
        if receipt is None:
            return None
        expected = (self.hot_wallet_address, payment.address, payment.base_units)
        is_match = any(
            (transfer.sender, transfer.recipient, transfer.base_units) == expected
            for transfer in read_transfers(receipt, payment.asset)
        )
        return _get_fee(receipt) if is_match else None

    def _get_final_state(self, raw_data: RawData, receipt: Receipt) -> SendState:
        if not receipt.is_success:
            return SendState.REVERTED
        is_token_transfer = raw_data.contract.type == TriggerSmartContract.CONTRACT_TYPE
        if is_token_transfer and not any(read_transfers(receipt, self.node.token)):
            return SendState.UNDETERMINED
        return SendState.CONFIRMED

    def _was_never_mined(self, transaction_id: str, raw_data: RawData, newest: Block) -> bool:
        """Read every block that could hold it, because a missing receipt proves nothing."""
        view = self.node.solidified
        last_number = self._find_expiration_number(raw_data.expiration, newest)
        block_count = (
            last_number - int.from_bytes(raw_data.ref_block_bytes)
        ) % REFERENCE_NUMBER_MODULUS
        reference = view.get_block(last_number - block_count)
        if bytes.fromhex(reference.id)[REFERENCE_HASH_BYTES] != raw_data.ref_block_hash:
            return False
        return not any(
            mined.id == transaction_id
            for number in range(reference.number + 1, last_number + 1)
            for mined in view.get_block(number, include_transactions=True).transactions
        )

    def _find_expiration_number(self, expiration: int, newest: Block) -> int:
        """Return the first block whose timestamp reaches expiration. No later one can hold it."""
        # Producers can miss slots, so the block interval gives only a lower bound.
        max_distance = (newest.timestamp - expiration) // BLOCK_INTERVAL_MS
        numbers = range(max(newest.number - max_distance, 0), newest.number + 1)
        index = bisect_left(
            numbers, expiration, key=lambda number: self.node.solidified.get_block(number).timestamp
        )
        return numbers[index]


def _get_fee(receipt: Receipt) -> Decimal:
    return NETWORKS[Network.TRON].convert_fee(receipt.fee)
