"""The ETH and USDT wallet: derived deposit addresses, swept into one hot wallet that pays sends."""

from dataclasses import replace
from decimal import Decimal
from itertools import chain

from hexbytes import HexBytes

from canji.core.assets import AssetCode
from canji.core.money import ZERO
from canji.integrations.chains.ethereum.cancellations import sign_cancellations
from canji.integrations.chains.ethereum.holdings import EthereumHoldings
from canji.integrations.chains.ethereum.keys import HOT_WALLET_PATH, EthereumKeys, get_deposit_path
from canji.integrations.chains.ethereum.node import (
    EthereumNode,
    Receipt,
    convert_from_base_units,
    convert_to_base_units,
)
from canji.integrations.chains.ethereum.scanner import EthereumScanner
from canji.integrations.chains.ethereum.signer import (
    EthereumSigner,
    UnsignedTransfer,
    decode_transaction,
)
from canji.integrations.chains.protocol import SendState, SendStatus, SignedTransaction
from canji.integrations.chains.rpc_client import RpcError
from canji.integrations.provider import ProviderError

MINIMUM_SWEEP_AMOUNTS = {AssetCode.ETH: Decimal("0.005"), AssetCode.USDT: Decimal(20)}
MAX_ETH_SWEEP_FEE_PCT = 10
# The fee can rise while the top-up waits for finality.
GAS_TOP_UP_MULTIPLIER = 2


class EthereumWallet:
    def __init__(self, node: EthereumNode, keys: EthereumKeys, start_block: int) -> None:
        self._node = node
        self._keys = keys
        self._signer = EthereumSigner(node, keys)
        self._hot_wallet_address = keys.derive_address(HOT_WALLET_PATH)
        self.scanner = EthereumScanner(node, self._hot_wallet_address, start_block)
        self.holdings = EthereumHoldings(node, self._hot_wallet_address)

    def create_deposit_address(self, index: int) -> str:
        return self._keys.derive_address(get_deposit_path(index))

    def sign_send(self, asset_code: AssetCode, address: str, amount: Decimal) -> SignedTransaction:
        return self._sign_hot_wallet_transfer(
            asset_code, address, convert_to_base_units(amount, asset_code)
        )

    def sign_sweep(self, asset_code: AssetCode, index: int) -> SignedTransaction | None:
        path = get_deposit_path(index)
        address = self._keys.derive_address(path)
        balance = self._node.get_balance(address, asset_code)
        if convert_from_base_units(balance, asset_code) < MINIMUM_SWEEP_AMOUNTS[asset_code]:
            return None

        sweep = self._signer.build_transfer(path, asset_code, self._hot_wallet_address, balance)
        if asset_code is AssetCode.ETH:
            return self._sign_eth_sweep(sweep)
        if self._node.get_balance(address, AssetCode.ETH) >= sweep.max_fee:
            return self._signer.sign_transfer(sweep)
        top_up_amount = sweep.max_fee * GAS_TOP_UP_MULTIPLIER
        return self._sign_hot_wallet_transfer(AssetCode.ETH, address, top_up_amount)

    def broadcast_transaction(self, transaction: SignedTransaction) -> None:
        """Broadcast transaction, or its cancellation if it no longer pays the base fee."""
        candidate = self._select_candidate(transaction)
        try:
            self._node.client.call_method(
                "eth_sendRawTransaction", HexBytes(candidate.payload).to_0x_hex(), result_type=str
            )
        except RpcError:
            # Each client words "already known" and "nonce too low" differently.
            if not self._node.has_transaction(candidate.transaction_hash):
                raise

    def query_transaction(self, transaction: SignedTransaction) -> SendStatus:
        self._node.verify_chain()
        # Finality is read before the receipt, so a block in between cannot look like a conflict.
        finalized_number = self._node.get_block("finalized").number
        fields = decode_transaction(transaction)
        is_nonce_final = fields.nonce < self._node.get_next_nonce(fields.sender, "finalized")

        receipt = self._node.find_receipt(transaction.transaction_hash)
        if receipt is not None and receipt.block_number <= finalized_number:
            state = SendState.CONFIRMED if receipt.status == 1 else SendState.REVERTED
            return SendStatus(state, receipt.fee)
        if receipt is not None:
            return SendStatus(SendState.PENDING)

        cancellation = self._find_cancellation_receipt(transaction)
        if is_nonce_final and not self._node.has_transaction(transaction.transaction_hash):
            return SendStatus(SendState.CONFLICTED, cancellation.fee if cancellation else ZERO)
        candidate = self._select_candidate(transaction)
        if cancellation or self._node.has_transaction(candidate.transaction_hash):
            return SendStatus(SendState.PENDING)
        return SendStatus(SendState.NOT_FOUND)

    def _select_candidate(self, transaction: SignedTransaction) -> SignedTransaction:
        """Return the cheapest of transaction and its cancellations that pays the base fee."""
        base_fee = self._node.get_block("latest").base_fee_per_gas
        for candidate in chain([transaction], sign_cancellations(self._signer, transaction)):
            if decode_transaction(candidate).max_fee_per_gas >= base_fee:
                return candidate
        return transaction

    def _find_cancellation_receipt(self, transaction: SignedTransaction) -> Receipt | None:
        for cancellation in sign_cancellations(self._signer, transaction):
            if receipt := self._node.find_receipt(cancellation.transaction_hash):
                return receipt
        return None

    def _sign_hot_wallet_transfer(
        self, asset_code: AssetCode, recipient: str, base_units: int
    ) -> SignedTransaction:
        transfer = self._signer.build_transfer(HOT_WALLET_PATH, asset_code, recipient, base_units)
        return self._signer.sign_transfer(transfer)

    def _sign_eth_sweep(self, sweep: UnsignedTransfer) -> SignedTransaction:
        if sweep.max_fee * 100 > sweep.value * MAX_ETH_SWEEP_FEE_PCT:
            raise ProviderError(
                f"max_fee={sweep.max_fee} exceeds {MAX_ETH_SWEEP_FEE_PCT}% of value={sweep.value}"
            )
        return self._signer.sign_transfer(replace(sweep, value=sweep.value - sweep.max_fee))
