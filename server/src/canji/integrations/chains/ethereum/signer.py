"""Builds and signs EIP-1559 transfers of ETH and USDT."""

from dataclasses import dataclass

from eth_account import Account
from eth_account.typed_transactions.typed_transaction import TypedTransaction
from hexbytes import HexBytes

from canji.core.assets import AssetCode, Network
from canji.integrations.chains.ethereum.keys import EthereumKeys
from canji.integrations.chains.ethereum.node import EthereumNode, NodeModel, encode_call
from canji.integrations.chains.protocol import SendRejectedError, SignedTransaction
from canji.integrations.chains.rpc_client import RpcError
from canji.integrations.provider import ProviderError

# The platform pays the fee, so this bounds what a recipient contract can make it spend.
MAX_GAS = 300_000
# Covers a state change between the estimate and the block. Unused gas is not charged.
GAS_MARGIN_PCT = 50
# The transaction stays valid while the base fee is under this multiple of today's.
BASE_FEE_MULTIPLIER = 3


@dataclass(frozen=True)
class UnsignedTransfer:
    sender_path: str
    to: str
    value: int
    data: str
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


def decode_transaction(transaction: SignedTransaction) -> TransactionFields:
    fields = TypedTransaction.from_bytes(HexBytes(transaction.payload)).as_dict()
    sender = Account.recover_transaction(transaction.payload)
    return TransactionFields.model_validate({**fields, "sender": sender})


@dataclass(frozen=True)
class EthereumSigner:
    node: EthereumNode
    keys: EthereumKeys

    def build_transfer(
        self, sender_path: str, asset_code: AssetCode, recipient: str, base_units: int
    ) -> UnsignedTransfer:
        """Raises SendRejectedError, and ProviderError if the sender lacks base_units."""
        sender = self.keys.derive_address(sender_path)
        self._require_balance(sender, asset_code, base_units)
        if asset_code is AssetCode.ETH:
            to, value, data = recipient, base_units, "0x"
        else:
            data = encode_call("transfer", ["address", "uint256"], [recipient, base_units])
            to, value = self.node.usdt_contract, 0

        gas = self._estimate_gas({"from": sender, "to": to, "value": hex(value), "data": data})
        base_fee = self.node.get_block("latest").base_fee_per_gas
        priority_fee = self.node.get_quantity("eth_maxPriorityFeePerGas")
        return UnsignedTransfer(
            sender_path=sender_path,
            to=to,
            value=value,
            data=data,
            gas=gas * (100 + GAS_MARGIN_PCT) // 100,
            max_fee_per_gas=base_fee * BASE_FEE_MULTIPLIER + priority_fee,
            priority_fee_per_gas=priority_fee,
        )

    def sign_transfer(self, transfer: UnsignedTransfer) -> SignedTransaction:
        """Sign with the node's next nonce. Raises ProviderError if the sender lacks the ETH."""
        sender = self.keys.derive_address(transfer.sender_path)
        self._require_balance(sender, AssetCode.ETH, transfer.value + transfer.max_fee)
        return self.sign_with_nonce(transfer, self.node.get_next_nonce(sender, "pending"))

    def sign_with_nonce(self, transfer: UnsignedTransfer, nonce: int) -> SignedTransaction:
        """Signing is deterministic (RFC 6979): equal arguments give equal bytes."""
        signed = Account.sign_transaction(
            {
                "chainId": self.node.chain_id,
                "nonce": nonce,
                "to": transfer.to,
                "value": transfer.value,
                "data": transfer.data,
                "gas": transfer.gas,
                "maxFeePerGas": transfer.max_fee_per_gas,
                "maxPriorityFeePerGas": transfer.priority_fee_per_gas,
            },
            self.keys.derive_private_key(transfer.sender_path),
        )
        return SignedTransaction(
            Network.ETHEREUM, signed.hash.to_0x_hex(), bytes(signed.raw_transaction)
        )

    def _require_balance(self, address: str, asset_code: AssetCode, base_units: int) -> None:
        balance = self.node.get_balance(address, asset_code)
        if balance < base_units:
            raise ProviderError(
                f"address={address} has balance={balance} of required={base_units} "
                f"base units of {asset_code}"
            )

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
