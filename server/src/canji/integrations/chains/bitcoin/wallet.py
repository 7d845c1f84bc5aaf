"""A Bitcoin, Dash or Litecoin wallet. The node holds the keys."""

from pydantic import BaseModel

from canji.core.assets import ChainType
from canji.core.money import format_decimal
from canji.core.networks import AssetNetwork
from canji.integrations.chains.bitcoin.holdings import BitcoinHoldings
from canji.integrations.chains.bitcoin.node import (
    RPC_INVALID_ADDRESS_OR_KEY,
    RPC_VERIFY_ALREADY_IN_CHAIN,
    BitcoinNode,
    Outpoint,
)
from canji.integrations.chains.bitcoin.scanner import BitcoinScanner
from canji.integrations.chains.bitcoin.tracker import BitcoinSendTracker
from canji.integrations.chains.protocol import (
    ChainPayment,
    SendRejectedError,
    SignedTransaction,
)
from canji.integrations.chains.rpc_client import RpcClient, RpcError
from canji.integrations.provider import ProviderError


class FundedTransaction(BaseModel):
    hex: str


class SigningResult(BaseModel):
    hex: str
    complete: bool


class DecodedTransaction(BaseModel):
    txid: str
    vin: list[Outpoint]


class BitcoinWallet:
    def __init__(self, client: RpcClient, asset: AssetNetwork, chain_type: ChainType) -> None:
        if asset.deposit_confirmations is None:
            raise ValueError(f"network={asset.network} has no deposit_confirmations")
        self._client = client
        self._network = asset.network
        self._node = BitcoinNode(client, chain_type)
        self.scanner = BitcoinScanner(self._node, asset, asset.deposit_confirmations)
        self.tracker = BitcoinSendTracker(self._node, asset.deposit_confirmations)
        self.holdings = BitcoinHoldings(self._node, asset.asset_code, asset.deposit_confirmations)

    def create_deposit_address(self, index: int) -> str:
        self._node.verify_chain()
        return self._client.call_method("getnewaddress", f"deposit-{index}", result_type=str)

    def sign_send(self, payment: ChainPayment) -> SignedTransaction:
        """Use the raw-transaction calls, whose parameters are the same on all three networks."""
        outputs = {payment.address: format_decimal(payment.amount)}
        try:
            unfunded_hex = self._client.call_method(
                "createrawtransaction", [], outputs, result_type=str
            )
        except RpcError as error:
            if error.code != RPC_INVALID_ADDRESS_OR_KEY:
                raise
            raise SendRejectedError(f"node refuses address={payment.address}") from None

        funded = self._client.call_method(
            "fundrawtransaction", unfunded_hex, result_type=FundedTransaction
        )
        signed = self._client.call_method(
            "signrawtransactionwithwallet", funded.hex, result_type=SigningResult
        )
        if not signed.complete:
            raise ProviderError(f"wallet of network={self._network} cannot sign every input")
        decoded = self._client.call_method(
            "decoderawtransaction", signed.hex, result_type=DecodedTransaction
        )
        conflict_keys = tuple(f"{outpoint.txid}:{outpoint.vout}" for outpoint in decoded.vin)
        return SignedTransaction(
            self._network, decoded.txid, bytes.fromhex(signed.hex), conflict_keys
        )

    def sign_sweep(self, asset: AssetNetwork, index: int) -> SignedTransaction | None:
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
