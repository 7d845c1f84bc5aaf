"""Builds and signs EIP-1559 transfers of a network's coin and its tokens."""

from dataclasses import dataclass
from typing import NamedTuple

from eth_account import Account
from eth_account.typed_transactions.typed_transaction import TypedTransaction
from hexbytes import HexBytes

from canji.core.networks import NETWORKS, AssetNetwork
from canji.integrations.chains.ethereum.keys import EthereumKeys
from canji.integrations.chains.ethereum.node import EthereumNode, NodeModel
from canji.integrations.chains.protocol import SendRejectedError, SignedTransaction, require_balance
from canji.integrations.chains.rpc_client import RpcError
from canji.integrations.chains.token_abi import encode_transfer

# The platform pays the fee, so this bounds what a recipient contract can make it spend.
MAX_GAS = 300_000
# GAS_MARGIN_PCT covers a state change between the estimate and the block. Unused gas is not
# charged.
GAS_MARGIN_PCT = 50
# The transaction stays valid while the base fee is under this multiple of today's.
BASE_FEE_MULTIPLIER = 3
# Where the base fee is zero, as on BNB Smart Chain, the margin is in the priority fee.
ZERO_BASE_FEE_PRIORITY_MULTIPLIER = 2


class Call(NamedTuple):
    to: str
    value: int
    data: str = "0x"


@dataclass(frozen=True)
class UnsignedTransfer:
    sender_path: str
    call: Call
    gas: int
    max_fee_per_gas: int
    priority_fee_per_gas: int

    @property
    def max_fee(self) -> int:
        return self.gas * self.max_fee_per_gas


class CallOutcome(NodeModel):
    error: str | None = None


class TransactionFields(NodeModel):
    sender: str
    nonce: int
    max_fee_per_gas: int
    max_priority_fee_per_gas: int


def build_call(asset: AssetNetwork, recipient: str, base_units: int) -> Call:
    if asset.contract is None:
        return Call(recipient, base_units)
    return Call(asset.contract, 0, encode_transfer(recipient, base_units).to_0x_hex())


def decode_transaction(transaction: SignedTransaction) -> TransactionFields:
    fields = TypedTransaction.from_bytes(HexBytes(transaction.payload)).as_dict()
    sender = Account.recover_transaction(transaction.payload)
    return TransactionFields.model_validate({**fields, "sender": sender})


@dataclass(frozen=True)
class EthereumSigner:
    node: EthereumNode
    keys: EthereumKeys

    def build_transfer(self, sender_path: str, call: Call) -> UnsignedTransfer:
        """Raises SendRejectedError, and ProviderError if the sender lacks call.value."""
        sender = self.keys.derive_address(sender_path)
        self._require_coins(sender, call.value)
        gas = self._estimate_gas({**call._asdict(), "from": sender, "value": hex(call.value)})
        base_fee = self.node.get_block("latest").base_fee_per_gas
        priority_fee = self.node.get_quantity("eth_maxPriorityFeePerGas")
        if base_fee == 0:
            priority_fee *= ZERO_BASE_FEE_PRIORITY_MULTIPLIER
        return UnsignedTransfer(
            sender_path=sender_path,
            call=call,
            gas=gas * (100 + GAS_MARGIN_PCT) // 100,
            max_fee_per_gas=base_fee * BASE_FEE_MULTIPLIER + priority_fee,
            priority_fee_per_gas=priority_fee,
        )

    def sign_transfer(self, transfer: UnsignedTransfer) -> SignedTransaction:
        """Sign with the node's next nonce. Raises ProviderError if the sender lacks the fee."""
        sender = self.keys.derive_address(transfer.sender_path)
        self._require_coins(sender, transfer.call.value + transfer.max_fee)
        return self.sign_with_nonce(transfer, self.node.get_next_nonce(sender, "pending"))

    def sign_with_nonce(self, transfer: UnsignedTransfer, nonce: int) -> SignedTransaction:
        """Signing is deterministic (RFC 6979): equal arguments give equal bytes."""
        signed = Account.sign_transaction(
            {
                "chainId": self.node.chain_id,
                "nonce": nonce,
                **transfer.call._asdict(),
                "gas": transfer.gas,
                "maxFeePerGas": transfer.max_fee_per_gas,
                "maxPriorityFeePerGas": transfer.priority_fee_per_gas,
            },
            self.keys.derive_private_key(transfer.sender_path),
        )
        return SignedTransaction(
            self.node.network,
            signed.hash.to_0x_hex(),
            bytes(signed.raw_transaction),
            conflict_keys=(f"{self.keys.derive_address(transfer.sender_path)}:{nonce}",),
        )

    def _require_coins(self, sender: str, wei_count: int) -> None:
        fee_asset_code = NETWORKS[self.node.network].fee_asset_code
        require_balance(self.node.get_coin_balance(sender), wei_count, fee_asset_code)

    def _estimate_gas(self, call: dict[str, str]) -> int:
        capped_call = {**call, "gas": hex(MAX_GAS)}
        try:
            return self.node.get_quantity("eth_estimateGas", capped_call)
        except RpcError:
            # Clients use one error code for a failed execution and for their own faults.
            outcome = self.node.client.call_method(
                "debug_traceCall",
                capped_call,
                "latest",
                {"tracer": "callTracer", "tracerConfig": {"onlyTopCall": True}},
                result_type=CallOutcome,
            )
            if outcome.error is None:
                raise
            raise SendRejectedError(f"call to={call['to']} fails: {outcome.error}") from None
