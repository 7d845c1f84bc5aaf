"""The USDT wallet on Tron: deposit addresses, swept into one hot wallet that pays sends."""

from pydantic import BaseModel

from canji.core.assets import FeeAssetCode
from canji.core.networks import AssetNetwork
from canji.integrations.chains.keys import HOT_WALLET_PATH, get_deposit_path
from canji.integrations.chains.protocol import (
    ChainPayment,
    SendRejectedError,
    SignedTransaction,
    require_balance,
)
from canji.integrations.chains.tron.holdings import TronHoldings
from canji.integrations.chains.tron.keys import TronKeys
from canji.integrations.chains.tron.node import TronNode
from canji.integrations.chains.tron.scanner import TronScanner
from canji.integrations.chains.tron.signer import TronSigner
from canji.integrations.chains.tron.tracker import TronSendTracker
from canji.integrations.provider import ProviderError


class BroadcastResult(BaseModel):
    result: bool = False
    code: str = ""
    message: str = ""


class TronWallet:
    def __init__(self, node: TronNode, keys: TronKeys, start_block: int) -> None:
        self._node = node
        self._keys = keys
        self._signer = TronSigner(node, keys)
        self._hot_wallet_address = keys.derive_address(HOT_WALLET_PATH)
        self.scanner = TronScanner(node, self._hot_wallet_address, start_block)
        self.tracker = TronSendTracker(node, self._hot_wallet_address)
        self.holdings = TronHoldings(node, self._hot_wallet_address)

    def create_deposit_address(self, index: int) -> str:
        return self._keys.derive_address(get_deposit_path(index))

    def sign_send(self, payment: ChainPayment) -> SignedTransaction:
        self._node.verify_token()
        head, sender = self._node.head, self._hot_wallet_address
        balance = head.get_spendable_balance(sender, payment.asset)
        require_balance(balance, payment.base_units, payment.asset.asset_code)
        transfer = self._signer.build_token_transfer(
            HOT_WALLET_PATH, payment.address, payment.base_units
        )
        # A sender that lacks the TRX is not refused: its transfer is mined, charged and fails.
        require_balance(head.get_trx_balance(sender), transfer.fee_limit, FeeAssetCode.TRX)
        return self._signer.sign_token_transfer(transfer)

    def sign_sweep(self, asset: AssetNetwork, index: int) -> SignedTransaction | None:
        """A token does not activate an address. The first top-up does."""
        self._node.verify_token()
        path = get_deposit_path(index)
        address = self._keys.derive_address(path)
        balance = self._node.head.get_token_balance(address, asset)
        if asset.convert_from_base_units(balance) < asset.minimum_sweep:
            return None
        if self._node.head.is_blacklisted(self._hot_wallet_address, asset):
            raise SendRejectedError(f"hot wallet address={self._hot_wallet_address} is blacklisted")

        sweep = self._signer.build_token_transfer(path, self._hot_wallet_address, balance)
        missing_sun_count = sweep.expected_fee - self._node.head.get_trx_balance(address)
        if missing_sun_count > 0:
            return self._signer.sign_trx_transfer(HOT_WALLET_PATH, address, missing_sun_count)
        return self._signer.sign_token_transfer(sweep)

    def broadcast_transaction(self, transaction: SignedTransaction) -> None:
        """No error code is final: even an expiration error can be for bytes that were mined."""
        reply = self._node.head.client.call_method(
            "broadcasthex", BroadcastResult, transaction=transaction.payload.hex()
        )
        if not reply.result and reply.code != "DUP_TRANSACTION_ERROR":
            raise ProviderError(f"broadcasthex: code={reply.code} message={reply.message}")
