"""Builds and signs transfers locally. The node supplies only prices and a reference block."""

import secrets
from dataclasses import dataclass

from pydantic import BaseModel, Field

from canji.core.assets import FeeAssetCode, Network
from canji.core.tron_addresses import decode_key_hash, decode_tron_address
from canji.integrations.chains.protocol import SendRejectedError, SignedTransaction, require_balance
from canji.integrations.chains.token_abi import encode_transfer
from canji.integrations.chains.tron.keys import TronKeys
from canji.integrations.chains.tron.messages import (
    REFERENCE_HASH_BYTES,
    REFERENCE_NUMBER_BYTES,
    RawData,
    TransferContract,
    TriggerSmartContract,
    pack_contract,
    sign_raw_data,
)
from canji.integrations.chains.tron.node import TronNode
from canji.integrations.provider import ProviderError

# Validity counts from the newest block. It outlasts a worker's lease, and bounds the blocks that
# prove an expiry.
VALIDITY_MS = 120_000
TIMESTAMP_JITTER_MS = 3_600_000
# The limit is above the 345 bytes of a token transfer. Free bandwidth is not counted on.
MAX_BANDWIDTH_BYTES = 400
# A contract's energy factor can rise by a fifth between two maintenance periods.
ENERGY_MARGIN_PCT = 20
# A transfer uses twice the energy if the recipient's balance falls to zero before it is mined.
FEE_LIMIT_MULTIPLIER = 2


class ChainParameter(BaseModel):
    key: str
    value: int = 0


class ChainParameters(BaseModel):
    items: list[ChainParameter] = Field(alias="chainParameter")

    def get_value(self, key: str) -> int:
        for parameter in self.items:
            if parameter.key == key:
                return parameter.value
        raise ProviderError(f"getchainparameters: key={key} is missing")

    @property
    def max_bandwidth_fee(self) -> int:
        return MAX_BANDWIDTH_BYTES * self.get_value("getTransactionFee")


@dataclass(frozen=True)
class TokenTransfer:
    sender_path: str
    message: TriggerSmartContract
    # expected_fee is in sun, for a sender that has staked nothing.
    expected_fee: int

    @property
    def fee_limit(self) -> int:
        """The limit also caps staked and rented energy, so it prices all of the energy."""
        return self.expected_fee * FEE_LIMIT_MULTIPLIER


@dataclass(frozen=True)
class TronSigner:
    node: TronNode
    keys: TronKeys

    def build_token_transfer(
        self, sender_path: str, recipient: str, base_units: int
    ) -> TokenTransfer:
        """Raises SendRejectedError."""
        sender, token = self.keys.derive_address(sender_path), self.node.token
        data = bytes(encode_transfer(decode_key_hash(recipient), base_units))
        result = self.node.head.simulate_call(sender, token, data)
        if result.is_reverted:
            raise SendRejectedError(f"transfer to recipient={recipient} reverts")
        if result.energy_used == 0:
            raise ProviderError("triggerconstantcontract: energy_used is missing")

        prices = self._fetch_parameters()
        energy = result.energy_used * (100 + ENERGY_MARGIN_PCT) // 100
        message = TriggerSmartContract(
            decode_tron_address(sender), decode_tron_address(token.get_contract()), data
        )
        expected_fee = energy * prices.get_value("getEnergyFee") + prices.max_bandwidth_fee
        return TokenTransfer(sender_path, message, expected_fee)

    def sign_token_transfer(self, transfer: TokenTransfer) -> SignedTransaction:
        return self._sign_message(transfer.sender_path, transfer.message, transfer.fee_limit)

    def sign_trx_transfer(
        self, sender_path: str, recipient: str, sun_count: int
    ) -> SignedTransaction:
        """This also activates recipient. Raises ProviderError if the sender lacks the TRX."""
        sender = self.keys.derive_address(sender_path)
        prices = self._fetch_parameters()
        max_fee = (
            prices.get_value("getCreateNewAccountFeeInSystemContract") + prices.max_bandwidth_fee
        )
        require_balance(
            self.node.head.get_trx_balance(sender), sun_count + max_fee, FeeAssetCode.TRX
        )
        message = TransferContract(
            decode_tron_address(sender), decode_tron_address(recipient), sun_count
        )
        return self._sign_message(sender_path, message, fee_limit=None)

    def _sign_message(
        self,
        sender_path: str,
        message: TransferContract | TriggerSmartContract,
        fee_limit: int | None,
    ) -> SignedTransaction:
        reference_id = bytes.fromhex(self.node.solidified.get_newest_block().id)
        head_timestamp = self.node.head.get_newest_block().timestamp
        raw_data = RawData(
            ref_block_bytes=reference_id[REFERENCE_NUMBER_BYTES],
            ref_block_hash=reference_id[REFERENCE_HASH_BYTES],
            expiration=head_timestamp + VALIDITY_MS,
            contract=pack_contract(message),
            # Nodes ignore timestamp. The jitter gives two equal payments different ids.
            timestamp=head_timestamp - secrets.randbelow(TIMESTAMP_JITTER_MS),
            fee_limit=fee_limit,
        )
        transaction = sign_raw_data(raw_data, self.keys.derive_private_key(sender_path))
        return SignedTransaction(Network.TRON, raw_data.compute_id().hex(), bytes(transaction))

    def _fetch_parameters(self) -> ChainParameters:
        return self.node.head.client.call_method("getchainparameters", ChainParameters)
