"""The wallet on Ethereum or BNB Smart Chain: deposit addresses, swept into one hot wallet."""

from dataclasses import replace

from hexbytes import HexBytes

from canji.core.networks import AssetNetwork
from canji.integrations.chains.ethereum.cancellations import select_candidate, sign_cancellations
from canji.integrations.chains.ethereum.holdings import EthereumHoldings
from canji.integrations.chains.ethereum.keys import EthereumKeys
from canji.integrations.chains.ethereum.node import EthereumNode
from canji.integrations.chains.ethereum.scanner import EthereumScanner
from canji.integrations.chains.ethereum.signer import (
    Call,
    EthereumSigner,
    UnsignedTransfer,
    build_call,
)
from canji.integrations.chains.ethereum.tracker import EthereumSendTracker
from canji.integrations.chains.keys import HOT_WALLET_PATH, get_deposit_path
from canji.integrations.chains.protocol import (
    ChainPayment,
    SendRejectedError,
    SignedTransaction,
    require_balance,
)
from canji.integrations.chains.rpc_client import RpcError
from canji.integrations.provider import ProviderError

MAX_COIN_SWEEP_FEE_PCT = 10
# The fee can rise while the top-up waits for finality.
GAS_TOP_UP_MULTIPLIER = 2


class EthereumWallet:
    def __init__(self, node: EthereumNode, keys: EthereumKeys, start_block: int) -> None:
        self._node = node
        self._keys = keys
        self._signer = EthereumSigner(node, keys)
        self._hot_wallet_address = keys.derive_address(HOT_WALLET_PATH)
        self.scanner = EthereumScanner(node, self._hot_wallet_address, start_block)
        self.tracker = EthereumSendTracker(node, self._signer, self._hot_wallet_address)
        self.holdings = EthereumHoldings(node, self._hot_wallet_address)

    def create_deposit_address(self, index: int) -> str:
        return self._keys.derive_address(get_deposit_path(index))

    def sign_send(self, payment: ChainPayment) -> SignedTransaction:
        self._node.verify_tokens()
        balance = self._node.get_spendable_balance(self._hot_wallet_address, payment.asset)
        require_balance(balance, payment.base_units, payment.asset.asset_code)
        return self._sign_hot_wallet_call(
            build_call(payment.asset, payment.address, payment.base_units)
        )

    def sign_sweep(self, asset: AssetNetwork, index: int) -> SignedTransaction | None:
        self._node.verify_tokens()
        path = get_deposit_path(index)
        address = self._keys.derive_address(path)
        balance = self._node.get_balance(address, asset)
        if asset.convert_from_base_units(balance) < asset.minimum_sweep:
            return None
        if self._node.is_blacklisted(self._hot_wallet_address, asset):
            raise SendRejectedError(f"hot wallet address={self._hot_wallet_address} is blacklisted")

        call = build_call(asset, self._hot_wallet_address, balance)
        sweep = self._signer.build_transfer(path, call)
        if asset.contract is None:
            return self._sign_coin_sweep(sweep)
        if self._node.get_coin_balance(address) >= sweep.max_fee:
            return self._signer.sign_transfer(sweep)
        return self._sign_hot_wallet_call(Call(address, sweep.max_fee * GAS_TOP_UP_MULTIPLIER))

    def broadcast_transaction(self, transaction: SignedTransaction) -> None:
        """Broadcast transaction, or its cancellation if its fee has become too low."""
        candidate = select_candidate(self._signer, transaction)
        try:
            self._node.client.call_method(
                "eth_sendRawTransaction", HexBytes(candidate.payload).to_0x_hex(), result_type=str
            )
        except RpcError:
            # Each client words "already known" and "nonce too low" differently.
            if self._node.find_transaction(candidate.transaction_hash) is None:
                raise

    def _sign_hot_wallet_call(self, call: Call) -> SignedTransaction:
        signed = self._signer.sign_transfer(self._signer.build_transfer(HOT_WALLET_PATH, call))
        hashes = tuple(item.transaction_hash for item in sign_cancellations(self._signer, signed))
        return replace(signed, cancellation_hashes=hashes)

    def _sign_coin_sweep(self, sweep: UnsignedTransfer) -> SignedTransaction:
        value = sweep.call.value
        if sweep.max_fee * 100 > value * MAX_COIN_SWEEP_FEE_PCT:
            raise ProviderError(
                f"max_fee={sweep.max_fee} exceeds {MAX_COIN_SWEEP_FEE_PCT}% of value={value}"
            )
        call = Call(sweep.call.to, value - sweep.max_fee)
        return self._signer.sign_transfer(replace(sweep, call=call))
