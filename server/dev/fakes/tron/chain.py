"""A Tron chain that produces blocks on request, and validates broadcasts as java-tron does."""

import secrets
from copy import deepcopy
from dataclasses import dataclass
from threading import RLock

from eth_keys.datatypes import Signature

from canji.integrations.chains.tron.messages import (
    Transaction,
    TransferContract,
    TriggerSmartContract,
)
from dev.fakes.tron.state import (
    BANDWIDTH_PRICE,
    TOKEN_KEY_HASH,
    ChainState,
    JsonObject,
    build_transfer_log,
)

MAINNET_GENESIS_ID = bytes.fromhex("2b6653dc".zfill(64))
BLOCK_INTERVAL_MS = 3_000
SOLIDIFICATION_DEPTH = 18
MAX_VALIDITY_MS = 24 * 3_600_000
# A node charges bandwidth for the result that it appends to a transaction.
RESULT_BYTE_COUNT = 64


@dataclass(frozen=True)
class Block:
    number: int
    id: bytes
    timestamp: int
    # receipts is keyed by transaction id.
    receipts: dict[str, JsonObject]
    state: ChainState


class FakeTronChain:
    def __init__(self, genesis_timestamp: int) -> None:
        self.lock = RLock()
        # state is that of the newest block. A direct change is solidified with the next block.
        self.state = ChainState()
        self.blocks = [Block(0, MAINNET_GENESIS_ID, genesis_timestamp, {}, ChainState())]
        self.mempool: dict[str, Transaction] = {}
        self._external_receipts: dict[str, JsonObject] = {}
        self.produce_blocks(SOLIDIFICATION_DEPTH + 1)

    def produce_blocks(self, block_count: int, interval_ms: int = BLOCK_INTERVAL_MS) -> None:
        with self.lock:
            for _ in range(block_count):
                self._produce_block(interval_ms)

    def pay_token(
        self, payments: list[tuple[bytes, int]], contract: bytes = TOKEN_KEY_HASH
    ) -> None:
        """Have an exchange's contract pay each (key hash, base units) in one transaction."""
        exchange = secrets.token_bytes(20)
        with self.lock:
            for recipient, base_units in payments:
                self.state.token_balances[recipient] += (
                    base_units if contract == TOKEN_KEY_HASH else 0
                )
            self._external_receipts[secrets.token_hex(32)] = {
                "contract_address": f"41{exchange.hex()}",
                "receipt": {"result": "SUCCESS"},
                "log": [build_transfer_log(exchange, *payment, contract) for payment in payments],
            }

    def accept_transaction(self, transaction: Transaction) -> str:
        """Add transaction to the mempool if it is valid, and return the broadcast's code."""
        with self.lock:
            transaction_id = transaction.raw_data.compute_id().hex()
            if transaction_id in self.mempool:
                return "DUP_TRANSACTION_ERROR"
            code = self._validate_transaction(transaction)
            if code == "SUCCESS":
                self.mempool[transaction_id] = transaction
            return code

    def _validate_transaction(self, transaction: Transaction) -> str:
        raw_data, transaction_id = transaction.raw_data, transaction.raw_data.compute_id()
        sender = _unpack_message(transaction).owner_address[1:]
        signer = Signature(transaction.signature).recover_public_key_from_msg_hash(transaction_id)
        reference = raw_data.ref_block_bytes + raw_data.ref_block_hash
        if signer.to_canonical_address() != sender:
            return "SIGERROR"
        if not any(block.id[6:16] == reference for block in self.blocks):
            return "TAPOS_ERROR"
        if not 0 < raw_data.expiration - self.blocks[-1].timestamp <= MAX_VALIDITY_MS:
            return "TRANSACTION_EXPIRATION_ERROR"
        if any(transaction_id.hex() in block.receipts for block in self.blocks):
            return "DUP_TRANSACTION_ERROR"
        if sender not in self.state.sun_balances:
            return "CONTRACT_VALIDATE_ERROR"
        if self.state.sun_balances[sender] < _get_bandwidth_fee(transaction):
            return "BANDWITH_ERROR"
        return "SUCCESS"

    def _produce_block(self, interval_ms: int) -> None:
        number, timestamp = len(self.blocks), self.blocks[-1].timestamp + interval_ms
        receipts = self._external_receipts
        for transaction_id, transaction in self.mempool.items():
            if self._validate_transaction(transaction) == "SUCCESS":
                receipts[transaction_id] = self._execute_transaction(transaction)
        for transaction_id, receipt in receipts.items():
            receipt.update(id=transaction_id, blockNumber=number, blockTimeStamp=timestamp)
        block_id = number.to_bytes(8) + secrets.token_bytes(24)
        self.blocks.append(Block(number, block_id, timestamp, receipts, deepcopy(self.state)))
        self.mempool, self._external_receipts = {}, {}

    def _execute_transaction(self, transaction: Transaction) -> JsonObject:
        message, bandwidth_fee = _unpack_message(transaction), _get_bandwidth_fee(transaction)
        if isinstance(message, TransferContract):
            return self.state.transfer_trx(message, bandwidth_fee)
        return self.state.transfer_token(
            message, transaction.raw_data.fee_limit or 0, bandwidth_fee
        )


def _unpack_message(transaction: Transaction) -> TransferContract | TriggerSmartContract:
    contract = transaction.raw_data.contract
    if contract.type == TransferContract.CONTRACT_TYPE:
        return TransferContract.loads(contract.parameter.value)
    return TriggerSmartContract.loads(contract.parameter.value)


def _get_bandwidth_fee(transaction: Transaction) -> int:
    return (len(bytes(transaction)) + RESULT_BYTE_COUNT) * BANDWIDTH_PRICE
