"""A Bitcoin, Dash or Litecoin wallet. The node holds the keys."""

from decimal import Decimal

from pydantic import BaseModel

from canji.core.assets import ASSETS, NATIVE_ASSET_BY_NETWORK, AssetCode, ChainType, Network
from canji.core.money import format_decimal
from canji.integrations.chains.bitcoin.holdings import BitcoinHoldings
from canji.integrations.chains.bitcoin.node import (
    RPC_INVALID_ADDRESS_OR_KEY,
    RPC_VERIFY_ALREADY_IN_CHAIN,
    BitcoinNode,
)
from canji.integrations.chains.bitcoin.scanner import BitcoinScanner
from canji.integrations.chains.bitcoin.tracker import BitcoinSendTracker
from canji.integrations.chains.protocol import SendRejectedError, SendStatus, SignedTransaction
from canji.integrations.chains.rpc_client import RpcClient, RpcError
from canji.integrations.provider import ProviderError


class FundedTransaction(BaseModel):
    hex: str


class SigningResult(BaseModel):
    hex: str
    complete: bool


class TransactionId(BaseModel):
    txid: str


class BitcoinWallet:
    def __init__(self, client: RpcClient, network: Network, chain_type: ChainType) -> None:
        asset = ASSETS[NATIVE_ASSET_BY_NETWORK[network]]
        if asset.deposit_confirmations is None:
            raise ValueError(f"network={network} has no deposit_confirmations")
        self._client = client
        self._network = network
        self._node = BitcoinNode(client, chain_type)
        self._tracker = BitcoinSendTracker(self._node, asset.deposit_confirmations)
        self.scanner = BitcoinScanner(self._node, asset.code, asset.deposit_confirmations)
        self.holdings = BitcoinHoldings(self._node, asset.code, asset.deposit_confirmations)

    def create_deposit_address(self, index: int) -> str:
        self._node.verify_chain()
        return self._client.call_method("getnewaddress", f"deposit-{index}", result_type=str)

    def sign_send(self, asset_code: AssetCode, address: str, amount: Decimal) -> SignedTransaction:
        """Use the raw-transaction calls, whose parameters are the same on all three networks."""
        try:
            unfunded_hex = self._client.call_method(
                "createrawtransaction", [], {address: format_decimal(amount)}, result_type=str
            )
        except RpcError as error:
            if error.code != RPC_INVALID_ADDRESS_OR_KEY:
                raise
            raise SendRejectedError(f"address={address} cannot receive {asset_code}") from None

        funded = self._client.call_method(
            "fundrawtransaction", unfunded_hex, result_type=FundedTransaction
        )
        signed = self._client.call_method(
            "signrawtransactionwithwallet", funded.hex, result_type=SigningResult
        )
        if not signed.complete:
            raise ProviderError(f"wallet of network={self._network} cannot sign every input")
        decoded = self._client.call_method(
            "decoderawtransaction", signed.hex, result_type=TransactionId
        )
        return SignedTransaction(self._network, decoded.txid, bytes.fromhex(signed.hex))

    def sign_sweep(self, asset_code: AssetCode, index: int) -> SignedTransaction | None:
        """There is never a step to sign: the node's wallet spends deposit outputs directly."""
        return None

    def broadcast_transaction(self, transaction: SignedTransaction) -> None:
        try:
            self._client.call_method(
                "sendrawtransaction", transaction.payload.hex(), result_type=str
            )
        except RpcError as error:
            if error.code != RPC_VERIFY_ALREADY_IN_CHAIN:
                raise

    def query_transaction(self, transaction: SignedTransaction) -> SendStatus:
        return self._tracker.query_transaction(transaction)
